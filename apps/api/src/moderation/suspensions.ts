import { PRODUCT_NAME } from '@investor-network/contract/product';
import { Injectable } from '@nestjs/common';
import { SignInsService } from '../auth/sign-ins.service';
import { Clock } from '../common/clock';
import { conflict, forbidden, notFound } from '../common/errors';
import { Mailer } from '../common/mail/mailer';
import { Database } from '../database/database';
import { MemberStanding } from '../members/member-standing';
import { MembersService } from '../members/members.service';
import { QueueWatchers } from '../reports/queue';
import { ReportsService } from '../reports/reports.service';
import { ModerationLog } from './moderation-log';

/** Every read tests `suspended_at`, so setting it hides the member and all that they made. */
@Injectable()
export class Suspensions {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly standing: MemberStanding,
    private readonly signIns: SignInsService,
    private readonly reports: ReportsService,
    private readonly watchers: QueueWatchers,
    private readonly mailer: Mailer,
    private readonly log: ModerationLog,
    private readonly clock: Clock,
  ) {}

  async suspend(moderatorId: string, memberId: string, reason: string): Promise<void> {
    if (!(await this.suspendUnlessSuspended(moderatorId, memberId, reason)))
      throw conflict('This member is already suspended', 'already_decided');
  }

  /** Tells whether it did. */
  suspendUnlessSuspended(moderatorId: string, memberId: string, reason: string): Promise<boolean> {
    return this.database.transaction(async () => {
      const member = await this.members.get(memberId, { lock: true });
      if (!member.isOnboarded) throw notFound('member');
      if (member.isModerator)
        throw forbidden('A moderator cannot be suspended. The operator must end that role first');
      if (member.suspendedAt) return false;

      // The sign-ins stay, refused, so that each device can be told why.
      await this.standing.setSuspension(memberId, { at: this.clock.now(), reason });
      await this.reports.resolve(['member', 'chat'], memberId);
      // They can no longer sign in to read a notice.
      await this.mailer.enqueue({
        to: member.email,
        subject: `Your ${PRODUCT_NAME} account is suspended`,
        text: `A moderator suspended your account. You cannot sign in, and other members no longer see you or what you posted.\n\nThe reason:\n${reason}`,
      });
      await this.log.record(moderatorId, { action: 'Suspended a member', memberId, reason });
      return true;
    });
  }

  lift(moderatorId: string, memberId: string): Promise<void> {
    return this.database.transaction(async () => {
      const member = await this.members.get(memberId, { lock: true });
      if (!member.suspendedAt) throw conflict('This member is no longer suspended', 'already_decided');
      await this.signIns.endAllOf(memberId);
      await this.standing.setSuspension(memberId, null);
      await this.watchers.tell();
      await this.mailer.enqueue({
        to: member.email,
        subject: `Your ${PRODUCT_NAME} account is open again`,
        text: 'A moderator lifted the suspension of your account. You can sign in again.',
      });
      await this.log.record(moderatorId, { action: 'Lifted a suspension', memberId });
    });
  }
}
