import { useEffect, useEffectEvent } from 'react';
import { socket } from '@/services/socket';

/** Listens while mounted. The event `ready` comes on every connection and reconnection. */
export function useSocketEvent<Data = void>(event: string, listener: (data: Data) => void) {
  const notify = useEffectEvent(listener);
  useEffect(() => socket.on<Data>(event, (data) => notify(data)), [event]);
}

/** For an event that says only that something changed. One sent while not connected is lost, so connecting counts too. */
export function useServerChange(event: string, refresh: () => unknown) {
  useSocketEvent(event, () => void refresh());
  useSocketEvent('ready', () => void refresh());
}
