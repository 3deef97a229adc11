import type { InfiniteData } from '@tanstack/react-query';
import type { FeedItem, FeedPage, NewCount } from '@investor-network/contract/feed';
import type { FeedFilter } from '@investor-network/contract/feed-filter';
import { filterTest } from '@investor-network/contract/feed-terms';
import { PAGE_SIZE } from '@investor-network/contract/paging';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { FEED_LISTS_KEY } from './keys';

export interface LeftOff {
  /** Up to this the member had seen the list. */
  marker: number;
  newCount: number;
}

export interface LoadedPage extends FeedPage {
  /** On a first page that brought new items. */
  leftOff?: LeftOff;
}

/** The first of each id, in order. */
export function withoutRepeats(items: readonly FeedItem[]) {
  const seen = new Set<string>();
  return items.filter(({ id }) => !seen.has(id) && seen.add(id));
}

const newestFirst = (a: FeedItem, b: FeedItem) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt);

export const isOwn = (item: FeedItem, memberId: string) =>
  item.kind !== 'news' && (item.kind === 'post' ? item.author : item.owner)?.id === memberId;

export const countNew = async (params: object, signal: AbortSignal) =>
  (await api.get<NewCount>('/feed/new', { params, signal })).count;

/** The top of the list, and how many items arrived after `seen`. Those that came late may lie far below it. */
export async function readTop(
  params: object,
  seen: number | undefined,
  signal: AbortSignal,
): Promise<LoadedPage> {
  const reading = api.get<FeedPage>('/feed', { params, signal });
  if (seen === undefined) return reading;
  const [page, newCount] = await Promise.all([reading, countNew({ ...params, since: seen }, signal)]);
  return newCount > 0 ? { ...page, leftOff: { marker: seen, newCount } } : page;
}

/**
 * The shown first page once more, after the member has blocked, unmuted or written something.
 * What others added meanwhile is passed over, and stays behind the pill.
 */
export async function readAgain(
  params: object,
  shown: LoadedPage,
  memberId: string,
  signal: AbortSignal,
): Promise<LoadedPage> {
  const items: FeedItem[] = [];
  let cursor: string | null = null;
  do {
    const page: FeedPage = await api.get('/feed', { params: { ...params, cursor }, signal });
    items.push(...page.items.filter((item) => item.arrival <= shown.marker || isOwn(item, memberId)));
    cursor = page.nextCursor;
  } while (cursor && items.length < PAGE_SIZE.usual);
  return { ...shown, items, nextCursor: cursor };
}

/** The items of every list on this device that fit a filter, and the age of the oldest list that gave one. */
export function filterOnDevice(filter: FeedFilter, onlySaved: boolean) {
  const fitsFilter = filterTest(filter);
  const fits = (item: FeedItem) => fitsFilter(item) && (item.saved || !onlySaved);
  const lists = queryClient
    .getQueryCache()
    .findAll({ queryKey: FEED_LISTS_KEY })
    .map(({ state }) => {
      const pages = (state.data as InfiniteData<FeedPage> | undefined)?.pages ?? [];
      return { items: pages.flatMap((page) => page.items).filter(fits), updatedAt: state.dataUpdatedAt };
    })
    .filter(({ items }) => items.length > 0)
    .sort((a, b) => b.updatedAt - a.updatedAt);
  const oldest = lists.at(-1);
  if (!oldest) return undefined;
  return {
    items: withoutRepeats(lists.flatMap(({ items }) => items)).sort(newestFirst),
    updatedAt: oldest.updatedAt,
  };
}
