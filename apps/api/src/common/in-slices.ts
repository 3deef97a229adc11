import { setImmediate } from 'node:timers/promises';

const SHORTEST_SLICE_MS = 0.3;
/** On a busy server a slice is this part of the pause before it, so that the list still gets done. */
const SHARE_OF_PAUSE = 0.25;

/** Works through a long list while other requests go on being answered. */
export async function inSlices<Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> {
  let pauseAt = performance.now() + SHORTEST_SLICE_MS;
  for (const item of items) {
    work(item);
    const pausedAt = performance.now();
    if (pausedAt < pauseAt) continue;
    await setImmediate();
    const resumedAt = performance.now();
    pauseAt = resumedAt + Math.max(SHORTEST_SLICE_MS, (resumedAt - pausedAt) * SHARE_OF_PAUSE);
  }
}
