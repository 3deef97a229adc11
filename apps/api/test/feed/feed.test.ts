import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/common/clock';
import { Database } from '../../src/database/database';
import { FeedIndex } from '../../src/feed/feed-index';
import { TESTED_IN_ORDER } from '../../src/feed/pages/page-statements';
import { everyPage, idsOf, page, read, shown, source, useFeed, WIRE } from './items';

const { api, news, post, project, put } = useFeed();
const ago = (time: number) => new Date(api.now().getTime() - time);
const many = (count: number, make) => Array.from({ length: count }, make);
const newestFirst = (items) => idsOf(items).reverse();
let reader, author;

beforeAll(async () => {
  author = await api.signUp({ displayName: 'Ines Author', role: 'analyst' });
});
beforeEach(async () => {
  reader = await api.signUp();
});

describe('pages', () => {
  it('merges news, posts and projects, newest first, with all that a row shows', async () => {
    const items = await put(news({ sources: [WIRE, source('Dock Daily')] }), post(author), project(author));
    await api.service(FeedIndex).setCommentCounts(items[1].id, [{ authorId: null, count: 5 }]);
    const member = { id: author.id, displayName: 'Ines Author', role: 'analyst', avatarUrl: null };
    expect(await page(reader)).toMatchObject({
      nextCursor: null,
      items: [
        { id: items[2].id, kind: 'project', owner: member, expiresAt: items[2].expiresAt.toISOString() },
        { id: items[1].id, kind: 'post', author: member, commentCount: 5, likeCount: 0, liked: false },
        { id: items[0].id, kind: 'news', source: WIRE, alsoInCount: 1, saved: false, topics: ['funding'] },
      ],
    });
  });

  it('keeps awkward text as it was written', async () => {
    const text = 'A "quote", a \\ and {braces},\n</script> \u2028 🙂 \'); DROP TABLE feed_items; --';
    await put(post(author, { text }));
    expect((await page(reader, { q: text })).items).toMatchObject([{ body: text }]);
  });

  it('takes any value within a facet and all facets together, and Global is no wildcard', async () => {
    const [energy, climate] = await put(
      news(),
      news({ industries: ['transport', 'climate'] }),
      news({ regions: ['global'] }),
      news({ regions: [] }),
      news({ industries: ['education'] }),
    );
    expect(await shown(reader, { industry: ' Energy,climate', region: 'europe', topic: '' })).toEqual([
      climate.id,
      energy.id,
    ]);
  });

  it('gives each item once when dates are equal and more come in meanwhile', async () => {
    const publishedAt = ago(HOUR);
    const items = await put(...many(23, () => news({ publishedAt, industries: ['energy', 'climate'] })));
    const seen = idsOf(
      await everyPage(reader, { industry: 'energy,climate', limit: 4 }, () =>
        put(news(), news({ publishedAt })),
      ),
    );
    expect(new Set(seen).size).toBe(seen.length);
    expect(seen).toEqual(expect.arrayContaining(idsOf(items)));
  });

  it('finds what a filter matches beneath more items than it tests in order', async () => {
    const old = await put(
      ...[4000, 40, 17, 1].map((days) => news({ regions: ['africa'], publishedAt: ago(days * DAY) })),
    );
    await put(...many(TESTED_IN_ORDER + 5, () => news()));
    const recent = await put(news({ regions: ['africa'] }));
    const wide = { industry: 'energy,climate', region: 'africa,global' };
    expect(idsOf(await everyPage(reader, { ...wide, limit: 2 }))).toEqual(newestFirst([...old, ...recent]));
  });

  it('has Community for posts and For you from the profile', async () => {
    const [story, said, abroad] = await put(news(), post(author), post(author, { regions: ['africa'] }));
    expect(await shown(reader, { kind: 'post' })).toEqual([abroad.id, said.id]);
    expect(await shown(reader, { scope: 'for-you' })).toEqual([said.id, story.id]);
    expect(await shown(reader, { scope: 'for-you', region: 'africa' })).toEqual([abroad.id]);
    await reader.patch('/me', { industries: ['education'] }).expect(200);
    expect(await shown(reader, { scope: 'for-you' })).toEqual([]);
  });

  it('narrows For you to the sectors and countries of the profile, until others are chosen', async () => {
    const tags = { industries: [], regions: [] };
    const [solar, wind, bank, abroad] = await put(
      news({ ...tags, sectors: ['solar'], countries: ['DE'] }),
      news({ ...tags, sectors: ['wind'], countries: ['DE'] }),
      news({ ...tags, sectors: ['banking'], countries: ['DE'] }),
      news({ ...tags, sectors: ['solar'], countries: ['FR'] }),
    );
    const profile = { industries: ['energy', 'financial-services'], sectors: ['solar'], countries: ['DE'] };
    await reader.patch('/me', profile).expect(200);
    expect(await shown(reader, { scope: 'for-you' })).toEqual([bank.id, solar.id]);
    expect(await shown(reader, { scope: 'for-you', sector: 'wind' })).toEqual([wind.id]);
    expect((await page(reader, { scope: 'for-you', country: 'fr' })).items).toMatchObject([
      { id: abroad.id, industries: ['energy'], sectors: ['solar'], regions: ['europe'], countries: ['FR'] },
    ]);
  });

  it('narrows Funding by round', async () => {
    const raised = (round) =>
      news({ event: { type: 'funding', company: 'Kosha', amount: 5, currency: 'EUR', round } });
    const [seed, , , listing] = await put(
      raised('seed'),
      raised('series-a'),
      news(),
      news({ topics: ['ipo'] }),
    );
    expect((await page(reader, { topic: 'funding', round: 'seed' })).items).toMatchObject([
      { id: seed.id, event: seed.event },
    ]);
    expect(await shown(reader, { topic: 'ipo', round: 'seed' })).toEqual([listing.id, seed.id]);
  });

  it.each([
    ['cursor=bm9uc2Vuc2U', 'cursor is not valid'],
    [`cursor=-5_${randomUUID()}`, 'cursor is not valid'],
    ["cursor=1_' OR true", 'cursor is not valid'],
    ['industry=energy,alchemy', 'Unknown industry "alchemy"'],
    ['sector=fintech,alchemy', 'Unknown sector "alchemy"'],
    ['country=de,XX', 'Unknown country "XX"'],
    ['round=last', 'Unknown round "last"'],
    ['kind=comment', 'Unknown kind "comment"'],
    ['scope=mine', 'Unknown scope "mine"'],
    ['limit=51', 'from 1 to 50'],
    ['since=1e40', 'marker'],
    [`q=${'a'.repeat(101)}`, 'at most 100'],
  ])('refuses %s', async (query, cause) => {
    expect((await reader.get(`/feed?${query}`).expect(400)).body.message).toContain(cause);
  });

  it('answers a cursor from either end of time, and no stranger', async () => {
    const [story] = await put(news());
    for (const q of ['', 'grid']) {
      expect(await shown(reader, { q, cursor: `0_${story.id}` })).toEqual([]);
      expect(await shown(reader, { q, cursor: `99999999999999_${story.id}` })).toEqual([story.id]);
    }
    await api.stranger.get('/feed').expect(401);
  });
});

