import { t } from 'i18next';
import type { NewsEvent } from '@investor-network/contract/events';
import { formatCompactAmount } from '@investor-network/contract/money';
import { labelOf } from '@/i18n/vocabulary';

export const amountOf = ({ amount, currency }: { amount: number | null; currency: string | null }) =>
  amount && currency ? formatCompactAmount(amount, currency) : undefined;

/** "€14M Series A", "$85M acquisition". It says only what the event states. */
export function eventLabel(event: NewsEvent) {
  const amount = amountOf(event);
  if (event.type === 'acquisition') {
    return amount ? t('news.event.boughtFor', { amount }) : t('news.event.acquisition');
  }
  const round = event.round && labelOf('round', event.round);
  if (amount) return round ? `${amount} ${round}` : t('news.event.amountRaised', { amount });
  return round ?? t('news.event.funding');
}
