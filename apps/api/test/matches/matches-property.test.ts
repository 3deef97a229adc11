import { GOALS, INDUSTRIES, NEEDS, REGIONS, ROLES } from '@investor-network/contract/vocabulary';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { Jobs } from '../../src/common/jobs/jobs';
import { FULL_POINTS, pointsOf } from '../../src/matches/formula';
import { MatchMarks } from '../../src/matches/match-marks';
import { MatchReader } from '../../src/matches/match-reader';
import { numberIn, pointsIn, unpackRanks } from '../../src/matches/ranks';
import { parseTraits, traitsKeyOf } from '../../src/matches/traits';
import { BlocksService } from '../../src/members/blocks.service';
import { MembersService } from '../../src/members/members.service';
import { PROJECT_CHANGED } from '../../src/projects/project-events';
import { itemsOfPages } from '../support/pages';
import { useTestApi } from '../support/test-api';
import { everyTarget, rankedFor, rounded, scoreOf } from './all-pairs';

const api = useTestApi();

const traitsOf = (interests) => parseTraits(traitsKeyOf(interests));
const MANY_INDUSTRIES = [...INDUSTRIES, ...Array.from({ length: 60 }, (_, n) => `added-${n}`)];

const interestsIn = (industries, regions, needs = GOALS) =>
  fc.record({
    role: fc.constantFrom(...ROLES),
    industries: fc.subarray([...industries], { minLength: 1, maxLength: Math.min(5, industries.length) }),
    regions: fc.subarray([...regions], { minLength: 1, maxLength: Math.min(3, regions.length) }),
    needs: fc.subarray([...needs], { maxLength: 3 }),
  });

it('scores any pair as the formula does, in whole points', () => {
  const anyone = fc.oneof(
    ...[INDUSTRIES, MANY_INDUSTRIES.slice(-8)].map((industries) =>
      interestsIn(industries, REGIONS, [...GOALS, ...NEEDS]),
    ),
  );
  fc.assert(
    fc.property(anyone, anyone, (one, other) => {
      const points = pointsOf(traitsOf(one), traitsOf(other));
      expect(Number.isInteger(points)).toBe(true);
      expect(rounded(points / FULL_POINTS)).toBe(scoreOf(one, other));
    }),
    { seed: 1, numRuns: 5000 },
  );
});

it('stores traits as ids, whatever their order', () => {
  const interests = {
    role: 'investor',
    industries: ['energy', 'climate'],
    regions: ['europe'],
    needs: ['invest', 'advise'],
  };
  expect(traitsKeyOf(interests)).toBe('climate,energy|europe|investor|entrepreneur,founder');
  expect(traitsKeyOf({ ...interests, industries: ['climate', 'energy'] })).toBe(traitsKeyOf(interests));
});

const addMembers = (profiles) =>
  api.sql(
    `INSERT INTO members (email, display_name, role, industries, regions, goals, created_at)
     SELECT gen_random_uuid(), 'Member', role, industries, regions, needs, now()
     FROM json_to_recordset($1) AS p (role text, industries text[], regions text[], needs text[]) RETURNING id`,
    [JSON.stringify(profiles)],
  );

async function addProject(ownerId, { industries, regions }, turn) {
  const id = randomUUID();
  await api.sql(
    `INSERT INTO projects (id, owner_id, state, published_at, expires_at, industry, region, stage, needs,
       currency, created_at, updated_at)
     VALUES ($1, $2, 'active', $3, $4, $5, $6, 'mvp', $7, 'EUR', $3, $3)`,
    [
      id,
      ownerId,
      api.now(),
      new Date(api.now().getTime() + (turn % 4 ? 400 : 30) * DAY),
      industries[0],
      regions[0],
      NEEDS.filter((_, index) => turn & (1 << index)),
    ],
  );
  return id;
}

async function readAll(memberId, type) {
  const reader = api.service(MatchReader);
  const found = await itemsOfPages((cursor) => reader.forMember(memberId, { type, cursor, limit: 45 }));
  return found.map(({ targetId, score }) => ({ id: targetId, score: rounded(score) }));
}

async function expectStoredListsRight() {
  const targets = await everyTarget(api);
  const stored = await api.sql(
    `SELECT target_id AS id, l.target_type AS type, ranks
     FROM match_candidates c JOIN match_lists l USING (traits) WHERE project_id IS NULL`,
  );
  expect(stored).toHaveLength(2 * targets.filter(({ type }) => type === 'user').length);
  for (const { id, type, ranks } of stored) {
    const viewer = targets.find((target) => target.id === id);
    const expected = rankedFor(
      viewer,
      targets.filter((target) => target.type === type),
    ).slice(0, 120);
    expect(
      unpackRanks(ranks)
        .map((rank) => `${numberIn(rank)}:${rounded(pointsIn(rank) / FULL_POINTS)}`)
        .join(),
    ).toBe(expected.map(({ number, score }) => `${number}:${score}`).join());
  }
}

