import { useIsFetching } from '@tanstack/react-query';
import { createElement, useDeferredValue, useEffect, type ComponentType, type ReactNode } from 'react';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ErrorState, Spinner } from '@/components/states';
import { useHasLazyParts } from '@/hooks/use-has-lazy-parts';
import { useIsOnline } from '@/services/connection';
import { useStore } from '@/services/store';
import { lazyState, loadLazyParts, type LazyParts } from './lazy-store';

const WAIT_MS = { afterRequests: 300, duringRequests: 3000 };

/** Loads the rest of the web app once the first screen has its data, so that the two do not compete. */
function AfterFirstScreen() {
  // Deferred, so that the wait starts once the data is drawn.
  const isFetching = useDeferredValue(useIsFetching() > 0, true);
  const isOnline = useIsOnline();
  useEffect(() => {
    const timer = setTimeout(loadLazyParts, isFetching ? WAIT_MS.duringRequests : WAIT_MS.afterRequests);
    return () => clearTimeout(timer);
  }, [isFetching, isOnline]);
  return null;
}

export function LazyPartsLoader() {
  return !useHasLazyParts() && <AfterFirstScreen />;
}

function LoadingScreen() {
  const { error } = useStore(lazyState);
  useEffect(() => loadLazyParts(), []);
  return (
    <Screen header={error && <Header />}>
      {error ? <ErrorState error={error} onRetry={loadLazyParts} /> : <Spinner />}
    </Screen>
  );
}

/**
 * Stand-ins for the components that a feature's `lazy.ts` exports. They do not use `React.lazy`, which keeps
 * a failed load for good and holds back every reveal by 300 ms.
 */
export function lazyPartsOf<Feature extends keyof LazyParts>(feature: Feature) {
  type Parts = LazyParts[Feature];
  const standIn =
    (placeholder: ReactNode) =>
    <Name extends keyof Parts>(name: Name) =>
      function LazyPart(props: object) {
        const { parts } = useStore(lazyState);
        return parts ? createElement(parts[feature][name] as ComponentType, props) : placeholder;
      } as Parts[Name];
  return { screen: standIn(<LoadingScreen />), slot: standIn(null) };
}
