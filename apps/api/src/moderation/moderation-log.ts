import type { LogEntry } from '@investor-network/contract/moderation';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { positionOf, toPage } from '../common/paging';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { memberRowsSql } from '../members/member-sql';

const ENTRY_LIFE = 730 * DAY;

interface NewEntry {
  action: string;
  subject?: string;
  /** Whose account or content it is. The subject and the reason are erased with them. */
  memberId?: string | null;
  reason?: string;
  /** That account is deleted already, so nothing that could name it is stored. */
  isMemberDeleted?: boolean;
}

/** Names are read from the accounts and never stored here, so deleting an account takes its name out. */
@Injectable()
export class ModerationLog implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accountData: AccountData,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.schedule('moderation-log.prune', '45 3 * * *', () =>
      this.database.rows('DELETE FROM moderation_log WHERE created_at < $1', [
        this.clock.fromNow(-ENTRY_LIFE),
      ]),
    );
    this.accountData.register({
      name: 'moderation',
      download: async (memberId) => ({
        aboutMe: await this.database.rows(
          'SELECT created_at AS at, action, subject, reason FROM moderation_log WHERE member_id = $1 ORDER BY 1',
          [memberId],
        ),
        asModerator: await this.database.rows(
          'SELECT created_at AS at, action FROM moderation_log WHERE moderator_id = $1 ORDER BY 1',
          [memberId],
        ),
      }),
      erase: (memberId) =>
        this.database.rows(
          'UPDATE moderation_log SET subject = NULL, reason = NULL, is_member_deleted = true WHERE member_id = $1',
          [memberId],
        ),
    });
  }

  async record(
    moderatorId: string | null,
    { action, isMemberDeleted = false, ...about }: NewEntry,
  ): Promise<void> {
    const { subject, memberId, reason }: typeof about = isMemberDeleted ? {} : about;
    await this.database.rows(
      `INSERT INTO moderation_log (created_at, moderator_id, action, subject, member_id, reason, is_member_deleted, is_by_operator)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $2::uuid IS NULL)`,
      [this.clock.now(), moderatorId, action, subject, memberId, reason, isMemberDeleted],
    );
  }

  async list({ cursor, limit }: PageQuery): Promise<Page<LogEntry>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<Omit<LogEntry, 'at'> & { at: Date }>(
      `SELECT id, created_at AS at, action, subject, reason, is_member_deleted AS "isMemberDeleted",
         CASE WHEN is_by_operator THEN 'The operator'
           ELSE (SELECT coalesce(display_name, '') FROM ${memberRowsSql} m WHERE id = moderator_id) END AS "moderatorName",
         (SELECT display_name FROM ${memberRowsSql} m WHERE id = member_id) AS "memberName"
       FROM moderation_log WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`,
      [before.at, before.id, limit + 1],
    );
    return toPage(
      rows,
      limit,
      (row) => row,
      (row) => ({ ...row, at: row.at.toISOString() }),
    );
  }
}
