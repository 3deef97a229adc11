import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '@investor-network/design-tokens';
import { Button } from '@/components/Button';
import { navigationRef } from '@/navigation/open';
import type { CallSession } from '@/services/calls/call-session';
import { currentRing, currentSession, watchForCalls } from '@/services/calls/call-manager';
import { useStore } from '@/services/store';
import { IncomingCall } from './IncomingCall';
import { usePush } from './use-push';

const openCallScreen = () => navigationRef.navigate('Call', undefined, { pop: true });
const onNavigation = (listener: () => void) => navigationRef.addListener('state', listener);
const isOnCallScreen = () => navigationRef.getCurrentRoute()?.name === 'Call';

/** A call goes on while the member looks at other screens. */
function ReturnToCall({ session }: { session: CallSession }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { phase } = useStore(session.view);
  const isShowing = useSyncExternalStore(onNavigation, isOnCallScreen);
  if (isShowing || phase === 'ended' || phase === 'failed') return null;
  return (
    <View role="region" aria-label={t('calls.underWay')} style={[styles.pill, { top: top + sizes.control }]}>
      <Button compact icon="call" label={t('calls.returnToCall')} onPress={openCallScreen} />
    </View>
  );
}

export function CallsBackground() {
  const ring = useStore(currentRing);
  const session = useStore(currentSession);
  usePush();
  useEffect(watchForCalls, []);
  useEffect(() => {
    // A call answered on the lock screen is there before the screens are.
    if (currentSession.get()) openCallScreen();
    return currentSession.subscribe(() => currentSession.get() && openCallScreen());
  }, []);

  return (
    <>
      {session && <ReturnToCall session={session} />}
      {ring?.isInApp && <IncomingCall ring={ring} />}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', alignSelf: 'center', marginTop: space.sm },
});
