import { useQuery } from '@tanstack/react-query';
import { QUEUE_CHANGED, type Waiting } from '@investor-network/contract/moderation';
import { useMe } from '@/context/me';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

export const MODERATION_KEY = 'moderation';
const WAITING_KEY = [MODERATION_KEY, 'waiting'];

export function useWaiting() {
  return useQuery({
    queryKey: WAITING_KEY,
    queryFn: ({ signal }) => api.get<Waiting>('/moderation/waiting', { signal }),
    enabled: useMe().isModerator,
  });
}

export function useWaitingCount() {
  const { data } = useWaiting();
  return data ? data.deals + data.reports : 0;
}

/** Keeps the counts current. The queues themselves do not move while they are read. */
export function QueueListener() {
  const recount = () => void queryClient.invalidateQueries({ queryKey: WAITING_KEY });
  useSocketEvent(QUEUE_CHANGED, recount);
  useSocketEvent('ready', recount);
  return null;
}
