import type { InfiniteData } from '@tanstack/react-query';
import { feedRoutes, type FeedItem, type FeedPage } from '@investor-network/contract/feed';
import type { Follow } from '@investor-network/contract/feed-follows';
import { filterTest } from '@investor-network/contract/feed-terms';
import type { Me } from '@investor-network/contract/members';
import { call } from '@/services/api';
import { findCachedRow, replaceData, rowsOf } from '@/services/cached-rows';
import { queryClient, refreshQueries } from '@/services/query-client';
import { FEED_COUNTS_KEY, FEED_FOLLOWS_KEY, FEED_LISTS_KEY, SAVED_LISTS_KEY } from './keys';
import { loadedLists, withoutRepeats } from './pages';
import { wholeFilter, type FixedPage, type Selection } from './selection';

const newestFirst = (a: FeedItem, b: FeedItem) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt);

function pageTest(page: FixedPage): (item: FeedItem) => boolean {
  if (page === 'saved') return ({ saved }) => saved;
  // Only Saved keeps these.
  const isListed = (item: FeedItem) =>
    !(item.kind === 'project' && item.ended) && !(item.kind === 'news' && item.isSourceMuted);
  if (page !== 'following') return isListed;
  const follows = queryClient.getQueryData<Follow[]>(FEED_FOLLOWS_KEY) ?? [];
  const names = (item: FeedItem, { name, keys }: Follow) =>
    item.followed?.includes(name) ||
    (item.kind === 'news' && item.companies.some(({ key }) => keys.includes(key)));
  return (item) => isListed(item) && follows.some((follow) => names(item, follow));
}

/** The items of every list on this device that fit a selection, and the age of the oldest list that gave one. */
export function filterOnDevice(selection: Selection, me: Me) {
  const tests = [pageTest(selection.page), filterTest(wholeFilter(selection, me))];
  const lists = loadedLists()
    .map(({ state }) => ({
      items: rowsOf<FeedItem>(state.data).filter((item) => tests.every((fits) => fits(item))),
      updatedAt: state.dataUpdatedAt,
    }))
    .filter(({ items }) => items.length > 0)
    .sort((a, b) => b.updatedAt - a.updatedAt);
  const oldest = lists.at(-1);
  if (!oldest) return undefined;
  return {
    items: withoutRepeats(lists.flatMap(({ items }) => items)).sort(newestFirst),
    updatedAt: oldest.updatedAt,
  };
}

/** Brings the device's Saved page up to date after a save or its removal, so that it is right offline too. */
export async function refreshSaved(id: string) {
  const cache = queryClient.getQueryCache();
  const whole = cache.find({ queryKey: SAVED_LISTS_KEY, exact: true });
  const data = whole?.state.data as InfiniteData<FeedPage> | undefined;
  const [first, ...later] = data?.pages ?? [];
  const row = findCachedRow<FeedItem>(FEED_LISTS_KEY, id)?.row;
  if (whole && first && row?.saved) {
    replaceData(whole, { ...data, pages: [{ ...first, items: [row, ...first.items] }, ...later] });
  }
  // Offline, a filtered Saved page is then worked out from the whole one.
  queryClient.removeQueries({
    queryKey: SAVED_LISTS_KEY,
    type: 'inactive',
    predicate: (list) => list !== whole,
  });
  for (const queryKey of [SAVED_LISTS_KEY, [...FEED_COUNTS_KEY, { scope: 'saved' }]]) {
    void refreshQueries(queryKey);
  }
  if (first && row) return;
  await queryClient.cancelQueries({ queryKey: SAVED_LISTS_KEY, exact: true, type: 'inactive' });
  await queryClient.prefetchInfiniteQuery({
    queryKey: SAVED_LISTS_KEY,
    queryFn: ({ signal }) => call(feedRoutes.page, { query: { scope: 'saved' }, signal }),
    initialPageParam: null,
    getNextPageParam: () => null,
    meta: { saved: true },
  });
}
