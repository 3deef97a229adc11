import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { Ad } from '@investor-network/contract/ads';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { colors, sizes } from '@investor-network/design-tokens';
import { Marker } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openPath } from '@/navigation/open';
import { CompactRow } from '@/screens/feed/CompactRow';
import { Byline, FeedRow } from '@/screens/feed/FeedRow';
import { openExternalLink } from '@/services/links';
import { useRunningAds } from './queries';

export const hostOf = (url: string) => url.replace(/^https?:\/\/(www\.)?|[/?#].*$/gi, '');

interface AdCardProps {
  ad: Pick<Ad, 'advertiser' | 'headline' | 'text'> & Partial<Pick<Ad, 'isSample'>>;
  /** Where it leads, in words. */
  destination: string;
  onOpen?: () => void;
  onRemove?: () => void;
}

/** Tinted and in the interface's type, so that it never passes for a story. */
export function AdCard({ ad, destination, onOpen, onRemove }: AdCardProps) {
  return (
    <View style={styles.card}>
      <FeedRow
        head={
          <>
            <Marker label={t('ads.label')} tone="main" />
            <Byline name={ad.advertiser} details={[]} isSample={ad.isSample} />
          </>
        }
        headAction={
          onRemove && (
            <Touchable onPress={onRemove} style={styles.remove}>
              <Text variant="caption" tone="supporting">
                {t('ads.remove')}
              </Text>
            </Touchable>
          )
        }
        onOpen={onOpen}
      >
        <Text variant="control">{ad.headline}</Text>
        {ad.text !== '' && (
          <Text variant="note" tone="supporting">
            {ad.text}
          </Text>
        )}
        <Text variant="label" tone="link" numberOfLines={1} style={styles.destination}>
          {destination}
        </Text>
      </FeedRow>
    </View>
  );
}

function CompactAdCard({ ad, destination, onOpen }: AdCardProps & { onOpen: () => void }) {
  return (
    <View style={styles.card}>
      <CompactRow
        title={ad.headline}
        details={[ad.advertiser, destination]}
        onOpen={onOpen}
        action={
          <View style={styles.marker}>
            <Marker label={t('ads.label')} tone="main" />
          </View>
        }
      />
    </View>
  );
}

const openPremium = () => openPath('/premium');

/** The operator's ads take turns. With none, the slot offers premium. */
export function AdRow({ turn, isCompact }: { turn: number; isCompact: boolean }) {
  const Card = isCompact ? CompactAdCard : AdCard;
  const ads = useRunningAds();
  const ad = ads[turn % ads.length];
  if (!ad) {
    const house = { advertiser: PRODUCT_NAME, headline: t('ads.house.headline'), text: t('ads.house.text') };
    return <Card ad={house} destination={t('ads.house.action')} onOpen={openPremium} />;
  }
  return (
    <Card
      ad={ad}
      destination={hostOf(ad.url)}
      onOpen={() => openExternalLink(ad.url)}
      onRemove={openPremium}
    />
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.raised },
  marker: { minWidth: sizes.target, alignItems: 'center' },
  remove: { minHeight: sizes.target, paddingHorizontal: 12, justifyContent: 'center' },
  destination: { marginBottom: 2 },
});
