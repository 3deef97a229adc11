import { attachmentPath, chatPath } from '@investor-network/contract/chat';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  chatOf,
  ciphertext,
  dataOf,
  encode,
  messagesIn,
  newChatter,
  refusalOf,
} from '../apps/api/test/chat/chatter';
import { deviceKeysOf } from '../apps/api/test/chat/public-keys';
import { eventually } from '../apps/api/test/support/client';
import { freePort } from '../apps/api/test/support/loopback';
import { startApiOnSynapse, startOtherSynapse, useServer } from './support/synapse';

// The server's side of chats with another homeserver. The content is only shaped like ciphertext.
const api = useServer(startApiOnSynapse);
const other = useServer(startOtherSynapse);

const ENCRYPTED = [{ type: 'm.room.encryption', content: { algorithm: 'm.megolm.v1.aes-sha2' } }];

async function newRemoteUser() {
  const { accessToken, ...ids } = await other.register();
  const send = (method, path, body) =>
    fetch(`${other.url}/_matrix${path}`, {
      method,
      body,
      headers: { Authorization: `Bearer ${accessToken}` },
    });
  async function call(method, path, body?) {
    const response = await send(method, `/client/v3${path}`, JSON.stringify(body));
    expect(response.status, path).toBe(200);
    return response.json();
  }
  const inRoom = (roomId, method, path, body?) => call(method, `/rooms/${encode(roomId)}${path}`, body);
  return {
    ...ids,
    send,
    call,
    inRoom,
    say: (roomId, type, content) => inRoom(roomId, 'PUT', `/send/${type}/${randomUUID()}`, content),
    stateOf: (roomId, { userId }) => inRoom(roomId, 'GET', `/state/m.room.member/${encode(userId)}`),
    invite: async ({ userId }, room) =>
      (await call('POST', '/createRoom', { invite: [userId], ...room })).room_id,
  };
}

async function chatAcrossServers() {
  const [ada, zoe] = await Promise.all([
    newChatter(api.url, { displayName: 'Ada Lindqvist' }),
    newRemoteUser(),
  ]);
  const open = async () =>
    (await ada.post('/chats/remote', { matrixId: zoe.userId }).expect(200)).body.roomId;
  const roomId = await open();
  await ada.next('chat.changed');
  await zoe.inRoom(roomId, 'POST', '/join', {});
  await ada.next('chat.changed');
  return { ada, zoe, roomId, open };
}

it('exchanges messages, typing and attachments, and never passes on an unencrypted message', async () => {
  const { ada, zoe, roomId, open } = await chatAcrossServers();
  expect(await open()).toBe(roomId);
  const content = ciphertext();
  await zoe.inRoom(roomId, 'PUT', `/typing/${encode(zoe.userId)}`, { typing: true, timeout: 5000 });
  expect((await ada.next('typing')).data).toEqual({ roomId, userId: zoe.userId, isTyping: true });
  await zoe.say(roomId, 'm.room.message', { msgtype: 'm.text', body: 'in the clear' });
  await zoe.say(roomId, 'm.room.encrypted', content);
  await ada.next('message');
  const batch = await ada.sync();
  expect(messagesIn(batch, roomId)).toMatchObject([{ sender: zoe.userId, content }]);
  const history = await ada.matrix('GET', `/rooms/${encode(roomId)}/messages`);
  expect(JSON.stringify([batch, history])).not.toContain('in the clear');
  expect(await chatOf(ada, roomId)).toMatchObject({
    unreadCount: 1,
    participants: [{ userId: zoe.userId, member: null }],
  });

  const { eventId } = await dataOf(ada.say(roomId));
  await eventually(() => zoe.inRoom(roomId, 'GET', `/event/${encode(eventId)}`));
  await eventually(async () => {
    await dataOf(ada.request('typing', { roomId, isTyping: true }));
    const { rooms } = await zoe.call(
      'GET',
      `/sync?filter=${encode(JSON.stringify({ nonce: randomUUID() }))}`,
    );
    expect(JSON.stringify(rooms.join[roomId].ephemeral)).toContain(ada.userId);
  });

  const { content_uri } = await (await zoe.send('POST', '/media/v3/upload', Buffer.from('from zoe'))).json();
  expect(String((await ada.get(attachmentPath(roomId, content_uri)).expect(200)).body)).toBe('from zoe');
  const { body } = await ada
    .post(`${chatPath(roomId)}/attachments`)
    .attach('file', Buffer.from('from ada'), 'x');
  const download = await zoe.send('GET', `/client/v1/media/download/${body.uri.slice('mxc://'.length)}`);
  expect(await download.text()).toBe('from ada');
});

