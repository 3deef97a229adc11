import { PREMIUM_DAYS } from '@investor-network/contract/billing';
import { DAY, type Clock } from '../../common/clock';
import type { PurchaseClaim, StorePurchase, StoreVerifier } from './store-verifier';

/** Grants every purchase, except that an id beginning `pending-` waits. */
export class LocalVerifier implements StoreVerifier {
  constructor(private readonly clock: Clock) {}

  verify({ productId, storeTransactionId: id }: PurchaseClaim): Promise<StorePurchase> {
    return Promise.resolve({
      store: 'local',
      transactionId: id,
      productId,
      state: id.startsWith('pending-') ? 'pending' : 'purchased',
      subscription:
        productId === 'listing'
          ? null
          : { id, expiresAt: this.clock.fromNow(PREMIUM_DAYS[productId] * DAY), replacesId: null },
      intentId: null,
      memberId: null,
      isTest: true,
      checkedAt: this.clock.now(),
    });
  }
}
