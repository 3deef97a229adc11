import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, space, type ColorName } from '@investor-network/design-tokens';
import { Icon, type IconName, type IconProps } from './Icon';
import { isLargeText, layout } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { tone: 'page', box: { backgroundColor: colors.accent } },
  outline: { tone: 'main', box: { borderWidth: 1, borderColor: colors.edge } },
  danger: { tone: 'page', box: { backgroundColor: colors.danger } },
  plain: { tone: 'main', box: { paddingHorizontal: space.sm } },
  quiet: { tone: 'supporting', box: { paddingHorizontal: space.sm } },
} satisfies Record<string, { tone: ColorName; box: ViewStyle }>;

interface ButtonProps {
  label: string;
  /** May be async. The caller shows its failure. */
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  /** A 44 px pill in place of the 56 px page button. */
  compact?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  compact,
  icon,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const { tone, box } = KINDS[kind];
  return (
    <Touchable
      {...rest}
      onPress={() => void onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, box, disabled && styles.disabled, style]}
    >
      <View style={[layout.row, styles.content, busy && styles.unseen]}>
        {icon && <Icon name={icon} size="medium" tone={tone} />}
        <Text variant={compact ? 'name' : 'control'} tone={tone} centered style={layout.shrink}>
          {label}
        </Text>
      </View>
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<IconProps, 'name'>, Omit<TouchableProps, 'onPress'> {
  icon: IconName;
  /** What screen readers say. */
  label: string;
  onPress: () => unknown;
  /** Shown beside the icon, as for likes. */
  count?: number;
}

export function IconButton({ icon, label, size, tone, count, onPress, style, ...rest }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...rest}
      onPress={() => void onPress()}
      style={[styles.iconButton, rest.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={size} tone={tone} />
      {Boolean(count) && (
        <Text variant="caption" tone={tone}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: isLargeText ? space.md : space.xl,
    paddingVertical: space.sm,
    borderRadius: radii.box,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { minHeight: sizes.target, minWidth: sizes.target, borderRadius: radii.pill },
  content: { maxWidth: '100%' },
  disabled: { opacity: 0.4 },
  unseen: { opacity: 0 },
  iconButton: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
