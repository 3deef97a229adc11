import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PROJECTS_CHANGED } from '@investor-network/contract/projects';
import { toast } from '@/components/toast';
import { useServerChange, useSocketEvent } from '@/hooks/use-socket-event';
import { isGranted } from '@/services/billing/checkout';
import { socket } from '@/services/socket';
import { refreshAfterPayment, refreshPayments, useCheckout } from './queries';

/** Sends payments that the server does not have yet: at the start, on reconnecting, and as the store reports them. */
export function PaymentSync() {
  const { t } = useTranslation();
  const checkout = useCheckout();

  useServerChange(PROJECTS_CHANGED, refreshPayments);
  useSocketEvent('me.changed', () => void refreshPayments());

  useEffect(() => {
    if (!checkout) return;
    const sendKept = async () => {
      const outcomes = await checkout.sendKept();
      if (outcomes.length > 0) await refreshAfterPayment();
      return outcomes;
    };
    void sendKept().then((outcomes) => {
      if (outcomes.some(isGranted)) toast.success(t('billing.sentLater'));
    });
    const stops = [
      socket.on('ready', () => void sendKept()),
      checkout.billing.onEntitlementChange(
        (transaction) => void checkout.receive(transaction).then(refreshAfterPayment),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [checkout, t]);

  return null;
}
