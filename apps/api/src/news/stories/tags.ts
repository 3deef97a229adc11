import type { TagReason } from '@investor-network/contract/tagging';
import type { Tags } from '@investor-network/contract/vocabulary';
import type { Facts } from '../../facts/read-facts';
import { readItem } from '../../facts/read-item';
import type { Entry } from '../reading/read-feed';

export const NO_HINTS: Tags = { industries: [], regions: [], topics: [] };
const FACETS = ['industries', 'regions', 'topics'] as const;

export type ExplainedTags = Tags & { reasons: TagReason[] };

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
export function storyTags(reports: ExplainedTags[], corrected: Tags | null): ExplainedTags {
  const teller = (facet: keyof Tags) =>
    reports.find(({ reasons }) =>
      reasons.some((reason) => reason.facet === facet && reason.basis !== 'source'),
    ) ?? reports.find((report) => report[facet].length > 0);
  const tags = corrected ?? {
    industries: teller('industries')?.industries ?? [],
    regions: teller('regions')?.regions ?? [],
    topics: teller('topics')?.topics ?? [],
  };
  const reasons = FACETS.flatMap((facet) =>
    tags[facet].map(
      (tag): TagReason =>
        teller(facet)?.reasons.find((reason) => reason.tag === tag) ?? {
          facet,
          tag,
          basis: 'moderator',
          evidence: [],
        },
    ),
  );
  return { ...tags, reasons };
}
