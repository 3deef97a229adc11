import { CHAT_LIMITS } from '@investor-network/contract/chat';
import { SOCKET_LIMITS } from '@investor-network/contract/socket';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE } from '../../src/common/clock';
import { RateLimits } from '../../src/common/rate-limits';
import { Settings } from '../../src/common/settings';
import { deleteAccount } from '../projects/founders';
import { useTestApi } from '../support/test-api';
import { tracesOf } from '../support/traces';
import {
  attachDevice,
  chatOf,
  ciphertext,
  dataOf,
  encode,
  messagesIn,
  newChatter,
  newChatters,
  openDirect,
  openGroup,
  refusalOf,
} from './chatter';
import { deviceKeysOf, oneTimeKeys, signingKey } from './public-keys';

const api = useTestApi();

async function pairAndOutsider() {
  const [ada, ben, eve] = await newChatters(api.url, 3);
  return { ada, ben, eve, roomId: await openDirect(ada, ben) };
}

describe('a socket', () => {
  it('can neither read, write nor type in a room that it is not in', async () => {
    const { ada, ben, eve, roomId } = await pairAndOutsider();
    await dataOf(ada.say(roomId));
    for (const attempt of [
      eve.say(roomId),
      eve.request('typing', { roomId, isTyping: true }),
      eve.ask('GET', `/rooms/${encode(roomId)}/messages`),
      eve.ask('GET', `/rooms/${encode(roomId)}/members`),
    ])
      expect(await refusalOf(attempt)).toBe('not_found');
    expect((await eve.sync()).rooms.join).toEqual({});
    expect(JSON.stringify(eve.frames)).not.toContain(roomId);
    expect(await ben.history(roomId)).toHaveLength(1);
  });

  it('cannot become another member’s device, or another of its own member’s without the secret', async () => {
    const [ada, eve] = await newChatters(api.url, 2);
    const [adas, eves] = [await api.openSocket(ada), await api.openSocket(eve)];
    const attach = (socket, credentials) => refusalOf(socket.request('chat.attach', { credentials }));
    expect(await attach(eves, ada.credentials)).toBe('device_removed');
    expect(await attach(adas, { deviceId: ada.deviceId, secret: eve.credentials.secret })).toBe(
      'device_removed',
    );
    expect(await refusalOf(adas.request('chat.request', { method: 'GET', path: '/sync' }))).toBe(
      'device_not_attached',
    );
    await eve.delete(`/chat-devices/${ada.deviceId}`).expect(404);
  });

  it('cannot publish keys or use secret storage for anyone else, whatever it names', async () => {
    const [ada, eve] = await newChatters(api.url, 2);
    const secrets = `/user/${encode(ada.userId)}/account_data/m.cross_signing.master`;
    for (const attempt of [
      eve.ask('POST', '/keys/upload', { body: { device_keys: deviceKeysOf(ada) } }),
      eve.ask('POST', '/keys/upload', {
        body: { device_keys: deviceKeysOf({ ...eve, deviceId: ada.deviceId }) },
      }),
      eve.ask('POST', '/keys/device_signing/upload', {
        body: { master_key: signingKey(ada, 'master').keys },
      }),
      eve.ask('GET', secrets),
      eve.ask('PUT', secrets, { body: {} }),
    ])
      expect(await refusalOf(attempt)).toBe('forbidden');

    await ada.matrix('PUT', secrets, { body: { encrypted: {} } });
    const query = { user_id: ada.userId, device_id: ada.deviceId };
    expect((await eve.matrix('GET', '/sync', { query })).account_data.events).toEqual([]);
  });

  it('reaches only the devices and one-time keys of those with whom it shares a room', async () => {
    const { ada, ben, eve } = await pairAndOutsider();
    await ada.matrix('POST', '/keys/upload', { body: { one_time_keys: oneTimeKeys(1) } });
    const one_time_keys = { [ada.userId]: { [ada.deviceId]: 'signed_curve25519' } };
    expect((await eve.matrix('POST', '/keys/claim', { body: { one_time_keys } })).one_time_keys).toEqual({});

    const body = { messages: { [ada.userId]: { '*': { note: 'hello' } } } };
    await eve.matrix('PUT', '/sendToDevice/m.room.encrypted/1', { body });
    await ben.matrix('PUT', '/sendToDevice/m.key.verification.request/1', { body });
    expect(await ada.sync()).toMatchObject({
      to_device: { events: [] },
      device_one_time_keys_count: { signed_curve25519: 1 },
    });

    ada.frames.length = 0;
    await ben.matrix('PUT', '/sendToDevice/m.room.encrypted/2', { body });
    await ada.next('chat.sync');
    expect((await ada.sync()).to_device.events).toHaveLength(1);
  });

  it('cannot send text that is not encrypted, by any route', async () => {
    const { ada, roomId } = await pairAndOutsider();
    const text = { msgtype: 'm.text', body: 'the valuation is twelve million' };
    for (const content of [text, { ...ciphertext(), ...text }, { ...ciphertext(), ciphertext: text.body }])
      expect((await ada.say(roomId, content)).error.message).toBe('Messages must be encrypted');
    const room = `/rooms/${encode(roomId)}`;
    expect(await refusalOf(ada.ask('PUT', `${room}/send/m.room.message/1`, { body: text }))).toBe(
      'forbidden',
    );
    const messages = { [ada.userId]: { '*': text } };
    expect(await refusalOf(ada.ask('PUT', '/sendToDevice/m.room.message/1', { body: { messages } }))).toBe(
      'invalid_input',
    );
    expect(await tracesOf(api, [text.body])).toEqual([]);
  });

  it('is held to the size of a message and of a frame, and to the rate of messages', async () => {
    const { ada, roomId } = await pairAndOutsider();
    const sized = (bytes) => ({ ...ciphertext(), ciphertext: 'A'.repeat(bytes) });
    await dataOf(ada.say(roomId, sized(CHAT_LIMITS.messageBytes)));
    expect((await ada.say(roomId, sized(CHAT_LIMITS.messageBytes + 1))).error.message).toBe(
      'This message is too long',
    );

    const { core } = api.service(Settings);
    core.RATE_LIMITS = true;
    onTestFinished(() => void (core.RATE_LIMITS = false));
    await api.service(RateLimits).spend(`chat.message ${ada.id}`, { limit: 1, per: 60 * MINUTE });
    await api.sql('UPDATE rate_windows SET hits = $1', [CHAT_LIMITS.messagesPerMinute - 1]);
    await dataOf(ada.say(roomId));
    expect(await refusalOf(ada.say(roomId))).toBe('rate_limited');

    ada.socket.send(JSON.stringify({ event: 'message', data: sized(SOCKET_LIMITS.frameBytes) }));
    expect(await ada.closed).toBe(1009);
  });
});

