import { z } from 'zod';
import { companyNameSchema, ROUNDS, roundSchema } from './events';
import { blankable, choices, commaList, lineOfText } from './fields';
import { pageQuerySchema } from './paging';
import {
  COUNTRIES,
  countrySchema,
  type FineTags,
  INDUSTRIES,
  industryOf,
  industrySchema,
  oneOf,
  regionOf,
  REGIONS,
  regionSchema,
  SECTORS,
  sectorSchema,
  TOPICS,
  topicSchema,
} from './vocabulary';

export const FEED_KINDS = ['news', 'post', 'project'] as const;
export const FACETS = ['industries', 'regions', 'topics'] as const;
/** The list that each facet opens into. Rounds are under the topic Funding. */
export const CHILDREN_OF = { industries: 'sectors', regions: 'countries', topics: 'rounds' } as const;
/** Each list of a filter with its ids. */
export const TAG_LISTS = {
  industries: INDUSTRIES,
  sectors: SECTORS,
  regions: REGIONS,
  countries: COUNTRIES,
  topics: TOPICS,
  rounds: ROUNDS,
} as const;
export const SEARCH_LENGTH = { max: 100 } as const;
export const COUNTED_DAYS = 7;

const kindSchema = oneOf('kind', FEED_KINDS);
const searchSchema = lineOfText('The search', SEARCH_LENGTH).default('');
const typedCountrySchema = z.string().toUpperCase().pipe(countrySchema);

/**
 * Any value within a facet, parent or child, and all facets together. A facet with nothing chosen lets everything
 * through. Rounds narrow Funding, whether or not that is chosen too. Community is `kinds: ['post']`.
 */
export const feedFilterSchema = z.object({
  industries: choices(industrySchema, 'industries', { max: INDUSTRIES.length }).default([]),
  sectors: choices(sectorSchema, 'sectors', { max: SECTORS.length }).default([]),
  regions: choices(regionSchema, 'regions', { max: REGIONS.length }).default([]),
  countries: choices(countrySchema, 'countries', { max: COUNTRIES.length }).default([]),
  topics: choices(topicSchema, 'topics', { max: TOPICS.length }).default([]),
  rounds: choices(roundSchema, 'rounds', { max: ROUNDS.length }).default([]),
  kinds: choices(kindSchema, 'kinds', { max: FEED_KINDS.length }).default([]),
  search: searchSchema,
});

/** The part of the query that all reads of the feed share. */
export const filterQuerySchema = z.object({
  industry: commaList(industrySchema),
  sector: commaList(sectorSchema),
  region: commaList(regionSchema),
  country: commaList(typedCountrySchema),
  topic: commaList(topicSchema),
  round: commaList(roundSchema),
  kind: commaList(kindSchema),
  q: searchSchema,
  /** `for-you`: see `withInterests`. `following`: any followed company. `saved`: the last saved first. */
  scope: blankable(oneOf('scope', ['all', 'for-you', 'following', 'saved'])),
  /** Only what names this company, followed or not. */
  company: blankable(companyNameSchema),
});

/** A filter to save. It also takes `sector` and `country` as a query does, and adds them to its lists. */
export const givenFilterSchema = feedFilterSchema
  .extend(filterQuerySchema.pick({ sector: true, country: true }).shape)
  .transform(({ sector, country, ...filter }) => ({
    ...filter,
    sectors: [...new Set([...filter.sectors, ...sector])],
    countries: [...new Set([...filter.countries, ...country])],
  }));

const SINCE_RULE = 'since must be the marker of an earlier page';
const sinceSchema = z.coerce.number(SINCE_RULE).int(SINCE_RULE).min(0, SINCE_RULE);

/** With `since`, only the items that `GET /feed/new` counts, so that late ones can be shown. */
export const feedQuerySchema = filterQuerySchema.extend({
  ...pageQuerySchema.shape,
  since: blankable(sinceSchema),
});

export const newCountQuerySchema = filterQuerySchema.extend({ since: sinceSchema });

/** Items of the last `COUNTED_DAYS` days, or all saved ones when the scope is `saved`. */
export const feedCountsSchema = z.object({
  total: z.int(),
  /** For each value, the items that have it and fit the other facets' choices. */
  industries: z.record(industrySchema, z.int()),
  sectors: z.record(sectorSchema, z.int()),
  regions: z.record(regionSchema, z.int()),
  countries: z.record(countrySchema, z.int()),
  topics: z.record(topicSchema, z.int()),
  rounds: z.record(roundSchema, z.int()),
  /** When `total` is 0: the one facet, children included, or the search without which there are most items. */
  bestRemoval: z.object({ part: z.enum([...FACETS, 'search']), count: z.int() }).nullable(),
});

export type FeedKind = z.infer<typeof kindSchema>;
export type Facet = (typeof FACETS)[number];
export type TagList = keyof typeof TAG_LISTS;
export type FeedFilter = z.infer<typeof feedFilterSchema>;
export type FilterQuery = z.infer<typeof filterQuerySchema>;
export type FeedScope = NonNullable<FilterQuery['scope']>;
export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type NewCountQuery = z.infer<typeof newCountQuerySchema>;
export type FeedCounts = z.infer<typeof feedCountsSchema>;

export const NO_FILTER: FeedFilter = feedFilterSchema.parse({});

export function filterFromQuery(query: FilterQuery): FeedFilter {
  return {
    industries: query.industry,
    sectors: query.sector,
    regions: query.region,
    countries: query.country,
    topics: query.topic,
    rounds: query.round,
    kinds: query.kind,
    search: query.q,
  };
}

/** Query parameters for a request or a link. Equal filters give equal parameters, so they also serve as a cache key. */
export function filterToParams(filter: Partial<FeedFilter>): Record<string, string> {
  const joined = (ids: string[] = []) => [...ids].sort().join(',');
  const params = {
    industry: joined(filter.industries),
    sector: joined(filter.sectors),
    region: joined(filter.regions),
    country: joined(filter.countries),
    topic: joined(filter.topics),
    round: joined(filter.rounds),
    kind: joined(filter.kinds),
    q: filter.search?.trim() ?? '',
  };
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value !== ''));
}

/** The filter with one facet, children included, or its search emptied. */
export const withoutPart = (filter: FeedFilter, part: Facet | 'search'): FeedFilter =>
  part === 'search' ? { ...filter, search: '' } : { ...filter, [part]: [], [CHILDREN_OF[part]]: [] };

export type Interests = Pick<FineTags, 'industries' | 'regions'> &
  Partial<Pick<FineTags, 'sectors' | 'countries'>>;

/**
 * For you: the profile's industries and regions, in each facet where the member has not chosen others.
 * A profile's sectors and countries narrow their parents.
 */
export function withInterests(filter: FeedFilter, profile: Interests): FeedFilter {
  const { sectors = [], countries = [] } = profile;
  const industries = profile.industries.filter((id) => !sectors.some((sector) => industryOf(sector) === id));
  const regions = profile.regions.filter((id) => !countries.some((country) => regionOf(country) === id));
  const isOpen = (facet: Facet) => filter[facet].length + filter[CHILDREN_OF[facet]].length === 0;
  return {
    ...filter,
    ...(isOpen('industries') && { industries, sectors }),
    ...(isOpen('regions') && { regions, countries }),
  };
}
