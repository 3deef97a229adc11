import { t } from 'i18next';
import { blockRoutes, type MemberSummary } from '@investor-network/contract/members';
import { Slot } from '@/context/features';
import type { SlotProps } from '@/navigation/feature';
import { call } from '@/services/api';
import { refreshQueries } from '@/services/query-client';
import { confirm, type MenuItem } from './prompts';
import { openSheet } from './Sheet';
import { toast } from './toast';

type Target = SlotProps['reportSheet']['target'];
type Member = Pick<MemberSummary, 'id' | 'displayName'>;

function reportContent(target: Target) {
  openSheet(t('common.safety.reportTitle'), <Slot name="reportSheet" props={{ target }} />);
}

/** A block changes what almost every list holds. */
export const refreshAfterBlockChange = () => refreshQueries();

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
