import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { feedRoutes } from '@investor-network/contract/feed';
import { call } from '@/services/api';
import { FEED_COUNTS_KEY } from './keys';
import { requestOf, type Selection } from './selection';

export function useCounts(selection: Selection) {
  const query = requestOf(selection);
  return useQuery({
    queryKey: [...FEED_COUNTS_KEY, query],
    queryFn: ({ signal }) => call(feedRoutes.counts, { query, signal }),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
}
