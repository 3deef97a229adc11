import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/common/clock';
import { Jobs } from '../../src/common/jobs/jobs';
import { PROJECT_CHANGED } from '../../src/projects/project-events';
import { useTestApi } from '../support/test-api';
import {
  bodyOf,
  deleteAccount,
  draft,
  idsAt,
  lengthOf,
  listFree,
  pay,
  publish,
  read,
  removeAsModerator,
} from './founders';

const api = useTestApi();
const offerFor = (member, { id }) => bodyOf(member.get(`/projects/${id}/offer`));

describe('the free slot', () => {
  it('gives 30 days once, and does not come back with deleting the project', async () => {
    const owner = await api.signUp();
    const socket = await api.openSocket(owner);
    const first = await listFree(owner);
    expect(first).toMatchObject({ state: 'active', freeSlotUsed: true });
    expect(lengthOf(first)).toBe(30 * DAY);
    await socket.next('me.changed');
    socket.socket.close();
    expect((await bodyOf(owner.get('/me'))).freeSlotUsed).toBe(true);
    expect(await bodyOf(publish(owner, first))).toEqual(first);

    await owner.delete(`/projects/${first.id}`).expect(204);
    const second = await draft(owner);
    expect((await offerFor(owner, second)).funding).toBe('payment');
    await publish(owner, second).expect(402);
    expect((await read(owner, second)).state).toBe('draft');
  });

  it('is guarded by the database too', async () => {
    const owner = await api.signUp();
    await listFree(owner);
    const again = `INSERT INTO listing_periods (member_id, number, started_at, ends_at) VALUES ($1, 1, now(), now())`;
    await expect(api.sql(again, [owner.id])).rejects.toThrow('one_free_period');
  });

  it('stays spent for the same mailbox for 24 months after the account is deleted', async () => {
    const owner = await api.signUp({ email: 'ada@members.example' });
    await listFree(owner);
    await deleteAccount(api, owner);
    api.travel(720 * DAY);
    await api.runJob('projects.forget-mailboxes');
    const returned = await api.signUp({ email: 'ada+again@members.example' });
    await publish(returned, await draft(returned)).expect(402);
    await api.settle();
    expect((await bodyOf(returned.get('/me'))).freeSlotUsed).toBe(true);

    api.travel(12 * DAY);
    await api.runJob('projects.forget-mailboxes');
    await listFree(await api.signUp({ email: 'ada@members.example' }));
  });

  it('is offered with its end and the investors whom it fits, small counts hidden', async () => {
    const follower = { industries: ['education'], regions: ['africa'] };
    const owner = await api.signUp(follower);
    const project = await draft(owner, { industry: 'education', region: 'africa' });
    for (let count = 0; count < 4; count++) await api.signUp(follower);
    const earliest = api.now().getTime() + 30 * DAY;
    const offer = await offerFor(owner, project);
    expect(offer).toMatchObject({ funding: 'free', fit: null });
    expect(Date.parse(offer.endsAt)).toBeGreaterThanOrEqual(earliest);
    expect(Date.parse(offer.endsAt)).toBeLessThanOrEqual(api.now().getTime() + 30 * DAY);
    await api.signUp({ ...follower, role: 'analyst' });
    expect((await offerFor(owner, project)).fit).toBeNull();
    await api.signUp(follower);
    expect((await offerFor(owner, project)).fit).toBe(5);
  });
});

