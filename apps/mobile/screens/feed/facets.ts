import {
  CHILDREN_OF,
  FACETS,
  withoutPart,
  type Facet,
  type FeedFilter,
  type TagList,
} from '@investor-network/contract/feed-filter';
import type { Chip } from '@investor-network/contract/search-chips';
import { industryOf, regionOf } from '@investor-network/contract/vocabulary';
import { labelOf } from '@/i18n/vocabulary';

export type Tag = Chip;

/** An item's tags, or a filter's. */
export type TagLists = Partial<Pick<FeedFilter, TagList>>;

/** Each list's name in links, and among the labels. */
export const LIST_NAMES = {
  industries: 'industry',
  sectors: 'sector',
  regions: 'region',
  countries: 'country',
  topics: 'topic',
  rounds: 'round',
} as const;

export const tagLabel = ({ list, id }: Tag) => labelOf(LIST_NAMES[list], id as never);

function parentOf(tag: Tag): Tag | undefined {
  if (tag.list === 'sectors') return { list: 'industries', id: industryOf(tag.id) };
  if (tag.list === 'countries') return { list: 'regions', id: regionOf(tag.id) };
  return tag.list === 'rounds' ? { list: 'topics', id: 'funding' } : undefined;
}

export const facetOf = (tag: Tag) => (parentOf(tag) ?? tag).list as Facet;

export const tagsIn = (tags: TagLists, list: TagList) =>
  (tags[list] ?? []).map((id) => ({ list, id }) as Tag);

/** A facet's narrowest tags: Fintech stands for Financial services too. */
function facetTags(tags: TagLists, facet: Facet) {
  const children = tagsIn(tags, CHILDREN_OF[facet]);
  const narrowed = children.map((child) => parentOf(child)?.id);
  return [...children, ...tagsIn(tags, facet).filter(({ id }) => !narrowed.includes(id))];
}

export const listTags = (tags: TagLists) => FACETS.flatMap((facet) => facetTags(tags, facet));

export const labelsOf = (tags: TagLists, facet: Facet) => facetTags(tags, facet).map(tagLabel);

const hasTag = (tags: TagLists, tag: Tag | undefined) =>
  tag !== undefined && tagsIn(tags, tag.list).some(({ id }) => id === tag.id);

/** Whether the filter asks for this tag, or for all of its parent. */
export const isAskedFor = (filter: FeedFilter, tag: Tag) =>
  hasTag(filter, tag) || hasTag(filter, parentOf(tag));

/** The same filter in one form: a whole parent leaves no need for its children, and rounds come with Funding. */
export function normalised(filter: FeedFilter): FeedFilter {
  const { industries, sectors, regions, countries, topics, rounds } = filter;
  return {
    ...filter,
    sectors: sectors.filter((id) => !industries.includes(industryOf(id))),
    countries: countries.filter((id) => !regions.includes(regionOf(id))),
    topics: rounds.length > 0 && !topics.includes('funding') ? [...topics, 'funding'] : topics,
  };
}

/** The tags become the only choices of their facets. The other facets stay. */
export function withTags(filter: FeedFilter, tags: Tag[]): FeedFilter {
  const emptied = tags.map(facetOf).reduce(withoutPart, filter);
  return normalised(tags.reduce((next, { list, id }) => ({ ...next, [list]: [...next[list], id] }), emptied));
}
