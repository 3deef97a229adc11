import { useQuery } from '@tanstack/react-query';
import type { Post } from '@investor-network/contract/posts';
import { patchCached } from '@/screens/feed/patch-cached';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

export const POST_LISTS_KEY = ['posts', 'list'];
export const postKey = (id: string) => ['posts', 'detail', id];
export const commentsKey = (postId: string) => ['posts', 'comments', postId];

export const postPath = (id: string) => `/posts/${encodeURIComponent(id)}`;

export function usePost(id: string) {
  return useQuery({
    queryKey: postKey(id),
    async queryFn({ signal }) {
      const post = await api.get<Post>(postPath(id), { signal });
      // Its rows in the lists behind this screen catch up.
      patchCached(id, { commentCount: post.commentCount, likeCount: post.likeCount, liked: post.liked });
      return post;
    },
    meta: { saved: true },
  });
}

export async function refreshDiscussion(postId: string) {
  await Promise.all(
    [postKey(postId), commentsKey(postId)].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}
