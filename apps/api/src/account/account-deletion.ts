import { DELETION_WAIT_DAYS } from '@investor-network/contract/account';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { tryEach } from '../common/jobs/try-each';
import { Mailer } from '../common/mail/mailer';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { PROFILE_CHANGED } from '../members/member-events';
import { MemberStanding } from '../members/member-standing';
import { MembersService } from '../members/members.service';
import { UploadsService } from '../uploads/uploads.service';

@Injectable()
export class AccountDeletion implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly standing: MemberStanding,
    private readonly accountData: AccountData,
    private readonly uploads: UploadsService,
    private readonly mailer: Mailer,
    private readonly jobs: Jobs,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.schedule('accounts.delete', '40 * * * *', () => this.eraseDue());
  }

  /** Asking again keeps the first date. */
  request(memberId: string, erasePosts?: boolean): Promise<void> {
    return this.database.transaction(async () => {
      const member = await this.members.get(memberId, { lock: true });
      await this.members.update(memberId, {
        deletionRequestedAt: member.deletionRequestedAt ?? this.clock.now(),
        erasesPosts: erasePosts ?? member.erasesPosts,
      });
      if (member.deletionRequestedAt) return;
      await this.jobs.publish(PROFILE_CHANGED, { memberId });
      // The owner must hear of it even if someone else held their phone.
      await this.mailer.enqueue({
        to: member.email,
        subject: `Your ${PRODUCT_NAME} account will be deleted`,
        text: `Your account is hidden from now on, and will be deleted in ${DELETION_WAIT_DAYS} days. Until then you can cancel that here:\n\n${this.settings.appLink('/settings/delete')}\n\nA subscription goes on until you cancel it in the App Store or Google Play.`,
      });
    });
  }

  cancel(memberId: string): Promise<void> {
    return this.database.transaction(async () => {
      await this.members.update(memberId, { deletionRequestedAt: null, erasesPosts: false });
      await this.jobs.publish(PROFILE_CHANGED, { memberId });
    });
  }

  /** At once, and for good. */
  erase(memberId: string, erasePosts: boolean): Promise<void> {
    return this.database.transaction(async () => {
      if (!(await this.standing.lockForDeletion(memberId))) return;
      for (const part of this.accountData.parts) await part.erase?.(memberId, { erasePosts });
      await this.uploads.discardAllOf(memberId);
      await this.standing.delete(memberId);
    });
  }

  private async eraseDue(): Promise<void> {
    const askedBy = this.clock.fromNow(-DELETION_WAIT_DAYS * DAY);
    const due = await this.standing.leavingSince(askedBy);
    await tryEach(due, ({ id }) => this.eraseIfStillDue(id, askedBy), 'accounts were not deleted');
  }

  private eraseIfStillDue(memberId: string, askedBy: Date): Promise<void> {
    return this.database.transaction(async () => {
      const member = await this.standing.lockForDeletion(memberId);
      if (member?.deletionRequestedAt && member.deletionRequestedAt <= askedBy)
        await this.erase(memberId, member.erasesPosts);
    });
  }
}
