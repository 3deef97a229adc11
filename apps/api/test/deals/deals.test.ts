import { DEAL_LIMITS, DEAL_TYPES, dealSchema } from '@investor-network/contract/deals';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { readAll } from '../support/pages';
import { useTestApi } from '../support/test-api';
import { approve, DEAL, idsIn, listDeal, reject, submit } from './dealers';

const api = useTestApi();
let moderator, reader;
beforeAll(async () => {
  [moderator, reader] = [await api.signUpModerator(), await api.signUp()];
});

const isListed = async ({ id }, viewer = reader) => (await idsIn(viewer, '/deals')).includes(id);
const read = async (member, { id }) => (await member.get(`/deals/${id}`).expect(200)).body;

test('a deal is listed only once approved, and its poster is told', async () => {
  const poster = await api.signUp();
  const socket = await api.openSocket(poster);
  const deal = await submit(poster, { askAmount: 10 ** 13, state: 'verified' });
  expect(dealSchema.parse(deal)).toMatchObject({ state: 'pending', askAmount: 10 ** 13, verifiedAt: null });
  await socket.next('deals.changed');
  expect(await isListed(deal)).toBe(false);
  await reader.get(`/deals/${deal.id}`).expect(404);
  await reader.post('/reports', { targetType: 'deal', targetId: deal.id, reason: 'Spam' }).expect(404);
  await approve(reader, deal).expect(403);

  await approve(moderator, deal).expect(204);
  expect(await isListed(deal)).toBe(true);
  expect(await read(reader, deal)).toMatchObject({ state: 'verified', verifiedAt: expect.any(String) });
  await socket.next('deals.changed');
  expect(await readAll(poster, '/notices')).toMatchObject([{ body: DEAL.title, path: `/deals/${deal.id}` }]);
});

test('a rejection gives its reason, and only a changed text goes back to review', async () => {
  const poster = await api.signUp();
  const deal = await submit(poster);
  await reject(moderator, deal, ' ').expect(400);
  await reject(moderator, deal, 'Name the site').expect(204);
  expect(await readAll(poster, '/deals/mine')).toMatchObject([
    { state: 'rejected', rejectReason: 'Name the site' },
  ]);
  expect((await readAll(poster, '/notices'))[0].body).toContain('Name the site');
  await reader.get(`/deals/${deal.id}`).expect(404);

  expect((await poster.put(`/deals/${deal.id}`, DEAL).expect(409)).body.code).toBe('unchanged');
  const { body } = await poster.put(`/deals/${deal.id}`, { ...DEAL, description: 'In Poznań' }).expect(200);
  expect(body).toMatchObject({ state: 'pending', rejectReason: null });
  expect(await idsIn(moderator, '/moderation/deals')).toContain(deal.id);
});

test('an edit unlists a verified deal, and approval of the earlier text is refused', async () => {
  const poster = await api.signUp();
  const deal = await listDeal(poster, moderator);
  expect((await poster.put(`/deals/${deal.id}`, DEAL).expect(200)).body.state).toBe('verified');
  const { body: seen } = await poster.put(`/deals/${deal.id}`, { ...DEAL, askAmount: 1 }).expect(200);
  expect(await isListed(deal)).toBe(false);

  await poster.put(`/deals/${deal.id}`, { ...DEAL, description: 'Wire the deposit today' }).expect(200);
  expect((await approve(moderator, seen).expect(409)).body.code).toBe('edited');
  await poster.post(`/deals/${deal.id}/close`).expect(200);
  await reader.get(`/deals/${deal.id}`).expect(404);
});

test('an edit that races approval never leaves unread text verified', async () => {
  const poster = await api.signUp();
  for (let round = 0; round < 5; round++) {
    const deal = await submit(poster);
    await Promise.all([
      approve(moderator, deal),
      poster.put(`/deals/${deal.id}`, { ...DEAL, title: 'Swapped in' }).expect(200),
    ]);
    expect(await read(poster, deal)).toMatchObject({ state: 'pending', title: 'Swapped in' });
  }
});

