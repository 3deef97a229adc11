import { excerpt } from '@investor-network/contract/markdown';
import type { Dismissal, Removal } from '@investor-network/contract/moderation';
import type { ReportTarget } from '@investor-network/contract/safety';
import { Injectable } from '@nestjs/common';
import { conflict, forbidden, notFound } from '../common/errors';
import { Database } from '../database/database';
import { NoticesService } from '../notices/notices.service';
import { Reportables, type ReportedContent } from '../reports/reportables';
import { ReportsService } from '../reports/reports.service';
import { ModerationLog } from './moderation-log';
import { Suspensions } from './suspensions';

interface Report {
  targetType: ReportTarget;
  targetId: string;
  ownerId: string | null;
  state: string;
  content: Pick<ReportedContent, 'title' | 'text'> | null;
}

const alreadyDecided = () => conflict('Another moderator has already decided this', 'already_decided');

/** A post has no title of its own, and a profile's or a chat's is a member's name, which the log must not store. */
function subjectOf({ targetType, content }: Report): string | undefined {
  if (!content || targetType === 'member' || targetType === 'chat') return undefined;
  return targetType === 'post'
    ? excerpt(content.text.replace(/\s+/g, ' '), 280) || content.title
    : content.title;
}

@Injectable()
export class ReportDecisions {
  constructor(
    private readonly database: Database,
    private readonly reports: ReportsService,
    private readonly reportables: Reportables,
    private readonly suspensions: Suspensions,
    private readonly notices: NoticesService,
    private readonly log: ModerationLog,
  ) {}

  dismiss(moderatorId: string, id: string, { upTo }: Dismissal): Promise<void> {
    return this.database.transaction(async () => {
      const report = await this.findOpen(moderatorId, id);
      if (!(await this.reports.resolve([report.targetType], report.targetId, new Date(upTo))))
        throw conflict('This report was changed or decided meanwhile. Look at it again', 'already_decided');
      await this.log.record(moderatorId, {
        action: `Dismissed the reports on a ${report.targetType}`,
        subject: subjectOf(report),
        memberId: report.ownerId,
      });
    });
  }

  remove(moderatorId: string, id: string, { reason, suspend }: Removal): Promise<void> {
    return this.database.transaction(async () => {
      const report = await this.findOpen(moderatorId, id);
      const { targetType, targetId, ownerId } = report;
      const reportable = this.reportables.of(targetType);
      if (!reportable?.remove)
        throw conflict(`A ${targetType} cannot be removed. Suspend the member instead`, 'not_removable');
      if (!(await this.reports.resolve([targetType], targetId))) throw alreadyDecided();
      // The member's row is locked before the content's, as in the member's own writes.
      if (suspend && ownerId) await this.suspensions.suspendUnlessSuspended(moderatorId, ownerId, reason);

      const shown = await reportable.describe(targetId);
      const subject = subjectOf(report);
      if (shown) await reportable.remove(targetId, reason);
      if (shown && ownerId)
        await this.notices.send([ownerId], {
          key: `removed ${id}`,
          kind: 'moderation',
          title: `A moderator removed your ${targetType}`,
          body: subject ? `${reason}\n“${subject}”` : reason,
          // Nobody can open a removed post; a project or a deal stays with its owner.
          path: targetType === 'post' ? null : shown.path,
        });
      const action = shown
        ? `Removed a ${targetType}`
        : `Upheld the reports on a ${targetType} that was gone`;
      await this.log.record(moderatorId, { action, subject, memberId: ownerId, reason });
    });
  }

  private async findOpen(moderatorId: string, id: string): Promise<Report> {
    const report = await this.database.first<Report>(
      `SELECT target_type AS "targetType", target_id AS "targetId", owner_id AS "ownerId", state, content
       FROM reports WHERE id = $1`,
      [id],
    );
    if (!report) throw notFound('report');
    if (report.ownerId === moderatorId)
      throw forbidden('Another moderator must decide a report about you', 'own_content');
    if (report.state !== 'open') throw alreadyDecided();
    return report;
  }
}
