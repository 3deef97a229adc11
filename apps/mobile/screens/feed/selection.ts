import {
  filterToParams,
  SEARCH_LENGTH,
  withInterests,
  type FeedFilter,
  type FeedScope,
} from '@investor-network/contract/feed-filter';
import type { FeedView } from '@investor-network/contract/feed-views';
import type { Me } from '@investor-network/contract/members';
import type { Place } from './place';

const FIXED_PAGES = ['all', 'for-you', 'community', 'saved'] as const;

export type FixedPage = (typeof FIXED_PAGES)[number];

export const isFixedPage = (page: string): page is FixedPage => FIXED_PAGES.some((fixed) => fixed === page);

/** What a place asks of the server. */
export interface Selection {
  /** For a view, the page that a changed filter leads to. */
  page: FixedPage;
  filter: FeedFilter;
  view?: FeedView;
}

export function selectionOf({ page, filter }: Place, views: FeedView[]): Selection {
  const view = views.find(({ id }) => id === page);
  if (!view) return { page: isFixedPage(page) ? page : 'all', filter };
  const search = `${view.filter.search} ${filter.search}`.trim().slice(0, SEARCH_LENGTH.max);
  const isCommunity = String(view.filter.kinds) === 'post';
  return { page: isCommunity ? 'community' : 'all', filter: { ...view.filter, search }, view };
}

const withKinds = ({ page, filter }: Selection): FeedFilter =>
  page === 'community' ? { ...filter, kinds: ['post'] } : filter;

/** Request parameters, which are also the end of the cache key. */
export function requestOf(selection: Selection): Record<string, string> {
  const { page } = selection;
  const scope: FeedScope | undefined = page === 'for-you' || page === 'saved' ? page : undefined;
  return { ...filterToParams(withKinds(selection)), ...(scope && { scope }) };
}

/** The filter with all that its page adds. */
export const wholeFilter = (selection: Selection, me: Me) =>
  selection.page === 'for-you' ? withInterests(selection.filter, me) : withKinds(selection);
