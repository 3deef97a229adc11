import { useQuery } from '@tanstack/react-query';
import type { Ads } from '@investor-network/contract/ads';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

const ADS_KEY = ['ads'];

export function useRunningAds(enabled = true) {
  const { data } = useQuery({
    queryKey: [...ADS_KEY, 'running'],
    queryFn: ({ signal }) => api.get<Ads>('/ads', { signal }),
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
    queryFn: async ({ signal }) => (await api.get<Ads>('/ads/all', { signal })).items,
  });
}

export const refreshAds = () => queryClient.invalidateQueries({ queryKey: ADS_KEY });
