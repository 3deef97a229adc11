import { useCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { memberRoutes } from '@investor-network/contract/members';
import { useMe } from '@/context/me';
import { call } from '@/services/api';
import { socketIsReady } from '@/services/socket';
import { useStore } from '@/services/store';

/** Reports on connecting and when the device's zone changes. Following the profile would make two devices fight. */
function useTimeZoneReport() {
  const timeZone = useCalendars()[0].timeZone;
  const isConnected = useStore(socketIsReady);
  const stored = useMe().timeZone;
  const report = useEffectEvent(() => {
    if (timeZone && timeZone !== stored)
      call(memberRoutes.changeProfile, { body: { timeZone } }).catch(() => {});
  });
  useEffect(() => {
    if (isConnected) report();
  }, [isConnected, timeZone]);
}

export function AccountBackground() {
  useTimeZoneReport();
  return null;
}
