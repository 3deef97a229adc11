import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { ChatMessage } from '@investor-network/chat-engine/types';
import type { Chat } from '@investor-network/contract/chat';
import { useChatSession } from '@/services/chat/hooks';
import { markRead } from '@/services/chat/messages';
import { socketIsReady } from '@/services/socket';
import { useStore } from '@/services/store';

const watchApp = (listener: () => void) => focusManager.subscribe(listener);
const isAppInFront = () => focusManager.isFocused();

/** Clears the unread count while the member has the room before them and can read it. */
export function useReadMarker({ roomId, unreadCount, activeAt }: Chat, messages: ChatMessage[]) {
  const isInFront = useSyncExternalStore(watchApp, isAppInFront);
  const isFocused = useIsFocused();
  const isConnected = useStore(socketIsReady);
  const { keys } = useChatSession();
  const isDue = unreadCount > 0 && isInFront && isFocused && isConnected && keys !== 'needs-recovery';
  const eventId = messages.findLast((message) => message.eventId)?.eventId ?? undefined;
  useEffect(() => {
    // If it fails, the count stays until the next message or visit.
    if (isDue) markRead(roomId, eventId).catch(() => {});
  }, [isDue, roomId, eventId, activeAt]);
}
