import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { useTestApi } from '../support/test-api';
import { bodyOf, draft, listFree, pay, publish, read, receipt } from './founders';

const api = useTestApi();

const grant = (moderator, { email }, more = {}) =>
  moderator.post('/moderation/grants', { email, productId: 'listing', ...more });
const logOf = async (moderator) => (await bodyOf(moderator.get('/moderation/log'))).items;
const daysOfPremium = async (member) => {
  const { isPremium, premiumUntil } = await bodyOf(member.get('/me'));
  return isPremium ? Math.round((Date.parse(premiumUntil) - api.now().getTime()) / DAY) : 0;
};

it('gives a credit by command, which is logged, spent once, and ends its listing when revoked', async () => {
  const [founder, moderator] = [await api.signUp({ displayName: 'Maja Holm' }), await api.signUpModerator()];
  await listFree(founder);
  const [second, third] = [await draft(founder), await draft(founder)];
  const given = await api.command(
    'listings',
    'grant',
    ` ${founder.email.toUpperCase()}`,
    '--reference',
    'INV-7',
  );
  expect(given).toMatchObject({ exitCode: 0, stderr: '' });
  expect((await logOf(moderator))[0]).toMatchObject({
    action: 'Granted a listing credit',
    moderatorName: 'The operator',
    memberName: 'Maja Holm',
    reason: 'INV-7',
  });

  const [{ id, ...purchase }] = (await bodyOf(founder.get('/purchases'))).items;
  expect(purchase).toMatchObject({ store: 'operator', status: 'granted', isCredit: true });
  expect(given.stdout).toContain(id);
  await publish(founder, second).expect(200);
  await publish(founder, third).expect(402);
  expect((await api.command('grants', 'list')).stdout).toMatch(
    new RegExp(`${id}.*listing\tspent\tMaja Holm`),
  );

  for (let turn = 0; turn < 2; turn++) expect((await api.command('grants', 'revoke', id)).exitCode).toBe(0);
  expect(await read(founder, second)).toMatchObject({ state: 'expired', endReason: 'refunded' });
  expect((await logOf(moderator)).filter(({ action }) => action.startsWith('Revoked'))).toHaveLength(1);
  await publish(founder, third).expect(402);
});

it('grants once from Moderation, however often the request is sent', async () => {
  const [founder, moderator] = [await api.signUp(), await api.signUpModerator()];
  const key = randomUUID();
  const answers = await Promise.all([1, 2].map(() => bodyOf(grant(moderator, founder, { key }), 201)));
  expect(answers).toEqual([expect.objectContaining({ state: 'unspent' }), answers[0]]);
  expect((await bodyOf(founder.get('/purchases'))).items).toHaveLength(1);
  await grant(moderator, await api.signUp(), { key }).expect(409);

  await moderator.delete(`/moderation/grants/${answers[0].id}`).expect(204);
  expect((await bodyOf(founder.get('/purchases'))).items).toMatchObject([{ isCredit: false }]);
  expect((await bodyOf(founder.get('/notices'))).items[0].title).toBe('Your listing credit was taken back');
  expect((await bodyOf(moderator.get('/moderation/grants'))).items[0].state).toBe('revoked');
});

it('adds periods of premium one after another, and takes back only the unused days of one', async () => {
  const [member, moderator] = [await api.signUp(), await api.signUpModerator()];
  const first = await bodyOf(grant(moderator, member, { productId: 'premium_monthly' }), 201);
  await api.command('premium', 'grant', member.email, '--yearly');
  expect(await daysOfPremium(member)).toBe(395);
  api.travel(10 * DAY);
  await moderator.delete(`/moderation/grants/${first.id}`).expect(204);
  expect(await daysOfPremium(member)).toBe(365);
  api.travel(366 * DAY);
  expect(await daysOfPremium(member)).toBe(0);
});

it('refuses an unknown address, a grant to oneself, a store’s purchase and a made-up receipt', async () => {
  const [member, moderator] = [await api.signUp(), await api.signUpModerator()];
  const nobody = { email: 'nobody@example.test' };
  expect((await bodyOf(grant(moderator, nobody), 400)).fields.email).toContain(nobody.email);
  expect(await api.command('listings', 'grant', nobody.email)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('No member'),
  });
  expect(await api.command('grants', 'revoke', 'seven')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('not a valid id'),
  });
  expect((await bodyOf(grant(moderator, moderator), 403)).code).toBe('own_grant');
  await grant(member, member).expect(403);
  await moderator.delete(`/moderation/grants/${(await pay(member)).id}`).expect(404);
  await member.post('/purchases', { ...receipt(), store: 'operator' }).expect(400);
});
