import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTED_DAYS, FACETS, NO_FILTER, type FeedFilter } from '@investor-network/contract/feed-filter';
import type { FeedView } from '@investor-network/contract/feed-views';
import { ActionPair } from '@/components/ActionPair';
import { Button } from '@/components/Button';
import { MultipleChoice } from '@/components/form/ChoiceGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { FACET_IDS, tagLabel, type TagId } from './facets';
import { useCounts } from './queries';
import { wholeFilter, type Selection } from './selection';
import { ViewForm } from './ViewForm';

/** As many as let all three facets show on a phone without scrolling. */
const SHOWN_AT_FIRST = { industries: 6, regions: 7, topics: 4 };

interface FilterSheetProps {
  selection: Selection;
  onApply: (filter: FeedFilter) => void;
  onViewSaved: (view: FeedView) => void;
  onClose: () => void;
}

/** Choices change only the counts until the member asks for the results. */
export function FilterSheet({ selection, onApply, onViewSaved, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const me = useMe();
  const [filter, setFilter] = useState(selection.filter);
  const [isNaming, setIsNaming] = useState(false);
  const { data: counts, error } = useCounts({ ...selection, filter });
  const isSavedPage = selection.page === 'saved';

  if (isNaming) {
    return (
      <Sheet visible title={t('feed.views.newTitle')} onClose={() => setIsNaming(false)}>
        <ViewForm filter={wholeFilter({ ...selection, filter }, me)} onSaved={onViewSaved} />
      </Sheet>
    );
  }

  const counted = isSavedPage
    ? t('feed.filter.countedSaved')
    : t('feed.filter.counted', { count: COUNTED_DAYS });
  return (
    <Sheet
      visible
      title={t('feed.filter.title')}
      onClose={onClose}
      action={<Button compact kind="quiet" label={t('common.reset')} onPress={() => setFilter(NO_FILTER)} />}
      footer={
        <>
          <Text variant="caption" tone="faint" maxFontSizeMultiplier={1.5}>
            {error ? t('feed.filter.uncounted') : counted}
          </Text>
          <ActionPair
            main={{ label: t('feed.filter.show'), onPress: () => onApply(filter) }}
            other={!isSavedPage && { label: t('feed.views.save'), onPress: () => setIsNaming(true) }}
          />
        </>
      }
    >
      {FACETS.map((facet) => (
        <MultipleChoice<TagId>
          key={facet}
          label={t(`feed.facets.${facet}`)}
          collapseAfter={SHOWN_AT_FIRST[facet]}
          options={FACET_IDS[facet].map((id) => ({
            value: id,
            label: tagLabel({ facet, id }),
            count: (counts?.[facet] as Partial<Record<TagId, number>> | undefined)?.[id],
          }))}
          value={filter[facet]}
          onChange={(ids) => setFilter({ ...filter, [facet]: ids })}
        />
      ))}
    </Sheet>
  );
}
