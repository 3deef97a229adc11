import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { haptics } from '@/services/haptics';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  /** Opens a sheet or more choices: it has an arrow and no check. */
  dropdown?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  count,
  dropdown,
  role = dropdown ? 'button' : 'checkbox',
  ...rest
}: ChipProps) {
  const press = () => {
    haptics.light();
    onPress();
  };
  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={press}
      style={[styles.target, rest.disabled && styles.disabled]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {selected && !dropdown && <Icon name="check" size="small" />}
        <Text variant="label" style={layout.shrink}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" tone="supporting">
            {count}
          </Text>
        )}
        {dropdown && <Icon name="expand-more" size="small" />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, maxWidth: '100%', paddingVertical: space.xs, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.accent },
  disabled: { opacity: 0.4 },
  bar: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
