import { concernOthers, contradict } from './story-guards';
import type { StorySignature } from './story-signature';

const HOUR = 3_600_000;
export const SAME_STORY_WITHIN = 48 * HOUR;
/** A source that repeats its own headline a day later is running a column, not repeating a story. */
const SAME_SOURCE_WITHIN = 12 * HOUR;

export const TUNE = { MIN_SIMILARITY: 0.5, MIN_SHARED_WORDS: 3, GUARD: 20 };
/** These bound the work for one headline, however many reports the window holds. */
const LATEST_REPORTS_A_WORD = 100;

export interface Story {
  id: string;
  placedAt: Date;
}

export interface Report {
  signature: StorySignature;
  sourceId: string;
}

interface Entry extends Report {
  story: Story;
}

function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

const keysOf = ({ weights, eventKey }: StorySignature) => [
  ...weights.keys(),
  ...(eventKey ? [eventKey] : []),
];

/** Holds recent reports in memory, and finds the story that a new one tells. */
export class StoryMatcher {
  private readonly byWord = new Map<string, Entry[]>();
  private readonly byStory = new Map<string, Entry[]>();

  /** Add reports in the order of their arrival. */
  add({ signature, sourceId }: Report, story: Story): void {
    const entry = { signature, sourceId, story };
    append(this.byStory, story.id, entry);
    for (const key of keysOf(signature)) append(this.byWord, key, entry);
  }

  /** The story of the most similar report that nothing speaks against. */
  find(report: Report, placedAt: Date): Story | undefined {
    const refused = new Set<string>();
    for (const { signature, story } of this.similarTo(report.signature)) {
      if (refused.has(story.id) || concernOthers(signature, report.signature)) continue;
      if (this.admits(story, report, placedAt) && !contradict(signature, report.signature)) return story;
      refused.add(story.id);
    }
    return undefined;
  }

  /** Drops stories, such as those too old to gain a report. It walks the whole index, so call it once a batch. */
  forget(isGone: (story: Story) => boolean): void {
    for (const lists of [this.byWord, this.byStory]) {
      for (const [key, entries] of lists) {
        const kept = entries.filter(({ story }) => !isGone(story));
        if (kept.length > 0) lists.set(key, kept);
        else lists.delete(key);
      }
    }
  }

  /** Best first. Reports of the same event count as identical, however they are worded. */
  private similarTo({ weights, eventKey }: StorySignature): Entry[] {
    const scores = new Map<Entry, { similarity: number; words: number }>();
    for (const [word, weight] of weights) {
      for (const entry of this.byWord.get(word)?.slice(-LATEST_REPORTS_A_WORD) ?? []) {
        const score = scores.get(entry) ?? { similarity: 0, words: 0 };
        score.similarity += weight * (entry.signature.weights.get(word) ?? 0);
        score.words++;
        scores.set(entry, score);
      }
    }
    const similar = [...scores]
      .filter(
        ([, { similarity, words }]) => similarity >= TUNE.MIN_SIMILARITY && words >= TUNE.MIN_SHARED_WORDS,
      )
      .sort(([, a], [, b]) => b.similarity - a.similarity)
      .map(([entry]) => entry);
    return [...(this.byWord.get(eventKey ?? '') ?? []), ...similar];
  }

  private admits(story: Story, { signature, sourceId }: Report, placedAt: Date): boolean {
    const reports = this.byStory.get(story.id) ?? [];
    // Measured from the story, not from its latest report, so that a recurring headline cannot chain on for ever.
    const distance = Math.abs(story.placedAt.getTime() - placedAt.getTime());
    const window = reports.some((report) => report.sourceId === sourceId)
      ? SAME_SOURCE_WITHIN
      : SAME_STORY_WITHIN;
    return (
      distance <= window &&
      !reports.slice(0, TUNE.GUARD).some((report) => contradict(report.signature, signature))
    );
  }
}
