import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../src/common/clock';
import { useTestApi } from '../support/test-api';
import { startAppStore } from './support/app-store';
import { newBuyer, wait } from './support/buyer';
import { makeRoot, makeSigner } from './support/certificates';

const apple = await startAppStore();
const api = useTestApi({ ...apple.settings, LOG_LEVEL: 'silent' });
const genuine = { sign: apple.sign, down: false, released: true };
afterEach(() => void Object.assign(apple, genuine));
afterAll(apple.close);

const forge = makeSigner(makeRoot(), { shownRoot: apple.root });
const inDays = (days) => api.now().getTime() + days * DAY;
const iso = (time) => new Date(time).toISOString();
const post = (body) => api.stranger.post('/stores/apple/notifications', body);

async function deliver(body) {
  await post(body).expect(200);
  await api.settle();
}
const notify = async (type, transaction) => deliver(await apple.notification(type, transaction));

async function sellListing(fields = {}) {
  const buyer = await newBuyer(api, 'apple');
  return { buyer, sale: apple.sell({ appAccountToken: buyer.intentId.toUpperCase(), ...fields }) };
}

async function subscribe() {
  const buyer = await newBuyer(api, 'apple');
  const plan = { productId: 'premium_monthly', appAccountToken: await buyer.intendPremium() };
  const first = apple.sell({ ...plan, expiresDate: inDays(30) });
  await buyer.send(first.transactionId, plan.productId);
  const renew = (fields) => apple.sell({ ...plan, originalTransactionId: first.transactionId, ...fields });
  return { buyer, first, renew };
}

describe('a listing bought from Apple', () => {
  it('publishes the project that its intent names, once', async () => {
    const { buyer, sale } = await sellListing();
    const { body } = await buyer.send(sale.transactionId);
    expect(body).toMatchObject({ status: 'granted', projectId: buyer.projectId, isCredit: false });
    const live = await buyer.project();
    expect(live.state).toBe('active');

    await buyer.send(sale.transactionId);
    await notify('ONE_TIME_CHARGE', sale);
    expect(await buyer.purchases()).toHaveLength(1);
    expect((await buyer.project()).expiresAt).toBe(live.expiresAt);
  });

  it('publishes from the notification alone, with the app closed', async () => {
    const { buyer, sale } = await sellListing();
    await notify('ONE_TIME_CHARGE', sale);
    expect((await buyer.project()).state).toBe('active');
  });

  it('is refused to another member, even one who sends it first', async () => {
    const { buyer, sale } = await sellListing();
    const other = await newBuyer(api, 'apple');
    expect((await other.send(sale.transactionId).expect(409)).body.code).toBe('purchase_claimed');
    expect((await buyer.send(sale.transactionId)).body.status).toBe('granted');
    expect(await other.purchases()).toEqual([]);
  });

  it.each([
    ['another app', { bundleId: 'test.other.app' }],
    ['a product that we do not sell', { productId: 'coins' }],
    ['a subscription', { productId: 'premium_monthly', expiresDate: 1 }],
    ['another environment than the host that answered', { environment: 'Sandbox', host: 'Production' }],
  ])('is refused when the transaction is for %s', async (_, fields) => {
    const { buyer, sale } = await sellListing(fields);
    expect((await buyer.send(sale.transactionId).expect(422)).body.code).toBe('purchase_mismatch');
    expect((await buyer.project()).state).toBe('draft');
  });

  it('is refused when neither environment knows it', async () => {
    const buyer = await newBuyer(api, 'apple');
    for (const id of ['404404', '9'.repeat(40), '..', '../subscriptions/1?x=#']) {
      expect((await buyer.send(id).expect(422)).body.code).toBe('purchase_unknown');
    }
  });

  it('is found in the sandbox, also before the first release', async () => {
    for (const released of [true, false]) {
      apple.released = released;
      const { buyer, sale } = await sellListing({ environment: 'Sandbox' });
      expect((await buyer.send(sale.transactionId)).body.status).toBe('granted');
    }
  });

  it.each([
    ['is down', { down: true }],
    ['refuses our key in production', { released: false }],
    ['answers under a root that we do not hold', { sign: forge }],
  ])('waits while Apple %s, and is then granted without the app', async (_, trouble) => {
    const { buyer, sale } = await sellListing();
    Object.assign(apple, trouble);
    expect((await buyer.send(sale.transactionId).expect(503)).body.code).toBe('store_unavailable');
    await wait(api, 11 * MINUTE);
    expect((await buyer.project()).state).toBe('draft');

    Object.assign(apple, genuine);
    await wait(api, 11 * MINUTE);
    expect((await buyer.project()).state).toBe('active');
  });

  it('ends with a refund, and a reversed refund gives it back whatever order the news comes in', async () => {
    const { buyer, sale } = await sellListing();
    const charge = await apple.notification('ONE_TIME_CHARGE', sale);
    await buyer.send(sale.transactionId);

    sale.revocationDate = Date.now();
    const lateRefund = await apple.notification('REFUND', sale);
    await notify('REFUND', sale);
    await deliver(charge);
    expect(await buyer.project()).toMatchObject({ state: 'expired', endReason: 'refunded' });
    expect((await buyer.send(sale.transactionId)).body.status).toBe('refunded');

    delete sale.revocationDate;
    await notify('REFUND_REVERSED', sale);
    await deliver(lateRefund);
    expect(await buyer.purchases()).toMatchObject([{ status: 'granted' }]);
    expect((await buyer.project()).state).toBe('active');
  });
});

