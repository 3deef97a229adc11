import { BRIEF_SECTIONS, BRIEF_SIZE, type BriefSectionName } from '@investor-network/contract/brief';

/** An item of a brief, and why it is there. */
export interface BriefPick {
  id: string;
  section: BriefSectionName;
  followed?: string[];
  view?: string;
}

/** What each section is sure of, if it has that many. Room that one leaves goes to the others. */
const SHARES: Record<BriefSectionName, number> = { companies: 6, raised: 3, stories: 3, projects: 3 };

/** The first of each list, then the second of each, and so on, so that no long list crowds out the others. */
export const interleave = <Item>(lists: Item[][]): Item[] =>
  lists
    .flatMap((list) => list.map((item, rank) => ({ item, rank })))
    .sort((one, other) => one.rank - other.rank)
    .map(({ item }) => item);

/** Keeps the first of each id. */
export function withoutRepeats<Item extends { id: string }>(items: Item[]): Item[] {
  const seen = new Set<string>();
  return items.filter(({ id }) => !seen.has(id) && seen.add(id));
}

/**
 * Chooses among candidates, which are in the order of their sections and best first within each. What the member has
 * already been shown in this brief stays, and makes way only for followed companies.
 */
export function choosePicks(candidates: BriefPick[], shown: BriefPick[]): BriefPick[] {
  const distinct = withoutRepeats(candidates);
  const byId = new Map(distinct.map((pick) => [pick.id, pick]));
  const sections = BRIEF_SECTIONS.map((name) => {
    const picks = distinct.filter(({ section }) => section === name);
    return { share: picks.slice(0, SHARES[name]), rest: picks.slice(SHARES[name], BRIEF_SIZE) };
  });
  const [companies, others] = [sections.slice(0, 1), sections.slice(1)];
  return withoutRepeats([
    ...companies.flatMap(({ share }) => share),
    ...shown.flatMap(({ id }) => byId.get(id) ?? []),
    ...interleave(others.map(({ share }) => share)),
    ...companies.flatMap(({ rest }) => rest),
    ...interleave(others.map(({ rest }) => rest)),
  ]).slice(0, BRIEF_SIZE);
}
