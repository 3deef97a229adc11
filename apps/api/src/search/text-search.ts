import { parseSearch, type SearchOptions } from '@investor-network/contract/search';
import { evaluate, type Condition, type Evaluator } from '@investor-network/contract/search-condition';
import { termsOf, type Terms } from '@investor-network/contract/search-words';

// The contract's terms and conditions as PostgreSQL's `tsvector` and `tsquery`. Pass them as parameters with a cast,
// never through `to_tsvector` or `to_tsquery`, which would read the words again by other rules.

export const lexeme = (term: string) =>
  term.includes("'") || term.includes('\\') ? `'${term.replace(/['\\]/g, '$&$&')}'` : `'${term}'`;

/** No text has this term. */
const NOTHING = lexeme('#');

export function toTsVector(terms: Terms): string {
  let vector = '';
  terms.forEach((positions, term) => {
    vector += ` ${lexeme(term)}`;
    positions.forEach((position, index) => (vector += `${index === 0 ? ':' : ','}${position}`));
  });
  return vector.trimStart();
}

const AS_TS_QUERY: Evaluator<string> = {
  leaf(leaf) {
    if ('term' in leaf) return lexeme(leaf.term);
    return 'prefix' in leaf ? `${lexeme(leaf.prefix)}:*` : `(${leaf.phrase.map(lexeme).join('<->')})`;
  },
  all: (parts) => (parts.length > 0 ? `(${parts.join('&')})` : `!${NOTHING}`),
  any: (parts) => (parts.length > 0 ? `(${parts.join('|')})` : NOTHING),
  not: (part) => `!${part}`,
};

export const toTsQuery = (condition: Condition) => evaluate(condition, AS_TS_QUERY);

/** What to store for a text, a field to a line. */
export const searchVectorOf = (text: string) => toTsVector(termsOf(text));

/** What to ask of that column for a typed search. */
export const searchQueryOf = (typed: string, options?: SearchOptions) =>
  toTsQuery(parseSearch(typed, options));
