import type { ProductId, PurchaseSource, Receipt } from '@investor-network/contract/billing';

/** What the app says it bought. Nothing in it is believed until the store confirms it. */
export type PurchaseClaim = Pick<Receipt, 'store' | 'productId' | 'storeTransactionId'>;

type StorePurchaseState = 'purchased' | 'pending' | 'cancelled' | 'refunded' | 'expired';

/** What a store says of a purchase now. It is a state, not an event: applying it twice changes nothing. */
export interface StorePurchase {
  store: PurchaseSource;
  /** The store's own id. For a subscription it names the latest period, so it may differ from the claim's. */
  transactionId: string;
  productId: ProductId;
  /** `cancelled`: a pending payment fell through. `expired`: a subscription lapsed. */
  state: StorePurchaseState;
  /** Null for a listing. */
  subscription: {
    /** The same through every renewal. */
    id: string;
    /** When access ends, grace period included. Null until the first payment clears. */
    expiresAt: Date | null;
    /** An earlier subscription of this store that this one takes over, and that must stop counting. */
    replacesId: string | null;
  } | null;
  /** The intent that the app gave the store, if it gave one. */
  intentId: string | null;
  /** The member that the app gave the store. Only Google keeps one. */
  memberId: string | null;
  /** Nobody paid: a sandbox, licence-tester or local purchase. */
  isTest: boolean;
  /** The store will refund it unless it is told that the goods were delivered. */
  awaitsDelivery?: boolean;
  /** When the store was asked. Of two answers about one purchase, the later wins. */
  checkedAt: Date;
}

export interface StoreVerifier {
  /** Asks the store over the network, so call it outside any database transaction. */
  verify(claim: PurchaseClaim): Promise<StorePurchase>;
}
