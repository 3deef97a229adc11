import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { PurchaseRefused } from '../purchase-refused';
import { bodyOf, storeHttp } from '../store-http';

export interface AppStoreAccess {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  urls: Record<AppStoreEnvironment, string>;
}

export type AppStoreEnvironment = 'Production' | 'Sandbox';

/** InvalidTransactionIdError and TransactionIdNotFoundError. Apple's other 404s ask for a retry. */
const noSuchTransactionSchema = z.object({ errorCode: z.literal([4000006, 4040010]) });
const transactionReplySchema = z.object({ signedTransactionInfo: z.string() });
const statusesReplySchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.int(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

/** The App Store Server API. What it returns is still signed. */
export class AppStoreApi {
  constructor(private readonly access: AppStoreAccess) {}

  /** Looks in production, then in the sandbox, where App Review and TestFlight buy. */
  async findTransaction(
    id: string,
  ): Promise<{ environment: AppStoreEnvironment; signedTransactionInfo: string }> {
    if (!/^\d+$/.test(id)) throw new PurchaseRefused('unknown');
    const path = `transactions/${id}`;
    const production = await this.get('Production', path);
    const unknown = noSuchTransactionSchema.safeParse(production.data).success;
    // Production answers 401 to everything until the app's first release.
    if (unknown || production.status === 401) {
      const sandbox = await this.get('Sandbox', path);
      if (!noSuchTransactionSchema.safeParse(sandbox.data).success) {
        return { environment: 'Sandbox', ...bodyOf(sandbox, transactionReplySchema) };
      }
      if (unknown) throw new PurchaseRefused('unknown');
    }
    return { environment: 'Production', ...bodyOf(production, transactionReplySchema) };
  }

  async subscriptionStatus(environment: AppStoreEnvironment, originalId: string) {
    const reply = await this.get(environment, `subscriptions/${encodeURIComponent(originalId)}`);
    const status = bodyOf(reply, statusesReplySchema)
      .data.flatMap((group) => group.lastTransactions)
      .find((candidate) => candidate.originalTransactionId === originalId);
    if (!status) throw new Error('The App Store has no status for this subscription yet.');
    return status;
  }

  private async get(environment: AppStoreEnvironment, path: string) {
    const { bundleId, issuerId, keyId, privateKey, urls } = this.access;
    const token = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    return storeHttp.get<unknown>(`/inApps/v1/${path}`, {
      baseURL: urls[environment],
      headers: { Authorization: `Bearer ${token}` },
    });
  }
}
