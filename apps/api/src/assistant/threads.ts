import type { AssistantJob, AssistantMessage, Thread } from '@investor-network/contract/assistant';
import { excerpt } from '@investor-network/contract/markdown';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { notFound } from '../common/errors';
import { positionOf, toPage } from '../common/paging';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { projectExistsSql } from '../projects/project-sql';
import type { Answer } from './answer-text';

export type StoredThread = Omit<Thread, 'updatedAt'> & { projectId: string | null; updatedAt: Date };
type MessageRow = Omit<AssistantMessage, 'createdAt'> & { createdAt: Date };

export interface Exchange {
  threadId: string;
  prompt: AssistantMessage;
  answer: AssistantMessage;
}

interface NewExchange {
  threadId?: string;
  requestKey: string;
  job: AssistantJob;
  projectId?: string;
  prompt: string;
  answer: Answer;
}

const TITLE_LENGTH = 80;
const THREAD = 'id, title, job, project_id AS "projectId", updated_at AS "updatedAt"';
const MESSAGE = 'id, role, content, sources, created_at AS "createdAt"';

export const asThread = ({ id, title, job, updatedAt }: StoredThread): Thread => ({
  id,
  title,
  job,
  updatedAt: updatedAt.toISOString(),
});

const asMessage = ({ id, role, content, sources, createdAt }: MessageRow): AssistantMessage => ({
  id,
  role,
  content,
  sources,
  createdAt: createdAt.toISOString(),
});

/** Members' conversations. A prompt is stored only together with its answer. */
@Injectable()
export class Threads implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accountData: AccountData,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'assistantConversations',
      download: (memberId) =>
        this.database.rows(
          `SELECT ${THREAD}, (
             SELECT json_agg(message ORDER BY "createdAt")
             FROM (SELECT ${MESSAGE} FROM assistant_messages WHERE thread_id = thread.id) message
           ) AS messages
           FROM assistant_threads thread WHERE member_id = $1 ORDER BY updated_at`,
          [memberId],
        ),
    });
  }

  async list(memberId: string, { cursor, limit }: PageQuery): Promise<Page<Thread>> {
    const { at, id } = positionOf(cursor);
    const rows = await this.database.rows<StoredThread>(
      `SELECT ${THREAD} FROM assistant_threads WHERE member_id = $1 AND (updated_at, id) < ($2, $3)
       ORDER BY updated_at DESC, id DESC LIMIT $4`,
      [memberId, at, id, limit + 1],
    );
    return toPage(rows, limit, (row) => ({ at: row.updatedAt, id: row.id }), asThread);
  }

  async own(memberId: string, id: string): Promise<StoredThread> {
    const thread = await this.database.first<StoredThread>(
      `SELECT ${THREAD} FROM assistant_threads WHERE id = $1 AND member_id = $2`,
      [id, memberId],
    );
    if (!thread) throw notFound('conversation');
    return thread;
  }

  async messages(thread: StoredThread, { cursor, limit }: PageQuery): Promise<Page<AssistantMessage>> {
    const { at, id } = positionOf(cursor);
    const rows = await this.database.rows<MessageRow>(
      `SELECT ${MESSAGE} FROM assistant_messages WHERE thread_id = $1 AND (created_at, id) < ($2, $3)
       ORDER BY created_at DESC, id DESC LIMIT $4`,
      [thread.id, at, id, limit + 1],
    );
    return toPage(rows, limit, (row) => ({ at: row.createdAt, id: row.id }), asMessage);
  }

  async delete(memberId: string, id: string): Promise<void> {
    await this.own(memberId, id);
    await this.database.rows('DELETE FROM assistant_threads WHERE id = $1', [id]);
  }

  async exchangeOf(requestKey: string): Promise<Exchange | undefined> {
    const [prompt, answer] = await this.database.rows<MessageRow & { threadId: string }>(
      `SELECT ${MESSAGE}, thread_id AS "threadId" FROM assistant_messages WHERE request_key = $1 ORDER BY created_at`,
      [requestKey],
    );
    return (
      prompt && answer && { threadId: prompt.threadId, prompt: asMessage(prompt), answer: asMessage(answer) }
    );
  }

  /** Call it in a transaction. */
  async add(memberId: string, exchange: NewExchange): Promise<Exchange> {
    const thread = await this.startOrContinue(memberId, exchange);
    const insert = async (role: AssistantMessage['role'], { content, sources }: Answer, at: Date) =>
      asMessage(
        await this.database.one<MessageRow>(
          `INSERT INTO assistant_messages (thread_id, request_key, role, content, sources, created_at)
           VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${MESSAGE}`,
          [thread.id, exchange.requestKey, role, content, JSON.stringify(sources), at],
        ),
      );
    const justBefore = new Date(thread.updatedAt.getTime() - 1);
    return {
      threadId: thread.id,
      prompt: await insert('user', { content: exchange.prompt, sources: [] }, justBefore),
      answer: await insert('assistant', exchange.answer, thread.updatedAt),
    };
  }

  private async startOrContinue(memberId: string, { threadId, job, projectId, prompt }: NewExchange) {
    // The project may have been deleted while the model worked.
    const project = `(SELECT $3::uuid WHERE ${projectExistsSql('$3')})`;
    const values = [memberId, job, projectId, this.clock.now()];
    if (!threadId) {
      return this.database.one<StoredThread>(
        `INSERT INTO assistant_threads (member_id, job, project_id, updated_at, title)
         VALUES ($1, $2, ${project}, $4, $5) RETURNING ${THREAD}`,
        [...values, excerpt(prompt.replace(/\s+/g, ' '), TITLE_LENGTH)],
      );
    }
    // Each message gets a millisecond of its own, so that time alone keeps a prompt next to its answer.
    const thread = await this.database.first<StoredThread>(
      `UPDATE assistant_threads
       SET job = $2, project_id = ${project}, updated_at = greatest($4, updated_at + interval '2 milliseconds')
       WHERE member_id = $1 AND id = $5 RETURNING ${THREAD}`,
      [...values, threadId],
    );
    if (!thread) throw notFound('conversation');
    return thread;
  }
}
