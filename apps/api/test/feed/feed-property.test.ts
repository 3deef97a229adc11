import { FEED_KINDS, filterToParams, NO_FILTER } from '@investor-network/contract/feed-filter';
import { filterTest } from '@investor-network/contract/feed-terms';
import { industryOf, regionOf, TOPICS } from '@investor-network/contract/vocabulary';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/common/clock';
import { FeedIndex } from '../../src/feed/feed-index';
import { TESTED_IN_ORDER } from '../../src/feed/pages/page-statements';
import { everyPage, idsOf, page, read, source, useFeed } from './items';

const { api, news, post, project, put } = useFeed();
const SOURCES = ['Alpha', 'Beta', 'Gamma'].map(source);
const FILLER = source('Filler');
const WORDS = ['grid', 'harbour', 'loan', 'wheat'];
// Few values, with children of one parent and of different ones, so that mixed filters match often.
const VOCABULARY = {
  industries: ['energy', 'financial-services', 'education'],
  sectors: ['solar', 'wind', 'fintech'],
  regions: ['europe', 'asia-pacific', 'global'],
  countries: ['DE', 'FR', 'IN'],
  topics: TOPICS.slice(0, 3),
};
const LISTS = Object.keys(VOCABULARY);
const FACETS = [['industries', 'sectors'], ['regions', 'countries'], ['topics']];
/** Each with its meaning for an item's words. */
const SEARCHES = {
  '': () => true,
  grids: (words) => words.includes('grid'),
  'loan harb': (words) => words.includes('loan') && words.includes('harbour'),
  '"grid loan"': (words) => words.join(' ').includes('grid loan'),
  'wheat OR loan': (words) => words.includes('wheat') || words.includes('loan'),
  'grid -wheat': (words) => words.includes('grid') && !words.includes('wheat'),
  '-"grid loan"': (words) => !words.join(' ').includes('grid loan'),
  'wheat OR -grid': (words) => words.includes('wheat') || !words.includes('grid'),
};
const FOLLOWED = ['Kosha', 'Solvara'];
let members;

beforeAll(async () => {
  members = await Promise.all(Array.from({ length: 5 }, () => api.signUp()));
  for (const name of FOLLOWED) await members[0].post('/feed/follows', { name }).expect(201);
});

const some = (list, constraints = {}) => fc.shuffledSubarray([...list], constraints);
const tags = (choose) => Object.fromEntries(LISTS.map((list) => [list, choose(VOCABULARY[list])]));

const anItem = fc.record({
  kind: fc.constantFrom(...FEED_KINDS),
  ...tags((list) => some(list, { maxLength: 2 })),
  words: some(WORDS),
  // Equal dates, both sides of the 7 days, and many periods of the index.
  hoursOld: fc.oneof(fc.constantFrom(0, 1, 167, 169), fc.nat(160), fc.integer({ min: 170, max: 40_000 })),
  member: fc.nat(4),
  company: fc.constantFrom('', 'Kosha', 'Solvara', 'Nivo'),
  sources: some(SOURCES, { minLength: 1 }),
  isExpired: fc.boolean(),
  fate: fc.constantFrom('kept', 'kept', 'saved', 'retagged', 'removed', 'late'),
});

const aFilter = (choose) =>
  fc.record({
    ...tags(choose),
    kinds: fc.oneof(fc.constant([]), some(FEED_KINDS)),
    search: fc.oneof(fc.constant(''), fc.constantFrom(...Object.keys(SEARCHES))),
  });
const narrowFilter = aFilter((list) => fc.oneof(fc.constant([]), some(list, { maxLength: 1 })));
const wideFilter = aFilter((list) => some(list));

const aWorld = fc.record({
  items: fc.array(anItem, { minLength: 10, maxLength: 70, size: 'max' }),
  // Of the four members besides the reader.
  standings: fc.array(fc.constantFrom('none', 'none', 'none', 'blocked', 'blocking', 'suspended'), {
    minLength: 4,
    maxLength: 4,
  }),
  muted: some(SOURCES, { maxLength: 2 }),
  // Beneath so many newer items, pages come from the term index.
  isBuried: fc.constantFrom(false, false, true),
  reads: fc.array(
    fc.tuple(
      fc.oneof(narrowFilter, wideFilter),
      fc.oneof(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 50 })),
    ),
    { minLength: 4, maxLength: 4 },
  ),
});

