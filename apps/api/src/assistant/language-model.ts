import { LONGEST_ANSWER_SECONDS } from '@investor-network/contract/assistant';
import { Injectable, Logger } from '@nestjs/common';
import type { Message } from 'ollama';
import { z } from 'zod';
import { ApiError } from '../common/errors';
import { causeOf } from '../common/operator-error';
import { addressSetting, Settings, wholeNumberSetting } from '../common/settings';

/** Ollama's own default window is smaller than what `briefing.ts` may send. */
const OPTIONS = { num_ctx: 8192, num_predict: 1500 };

const modelSettings = z
  .object({
    OLLAMA_URL: addressSetting
      .refine((url) => !/^\w+:\/\/[^/]*@/.test(url), 'must not hold a user name or password')
      .optional(),
    OLLAMA_MODEL: z.string().optional(),
    ASSISTANT_TIMEOUT_SECONDS: wholeNumberSetting(1, LONGEST_ANSWER_SECONDS).default(120),
  })
  .refine(
    ({ OLLAMA_URL, OLLAMA_MODEL }) => !OLLAMA_URL === !OLLAMA_MODEL,
    'OLLAMA_URL and OLLAMA_MODEL must be set together',
  );

const replySchema = z.object({
  message: z.object({ content: z.string().trim().min(1) }),
  done: z.literal(true),
  done_reason: z.string().optional(),
});

export const assistantUnavailable = () =>
  new ApiError(503, 'assistant_unavailable', 'Assistant unavailable, try again');

/** The operator's own Ollama server. */
@Injectable()
export class LanguageModel {
  /** In milliseconds. */
  readonly timeLimit: number;
  private readonly upstream?: { host: string; model: string };
  private readonly logger = new Logger('Assistant');

  constructor(settings: Settings) {
    const { OLLAMA_URL: host, OLLAMA_MODEL: model, ASSISTANT_TIMEOUT_SECONDS } = settings.read(modelSettings);
    if (host && model) this.upstream = { host, model };
    this.timeLimit = ASSISTANT_TIMEOUT_SECONDS * 1000;
  }

  get isSetUp(): boolean {
    return this.upstream !== undefined;
  }

  /** For the operator, at start-up. */
  get summary(): string {
    return this.upstream
      ? `${this.upstream.model} at ${this.upstream.host}`
      : 'off. Run Ollama, pull a model, and set OLLAMA_URL and OLLAMA_MODEL (docs/assistant.md)';
  }

  async answer(messages: Message[]): Promise<string> {
    if (!this.upstream) throw assistantUnavailable();
    const { host, model } = this.upstream;
    const { Ollama } = await import('ollama');
    // The library takes no signal for a single request.
    const signal = AbortSignal.timeout(this.timeLimit);
    const client = new Ollama({
      host,
      fetch: (url, init) => fetch(url, { ...init, signal, redirect: 'error' }),
    });
    try {
      // A reasoning model's thoughts would use up the answer's tokens.
      const reply = replySchema.safeParse(
        await client.chat({ model, messages, think: false, options: OPTIONS }),
      );
      if (!reply.success) throw new Error('the reply is empty or unfinished');
      const { message, done_reason } = reply.data;
      return done_reason === 'length' ? `${message.content}…` : message.content;
    } catch (error) {
      this.logger.warn(`No answer from ${this.summary}: ${causeOf((error as Error).cause ?? error)}`);
      throw assistantUnavailable();
    }
  }
}
