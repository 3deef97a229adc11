import { NEW_COUNT_MAX } from '@investor-network/contract/feed';
import { VIEW_LIMITS } from '@investor-network/contract/feed-views';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/common/clock';
import { FeedIndex } from '../../src/feed/feed-index';
import { page, read, shown, useFeed, WIRE } from './items';

const { api, news, post, project, put } = useFeed();
const ago = (time: number) => new Date(api.now().getTime() - time);
const many = (count: number, make) => Array.from({ length: count }, make);
let reader, author;

beforeAll(async () => {
  author = await api.signUp({ displayName: 'Ines Author', role: 'analyst' });
});
beforeEach(async () => {
  reader = await api.signUp();
});

describe('what is new', () => {
  it('counts the arrivals that fit: late ones too, but not edits or one’s own', async () => {
    const [known] = await put(news());
    const { marker } = await page(reader);
    const [late, said] = await put(
      news({ publishedAt: ago(20 * DAY) }),
      post(author),
      post(reader),
      known,
      news({ regions: ['africa'] }),
    );
    const { marker: latest } = await page(reader);

    const query = { region: 'europe', since: marker };
    expect(await read(reader, '/feed/new', query)).toEqual({ count: 2, marker: latest });
    expect(await shown(reader, query)).toEqual([said.id, late.id]);
    expect(await read(reader, `/feed/items/${late.id}`)).toMatchObject({ arrival: latest });
    expect(await read(reader, `/feed/items/${known.id}`)).toMatchObject({ arrival: marker });
    expect((await read(reader, '/feed/new', { since: latest })).count).toBe(0);
  });

  it('does not count what was removed, closed or muted since it came', async () => {
    const { marker } = await page(reader);
    const [said, listed] = await put(post(author), project(author), news());
    const count = async () => (await read(reader, '/feed/new', { since: marker })).count;
    expect(await count()).toBe(3);
    await api.service(FeedIndex).remove('post', [said.id]);
    await put({ ...listed, expiresAt: api.now() });
    expect(await count()).toBe(1);
    await reader.put(`/feed/mutes/${WIRE.id}`).expect(204);
    expect(await count()).toBe(0);
  });

  it('finds a story by a report that joins it later, without counting it as new again', async () => {
    const [story] = await put(news());
    const { marker } = await page(reader);
    await put(news({ text: 'Ports merge' }));
    expect((await read(reader, '/feed/new', { since: marker })).count).toBe(1);
    await put({ ...story, text: `${story.text}\nKosha ships cells`, countries: ['IN'] });
    expect(await shown(reader, { q: 'kosha', country: 'IN' })).toEqual([story.id]);
    expect((await read(reader, '/feed/counts', { q: 'kosha' })).countries.IN).toBe(1);
    expect(await read(reader, '/feed/new', { since: marker })).toMatchObject({ count: 1 });
  });

  it('stops counting at its limit, and after 30 days', async () => {
    await put(...many(NEW_COUNT_MAX + 1, () => news({ regions: [], topics: [] })));
    expect((await read(reader, '/feed/new', { since: 0 })).count).toBe(NEW_COUNT_MAX);
    api.travel(30 * DAY - HOUR);
    await put(news());
    expect((await read(reader, '/feed/new', { since: 0 })).count).toBe(NEW_COUNT_MAX);
    api.travel(2 * HOUR);
    expect((await read(reader, '/feed/new', { since: 0 })).count).toBe(1);
  });
});

describe('views', () => {
  const create = async (member, form) => (await member.post('/feed/views', form).expect(201)).body;

  it('counts what arrived since a view was last seen', async () => {
    await put(news());
    const view = await create(reader, {
      name: ' Nordic\ngrid ',
      filter: { regions: ['europe'], search: 'grid' },
    });
    expect(view).toMatchObject({ name: 'Nordic grid', alert: false, newCount: 0, filter: { topics: [] } });
    await put(news(), news(), news({ text: 'Ports merge' }), news({ regions: ['africa'] }));
    expect((await read(reader, '/feed/views')).items).toEqual([{ ...view, newCount: 2 }]);

    const change = async (body) => (await reader.patch(`/feed/views/${view.id}`, body).expect(200)).body;
    expect(await change({ name: 'Wider', filter: { search: 'grid' } })).toMatchObject({
      name: 'Wider',
      newCount: 3,
    });
    const { marker } = await page(reader);
    expect(await change({ seenMarker: marker + 1000 })).toMatchObject({ seenMarker: marker, newCount: 0 });
    expect(await change({ seenMarker: 0, alert: true })).toMatchObject({ seenMarker: marker, alert: true });
  });

  it('keeps a view to its member', async () => {
    const view = await create(reader, { name: 'Private', filter: {} });
    await author.patch(`/feed/views/${view.id}`, { name: 'Taken' }).expect(404);
    await author.delete(`/feed/views/${view.id}`).expect(204);
    expect([await read(reader, '/feed/views'), await read(author, '/feed/views')]).toEqual([
      { items: [view] },
      { items: [] },
    ]);
    await reader.delete(`/feed/views/${view.id}`).expect(204);
    expect(await read(reader, '/feed/views')).toEqual({ items: [] });
  });

  it('refuses a name in use, an unknown tag and one view too many', async () => {
    await create(reader, { name: 'Grid', filter: {} });
    const taken = await reader.post('/feed/views', { name: 'grid', filter: {} }).expect(409);
    expect(taken.body.fields.name).toContain('already');
    await reader.post('/feed/views', { name: 'Odd', filter: { topics: ['gossip'] } }).expect(400);
    const answers = await Promise.all(
      many(VIEW_LIMITS.perMember, (_, number) =>
        reader.post('/feed/views', { name: `View ${number}`, filter: {} }),
      ),
    );
    expect(answers.filter(({ status }) => status !== 201).map(({ body }) => body.code)).toEqual([
      'too_many_views',
    ]);
  });
});
