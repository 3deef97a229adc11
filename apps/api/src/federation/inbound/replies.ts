import { excerpt } from '@investor-network/contract/markdown';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { In } from 'typeorm';
import { Database } from '../../database/database';
import { NoticesService } from '../../notices/notices.service';
import { CommentsService } from '../../posts/comments.service';
import { PostChanges } from '../../posts/post-changes';
import { PostRecords } from '../../posts/post-records';
import { ProjectRecords } from '../../projects/project-records';
import { Reportables } from '../../reports/reportables';
import { Addresses } from '../addresses';
import { Deliveries } from '../outbound/deliveries';
import { SharedNotes, type SharedNote, type Source } from '../shared-notes';
import type { Sender } from './remote-actors';

const NOTICE_LENGTH = 500;

const noticeKeyOf = (url: string) => `remote reply ${url}`;

export interface Reply {
  url: string;
  body: string;
  editedAt: Date | null;
}

/** Replies from other servers. Under a post they are comments; a project has none, so its owner gets a notice. */
@Injectable()
export class Replies implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly addresses: Addresses,
    private readonly notes: SharedNotes,
    private readonly comments: CommentsService,
    private readonly posts: PostRecords,
    private readonly changes: PostChanges,
    private readonly projects: ProjectRecords,
    private readonly notices: NoticesService,
    private readonly deliveries: Deliveries,
    private readonly reportables: Reportables,
  ) {}

  onModuleInit(): void {
    const noticeOf = (id: string) =>
      this.database.first<{ key: string; title: string; text: string; path: string }>(
        `SELECT key, title, body AS text, path FROM notices WHERE id = $1 AND kind = 'reply'`,
        [id],
      );
    this.reportables.register('reply', {
      describe: async (id) => {
        const notice = await noticeOf(id);
        return notice && { ...notice, ownerId: null };
      },
      remove: async (id) => {
        const notice = await noticeOf(id);
        if (notice) await this.notices.withdraw([notice.key]);
      },
    });
  }

  /** The public post or project in whose discussion this address lies: itself, a comment or a remote reply. */
  async threadOf(url: string): Promise<SharedNote | undefined> {
    const { noteId } = this.addresses.parse(url);
    if (noteId) {
      const note = await this.notes.shown(noteId);
      return note?.content.inReplyTo ? this.threadOf(note.content.inReplyTo) : note;
    }
    const source = await this.database.first<Source>(
      'SELECT kind, thread_id AS "sourceId" FROM remote_replies WHERE url = $1',
      [url],
    );
    const note = source && (await this.notes.of(source));
    return note && this.notes.shown(note.id);
  }

  async add(thread: SharedNote, sender: Sender, { url, body, editedAt }: Reply): Promise<void> {
    const isNew = await this.database.first(
      'INSERT INTO remote_replies VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING url',
      [url, sender.url, thread.kind, thread.sourceId, editedAt],
    );
    if (!isNew) return;
    await this.deliveries.noteReached(thread.actorId, [sender.inbox]);
    if (thread.kind === 'project') return this.tellOwner(thread.sourceId, sender, url, body);
    const remoteActor = { handle: sender.handle, url: sender.url };
    await this.comments.receive(thread.sourceId, { remoteId: url, remoteActor, body });
  }

  /** An edit that arrives after a later one is dropped. */
  async edit(senderUrl: string, { url, body, editedAt }: Reply): Promise<void> {
    const isOwnAndLatest = await this.database.first(
      `UPDATE remote_replies SET edited_at = $3
       WHERE url = $1 AND remote_url = $2 AND (edited_at IS NULL OR edited_at <= $3) RETURNING url`,
      [url, senderUrl, editedAt],
    );
    if (isOwnAndLatest) await this.posts.rewrite(await this.posts.lock({ remoteId: url }), { body });
  }

  /** One of the sender's replies, or without `url` all of them. */
  async delete(senderUrl: string, url?: string): Promise<void> {
    const deleted = await this.database.rows<{ url: string }>(
      'DELETE FROM remote_replies WHERE remote_url = $1 AND url = coalesce($2, url) RETURNING url',
      [senderUrl, url],
    );
    const urls = deleted.map((reply) => reply.url);
    await this.changes.takeDown({ remoteId: In(urls) }, 'deleted');
    await this.notices.withdraw(urls.map(noticeKeyOf));
  }

  /** The comments show the new handle. */
  rename({ url, handle }: Sender): Promise<void> {
    return this.posts.renameRemoteAuthor({ handle, url });
  }

  private async tellOwner(id: string, { handle }: Sender, url: string, body: string): Promise<void> {
    const project = await this.projects.find({ id });
    if (!project) return;
    await this.notices.send([project.ownerId], {
      key: noticeKeyOf(url),
      kind: 'reply',
      title: `${handle} replied to your project`,
      body: excerpt(body, NOTICE_LENGTH),
      path: `/projects/${id}`,
    });
  }
}
