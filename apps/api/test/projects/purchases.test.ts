import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Ledger } from '../../src/billing/ledger';
import { DAY } from '../../src/common/clock';
import { useTestApi } from '../support/test-api';
import {
  bodyOf,
  deleteAccount,
  draft,
  lengthOf,
  listFree,
  pay,
  payLater,
  publish,
  read,
  receipt,
  settle,
} from './founders';

const api = useTestApi();
const intend = (member, { id }) => member.post('/purchases/intents', { productId: 'listing', projectId: id });

async function secondDraft() {
  const owner = await api.signUp();
  await listFree(owner);
  return { owner, project: await draft(owner) };
}

const storeSays = (more) => ({
  store: 'apple',
  transactionId: randomUUID(),
  productId: 'listing',
  state: 'purchased',
  subscription: null,
  intentId: null,
  memberId: null,
  checkedAt: api.now(),
  ...more,
});

describe('a listing', () => {
  it('is refused before the store opens when it cannot or need not be paid for', async () => {
    const owner = await api.signUp();
    const first = await draft(owner);
    expect((await bodyOf(intend(owner, first), 409)).code).toBe('payment_not_needed');
    await publish(owner, first);
    await intend(owner, first).expect(409);
    await intend(owner, await draft(owner, { summary: '' })).expect(400);
    await intend(await api.signUp(), first).expect(404);
  });

  it('stays a draft while pending, and gets its 30 days from when the payment clears', async () => {
    const { owner, project } = await secondDraft();
    const purchase = await payLater(owner, project);
    expect(await read(owner, project)).toMatchObject({ state: 'draft', paymentPending: true });
    await publish(owner, project).expect(402);
    expect((await bodyOf(intend(owner, project), 409)).code).toBe('payment_pending');
    api.travel(2 * DAY);
    expect(await settle(owner, purchase, 'paid')).toMatchObject({
      status: 'granted',
      kind: 'new',
      isCredit: false,
    });
    expect(await read(owner, project)).toMatchObject({
      state: 'active',
      paymentPending: false,
      figures: { viewersByDay: [0] },
    });
    expect((await bodyOf(owner.get('/notices'))).items).toMatchObject([
      { title: 'Your payment went through' },
    ]);
  });

  it('can be paid for again when a pending payment falls through', async () => {
    const { owner, project } = await secondDraft();
    await settle(owner, await payLater(owner, project), 'cancelled');
    await intend(owner, project).expect(201);
  });

  it("becomes a credit when its project is gone or another member's", async () => {
    const { owner, project } = await secondDraft();
    const purchase = await payLater(owner, project);
    await owner.delete(`/projects/${project.id}`).expect(204);
    expect((await settle(owner, purchase, 'paid')).isCredit).toBe(true);
    const next = await draft(owner);
    expect((await pay(await api.signUp(), next)).isCredit).toBe(true);
    expect((await bodyOf(owner.get(`/projects/${next.id}/offer`))).funding).toBe('credit');
    expect(lengthOf(await bodyOf(publish(owner, next)))).toBe(30 * DAY);
    expect((await bodyOf(owner.get('/purchases'))).items).toMatchObject([
      { projectId: next.id, isCredit: false },
    ]);
  });

  it('ends with a refund of its own payment only, and the receipt does not revive it', async () => {
    const { owner, project } = await secondDraft();
    const earlier = await pay(owner, project);
    api.travel(31 * DAY);
    const later = await pay(owner, project);
    await settle(owner, earlier, 'refunded');
    expect((await read(owner, project)).state).toBe('active');
    await settle(owner, later, 'refunded');
    expect(
      (await bodyOf(owner.post('/purchases', receipt(project, later.storeTransactionId)), 201)).status,
    ).toBe('refunded');
    expect(await read(owner, project)).toMatchObject({ state: 'expired', endReason: 'refunded' });
  });

  it("is not another member's to claim or settle, even once the buyer's account is deleted", async () => {
    const [owner, other] = [await api.signUp(), await api.signUp()];
    const { id, storeTransactionId } = await pay(owner);
    const claim = () => other.post('/purchases', receipt(undefined, storeTransactionId));
    await claim().expect(409);
    await other.post(`/purchases/${id}/settle`, { outcome: 'refunded' }).expect(404);
    await deleteAccount(api, owner);
    expect((await bodyOf(claim(), 409)).code).toBe('purchase_claimed');
    expect(await api.sql('SELECT member_id FROM purchases WHERE id = $1', [id])).toEqual([
      { member_id: null },
    ]);
  });

  it("is published from the store's word alone, by its intent, and an older word changes nothing", async () => {
    const { owner, project } = await secondDraft();
    const ledger = api.service(Ledger);
    const fact = storeSays({ intentId: (await bodyOf(intend(owner, project), 201)).id });
    expect(await ledger.ownerOf(fact)).toBe(owner.id);
    await expect(ledger.apply(fact, (await api.signUp()).id)).rejects.toThrow('another account');
    await ledger.apply(fact, owner.id);
    await ledger.apply({ ...fact, state: 'refunded', checkedAt: new Date(fact.checkedAt - 1) }, owner.id);
    expect((await read(owner, project)).state).toBe('active');
  });
});

