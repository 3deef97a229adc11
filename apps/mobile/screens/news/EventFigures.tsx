import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { NewsEvent } from '@investor-network/contract/events';
import { space } from '@investor-network/design-tokens';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { labelOf } from '@/i18n/vocabulary';
import { amountOf } from '@/screens/feed/events';

function figuresOf(event: NewsEvent) {
  const amount = { value: amountOf(event), tone: 'gold' } as const;
  if (event.type === 'funding') {
    return [
      { label: t('news.event.raised'), ...amount },
      { label: t('news.event.round'), value: event.round && labelOf('round', event.round) },
    ];
  }
  return [
    { label: t('news.event.buyer'), value: event.buyer },
    { label: t('news.event.target'), value: event.target },
    { label: t('news.event.price'), ...amount },
  ];
}

/** A tile for each thing that the headline states of a round or an acquisition. */
export function EventFigures({ event }: { event: NewsEvent }) {
  const figures = figuresOf(event).filter(({ value }) => value);
  if (figures.length === 0) return null;
  return (
    <View style={styles.tiles}>
      {figures.map((figure) => (
        <View key={figure.label} style={[layout.panel, styles.tile]}>
          <Text variant="caption" tone="faint">
            {figure.label}
          </Text>
          <Text variant="headline" tone={'tone' in figure ? figure.tone : 'main'}>
            {figure.value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, flexBasis: 140, gap: 2, paddingVertical: space.md },
});
