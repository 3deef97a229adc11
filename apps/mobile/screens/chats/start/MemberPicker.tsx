import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { memberRoutes, type MemberSummary } from '@investor-network/contract/members';
import { space } from '@investor-network/design-tokens';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { SearchBar } from '@/components/SearchBar';
import { EmptyState } from '@/components/states';
import { SectionLabel, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePagedRoute, type Paged } from '@/hooks/use-paged-query';
import { labelOf } from '@/i18n/vocabulary';
import { peerOf } from '../names';
import { useChatList } from '../queries';

function useRecentPeers(): Paged<MemberSummary> {
  const chats = useChatList();
  const peers = chats.items?.flatMap((chat) => (chat.canSend && peerOf(chat)) || []);
  return { ...chats, hasMore: false, loadMore() {}, items: peers?.filter(({ isSample }) => !isSample) };
}

interface ChoiceProps {
  member: MemberSummary;
  /** Undefined where one press chooses. */
  isChosen?: boolean;
  onPress: () => void;
}

function Choice({ member, isChosen, onPress }: ChoiceProps) {
  return (
    <Touchable
      role={isChosen === undefined ? 'button' : 'checkbox'}
      aria-checked={isChosen}
      feedback="highlight"
      onPress={onPress}
      style={[layout.row, layout.stack, layout.gutter, styles.choice]}
    >
      <Avatar member={member} size="medium" />
      <View style={layout.fill}>
        <Text variant="control" numberOfLines={1}>
          {member.displayName}
        </Text>
        <Text variant="note" tone="faint">
          {labelOf('role', member.role)}
        </Text>
      </View>
      {isChosen !== undefined && (
        <Icon
          name={isChosen ? 'check-circle' : 'radio-button-unchecked'}
          tone={isChosen ? 'main' : 'faint'}
        />
      )}
    </Touchable>
  );
}

interface MemberPickerProps {
  /** Makes it a multiple choice. */
  chosenIds?: string[];
  onPick: (member: MemberSummary) => void;
  /** Above the recent members, until there is a search. */
  children?: ReactNode;
}

/** Those whom the member has written to lately, or the results of a search by name. */
export function MemberPicker({ chosenIds, onPick, children }: MemberPickerProps) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const recent = useRecentPeers();
  const found = usePagedRoute(memberRoutes.search, {
    queryKey: ['member-search'],
    query: { q },
    enabled: q !== '',
  });
  const state = q ? 'nobody' : 'prompt';
  return (
    <>
      <SearchBar label={t('chats.start.search')} search={q} onSearch={setQ} />
      <PagedList
        key={q}
        list={q ? found : recent}
        skeleton="person"
        extraData={chosenIds}
        keyOf={({ id }) => id}
        renderItem={(member) => (
          <Choice member={member} isChosen={chosenIds?.includes(member.id)} onPress={() => onPick(member)} />
        )}
        header={
          <View style={[layout.gutter, layout.stack, styles.opening]}>
            {!q && children}
            {!q && Boolean(recent.items?.length) && <SectionLabel>{t('chats.start.recent')}</SectionLabel>}
          </View>
        }
        empty={
          <EmptyState
            icon="person-search"
            title={t(`chats.start.${state}`)}
            message={t(`chats.start.${state}Hint`)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  choice: { paddingVertical: space.md },
  opening: { paddingTop: space.md },
});
