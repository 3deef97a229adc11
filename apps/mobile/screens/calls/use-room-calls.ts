import { CALL_EVENTS, callRoutes, type Call } from '@investor-network/contract/calls';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { refreshQueries } from '@/services/query-client';

/** The member's calls in a room, newest first, kept up to date. */
export function useRoomCalls(roomId: string) {
  const queryKey = ['calls', roomId];
  const reload = () => void refreshQueries(queryKey);
  useSocketEvent<Call>(CALL_EVENTS.changed, (call) => call.roomId === roomId && reload());
  useSocketEvent('ready', reload);
  return usePagedRoute(callRoutes.list, { queryKey, query: { roomId, limit: 50 }, staleTime: 0 });
}
