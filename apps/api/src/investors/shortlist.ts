import { excerpt, plainText } from '@investor-network/contract/markdown';
import type { PageQuery } from '@investor-network/contract/paging';
import type {
  ShortlistChange,
  ShortlistItem,
  ShortlistQuery,
  ShortlistStatus,
} from '@investor-network/contract/shortlist';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { conflict, notFound } from '../common/errors';
import { positionOf, toPage } from '../common/paging';
import { Database } from '../database/database';
import { FeedMarks } from '../feed/feed-marks';
import { SAVES_SQL } from '../feed/feed-sql';
import { hiddenFromSql } from '../members/member-sql';
import { projectUpdateRowsSql } from '../posts/post-sql';
import { listingRowsSql } from '../projects/listing-sql';
import { isLiveSql, shownCardSql } from '../projects/project-sql';
import { VisitedProjects } from '../projects/visited-projects';

interface Row extends Omit<ShortlistItem, 'expiresAt' | 'update' | 'savedAt'> {
  expiresAt: Date;
  update: { postId: string; body: string } | null;
  savedAt: Date;
}

const UPDATE_LENGTH = 120;
const EXPORT_STEP = 500;

const STATUS = `coalesce(noted.status, 'watching')`;

/** The saved projects that the member `$1` may see. */
const ENTRIES = `FROM ${SAVES_SQL} save JOIN ${listingRowsSql} p ON p.id = save.item_id
  LEFT JOIN shortlist_notes noted ON noted.member_id = $1 AND noted.project_id = p.id
  WHERE save.member_id = $1 AND p.state <> 'removed' AND p.owner_id <> $1 AND p.owner_id NOT IN (${hiddenFromSql('$1')})`;

/** `$2` is the present time. */
const ITEMS = `SELECT p.id AS "projectId", ${shownCardSql('p', '$2')} AS project,
    p.expires_at AS "expiresAt", save.saved_at AS "savedAt",
    ${STATUS} AS status, coalesce(noted.note, '') AS note,
    (SELECT json_build_object('postId', id, 'body', left(body, ${4 * UPDATE_LENGTH})) FROM ${projectUpdateRowsSql} post
     WHERE project_id = p.id AND created_at > save.saved_at AND ${isLiveSql('p', '$2')} ORDER BY created_at DESC LIMIT 1) AS update
  ${ENTRIES}`;

const PAGE = {
  name: 'shortlist-page',
  text: `${ITEMS} AND (save.saved_at, save.item_id) < ($3, $4) AND ($5::text IS NULL OR ${STATUS} = $5)
    ORDER BY save.saved_at DESC, save.item_id DESC LIMIT $6`,
};
const COUNTS = {
  name: 'shortlist-counts',
  text: `SELECT ${STATUS} AS status, count(*) ${ENTRIES} GROUP BY 1`,
};

const asItem = ({ expiresAt, update, savedAt, ...item }: Row): ShortlistItem => ({
  ...item,
  expiresAt: expiresAt.toISOString(),
  update: update && {
    postId: update.postId,
    text: excerpt(plainText(update.body).replace(/\s+/g, ' '), UPDATE_LENGTH),
  },
  savedAt: savedAt.toISOString(),
});

/** A member's saved projects, each with a private status and note. */
@Injectable()
export class Shortlist {
  constructor(
    private readonly database: Database,
    private readonly projects: VisitedProjects,
    private readonly saves: FeedMarks,
    private readonly clock: Clock,
  ) {}

  async list(memberId: string, { status, ...query }: ShortlistQuery) {
    const counts = { watching: 0, talking: 0, invested: 0, passed: 0 };
    for (const row of await this.database.rows<{ status: ShortlistStatus; count: number }>(COUNTS, [
      memberId,
    ]))
      counts[row.status] = row.count;
    return { ...(await this.page(memberId, query, status)), counts };
  }

  async *all(memberId: string): AsyncGenerator<ShortlistItem> {
    let cursor: string | undefined;
    do {
      const page = await this.page(memberId, { cursor, limit: EXPORT_STEP });
      yield* page.items;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }

  async item(memberId: string, projectId: string): Promise<ShortlistItem> {
    const row = await this.database.first<Row>(`${ITEMS} AND p.id = $3`, [
      memberId,
      this.clock.now(),
      projectId,
    ]);
    if (!row) throw notFound('project');
    return asItem(row);
  }

  change(memberId: string, projectId: string, { status, note }: ShortlistChange): Promise<ShortlistItem> {
    return this.database.transaction(async () => {
      const { ownerId, saved } = await this.projects.find(memberId, projectId);
      if (ownerId === memberId) throw conflict('This is your own project', 'own_project');
      if (!saved) await this.saves.save(memberId, projectId);
      await this.database.rows(
        `INSERT INTO shortlist_notes AS stored VALUES ($1, $2, coalesce($3, 'watching'), coalesce($4, ''))
         ON CONFLICT (member_id, project_id)
         DO UPDATE SET status = coalesce($3, stored.status), note = coalesce($4, stored.note)`,
        [memberId, projectId, status, note === null ? '' : note],
      );
      return this.item(memberId, projectId);
    });
  }

  remove(memberId: string, projectId: string): Promise<void> {
    return this.database.transaction(async () => {
      await this.saves.unsave(memberId, projectId);
      await this.database.rows('DELETE FROM shortlist_notes WHERE member_id = $1 AND project_id = $2', [
        memberId,
        projectId,
      ]);
    });
  }

  private async page(memberId: string, { cursor, limit }: PageQuery, status?: ShortlistStatus) {
    const before = positionOf(cursor);
    const rows = await this.database.rows<Row>(PAGE, [
      memberId,
      this.clock.now(),
      before.at,
      before.id,
      status,
      limit + 1,
    ]);
    return toPage(rows, limit, ({ savedAt, projectId }) => ({ at: savedAt, id: projectId }), asItem);
  }
}
