import { matchSchema, MATCHES_CHANGED } from '@investor-network/contract/matches';
import { beforeEach, expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { Candidates } from '../../src/matches/candidates';
import { AccountData } from '../../src/members/account-data';
import { bodyOf, deleteAccount, draft, listFree, read, removeAsModerator } from '../projects/founders';
import { useTestApi } from '../support/test-api';

const api = useTestApi();
beforeEach(async () => {
  await api.settle();
  await api.sql('DELETE FROM members');
});

const FOUNDER = { role: 'founder', goals: ['raise-capital'] };

async function matchesOf(member, path = '/matches') {
  await api.settle();
  return (await bodyOf(member.get(path))).items.map((item) => matchSchema.parse(item));
}
const idsOf = async (member, path?) => (await matchesOf(member, path)).map(({ targetId }) => targetId);

/** An investor, a founder who matches them, and the founder's project. */
async function meet() {
  const [investor, founder] = [await api.signUp(), await api.signUp(FOUNDER)];
  await api.settle();
  return { investor, founder, project: await listFree(founder) };
}

it('ranks members and projects with score and reasons, as soon as they arrive', async () => {
  const investor = await api.signUp({ industries: ['energy', 'climate'], regions: ['europe', 'africa'] });
  expect(await matchesOf(investor)).toEqual([]);
  const founder = await api.signUp({ ...FOUNDER, displayName: 'Ines', industries: ['energy', 'climate'] });
  const project = await listFree(founder, { region: 'global' });

  const goals = [
    { kind: 'seeks-you', role: 'investor' },
    { kind: 'you-seek', role: 'founder' },
  ];
  expect(await matchesOf(investor)).toMatchObject([
    {
      targetType: 'user',
      targetId: founder.id,
      score: 1,
      state: 'new',
      member: { displayName: 'Ines' },
      project: null,
      reasons: [
        { kind: 'industries', shared: ['energy', 'climate'] },
        { kind: 'regions', shared: ['europe'] },
        ...goals,
      ],
    },
    {
      targetType: 'project',
      targetId: project.id,
      score: 0.55,
      member: { id: founder.id },
      project: { title: project.title },
      reasons: [{ kind: 'industries', shared: ['energy'] }, ...goals],
    },
  ]);
  expect(await idsOf(investor, '/matches?type=project')).toEqual([project.id]);
  expect(await idsOf(founder)).toEqual([investor.id]);
});

it('shows a score of exactly 0.35 and nothing lower', async () => {
  const analyst = { role: 'analyst', goals: [], industries: ['energy'], regions: ['europe', 'global'] };
  const viewer = await api.signUp(analyst);
  const other = { ...analyst, regions: ['europe', 'africa'] };
  const atTheLine = await api.signUp({ ...other, industries: ['energy', 'climate'] });
  await api.signUp({ ...other, industries: ['energy', 'climate', 'education'] });
  expect(await matchesOf(viewer)).toMatchObject([{ targetId: atTheLine.id, score: 0.35 }]);
});

it('follows edits to a profile or a project on both sides, and tells the open app', async () => {
  const { investor, founder, project } = await meet();
  await api.settle();
  const socket = await api.openSocket(founder);
  await founder.patch('/me', { industries: ['education'], regions: ['africa'] }).expect(200);
  await socket.next(MATCHES_CHANGED);
  socket.socket.close();
  expect(await idsOf(founder)).toEqual([]);
  expect(await idsOf(investor)).toEqual([project.id]);

  await founder
    .patch(`/projects/${project.id}`, { revision: project.revision, region: 'africa' })
    .expect(200);
  expect(await matchesOf(investor)).toMatchObject([{ score: 0.8 }]);
});

it('keeps the order of equal matches when only a name changes', async () => {
  const [investor, older] = [await api.signUp(), await api.signUp(FOUNDER)];
  await api.settle();
  const newer = await api.signUp(FOUNDER);
  await api.settle();
  await older.patch('/me', { displayName: 'Renamed' }).expect(200);
  expect(await idsOf(investor, '/matches?limit=2')).toEqual([newer.id, older.id]);
});

it.each([60, 2100])('takes in %i members who came since the list was stored', async (count) => {
  const investor = await api.signUp();
  await api.settle();
  const added = await api.sql(
    `INSERT INTO members (email, display_name, role, industries, regions, created_at)
     SELECT n, 'Member', 'founder', '{energy}', '{europe}', now() FROM generate_series(1, $1) n RETURNING id`,
    [count],
  );
  await api.service(Candidates).renew(added.map(({ id }) => id));
  const newest = await api.sql(
    'SELECT target_id, number FROM match_candidates ORDER BY number DESC LIMIT 20',
  );

  for (let turn = 0; turn < 2; turn++)
    expect(await idsOf(investor, '/matches?type=user')).toEqual(newest.map((row) => row.target_id));
  expect(await api.sql('SELECT FROM match_lists WHERE seen_through = $1', [newest[0].number])).toHaveLength(
    1,
  );
});

const setOnFounder =
  (column) =>
  ({ founder }) =>
    api.sql(`UPDATE members SET ${column} = now() WHERE id = $1`, [founder.id]);

it.each([
  ['blocked', ({ investor, founder }) => investor.put(`/blocks/${founder.id}`)],
  ['blocking', ({ investor, founder }) => founder.put(`/blocks/${investor.id}`)],
  ['suspended', setOnFounder('suspended_at')],
  ['departing', setOnFounder('deletion_requested_at')],
  ['deleted', ({ founder }) => deleteAccount(api, founder)],
])('hides a %s member and their project, and refuses to connect', async (_, hide) => {
  const met = await meet();
  const { investor, founder, project } = met;
  expect(await idsOf(investor)).toHaveLength(2);
  await hide(met);
  expect(await idsOf(investor)).toEqual([]);
  await investor.post(`/matches/user/${founder.id}/connect`).expect(404);
  await investor.post(`/matches/project/${project.id}/connect`).expect(404);
});

it.each([
  ['ran out', () => api.travel(30 * DAY)],
  ['was closed', ({ founder, project }) => founder.post(`/projects/${project.id}/close`).expect(200)],
  ['was removed', ({ project }) => removeAsModerator(api, project)],
  ['was deleted', ({ founder, project }) => founder.delete(`/projects/${project.id}`).expect(204)],
])('hides a project that %s', async (_, end) => {
  const met = await meet();
  expect(await idsOf(met.investor)).toHaveLength(2);
  await end(met);
  expect(await idsOf(met.investor)).toEqual([met.founder.id]);
});

it('marks a connection, which is no contact with the project until a message is sent', async () => {
  const { investor, founder, project } = await meet();
  for (let press = 0; press < 2; press++)
    await investor.post(`/matches/project/${project.id}/connect`).expect(204);
  await api.runJob('matches.recompute');
  expect(await matchesOf(investor)).toMatchObject([
    { targetId: project.id, state: 'connected' },
    { state: 'new' },
  ]);
  expect((await read(founder, project)).figures.contacts).toBe(0);
});

it('hides a dismissed match for 90 days, through recomputing and changes, from that member alone', async () => {
  const { investor, founder } = await meet();
  const twin = await api.signUp();
  await investor.put(`/matches/user/${founder.id}/dismissal`).expect(204);
  await founder.patch('/me', { regions: ['europe', 'africa'] }).expect(200);
  api.travel(90 * DAY - 60_000);
  await api.runJob('matches.recompute');
  expect(await idsOf(investor)).toEqual([twin.id]);
  expect(await idsOf(twin)).toContain(founder.id);

  api.travel(60_000);
  expect(await idsOf(investor)).toContain(founder.id);
  await api.runJob('matches.recompute');
  expect(await api.sql('SELECT FROM match_marks')).toEqual([]);
});

it('undoes a dismissal and keeps the connection', async () => {
  const { investor, founder, project } = await meet();
  const path = `/matches/project/${project.id}`;
  await investor.post(`${path}/connect`).expect(204);
  await investor.put(`${path}/dismissal`).expect(204);
  expect(await idsOf(investor)).toEqual([founder.id]);
  await investor.delete(`${path}/dismissal`).expect(204);
  expect(await matchesOf(investor, '/matches?type=project')).toMatchObject([{ state: 'connected' }]);
});

it('suggests members for a live project, by its own needs, to its owner alone', async () => {
  const investor = await api.signUp({ goals: [] });
  const analyst = await api.signUp({ role: 'analyst', goals: [] });
  const founder = await api.signUp({ ...FOUNDER, industries: ['education'] });
  const path = `/projects/${(await listFree(founder, { needs: ['advisor'] })).id}/matches`;
  expect(await matchesOf(founder, path)).toMatchObject([
    { targetId: analyst.id, score: 1 },
    { targetId: investor.id, score: 0.7 },
  ]);
  await investor.get(path).expect(404);
  await founder.get(`/projects/${(await draft(founder)).id}/matches`).expect(409);
});

it('refuses bad input by name', async () => {
  const { investor, founder, project } = await meet();
  expect((await bodyOf(investor.get('/matches?type=deal'), 400)).message).toContain('Unknown type "deal"');
  expect((await bodyOf(investor.get('/matches?cursor=1e9'), 400)).fields).toHaveProperty('cursor');
  await investor.put(`/matches/deal/${founder.id}/dismissal`).expect(400);
  await investor.put(`/matches/user/${project.id}/dismissal`).expect(404);
  await investor.put(`/matches/project/${founder.id}/dismissal`).expect(404);
  await investor.post(`/matches/user/${investor.id}/connect`).expect(409);
  await founder.post(`/matches/project/${project.id}/connect`).expect(409);
  await api.stranger.get('/matches').expect(401);
});

it('has no matches for a member without a profile', async () => {
  const { investor } = await meet();
  await api.sql('UPDATE members SET role = NULL WHERE id = $1', [investor.id]);
  await api.runJob('matches.recompute');
  expect(await bodyOf(investor.get('/matches'))).toEqual({ items: [], nextCursor: null });
});

it('puts marks in the download, and keeps nothing of a deleted member', async () => {
  const { investor, founder, project } = await meet();
  await investor.put(`/matches/project/${project.id}/dismissal`).expect(204);
  await founder.post(`/matches/user/${investor.id}/connect`).expect(204);
  const part = api.service(AccountData).parts.find(({ name }) => name === 'matches');
  expect(await part.download(investor.id)).toEqual([
    { targetType: 'project', targetId: project.id, connectedAt: null, dismissedUntil: expect.any(Date) },
  ]);

  await deleteAccount(api, investor);
  expect(await api.sql('SELECT FROM match_marks')).toEqual([]);
  expect(await api.sql('SELECT FROM match_candidates WHERE member_id = $1', [investor.id])).toEqual([]);
});
