import type { ReportForm, ReportTarget } from '@investor-network/contract/safety';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { invalid, notFound } from '../common/errors';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { Member } from '../members/member.entity';
import { uploadPath } from '../uploads/uploads.service';
import { QueueWatchers } from './queue';
import { Reportables, type ReportedContent } from './reportables';

@Injectable()
export class ReportsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly reportables: Reportables,
    private readonly accountData: AccountData,
    private readonly watchers: QueueWatchers,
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
      // Their own words may name them. Reports about them go by their foreign key.
      erase: (memberId) => this.database.rows('DELETE FROM reports WHERE reporter_id = $1', [memberId]),
    });
  }

  /**
   * The report keeps a copy of the content, so that editing or deleting it does not hide what was reported.
   * Reporting the same thing again while the report is open replaces it.
   */
  async file(reporterId: string, { targetType, targetId, reason }: ReportForm): Promise<void> {
    const content = await this.reportables.of(targetType)?.describe(targetId);
    if (!content) throw notFound(targetType);
    if (content.ownerId === reporterId) throw invalid('You cannot report what is your own');
    const { ownerId, title, text, imageUrls = [], path } = content;
    await this.database.rows(
      `INSERT INTO reports (reporter_id, target_type, target_id, reason, created_at, owner_id, content)
       VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (target_id, target_type, reporter_id) WHERE state = 'open'
       DO UPDATE SET reason = $4, created_at = $5, content = $7`,
      [reporterId, targetType, targetId, reason, this.clock.now(), ownerId, { title, text, imageUrls, path }],
    );
    await this.watchers.tell();
  }

  /** Closes the open reports on a thing and drops their copies. Of two callers at once, only one gets true. */
  async resolve(types: ReportTarget[], targetId: string, upTo?: Date): Promise<boolean> {
    const resolved = await this.database.rows(
      `UPDATE reports SET state = 'resolved', content = NULL
       WHERE state = 'open' AND target_id = $1 AND target_type = ANY($2) AND created_at <= $3 RETURNING id`,
      [targetId, types, upTo ?? 'infinity'],
    );
    await this.watchers.tell();
    return resolved.length > 0;
  }

  private async describeMember(id: string): Promise<ReportedContent | undefined> {
    const member = await this.database.manager.findOneBy(Member, { id });
    if (!member?.displayName) return undefined;
    const imageUrls = member.avatarId ? [uploadPath(member.avatarId)] : [];
    return {
      ownerId: member.id,
      title: member.displayName,
      text: [member.firm, member.about, ...member.links].filter(Boolean).join('\n'),
      imageUrls,
      path: `/members/${member.id}`,
    };
  }
}
