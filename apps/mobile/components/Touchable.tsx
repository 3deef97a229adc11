import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '@investor-network/design-tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Controls dim under the thumb; whole rows light up. */
  feedback?: 'dim' | 'highlight';
}

/** The web build presses only buttons with the space bar. Keyboard users expect it of checkboxes and switches too. */
function pressOnSpace(event: unknown) {
  const { key, currentTarget } = event as KeyboardEvent;
  if (key !== ' ') return;
  (event as KeyboardEvent).preventDefault();
  (currentTarget as HTMLElement).click();
}

export function Touchable({ style, feedback = 'dim', role = 'button', ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      {...rest}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const styles = StyleSheet.create({
  dim: { opacity: 0.6 },
  highlight: { backgroundColor: colors.raised },
});
