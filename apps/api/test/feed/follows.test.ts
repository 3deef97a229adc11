import { FOLLOW_LIMITS } from '@investor-network/contract/feed-follows';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { readFacts } from '../../src/facts/read-facts';
import { TESTED_MENTIONS } from '../../src/feed/pages/page-statements';
import { idsOf, page, read, shown, useFeed } from './items';

const { api, news, post, project, put } = useFeed();
const follow = async (form) => (await reader.post('/feed/follows', form).expect(201)).body;
const following = (query = {}) => shown(reader, { scope: 'following', ...query });
let reader, author;

function story(text: string, given = {}) {
  const { companies, nameKeys } = readFacts({ headline: text });
  return news({ text, companies, nameKeys, ...given });
}

beforeAll(async () => {
  author = await api.signUp();
});
beforeEach(async () => {
  reader = await api.signUp();
});

it('lists stored news, posts and projects about a company from the moment it is followed', async () => {
  const [raised, said, listed] = await put(
    story('Võrk Labs raises €4M', { countries: ['EE'] }),
    post(author, { text: 'Long thoughts.\nI met the founders of Võrk Labs today.' }),
    project(author, { text: 'Meters for ports\nWe resell the sensors that Vork Labs makes.' }),
    story('Solvara raises €2M'),
  );
  expect(await following()).toEqual([]);
  const { id } = await follow({ name: ' vork  labs Ltd ' });
  expect((await page(reader, { scope: 'following' })).items).toMatchObject(
    idsOf([listed, said, raised]).map((itemId) => ({ id: itemId, followed: ['vork labs Ltd'] })),
  );
  expect(await following({ country: 'EE' })).toEqual([raised.id]);
  expect(await read(reader, '/feed/counts', { scope: 'following' })).toMatchObject({
    total: 3,
    countries: { EE: 1 },
  });
  expect((await read(reader, '/feed/new', { scope: 'following', since: 0 })).count).toBe(3);

  await reader.delete(`/feed/follows/${id}`).expect(204);
  expect(await following()).toEqual([]);
});

it('filters the items of a company that is named more often than are tested one by one', async () => {
  const [wanted] = await put(news({ nameKeys: ['kosha'], countries: ['IN'] }), news({ countries: ['IN'] }));
  await put(...Array.from({ length: TESTED_MENTIONS }, () => news({ nameKeys: ['kosha', 'nivo'] })));
  await follow({ name: 'Kosha', aliases: ['Nivo'] });
  expect((await page(reader, { scope: 'following', country: 'IN' })).items).toMatchObject([
    { id: wanted.id, followed: ['Kosha'] },
  ]);
});

it('finds the company and not the dictionary word', async () => {
  const [company] = await put(
    story('Slice raises $50M in Series C'),
    story('Banks want a slice of the market'),
    post(author, { text: 'Slice the budget any way you like.' }),
  );
  await follow({ name: 'Slice' });
  expect(await following()).toEqual([company.id]);
});

it('finds a company by its other spellings, which change nothing for anyone else', async () => {
  const [old, renamed] = await put(story('Kosha raises $5M'), story('Zentara buys Rupio for $8M'));
  const mine = await follow({ name: 'Kosha', aliases: ['Zentara', 'KOSHA Ltd'] });
  expect(mine).toMatchObject({ aliases: ['Zentara'], alert: false });
  expect(await following()).toEqual([renamed.id, old.id]);
  expect(await shown(reader, { company: 'Kosha' })).toEqual([renamed.id, old.id]);
  expect(await shown(author, { company: 'Kosha' })).toEqual([old.id]);

  await author.patch(`/feed/follows/${mine.id}`, { aliases: [] }).expect(404);
  await author.delete(`/feed/follows/${mine.id}`).expect(204);
  expect(await read(author, '/feed/follows')).toEqual({ items: [] });
  await reader.patch(`/feed/follows/${mine.id}`, { aliases: [] }).expect(200);
  expect(await following()).toEqual([old.id]);
});

it('stores and follows a name whose ligatures fold into thousands of letters', async () => {
  const name = `Z${'\uFDFA'.repeat(70)}`;
  const [raised] = await put(story(`${name} Ltd raises $5M`));
  await follow({ name });
  expect(await following()).toEqual([raised.id]);
});

it('follows a one-letter name with its suffix', async () => {
  const [sued] = await put(story('X Corp sues advertisers'), story('What Generation X wants from banks'));
  await follow({ name: 'X Corporation' });
  expect(await following()).toEqual([sued.id]);
});

it('keeps one follow for a company, however it is typed', async () => {
  const first = await follow({ name: 'Tessel Pay', aliases: ['Rupio'] });
  await Promise.all([
    follow({ name: 'tesselpay Inc.', alert: true }),
    follow({ name: 'Rupio', aliases: ['Nivo'] }),
  ]);
  expect((await read(reader, '/feed/follows')).items).toMatchObject([
    { id: first.id, name: 'Tessel Pay', aliases: ['Rupio', 'Nivo'], alert: true },
  ]);
  const other = await follow({ name: 'Kosha' });
  await reader.patch(`/feed/follows/${other.id}`, { name: 'Tessel-Pay' }).expect(409);
});

it.each([
  [{}, 'required'],
  [{ name: '  ' }, 'Enter the company’s name'],
  [{ name: 'X' }, 'at least 2 characters'],
  [{ name: '?!' }, 'at least 2 letters or digits'],
  [{ name: 'K'.repeat(81) }, 'at most 80'],
  [{ name: 'Kosha', aliases: ['K.'] }, 'at least 2 letters or digits'],
  [{ name: 'Kosha', aliases: [...'abcdef'].map((letter) => `Ko${letter}`) }, '5 other spellings'],
])('refuses %j', async (form, cause) => {
  expect((await reader.post('/feed/follows', form).expect(400)).body.message).toContain(cause);
});

it('refuses one follow too many, also when they come at once', async () => {
  await api.sql(
    `INSERT INTO feed_follows (member_id, name, aliases, keys, alert)
     SELECT $1, 'Firm ' || n, '{}', ARRAY['firm' || n], false FROM generate_series(2, $2) n`,
    [reader.id, FOLLOW_LIMITS.perMember],
  );
  const answers = await Promise.all(
    ['Kosha', 'Nivo', 'Rupio'].map((name) => reader.post('/feed/follows', { name })),
  );
  const refusal = { code: 'too_many_follows', message: expect.stringContaining('200 companies') };
  expect(answers.filter(({ status }) => status !== 201).map(({ body }) => body)).toMatchObject([
    refusal,
    refusal,
  ]);
});

it('suggests the companies in the news that begin as typed, the most reported first', async () => {
  await put(
    story('Koshara raises $5M'),
    story('Koshiba raises $9M'),
    story('Koshiba buys Rupio for $8M'),
    post(author, { text: 'Koshwell raises $1M' }),
  );
  await follow({ name: 'Kosh Private' });
  const names = async (q) => (await read(author, '/feed/companies', { q })).items.map(({ name }) => name);
  expect(await names('KOSH')).toEqual(['Koshiba', 'Koshara']);
  expect(await names('%')).toEqual([]);
});
