import type { TagReason } from '@investor-network/contract/tagging';
import { withParents, type FineTags, type Tags } from '@investor-network/contract/vocabulary';
import type { Facts } from '../../facts/read-facts';
import { readItem } from '../../facts/read-item';
import type { Entry } from '../reading/read-feed';

export const NO_HINTS = withParents({});

/** Hints, corrections and tags that were stored before there were sectors and countries lack them. */
export type StoredTags = Tags & Partial<FineTags>;
export type StoredTagging = StoredTags & { reasons: TagReason[] };
export type StoredFacts = Pick<Facts, 'companies' | 'nameKeys' | 'event'>;

export interface Curation {
  hints: StoredTags;
  isMixed: boolean;
}

/** An entry's tags and facts, and whether curation lets it in. Hints give tags, but make nothing business news. */
export function assess(
  { headline, summary, categories }: Pick<Entry, 'headline' | 'summary' | 'categories'>,
  { hints, isMixed }: Curation,
) {
  const item = readItem({ headline, summary, categories, hints });
  const { isBusiness, ...tagging } = item.tagging;
  const facts: StoredFacts = { companies: item.companies, nameKeys: item.nameKeys, event: item.event };
  return { tagging, facts, signature: item.signature, kept: isBusiness || !isMixed };
}

export type Assessment = ReturnType<typeof assess>;
