import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from '../store';
import { command, engineIsWanted } from './engine-link';
import { chatSession, engineStatus, roomViews, timelines } from './state';

/** The engine's status and this device's keys. A screen that uses it makes the engine start at once. */
export function useChatSession() {
  useEffect(() => engineIsWanted.set(true), []);
  return { status: useStore(engineStatus), ...useStore(chatSession) };
}

/** Undefined until the engine knows the room. */
export const useRoomView = (roomId: string) =>
  useSyncExternalStore(roomViews.subscribe, () => roomViews.get().get(roomId));

/** A room's loaded messages, oldest first. Undefined until the engine has answered. */
export function useMessages(roomId: string) {
  const { status } = useChatSession();
  useEffect(() => {
    // It fails only when the engine stops, which `status` shows.
    if (status === 'running') command('watchRoom')(roomId).catch(() => {});
  }, [roomId, status]);
  return useSyncExternalStore(timelines.subscribe, () => timelines.get().get(roomId));
}
