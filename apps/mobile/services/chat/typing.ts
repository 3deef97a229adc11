import { useCallback, useEffect, useRef, useState } from 'react';
import { CHAT_EVENTS, CHAT_LIMITS, type TypingNotice } from '@investor-network/contract/chat';
import { socket } from '../socket';

const HOLDS_MS = CHAT_LIMITS.typingSeconds * 1000;

/** The Matrix ids of those who are typing in a room. */
export function useTypists(roomId: string) {
  const [typists, setTypists] = useState<string[]>([]);
  useEffect(() => {
    const timers = new Map<string, ReturnType<typeof setTimeout>>();
    const note = (userId: string, isTyping: boolean) => {
      clearTimeout(timers.get(userId));
      if (isTyping) timers.set(userId, setTimeout(note, HOLDS_MS, userId, false));
      else timers.delete(userId);
      setTypists([...timers.keys()]);
    };
    const unsubscribe = socket.on<TypingNotice>(CHAT_EVENTS.typing, (notice) => {
      if (notice.roomId === roomId) note(notice.userId, notice.isTyping);
    });
    return () => {
      unsubscribe();
      [...timers.keys()].forEach((userId) => note(userId, false));
    };
  }, [roomId]);
  return typists;
}

/** Gives a function to call with true on every keystroke, and with false when the field is emptied. */
export function useTypingSignal(roomId: string) {
  const toldAt = useRef(0);
  return useCallback(
    (isTyping: boolean) => {
      const isNews = isTyping ? Date.now() - toldAt.current > HOLDS_MS / 2 : toldAt.current > 0;
      if (!isNews) return;
      toldAt.current = isTyping ? Date.now() : 0;
      socket.send(CHAT_EVENTS.typing, { roomId, isTyping });
    },
    [roomId],
  );
}
