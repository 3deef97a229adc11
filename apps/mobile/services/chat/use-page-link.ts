import { getRandomBytesAsync } from 'expo-crypto';
import { t } from 'i18next';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { toBase64 } from '@investor-network/chat-engine/base64';
import { createBridge, PAGE_LOADED, type Bridge } from '@investor-network/chat-engine/bridge';
import { failureOf, refusal } from '@investor-network/chat-engine/errors';
import type { EngineCommands } from '@investor-network/chat-engine/types';
import { CHAT_EVENTS } from '@investor-network/contract/chat';
import { socket, socketIsReady } from '../socket';
import { vault } from '../vault';
import { appSide } from './app-side';
import { engineLink } from './engine-link';
import { engineStatus, forgetChatState } from './state';

/** A page whose script cannot run says nothing at all. */
const GIVE_UP_MS = 90_000;

const STORE_KEY = /^[A-Za-z\d+/]{43}=$/;

/** It outlives sign-out, as the store does. A damaged one is replaced, and the engine then starts as a new device. */
async function storeKeyOf(memberId: string) {
  const name = `chat-store.${memberId}`;
  const stored = await vault.read(name);
  if (stored && STORE_KEY.test(stored)) return stored;
  const made = toBase64(await getRandomBytesAsync(32));
  await vault.write(name, made);
  return made;
}

/** Starts the engine in a page that has loaded, and keeps it told of the server's news. */
function openLink(memberId: string, post: (text: string) => void) {
  const bridge: Bridge<EngineCommands> = createBridge(appSide, (text) => isOpen && post(text));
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
    await bridge.call('start', { account: memberId, storeKey: await storeKeyOf(memberId), deviceName });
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

  useEffect(() => {
    const watchdog = setTimeout(
      () => engineStatus.get() === 'starting' && engineStatus.set('failed'),
      GIVE_UP_MS,
    );
    return () => {
      clearTimeout(watchdog);
      link.current?.close();
    };
  }, []);

  return useCallback(
    (text: string) => {
      if (text !== PAGE_LOADED) return link.current?.receive(text);
      link.current?.close();
      link.current = openLink(memberId, post);
    },
    [memberId, post],
  );
}