describe('blocks and standing', () => {
  it('closes a direct chat in both directions while a block lasts, and keeps its history', async () => {
    const { ada, ben, eve, roomId } = await pairAndOutsider();
    const sent = await dataOf(ben.say(roomId, ciphertext(), 'before'));
    await ada.put(`/blocks/${ben.id}`).expect(204);
    for (const [member, other] of [
      [ada, ben],
      [ben, ada],
    ]) {
      expect(await refusalOf(member.say(roomId))).toBe('chat_closed');
      expect(await refusalOf(member.request('typing', { roomId, isTyping: true }))).toBe('chat_closed');
      await member
        .post(`/chats/${encode(roomId)}/attachments`)
        .attach('file', Buffer.from('x'), 'x')
        .expect(403);
      await member.post('/chats/direct', { memberId: other.id }).expect(404);
      await member.post('/chats/remote', { matrixId: other.userId }).expect(404);
      await member.post('/chats/groups', { name: 'Us', memberIds: [eve.id, other.id] }).expect(400);
      expect((await chatOf(member, roomId)).canSend).toBe(false);
      expect(await member.history(roomId)).toHaveLength(1);
    }
    expect(await dataOf(ben.say(roomId, ciphertext(), 'before'))).toEqual(sent);
    await ada.delete(`/blocks/${ben.id}`).expect(204);
    await dataOf(ben.say(roomId));
  });

  it('lets a blocked member leave nothing for the other’s devices, unless a group of theirs needs its keys', async () => {
    const { ada, ben, eve } = await pairAndOutsider();
    const body = { messages: { [ada.userId]: { '*': { ciphertext: 'AAAA' } } } };
    const send = (id) => ben.ask('PUT', `/sendToDevice/m.room.encrypted/${id}`, { body });
    await openGroup(eve, [ada]);
    await ada.put(`/blocks/${ben.id}`).expect(204);
    expect(await refusalOf(send('direct'))).toBe('chat_closed');
    expect((await ada.sync()).to_device.events).toEqual([]);

    await openGroup(eve, [ada, ben]);
    await dataOf(send('group'));
    expect((await ada.sync()).to_device.events).toHaveLength(1);
  });

  it('keeps a blocked member’s messages in a shared group from the blocker alone', async () => {
    const [ada, ben, cy] = await newChatters(api.url, 3);
    const roomId = await openGroup(cy, [ada, ben]);
    await ada.put(`/blocks/${ben.id}`).expect(204);
    await dataOf(ben.request('typing', { roomId, isTyping: true }));
    await dataOf(ben.say(roomId));
    expect((await cy.next('typing')).data).toEqual({ roomId, userId: ben.userId, isTyping: true });
    expect(await cy.history(roomId)).toHaveLength(1);
    expect([messagesIn(await ada.sync(), roomId), await ada.history(roomId)]).toEqual([[], []]);
    expect((await chatOf(ada, roomId)).unreadCount).toBe(0);
    expect(ada.frames.filter(({ event }) => ['typing', 'message'].includes(event))).toEqual([]);
  });

  it('cuts off a suspended member, and hides one who is leaving', async () => {
    const { ada, ben, eve, roomId } = await pairAndOutsider();
    const otherRoomId = await openDirect(ada, eve);
    await ada.post('/reports', { targetType: 'chat', targetId: ben.id, reason: 'Threats' }).expect(204);
    const moderator = await api.signUpModerator();
    await moderator.post(`/moderation/suspensions/${ben.id}`, { reason: 'Threats' }).expect(204);
    await eve.delete('/me').expect((response) => expect(response.ok).toBe(true));

    expect(await ben.closed).toBe(4401);
    expect(await refusalOf((await attachDevice(api.url, eve, eve.credentials)).say(otherRoomId))).toBe(
      'deletion_pending',
    );
    for (const id of [roomId, otherRoomId]) {
      expect(await refusalOf(ada.say(id))).toBe('chat_closed');
      expect((await chatOf(ada, id)).participants).toEqual([]);
    }
    await ada.delete(`/chats/${encode(roomId)}`).expect(204);
  });
});

