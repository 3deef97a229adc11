import { useQuery } from '@tanstack/react-query';
import {
  viewRoutes,
  type FeedView,
  type ViewChange,
  type ViewForm,
} from '@investor-network/contract/feed-views';
import { call } from '@/services/api';
import { queryClient, refreshQueries } from '@/services/query-client';
import { FEED_VIEWS_KEY } from './keys';

/** The socket keeps their counts current, and shows when another device has added or deleted one. */
export function useViews() {
  return useQuery({
    queryKey: FEED_VIEWS_KEY,
    queryFn: async ({ signal }) => (await call(viewRoutes.list, { signal })).items,
    refetchOnReconnect: ({ state }) => state.status === 'error',
    meta: { saved: true },
  });
}

export function showViewCounts(counts: Record<string, number>) {
  const views = queryClient.getQueryData<FeedView[]>(FEED_VIEWS_KEY);
  if (!views) return;
  const counted = views.map((view) => ({ ...view, newCount: counts[view.id] ?? view.newCount }));
  queryClient.setQueryData(FEED_VIEWS_KEY, counted);
  const areSameViews = views.length === Object.keys(counts).length && views.every(({ id }) => id in counts);
  if (!areSameViews) void refreshQueries(FEED_VIEWS_KEY);
}

async function changeViews(change: (views: FeedView[]) => FeedView[]) {
  const wasReading = queryClient.isFetching({ queryKey: FEED_VIEWS_KEY }) > 0;
  // An answer that is still on its way may have been read before this change.
  await queryClient.cancelQueries({ queryKey: FEED_VIEWS_KEY });
  queryClient.setQueryData<FeedView[]>(FEED_VIEWS_KEY, (views = []) => change(views));
  if (wasReading) void refreshQueries(FEED_VIEWS_KEY);
}

export async function createView(body: ViewForm) {
  const view = await call(viewRoutes.create, { body });
  await changeViews((views) => [...views.filter(({ id }) => id !== view.id), view]);
  return view;
}

export async function updateView(id: string, body: ViewChange) {
  const view = await call(viewRoutes.change, { params: { id }, body });
  await changeViews((views) => views.map((other) => (other.id === id ? view : other)));
  return view;
}

export async function deleteView(id: string) {
  await call(viewRoutes.delete, { params: { id } });
  await changeViews((views) => views.filter((view) => view.id !== id));
}
