import fc from 'fast-check';
import { expect, it } from 'vitest';
import { withAdSlots } from '../src/ads';

const SEEDED = { seed: 8, numRuns: 300 };
const lists = fc.array(fc.string(), { maxLength: 120, size: 'max' });
const isAd = (entry) => entry.kind === 'ad';

it('puts ads at every eighth position and nowhere else, taking turns', () => {
  fc.assert(
    fc.property(lists, (items) => {
      const shown = withAdSlots(items);
      expect(shown.map(isAd)).toEqual(shown.map((_, index) => (index + 1) % 8 === 0));
      expect(shown.filter(isAd).map(({ turn }) => turn)).toEqual([...shown.filter(isAd).keys()]);
      expect(shown.filter((entry) => !isAd(entry))).toEqual(items);
    }),
    SEEDED,
  );
});

it('moves nothing when another page is added, whatever its size', () => {
  fc.assert(
    fc.property(lists, lists, (loaded, page) => {
      const before = withAdSlots(loaded);
      expect(withAdSlots([...loaded, ...page]).slice(0, before.length)).toEqual(before);
    }),
    SEEDED,
  );
});

it('leaves an empty list empty', () => {
  expect(withAdSlots([])).toEqual([]);
});
