import { expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/common/clock';
import { write } from '../posts/writing';
import { bodyOf, deleteAccount, pay, removeAsModerator } from '../projects/founders';
import { useTestApi } from '../support/test-api';
import { listed, noticesOf, pass, shortlist, signUpMany } from './parties';

const api = useTestApi();

const listOf = (member, query = '') => bodyOf(member.get(`/shortlist${query}`));
const exportOf = async (member) =>
  (await member.get('/shortlist/export').expect('Content-Type', /text\/csv/)).text;

it('is the saved projects, with a status and a note that change apart', async () => {
  const [first, second] = [await listed(api), await listed(api)];
  const investor = await api.signUp();
  await investor.put(`/feed/saves/${first.project.id}`).expect(204);
  await investor.put(`/feed/saves/${(await write(first.founder)).id}`).expect(204);
  api.travel(HOUR);
  await shortlist(investor, second.project, { status: 'talking', note: 'Ask for the meter data' }).expect(
    200,
  );
  await shortlist(investor, second.project, { status: 'invested' }).expect(200);
  await shortlist(investor, second.project, { note: 'x'.repeat(2001) }).expect(400);
  expect(await listOf(investor)).toMatchObject({
    counts: { watching: 1, talking: 0, invested: 1, passed: 0 },
    items: [
      { projectId: second.project.id, status: 'invested', note: 'Ask for the meter data' },
      { projectId: first.project.id, status: 'watching', note: '', project: { amountSought: 750_000 } },
    ],
  });
  expect((await listOf(investor, '?status=watching')).items).toHaveLength(1);
  expect((await bodyOf(shortlist(first.founder, first.project), 409)).code).toBe('own_project');

  const noteOnSavingAgain = async (path) => {
    await investor.delete(`${path}/${second.project.id}`).expect(204);
    expect((await listOf(investor)).items).toHaveLength(1);
    return (await bodyOf(shortlist(investor, second.project))).note;
  };
  expect(await noteOnSavingAgain('/feed/saves')).toBe('Ask for the meter data');
  expect(await noteOnSavingAgain('/shortlist')).toBe('');
});

it('keeps an ended project without its pitch, and drops one that is hidden or gone', async () => {
  const [ended, blocked, deleted] = [
    await listed(api, { oneLiner: 'Pumps without diesel' }),
    await listed(api),
    await listed(api),
  ];
  const [investor, latecomer] = await signUpMany(api, 2);
  for (const { project } of [ended, blocked, deleted])
    await shortlist(investor, project, { note: `On ${project.id}` }).expect(200);
  await ended.founder.post(`/projects/${ended.project.id}/close`, { reason: 'funded' }).expect(200);
  await blocked.founder.put(`/blocks/${investor.id}`).expect(204);
  await deleteAccount(api, deleted.founder);
  api.travel(60 * DAY);
  await api.runJob('projects.expire');

  const { items } = await listOf(investor);
  expect(items.map(({ project }) => project)).toEqual([
    { ended: true, title: ended.project.title, logoUrl: null, closeReason: 'funded' },
  ]);
  expect(await exportOf(investor)).not.toMatch(new RegExp(`diesel|750000|${blocked.project.id}`));
  await shortlist(latecomer, ended.project, { status: 'invested' }).expect(200);
  expect((await bodyOf(investor.get('/me/data'))).shortlist).toHaveLength(3);
});

it('exports text as text', async () => {
  const { project } = await listed(api, { title: '=HYPERLINK("x") pumps', oneLiner: '+40% a year; @once' });
  const investor = await api.signUp();
  await shortlist(investor, project, { status: 'talking', note: '-5k, "maybe"\nØre 東京' }).expect(200);
  const [header, row] = (await exportOf(investor)).split('\r\n');
  expect(header).toMatch(/^\ufeff"Project","Status","Note",/);
  expect(row).toContain(
    `"'=HYPERLINK(""x"") pumps","talking","'-5k, ""maybe""\nØre 東京","'+40% a year; @once","mvp",750000,,"EUR","live"`,
  );
});

it('tells its members of an update, the last days and a re-list, each once', async () => {
  const { founder, project } = await listed(api, { title: 'Tidal pumps' });
  const [saver, done, passing, blocking, viewer] = await signUpMany(api, 5);
  for (const member of [saver, passing, blocking, founder])
    await member.put(`/feed/saves/${project.id}`).expect(204);
  await shortlist(done, project, { status: 'passed' }).expect(200);
  await pass(passing, project).expect(200);
  await blocking.put(`/blocks/${founder.id}`).expect(204);
  await viewer.get(`/projects/${project.id}`).expect(200);
  const told = async (member = saver) =>
    (await noticesOf(api, member, 'shortlist')).map(({ title }) => title).reverse();

  api.travel(HOUR);
  await write(founder, { projectId: project.id, body: '**Second pilot** signed' });
  const mistake = await write(founder, { projectId: project.id, body: 'Not for you' });
  expect(await told()).toHaveLength(2);
  await founder.delete(`/posts/${mistake.id}`).expect(204);
  expect((await listOf(saver)).items[0].update.text).toBe('Second pilot signed');

  for (const [days, count] of [
    [26, 1],
    [1, 2],
    [2, 2],
    [1, 2],
  ]) {
    api.travel(days * DAY);
    await api.runJob('projects.expire');
    expect(await told()).toHaveLength(count);
  }
  await pay(founder, project);
  expect(await told()).toEqual([
    'Update from “Tidal pumps”',
    '“Tidal pumps” ends within 3 days',
    '“Tidal pumps” is listed again',
  ]);
  for (const member of [done, passing, blocking, viewer, founder]) expect(await told(member)).toEqual([]);

  await removeAsModerator(api, project);
  expect(await told()).toEqual([]);
});
