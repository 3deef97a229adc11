import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { Secrets } from '../common/secrets';
import { Database } from '../database/database';
import { PROFILE_CHANGED } from '../members/member-events';
import { memberRowsSql } from '../members/member-sql';
import { MembersService } from '../members/members.service';

const KEPT_FOR = `interval '24 months'`;

/** The mailbox behind an address: mail to `a+tag@` reaches `a@`, and Gmail also ignores dots. */
function mailboxOf(email: string): string {
  const [name = '', domain = ''] = email.replace(/\+.*@/, '@').split('@');
  return /^(gmail|googlemail)\.com$/.test(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

/** A mailbox's one free listing, which another account on it does not get again, even after the first is deleted. */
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
    this.jobs.subscribe(PROFILE_CHANGED, 'free-slot', ({ memberId }) => this.noteSpentMailbox(memberId));
    this.jobs.schedule('projects.forget-mailboxes', '50 3 * * *', () =>
      this.database.rows(`DELETE FROM spent_free_slots WHERE kept_since + ${KEPT_FOR} <= $1`, [
        this.clock.now(),
      ]),
    );
  }

  async isUnspent(memberId: string): Promise<boolean> {
    const { freeSlotUsed, email } = await this.members.get(memberId);
    return !freeSlotUsed && !(await this.isMailboxSpent(email));
  }

  /** Accounts on one mailbox then decide one after the other, and the later is asked to pay. */
  async withMailboxLock<Result>(memberId: string, work: () => Promise<Result>): Promise<Result> {
    const { email } = await this.members.get(memberId);
    return this.database.lock(`free listing ${mailboxOf(email)}`, work);
  }

  /** Gives the mailbox, which the free period holds under a unique index. */
  async spend(memberId: string): Promise<string> {
    await this.members.update(memberId, { freeSlotUsed: true });
    return mailboxOf((await this.members.get(memberId)).email);
  }

  /** Marks the slot as used if another account spent it, so that no screen promises a free listing. */
  async noteSpentMailbox(memberId: string): Promise<void> {
    const sql = `SELECT FROM ${memberRowsSql} m WHERE id = $1 AND NOT free_slot_used`;
    if ((await this.database.first(sql, [memberId])) && !(await this.isUnspent(memberId)))
      await this.spend(memberId);
  }

  async rememberMailbox(memberId: string): Promise<void> {
    const { freeSlotUsed, email } = await this.members.get(memberId);
    if (!freeSlotUsed) return;
    await this.database.rows('INSERT INTO spent_free_slots VALUES ($1, $2) ON CONFLICT DO NOTHING', [
      this.hashOf(email),
      this.clock.now(),
    ]);
  }

  private async isMailboxSpent(email: string): Promise<boolean> {
    const spent = await this.database.first(
      `SELECT FROM listing_periods WHERE free_mailbox = $1
       UNION ALL SELECT FROM spent_free_slots WHERE mailbox_hash = $2`,
      [mailboxOf(email), this.hashOf(email)],
    );
    return spent !== undefined;
  }

  private hashOf(email: string): string {
    return this.secrets.keyedHash('free-slot', mailboxOf(email));
  }
}
