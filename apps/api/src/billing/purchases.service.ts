import type { Intent, NewIntent, Purchase, Receipt, Settlement } from '@investor-network/contract/billing';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { invalid, notFound } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { positionOf, toPage } from '../common/paging';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { ProjectRecords } from '../projects/project-records';
import { Ledger } from './ledger';
import { ListingPayments } from './listing-payments';
import { Premium } from './premium';
import { LedgerEntry } from './purchase.entity';
import { Stores } from './stores/stores';

type Row = Omit<Purchase, 'premiumUntil' | 'createdAt'> & { premiumUntil: Date | null; createdAt: Date };

const OF_MEMBER = `
  SELECT id, store, product_id AS "productId", store_transaction_id AS "storeTransactionId", status, kind,
    project_id AS "projectId", premium_until AS "premiumUntil", created_at AS "createdAt",
    EXISTS (SELECT FROM listing_credits credit WHERE credit.id = purchases.id AND credit.member_id = $1) AS "isCredit"
  FROM purchases WHERE member_id = $1`;

/** Longer than a store is asked about a payment. After that, the ledger's entry knows the buyer. */
const INTENT_LIFE = 180 * DAY;

const SETTLED_STATES = {
  paid: 'purchased',
  cancelled: 'cancelled',
  refunded: 'refunded',
  lapsed: 'expired',
} as const;

const asPurchase = (row: Row): Purchase => ({
  ...row,
  premiumUntil: row.premiumUntil?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});

@Injectable()
export class PurchasesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly ledger: Ledger,
    private readonly stores: Stores,
    private readonly listingPayments: ListingPayments,
    private readonly premium: Premium,
    private readonly jobs: Jobs,
    private readonly projects: ProjectRecords,
    private readonly accountData: AccountData,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'purchases',
      download: (memberId) => this.database.rows(OF_MEMBER, [memberId]),
    });
    this.jobs.schedule('purchases.prune-intents', '52 3 * * *', () =>
      this.database.rows('DELETE FROM purchase_intents WHERE created_at < $1', [
        this.clock.fromNow(-INTENT_LIFE),
      ]),
    );
  }

  intend(memberId: string, { productId, projectId, revision }: NewIntent): Promise<Intent> {
    if (projectId && productId !== 'listing')
      throw invalid('Only a listing is bought for a project', 'projectId');
    return this.projects.withOwnerLock(memberId, async () => {
      if (projectId)
        await this.listingPayments.approve(await this.projects.own(memberId, projectId), revision);
      if (productId !== 'listing') await this.premium.checkPayable(memberId);
      return this.database.one<Intent>(
        'INSERT INTO purchase_intents (member_id, product_id, project_id, created_at) VALUES ($1, $2, $3, $4) RETURNING id',
        [memberId, productId, projectId, this.clock.now()],
      );
    });
  }

  async receive(memberId: string, { projectId, ...claim }: Receipt): Promise<Purchase> {
    const fact = await this.stores.verify(claim, { id: memberId });
    // The local store has no memory, so its word on a receipt must never override the ledger's.
    const checkedAt = fact.store === 'local' ? new Date(0) : fact.checkedAt;
    return this.get(memberId, await this.ledger.apply({ ...fact, checkedAt }, memberId, projectId));
  }

  /** Production has no local purchases, so there is nothing here for it to find. */
  async settleLocal(memberId: string, id: string, { outcome }: Settlement): Promise<Purchase> {
    const entry = await this.database.manager.findOneBy(LedgerEntry, { id, memberId, store: 'local' });
    if (!entry) throw notFound('local purchase');
    if (outcome === 'lapsed' && entry.productId === 'listing')
      throw invalid('Only a subscription can lapse', 'outcome');
    const fact = await this.stores.verify({ ...entry, store: 'local' }, { id: memberId });
    await this.ledger.apply({ ...fact, state: SETTLED_STATES[outcome] }, memberId);
    return this.get(memberId, id);
  }

  async list(memberId: string, { cursor, limit }: PageQuery): Promise<Page<Purchase>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<Row>(
      `${OF_MEMBER} AND (created_at, id) < ($2, $3) ORDER BY created_at DESC, id DESC LIMIT $4`,
      [memberId, before.at, before.id, limit + 1],
    );
    return toPage(rows, limit, ({ createdAt, id }) => ({ at: createdAt, id }), asPurchase);
  }

  private async get(memberId: string, id: string): Promise<Purchase> {
    return asPurchase(await this.database.one<Row>(`${OF_MEMBER} AND id = $2`, [memberId, id]));
  }
}
