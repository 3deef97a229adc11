import {
  INDUSTRIES,
  REGIONS,
  ROLES,
  type Goal,
  type Industry,
  type Need,
  type Region,
  type Role,
} from '@investor-network/contract/vocabulary';

/**
 * All that the score reads of a member or a project, as the bits of one 31-bit integer.
 * From the top: industries, regions, the roles sought, its own role.
 */
export type Traits = number;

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

const SOUGHT_AT = ROLES.length;
const REGIONS_AT = SOUGHT_AT + ROLES.length;
const INDUSTRIES_AT = REGIONS_AT + REGIONS.length;
const ALL_ROLES = (1 << ROLES.length) - 1;
const ALL_REGIONS = (1 << REGIONS.length) - 1;

const bitsOf = <Id>(vocabulary: readonly Id[], ids: Id[]) =>
  ids.reduce((bits, id) => bits | (1 << vocabulary.indexOf(id)), 0);

export const idsIn = <Id>(vocabulary: readonly Id[], bits: number) =>
  vocabulary.filter((_, place) => bits & (1 << place));

export function traitsOf({ industries, regions, role, needs }: Interests): Traits {
  const sought = needs.flatMap((need) => ROLES_THAT_MEET[need]);
  return (
    (bitsOf(INDUSTRIES, industries) << INDUSTRIES_AT) |
    (bitsOf(REGIONS, regions) << REGIONS_AT) |
    (bitsOf(ROLES, sought) << SOUGHT_AT) |
    bitsOf(ROLES, [role])
  );
}

export const industryBits = (traits: Traits) => traits >> INDUSTRIES_AT;
export const regionBits = (traits: Traits) => (traits >> REGIONS_AT) & ALL_REGIONS;

/** The bit of the other's role if the seeker is looking for it, else 0. */
export const soughtRoleBit = (seeker: Traits, other: Traits) => (seeker >> SOUGHT_AT) & other & ALL_ROLES;

export function countBits(bits: number): number {
  const pairs = bits - ((bits >> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}
