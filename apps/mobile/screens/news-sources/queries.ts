import { useQuery } from '@tanstack/react-query';
import { newsSourceRoutes, type NewsSource } from '@investor-network/contract/news';
import { call } from '@/services/api';
import { queryClient, refreshQueries } from '@/services/query-client';

export const SOURCE_LIST_KEY = ['news-sources', 'list'];
const sourceKey = (id: string) => ['news-sources', id];

/** The server may wait up to 50 seconds for a publisher. */
export const PUBLISHER_TIMEOUT = 60_000;

export function useSource(id: string) {
  return useQuery({
    queryKey: sourceKey(id),
    queryFn: ({ signal }) => call(newsSourceRoutes.read, { params: { id }, signal }),
  });
}

export function refreshSourceList() {
  void refreshQueries(SOURCE_LIST_KEY);
}

/** Shows the server's answer to a change on every screen that has the source. */
export function showChanged(source: NewsSource) {
  queryClient.setQueryData(sourceKey(source.id), source);
  refreshSourceList();
}
