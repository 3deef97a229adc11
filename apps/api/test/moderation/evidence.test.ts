import sharp from 'sharp';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { DAY } from '../../src/common/clock';
import { approve, DEAL, listDeal } from '../deals/dealers';
import { deleteAccount } from '../projects/founders';
import { readAll } from '../support/pages';
import { useTestApi } from '../support/test-api';
import { tracesOf } from '../support/traces';

const api = useTestApi();
let moderator, reporter;
beforeAll(async () => {
  moderator = await api.signUpModerator();
  reporter = await api.signUp();
});
beforeEach(() => api.sql('WITH r AS (DELETE FROM reports) DELETE FROM moderation_log'));

const report = (targetType, targetId, reason = 'Scam or fraud', by = reporter) => {
  api.travel(1);
  return by.post('/reports', { targetType, targetId, reason });
};
const queue = () => readAll(moderator, '/moderation/reports');
const remove = ({ id }) =>
  moderator.post(`/moderation/reports/${id}/remove`, { reason: 'A scam' }).expect(204);
const dismiss = async ({ id, lastReportedAt: upTo }) => {
  await moderator.post(`/moderation/reports/${id}/dismiss`, { upTo }).expect(204);
  await api.settle();
};
const post = async (author, fields = {}) =>
  (await author.post('/posts', { body: 'Send a deposit', industry: 'energy', ...fields }).expect(201)).body;

async function upload(member, background) {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .png()
    .toBuffer();
  return (await member.post('/uploads').attach('file', png, 'picture.png').expect(201)).body;
}
const bytesAt = async (url) => (await api.stranger.get(url).expect(200)).body;

test('a deal that was edited after its report is removed, and can no longer be approved', async () => {
  const poster = await api.signUp();
  const deal = await listDeal(poster, moderator, { askAmount: 5000, currency: 'EUR' });
  await report('deal', deal.id).expect(204);
  const { body: edited } = await poster
    .put(`/deals/${deal.id}`, { ...DEAL, title: 'Harmless now' })
    .expect(200);
  await report('deal', deal.id, 'Nobody else can see this text').expect(404);

  const [item] = await queue();
  expect(item.content).toMatchObject({ title: deal.title, text: expect.stringContaining('€5') });
  await remove(item);
  expect((await poster.get(`/deals/${deal.id}`)).body).toMatchObject({
    state: 'rejected',
    rejectReason: 'A scam',
  });
  await approve(moderator, edited).expect(409);
});

test('every report on a chat stays, and one sent twice counts once', async () => {
  const { id } = await api.signUp();
  const reasons = Array.from({ length: 7 }, (_, day) => `What they wrote on day ${day}`);
  for (const reason of reasons) await report('chat', id, reason).expect(204);
  await Promise.all([1, 2, 3].map(() => report('chat', id.toUpperCase(), reasons[0]).expect(204)));

  const [item] = await queue();
  expect(item.reportCount).toBe(7);
  const all = await readAll(moderator, `/moderation/reports/${item.id}`);
  expect(all.map(({ reason }) => reason)).toEqual(reasons);
});

test('a later report on an edited project hides no earlier text', async () => {
  const owner = await api.signUp();
  const fields = {
    title: 'Heat storage',
    summary: 'First text',
    industry: 'energy',
    region: 'europe',
    stage: 'mvp',
  };
  const { id } = (await owner.post('/projects', fields).expect(201)).body;
  await owner.post(`/projects/${id}/publish`).expect(200);
  for (const summary of ['Second text', 'Third text', 'Unreported text']) {
    await report('project', id).expect(204);
    const { revision } = (await owner.get(`/projects/${id}`)).body;
    await owner.patch(`/projects/${id}`, { summary, revision }).expect(200);
  }

  const [item] = await queue();
  expect([item.firstContent.text, item.content.text]).toEqual(['First text', 'Third text']);
  const all = await readAll(moderator, `/moderation/reports/${item.id}`);
  expect(all.map(({ content }) => content.text)).toEqual(['First text', 'Second text', 'Third text']);
});

