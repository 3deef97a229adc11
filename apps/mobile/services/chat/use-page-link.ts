import { focusManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { createBridge, PAGE_LOADED, type Bridge } from '@investor-network/chat-engine/bridge';
import { failureOf, refusal } from '@investor-network/chat-engine/errors';
import type { EngineCommands } from '@investor-network/chat-engine/types';
import { CHAT_EVENTS } from '@investor-network/contract/chat';
import { callPublicKeyOf } from '../calls/call-keys';
import { socket, socketIsReady } from '../socket';
import { appSideFor } from './app-side';
import { engineLink, reloadEnginePage } from './engine-link';
import { engineStatus, forgetChatState } from './state';
import { erasedMembers, storedKeysOf } from './stored-keys';

/** Only time with the app in front counts, because a phone suspends the page in the background. */
const SILENCE = { tickMs: 5000, ticksAllowed: 12 };

/** Starts the engine in a page that has loaded, and keeps it told of the server's news. */
function openLink(memberId: string, post: (text: string) => void) {
  const bridge: Bridge<EngineCommands> = createBridge(appSideFor(memberId), (text) => isOpen && post(text));
  let isOpen = true;
  let subscriptions: (() => void)[] = [];

  // The engine tries again by itself, so only a fault of its own is worth a word.
  const tell = (news: 'connected' | 'sync') => () =>
    void bridge.call(news).catch((error: unknown) => {
      const { status, message } = failureOf(error);
      if (isOpen && status === null) console.warn(`The chat engine could not sync: ${message}`);
    });

  async function start() {
    const system = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);
    const deviceName = t(`chatEngine.deviceName.${system}`);
    const stored = storedKeysOf(memberId);
    const erasedAccounts = await erasedMembers.read();
    await bridge.call('start', {
      account: memberId,
      deviceName,
      erasedAccounts,
      storeKey: await stored.storeKey(),
      callKey: await callPublicKeyOf(memberId),
      trustedForCalls: (await stored.identities.read()).accepted,
    });
    await erasedMembers.remove(erasedAccounts);
    if (!isOpen) return;
    subscriptions = [
      socket.on('ready', tell('connected')),
      ...[CHAT_EVENTS.message, CHAT_EVENTS.sync, CHAT_EVENTS.changed].map((event) =>
        socket.on(event, tell('sync')),
      ),
    ];
    if (socketIsReady.get()) tell('connected')();
    engineLink.set(bridge);
    engineStatus.set('running');
  }
  start().catch(() => isOpen && engineStatus.set('failed'));

  return {
    receive: bridge.receive,
    isWaiting: bridge.isWaiting,
    close() {
      isOpen = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      bridge.close(refusal('not-ready'));
      engineLink.set(null);
      if (engineStatus.get() === 'running') engineStatus.set('starting');
      forgetChatState();
    },
  };
}

/** Links the app to the engine's page while mounted. Gives the function that takes what the page says. */
export function usePageLink(memberId: string, post: (text: string) => void) {
  const link = useRef<ReturnType<typeof openLink>>(undefined);
  const silentTicks = useRef(0);

  useEffect(() => {
    // A page whose script cannot run says nothing at all, and one whose storage has hung stops answering.
    const watchdog = setInterval(() => {
      const isDue = focusManager.isFocused() && (link.current?.isWaiting() ?? true);
      silentTicks.current = isDue ? silentTicks.current + 1 : 0;
      if (silentTicks.current < SILENCE.ticksAllowed) return;
      if (engineStatus.get() === 'running') reloadEnginePage();
      else engineStatus.set('failed');
    }, SILENCE.tickMs);
    return () => {
      clearInterval(watchdog);
      link.current?.close();
    };
  }, []);

  return useCallback(
    (text: string) => {
      silentTicks.current = 0;
      if (text !== PAGE_LOADED) return link.current?.receive(text);
      link.current?.close();
      link.current = openLink(memberId, post);
    },
    [memberId, post],
  );
}
