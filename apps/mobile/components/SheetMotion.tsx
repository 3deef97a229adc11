import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSING_DRAG = { distance: 96, speed: 800 };

export interface SheetMotionProps {
  handle: ReactNode;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Raises the sheet, and lets its handle drag it away. Reanimated follows the system's reduced motion. */
export function SheetMotion({ handle, onClose, style, children }: SheetMotionProps) {
  const drop = useSharedValue(0);
  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG.distance || velocityY > CLOSING_DRAG.speed) scheduleOnRN(onClose);
      drop.set(withTiming(0));
    });
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <Animated.View entering={SlideInDown.duration(220)} style={styles.shrink}>
      <Animated.View style={[style, dropped]}>
        <GestureHandlerRootView style={styles.handle}>
          <GestureDetector gesture={drag}>{handle}</GestureDetector>
        </GestureHandlerRootView>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 }, handle: { flexGrow: 0 } });
