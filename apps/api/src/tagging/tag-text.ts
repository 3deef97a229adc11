import { LABELS } from '@investor-network/contract/labels';
import { MAX_TAGS_PER_FACET, type TagReason } from '@investor-network/contract/tagging';
import { INDUSTRIES, REGIONS, TOPICS, type Tags } from '@investor-network/contract/vocabulary';

export interface TextToTag {
  headline: string;
  summary?: string | null;
  categories?: readonly string[];
  /** What the source says it covers. */
  hints?: Tags;
}

export type Tagging = Tags & { reasons: TagReason[]; isBusiness: boolean };

/** Changes whenever the same text could get other tags. */
export const TAGGER_VERSION: string = 'labels';

export function tagText({ headline, summary, categories = [], hints }: TextToTag): Tagging {
  const words = new Set(
    [headline, summary, ...categories]
      .join(' ')
      .toLowerCase()
      .split(/[^\p{L}&-]+/u),
  );
  const reasons: TagReason[] = [];
  function pick<Tag extends TagReason['tag']>(
    facet: keyof Tags,
    tags: readonly Tag[],
    labels: Record<Tag, string>,
    hinted: Tag[] = [],
  ): Tag[] {
    const named = tags.filter((tag) => words.has(labels[tag].toLowerCase()));
    const basis = named.length > 0 ? 'text' : 'source';
    const chosen = (basis === 'text' ? named : hinted).slice(0, MAX_TAGS_PER_FACET);
    for (const tag of chosen)
      reasons.push({ facet, tag, basis, evidence: basis === 'text' ? [labels[tag]] : [] });
    return chosen;
  }
  return {
    industries: pick('industries', INDUSTRIES, LABELS.industry, hints?.industries),
    regions: pick('regions', REGIONS, LABELS.region, hints?.regions),
    topics: pick('topics', TOPICS, LABELS.topic, hints?.topics),
    reasons,
    isBusiness: !words.has('recipe'),
  };
}
