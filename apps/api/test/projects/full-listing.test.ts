import { cardOf } from '@investor-network/contract/project-excerpt';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { Reportables } from '../../src/reports/reportables';
import { upload } from '../posts/writing';
import { useTestApi } from '../support/test-api';
import {
  bodyOf,
  DETAILS,
  draft,
  edit,
  FIELDS,
  idsAt,
  listFree,
  listPaid,
  pay,
  payLater,
  read,
  settle,
} from './founders';

const api = useTestApi();

const pictureStatus = async ({ url }) => {
  await api.settle();
  return (await api.stranger.get(url)).status;
};

describe('the optional parts', () => {
  it('reach members in order, and the same card is in Browse, the feed and the preview', async () => {
    const [owner, reader] = [await api.signUp(), await api.signUp()];
    const [logo, first, second] = [await upload(owner), await upload(owner), await upload(owner)];
    const summary = '## The problem\nDiesel is **dear**.';
    const project = await listFree(owner, {
      ...DETAILS,
      summary,
      logoId: logo.id,
      imageIds: [second.id, first.id],
    });
    const seen = await read(reader, project);
    expect(seen).toMatchObject({
      ...DETAILS,
      summary,
      logoUrl: logo.url,
      imageUrls: [second.url, first.url],
    });
    for (const own of ['revision', 'isPublic', 'federate', 'deckAccess', 'laterChanges'])
      expect(seen).not.toHaveProperty(own);

    const card = cardOf(project);
    expect(card).toMatchObject({ oneLiner: DETAILS.oneLiner, logoUrl: logo.url, summary: 'Diesel is dear.' });
    expect((await bodyOf(reader.get(`/projects?ownerId=${owner.id}`))).items).toMatchObject([card]);
    expect(await bodyOf(reader.get(`/feed/items/${project.id}`))).toMatchObject(card);
    for (const filter of ['sector=utilities', 'country=PT', 'q=pumping'])
      expect(await idsAt(reader, `/feed?${filter}`)).toContain(project.id);
    const { text, imageUrls } = await api.service(Reportables).of('project').describe(project.id);
    for (const words of [DETAILS.oneLiner, DETAILS.links[1], 'Rui Matos', 'Paid pilots', '€26,000'])
      expect(text).toContain(words);
    expect(imageUrls).toEqual([logo.url, second.url, first.url]);
  });

  it('are taken as people type them', async () => {
    const typed = {
      industry: undefined,
      region: undefined,
      sector: 'fintech',
      country: 'IN',
      oneLiner: '  ',
      website: ' example.com ',
      links: ['', 'HTTP://Example.com/a', 'http://example.com/a'],
      team: [{ name: '', role: '' }, { name: ' Asha ' }],
      amountCommitted: 900_000,
    };
    const owner = await api.signUp();
    const project = await listFree(owner, typed);
    expect(project).toMatchObject({
      industry: 'financial-services',
      region: 'asia-pacific',
      oneLiner: null,
      website: 'https://example.com/',
      links: ['http://example.com/a'],
      team: [{ name: 'Asha', role: '' }],
      amountCommitted: 900_000,
    });
    expect((await edit(owner, project, { industry: 'energy' })).body).toMatchObject({
      sector: null,
      country: 'IN',
    });
  });

  it.each([
    [{ website: 'javascript:alert(1)' }, /web address/],
    [{ links: ['ftp://example.com/deck'] }, /web address/],
    [{ links: ['a', 'b', 'c', 'd', 'e'].map((name) => `${name}.example`) }, /at most 4 links/],
    [{ oneLiner: 'x'.repeat(141) }, /at most 140/],
    [{ minimumTicket: 750_001 }, /cannot be more than the amount sought, €750,000/],
    [{ sector: 'fintech' }, /not a sector of Energy/],
    [{ country: 'IN' }, /India is not in Europe/],
    [{ traction: Array(4).fill(DETAILS.traction[0]) }, /at most 3 figures/],
    [{ team: Array(7).fill(DETAILS.team[0]) }, /at most 6 people/],
  ])('refuse %j with its cause', async (bad, cause) => {
    const { fields } = await bodyOf((await api.signUp()).post('/projects', { ...FIELDS, ...bad }), 400);
    expect(Object.entries(fields)).toEqual([
      [expect.stringContaining(Object.keys(bad)[0]), expect.stringMatching(cause)],
    ]);
  });

  it('hold the ticket to an amount that is lowered later', async () => {
    const owner = await api.signUp();
    const project = await listFree(owner, DETAILS);
    expect((await edit(owner, project, { amountSought: 20_000 })).body.fields).toHaveProperty(
      'minimumTicket',
    );
    expect((await read(owner, project)).amountSought).toBe(FIELDS.amountSought);
  });

  it("take only the owner's own pictures, which go when they are replaced or the project is", async () => {
    const [owner, other] = [await api.signUp(), await api.signUp()];
    const [first, second, foreign] = [await upload(owner), await upload(owner), await upload(other)];
    const project = await listFree(owner, { logoId: first.id });
    expect((await edit(owner, project, { imageIds: [foreign.id] })).status).toBe(400);
    expect((await edit(owner, project, { logoId: second.id })).status).toBe(200);
    api.travel(31 * DAY);
    await api.runJob('uploads.prune');
    expect([await pictureStatus(first), await pictureStatus(second)]).toEqual([404, 200]);
    await owner.delete(`/projects/${project.id}`).expect(204);
    expect(await pictureStatus(second)).toBe(404);
  });
});

