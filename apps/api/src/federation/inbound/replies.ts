import { Injectable } from '@nestjs/common';
import { In } from 'typeorm';
import { Database } from '../../database/database';
import { CommentsService } from '../../posts/comments.service';
import { PostChanges } from '../../posts/post-changes';
import { PostRecords } from '../../posts/post-records';
import { Addresses } from '../addresses';
import { Deliveries } from '../outbound/deliveries';
import { ProjectReplies } from '../project-replies';
import { SharedNotes, type SharedNote, type Source } from '../shared-notes';
import type { Sender } from './remote-actors';

export interface Reply {
  url: string;
  body: string;
  editedAt: Date | null;
}

/** Replies from other servers. Under a post they are comments; a project has none, so they go to its owner. */
@Injectable()
export class Replies {
  constructor(
    private readonly database: Database,
    private readonly addresses: Addresses,
    private readonly notes: SharedNotes,
    private readonly comments: CommentsService,
    private readonly posts: PostRecords,
    private readonly changes: PostChanges,
    private readonly projectReplies: ProjectReplies,
    private readonly deliveries: Deliveries,
  ) {}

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
    if (thread.kind === 'project') return this.projectReplies.add(thread.sourceId, sender, url, body);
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
    if (!isOwnAndLatest) return;
    await this.comments.editRemote(url, body);
    await this.projectReplies.edit(url, body);
  }

  /** One of the sender's replies, or without `url` all of them. */
  async delete(senderUrl: string, url?: string): Promise<void> {
    await this.projectReplies.takeDown({ senderUrl, url });
    const deleted = await this.database.rows<{ url: string }>(
      'DELETE FROM remote_replies WHERE remote_url = $1 AND url = coalesce($2, url) RETURNING url',
      [senderUrl, url],
    );
    const urls = deleted.map((reply) => reply.url);
    await this.changes.takeDown({ remoteId: In(urls) }, 'deleted');
  }

  /** The comments show the new handle. */
  rename({ url, handle }: Sender): Promise<void> {
    return this.posts.renameRemoteAuthor({ handle, url });
  }
}
