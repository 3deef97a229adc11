import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { remotePeopleRoutes, type BlockedPerson } from '@investor-network/contract/federation';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { PageTabs } from '@/components/PageTabs';
import { refreshAfterBlockChange } from '@/components/safety';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { call } from '@/services/api';
import { askToBlockPerson } from './block-person';

const PAGES = ['followers', 'blocked'] as const;

function PersonRow({ handle, children }: { handle: string; children: ReactNode }) {
  return (
    <View style={[layout.listRow, layout.row, layout.stack]}>
      <Text variant="control" style={layout.fill}>
        {handle}
      </Text>
      {children}
    </View>
  );
}

function Followers() {
  const { t } = useTranslation();
  return (
    <PagedList
      list={usePagedRoute(remotePeopleRoutes.followers, { queryKey: ['remote-people', 'followers'] })}
      skeleton="person"
      keyOf={({ url }) => url}
      renderItem={(person) => (
        <PersonRow handle={person.handle}>
          <Button
            compact
            kind="outline"
            label={t('common.safety.block')}
            aria-label={t('common.safety.blockNamed', { name: person.handle })}
            onPress={() => askToBlockPerson(person)}
          />
        </PersonRow>
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('federation.people.noFollowers')}
          message={t('federation.people.noFollowersHint')}
        />
      }
    />
  );
}

function BlockedRow({ id, handle }: BlockedPerson) {
  const { t } = useTranslation();
  const unblock = useMutation({
    mutationFn: () => call(remotePeopleRoutes.unblock, { params: { id } }),
    onSuccess: refreshAfterBlockChange,
    onError: toast.error,
  });
  return (
    <PersonRow handle={handle}>
      <Button
        compact
        kind="outline"
        label={t('federation.people.unblock')}
        aria-label={t('federation.people.unblockNamed', { handle })}
        busy={unblock.isPending}
        onPress={() => unblock.mutate()}
      />
    </PersonRow>
  );
}

function Blocked() {
  const { t } = useTranslation();
  return (
    <PagedList
      list={usePagedRoute(remotePeopleRoutes.listBlocked, { queryKey: ['remote-people', 'blocked'] })}
      skeleton="person"
      keyOf={({ id }) => id}
      renderItem={(person) => <BlockedRow key={person.id} {...person} />}
      empty={
        <EmptyState
          icon="block"
          title={t('federation.people.noneBlocked')}
          message={t('federation.people.noneBlockedHint')}
        />
      }
    />
  );
}

export function PeopleScreen() {
  const { t } = useTranslation();
  const [page, setPage] = useState<(typeof PAGES)[number]>('followers');
  return (
    <Screen header={<Header title={t('federation.people.title')} />}>
      <PageTabs
        pages={PAGES.map((value) => ({ value, label: t(`federation.people.${value}`) }))}
        value={page}
        onChange={setPage}
      />
      {page === 'followers' ? <Followers /> : <Blocked />}
    </Screen>
  );
}