it('Browse filters by sector, country and ticket, and never compares currencies', async () => {
  const [owner, reader] = [await api.signUp(), await api.signUp()];
  const plain = await listPaid(owner);
  const solar = await listPaid(owner, { sector: 'solar', country: 'DE', minimumTicket: 50_000 });
  const indian = { industry: 'technology', sector: 'ai', region: 'asia-pacific', country: 'IN' };
  const ai = await listPaid(owner, { ...indian, minimumTicket: 500_000, currency: 'INR' });
  const expected = {
    'sector=solar': [solar],
    'industry=energy&sector=ai': [ai, solar, plain],
    'region=europe&country=in': [ai, solar, plain],
    'sector=solar&country=IN': [],
    'ticket=49999&currency=EUR': [ai, plain],
    'ticket=50000&currency=EUR': [ai, solar, plain],
  };
  for (const [query, projects] of Object.entries(expected))
    expect(await idsAt(reader, `/projects?ownerId=${owner.id}&${query}`), query).toEqual(
      projects.map(({ id }) => id),
    );
  expect((await bodyOf(reader.get('/projects?ticket=5000'), 400)).fields).toHaveProperty('currency');
});

it('an ended listing shows others only its title, logo, owner and why, from its last instant on', async () => {
  const [owner, reader] = [await api.signUp(), await api.signUp()];
  const logo = await upload(owner);
  const project = await listFree(owner, { ...DETAILS, logoId: logo.id });
  await reader.put(`/feed/saves/${project.id}`).expect(204);
  api.travel(30 * DAY);
  expect(await read(reader, project)).toEqual({
    id: project.id,
    isOwn: false,
    state: 'expired',
    title: FIELDS.title,
    logoUrl: logo.url,
    ownerId: owner.id,
    owner: expect.objectContaining({ id: owner.id }),
    closeReason: null,
    expiresAt: project.expiresAt,
    saved: true,
  });
  for (const list of ['/feed?scope=saved', '/shortlist']) {
    const { text } = await reader.get(list).expect(200);
    expect(text).toContain(FIELDS.title);
    for (const words of [DETAILS.oneLiner, FIELDS.summary, '750000']) expect(text, list).not.toContain(words);
  }
  expect(await read(owner, project)).toMatchObject(DETAILS);
});

