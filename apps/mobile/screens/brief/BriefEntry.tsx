import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

/** It loads nothing: a brief counts as the last one once it is read, so only opening it may do that. */
export function BriefEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Brief')} style={styles.entry}>
      <Icon name="wb-twilight" size="medium" tone="gold" />
      <Text variant="tab">{t('brief.title')}</Text>
      <Text variant="note" tone="supporting" numberOfLines={1} style={layout.fill}>
        {t('brief.entryHint')}
      </Text>
      <Icon name="chevron-right" size="medium" tone="faint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: {
    minHeight: sizes.target,
    marginHorizontal: space.gutter,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radii.box,
    backgroundColor: colors.raised,
  },
});
