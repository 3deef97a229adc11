import { excerpt } from '@investor-network/contract/markdown';
import type { RemoteActor } from '@investor-network/contract/posts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { NoticesService } from '../notices/notices.service';
import { ProjectRecords } from '../projects/project-records';
import { Reportables } from '../reports/reportables';
import { LocalActors } from './local-actors';
import { NotePublisher } from './outbound/note-publisher';
import { SharedNotes, type SharedNote } from './shared-notes';

const NOTICE_LENGTH = 280;

export interface StoredReply {
  id: string;
  url: string;
  projectId: string;
  author: RemoteActor;
  body: string;
  createdAt: Date;
}

/** One reply by its id, or those of one sender: all, or the one at `url`. */
type Which = { id: string } | { senderUrl: string; url?: string };

export const replyNoticeKeyOf = ({ url }: { url: string }) => `remote reply ${url}`;
const titleOf = ({ handle }: RemoteActor) => `${handle} replied to your project`;

/** Replies from other servers to a project. Only its owner sees them, through a notice. */
@Injectable()
export class ProjectReplies implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly projects: ProjectRecords,
    private readonly notes: SharedNotes,
    private readonly actors: LocalActors,
    private readonly publisher: NotePublisher,
    private readonly notices: NoticesService,
    private readonly reportables: Reportables,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.reportables.register('reply', {
      describe: async (id) => {
        const [reply] = await this.find({ id });
        if (!reply) return undefined;
        return {
          ownerId: null,
          title: titleOf(reply.author),
          text: reply.body,
          path: `/projects/${reply.projectId}`,
        };
      },
      remove: (id) => this.takeDown({ id }),
    });
  }

  find(which: Which): Promise<StoredReply[]> {
    const [condition, values] =
      'id' in which
        ? ['r.id = $1', [which.id]]
        : ['r.remote_url = $1 AND r.url = coalesce($2, r.url)', [which.senderUrl, which.url]];
    return this.database.rows(
      `SELECT r.id, r.url, r.thread_id AS "projectId", r.body, r.created_at AS "createdAt",
         json_build_object('handle', a.handle, 'url', a.url) AS author
       FROM remote_replies r JOIN remote_actors a ON a.url = r.remote_url WHERE r.body IS NOT NULL AND ${condition}`,
      values,
    );
  }

  async answersTo({ projectId, url }: StoredReply): Promise<SharedNote[]> {
    return (await this.notes.answersUnder(projectId)).filter(({ content }) => content.answersUrl === url);
  }

  /** For a reply that is already in `remote_replies`. */
  async add(projectId: string, author: RemoteActor, url: string, body: string): Promise<void> {
    const project = await this.projects.find({ id: projectId });
    if (!project) return;
    const id = randomUUID();
    const sql = 'UPDATE remote_replies SET id = $2, body = $3, created_at = $4 WHERE url = $1';
    await this.database.rows(sql, [url, id, body, this.clock.now()]);
    await this.notices.send([project.ownerId], {
      id,
      key: replyNoticeKeyOf({ url }),
      kind: 'reply',
      title: titleOf(author),
      body: excerpt(body, NOTICE_LENGTH),
      path: `/replies/${id}`,
    });
  }

  async edit(url: string, body: string): Promise<void> {
    await this.database.rows('UPDATE remote_replies SET body = $2 WHERE url = $1 AND body IS NOT NULL', [
      url,
      body,
    ]);
    await this.notices.changeBody(replyNoticeKeyOf({ url }), excerpt(body, NOTICE_LENGTH));
  }

  /** The text, the notice and the answers go. The row stays, so that sending the reply again does not revive it. */
  takeDown(which: Which): Promise<void> {
    return this.database.transaction(async () => {
      for (const reply of await this.find(which)) {
        await this.database.rows('UPDATE remote_replies SET body = NULL WHERE id = $1', [reply.id]);
        await this.notices.withdraw([replyNoticeKeyOf(reply)]);
        for (const answer of await this.answersTo(reply)) await this.withdrawAnswer(answer);
      }
    });
  }

  withdrawAnswer(answer: SharedNote): Promise<void> {
    return this.actors.lock(answer.actorId, () => this.publisher.withdraw(answer));
  }
}