describe('what goes live', () => {
  const intend = (member, { id }, revision?) =>
    member.post('/purchases/intents', { productId: 'listing', projectId: id, revision });

  it('is the revision that was named, for the free listing and for a payment', async () => {
    const owner = await api.signUp();
    for (const send of [
      (project, revision) => owner.post(`/projects/${project.id}/publish`, { revision }),
      (project, revision) => intend(owner, project, revision),
    ]) {
      const project = await draft(owner);
      await edit(owner, project, { summary: 'A private note' });
      expect((await bodyOf(send(project, project.revision), 409)).code).toBe('edit_conflict');
      expect((await read(owner, project)).state).toBe('draft');
      expect((await send(project, project.revision + 1)).ok).toBe(true);
    }
  });

  it('is the approved text when a payment clears later, and the later changes are kept for the owner', async () => {
    const [owner, reader] = [await api.signUp(), await api.signUp()];
    await listFree(owner);
    const [approvedLogo, laterLogo] = [await upload(owner), await upload(owner)];
    const project = await draft(owner, { logoId: approvedLogo.id, isPublic: true });
    await intend(owner, project, project.revision).expect(201);
    const payment = await payLater(owner, project);
    const laterChanges = { summary: 'Half a sen', stage: null, logoId: laterLogo.id, deckAccess: 'members' };
    await edit(owner, project, { ...laterChanges, isPublic: false });
    await settle(owner, payment, 'paid');

    expect(await read(reader, project)).toMatchObject({
      ...FIELDS,
      logoUrl: approvedLogo.url,
      publicUrl: null,
    });
    expect(await idsAt(reader, '/projects?q=half')).toEqual([]);
    const live = await read(owner, project);
    expect(live).toMatchObject({ state: 'active', deckAccess: 'on-request', revision: 3 });
    expect(live.laterChanges).toEqual(laterChanges);
    expect([await pictureStatus(approvedLogo), await pictureStatus(laterLogo)]).toEqual([200, 200]);
    expect((await edit(owner, project, { laterChanges: null })).body.laterChanges).toBeNull();
    expect(await pictureStatus(laterLogo)).toBe(404);
  });

  it('is the approved text for a re-list too, and a cancelled payment approves nothing', async () => {
    const owner = await api.signUp();
    const project = await listFree(owner);
    await owner.post(`/projects/${project.id}/close`).expect(200);
    await settle(owner, await payLater(owner, project), 'cancelled');
    await edit(owner, project, { summary: 'The second version' });
    const payment = await payLater(owner, project);
    await edit(owner, project, { summary: 'Half a th' });
    await settle(owner, payment, 'paid');
    expect(await read(owner, project)).toMatchObject({ state: 'active', summary: 'The second version' });
  });
});

describe('one mailbox', () => {
  it('has one free listing, however many of its accounts publish at once', async () => {
    const addresses = ['lena+1@gmail.com', 'lena+2@gmail.com', 'le.na@googlemail.com', 'lena@gmail.com'];
    const members = [];
    for (const email of addresses) members.push(await api.signUp({ email }));
    const drafts = await Promise.all(members.map((member) => draft(member)));
    const answers = await Promise.all(
      members.map((member, at) => member.post(`/projects/${drafts[at].id}/publish`)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 402, 402, 402]);

    const refused = members[answers.findIndex(({ status }) => status === 402)];
    const next = await draft(refused);
    expect((await bodyOf(refused.get('/me'))).freeSlotUsed).toBe(true);
    await pay(refused, next);
    expect((await read(refused, next)).state).toBe('active');
    await listFree(await api.signUp({ email: 'lena@members.example' }));
  });

  it('is guarded by the database too', async () => {
    await listFree(await api.signUp({ email: 'omar+1@members.example' }));
    const { id } = await api.signUp({ email: 'omar+2@members.example' });
    const again = `INSERT INTO listing_periods (member_id, number, started_at, ends_at, free_mailbox)
      VALUES ($1, 1, now(), now(), 'omar@members.example')`;
    await expect(api.sql(again, [id])).rejects.toThrow('one_free_period_a_mailbox');
  });
});
