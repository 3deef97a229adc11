import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { z } from 'zod';
import { FOLLOW_LIMITS, followFormSchema, type Follow } from '@investor-network/contract/feed-follows';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField, FormSwitch } from '@/components/form/controls';
import { useApiForm } from '@/components/form/use-api-form';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { changeFollow, follow, unfollow } from './queries';

/** A name may hold a comma, so spellings go one on a line. Their problems show under the one field. */
const aliasLinesSchema = z.string().transform((text, context) => {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  const { data, error } = followFormSchema.shape.aliases.safeParse(lines);
  if (error) context.addIssue({ code: 'custom', message: error.issues[0]?.message });
  return data ?? [];
});

function FollowForm({ stored, name }: { stored?: Follow; name: string }) {
  const { control, submit, error, isSubmitting } = useApiForm({
    schema: followFormSchema.extend({ aliases: aliasLinesSchema }),
    defaultValues: { name, aliases: stored?.aliases.join('\n') ?? '', alert: stored?.alert ?? true },
    async onSubmit(values) {
      await (stored ? changeFollow(stored.id, values) : follow(values));
      closeSheet();
    },
  });
  const unfollowing = useMutation({ mutationFn: unfollow, onSuccess: closeSheet });
  return (
    <SheetBody
      footer={
        <>
          <ErrorBanner error={error ?? unfollowing.error} />
          <Button
            label={t(stored ? 'common.save' : 'feed.follows.follow')}
            busy={isSubmitting}
            onPress={submit}
          />
          {stored && (
            <Button
              kind="outline"
              label={t('feed.follows.unfollow')}
              busy={unfollowing.isPending}
              onPress={() => unfollowing.mutate(stored.id)}
            />
          )}
        </>
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('feed.follows.name')}
        autoFocus={name === ''}
        autoCorrect={false}
      />
      <FormField
        multiline
        control={control}
        name="aliases"
        label={t('feed.follows.aliases')}
        hint={t('feed.follows.aliasesHint', { count: FOLLOW_LIMITS.aliases })}
        autoCorrect={false}
        style={{ minHeight: 80 }}
      />
      <FormSwitch
        control={control}
        name="alert"
        icon="notifications-none"
        label={t('feed.follows.alert')}
        hint={t('feed.follows.alertHint')}
      />
    </SheetBody>
  );
}

export const openNewFollow = (name = '') =>
  openSheet(t('feed.follows.add'), <FollowForm key="new" name={name} />);

export const openFollow = (stored: Follow) =>
  openSheet(
    t('feed.follows.following', stored),
    <FollowForm key={stored.id} stored={stored} name={stored.name} />,
  );
