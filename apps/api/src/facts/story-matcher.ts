import { readFacts } from './read-facts';
import { concernOthers, contradict } from './story-guards';
import type { StorySignature } from './story-signature';

const HOUR = 3_600_000;
export const SAME_STORY_WITHIN = 48 * HOUR;
/** A source that repeats its own headline a day later is running a column, not repeating a story. */
const SAME_SOURCE_WITHIN = 12 * HOUR;

const MIN_SIMILARITY = 0.35;
/** A source seldom tells one story twice in other words, but all its headlines share a house style. */
const MIN_SIMILARITY_IN_ONE_SOURCE = 0.8;
const MIN_SHARED_TERMS = 2;
/** These bound the work for one headline, however many reports the window holds. */
const LATEST_REPORTS_A_TERM = 100;
const STORIES_TRIED = 20;
const REPORTS_COMPARED = 20;
/** Each report that joins has the whole story indexed again, and PostgreSQL numbers only 16,383 words of a text. */
export const MOST_REPORTS_A_STORY = 200;

export interface Story {
  id: string;
  placedAt: Date;
}

export interface Report {
  headline: string;
  signature: StorySignature;
  sourceId: string;
}

interface Entry extends Omit<Report, 'signature'> {
  /** Read again when it is first needed. For most reports that is never, and it takes 4 kB. */
  signature?: StorySignature;
  story: Story;
  /** To the report that is being matched. It is summed here, since a map for each report cost more than all the rest. */
  similarity: number;
}

/** A report that has a term, with the term's weight in it. */
interface Posting {
  entry: Entry;
  weight: number;
}

/** A story with those of its reports that resemble a new one, and the sum of their similarities. */
interface Contender {
  story: Story;
  alike: Entry[];
  support: number;
}

function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** A company and a stock phrase make short headlines similar, and say nothing of what happened. */
function shareEnough(a: StorySignature, b: StorySignature): boolean {
  const inCompanies = [...a.names, ...b.names].flatMap(({ isCompany, terms }) => (isCompany ? terms : []));
  const shared = [...a.weights.keys()].filter((term) => b.weights.has(term));
  const others = shared.filter((term) => !inCompanies.includes(term));
  const telling = others.filter((term) => a.telling.has(term)).length;
  return Number(others.length < shared.length) + telling + (others.length - telling) / 2 >= MIN_SHARED_TERMS;
}

const signatureOf = (entry: Entry) => (entry.signature ??= readFacts({ headline: entry.headline }).signature);

const areOneEvent = (a: StorySignature, b: StorySignature) =>
  a.eventKey !== undefined && a.eventKey === b.eventKey;

/** A report of the same event gains 1, however it is worded. */
const weightsOf = ({ weights, eventKey }: StorySignature): Iterable<[string, number]> =>
  eventKey ? [[eventKey, 1], ...weights] : weights;

function keepOnly<Value>(lists: Map<string, Value[]>, stays: (value: Value) => boolean): void {
  for (const [key, values] of lists) {
    const kept = values.filter(stays);
    if (kept.length > 0) lists.set(key, kept);
    else lists.delete(key);
  }
}

/** Holds recent reports in memory, and finds the story that a new one tells. */
export class StoryMatcher {
  private readonly byTerm = new Map<string, Posting[]>();
  private readonly byStory = new Map<string, Entry[]>();

  /** Add reports in the order of their arrival. */
  add({ headline, signature, sourceId }: Report, story: Story): void {
    const entry = { headline, sourceId, story, similarity: 0 };
    append(this.byStory, story.id, entry);
    for (const [term, weight] of weightsOf(signature)) append(this.byTerm, term, { entry, weight });
  }

  /** The story whose reports are most like this one, if nothing speaks against it. */
  find(report: Report, placedAt: Date): Story | undefined {
    const { signature } = report;
    const agrees = (other: StorySignature) =>
      (areOneEvent(signature, other) || shareEnough(signature, other)) &&
      !contradict(signature, other) &&
      !concernOthers(signature, other);
    return this.contendersFor(report, placedAt).find(
      ({ story, alike }) =>
        alike.some((entry) => agrees(signatureOf(entry))) && this.admits(story, report, placedAt),
    )?.story;
  }

  /** Drops stories, such as those too old to gain a report. It walks the whole index, so call it once a batch. */
  forget(isGone: (story: Story) => boolean): void {
    keepOnly(this.byTerm, ({ entry }) => !isGone(entry.story));
    keepOnly(this.byStory, ({ story }) => !isGone(story));
  }

  /** Visits each report that shares a term, with its cosine similarity. */
  private forEachSimilar(signature: StorySignature, visit: (entry: Entry) => void): void {
    const similar: Entry[] = [];
    for (const [term, ownWeight] of weightsOf(signature)) {
      const postings = this.byTerm.get(term) ?? [];
      for (let at = Math.max(0, postings.length - LATEST_REPORTS_A_TERM); at < postings.length; at++) {
        const { entry, weight } = postings[at] as Posting;
        if (entry.similarity === 0) similar.push(entry);
        entry.similarity += ownWeight * weight;
      }
    }
    for (const entry of similar) {
      visit(entry);
      entry.similarity = 0;
    }
  }

  private contendersFor({ signature, sourceId }: Report, placedAt: Date): Contender[] {
    const contenders = new Map<string, Contender>();
    this.forEachSimilar(signature, (entry) => {
      const { story, sourceId: teller, similarity } = entry;
      const needed = teller === sourceId ? MIN_SIMILARITY_IN_ONE_SOURCE : MIN_SIMILARITY;
      if (similarity < needed || distance(story, placedAt) > SAME_STORY_WITHIN) return;
      const contender = contenders.get(story.id) ?? { story, alike: [], support: 0 };
      contender.alike.push(entry);
      contender.support += similarity;
      contenders.set(story.id, contender);
    });
    return [...contenders.values()].sort((a, b) => b.support - a.support).slice(0, STORIES_TRIED);
  }

  /** The story's first reports may not contradict the new one, or "rises" would reach "falls" through "steady". */
  private admits(story: Story, { signature, sourceId }: Report, placedAt: Date): boolean {
    const reports = this.byStory.get(story.id) ?? [];
    const isColumn =
      distance(story, placedAt) > SAME_SOURCE_WITHIN &&
      reports.some((report) => report.sourceId === sourceId);
    return (
      !isColumn &&
      reports.length < MOST_REPORTS_A_STORY &&
      !reports.slice(0, REPORTS_COMPARED).some((report) => contradict(signatureOf(report), signature))
    );
  }
}

/** Measured from the story, not from its latest report, so that a recurring headline cannot chain on for ever. */
const distance = (story: Story, placedAt: Date) => Math.abs(story.placedAt.getTime() - placedAt.getTime());
