import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SingleChoice } from '@/components/form/ChoiceGroup';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { LegalLinks } from '@/components/LegalLinks';
import { Point } from '@/components/Point';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { isGranted } from '@/services/billing/checkout';
import { formatDay } from '@/services/dates';
import { OrderStatus, PayButton } from './OrderParts';
import { useOpenStore, useRecentPurchases } from './queries';
import { TestStore } from './TestStore';
import { useOrder } from './use-order';
import { useRestore } from './use-restore';

const PLANS = ['premium_monthly', 'premium_yearly'] as const;
type Plan = (typeof PLANS)[number];

export function PremiumScreen() {
  const { t } = useTranslation();
  const { isPremium, premiumUntil } = useMe();
  const [plan, setPlan] = useState<Plan>('premium_monthly');
  const opening = useOpenStore();
  const order = useOrder({ productId: plan });
  const restore = useRestore();
  const subscription = useRecentPurchases().find(
    (purchase) => purchase.status === 'granted' && purchase.premiumUntil === premiumUntil,
  );

  const isOperatorGrant = isPremium && subscription?.store === 'operator';
  const store = opening.data;
  const plans = PLANS.flatMap((value) => {
    const price = order.products.data?.find(({ id }) => id === value)?.price;
    const wording = `billing.premium.${value}` as const;
    return price ? [{ value, label: t(`${wording}.name`), hint: t(`${wording}.price`, { price }) }] : [];
  });
  const terms = isPremium
    ? t(isOperatorGrant ? 'billing.premium.granted' : 'billing.premium.manage')
    : order.price && t(`billing.premium.${plan}.terms`, { price: order.price });
  // Once premium has come and gone, the payment that brought it is no news.
  const isOver = isGranted(order.outcome);

  const footer = !isPremium && store && (
    <>
      {!isOver && <OrderStatus order={order} />}
      <PayButton order={order} label={(price) => t(`billing.premium.${plan}.pay`, { price })} />
      <Button
        compact
        kind="quiet"
        label={t('billing.restore.action')}
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );

  return (
    <Screen scroll header={<Header title={t('billing.premium.title')} />} footer={footer}>
      <Text variant="title" heading={2}>
        {t(isPremium ? 'billing.premium.have' : 'billing.premium.pitch')}
      </Text>
      {isPremium && premiumUntil && (
        <View role="status" style={layout.panel}>
          <Text variant="figure" tone="gold">
            {t('billing.premium.activeUntil', { day: formatDay(premiumUntil) })}
          </Text>
        </View>
      )}
      <View style={layout.stack}>
        <Point icon="block">{t('billing.premium.noAds')}</Point>
        <Point icon="auto-awesome">{t('billing.premium.assistant')}</Point>
        <Point icon="info-outline">{t('billing.premium.noListings')}</Point>
      </View>
      <ErrorBanner error={opening.error} onRetry={opening.refetch} />
      {!isPremium && store === null && <Banner inset message={t('billing.unavailable')} />}
      {!isPremium && plans.length > 0 && !order.isWaiting && (
        <SingleChoice
          look="tiles"
          label={t('billing.premium.plan')}
          options={plans}
          value={plan}
          onChange={setPlan}
        />
      )}
      {terms && (
        <Text variant="note" tone="faint">
          {terms}
        </Text>
      )}
      <LegalLinks />
      {store?.isLocal && !isOperatorGrant && (
        <TestStore purchase={isPremium ? subscription : order.pending} />
      )}
    </Screen>
  );
}
