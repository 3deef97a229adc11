import type { TagReason } from '@investor-network/contract/tagging';
import { industryOf, regionOf, type FineTags, type Tags } from '@investor-network/contract/vocabulary';
import type { Facts } from '../../facts/read-facts';
import { readItem } from '../../facts/read-item';
import type { Entry } from '../reading/read-feed';

export const NO_HINTS: Tags = { industries: [], regions: [], topics: [] };
const LISTS = ['industries', 'sectors', 'regions', 'countries', 'topics'] as const;
/** A sector or country comes from the report that gave its parent. */
const PARENT_LISTS = {
  industries: 'industries',
  sectors: 'industries',
  regions: 'regions',
  countries: 'regions',
  topics: 'topics',
} as const;

export type ExplainedTags = FineTags & { reasons: TagReason[] };
/** What was stored before there were sectors and countries lacks them. */
export type StoredTags = Tags & Partial<FineTags>;

/** An entry's tags and facts, and whether curation lets it in. */
export function assess(
  { headline, summary, categories }: Pick<Entry, 'headline' | 'summary' | 'categories'>,
  { hints, isMixed }: { hints: Tags; isMixed: boolean },
): { tagging: ExplainedTags; facts: Facts; kept: boolean } {
  const {
    tagging: { isBusiness, ...tagging },
    ...facts
  } = readItem({ headline, summary, categories, hints });
  return { tagging, facts, kept: isBusiness || !isMixed };
}

/** Each facet comes from the first report whose own words settle it, or else from the first with a hint for it. */
export function storyTags(
  reports: (StoredTags & { reasons: TagReason[] })[],
  corrected: StoredTags | null,
): ExplainedTags {
  const teller = (facet: keyof Tags) =>
    reports.find(({ reasons }) =>
      reasons.some((reason) => reason.facet === facet && reason.basis !== 'source'),
    ) ?? reports.find((report) => report[facet].length > 0);
  const { industries, regions, topics } = corrected ?? {
    industries: teller('industries')?.industries ?? [],
    regions: teller('regions')?.regions ?? [],
    topics: teller('topics')?.topics ?? [],
  };
  const tags: FineTags = {
    industries,
    sectors:
      corrected?.sectors ??
      teller('industries')?.sectors?.filter((id) => industries.includes(industryOf(id))) ??
      [],
    regions,
    countries:
      corrected?.countries ??
      teller('regions')?.countries?.filter((id) => regions.includes(regionOf(id))) ??
      [],
    topics,
  };
  const reasons = LISTS.flatMap((facet) =>
    tags[facet].map(
      (tag): TagReason =>
        teller(PARENT_LISTS[facet])?.reasons.find((reason) => reason.tag === tag) ?? {
          facet,
          tag,
          basis: 'moderator',
          evidence: [],
        },
    ),
  );
  return { ...tags, reasons };
}
