import { queryOptions } from '@tanstack/react-query';
import { investorRoutes } from '@investor-network/contract/investors';
import { listingReportRoutes } from '@investor-network/contract/listing-report';
import { refreshMatches } from '@/screens/matches/queries';
import { PROJECTS_KEY, refreshProjects } from '@/screens/projects/queries';
import { call } from '@/services/api';
import { refreshQueries } from '@/services/query-client';

// Under the projects' key, so that whatever refreshes projects refreshes these too.
export const SHORTLIST_KEY = [PROJECTS_KEY, 'list', 'shortlist'];
export const PASSES_KEY = [PROJECTS_KEY, 'list', 'passes'];
export const reportKey = (id: string) => [PROJECTS_KEY, 'report', id];

export const criteriaQuery = queryOptions({
  queryKey: ['criteria'],
  queryFn: ({ signal }) => call(investorRoutes.criteria, { signal }),
});

export const standingQuery = (id: string) =>
  queryOptions({
    queryKey: [PROJECTS_KEY, 'standing', id],
    queryFn: ({ signal }) => call(investorRoutes.standing, { params: { id }, signal }),
    meta: { saved: true },
  });

export const reportQuery = (id: string) =>
  queryOptions({
    queryKey: reportKey(id),
    queryFn: ({ signal }) => call(listingReportRoutes.report, { params: { id }, signal }),
    meta: { saved: true },
  });

export const refreshReport = (id: string) => refreshQueries(reportKey(id));

export const refreshShortlist = () => refreshQueries(SHORTLIST_KEY);

/** Interest and a pass change the project's screen, Browse, the shortlist and Matches. */
export const refreshAfterStanding = () => Promise.all([refreshProjects(), refreshMatches()]);
