import { productIdSchema } from '@investor-network/contract/billing';
import { z } from 'zod';
import type { Clock } from '../../../common/clock';
import { PurchaseRefused } from '../purchase-refused';
import type { PurchaseClaim, StorePurchase, StoreVerifier } from '../store-verifier';
import type { PlayApi } from './play-api';
import type { VoidedOrders } from './voided-orders';

const LISTING_STATES = ['purchased', 'cancelled', 'pending'] as const;
const LICENCE_TEST = 0;

const SUBSCRIPTION_STATES: Record<string, StorePurchase['state']> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_ACTIVE: 'purchased',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'purchased',
  // Renewal is off, and the paid period runs on.
  SUBSCRIPTION_STATE_CANCELED: 'purchased',
  SUBSCRIPTION_STATE_ON_HOLD: 'expired',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};

const ourId = (value: string | undefined) => z.guid().safeParse(value).data ?? null;

export class GoogleVerifier implements StoreVerifier {
  constructor(
    readonly api: PlayApi,
    private readonly voided: VoidedOrders,
    private readonly clock: Clock,
  ) {}

  async verify({ productId, storeTransactionId: token }: PurchaseClaim): Promise<StorePurchase> {
    const checkedAt = this.clock.now();
    const { buyer, ...purchase } = await (productId === 'listing'
      ? this.listing(token)
      : this.subscription(token));
    return {
      ...purchase,
      store: 'google',
      transactionId: token,
      intentId: ourId(buyer?.obfuscatedExternalProfileId),
      memberId: ourId(buyer?.obfuscatedExternalAccountId),
      checkedAt,
    };
  }

  /** Asks first, because Google refuses to consume twice. */
  async confirmDelivery(claim: PurchaseClaim): Promise<void> {
    const { state, awaitsDelivery, productId, transactionId: token } = await this.verify(claim);
    if (state !== 'purchased' || !awaitsDelivery) return;
    await (productId === 'listing'
      ? this.api.consume(productId, token)
      : this.api.acknowledge(productId, token));
  }

  private async listing(token: string) {
    const listing = { productId: 'listing', subscription: null } as const;
    // The look-up can go on saying "purchased" after a refund, or forget the token.
    if (await this.voided.has(token))
      return { ...listing, state: 'refunded', isTest: false, buyer: null } as const;
    const product = await this.api.product(listing.productId, token);
    return {
      ...listing,
      state: LISTING_STATES[product.purchaseState],
      isTest: product.purchaseType === LICENCE_TEST,
      awaitsDelivery: !product.consumptionState,
      buyer: product,
    };
  }

  private async subscription(token: string) {
    const purchase = await this.api.subscription(token);
    // A deferred change of plan lists both plans; the one in force is the one with the later end.
    const [plan] = purchase.lineItems.toSorted(
      (a, b) => Number(b.expiryTime ?? 0) - Number(a.expiryTime ?? 0),
    );
    const productId = productIdSchema.safeParse(plan?.productId).data;
    if (!plan || !productId) throw new PurchaseRefused('mismatch');

    const state = SUBSCRIPTION_STATES[purchase.subscriptionState];
    if (!state) throw new Error(`Google Play reports an unknown state, ${purchase.subscriptionState}.`);
    const wasPaid = state === 'purchased' || state === 'expired';
    // Renewals share the token, so only a refund of the latest order ends the subscription.
    const refunded =
      plan.latestSuccessfulOrderId && (await this.voided.has(token, plan.latestSuccessfulOrderId));
    return {
      productId,
      state: refunded ? ('refunded' as const) : state,
      subscription: {
        id: token,
        expiresAt: wasPaid ? z.date().parse(plan.expiryTime) : null,
        // An upgrade that is not paid for yet leaves the earlier subscription in force.
        replacesId: (wasPaid && purchase.linkedPurchaseToken) || null,
      },
      isTest: purchase.testPurchase !== undefined,
      awaitsDelivery: purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      buyer: purchase.externalAccountIdentifiers,
    };
  }
}
