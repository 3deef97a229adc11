// Whether an entry of a feed is new, or one that its source has listed before.
import { hash } from 'node:crypto';
import { readFacts } from '../../facts/read-facts';
import { SAME_STORY_WITHIN } from '../../facts/story-matcher';
import { canonicalLink } from '../reading/links';
import type { Entry } from '../reading/read-feed';

/** An entry with what identifies it. */
export interface Arrival extends Entry {
  link: string;
  /** Some feeds send all their stories to one page. Such a link identifies nothing. */
  sharesLink: boolean;
}

export type EarlierReport = Pick<Entry, 'guid' | 'url' | 'headline' | 'publishedAt'>;

export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

export function addTo<Item, Key>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** One headline could be an edit of the other when they share half of the shorter one's words. */
function couldBeEdit(a: string, b: string): boolean {
  const wordsOf = (headline: string) => readFacts({ headline }).signature.weights;
  const [before, after] = [wordsOf(a), wordsOf(b)];
  const shared = [...before.keys()].filter((word) => after.has(word)).length;
  return shared > 0 && shared >= Math.min(before.size, after.size) / 2;
}

/** A feed may list a story both before and after an edit. The later one stands. */
function withoutEarlierDraft(sameLink: Entry[]): Entry[] {
  const [first, second] = sameLink;
  if (!first || !second || sameLink.length > 2) return sameLink;
  if (new URL(first.url).hash !== new URL(second.url).hash) return sameLink;
  if (!couldBeEdit(first.headline, second.headline)) return sameLink;
  return Number(second.publishedAt) > Number(first.publishedAt) ? [second] : [first];
}

/** One reading of a feed. A guid that several entries have, or that only repeats the link, is dropped. */
export function arrivalsOf(entries: Entry[]): Arrival[] {
  const byGuid = groupBy(entries, (entry) => entry.guid);
  return [...groupBy(entries, (entry) => canonicalLink(entry.url))].flatMap(([link, sameLink]) =>
    withoutEarlierDraft(sameLink).map((entry, _, standing) => ({
      ...entry,
      guid: byGuid.get(entry.guid)?.length === 1 && entry.guid !== entry.url ? entry.guid : null,
      link,
      sharesLink: standing.length > 1,
    })),
  );
}

const keyOf = (name: string) => String(hash('sha1', name, 'buffer').readBigInt64BE());

export const guidKey = (sourceId: string, guid: string) => keyOf(`${sourceId} ${guid}`);

/** 64-bit keys for the database's index, by which an arrival finds the reports with its link or its guid. */
export function lookupKeys(sourceId: string, { link, sharesLink, guid, headline }: Arrival): string[] {
  const names = sharesLink ? [`${link} ${headline}`] : [link, `${link} ${headline}`];
  return [...names.map(keyOf), ...(guid ? [guidKey(sourceId, guid)] : [])];
}

/** A standing address, such as /latest-rates, that now holds another story. */
export function reusesLink(arrival: Arrival, earlier: EarlierReport): boolean {
  if (!arrival.publishedAt || !earlier.publishedAt) return false;
  const isLater = arrival.publishedAt.getTime() - earlier.publishedAt.getTime() > SAME_STORY_WITHIN;
  return isLater && !couldBeEdit(arrival.headline, earlier.headline);
}

/** Pairs arrivals with the reports that their source gave earlier, the surest signs first. */
export function recognise<Report extends EarlierReport>(arrivals: Arrival[], earlier: Report[]) {
  const byLink = groupBy(earlier, (report) => canonicalLink(report.url));
  const byGuid = groupBy(earlier, (report) => report.guid);
  const sameLink = (arrival: Arrival) => byLink.get(arrival.link) ?? [];
  const sameGuid = (arrival: Arrival) => (arrival.guid ? (byGuid.get(arrival.guid) ?? []) : []);
  const signs: ((arrival: Arrival) => Report[])[] = [
    (arrival) => sameLink(arrival).filter((report) => report.headline === arrival.headline),
    (arrival) => sameGuid(arrival).filter((report) => canonicalLink(report.url) === arrival.link),
    (arrival) =>
      arrival.sharesLink ? [] : sameLink(arrival).filter((report) => !reusesLink(arrival, report)),
    // Some feeds number their guids by position, so a guid alone is not believed.
    (arrival) => sameGuid(arrival).filter((report) => couldBeEdit(report.headline, arrival.headline)),
  ];

  const pairs = new Map<Arrival, Report>();
  const taken = new Set<Report>();
  for (const sign of signs) {
    for (const arrival of arrivals) {
      const report = pairs.has(arrival) ? undefined : sign(arrival).find((one) => !taken.has(one));
      if (!report) continue;
      pairs.set(arrival, report);
      taken.add(report);
    }
  }
  return pairs;
}
