import { randomBytes, randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { openSocketAt, signUpAt } from '../support/client';

export const encode = encodeURIComponent;
export const randomBase64 = (bytes = 32) => randomBytes(bytes).toString('base64').replaceAll('=', '');

/** Shaped like an encrypted message. The server cannot tell the difference. */
export const ciphertext = () => ({
  algorithm: 'm.megolm.v1.aes-sha2',
  ciphertext: randomBase64(120),
  session_id: randomBase64(),
});

export async function dataOf(pendingReply) {
  const { data, error } = await pendingReply;
  expect(error).toBeUndefined();
  return data;
}

export const refusalOf = async (pendingReply) => (await pendingReply).error?.code;

/** A socket of the member's that is attached as a chat device: a new one, unless `credentials` are given. */
export async function attachDevice(url: string, member, credentials?) {
  const socket = await openSocketAt(url, member.accessToken);
  const { userId, deviceId, secret } = await dataOf(socket.request('chat.attach', { credentials }));
  const ask = (method: string, path: string, { query, body }: { query?; body? } = {}) =>
    socket.request('chat.request', { method, path, query, body });
  /** Gives the body of an answer that must be a 200. */
  const matrix = async (method: string, path: string, parts?) => {
    const response = await dataOf(ask(method, path, parts));
    expect(response).toMatchObject({ status: 200 });
    return response.body;
  };
  let since;
  return {
    ...member,
    ...socket,
    userId,
    deviceId,
    credentials: { deviceId, secret },
    ask,
    matrix,
    /** Gives the reply frame. */
    say: (roomId: string, content: object = ciphertext(), transactionId: string = randomUUID()) =>
      socket.request('message', { roomId, transactionId, content }),
    /** What is new since this device's last sync. */
    async sync() {
      const batch = await matrix('GET', '/sync', { query: { since } });
      since = batch.next_batch;
      return batch;
    },
    /** The room's latest messages, newest first. */
    async history(roomId: string) {
      const { chunk } = await matrix('GET', `/rooms/${encode(roomId)}/messages`, { query: { limit: '100' } });
      return messagesAmong(chunk);
    },
  };
}

/** A new member with one attached device: their HTTP client and their socket in one. */
export const newChatter = async (url: string, profile?) => attachDevice(url, await signUpAt(url, profile));

export const newChatters = (url: string, count: number) =>
  Promise.all(Array.from({ length: count }, () => newChatter(url)));

export const openDirect = async (member, other): Promise<string> =>
  (await member.post('/chats/direct', { memberId: other.id }).expect(200)).body.roomId;

export const openGroup = async (member, others, name = 'Syndicate'): Promise<string> =>
  (await member.post('/chats/groups', { name, memberIds: others.map(({ id }) => id) }).expect(201)).body
    .roomId;

export const chatOf = async (member, roomId: string) =>
  (await member.get(`/chats/${encode(roomId)}`).expect(200)).body;

export const messagesAmong = (events) => events.filter(({ type }) => type === 'm.room.encrypted');

export const messagesIn = (batch, roomId: string) =>
  messagesAmong(batch.rooms?.join?.[roomId]?.timeline.events ?? []);
