import { t } from 'i18next';
import { callRoutes, type Call } from '@investor-network/contract/calls';
import { call } from '../api';
import { unreachableError } from '../api-error';
import { currentAccess, renewAccessToken } from '../session';
import { socketIsReady } from '../socket';

const MS_TO_CONNECT = 15_000;

/** A push can start the app's code without its screens, and then nothing has read the stored sign-in. */
export async function loadSignIn() {
  if (!currentAccess()) await renewAccessToken(null);
  return currentAccess()?.memberId;
}

export async function fetchCurrentCall() {
  await loadSignIn();
  return (await call(callRoutes.current)).call;
}

export async function postDecline(callId: string) {
  await loadSignIn();
  await call(callRoutes.decline, { params: { id: callId } });
}

/** A call answered on the lock screen starts before the socket has connected. */
export function whenSocketReady() {
  return new Promise<void>((resolve, reject) => {
    if (socketIsReady.get()) return resolve();
    const finish = () => {
      clearTimeout(timer);
      unsubscribe();
      if (socketIsReady.get()) resolve();
      else reject(unreachableError());
    };
    const timer = setTimeout(finish, MS_TO_CONNECT);
    const unsubscribe = socketIsReady.subscribe(() => socketIsReady.get() && finish());
  });
}

/** The system's alert has one line for who is calling. */
export const ringTitleOf = (callerName: string, groupName?: string | null) =>
  groupName ? t('calls.groupRing', { groupName, callerName }) : callerName;

export const titleOf = ({ groupName, counterpart }: Call) =>
  groupName ?? counterpart?.displayName ?? t('calls.someone');