describe('the index', () => {
  it('keeps an edited item in its place, under its new tags and words', async () => {
    const [first, second] = await put(news(), news());
    const { marker } = await page(reader);
    await put(news({ id: first.id, text: 'Ports merge', industries: ['transport'] }));
    expect(await page(reader)).toMatchObject({
      marker,
      items: [{ id: second.id }, { headline: 'Ports merge' }],
    });
    expect(await shown(reader, { industry: 'energy' })).toEqual([second.id]);
    expect(await shown(reader, { industry: 'transport', q: 'port' })).toEqual([first.id]);
    expect(await shown(reader, { q: 'grid' })).toEqual([second.id]);
  });

  it('does not let a date in the future pin a story on top', async () => {
    await put(news({ publishedAt: ago(-DAY) }));
    const [later] = await put(news());
    expect((await shown(reader))[0]).toBe(later.id);
  });

  it('does not let a project take over or remove another item with its id', async () => {
    const [story] = await put(news());
    await expect(put(project(author, { id: story.id }))).rejects.toMatchObject({ statusCode: 409 });
    await api.service(FeedIndex).remove('project', [story.id]);
    expect((await page(reader)).items).toMatchObject([{ id: story.id, kind: 'news' }]);
  });

  it('follows the transaction of its caller', async () => {
    const failing = api.service(Database).transaction(async () => {
      await put(news());
      throw new Error('The caller failed');
    });
    await expect(failing).rejects.toThrow('The caller failed');
    expect(await shown(reader)).toEqual([]);
  });

  it('hides a project the moment it expires, and brings it back on top, still saved, when listed again', async () => {
    const [listed, story] = await put(project(author), news());
    await reader.put(`/feed/saves/${listed.id}`).expect(204);
    api.travel(30 * DAY);
    expect(await shown(reader)).toEqual([story.id]);
    await reader.get(`/feed/items/${listed.id}`).expect(404);

    await api.runJob('feed.tidy');
    const { marker } = await page(reader);
    await put(project(author, { id: listed.id }));
    expect((await page(reader)).items).toMatchObject([{ id: listed.id, saved: true }, { id: story.id }]);
    expect(await shown(reader, { since: marker })).toEqual([listed.id]);
  });

  it('leaves nothing of a removed item, and the marker does not go back', async () => {
    const [said] = await put(post(author, { text: 'Kosha raises a round' }));
    const { marker } = await page(reader);
    await reader.put(`/feed/saves/${said.id}`).expect(204);
    await api.service(FeedIndex).remove('post', [said.id]);
    await api.runJob('feed.tidy');
    expect(await page(reader)).toEqual({ items: [], nextCursor: null, marker });
    expect(
      await api.sql(
        'SELECT FROM feed_index UNION ALL SELECT FROM feed_names UNION ALL SELECT FROM feed_saves',
      ),
    ).toEqual([]);
    expect(await api.sql('SELECT arrival FROM feed_batches')).toEqual([{ arrival: marker }]);
  });
});

