import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { formatCompactAmount } from '@investor-network/contract/money';
import {
  SHORTLIST_STATUSES,
  shortlistRoutes,
  type ShortlistChange,
  type ShortlistItem,
  type ShortlistStatus,
} from '@investor-network/contract/shortlist';
import { sizes, space } from '@investor-network/design-tokens';
import { isLargeText, layout } from '@/components/layout';
import { confirm, openMenu } from '@/components/prompts';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { openPath } from '@/navigation/open';
import { SAVED_LISTS_KEY } from '@/screens/feed/keys';
import { ProjectLogo } from '@/screens/projects/ProjectLogo';
import { committedShare, timeLeft } from '@/screens/projects/ProjectRow';
import { call } from '@/services/api';
import { patchCached } from '@/services/cached-rows';
import { formatDay } from '@/services/dates';
import { refreshQueries } from '@/services/query-client';
import type { PrivateNote } from '../NoteSheet';
import { refreshShortlist } from '../queries';
import { NoteButton, StatusButton, statusItems } from '../row-parts';

const LOGO_SIDE = 40;

const labelOf = (status: ShortlistStatus) => t(`investors.shortlist.statuses.${status}`);

/** "€750K · 40% committed · 18 days left", or why the listing ended. */
function termsOf({ project, expiresAt }: ShortlistItem): string {
  if (project.ended) {
    const reason = project.closeReason;
    return reason && reason !== 'other'
      ? t('investors.shortlist.closed', { reason: t(`investors.shortlist.closeReasons.${reason}`) })
      : t('investors.shortlist.ended', { day: formatDay(expiresAt) });
  }
  const { amountSought: sought, currency } = project;
  return [
    sought && currency && formatCompactAmount(sought, currency),
    committedShare(project),
    timeLeft(expiresAt),
  ]
    .filter(Boolean)
    .join(' · ');
}

function actionsFor({ projectId, project: { title }, status, note }: ShortlistItem) {
  const params = { projectId };
  const change = (body: ShortlistChange) =>
    call(shortlistRoutes.change, { params, body }).then(refreshShortlist);
  async function remove() {
    await call(shortlistRoutes.remove, { params });
    patchCached(projectId, { saved: false, isSaved: false });
    await Promise.all([refreshShortlist(), refreshQueries(SAVED_LISTS_KEY)]);
  }
  const removal = t('investors.shortlist.remove');
  const askToRemove = () =>
    confirm({
      title,
      message: t('investors.shortlist.removeMessage'),
      confirmLabel: removal,
      danger: true,
      onConfirm: remove,
    });

  return {
    note: {
      key: `shortlist ${projectId}`,
      subject: title,
      text: note,
      read: () => call(shortlistRoutes.item, { params }),
      save: (text) => change({ note: text }),
    } satisfies PrivateNote,
    openStatusMenu: () =>
      openMenu({
        title,
        items: [
          ...statusItems(
            SHORTLIST_STATUSES,
            status,
            labelOf,
            (chosen) => void change({ status: chosen }).catch(toast.error),
          ),
          {
            label: removal,
            icon: 'bookmark-remove',
            danger: true,
            onPress: note ? askToRemove : () => remove().catch(toast.error),
          },
        ],
      }),
  };
}

export function ShortlistRow({
  item,
  onEditNote,
}: {
  item: ShortlistItem;
  onEditNote: (note: PrivateNote) => void;
}) {
  const { projectId: id, project, status, note, update } = item;
  const actions = actionsFor(item);
  return (
    <View role="article" style={[layout.listRow, styles.row]}>
      <Touchable role="link" onPress={() => openPath(`/projects/${id}`)} style={styles.link}>
        <ProjectLogo project={{ id, ...project }} />
        <View style={layout.fill}>
          <Text variant="tab" numberOfLines={2}>
            {project.title}
          </Text>
          <Text variant="caption" tone="faint">
            {termsOf(item)}
          </Text>
          {update && (
            <Text variant="note" tone="gold" numberOfLines={1} style={styles.update}>
              {t('investors.shortlist.update', { text: update.text })}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={[layout.row, !isLargeText && styles.underTitle]}>
        <NoteButton name={project.title} note={note} onPress={() => onEditNote(actions.note)} />
        <StatusButton name={project.title} status={labelOf(status)} onPress={actions.openStatusMenu} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingTop: space.md, paddingBottom: space.xs },
  link: { flexDirection: 'row', gap: space.md, minHeight: sizes.target },
  update: { marginTop: space.xs },
  underTitle: { marginLeft: LOGO_SIDE + space.md },
});
