import { beforeEach, expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/common/clock';
import { FeedIndex } from '../../src/feed/feed-index';
import { idsOf, source, useFeed } from '../feed/items';
import { listed, pass } from '../investors/parties';
import { briefOf, contents, contentsOf, round, travelToTomorrow } from './reading';

const { api, news, post, put } = useFeed();
beforeEach(() => travelToTomorrow(api, 8));

const follow = (member, name) => member.post('/feed/follows', { name }).expect(201);
const about = (key, given = {}) => news({ nameKeys: [key], ...given });
const carriedBy = (count) => ({ sources: Array.from({ length: count }, () => source('A source')) });
const several = (count, make) => Array.from({ length: count }, () => make());
const ELSEWHERE = { industries: ['education'], regions: ['africa'] };

it('has followed companies, rounds, the most reported stories and fitting projects, each once', async () => {
  const member = await api.signUp();
  await follow(member, 'Kosha');
  await member.post('/feed/views', { name: 'Clinics', filter: { industries: ['healthcare'] } }).expect(201);
  const [followed, raised, raisedAbroad, once, often, inView] = await put(
    about('kosha', { event: round('Kosha') }),
    news({ event: round('Sunda Cells') }),
    news({ event: round('Taa Power'), regions: ['africa'] }),
    news(),
    news(carriedBy(5)),
    news({ industries: ['healthcare'], ...carriedBy(2) }),
    news({ ...ELSEWHERE, ...carriedBy(9) }),
    news({ ...ELSEWHERE, event: round('Darasa') }),
    news({ publishedAt: new Date(api.now() - 8 * DAY) }),
    post(await api.signUp()),
  );
  const [{ project }, passed] = [
    await listed(api),
    await listed(api),
    await listed(api, { industry: 'education' }),
  ];
  await pass(member, passed.project).expect(200);

  const brief = await briefOf(member);
  expect(Object.entries(contentsOf(brief))).toEqual([
    ['companies', [followed.id]],
    ['raised', [raised.id, raisedAbroad.id]],
    ['stories', [often.id, inView.id, once.id]],
    ['projects', [project.id]],
  ]);
  expect(brief.sections[0].items[0]).toMatchObject({ followed: ['Kosha'], event: { amount: 14_000_000 } });
  expect(brief.sections[2].items.map(({ view }) => view)).toEqual([undefined, 'Clinics', undefined]);
  expect(brief).toMatchObject({ since: null, previous: null, total: 12 });
});

it('holds 15 items, and lets neither a section nor a famous company crowd out the rest', async () => {
  const member = await api.signUp();
  for (const name of ['Giant', 'Kosha']) await follow(member, name);
  const [small] = await put(
    about('kosha'),
    ...several(20, () => about('giant', carriedBy(3))),
    ...several(20, () => news({ event: round('Bimaro') })),
    ...several(20, news),
  );
  const { companies, raised, stories } = await contents(member);
  expect([companies, raised, stories].map(({ length }) => length)).toEqual([9, 3, 3]);
  expect(companies.slice(0, 2)).toContain(small.id);
});

it('is the same all day, and the next one holds only what it lacked', async () => {
  const member = await api.signUp();
  expect(await briefOf(member)).toMatchObject({ sections: [], total: 0 });
  const [early] = await put(news());
  const [first, second] = await Promise.all([briefOf(member), briefOf(member)]);
  expect([first, second].map(contentsOf)).toEqual([{ stories: [early.id] }, { stories: [early.id] }]);
  const morning = await briefOf(member);
  api.travel(17 * HOUR);
  expect(await briefOf(member)).toEqual(morning);

  const [late] = await put(news(carriedBy(3)));
  expect(await contents(member)).toEqual({ stories: [early.id, late.id] });
  api.travel(7 * HOUR);
  expect(await briefOf(member)).toMatchObject({ sections: [], since: morning.madeAt, previous: 1 });
  const [next] = await put(news());
  expect(await contents(member)).toEqual({ stories: [next.id] });
  expect(await contents(member, { number: 1 })).toEqual({ stories: [early.id, late.id] });
});

it('keeps for tomorrow what a full brief has no room for, but takes in a followed company at once', async () => {
  const member = await api.signUp();
  await put(...several(15, news));
  const { stories } = await contents(member);
  const [big, hers] = await put(news(carriedBy(6)), about('kosha', ELSEWHERE));
  expect(await contents(member)).toEqual({ stories });

  await follow(member, 'Kosha');
  expect(await contents(member)).toEqual({ companies: [hers.id], stories: stories.slice(0, 14) });
  api.travel(DAY);
  expect(await contents(member)).toEqual({ stories: [big.id] });
});

it('tells, once, of a story that named a followed company only after the last brief', async () => {
  const member = await api.signUp();
  await follow(member, 'Kosha');
  const [told, unrelated] = await put(about('kosha', carriedBy(2)), news(ELSEWHERE));
  expect(await contents(member)).toEqual({ companies: [told.id] });
  const [toldLate] = await put(about('kosha', carriedBy(2)));
  expect((await contents(member)).companies).toContain(toldLate.id);

  api.travel(DAY);
  const [, fresh] = await put(
    about('kosha', { id: unrelated.id, ...ELSEWHERE, ...carriedBy(2) }),
    about('kosha'),
  );
  expect(await contents(member)).toEqual({ companies: [fresh.id, unrelated.id] });
  api.travel(DAY);
  expect(await contents(member)).toEqual({});
});

it('leaves out what is muted, blocked or removed, also from a brief that was already made', async () => {
  const member = await api.signUp();
  const [noisy, other] = [source('Noisy'), source('Other')];
  const [, shared, removed] = await put(
    news({ sources: [noisy] }),
    news({ sources: [noisy, other] }),
    news(),
  );
  const { founder, project } = await listed(api);
  expect(await contents(member)).toMatchObject({ projects: [project.id], stories: { length: 3 } });

  await member.put(`/feed/mutes/${noisy.id}`).expect(204);
  await founder.put(`/blocks/${member.id}`).expect(204);
  await api.service(FeedIndex).remove('news', [removed.id]);
  for (const query of [{ number: 1 }, {}]) {
    const { sections } = await briefOf(member, query);
    expect(sections).toMatchObject([{ name: 'stories', items: [{ id: shared.id, source: other }] }]);
  }
});

it('is private, joins the download, and is kept for 14 days', async () => {
  const [member, stranger] = [await api.signUp(), await api.signUp(ELSEWHERE)];
  const stories = await put(news());
  await briefOf(member);
  expect(await contents(stranger, { number: 1 })).toEqual({});
  await member.put('/feed/brief/schedule', { hour: 9 }).expect(200);
  const held = async () => (await member.get('/me/data').expect(200)).body.briefs;
  expect(await held()).toMatchObject({ hour: 9, items: [{ picks: [{ id: idsOf(stories)[0] }] }] });

  api.travel(15 * DAY);
  await api.runJob('briefs.prune');
  expect(await held()).toEqual({ hour: 9, items: [] });
});

it('refuses a bad hour or number with the cause', async () => {
  const member = await api.signUp();
  for (const hour of [24, -1, 7.5, '7', null]) {
    const { body } = await member.put('/feed/brief/schedule', { hour }).expect(400);
    expect(body.fields).toEqual({ hour: 'Choose an hour from 0 to 23' });
  }
  for (const number of ['last', 1e12]) {
    const { body } = await member.get('/feed/brief').query({ number }).expect(400);
    expect(body.message).toBe('number must be that of an earlier brief');
  }
});
