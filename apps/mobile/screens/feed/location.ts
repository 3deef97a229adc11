import {
  filterToParams,
  NO_FILTER,
  SEARCH_LENGTH,
  TAG_LISTS,
  type FeedFilter,
  type TagList,
} from '@investor-network/contract/feed-filter';
import { LIST_NAMES, normalised } from './facets';

export const LINK_NAMES = ['page', 'q', ...Object.values(LIST_NAMES)] as const;

/** The feed's link, such as `/feed?page=community&sector=fintech&country=IN&q=gold`. */
export type FeedParams = Partial<Record<(typeof LINK_NAMES)[number], string>>;

declare module '@/navigation/routes' {
  interface TabRoutes {
    Feed: FeedParams | undefined;
  }
}

/** Where the member is in the feed. */
export interface FeedLocation {
  /** A fixed page, or a view's id. */
  page: string;
  /** What the chips and the search field hold. */
  filter: FeedFilter;
}

/** A link may be old or typed by hand, so values that are not in the vocabulary are left out. */
export function locationOf(params: FeedParams): FeedLocation {
  const lists = (Object.keys(TAG_LISTS) as TagList[]).map((list) => {
    const given = String(params[LIST_NAMES[list]] ?? '')
      .toLowerCase()
      .split(/\s*,\s*/);
    const ids: readonly string[] = TAG_LISTS[list];
    return [list, ids.filter((id) => given.includes(id.toLowerCase()))] as const;
  });
  const search = String(params.q ?? '').slice(0, SEARCH_LENGTH.max);
  return {
    page: String(params.page || 'all'),
    filter: normalised({ ...NO_FILTER, ...Object.fromEntries(lists), search }),
  };
}

/** Never empty, since a bare link opens the remembered location. */
export function linkOf({ page, filter }: FeedLocation): FeedParams {
  const params = filterToParams({ ...filter, kinds: [] });
  return page === 'all' && Object.keys(params).length > 0 ? params : { page, ...params };
}
