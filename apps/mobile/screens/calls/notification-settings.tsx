import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/Banner';
import { SettingsRow } from '@/components/rows';
import { toast } from '@/components/toast';
import { useDraft } from '@/hooks/use-draft';
import { callingAccount } from '@/services/calls/system-call';
import { notificationPermission } from '@/services/push/permission';

function usePermissions() {
  const { data: areGranted, refetch } = useQuery({
    queryKey: ['notification-permissions'],
    queryFn: async () => (await notificationPermission.isGranted()) && callingAccount.isEnabled(),
    networkMode: 'always',
    // The member changes them in the system's settings.
    refetchOnWindowFocus: 'always',
  });
  const ask = async () => {
    await notificationPermission.ask();
    await callingAccount.ask();
    await refetch();
  };
  return { areGranted, ask: () => ask().catch(toast.error) };
}

/** For screens where the use of notifications is plain. The system asks only after this is pressed. */
export function NotificationsOffer() {
  const { t } = useTranslation();
  const { areGranted, ask } = usePermissions();
  const askedBefore = useDraft<boolean>('notifications offered');
  const [hasAsked, setHasAsked] = useState(false);
  if (areGranted !== false || !askedBefore.isLoaded || askedBefore.draft || hasAsked) return null;

  const accept = () => {
    askedBefore.save(true);
    setHasAsked(true);
    return ask();
  };
  return (
    <Banner
      icon="notifications-none"
      message={t('calls.notifications.offer')}
      action={{ label: t('calls.notifications.turnOn'), onPress: accept }}
    />
  );
}

export function NotificationsRow() {
  const { t } = useTranslation();
  const { areGranted, ask } = usePermissions();
  return (
    <SettingsRow
      icon="ring-volume"
      label={t('calls.notifications.title')}
      value={t(areGranted ? 'calls.notifications.on' : 'calls.notifications.off')}
      onPress={areGranted ? () => Linking.openSettings() : ask}
    />
  );
}
