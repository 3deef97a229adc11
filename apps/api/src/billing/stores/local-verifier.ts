import type { PurchaseClaim, StorePurchase, StoreVerifier } from './store-verifier';

const DAY_MS = 86_400_000;
const PERIOD_DAYS = { premium_monthly: 30, premium_yearly: 365 };

/** Grants every purchase, except that an id beginning `pending-` waits. */
export class LocalVerifier implements StoreVerifier {
  constructor(private readonly clock: { now(): Date }) {}

  verify({ productId, storeTransactionId: id }: PurchaseClaim): Promise<StorePurchase> {
    const now = this.clock.now();
    return Promise.resolve({
      store: 'local',
      transactionId: id,
      productId,
      state: id.startsWith('pending-') ? 'pending' : 'purchased',
      subscription:
        productId === 'listing'
          ? null
          : { id, expiresAt: new Date(now.getTime() + PERIOD_DAYS[productId] * DAY_MS), replacesId: null },
      intentId: null,
      memberId: null,
      isTest: true,
      checkedAt: now,
    });
  }
}
