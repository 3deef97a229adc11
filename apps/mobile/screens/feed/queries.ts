import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { FeedCounts } from '@investor-network/contract/feed-filter';
import type { FeedView, FeedViews, ViewChange, ViewForm } from '@investor-network/contract/feed-views';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { FEED_COUNTS_KEY, FEED_NEW_KEY, FEED_VIEWS_KEY } from './keys';
import { countNew } from './pages';
import { requestOf, type Selection } from './selection';

export function useCounts(selection: Selection) {
  const params = requestOf(selection);
  return useQuery({
    queryKey: [...FEED_COUNTS_KEY, params],
    queryFn: ({ signal }) => api.get<FeedCounts>('/feed/counts', { params, signal }),
    placeholderData: keepPreviousData,
  });
}

/** How many items that fit have arrived after the marker. */
export function useNewCount(selection: Selection, since: number | undefined, isWatched: boolean) {
  const params = { ...requestOf(selection), since };
  const { data } = useQuery({
    queryKey: [...FEED_NEW_KEY, params],
    queryFn: ({ signal }) => countNew(params, signal),
    enabled: isWatched && since !== undefined && selection.page !== 'saved',
    // A query without data ignores being invalidated while it loads, which would lose an announcement.
    initialData: 0,
    gcTime: 60_000,
  });
  return data;
}

export function useViews(isWatched: boolean) {
  return useQuery({
    queryKey: FEED_VIEWS_KEY,
    queryFn: async ({ signal }) => (await api.get<FeedViews>('/feed/views', { signal })).items,
    enabled: isWatched,
    meta: { saved: true },
  });
}

async function changeViews(change: (views: FeedView[]) => FeedView[]) {
  // An answer that is still on its way was read before this change.
  await queryClient.cancelQueries({ queryKey: FEED_VIEWS_KEY });
  queryClient.setQueryData<FeedView[]>(FEED_VIEWS_KEY, (views = []) => change(views));
  void queryClient.invalidateQueries({ queryKey: FEED_VIEWS_KEY });
}

export async function createView(form: ViewForm) {
  const view = await api.post<FeedView>('/feed/views', form);
  await changeViews((views) => [...views.filter(({ id }) => id !== view.id), view]);
  return view;
}

export async function updateView(id: string, change: ViewChange) {
  const view = await api.patch<FeedView>(`/feed/views/${id}`, change);
  await changeViews((views) => views.map((other) => (other.id === id ? view : other)));
  return view;
}

export async function deleteView(id: string) {
  await api.delete(`/feed/views/${id}`);
  await changeViews((views) => views.filter((view) => view.id !== id));
}
