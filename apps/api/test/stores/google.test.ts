import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../src/common/clock';
import { useTestApi } from '../support/test-api';
import { newBuyer, wait } from './support/buyer';
import { startGooglePlay } from './support/google-play';

const google = await startGooglePlay();
const api = useTestApi({ ...google.settings, LOG_LEVEL: 'silent' });
afterEach(() => void Object.assign(google, { down: false, refusesToFinish: false, statusForUnknown: 400 }));
afterAll(google.close);

const [PURCHASED, CANCELLED, PENDING] = [0, 1, 2];
const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
const inDays = (days) => new Date(api.now().getTime() + days * DAY);
const idsOf = (buyer, intentId) => ({
  obfuscatedExternalAccountId: buyer.id,
  obfuscatedExternalProfileId: intentId,
});

async function sellListing(fields = {}) {
  const buyer = await newBuyer(api, 'google');
  return { buyer, ...google.sellListing({ ...idsOf(buyer, buyer.intentId), ...fields }) };
}

async function subscribe(fields = {}, knownBuyer?) {
  const buyer = knownBuyer ?? (await newBuyer(api, 'google'));
  const externalAccountIdentifiers = idsOf(buyer, knownBuyer ? undefined : await buyer.intendPremium());
  const { token, purchase } = google.sellSubscription({
    until: inDays(30),
    externalAccountIdentifiers,
    ...fields,
  });
  const [plan] = purchase.lineItems;
  await buyer.send(token, plan.productId);
  await api.settle();
  const become = (state, until?, order = plan.latestSuccessfulOrderId ?? 'GPA.1') => {
    purchase.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    if (until) Object.assign(plan, { expiryTime: until.toISOString(), latestSuccessfulOrderId: order });
  };
  return { buyer, token, purchase, plan, become };
}

function refund(purchaseToken, orderId = 'GPA.1') {
  google.voided.push({ purchaseToken, orderId });
  return api.runJob('stores.google-refunds');
}

