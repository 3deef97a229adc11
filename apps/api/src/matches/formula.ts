import { MATCH_RULES, type MatchReason } from '@investor-network/contract/matches';
import { INDUSTRIES, REGIONS, ROLES } from '@investor-network/contract/vocabulary';
import { countShared, sharedIds, type IdSet, type Traits } from './traits';

/** A score of 1. Every share that profiles can give is a whole number of points, so 0.35 and ties are exact. */
export const FULL_POINTS = 5040;

const pointsFor = (score: number) => Math.round(score * FULL_POINTS);
const INDUSTRY_POINTS = pointsFor(0.5);
const REGION_POINTS = pointsFor(0.2);
const GOAL_POINTS = pointsFor(0.3);

export const LOWEST_POINTS = pointsFor(MATCH_RULES.lowestScore);

/** The Jaccard overlap of two sets of industries. */
function industryPoints(one: IdSet, other: IdSet): number {
  const shared = countShared(one, other);
  return (INDUSTRY_POINTS * shared) / (one.length + other.length - shared);
}

/** Shared regions over the smaller set. */
const regionPoints = (one: IdSet, other: IdSet) =>
  (REGION_POINTS * countShared(one, other)) / Math.min(one.length, other.length);

const seeks = (seeker: Traits, other: Traits) => countShared(other.role, seeker.sought) > 0;

export const pointsOf = (viewer: Traits, target: Traits) =>
  industryPoints(viewer.industries, target.industries) +
  regionPoints(viewer.regions, target.regions) +
  (seeks(viewer, target) || seeks(target, viewer) ? GOAL_POINTS : 0);

/** The most that a pair with these two sets of industries can score. */
export const ceilingOf = (one: IdSet, other: IdSet) =>
  industryPoints(one, other) + REGION_POINTS + GOAL_POINTS;

export function reasonsOf(viewer: Traits, target: Traits): MatchReason[] {
  const industries = sharedIds(INDUSTRIES, viewer.industries, target.industries);
  const regions = sharedIds(REGIONS, viewer.regions, target.regions);
  const [viewerRole] = sharedIds(ROLES, viewer.role, target.sought);
  const [targetRole] = sharedIds(ROLES, target.role, viewer.sought);

  const reasons: MatchReason[] = [];
  if (industries.length > 0) reasons.push({ kind: 'industries', shared: industries });
  if (regions.length > 0) reasons.push({ kind: 'regions', shared: regions });
  if (viewerRole) reasons.push({ kind: 'seeks-you', role: viewerRole });
  if (targetRole) reasons.push({ kind: 'you-seek', role: targetRole });
  return reasons;
}
