import { NO_FILTER } from '@investor-network/contract/feed-filter';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/common/clock';
import { Database } from '../../src/database/database';
import { FeedIndex } from '../../src/feed/feed-index';
import { read, source, useFeed, WIRE } from './items';

const { api, news, post, project, put } = useFeed();
const create = async (member, form) => (await member.post('/feed/views', form).expect(201)).body;
const fresh = (given = {}) => news({ isFresh: true, ...given });
let reader, author;

async function alerts(member) {
  await api.settle();
  return (await read(member, '/notices')).items;
}

beforeAll(async () => {
  author = await api.signUp();
});
beforeEach(async () => {
  reader = await api.signUp();
});

describe('alerts on projects', () => {
  it('alerts once for each listing that fits, and takes that back when the project is removed', async () => {
    await create(reader, { name: 'Energy', filter: { industries: ['energy'] }, alert: true });
    await create(reader, { name: 'Heat', filter: { search: 'heat' }, alert: true });
    const [listed] = await put(project(author, { text: 'Heat storage' }), news(), post(author));
    const [first, ...others] = await alerts(reader);
    expect(first).toMatchObject({
      kind: 'alert',
      title: 'New project in Energy',
      body: 'Heat storage',
      path: `/projects/${listed.id}`,
    });
    expect(others).toEqual([]);

    await put({ ...listed, text: 'Edited' });
    expect(await alerts(reader)).toEqual([first]);
    await put(project(author, { id: listed.id, text: 'Listed again' }));
    expect(await alerts(reader)).toMatchObject([{ body: 'Listed again' }]);
    await api.service(FeedIndex).remove('project', [listed.id]);
    expect(await alerts(reader)).toEqual([]);
  });

  it('sends no alert that is off, does not fit, or is about one’s own or a blocked member’s project', async () => {
    const blocker = await api.signUp();
    await blocker.put(`/blocks/${reader.id}`).expect(204);
    await create(reader, { name: 'Quiet', filter: {} });
    await create(reader, { name: 'Heat', filter: { regions: ['europe'], search: 'heat' }, alert: true });
    const text = 'Heat storage';
    await put(
      project(author),
      project(author, { text, regions: ['africa'] }),
      project(reader, { text }),
      project(blocker, { text }),
    );
    expect(await alerts(reader)).toEqual([]);
  });
});

