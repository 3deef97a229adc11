import { formatAmount } from '@investor-network/contract/money';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { Reportables } from '../reports/reportables';
import { DealReader } from './deal-reader';
import { DealRecords } from './deal-records';
import { DealRecord } from './deal.entity';

/** Deals' part in reports and in a member's download. Foreign keys delete them with the account. */
@Injectable()
export class DealRegistrations implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly reader: DealReader,
    private readonly records: DealRecords,
    private readonly reportables: Reportables,
    private readonly accountData: AccountData,
  ) {}

  onModuleInit(): void {
    this.reportables.register('deal', {
      describe: async (id) => {
        const deal = await this.database.manager.findOneBy(DealRecord, { id });
        if (!deal) return undefined;
        const { posterId, title, description, askAmount, currency, verifiedAt } = deal;
        const text =
          askAmount === null ? description : `${description}\n\nAsking ${formatAmount(askAmount, currency)}`;
        return { ownerId: posterId, title, text, path: `/deals/${id}`, isHidden: !verifiedAt };
      },
      remove: async (id, rejectReason) => {
        const deal = await this.records.lock({ id });
        await this.records.save(deal, {
          state: deal.state === 'closed' ? 'closed' : 'rejected',
          rejectReason,
        });
      },
    });
    this.accountData.register({ name: 'deals', download: (memberId) => this.reader.allOf(memberId) });
  }
}
