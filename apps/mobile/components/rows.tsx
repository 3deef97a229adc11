import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { haptics } from '@/services/haptics';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { SectionLabel, Text } from './Text';
import { Touchable } from './Touchable';

// These rows reach out over the gutters of the screen or sheet that holds them, so a press lights the full width.

interface Wording {
  label: string;
  hint?: string;
  icon?: IconName;
  danger?: boolean;
}

function RowWording({ label, hint, icon, danger }: Wording) {
  return (
    <>
      {icon && <Icon name={icon} tone={danger ? 'danger' : 'accent'} />}
      <View style={layout.fill}>
        <Text tone={danger ? 'danger' : 'main'}>{label}</Text>
        {hint && (
          <Text variant="note" tone="faint">
            {hint}
          </Text>
        )}
      </View>
    </>
  );
}

export interface SettingsRowProps extends Wording {
  /** Without it the row only informs. */
  onPress?: () => unknown;
  /** The current choice, at the right. */
  value?: string;
  /** In place of the arrow; null for nothing. */
  trailing?: ReactNode;
}

export function SettingsRow({ onPress, value, trailing, ...wording }: SettingsRowProps) {
  const content = (
    <>
      <RowWording {...wording} />
      {value && (
        <Text variant="note" tone="faint" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined
        ? onPress && <Icon name="chevron-right" size="medium" tone="faint" />
        : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable feedback="highlight" onPress={() => void onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

export interface SwitchRowProps extends Wording {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, disabled, ...wording }: SwitchRowProps) {
  const toggle = () => {
    haptics.light();
    onChange(!value);
  };
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      feedback="highlight"
      onPress={toggle}
      style={styles.row}
    >
      <RowWording {...wording} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

/** Rows under a capital label. */
export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
  },
  value: { maxWidth: '45%' },
  section: { gap: space.xs, marginTop: space.sm },
  track: {
    width: sizes.target + space.xs,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: space.xl, height: space.xl, borderRadius: radii.round, backgroundColor: colors.faint },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.main },
});
