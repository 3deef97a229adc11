import { meets } from '@investor-network/contract/search-condition';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ConditionIndex } from '../../src/feed/counts/condition-index';

const TAGS = ['#s.solar', '#s.wind', '#c.DE', '#c.IN', '#t.funding'];
const WORDS = ['grid', 'loan'];

const leafOf = (terms) => fc.record({ term: fc.constantFrom(...terms) }, { noNullPrototype: true });
const some = (part) => fc.array(part, { maxLength: 3 });
const anyCondition = fc.letrec((tie) => ({
  condition: fc.oneof(
    { maxDepth: 3 },
    leafOf([...TAGS, ...WORDS]),
    some(tie('condition')).map((all) => ({ all })),
    some(tie('condition')).map((any) => ({ any })),
    tie('condition').map((not) => ({ not })),
  ),
})).condition;
const chipsOnly = some(some(leafOf(TAGS)).map((any) => ({ any }))).map((all) => ({ all }));

/** After adding and deleting at random: what the index gives for some items, and what a test of each entry does. */
function compare(conditions, check) {
  const steps = fc.array(fc.tuple(conditions, fc.option(fc.nat(), { freq: 2 })), {
    maxLength: 80,
    size: 'max',
  });
  const property = fc.property(steps, some(fc.subarray([...TAGS, ...WORDS])), (given, items) => {
    const index = new ConditionIndex();
    const held = [];
    for (const [id, [condition, deleted]] of given.entries()) {
      held.push({ id, condition });
      index.add(held.at(-1));
      if (deleted !== null) index.delete(held.splice(deleted % held.length, 1)[0]);
    }
    const isMet = ({ condition }) =>
      items.some((terms) => meets(new Map(terms.map((term) => [term, []])), condition));
    const found = index.candidates(items.map((terms) => terms.filter((term) => TAGS.includes(term))));
    expect(held).toEqual(expect.arrayContaining(found));
    check(new Set(found), held.filter(isMet));
  });
  fc.assert(property, { seed: 11, numRuns: 200 });
}

it('misses no condition that an item meets', () => {
  compare(anyCondition, (found, met) => expect(met.filter((entry) => !found.has(entry))).toEqual([]));
});

it('gives no other among conditions on tags alone', () => {
  compare(chipsOnly, (found, met) => expect(found).toEqual(new Set(met)));
});
