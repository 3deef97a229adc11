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

/**
 * A term is indexed with a space before its last character, so a prefix finds only longer words. The index collects
 * every item of a prefix, but can skip through those of a whole word, and most last words of a search are whole.
 */
const indexedTerm = (term: string) => ({ term: PERIOD_MARK + term.replace(/.$/u, ' $&') });

/** The index has no positions, so this lets through a little more than a phrase does. */
function forIndex(condition: Condition): Condition {
  if ('all' in condition) return allOf(condition.all.map(forIndex));
  if ('any' in condition) return anyOf(condition.any.map(forIndex));
  if ('not' in condition) return hasPhrase(condition) ? ALWAYS : { not: forIndex(condition.not) };
  if ('phrase' in condition) return allOf(condition.phrase.map(indexedTerm));
  if ('term' in condition) return indexedTerm(condition.term);
  return anyOf([indexedTerm(condition.prefix), { prefix: PERIOD_MARK + condition.prefix }]);
}

/** What to ask the index for in one period. A condition that only excludes would match in every period. */
export const periodCondition = (condition: Condition) =>
  toTsQuery(forIndex(needsATerm(condition) ? condition : allOf([ANY_KIND, condition])));
