import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { REASON_LENGTH, reasonSchema, reportRoutes } from '@investor-network/contract/safety';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SingleChoice } from '@/components/form/ChoiceGroup';
import { FormField } from '@/components/form/controls';
import { useApiForm } from '@/components/form/use-api-form';
import { closeSheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import type { SlotProps } from '@/navigation/feature';
import { call } from '@/services/api';

const USUAL_REASONS = ['spam', 'fraud', 'abuse', 'misleading'] as const;

export function ReportSheetBody({ target }: SlotProps['reportSheet']) {
  const { form, control, submit, error, isSubmitting } = useApiForm({
    schema: z.object({ reason: reasonSchema }),
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await call(reportRoutes.file, { body: { ...target, reason } });
      closeSheet();
      toast.success(t('common.safety.sent'));
    },
  });

  // A chip starts the reason with its words, in place of another chip's, and keeps what was typed.
  const reason = useWatch({ control, name: 'reason' });
  const options = USUAL_REASONS.map((kind) => t(`common.safety.kinds.${kind}`)).map((label) => ({
    label,
    value: `${label}. `,
  }));
  const opening = options.find(({ value }) => reason.startsWith(value))?.value;
  const openWith = (words: string) =>
    form.setValue('reason', words + reason.slice(opening?.length), { shouldValidate: true });

  return (
    <SheetBody footer={<Button label={t('common.safety.send')} busy={isSubmitting} onPress={submit} />}>
      <Text tone="supporting">
        {t(target.targetType === 'chat' ? 'common.safety.chatIntro' : 'common.safety.reportIntro')}
      </Text>
      <SingleChoice label={t('common.safety.kind')} options={options} value={opening} onChange={openWith} />
      <FormField
        control={control}
        name="reason"
        label={t('common.safety.reason')}
        multiline
        limit={REASON_LENGTH.max}
      />
      <ErrorBanner error={error} />
    </SheetBody>
  );
}
