import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { feedRoutes } from '@investor-network/contract/feed';
import { formatCompactAmount } from '@investor-network/contract/money';
import { PAGE_SIZE } from '@investor-network/contract/paging';
import type { Listing } from '@investor-network/contract/projects';
import { sizes } from '@investor-network/design-tokens';
import { SampleMarker } from '@/components/Badge';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { labelOf } from '@/i18n/vocabulary';
import { openPath, openTab } from '@/navigation/open';
import { call } from '@/services/api';
import { longAge } from '@/services/dates';
import { Section } from './parts';

const ROUNDS_SHOWN = 3;
const FRESH_FOR = 10 * 60 * 1000;

async function readRounds(filter: Record<string, string>, signal: AbortSignal) {
  const query = { ...filter, kind: 'news', limit: PAGE_SIZE.usual };
  const { items } = await call(feedRoutes.page, { query, signal });
  const rounds = items.flatMap((item) =>
    item.kind === 'news' && item.event?.type === 'funding'
      ? {
          ...item.event,
          id: item.id,
          source: item.source.name,
          publishedAt: item.publishedAt,
          isSample: item.isSample,
        }
      : [],
  );
  const isFirst = ({ company }: { company: string }, position: number) =>
    rounds.findIndex((other) => other.company === company) === position;
  return rounds.filter(isFirst).slice(0, ROUNDS_SHOWN);
}

/** Who else has raised in the listing's sector, or else its industry, by the news. Nothing while there are none. */
export function RecentRounds({
  listing: { sector, industry },
}: {
  listing: Pick<Listing, 'sector' | 'industry'>;
}) {
  const { t } = useTranslation();
  const filter = { ...(sector ? { sector } : industry && { industry }), topic: 'funding' };
  const { data: rounds = [] } = useQuery({
    queryKey: ['recent-rounds', filter],
    queryFn: ({ signal }) => readRounds(filter, signal),
    enabled: industry !== null,
    staleTime: FRESH_FOR,
  });
  if (!industry || rounds.length === 0) return null;

  const name = sector ? labelOf('sector', sector) : labelOf('industry', industry);
  return (
    <Section title={t('projects.listing.rounds', { name })}>
      {rounds.map(({ id, company, amount, currency, round, source, publishedAt, isSample }) => (
        <Touchable
          key={id}
          role="link"
          onPress={() => openPath(`/news/${id}`)}
          style={[layout.row, styles.row]}
        >
          <View style={layout.fill}>
            <View style={layout.row}>
              <Text variant="name" style={layout.shrink}>
                {company}
              </Text>
              {isSample && <SampleMarker />}
            </View>
            <Text variant="caption" tone="faint">
              {[round && labelOf('round', round), source, longAge(publishedAt)].filter(Boolean).join(' · ')}
            </Text>
          </View>
          {amount !== null && currency !== null && (
            <Text variant="name">{formatCompactAmount(amount, currency)}</Text>
          )}
        </Touchable>
      ))}
      <Button
        compact
        kind="quiet"
        label={t('projects.listing.moreRounds')}
        onPress={() => openTab('Feed', filter)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.target } });
