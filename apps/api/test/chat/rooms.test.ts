import { CHAT_LIMITS, chatPath, chatSchema } from '@investor-network/contract/chat';
import { describe, expect, it } from 'vitest';
import { useTestApi } from '../support/test-api';
import {
  attachDevice,
  chatOf,
  dataOf,
  newChatter,
  newChatters,
  openDirect,
  openGroup,
  refusalOf,
} from './chatter';
import { describeMessagingContract } from './messaging-contract';

const api = useTestApi();

describe('the built-in messaging server', () => describeMessagingContract(api));

it('gives a pair one chat, also when both open it at once and one has no device yet', async () => {
  const [ada, ben] = [await newChatter(api.url), await api.signUp({ displayName: 'Ben Okafor' })];
  expect((await ben.get('/me')).body.matrixUserId).toBeNull();
  const [roomId, ...others] = await Promise.all([
    openDirect(ada, ben),
    openDirect(ben, ada),
    openDirect(ada, ben),
  ]);
  expect([...others, await openDirect(ben, ada)]).toEqual([roomId, roomId, roomId]);

  await api.settle();
  const device = await attachDevice(api.url, ben);
  expect(Object.keys((await device.sync()).rooms.join)).toEqual([roomId]);
  expect(chatSchema.strict().parse(await chatOf(ada, roomId))).toMatchObject({
    kind: 'direct',
    canSend: true,
    participants: [{ userId: device.userId, member: { id: ben.id, displayName: 'Ben Okafor' } }],
  });
  expect(await api.sql('SELECT peer_member_id FROM chat_links WHERE member_id = $1', [ada.id])).toEqual([
    { peer_member_id: ben.id },
  ]);
  await ada.delete(chatPath(roomId)).expect(400);
});

it('says why a chat cannot be started', async () => {
  const [ada, ben] = await newChatters(api.url, 2);
  const refusal = async (path, body) => (await ada.post(`/chats/${path}`, body)).body.message;
  const many = Array.from({ length: CHAT_LIMITS.groupSize }, () => crypto.randomUUID());
  expect(await refusal('direct', { memberId: ada.id.toUpperCase() })).toBe('You cannot chat with yourself');
  expect(await refusal('direct', { memberId: many[0] })).toMatch(/member does not exist/);
  expect(await refusal('groups', { name: ' ', memberIds: [ben.id] })).toBe('The group name is required');
  expect(await refusal('groups', { name: 'Us', memberIds: [ada.id] })).toBe(
    'Choose at least one other member',
  );
  expect(await refusal('groups', { name: 'Us', memberIds: many })).toBe('Choose at most 49 members');
  expect(await refusal('remote', { matrixId: 'ben@other.example' })).toMatch(/looks like @name:example.org/);
  expect(await refusal('remote', { matrixId: '@ben:other.example' })).toMatch(
    /does not connect to other Matrix servers/,
  );
});

it('lists chats by their latest message, and counts unread ones until any device reads them', async () => {
  const [ada, ben, cy] = await newChatters(api.url, 3);
  const [direct, group] = [await openDirect(ada, ben), await openGroup(cy, [ada, ben], ' Seed  round ')];
  await dataOf(cy.say(group));
  api.travel(1000);
  await dataOf(ben.say(direct));
  const { eventId } = await dataOf(ben.say(direct));

  const { body: first } = await ada.get('/chats?limit=1').expect(200);
  const { body: second } = await ada.get(`/chats?limit=1&cursor=${first.nextCursor}`).expect(200);
  expect(first.items).toMatchObject([{ roomId: direct, unreadCount: 2 }]);
  expect(second).toMatchObject({
    items: [{ roomId: group, name: 'Seed round', unreadCount: 1 }],
    nextCursor: null,
  });
  expect((await ada.get('/chats/summary')).body).toEqual({ unreadCount: 3, federates: false });
  expect((await chatOf(ben, direct)).unreadCount).toBe(0);

  const laptop = await attachDevice(api.url, ada);
  await cy.post(`${chatPath(direct)}/read`, { eventId }).expect(404);
  await ada.post(`${chatPath(direct)}/read`, { eventId }).expect(204);
  expect((await laptop.next('chat.changed')).data).toEqual({ roomId: direct });
  expect((await ada.get('/chats/summary')).body.unreadCount).toBe(1);
});

