import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { IconName, IconProps } from '@/components/Icon';
import type { Outcome } from '@/services/billing/checkout';
import type { Order } from './use-order';

const WAITING = { icon: 'schedule', tone: 'gold' } as const;
const PROBLEM = { icon: 'error-outline', tone: 'danger' } as const;
const NEUTRAL = { icon: 'info-outline', tone: 'accent' } as const;
const DONE = { icon: 'check-circle', tone: 'success' } as const;

const LOOKS = {
  granted: DONE,
  credit: DONE,
  pending: WAITING,
  awaitingApproval: WAITING,
  unsent: WAITING,
  cancelled: NEUTRAL,
  refunded: NEUTRAL,
  fellThrough: PROBLEM,
} satisfies Record<string, { icon: IconName; tone: IconProps['tone'] }>;

function nameOf(outcome: Exclude<Outcome, { message: string }>): keyof typeof LOOKS {
  if (outcome.kind !== 'recorded') return outcome.kind;
  const { status, isCredit } = outcome.purchase;
  if (isCredit) return 'credit';
  return status === 'cancelled' ? 'fellThrough' : status;
}

/** Says how the payment stands. Nothing before the first try. */
export function OrderStatus({ order: { outcome, error, products, price, isBusy } }: { order: Order }) {
  const { t } = useTranslation();
  if (isBusy) return null;
  if (error) return <ErrorBanner error={error} />;
  if (outcome && 'message' in outcome) {
    const { kind, message } = outcome;
    return (
      <Banner
        inset
        {...PROBLEM}
        message={kind === 'failed' ? t('billing.outcome.failed', { message }) : message}
      />
    );
  }
  if (outcome) {
    const name = nameOf(outcome);
    return <Banner inset {...LOOKS[name]} message={t(`billing.outcome.${name}`)} />;
  }
  if (price || products.isPending) return null;
  const action = { label: t('common.retry'), onPress: products.refetch };
  return <Banner inset {...PROBLEM} message={t('billing.noPrice')} action={action} />;
}

export function PayButton({ order, label }: { order: Order; label: (price: string) => string }) {
  const { t } = useTranslation();
  if (order.isWaiting) return null;
  if (order.isUnsent)
    return <Button label={t('billing.sendAgain')} busy={order.isBusy} onPress={order.buy} />;
  if (!order.price) return null;
  return <Button label={label(order.price)} busy={order.isBusy} onPress={order.buy} />;
}