describe('premium', () => {
  const isPremium = async (member) => (await bodyOf(member.get('/me'))).isPremium;

  it('lasts its period however often it is restored, and includes no listing', async () => {
    const { owner, project } = await secondDraft();
    const monthly = { ...receipt(), productId: 'premium_monthly' };
    const purchase = await bodyOf(owner.post('/purchases', monthly), 201);
    api.travel(29 * DAY);
    await owner.post('/purchases', monthly).expect(201, purchase);
    await owner.post('/purchases', { ...monthly, productId: 'listing' }).expect(409);
    await publish(owner, project).expect(402);
    expect(await isPremium(owner)).toBe(true);
    api.travel(DAY);
    expect(await isPremium(owner)).toBe(false);
  });

  it('is not sold to a member who has it or is waiting for it', async () => {
    const member = await api.signUp();
    const order = (productId) => member.post('/purchases/intents', { productId });
    const monthly = { ...receipt(undefined, `pending-${randomUUID()}`), productId: 'premium_monthly' };
    const purchase = await bodyOf(member.post('/purchases', monthly), 201);
    expect((await bodyOf(order('premium_yearly'), 409)).code).toBe('payment_pending');
    await settle(member, purchase, 'paid');
    expect((await bodyOf(order('premium_yearly'), 409)).code).toBe('already_premium');
    await order('listing').expect(201);
    await settle(member, purchase, 'lapsed');
    await order('premium_yearly').expect(201);
  });

  it('renews for its buyer after the intent is forgotten, at 180 days', async () => {
    const [member, ledger] = [await api.signUp(), api.service(Ledger)];
    const intent = await bodyOf(member.post('/purchases/intents', { productId: 'premium_monthly' }), 201);
    const subscription = { id: randomUUID(), expiresAt: api.now(), replacesId: null };
    const fact = storeSays({ productId: 'premium_monthly', subscription, intentId: intent.id });
    await ledger.apply(fact, member.id);
    for (const [days, kept] of [
      [179, 1],
      [2, 0],
    ]) {
      api.travel(days * DAY);
      await api.runJob('purchases.prune-intents');
      expect(await api.sql('SELECT FROM purchase_intents WHERE id = $1', [intent.id])).toHaveLength(kept);
    }
    expect(await ledger.ownerOf(fact)).toBe(member.id);
  });

  it.each(['lapsed', 'refunded'])('ends at once when %s, and returns on renewal', async (outcome) => {
    const member = await api.signUp();
    const purchase = await bodyOf(
      member.post('/purchases', { ...receipt(), productId: 'premium_yearly' }),
      201,
    );
    await settle(member, purchase, outcome);
    expect(await isPremium(member)).toBe(false);
    await settle(member, purchase, 'paid');
    expect(await isPremium(member)).toBe(true);
  });

  it('goes to whichever member subscribes again from the same store account', async () => {
    const subscription = {
      id: randomUUID(),
      expiresAt: new Date(api.now().getTime() + DAY),
      replacesId: null,
    };
    const members = [await api.signUp(), await api.signUp()];
    for (const member of members) {
      const intent = await bodyOf(member.post('/purchases/intents', { productId: 'premium_monthly' }), 201);
      await api
        .service(Ledger)
        .apply(storeSays({ productId: 'premium_monthly', subscription, intentId: intent.id }), member.id);
    }
    expect(await Promise.all(members.map(isPremium))).toEqual([false, true]);
  });
});
