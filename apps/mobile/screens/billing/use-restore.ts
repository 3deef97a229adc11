import { useMutation } from '@tanstack/react-query';
import { isFuture } from 'date-fns/isFuture';
import { t } from 'i18next';
import type { Me } from '@investor-network/contract/members';
import { toast } from '@/components/toast';
import type { Outcome } from '@/services/billing/checkout';
import { ME_KEY, queryClient } from '@/services/query-client';
import { refreshAfterPayment, useOpenStore } from './queries';

function announce(outcomes: Outcome[], isPremium: boolean) {
  const purchases = outcomes.flatMap((outcome) => (outcome.kind === 'recorded' ? [outcome.purchase] : []));
  const refusal = outcomes.find((outcome) => 'message' in outcome);
  const isRestored = purchases.some(
    ({ status, productId, premiumUntil }) =>
      status === 'granted' && (productId === 'listing' || isFuture(premiumUntil ?? 0)),
  );
  if (isRestored) toast.success(t('billing.restore.done'));
  else if (outcomes.some(({ kind }) => kind === 'unsent')) toast.error(t('billing.restore.later'));
  else if (refusal) toast.error(refusal.message);
  else if (purchases.some(({ status }) => status === 'pending')) toast.info(t('billing.outcome.pending'));
  else toast.info(t(isPremium ? 'billing.restore.alreadyActive' : 'billing.restore.nothing'));
}

export function useRestore() {
  const opening = useOpenStore();
  return useMutation({
    async mutationFn() {
      const store = opening.data ?? (await opening.refetch({ throwOnError: true })).data;
      if (!store) return toast.info(t('billing.unavailable'));
      const outcomes = await store.checkout.restore();
      await refreshAfterPayment();
      announce(outcomes, queryClient.getQueryData<Me>(ME_KEY)?.isPremium ?? false);
    },
    onError: toast.error,
  });
}
