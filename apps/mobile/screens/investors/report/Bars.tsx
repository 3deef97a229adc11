import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SMALLEST_GROUP } from '@investor-network/contract/investors';
import { colors, radii, space } from '@investor-network/design-tokens';
import { isLargeText, layout } from '@/components/layout';
import { Text } from '@/components/Text';

/** A null count stands for a small group, whose size is hidden. */
export function Bars({
  bars,
  whole = 0,
}: {
  bars: { label: string; count: number | null }[];
  whole?: number;
}) {
  const { t } = useTranslation();
  const most = Math.max(1, whole, ...bars.map(({ count }) => count ?? 0));
  const few = { count: SMALLEST_GROUP };
  return (
    <View style={styles.bars}>
      {bars.map(({ label, count }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={t('investors.report.bar', {
            label,
            value: count ?? t('investors.report.fewSpoken', few),
          })}
          style={isLargeText ? layout.wrap : layout.row}
        >
          <Text variant="note" tone="supporting" style={styles.label}>
            {label}
          </Text>
          <View style={[layout.fill, styles.track]}>
            <View
              style={[
                styles.filled,
                { width: `${(100 * (count ?? 0)) / most}%` },
                Boolean(count) && styles.seen,
              ]}
            />
          </View>
          <Text variant="name" style={styles.count}>
            {count?.toLocaleString('en') ?? t('investors.report.few', few)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const THICKNESS = 8;

const styles = StyleSheet.create({
  bars: { gap: space.sm },
  label: { width: isLargeText ? '100%' : 124 },
  track: { borderRadius: radii.round, backgroundColor: colors.pressed },
  filled: { height: THICKNESS, borderRadius: radii.round, backgroundColor: colors.accent },
  seen: { minWidth: THICKNESS },
  count: { minWidth: 44, textAlign: 'right' },
});
