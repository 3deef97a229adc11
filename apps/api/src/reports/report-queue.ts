import type { OpenReport, ReportedItem } from '@investor-network/contract/moderation';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable } from '@nestjs/common';
import { toPage } from '../common/paging';
import { Database } from '../database/database';
import { memberRowsSql, memberSummarySql } from '../members/member-sql';
import { queuePositionOf } from './queue';
import { copiesSql, withCopies, type Copies } from './report-pictures';
import { Reportables } from './reportables';

type Row = Omit<ReportedItem, 'isRemovable' | 'lastReportedAt'> & {
  at: Date;
  lastReportedAt: Date;
  copies: Copies;
};

const REPORTS_SHOWN = 5;

/** Moderator `$1` neither judges reports on themselves nor learns who made them. */
const OPEN_TO_MODERATOR = `r.state = 'open' AND r.owner_id IS DISTINCT FROM $1`;
const ON_SAME_TARGET = `reports WHERE state = 'open' AND target_id = r.target_id AND target_type = r.target_type`;
const REPORTER_NAME = `(SELECT display_name FROM ${memberRowsSql} m WHERE m.id = reporter_id)`;
const NEWEST_FIRST = 'ORDER BY created_at DESC, id DESC';

/**
 * Reports on one thing make one item, which waits from its oldest report. With `=` in place of `<=`,
 * PostgreSQL expects few rows and tests every open report.
 */
const PAGE = `
  SELECT r.id, r.created_at AS at, r.target_type AS "targetType", r.target_id AS "targetId",
    nullif(r.content, latest.content) AS "firstContent", ${copiesSql('r.target_id')} AS copies,
    latest.content, latest.created_at AS "lastReportedAt",
    (SELECT ${memberSummarySql('m')}::jsonb || jsonb_build_object('isSuspended', m.suspended_at IS NOT NULL)
     FROM ${memberRowsSql} m WHERE m.id = r.owner_id) AS owner,
    (SELECT count(*) FROM ${ON_SAME_TARGET}) AS "reportCount",
    to_json(ARRAY(SELECT json_build_object('id', id, 'reason', reason,
        'reporterName', ${REPORTER_NAME})
      FROM ${ON_SAME_TARGET} ${NEWEST_FIRST} LIMIT ${REPORTS_SHOWN})) AS reports
  FROM (
    SELECT * FROM reports r WHERE ${OPEN_TO_MODERATOR} AND (r.created_at, r.id) > ($2, $3)
      AND (r.created_at, r.id) <= (SELECT created_at, id FROM ${ON_SAME_TARGET} ORDER BY created_at, id LIMIT 1)
    ORDER BY r.created_at, r.id LIMIT $4
  ) r, LATERAL (SELECT content, created_at FROM ${ON_SAME_TARGET} ${NEWEST_FIRST} LIMIT 1) latest
  ORDER BY r.created_at, r.id`;

@Injectable()
export class ReportQueue {
  constructor(
    private readonly database: Database,
    private readonly reportables: Reportables,
  ) {}

  async list(moderatorId: string, { cursor, limit }: PageQuery): Promise<Page<ReportedItem>> {
    const after = queuePositionOf(cursor);
    const rows = await this.database.rows<Row>({ name: 'report-queue', text: PAGE }, [
      moderatorId,
      after.at,
      after.id,
      limit + 1,
    ]);
    return toPage(
      rows,
      limit,
      (row) => row,
      ({
        id,
        targetType,
        targetId,
        owner,
        content,
        firstContent,
        copies,
        reportCount,
        lastReportedAt,
        reports,
      }) => ({
        id,
        targetType,
        targetId,
        owner,
        content: withCopies(content, copies),
        firstContent: withCopies(firstContent, copies),
        reportCount,
        reports,
        isRemovable: this.reportables.of(targetType)?.remove !== undefined,
        lastReportedAt: lastReportedAt.toISOString(),
      }),
    );
  }

  /** The open reports on the same thing as report `id`, each with its own copy. */
  async listOnItem(moderatorId: string, id: string, { cursor, limit }: PageQuery): Promise<Page<OpenReport>> {
    const after = queuePositionOf(cursor);
    const rows = await this.database.rows<Omit<OpenReport, 'at'> & { at: Date; copies: Copies }>(
      `SELECT id, created_at AS at, reason, content, ${REPORTER_NAME} AS "reporterName", ${copiesSql('r.target_id')} AS copies
       FROM reports r WHERE ${OPEN_TO_MODERATOR} AND (created_at, id) > ($3, $4)
         AND (target_id, target_type) = (SELECT target_id, target_type FROM reports WHERE id = $2)
       ORDER BY created_at, id LIMIT $5`,
      [moderatorId, id, after.at, after.id, limit + 1],
    );
    return toPage(
      rows,
      limit,
      (row) => row,
      ({ at, content, copies, ...report }) => ({
        ...report,
        at: at.toISOString(),
        content: withCopies(content, copies),
      }),
    );
  }

  async countItems(moderatorId: string): Promise<number> {
    const { count } = await this.database.one<{ count: number }>(
      `SELECT count(*) FROM (SELECT DISTINCT target_id, target_type FROM reports r WHERE ${OPEN_TO_MODERATOR}) items`,
      [moderatorId],
    );
    return count;
  }
}
