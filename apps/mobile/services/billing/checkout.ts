import { differenceInDays } from 'date-fns/differenceInDays';
import {
  purchaseRoutes,
  type NewIntent,
  type Purchase,
  type Receipt,
} from '@investor-network/contract/billing';
import { call } from '../api';
import { ApiError, messageOf } from '../api-error';
import { signedInMemberId } from '../session';
import type { Billing, PurchaseResult, StoreTransaction } from './billing';
import { storedList } from './stored-list';

export type Outcome =
  /** The server has it, and `purchase.status` says how it stands. */
  | { kind: 'recorded'; purchase: Purchase }
  /** `refused` by the server, or `failed` at the store, each in its own words. */
  | { kind: 'refused' | 'failed'; message: string }
  /** `unsent`: paid, and kept on the device. `awaitingApproval`: the store has no transaction yet. */
  | { kind: 'unsent' | 'awaitingApproval' | 'cancelled' };

export const isGranted = (outcome?: Outcome) =>
  outcome?.kind === 'recorded' && outcome.purchase.status === 'granted';

interface KeptReceipt extends Receipt {
  refusedAt?: number;
}

const REFUSALS = [400, 403, 409, 422];
/** A refusal can come from a wrong server setting, so the receipt gets this long for it to be put right. */
const DAYS_TO_KEEP_REFUSED = 30;

/** Either plan is the same order: nobody wants both. */
const keyOf = ({ productId, projectId }: NewIntent) =>
  productId === 'listing' ? `listing ${projectId}` : 'premium';

export const isSameOrder = (one: NewIntent, other: NewIntent) => keyOf(one) === keyOf(other);

/** Carries one member's payments from the store to the server, and keeps each until the server has it. */
export class Checkout {
  private readonly kept;
  private readonly running = new Map<string, Promise<Outcome>>();

  constructor(
    private readonly memberId: string,
    readonly billing: Billing,
  ) {
    this.kept = storedList<KeptReceipt>(memberId, 'unsent receipts');
  }

  /**
   * Throws, before any payment, when the server refuses the order or cannot be reached.
   * A second call for an order that is under way joins the first, so a double click pays once.
   */
  buy(order: NewIntent): Promise<Outcome> {
    const key = keyOf(order);
    const outcome = this.running.get(key) ?? this.pay(order).finally(() => this.running.delete(key));
    this.running.set(key, outcome);
    return outcome;
  }

  async receive({ status, ...transaction }: StoreTransaction, projectId?: string | null): Promise<Outcome> {
    const known = (await this.kept.read()).find(
      (each) => each.storeTransactionId === transaction.storeTransactionId,
    );
    const receipt = { projectId, ...known, ...transaction };
    // A full disk must not stop the payment from reaching the server.
    await this.kept.put(receipt).catch(() => {});
    return this.send(receipt);
  }

  async unsent(): Promise<Receipt[]> {
    return (await this.kept.read()).filter(({ refusedAt }) => !refusedAt);
  }

  async sendKept(): Promise<Outcome[]> {
    return Promise.all((await this.kept.read()).map((receipt) => this.send(receipt)));
  }

  async restore(): Promise<Outcome[]> {
    const outcomes = await this.sendKept();
    for (const transaction of await this.billing.restore()) outcomes.push(await this.receive(transaction));
    return outcomes;
  }

  private async pay(order: NewIntent): Promise<Outcome> {
    const alreadyPaid = (await this.unsent()).find((receipt) => isSameOrder(receipt, order));
    if (alreadyPaid) return this.send(alreadyPaid);

    const intent = await call(purchaseRoutes.intend, { body: order });
    let result: PurchaseResult;
    try {
      result = await this.billing.purchase(order.productId, intent.id);
    } catch (error) {
      return { kind: 'failed', message: error instanceof Error ? error.message : String(error) };
    }
    if ('storeTransactionId' in result) return this.receive(result, order.projectId);
    return { kind: result.status === 'pending' ? 'awaitingApproval' : 'cancelled' };
  }

  private async send({ refusedAt, ...receipt }: KeptReceipt): Promise<Outcome> {
    if (signedInMemberId.get() !== this.memberId) return { kind: 'unsent' };
    const id = receipt.storeTransactionId;
    let purchase: Purchase;
    try {
      purchase = await call(purchaseRoutes.receive, { body: receipt });
    } catch (error) {
      if (!(error instanceof ApiError && REFUSALS.includes(error.status))) return { kind: 'unsent' };
      if (!refusedAt) await this.kept.put({ ...receipt, refusedAt: Date.now() });
      else if (differenceInDays(Date.now(), refusedAt) >= DAYS_TO_KEEP_REFUSED) await this.kept.remove(id);
      // Unfinished, it would block buying the product again. The kept receipt goes on trying without the store.
      await this.billing.finish?.(id).catch(() => {});
      return { kind: 'refused', message: messageOf(error) };
    }
    // Should either fail, the purchase is only sent once more, which changes nothing.
    await Promise.allSettled([
      this.kept.remove(id),
      purchase.status !== 'pending' && this.billing.finish?.(id),
    ]);
    return { kind: 'recorded', purchase };
  }
}