describe('a listing bought from Google', () => {
  it('publishes its project once, and is then consumed', async () => {
    const { buyer, token, purchase } = await sellListing();
    expect((await buyer.send(token)).body).toMatchObject({ status: 'granted', projectId: buyer.projectId });
    await api.settle();
    expect(purchase.consumptionState).toBe(1);
    await buyer.send(token);
    expect(await buyer.purchases()).toHaveLength(1);
    expect((await buyer.project()).state).toBe('active');
    expect(google.accessTokens).toHaveLength(1);
  });

  it('stays granted while consuming fails, and is consumed on a later try', async () => {
    const { buyer, token, purchase } = await sellListing();
    google.refusesToFinish = true;
    await buyer.send(token);
    await api.settle();
    expect([(await buyer.project()).state, purchase.consumptionState]).toEqual(['active', 0]);
    google.refusesToFinish = false;
    await api.retryJobs();
    expect(purchase.consumptionState).toBe(1);
  });

  it('is neither granted to another member nor consumed for them', async () => {
    const other = await newBuyer(api, 'google');
    for (const fields of [{}, { obfuscatedExternalProfileId: undefined }]) {
      const { token, purchase } = await sellListing(fields);
      expect((await other.send(token).expect(409)).body.code).toBe('purchase_claimed');
      await api.settle();
      expect(purchase.consumptionState).toBe(0);
    }
  });

  it('is refused when Google does not know the token', async () => {
    const { buyer, token } = await sellListing();
    for (const wrong of ['GPA.3312-0000', `../tokens/${token}`, `${token}:consume`, `${token}?`, '..']) {
      expect((await buyer.send(wrong).expect(422)).body.code).toBe('purchase_unknown');
    }
    await buyer.send(token, 'premium_yearly').expect(422);
  });

  it('publishes nothing while pending, and goes live when the payment clears with the app closed', async () => {
    const { buyer, token, purchase } = await sellListing({ purchaseState: PENDING });
    expect((await buyer.send(token)).body.status).toBe('pending');
    await wait(api, 2 * DAY);
    expect(await buyer.project()).toMatchObject({ state: 'draft', paymentPending: true });

    purchase.purchaseState = PURCHASED;
    const cleared = api.now().getTime();
    await wait(api, 11 * MINUTE);
    expect(Date.parse((await buyer.project()).expiresAt)).toBeGreaterThan(cleared + 30 * DAY);
    expect(purchase.consumptionState).toBe(1);
  });

  it('leaves the draft when a pending payment falls through', async () => {
    const { buyer, token, purchase } = await sellListing({ purchaseState: PENDING });
    await buyer.send(token);
    purchase.purchaseState = CANCELLED;
    await wait(api, 11 * MINUTE);
    expect(await buyer.project()).toMatchObject({ state: 'draft', paymentPending: false });
  });

  it.each([404, 410])('can be paid for again when Google answers %i for a pending token', async (status) => {
    const { buyer, token, purchase } = await sellListing({ purchaseState: PENDING });
    const intend = () =>
      buyer.post('/purchases/intents', { productId: 'listing', projectId: buyer.projectId });
    await buyer.send(token);
    await intend().expect(409);
    google.products.delete(token);
    google.statusForUnknown = status;
    await wait(api, 11 * MINUTE);
    expect(await buyer.purchases()).toMatchObject([{ status: 'cancelled' }]);
    await intend().expect(201);

    google.products.set(token, { ...purchase, purchaseState: PURCHASED });
    await wait(api, 7 * HOUR);
    expect(await buyer.purchases()).toMatchObject([{ status: 'granted' }]);
  });

  it('waits while Google is down, and is then granted without the app', async () => {
    const { buyer, token } = await sellListing();
    google.down = true;
    expect((await buyer.send(token).expect(503)).body.code).toBe('store_unavailable');
    google.down = false;
    await wait(api, 11 * MINUTE);
    expect((await buyer.project()).state).toBe('active');
  });

  it('keeps only so many unconfirmed receipts of a member, and drops those that prove false', async () => {
    const buyer = await newBuyer(api, 'google');
    const kept = () => api.sql('SELECT FROM store_watches WHERE member_id = $1', [buyer.id]);
    google.down = true;
    for (let count = 0; count < 22; count++) await buyer.send(`made-up-${count}`).expect(503);
    expect(await kept()).toHaveLength(20);
    google.down = false;
    await wait(api, 11 * MINUTE);
    expect(await kept()).toEqual([]);
  });

  it('gets a new access token after Google refuses the old one', async () => {
    const { buyer, token } = await sellListing();
    google.accessTokens.length = 0;
    await buyer.send(token).expect(503);
    expect((await buyer.send(token)).body.status).toBe('granted');
  });

  it('ends with a refund on any page of the list, though the look-up still says purchased', async () => {
    const { buyer, token } = await sellListing();
    await buyer.send(token);
    google.voided.push(...['a', 'b', 'c', 'd'].map((purchaseToken) => ({ purchaseToken, orderId: 'GPA.9' })));
    await refund(token);
    expect(await buyer.project()).toMatchObject({ state: 'expired', endReason: 'refunded' });
    expect((await buyer.send(token)).body.status).toBe('refunded');
  });

  it('ends when the look-up says cancelled before the list does', async () => {
    const { buyer, token, purchase } = await sellListing();
    await buyer.send(token);
    await api.settle();
    purchase.purchaseState = CANCELLED;
    await wait(api, 11 * MINUTE);
    expect((await buyer.project()).state).toBe('expired');
  });

  it('is not granted if it was refunded before it was sent', async () => {
    const { buyer, token } = await sellListing();
    await refund(token);
    expect((await buyer.send(token)).body.status).toBe('refunded');
    expect((await buyer.project()).state).toBe('draft');
  });
});

