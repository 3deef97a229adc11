import { expect, test } from 'vitest';
import { DAY } from '../../src/common/clock';
import { useOllama } from '../assistant/asking';
import { ALLOW_LOOPBACK } from '../federation/remote-server';
import { read } from '../posts/writing';
import { busyMember } from '../support/busy-member';
import { useTestApi } from '../support/test-api';
import { tracesOf } from '../support/traces';

const ollama = await useOllama();
const api = useTestApi({ ...ollama.settings, ...ALLOW_LOOPBACK });

test('the download has every part of a busy member, and nothing of another’s address', async () => {
  const { member, secret, ownIds, friend } = await busyMember(api);
  const data = await read(member, '/me/data');
  const text = JSON.stringify(data);
  for (const held of [secret, member.email, member.handle, ...Object.values(ownIds)])
    expect(text).toContain(held);
  expect(text).not.toContain(friend.email);
  expect(text).not.toMatch(/argon2|PRIVATE KEY|"d":/);
});

test('after the deletion job no table or file names the member', async () => {
  const { member, displayName, secret, images, moderator, news } = await busyMember(api);
  await moderator.post(`/moderation/suspensions/${member.id}`, { reason: 'A misunderstanding' }).expect(204);
  await moderator.delete(`/moderation/suspensions/${member.id}`).expect(204);
  await api.command('accounts', 'delete', member.email);

  const names = [
    ...[member.id, member.id.replaceAll('-', ''), member.email, member.handle, displayName, secret],
    ...images.map(({ id }) => id),
  ];
  expect(await tracesOf(api, names)).toEqual(
    expect.arrayContaining([`public.members: ${member.email}`, `file: ${secret}`, `file: ${images[0].id}`]),
  );

  api.travel(14 * DAY);
  await api.runJob('accounts.delete');
  expect(await news()).toContainEqual(expect.objectContaining({ type: 'Delete', object: member.actor.id }));
  // The report that they made waits for a moderator, and goes with the decision.
  expect(await tracesOf(api, names)).toEqual([`public.reports: ${secret}`]);
  const { items } = await read(moderator, '/moderation/reports');
  const { id, lastReportedAt: upTo } = items.find(({ reports }) => reports[0].reason === secret);
  await moderator.post(`/moderation/reports/${id}/dismiss`, { upTo }).expect(204);
  expect(await tracesOf(api, names)).toEqual([]);
  // Others keep the messages that they received, under a sender's id that is random and now leads nowhere.
  expect(await tracesOf(api, [member.userId])).toEqual([`messaging.events: ${member.userId}`]);
});
