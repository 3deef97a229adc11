import { PASS_REASONS } from '@investor-network/contract/investors';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/common/clock';
import { bodyOf, deleteAccount, pay, read } from '../projects/founders';
import { useTestApi } from '../support/test-api';
import { addDeck, listed, pass, reportOf, shortlist, showInterest } from './parties';

const api = useTestApi();

const MEMBERS = 12;
const STEPS = 170;

/** What one member has done. Each act holds the number of the period in which it happened, or 0. */
async function join(index, seed) {
  const role = index % 4 === 3 ? 'analyst' : 'investor';
  const [name, secret] = [`Name${seed}x${index}x`, `secret${seed}x${index}x`];
  const client = await api.signUp({ role, displayName: name });
  return { client, role, name, secret, opened: 0, saved: 0, readDeck: 0, interested: 0 };
}

const setSuspended = (member, isSuspended) => {
  member.isSuspended = isSuspended;
  return api.sql('UPDATE members SET suspended_at = $2 WHERE id = $1', [
    member.client.id,
    isSuspended ? api.now() : null,
  ]);
};

function forgetPass(member) {
  if (member.pass?.isCounted) member.undone = { reason: member.pass.reason, at: api.now() };
  member.pass = undefined;
}

/** Each acts through the API and on the model, which shares no code with the product. */
function actsFor(founder, project, world) {
  const path = `/projects/${project.id}`;
  const statusFor = (member) => (member.blocker ? 404 : world.isLive ? 200 : 409);
  const succeeds = async (member, request) => (await request.expect(statusFor(member))).ok;
  const open = async (member) => {
    await member.client.get(path).expect(member.blocker ? 404 : 200);
    if (statusFor(member) === 200) member.opened = world.period;
  };
  const decline = async (member, die) => {
    const reason = [...PASS_REASONS, undefined][die % 7];
    if (!(await succeeds(member, pass(member.client, project, reason)))) return;
    if (!member.pass && !member.wasInterested)
      for (const other of world.members) if (other.pass) other.pass.isCounted = true;
    member.pass = { isCounted: !member.wasInterested, ...member.pass, reason: reason ?? 'other' };
    member.interested = 0;
  };
  const save = async (member) => {
    const { ok } = await shortlist(member.client, project, { note: member.secret }).expect(
      member.blocker ? 404 : 200,
    );
    if (ok) member.saved ||= world.period;
  };
  const askAndRead = async (member) => {
    if (!(await succeeds(member, member.client.post(`${path}/deck/requests`)))) return;
    member.askedForDeck = true;
    await founder.put(`${path}/deck/readers/${member.client.id}`).expect(204);
    await member.client.get(`${path}/deck`).expect(200);
    member.readDeck = world.period;
  };
  const show = async (member) => {
    if (!(await succeeds(member, showInterest(member.client, project)))) return;
    forgetPass(member);
    if (member.undone && api.now() - member.undone.at < HOUR) member.keptReason ??= member.undone.reason;
    Object.assign(member, { interested: member.interested || world.period, wasInterested: true });
  };
  const undoPass = async (member) => {
    await member.client.delete(`${path}/pass`).expect(204);
    forgetPass(member);
  };
  const undoing = (what, change) => async (member) => {
    await member.client.delete(what).expect(204);
    Object.assign(member, change);
  };
  const toggleBlock = async (member, die) => {
    const [blocker, blocked] =
      member.blocker ?? (die % 2 ? [founder, member.client] : [member.client, founder]);
    await blocker[member.blocker ? 'delete' : 'put'](`/blocks/${blocked.id}`).expect(204);
    member.blocker = member.blocker ? undefined : [blocker, blocked];
  };
  const noteOn = async (member) => {
    const body = { note: 'founders-own-note' };
    await founder.put(`${path}/people/${member.client.id}`, body).expect(isNamed(member) ? 204 : 404);
  };
  const rarely = (act) => (member, die) => die % 4 === 0 && act(member, die);
  const letTimePass = async () => {
    if (world.isLive) api.travel(31 * DAY);
    else await pay(founder, project);
    if (!world.isLive) world.period++;
    world.isLive = !world.isLive;
  };
  return [
    ...[open, open, open, decline, decline, decline, decline, save, save, show, noteOn, rarely(askAndRead)],
    undoing(`${path}/interest`, { interested: 0 }),
    rarely(undoPass),
    undoing(`/feed/saves/${project.id}`, { saved: 0 }),
    (member, die) => (member.blocker || die % 2 === 0) && toggleBlock(member, die >> 1),
    rarely((member) => setSuspended(member, true)),
    rarely(async (member) => {
      await deleteAccount(api, member.client);
      member.isDeleted = true;
    }),
    rarely(letTimePass),
  ].map((act) => (member, die) => (!world.isLive && die % 5 === 0 ? letTimePass() : act(member, die)));
}

