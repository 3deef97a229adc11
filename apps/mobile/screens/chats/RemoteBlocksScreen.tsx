import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RemoteBlock } from '@investor-network/contract/chat';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { refreshAfterBlockChange } from '@/components/safety';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { api } from '@/services/api';

function BlockRow({ id, matrixId: name }: RemoteBlock) {
  const { t } = useTranslation();
  const unblock = useMutation({
    mutationFn: () => api.delete(`/chat-blocks/${id}`),
    onSuccess: refreshAfterBlockChange,
    onError: toast.error,
  });
  return (
    <View style={[layout.listRow, layout.row, layout.stack]}>
      <View style={layout.fill}>
        <Text variant="control">{name}</Text>
      </View>
      <Button
        compact
        kind="outline"
        label={t('account.blocked.unblock')}
        aria-label={t('account.blocked.unblockNamed', { name })}
        busy={unblock.isPending}
        onPress={() => unblock.mutate()}
      />
    </View>
  );
}

export function RemoteBlocksScreen() {
  const { t } = useTranslation();
  const list = usePagedQuery<RemoteBlock>({ queryKey: ['chat-blocks'], path: '/chat-blocks' });
  return (
    <Screen header={<Header title={t('chats.blocks.title')} />}>
      <PagedList
        list={list}
        skeleton="person"
        keyOf={({ id }) => id}
        renderItem={(block) => <BlockRow key={block.id} {...block} />}
        empty={
          <EmptyState icon="block" title={t('chats.blocks.none')} message={t('chats.blocks.noneHint')} />
        }
      />
    </Screen>
  );
}