describe('alerts on news', () => {
  it('sends one notice a story, however many follows, views and reports fit, each under the member’s own name for it', async () => {
    const other = await api.signUp();
    await create(other, { name: 'Power', filter: { industries: ['energy'] }, alert: true });
    await create(reader, { name: 'Energy', filter: { industries: ['energy'] }, alert: true });
    await reader.post('/feed/follows', { name: 'kosha', alert: true }).expect(201);
    const [story] = await put(fresh({ text: 'Kosha files for insolvency', nameKeys: ['kosha'] }));
    await api.settle();
    await put(fresh({ id: story.id, sources: [WIRE, source('Dock Daily')], nameKeys: ['kosha'] }));
    const told = { kind: 'alert', body: 'Kosha files for insolvency', path: `/news/${story.id}` };
    expect(await alerts(reader)).toMatchObject([{ ...told, title: 'News about kosha' }]);
    expect(await alerts(other)).toMatchObject([{ ...told, title: 'News in Power' }]);

    await api.service(FeedIndex).remove('news', [story.id]);
    expect(await alerts(reader)).toEqual([]);
  });

  it('alerts when only a later report names the company', async () => {
    await reader.post('/feed/follows', { name: 'Kosha', alert: true }).expect(201);
    const [story] = await put(fresh());
    expect(await alerts(reader)).toEqual([]);
    await put({ ...story, nameKeys: ['kosha'] });
    expect(await alerts(reader)).toHaveLength(1);
  });

  it('is silent for a first reading, an old story, a muted source and a follow without an alert', async () => {
    const muted = source('Dock Daily');
    await put(news({ sources: [muted] }));
    await reader.put(`/feed/mutes/${muted.id}`).expect(204);
    await create(reader, { name: 'Energy', filter: { industries: ['energy'] }, alert: true });
    await reader.post('/feed/follows', { name: 'Kosha' }).expect(201);
    const hoursOld = (hours: number) => ({
      text: `${hours} hours old`,
      publishedAt: new Date(api.now() - hours * HOUR),
    });
    await put(
      news(),
      fresh(hoursOld(49)),
      fresh(hoursOld(47)),
      fresh({ sources: [muted] }),
      fresh({ industries: [], nameKeys: ['kosha'] }),
    );
    expect(await alerts(reader)).toMatchObject([{ body: '47 hours old' }]);
  });

  it('quotes the first source that the member has not muted', async () => {
    const [other, muted] = [await api.signUp(), source('Dock Daily')];
    await put(news({ sources: [muted] }));
    await reader.put(`/feed/mutes/${muted.id}`).expect(204);
    for (const member of [reader, other])
      await member.post('/feed/follows', { name: 'Kosha', alert: true }).expect(201);
    const story = fresh({ text: 'Kosha is doomed', sources: [muted, WIRE], nameKeys: ['kosha'] });
    story.cards[1].headline = 'Kosha files for insolvency';
    await put(story);
    expect(await alerts(reader)).toMatchObject([{ body: 'Kosha files for insolvency' }]);
    expect(await alerts(other)).toMatchObject([{ body: 'Kosha is doomed' }]);
  });

  it('is silent for a story that grew old while its job waited', async () => {
    await create(reader, { name: 'All', filter: {}, alert: true });
    await api.service(Database).transaction(async () => {
      await put(fresh({ publishedAt: new Date(api.now() - 47 * HOUR) }), fresh({ text: 'Still news' }));
      api.travel(2 * HOUR);
    });
    expect(await alerts(reader)).toMatchObject([{ body: 'Still news' }]);
  });

  it('narrows a view by `sector` and `country`, as a page takes them', async () => {
    const filter = { sector: 'solar,wind', country: ['de'], countries: ['FR'] };
    const view = await create(reader, { name: 'Power', filter, alert: true });
    expect(view.filter).toEqual({ ...NO_FILTER, sectors: ['solar', 'wind'], countries: ['FR', 'DE'] });
    await put(fresh(), fresh({ text: 'Fits', sectors: ['wind'], countries: ['DE'] }));
    expect(await alerts(reader)).toMatchObject([{ body: 'Fits' }]);
    const refused = await reader
      .patch(`/feed/views/${view.id}`, { filter: { sector: 'tulips' } })
      .expect(400);
    expect(refused.body.message).toContain('tulips');
  });

  it('follows each change of a view', async () => {
    const view = await create(reader, {
      name: 'Solar',
      filter: { sectors: ['solar'] },
      alert: true,
      alertOnNews: false,
    });
    const alertsAfter = async (change) => {
      await reader.patch(`/feed/views/${view.id}`, change).expect(200);
      await put(fresh({ sectors: ['solar'] }));
      return (await alerts(reader)).length;
    };
    expect(await alertsAfter({})).toBe(0);
    expect(await alertsAfter({ alertOnNews: true })).toBe(1);
    expect(await alertsAfter({ filter: { sectors: ['wind'] } })).toBe(1);
    expect(await alertsAfter({ filter: { search: 'grid' } })).toBe(2);
    expect(await alertsAfter({ alert: false })).toBe(2);
  });

  it('lists the alerts of one poll newest first, and counts a story that comes again only once', async () => {
    await create(reader, { name: 'All', filter: {}, alert: true });
    const stories = [5, 4, 3, 2, 1].map((hours) =>
      fresh({ publishedAt: new Date(api.now() - hours * HOUR) }),
    );
    await put(...stories.slice(0, 3));
    await api.settle();
    api.travel(1000);
    await put(...stories);
    expect((await alerts(reader)).map(({ title, path }) => [title, path])).toEqual(
      stories.map(({ id }) => ['News in All', `/news/${id}`]).reverse(),
    );
  });

  it('folds all past five in an hour into one', async () => {
    await create(reader, { name: 'All', filter: {}, alert: true });
    await put(...Array.from({ length: 9 }, () => fresh()));
    const titles = async () => (await alerts(reader)).map(({ title }) => title).sort();
    expect(await titles()).toEqual(['4 more alerts', ...Array(5).fill('News in All')]);
    api.travel(DAY);
    await put(fresh());
    expect(await titles()).toEqual(['4 more alerts', ...Array(6).fill('News in All')]);
  });
});
