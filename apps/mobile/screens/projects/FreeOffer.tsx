import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LISTING_DAYS } from '@investor-network/contract/projects';
import { space } from '@investor-network/design-tokens';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { openPath } from '@/navigation/open';

export function PublishButton() {
  const { t } = useTranslation();
  return <Button compact label={t('projects.publish')} onPress={() => openPath('/projects/new')} />;
}

/** Shown until the member's free listing is spent. */
export function FreeOffer() {
  const { t } = useTranslation();
  if (useMe().freeSlotUsed) return null;
  return (
    <View style={layout.listRow}>
      <View style={layout.panel}>
        <View style={layout.row}>
          <Icon name="card-giftcard" size="medium" tone="gold" />
          <Text variant="name" tone="gold" style={layout.fill}>
            {t('projects.freeOffer.title', { count: LISTING_DAYS })}
          </Text>
        </View>
        <View style={[layout.wrap, styles.offer]}>
          <Text variant="note" tone="supporting" style={styles.note}>
            {t('projects.freeOffer.note')}
          </Text>
          <PublishButton />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { rowGap: space.sm },
  note: { flexGrow: 1, flexBasis: 120, paddingRight: space.xxl },
});
