import { MATCHES_CHANGED } from '@investor-network/contract/matches';
import { useServerChange } from '@/hooks/use-socket-event';
import type { Feature } from '@/navigation/feature';
import { refreshMatches } from './queries';

function MatchesListener() {
  useServerChange(MATCHES_CHANGED, refreshMatches);
  return null;
}

/** Its list is a page of the Projects tab. */
export const matches: Feature = { slots: { background: MatchesListener } };
