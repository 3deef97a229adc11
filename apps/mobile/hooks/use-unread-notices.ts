import { useQuery } from '@tanstack/react-query';
import type { UnreadNotices } from '@investor-network/contract/notices';
import { api } from '@/services/api';

export const NOTICES_KEY = ['notices'];

export function useUnreadNotices() {
  const { data } = useQuery({
    queryKey: [...NOTICES_KEY, 'unread'],
    queryFn: ({ signal }) => api.get<UnreadNotices>('/notices/unread', { signal }),
    // The socket says when it changes.
    staleTime: Infinity,
  });
  return data?.unread ?? 0;
}
