import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import supertest from 'supertest';
import { expect, vi } from 'vitest';
import { WebSocket } from 'ws';
import { checkAnswer } from './answers';

export const PASSWORD = 'correct horse battery';
export const newEmail = () => `${randomUUID()}@members.example`;

const USUAL_PROFILE = {
  displayName: 'Test Member',
  role: 'investor',
  industries: ['energy'],
  regions: ['europe'],
  goals: ['invest'],
};

/** Requests as the holder of a token, or as a stranger. Each gives a supertest request. */
export function clientAt(url: string, accessToken?: string) {
  const send = (method: string) => (path: string, body?: object) => {
    const request = supertest(url)[method](path);
    request.expect((response) => checkAnswer(method, path, response));
    if (accessToken) request.auth(accessToken, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  };
  return {
    get: send('get'),
    post: send('post'),
    put: send('put'),
    patch: send('patch'),
    delete: send('delete'),
  };
}

/** Registers and onboards a member through the API. */
export async function signUpAt(
  url: string,
  { email = newEmail(), ...profile }: Record<string, unknown> = {},
) {
  const { body: tokens } = await clientAt(url)
    .post('/auth/register', { email, password: PASSWORD })
    .expect(201);
  const client = clientAt(url, tokens.accessToken);
  const { body: me } = await client.patch('/me', { ...USUAL_PROFILE, ...profile }).expect(200);
  return { ...client, ...tokens, id: me.id, email };
}

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 20 });

/** A socket that has sent its token. `ready` is false if the server closed it instead of answering. */
export async function openSocketAt(url: string, token: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/socket`);
  const frames = [];
  let lastId = 0;
  socket.on('message', (raw) => frames.push(JSON.parse(String(raw))));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ event: 'auth', data: { token } }));
  // Other events can come first, and until `ready` the server hears nothing.
  const admitted = new Promise((resolve) =>
    socket.on('message', () => frames.at(-1).event === 'ready' && resolve(true)),
  );
  const ready = await Promise.race([admitted, closed.then(() => false)]);

  const take = (isWanted) =>
    eventually(() => {
      const index = frames.findIndex(isWanted);
      expect(index, 'the awaited frame').not.toBe(-1);
      return frames.splice(index, 1)[0];
    });
  return {
    socket,
    ready,
    /** Received and not yet taken. */
    frames,
    /** Gives the close code. */
    closed,
    next: (event: string) => take((frame) => frame.event === event),
    request(event: string, data?: unknown) {
      const id = ++lastId;
      socket.send(JSON.stringify({ event, id, data }));
      return take((frame) => frame.event === 'reply' && frame.id === id);
    },
  };
}
