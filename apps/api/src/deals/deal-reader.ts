import type { Deal, DealQuery } from '@investor-network/contract/deals';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable } from '@nestjs/common';
import { notFound } from '../common/errors';
import { positionOf, toPage } from '../common/paging';
import { Database } from '../database/database';
import { hiddenFromSql, memberRowsSql, memberSummarySql } from '../members/member-sql';
import { queuePositionOf } from '../reports/queue';

type Row = Omit<Deal, 'submittedAt' | 'verifiedAt'> & { submittedAt: Date; verifiedAt: Date | null };

const SELECT = `SELECT d.id, poster_id AS "posterId", type, title, description, industry, region,
    ask_amount AS "askAmount", currency, state, reject_reason AS "rejectReason", revision,
    submitted_at AS "submittedAt", verified_at AS "verifiedAt",
    (SELECT ${memberSummarySql('m')} FROM ${memberRowsSql} m WHERE m.id = poster_id) AS poster
  FROM deals d`;

// The viewer is `$1` in both.
const POSTER_IS_SHOWN = `poster_id NOT IN (${hiddenFromSql('$1')})`;
/** Blocks do not count here: nobody could otherwise review a member who blocked the moderators. */
const AWAITS_REVIEW = `state = 'pending' AND poster_id <> $1
  AND poster_id NOT IN (SELECT id FROM ${memberRowsSql} m WHERE NOT is_visible)`;

const asDeal = (row: Row): Deal => ({
  ...row,
  submittedAt: row.submittedAt.toISOString(),
  verifiedAt: row.verifiedAt?.toISOString() ?? null,
});

const bySubmission = ({ submittedAt, id }: Row) => ({ at: submittedAt, id });

@Injectable()
export class DealReader {
  constructor(private readonly database: Database) {}

  async verified(viewerId: string, query: DealQuery): Promise<Page<Deal>> {
    const before = positionOf(query.cursor);
    const values: unknown[] = [viewerId, before.at, before.id, query.limit + 1];
    const filters = (['type', 'industry'] as const)
      .filter((facet) => query[facet].length > 0)
      .map((facet) => `AND ${facet} IN (${query[facet].map((id) => `$${values.push(id)}`).join()})`);
    const rows = await this.database.rows<Row & { verifiedAt: Date }>(
      `${SELECT} WHERE state = 'verified' AND (verified_at, id) < ($2, $3) AND ${POSTER_IS_SHOWN}
       ${filters.join(' ')} ORDER BY verified_at DESC, id DESC LIMIT $4`,
      values,
    );
    return toPage(rows, query.limit, ({ verifiedAt, id }) => ({ at: verifiedAt, id }), asDeal);
  }

  async postedBy(posterId: string, { cursor, limit }: PageQuery): Promise<Page<Deal>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<Row>(
      `${SELECT} WHERE poster_id = $1 AND (submitted_at, id) < ($2, $3)
       ORDER BY submitted_at DESC, id DESC LIMIT $4`,
      [posterId, before.at, before.id, limit + 1],
    );
    return toPage(rows, limit, bySubmission, asDeal);
  }

  async awaitingReview(moderatorId: string, { cursor, limit }: PageQuery): Promise<Page<Deal>> {
    const after = queuePositionOf(cursor);
    const rows = await this.database.rows<Row>(
      `${SELECT} WHERE ${AWAITS_REVIEW} AND (submitted_at, id) > ($2, $3) ORDER BY submitted_at, id LIMIT $4`,
      [moderatorId, after.at, after.id, limit + 1],
    );
    return toPage(rows, limit, bySubmission, asDeal);
  }

  async countAwaitingReview(moderatorId: string): Promise<number> {
    const { count } = await this.database.one<{ count: number }>(
      `SELECT count(*) FROM deals WHERE ${AWAITS_REVIEW}`,
      [moderatorId],
    );
    return count;
  }

  /** One's own in any state; another member's only with its text verified. */
  async find(viewerId: string, id: string): Promise<Deal> {
    const row = await this.database.first<Row>(
      `${SELECT} WHERE id = $2 AND (poster_id = $1 OR (verified_at IS NOT NULL AND ${POSTER_IS_SHOWN}))`,
      [viewerId, id],
    );
    if (!row) throw notFound('deal');
    return asDeal(row);
  }

  async allOf(posterId: string): Promise<Deal[]> {
    const rows = await this.database.rows<Row>(`${SELECT} WHERE poster_id = $1 ORDER BY submitted_at`, [
      posterId,
    ]);
    return rows.map(asDeal);
  }
}
