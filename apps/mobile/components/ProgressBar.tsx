import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@investor-network/design-tokens';

/** `share` runs from 0 to 1. A little always shows, so that the bar reads as one. */
export function ProgressBar({ label, share }: { label: string; share: number }) {
  const percent = Math.max(0, Math.min(100, Math.round(100 * share)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${Math.max(2, percent)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.pressed },
  filled: { height: 8, borderRadius: radii.round, backgroundColor: colors.gold },
});
