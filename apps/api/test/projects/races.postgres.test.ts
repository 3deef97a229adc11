import pg from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { clientAt, eventually, signUpAt } from '../support/client';
import { makeEnvironment, queryAt } from '../support/environments';
import { runCommand, startProcess } from '../support/processes';
import { bodyOf, draft, lengthOf, listFree, pay, publish, read, receipt } from './founders';

let environment, servers;
const sql = (text, values?) => queryAt(environment.env.DATABASE_URL, text, values);
const periodsOf = (member) => sql('SELECT * FROM listing_periods WHERE member_id = $1', [member.id]);
const via = (index, member) => clientAt(servers[index % 2].url, member.accessToken);
const signUp = () => signUpAt(servers[0].url);
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));

beforeAll(async () => {
  environment = await makeEnvironment();
  servers = await times(2, () => startProcess(environment.env));
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await environment.remove();
});

/** Holds a lock, so that the test decides where other transactions stand. */
async function hold(statement, values?) {
  const client = new pg.Client(environment.env.DATABASE_URL);
  await client.connect();
  await client.query('BEGIN');
  await client.query(statement, values);
  const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return {
    untilWaiting: (count) =>
      eventually(async () => expect((await sql(waiting)).length).toBeGreaterThanOrEqual(count)),
    release: () => client.end(),
  };
}

it('gives one free listing when 50 drafts are published at once', async () => {
  const owner = await signUp();
  const drafts = await times(50, () => draft(owner));
  const answers = await times(50, (index) => publish(via(index, owner), drafts[index]));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(402)]);
  expect(await periodsOf(owner)).toHaveLength(1);
});

it('changes nothing, and spends no credit, on a repeated publish', async () => {
  const owner = await signUp();
  await pay(owner);
  const project = await draft(owner);
  const answers = await times(20, (index) => bodyOf(publish(via(index, owner), project)));
  expect(new Set(answers.map(({ expiresAt }) => expiresAt)).size).toBe(1);
  expect(await periodsOf(owner)).toMatchObject([{ purchase_id: null }]);
});

it('grants once a transaction that two members send many times', async () => {
  const members = await times(2, signUp);
  const drafts = await times(20, (index) => draft(members[index % 2]));
  const answers = await times(20, (index) =>
    via(index >> 1, members[index % 2]).post('/purchases', receipt(drafts[index], 'the-same')),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(201),
    ...Array(10).fill(409),
  ]);
  expect((await Promise.all(members.map(periodsOf))).flat()).toHaveLength(1);
});

it.each(['the re-list', 'the job'])(
  'leaves 30 days when the expiry job races a re-list and %s is first',
  async (first) => {
    const owner = await signUp();
    const project = await listFree(owner);
    await sql(`UPDATE projects SET expires_at = now() - interval '1 minute' WHERE id = $1`, [project.id]);
    const racers = [
      () => pay(via(1, owner), project),
      async () =>
        expect((await runCommand(['jobs', 'run', 'projects.expire'], environment.env)).exitCode).toBe(0),
    ];
    const lock = await hold('SELECT FROM members WHERE id = $1 FOR NO KEY UPDATE', [owner.id]);
    const running = [];
    for (const racer of first === 'the job' ? racers.reverse() : racers)
      await lock.untilWaiting(running.push(racer()));
    await lock.release();
    await Promise.all(running);
    const relisted = await read(owner, project);
    expect([relisted.state, lengthOf(relisted)]).toEqual(['active', 30 * DAY]);
  },
);

it('loses no payment when the server is killed in mid-purchase, or just after it', async () => {
  const owner = await signUp();
  const [answered, interrupted] = await times(2, () => draft(owner));
  await pay(owner, answered);
  const sent = receipt(interrupted);
  // The purchase and its period are written by the time it waits for the feed.
  const lock = await hold('LOCK feed_items IN EXCLUSIVE MODE');
  const lost = expect(owner.post('/purchases', sent)).rejects.toThrow();
  await lock.untilWaiting(1);
  await servers[0].stop('SIGKILL');
  await lost;
  await lock.release();

  const survivor = via(1, owner);
  expect((await read(survivor, answered)).state).toBe('active');
  expect((await read(survivor, interrupted)).state).toBe('draft');
  await survivor.post('/purchases', sent).expect(201);
  expect(lengthOf(await read(survivor, interrupted))).toBe(30 * DAY);
  expect(await periodsOf(owner)).toHaveLength(2);
});
