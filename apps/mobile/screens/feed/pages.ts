import type { InfiniteData } from '@tanstack/react-query';
import type { FeedItem, FeedPage } from '@investor-network/contract/feed';
import { matchesFilter, type FeedFilter } from '@investor-network/contract/feed-filter';
import { PAGE_SIZE } from '@investor-network/contract/paging';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { FEED_LISTS_KEY } from './keys';

export interface LoadedPage extends FeedPage {
  /** On a first page that brought new items: the marker up to which the member had seen the list. */
  leftOff?: number;
}

/** The first of each id, in order. */
export function withoutRepeats(items: readonly FeedItem[]) {
  const seen = new Set<string>();
  return items.filter(({ id }) => !seen.has(id) && seen.add(id));
}

const newestFirst = (a: FeedItem, b: FeedItem) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt);

/**
 * A first page that begins with what arrived after `seen`. A story that came late is dated
 * earlier than those already read, so in its own place the member would never reach it.
 */
export async function readFirstPage(
  params: object,
  seen: number | undefined,
  signal: AbortSignal,
): Promise<LoadedPage> {
  const read = (more?: object) => api.get<FeedPage>('/feed', { params: { ...params, ...more }, signal });
  if (seen === undefined) return read();
  const [page, arrived] = await Promise.all([read(), read({ since: seen, limit: PAGE_SIZE.max })]);
  if (arrived.items.length === 0) return page;
  const fresh = [...arrived.items, ...page.items.filter(({ arrival }) => arrival > seen)].sort(newestFirst);
  return { ...page, items: withoutRepeats([...fresh, ...page.items]), leftOff: seen };
}

/** The items of every list on this device that fit a filter, and the age of the oldest list that gave one. */
export function filterOnDevice(filter: FeedFilter, onlySaved: boolean) {
  const fits = (item: FeedItem) => matchesFilter(item, filter) && (item.saved || !onlySaved);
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
