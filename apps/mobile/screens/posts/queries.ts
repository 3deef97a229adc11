import { useQuery, type InfiniteData } from '@tanstack/react-query';
import type { FeedPage } from '@investor-network/contract/feed';
import type { Post } from '@investor-network/contract/posts';
import { FEED_LISTS_KEY } from '@/screens/feed/keys';
import { api } from '@/services/api';
import { patchCached } from '@/services/cached-rows';
import { queryClient } from '@/services/query-client';

export const POST_LISTS_KEY = ['posts', 'list'];
export const postKey = (id: string) => ['posts', 'detail', id];
export const commentsKey = (postId: string) => ['posts', 'comments', postId];

export const postPath = (id: string) => `/posts/${encodeURIComponent(id)}`;

/** A short post's row holds all of it, so it opens at once, and offline too. */
function fromFeedRow(id: string): Post | undefined {
  const row = queryClient
    .getQueriesData<InfiniteData<FeedPage>>({ queryKey: FEED_LISTS_KEY })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find((item) => item.id === id);
  return row?.kind === 'post' && !row.isExcerpt ? { ...row, federate: false } : undefined;
}

export function usePost(id: string) {
  return useQuery({
    queryKey: postKey(id),
    async queryFn({ signal }) {
      const post = await api.get<Post>(postPath(id), { signal });
      // Its rows in the lists behind this screen catch up.
      patchCached(id, { commentCount: post.commentCount, likeCount: post.likeCount, liked: post.liked });
      return post;
    },
    initialData: () => fromFeedRow(id),
    initialDataUpdatedAt: 0,
    meta: { saved: true },
  });
}

export async function refreshDiscussion(postId: string) {
  await Promise.all(
    [postKey(postId), commentsKey(postId)].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}
