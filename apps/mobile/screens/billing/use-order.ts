import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { NewIntent, Purchase } from '@investor-network/contract/billing';
import { isSameOrder, type Outcome } from '@/services/billing/checkout';
import {
  refreshAfterPayment,
  useCheckout,
  useProducts,
  useRecentPurchases,
  useUnsentReceipts,
} from './queries';

const mutationKey = ['buy'];

/** One thing to buy, and how its payment stands, including one begun before this screen opened. */
export function useOrder(order: NewIntent) {
  const checkout = useCheckout();
  const products = useProducts();
  const purchases = useRecentPurchases();
  const isUnsent = useUnsentReceipts().some((receipt) => isSameOrder(receipt, order));
  const isBusy = useIsMutating({ mutationKey }) > 0;
  const attempt = useMutation({
    mutationKey,
    mutationFn: async () => checkout?.buy(order),
    onSettled: refreshAfterPayment,
  });

  const pending = purchases.find((purchase) => purchase.status === 'pending' && isSameOrder(purchase, order));
  const outcome: Outcome | undefined = isUnsent
    ? { kind: 'unsent' }
    : pending
      ? { kind: 'recorded', purchase: pending }
      : updated(attempt.data, purchases);

  const price = products.data?.find(({ id }) => id === order.productId)?.price;
  return {
    products,
    price,
    outcome,
    pending,
    isUnsent,
    isBusy,
    /** Paying again now would pay twice. */
    isWaiting: pending !== undefined || outcome?.kind === 'awaitingApproval',
    error: attempt.error,
    buy: () => attempt.mutate(),
  };
}

export type Order = ReturnType<typeof useOrder>;

function updated(outcome: Outcome | undefined, purchases: Purchase[]): Outcome | undefined {
  // It has left the device since.
  if (outcome?.kind === 'unsent') return undefined;
  if (outcome?.kind !== 'recorded') return outcome;
  return { ...outcome, purchase: purchases.find(({ id }) => id === outcome.purchase.id) ?? outcome.purchase };
}
