import { matchRoutes, type Match, type MatchType } from '@investor-network/contract/matches';
import { changePagedItems, usePagedRoute } from '@/hooks/use-paged-query';
import { refreshQueries } from '@/services/query-client';

/** A dismissed match keeps its row until the list is loaded again, to offer Undo. */
export type ShownMatch = Match & { isDismissed?: boolean };

const MATCHES_KEY = ['matches'];
const SUGGESTIONS = 3;

export const useMatches = (type: MatchType | undefined) =>
  usePagedRoute(matchRoutes.list, { queryKey: MATCHES_KEY, query: { type }, saved: true });

export const useSuggestions = (projectId: string) =>
  usePagedRoute(matchRoutes.listForProject, {
    queryKey: [...MATCHES_KEY, projectId],
    params: { id: projectId },
    query: { limit: SUGGESTIONS },
  });

export const refreshMatches = () => refreshQueries(MATCHES_KEY);

/** In every loaded list. */
export const changeMatch = ({ targetId }: Match, change: Partial<ShownMatch>) =>
  changePagedItems<ShownMatch>(MATCHES_KEY, (match) =>
    match.targetId === targetId ? { ...match, ...change } : match,
  );