describe('devices', () => {
  it('cuts off a removed device’s open socket, and never lets it attach again', async () => {
    const phone = await newChatter(api.url);
    const laptop = await attachDevice(api.url, phone);
    await laptop.delete(`/chat-devices/${phone.deviceId}`).expect(204);
    await phone.next('chat.sync');
    expect(await refusalOf(phone.ask('GET', '/sync'))).toBe('device_removed');
    expect(await refusalOf(phone.request('chat.attach', { credentials: phone.credentials }))).toBe(
      'device_removed',
    );
    expect((await laptop.get('/chat-devices')).body).toMatchObject([{ deviceId: laptop.deviceId }]);
  });

  it('makes room for a new device by dropping the one unused the longest', async () => {
    const ada = await newChatter(api.url);
    const attach = (data?) => (api.travel(1000), dataOf(ada.request('chat.attach', data)));
    const idle = await attach();
    for (let count = 2; count < CHAT_LIMITS.devices; count++) await attach();
    await attach({ credentials: ada.credentials });
    await attach();
    const kept = (await ada.get('/chat-devices')).body.map(({ deviceId }) => deviceId);
    expect(kept).toHaveLength(CHAT_LIMITS.devices);
    expect([kept.includes(ada.deviceId), kept.includes(idle.deviceId)]).toEqual([true, false]);
  });

  it('keeps no key, secret or attachment of a deleted account', async () => {
    const { ada, roomId } = await pairAndOutsider();
    const keys = deviceKeysOf(ada);
    await ada.matrix('POST', '/keys/upload', { body: { device_keys: keys } });
    await ada.matrix('POST', '/room_keys/version', { body: { algorithm: 'backup-of-ada', auth_data: {} } });
    await ada
      .post(`/chats/${encode(roomId)}/attachments`)
      .attach('file', Buffer.from('file-of-ada'), 'x')
      .expect(201);
    const traces = [Object.values(keys.keys)[0], 'backup-of-ada', 'file-of-ada'];
    expect(await tracesOf(api, traces)).toHaveLength(3);

    await deleteAccount(api, ada);
    await api.settle();
    expect(await tracesOf(api, [...traces, ada.id])).toEqual([]);
  });

  async function byMagicLink({ email }) {
    await api.stranger.post('/auth/magic-link', { email }).expect(202);
    const [, token] = /token=(\S+)/.exec((await api.mailTo(email)).at(-1).text);
    const { body: tokens } = await api.stranger.post('/auth/magic-link/redeem', { token }).expect(200);
    await api.settle();
    return attachDevice(api.url, { ...api.as(tokens.accessToken), ...tokens });
  }

  it('in local mode, keeps the devices and chats of a member who first uses a mailed link', async () => {
    const { ada, roomId } = await pairAndOutsider();
    await dataOf(ada.say(roomId));
    const again = await byMagicLink(ada);
    const { body: devices } = await again.get('/chat-devices');
    expect(devices.map(({ deviceId }) => deviceId).sort()).toEqual([ada.deviceId, again.deviceId].sort());
    expect(await again.history(roomId)).toHaveLength(1);
  });

  it('in production, gives the mailbox’s owner a new identity, without the devices and chats of whoever registered it', async () => {
    const { ada: squatter, ben, roomId } = await pairAndOutsider();
    // Real production mode would need Synapse.
    const inProduction = vi.spyOn(api.service(Settings), 'isProduction', 'get').mockReturnValue(true);
    const owner = await byMagicLink(squatter).finally(() => inProduction.mockRestore());
    expect(owner.userId).not.toBe(squatter.userId);
    expect((await owner.get('/me')).body.matrixUserId).toBe(owner.userId);
    expect((await owner.get('/chat-devices')).body).toMatchObject([{ deviceId: owner.deviceId }]);
    expect((await owner.get('/chats')).body.items).toEqual([]);
    expect(await openDirect(ben, squatter)).not.toBe(roomId);
  });
});