describe('counts', () => {
  it('counts each value for 7 days under the choices of the other facets', async () => {
    await put(
      news({ industries: ['energy', 'climate'] }),
      news({ industries: ['climate'] }),
      news({ regions: ['africa'], publishedAt: ago(7 * DAY - HOUR) }),
      news({ publishedAt: ago(7 * DAY + HOUR) }),
    );
    expect(await read(reader, '/feed/counts', { industry: 'energy', region: 'europe' })).toMatchObject({
      total: 1,
      industries: { energy: 1, climate: 2, transport: 0 },
      regions: { europe: 1, africa: 1 },
      topics: { funding: 1 },
      bestRemoval: null,
    });
  });

  it('names the one part of an empty filter whose removal helps most', async () => {
    await put(news({ regions: ['africa'] }), news({ regions: ['africa'] }), news({ topics: ['ipo'] }));
    const removal = async (query) => (await read(reader, '/feed/counts', query)).bestRemoval;
    expect(await removal({ industry: 'energy', region: 'africa', topic: 'ipo' })).toEqual({
      part: 'topics',
      count: 2,
    });
    expect(await removal({ industry: 'energy', q: 'zeppelin' })).toEqual({ part: 'search', count: 3 });
    expect(await removal({ scope: 'for-you', region: 'global' })).toEqual({ part: 'regions', count: 1 });
    expect(await removal({ industry: 'education', region: 'global' })).toBeNull();
  });
});
