import { ownProjectSchema, projectDetailSchema } from '@investor-network/contract/projects';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/common/clock';
import { ListingFigures } from '../../src/projects/listing-figures';
import { comment, write } from '../posts/writing';
import { useTestApi } from '../support/test-api';
import { bodyOf, draft, FIELDS, idsAt, listFree, listPaid, pay, publish, read } from './founders';

const api = useTestApi();

describe('drafts', () => {
  it('may be incomplete, and name what is missing on publishing, at no cost', async () => {
    const owner = await api.signUp();
    const project = ownProjectSchema.parse(await bodyOf(owner.post('/projects', { title: 'Ti' }), 201));
    const { fields } = await bodyOf(publish(owner, project), 400);
    expect(Object.keys(fields)).toEqual(['title', 'summary', 'industry', 'region', 'stage']);
    expect((await bodyOf(owner.get('/me'))).freeSlotUsed).toBe(false);
  });

  it.each([{ industry: 'oil' }, { currency: 'ABC' }, { amountSought: 1.5 }, { title: 'x'.repeat(101) }])(
    'refuse %j by its field',
    async (bad) => {
      const { fields } = await bodyOf((await api.signUp()).post('/projects', bad), 400);
      expect(Object.keys(fields)).toEqual(Object.keys(bad));
    },
  );

  it('sync once under their own id, which nobody else can use, not even after deletion', async () => {
    const [owner, other] = [await api.signUp(), await api.signUp()];
    const id = randomUUID();
    const copies = await Promise.all([1, 2, 3].map(() => draft(owner, { id, amountSought: 10 ** 12 })));
    expect(copies).toEqual(Array(3).fill(expect.objectContaining({ id, amountSought: 10 ** 12 })));
    expect(await idsAt(owner, '/projects/mine')).toEqual([id]);
    await other.post('/projects', { id }).expect(409);
    await owner.delete(`/projects/${id}`).expect(204);
    await owner.post('/projects', { id }).expect(410);
  });

  it('cannot take the id of a member, which would stop matching for everyone, or of a comment', async () => {
    const [owner, other] = [await api.signUp(), await api.signUp()];
    const reply = await comment(other, await write(other));
    for (const { id } of [owner, other, reply])
      expect((await bodyOf(owner.post('/projects', { id }), 409)).code).toBe('id_taken');
  });

  it("refuse a second device's edit, but not a repeat of the first's", async () => {
    const owner = await api.signUp();
    const { id, revision } = await draft(owner);
    const edit = (title) => owner.patch(`/projects/${id}`, { revision, title });
    await edit('From the phone').expect(200);
    expect((await bodyOf(edit('From the tablet'), 409)).code).toBe('edit_conflict');
    expect(await bodyOf(edit('From the phone'))).toMatchObject({ title: 'From the phone', revision: 2 });
  });

  it('are hidden from everyone else', async () => {
    const [owner, other] = [await api.signUp(), await api.signUp()];
    const { id } = await draft(owner);
    const path = `/projects/${id}`;
    for (const read of ['', '/offer']) await other.get(path + read).expect(404);
    for (const act of ['publish', 'close', 'contact']) await other.post(`${path}/${act}`).expect(404);
    await other.patch(path, { revision: 1, title: 'Mine now' }).expect(404);
    await other.delete(path).expect(404);
    await other.post('/reports', { targetType: 'project', targetId: id, reason: 'Spam' }).expect(404);
    expect(await idsAt(other, `/projects?ownerId=${owner.id}`)).toEqual([]);
  });

  it('stop at 100, and page under Mine', async () => {
    const owner = await api.signUp();
    for (let count = 0; count < 100; count++) await draft(owner);
    expect((await bodyOf(owner.post('/projects', FIELDS), 409)).code).toBe('too_many_drafts');
    const first = await bodyOf(owner.get('/projects/mine?limit=50'));
    const rest = await idsAt(owner, `/projects/mine?limit=50&cursor=${first.nextCursor}`);
    expect(new Set([...first.items.map(({ id }) => id), ...rest]).size).toBe(100);
  });
});

