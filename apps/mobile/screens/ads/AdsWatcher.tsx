import { useEffect } from 'react';
import { ADS_CHANGED } from '@investor-network/contract/ads';
import { refreshMe, useMe } from '@/context/me';
import { useServerChange } from '@/hooks/use-socket-event';
import { refreshAds, useRunningAds } from './queries';

const LAPSE_CHECK_MS = 60_000;

/** Has the ads ready before their first slot is reached, and keeps them current. */
export function AdsWatcher() {
  const { isPremium, premiumUntil } = useMe();
  useRunningAds(!isPremium);
  useServerChange(ADS_CHANGED, refreshAds);

  // Premium that simply runs out is announced by nobody. The server's clock decides, so it is asked.
  useEffect(() => {
    if (!isPremium || !premiumUntil) return;
    const timer = setInterval(
      () => Date.now() >= Date.parse(premiumUntil) && void refreshMe(),
      LAPSE_CHECK_MS,
    );
    return () => clearInterval(timer);
  }, [isPremium, premiumUntil]);

  return null;
}
