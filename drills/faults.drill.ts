import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { chatOf, ciphertext, encode, messagesAmong, openGroup } from '../apps/api/test/chat/chatter';
import { idsOf } from '../apps/api/test/posts/writing';
import { clientAt } from '../apps/api/test/support/client';
import { readAll } from '../apps/api/test/support/pages';
import { startDeployment, startInstance, type Deployment } from './support/deployment';
import { newMember } from './support/members';
import { startMixedLoad } from './support/mixed-load';
import { atTheEnd, patiently } from './support/programs';
import { holdSocket } from './support/steady-socket';

const MEMBERS = 200;
const GROUP_SIZE = 10;
const OUTAGE = 10_000;
const PROMPTLY = 5000;

let site: Deployment;
let load;
const groups = [];
const duringOutages = [];
const members = () => groups.flat();

const allAttached = (some) =>
  patiently(() => expect(some.filter(({ device }) => !device.isAttached)).toHaveLength(0));

async function newGroup() {
  const group = await Promise.all(Array.from({ length: GROUP_SIZE }, () => newMember(site)));
  for (const member of group) {
    member.device = holdSocket(site.url, member.accessToken);
    atTheEnd(member.device.close);
  }
  await allAttached(group);
  const roomId = await openGroup(group[0], group.slice(1));
  return group.map((member) => ({ ...member, roomId }));
}

/** Waits until every kind of work has been acknowledged some more times. */
async function seeProgress() {
  const before = structuredClone(load.acknowledged);
  await patiently(() => {
    for (const [kind, { length }] of Object.entries(before))
      expect(load.acknowledged[kind].length, kind).toBeGreaterThan(length + 10);
  });
}

async function killAnInstance() {
  const { url, stop } = site.instances[0];
  await stop('SIGKILL');
  await seeProgress();
  // Starting a process that has ended is the supervisor's work. Nothing else is done for the servers.
  site.instances.push(await startInstance(site.env, url));
}

async function takeTheDatabaseAway(stop: () => Promise<unknown>) {
  await stop();
  for (const end = Date.now() + OUTAGE; Date.now() < end; await sleep(500)) {
    for (const { url } of site.instances.slice(-2)) {
      const askedAt = Date.now();
      const { status, body } = await clientAt(url, members()[0].accessToken).get('/feed');
      duringOutages.push({ status, code: body.code, took: Date.now() - askedAt });
    }
  }
  await site.postgres.startAgain();
  await seeProgress();
}

beforeAll(async () => {
  site = await startDeployment({ LOG_LEVEL: 'warn' });
  while (members().length < MEMBERS) groups.push(...(await Promise.all([newGroup(), newGroup()])));

  load = startMixedLoad(members(), site.google);
  await seeProgress();
  await killAnInstance();
  await takeTheDatabaseAway(site.postgres.crash);
  await takeTheDatabaseAway(site.postgres.shutDown);
  await load.finish();

  console.log(
    'Acknowledged:',
    ...Object.entries(load.acknowledged).map(([kind, all]) => `${all.length} ${kind}`),
  );
  console.log('Failed and sent again, by status:', load.failures);
  console.log(
    `Slowest answer without the database: ${Math.max(...duringOutages.map(({ took }) => took))} ms`,
  );
}, 14 * 60_000);

const column = async (sql: string) => (await site.sql(sql)).map((row) => Object.values(row)[0]).sort();

test('the faults met requests, and none hung or was refused for good', () => {
  expect(load.failures[503]).toBeGreaterThan(0);
  expect(load.faults).toEqual([]);
});

test('while the database was away, the answer was a prompt 503', () => {
  expect(duringOutages.length).toBeGreaterThan(0);
  for (const { took, ...answer } of duringOutages) {
    expect(answer).toEqual({ status: 503, code: 'unavailable' });
    expect(took).toBeLessThan(PROMPTLY);
  }
});

test('every post is stored once, and is in the feed', async () => {
  const posts = load.acknowledged.posts.toSorted();
  expect(await column('SELECT id FROM posts')).toEqual(posts);
  const inFeed = idsOf(await readAll(members()[0], '/feed', 50));
  expect(inFeed.filter((id) => posts.includes(id)).sort()).toEqual(posts);
});

test('every listing has one period, and each member at most one free one', async () => {
  const listings = load.acknowledged.listings.toSorted();
  expect(await column('SELECT project_id FROM listing_periods')).toEqual(listings);
  expect(idsOf(await readAll(members()[0], '/projects', 50)).sort()).toEqual(listings);
  expect(await column('SELECT member_id FROM listing_periods WHERE purchase_id IS NULL')).toEqual(
    idsOf(members().filter(({ hasListed }) => hasListed)).sort(),
  );
});

test('every purchase is recorded once, and paid for one listing', async () => {
  const purchases = load.acknowledged.purchases.toSorted();
  expect(await column('SELECT id FROM purchases')).toEqual(purchases);
  expect(await column('SELECT purchase_id FROM listing_periods WHERE purchase_id IS NOT NULL')).toEqual(
    purchases,
  );
});

test('every message is in its room once, and is counted as unread once', async () => {
  await allAttached(members());
  for (const group of groups) {
    const [{ roomId, device }] = group;
    const sent = load.acknowledged.messages.filter((message) => message.roomId === roomId);
    const path = `/rooms/${encode(roomId)}/messages`;
    const stored = [];
    let from;
    do {
      const { data } = await device.request('chat.request', {
        method: 'GET',
        path,
        query: { limit: '100', from },
      });
      stored.push(...messagesAmong(data.body.chunk).map((event) => event.event_id));
      from = data.body.end;
    } while (from);
    expect(stored.sort()).toEqual(sent.map(({ eventId }) => eventId).sort());

    for (const member of group) {
      const fromOthers = sent.filter(({ senderId }) => senderId !== member.id);
      expect((await chatOf(member, roomId)).unreadCount).toBe(fromOthers.length);
    }
  }
});

test('every socket is back, and hears of a new message', async () => {
  await allAttached(members());
  for (const { device } of members()) device.nudges = 0;
  for (const [{ roomId, device }] of groups) {
    const { error } = await device.request('message', {
      roomId,
      transactionId: 'after',
      content: ciphertext(),
    });
    expect(error).toBeUndefined();
  }
  await patiently(() => expect(members().filter(({ device }) => device.nudges === 0)).toHaveLength(0));
});

test('the jobs catch up, so that the store has been told of every purchase', async () => {
  await patiently(async () => {
    const unfinished = await site.sql(
      `SELECT data->>'job' AS job, state FROM pgboss.job
       WHERE state IN ('retry', 'active', 'failed') OR (state = 'created' AND start_after <= now())`,
    );
    expect(unfinished).toEqual([]);
    expect([...site.google.products.values()].filter(({ consumptionState }) => !consumptionState)).toEqual(
      [],
    );
  });
  expect(await newMember(site)).toHaveProperty('mailedToken');
});
