import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FACETS, type Facet } from '@investor-network/contract/feed-filter';
import type { FeedView } from '@investor-network/contract/feed-views';
import { space } from '@investor-network/design-tokens';
import { IconButton } from '@/components/Button';
import { Chip, ChipBar } from '@/components/Chip';
import { layout } from '@/components/layout';
import { navigationRef } from '@/navigation/open';
import { labelsOf } from './facets';
import { useFollows } from './follows/queries';
import { linkOf } from './location';
import type { Selection } from './selection';

/** Opens the filter's screen, scrolled to a facet if one is given. */
export const openFilter = (selection: Selection, facet?: Facet) =>
  navigationRef.navigate('FeedFilter', { ...linkOf(selection), view: selection.view?.id, facet });

function CompaniesChip() {
  const { t } = useTranslation();
  return (
    <Chip
      dropdown
      label={t('feed.follows.companies')}
      count={useFollows().data?.length}
      onPress={() => navigationRef.navigate('Follows')}
    />
  );
}

interface FilterBarProps {
  selection: Selection;
  views: FeedView[];
  onOpenViews: () => void;
  rowSize: { isCompact: boolean; toggle: () => void };
}

export function FilterBar({ selection, views, onOpenViews, rowSize }: FilterBarProps) {
  const { t } = useTranslation();
  const { page, filter, view } = selection;
  const count = views.filter((other) => other !== view).reduce((sum, { newCount }) => sum + newCount, 0);
  const viewsName = view ? t('feed.views.open', { name: view.name }) : t('feed.views.title');
  return (
    <View style={styles.bar}>
      <View style={layout.fill}>
        <ChipBar slim>
          {page === 'following' ? (
            <CompaniesChip />
          ) : (
            <Chip
              dropdown
              selected={Boolean(view)}
              label={view?.name ?? t('feed.views.title')}
              badge={count}
              aria-label={count > 0 ? t('common.tabWithBadge', { label: viewsName, count }) : viewsName}
              onPress={onOpenViews}
            />
          )}
          {FACETS.map((facet) => {
            const name = t(`feed.facets.${facet}`);
            const labels = labelsOf(filter, facet);
            const [first = name, ...others] = labels;
            const choices = labels.join(', ');
            return (
              <Chip
                key={facet}
                role="button"
                selected={labels.length > 0}
                label={others.length > 0 ? t('feed.chip.several', { first, count: others.length }) : first}
                aria-label={choices ? t('feed.chip.chosen', { facet: name, choices }) : name}
                onPress={() => openFilter(selection, facet)}
              />
            );
          })}
          {view?.filter.search ? (
            <Chip
              selected
              role="button"
              label={t('feed.search.quoted', { words: view.filter.search })}
              onPress={() => openFilter(selection)}
            />
          ) : null}
        </ChipBar>
      </View>
      <IconButton
        icon={rowSize.isCompact ? 'view-agenda' : 'view-headline'}
        size="medium"
        tone="supporting"
        label={t(rowSize.isCompact ? 'feed.row.showFull' : 'feed.row.showCompact')}
        onPress={rowSize.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
});
