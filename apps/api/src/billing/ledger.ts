import type { PurchaseSource, PurchaseStatus } from '@investor-network/contract/billing';
import { idSchema } from '@investor-network/contract/fields';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { conflict } from '../common/errors';
import { Database } from '../database/database';
import { memberRowsSql } from '../members/member-sql';
import { MembersService } from '../members/members.service';
import { ListingPayments } from './listing-payments';
import { Premium } from './premium';
import { LedgerEntry } from './purchase.entity';
import type { PurchaseClaim, StorePurchase } from './stores/store-verifier';
import { Stores } from './stores/stores';

const ledgerIdOf = (fact: StorePurchase) => fact.subscription?.id ?? fact.transactionId;

function statusAfter({ state, store, productId }: StorePurchase, known: LedgerEntry | null): PurchaseStatus {
  const status = state === 'purchased' || state === 'expired' ? 'granted' : state;
  if (productId !== 'listing' || !known) return status;
  // Google never reverses a refund, and may go on calling a refunded purchase bought.
  if (store === 'google' && known.status === 'refunded') return 'refunded';
  if (!known.grantedAt) return status;
  return status === 'pending' ? known.status : status === 'cancelled' ? 'refunded' : status;
}

function premiumUntilOf({ state, subscription, checkedAt }: StorePurchase): Date | null {
  const end = subscription?.expiresAt ?? null;
  return state === 'expired' && end && end > checkedAt ? checkedAt : end;
}

/** An entry as its store would describe it in a new state. */
export function factOf(
  entry: Pick<LedgerEntry, 'store' | 'storeTransactionId' | 'productId' | 'premiumUntil'>,
  change: Pick<StorePurchase, 'state' | 'checkedAt'>,
): StorePurchase {
  const { store, storeTransactionId: id, productId, premiumUntil: expiresAt } = entry;
  const subscription = productId === 'listing' ? null : { id, expiresAt, replacesId: null };
  return {
    store,
    transactionId: id,
    productId,
    subscription,
    intentId: null,
    memberId: null,
    isTest: false,
    ...change,
  };
}

/** The one way in for what stores say, whether it comes by receipt, notification or polling. */
@Injectable()
export class Ledger {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly listingPayments: ListingPayments,
    private readonly premium: Premium,
    private readonly stores: Stores,
    private readonly clock: Clock,
  ) {}

  /** Whose purchase this is, as far as the store and the ledger tell. */
  async ownerOf(fact: StorePurchase): Promise<string | null> {
    const known = await this.find(fact.store, ledgerIdOf(fact));
    // A subscription keeps its id when the same store account subscribes again from another of our accounts.
    if (known && !fact.subscription) return known.memberId;
    const owner = (await this.namedBy(fact))?.memberId ?? known?.memberId;
    return owner ?? (await this.replacedBy(fact))?.memberId ?? null;
  }

  /**
   * Records the fact and everything that follows from it in one transaction, and gives the entry's id.
   * A fact that is no later than the recorded one changes nothing.
   */
  apply(fact: StorePurchase, memberId: string, claimedProjectId?: string | null): Promise<string> {
    return this.database.lock(`purchase ${fact.store} ${ledgerIdOf(fact)}`, async () => {
      const known = await this.find(fact.store, ledgerIdOf(fact));
      const owner = await this.ownerOf(fact);
      const isStale = known !== null && fact.checkedAt <= known.checkedAt;
      if (owner ? owner !== memberId || (isStale && known.memberId !== memberId) : known)
        throw conflict('This purchase belongs to another account', 'purchase_claimed');
      if (known && (known.productId === 'listing') !== (fact.productId === 'listing'))
        throw conflict('This transaction was for another product', 'purchase_claimed');
      if (isStale) return known.id;

      const holders = [memberId, known?.memberId, (await this.replacedBy(fact))?.memberId];
      const affected = [...new Set(holders)].filter((id) => typeof id === 'string').sort();
      for (const id of affected) await this.members.get(id, { lock: true });

      const entry = await this.record(fact, memberId, known);
      if (fact.productId !== 'listing') for (const id of affected) await this.premium.recompute(id);
      else if (entry.status !== known?.status) {
        const projectId = known
          ? known.projectId
          : ((await this.namedBy(fact))?.projectId ?? claimedProjectId);
        await this.listingPayments.follow({
          ...entry,
          store: fact.store,
          memberId,
          projectId,
          wasGranted: Boolean(known?.grantedAt),
        });
      }
      await this.stores.recorded(fact, memberId);
      return entry.id;
    });
  }

  /** For a payment that its store no longer knows. Left pending, it would block paying again for good. */
  async cancelIfPending({ store, storeTransactionId }: PurchaseClaim): Promise<void> {
    const known = await this.find(store, storeTransactionId);
    if (known?.status !== 'pending' || !known.memberId) return;
    // Dated just after the store's last answer, so that any later answer wins.
    const checkedAt = new Date(known.checkedAt.getTime() + 1);
    await this.apply(factOf(known, { state: 'cancelled', checkedAt }), known.memberId);
  }

  private record(fact: StorePurchase, memberId: string, known: LedgerEntry | null) {
    const now = this.clock.now();
    const status = statusAfter(fact, known);
    return this.database.manager.save(LedgerEntry, {
      ...(known
        ? { id: known.id }
        : { store: fact.store, storeTransactionId: ledgerIdOf(fact), createdAt: now }),
      memberId,
      status,
      productId: fact.productId,
      premiumUntil: premiumUntilOf(fact),
      replacesId: fact.subscription?.replacesId ?? known?.replacesId,
      grantedAt: known?.grantedAt ?? (status === 'granted' ? now : null),
      checkedAt: fact.checkedAt,
    });
  }

  private find(store: PurchaseSource, storeTransactionId: string): Promise<LedgerEntry | null> {
    return this.database.manager.findOneBy(LedgerEntry, { store, storeTransactionId });
  }

  private async replacedBy({ store, subscription }: StorePurchase): Promise<LedgerEntry | null> {
    return subscription?.replacesId ? this.find(store, subscription.replacesId) : null;
  }

  /** The member and project that the app gave the store at the time of buying. */
  private namedBy({ intentId, memberId }: StorePurchase) {
    return this.database.first<{ memberId: string; projectId: string | null }>(
      `SELECT member_id AS "memberId", project_id AS "projectId" FROM purchase_intents WHERE id = $1
       UNION ALL SELECT id, NULL FROM ${memberRowsSql} m WHERE id = $2`,
      [intentId, memberId].map((id) => idSchema.safeParse(id).data),
    );
  }
}
