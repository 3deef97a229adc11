import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Point } from '@/components/Point';
import { Text } from '@/components/Text';
import { listInWords } from '@/i18n/lists';
import { standingQuery } from './queries';

/** Why a live listing fits this investor, or where it does not. */
export function FitNote({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const fit = useQuery(standingQuery(projectId)).data?.fit;
  if (!fit) return null;
  const fits = fit.missed.length === 0;
  const words = (fits ? fit.met : fit.missed).map((part) => t(`investors.fit.parts.${part}`));
  const parts = listInWords(words);
  const tone = fits ? 'link' : 'faint';
  return (
    <View style={layout.row}>
      <Icon name={fits ? 'check-circle' : 'remove-circle-outline'} size="small" tone={tone} />
      <Text variant="note" tone={tone} style={layout.fill}>
        {t(fits ? 'investors.fit.fits' : 'investors.fit.misses', { parts })}
      </Text>
    </View>
  );
}

/** For the sheets that publish a project. A null count stands for a small group. */
export function FitCount({ count }: { count: number | null }) {
  const { t } = useTranslation();
  if (count === null) return <Point icon="groups">{t('investors.fit.few')}</Point>;
  return (
    <Point icon="groups">
      <Text variant="name">{t('investors.fit.count', { count })}</Text> {t('investors.fit.fitIt')}
    </Point>
  );
}
