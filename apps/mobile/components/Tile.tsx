import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '@investor-network/design-tokens';
import { haptics } from '@/services/haptics';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  label: string;
  hint?: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
}

/** A full-width choice, with room to explain itself. */
export function Tile({ label, hint, icon, selected, onPress, role = 'radio', disabled }: TileProps) {
  const press = () => {
    haptics.light();
    onPress();
  };
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={press}
      style={[layout.panel, styles.tile, selected && styles.selected, disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} tone={selected ? 'main' : 'accent'} />}
      <View style={layout.fill}>
        <Text variant="control">{label}</Text>
        {hint && (
          <Text variant="note" tone="supporting">
            {hint}
          </Text>
        )}
      </View>
      <View style={styles.check}>{selected && <Icon name="check" size="medium" />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.accent },
  disabled: { opacity: 0.4 },
  check: { width: sizes.icon.medium },
});
