import { MATCH_RULES, type MatchReason } from '@investor-network/contract/matches';
import { INDUSTRIES, REGIONS, ROLES } from '@investor-network/contract/vocabulary';
import { countBits, idsIn, industryBits, regionBits, soughtRoleBit, type Traits } from './traits';

/** A score of 1. Every share that profiles can give is a whole number of points, so 0.35 and ties are exact. */
export const FULL_POINTS = 5040;

const pointsFor = (score: number) => Math.round(score * FULL_POINTS);
const INDUSTRY_POINTS = pointsFor(0.5);
const REGION_POINTS = pointsFor(0.2);
const GOAL_POINTS = pointsFor(0.3);

export const LOWEST_POINTS = pointsFor(MATCH_RULES.lowestScore);

/** The Jaccard overlap of two sets of industries. */
const industryPoints = (one: number, other: number) =>
  (INDUSTRY_POINTS * countBits(one & other)) / countBits(one | other);

/** Shared regions over the smaller set. */
const regionPoints = (one: number, other: number) =>
  (REGION_POINTS * countBits(one & other)) / Math.min(countBits(one), countBits(other));

export const pointsOf = (viewer: Traits, target: Traits) =>
  industryPoints(industryBits(viewer), industryBits(target)) +
  regionPoints(regionBits(viewer), regionBits(target)) +
  (soughtRoleBit(viewer, target) || soughtRoleBit(target, viewer) ? GOAL_POINTS : 0);

/** The most that a pair with these two sets of industries can score. */
export const ceilingOf = (one: number, other: number) =>
  industryPoints(one, other) + REGION_POINTS + GOAL_POINTS;

export function reasonsOf(viewer: Traits, target: Traits): MatchReason[] {
  const industries = idsIn(INDUSTRIES, industryBits(viewer & target));
  const regions = idsIn(REGIONS, regionBits(viewer & target));
  const [viewerRole] = idsIn(ROLES, soughtRoleBit(target, viewer));
  const [targetRole] = idsIn(ROLES, soughtRoleBit(viewer, target));

  const reasons: MatchReason[] = [];
  if (industries.length > 0) reasons.push({ kind: 'industries', shared: industries });
  if (regions.length > 0) reasons.push({ kind: 'regions', shared: regions });
  if (viewerRole) reasons.push({ kind: 'seeks-you', role: viewerRole });
  if (targetRole) reasons.push({ kind: 'you-seek', role: targetRole });
  return reasons;
}
