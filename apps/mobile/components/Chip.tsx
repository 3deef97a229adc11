import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { haptics } from '@/services/haptics';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  /** A count of what is new. */
  badge?: number;
  icon?: IconName;
  /** Opens a sheet or more choices: it has an arrow. */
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
  badge = 0,
  icon,
  dropdown,
  role = dropdown ? 'button' : 'checkbox',
  ...rest
}: ChipProps) {
  const leading = selected && role !== 'button' ? 'check' : icon;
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
        {leading && <Icon name={leading} size="small" />}
        <Text variant="label" style={layout.shrink}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" tone="supporting">
            {count}
          </Text>
        )}
        <Badge count={badge} />
        {dropdown && <Icon name="expand-more" size="small" />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. `slim` leaves more of the screen to a list. */
export function ChipBar({ slim, children }: { slim?: boolean; children: ReactNode }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.bar, slim && styles.slimBar]}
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
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.accent },
  disabled: { opacity: 0.4 },
  bar: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  slimBar: { gap: 6, paddingVertical: space.xs, paddingRight: 0 },
});
