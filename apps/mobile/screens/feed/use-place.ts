import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { NO_FILTER, type FeedFilter } from '@investor-network/contract/feed-filter';
import type { TabProps } from '@/navigation/routes';
import { placeFromParams, placeToParams, type FeedParams, type Place } from './place';

const NO_PARAMS: FeedParams = {
  page: undefined,
  industry: undefined,
  region: undefined,
  topic: undefined,
  q: undefined,
};

const withoutSearch = (place: Place): Place => ({ ...place, filter: { ...place.filter, search: '' } });

/** All and Community are two cuts of the same filter. The other pages have filters of their own. */
const sharesFilter = ({ page }: Pick<Place, 'page'>) => page === 'all' || page === 'community';

export interface Remembered {
  /** The link that was open last, without its search. */
  last: FeedParams;
  /** The filter of All and Community. */
  shared: FeedParams;
}

/** The page and filter, kept in the link. A bare `/feed` opens what was remembered. */
export function usePlace(stored: Remembered | null, remember: (value: Remembered) => void) {
  const navigation = useNavigation<TabProps<'Feed'>['navigation']>();
  const { params } = useRoute<TabProps<'Feed'>['route']>();
  const [fallback, setFallback] = useState(stored?.last ?? {});
  const shared = useRef(stored?.shared ?? {});

  const isBare = !Object.keys(NO_PARAMS).some((name) => params?.[name as keyof FeedParams]);
  const shown = params && !isBare ? params : fallback;
  const place = useMemo(() => placeFromParams(shown), [shown]);
  if (shown !== fallback) setFallback(shown);

  useEffect(() => {
    const last = placeToParams(withoutSearch(place));
    if (sharesFilter(place)) shared.current = last;
    remember({ last, shared: shared.current });
  }, [place, remember]);

  useEffect(() => {
    const link = placeToParams(place);
    if (isBare && Object.keys(link).length > 0) navigation.setParams(link);
  }, [isBare, place, navigation]);

  function goTo(next: Place) {
    const link = placeToParams(next);
    setFallback(link);
    navigation.setParams({ ...NO_PARAMS, ...link });
  }

  function openPage(page: string, search = place.filter.search) {
    const filter: FeedFilter = sharesFilter({ page }) ? placeFromParams(shared.current).filter : NO_FILTER;
    goTo({ page, filter: { ...filter, search } });
  }

  return { place, goTo, openPage };
}
