import { useQuery } from '@tanstack/react-query';
import { adRoutes } from '@investor-network/contract/ads';
import { call } from '@/services/api';
import { refreshQueries } from '@/services/query-client';

const ADS_KEY = ['ads'];

export function useRunningAds(enabled = true) {
  const { data } = useQuery({
    queryKey: [...ADS_KEY, 'running'],
    queryFn: ({ signal }) => call(adRoutes.listRunning, { signal }),
    enabled,
    // The socket says when they change.
    staleTime: Infinity,
    meta: { saved: true },
  });
  return data?.items ?? [];
}

export function useAllAds() {
  return useQuery({
    queryKey: [...ADS_KEY, 'all'],
    queryFn: async ({ signal }) => (await call(adRoutes.listAll, { signal })).items,
  });
}

export const refreshAds = () => refreshQueries(ADS_KEY);
