import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { FeedItem } from '@investor-network/contract/feed';
import { postRoutes, type Post } from '@investor-network/contract/posts';
import { FEED_LISTS_KEY } from '@/screens/feed/keys';
import { call } from '@/services/api';
import { dropRowIfGone, findCachedRow, patchCached } from '@/services/cached-rows';
import { queryClient, refreshQueries } from '@/services/query-client';

export const POST_LISTS_KEY = ['posts', 'list'];
export const postKey = (id: string) => ['posts', 'detail', id];
export const commentsKey = (postId: string) => ['posts', 'comments', postId];

export const postPath = (id: string) => `/posts/${encodeURIComponent(id)}`;

const DAY = 24 * 60 * 60 * 1000;

/** A post opens at once from its row, which holds all of a short one and the start of a long one. */
function fromFeedRow(id: string): Post | undefined {
  const row = (findCachedRow<FeedItem>(FEED_LISTS_KEY, id) ?? findCachedRow<FeedItem>(POST_LISTS_KEY, id))
    ?.row;
  return row?.kind === 'post' ? { ...row, federate: false } : undefined;
}

const postQuery = (id: string) =>
  queryOptions({
    queryKey: postKey(id),
    async queryFn({ signal }) {
      const post = await call(postRoutes.read, { params: { id }, signal }).catch(dropRowIfGone(id));
      // Its rows in the lists behind this screen catch up.
      patchCached(id, { commentCount: post.commentCount, likeCount: post.likeCount, liked: post.liked });
      return post;
    },
    meta: { saved: true },
  });

export function usePost(id: string) {
  return useQuery({ ...postQuery(id), initialData: () => fromFeedRow(id), initialDataUpdatedAt: 0 });
}

/** Fetches the rest of a long post whose row is shown, so that it can be read offline. Posts are never edited. */
export function usePrefetchWholePost({ id, isExcerpt }: { id: string; isExcerpt?: boolean }) {
  useEffect(() => {
    if (isExcerpt) void queryClient.prefetchQuery({ ...postQuery(id), staleTime: DAY });
  }, [id, isExcerpt]);
}

export async function refreshDiscussion(postId: string) {
  await Promise.all([postKey(postId), commentsKey(postId)].map((queryKey) => refreshQueries(queryKey)));
}
