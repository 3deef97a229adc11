import { Injectable } from '@nestjs/common';
import { Clock, DAY, HOUR, MINUTE } from '../../common/clock';
import { Database } from '../../database/database';
import type { PurchaseClaim, StorePurchase } from './store-verifier';

/** A purchase to ask its store about, with the member who sent it if one did. */
export interface Watch extends PurchaseClaim {
  memberId: string | null;
}

const SOON = 10 * MINUTE;
const NOW_AND_THEN = 6 * HOUR;
/** Outlasts the longest pause or billing retry, after which a lapsed subscription can come back. */
const PATIENCE = 120 * DAY;
const UNCONFIRMED_PER_MEMBER = 20;
const DUE_PER_RUN = 1000;

const COLUMNS = `store, store_transaction_id AS "storeTransactionId", product_id AS "productId", member_id AS "memberId"`;
const BY_ID = 'store = $1 AND store_transaction_id = $2';

/** How long until the store may have news that it does not send us. Null for never. */
function waitAfter({ state, subscription, awaitsDelivery }: StorePurchase, now: Date): number | null {
  if (state === 'pending' || (state === 'purchased' && awaitsDelivery)) return SOON;
  if (!subscription?.expiresAt) return null;
  if (state !== 'purchased') return NOW_AND_THEN;
  const left = subscription.expiresAt.getTime() - now.getTime();
  return left > 0 ? Math.min(left, DAY) : SOON;
}

/** When to ask the stores again about each purchase. */
@Injectable()
export class Watches {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async follow(purchase: StorePurchase, memberId: string): Promise<void> {
    const { store, subscription, transactionId, productId } = purchase;
    const now = this.clock.now();
    const wait = waitAfter(purchase, now);
    await this.database.rows(
      `INSERT INTO store_watches VALUES ($1, $2, $3, $4, true, $5, $6)
       ON CONFLICT (store, store_transaction_id) DO UPDATE
       SET product_id = $3, member_id = $4, is_confirmed = true, ask_at = $5, give_up_at = $6`,
      [
        store,
        subscription?.id ?? transactionId,
        productId,
        memberId,
        wait === null ? null : this.clock.fromNow(wait),
        new Date((subscription?.expiresAt ?? now).getTime() + PATIENCE),
      ],
    );
  }

  /** For a purchase about which the store did not answer. */
  async retry({ store, storeTransactionId, productId, memberId }: Watch): Promise<void> {
    await this.database.rows(
      `INSERT INTO store_watches AS w SELECT $1, $2, $3, $4, false, $5, $6
       WHERE (SELECT count(*) FROM store_watches WHERE member_id = $4 AND NOT is_confirmed) < $7
       ON CONFLICT (store, store_transaction_id) DO UPDATE
       SET ask_at = least(w.ask_at, $5), give_up_at = CASE WHEN w.ask_at IS NULL THEN $6 ELSE w.give_up_at END`,
      [
        store,
        storeTransactionId,
        productId,
        memberId,
        this.clock.fromNow(SOON),
        this.clock.fromNow(PATIENCE),
        UNCONFIRMED_PER_MEMBER,
      ],
    );
  }

  /** Ends the watch, unless the store once confirmed the purchase: a wrong setting must not lose its renewals. */
  async relax({ store, storeTransactionId }: PurchaseClaim): Promise<void> {
    await this.dropUnconfirmed({ store, storeTransactionId });
    await this.database.rows(`UPDATE store_watches SET ask_at = $3 WHERE ${BY_ID}`, [
      store,
      storeTransactionId,
      this.clock.fromNow(NOW_AND_THEN),
    ]);
  }

  async dropUnconfirmed({ store, storeTransactionId }: Omit<PurchaseClaim, 'productId'>): Promise<void> {
    await this.database.rows(`DELETE FROM store_watches WHERE ${BY_ID} AND NOT is_confirmed`, [
      store,
      storeTransactionId,
    ]);
  }

  /** Each comes due again soon, unless the answer sets another time. */
  async takeDue(): Promise<Watch[]> {
    const now = this.clock.now();
    await this.database.rows(
      'UPDATE store_watches SET ask_at = NULL WHERE ask_at <= $1 AND give_up_at <= $1',
      [now],
    );
    return this.database.rows<Watch>(
      `UPDATE store_watches SET ask_at = $2 WHERE (store, store_transaction_id) IN (
         SELECT store, store_transaction_id FROM store_watches WHERE ask_at <= $1 ORDER BY ask_at LIMIT $3
       ) RETURNING ${COLUMNS}`,
      [now, this.clock.fromNow(SOON), DUE_PER_RUN],
    );
  }

  ofGoogleTokens(tokens: string[]): Promise<Watch[]> {
    return this.database.rows<Watch>(
      `SELECT ${COLUMNS} FROM store_watches WHERE store = 'google' AND store_transaction_id = ANY($1)`,
      [tokens],
    );
  }
}
