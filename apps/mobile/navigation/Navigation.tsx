import { DarkTheme, getActionFromState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { colors } from '@investor-network/design-tokens';
import { closeSheet, SheetHost } from '@/components/Sheet';
import { Slot } from '@/context/features';
import { MeContext } from '@/context/me';
import { useStore } from '@/services/store';
import type { Audience } from './feature';
import { heldLink, releaseHeldLink, restoreHeldLink } from './held-link';
import { linkingFor } from './linking';
import { linkReader, navigationRef, openPath } from './open';
import { HOME, screensFor } from './registry';
import { frameScene } from './SceneFrame';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.page, primary: colors.accent },
};

// On the web, only this presentation leaves covered screens displayed. See SceneFrame.
const SCREEN_OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  contentStyle: { backgroundColor: colors.page },
} as const;

export function Navigation() {
  const me = use(MeContext);
  const visitor: Audience = !me ? 'guest' : me.isOnboarded ? 'member' : 'newcomer';
  const linking = useMemo(() => linkingFor(visitor), [visitor]);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const config = linking.config && { ...linking.config, path: undefined };
    linkReader.set((path) => {
      const state = linking.getStateFromPath?.(path, config);
      return state && getActionFromState(state, config);
    });
  }, [linking]);

  const link = useStore(heldLink);
  useEffect(() => void restoreHeldLink(), []);
  useEffect(() => {
    if (!link || !isReady || visitor !== 'member') return;
    releaseHeldLink();
    openPath(link);
  }, [link, visitor, isReady]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => PRODUCT_NAME }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={frameScene}
        screenListeners={{ blur: closeSheet }}
      >
        {/* A new key closes every open screen when somebody signs in or out. */}
        <Stack.Group navigationKey={`${visitor} ${me?.id}`}>
          {HOME[visitor] === 'Tabs' && <Stack.Screen name="Tabs" component={Tabs} />}
          {screensFor(visitor).map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {visitor === 'member' && isReady && <Slot key={me?.id} name="background" />}
      <SheetHost key={`sheets ${me?.id}`} />
    </NavigationContainer>
  );
}
