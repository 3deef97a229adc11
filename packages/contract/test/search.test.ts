import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { searchFor } from '../src/search';
import { chipsInSearch } from '../src/search-chips';
import { SEARCH_CASES } from './search-cases';

describe('search', () => {
  it.each(SEARCH_CASES)('%s finds %j, and not %j', (typed, found, passed) => {
    expect([...found, ...passed].filter(searchFor(typed))).toEqual(found);
  });

  it('lets everything through when it is empty', () => {
    expect(searchFor('  ')('Anything')).toBe(true);
  });

  it.each([
    ['j sm', ['J.Smith', 'Jo Smart'], ['Jo Nesmith']],
    ['an', ['An Nguyen', 'Anna Berg'], ['Jan Berg']],
    ['an berg', ['An Berg'], ['Jan Berg']],
    ['oil and gas', ['Oil & gas'], ['Oil']],
    ['storage for the breweries', ['Heat storage for Zürich breweries'], ['Storage for the grid']],
    ['th', ['Thea Berg', 'The Seed Fund'], ['Ruth Berg']],
    ['IT', ['Kosha IT', 'I.T. Angels'], ['Italo Rossi', 'Fund It Now']],
    ['WHO', ['WHO Foundation'], ['Wholesale Angels', 'Women Who Invest']],
    ['it', ['Kosha IT', 'Italo Rossi'], ['Rita Berg']],
    ['US angels', ['U.S. Angels'], ['Usman Angels']],
    ['A berg', ['Anna Berg'], ['Jan Berg']],
    ['JP', ['JPMorgan'], ['Jo Park']],
    ['jean-l', ['Jean-Luc Roy', 'Jean Leclerc'], ['Jean Roy']],
    ['obri', ["Pat O'Brien"], ['Brian Ott']],
    ['lukasz -nowak', ['Łukasz Wójcik'], ['Łukasz Nowak']],
    ['田', ['山田太郎'], ['佐藤花子']],
  ])('in names, %s finds %j, and not %j', (typed, found, passed) => {
    expect([...found, ...passed].filter(searchFor(typed, { isForNames: true }))).toEqual(found);
  });

  it('finds a text by any run of its words, plain or quoted', () => {
    const words =
      'the of US IT Ørsted e-commerce start-ups 3.5m C++ AT&T 电池 batteries raised A.I. up'.split(' ');
    const property = fc.property(
      fc.array(fc.constantFrom(...words), { minLength: 1 }),
      fc.nat(),
      (chosen, cut) => {
        const text = `news ${chosen.join(' ')}`;
        const run = chosen
          .slice(cut % chosen.length)
          .slice(0, 3)
          .join(' ');
        expect([searchFor(run)(text), searchFor(`"${run}"`)(text)]).toEqual([true, true]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('the chips that a search offers', () => {
  it.each([
    ['India fintech', ['IN', 'fintech'], ''],
    ['germany', ['DE'], ''],
    ['Indian fintech layoffs', ['IN', 'fintech'], 'layoffs'],
    ['European climate tech', ['europe', 'climate'], ''],
    ['battery in South Africa', ['batteries', 'ZA'], ''],
    ['ecommerce series a', ['e-commerce', 'series-a'], ''],
    ['oil and gas', ['oil-gas'], ''],
    ['"South Africa" -China Kosha', [], '"South Africa" -China Kosha'],
  ])('%s offers %j and leaves "%s"', (typed, ids, rest) => {
    const offered = chipsInSearch(typed);
    expect([offered.chips.map(({ id }) => id), offered.rest]).toEqual([ids, rest]);
  });
});
