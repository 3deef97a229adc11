import { z } from 'zod';
import { blockOfText, idSchema, instantSchema } from './fields';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';
import { oneOf } from './vocabulary';

export const PROMPT_LENGTH = { min: 1, max: 4000 } as const;
/** Answers in one UTC day. */
export const DAILY_REQUESTS = { free: 20, premium: 200 } as const;
/** The most that an operator can give the model for one answer. */
export const LONGEST_ANSWER_SECONDS = 240;

export const ASSISTANT_JOBS = ['question', 'market', 'proposal', 'research'] as const;
export const ANSWER_FOOTER =
  'This is not financial advice. The assistant has no live prices and can be wrong.';

const jobSchema = oneOf('job', ASSISTANT_JOBS);
const givenIdSchema = idSchema.toLowerCase();

export const newPromptSchema = z.object({
  content: blockOfText('The prompt', PROMPT_LENGTH),
  /** Without it, a conversation is started. */
  threadId: givenIdSchema.optional(),
  /** Left out, the conversation keeps its job, and a new one has `question`. */
  job: jobSchema.optional(),
  /** Left out, the conversation keeps its project. `null` takes that off. */
  projectId: givenIdSchema.nullable().optional(),
  /** The same request sent again with the same `clientId` gets the stored answer, at no cost. */
  clientId: givenIdSchema.optional(),
});

export const quotaSchema = z.object({ limit: z.int(), remaining: z.int(), resetsAt: instantSchema });

/** The assistant is available when the operator has named a model. */
export const assistantStatusSchema = quotaSchema.extend({ isAvailable: z.boolean() });

export const threadSchema = z.object({
  id: idSchema,
  title: z.string(),
  job: jobSchema,
  updatedAt: instantSchema,
});

/** `project` is also null once the member may no longer see it. */
export const threadDetailSchema = threadSchema.extend({
  project: z.object({ id: idSchema, title: z.string() }).nullable(),
});

/** A stored story that the model was given. Where `isCited`, the answer refers to it as `[number]`. */
const answerSourceSchema = z.object({
  number: z.int(),
  id: idSchema,
  headline: z.string(),
  sourceName: z.string(),
  publishedAt: instantSchema,
  isSample: z.boolean(),
  isCited: z.boolean(),
});

/** An answer is Markdown with headings, a prompt plain text. */
export const assistantMessageSchema = z.object({
  id: idSchema,
  role: z.enum(['user', 'assistant']),
  content: z.string(),
  sources: z.array(answerSourceSchema),
  createdAt: instantSchema,
});

export const assistantReplySchema = quotaSchema.extend({
  thread: threadDetailSchema,
  prompt: assistantMessageSchema,
  answer: assistantMessageSchema,
  /** To be shown under the answer. */
  footer: z.string(),
});

export const assistantRoutes = {
  status: route({ method: 'GET', path: '/assistant', answer: assistantStatusSchema }),
  /**
   * Refusals: 429 `quota_spent`, 503 `assistant_unavailable`, 409 `still_answering`.
   * It needs a confirmed address, or each made-up one would bring a new quota.
   */
  ask: route({
    method: 'POST',
    path: '/assistant/messages',
    access: 'contributor',
    body: newPromptSchema,
    answer: assistantReplySchema,
    status: 201,
  }),
  /** The last used first. */
  listThreads: route({
    method: 'GET',
    path: '/assistant/threads',
    query: pageQuerySchema,
    answer: pageOf(threadSchema),
  }),
  readThread: route({ method: 'GET', path: '/assistant/threads/:id', answer: threadDetailSchema }),
  /** Newest first. */
  listMessages: route({
    method: 'GET',
    path: '/assistant/threads/:id/messages',
    query: pageQuerySchema,
    answer: pageOf(assistantMessageSchema),
  }),
  deleteThread: route({ method: 'DELETE', path: '/assistant/threads/:id' }),
};

export type AssistantJob = (typeof ASSISTANT_JOBS)[number];
export type NewPrompt = z.infer<typeof newPromptSchema>;
export type Quota = z.infer<typeof quotaSchema>;
export type AssistantStatus = z.infer<typeof assistantStatusSchema>;
export type Thread = z.infer<typeof threadSchema>;
export type ThreadDetail = z.infer<typeof threadDetailSchema>;
export type AnswerSource = z.infer<typeof answerSourceSchema>;
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;
export type AssistantReply = z.infer<typeof assistantReplySchema>;
