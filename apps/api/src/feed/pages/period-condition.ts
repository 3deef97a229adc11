import { FEED_KINDS } from '@investor-network/contract/feed-filter';
import { tagTerm } from '@investor-network/contract/feed-terms';
import {
  allOf,
  ALWAYS,
  anyOf,
  anyTerm,
  evaluate,
  type Condition,
} from '@investor-network/contract/search-condition';
import { toTsQuery } from '../../search/text-search';

/** Stands before each term, for the statement to replace with a period. No term holds it. */
export const PERIOD_MARK = '~';

const ANY_KIND = anyTerm(FEED_KINDS.map((kind) => tagTerm('kinds', kind)));

const some = (values: boolean[]) => values.some(Boolean);
const every = (values: boolean[]) => values.every(Boolean);

const hasPhrase = (condition: Condition) =>
  evaluate(condition, { leaf: (leaf) => 'phrase' in leaf, all: some, any: some, not: (has) => has });

const needsATerm = (condition: Condition) =>
  evaluate(condition, { leaf: () => true, all: some, any: every, not: () => false });

/** The index has no positions, so this lets through a little more than a phrase does. */
function forIndex(condition: Condition): Condition {
  if ('all' in condition) return allOf(condition.all.map(forIndex));
  if ('any' in condition) return anyOf(condition.any.map(forIndex));
  if ('not' in condition) return hasPhrase(condition) ? ALWAYS : { not: forIndex(condition.not) };
  if ('phrase' in condition) return allOf(condition.phrase.map((term) => forIndex({ term })));
  return 'term' in condition
    ? { term: PERIOD_MARK + condition.term }
    : { prefix: PERIOD_MARK + condition.prefix };
}

/** What to ask the index for in one period. A condition that only excludes would match in every period. */
export const periodCondition = (condition: Condition) =>
  toTsQuery(forIndex(needsATerm(condition) ? condition : allOf([ANY_KIND, condition])));
