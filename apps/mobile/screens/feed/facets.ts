import { FACETS, type Facet } from '@investor-network/contract/feed-filter';
import { INDUSTRIES, REGIONS, TOPICS, type Tags } from '@investor-network/contract/vocabulary';
import { labelOf } from '@/i18n/vocabulary';

export type TagId = Tags[Facet][number];

export interface Tag {
  facet: Facet;
  id: TagId;
}

export const FACET_IDS: Record<Facet, readonly TagId[]> = {
  industries: INDUSTRIES,
  regions: REGIONS,
  topics: TOPICS,
};

/** A facet's name in links, and among the labels. */
export const FACET_NAMES = { industries: 'industry', regions: 'region', topics: 'topic' } as const;

export const tagLabel = ({ facet, id }: Tag) => labelOf(FACET_NAMES[facet], id as never);

export const listTags = (tags: Tags): Tag[] =>
  FACETS.flatMap((facet) => tags[facet].map((id: TagId) => ({ facet, id })));

export const hasTag = (tags: Tags, { facet, id }: Tag) => (tags[facet] as TagId[]).includes(id);

export const labelsOf = (tags: Tags, facet: Facet) => tags[facet].map((id) => tagLabel({ facet, id }));
