import { FEED_KINDS, filterToParams, NO_FILTER } from '@investor-network/contract/feed-filter';
import { filterTest } from '@investor-network/contract/feed-terms';
import { INDUSTRIES, REGIONS, TOPICS } from '@investor-network/contract/vocabulary';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/common/clock';
import { FeedIndex } from '../../src/feed/feed-index';
import { searchWindows } from '../../src/feed/search-terms';
import { everyPage, idsOf, page, read, source, useFeed } from './items';

const { api, news, post, project, put } = useFeed();
const SOURCES = ['Alpha', 'Beta', 'Gamma'].map(source);
const WORDS = ['grid', 'harbour', 'loan', 'wheat'];
const VOCABULARY = { industries: INDUSTRIES, regions: REGIONS, topics: TOPICS };
const FACETS = Object.keys(VOCABULARY);
let members;

beforeAll(async () => {
  members = await Promise.all(Array.from({ length: 5 }, () => api.signUp()));
});

const some = (list, constraints = {}) => fc.shuffledSubarray([...list], constraints);
const tags = (choose) => Object.fromEntries(FACETS.map((facet) => [facet, choose(VOCABULARY[facet])]));
// Mostly from both ends of the vocabulary, so that narrow filters match often and the highest bits are used.
const ends = (list) => [list[0], list[1], list.at(-1)];
const fewOf = (list) => fc.oneof(some(ends(list)), some(ends(list)), some(list, { maxLength: 3 }));

const anItem = fc.record({
  kind: fc.constantFrom(...FEED_KINDS),
  ...tags(fewOf),
  words: some(WORDS),
  // Equal dates, both sides of the 7 days, and every length of search window.
  hoursOld: fc.oneof(fc.constantFrom(0, 1, 167, 169), fc.nat(160), fc.integer({ min: 170, max: 40_000 })),
  member: fc.nat(4),
  sources: some(SOURCES, { minLength: 1 }),
  isExpired: fc.boolean(),
  fate: fc.constantFrom('kept', 'kept', 'saved', 'retagged', 'removed', 'late'),
});

const aFilter = (choose) =>
  fc.record({
    ...tags(choose),
    kinds: fc.oneof(fc.constant([]), some(FEED_KINDS)),
    search: fc.oneof(fc.constant([]), some(WORDS, { maxLength: 2 })).map((words) => words.join(' ')),
  });
const narrowFilter = aFilter((list) => fc.oneof(fc.constant([]), some(ends(list))));
const wideFilter = aFilter((list) => some(list, { minLength: 5 }));

const aWorld = fc.record({
  items: fc.array(anItem, { minLength: 10, maxLength: 70, size: 'max' }),
  // Of the four members besides the reader.
  standings: fc.array(fc.constantFrom('none', 'none', 'none', 'blocked', 'blocking', 'suspended'), {
    minLength: 4,
    maxLength: 4,
  }),
  muted: some(SOURCES, { maxLength: 2 }),
  reads: fc.array(
    fc.tuple(
      fc.oneof(narrowFilter, wideFilter),
      fc.oneof(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 50 })),
    ),
    { minLength: 4, maxLength: 4 },
  ),
});

/** Stores the world, and gives the items that its reader should see, each with its description as `given`. */
async function build({ items: described, standings, muted }) {
  const [reader, ...others] = members;
  for (const table of ['feed_items', 'feed_mutes', 'blocks']) await api.sql(`DELETE FROM ${table}`);
  await api.sql('UPDATE members SET suspended_at = NULL');
  const now = api.now().getTime();
  const items = described.map((given) => {
    const { kind, industries, regions, topics, sources } = given;
    const publishedAt = new Date(now - given.hoursOld * HOUR);
    const common = { industries, regions, topics, publishedAt, text: given.words.join(' '), given };
    if (kind === 'news') return news({ ...common, sources });
    if (kind === 'post') return post(members[given.member], common);
    return project(members[given.member], {
      ...common,
      expiresAt: new Date(now + (given.isExpired ? 0 : DAY)),
    });
  });
  const fated = (fate) => items.filter(({ given }) => given.fate === fate);

  await put(...fated('retagged').map((item) => ({ ...item, ...tags(ends), text: WORDS.join(' ') })));
  await put(...items.filter(({ given }) => given.fate !== 'late'));
  const { marker } = await page(reader);
  await put(...fated('late'));
  for (const kind of FEED_KINDS) await api.service(FeedIndex).remove(kind, idsOf(fated('removed')));
  await api.sql('INSERT INTO feed_saves SELECT $1, id, published_at FROM feed_items WHERE id = ANY($2)', [
    reader.id,
    idsOf(fated('saved')),
  ]);
  await api.sql(`INSERT INTO feed_mutes SELECT $1, unnest($2::uuid[]), ''`, [reader.id, idsOf(muted)]);
  for (const [at, other] of others.entries()) {
    if (standings[at] === 'blocked') await reader.put(`/blocks/${other.id}`).expect(204);
    if (standings[at] === 'blocking') await other.put(`/blocks/${reader.id}`).expect(204);
    if (standings[at] === 'suspended')
      await api.sql('UPDATE members SET suspended_at = now() WHERE id = $1', [other.id]);
  }

  const isVisible = ({ given: { kind, fate, sources, member, isExpired } }) => {
    if (fate === 'removed' || (kind === 'project' && isExpired)) return false;
    if (kind === 'news') return sources.some((carrier) => !muted.includes(carrier));
    return member === 0 || standings[member - 1] === 'none';
  };
  const visible = items
    .filter(isVisible)
    .sort((a, b) => b.publishedAt - a.publishedAt || (a.id < b.id ? 1 : -1));
  return { reader, visible, marker };
}

const fitting = (items, filter) =>
  items.filter(
    (item) =>
      FACETS.every(
        (facet) => filter[facet].length === 0 || filter[facet].some((id) => item[facet].includes(id)),
      ) &&
      (filter.kinds.length === 0 || filter.kinds.includes(item.kind)) &&
      filter.search.split(' ').every((word) => word === '' || item.given.words.includes(word)),
  );

function countsOf(items, filter) {
  const byValue = (facet) =>
    Object.fromEntries(
      VOCABULARY[facet].map((id) => [id, fitting(items, { ...filter, [facet]: [id] }).length]),
    );
  return {
    total: fitting(items, filter).length,
    ...Object.fromEntries(FACETS.map((facet) => [facet, byValue(facet)])),
  };
}

it('reads and counts exactly what a plain filter and sort would', async () => {
  let matched = 0;
  const property = fc.asyncProperty(aWorld, async (world) => {
    const { reader, visible, marker } = await build(world);
    const everything = await everyPage(reader, { limit: 50 });
    expect(idsOf(everything)).toEqual(idsOf(visible));
    const thisWeek = visible.filter(({ given }) => given.hoursOld < 7 * 24);
    const saved = visible.filter(({ given }) => given.fate === 'saved');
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

it('cuts time into search windows that hold each day once, newest first', () => {
  const property = fc.property(fc.nat(40_000), (today) => {
    let end = today + 2;
    const { windows, older } = searchWindows(new Date(today * DAY));
    for (const [, length, period] of [...windows, older].join().matchAll(/#(\d+)d(\d+)/g)) {
      expect((Number(period) + 1) * Number(length)).toBe(end);
      end -= Number(length);
    }
    expect(end).toBe(0);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
