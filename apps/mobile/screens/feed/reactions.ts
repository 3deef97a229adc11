import type { Likes } from '@investor-network/contract/feed';
import { toast } from '@/components/toast';
import { api } from '@/services/api';
import { patchCached } from '@/services/cached-rows';
import { haptics } from '@/services/haptics';
import { queryClient } from '@/services/query-client';
import { FEED_COUNTS_KEY, FEED_LISTS_KEY } from './keys';

type Fields = Record<string, unknown>;

interface Change {
  id: string;
  path: string;
  before: Fields;
  after: Fields;
  /** Resolves to what the server now holds. */
  send: () => Promise<Fields>;
}

const underWay = new Map<string, { last: Promise<void>; confirmed: Fields }>();

/** Shows a change at once. Quick taps are sent in order, and the row ends as the server last confirmed it. */
function changeAtOnce({ id, path, before, after, send }: Change) {
  haptics.light();
  patchCached(id, after);
  const queue = underWay.get(path) ?? { last: Promise.resolve(), confirmed: before };
  const sent: Promise<void> = queue.last
    .then(async () => void (queue.confirmed = await send()))
    .catch(toast.error)
    .then(() => {
      if (queue.last !== sent) return;
      underWay.delete(path);
      patchCached(id, queue.confirmed);
    });
  queue.last = sent;
  underWay.set(path, queue);
}

const savedFields = (saved: boolean) => ({ saved, isSaved: saved });

/** Saves or unsaves a news item, post or project in every cached list and detail. A failure is shown and undone. */
export function toggleSaved({ id, saved }: { id: string; saved: boolean }) {
  const path = `/feed/saves/${id}`;
  const after = savedFields(!saved);
  async function send() {
    await (saved ? api.delete(path) : api.put(path));
    for (const key of [FEED_LISTS_KEY, FEED_COUNTS_KEY]) {
      void queryClient.invalidateQueries({ queryKey: [...key, { scope: 'saved' }] });
    }
    return after;
  }
  changeAtOnce({ id, path, before: savedFields(saved), after, send });
}

/** The same for a post's like. */
export function toggleLiked({ id, liked, likeCount }: Likes & { id: string }) {
  const path = `/feed/likes/${id}`;
  changeAtOnce({
    id,
    path,
    before: { liked, likeCount },
    after: { liked: !liked, likeCount: likeCount + (liked ? -1 : 1) },
    send: () => (liked ? api.delete<Likes>(path) : api.put<Likes>(path)),
  });
}
