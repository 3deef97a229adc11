import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express from 'express';
import { jwtVerify } from 'jose';
import { serve } from '../../support/loopback';

const PACKAGE = 'test.investor.network';
const ACCOUNT = 'billing@accounts.test';
const VOIDED_PAGE_SIZE = 2;

const refuse = (response, code, reason) =>
  response.status(code).json({ error: { code, errors: [{ reason }] } });

/** A stand-in for Google's token endpoint and the Play Developer API. Tests edit the purchases that it returns. */
export async function startGooglePlay() {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const store = {
    down: false,
    refusesToFinish: false,
    statusForUnknown: 400,
    accessTokens: [],
    products: new Map(),
    subscriptions: new Map(),
    voided: [],
  };

  const app = express();
  const server = await serve(app);
  const tokenUrl = `${server.url}/token`;

  app.use((_request, response, next) => (store.down ? refuse(response, 503, 'backendError') : next()));
  app.post('/token', express.urlencoded(), async ({ body }, response) => {
    const checks = { algorithms: ['RS256'], issuer: ACCOUNT, audience: tokenUrl, maxTokenAge: '1h' };
    const jwt = await jwtVerify(body.assertion, key.publicKey, checks).catch(() => null);
    if (
      body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
      jwt?.payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
    ) {
      return response.status(400).json({ error: 'invalid_grant' });
    }
    store.accessTokens.push(randomUUID());
    response.json({ access_token: store.accessTokens.at(-1), expires_in: 3599, token_type: 'Bearer' });
  });

  const purchases = express.Router();
  app.use(`/androidpublisher/v3/applications/${PACKAGE}/purchases`, purchases);
  purchases.use((request, response, next) => {
    const known = store.accessTokens.includes(request.headers.authorization.slice('Bearer '.length));
    if (!known) return refuse(response, 401, 'authError');
    return request.method === 'POST' && store.refusesToFinish
      ? refuse(response, 503, 'backendError')
      : next();
  });
  for (const [path, held] of [
    ['/products/listing/tokens/:token', store.products],
    ['/subscriptionsv2/tokens/:token', store.subscriptions],
  ]) {
    purchases.get(path, ({ params }, response) =>
      held.has(params.token)
        ? response.json(held.get(params.token))
        : refuse(response, store.statusForUnknown, 'invalid'),
    );
  }
  purchases.post('/products/listing/tokens/:token\\:consume', ({ params }, response) => {
    const product = store.products.get(params.token);
    if (product.purchaseState !== 0 || product.consumptionState)
      return refuse(response, 400, 'invalidPurchaseState');
    Object.assign(product, { consumptionState: 1, acknowledgementState: 1 });
    response.sendStatus(204);
  });
  purchases.post('/subscriptions/:product/tokens/:token\\:acknowledge', ({ params }, response) => {
    store.subscriptions.get(params.token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    response.sendStatus(204);
  });
  purchases.get('/voidedpurchases', ({ query }, response) => {
    const all = store.voided.filter(
      (order) => query.type === '1' || !store.subscriptions.has(order.purchaseToken),
    );
    const start = Number(query.token ?? 0);
    const end = start + VOIDED_PAGE_SIZE;
    const tokenPagination = end < all.length ? { nextPageToken: String(end) } : undefined;
    response.json(all.length ? { voidedPurchases: all.slice(start, end), tokenPagination } : {});
  });

  function sell(held, purchase) {
    // Real tokens run to a few hundred characters.
    const token = `${randomUUID()}.AO-J1O${'x_'.repeat(90)}`;
    held.set(token, purchase);
    return { token, purchase };
  }

  return Object.assign(store, {
    settings: {
      GOOGLE_PLAY_PACKAGE: PACKAGE,
      GOOGLE_PLAY_CLIENT_EMAIL: ACCOUNT,
      GOOGLE_PLAY_PRIVATE_KEY: key.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      GOOGLE_PLAY_API_URL: server.url,
      GOOGLE_PLAY_TOKEN_URL: tokenUrl,
    },
    sellListing: (fields = {}) =>
      sell(store.products, { purchaseState: 0, consumptionState: 0, acknowledgementState: 0, ...fields }),
    sellSubscription: ({ productId = 'premium_monthly', until, ...fields }) =>
      sell(store.subscriptions, {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [
          { productId, expiryTime: until?.toISOString(), latestSuccessfulOrderId: until && 'GPA.1' },
        ],
        ...fields,
      }),
    close: server.close,
  });
}