describe('a notification', () => {
  it('is acted on once, however often it comes', async () => {
    const { sale } = await sellListing();
    const body = await apple.notification('ONE_TIME_CHARGE', sale);
    await deliver(body);
    const before = apple.lookUps;
    await deliver(body);
    expect(apple.lookUps).toBe(before);
  });

  it('is refused unless Apple signed it', async () => {
    const { buyer, sale } = await sellListing();
    await post(await apple.notification('ONE_TIME_CHARGE', sale, forge)).expect(403);
    await post({ signedPayload: 'not.a.jws' }).expect(403);
    await post({}).expect(400);
    await api.settle();
    expect(await buyer.purchases()).toEqual([]);
  });

  it('is accepted and ignored when it is about nothing of ours', async () => {
    const { buyer, sale } = await sellListing({ bundleId: 'test.other.app' });
    await notify('TEST');
    await notify('ONE_TIME_CHARGE', sale);
    await notify('ONE_TIME_CHARGE', apple.sell());
    expect(await buyer.purchases()).toEqual([]);
  });

  it('is not lost when Apple cannot be asked about it', async () => {
    const { buyer, sale } = await sellListing();
    await buyer.send(sale.transactionId);
    sale.revocationDate = Date.now();
    apple.down = true;
    await notify('REFUND', sale);
    apple.down = false;
    await wait(api, 11 * MINUTE);
    expect((await buyer.project()).state).toBe('expired');
  });

  it('is looked at again, in case Apple’s answers lag behind it', async () => {
    const { buyer, sale } = await sellListing();
    await buyer.send(sale.transactionId);
    await notify('REFUND', sale);
    sale.revocationDate = Date.now();
    await api.retryJobs();
    expect((await buyer.project()).state).toBe('expired');
  });
});

describe('a subscription bought from Apple', () => {
  it('renews and changes plan, and an old receipt does not take that back', async () => {
    const { buyer, first, renew } = await subscribe();
    expect(await buyer.me()).toMatchObject({ isPremium: true, premiumUntil: iso(first.expiresDate) });

    const yearly = renew({ productId: 'premium_yearly', expiresDate: inDays(395) });
    await notify('DID_RENEW', yearly);
    expect((await buyer.me()).premiumUntil).toBe(iso(yearly.expiresDate));
    await notify('EXPIRED', first);
    expect((await buyer.send(first.transactionId, 'premium_monthly')).body.status).toBe('granted');
    expect((await buyer.me()).premiumUntil).toBe(iso(yearly.expiresDate));
  });

  it('renews even if the notification never comes', async () => {
    const { buyer, renew } = await subscribe();
    const next = renew({ expiresDate: inDays(60) });
    await wait(api, 30 * DAY + MINUTE);
    expect(await buyer.me()).toMatchObject({ isPremium: true, premiumUntil: iso(next.expiresDate) });
  });

  it('lasts through a grace period, lapses, and comes back when the payment is recovered', async () => {
    const { buyer, first, renew } = await subscribe();
    api.travel(31 * DAY);
    Object.assign(first, { status: 4, graceUntil: inDays(5) });
    await notify('DID_FAIL_TO_RENEW', first);
    expect(await buyer.me()).toMatchObject({ isPremium: true, premiumUntil: iso(first.graceUntil) });

    first.status = 3;
    await notify('GRACE_PERIOD_EXPIRED', first);
    expect((await buyer.me()).isPremium).toBe(false);

    renew({ expiresDate: inDays(30) });
    await wait(api, 7 * HOUR);
    expect((await buyer.me()).isPremium).toBe(true);
  });

  it('ends with a refund of the current period, and not of an earlier one', async () => {
    const { buyer, first, renew } = await subscribe();
    const current = renew({ expiresDate: inDays(60) });
    first.revocationDate = Date.now();
    await notify('REFUND', first);
    expect((await buyer.me()).isPremium).toBe(true);

    Object.assign(current, { status: 5, revocationDate: Date.now() });
    await notify('REFUND', current);
    expect((await buyer.me()).isPremium).toBe(false);

    Object.assign(current, { status: 1, revocationDate: undefined });
    await notify('REFUND_REVERSED', current);
    expect((await buyer.me()).isPremium).toBe(true);
  });

  it('cannot be restored by another member, but goes to one who pays for it anew', async () => {
    const { buyer, first, renew } = await subscribe();
    const other = await newBuyer(api, 'apple');
    await other.send(first.transactionId, 'premium_monthly').expect(409);

    api.travel(40 * DAY);
    const again = renew({ appAccountToken: await other.intendPremium(), expiresDate: inDays(30) });
    await other.send(again.transactionId, 'premium_monthly');
    expect([(await buyer.me()).isPremium, (await other.me()).isPremium]).toEqual([false, true]);
  });
});
