import { NEWS_LIMITS } from '@investor-network/contract/news';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { INDUSTRIES, REGIONS, TOPICS } from '@investor-network/contract/vocabulary';
import { beforeAll, expect, it } from 'vitest';
import { DEFAULT_SOURCES } from '../../src/news/sources/default-sources';
import { Sources } from '../../src/news/sources/sources';
import { readAll } from '../support/pages';
import { useTestApi } from '../support/test-api';

const api = useTestApi({ SAMPLE_CONTENT: 'on' });
let moderator;
beforeAll(async () => (moderator = await api.signUpModerator()));

const allSources = () => readAll(moderator, '/news-sources', 25);
const importOpml = (text) =>
  moderator.post('/news-sources/opml').attach('file', Buffer.from(text), 'feeds.opml');

it('installs the default sources once, so that a removed one stays removed', async () => {
  const polled = (await allSources()).filter((source) => !source.isSample);
  expect(polled.map(({ url }) => url).sort()).toEqual(DEFAULT_SOURCES.map(({ url }) => url).sort());
  await moderator.delete(`/news-sources/${polled[0].id}`).expect(204);
  await api.service(Sources).onModuleInit();
  expect((await allSources()).map(({ url }) => url)).not.toContain(polled[0].url);
  await moderator.get(`/news-sources/${polled[0].id}`).expect(404);
});

it('has sample news for every tag, labelled and never polled', async () => {
  const news = await readAll(moderator, '/feed?kind=news', 50);
  const tags = new Set(news.flatMap((item) => [...item.industries, ...item.regions, ...item.topics]));
  expect([...INDUSTRIES, ...REGIONS, ...TOPICS].filter((tag) => !tags.has(tag))).toEqual([]);
  expect(news.every((item) => item.isSample)).toBe(true);
  expect((await readAll(moderator, '/feed?kind=news&industry=energy&region=europe')).length).toBeGreaterThan(
    10,
  );
  await moderator.post(`/news-sources/${news[0].source.id}/poll`).expect(409);
});

it('has sample rounds, acquisitions and reworded reports on the first page', async () => {
  const read = async (query) => (await moderator.get(`/feed?kind=news&${query}`).expect(200)).body.items;
  const newest = await read('limit=10');
  expect(newest.filter(({ alsoInCount }) => alsoInCount > 0).map(({ alsoInCount }) => alsoInCount)).toEqual([
    2, 2, 1, 1, 1,
  ]);
  expect(new Set(newest.flatMap(({ event }) => event?.type ?? []))).toEqual(
    new Set(['funding', 'acquisition']),
  );
  for (const round of ['pre-seed', 'seed', 'series-a', 'series-b', 'series-c'])
    expect(await read(`round=${round}`), round).not.toEqual([]);
  expect((await read('sector=fintech&country=IN')).length).toBeGreaterThanOrEqual(4);
  for (const company of ['Sonakosh', 'Vestmark Wind', 'Võrk Labs'])
    expect(await read(`company=${encodeURIComponent(company)}`), company).toHaveLength(2);
});

it('is for moderators only', async () => {
  const member = await api.signUp();
  const path = `/news-sources/${(await allSources())[0].id}`;
  for (const [method, route] of [
    ['get', '/news-sources'],
    ['post', '/news-sources'],
    ['post', '/news-sources/opml'],
    ['get', path],
    ['patch', path],
    ['delete', path],
  ]) {
    await member[method](route).expect(403);
  }
});

it('takes an address as people paste it, and only once', async () => {
  const add = (url) => moderator.post('/news-sources', { name: 'Pasted', url });
  const { body } = await add(' Pasted.example/feed ').expect(201);
  expect(body).toMatchObject({ url: 'https://pasted.example/feed', health: 'waiting', isMixed: true });
  expect((await add('feed://pasted.example/feed').expect(409)).body.fields.url).toMatch(/already/);
  for (const url of ['', 'two words', 'ftp://pasted.example/', 'https://me:secret@pasted.example/']) {
    expect((await add(url).expect(400)).body.fields).toHaveProperty('url');
  }
  await moderator.patch(`/news-sources/${body.id}`, { url: DEFAULT_SOURCES[0].url }).expect(409);
  await moderator.delete(`/news-sources/${body.id}`).expect(204);
  await add(body.url).expect(201);
});

it('imports OPML from every folder, and says what it left out', async () => {
  const { body } = await importOpml(`<opml version="2.0"><body><outline text="Energy">
    <outline text="Oil &amp; Gas" xmlUrl="https://oil.example/feed"/><outline xmlUrl="https://unnamed.example/feed"/>
    </outline><outline text="Twice" xmlUrl="https://oil.example/feed"/><outline text="Old" xmlUrl="ftp://old.example"/>
    </body></opml>`).expect(200);
  expect(body).toMatchObject({ added: 2, alreadyListed: 1, refused: [{ name: 'Old' }] });
  expect((await allSources()).map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Oil & Gas', 'unnamed.example']),
  );

  expect((await importOpml('name,url').expect(400)).body.message).toBe('This is not an OPML file');
  expect((await importOpml(' '.repeat(NEWS_LIMITS.opmlBytes + 1)).expect(413)).body.message).toBe(
    'The OPML file is too large. It can have at most 1 MB',
  );
  expect(readdirSync(join(api.env.DATA_DIR, 'incoming'))).toEqual([]);
  const tooMany = `<opml><body>${'<outline text="Same" xmlUrl="https://same.example/"/>'.repeat(501)}</body></opml>`;
  expect((await importOpml(tooMany).expect(400)).body.message).toContain('at most 500');
});
