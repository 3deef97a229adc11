import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { moderationRoutes, type ReportedItem } from '@investor-network/contract/moderation';
import { space } from '@investor-network/design-tokens';
import { Marker } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { MemberRow } from '@/components/MemberRow';
import { confirm } from '@/components/prompts';
import { SectionLabel, Text } from '@/components/Text';
import { openPath } from '@/navigation/open';
import { Byline } from '@/screens/feed/FeedRow';
import { call } from '@/services/api';
import { shortAge } from '@/services/dates';
import { askForReason, askToSuspend, decide } from './decisions';
import { EvidenceView, ReasonGiven } from './evidence';

function ReportedCopy({ item: { targetType, owner, content, firstContent } }: { item: ReportedItem }) {
  const saidAlready = [owner?.displayName, t(`moderation.reports.targets.${targetType}`)];
  return (
    <View style={layout.panel}>
      {owner && (
        <MemberRow member={owner}>
          {owner.isSuspended && <Marker label={t('moderation.reports.suspended')} tone="main" />}
        </MemberRow>
      )}
      {firstContent && (
        <>
          <SectionLabel>{t('moderation.reports.first')}</SectionLabel>
          <EvidenceView content={firstContent} saidAlready={saidAlready} />
          <SectionLabel>{t('moderation.reports.latest')}</SectionLabel>
        </>
      )}
      {content && <EvidenceView content={content} saidAlready={saidAlready} />}
      {targetType === 'chat' && (
        <Text variant="note" tone="supporting">
          {t('moderation.reports.encrypted')}
        </Text>
      )}
    </View>
  );
}

function Decisions({ item: { id, owner, isRemovable, lastReportedAt } }: { item: ReportedItem }) {
  const suspendable = owner && !owner.isSuspended ? owner : undefined;
  const askToDismiss = () =>
    confirm({
      title: t('moderation.reports.dismissTitle'),
      message: t('moderation.reports.dismissMessage'),
      confirmLabel: t('moderation.reports.dismiss'),
      onConfirm: () =>
        decide(
          call(moderationRoutes.dismiss, { params: { id }, body: { upTo: lastReportedAt } }),
          t('moderation.reports.dismissed'),
        ),
    });
  const askToRemove = () =>
    askForReason({
      title: t('moderation.reports.removeTitle'),
      message: t('moderation.reports.removeMessage'),
      confirmLabel: t('moderation.reports.remove'),
      suspendLabel: suspendable && t('moderation.reports.alsoSuspend', { name: suspendable.displayName }),
      onConfirm: (removal) =>
        decide(
          call(moderationRoutes.remove, { params: { id }, body: removal }),
          t('moderation.reports.removed'),
        ),
    });
  const sanction = isRemovable
    ? { label: t('moderation.reports.remove'), onPress: askToRemove }
    : suspendable && { label: t('moderation.suspension.suspend'), onPress: () => askToSuspend(suspendable) };

  return (
    <View style={layout.row}>
      <Button
        compact
        kind="outline"
        label={t('moderation.reports.dismiss')}
        onPress={askToDismiss}
        style={layout.fill}
      />
      {sanction && <Button compact kind="danger" {...sanction} style={layout.fill} />}
    </View>
  );
}

export function ReportedRow({ item }: { item: ReportedItem }) {
  const { content, reports, reportCount } = item;
  return (
    <View role="article" style={[layout.listRow, layout.stack]}>
      <View style={[layout.row, styles.head]}>
        <Icon name="outlined-flag" size="small" tone="gold" />
        <View style={[layout.row, layout.fill]}>
          <Byline
            name={t(`moderation.reports.targets.${item.targetType}`)}
            tone="gold"
            details={[t('moderation.reports.count', { count: reportCount }), shortAge(item.lastReportedAt)]}
          />
        </View>
        {content && (
          <Button
            compact
            kind="quiet"
            label={t('moderation.reports.open')}
            aria-label={t('moderation.reports.openLabel')}
            onPress={() => openPath(content.path)}
          />
        )}
      </View>
      <ReportedCopy item={item} />
      {reports.map((report) => (
        <ReasonGiven key={report.id} {...report} />
      ))}
      {reportCount > 2 && (
        <Button
          compact
          kind="quiet"
          label={t('moderation.reports.all', { count: reportCount })}
          onPress={() => openPath(`/moderation/reports/${item.id}`)}
        />
      )}
      <Decisions item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { marginVertical: -space.sm },
});
