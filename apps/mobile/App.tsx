import '@/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/CrashBoundary';
import { ToastHost } from '@/components/toast';
import { FONT_FILES } from '@/constants/fonts';
import { FeaturesContext } from '@/context/features';
import { SessionGate } from '@/context/SessionGate';
import { FEATURES } from '@/navigation/features';
import { Navigation } from '@/navigation/Navigation';
import { watchConnection } from '@/services/connection';
import { queryClient } from '@/services/query-client';

void preventAutoHideAsync();

export function App() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = hasFonts || fontError !== null;

  useEffect(() => watchConnection(), []);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <CrashBoundary>
        <QueryClientProvider client={queryClient}>
          <FeaturesContext value={FEATURES}>
            <SessionGate>
              <Navigation />
            </SessionGate>
          </FeaturesContext>
        </QueryClientProvider>
      </CrashBoundary>
      <ToastHost />
    </SafeAreaProvider>
  );
}
