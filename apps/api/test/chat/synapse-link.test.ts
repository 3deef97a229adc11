import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, it } from 'vitest';
import { readSynapseSettings } from '../../src/chat/messaging/synapse/synapse-settings';
import { Settings } from '../../src/common/settings';
import { deleteAccount } from '../projects/founders';
import { PRODUCTION } from '../support/environments';
import { useTestApi } from '../support/test-api';
import { chatOf, dataOf, newChatter, newChatters, openDirect, randomBase64, refusalOf } from './chatter';

// What real Synapse does is tested in interop/. This one only agrees or fails, for what cannot be staged there.
const standIn = { isDown: false, paths: [], chunk: [] };
const server = createServer((request, response) => {
  if (!standIn.isDown) standIn.paths.push(decodeURIComponent(request.url));
  response.writeHead(standIn.isDown ? 502 : 200, { 'Content-Type': 'application/json' });
  const ids = { room_id: `!${crypto.randomUUID()}`, event_id: `$${randomBase64()}` };
  response.end(JSON.stringify({ ...ids, chunk: standIn.chunk }));
});
await once(server.listen(0, '127.0.0.1'), 'listening');
afterAll(() => server.close());

const { SYNAPSE_SERVER_NAME, SYNAPSE_AS_TOKEN, SYNAPSE_HS_TOKEN } = PRODUCTION;
const SYNAPSE_URL = `http://127.0.0.1:${server.address().port}`;
const api = useTestApi({
  SYNAPSE_URL,
  SYNAPSE_SERVER_NAME,
  SYNAPSE_AS_TOKEN,
  SYNAPSE_HS_TOKEN,
});

const deliver = (events, token = SYNAPSE_HS_TOKEN, ephemeral = []) =>
  api.as(token).put('/_matrix/app/v1/transactions/1', { events, ephemeral });
const remoteEvent = (fields) => ({
  event_id: `$${randomBase64()}`,
  sender: '@zoe:other.example',
  content: {},
  ...fields,
});
const invitation = ({ userId }, name) =>
  remoteEvent({
    type: 'm.room.member',
    room_id: `!${crypto.randomUUID()}`,
    state_key: userId,
    content: { membership: 'invite' },
    unsigned: {
      invite_room_state: [
        { type: 'm.room.encryption', content: {} },
        { type: 'm.room.name', content: { name } },
      ],
    },
  });

it('takes transactions only with Synapse’s token', async () => {
  const ada = await newChatter(api.url);
  for (const token of ['', ada.accessToken, SYNAPSE_AS_TOKEN])
    await deliver([invitation(ada, 'Us')], token).expect(403);
  expect((await ada.get('/chats')).body.items).toEqual([]);
});

it('is held up by no stranger’s odd or large event, and counts a redelivered one once', async () => {
  const ada = await newChatter(api.url);
  const invited = invitation(ada, `Deal\0\ud800 room${'!'.repeat(500)}`);
  await deliver([null, { type: 7 }, remoteEvent({ room_id: '!\0', type: 'm.room.name' }), invited]).expect(
    200,
  );
  expect((await chatOf(ada, invited.room_id)).name).toBe('Deal room'.padEnd(80, '!'));

  const { body: chat } = await ada.post('/chats/remote', { matrixId: '@zoe:other.example' }).expect(200);
  const content = { ciphertext: 'A'.repeat(60_000) };
  const batch = Array.from({ length: 12 }, () =>
    remoteEvent({ type: 'm.room.encrypted', room_id: chat.roomId, content }),
  );
  await deliver(batch).expect(200);
  await deliver(batch).expect(200);
  expect((await chatOf(ada, chat.roomId)).unreadCount).toBe(12);
});

it('declines invitations past twenty open ones', async () => {
  const ada = await newChatter(api.url);
  const invitations = Array.from({ length: 21 }, () => invitation(ada, 'Offer'));
  await deliver(invitations).expect(200);
  await api.settle();
  expect((await ada.get('/chats?limit=50')).body.items).toHaveLength(20);
  expect(standIn.paths.at(-1)).toContain(`/rooms/${invitations[20].room_id}/leave`);
});

