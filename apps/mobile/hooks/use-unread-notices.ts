import { useQuery } from '@tanstack/react-query';
import { noticeRoutes } from '@investor-network/contract/notices';
import { call } from '@/services/api';
import { useHasLazyParts } from './use-has-lazy-parts';

export const NOTICES_KEY = ['notices'];

export function useUnreadNotices() {
  const { data } = useQuery({
    queryKey: [...NOTICES_KEY, 'unread'],
    queryFn: ({ signal }) => call(noticeRoutes.countUnread, { signal }),
    // The socket says when it changes.
    staleTime: Infinity,
    enabled: useHasLazyParts(),
  });
  return data?.unread ?? 0;
}
