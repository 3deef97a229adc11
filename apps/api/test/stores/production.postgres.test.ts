import { afterAll, describe, expect, it } from 'vitest';
import { PRODUCTION } from '../support/environments';
import { startSmtp } from '../support/smtp';
import { useTestApi } from '../support/test-api';
import { startAppStore } from './support/app-store';
import { newBuyer } from './support/buyer';
import { startGooglePlay } from './support/google-play';

const smtp = await startSmtp();
afterAll(() => smtp.stop());

const [apple, google] = await Promise.all([startAppStore(), startGooglePlay()]);
const api = useTestApi({
  ...PRODUCTION,
  SMTP_URL: smtp.url,
  ...apple.settings,
  ...google.settings,
  STORE_TEST_ACCOUNTS: 'Apple@Review.example, google@review.example, unconfirmed@review.example',
  LOG_LEVEL: 'silent',
});
afterAll(() => [apple, google].forEach((store) => store.close()));

const SALES = {
  apple: (isTest) => apple.sell({ environment: isTest ? 'Sandbox' : 'Production' }).transactionId,
  google: (isTest) => google.sellListing({ purchaseType: isTest ? 0 : undefined }).token,
};

describe('in production', () => {
  it('refuses local receipts', async () => {
    const buyer = await newBuyer(api, 'local');
    expect((await buyer.send('anything').expect(403)).body.code).toBe('local_receipt');
    expect(await buyer.purchases()).toEqual([]);
  });

  it.each(['apple', 'google'])('grants %s’s test purchases only to listed accounts', async (store) => {
    const buyer = await newBuyer(api, store);
    expect((await buyer.send(SALES[store](true)).expect(403)).body.code).toBe('test_purchase');
    expect((await buyer.send(SALES[store](false))).body.status).toBe('granted');

    const tester = await newBuyer(api, store, { email: `${store}@review.example` });
    expect((await tester.send(SALES[store](true))).body.status).toBe('granted');
  });

  it('grants no test purchase by notification, as a subscription, or to an unconfirmed address', async () => {
    const buyer = await newBuyer(api, 'google', { email: 'unconfirmed@review.example' });
    await api.sql('UPDATE members SET email_confirmed_at = NULL WHERE id = $1', [buyer.id]);
    const { token } = google.sellSubscription({ until: new Date('2090-01-01'), testPurchase: {} });
    await buyer.send(token, 'premium_monthly').expect(403);

    const sale = apple.sell({ environment: 'Sandbox', appAccountToken: buyer.intentId });
    const notification = await apple.notification('ONE_TIME_CHARGE', sale);
    await api.stranger.post('/stores/apple/notifications', notification).expect(200);
    await api.settle();
    expect(await buyer.purchases()).toEqual([]);
  });
});
