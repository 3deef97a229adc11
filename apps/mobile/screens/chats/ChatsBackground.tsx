import { useEffect } from 'react';
import { CHAT_EVENTS } from '@investor-network/contract/chat';
import { ChatEngineHost } from '@/services/chat/ChatEngineHost';
import { socket } from '@/services/socket';
import { VerificationSheet } from './keys/VerificationSheet';
import { refreshChats } from './queries';

/** A burst of messages reloads the list and the badge once in this time. */
const GATHER_MS = 400;

function followChats() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const refreshSoon = () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      void refreshChats();
    }, GATHER_MS);
  };
  const subscriptions = ['ready', CHAT_EVENTS.message, CHAT_EVENTS.changed].map((event) =>
    socket.on(event, refreshSoon),
  );
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

export function ChatsBackground() {
  useEffect(() => followChats(), []);
  return (
    <>
      <ChatEngineHost />
      <VerificationSheet />
    </>
  );
}
