import { DEAL_LIMITS, type DealForm, type NewDeal } from '@investor-network/contract/deals';
import { ALREADY_SENT } from '@investor-network/contract/posts';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Clock } from '../common/clock';
import { conflict } from '../common/errors';
import { Database } from '../database/database';
import { MembersService } from '../members/members.service';
import { DealRecords } from './deal-records';
import { DealRecord } from './deal.entity';

const says = (deal: DealRecord, form: DealForm) => isDeepStrictEqual({ ...deal, ...form }, { ...deal });

/** What a poster does with their own deals. */
@Injectable()
export class DealPosting {
  constructor(
    private readonly database: Database,
    private readonly records: DealRecords,
    private readonly members: MembersService,
    private readonly clock: Clock,
  ) {}

  submit(posterId: string, { clientId, ...form }: NewDeal): Promise<string> {
    return this.withPosterLock(posterId, async () => {
      const sent = clientId && (await this.database.manager.findOneBy(DealRecord, { posterId, clientId }));
      if (sent && says(sent, form)) return sent.id;
      if (sent)
        throw conflict(
          'An earlier version of this deal was already sent. Edit it under Mine, or submit again to send this one too',
          ALREADY_SENT,
        );
      await this.checkRoomInQueue(posterId);
      const id = randomUUID();
      await this.database.manager.insert(DealRecord, {
        ...form,
        id,
        posterId,
        clientId,
        submittedAt: this.clock.now(),
      });
      await this.records.announce(posterId);
      return id;
    });
  }

  /** Any change sends it to the back of the queue. */
  edit(posterId: string, id: string, form: DealForm): Promise<void> {
    return this.withPosterLock(posterId, async () => {
      const deal = await this.records.lock({ id, posterId });
      if (deal.state === 'closed') throw conflict('This deal is closed. Submit a new one', 'closed');
      if (says(deal, form)) {
        if (deal.state !== 'rejected') return;
        throw conflict('This is the text that was rejected. Change it before you send it again', 'unchanged');
      }
      if (deal.state !== 'pending') await this.checkRoomInQueue(posterId);
      await this.records.save(deal, {
        ...form,
        state: 'pending',
        rejectReason: null,
        revision: deal.revision + 1,
        submittedAt: this.clock.now(),
      });
    });
  }

  close(posterId: string, id: string): Promise<void> {
    return this.withPosterLock(posterId, async () =>
      this.records.save(await this.records.lock({ id, posterId }), { state: 'closed' }),
    );
  }

  delete(posterId: string, id: string): Promise<void> {
    return this.withPosterLock(posterId, async () => {
      await this.records.lock({ id, posterId });
      await this.database.manager.delete(DealRecord, id);
      await this.records.announce(posterId);
    });
  }

  /** One write at a time for each poster, so that requests cannot repeat a deal or pass the limit together. */
  private withPosterLock<Result>(posterId: string, work: () => Promise<Result>): Promise<Result> {
    return this.database.transaction(async () => {
      await this.members.get(posterId, { lock: true });
      return work();
    });
  }

  private async checkRoomInQueue(posterId: string): Promise<void> {
    const pending = await this.database.manager.countBy(DealRecord, { posterId, state: 'pending' });
    if (pending >= DEAL_LIMITS.pendingPerMember)
      throw conflict(
        `You have ${DEAL_LIMITS.pendingPerMember} deals in review. Wait for a decision, or close one`,
        'too_many_pending',
      );
  }
}
