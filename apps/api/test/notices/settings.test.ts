import { randomUUID } from 'node:crypto';
import { noticeSchema } from '@investor-network/contract/notices';
import { expect, it, vi } from 'vitest';
import { Jobs } from '../../src/common/jobs/jobs';
import { Mailer } from '../../src/common/mail/mailer';
import { Database } from '../../src/database/database';
import { NoticesService } from '../../src/notices/notices.service';
import { Pushes } from '../../src/push/pushes';
import { read } from '../feed/items';
import { signUpMany } from '../investors/parties';
import { addDevice, useGateway } from '../push/gateway';
import { useTestApi } from '../support/test-api';

const gateway = useGateway();
const api = useTestApi(gateway.settings);

const choose = (member, change) => member.patch('/me/notice-settings', change);

async function withPhone(member) {
  const { pushToken } = await addDevice(member, 'ios');
  return { ...member, pushed: () => gateway.payloadsTo(pushToken).map(({ body }) => body.title) };
}

const send = (members, kind, more = {}) =>
  api.service(NoticesService).send(
    members.map(({ id }) => id),
    { key: randomUUID(), kind, title: kind, body: 'What happened', path: '/deals', ...more },
  );

/** The titles that came by each way. */
async function received(member) {
  const mails = (await api.mailTo(member.email)).filter(({ unsubscribeUrl }) => unsubscribeUrl);
  const { items } = await read(member, '/notices');
  expect(await read(member, '/notices/unread')).toEqual({ unread: items.length });
  const [app, mail] = [items.map(({ title }) => title), mails.map(({ subject }) => subject)];
  return { app: app.sort(), push: member.pushed().sort(), mail: mail.sort() };
}

it('by default lists and pushes every kind but a fit, and mails only a listing’s end', async () => {
  const member = await withPhone(await api.signUp());
  const kinds = noticeSchema.shape.kind.options.toSorted();
  for (const kind of kinds) await send([member], kind);
  const usual = kinds.filter((kind) => kind !== 'fit');
  expect(await received(member)).toEqual({ app: usual, push: usual, mail: ['listing'] });
});

it('follows each member’s own choice of ways, and sends a notice once on each', async () => {
  const choices = Array.from({ length: 8 }, (_, bits) => ({
    app: !!(bits & 1),
    push: !!(bits & 2),
    mail: !!(bits & 4),
  }));
  const members = await Promise.all((await signUpMany(api, choices.length)).map(withPhone));
  for (const [index, alert] of choices.entries()) await choose(members[index], { alert }).expect(200);
  for (let time = 0; time < 2; time++) await send(members, 'alert', { key: 'one occasion' });

  for (const [index, alert] of choices.entries()) {
    const expected = Object.entries(alert).map(([channel, isOn]) => [channel, isOn ? ['alert'] : []]);
    expect(await received(members[index])).toEqual(Object.fromEntries(expected));
  }
});

it('changes only what is given, and puts the settings in the download', async () => {
  const member = await api.signUp();
  const before = await read(member, '/me/notice-settings');
  await choose(member, { comment: { push: false } }).expect(200);
  const { body } = await choose(member, { comment: { mail: true }, brief: { push: true } }).expect(200);
  expect(body).toEqual({
    ...before,
    comment: { app: true, push: false, mail: true },
    brief: { push: true, mail: false },
  });
  expect((await read(member, '/me/data')).noticeSettings).toEqual(body);
});

it.each([
  [{ moderation: { app: false } }, '“Moderators’ decisions” cannot be turned off in the app'],
  [{ purchase: { app: false }, comment: { app: false } }, '“Payments” cannot be turned off in the app'],
  [{ message: { mail: true } }, '“Chat messages” can only come by push'],
  [{ comment: { push: 'no' } }, 'A choice is true or false'],
  [{ comment: { fax: true } }, 'fax'],
  [{ gossip: { app: true } }, 'gossip'],
])('refuses %j whole, with the cause', async (change, cause) => {
  const member = await api.signUp();
  const before = await read(member, '/me/notice-settings');
  expect((await choose(member, change).expect(400)).body.message).toContain(cause);
  expect(await read(member, '/me/notice-settings')).toEqual(before);
});

it('can silence chat messages and leave missed calls on', async () => {
  const member = await withPhone(await api.signUp());
  await choose(member, { message: { push: false } }).expect(200);
  for (const topic of ['message', 'call'])
    await api.service(Pushes).alert([member.id], topic, { title: topic, path: '/chats' });
  await api.settle();
  expect(member.pushed()).toEqual(['call']);
});

it('mails neither a withdrawn notice nor each one of a fold, and its link stops only that kind', async () => {
  const member = await withPhone(await api.signUp());
  await choose(member, { comment: { mail: true }, alert: { mail: true } }).expect(200);
  await api.service(Database).transaction(async () => {
    await send([member], 'alert', { key: 'withdrawn' });
    await api.service(NoticesService).withdraw(['withdrawn']);
  });
  for (let count = 0; count < 3; count++)
    await send([member], 'comment', { fold: { key: 'post', noun: 'comments' } });
  expect((await received(member)).mail).toEqual(['comment']);

  const { text, unsubscribeUrl } = (await api.mailTo(member.email)).at(-1);
  expect(text).toMatch(/^What happened\n\nhttp.*\/app\/deals\n/);
  const { pathname, search } = new URL(unsubscribeUrl);
  await api.stranger.post(pathname + search).expect(200);
  expect(await read(member, '/me/notice-settings')).toMatchObject({
    comment: { app: true, push: true, mail: false },
    alert: { mail: true },
  });
});

it('sends a notice for many members in a lane of its own', async () => {
  const members = await Promise.all((await signUpMany(api, 21)).map(withPhone));
  await api.settle();
  const [enqueue, deliver] = [
    vi.spyOn(api.service(Jobs), 'enqueue'),
    vi.spyOn(api.service(Mailer), 'deliver'),
  ];
  await send(members, 'listing');
  await api.settle();
  expect(new Set(enqueue.mock.calls.map(([{ lane }]) => lane))).toEqual(new Set(['mass']));
  expect(deliver).toHaveBeenCalledTimes(21);
  expect(members.flatMap(({ pushed }) => pushed())).toHaveLength(21);
  vi.restoreAllMocks();
});
