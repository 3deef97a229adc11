import type { Goal, Industry, Need, Region, Role } from '@investor-network/contract/vocabulary';

/**
 * All that the score reads of a member or a project, as it is stored: industries, regions, its role and the
 * roles that it seeks, such as `climate,energy|europe|investor|entrepreneur,founder`. Equal traits give equal keys.
 */
export type TraitsKey = string;

/** A set of ids, sorted and joined by commas. */
export type SetKey = string;

/** A set of ids, as numbers that hold only in this process. Numbers compare several times faster than text. */
export type IdSet = readonly number[];

export interface Traits {
  key: TraitsKey;
  industries: IdSet;
  regions: IdSet;
  role: IdSet;
  sought: IdSet;
}

export interface Interests {
  industries: Industry[];
  regions: Region[];
  /** A project has its owner's. */
  role: Role;
  needs: (Goal | Need)[];
}

const BUILDERS: Role[] = ['founder', 'entrepreneur'];

const ROLES_THAT_MEET: Record<Goal | Need, Role[]> = {
  investor: ['investor'],
  'raise-capital': ['investor'],
  'co-founder': BUILDERS,
  'find-co-founder': BUILDERS,
  invest: BUILDERS,
  advise: BUILDERS,
  advisor: ['analyst'],
  'find-advisor': ['analyst'],
  'find-partners': ['entrepreneur'],
  research: [],
};

const setKeyOf = (ids: string[]): SetKey => [...new Set(ids)].sort().join();

export function traitsKeyOf({ industries, regions, role, needs }: Interests): TraitsKey {
  const sought = needs.flatMap((need) => ROLES_THAT_MEET[need]);
  return [industries, regions, [role], sought].map(setKeyOf).join('|');
}

const knownIds: string[] = [];
const knownSets = new Map<SetKey, IdSet>();

const numberOf = (id: string) => (knownIds.includes(id) ? knownIds.indexOf(id) : knownIds.push(id) - 1);

/** Equal sets are one array, so a hundred thousand candidates share a few thousand. */
export function parseSet(key: SetKey): IdSet {
  let set = knownSets.get(key);
  if (!set) knownSets.set(key, (set = key.split(',').filter(Boolean).map(numberOf)));
  return set;
}

export function parseTraits(key: TraitsKey): Traits {
  const [industries = '', regions = '', role = '', sought = ''] = key.split('|');
  return {
    key,
    industries: parseSet(industries),
    regions: parseSet(regions),
    role: parseSet(role),
    sought: parseSet(sought),
  };
}

export function countShared(one: IdSet, other: IdSet): number {
  let count = 0;
  for (let i = 0; i < one.length; i++)
    for (let j = 0; j < other.length; j++) if (one[i] === other[j]) count++;
  return count;
}

/** The ids that both sets hold, in the vocabulary's order. */
export function sharedIds<Id extends string>(vocabulary: readonly Id[], one: IdSet, other: IdSet): Id[] {
  const shared = one.filter((number) => other.includes(number)).map((number) => knownIds[number]);
  return vocabulary.filter((id) => shared.includes(id));
}
