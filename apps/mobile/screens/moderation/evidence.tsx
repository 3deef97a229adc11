import { Image } from 'expo-image';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { Evidence, OpenReport } from '@investor-network/contract/moderation';
import { radii } from '@investor-network/design-tokens';
import { Text } from '@/components/Text';
import { serverUrl } from '@/services/http';

/** A report's copy of a thing. Its title is left out if it is among the words `saidAlready`. */
export function EvidenceView({
  content,
  saidAlready = [],
}: {
  content: Evidence;
  saidAlready?: (string | undefined)[];
}) {
  return (
    <>
      {!saidAlready.includes(content.title) && <Text variant="control">{content.title}</Text>}
      {content.text !== '' && (
        <Text variant="excerpt" selectable>
          {content.text}
        </Text>
      )}
      {content.imageUrls.map((url, index) => (
        <Image
          key={url}
          source={serverUrl(url)}
          contentFit="contain"
          accessibilityLabel={t('moderation.reports.image', { position: index + 1 })}
          style={styles.image}
        />
      ))}
    </>
  );
}

export function ReasonGiven({ reason, reporterName }: Pick<OpenReport, 'reason' | 'reporterName'>) {
  return (
    <View>
      <Text variant="caption" tone="faint">
        {reporterName ?? t('moderation.log.deletedAccount')}
      </Text>
      <Text variant="note" selectable>
        {reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ image: { height: 200, borderRadius: radii.box } });
