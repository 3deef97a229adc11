import { skipToken, useQuery } from '@tanstack/react-query';
import { purchaseRoutes } from '@investor-network/contract/billing';
import { refreshMe, useMe } from '@/context/me';
import { call } from '@/services/api';
import { openStore } from '@/services/billing/open-store';
import { refreshQueries } from '@/services/query-client';

/** Queries under this key are fetched again whenever a payment may have changed. */
export const PAYMENTS_KEY = 'payments';

export const refreshPayments = () => refreshQueries([PAYMENTS_KEY]);

export const refreshAfterPayment = () =>
  Promise.all([refreshPayments(), refreshMe(), refreshQueries(['projects'])]);

export const GRANTS_KEY = ['grants'];

export const refreshGrants = () => refreshQueries(GRANTS_KEY);

export function useOpenStore() {
  const { id } = useMe();
  return useQuery({ queryKey: ['store', id], queryFn: () => openStore(id), staleTime: Infinity });
}

export const useCheckout = () => useOpenStore().data?.checkout;

export function useProducts() {
  const checkout = useCheckout();
  return useQuery({
    queryKey: ['store-products'],
    queryFn: checkout ? () => checkout.billing.getProducts() : skipToken,
  });
}

export function useUnsentReceipts() {
  const checkout = useCheckout();
  const queryFn = checkout ? () => checkout.unsent() : skipToken;
  return useQuery({ queryKey: [PAYMENTS_KEY, 'unsent'], queryFn }).data ?? [];
}

export const useRecentPurchases = () =>
  useQuery({
    queryKey: [PAYMENTS_KEY, 'recent'],
    queryFn: ({ signal }) => call(purchaseRoutes.list, { signal }),
  }).data?.items ?? [];
