import { queryOptions, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  blockedServerRoutes,
  federationRoutes,
  type BlockedServer,
  type FederationStatus,
  type NewPublicProfile,
  type NewServerBlock,
} from '@investor-network/contract/federation';
import { refreshMe } from '@/context/me';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { call } from '@/services/api';
import { queryClient, refreshQueries } from '@/services/query-client';

const STATUS_KEY = ['federation'];
const SERVERS_KEY = ['blocked-servers'];

export const federationStatusQuery = queryOptions({
  queryKey: STATUS_KEY,
  queryFn: ({ signal }) => call(federationRoutes.status, { signal }),
  // Sharing a first post opens the profile, and followers come without notice.
  refetchOnMount: 'always',
});

export const useFederationStatus = () => useQuery(federationStatusQuery);

/** Nothing once the member has a handle. */
export const futureHandleNote = ({ suggestedHandle: handle, server }: FederationStatus) =>
  handle && t('federation.handleHint', { handle, server });

export async function openPublicProfile(form: NewPublicProfile) {
  queryClient.setQueryData(STATUS_KEY, await call(federationRoutes.openProfile, { body: form }));
  await refreshMe();
}

/** It also switches off sharing on the member's posts and projects, wherever those are shown. */
export async function closePublicProfile() {
  queryClient.setQueryData(STATUS_KEY, await call(federationRoutes.closeProfile));
  void refreshQueries();
}

export const useBlockedServers = () => usePagedRoute(blockedServerRoutes.list, { queryKey: SERVERS_KEY });

async function thenRefreshServers(request: Promise<BlockedServer>) {
  const server = await request;
  await refreshQueries(SERVERS_KEY);
  return server;
}

export const blockServer = (form: NewServerBlock) =>
  thenRefreshServers(call(blockedServerRoutes.block, { body: form }));

export const unblockServer = (id: string) =>
  thenRefreshServers(call(blockedServerRoutes.unblock, { params: { id } }));
