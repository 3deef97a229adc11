import { logEntrySchema, reportedItemSchema } from '@investor-network/contract/moderation';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { Jobs } from '../../src/common/jobs/jobs';
import { SUSPENSION_CHANGED } from '../../src/members/member-events';
import { idsIn, listDeal, reject, submit } from '../deals/dealers';
import { deleteAccount } from '../projects/founders';
import { PASSWORD } from '../support/client';
import { readAll } from '../support/pages';
import { useTestApi } from '../support/test-api';
import { tracesOf } from '../support/traces';

const api = useTestApi({ SAMPLE_CONTENT: 'on' });
let moderator, second, reporter, samples;
beforeAll(async () => {
  moderator = await api.signUpModerator({ displayName: 'Mo Derator' });
  second = await api.signUpModerator();
  reporter = await api.signUp({ displayName: 'Rae Porter' });
  samples = { waiting: await waiting(), listed: await readAll(reporter, '/deals') };
});
beforeEach(() =>
  api.sql(`WITH r AS (DELETE FROM reports), d AS (DELETE FROM deals) DELETE FROM moderation_log`),
);

const REASON = 'It asks for deposits';
const report = (targetType, targetId, by = reporter, reason = 'Scam or fraud') => {
  api.travel(1);
  return by.post('/reports', { targetType, targetId, reason }).expect(204);
};
const queue = (viewer = moderator) => readAll(viewer, '/moderation/reports');
const waiting = async (viewer = moderator) => (await viewer.get('/moderation/waiting').expect(200)).body;
const log = async () =>
  (await readAll(moderator, '/moderation/log')).map((entry) => logEntrySchema.parse(entry));
const actions = async () => (await log()).map(({ action }) => action).sort();
const remove = (item, more = {}, by = moderator) =>
  by.post(`/moderation/reports/${item.id}/remove`, { reason: REASON, ...more });
const dismiss = (item, by = moderator) =>
  by.post(`/moderation/reports/${item.id}/dismiss`, { upTo: item.lastReportedAt });
const suspend = ({ id }, by = moderator) => by.post(`/moderation/suspensions/${id}`, { reason: REASON });
const login = ({ email }) => api.stranger.post('/auth/login', { email, password: PASSWORD });

const TEXT = 'Send a deposit to see it';
const publish = {
  post: async (owner) => (await owner.post('/posts', { body: TEXT, industry: 'energy' }).expect(201)).body,
  deal: (owner) => listDeal(owner, moderator, { description: TEXT, askAmount: null }),
  async project(owner) {
    const fields = {
      title: 'Heat storage',
      summary: TEXT,
      industry: 'energy',
      region: 'europe',
      stage: 'mvp',
    };
    const { body } = await owner.post('/projects', fields).expect(201);
    return (await owner.post(`/projects/${body.id}/publish`).expect(200)).body;
  },
};

test('the samples have verified deals, a pending one and a report', () => {
  expect(samples.waiting).toEqual({ deals: 1, reports: 1 });
  expect(new Set(samples.listed.map(({ type }) => type)).size).toBe(3);
});

test.each(['post', 'project', 'deal'])(
  'a reported %s is shown, removed, and its owner gets the reason',
  async (type) => {
    const owner = await api.signUp({ displayName: 'Owen Er' });
    const { id } = await publish[type](owner);
    await report(type, id);
    await reporter.get(`/${type}s/${id}`).expect(200);
    const [item] = await queue();
    expect(reportedItemSchema.parse(item)).toMatchObject({
      content: { text: TEXT },
      owner: { id: owner.id, isSuspended: false },
      reports: [{ reason: 'Scam or fraud', reporterName: 'Rae Porter' }],
    });

    await remove(item, {}, reporter).expect(403);
    await remove(item).expect(204);
    await reporter.get(`/${type}s/${id}`).expect(404);
    expect(await queue()).toEqual([]);
    expect(await api.sql('SELECT content FROM reports')).toEqual([{ content: null }]);
    expect(await readAll(owner, '/notices')).toContainEqual(
      expect.objectContaining({
        title: `A moderator removed your ${type}`,
        body: expect.stringContaining(REASON),
      }),
    );
    expect(await log()).toContainEqual(
      expect.objectContaining({
        action: `Removed a ${type}`,
        moderatorName: 'Mo Derator',
        memberName: 'Owen Er',
        reason: REASON,
      }),
    );
  },
);