describe('a subscription bought from Google', () => {
  it('is acknowledged, renews, runs out its period once cancelled, and lapses', async () => {
    const { buyer, purchase, plan, become } = await subscribe();
    expect(await buyer.me()).toMatchObject({ isPremium: true, premiumUntil: plan.expiryTime });
    expect(purchase.acknowledgementState).toBe(ACKNOWLEDGED);

    become('ACTIVE', inDays(60), 'GPA.1..0');
    await wait(api, 30 * DAY);
    become('CANCELED');
    await wait(api, 29 * DAY);
    expect(await buyer.me()).toMatchObject({ isPremium: true, premiumUntil: plan.expiryTime });

    become('EXPIRED');
    await wait(api, 2 * DAY);
    expect((await buyer.me()).isPremium).toBe(false);
  });

  it('lasts through a grace period, stops on hold, and comes back', async () => {
    const { buyer, become } = await subscribe();
    for (const [state, days, waited, isPremium] of [
      ['IN_GRACE_PERIOD', 37, 31 * DAY, true],
      ['ON_HOLD', 6, 7 * DAY, false],
      ['ACTIVE', 30, 7 * HOUR, true],
    ]) {
      become(state, inDays(days));
      await wait(api, waited);
      expect((await buyer.me()).isPremium, state).toBe(isPremium);
    }
  });

  it('gives nothing while pending, and starts when it is paid', async () => {
    const pending = { subscriptionState: 'SUBSCRIPTION_STATE_PENDING', until: undefined };
    const { buyer, purchase, become } = await subscribe(pending);
    expect((await buyer.me()).isPremium).toBe(false);
    expect(purchase.acknowledgementState).not.toBe(ACKNOWLEDGED);
    become('ACTIVE', inDays(30));
    await wait(api, 11 * MINUTE);
    expect([(await buyer.me()).isPremium, purchase.acknowledgementState]).toEqual([true, ACKNOWLEDGED]);
  });

  it('takes over the subscription that it is linked to, once it is paid', async () => {
    const yearly = await subscribe({ productId: 'premium_yearly', until: inDays(365) });
    const { buyer } = yearly;
    const pending = { subscriptionState: 'SUBSCRIPTION_STATE_PENDING', until: undefined };
    const monthly = await subscribe({ ...pending, linkedPurchaseToken: yearly.token }, buyer);
    expect((await buyer.me()).premiumUntil).toBe(yearly.plan.expiryTime);

    monthly.become('ACTIVE', inDays(30));
    await wait(api, 11 * MINUTE);
    await buyer.send(yearly.token, 'premium_yearly');
    expect((await buyer.me()).premiumUntil).toBe(monthly.plan.expiryTime);
  });

  it('ends with a refund of the current order, and not of an earlier one', async () => {
    const { buyer, token, become } = await subscribe();
    become('ACTIVE', inDays(60), 'GPA.1..0');
    await refund(token, 'GPA.1');
    expect((await buyer.me()).isPremium).toBe(true);
    await refund(token, 'GPA.1..0');
    expect((await buyer.me()).isPremium).toBe(false);
  });

  it('is still followed after Google has denied knowing it for a while', async () => {
    const { buyer, token, purchase, become } = await subscribe();
    google.subscriptions.delete(token);
    await wait(api, 31 * DAY);
    google.subscriptions.set(token, purchase);
    become('ACTIVE', inDays(29));
    await wait(api, 7 * HOUR);
    expect((await buyer.me()).isPremium).toBe(true);
  });

  it('is no longer asked about long after it has lapsed', async () => {
    const { token, become } = await subscribe();
    become('EXPIRED');
    await wait(api, 31 * DAY);
    await wait(api, 120 * DAY);
    const sql = 'SELECT ask_at FROM store_watches WHERE store_transaction_id = $1';
    expect(await api.sql(sql, [token])).toEqual([{ ask_at: null }]);
  });
});
