import pLimit from 'p-limit';
import { useEffect } from 'react';
import { pushRoutes } from '@investor-network/contract/push';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { openPath } from '@/navigation/open';
import { call } from '@/services/api';
import { push } from '@/services/push/push';

const queue = pLimit(1);

/** It fails offline, and in a build without push keys. Calls still ring while the app is open. */
function registerDevice() {
  queue(async () => call(pushRoutes.register, { body: await push.register() })).catch(() => {});
}

export function usePush() {
  useEffect(registerDevice, []);
  // A password change starts a new sign-in, which has no device yet, and so a new connection.
  useSocketEvent('ready', registerDevice);
  useEffect(() => push.onRenewal(registerDevice), []);
  useEffect(() => push.onOpen(openPath), []);
}
