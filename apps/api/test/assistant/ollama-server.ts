import express from 'express';
import { serve } from '../support/loopback';

const MODEL = 'test-model';

/** A reply of `POST /api/chat` with `stream: false`. */
export const chatReply = (content, rest = {}) => ({
  model: MODEL,
  created_at: new Date().toISOString(),
  message: { role: 'assistant', content },
  done: true,
  done_reason: 'stop',
  ...rest,
});

/** Speaks Ollama's chat API on loopback. Set `respond(response, body)` to change what it does. */
export async function startOllama() {
  const app = express().post('/api/chat', express.json({ limit: '1mb' }), ({ body }, response) => {
    ollama.requests.push(body);
    if (body.model === MODEL) ollama.respond(response, body);
    else response.status(404).json({ error: `model '${body.model}' not found` });
  });
  const { url, close } = await serve(app);
  const ollama = {
    settings: { OLLAMA_URL: url, OLLAMA_MODEL: MODEL },
    requests: [],
    respond: undefined,
    close,
    say(content) {
      ollama.respond = (response) => response.json(chatReply(content));
    },
    /** Leaves requests unanswered, in the list that it gives. */
    stall() {
      const waiting = [];
      ollama.respond = (response) => waiting.push(response);
      return waiting;
    },
    reset() {
      ollama.requests.length = 0;
      ollama.say('An answer.');
    },
  };
  ollama.reset();
  return ollama;
}
