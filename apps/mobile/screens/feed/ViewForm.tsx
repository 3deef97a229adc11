import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import type { FeedFilter, FeedKind } from '@investor-network/contract/feed-filter';
import { VIEW_LIMITS, viewFormSchema, type FeedView } from '@investor-network/contract/feed-views';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField, FormSwitch } from '@/components/form/controls';
import { useApiForm } from '@/components/form/use-api-form';
import { Text } from '@/components/Text';
import { listTags, tagLabel } from './facets';
import { createView, updateView, useViews } from './views';

const partsOf = (filter: FeedFilter, search: string) =>
  [
    String(filter.kinds) === 'post' ? t('feed.pages.community') : '',
    ...listTags(filter).map(tagLabel),
    search,
  ].filter(Boolean);

export const describeFilter = (filter: FeedFilter) =>
  partsOf(filter, filter.search && t('feed.search.quoted', { words: filter.search })).join(' · ') ||
  t('feed.views.everything');

/** "Fintech, India": as much of the filter as a name can hold, with a number where that name is taken. */
export function suggestName(filter: FeedFilter, taken: string[]) {
  const room = VIEW_LIMITS.name.max - ' 20'.length;
  const [first = t('feed.pages.all'), ...others] = partsOf(filter, filter.search);
  const name = others.reduce(
    (start, part) => (`${start}, ${part}`.length > room ? start : `${start}, ${part}`),
    [...first].slice(0, room).join('').trim(),
  );
  const isTaken = (candidate: string) =>
    taken.some((other) => other.toLowerCase() === candidate.toLowerCase());
  let candidate = name;
  for (let number = 2; isTaken(candidate); number++) candidate = `${name} ${number}`;
  return candidate;
}

interface ViewFormProps {
  filter: FeedFilter;
  /** The view to change. Without it a new one is made. */
  view?: FeedView;
  onSaved: (view: FeedView) => void;
}

export function ViewForm({ filter, view, onSaved }: ViewFormProps) {
  const taken = (useViews().data ?? []).map(({ name }) => name);
  const { control, submit, error, isSubmitting } = useApiForm({
    schema: viewFormSchema.omit({ filter: true }),
    defaultValues: {
      name: view?.name ?? suggestName(filter, taken),
      alert: view?.alert ?? false,
      alertOnNews: view?.alertOnNews ?? true,
    },
    onSubmit: async (values) =>
      onSaved(await (view ? updateView(view.id, values) : createView({ ...values, filter }))),
  });
  const isAlerting = useWatch({ control, name: 'alert' });
  const holds = (kind: FeedKind) => filter.kinds.length === 0 || filter.kinds.includes(kind);
  return (
    <>
      <Text variant="label" tone="gold">
        {describeFilter(filter)}
      </Text>
      <FormField
        control={control}
        name="name"
        label={t('feed.views.name')}
        selectTextOnFocus={!view}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {(holds('project') || holds('news')) && (
        <FormSwitch
          control={control}
          name="alert"
          icon="notifications-none"
          label={t('feed.views.alert')}
          hint={t('feed.views.alertHint')}
        />
      )}
      {isAlerting && holds('news') && (
        <FormSwitch
          control={control}
          name="alertOnNews"
          icon="article"
          label={t('feed.views.alertOnNews')}
          hint={t('feed.views.alertOnNewsHint')}
        />
      )}
      <ErrorBanner error={error} />
      <Button label={t('common.save')} busy={isSubmitting} onPress={submit} />
    </>
  );
}
