import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express from 'express';
import { jwtVerify } from 'jose';
import { makeRoot, makeSigner } from './certificates';
import { serve } from '../../support/loopback';

const BUNDLE_ID = 'test.investor.network';

/** A stand-in for the App Store Server API, production and sandbox. Tests edit the transactions that it returns. */
export async function startAppStore() {
  const root = makeRoot();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const transactions = [];
  const store = { root, sign: makeSigner(root), down: false, released: true, lookUps: 0 };

  const signTransaction = ({ host: _host, status: _status, graceUntil: _grace, ...fields }) =>
    store.sign(fields);

  function host(environment) {
    const app = express();
    app.use(async (request, response, next) => {
      if (store.down) return response.status(500).json({ errorCode: 5000001 });
      const token = await jwtVerify(request.headers.authorization.slice('Bearer '.length), apiKey.publicKey, {
        algorithms: ['ES256'],
        issuer: 'issuer-1',
        audience: 'appstoreconnect-v1',
        maxTokenAge: '1h',
        requiredClaims: ['exp'],
      }).catch(() => null);
      const known = token?.protectedHeader.kid === 'KEY1' && token.payload.bid === BUNDLE_ID;
      if (!known || (environment === 'Production' && !store.released)) return response.sendStatus(401);
      next();
    });
    app.param('id', (_request, response, next, id) => {
      store.lookUps++;
      if (!/^\d{1,19}$/.test(id)) return response.status(400).json({ errorCode: 4000006 });
      response.locals.found = transactions.find(
        (each) => each.transactionId === id && each.host === environment,
      );
      return response.locals.found ? next() : response.status(404).json({ errorCode: 4040010 });
    });
    app.get('/inApps/v1/transactions/:id', async (_request, response) => {
      response.json({ signedTransactionInfo: await signTransaction(response.locals.found) });
    });
    app.get('/inApps/v1/subscriptions/:id', async (_request, response) => {
      const { originalTransactionId } = response.locals.found;
      const latest = transactions.findLast((each) => each.originalTransactionId === originalTransactionId);
      const renewal = { originalTransactionId, environment, gracePeriodExpiresDate: latest.graceUntil };
      const last = {
        originalTransactionId,
        status: latest.status ?? 1,
        signedTransactionInfo: await signTransaction(latest),
        signedRenewalInfo: await store.sign(renewal),
      };
      response.json({ environment, bundleId: BUNDLE_ID, data: [{ lastTransactions: [last] }] });
    });
    return serve(app);
  }

  const [production, sandbox] = await Promise.all([host('Production'), host('Sandbox')]);

  return Object.assign(store, {
    settings: {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_ISSUER_ID: 'issuer-1',
      APPLE_KEY_ID: 'KEY1',
      APPLE_PRIVATE_KEY: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      APPLE_ROOT_CERTIFICATES: makeRoot().certificate.toString() + root.certificate.toString(),
      APPLE_API_URL: production.url,
      APPLE_SANDBOX_API_URL: sandbox.url,
    },
    sell(fields = {}) {
      const transactionId = String(2_000_000_000 + transactions.length);
      const environment = fields.environment ?? 'Production';
      const ids = { transactionId, originalTransactionId: transactionId, bundleId: BUNDLE_ID };
      transactions.push({ ...ids, productId: 'listing', environment, host: environment, ...fields });
      return transactions.at(-1);
    },
    /** The body of a version 2 notification about the transaction as it is now. */
    async notification(notificationType, transaction, sign = store.sign) {
      const { bundleId = BUNDLE_ID, environment = 'Production' } = transaction ?? {};
      const data = {
        bundleId,
        environment,
        signedTransactionInfo: transaction && (await signTransaction(transaction)),
      };
      return {
        signedPayload: await sign({ notificationType, notificationUUID: randomUUID(), version: '2.0', data }),
      };
    },
    close: () => [production, sandbox].forEach((server) => server.close()),
  });
}
