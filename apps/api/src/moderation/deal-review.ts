import { isolated } from '@investor-network/contract/isolated';
import type { Approval, Rejection } from '@investor-network/contract/moderation';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { conflict, forbidden } from '../common/errors';
import { Database } from '../database/database';
import { DealRecords } from '../deals/deal-records';
import type { DealRecord } from '../deals/deal.entity';
import { NoticesService } from '../notices/notices.service';
import { ModerationLog } from './moderation-log';

interface Verdict {
  change: Partial<DealRecord>;
  action: string;
  noticeTitle: string;
  reason?: string;
}

@Injectable()
export class DealReview {
  constructor(
    private readonly database: Database,
    private readonly deals: DealRecords,
    private readonly notices: NoticesService,
    private readonly log: ModerationLog,
    private readonly clock: Clock,
  ) {}

  approve(moderatorId: string, id: string, { revision }: Approval): Promise<void> {
    return this.decide(moderatorId, id, revision, {
      change: { state: 'verified', verifiedAt: this.clock.now(), verifiedBy: moderatorId },
      action: 'Approved a deal',
      noticeTitle: 'Your deal is verified and listed',
    });
  }

  reject(moderatorId: string, id: string, { revision, reason }: Rejection): Promise<void> {
    return this.decide(moderatorId, id, revision, {
      change: { state: 'rejected', rejectReason: reason },
      action: 'Rejected a deal',
      noticeTitle: 'Your deal was rejected',
      reason,
    });
  }

  private decide(
    moderatorId: string,
    id: string,
    revision: number,
    { change, action, noticeTitle, reason }: Verdict,
  ): Promise<void> {
    return this.database.transaction(async () => {
      const deal = await this.deals.lock({ id });
      if (deal.posterId === moderatorId)
        throw forbidden('Another moderator must review your own deal', 'own_content');
      if (deal.state !== 'pending')
        throw conflict(`This deal was ${deal.state} meanwhile`, 'already_decided');
      if (deal.revision !== revision)
        throw conflict('The poster edited this deal after you opened it. Read the new text first', 'edited');

      await this.deals.save(deal, change);
      await this.notices.send([deal.posterId], {
        key: `deal-decided ${id} ${revision}`,
        kind: 'moderation',
        title: noticeTitle,
        body: reason ? `“${isolated(deal.title)}”: ${reason}` : deal.title,
        path: `/deals/${id}`,
      });
      await this.log.record(moderatorId, { action, subject: deal.title, memberId: deal.posterId, reason });
    });
  }
}
