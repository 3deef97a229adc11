import { t } from 'i18next';
import type { FeedFilter } from '@investor-network/contract/feed-filter';
import { viewFormSchema, type FeedView } from '@investor-network/contract/feed-views';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField, FormSwitch } from '@/components/form/controls';
import { useApiForm } from '@/components/form/use-api-form';
import { confirm } from '@/components/prompts';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { listTags, tagLabel } from './facets';
import { createView, deleteView, updateView } from './queries';

function describe(filter: FeedFilter) {
  const parts = [
    String(filter.kinds) === 'post' && t('feed.pages.community'),
    ...listTags(filter).map(tagLabel),
    filter.search && t('feed.search.quoted', { words: filter.search }),
  ];
  return parts.filter(Boolean).join(' · ') || t('feed.views.everything');
}

interface ViewFormProps {
  filter: FeedFilter;
  /** The view to change. Without it a new one is made. */
  view?: FeedView;
  onSaved: (view: FeedView) => void;
}

export function ViewForm({ filter, view, onSaved }: ViewFormProps) {
  const { control, submit, error, isSubmitting } = useApiForm({
    schema: viewFormSchema.omit({ filter: true }),
    defaultValues: { name: view?.name ?? '', alert: view?.alert ?? false },
    onSubmit: async (values) =>
      onSaved(await (view ? updateView(view.id, values) : createView({ ...values, filter }))),
  });
  const holdsProjects = filter.kinds.length === 0 || filter.kinds.includes('project');
  return (
    <>
      <Text variant="label" tone="gold">
        {describe(filter)}
      </Text>
      <FormField
        control={control}
        name="name"
        label={t('feed.views.name')}
        autoFocus={!view}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {holdsProjects && (
        <FormSwitch
          control={control}
          name="alert"
          icon="notifications-none"
          label={t('feed.views.alert')}
          hint={t('feed.views.alertHint')}
        />
      )}
      <ErrorBanner error={error} />
      <Button label={t('common.save')} busy={isSubmitting} onPress={submit} />
    </>
  );
}

export function editView(view: FeedView) {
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
      <Button kind="outline" label={t('feed.views.delete')} onPress={askToDelete} />
    </SheetBody>,
  );
}
