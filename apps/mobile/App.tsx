import '@/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/CrashBoundary';
import { ToastHost } from '@/components/toast';
import { FeaturesContext } from '@/context/features';
import { SessionGate } from '@/context/SessionGate';
import { FEATURES } from '@/navigation/features';
import { takeHeadStart } from '@/navigation/head-start';
import { LazyPartsLoader } from '@/navigation/lazy';
import { Navigation } from '@/navigation/Navigation';
import { watchForCallsAtLaunch } from '@/services/calls/launch';
import { watchForRemovedDevices } from '@/services/chat/erase';
import { watchConnection } from '@/services/connection';
import { loadFonts } from '@/services/fonts';
import { queryClient } from '@/services/query-client';
import { resumeSession } from '@/services/session';

void preventAutoHideAsync();
watchForCallsAtLaunch();
watchForRemovedDevices();
takeHeadStart();

export function App() {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => resumeSession(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => {
    // A font that fails to load leaves the system's in its place.
    void Promise.allSettled([loadFonts()]).then(() => {
      setIsReady(true);
      hide();
    });
  }, []);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <CrashBoundary>
        <QueryClientProvider client={queryClient}>
          <FeaturesContext value={FEATURES}>
            <SessionGate>
              <Navigation />
              <LazyPartsLoader />
            </SessionGate>
          </FeaturesContext>
        </QueryClientProvider>
      </CrashBoundary>
      <ToastHost />
    </SafeAreaProvider>
  );
}
