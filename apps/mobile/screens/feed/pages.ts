import type { InfiniteData } from '@tanstack/react-query';
import { feedRoutes, type FeedItem, type FeedPage } from '@investor-network/contract/feed';
import { PAGE_SIZE } from '@investor-network/contract/paging';
import { call } from '@/services/api';
import { replaceData, rowsOf } from '@/services/cached-rows';
import { queryClient } from '@/services/query-client';
import { FEED_LISTS_KEY } from './keys';
import type { FeedRequest } from './selection';

const MOST_PAGES_PASSED_OVER = 5;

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

export const isOwn = (item: FeedItem, memberId: string) =>
  item.kind !== 'news' && (item.kind === 'post' ? item.author : item.owner)?.id === memberId;

/** The top of the list, and how many items arrived after `seen`. Those that came late may lie far below it. */
export async function readTop(
  query: FeedRequest,
  seen: number | undefined,
  signal: AbortSignal,
): Promise<LoadedPage> {
  const reading = call(feedRoutes.page, { query, signal });
  if (seen === undefined) return reading;
  const counting = call(feedRoutes.newCount, { query: { ...query, since: seen }, signal });
  const [page, { count }] = await Promise.all([reading, counting]);
  return count > 0 ? { ...page, leftOff: { marker: seen, newCount: count } } : page;
}

/**
 * The shown first page once more, after the member has blocked, unmuted or written something. What others added
 * meanwhile is passed over, and stays behind the pill. Undefined when that is too much to pass over.
 */
export async function readAgain(
  query: FeedRequest,
  shown: LoadedPage,
  memberId: string,
  signal: AbortSignal,
): Promise<LoadedPage | undefined> {
  const items: FeedItem[] = [];
  let cursor: string | undefined;
  for (let pagesRead = 0; pagesRead <= MOST_PAGES_PASSED_OVER; pagesRead++) {
    const page = await call(feedRoutes.page, { query: { ...query, cursor }, signal });
    items.push(...page.items.filter((item) => item.arrival <= shown.marker || isOwn(item, memberId)));
    const { nextCursor } = page;
    if (!nextCursor || items.length >= PAGE_SIZE.usual) return { ...shown, items, nextCursor };
    cursor = nextCursor;
  }
  return undefined;
}

export const loadedLists = () => queryClient.getQueryCache().findAll({ queryKey: FEED_LISTS_KEY });

/** Call while the row is still in its lists. Those that counted it as new stop doing so. */
export function uncountRow(id: string, memberId: string) {
  for (const list of loadedLists()) {
    const data = list.state.data as InfiniteData<LoadedPage> | undefined;
    const [first, ...later] = data?.pages ?? [];
    const row = rowsOf<FeedItem>(data).find((item) => item.id === id);
    if (!row || !first?.leftOff || row.arrival <= first.leftOff.marker || isOwn(row, memberId)) continue;
    const newCount = first.leftOff.newCount - 1;
    const leftOff = newCount > 0 ? { ...first.leftOff, newCount } : undefined;
    replaceData(list, { ...data, pages: [{ ...first, leftOff }, ...later] });
  }
}
