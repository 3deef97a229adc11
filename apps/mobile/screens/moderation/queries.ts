import { useQuery } from '@tanstack/react-query';
import { moderationRoutes, QUEUE_CHANGED } from '@investor-network/contract/moderation';
import { useMe } from '@/context/me';
import { useServerChange } from '@/hooks/use-socket-event';
import { call } from '@/services/api';
import { refreshQueries } from '@/services/query-client';

export const MODERATION_KEY = 'moderation';
const WAITING_KEY = [MODERATION_KEY, 'waiting'];

export function useWaiting() {
  return useQuery({
    queryKey: WAITING_KEY,
    queryFn: ({ signal }) => call(moderationRoutes.countWaiting, { signal }),
    enabled: useMe().isModerator,
  });
}

export function useWaitingCount() {
  const { data } = useWaiting();
  return data ? data.deals + data.reports : 0;
}

/** Keeps the counts current. The queues themselves do not move while they are read. */
export function QueueListener() {
  useServerChange(QUEUE_CHANGED, () => refreshQueries(WAITING_KEY));
  return null;
}
