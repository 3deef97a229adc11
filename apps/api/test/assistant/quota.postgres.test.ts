import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { eventually } from '../support/client';
import { useTestApi } from '../support/test-api';
import { remaining, send, useOllama } from './asking';
import { chatReply } from './ollama-server';

const ollama = await useOllama();
const api = useTestApi(ollama.settings);

/** Sends all at once, and lets the model answer only when each has been admitted or refused. */
async function statusesOf(member, requests) {
  const waiting = ollama.stall();
  const statuses = [];
  const all = requests.map((request) => send(member, request).then(({ status }) => statuses.push(status)));
  await eventually(() => expect(statuses.length + waiting.length).toBe(requests.length));
  for (const response of waiting) response.json(chatReply('An answer.'));
  await Promise.all(all);
  return statuses.sort();
}

test('30 requests at once admit exactly 20', async () => {
  const member = await api.signUp();
  expect(await statusesOf(member, Array(30).fill({}))).toEqual([
    ...Array(20).fill(201),
    ...Array(10).fill(429),
  ]);
  expect(ollama.requests).toHaveLength(20);
  expect(await remaining(member)).toBe(0);
});

test('one request sent ten times at once is answered once', async () => {
  const member = await api.signUp();
  expect(await statusesOf(member, Array(10).fill({ clientId: randomUUID() }))).toEqual([
    201,
    ...Array(9).fill(409),
  ]);
  expect(await remaining(member)).toBe(19);
});
