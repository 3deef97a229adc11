import { onlineManager, type InfiniteData, type QueryState } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { feedRoutes, type FeedItem } from '@investor-network/contract/feed';
import { useMe } from '@/context/me';
import { prefetchPagedRoute, usePagedRoute, type Paged } from '@/hooks/use-paged-query';
import { isUnreachable } from '@/services/api-error';
import { useIsOnline } from '@/services/connection';
import { APP_STARTED_AT, queryClient } from '@/services/query-client';
import { FEED_LISTS_KEY } from './keys';
import { transition, type Command, type Copy, type ListEvent, type Phase } from './list-machine';
import { filterOnDevice } from './on-device';
import { readAgain, readTop, withoutRepeats, type LoadedPage } from './pages';
import { requestOf, type Selection } from './selection';

const RECENT_MS = 5 * 60 * 1000;

type ListState = QueryState<InfiniteData<LoadedPage>> | undefined;

function copyIn(state: ListState, { view }: Selection): Copy {
  if (!state?.data) return 'none';
  if (state.isInvalidated) return 'changed';
  const isOld = state.dataUpdatedAt < Math.max(APP_STARTED_AT, Date.now() - RECENT_MS);
  return isOld || view?.newCount ? 'old' : 'current';
}

/** Items that arrived after this are new to the member. */
function seenMarker(state: ListState, { page, filter, view }: Selection, lastVisit: number | undefined) {
  if (page === 'saved') return undefined;
  const known = [state?.data?.pages[0]?.marker, view?.seenMarker].flatMap((marker) => marker ?? []);
  if (known.length > 0) return Math.max(...known);
  return filter.search ? undefined : lastVisit;
}

function listOf(selection: Selection) {
  const query = requestOf(selection);
  return { queryKey: FEED_LISTS_KEY, query, saved: !query.q || Boolean(selection.view), manual: true };
}

export function prefetchFeedList(selection: Selection, lastVisit: number | undefined) {
  const list = listOf(selection);
  return prefetchPagedRoute(feedRoutes.page, {
    ...list,
    readFirstPage: (signal) => readTop(list.query, seenMarker(undefined, selection, lastVisit), signal),
  });
}

interface Visit {
  /** The marker that the member had reached before this visit. */
  lastVisit: number | undefined;
  /** The member comes back to a list that they had scrolled. */
  isMidList: boolean;
}

/**
 * Runs `list-machine` for one selection; mount it afresh for another. Each has its own cache entry, so a slow
 * reply lands only in the list that asked for it.
 */
export function useFeedList(selection: Selection, { lastVisit, isMidList }: Visit) {
  const me = useMe();
  const isOnline = useIsOnline();
  const request = requestOf(selection);
  const queryKey = [...FEED_LISTS_KEY, request];
  const thisList = { queryKey, exact: true };
  const state = (): ListState => queryClient.getQueryState(queryKey);
  const isSavedPage = selection.page === 'saved';
  const machine = useRef<{ phase: Phase; loadingTop?: Promise<void> }>({ phase: 'steady' });

  const { pages, ...paged } = usePagedRoute<typeof feedRoutes.page, LoadedPage>(feedRoutes.page, {
    ...listOf(selection),
    async readFirstPage(signal) {
      const shown = state()?.data?.pages[0];
      const keepsRows = machine.current.phase === 'steady' && !isSavedPage && shown?.items.length;
      const same = keepsRows && (await readAgain(request, shown, me.id, signal));
      return same || readTop(request, seenMarker(state(), selection, lastVisit), signal);
    },
  });
  const items = useMemo(() => {
    const loaded = paged.items && withoutRepeats(paged.items);
    return isSavedPage ? loaded?.filter(({ saved }) => saved) : loaded;
  }, [paged.items, isSavedPage]);

  const commands: Record<Command, () => unknown> = {
    async 'load-top'() {
      const loading = (machine.current.loadingTop = paged.refresh());
      await loading;
      if (machine.current.loadingTop === loading) await send({ type: 'top-settled' });
    },
    'read-again': () => queryClient.refetchQueries(thisList),
    'load-more': paged.loadMore,
    cancel: () => queryClient.cancelQueries(thisList),
    'clear-error': () =>
      queryClient.getQueryCache().find(thisList)?.setState({ error: null, status: 'success' }),
  };

  async function send(event: ListEvent) {
    const [phase, command] = transition(machine.current.phase, event);
    machine.current.phase = phase;
    if (command) await commands[command]();
  }

  const isDrained = items?.length === 0 && paged.hasMore;
  const onOpened = useEffectEvent(() =>
    send({ type: 'opened', copy: copyIn(state(), selection), isMidList }),
  );
  const onDrained = useEffectEvent(() => send({ type: 'drained' }));
  const onReconnected = useEffectEvent(() =>
    send({ type: 'reconnected', hasRows: Boolean(items?.length), hasFailedMore: paged.hasFailedMore }),
  );
  useEffect(() => void onOpened(), []);
  useEffect(() => void (isDrained && onDrained()), [isDrained, items]);
  useEffect(() => onlineManager.subscribe((isBack) => void (isBack && onReconnected())), []);

  const isCutOff = !items && (!isOnline || isUnreachable(paged.error));
  const onDevice = useMemo(
    () => (isCutOff ? filterOnDevice(selection, me) : undefined),
    [isCutOff, selection, me],
  );

  const list: Paged<FeedItem> = {
    ...paged,
    items: isDrained ? undefined : items,
    refresh: () => send({ type: 'refresh-asked' }),
    ...onDevice,
  };
  return {
    list,
    firstPage: pages?.[0],
    isFromDevice: Boolean(onDevice),
    onScrolled: () => void send({ type: 'scrolled' }),
  };
}
