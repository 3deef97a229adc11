import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { FEED_COUNTS, FEED_WATCH, type LiveCounts } from '@investor-network/contract/feed-live';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { queryClient } from '@/services/query-client';
import { socket, socketIsReady } from '@/services/socket';
import { useStore } from '@/services/store';
import { FEED_NEW_KEY } from './keys';
import type { FeedRequest } from './selection';
import { showViewCounts } from './views';

/**
 * How many items that fit have arrived after `since`. The server counts each arrival once and pushes the result,
 * with the views' counts. It is a query so that whatever invalidates the feed, such as a block, asks afresh.
 */
export function useLiveCounts(request: FeedRequest, since: number | undefined) {
  const name = `${useId()} ${since}`;
  const queryKey = [...FEED_NEW_KEY, name];
  const lists = since === undefined || request.scope === 'saved' ? {} : { [name]: { ...request, since } };

  function take(counts: LiveCounts) {
    showViewCounts(counts.views);
    return counts.lists[name] ?? 0;
  }

  const { data = 0 } = useQuery({
    queryKey,
    queryFn: async () => take(await socket.request<LiveCounts>(FEED_WATCH, { lists })),
    // Becoming enabled sends the request again, which a new connection needs.
    enabled: useStore(socketIsReady),
    retry: 2,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  useSocketEvent<LiveCounts>(FEED_COUNTS, (counts) => queryClient.setQueryData(queryKey, take(counts)));
  return data;
}
