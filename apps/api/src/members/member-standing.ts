import type { Suspension } from '@investor-network/contract/moderation';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable } from '@nestjs/common';
import { Jobs } from '../common/jobs/jobs';
import { positionOf, toPage } from '../common/paging';
import { Broadcast } from '../common/realtime/broadcast';
import { Database } from '../database/database';
import { ACCESS_CHANGED, SUSPENSION_CHANGED } from './member-events';
import { memberSummarySql } from './member-sql';
import { Member } from './member.entity';

/** Stores that a member is suspended or deleted. Moderation and the account's deletion decide when. */
@Injectable()
export class MemberStanding {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly broadcast: Broadcast,
  ) {}

  /** Null lifts it. */
  async setSuspension(memberId: string, suspension: { at: Date; reason: string } | null): Promise<void> {
    await this.database.manager.update(Member, memberId, {
      suspendedAt: suspension?.at ?? null,
      suspensionReason: suspension?.reason ?? null,
    });
    await this.broadcast.send(ACCESS_CHANGED, { memberId });
    await this.jobs.publish(SUSPENSION_CHANGED, { memberId });
  }

  async listSuspended({ cursor, limit }: PageQuery): Promise<Page<Suspension>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<Omit<Suspension, 'suspendedAt'> & { at: Date }>(
      `SELECT ${memberSummarySql('m')} AS member, suspension_reason AS reason, suspended_at AS at FROM members m
       WHERE suspended_at IS NOT NULL AND (suspended_at, id) < ($1, $2) ORDER BY suspended_at DESC, id DESC LIMIT $3`,
      [before.at, before.id, limit + 1],
    );
    return toPage(
      rows,
      limit,
      ({ at, member }) => ({ at, id: member.id }),
      ({ at, member, reason }) => ({ member, reason, suspendedAt: at.toISOString() }),
    );
  }

  /** Those who asked for deletion at or before this time. */
  leavingSince(askedBy: Date): Promise<{ id: string }[]> {
    return this.database.rows('SELECT id FROM members WHERE deletion_requested_at <= $1', [askedBy]);
  }

  /** The strongest row lock, under which nothing new can refer to the member. Null if they are gone. */
  lockForDeletion(id: string): Promise<Member | null> {
    return this.database.manager.findOne(Member, { where: { id }, lock: { mode: 'pessimistic_write' } });
  }

  async delete(memberId: string): Promise<void> {
    await this.database.manager.delete(Member, memberId);
    await this.broadcast.send(ACCESS_CHANGED, { memberId });
  }
}
