import { beforeAll, expect, it } from 'vitest';
import { SEARCH_CASES } from '../../../../packages/contract/test/search-cases';
import { TESTED_IN_ORDER } from '../../src/feed/pages/page-statements';
import { idsOf, page, read, shown, source, useFeed } from './items';

const { api, news, post, project, put } = useFeed();
let reader;

beforeAll(async () => {
  reader = await api.signUp();
});

it.each([
  ['among the newest items', 0],
  ['in the term index', TESTED_IN_ORDER],
])('finds and counts every case %s', async (_, newer) => {
  const texts = new Set(SEARCH_CASES.flatMap(([, found, passed]) => [...found, ...passed]));
  await put(...[...texts].map((text) => news({ text })));
  await put(...Array.from({ length: newer }, () => news({ text: 'Filler' })));
  for (const [q, found, passed] of SEARCH_CASES) {
    const headlines = (await page(reader, { q, limit: 50 })).items.map(({ headline }) => headline);
    expect(
      [...found, ...passed].filter((text) => headlines.includes(text)),
      q,
    ).toEqual(found);
    expect((await read(reader, '/feed/counts', { q })).total, q).toBe(headlines.length);
  }
});

it('finds items by their source or author, and no phrase across two fields', async () => {
  const bruno = await api.signUp({ displayName: 'Bruno Weiß' });
  const [story, ...own] = await put(
    news({ text: 'Rates of interest\nRate cuts', sources: [source('Dock Daily'), source('Gridline')] }),
    post(bruno),
    project(bruno),
  );
  expect(await shown(reader, { q: 'Gridline' })).toEqual([story.id]);
  expect(await shown(reader, { q: 'weiss Bruno' })).toEqual(idsOf(own).reverse());
  expect(await shown(reader, { q: '"interest rate"' })).toEqual([]);
});
