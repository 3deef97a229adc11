import { useTranslation } from 'react-i18next';
import { FACETS } from '@investor-network/contract/feed-filter';
import { space } from '@investor-network/design-tokens';
import { IconButton } from '@/components/Button';
import { Chip, ChipBar } from '@/components/Chip';
import { labelsOf } from './facets';
import type { Selection } from './selection';

interface FilterBarProps {
  selection: Selection;
  onOpenFilter: () => void;
  /** Given on a view's page. */
  onEditView?: () => void;
}

export function FilterBar({ selection: { filter, view }, onOpenFilter, onEditView }: FilterBarProps) {
  const { t } = useTranslation();
  return (
    <ChipBar>
      {onEditView && (
        <IconButton
          icon="edit"
          size="medium"
          tone="supporting"
          label={t('feed.views.editTitle')}
          onPress={onEditView}
          style={{ marginHorizontal: -space.sm }}
        />
      )}
      {FACETS.map((facet) => {
        const name = t(`feed.facets.${facet}`);
        const labels = labelsOf(filter, facet);
        const [first = name, ...others] = labels;
        return (
          <Chip
            key={facet}
            dropdown
            selected={labels.length > 0}
            label={others.length > 0 ? t('feed.chip.several', { first, count: others.length }) : first}
            aria-label={
              labels.length > 0 ? t('feed.chip.chosen', { facet: name, choices: labels.join(', ') }) : name
            }
            onPress={onOpenFilter}
          />
        );
      })}
      {view?.filter.search ? (
        <Chip
          selected
          role="button"
          label={t('feed.search.quoted', { words: view.filter.search })}
          onPress={onOpenFilter}
        />
      ) : null}
    </ChipBar>
  );
}
