import { afterAll, beforeEach } from 'vitest';
import { bodyOf } from '../projects/founders';
import { startOllama } from './ollama-server';

/** An Ollama stand-in for the file's tests, reset before each. */
export async function useOllama() {
  const ollama = await startOllama();
  beforeEach(() => ollama.reset());
  afterAll(() => ollama.close());
  return ollama;
}

export const send = (member, request = {}) =>
  member.post('/assistant/messages', { content: 'What is a term sheet?', ...request });
export const ask = (member, request?) => bodyOf(send(member, request), 201);
export const remaining = async (member) => (await bodyOf(member.get('/assistant'))).remaining;
