import { onlineManager, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { FeedItem } from '@investor-network/contract/feed';
import { useMe } from '@/context/me';
import { usePagedQuery, type Paged } from '@/hooks/use-paged-query';
import { isUnreachable } from '@/services/api-error';
import { useIsOnline } from '@/services/connection';
import { queryClient } from '@/services/query-client';
import { FEED_LISTS_KEY } from './keys';
import { filterOnDevice, readAgain, readTop, withoutRepeats, type LoadedPage } from './pages';
import { requestOf, wholeFilter, type Selection } from './selection';

const APP_STARTED_AT = Date.now();
const RECENT_MS = 5 * 60 * 1000;

/**
 * One selection's list; mount it afresh for another. Each has its own cache entry, so a slow reply lands
 * only in the list that asked for it. Once open, it takes in others' new items only when the member asks.
 */
export function useFeedList(selection: Selection, lastVisit: number | undefined) {
  const me = useMe();
  const isOnline = useIsOnline();
  const params = requestOf(selection);
  const queryKey = [...FEED_LISTS_KEY, params];
  const isSavedPage = selection.page === 'saved';
  const cached = () => queryClient.getQueryState<InfiniteData<LoadedPage>>(queryKey);

  function seenMarker() {
    if (isSavedPage) return undefined;
    const known = [cached()?.data?.pages[0]?.marker, selection.view?.seenMarker].flatMap((at) => at ?? []);
    if (known.length > 0) return Math.max(...known);
    return params.q ? undefined : lastVisit;
  }

  // Any load that is not one of these comes from a change that the member made elsewhere in the app.
  const refreshes = useRef(0);
  function readFirstPage(signal: AbortSignal) {
    const shown = cached()?.data?.pages[0];
    const keepsPlace = refreshes.current === 0 && shown?.items.length && !isSavedPage;
    return keepsPlace ? readAgain(params, shown, me.id, signal) : readTop(params, seenMarker(), signal);
  }

  const { pages, ...paged } = usePagedQuery<FeedItem, LoadedPage>({
    queryKey: FEED_LISTS_KEY,
    path: '/feed',
    params,
    saved: !params.q || Boolean(selection.view),
    manual: true,
    readFirstPage,
  });
  function refresh() {
    refreshes.current += 1;
    return paged.refresh().finally(() => (refreshes.current -= 1));
  }
  const items = useMemo(() => paged.items && withoutRepeats(paged.items), [paged.items]);

  // An old copy is painted at once, and replaced unless the member starts reading it first.
  const isCatchingUp = useRef(false);
  const catchUp = useEffectEvent(() => {
    const state = cached();
    if (!state?.data) return;
    const isOld = state.dataUpdatedAt < Math.max(APP_STARTED_AT, Date.now() - RECENT_MS);
    if (!isOld && !state.isInvalidated && !selection.view?.newCount) return;
    isCatchingUp.current = true;
    void refresh().finally(() => (isCatchingUp.current = false));
  });
  useEffect(() => catchUp(), []);

  function holdStill() {
    if (isCatchingUp.current) void queryClient.cancelQueries({ queryKey, exact: true });
  }

  const recover = useEffectEvent(() => {
    if (!items?.length) void refresh();
    else if (paged.hasFailedMore) paged.loadMore();
    // The rows stay, and the pill offers what came meanwhile.
    else queryClient.getQueryCache().find({ queryKey })?.setState({ error: null, status: 'success' });
  });
  useEffect(() => onlineManager.subscribe((isBack) => isBack && recover()), []);

  // Muting or deleting can take every loaded row while more remain.
  const isDrained = items?.length === 0 && paged.hasMore;
  const refill = useEffectEvent(paged.loadMore);
  useEffect(() => {
    if (isDrained) refill();
  }, [isDrained, items]);

  const isCutOff = !items && (!isOnline || isUnreachable(paged.error));
  const onDevice = useMemo(
    () => (isCutOff ? filterOnDevice(wholeFilter(selection, me), isSavedPage) : undefined),
    [isCutOff, selection, me, isSavedPage],
  );

  const list: Paged<FeedItem> = { ...paged, refresh, items: isDrained ? undefined : items, ...onDevice };
  const [first] = pages ?? [];
  return { list, marker: first?.marker, leftOff: first?.leftOff, isFromDevice: Boolean(onDevice), holdStill };
}