describe('a live project', () => {
  it('keeps its dates and its position in the feed when edited, and cannot be made invalid', async () => {
    const owner = await api.signUp();
    const { id, revision, publishedAt, expiresAt } = await listFree(owner);
    api.travel(HOUR);
    await owner.patch(`/projects/${id}`, { revision, industry: null }).expect(400);
    const edit = { revision, title: 'Tidal pumps, second design', needs: ['advisor'] };
    expect(await bodyOf(owner.patch(`/projects/${id}`, edit))).toMatchObject({ publishedAt, expiresAt });
    expect(await bodyOf(owner.get(`/feed/items/${id}`))).toMatchObject({
      title: edit.title,
      topics: ['partnerships'],
      publishedAt,
    });
  });

  it('counts unique viewers by day and role, and saves, without its owner and without a press on Contact', async () => {
    const [owner, investor, analyst] = [
      await api.signUp(),
      await api.signUp(),
      await api.signUp({ role: 'analyst' }),
    ];
    const project = await listFree(owner);
    for (const member of [owner, investor, investor]) projectDetailSchema.parse(await read(member, project));
    api.travel(2 * DAY);
    for (const member of [owner, investor]) await member.put(`/feed/saves/${project.id}`).expect(204);
    for (const member of [analyst, analyst])
      await member.post(`/projects/${project.id}/contact`).expect(200, { ownerId: owner.id });
    await owner.post(`/projects/${project.id}/contact`).expect(409);
    await read(analyst, project);
    const visited = await read(investor, project);
    expect(visited).toMatchObject({ saved: true, owner: { id: owner.id } });
    expect(visited).not.toHaveProperty('figures');
    expect((await read(owner, project)).figures).toEqual({
      funding: 'free',
      startedAt: project.publishedAt,
      endsAt: project.expiresAt,
      viewers: 2,
      saves: 1,
      contacts: 0,
      viewersByDay: [1, 0, 2],
      viewersByRole: { investor: 1, founder: 0, analyst: 1, entrepreneur: 0 },
    });
  });

  it('counts no contact across a block, as the report does, but still its viewer', async () => {
    const [owner, blocker, blocked, other] = await Promise.all([1, 2, 3, 4].map(() => api.signUp()));
    const project = await listFree(owner);
    for (const { id } of [blocker, blocked, other])
      await api.service(ListingFigures).countVisit(id, project.id, owner.id);
    await blocker.put(`/blocks/${owner.id}`).expect(204);
    await owner.put(`/blocks/${blocked.id}`).expect(204);
    expect((await read(owner, project)).figures).toMatchObject({ viewers: 3, contacts: 1 });
    await owner.post(`/projects/${project.id}/close`, { reason: 'other' }).expect(200);
    await pay(owner, project);
    expect((await read(owner, project)).figures.allPeriods).toMatchObject({ viewers: 3, contacts: 1 });
  });

  it('says that it has ended once closed, and leaves Browse and the feed', async () => {
    const [owner, other] = [await api.signUp(), await api.signUp()];
    const project = await listFree(owner);
    expect(await idsAt(other, '/feed?topic=funding')).toContain(project.id);
    await owner.post(`/projects/${project.id}/close`, { reason: 'funded' }).expect(200);
    expect(await read(other, project)).toMatchObject({ state: 'expired', closeReason: 'funded' });
    for (const list of ['/projects', '/feed']) expect(await idsAt(other, list)).not.toContain(project.id);
    await other.post(`/projects/${project.id}/contact`).expect(409);
  });
});

describe('Browse', () => {
  it('filters, searches and pages', async () => {
    const [owner, reader] = [await api.signUp(), await api.signUp()];
    const a = await listPaid(owner, { title: 'Batteries for São Paulo cafés', summary: 'word '.repeat(600) });
    const b = await listPaid(owner, { industry: 'climate', stage: 'idea', needs: ['advisor', 'co-founder'] });
    const c = await listPaid(owner, { region: 'africa', needs: [] });
    const path = `/projects?ownerId=${owner.id}`;
    const expected = {
      'industry=energy,climate&region=europe': [b, a],
      'stage=mvp': [c, a],
      'need=advisor,investor': [b, a],
      'industry=climate&region=africa': [],
      'q=battery sao': [a],
      'q=CAF': [a],
      'q=the tide': [c, b],
      "q=tide:*|!'": [c, b],
      'q=!!': [],
    };
    for (const [query, projects] of Object.entries(expected))
      expect(await idsAt(reader, `${path}&${query}`), query).toEqual(projects.map(({ id }) => id));

    const { nextCursor } = await bodyOf(reader.get(`${path}&limit=2`));
    await listPaid(owner);
    expect(await bodyOf(reader.get(`${path}&limit=2&cursor=${nextCursor}`))).toMatchObject({
      items: [{ id: a.id, summary: expect.stringMatching(/^.{200,280}…$/) }],
      nextCursor: null,
    });
    await reader.get('/projects?stage=seed').expect(400);
  });

  it('hides projects across a block, and those of a departing member', async () => {
    const [owner, blocked, other] = [await api.signUp(), await api.signUp(), await api.signUp()];
    const { id } = await listFree(owner);
    const expectHiddenFrom = async (member) => {
      expect(await idsAt(member, '/projects')).not.toContain(id);
      await member.get(`/projects/${id}`).expect(404);
      await member.post(`/projects/${id}/contact`).expect(404);
    };
    await owner.put(`/blocks/${blocked.id}`).expect(204);
    await expectHiddenFrom(blocked);
    expect(await idsAt(other, '/projects')).toContain(id);
    await api.sql('UPDATE members SET deletion_requested_at = now() WHERE id = $1', [owner.id]);
    await expectHiddenFrom(other);
  });
});