const isPresent = (member) => !member.isSuspended && !member.isDeleted;
const isNamed = (member) =>
  isPresent(member) && !member.blocker && Boolean(member.interested || member.askedForDeck);

function recount({ members, period }) {
  const present = members.filter(isPresent);
  const tally = (counts) => {
    const stepsOf = (group) => {
      const count = (step, among = group) => among.filter((member) => counts(member[step])).length;
      const unblocked = group.filter(({ blocker }) => !blocker);
      return {
        opened: count('opened'),
        saved: count('saved'),
        readDeck: count('readDeck', unblocked),
        interested: count('interested', unblocked),
        contacted: 0,
      };
    };
    const [investors, others] = ['investor', 'analyst'].map((role) =>
      stepsOf(present.filter((member) => member.role === role)),
    );
    return { investors, others, publicVisits: 0 };
  };
  const reasons = present
    .map(({ keptReason, pass }) => keptReason ?? (pass?.isCounted && pass.reason))
    .filter(Boolean);
  const totals = PASS_REASONS.map((reason) => [reason, reasons.filter((given) => given === reason).length]);
  return {
    thisPeriod: tally((when) => when === period),
    allPeriods: tally((when) => when > 0),
    passes: reasons.length < 5 ? null : Object.fromEntries(totals),
    people: members
      .filter(isNamed)
      .map(({ client }) => client.id)
      .sort(),
  };
}

/** Everything that the founder can read, but for the list of those whom the founder blocked. */
async function allShownTo(founder, project) {
  await api.settle();
  const paths = [
    '/notices?limit=50',
    '/projects/mine',
    ...['report', 'people', 'forecast'].map((part) => `/projects/${project.id}/${part}`),
  ];
  const answers = await Promise.all(paths.map((path) => bodyOf(founder.get(path))));
  return JSON.stringify([answers, await read(founder, project), await api.mailTo(founder.email)]);
}

it.each([1, 2, 3])(
  'holds the report to a plain recount and names nobody unasked, over history %i',
  async (seed) => {
    const { founder, project } = await listed(api);
    await addDeck(founder, project);
    const members = await Promise.all(Array.from({ length: MEMBERS }, (_, index) => join(index, seed)));
    const world = { members, period: 1, isLive: true };
    const acts = actsFor(founder, project, world);
    const history = fc.sample(fc.tuple(fc.nat(acts.length - 1), fc.nat(MEMBERS - 1), fc.nat(139)), {
      seed,
      numRuns: STEPS,
      unbiased: true,
    });

    const seen = new Set();
    for (const [step, [act, index, die]] of history.entries()) {
      const member = members[index];
      if (member.isDeleted) continue;
      api.travel(1000);
      if (member.isSuspended) await setSuspended(member, false);
      else await acts[act](member, die);

      const { thisPeriod, allPeriods, passes, people } = await reportOf(founder, project);
      const reported = {
        thisPeriod,
        allPeriods,
        passes,
        people: people.map(({ member }) => member.id).sort(),
      };
      expect(reported, `after step ${step}`).toEqual(recount(world));
      if (passes) seen.add('passes');
      if (people.length > 0) seen.add('people');
      if (world.period > 1) seen.add('a re-list');

      if (step % 10 !== 9) continue;
      const shown = await allShownTo(founder, project);
      for (const { client, name, secret } of members.filter((each) => !isNamed(each)))
        for (const trace of [client.id, name, secret]) expect(shown).not.toContain(trace);
      for (const { secret } of members) expect(shown).not.toContain(secret);
    }
    expect([...seen].sort()).toEqual(['a re-list', 'passes', 'people']);

    const { blocks, ...download } = await bodyOf(founder.get('/me/data'));
    for (const member of members.filter(isPresent)) {
      expect(JSON.stringify(await bodyOf(member.client.get('/me/data')))).not.toContain('founders-own-note');
      for (const trace of isNamed(member) ? [member.secret] : [member.secret, member.name, member.client.id])
        expect(JSON.stringify(download)).not.toContain(trace);
    }
  },
  180_000,
);
