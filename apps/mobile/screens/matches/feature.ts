import { MATCHES_CHANGED } from '@investor-network/contract/matches';
import { useSocketEvent } from '@/hooks/use-socket-event';
import type { Feature } from '@/navigation/feature';
import { refreshMatches } from './queries';

function MatchesListener() {
  useSocketEvent(MATCHES_CHANGED, () => void refreshMatches());
  return null;
}

/** Its list is a page of the Projects tab. */
export const matches: Feature = { slots: { background: MatchesListener } };
