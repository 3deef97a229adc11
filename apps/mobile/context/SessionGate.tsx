import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { memberRoutes } from '@investor-network/contract/members';
import { Screen } from '@/components/Screen';
import { ErrorState, Spinner } from '@/components/states';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { useHasLazyParts } from '@/navigation/lazy';
import { call } from '@/services/api';
import { ME_KEY } from '@/services/query-client';
import { resumeSession, signedInMemberId } from '@/services/session';
import { holdSocketOpen } from '@/services/socket';
import { useStore } from '@/services/store';
import { MeContext, refreshMe } from './me';

/** Shows the app once it is known who is signed in, from the server or from the saved copy. */
export function SessionGate({ children }: { children: ReactNode }) {
  const memberId = useStore(signedInMemberId);
  const me = useQuery({
    queryKey: memberId ? ME_KEY : ['nobody'],
    queryFn: ({ signal }) => call(memberRoutes.me, { signal }),
    enabled: Boolean(memberId),
    meta: { saved: true },
  });

  useEffect(() => resumeSession(), []);
  // The features' listeners are lazy parts, and must not miss the socket's first events.
  const canListen = useHasLazyParts();
  useEffect(() => (memberId && canListen ? holdSocketOpen() : undefined), [memberId, canListen]);
  useSocketEvent('me.changed', () => void refreshMe());
  useSocketEvent('ready', () => void refreshMe());

  if (memberId === null || me.data) return <MeContext value={me.data ?? null}>{children}</MeContext>;
  return (
    <Screen>
      {me.error ? <ErrorState error={me.error} onRetry={() => void me.refetch()} /> : <Spinner />}
    </Screen>
  );
}
