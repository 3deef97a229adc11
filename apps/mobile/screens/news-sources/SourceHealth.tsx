import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NewsSource } from '@investor-network/contract/news';
import type { ColorName } from '@investor-network/design-tokens';
import { Icon, type IconName } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';

const LOOKS: Record<NewsSource['health'], [IconName, ColorName]> = {
  healthy: ['check-circle', 'success'],
  quiet: ['hourglass-empty', 'gold'],
  failing: ['error', 'danger'],
  waiting: ['schedule', 'faint'],
  paused: ['pause-circle', 'gold'],
  'not-polled': ['folder', 'faint'],
};

export function SourceHealth({ source }: { source: NewsSource }) {
  const { t } = useTranslation();
  const [icon, tone] = LOOKS[source.health];
  return (
    <View style={layout.row}>
      <Icon name={icon} size="small" tone={tone} />
      <Text variant="note" tone="supporting" style={layout.fill}>
        {t(`newsSources.health.${source.health}`)} · {t('newsSources.items', { count: source.itemsLastWeek })}
      </Text>
    </View>
  );
}
