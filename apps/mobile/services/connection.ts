import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { API_URL } from '@/constants/server';

/** Online means that our own server answers. Nobody else's is asked. */
export function watchConnection() {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  const stopProbing = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopProbing();
    appState.remove();
  };
}

/** Probes at once when a request's fate disagrees with what the app believes. */
export function noteReachability(wasReached: boolean) {
  if (wasReached !== onlineManager.isOnline()) void NetInfo.refresh();
}

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export function useIsOnline() {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
