import type { Terms } from './search-words';

/** What a search or a filter asks of an item's terms. A phrase is terms at consecutive positions. */
export type Condition = Leaf | { all: Condition[] } | { any: Condition[] } | { not: Condition };
export type Leaf = { term: string } | { prefix: string } | { phrase: string[] };

export const ALWAYS: Condition = { all: [] };
export const NEVER: Condition = { any: [] };

export const isAlways = (condition: Condition) => 'all' in condition && condition.all.length === 0;

export function allOf(conditions: Condition[]): Condition {
  const all = conditions.flatMap((condition) => ('all' in condition ? condition.all : [condition]));
  return all.length === 1 && all[0] ? all[0] : { all };
}

export function anyOf(conditions: Condition[]): Condition {
  const any = conditions.flatMap((condition) => ('any' in condition ? condition.any : [condition]));
  return any.length === 1 && any[0] ? any[0] : { any };
}

export const anyTerm = (terms: readonly string[]) => anyOf(terms.map((term) => ({ term })));

/** How to work a condition out in one kind of value, such as a boolean, a set of items or SQL. */
export interface Evaluator<Value> {
  leaf(leaf: Leaf): Value;
  all(values: Value[]): Value;
  any(values: Value[]): Value;
  not(value: Value): Value;
}

export function evaluate<Value>(condition: Condition, evaluator: Evaluator<Value>): Value {
  if ('all' in condition) return evaluator.all(condition.all.map((part) => evaluate(part, evaluator)));
  if ('any' in condition) return evaluator.any(condition.any.map((part) => evaluate(part, evaluator)));
  return 'not' in condition ? evaluator.not(evaluate(condition.not, evaluator)) : evaluator.leaf(condition);
}

function hasLeaf(terms: Terms, leaf: Leaf): boolean {
  if ('term' in leaf) return terms.has(leaf.term);
  if ('prefix' in leaf) return [...terms.keys()].some((term) => term.startsWith(leaf.prefix));
  const positions = leaf.phrase.map((term) => terms.get(term) ?? []);
  return (positions[0] ?? []).some((start) => positions.every((found, step) => found.includes(start + step)));
}

export const meets = (terms: Terms, condition: Condition): boolean =>
  evaluate(condition, {
    leaf: (leaf) => hasLeaf(terms, leaf),
    all: (values) => values.every(Boolean),
    any: (values) => values.some(Boolean),
    not: (value) => !value,
  });
