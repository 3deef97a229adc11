import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { attachDevice, ciphertext, dataOf, openDirect } from '../chat/chatter';
import { write } from '../posts/writing';
import { bodyOf, draft, read } from '../projects/founders';
import { useTestApi } from '../support/test-api';
import {
  addDeck,
  listed,
  namedIn,
  noticesOf,
  pass,
  reportOf,
  shortlist,
  showInterest,
  signUpMany,
} from './parties';

const api = useTestApi();

it('is the owner’s alone, and trying ids tells nothing of who looked', async () => {
  const { founder, project } = await listed(api);
  const [viewer, named] = await signUpMany(api, 2);
  await read(viewer, project);
  await showInterest(named, project).expect(200);
  await addDeck(founder, project);
  await founder.put(`/projects/${project.id}/deck/readers/${viewer.id}`);
  const path = `/projects/${project.id}`;
  for (const part of ['report', 'forecast', 'people', `people/${named.id}`])
    await named.get(`${path}/${part}`).expect(404);
  await named.put(`${path}/people/${named.id}`, { status: 'committed' }).expect(404);
  for (const id of [viewer.id, randomUUID()]) {
    await founder.get(`${path}/people/${id}`).expect(404);
    await founder.put(`${path}/people/${id}`, { note: 'Who is this?' }).expect(404);
  }
  expect(await namedIn(founder, project)).toEqual([named.id]);
  await founder.get(`/projects/${(await draft(founder)).id}/report`).expect(404);
});

it('pages through more people than it brings', async () => {
  const { founder, project } = await listed(api);
  for (const investor of await signUpMany(api, 22)) await showInterest(investor, project).expect(200);
  const { people, peopleCursor } = await reportOf(founder, project);
  const { items } = await bodyOf(founder.get(`/projects/${project.id}/people?cursor=${peopleCursor}`));
  expect([people.length, new Set([...people, ...items].map(({ member }) => member.id)).size]).toEqual([
    20, 22,
  ]);
});

it('counts a contact when a message about the project reaches its owner', async () => {
  const { founder, project } = await listed(api);
  const [investor, bystander] = [await attachDevice(api.url, await api.signUp()), await api.signUp()];
  const contactsAfterWritingTo = async (member) => {
    const roomId = await openDirect(investor, member);
    const about = { kind: 'project', id: project.id };
    await dataOf(
      investor.request('message', { roomId, transactionId: randomUUID(), content: ciphertext(), about }),
    );
    await api.settle();
    return (await reportOf(founder, project)).allPeriods.investors.contacted;
  };
  await investor.post(`/projects/${project.id}/contact`).expect(200);
  expect(await contactsAfterWritingTo(bystander)).toBe(0);
  for (let turn = 0; turn < 2; turn++) expect(await contactsAfterWritingTo(founder)).toBe(1);
  expect((await read(founder, project)).figures.contacts).toBe(1);
});

it('gives one next step that follows from the figures', async () => {
  const { founder, project } = await listed(api, { minimumTicket: 100_000 });
  const [investor, ...passing] = await signUpMany(api, 6);
  const path = `/projects/${project.id}`;
  const edit = async (fields) =>
    founder.patch(path, { ...fields, revision: (await read(founder, project)).revision }).expect(200);
  const story = [
    [() => undefined, 'add-one-liner'],
    [() => edit({ oneLiner: 'Pumps without diesel' }), 'add-deck'],
    [() => addDeck(founder, project), 'share'],
    [() => shortlist(investor, project), 'post-update', 1],
    [() => write(founder, { projectId: project.id }), 'share'],
    [() => investor.post(`${path}/deck/requests`), 'answer-requests', 1],
    [() => founder.put(`${path}/deck/readers/${investor.id}`), 'write-to-people', 1],
    [() => founder.put(`${path}/people/${investor.id}`, { status: 'talking' }), 'share'],
    [() => api.travel(8 * DAY), 'post-update', 1],
    [() => Promise.all(passing.map((member) => pass(member, project, 'ticket'))), 'lower-ticket', 5],
    [() => api.travel(22 * DAY), 'consider-relisting'],
  ];
  for (const [happen, step, count = 0] of story) {
    await happen();
    expect((await reportOf(founder, project)).nextStep).toEqual({ step, count });
  }
  const funded = await listed(api);
  await funded.founder.post(`/projects/${funded.project.id}/close`, { reason: 'funded' }).expect(200);
  expect((await reportOf(funded.founder, funded.project)).nextStep).toBeNull();
});

it('compares with the median of at least five similar listings, by the same day', async () => {
  const field = { industry: 'education', region: 'africa' };
  const [analyst, ...investors] = [await api.signUp({ role: 'analyst' }), ...(await signUpMany(api, 5))];
  const others = [];
  for (const viewers of [0, 1, 2, 3, 5]) {
    others.push(await listed(api, field));
    for (const member of [analyst, ...investors.slice(0, viewers)]) await read(member, others.at(-1).project);
  }
  api.travel(DAY);
  for (const { project } of others) for (const member of investors.slice(0, 4)) await read(member, project);
  api.travel(DAY);
  await api.runJob('listings.compare');
  expect((await reportOf(others[0].founder, others[0].project)).similarOpened).toBeNull();

  const { founder, project } = await listed(api, field);
  for (const median of [2, 4, null]) {
    expect((await reportOf(founder, project)).similarOpened).toBe(median);
    api.travel(DAY);
  }
});

it('forecasts another period, and says when nearly all have seen it', async () => {
  const field = { industries: ['real-estate'], regions: ['latin-america'] };
  const early = await signUpMany(api, 4, field);
  const { founder, project } = await listed(
    api,
    { industry: 'real-estate', region: 'latin-america' },
    { ...field, role: 'investor' },
  );
  const audience = async () => (await bodyOf(founder.get(`/projects/${project.id}/forecast`))).audience;
  for (const member of [...early, await api.signUp()]) await read(member, project);
  api.travel(30 * DAY);
  expect(await audience()).toBeNull();
  await api.signUp(field);
  expect(await audience()).toEqual({ fit: 5, notOpened: 1, joinedSince: 1, nearlyAllHaveSeen: true });
  await api.signUp(field);
  expect(await audience()).toEqual({ fit: 6, notOpened: 2, joinedSince: 2, nearlyAllHaveSeen: false });
});

it('reminds with the figures, in the founder’s time zone, also after a missed week', async () => {
  const { founder, project } = await listed(api, {}, { timeZone: 'Asia/Kolkata' });
  const investor = await api.signUp({ displayName: 'Quiet Reader' });
  await read(investor, project);
  await shortlist(investor, project).expect(200);
  api.travel(28 * DAY);
  await api.runJob('projects.expire');

  const localTime = new Date(Date.parse(project.expiresAt) + 330 * 60_000).toISOString().slice(11, 16);
  const [notice] = await noticesOf(api, founder, 'listing');
  expect(notice.title).toContain('ends within a week');
  expect(notice.body).toContain(
    `${localTime} GMT+5:30. So far 1 investor and 0 other members opened it, 1 saved it, 0 showed interest`,
  );
  expect((await api.mailTo(founder.email))[0].text).toContain(notice.body);
});
