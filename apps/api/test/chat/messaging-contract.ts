import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MessagingServer } from '../../src/chat/messaging/messaging-server';
import { Database } from '../../src/database/database';
import { AccountData } from '../../src/members/account-data';
import { eventually } from '../support/client';
import {
  attachDevice,
  chatOf,
  ciphertext,
  dataOf,
  encode,
  messagesAmong,
  messagesIn,
  newChatter,
  newChatters,
  openDirect,
  openGroup,
} from './chatter';
import { deviceKeysOf, oneTimeKeys, signingKey } from './public-keys';

const contentsOf = (events) => events.map(({ content }) => content);
const keysOf = (viewer, { userId }) =>
  viewer.matrix('POST', '/keys/query', { body: { device_keys: { [userId]: [] } } });
const publishKeys = (device, more = {}) =>
  device.matrix('POST', '/keys/upload', { body: { device_keys: deviceKeysOf(device), ...more } });

/** What the app relies on from any messaging server, asked as the app asks: through the gateway. */
export function describeMessagingContract(api) {
  async function pair() {
    const [ada, ben] = await newChatters(api.url, 2);
    return { ada, ben, roomId: await openDirect(ada, ben) };
  }

  describe('rooms', () => {
    it('delivers each message once and in order, with its transaction id for the sending device alone', async () => {
      const { ada, ben, roomId } = await pair();
      const adaLaptop = await attachDevice(api.url, ada);
      const contents = [ciphertext(), ciphertext(), ciphertext()];
      await Promise.all(contents.map((content, index) => dataOf(ada.say(roomId, content, `t${index}`))));

      expect((await ben.next('message')).data).toEqual({ roomId });
      const transactionsSeenBy = async (device) => {
        const messages = messagesIn(await device.sync(), roomId);
        expect(messages).toMatchObject(contents.map((content) => ({ content, sender: ada.userId })));
        return messages.map(({ unsigned }) => unsigned?.transaction_id);
      };
      expect(await transactionsSeenBy(ada)).toEqual(['t0', 't1', 't2']);
      expect(await transactionsSeenBy(adaLaptop)).toEqual([undefined, undefined, undefined]);
      expect(await transactionsSeenBy(ben)).toEqual([undefined, undefined, undefined]);
      expect(messagesIn(await ben.sync(), roomId)).toEqual([]);
    });

    it('stores and counts a resend once, whichever sockets carry it, and keeps members’ transaction ids apart', async () => {
      const { ada, ben, roomId } = await pair();
      const reconnected = await attachDevice(api.url, ada, ada.credentials);
      const send = (device) => dataOf(device.say(roomId, ciphertext(), 'first'));
      const [first, racing] = await Promise.all([send(ada), send(reconnected)]);
      expect([racing, await send(reconnected)]).toEqual([first, first]);
      expect((await chatOf(ben, roomId)).unreadCount).toBe(1);

      const answer = await send(ben);
      expect((await ben.history(roomId)).map(({ event_id }) => event_id)).toEqual([
        answer.eventId,
        first.eventId,
      ]);
    });

    it('gives the newest messages in a sync, and the rest by paging back', async () => {
      const { ada, ben, roomId } = await pair();
      await ben.sync();
      const contents = Array.from({ length: 25 }, ciphertext);
      await Promise.all(contents.map((content) => dataOf(ada.say(roomId, content))));

      const { timeline } = (await ben.sync()).rooms.join[roomId];
      expect(timeline.limited).toBe(true);
      expect(contentsOf(timeline.events)).toEqual(contents.slice(5));
      const older = [];
      for (let from = timeline.prev_batch; from;) {
        const page = await ben.matrix('GET', `/rooms/${encode(roomId)}/messages`, {
          query: { from, limit: '3' },
        });
        older.push(...messagesAmong(page.chunk));
        from = page.end;
      }
      expect(contentsOf(older).reverse()).toEqual(contents.slice(0, 5));
    });

    it('joins a group’s members at once, and gives one who left nothing more', async () => {
      const [ada, ben, cy] = await newChatters(api.url, 3);
      const roomId = await openGroup(ada, [ben, cy]);
      const memberships = async () => {
        const { chunk } = await ada.matrix('GET', `/rooms/${encode(roomId)}/members`);
        return Object.fromEntries(chunk.map(({ state_key, content }) => [state_key, content.membership]));
      };
      expect(await memberships()).toEqual({
        [ada.userId]: 'join',
        [ben.userId]: 'join',
        [cy.userId]: 'join',
      });
      const { state, timeline } = (await cy.sync()).rooms.join[roomId];
      expect([...state.events, ...timeline.events].map(({ type }) => type)).toContain('m.room.encryption');

      await cy.delete(`/chats/${encode(roomId)}`).expect(204);
      await dataOf(ada.say(roomId));
      expect((await memberships())[cy.userId]).toBe('leave');
      const { rooms } = await cy.sync();
      expect(rooms.join?.[roomId]).toBeUndefined();
      expect(messagesAmong(rooms.leave[roomId].timeline.events)).toEqual([]);
      expect(await ben.history(roomId)).toHaveLength(1);
    });

    it('gives an attachment back byte for byte', async () => {
      const { ada, ben, roomId } = await pair();
      const [path, bytes] = [`/chats/${encode(roomId)}/attachments`, randomBytes(70_000)];
      const { body } = await ada.post(path).attach('file', bytes, 'file').expect(201);
      expect((await ben.get(path).query(body).expect(200)).body.equals(bytes)).toBe(true);
    });
  });

  describe('keys', () => {
    it('tells those who share a room when a device appears and when it is removed', async () => {
      const { ada, ben } = await pair();
      await ben.sync();
      await publishKeys(ada);
      expect((await ben.sync()).device_lists.changed).toContain(ada.userId);
      expect(Object.keys((await keysOf(ben, ada)).device_keys[ada.userId])).toEqual([ada.deviceId]);

      await ada.delete(`/chat-devices/${ada.deviceId}`).expect(204);
      await api.settle();
      expect((await ben.sync()).device_lists.changed).toContain(ada.userId);
      expect((await keysOf(ben, ada)).device_keys[ada.userId]).toEqual({});
    });

    it('gives out each one-time key once, and then the fallback key', async () => {
      const { ada, ben } = await pair();
      const [keys, fallback] = [oneTimeKeys(3), oneTimeKeys(1)];
      const uploaded = await publishKeys(ada, { one_time_keys: keys, fallback_keys: fallback });
      expect(uploaded.one_time_key_counts.signed_curve25519).toBe(3);
      const claim = async () => {
        const body = { one_time_keys: { [ada.userId]: { [ada.deviceId]: 'signed_curve25519' } } };
        return (await ben.matrix('POST', '/keys/claim', { body })).one_time_keys[ada.userId][ada.deviceId];
      };
      expect(Object.assign({}, ...(await Promise.all([claim(), claim(), claim()])))).toEqual(keys);
      expect(await ada.sync()).toMatchObject({
        device_one_time_keys_count: { signed_curve25519: 0 },
        device_unused_fallback_key_types: ['signed_curve25519'],
      });
      expect([await claim(), await claim()]).toEqual([fallback, fallback]);
      expect((await ada.sync()).device_unused_fallback_key_types).toEqual([]);
    });

    it('publishes cross-signing, keeps to a member whom they verified, and lets an identity be replaced', async () => {
      const { ada, ben } = await pair();
      const crossSign = async (device) => {
        const master = signingKey(device, 'master');
        const [self, user] = [signingKey(device, 'self_signing'), signingKey(device, 'user_signing')];
        const body = {
          master_key: master.keys,
          self_signing_key: master.sign(self.keys),
          user_signing_key: master.sign(user.keys),
        };
        await device.matrix('POST', '/keys/device_signing/upload', { body });
        return { master, self, user };
      };
      const deviceKeys = deviceKeysOf(ada);
      await ada.matrix('POST', '/keys/upload', { body: { device_keys: deviceKeys } });
      const [adas, bens] = [await crossSign(ada), await crossSign(ben)];
      const signedDevice = adas.self.sign(deviceKeys);
      const { failures } = await ada.matrix('POST', '/keys/signatures/upload', {
        body: {
          [ada.userId]: { [ada.deviceId]: signedDevice },
          [ben.userId]: { [bens.master.publicKey]: adas.user.sign(bens.master.keys) },
        },
      });
      expect(failures).toEqual({});

      const seenByBen = await keysOf(ben, ada);
      expect(seenByBen.device_keys[ada.userId][ada.deviceId]).toMatchObject(signedDevice);
      expect(seenByBen.self_signing_keys[ada.userId]).toEqual(adas.master.sign(adas.self.keys));
      expect(seenByBen.user_signing_keys[ada.userId]).toBeUndefined();
      expect((await keysOf(ada, ben)).master_keys[ben.userId].signatures).toHaveProperty([ada.userId]);
      expect((await keysOf(ben, ben)).master_keys[ben.userId].signatures?.[ada.userId]).toBeUndefined();

      const { master } = await crossSign(ada);
      expect((await keysOf(ben, ada)).master_keys[ada.userId].keys).toEqual(master.keys.keys);
    });

    it('keeps a device message for its device until a later sync acknowledges it', async () => {
      const { ada, ben } = await pair();
      const benLaptop = await attachDevice(api.url, ben);
      const { next_batch: since } = await ben.sync();
      const send = (from, type, messages, transactionId = randomUUID()) =>
        from.matrix('PUT', `/sendToDevice/${type}/${transactionId}`, { body: { messages } });
      const toBen = { [ben.userId]: { [ben.deviceId]: { ciphertext: 'key' } } };
      await send(ada, 'm.room.encrypted', toBen, 'same');
      await send(ada, 'm.room.encrypted', toBen, 'same');
      await send(benLaptop, 'm.key.verification.request', { [ben.userId]: { '*': { methods: [] } } }, 'same');

      const waiting = [
        { sender: ada.userId, type: 'm.room.encrypted', content: { ciphertext: 'key' } },
        { sender: ben.userId, type: 'm.key.verification.request', content: { methods: [] } },
      ];
      expect((await ben.matrix('GET', '/sync', { query: { since } })).to_device.events).toEqual(waiting);
      expect((await ben.sync()).to_device.events).toEqual(waiting);
      expect((await ben.sync()).to_device?.events ?? []).toEqual([]);
      expect((await benLaptop.sync()).to_device.events).toEqual([waiting[1]]);
    });
  });

  describe('recovery', () => {
    const backup = { algorithm: 'm.megolm_backup.v1.curve25519-aes-sha2', auth_data: { public_key: 'abc' } };
    const statusOf = async (reply) => (await dataOf(reply)).status;

    it('keeps secret storage for the member’s other devices', async () => {
      const ada = await newChatter(api.url);
      const [type, content] = [
        'm.secret_storage.key.a/b',
        { algorithm: 'm.secret_storage.v1.aes-hmac-sha2' },
      ];
      const path = `/user/${encode(ada.userId)}/account_data/${encode(type)}`;
      expect(await dataOf(ada.ask('GET', path))).toMatchObject({
        status: 404,
        body: { errcode: 'M_NOT_FOUND' },
      });
      await ada.matrix('PUT', path, { body: content });

      const laptop = await attachDevice(api.url, ada);
      expect(await laptop.matrix('GET', path)).toEqual(content);
      expect((await laptop.sync()).account_data.events).toContainEqual({ type, content });
    });

    it('backs up the better copy of each room key, in the current version only', async () => {
      const { ada, ben, roomId } = await pair();
      expect(await statusOf(ada.ask('GET', '/room_keys/version'))).toBe(404);
      const query = await ada.matrix('POST', '/room_keys/version', { body: backup });
      const keyFrom = (index) => ({
        first_message_index: index,
        forwarded_count: 0,
        is_verified: true,
        session_data: { ciphertext: `from ${index}` },
      });
      const roomsWith = (index) => ({ rooms: { [roomId]: { sessions: { 'a/b': keyFrom(index) } } } });
      const store = (index) => ada.ask('PUT', '/room_keys/keys', { query, body: roomsWith(index) });
      for (const index of [5, 2, 9]) expect((await dataOf(store(index))).body.count).toBe(1);

      const roomPath = `/room_keys/keys/${encode(roomId)}`;
      expect(await ada.matrix('GET', '/room_keys/keys', { query })).toEqual(roomsWith(2));
      expect(await ada.matrix('GET', roomPath, { query })).toEqual(roomsWith(2).rooms[roomId]);
      expect(await ada.matrix('GET', `${roomPath}/a%2Fb`, { query })).toEqual(keyFrom(2));
      expect(await statusOf(ada.ask('GET', `${roomPath}/other`, { query }))).toBe(404);
      expect(await statusOf(ben.ask('GET', '/room_keys/keys', { query }))).toBe(404);

      const [versionPath, signed] = [
        `/room_keys/version/${query.version}`,
        { ...backup, auth_data: { public_key: 'x' } },
      ];
      await ada.matrix('PUT', versionPath, { body: signed });
      expect(await ada.matrix('GET', '/room_keys/version')).toMatchObject({ ...signed, ...query, count: 1 });
      await ada.matrix('POST', '/room_keys/version', { body: backup });
      expect((await dataOf(store(1))).body.errcode).toBe('M_WRONG_ROOM_KEYS_VERSION');
      await ada.matrix('DELETE', versionPath);
      expect(await statusOf(ada.ask('GET', versionPath))).toBe(404);
    });

    it('drops an erased member’s devices and takes them out of their rooms, whose history stays', async () => {
      const { ada, ben, roomId } = await pair();
      await publishKeys(ada);
      await dataOf(ada.say(roomId));
      const part = api.service(AccountData).parts.find(({ name }) => name === 'chat');
      await api.service(Database).transaction(() => part.erase(ada.id));
      await api.settle();
      // Jobs can run twice, and in any order.
      const server = api.service(MessagingServer);
      await server.deleteUser(ada.userId);
      await server.deleteDevice(ada);
      await server.leave(ada.userId, roomId);

      expect((await keysOf(ben, ada)).device_keys[ada.userId]).toEqual({});
      await eventually(async () => {
        const { chunk } = await ben.matrix('GET', `/rooms/${encode(roomId)}/members`);
        expect(chunk.find(({ state_key }) => state_key === ada.userId).content.membership).toBe('leave');
      });
      expect(await ben.history(roomId)).toHaveLength(1);
      expect(await chatOf(ben, roomId)).toMatchObject({ participants: [], canSend: false });
    });
  });
}
