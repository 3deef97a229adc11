import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@investor-network/design-tokens';
import { createStore, type Store } from '@/services/store';
import { FormScrollView } from './form/reveal-error';
import { layout } from './layout';

/** How to refresh the screen's list. The web has no pull gesture, so the header offers it as a button. */
export const ScreenRefresh = createContext<Store<(() => void) | null>>(
  createStore<(() => void) | null>(null),
);

interface ScreenProps {
  header?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** Wraps the children in `ScrollBody`. Leave it out for a list. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, scroll, children }: ScreenProps) {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [refresh] = useState(() => createStore<(() => void) | null>(null));
  const homeBar = isAboveTabBar ? 0 : bottom;
  return (
    <ScreenRefresh value={refresh}>
      {/* The keyboard covers the home bar, so that inset must not be added to its height. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={styles.page}>
        <View
          style={[
            layout.fill,
            layout.column,
            { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: homeBar },
          ]}
        >
          {header}
          {scroll ? <ScrollBody>{children}</ScrollBody> : <View style={layout.fill}>{children}</View>}
          {footer && <Footer>{footer}</Footer>}
        </View>
      </KeyboardAvoidingView>
    </ScreenRefresh>
  );
}

/** Scrolling content within the gutters, with even gaps between its children. */
export function ScrollBody({ children }: { children: ReactNode }) {
  return <FormScrollView contentContainerStyle={styles.body}>{children}</FormScrollView>;
}

export function Footer({ children }: { children: ReactNode }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flexGrow: 1, padding: space.gutter, gap: space.lg },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.lg, gap: space.md },
});
