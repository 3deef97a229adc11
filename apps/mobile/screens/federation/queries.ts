import { useQuery } from '@tanstack/react-query';
import type {
  BlockedServer,
  FederationStatus,
  NewPublicProfile,
  NewServerBlock,
} from '@investor-network/contract/federation';
import { refreshMe } from '@/context/me';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

const STATUS = { key: ['federation'], path: '/me/federation' };
const SERVERS = { key: ['blocked-servers'], path: '/blocked-servers' };

export const useFederationStatus = () =>
  useQuery({
    queryKey: STATUS.key,
    queryFn: ({ signal }) => api.get<FederationStatus>(STATUS.path, { signal }),
    // Sharing a first post opens the profile, and followers come without notice.
    refetchOnMount: 'always',
  });

export async function openPublicProfile(form: NewPublicProfile) {
  queryClient.setQueryData(STATUS.key, await api.post<FederationStatus>(STATUS.path, form));
  await refreshMe();
}

/** It also switches off sharing on the member's posts and projects, wherever those are shown. */
export async function closePublicProfile() {
  queryClient.setQueryData(STATUS.key, await api.delete<FederationStatus>(STATUS.path));
  void queryClient.invalidateQueries();
}

export const useBlockedServers = () =>
  usePagedQuery<BlockedServer>({ queryKey: SERVERS.key, path: SERVERS.path });

async function thenRefreshServers(request: Promise<BlockedServer>) {
  const server = await request;
  await queryClient.invalidateQueries({ queryKey: SERVERS.key });
  return server;
}

export const blockServer = (form: NewServerBlock) => thenRefreshServers(api.post(SERVERS.path, form));

export const unblockServer = (id: string) => thenRefreshServers(api.delete(`${SERVERS.path}/${id}`));
