import '@/i18n';
import fc from 'fast-check';
import { NO_FILTER, TAG_LISTS } from '@investor-network/contract/feed-filter';
import { VIEW_LIMITS, viewFormSchema } from '@investor-network/contract/feed-views';
import { INDUSTRIES, industryOf, SECTORS } from '@investor-network/contract/vocabulary';
import { findBranches, toggleChild, toggleParent } from '@/components/tags/families';
import { relocate } from '@/components/use-list-position';
import { eventLabel } from '@/screens/feed/events';
import { normalised, withTags } from '@/screens/feed/facets';
import { transition } from '@/screens/feed/list-machine';
import { linkOf, locationOf } from '@/screens/feed/location';
import { suggestName } from '@/screens/feed/ViewForm';

const check = (property) => fc.assert(property, { seed: 14, numRuns: 200 });
const lists = Object.entries(TAG_LISTS).map(([list, ids]) => [list, fc.subarray([...ids], { maxLength: 3 })]);
const filters = fc.record(Object.fromEntries(lists)).map((chosen) => normalised({ ...NO_FILTER, ...chosen }));

test('a link opens the filter that it was made from, and is never bare', () =>
  check(
    fc.property(fc.constantFrom('all', 'for-you', 'saved'), filters, (page, filter) => {
      const link = linkOf({ page, filter });
      expect(link).not.toEqual({});
      expect(linkOf(locationOf(link))).toEqual(link);
      expect(locationOf(link)).toMatchObject({
        page,
        filter: { sectors: filter.sectors, countries: filter.countries },
      });
    }),
  ));

test('a typed link may have any case, spaces and unknown values', () => {
  const { filter } = locationOf({
    sector: 'FinTech, solar,nope',
    industry: 'energy',
    country: 'in',
    round: 'seed',
  });
  expect(filter).toEqual({
    ...NO_FILTER,
    industries: ['energy'],
    sectors: ['fintech'],
    countries: ['IN'],
    topics: ['funding'],
    rounds: ['seed'],
  });
});

test('a tag replaces its own facet only', () => {
  const filter = { ...NO_FILTER, industries: ['energy'], regions: ['europe'], countries: ['KE'] };
  expect(withTags(filter, [{ list: 'countries', id: 'IN' }])).toEqual({
    ...filter,
    regions: [],
    countries: ['IN'],
  });
});

test('whatever is pressed in the picker, a chosen sector has its industry', () =>
  check(
    fc.property(fc.array(fc.constantFrom(...INDUSTRIES.slice(0, 2), ...SECTORS.slice(0, 10))), (presses) => {
      const { parents, children } = presses.reduce(
        (choice, id) => (SECTORS.includes(id) ? toggleChild : toggleParent)('industry', choice, id),
        { parents: [], children: [] },
      );
      expect(parents).toEqual(expect.arrayContaining(children.map(industryOf)));
      expect(new Set([...parents, ...children]).size).toBe(parents.length + children.length);
    }),
  ));

test.each([
  ['region', 'germ', 'DE'],
  ['region', 'UK', 'GB'],
  ['region', 'cote d', 'CI'],
  ['region', 'India fintech', 'IN'],
  ['industry', 'India fintech', 'fintech'],
  ['industry', 'ecommerce', 'e-commerce'],
])('the %s box finds "%s"', (family, typed, id) => {
  expect(findBranches(family, typed).flatMap(({ children }) => children)).toContain(id);
});

test('a suggested name is valid and not taken', () =>
  check(
    fc.property(filters, fc.stringMatching(/^[a-z ]{0,100}$/), (tags, words) => {
      const filter = { ...tags, search: words.trim() };
      const taken = [];
      while (taken.length < VIEW_LIMITS.perMember) taken.push(suggestName(filter, taken));
      expect(new Set(taken).size).toBe(taken.length);
      viewFormSchema.parse({ name: taken.at(-1), filter });
    }),
  ));

test('an event says only what it states', () => {
  const round = { type: 'funding', company: 'Kosha', amount: 14_000_000, currency: 'EUR', round: 'series-a' };
  const unpriced = { amount: null, currency: null };
  const deal = { type: 'acquisition', buyer: 'Tessel', target: 'Rupio', amount: 85_000_000, currency: 'USD' };
  expect(
    [round, { ...round, round: null }, { ...round, ...unpriced }, deal, { ...deal, ...unpriced }].map(
      eventLabel,
    ),
  ).toEqual(['€14M Series A', '€14M raised', 'Series A', '$85M acquisition', 'Acquisition']);
});

test('a list stays at its row, or goes on to the next that is left', () => {
  const anchor = { keys: ['a', 'b', 'c', 'd'], index: 1, hidden: 30 };
  expect(relocate(anchor, ['new', 'a', 'b'])).toMatchObject({ index: 2, hidden: 30 });
  expect(relocate(anchor, ['a', 'd'])).toMatchObject({ index: 1, hidden: 0 });
  expect(relocate(anchor, ['a'])).toBeUndefined();
});

test('a list that is being read never loads its top unasked', () => {
  const unasked = [
    ...['none', 'current', 'changed', 'old'].map((copy) => ({ type: 'opened', copy, isMidList: true })),
    { type: 'scrolled' },
    { type: 'drained' },
    { type: 'reconnected', hasRows: true, hasFailedMore: false },
  ];
  for (const event of unasked) expect(transition('steady', event)[1]).not.toBe('load-top');
  expect(transition('catching-up', { type: 'scrolled' })).toEqual(['steady', 'cancel']);
  expect(transition('refreshing', { type: 'scrolled' })).toEqual(['refreshing']);
});
