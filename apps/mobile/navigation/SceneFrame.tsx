import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { CrashBoundary } from '@/components/CrashBoundary';
import { layout } from '@/components/layout';

const COVERED = Platform.select<ViewStyle>({ web: { visibility: 'hidden' } });

/**
 * On the web, a covered screen keeps its layout and is only made invisible. Under `display: none`
 * FlashList measures every row as empty, mounts them all and loses its position.
 */
function SceneFrame({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <View style={[layout.fill, !isFocused && COVERED]}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}

export const frameScene = ({ children }: { children: ReactNode }) => <SceneFrame>{children}</SceneFrame>;