describe('the end of a listing', () => {
  async function toldAfter(owner, milliseconds) {
    api.travel(milliseconds);
    await Promise.all([api.runJob('projects.expire'), api.runJob('projects.expire')]);
    const subjects = (await api.mailTo(owner.email)).map(({ subject }) => subject);
    const { items } = await bodyOf(owner.get('/notices'));
    expect(
      items
        .filter(({ kind }) => kind === 'listing')
        .map(({ title }) => title)
        .reverse(),
    ).toEqual(subjects);
    return subjects.map((subject) => subject.split('” ')[1]);
  }

  it('is told 7 days before, 1 day before and at the end, each once, by notice and mail', async () => {
    const owner = await api.signUp();
    const project = await listFree(owner);
    await read(await api.signUp(), project);
    expect(await toldAfter(owner, 23 * DAY - HOUR)).toEqual([]);
    expect(await toldAfter(owner, HOUR)).toEqual(['ends within a week']);
    expect(await toldAfter(owner, 6 * DAY - HOUR)).toHaveLength(1);
    expect(await toldAfter(owner, HOUR)).toEqual(['ends within a week', 'ends within a day']);
    expect((await toldAfter(owner, DAY)).slice(2)).toEqual(['has ended']);
    expect((await api.mailTo(owner.email))[2].text).toMatch(
      new RegExp(`1 investor and 0 other members opened it, 0 saved it[^]*/projects/${project.id}/report`),
    );
    await pay(owner, project);
    expect((await toldAfter(owner, 31 * DAY)).slice(3)).toEqual(['has ended']);
  });

  it('is recorded and told for the others when one listing cannot be ended', async () => {
    const owners = [await api.signUp(), await api.signUp(), await api.signUp()];
    const projects = [];
    for (const owner of owners) projects.push(await listFree(owner));
    const setCurrency = (code) =>
      api.sql('UPDATE projects SET currency = $2 WHERE id = $1', [projects[0].id, code]);
    await setCurrency('DEM');
    api.travel(30 * DAY);

    await expect(api.runJob('projects.expire')).rejects.toThrow(/^1 of \d+ listings/);
    for (const owner of owners.slice(1)) expect(await api.mailTo(owner.email)).toHaveLength(1);

    await setCurrency('EUR');
    await api.runJob('projects.expire');
    expect(await api.mailTo(owners[0].email)).toHaveLength(1);
  });

  it('holds before the job has run; a re-list costs, and keeps the id and the saves', async () => {
    const [owner, reader] = [await api.signUp(), await api.signUp()];
    const project = await listFree(owner);
    await read(reader, project);
    await reader.put(`/feed/saves/${project.id}`).expect(204);
    api.travel(30 * DAY);
    expect(await read(owner, project)).toMatchObject({
      state: 'expired',
      endReason: 'ran-out',
      figures: { viewers: 1, saves: 1 },
    });
    for (const list of ['/projects', '/feed']) expect(await idsAt(reader, list)).toEqual([]);
    await publish(owner, project).expect(402);

    expect((await pay(owner, project)).kind).toBe('relist');
    await api.runJob('projects.expire');
    const relisted = await read(owner, project);
    expect(relisted).toMatchObject({
      state: 'active',
      figures: { funding: 'paid', viewers: 0, saves: 0, allPeriods: { viewers: 1, saves: 1 } },
    });
    expect(lengthOf(relisted)).toBe(30 * DAY);
    expect((await bodyOf(reader.get('/feed'))).items).toMatchObject([
      { id: project.id, saved: true, publishedAt: relisted.publishedAt },
    ]);
  });

  it('by a moderator is final', async () => {
    const [owner, reader] = [await api.signUp(), await api.signUp()];
    const project = await listFree(owner);
    expect(
      (await reader.post('/reports', { targetType: 'project', targetId: project.id, reason: 'Misleading' }))
        .ok,
    ).toBe(true);
    await removeAsModerator(api, project);
    expect(await read(owner, project)).toMatchObject({
      state: 'removed',
      removalReason: 'Misleading figures',
    });
    for (const path of ['projects', 'feed/items']) await reader.get(`/${path}/${project.id}`).expect(404);
    await publish(owner, project).expect(409);
    await owner.post('/purchases/intents', { productId: 'listing', projectId: project.id }).expect(409);
    expect((await pay(owner, project)).isCredit).toBe(true);
  });
});

it('tells subscribers of every change, except to a draft', async () => {
  const heard = [];
  api.service(Jobs).subscribe(PROJECT_CHANGED, 'test', async (event) => heard.push(event));
  const owner = await api.signUp();
  const project = await draft(owner);
  const path = `/projects/${project.id}`;
  for (const step of [
    () => owner.patch(path, { revision: 1, federate: true }),
    () => publish(owner, project),
    () => owner.post(`${path}/close`),
    () => owner.patch(path, { revision: 2, federate: false }),
    () => removeAsModerator(api, project),
    () => deleteAccount(api, owner),
  ]) {
    await step();
    await api.settle();
  }
  expect(heard.map(({ change, federate }) => `${change} ${federate}`)).toEqual([
    'published true',
    'ended true',
    'edited false',
    'removed false',
    'deleted false',
  ]);
});