it('counts nothing as unread that a block has put out of reach', async () => {
  const [ada, ben] = await newChatters(api.url, 2);
  const [direct, group] = [await openDirect(ada, ben), await openGroup(ada, [ben])];
  for (const roomId of [direct, group]) await dataOf(ben.say(roomId));
  const unread = async () => (await ada.get('/chats/summary')).body.unreadCount;
  await ada.put(`/blocks/${ben.id}`).expect(204);
  expect([await unread(), (await chatOf(ada, direct)).unreadCount]).toEqual([1, 0]);

  // The group now shows no message that could be named as read.
  expect(await ada.history(group)).toEqual([]);
  await ada.post(`${chatPath(group)}/read`, {}).expect(204);
  expect(await unread()).toBe(0);
});

it('keeps the name of someone who has left a group, until their account goes', async () => {
  const [ada, ben] = [await newChatter(api.url), await newChatter(api.url, { displayName: 'Ben Okafor' })];
  const roomId = await openGroup(ada, [ben]);
  await ben.delete(chatPath(roomId)).expect(204);
  expect((await chatOf(ada, roomId)).formerParticipants).toMatchObject([
    { userId: ben.userId, member: { displayName: 'Ben Okafor' } },
  ]);
  await api.sql('UPDATE members SET deletion_requested_at = now() WHERE id = $1', [ben.id]);
  expect((await chatOf(ada, roomId)).formerParticipants).toEqual([]);
});

it('pushes a new message to the others, without its text or its sender', async () => {
  const [ada, ben] = await newChatters(api.url, 2);
  for (const member of [ada, ben])
    await member.post('/devices', { platform: 'android', pushToken: member.id }).expect(204);
  const roomId = await openDirect(ada, ben);
  await dataOf(ada.say(roomId));
  expect((await ben.next('push.local')).data).toEqual({
    kind: 'alert',
    title: 'New message',
    path: chatPath(roomId),
  });
  await api.settle();
  expect(ada.frames.map(({ event }) => event)).not.toContain('push.local');
});

it('ends a leaver’s access to a group, and drops the group with its last member', async () => {
  const [ada, ben] = await newChatters(api.url, 2);
  const roomId = await openGroup(ada, [ben]);
  await ada.next('chat.changed');
  await ben.delete(chatPath(roomId)).expect(204);
  await ada.next('chat.changed');
  expect((await chatOf(ada, roomId)).participants).toEqual([]);
  expect(await refusalOf(ben.say(roomId))).toBe('not_found');
  await ben.post(`${chatPath(roomId)}/join`).expect(404);

  await ada.delete(chatPath(roomId)).expect(204);
  const sql =
    'SELECT id FROM chat_rooms WHERE id = $1 UNION SELECT room_id FROM messaging.events WHERE room_id = $1';
  expect(await api.sql(sql, [roomId])).toEqual([]);
});

it('gives an attachment only to those in its room, and takes none over the limit', async () => {
  const [ada, ben, eve] = await newChatters(api.url, 3);
  const [path, evesPath] = [await openGroup(ada, [ben]), await openDirect(eve, ada)].map(
    (roomId) => `${chatPath(roomId)}/attachments`,
  );
  const upload = (member, bytes) => member.post(path).attach('file', Buffer.alloc(bytes), 'page.html');
  const { body } = await upload(ada, CHAT_LIMITS.attachmentBytes).expect(201);
  expect((await upload(ada, CHAT_LIMITS.attachmentBytes + 1).expect(413)).body.message).toContain(
    'attachment is too large. It can have at most 25 MB',
  );
  await upload(eve, 1).expect(404);

  await ben.get(path).query(body).expect(200).expect('Content-Type', 'application/octet-stream');
  await api.stranger.get(path).query(body).expect(401);
  await eve.get(path).query(body).expect(404);
  await eve.get(evesPath).query(body).expect(404);
  await ben.get(path).query({ uri: 'mxc://other.example/abc' }).expect(404);
  await ben
    .get(path)
    .query({ uri: `${body.uri}/../../secret` })
    .expect(400);
});
