import { t } from 'i18next';
import { View } from 'react-native';
import type { Deal } from '@investor-network/contract/deals';
import { moderationRoutes } from '@investor-network/contract/moderation';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { MemberRow } from '@/components/MemberRow';
import { confirm } from '@/components/prompts';
import { Text } from '@/components/Text';
import { DealText } from '@/screens/deals/DealText';
import { call } from '@/services/api';
import { longAge } from '@/services/dates';
import { askForReason, decide } from './decisions';

export function PendingDealRow({ deal }: { deal: Deal }) {
  const { id, revision, title } = deal;
  const askToApprove = () =>
    confirm({
      title: t('moderation.deals.approveTitle'),
      message: t('moderation.deals.approveMessage', { title }),
      confirmLabel: t('moderation.deals.approve'),
      onConfirm: () =>
        decide(
          call(moderationRoutes.approve, { params: { id }, body: { revision } }),
          t('moderation.deals.approved'),
        ),
    });
  const askToReject = () =>
    askForReason({
      title: t('moderation.deals.rejectTitle'),
      message: t('moderation.deals.rejectMessage'),
      confirmLabel: t('moderation.deals.reject'),
      onConfirm: ({ reason }) =>
        decide(
          call(moderationRoutes.reject, { params: { id }, body: { revision, reason } }),
          t('moderation.deals.rejected'),
        ),
    });

  return (
    <View role="article" style={[layout.listRow, layout.stack]}>
      <DealText deal={deal} isInList>
        <MemberRow member={deal.poster}>
          <Text variant="caption" tone="faint">
            {t(revision > 1 ? 'moderation.deals.edited' : 'moderation.deals.sent', {
              age: longAge(deal.submittedAt),
            })}
          </Text>
        </MemberRow>
      </DealText>
      <View style={layout.row}>
        <Button
          compact
          kind="outline"
          label={t('moderation.deals.reject')}
          onPress={askToReject}
          style={layout.fill}
        />
        <Button compact label={t('moderation.deals.approve')} onPress={askToApprove} style={layout.fill} />
      </View>
    </View>
  );
}
