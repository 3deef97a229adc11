import { excerpt } from '@investor-network/contract/markdown';
import type { Dismissal, Removal } from '@investor-network/contract/moderation';
import { Injectable } from '@nestjs/common';
import { conflict, forbidden } from '../common/errors';
import { Database } from '../database/database';
import { NoticesService } from '../notices/notices.service';
import { Reportables } from '../reports/reportables';
import { ReportsService, type Report } from '../reports/reports.service';
import { ModerationLog } from './moderation-log';
import { Suspensions } from './suspensions';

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
        isMemberDeleted: report.isOwnerDeleted,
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
      // The member's row is locked first, as in the member's own writes and in deleting their account.
      if (suspend && ownerId) await this.suspensions.suspendUnlessSuspended(moderatorId, ownerId, reason);
      if (!(await this.reports.resolve([targetType], targetId))) throw alreadyDecided();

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
      await this.log.record(moderatorId, {
        action,
        subject,
        memberId: ownerId,
        reason,
        isMemberDeleted: report.isOwnerDeleted,
      });
    });
  }

  private async findOpen(moderatorId: string, id: string): Promise<Report> {
    const report = await this.reports.find(id);
    if (report.ownerId === moderatorId)
      throw forbidden('Another moderator must decide a report about you', 'own_content');
    if (report.state !== 'open') throw alreadyDecided();
    return report;
  }
}
