import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { SheetMotionProps } from './SheetMotion';

/** A CSS animation keeps Reanimated and Gesture Handler out of the first load. Escape and the scrim close the sheet. */
export function SheetMotion({ handle, style, children }: SheetMotionProps) {
  const isCalm = window.matchMedia('(prefers-reduced-motion: reduce)').matches;
  return (
    <View style={[style, !isCalm && styles.rising]}>
      {handle}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rising: {
    animationKeyframes: [{ from: { transform: 'translateY(100%)' }, to: { transform: 'translateY(0)' } }],
    animationDuration: '220ms',
    animationTimingFunction: 'ease-out',
  } as ViewStyle,
});
