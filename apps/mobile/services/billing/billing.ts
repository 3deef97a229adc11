import type { ProductId, Receipt } from '@investor-network/contract/billing';

export interface StoreProduct {
  id: ProductId;
  /** As the store formats it for the buyer's country, such as "€29.99". */
  price: string;
}

export interface StoreTransaction extends Omit<Receipt, 'projectId'> {
  status: 'purchased' | 'pending';
}

/** Apple's Ask to Buy is pending with no transaction yet. */
export type PurchaseResult = StoreTransaction | { status: 'pending' | 'cancelled' };

/** A store, as one member sees it. docs/purchases.md says what an adapter for a real one must do. */
export interface Billing {
  getProducts(): Promise<StoreProduct[]>;
  /** Rejects, with a message for the buyer, when the payment fails. The store must carry `intentId`, which the server reads back. */
  purchase(productId: ProductId, intentId?: string): Promise<PurchaseResult>;
  /** Subscriptions in force, and purchases that were never finished. */
  restore(): Promise<StoreTransaction[]>;
  /** Reports renewals, late payments and, on subscribing, unfinished purchases. Returns the way to stop. */
  onEntitlementChange(listener: (transaction: StoreTransaction) => void): () => void;
  /** For a store that the device must tell once the server has granted or refused a purchase. */
  finish?(storeTransactionId: string): Promise<void>;
}
