import { useQuery } from '@tanstack/react-query';
import type { NewsSource } from '@investor-network/contract/news';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

export const SOURCE_LIST_KEY = ['news-sources', 'list'];
const sourceKey = (id: string) => ['news-sources', id];

export const sourcePath = (id: string) => `/news-sources/${encodeURIComponent(id)}`;

export function useSource(id: string) {
  return useQuery({ queryKey: sourceKey(id), queryFn: () => api.get<NewsSource>(sourcePath(id)) });
}

export function refreshSourceList() {
  void queryClient.invalidateQueries({ queryKey: SOURCE_LIST_KEY });
}

/** Shows the server's answer to a change on every screen that has the source. */
export function showChanged(source: NewsSource) {
  queryClient.setQueryData(sourceKey(source.id), source);
  refreshSourceList();
}
