import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAmount } from '@investor-network/contract/money';
import type { Listing } from '@investor-network/contract/projects';
import { layout } from '@/components/layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { committedShare, timeLeft } from '../ProjectRow';

/** The amount and the round's terms. Without any, only the time that is left. */
export function RoundPanel({ listing, expiresAt }: { listing: Listing; expiresAt?: string }) {
  const { t } = useTranslation();
  const { amountSought, amountCommitted, minimumTicket, instrument, currency } = listing;
  const isOversubscribed = amountSought && amountCommitted && amountCommitted > amountSought;
  const terms = [
    amountCommitted && t('projects.listing.committed', { amount: formatAmount(amountCommitted, currency) }),
    isOversubscribed && committedShare(listing),
    instrument && t(`projects.instruments.${instrument}`),
  ].filter(Boolean);
  const time = expiresAt && (
    <Text variant="caption" tone="faint">
      {timeLeft(expiresAt)}
    </Text>
  );
  if (!amountSought && !minimumTicket && terms.length === 0) return time;

  return (
    <View role="group" aria-label={t('projects.listing.round')} style={layout.panel}>
      <View style={[layout.wrap, styles.line]}>
        {amountSought !== null && (
          <Text variant="figure" tone="gold" selectable>
            {formatAmount(amountSought, currency)}
          </Text>
        )}
        {minimumTicket !== null && (
          <Text variant="note" tone="supporting">
            {t('projects.listing.tickets', { amount: formatAmount(minimumTicket, currency) })}
          </Text>
        )}
      </View>
      {amountSought !== null && amountCommitted !== null && (
        <ProgressBar label={t('projects.fields.amountCommitted')} share={amountCommitted / amountSought} />
      )}
      <View style={[layout.wrap, styles.line]}>
        <Text variant="caption" tone="faint" style={layout.shrink}>
          {terms.join(' · ') || t('projects.fields.amountSought')}
        </Text>
        {time}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'space-between' } });
