import { useQuery } from '@tanstack/react-query';
import {
  followRoutes,
  type Follow,
  type FollowChange,
  type FollowForm,
} from '@investor-network/contract/feed-follows';
import { call } from '@/services/api';
import { queryClient, refreshQueries } from '@/services/query-client';
import { FEED_FOLLOWS_KEY } from '../keys';
import { resetScope } from '../use-feed-upkeep';

export function useFollows() {
  return useQuery({
    queryKey: FEED_FOLLOWS_KEY,
    queryFn: async ({ signal }) => (await call(followRoutes.list, { signal })).items,
    meta: { saved: true },
  });
}

/** Shows a change at once, and then reads the list again for its order. */
async function showFollows(change: (follows: Follow[]) => Follow[]) {
  await queryClient.cancelQueries({ queryKey: FEED_FOLLOWS_KEY });
  queryClient.setQueryData<Follow[]>(FEED_FOLLOWS_KEY, (follows = []) => change(follows));
  void refreshQueries(FEED_FOLLOWS_KEY);
  resetScope('following');
}

export async function follow(body: Pick<FollowForm, 'name'> & FollowChange) {
  const added = await call(followRoutes.create, { body: { alert: true, ...body } });
  await showFollows((follows) => [...follows.filter(({ id }) => id !== added.id), added]);
}

export async function changeFollow(id: string, body: FollowChange) {
  const changed = await call(followRoutes.change, { params: { id }, body });
  await showFollows((follows) => follows.map((other) => (other.id === id ? changed : other)));
}

export async function unfollow(id: string) {
  await call(followRoutes.delete, { params: { id } });
  await showFollows((follows) => follows.filter((other) => other.id !== id));
}
