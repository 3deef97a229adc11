import type { Page } from '@investor-network/contract/paging';
import type { RemoteActor } from '@investor-network/contract/posts';
import type { UploadedImage } from '@investor-network/contract/uploads';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { paragraphHtml } from '../common/html';
import { positionOf, toPage } from '../common/paging';
import { Database } from '../database/database';
import { memberRowsSql } from '../members/member-sql';
import { isFederatedPostSql } from '../posts/post-sql';
import { federatedProjectsSql, isLiveSql, projectRowsSql } from '../projects/project-sql';

const PAGE_LENGTH = 20;

/** A comment is a `post` too. An `answer`, to a reply to a project, is stored nowhere but in its note. */
export interface Source {
  kind: 'post' | 'project' | 'answer';
  sourceId: string;
}

export interface NoteContent {
  /** Made by `common/html.ts`, so safe to put in a page. */
  html: string;
  images: UploadedImage[];
  /** Our own note that starts the discussion. */
  inReplyTo?: string;
  /** The people on other servers whom it answers. */
  mentions?: RemoteActor[];
  /** The reply of the first of them. */
  answersUrl?: string;
  /** Set on an `answer`. */
  answer?: { projectId: string; body: string };
}

/** A post, comment or project as other servers were last told of it. Its id is new each time it is shared. */
export interface SharedNote extends Source {
  id: string;
  actorId: string;
  handle: string;
  content: NoteContent;
  publishedAt: Date;
  updatedAt: Date | null;
}

const NOTES = `SELECT n.id, n.actor_id AS "actorId", a.handle, n.kind, n.source_id AS "sourceId", n.content,
    n.published_at AS "publishedAt", n.updated_at AS "updatedAt"
  FROM shared_notes n JOIN local_actors a ON a.id = n.actor_id`;

// The source is asked each time, so that outsiders lose sight of it before any job has run.
const IS_STILL_SHARED = `CASE n.kind WHEN 'post' THEN ${isFederatedPostSql('n.source_id')}
  ELSE EXISTS (SELECT FROM ${federatedProjectsSql} project
    WHERE project.id = coalesce((n.content #>> '{answer,projectId}')::uuid, n.source_id)) END`;

const PUBLIC_NOTES = `${NOTES} JOIN ${memberRowsSql} m ON m.fedi_handle = a.handle
  WHERE m.is_visible AND ${IS_STILL_SHARED}`;

export const endedListingHtml = (title: string) =>
  paragraphHtml({ text: title, bold: true }) + paragraphHtml({ text: 'This listing has ended.' });

@Injectable()
export class SharedNotes {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Public or not. */
  of({ kind, sourceId }: Source): Promise<SharedNote | undefined> {
    return this.database.first(`${NOTES} WHERE n.source_id = $1 AND n.kind = $2`, [sourceId, kind]);
  }

  /** Public or not. */
  allBy(actorId: string): Promise<SharedNote[]> {
    return this.database.rows(`${NOTES} WHERE n.actor_id = $1`, [actorId]);
  }

  async shown(id: string): Promise<SharedNote | undefined> {
    const notes = await this.database.rows<SharedNote>(`${PUBLIC_NOTES} AND n.id = $1`, [id]);
    return (await this.withoutEndedPitches(notes))[0];
  }

  /** Even while its member is hidden. */
  async isStillShared(id: string): Promise<boolean> {
    return (await this.database.first(`${NOTES} WHERE n.id = $1 AND ${IS_STILL_SHARED}`, [id])) !== undefined;
  }

  /** The owner's answers under a project, oldest first. */
  async answersUnder(projectId: string): Promise<SharedNote[]> {
    return this.database.rows(
      `${NOTES} WHERE n.kind = 'answer' AND n.content #>> '{answer,projectId}' = $1::uuid::text
         AND n.actor_id = (SELECT actor_id FROM shared_notes WHERE source_id = $1 AND kind = 'project')
       ORDER BY n.published_at, n.id`,
      [projectId],
    );
  }

  /** Newest first. */
  async shownBy(actorId: string, cursor?: string): Promise<Page<SharedNote>> {
    const before = positionOf(cursor);
    const notes = await this.database.rows<SharedNote>(
      `${PUBLIC_NOTES} AND n.actor_id = $1 AND (n.published_at, n.id) < ($2, $3)
       ORDER BY n.published_at DESC, n.id DESC LIMIT ${PAGE_LENGTH + 1}`,
      [actorId, before.at, before.id],
    );
    return toPage(
      await this.withoutEndedPitches(notes),
      PAGE_LENGTH,
      ({ publishedAt, id }) => ({ at: publishedAt, id }),
      (note) => note,
    );
  }

  async countBy(actorId: string): Promise<number> {
    const sql = 'SELECT count(*) FROM shared_notes WHERE actor_id = $1';
    return (await this.database.one<{ count: number }>(sql, [actorId])).count;
  }

  /** A listing that runs out keeps its stored note until the hourly job records the end. */
  private async withoutEndedPitches(notes: SharedNote[]): Promise<SharedNote[]> {
    const projectIds = notes.filter(({ kind }) => kind === 'project').map(({ sourceId }) => sourceId);
    if (projectIds.length === 0) return notes;
    const ended = await this.database.rows<{ id: string; title: string }>(
      `SELECT id, title FROM ${projectRowsSql} p WHERE id = ANY($1) AND NOT ${isLiveSql('p', '$2')}`,
      [projectIds, this.clock.now()],
    );
    return notes.map((note) => {
      const project = ended.find(({ id }) => id === note.sourceId);
      return project
        ? { ...note, content: { ...note.content, html: endedListingHtml(project.title) } }
        : note;
    });
  }
}
