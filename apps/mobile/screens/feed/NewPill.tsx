import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NEW_COUNT_MAX } from '@investor-network/contract/feed';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

/** Floats over the top of the list, so that its coming moves nothing. */
export function NewPill({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.anchor}>
      {count > 0 && (
        <Touchable onPress={onPress} style={styles.target}>
          <View style={styles.pill}>
            <Icon name="arrow-upward" size="small" tone="page" />
            <Text variant="name" tone="page">
              {t(count < NEW_COUNT_MAX ? 'feed.new.count' : 'feed.new.many', { count })}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: -space.md, alignSelf: 'center', zIndex: 1 },
  target: { minHeight: sizes.target, justifyContent: 'center' },
  pill: {
    minHeight: 30,
    paddingLeft: 10,
    paddingRight: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: `0 2px 12px ${colors.scrim}`,
  },
});
