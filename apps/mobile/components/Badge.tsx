import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, space, type ColorName } from '@investor-network/design-tokens';
import { Text } from './Text';

/** A count of what is unread. Nothing at zero. */
export function Badge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tag" tone="page" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

/** A word on what something is, such as "Ad" or "Draft". */
export function Marker({ label, tone = 'supporting' }: { label: string; tone?: ColorName }) {
  return (
    <View style={styles.marker}>
      <Text variant="tag" tone={tone} style={styles.markerText}>
        {label}
      </Text>
    </View>
  );
}

export function SampleMarker() {
  const { t } = useTranslation();
  return <Marker label={t('common.sample')} />;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.gold,
    alignItems: 'center',
  },
  marker: { paddingHorizontal: 6, borderRadius: space.xs, backgroundColor: colors.pressed },
  markerText: { fontSize: 11 },
});
