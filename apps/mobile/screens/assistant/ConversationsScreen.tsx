import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '@investor-network/contract/assistant';
import { colors, space } from '@investor-network/design-tokens';
import { Button, IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { confirm } from '@/components/prompts';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openPath } from '@/navigation/open';
import { shortAge } from '@/services/dates';
import { deleteThread, useAssistantStatus, useThreads } from './queries';
import { QuotaNotice } from './QuotaNotice';

function ThreadRow({ thread: { id, title, job, updatedAt } }: { thread: Thread }) {
  const { t } = useTranslation();
  const askToDelete = () =>
    confirm({
      title: t('assistant.delete.title'),
      message: t('assistant.delete.message'),
      confirmLabel: t('common.delete'),
      danger: true,
      onConfirm: () => deleteThread(id),
    });
  return (
    <View style={[layout.row, styles.row]}>
      <Touchable role="link" onPress={() => openPath(`/assistant/${id}`)} style={styles.opener}>
        <Text variant="control" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="note" tone="faint">
          {`${t(`assistant.jobs.${job}.name`)} · ${shortAge(updatedAt)}`}
        </Text>
      </Touchable>
      <IconButton
        icon="delete-outline"
        size="medium"
        tone="faint"
        label={t('assistant.delete.action', { title })}
        onPress={askToDelete}
      />
    </View>
  );
}

export function ConversationsScreen() {
  const { t } = useTranslation();
  const list = useThreads();
  const status = useAssistantStatus();
  const footer = (
    <>
      <QuotaNotice status={status} />
      <Button
        icon="add"
        label={t('assistant.newConversation')}
        disabled={status?.isAvailable === false}
        onPress={() => openPath('/assistant/new')}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('assistant.title')} />} footer={footer}>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={
          <EmptyState icon="auto-awesome" title={t('assistant.none')} message={t('assistant.noneHint')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.xs, borderBottomWidth: 1, borderBottomColor: colors.rule },
  opener: { flex: 1, padding: space.gutter, gap: space.xs },
});
