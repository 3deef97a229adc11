import { useQuery } from '@tanstack/react-query';
import { briefRoutes, type BriefItem, type BriefSectionName } from '@investor-network/contract/brief';
import type { Paged } from '@/hooks/use-paged-query';
import { useRefreshOnReturn } from '@/hooks/use-refresh-on-return';
import { FEED_BRIEF_KEY } from '@/screens/feed/keys';
import { call } from '@/services/api';

export type SectionedItem = BriefItem & { section: BriefSectionName };

/** Kept as one list of `items`, so that a row that is deleted elsewhere in the app is dropped here too. */
async function loadBrief(number: number | undefined, signal: AbortSignal) {
  const { sections, ...brief } = await call(briefRoutes.read, { query: { number }, signal });
  const items = sections.flatMap(({ name, items }) =>
    items.map((item): SectionedItem => ({ ...item, section: name })),
  );
  return { ...brief, items };
}

export type LoadedBrief = Awaited<ReturnType<typeof loadBrief>>;

export function useBrief(number: number | undefined) {
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: [...FEED_BRIEF_KEY, number ?? 'today'],
    queryFn: ({ signal }) => loadBrief(number, signal),
    meta: { saved: true },
  });
  useRefreshOnReturn(refetch);
  const list: Paged<SectionedItem> = {
    items: data?.items,
    error,
    updatedAt: dataUpdatedAt,
    hasMore: false,
    hasFailedMore: false,
    loadMore: () => {},
    refresh: async () => void (await refetch()),
  };
  return { brief: data, list };
}
