import {
  filterToParams,
  NO_FILTER,
  SEARCH_LENGTH,
  withInterests,
  type FeedFilter,
  type FeedScope,
} from '@investor-network/contract/feed-filter';
import type { FeedView } from '@investor-network/contract/feed-views';
import type { Me } from '@investor-network/contract/members';
import { normalised } from './facets';
import type { FeedLocation } from './location';

export const FIXED_PAGES = ['for-you', 'following', 'all', 'community', 'saved'] as const;

export type FixedPage = (typeof FIXED_PAGES)[number];

export const isFixedPage = (page: string): page is FixedPage => FIXED_PAGES.some((fixed) => fixed === page);

/** What a location asks of the server. */
export interface Selection {
  /** For a view, the page that a changed filter leads to. */
  page: FixedPage;
  filter: FeedFilter;
  view?: FeedView;
}

export const EVERYTHING: Selection = { page: 'all', filter: NO_FILTER };

export function selectionOf({ page, filter }: FeedLocation, views: FeedView[]): Selection {
  const view = views.find(({ id }) => id === page);
  if (!view) return { page: isFixedPage(page) ? page : 'all', filter };
  const search = `${view.filter.search} ${filter.search}`.trim().slice(0, SEARCH_LENGTH.max);
  const isCommunity = String(view.filter.kinds) === 'post';
  return { page: isCommunity ? 'community' : 'all', filter: normalised({ ...view.filter, search }), view };
}

const withKinds = ({ page, filter }: Selection): FeedFilter =>
  page === 'community' ? { ...filter, kinds: ['post'] } : filter;

/** Request parameters, which are also the end of the cache key. */
export type FeedRequest = Record<string, string>;

export function requestOf(selection: Selection): FeedRequest {
  const { page } = selection;
  const scope: FeedScope | undefined = page === 'all' || page === 'community' ? undefined : page;
  return { ...filterToParams(withKinds(selection)), ...(scope && { scope }) };
}

/** The filter with all that its page adds. */
export const wholeFilter = (selection: Selection, me: Me) =>
  selection.page === 'for-you' ? withInterests(selection.filter, me) : withKinds(selection);

/** A view is a filter alone, so it cannot stand for what the member follows or has saved. */
export const canBecomeView = ({ page }: Selection) => page !== 'following' && page !== 'saved';