/** Says how many of the lists read were longer than what is kept. */
async function expectOfferedRight(viewerIds, isHidden) {
  const targets = await everyTarget(api);
  let cutOff = 0;
  for (const id of viewerIds) {
    const viewer = targets.find((target) => target.id === id);
    const shown = targets.filter((target) => target.isShown && target.owner !== id && !isHidden(id, target));
    for (const type of ['user', 'project', undefined]) {
      const expected = rankedFor(
        viewer,
        shown.filter((target) => !type || target.type === type),
      ).map(({ id, score }) => ({ id, score }));
      const found = await readAll(id, type);
      // Together, the two types are promised only as far as each is.
      const length = type ? Math.max(100, found.length) : 100;
      expect(found.slice(0, length)).toEqual(expected.slice(0, length));
      if (found.length < expected.length) cutOff++;
    }
  }
  return cutOff;
}

const WORLDS = [
  {
    name: 'few interests and many ties',
    seed: 2,
    firstNumber: 1,
    interests: [INDUSTRIES.slice(-3), REGIONS.slice(-2)],
  },
  // With numbers this high, a single list is searched by tiers, as on a large server.
  { name: '60 added industries', seed: 3, firstNumber: 1_000_000, interests: [MANY_INDUSTRIES, REGIONS] },
  {
    name: 'some interests',
    seed: 4,
    firstNumber: 2_000_000,
    interests: [INDUSTRIES.slice(0, 6), REGIONS.slice(0, 3)],
  },
];

it.each(WORLDS)(
  'offers what comparing all pairs gives, with $name',
  async ({ seed, firstNumber, interests }) => {
    await api.sql('DELETE FROM members');
    await api.sql(`ALTER TABLE match_candidates ALTER number RESTART ${firstNumber}`);
    const profiles = fc.sample(interestsIn(...interests), { seed, numRuns: 700, unbiased: true });
    const dice = fc.sample(fc.nat(), { seed, numRuns: 2000, unbiased: true });
    const anyOf = (list) => list[dice.pop() % list.length];

    const memberIds = (await addMembers(profiles.splice(0, 330))).map(({ id }) => id);
    for (let turn = 0; turn < 200; turn++) await addProject(anyOf(memberIds), profiles.pop(), turn);
    await api.runJob('matches.recompute');
    await expectStoredListsRight();

    const viewers = memberIds.splice(0, 4);
    const [blocks, dismissals] = [new Set(), new Set()];
    const isHidden = (id, target) => blocks.has(id + target.owner) || dismissals.has(id + target.id);
    const change = (id) => {
      const { needs, ...profile } = profiles.pop();
      return api.service(MembersService).changeProfile(id, { ...profile, goals: needs });
    };
    const announce = (ownerId, projectId) =>
      api.service(Jobs).publish(PROJECT_CHANGED, { ownerId, projectId });

    const STEPS = [
      () => change(anyOf(memberIds)),
      () => change(anyOf(viewers)),
      async () => change((await addMembers([{ industries: [], regions: [], needs: [] }]))[0].id),
      async (ownerId = anyOf(memberIds)) =>
        announce(ownerId, await addProject(ownerId, profiles.pop(), dice.pop())),
      (id = anyOf(memberIds)) => api.sql(`UPDATE projects SET state = 'removed' WHERE owner_id = $1`, [id]),
      (id = anyOf(memberIds)) => api.sql('UPDATE members SET suspended_at = now() WHERE id = $1', [id]),
      () => api.sql('DELETE FROM members WHERE id = $1', [memberIds.pop()]),
      async ([viewer, other] = [anyOf(viewers), anyOf(memberIds)]) => {
        blocks.add(viewer + other);
        await api.service(BlocksService).block(...(dice.pop() % 2 ? [viewer, other] : [other, viewer]));
      },
    ];
    for (let round = 0; round < 2; round++) {
      for (let step = 0; step < 30; step++) await anyOf(STEPS)();
      await api.settle();
      expect(await expectOfferedRight(viewers, isHidden)).toBeGreaterThan(0);

      // More than a stored list has room for.
      const viewer = viewers[round];
      for (const { targetType, targetId } of (await api.service(MatchReader).forMember(viewer, { limit: 50 }))
        .items) {
        dismissals.add(viewer + targetId);
        await api.service(MatchMarks).dismiss(viewer, targetType, targetId);
      }
      await expectOfferedRight([viewer], isHidden);
    }

    await api.runJob('matches.recompute');
    await expectStoredListsRight();
    await expectOfferedRight(viewers, isHidden);

    api.travel(91 * DAY);
    await api.sql('UPDATE members SET suspended_at = NULL');
    await api.sql('DELETE FROM blocks');
    await expectOfferedRight(viewers, () => false);
  },
);
