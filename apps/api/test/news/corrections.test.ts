import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { Retagging } from '../../src/news/stories/retagging';
import { item, useNewsroom } from './newsroom';

const room = useNewsroom();
const { api, polled, feed, hoursAgo, story, notices } = room;

const RAISES = 'Quillory raises $20 million for gold savings in India';
const REWORDED = 'Savings app Quillory secures $20M';

/** All that could undo a correction. */
async function disturb(source) {
  await source.poll(source.page.answer.map((listed) => ({ ...listed, description: 'Edited.' })));
  await room.moderator.patch(source.path, { hints: { industries: ['energy'], regions: [], topics: [] } });
  await api.command('news', 'retag');
  await api.command('feed', 'reindex');
  await api.settle();
}

it('keeps corrected sectors and countries, and gives them their parents', async () => {
  const source = await polled([item(RAISES)]);
  const [{ id }] = await feed('country=IN');
  const tags = { industries: [], sectors: ['crypto'], regions: [], countries: ['SG'], topics: [] };
  await room.moderator.put(`/news/${id}/tags`, tags).expect(200);
  await disturb(source);
  await polled([item(`${REWORDED} in India`)]);
  const whole = { ...tags, industries: ['financial-services'], regions: ['asia-pacific'] };
  expect(await feed('sector=crypto&country=SG')).toMatchObject([{ id, alsoInCount: 1, ...whole }]);
  expect(await feed('country=IN')).toEqual([]);
});

it('keeps a corrected event, whose company and round then find the story', async () => {
  const source = await polled([item(RAISES)]);
  const [{ id }] = await feed();
  const path = `/news/${id}/event`;
  const event = { type: 'funding', company: 'Aurum Jar', amount: 2e6, currency: 'EUR', round: 'seed' };
  await (await api.signUp()).put(path, { event }).expect(403);
  await room.moderator.put(`/news/${randomUUID()}/event`, { event }).expect(404);
  for (const [change, cause] of [
    [{ currency: null }, 'with its currency'],
    [{ company: '??' }, 'a letter or a digit'],
    [{ round: 'series-z' }, 'series-z'],
  ] as const) {
    const { body } = await room.moderator.put(path, { event: { ...event, ...change } }).expect(400);
    expect(body.message).toContain(cause);
  }

  expect((await room.moderator.put(path, { event }).expect(200)).body.event).toEqual(event);
  await disturb(source);
  expect(await feed('round=seed&company=Aurum Jar')).toMatchObject([{ id, event }]);
});

it('keeps an event removed, also when a later report states it', async () => {
  const source = await polled([item(RAISES)]);
  const [{ id, event }] = await feed();
  expect(event).toMatchObject({ amount: 20e6 });
  await room.moderator.put(`/news/${id}/event`, { event: null }).expect(200);
  await disturb(source);
  await polled([item(REWORDED)]);
  expect(await feed()).toMatchObject([{ id, alsoInCount: 1, event: null }]);
});

it('splits a story for good, without a notice, and leaves saves and posts with its first report', async () => {
  const member = await api.signUp();
  await polled([item(RAISES, { pubDate: hoursAgo(5) })]);
  const second = await polled([item(REWORDED, { pubDate: hoursAgo(3) })]);
  await polled([item('Quillory bags $20 million in funding', { pubDate: hoursAgo(2) })]);
  const [{ id }] = await feed();
  await member.post('/feed/follows', { name: 'Quillory', alert: true }).expect(201);
  await member.put(`/feed/saves/${id}`).expect(204);
  const [reworded, third] = (await story(id)).otherSources;
  const path = `/news/${id}/split`;
  await member.post(path, { reportIds: [reworded.id] }).expect(403);
  await room.moderator.post(path, { reportIds: [] }).expect(400);

  const { body } = await room.moderator.post(path, { reportIds: [reworded.id] }).expect(200);
  expect(body.otherSources).toEqual([third]);
  await room.moderator.post(path, { reportIds: [reworded.id] }).expect(409);
  await disturb(second);
  expect(await feed('', member)).toMatchObject([
    { headline: REWORDED, publishedAt: reworded.publishedAt, alsoInCount: 0, saved: false },
    { id, headline: RAISES, alsoInCount: 1, saved: true },
  ]);
  expect(await notices(member)).toEqual([]);
});

it('keeps the id with the first report, whichever side is chosen', async () => {
  await polled([item(RAISES)]);
  await polled([item(REWORDED)]);
  const [{ id }] = await feed();
  const reportIds = (
    await api.sql('SELECT id FROM news_reports WHERE story_id = $1 ORDER BY position', [id])
  ).map((report) => report.id);
  await room.moderator.post(`/news/${id}/split`, { reportIds }).expect(400);
  await room.moderator.post(`/news/${id}/split`, { reportIds: [reportIds[0]] }).expect(200);
  expect(await story(id)).toMatchObject({ headline: RAISES, otherSources: [] });
});

it('gives stories from before there were facts their companies, sectors and events at the next start', async () => {
  const member = await api.signUp();
  await member.post('/feed/follows', { name: 'Quillory', alert: true }).expect(201);
  await polled([item(RAISES)]);
  const [{ id }] = await feed();
  await api.sql(`UPDATE news_reports SET facts = DEFAULT, tagging = tagging - 'sectors' - 'countries'`);
  const correction = { industries: ['education'], regions: ['asia-pacific'], topics: [] };
  await room.moderator.put(`/news/${id}/tags`, correction).expect(200);
  expect(await story(id)).toMatchObject({ ...correction, countries: [], companies: [], event: null });

  await api.sql(`DELETE FROM done_once WHERE name LIKE 'news tagger %'`);
  await api.service(Retagging).onModuleInit();
  await api.settle();
  expect(await feed('scope=following', member)).toMatchObject([
    { id, ...correction, countries: ['IN'], event: { company: 'Quillory' } },
  ]);
  expect(await notices(member)).toEqual([]);
});
