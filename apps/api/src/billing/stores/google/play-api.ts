import type { KeyObject } from 'node:crypto';
import type { AxiosRequestConfig } from 'axios';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { PurchaseRefused } from '../purchase-refused';
import { bodyOf, storeHttp } from '../store-http';

export interface PlayAccess {
  packageName: string;
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
  apiUrl: string;
}

const buyerShape = {
  obfuscatedExternalAccountId: z.string().optional(),
  obfuscatedExternalProfileId: z.string().optional(),
};

const productSchema = z.object({
  ...buyerShape,
  purchaseState: z.literal([0, 1, 2]),
  consumptionState: z.int().optional(),
  purchaseType: z.int().optional(),
});

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object(buyerShape).optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      latestSuccessfulOrderId: z.string().optional(),
    }),
  ),
});

const voidedPageSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), orderId: z.string().default('') }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** A token that is malformed, of another product or app, unknown, or long expired. */
const NO_SUCH_PURCHASE = [400, 404, 410];
const RENEW_TOKEN_EARLY_SECONDS = 300;

const tokenPath = (token: string) => `tokens/${encodeURIComponent(token)}`;

/** The purchases part of the Google Play Developer API. */
export class PlayApi {
  private accessToken: { value: string; goodUntil: number } | null = null;

  constructor(private readonly access: PlayAccess) {}

  product(productId: string, token: string) {
    return this.lookUp(`products/${productId}/${tokenPath(token)}`, productSchema);
  }

  subscription(token: string) {
    return this.lookUp(`subscriptionsv2/${tokenPath(token)}`, subscriptionSchema);
  }

  consume(productId: string, token: string) {
    return this.post(`products/${productId}/${tokenPath(token)}:consume`);
  }

  acknowledge(productId: string, token: string) {
    return this.post(`subscriptions/${productId}/${tokenPath(token)}:acknowledge`, {});
  }

  /** Orders refunded or charged back in the last 30 days, a page at a time. */
  async *voidedOrders() {
    let token: string | undefined;
    do {
      // Type 1 adds subscriptions.
      const page = bodyOf(
        await this.send({ url: 'voidedpurchases', params: { type: 1, token } }),
        voidedPageSchema,
      );
      yield page.voidedPurchases;
      token = page.tokenPagination?.nextPageToken;
    } while (token);
  }

  private async lookUp<Body>(url: string, schema: z.ZodType<Body>): Promise<Body> {
    const reply = await this.send({ url });
    if (NO_SUCH_PURCHASE.includes(reply.status)) throw new PurchaseRefused('unknown');
    return bodyOf(reply, schema);
  }

  private async post(url: string, data?: object): Promise<void> {
    bodyOf(await this.send({ method: 'POST', url, data }), z.unknown());
  }

  private async send(request: AxiosRequestConfig) {
    const { apiUrl, packageName } = this.access;
    const reply = await storeHttp.request<unknown>({
      ...request,
      baseURL: new URL(`/androidpublisher/v3/applications/${packageName}/purchases`, apiUrl).href,
      headers: { Authorization: `Bearer ${await this.bearerToken()}` },
    });
    if (reply.status === 401) this.accessToken = null;
    return reply;
  }

  private async bearerToken(): Promise<string> {
    if (this.accessToken && Date.now() < this.accessToken.goodUntil) return this.accessToken.value;
    const { clientEmail, privateKey, tokenUrl } = this.access;
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(privateKey);
    const form = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const { access_token: value, expires_in: seconds } = bodyOf(
      await storeHttp.post(tokenUrl, form),
      accessTokenSchema,
    );
    this.accessToken = { value, goodUntil: Date.now() + (seconds - RENEW_TOKEN_EARLY_SECONDS) * 1000 };
    return value;
  }
}