test('a reported picture outlasts its post, for moderators and until the decision', async () => {
  const author = await api.signUp();
  const picture = await upload(author, 'red');
  const original = await bytesAt(picture.url);
  const { id } = await post(author, { imageIds: [picture.id] });
  await Promise.all(['Spam', 'Abuse'].map((reason) => report('post', id, reason).expect(204)));
  await author.delete(`/posts/${id}`).expect(204);
  await api.settle();
  await api.stranger.get(picture.url).expect(404);

  const [item] = await queue();
  expect(await bytesAt(item.content.imageUrls[0])).toEqual(original);
  await dismiss(item);
  await api.stranger.get(item.content.imageUrls[0]).expect(404);
  expect(await api.sql('SELECT id FROM uploads WHERE owner_id IS NULL')).toEqual([]);
});

test('a reported profile keeps its words and photo, and a dismissal spares a later report’s', async () => {
  const member = await api.signUp({
    firm: 'Sure Thing Ltd',
    about: 'Returns of 40%',
    links: ['sure.example'],
  });
  const photos = [await upload(member, 'red'), await upload(member, 'blue')];
  const laterPhoto = await bytesAt(photos[1].url);
  await member.patch('/me', { avatarId: photos[0].id }).expect(200);
  await report('member', member.id).expect(204);
  const [seen] = await queue();
  await member.patch('/me', { avatarId: photos[1].id, about: '' }).expect(200);
  await report('member', member.id).expect(204);
  await member.patch('/me', { avatarId: null }).expect(200);

  expect((await queue())[0].firstContent.text).toBe('Sure Thing Ltd\nReturns of 40%\nhttps://sure.example/');
  await dismiss(seen);
  await api.stranger.get(seen.content.imageUrls[0]).expect(404);
  const [later] = await queue();
  expect(await bytesAt(later.content.imageUrls[0])).toEqual(laterPhoto);
  await dismiss(later);
});

test('a report outlives its author’s and its reporter’s accounts, and goes with the decision', async () => {
  const [author, witness] = [await api.signUp(), await api.signUp()];
  const picture = await upload(author, 'red');
  const { id } = await post(author, { body: 'Pay me first', imageIds: [picture.id] });
  await report('post', id, 'Quillfeather took my money', witness).expect(204);
  await deleteAccount(api, author);
  await deleteAccount(api, witness);
  await api.settle();

  const [item] = await queue();
  expect(item).toMatchObject({
    owner: null,
    content: { text: 'Pay me first' },
    reports: [{ reason: 'Quillfeather took my money', reporterName: null }],
  });
  await bytesAt(item.content.imageUrls[0]);
  await remove(item);
  await api.settle();
  await reporter.get(`/posts/${id}`).expect(404);
  expect(await readAll(moderator, '/moderation/log')).toMatchObject([
    { isMemberDeleted: true, subject: null },
  ]);
  expect(await api.sql('SELECT FROM reports')).toEqual([]);
  expect(await tracesOf(api, ['Quillfeather', author.id, witness.id])).toEqual([]);
});

test('blocking a moderator ends contact, and hides nothing from them', async () => {
  const member = await api.signUp();
  const { id } = await post(member);
  const deal = await listDeal(member, moderator);
  const others = await post(reporter);
  await member.post(`/posts/${others.id}/comments`, { body: 'Pay me' }).expect(201);
  for (const blocked of [moderator, reporter]) await member.put(`/blocks/${blocked.id}`).expect(204);

  for (const path of [`/members/${member.id}`, `/posts/${id}`, `/deals/${deal.id}`]) {
    await moderator.get(path).expect(200);
    await reporter.get(path).expect(404);
  }
  expect(await readAll(moderator, `/posts/${others.id}/comments`)).toMatchObject([{ body: 'Pay me' }]);
  await member.get(`/members/${moderator.id}`).expect(404);
  await moderator.post('/chats/direct', { memberId: member.id }).expect(404);
});

test('decided reports go after a year and the log after two, while an open report stays', async () => {
  const [decided, open] = [await api.signUp(), await api.signUp()];
  await report('member', decided.id).expect(204);
  await dismiss((await queue())[0]);
  await report('member', open.id).expect(204);
  const keptAfter = async (days) => {
    api.travel(days * DAY);
    for (const job of ['reports.prune', 'moderation-log.prune']) await api.runJob(job);
    return [
      (await api.sql('SELECT FROM reports')).length,
      (await api.sql('SELECT FROM moderation_log')).length,
    ];
  };
  expect(await keptAfter(364)).toEqual([2, 1]);
  expect(await keptAfter(2)).toEqual([1, 1]);
  expect(await keptAfter(365)).toEqual([1, 0]);
  expect(await queue()).toMatchObject([{ targetId: open.id }]);
});
