import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { summaryExcerpt } from '@investor-network/contract/project-excerpt';
import { projectRoutes, type OwnProject } from '@investor-network/contract/projects';
import { space } from '@investor-network/design-tokens';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { useRefreshOnReturn } from '@/hooks/use-refresh-on-return';
import { openPath } from '@/navigation/open';
import { FeedRow, RowText } from '@/screens/feed/FeedRow';
import { longAge } from '@/services/dates';
import { isSaved, type Edit } from './editor/edit';
import { useProjectEdits } from './editor/use-project-edits';
import { FreeOffer, PublishButton } from './FreeOffer';
import { ListAgainSheet } from './ListAgainSheet';
import { MINE_KEY } from './queries';
import { statusOf } from './status';

/** The server's project, this device's unsent edit of it, or both. */
interface Row {
  id: string;
  project?: OwnProject;
  unsent?: Edit;
}

const DEVICE_DRAFT = { state: 'draft', paymentPending: false, expiresAt: null } as const;

export function MinePage() {
  const { t } = useTranslation();
  const { freeSlotUsed } = useMe();
  const list = usePagedRoute(projectRoutes.mine, { queryKey: MINE_KEY, saved: true });
  const [payingId, setPayingId] = useState<string>();
  // The figures change while the member is elsewhere.
  useRefreshOnReturn(list.refresh);

  const unsent = new Map(
    Object.entries(useProjectEdits().all ?? {}).filter(([, edit]) => edit && !isSaved(edit)),
  );
  const listed: Row[] = (list.items ?? []).map((project) => ({
    id: project.id,
    project,
    unsent: unsent.get(project.id),
  }));
  const onlyHere = [...unsent]
    .filter(([id]) => !listed.some((row) => row.id === id))
    .map(([id, edit]) => ({ id, unsent: edit }));
  const rows = [...onlyHere, ...listed].filter((row) => !row.unsent?.isDeleted);
  const paying = listed.find(({ id }) => id === payingId)?.project;

  return (
    <>
      <PagedList<Row>
        list={{ ...list, items: list.items || rows.length > 0 ? rows : undefined }}
        keyOf={(row) => row.id}
        renderItem={(row) => <MineRow {...row} onPay={setPayingId} />}
        header={
          freeSlotUsed ? (
            <View style={[layout.listRow, styles.publish]}>
              <PublishButton />
            </View>
          ) : (
            <FreeOffer />
          )
        }
        empty={
          <EmptyState
            icon="rocket-launch"
            title={t('projects.mine.none')}
            message={t('projects.mine.noneHint')}
          />
        }
      />
      {paying && <ListAgainSheet project={paying} onClose={() => setPayingId(undefined)} />}
    </>
  );
}

function MineRow({ id, project, unsent, onPay }: Row & { onPay: (id: string) => void }) {
  const { t } = useTranslation();
  const { name, label, icon, tone } = statusOf(project ?? DEVICE_DRAFT);
  const { title = '', oneLiner, summary = '' } = (name === 'draft' && unsent?.form) || project || {};
  const open = () => openPath(name === 'draft' ? `/projects/${id}/edit` : `/projects/${id}`);
  const needsPayment = project && (name === 'expired' || name === 'pending');
  const figures = project?.figures?.allPeriods ?? project?.figures;
  const note = figures
    ? (['viewers', 'saves', 'contacts'] as const)
        .map((total) => t(`projects.figures.${total}Count`, { count: figures[total] }))
        .join(' · ')
    : project && t('projects.mine.edited', { age: longAge(project.updatedAt) });

  return (
    <FeedRow
      head={
        <>
          <Icon name={icon} size="small" tone={tone} />
          <Text variant="name" tone={tone} style={layout.shrink}>
            {label}
          </Text>
        </>
      }
      onOpen={open}
      foot={
        <View style={[layout.fill, layout.wrap, styles.foot]}>
          <Text variant="caption" tone="faint">
            {note}
          </Text>
          <Button
            compact
            kind={needsPayment ? 'primary' : 'outline'}
            label={t(`projects.mine.action.${name}`)}
            onPress={needsPayment ? () => onPay(id) : open}
          />
        </View>
      }
    >
      <RowText title={title || t('projects.mine.untitled')} summary={oneLiner || summaryExcerpt(summary)} />
      {unsent && (
        <Text variant="caption" tone="gold">
          {t(unsent.conflicts ? 'projects.mine.conflict' : 'projects.mine.onDevice')}
        </Text>
      )}
    </FeedRow>
  );
}

const styles = StyleSheet.create({
  publish: { paddingVertical: space.md },
  foot: { justifyContent: 'space-between', rowGap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
});
