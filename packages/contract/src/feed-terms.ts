import type { NewsEvent } from './events';
import type { FeedItem } from './feed';
import { CHILDREN_OF, FACETS, type Facet, type FeedFilter, type FeedKind, type TagList } from './feed-filter';
import { parseSearch } from './search';
import { allOf, ALWAYS, anyOf, meets, type Condition } from './search-condition';
import { termsOf } from './search-words';
import { withParents, type FineTags } from './vocabulary';

// An item is a set of terms: its words, its tags and its kind. A filter is a condition on them, so the server's
// pages, counts and alerts and the device's offline lists all agree.

/** Stored in the index. No word begins with `#`. */
const LIST_LETTERS = {
  industries: 'i',
  sectors: 's',
  regions: 'r',
  countries: 'c',
  topics: 't',
  rounds: 'f',
  kinds: 'k',
} as const;

export const tagTerm = (list: TagList | 'kinds', id: string) => `#${LIST_LETTERS[list]}.${id}`;
export const isTagTerm = (term: string) => term.startsWith('#');

export function tagTermsOf(item: Partial<FineTags> & { kind: FeedKind; event?: NewsEvent | null }): string[] {
  const round = item.event?.type === 'funding' ? item.event.round : null;
  const lists = { ...withParents(item), rounds: round ? [round] : [], kinds: [item.kind] };
  return Object.entries(lists).flatMap(([list, ids]) => ids.map((id) => tagTerm(list as TagList, id)));
}

/** One for each tag, which the server's many thousands of watched filters share. */
const tagConditions = new Map<string, Condition>();

function tagCondition(term: string): Condition {
  const condition = tagConditions.get(term) ?? { term };
  tagConditions.set(term, condition);
  return condition;
}

const anyOrAll = (terms: string[]) => (terms.length > 0 ? anyOf(terms.map(tagCondition)) : ALWAYS);

export function facetCondition(filter: FeedFilter, facet: Facet): Condition {
  const children = CHILDREN_OF[facet];
  const parents = filter[facet].filter((id) => id !== 'funding' || filter.rounds.length === 0);
  return anyOrAll([
    ...parents.map((id) => tagTerm(facet, id)),
    ...filter[children].map((id) => tagTerm(children, id)),
  ]);
}

export const filterCondition = (filter: FeedFilter): Condition =>
  allOf([
    ...FACETS.map((facet) => facetCondition(filter, facet)),
    anyOrAll(filter.kinds.map((kind) => tagTerm('kinds', kind))),
    parseSearch(filter.search),
  ]);

function linesOf(item: FeedItem) {
  if (item.kind === 'news') return [item.headline, item.summary, item.source.name];
  if (item.kind === 'post')
    return [item.body, item.quotedNews?.headline, item.project?.title, item.author?.displayName];
  return [item.title, item.ended ? '' : item.summary, item.owner.displayName];
}

/** The server's filter, as a test for the items kept on the device. It sees only what a row holds. */
export function filterTest(filter: FeedFilter): (item: FeedItem) => boolean {
  const condition = filterCondition(filter);
  return (item) => {
    const terms = termsOf(filter.search === '' ? '' : linesOf(item).join('\n'));
    for (const term of tagTermsOf(item)) terms.set(term, []);
    return meets(terms, condition);
  };
}