it('tells a device when keys or device messages come from the other server', async () => {
  const { ada, zoe } = await chatAcrossServers();
  const syncWhenToldUntil = async (hasArrived) => {
    do await ada.next('chat.sync');
    while (!hasArrived(await ada.sync()));
  };
  await ada.sync();
  ada.frames.length = 0;
  const messages = { [ada.userId]: { [ada.deviceId]: { ciphertext: 'key' } } };
  await zoe.call('PUT', '/sendToDevice/m.room.encrypted/1', { messages });
  await syncWhenToldUntil(({ to_device }) => to_device?.events[0]?.sender === zoe.userId);

  ada.frames.length = 0;
  await zoe.call('POST', '/keys/upload', { device_keys: deviceKeysOf(zoe) });
  await syncWhenToldUntil(({ device_lists }) => device_lists?.changed?.includes(zoe.userId));
});

it('shows the member’s name there, lets nobody else be brought in, and closes when the other leaves', async () => {
  const { ada, zoe, roomId, open } = await chatAcrossServers();
  expect((await zoe.stateOf(roomId, ada)).displayname).toBe('Ada Lindqvist');
  await ada.patch('/me', { displayName: 'Ada Berg' }).expect(200);
  await eventually(async () => expect((await zoe.stateOf(roomId, ada)).displayname).toBe('Ada Berg'));
  const third = JSON.stringify({ user_id: (await other.register()).userId });
  expect((await zoe.send('POST', `/client/v3/rooms/${encode(roomId)}/invite`, third)).status).toBe(403);

  await zoe.inRoom(roomId, 'POST', '/leave', {});
  await ada.next('chat.changed');
  expect(await refusalOf(ada.say(roomId))).toBe('chat_closed');
  expect(await open()).not.toBe(roomId);
});

it('holds an invitation until it is accepted, and follows the room’s name and an expulsion', async () => {
  const [ada, zoe] = await Promise.all([newChatter(api.url), newRemoteUser()]);
  const roomId = await zoe.invite(ada, { name: 'Grid storage', initial_state: ENCRYPTED });
  await ada.next('chat.changed');
  expect(await chatOf(ada, roomId)).toMatchObject({
    name: 'Grid storage',
    isInvitation: true,
    canSend: false,
  });
  expect(await refusalOf(ada.say(roomId))).toBe('not_found');

  await ada.post(`${chatPath(roomId)}/join`).expect(200);
  await dataOf(ada.say(roomId));
  await zoe.inRoom(roomId, 'PUT', '/state/m.room.name', { name: 'Batteries' });
  await eventually(async () => expect((await chatOf(ada, roomId)).name).toBe('Batteries'));
  await zoe.inRoom(roomId, 'POST', '/kick', { user_id: ada.userId });
  await eventually(() => ada.get(chatPath(roomId)).expect(404));
});

it('declines when the member says so, and by itself a room without encryption', async () => {
  const [ada, zoe] = await Promise.all([newChatter(api.url), newRemoteUser()]);
  const clear = await zoe.invite(ada, { is_direct: true });
  const unwanted = await zoe.invite(ada, { is_direct: true, initial_state: ENCRYPTED });
  await ada.next('chat.changed');
  expect((await ada.get('/chats')).body.items).toMatchObject([{ roomId: unwanted, kind: 'direct' }]);
  await ada.delete(chatPath(unwanted)).expect(204);
  for (const roomId of [clear, unwanted])
    await eventually(async () => expect((await zoe.stateOf(roomId, ada)).membership).toBe('leave'));
});

it('names a server that does not answer, and leaves no chat behind', async () => {
  const ada = await newChatter(api.url);
  const matrixId = `@zoe:127.0.0.1:${await freePort()}`;
  const { body } = await ada.post('/chats/remote', { matrixId }).expect(400);
  expect(body.fields.matrixId).toBe(`The server of ${matrixId} did not answer, or refused the invitation`);
  expect((await ada.get('/chats')).body.items).toEqual([]);
  expect((await ada.sync()).rooms?.join ?? {}).toEqual({});
});
