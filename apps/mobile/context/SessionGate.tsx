import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ErrorState, Spinner } from '@/components/states';
import { useHasLazyParts } from '@/hooks/use-has-lazy-parts';
import { useServerChange } from '@/hooks/use-socket-event';
import { signedInMemberId } from '@/services/session';
import { holdSocketOpen } from '@/services/socket';
import { useStore } from '@/services/store';
import { MeContext, meQuery, refreshMe } from './me';

/** Shows the app once it is known who is signed in, from the server or from the saved copy. */
export function SessionGate({ children }: { children: ReactNode }) {
  const memberId = useStore(signedInMemberId);
  const me = useQuery(memberId ? meQuery : { ...meQuery, queryKey: ['nobody'], enabled: false });

  // The features' listeners are lazy parts, and must not miss the socket's first events.
  const canListen = useHasLazyParts();
  useEffect(() => (memberId && canListen ? holdSocketOpen() : undefined), [memberId, canListen]);
  useServerChange('me.changed', refreshMe);

  if (memberId === null || me.data) return <MeContext value={me.data ?? null}>{children}</MeContext>;
  return (
    <Screen>
      {me.error ? <ErrorState error={me.error} onRetry={() => void me.refetch()} /> : <Spinner />}
    </Screen>
  );
}