/** Stores the world, and gives the items that its reader should see, each with its description as `given`. */
async function build({ items: described, standings, muted, isBuried }) {
  const [reader, ...others] = members;
  for (const table of ['feed_items', 'feed_mutes', 'blocks']) await api.sql(`DELETE FROM ${table}`);
  await api.sql('UPDATE members SET suspended_at = NULL');
  const now = api.now().getTime();
  const items = described.map((given) => {
    const { kind, sources, company } = given;
    const publishedAt = new Date(now - given.hoursOld * HOUR);
    const text = `${given.words.join(' ')}\n${company && `${company} raises $5M`}`;
    const ownTags = Object.fromEntries(LISTS.map((list) => [list, given[list]]));
    const common = { ...ownTags, publishedAt, text, given };
    if (kind === 'news')
      return news({ ...common, sources, nameKeys: [company.toLowerCase()].filter(Boolean) });
    if (kind === 'post') return post(members[given.member], common);
    return project(members[given.member], {
      ...common,
      expiresAt: new Date(now + (given.isExpired ? 0 : DAY)),
    });
  });
  const fated = (fate) => items.filter(({ given }) => given.fate === fate);

  await put(...fated('retagged').map((item) => ({ ...item, ...VOCABULARY, text: WORDS.join(' ') })));
  await put(...items.filter(({ given }) => given.fate !== 'late'));
  const filler = () => news({ sources: [FILLER], publishedAt: new Date(now - HOUR) });
  if (isBuried) await put(...Array.from({ length: TESTED_IN_ORDER - 3 }, filler));
  const { marker } = await page(reader);
  await put(...fated('late'));
  for (const kind of FEED_KINDS) await api.service(FeedIndex).remove(kind, idsOf(fated('removed')));
  await api.sql('INSERT INTO feed_saves SELECT $1, id, published_at FROM feed_items WHERE id = ANY($2)', [
    reader.id,
    idsOf(fated('saved')),
  ]);
  await api.sql(`INSERT INTO feed_mutes SELECT $1, unnest($2::uuid[]), ''`, [
    reader.id,
    idsOf([...muted, FILLER]),
  ]);
  for (const [at, other] of others.entries()) {
    if (standings[at] === 'blocked') await reader.put(`/blocks/${other.id}`).expect(204);
    if (standings[at] === 'blocking') await other.put(`/blocks/${reader.id}`).expect(204);
    if (standings[at] === 'suspended')
      await api.sql('UPDATE members SET suspended_at = now() WHERE id = $1', [other.id]);
  }

  const isReachable = ({ given: { kind, fate, member } }) =>
    fate !== 'removed' && (kind === 'news' || member === 0 || standings[member - 1] === 'none');
  const isVisible = ({ given: { kind, sources, isExpired } }) =>
    kind === 'news' ? sources.some((carrier) => !muted.includes(carrier)) : kind === 'post' || !isExpired;
  const reachable = items
    .filter(isReachable)
    .sort((a, b) => b.publishedAt - a.publishedAt || (a.id < b.id ? 1 : -1));
  return { reader, reachable, visible: reachable.filter(isVisible), marker };
}

const idsIn = (item) => [
  ...LISTS.flatMap((list) => item[list]),
  ...item.sectors.map(industryOf),
  ...item.countries.map(regionOf),
];

const fitting = (items, filter) =>
  items.filter(
    (item) =>
      FACETS.map((lists) => lists.flatMap((list) => filter[list])).every(
        (chosen) => chosen.length === 0 || chosen.some((id) => idsIn(item).includes(id)),
      ) &&
      (filter.kinds.length === 0 || filter.kinds.includes(item.kind)) &&
      SEARCHES[filter.search](item.given.words),
  );

function countsOf(items, filter) {
  const byValue = (list) => {
    const emptied = FACETS.find((lists) => lists.includes(list)).map((other) => [other, []]);
    const alone = (id) => ({ ...filter, ...Object.fromEntries(emptied), [list]: [id] });
    return Object.fromEntries(VOCABULARY[list].map((id) => [id, fitting(items, alone(id)).length]));
  };
  return {
    total: fitting(items, filter).length,
    ...Object.fromEntries(LISTS.map((list) => [list, byValue(list)])),
  };
}

it('reads and counts exactly what a plain filter and sort would', async () => {
  let matched = 0;
  const property = fc.asyncProperty(aWorld, async (world) => {
    const { reader, reachable, visible, marker } = await build(world);
    const everything = await everyPage(reader, { limit: 50 });
    expect(idsOf(everything)).toEqual(idsOf(visible));
    const followed = visible.filter(({ given }) => FOLLOWED.includes(given.company));
    expect(idsOf(await everyPage(reader, { scope: 'following', limit: 4 }))).toEqual(idsOf(followed));
    const thisWeek = visible.filter(({ given }) => given.hoursOld < 7 * 24);
    const saved = reachable.filter(({ given }) => given.fate === 'saved');
    const late = visible.filter(
      ({ given }) => given.fate === 'late' && (given.kind === 'news' || given.member > 0),
    );

    for (const [filter, limit] of world.reads) {
      const query = filterToParams(filter);
      const listed = async (more = {}) => idsOf(await everyPage(reader, { ...query, limit, ...more }));
      const expected = idsOf(fitting(visible, filter));
      matched += expected.length;
      expect(await listed()).toEqual(expected);
      expect(idsOf(everything.filter(filterTest({ ...NO_FILTER, ...filter })))).toEqual(expected);
      expect(await listed({ scope: 'saved' })).toEqual(idsOf(fitting(saved, filter)));
      expect(await listed({ scope: 'following' })).toEqual(idsOf(fitting(followed, filter)));
      expect(await listed({ since: marker })).toEqual(idsOf(fitting(late, filter)));
      expect(await read(reader, '/feed/new', { ...query, since: marker })).toMatchObject({
        count: fitting(late, filter).length,
      });
      expect(await read(reader, '/feed/counts', query)).toMatchObject(countsOf(thisWeek, filter));
      expect(await read(reader, '/feed/counts', { ...query, scope: 'saved' })).toMatchObject(
        countsOf(saved, filter),
      );
    }
  });
  await fc.assert(property, { seed: 20_270_106, numRuns: 30, endOnFailure: true });
  expect(matched, 'items that the random filters matched').toBeGreaterThan(300);
});
