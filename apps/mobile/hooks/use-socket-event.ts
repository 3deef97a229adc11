import { useEffect, useEffectEvent } from 'react';
import { socket } from '@/services/socket';

/** Listens while mounted. The event `ready` comes on every connection and reconnection. */
export function useSocketEvent<Data = void>(event: string, listener: (data: Data) => void) {
  const notify = useEffectEvent(listener);
  useEffect(() => socket.on<Data>(event, (data) => notify(data)), [event]);
}
