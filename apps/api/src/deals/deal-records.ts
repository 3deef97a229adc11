import { DEALS_CHANGED } from '@investor-network/contract/deals';
import { Injectable } from '@nestjs/common';
import { notFound } from '../common/errors';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { QueueWatchers } from '../reports/queue';
import { DealRecord } from './deal.entity';

const UNVERIFIED = { verifiedAt: null, verifiedBy: null };

/** The writes that posters and moderators share. Each is for use inside a transaction. */
@Injectable()
export class DealRecords {
  constructor(
    private readonly database: Database,
    private readonly sockets: Sockets,
    private readonly watchers: QueueWatchers,
  ) {}

  /** Locks the row, so that an edit and a decision each see what the other stored. */
  async lock(where: { id: string; posterId?: string }): Promise<DealRecord> {
    const deal = await this.database.manager.findOne(DealRecord, {
      where,
      lock: { mode: 'pessimistic_write' },
    });
    if (!deal) throw notFound('deal');
    return deal;
  }

  /** Going back to `pending`, or getting a moderator's refusal, ends its verification. */
  async save({ id, posterId }: DealRecord, change: Partial<DealRecord>): Promise<void> {
    const endsVerification = change.state === 'pending' || Boolean(change.rejectReason);
    await this.database.manager.update(DealRecord, id, { ...change, ...(endsVerification && UNVERIFIED) });
    await this.announce(posterId);
  }

  async announce(posterId: string): Promise<void> {
    await this.sockets.sendToMembers([posterId], DEALS_CHANGED);
    await this.watchers.tell();
  }
}
