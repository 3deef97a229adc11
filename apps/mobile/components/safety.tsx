import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { blockRoutes, type MemberSummary } from '@investor-network/contract/members';
import {
  REASON_LENGTH,
  reasonSchema,
  reportRoutes,
  type ReportForm,
} from '@investor-network/contract/safety';
import { call } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { SingleChoice } from './form/ChoiceGroup';
import { FormField } from './form/controls';
import { useApiForm } from './form/use-api-form';
import { confirm, type MenuItem } from './prompts';
import { closeSheet, openSheet, SheetBody } from './Sheet';
import { Text } from './Text';
import { toast } from './toast';

type Target = Omit<ReportForm, 'reason'>;
type Member = Pick<MemberSummary, 'id' | 'displayName'>;

const USUAL_REASONS = ['spam', 'fraud', 'abuse', 'misleading'] as const;

function ReportBody({ target }: { target: Target }) {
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

function reportContent(target: Target) {
  openSheet(t('common.safety.reportTitle'), <ReportBody target={target} />);
}

/** A block changes what almost every list holds. */
export const refreshAfterBlockChange = () => queryClient.invalidateQueries();

function blockMember({ id, displayName: name }: Member, onBlocked?: () => void) {
  confirm({
    title: t('common.safety.blockTitle', { name }),
    message: t('common.safety.blockMessage'),
    confirmLabel: t('common.safety.block'),
    danger: true,
    async onConfirm() {
      await call(blockRoutes.block, { params: { id } });
      toast.success(t('common.safety.blocked', { name }));
      onBlocked?.();
      void refreshAfterBlockChange();
    },
  });
}

/** Report, and Block where there is a member to block, for `openMenu`. */
export function safetyMenuItems(target: Target, member?: Member | null, onBlocked?: () => void): MenuItem[] {
  const report: MenuItem = {
    label: t('common.safety.report'),
    icon: 'outlined-flag',
    onPress: () => reportContent(target),
  };
  if (!member) return [report];
  const label = t('common.safety.blockNamed', { name: member.displayName });
  return [report, { label, icon: 'block', danger: true, onPress: () => blockMember(member, onBlocked) }];
}
