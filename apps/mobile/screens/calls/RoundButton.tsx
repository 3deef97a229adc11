import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** Makes it a switch. */
  isOn?: boolean;
  fill?: 'danger' | 'success';
}

export function RoundButton({ icon, label, onPress, isOn, fill }: RoundButtonProps) {
  const color = fill ?? (isOn ? 'main' : 'pressed');
  return (
    <Touchable
      {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
      onPress={() => void onPress()}
      style={styles.button}
    >
      <View style={[styles.disc, { backgroundColor: colors[color] }]}>
        <Icon name={icon} tone={color === 'pressed' ? 'main' : 'page'} />
      </View>
      <Text variant="tag" tone="supporting" centered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: space.sm },
  disc: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
