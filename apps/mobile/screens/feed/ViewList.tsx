import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { NO_FILTER } from '@investor-network/contract/feed-filter';
import type { FeedView } from '@investor-network/contract/feed-views';
import { sizes, space } from '@investor-network/design-tokens';
import { ErrorBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { confirm } from '@/components/prompts';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { Spinner } from '@/components/states';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMe } from '@/context/me';
import { openTab } from '@/navigation/open';
import { openFilter } from './FilterBar';
import { canBecomeView, selectionOf, wholeFilter, type Selection } from './selection';
import { describeFilter, ViewForm } from './ViewForm';
import { deleteView, useViews } from './views';

export function openView({ id }: FeedView) {
  closeSheet();
  openTab('Feed', { page: id });
}

export function nameNewView(filter: FeedView['filter']) {
  openSheet(
    t('feed.views.newTitle'),
    <SheetBody>
      <ViewForm filter={filter} onSaved={openView} />
    </SheetBody>,
  );
}

function editView(view: FeedView) {
  const changeFilter = () => openFilter(selectionOf({ page: view.id, filter: NO_FILTER }, [view]));
  const askToDelete = () =>
    confirm({
      title: t('feed.views.deleteTitle', { name: view.name }),
      message: t('feed.views.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
      onConfirm: () => deleteView(view.id),
    });
  openSheet(
    t('feed.views.editTitle'),
    <SheetBody>
      <ViewForm view={view} filter={view.filter} onSaved={closeSheet} />
      <View style={layout.rowOrStack}>
        <Button
          kind="outline"
          label={t('feed.views.changeFilter')}
          onPress={changeFilter}
          style={styles.half}
        />
        <Button kind="outline" label={t('feed.views.delete')} onPress={askToDelete} style={styles.half} />
      </View>
    </SheetBody>,
  );
}

function ViewRow({ view, isOpen }: { view: FeedView; isOpen: boolean }) {
  const { name, newCount: count } = view;
  return (
    <View style={[layout.row, styles.row]}>
      <Touchable onPress={() => openView(view)} style={[layout.row, layout.fill, styles.opener]}>
        <View style={layout.fill}>
          <Text variant="control" tone={isOpen ? 'gold' : 'main'}>
            {name}
          </Text>
          <Text variant="note" tone="faint" numberOfLines={2}>
            {describeFilter(view.filter)}
          </Text>
        </View>
        {view.alert && <Icon name="notifications-active" size="small" tone="faint" />}
        {count > 0 && (
          <Text variant="name" tone="gold">
            {t('feed.new.count', { count })}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="edit"
        size="medium"
        tone="faint"
        label={t('feed.views.editNamed', { name })}
        onPress={() => editView(view)}
      />
    </View>
  );
}

/** The member's views, with what is new in each. */
export function ViewList({ selection }: { selection: Selection }) {
  const me = useMe();
  const { data: views, error, refetch } = useViews();
  const saveThis = !selection.view && canBecomeView(selection) && (
    <Button
      kind="outline"
      icon="add"
      label={t('feed.views.saveThis')}
      onPress={() => nameNewView(wholeFilter(selection, me))}
    />
  );
  return (
    <SheetBody footer={saveThis}>
      {!views && (error ? <ErrorBanner error={error} onRetry={refetch} /> : <Spinner />)}
      {views?.length === 0 && <Text tone="supporting">{t('feed.views.none')}</Text>}
      <View>
        {views?.map((view) => (
          <ViewRow key={view.id} view={view} isOpen={view.id === selection.view?.id} />
        ))}
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -space.md },
  opener: { minHeight: sizes.control, paddingVertical: space.sm },
  half: { flexGrow: 1, paddingHorizontal: space.sm },
});
