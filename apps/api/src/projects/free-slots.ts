import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { Secrets } from '../common/secrets';
import { Database } from '../database/database';
import { PROFILE_CHANGED } from '../members/member-events';
import { MembersService } from '../members/members.service';

const KEPT_FOR = `interval '24 months'`;

/** The mailbox behind an address: mail to `a+tag@` reaches `a@`, and Gmail also ignores dots. */
function mailboxOf(email: string): string {
  const [name = '', domain = ''] = email.replace(/\+.*@/, '@').split('@');
  return /^(gmail|googlemail)\.com$/.test(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

/** A member's one free listing, which a new account on a deleted one's mailbox does not get again. */
@Injectable()
export class FreeSlots implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly secrets: Secrets,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    // A returning member learns it while onboarding, before any screen promises a free listing.
    this.jobs.subscribe(PROFILE_CHANGED, 'free-slot', async ({ memberId }) => {
      const member = await this.database.first<{ email: string }>(
        'SELECT email FROM members WHERE id = $1 AND NOT free_slot_used',
        [memberId],
      );
      if (member && (await this.wasSpentBefore(member.email))) await this.spend(memberId);
    });
    this.jobs.schedule('projects.forget-mailboxes', '50 3 * * *', () =>
      this.database.rows(`DELETE FROM spent_free_slots WHERE kept_since + ${KEPT_FOR} <= $1`, [
        this.clock.now(),
      ]),
    );
  }

  async isUnspent(memberId: string): Promise<boolean> {
    const { freeSlotUsed, email } = await this.members.get(memberId);
    return !freeSlotUsed && !(await this.wasSpentBefore(email));
  }

  spend(memberId: string): Promise<void> {
    return this.members.update(memberId, { freeSlotUsed: true });
  }

  async rememberMailbox(memberId: string): Promise<void> {
    const { freeSlotUsed, email } = await this.members.get(memberId);
    if (!freeSlotUsed) return;
    await this.database.rows('INSERT INTO spent_free_slots VALUES ($1, $2) ON CONFLICT DO NOTHING', [
      this.hashOf(email),
      this.clock.now(),
    ]);
  }

  private async wasSpentBefore(email: string): Promise<boolean> {
    const sql = 'SELECT FROM spent_free_slots WHERE mailbox_hash = $1';
    return (await this.database.first(sql, [this.hashOf(email)])) !== undefined;
  }

  private hashOf(email: string): string {
    return this.secrets.keyedHash('free-slot', mailboxOf(email));
  }
}
