import { t } from 'i18next';
import type { MemberSummary } from '@investor-network/contract/members';
import { moderationRoutes, removalSchema, type Removal } from '@investor-network/contract/moderation';
import { REASON_LENGTH } from '@investor-network/contract/safety';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField, FormSwitch } from '@/components/form/controls';
import { useApiForm } from '@/components/form/use-api-form';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { call } from '@/services/api';
import { isUnreachable } from '@/services/api-error';
import { refreshQueries } from '@/services/query-client';

/** A decision can change any list. A refusal means that the queue on screen is out of date. */
export async function decide(request: Promise<unknown>, done: string) {
  try {
    await request;
  } catch (error) {
    if (!isUnreachable(error)) void refreshQueries();
    throw error;
  }
  void refreshQueries();
  toast.success(done);
}

interface ReasonQuestion {
  message: string;
  confirmLabel: string;
  /** Offers to suspend the owner too. */
  suspendLabel?: string;
  onConfirm: (answer: Removal) => Promise<unknown>;
}

function ReasonForm({ message, confirmLabel, suspendLabel, onConfirm }: ReasonQuestion) {
  const { control, submit, error, isSubmitting } = useApiForm({
    schema: removalSchema,
    defaultValues: { reason: '', suspend: false },
    onSubmit: (answer) => onConfirm(answer).then(closeSheet),
  });
  return (
    <SheetBody
      footer={
        <>
          <ErrorBanner error={error} />
          <Button kind="danger" label={confirmLabel} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Text tone="supporting">{message}</Text>
      <FormField
        control={control}
        name="reason"
        label={t('moderation.reason')}
        multiline
        limit={REASON_LENGTH.max}
      />
      {suspendLabel && <FormSwitch control={control} name="suspend" label={suspendLabel} />}
    </SheetBody>
  );
}

export function askForReason({ title, ...question }: ReasonQuestion & { title: string }) {
  openSheet(title, <ReasonForm {...question} />);
}

export function askToSuspend({ id, displayName: name }: MemberSummary, onSuspended?: () => void) {
  askForReason({
    title: t('moderation.suspension.title', { name }),
    message: t('moderation.suspension.message'),
    confirmLabel: t('moderation.suspension.suspend'),
    async onConfirm({ reason }) {
      await decide(
        call(moderationRoutes.suspend, { params: { memberId: id }, body: { reason } }),
        t('moderation.suspension.done', { name }),
      );
      onSuspended?.();
    },
  });
}
