import { z } from 'zod';
import type { FeedItem } from './feed';
import { blankable, choices, commaList, lineOfText } from './fields';
import { pageQuerySchema } from './paging';
import {
  INDUSTRIES,
  industrySchema,
  oneOf,
  REGIONS,
  regionSchema,
  type Tags,
  TOPICS,
  topicSchema,
} from './vocabulary';

export const FEED_KINDS = ['news', 'post', 'project'] as const;
export const FACETS = ['industries', 'regions', 'topics'] as const;
export const SEARCH_LENGTH = { max: 100 } as const;
export const COUNTED_DAYS = 7;

const kindSchema = oneOf('kind', FEED_KINDS);
const searchSchema = lineOfText('The search', SEARCH_LENGTH).default('');

/** Any value within a list, all lists together. An empty list lets everything through. Community is `kinds: ['post']`. */
export const feedFilterSchema = z.object({
  industries: choices(industrySchema, 'industries', { max: INDUSTRIES.length }).default([]),
  regions: choices(regionSchema, 'regions', { max: REGIONS.length }).default([]),
  topics: choices(topicSchema, 'topics', { max: TOPICS.length }).default([]),
  kinds: choices(kindSchema, 'kinds', { max: FEED_KINDS.length }).default([]),
  search: searchSchema,
});

/** The query of `GET /feed/counts`, and the part that the other reads share. */
export const filterQuerySchema = z.object({
  industry: commaList(industrySchema),
  region: commaList(regionSchema),
  topic: commaList(topicSchema),
  kind: commaList(kindSchema),
  q: searchSchema,
  /** `for-you`: see `withInterests`. `saved`: the member's saved items, the last saved first. */
  scope: blankable(oneOf('scope', ['all', 'for-you', 'saved'])),
});

const SINCE_RULE = 'since must be the marker of an earlier page';
const sinceSchema = z.coerce.number(SINCE_RULE).int(SINCE_RULE).min(0, SINCE_RULE);

/** `GET /feed`. With `since`, only the items that `GET /feed/new` counts, so that late ones can be shown. */
export const feedQuerySchema = filterQuerySchema.extend({
  ...pageQuerySchema.shape,
  since: blankable(sinceSchema),
});

/** `GET /feed/new`. */
export const newCountQuerySchema = filterQuerySchema.extend({ since: sinceSchema });

/** `GET /feed/counts`: items of the last `COUNTED_DAYS` days, or all saved ones when the scope is `saved`. */
export const feedCountsSchema = z.object({
  total: z.int(),
  /** For each value, the items that have it and fit the other facets' choices. */
  industries: z.record(industrySchema, z.int()),
  regions: z.record(regionSchema, z.int()),
  topics: z.record(topicSchema, z.int()),
  /** When `total` is 0: the one part of the filter without which there are most items, if there is one. */
  bestRemoval: z.object({ part: z.enum([...FACETS, 'search']), count: z.int() }).nullable(),
});

export type FeedKind = z.infer<typeof kindSchema>;
export type Facet = (typeof FACETS)[number];
export type FeedFilter = z.infer<typeof feedFilterSchema>;
export type FilterQuery = z.infer<typeof filterQuerySchema>;
export type FeedScope = NonNullable<FilterQuery['scope']>;
export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type NewCountQuery = z.infer<typeof newCountQuerySchema>;
export type FeedCounts = z.infer<typeof feedCountsSchema>;

export const NO_FILTER: FeedFilter = { industries: [], regions: [], topics: [], kinds: [], search: '' };

export function filterFromQuery({ industry, region, topic, kind, q }: FilterQuery): FeedFilter {
  return { industries: industry, regions: region, topics: topic, kinds: kind, search: q };
}

/** Query parameters for a request or a link. Equal filters give equal parameters, so they also serve as a cache key. */
export function filterToParams(filter: FeedFilter): Record<string, string> {
  const joined = (ids: string[]) => [...ids].sort().join(',');
  const params = {
    industry: joined(filter.industries),
    region: joined(filter.regions),
    topic: joined(filter.topics),
    kind: joined(filter.kinds),
    q: filter.search.trim(),
  };
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value !== ''));
}

/** For you: the profile's industries and regions, wherever the member has not chosen others. */
export function withInterests(filter: FeedFilter, profile: Pick<Tags, 'industries' | 'regions'>): FeedFilter {
  return {
    ...filter,
    industries: filter.industries.length > 0 ? filter.industries : profile.industries,
    regions: filter.regions.length > 0 ? filter.regions : profile.regions,
  };
}

/** Lower case and without accents, so that "Societe" finds "Société". */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function textOf(item: FeedItem): string {
  if (item.kind === 'news') return `${item.headline} ${item.summary} ${item.source.name}`;
  if (item.kind === 'post') return `${item.body} ${item.quotedNews?.headline ?? ''}`;
  return `${item.title} ${item.summary}`;
}

const allows = (chosen: string[], values: string[]) =>
  chosen.length === 0 || values.some((value) => chosen.includes(value));

/** The server's filter, for items kept on the device. Words are matched as typed, where the server matches their stems. */
export function matchesFilter(item: FeedItem, filter: FeedFilter): boolean {
  if (!allows(filter.kinds, [item.kind])) return false;
  if (!FACETS.every((facet) => allows(filter[facet], item[facet]))) return false;
  const text = foldForSearch(textOf(item));
  return foldForSearch(filter.search)
    .split(/\s+/)
    .every((word) => text.includes(word));
}
