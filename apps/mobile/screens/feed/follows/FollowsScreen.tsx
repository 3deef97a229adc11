import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FOLLOW_LIMITS, type Follow } from '@investor-network/contract/feed-follows';
import { searchFor } from '@investor-network/contract/search';
import { colors, sizes, space } from '@investor-network/design-tokens';
import { IconButton } from '@/components/Button';
import { SearchField } from '@/components/form/Field';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { SettingsRow } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/Screen';
import { EmptyState, QueryView } from '@/components/states';
import { SectionLabel, Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { CompanySearch } from './CompanySearch';
import { openFollow } from './FollowForm';
import { changeFollow, useFollows } from './queries';

function FollowRow({ follow }: { follow: Follow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, aliases, alert } = follow;
  const alerting = useMutation({
    mutationFn: () => changeFollow(id, { alert: !alert }),
    onError: toast.error,
  });
  return (
    <View style={styles.row}>
      <Touchable role="link" onPress={() => navigation.navigate('Company', { name })} style={styles.name}>
        <Text variant="control">{name}</Text>
        {aliases.length > 0 && (
          <Text variant="note" tone="faint" numberOfLines={2}>
            {aliases.join(' · ')}
          </Text>
        )}
      </Touchable>
      <IconButton
        role="switch"
        aria-checked={alert}
        icon={alert ? 'notifications-active' : 'notifications-off'}
        size="medium"
        tone={alert ? 'gold' : 'faint'}
        label={t('feed.follows.alertNamed', { name })}
        disabled={alerting.isPending}
        onPress={() => alerting.mutate()}
      />
      <IconButton
        icon="edit"
        size="medium"
        tone="faint"
        label={t('feed.views.editNamed', { name })}
        onPress={() => openFollow(follow)}
      />
    </View>
  );
}

function Follows({ follows }: { follows: Follow[] }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const isSearching = typed.trim() !== '';
  const isFound = searchFor(typed, { isForNames: true });
  const shown = follows.filter(({ name, aliases }) => [name, ...aliases].some(isFound));
  return (
    <>
      <View style={layout.gutter}>
        <SearchField
          label={t('feed.follows.find')}
          value={typed}
          onChangeText={setTyped}
          autoFocus={follows.length === 0}
        />
      </View>
      <ScrollBody>
        {shown.length > 0 && (
          <View style={layout.tight}>
            <SectionLabel>
              {t('feed.follows.count', { count: follows.length, most: FOLLOW_LIMITS.perMember })}
            </SectionLabel>
            <View>
              {shown.map((follow) => (
                <FollowRow key={follow.id} follow={follow} />
              ))}
            </View>
          </View>
        )}
        {isSearching && <CompanySearch typed={typed} />}
        {!isSearching && follows.length === 0 && (
          <EmptyState icon="domain-add" title={t('feed.follows.none')} message={t('feed.follows.noneHint')} />
        )}
      </ScrollBody>
    </>
  );
}

export function FollowsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('feed.follows.title')} />}>
      <QueryView query={useFollows()}>{(follows) => <Follows follows={follows} />}</QueryView>
    </Screen>
  );
}

export function FollowsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="domain"
      label={t('feed.follows.title')}
      onPress={() => navigation.navigate('Follows')}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -space.gutter,
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  name: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingVertical: space.sm,
    justifyContent: 'center',
  },
});