it('declines a blocked stranger’s invitations, open and new, until they are unblocked', async () => {
  const [ada, ben] = await newChatters(api.url, 2);
  const roomsOf = async (member) => (await member.get('/chats')).body.items.map(({ roomId }) => roomId);
  const [open, again, forBen] = [ada, ada, ben].map((member) => invitation(member, 'Offer'));
  const welcome = { ...invitation(ada, 'Friends'), sender: '@kim:other.example' };
  await deliver([open, welcome]).expect(200);
  for (const matrixId of [open.sender, open.sender]) await ada.post('/chat-blocks', { matrixId }).expect(204);
  await ada.post('/chat-blocks', { matrixId: ben.userId }).expect(400);
  await deliver([again, forBen]).expect(200);
  await api.settle();
  expect([await roomsOf(ada), await roomsOf(ben)]).toEqual([[welcome.room_id], [forBen.room_id]]);
  for (const { room_id } of [open, again]) expect(standIn.paths.join()).toContain(`/rooms/${room_id}/leave`);
  await ada.post('/chats/remote', { matrixId: open.sender }).expect(400);

  const { items } = (await ada.get('/chat-blocks').expect(200)).body;
  expect(items).toEqual([{ id: expect.any(String), matrixId: open.sender }]);
  await ben.delete(`/chat-blocks/${items[0].id}`).expect(204);
  expect((await ada.get('/me/data')).body.chatBlocks).toMatchObject([{ matrixId: open.sender }]);
  await ada.delete(`/chat-blocks/${items[0].id}`).expect(204);
  await deliver([invitation(ada, 'Sorry')]).expect(200);
  expect(await roomsOf(ada)).toHaveLength(2);
});

it('closes the chat with a blocked stranger, and neither counts nor shows what they send', async () => {
  const ada = await newChatter(api.url);
  const { roomId } = (await ada.post('/chats/remote', { matrixId: '@zoe:other.example' }).expect(200)).body;
  const message = remoteEvent({ type: 'm.room.encrypted', room_id: roomId });
  standIn.chunk = [message];
  expect(await ada.history(roomId)).toHaveLength(1);

  await ada.post('/chat-blocks', { matrixId: message.sender }).expect(204);
  const typing = { type: 'm.typing', room_id: roomId, content: { user_ids: [message.sender] } };
  await deliver([message], SYNAPSE_HS_TOKEN, [typing]).expect(200);
  expect(await chatOf(ada, roomId)).toMatchObject({ unreadCount: 0, canSend: false });
  expect(await ada.history(roomId)).toEqual([]);
  expect(await refusalOf(ada.say(roomId))).toBe('chat_closed');
  expect(ada.frames.filter(({ event }) => ['typing', 'message'].includes(event))).toEqual([]);
});

it('says when Synapse is down, and deletes an account’s user once it is back', async () => {
  const [ada, ben] = await newChatters(api.url, 2);
  const roomId = await openDirect(ada, ben);
  standIn.isDown = true;
  expect(await refusalOf(ada.say(roomId, undefined, 'kept'))).toBe('messaging_unavailable');
  expect(await refusalOf(ada.ask('GET', '/sync'))).toBe('messaging_unavailable');
  expect((await chatOf(ben, roomId)).unreadCount).toBe(0);
  standIn.isDown = false;
  await dataOf(ada.say(roomId, undefined, 'kept'));

  standIn.isDown = true;
  await deleteAccount(api, ada);
  await api.settle();
  standIn.isDown = false;
  await api.retryJobs();
  expect(standIn.paths).toContain(`/_matrix/client/v3/account/deactivate?user_id=${ada.userId}`);
});

it('needs all of Synapse’s settings in production, and all or none in local mode', () => {
  const read = (env) => () => readSynapseSettings(new Settings(env));
  expect(read({ ...PRODUCTION, DATABASE_URL: 'postgres://', SYNAPSE_URL: '' })).toThrow(
    'also needs SYNAPSE_URL.',
  );
  expect(read({ SYNAPSE_URL, SYNAPSE_SERVER_NAME, SYNAPSE_HS_TOKEN })).toThrow(
    'SYNAPSE_AS_TOKEN is needed with SYNAPSE_URL',
  );
  expect(read({})()).toBeUndefined();
});
