import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RemoteBlock } from '@investor-network/contract/chat';
import { chatBlockRoutes } from '@investor-network/contract/chat-routes';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { UnblockButton } from '@/components/UnblockButton';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { call } from '@/services/api';

function BlockRow({ id, matrixId: name }: RemoteBlock) {
  return (
    <View style={[layout.listRow, layout.row, layout.stack]}>
      <View style={layout.fill}>
        <Text variant="control">{name}</Text>
      </View>
      <UnblockButton name={name} unblock={() => call(chatBlockRoutes.unblock, { params: { id } })} />
    </View>
  );
}

export function RemoteBlocksScreen() {
  const { t } = useTranslation();
  const list = usePagedRoute(chatBlockRoutes.list, { queryKey: ['chat-blocks'] });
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
