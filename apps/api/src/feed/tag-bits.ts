import { FEED_KINDS, type FeedFilter, type FeedKind } from '@investor-network/contract/feed-filter';
import { INDUSTRIES, REGIONS, TOPICS, withParents } from '@investor-network/contract/vocabulary';
import type { IndexItem } from './index-item';

/**
 * A value's place is its position in the vocabulary, from 1. Every item also has place 0, which stands for
 * "any", and a filter that leaves a list empty asks for place 0. So one test serves both cases.
 */
const ANY = 0;
const VOCABULARY = { kinds: FEED_KINDS, industries: INDUSTRIES, regions: REGIONS, topics: TOPICS };

type List = keyof typeof VOCABULARY;
export type Places = Record<List, number[]>;

function placesOf(lists: Record<List, string[]>, complete: (places: number[]) => number[]): Places {
  const of = (list: List) =>
    complete(lists[list].map((id) => (VOCABULARY[list] as readonly string[]).indexOf(id) + 1));
  return { kinds: of('kinds'), industries: of('industries'), regions: of('regions'), topics: of('topics') };
}

export const placesOfItem = (item: IndexItem) =>
  placesOf({ kinds: [item.kind], ...withParents(item) }, (places) => [...new Set([ANY, ...places])]);

export const placesOfFilter = (filter: FeedFilter) =>
  placesOf(filter, (places) => (places.length > 0 ? places : [ANY]));

/** An item fits a filter when each of the four masks shares a bit with the filter's. */
export function bitsOf({ kinds, industries, regions, topics }: Places) {
  const mask = (places: number[]) => places.reduce((bits, place) => bits | (1 << place), 0);
  return {
    kind_bits: mask(kinds),
    industry_bits: mask(industries),
    region_bits: mask(regions),
    topic_bits: mask(topics),
  };
}

const placeOfKind = (kind: FeedKind) => FEED_KINDS.indexOf(kind) + 1;
export const bitOfKind = (kind: FeedKind) => 1 << placeOfKind(kind);

/**
 * The index's lists for these places: kind x industry x region x topic, five bits each.
 * News is most of the feed, so it has no lists of its own and is read from those of any kind.
 */
export function combinationsOf({ kinds, industries, regions, topics }: Places): number[] {
  const listedKinds = [...new Set(kinds.map((kind) => (kind === placeOfKind('news') ? ANY : kind)))];
  return [industries, regions, topics].reduce(
    (keys, places) => keys.flatMap((key) => places.map((place) => (key << 5) | place)),
    listedKinds,
  );
}

const ANYWHERE: Places = { kinds: [ANY], industries: [ANY], regions: [ANY], topics: [ANY] };

/** Two short lists from which every combination is made by joining one of each with `|`. */
export const halvesOf = ({ kinds, industries, regions, topics }: Places) => ({
  upper_halves: combinationsOf({ ...ANYWHERE, kinds, industries }),
  lower_halves: combinationsOf({ ...ANYWHERE, regions, topics }),
});

const asWords = (letter: string, keys: number[]) =>
  keys.filter((key) => key !== ANY).map((key) => `#${letter}${key}`);

/** For the search index, a word for each kind. Typed words never hold `#`. */
export const kindWordsOf = ({ kinds }: Places) => asWords('k', kinds);

/** And one for each combination of the given facets' places. */
export const combinationWordsOf = (facets: Partial<Places>) =>
  asWords('c', combinationsOf({ ...ANYWHERE, ...facets, kinds: [ANY] }));
