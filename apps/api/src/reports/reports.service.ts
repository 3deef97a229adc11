import type { ReportForm } from '@investor-network/contract/safety';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { invalid, notFound } from '../common/errors';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { Member } from '../members/member.entity';
import { uploadPath } from '../uploads/uploads.service';
import { Reportables, type ReportedContent } from './reportables';

@Injectable()
export class ReportsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly reportables: Reportables,
    private readonly accountData: AccountData,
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
    });
  }

  /** Reporting the same thing again while the report is open replaces its reason. */
  async file(reporterId: string, { targetType, targetId, reason }: ReportForm): Promise<void> {
    const content = await this.reportables.of(targetType)?.describe(targetId);
    if (!content) throw notFound(targetType);
    if (content.ownerId === reporterId) throw invalid('You cannot report what is your own');
    await this.database.rows(
      `INSERT INTO reports (reporter_id, target_type, target_id, reason, created_at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (target_id, target_type, reporter_id) WHERE state = 'open' DO UPDATE SET reason = $4`,
      [reporterId, targetType, targetId, reason, this.clock.now()],
    );
  }

  private async describeMember(id: string): Promise<ReportedContent | undefined> {
    const member = await this.database.manager.findOneBy(Member, { id });
    if (!member?.displayName) return undefined;
    const imageUrls = member.avatarId ? [uploadPath(member.avatarId)] : [];
    return {
      ownerId: member.id,
      title: member.displayName,
      text: '',
      imageUrls,
      path: `/members/${member.id}`,
    };
  }
}
