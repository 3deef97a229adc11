import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Deal } from '@investor-network/contract/deals';
import { formatAmount } from '@investor-network/contract/money';
import type { ColorName } from '@investor-network/design-tokens';
import type { IconName } from '@/components/Icon';
import { LinkedText } from '@/components/RichText';
import { Text } from '@/components/Text';
import { labelOf } from '@/i18n/vocabulary';

export const STATE_LOOKS = {
  pending: { icon: 'hourglass-empty', tone: 'gold' },
  verified: { icon: 'verified', tone: 'link' },
  rejected: { icon: 'error-outline', tone: 'danger' },
  closed: { icon: 'lock-outline', tone: 'supporting' },
} as const satisfies Record<Deal['state'], { icon: IconName; tone: ColorName }>;

/** "Listing · Energy · Europe" */
export function DealTags({ deal: { type, industry, region } }: { deal: Deal }) {
  return (
    <Text variant="tag" tone="gold">
      {[t(`deals.types.${type}`), labelOf('industry', industry), labelOf('region', region)].join(' · ')}
    </Text>
  );
}

/** All that the poster wrote, for a member and for the moderator who reviews it. `children` follow the title. */
export function DealText({
  deal,
  isInList,
  children,
}: {
  deal: Deal;
  isInList?: boolean;
  children: ReactNode;
}) {
  return (
    <>
      <DealTags deal={deal} />
      <Text variant={isInList ? 'headline' : 'title'} heading={2} selectable>
        {deal.title}
      </Text>
      {children}
      <LinkedText text={deal.description} variant={isInList ? 'excerpt' : 'reading'} />
      {deal.askAmount !== null && (
        <Text variant="name">{t('deals.ask', { amount: formatAmount(deal.askAmount, deal.currency) })}</Text>
      )}
    </>
  );
}
