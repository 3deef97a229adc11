import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { TabProps } from '@/navigation/routes';
import { LINK_NAMES, linkOf, locationOf, type FeedLocation, type FeedParams } from './location';

const NO_PARAMS: FeedParams = Object.fromEntries(LINK_NAMES.map((name) => [name, undefined]));
const FIRST_VISIT: FeedParams = { page: 'for-you' };

/** All and Community are two cuts of the same filter. Every other page has its own. */
const filterOwner = (page: string) => (page === 'community' ? 'all' : page);

export const REMEMBERED = 'feed-place';

export interface Remembered {
  /** The link that was open last, without its search. */
  last: FeedParams;
  /** The filter of All and Community. */
  shared: FeedParams;
}

const isBareLink = (params: FeedParams) => !LINK_NAMES.some((name) => params[name]);

/** The link that the feed shows first when it is opened by this one. */
export const openingLink = (params: FeedParams, stored: Remembered | null) =>
  isBareLink(params) ? (stored?.last ?? FIRST_VISIT) : params;

/** The page and filter, kept in the link. A bare `/feed` opens what was remembered. */
export function useFeedLocation(stored: Remembered | null, remember: (value: Remembered) => void) {
  const navigation = useNavigation<TabProps<'Feed'>['navigation']>();
  const { params = NO_PARAMS } = useRoute<TabProps<'Feed'>['route']>();
  const [fallback, setFallback] = useState(openingLink(params, stored));
  const filters = useRef<Record<string, FeedParams>>({ all: stored?.shared ?? {} });

  const isBare = isBareLink(params);
  const shown = isBare ? fallback : params;
  const location = useMemo(() => locationOf(shown), [shown]);
  if (shown !== fallback) setFallback(shown);

  useEffect(() => {
    const last = linkOf({ ...location, filter: { ...location.filter, search: '' } });
    filters.current[filterOwner(location.page)] = last;
    remember({ last, shared: filters.current.all ?? {} });
  }, [location, remember]);

  useEffect(() => {
    if (isBare) navigation.setParams(linkOf(location));
  }, [isBare, location, navigation]);

  const goTo = useCallback(
    (next: FeedLocation) => navigation.setParams({ ...NO_PARAMS, ...linkOf(next) }),
    [navigation],
  );

  /** With the filter that the page last had, and the present search. */
  function openPage(page: string) {
    const { filter } = locationOf(filters.current[filterOwner(page)] ?? {});
    goTo({ page, filter: { ...filter, search: location.filter.search } });
  }

  return { location, goTo, openPage };
}
