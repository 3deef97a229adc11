import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@investor-network/design-tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Controls dim under the thumb; whole rows light up. */
  feedback?: 'dim' | 'highlight';
}

export function Touchable({ style, feedback = 'dim', role = 'button', ...rest }: TouchableProps) {
  return <Pressable role={role} {...rest} style={({ pressed }) => [style, pressed && styles[feedback]]} />;
}

const styles = StyleSheet.create({
  dim: { opacity: 0.6 },
  highlight: { backgroundColor: colors.raised },
});