test('reports on one thing are one item, oldest first, and moderators hear of them', async () => {
  const socket = await api.openSocket(moderator);
  const owner = await api.signUp();
  const ids = [];
  for (let n = 0; n < 5; n++) {
    ids.push((await publish.post(owner)).id);
    await report('post', ids[n]);
  }
  await report('post', ids[0], second, 'Spam');
  await socket.next('moderation.queue-changed');
  const items = await queue();
  expect(items.map(({ targetId }) => targetId)).toEqual(ids);
  expect(items[0]).toMatchObject({
    reportCount: 2,
    reports: [{ reason: 'Spam' }, { reason: 'Scam or fraud' }],
  });
  expect(await waiting()).toEqual({ deals: 0, reports: 5 });
});

test('dismissing keeps the content, and any report that the moderator had not seen', async () => {
  const { id } = await publish.post(await api.signUp());
  await report('post', id);
  const [seen] = await queue();
  await report('post', id, second, 'New evidence');
  await dismiss(seen).expect(204);
  await dismiss(seen, second).expect(409);
  await reporter.get(`/posts/${id}`).expect(200);
  expect(await queue()).toMatchObject([{ reportCount: 1, reports: [{ reason: 'New evidence' }] }]);
});

test('of two moderators at once, one decides', async () => {
  const owner = await api.signUp();
  for (let round = 1; round <= 4; round++) {
    const { id } = await publish.post(owner);
    await report('post', id);
    const [item] = await queue();
    const [removal, dismissal] = await Promise.all([remove(item), dismiss(item, second)]);
    expect([removal.status, dismissal.status].sort()).toEqual([204, 409]);
    await reporter.get(`/posts/${id}`).expect(removal.ok ? 404 : 200);
    expect(await log()).toHaveLength(round);
  }
  const answers = await Promise.all([suspend(owner), suspend(owner, second)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('deleting a reported post hides neither it nor its author from the moderator', async () => {
  const owner = await api.signUp();
  const { id } = await publish.post(owner);
  await report('post', id);
  await owner.delete(`/posts/${id}`).expect(204);
  const [item] = await queue();
  expect(item.content.text).toBe(TEXT);
  await remove(item, { suspend: true }).expect(204);
  await owner.get('/me').expect(401);
  expect(await actions()).toEqual(['Suspended a member', 'Upheld the reports on a post that was gone']);
});

test('a moderator neither sees nor decides reports on themselves, and cannot be suspended', async () => {
  const { id } = await publish.post(moderator);
  await report('post', id);
  expect([await queue(), (await waiting()).reports]).toEqual([[], 0]);
  const [item] = await queue(second);
  await dismiss(item).expect(403);
  await remove(item, { suspend: true }, second).expect(403);
  expect([await queue(second), await log()]).toEqual([[item], []]);
  await reporter.get(`/posts/${id}`).expect(200);
});

test('suspension ends access at once and hides the member until it is lifted', async () => {
  const member = await api.signUp();
  const events = [];
  api.service(Jobs).subscribe(SUSPENSION_CHANGED, 'test', async ({ memberId }) => events.push(memberId));
  const paths = [`/members/${member.id}`];
  for (const type of ['post', 'project', 'deal']) paths.push(`/${type}s/${(await publish[type](member)).id}`);
  await submit(member);
  await report('member', member.id);
  const [item] = await queue();
  expect([item.isRemovable, (await remove(item)).body.code]).toEqual([false, 'not_removable']);
  const socket = await api.openSocket(member);

  await suspend(member).expect(204);
  expect(await socket.closed).toBe(4401);
  await member.get('/me').expect(401);
  const refresh = () => api.stranger.post('/auth/refresh', { refreshToken: member.refreshToken }).expect(401);
  for (const { body } of [await login(member).expect(403), await refresh()])
    expect(body).toMatchObject({ code: 'suspended', message: expect.stringContaining(REASON) });
  for (const path of paths) await reporter.get(path).expect(404);
  expect(await idsIn(reporter, '/deals')).toEqual([]);
  expect(await waiting()).toEqual({ deals: 0, reports: 0 });
  expect((await api.mailTo(member.email)).at(-1).text).toContain(REASON);
  expect((await readAll(moderator, '/moderation/suspensions'))[0]).toMatchObject({
    member: { id: member.id },
    reason: REASON,
  });

  await moderator.delete(`/moderation/suspensions/${member.id}`).expect(204);
  await second.delete(`/moderation/suspensions/${member.id}`).expect(409);
  await member.get('/me').expect(401);
  expect((await refresh()).body.code).toBe('unauthorized');
  await login(member).expect(200);
  for (const path of paths) await reporter.get(path).expect(200);
  await api.settle();
  expect(events).toEqual([member.id, member.id]);
  expect(await actions()).toEqual(['Approved a deal', 'Lifted a suspension', 'Suspended a member']);
});

test('writes with the other tools are logged by name, and refused ones are not', async () => {
  const ad = { advertiser: 'Ledgerly', headline: 'Close your books', url: 'https://ledgerly.example' };
  const { body } = await moderator.post('/ads', ad).expect(201);
  await moderator.put(`/ads/${body.id}`, { ...ad, url: 'no address' }).expect(400);
  await reporter.delete(`/ads/${body.id}`).expect(403);
  await moderator.put(`/ads/${body.id}`, ad).expect(200);
  await moderator.delete(`/ads/${body.id}`).expect(204);
  const source = await moderator
    .post('/news-sources', { name: 'Grid Wire', url: 'https://grid.example/feed' })
    .expect(201);
  await moderator.delete(`/news-sources/${source.body.id}`).expect(204);
  const [story] = (await moderator.get('/feed?kind=news')).body.items;
  await moderator
    .put(`/news/${story.id}/tags`, { industries: ['energy'], regions: [], topics: [] })
    .expect(200);
  await publish.post(moderator);

  expect((await log()).map(({ action, subject }) => `${action}: ${subject}`).sort()).toEqual([
    'Added a news source: Grid Wire',
    'Added an ad: Close your books',
    'Changed an ad: Close your books',
    `Corrected a story’s tags: ${story.headline}`,
    'Deleted an ad: Close your books',
    'Removed a news source: Grid Wire',
  ]);
});

test('a write whose log entry cannot be stored is undone', async () => {
  await api.sql(`ALTER TABLE moderation_log ADD CHECK (subject <> 'Never logged')`);
  await moderator
    .post('/ads', { advertiser: 'Ledgerly', headline: 'Never logged', url: 'https://ledgerly.example' })
    .expect(500);
  expect(await api.sql(`SELECT FROM ads WHERE headline = 'Never logged'`)).toEqual([]);
});

test('after an account is deleted, the log keeps what was done and nothing that names the member', async () => {
  const member = await api.signUp({ displayName: 'Zed Quillfeather' });
  await reject(
    moderator,
    await submit(member, { title: 'Quillfeather Ltd' }),
    'Ask Quillfeather for accounts',
  ).expect(204);
  await report('member', member.id);
  await dismiss((await queue())[0]).expect(204);
  await report('member', member.id, second);
  await report('member', reporter.id, member, 'They copied me, Quillfeather');
  await suspend(member).expect(204);

  await api.settle();
  await deleteAccount(api, member);
  await api.settle();
  expect((await log()).map(({ isMemberDeleted }) => isMemberDeleted)).toEqual([true, true, true]);
  // Their own report waits for its decision.
  expect(await tracesOf(api, ['Quillfeather', member.id])).toEqual(['public.reports: quillfeather']);
  await dismiss((await queue())[0]).expect(204);
  expect(await tracesOf(api, ['Quillfeather', member.id])).toEqual([]);
});

test('the command makes a moderator, and unmakes one', async () => {
  const member = await api.signUp();
  await member.get('/moderation/log').expect(403);
  expect((await api.command('moderators', 'add', member.email.toUpperCase())).exitCode).toBe(0);
  await member.get('/moderation/log').expect(200);
  await api.command('moderators', 'remove', member.email);
  await member.get('/moderation/log').expect(403);
  expect((await api.command('moderators', 'add', 'nobody@members.example')).stderr).toContain(
    'No member has',
  );
});
