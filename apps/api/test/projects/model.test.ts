import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { useTestApi } from '../support/test-api';
import { bodyOf, draft, pay, payLater, publish, removeAsModerator, settle } from './founders';

const api = useTestApi();

// The model restates the rules without the server's code. A payment's `use` is 'credit', 'spent' or null.

const isUnlisted = ({ state }) => state === 'draft' || state === 'expired';

function start(project, payment) {
  Object.assign(project, { state: 'active', payment, daysLeft: 30, wasRefunded: false });
  if (payment) Object.assign(payment, { use: 'spent', project });
}

function grant(payment) {
  const { project, wasGranted } = payment;
  Object.assign(payment, { status: 'granted', wasGranted: true });
  if (payment.use === 'spent') return;
  payment.use = 'credit';
  if (isUnlisted(project) && (!wasGranted || project.wasRefunded)) start(project, payment);
}

const STEPS = {
  async publish({ owner, model }, project) {
    const credit = model.payments.find(({ status, use }) => status === 'granted' && use === 'credit');
    const isFree = project.state === 'draft' && model.hasFreeSlot;
    const status =
      { deleted: 404, removed: 409, active: 200 }[project.state] ?? (isFree || credit ? 200 : 402);
    await publish(owner, project).expect(status);
    if (status !== 200 || !isUnlisted(project)) return;
    start(project, isFree ? null : credit);
    model.hasFreeSlot &&= !isFree;
  },
  async pay({ owner, model }, project) {
    model.payments.push({ id: (await pay(owner, project)).id, project, use: null });
    grant(model.payments.at(-1));
  },
  async pend({ owner, model }, project) {
    model.payments.push({ id: (await payLater(owner, project)).id, project, use: null, status: 'pending' });
  },
  /** Clears a pending payment, or reverses a refund. */
  async clear({ owner }, _, payment) {
    if (!payment) return;
    await settle(owner, payment, 'paid');
    if (payment.status !== 'granted') grant(payment);
  },
  async refund({ owner }, _, payment) {
    if (!payment) return;
    await settle(owner, payment, 'refunded');
    payment.status = 'refunded';
    if (payment.project.state !== 'active' || payment.project.payment !== payment) return;
    Object.assign(payment.project, { state: 'expired', wasRefunded: true });
    payment.use = null;
  },
  async wait({ model }) {
    api.travel(16 * DAY);
    for (const project of model.projects)
      if (project.state === 'active' && (project.daysLeft -= 16) <= 0) project.state = 'expired';
  },
  expire: () => api.runJob('projects.expire'),
  async close({ owner }, project) {
    await owner
      .post(`/projects/${project.id}/close`)
      .expect({ deleted: 404, removed: 409, draft: 409 }[project.state] ?? 200);
    if (project.state === 'active') project.state = 'expired';
  },
  async remove(_, project) {
    await removeAsModerator(api, project);
    if (project.state === 'active' || project.state === 'expired') project.state = 'removed';
  },
  async delete({ owner }, project) {
    await owner.delete(`/projects/${project.id}`).expect(project.state === 'deleted' ? 404 : 204);
    project.state = 'deleted';
  },
};

const BROKEN_PROMISES = `
  SELECT 'a second free period' FROM listing_periods WHERE member_id = $1 AND purchase_id IS NULL HAVING count(*) > 1
  UNION ALL SELECT 'an active project that nothing funds' FROM projects p
    WHERE owner_id = $1 AND state = 'active' AND NOT EXISTS (
      SELECT FROM listing_periods period LEFT JOIN purchases ON purchases.id = purchase_id
      WHERE period.project_id = p.id AND ends_at = p.expires_at AND (purchase_id IS NULL OR status = 'granted'))
  UNION ALL SELECT 'a payment that is neither one period nor a credit' FROM purchases
    WHERE member_id = $1 AND status = 'granted' AND 1 <>
      (SELECT count(*) FROM listing_credits WHERE id = purchases.id) +
      (SELECT count(*) FROM listing_periods WHERE purchase_id = purchases.id AND end_reason IS DISTINCT FROM 'refunded')`;

async function expectAgreement({ owner, model }) {
  const { items: projects } = await bodyOf(owner.get('/projects/mine'));
  expect(projects.reverse()).toMatchObject(
    model.projects.filter(({ state }) => state !== 'deleted').map(({ id, state }) => ({ id, state })),
  );
  const { items: purchases } = await bodyOf(owner.get('/purchases?limit=50'));
  expect(purchases.reverse()).toMatchObject(
    model.payments.map(({ status, use }) => ({ status, isCredit: status === 'granted' && use === 'credit' })),
  );
  expect(await api.sql(BROKEN_PROMISES, [owner.id])).toEqual([]);
}

it(
  'never loses a payment or gives a listing away, in any order of events',
  { timeout: 180_000 },
  async () => {
    const names = [...Object.keys(STEPS), 'publish', 'pay', 'clear', 'refund', 'wait'];
    const step = fc.tuple(fc.constantFrom(...names), fc.nat(2), fc.nat(3));
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
        const owner = await api.signUp();
        const model = { hasFreeSlot: true, projects: [], payments: [] };
        while (model.projects.length < 3) model.projects.push(await draft(owner));
        for (const [name, project, payment] of steps) {
          await STEPS[name](
            { owner, model },
            model.projects[project],
            model.payments.at(-1 - (payment % model.payments.length)),
          );
          await expectAgreement({ owner, model });
        }
      }),
      { seed: 30, numRuns: 20 },
    );
  },
);
