import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { ApiError } from '../../common/errors';
import { defineJob } from '../../common/jobs/definitions';
import { Jobs } from '../../common/jobs/jobs';
import { causeOf } from '../../common/operator-error';
import { Settings } from '../../common/settings';
import { MembersService } from '../../members/members.service';
import { AppleVerifier } from './apple/apple-verifier';
import { GoogleVerifier } from './google/google-verifier';
import { PlayApi } from './google/play-api';
import { VoidedOrders } from './google/voided-orders';
import { LocalVerifier } from './local-verifier';
import { PurchaseRefused } from './purchase-refused';
import { readStoreSettings } from './store-settings';
import type { PurchaseClaim, StorePurchase, StoreVerifier } from './store-verifier';
import { Watches } from './watches';

const CONFIRM_DELIVERY = defineJob<PurchaseClaim>('stores.confirm-delivery', 'outbound');

const storeUnavailable = () =>
  new ApiError(503, 'store_unavailable', 'The store cannot confirm this purchase right now. Try again later');

/** The ledger's one way to the stores. */
@Injectable()
export class Stores implements OnModuleInit {
  private readonly logger = new Logger('Stores');
  private readonly testAccounts: string[];
  private readonly local: LocalVerifier | null;
  readonly apple: AppleVerifier | null;
  readonly google: GoogleVerifier | null;

  constructor(
    private readonly settings: Settings,
    private readonly members: MembersService,
    private readonly jobs: Jobs,
    private readonly watches: Watches,
    voided: VoidedOrders,
    clock: Clock,
  ) {
    const { apple, google, testAccounts } = readStoreSettings(settings);
    this.testAccounts = testAccounts;
    this.local = settings.isProduction ? null : new LocalVerifier(clock);
    this.apple = apple && new AppleVerifier(apple, clock);
    this.google = google && new GoogleVerifier(new PlayApi(google), voided, clock);
  }

  onModuleInit(): void {
    this.jobs.handle(CONFIRM_DELIVERY, async (claim) => this.google?.confirmDelivery(claim));
  }

  /** What the store says of a member's receipt. Call it outside any transaction. */
  async verify(claim: PurchaseClaim, member: { id: string }): Promise<StorePurchase> {
    const purchase = await this.lookUp(claim).catch(async (error: unknown) => {
      if (error instanceof ApiError) throw error;
      this.logger.warn(`Could not verify a purchase with ${claim.store}: ${causeOf(error)}`);
      await this.watches.retry({ ...claim, memberId: member.id });
      throw storeUnavailable();
    });
    await this.admit(purchase, member.id);
    return purchase;
  }

  /** Call it in the transaction that records a purchase, so that Google hears of a delivery only once it commits. */
  async recorded(purchase: StorePurchase, memberId: string): Promise<void> {
    const { store, productId, transactionId, state, awaitsDelivery } = purchase;
    if (store === 'local' || store === 'operator') return;
    await this.watches.follow(purchase, memberId);
    if (state === 'purchased' && awaitsDelivery) {
      await this.jobs.enqueue(CONFIRM_DELIVERY, { store, productId, storeTransactionId: transactionId });
    }
  }

  async lookUp(claim: PurchaseClaim): Promise<StorePurchase> {
    const verifier: StoreVerifier | null = this[claim.store];
    if (!verifier) throw claim.store === 'local' ? new PurchaseRefused('local') : storeUnavailable();
    const purchase = await verifier.verify(claim);
    // The two plans are not told apart, since a subscription can have changed plan since the receipt.
    if ((purchase.productId === 'listing') !== (claim.productId === 'listing'))
      throw new PurchaseRefused('mismatch');
    return purchase;
  }

  /** Test purchases cost nothing, so production gives their goods only to listed accounts. */
  async admit({ isTest, state }: StorePurchase, memberId: string): Promise<void> {
    if (!isTest || !this.settings.isProduction || (state !== 'purchased' && state !== 'pending')) return;
    const { email, emailConfirmedAt } = await this.members.get(memberId);
    if (!emailConfirmedAt || !this.testAccounts.includes(email)) throw new PurchaseRefused('test');
  }
}