test('a moderator cannot review their own deal, and of two at once one decides', async () => {
  const [second, third] = [await api.signUpModerator(), await api.signUpModerator()];
  const deal = await submit(moderator);
  expect(await idsIn(moderator, '/moderation/deals')).not.toContain(deal.id);
  await approve(moderator, deal).expect(403);

  const answers = await Promise.all([approve(second, deal), reject(third, deal)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect((await read(moderator, deal)).state).toBe(answers[0].ok ? 'verified' : 'rejected');
  expect(await api.sql('SELECT FROM moderation_log WHERE member_id = $1', [moderator.id])).toHaveLength(1);
});

test('only the poster edits, closes and deletes', async () => {
  const poster = await api.signUp();
  const deal = await listDeal(poster, moderator);
  const path = `/deals/${deal.id}`;
  for (const other of [reader, moderator]) {
    await other.put(path, DEAL).expect(404);
    await other.post(`${path}/close`).expect(404);
    await other.delete(path).expect(404);
  }
  await poster.post(`${path}/close`).expect(200);
  expect(await isListed(deal)).toBe(false);
  expect((await read(reader, deal)).state).toBe('closed');
  await poster.put(path, { ...DEAL, title: 'Open again' }).expect(409);
  await poster.delete(path).expect(204);
  await reader.get(path).expect(404);
});

test('a closed deal that a moderator removes is hidden, and stays closed', async () => {
  const poster = await api.signUp();
  const deal = await listDeal(poster, moderator);
  const path = `/deals/${deal.id}`;
  await poster.post(`${path}/close`).expect(200);
  await reader.post('/reports', { targetType: 'deal', targetId: deal.id, reason: 'Invented' }).expect(204);
  const [report] = await readAll(moderator, '/moderation/reports');
  await moderator.post(`/moderation/reports/${report.id}/remove`, { reason: 'Invented' }).expect(204);

  await reader.get(path).expect(404);
  expect(await read(poster, deal)).toMatchObject({ state: 'closed', rejectReason: 'Invented' });
  await poster.put(path, { ...DEAL, title: 'Open again' }).expect(409);
});

test('a deal that is sent again is stored once', async () => {
  const poster = await api.signUp();
  const clientId = randomUUID();
  const sent = await Promise.all([1, 2, 3].map(() => submit(poster, { clientId })));
  expect(await idsIn(poster, '/deals/mine')).toEqual([...new Set(sent.map(({ id }) => id))]);
  expect(await idsIn(poster, '/deals/mine')).toHaveLength(1);
  const { body } = await poster.post('/deals', { ...DEAL, clientId, title: 'Another title' }).expect(409);
  expect(body.code).toBe('already_sent');
});

test.each([
  ['title', 'Four'],
  ['title', 'x'.repeat(101)],
  ['description', ' '],
  ['type', 'loan'],
  ['askAmount', 1.5],
  ['currency', 'XYZ'],
])('a bad %s is refused by name', async (field, value) => {
  const { body } = await reader.post('/deals', { ...DEAL, [field]: value }).expect(400);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('requests at once cannot pass the limit of deals in review', async () => {
  const poster = await api.signUp();
  const answers = await Promise.all(
    Array.from({ length: DEAL_LIMITS.pendingPerMember + 2 }, () => poster.post('/deals', DEAL)),
  );
  expect(answers.filter(({ ok }) => !ok).map(({ body }) => body.code)).toEqual([
    'too_many_pending',
    'too_many_pending',
  ]);
});

test('a block hides deals both ways, and a deletion request from everyone', async () => {
  const [poster, other] = [await api.signUp(), await api.signUp()];
  const [deal, othersDeal] = [await listDeal(poster, moderator), await listDeal(other, moderator)];
  await poster.put(`/blocks/${other.id}`).expect(204);
  expect([await isListed(deal, other), await isListed(othersDeal, poster), await isListed(deal)]).toEqual([
    false,
    false,
    true,
  ]);
  await other.get(`/deals/${deal.id}`).expect(404);

  const pending = await submit(poster);
  await api.sql('UPDATE members SET deletion_requested_at = now() WHERE id = $1', [poster.id]);
  expect(await isListed(deal)).toBe(false);
  expect(await idsIn(moderator, '/moderation/deals')).not.toContain(pending.id);
});

test('any filter gives exactly the matching verified deals, newest first, across pages', async () => {
  await api.sql('DELETE FROM deals');
  const poster = await api.signUp();
  const industries = ['energy', 'education', 'transport'];
  const listed = [];
  for (const industry of industries)
    for (const type of DEAL_TYPES) {
      api.travel(1);
      listed.unshift(await listDeal(poster, moderator, { type, industry }));
    }
  await submit(poster);

  await fc.assert(
    fc.asyncProperty(
      fc.subarray([...DEAL_TYPES]),
      fc.subarray([...industries, 'climate']),
      async (type, industry) => {
        const allows = (chosen, id) => chosen.length === 0 || chosen.includes(id);
        const expected = listed.filter((deal) => allows(type, deal.type) && allows(industry, deal.industry));
        expect(await idsIn(reader, `/deals?type=${type}&industry=${industry}`)).toEqual(
          expected.map(({ id }) => id),
        );
      },
    ),
    { seed: 8, numRuns: 25 },
  );
});
