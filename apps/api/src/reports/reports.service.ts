import type { Evidence } from '@investor-network/contract/moderation';
import type { ReportForm, ReportTarget } from '@investor-network/contract/safety';
import { uploadPath } from '@investor-network/contract/uploads';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { invalid, notFound } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { memberRowsSql } from '../members/member-sql';
import { QueueWatchers } from './queue';
import { ReportPictures, reportsLockOf } from './report-pictures';
import { Reportables, type ReportedContent } from './reportables';

const DECIDED_REPORT_LIFE = 365 * DAY;

export interface Report {
  targetType: ReportTarget;
  targetId: string;
  ownerId: string | null;
  isOwnerDeleted: boolean;
  state: 'open' | 'resolved';
  content: Evidence | null;
}

/**
 * Each report keeps its own copy of the text and pictures until a moderator decides it. Nothing that the author or
 * the reporter does meanwhile changes it, not even deleting their account.
 */
@Injectable()
export class ReportsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly reportables: Reportables,
    private readonly pictures: ReportPictures,
    private readonly accountData: AccountData,
    private readonly watchers: QueueWatchers,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    // The server cannot read a chat, so its report is about the member, with the reporter's own account of it.
    for (const type of ['member', 'chat'] as const)
      this.reportables.register(type, { describe: (id) => this.describeMember(id) });
    this.accountData.register({
      name: 'reports',
      download: (memberId) =>
        this.database.rows(
          'SELECT target_type AS "targetType", target_id AS "targetId", reason, state, created_at AS "createdAt" FROM reports WHERE reporter_id = $1',
          [memberId],
        ),
      erase: (memberId) => this.eraseDecidedOf(memberId),
    });
    this.jobs.schedule('reports.prune', '35 3 * * *', () =>
      this.database.rows(`DELETE FROM reports WHERE state = 'resolved' AND created_at < $1`, [
        this.clock.fromNow(-DECIDED_REPORT_LIFE),
      ]),
    );
  }

  /** Sending the very same report again adds nothing. */
  async file(reporterId: string, { targetType, targetId: givenId, reason }: ReportForm): Promise<void> {
    const targetId = givenId.toLowerCase();
    const content = await this.reportables.of(targetType)?.describe(targetId);
    if (!content || content.isHidden) throw notFound(targetType);
    if (content.ownerId === reporterId) throw invalid('You cannot report what is your own');
    const { ownerId, title, text, imageUrls = [], path } = content;
    await this.database.lock(reportsLockOf(targetId), () =>
      this.database.rows(
        `INSERT INTO reports (reporter_id, target_type, target_id, reason, created_at, owner_id, content)
         SELECT $1::uuid, $2::text, $3::uuid, $4::text, $5, $6, $7::jsonb WHERE NOT EXISTS (
           SELECT FROM reports WHERE state = 'open' AND (reporter_id, target_type, target_id, reason, content) = ($1, $2, $3, $4, $7))`,
        [
          reporterId,
          targetType,
          targetId,
          reason,
          this.clock.now(),
          ownerId,
          { title, text, imageUrls, path },
        ],
      ),
    );
    await this.pictures.keep(targetId, imageUrls);
    await this.watchers.tell();
  }

  async isOpenOn(type: ReportTarget, targetId: string): Promise<boolean> {
    const sql = `SELECT FROM reports WHERE target_id = $1 AND target_type = $2 AND state = 'open' LIMIT 1`;
    return (await this.database.first(sql, [targetId, type])) !== undefined;
  }

  async find(id: string): Promise<Report> {
    const report = await this.database.first<Report>(
      `SELECT target_type AS "targetType", target_id AS "targetId", owner_id AS "ownerId",
         is_owner_deleted AS "isOwnerDeleted", state, content FROM reports WHERE id = $1`,
      [id],
    );
    if (!report) throw notFound('report');
    return report;
  }

  /** Closes the open reports on a thing and drops their copies. Of two callers at once, only one gets true. */
  resolve(types: ReportTarget[], targetId: string, upTo?: Date): Promise<boolean> {
    return this.database.lock(reportsLockOf(targetId), async () => {
      const resolved = await this.database.rows<{ id: string }>(
        `UPDATE reports SET state = 'resolved', content = NULL
         WHERE state = 'open' AND target_id = $1 AND target_type = ANY($2) AND created_at <= $3 RETURNING id`,
        [targetId, types, upTo ?? 'infinity'],
      );
      // These outlived an account only to be decided.
      await this.database.rows(
        'DELETE FROM reports WHERE id = ANY ($1) AND (reporter_id IS NULL OR is_owner_deleted)',
        [resolved.map(({ id }) => id)],
      );
      await this.pictures.release(targetId);
      await this.watchers.tell();
      return resolved.length > 0;
    });
  }

  /** Foreign keys then take the member's id out of the open ones. */
  private async eraseDecidedOf(memberId: string): Promise<void> {
    await this.database.rows(
      `DELETE FROM reports WHERE state = 'resolved' AND (reporter_id = $1 OR owner_id = $1)`,
      [memberId],
    );
    await this.database.rows('UPDATE reports SET is_owner_deleted = true WHERE owner_id = $1', [memberId]);
  }

  private async describeMember(id: string): Promise<ReportedContent | undefined> {
    const profile = await this.database.first<{ title: string; text: string; avatarId: string | null }>(
      `SELECT display_name AS title, array_to_string(ARRAY[firm, about] || links, E'\\n') AS text, avatar_id AS "avatarId"
       FROM ${memberRowsSql} m WHERE id = $1 AND display_name IS NOT NULL`,
      [id],
    );
    if (!profile) return undefined;
    const { title, text, avatarId } = profile;
    return {
      ownerId: id,
      title,
      text,
      imageUrls: avatarId ? [uploadPath(avatarId)] : [],
      path: `/members/${id}`,
    };
  }
}
