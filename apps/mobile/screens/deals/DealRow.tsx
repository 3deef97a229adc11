import { t } from 'i18next';
import type { Deal } from '@investor-network/contract/deals';
import { formatCompactAmount } from '@investor-network/contract/money';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { openPath } from '@/navigation/open';
import { Byline, FeedRow, RowText } from '@/screens/feed/FeedRow';
import { shortAge } from '@/services/dates';
import { DealTags, STATE_LOOKS } from './DealText';

export function DealRow({ deal }: { deal: Deal }) {
  const { state, askAmount, poster } = deal;
  const { icon, tone } = STATE_LOOKS[state];
  return (
    <FeedRow
      head={
        <>
          <Icon name={icon} size="small" tone={tone} />
          <Byline
            name={t(`deals.states.${state}`)}
            tone={tone}
            details={[shortAge(deal.verifiedAt ?? deal.submittedAt), poster.displayName]}
            isSample={poster.isSample}
          />
        </>
      }
      onOpen={() => openPath(`/deals/${deal.id}`)}
    >
      <RowText title={deal.title} summary={deal.description.replace(/\s+/g, ' ')} />
      {askAmount !== null && (
        <Text variant="label">
          {t('deals.ask', { amount: formatCompactAmount(askAmount, deal.currency) })}
        </Text>
      )}
      <DealTags deal={deal} />
      {deal.rejectReason && (
        <Text variant="note" tone="danger" numberOfLines={2}>
          {t('deals.detail.notes.rejected', { reason: deal.rejectReason })}
        </Text>
      )}
    </FeedRow>
  );
}
