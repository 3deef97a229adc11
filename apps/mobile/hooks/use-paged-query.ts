import {
  hashKey,
  infiniteQueryOptions,
  replaceEqualDeep,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { z } from 'zod';
import type { Page } from '@investor-network/contract/paging';
import type { Answer, RouteDefinition, RouteRequest } from '@investor-network/contract/route';
import { sendAsMember } from '@/services/api';
import { requestFor } from '@/services/http';
import { queryClient } from '@/services/query-client';

/** What `PagedList` shows. Spread it to replace a part, such as `items` with ads among them. */
export interface Paged<Item> {
  /** Undefined until a first page is there. */
  items: readonly Item[] | undefined;
  error: Error | null;
  /** The error belongs to a later page, not to the first. */
  hasFailedMore: boolean;
  hasMore: boolean;
  updatedAt: number;
  loadMore: () => void;
  /** Starts again from the first page. The list stays as it is if that fails. */
  refresh: () => Promise<void>;
}

interface Options<Answer> {
  /** The route's `query` is appended to it. */
  queryKey: QueryKey;
  /** Keep the first pages on the device, for reading offline. */
  saved?: boolean;
  enabled?: boolean;
  staleTime?: number;
  /** For a list that must never change by itself: only `refresh`, or invalidating it while shown, reloads it. */
  manual?: boolean;
  /** In place of the plain request for the first page. */
  readFirstPage?: (signal: AbortSignal) => Promise<Answer>;
}

const NO_REFETCHING = { refetchOnMount: false, refetchOnReconnect: false, refetchOnWindowFocus: false };

export type PagedRoute = RouteDefinition & { method: 'GET'; answer: z.ZodType<Page<unknown>> };
export type ItemOf<Route> = Answer<Route> extends Page<infer Item> ? Item : never;

/** A next page comes with the earlier ones as they were when it was asked for. Rows may have changed since. */
function keepEarlierPages(shown: unknown, fetched: unknown) {
  const [old, next] = [shown, fetched] as [InfiniteData<unknown> | undefined, InfiniteData<unknown>];
  const pages = old && next.pages.length > old.pages.length && [...old.pages, next.pages.at(-1)];
  return replaceEqualDeep(old, pages ? { ...next, pages } : next);
}

function optionsFor<Loaded extends Page<unknown>>(route: PagedRoute, input: Options<Loaded>) {
  const {
    queryKey,
    params,
    query: filter = {},
    saved,
    manual,
    readFirstPage,
    ...rest
  } = input as Options<Loaded> & { params?: object; query?: object };
  return infiniteQueryOptions({
    queryKey: [...queryKey, filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      readFirstPage && cursor === null
        ? readFirstPage(signal)
        : sendAsMember<Loaded>(requestFor(route, { params, query: { ...filter, cursor }, signal })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    structuralSharing: keepEarlierPages,
    meta: { saved },
    ...(manual && NO_REFETCHING),
    ...rest,
  });
}

/** Loads a list before its screen opens, unless the device has a copy of it. */
export function prefetchPagedRoute<Route extends PagedRoute>(
  route: Route,
  input: RouteRequest<Route> & Options<Page<ItemOf<Route>>>,
) {
  return queryClient.prefetchInfiniteQuery({ ...optionsFor(route, input), staleTime: 'static' });
}

/** Reads a route that answers `{items, nextCursor}`. */
export function usePagedRoute<
  Route extends PagedRoute,
  Loaded extends Page<ItemOf<Route>> = Answer<Route> & Page<ItemOf<Route>>,
>(
  route: Route,
  input: RouteRequest<Route> & Options<Loaded>,
): Paged<ItemOf<Route>> & { pages: Loaded[] | undefined } {
  const options = optionsFor<Loaded>(route, input);
  const query = useInfiniteQuery(options);
  const pages = query.data?.pages;

  // A list asks only once for what follows its end, and a reload swallows or cancels that request. So it stands.
  const end = hashKey([options.queryKey, pages?.length]);
  const [askedAt, setAskedAt] = useState<string>();
  if (askedAt && askedAt !== end) setAskedAt(undefined);
  const fetchMore = () => void query.fetchNextPage({ cancelRefetch: false });
  useEffect(() => {
    if (askedAt === end && query.hasNextPage && !query.isFetching && !query.isError) fetchMore();
  });

  return {
    pages,
    items: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    error: query.isFetchingNextPage ? null : query.error,
    hasFailedMore: query.isFetchNextPageError,
    hasMore: query.hasNextPage,
    updatedAt: query.dataUpdatedAt,
    loadMore() {
      if (!query.hasNextPage) return;
      setAskedAt(end);
      fetchMore();
    },
    async refresh() {
      setAskedAt(undefined);
      await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
      await queryClient.prefetchInfiniteQuery({ ...options, pages: 1, staleTime: 0 });
    },
  };
}

/** Changes the loaded items of every paged list under a key, without a request. Return null to drop one. */
export function changePagedItems<Item>(queryKey: QueryKey, change: (item: Item) => Item | null) {
  for (const { queryKey: key, state } of queryClient.getQueryCache().findAll({ queryKey })) {
    const data = state.data as Partial<InfiniteData<Page<Item>>> | null | undefined;
    const pages = data?.pages?.map((page) => ({
      ...page,
      items: page.items.flatMap((item) => change(item) ?? []),
    }));
    if (pages) queryClient.setQueryData(key, { ...data, pages }, { updatedAt: state.dataUpdatedAt });
  }
}
