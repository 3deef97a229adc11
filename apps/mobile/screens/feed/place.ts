import {
  filterToParams,
  NO_FILTER,
  SEARCH_LENGTH,
  type Facet,
  type FeedFilter,
} from '@investor-network/contract/feed-filter';
import { FACET_IDS, FACET_NAMES } from './facets';

/** The feed's link, such as `/feed?page=community&industry=energy,climate&q=grid`. */
export type FeedParams = Partial<Record<'page' | 'industry' | 'region' | 'topic' | 'q', string>>;

declare module '@/navigation/routes' {
  interface TabRoutes {
    Feed: FeedParams | undefined;
  }
}

/** Where the member is in the feed. */
export interface Place {
  /** `all`, `for-you`, `community`, `saved`, or a view's id. */
  page: string;
  /** What the chips and the search field hold. */
  filter: FeedFilter;
}

/** A link may be old or typed by hand, so values that are not in the vocabulary are left out. */
export function placeFromParams(params: FeedParams): Place {
  const chosen = (facet: Facet) => {
    const given = String(params[FACET_NAMES[facet]])
      .toLowerCase()
      .split(/\s*,\s*/);
    return FACET_IDS[facet].filter((id) => given.includes(id));
  };
  const filter = {
    ...NO_FILTER,
    industries: chosen('industries'),
    regions: chosen('regions'),
    topics: chosen('topics'),
    search: String(params.q ?? '').slice(0, SEARCH_LENGTH.max),
  };
  return { page: String(params.page || 'all'), filter: filter as FeedFilter };
}

export function placeToParams({ page, filter }: Place): FeedParams {
  return { ...(page !== 'all' && { page }), ...filterToParams({ ...filter, kinds: [] }) };
}
