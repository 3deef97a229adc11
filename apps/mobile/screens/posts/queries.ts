import { useQuery } from '@tanstack/react-query';
import type { Post } from '@investor-network/contract/posts';
import { api } from '@/services/api';

export const POST_LISTS_KEY = ['posts', 'list'];
export const postKey = (id: string) => ['posts', 'detail', id];
export const commentsKey = (postId: string) => ['posts', 'comments', postId];

export const postPath = (id: string) => `/posts/${encodeURIComponent(id)}`;

export function usePost(id: string) {
  return useQuery({
    queryKey: postKey(id),
    queryFn: ({ signal }) => api.get<Post>(postPath(id), { signal }),
    meta: { saved: true },
  });
}
