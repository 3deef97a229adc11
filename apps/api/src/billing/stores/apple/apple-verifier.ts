import type { X509Certificate } from 'node:crypto';
import { productIdSchema } from '@investor-network/contract/billing';
import { z } from 'zod';
import type { Clock } from '../../../common/clock';
import { PurchaseRefused } from '../purchase-refused';
import type { PurchaseClaim, StorePurchase, StoreVerifier } from '../store-verifier';
import { type AppStoreAccess, AppStoreApi, type AppStoreEnvironment } from './app-store-api';
import { openSignedPayload } from './signed-payload';

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  appAccountToken: z.string().toLowerCase().optional(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

const renewalSchema = z.object({ gracePeriodExpiresDate: z.number().optional() });

const notificationSchema = z.object({
  notificationUUID: z.guid(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

const STATUS = { active: 1, gracePeriod: 4, revoked: 5 };

export class AppleVerifier implements StoreVerifier {
  private readonly api: AppStoreApi;

  constructor(
    private readonly access: AppStoreAccess & { roots: X509Certificate[] },
    private readonly clock: Clock,
  ) {
    this.api = new AppStoreApi(access);
  }

  async verify({ storeTransactionId }: PurchaseClaim): Promise<StorePurchase> {
    const checkedAt = this.clock.now();
    const { environment, signedTransactionInfo } = await this.api.findTransaction(storeTransactionId);
    const claimed = await this.openOwnTransaction(signedTransactionInfo, environment);
    const { transaction, state, subscription } =
      claimed.productId === 'listing'
        ? ({
            transaction: claimed,
            state: claimed.revocationDate ? 'refunded' : 'purchased',
            subscription: null,
          } as const)
        : await this.latestPeriod(claimed.originalTransactionId, environment);
    return {
      store: 'apple',
      transactionId: transaction.transactionId,
      productId: transaction.productId,
      state,
      subscription,
      intentId: z.guid().safeParse(transaction.appAccountToken).data ?? null,
      memberId: null,
      isTest: environment === 'Sandbox',
      checkedAt,
    };
  }

  /** Which of our purchases a notification is about, if any. Throws unless the App Store signed it. */
  async readNotification(signedPayload: string): Promise<{ id: string; claim: PurchaseClaim } | null> {
    const { notificationUUID, data } = await this.open(signedPayload, notificationSchema);
    if (!data?.signedTransactionInfo) return null;
    const transaction = await this.open(data.signedTransactionInfo, transactionSchema);
    const productId = this.ourProduct(transaction);
    if (!productId) return null;
    const storeTransactionId =
      productId === 'listing' ? transaction.transactionId : transaction.originalTransactionId;
    return { id: notificationUUID, claim: { store: 'apple', productId, storeTransactionId } };
  }

  private async latestPeriod(id: string, environment: AppStoreEnvironment) {
    const { status, signedTransactionInfo, signedRenewalInfo } = await this.api.subscriptionStatus(
      environment,
      id,
    );
    const transaction = await this.openOwnTransaction(signedTransactionInfo, environment);
    const inGrace = status === STATUS.gracePeriod;
    const end = inGrace
      ? (await this.open(signedRenewalInfo, renewalSchema)).gracePeriodExpiresDate
      : transaction.expiresDate;
    const refunded = status === STATUS.revoked || transaction.revocationDate !== undefined;
    return {
      transaction,
      state: refunded ? 'refunded' : status === STATUS.active || inGrace ? 'purchased' : 'expired',
      subscription: { id, expiresAt: new Date(z.number().parse(end)), replacesId: null },
    } as const;
  }

  private async openOwnTransaction(jws: string, environment: AppStoreEnvironment) {
    const transaction = await this.open(jws, transactionSchema);
    const productId = this.ourProduct(transaction);
    if (!productId || transaction.environment !== environment) throw new PurchaseRefused('mismatch');
    return { ...transaction, productId };
  }

  private ourProduct({ bundleId, productId }: Transaction) {
    return bundleId === this.access.bundleId ? productIdSchema.safeParse(productId).data : undefined;
  }

  private async open<Payload>(jws: string, schema: z.ZodType<Payload>): Promise<Payload> {
    return schema.parse(await openSignedPayload(jws, this.access.roots));
  }
}
