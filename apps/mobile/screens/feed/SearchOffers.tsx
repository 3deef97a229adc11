import { useTranslation } from 'react-i18next';
import { NO_FILTER } from '@investor-network/contract/feed-filter';
import { chipsInSearch } from '@investor-network/contract/search-chips';
import { Chip, ChipBar } from '@/components/Chip';
import { listTags, tagLabel, withTags } from './facets';
import type { FeedLocation } from './location';
import type { Selection } from './selection';

interface SearchOffersProps {
  search: string;
  selection: Selection;
  onChoose: (location: FeedLocation) => void;
}

/** Under a search: the tags that its words name, and a way out of a page or filter that narrows it. */
export function SearchOffers({ search, selection: { page, filter }, onChoose }: SearchOffersProps) {
  const { t } = useTranslation();
  const { chips, rest } = chipsInSearch(search);
  const isNarrowed = page !== 'all' || listTags(filter).length > 0;
  if (chips.length === 0 && !isNarrowed) return null;
  // Under For you, the profile would go on narrowing the facet that was not named.
  const tagged = {
    page: page === 'for-you' ? 'all' : page,
    filter: withTags({ ...filter, search: rest }, chips),
  };
  return (
    <ChipBar slim>
      {chips.length > 0 && (
        <Chip
          role="button"
          icon="filter-list"
          label={t('feed.search.offer', { tags: chips.map(tagLabel).join(' · ') })}
          onPress={() => onChoose(tagged)}
        />
      )}
      {isNarrowed && (
        <Chip
          role="button"
          icon="search"
          label={t('feed.search.everything')}
          onPress={() => onChoose({ page: 'all', filter: { ...NO_FILTER, search } })}
        />
      )}
    </ChipBar>
  );
}
