import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPANY_NAME_LENGTH } from '@investor-network/contract/events';
import { followRoutes } from '@investor-network/contract/feed-follows';
import { colors, sizes, space } from '@investor-network/design-tokens';
import { ErrorBanner } from '@/components/Banner';
import { layout } from '@/components/layout';
import { SettingsRow } from '@/components/rows';
import { SectionLabel, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { call } from '@/services/api';
import { FEED_KEY } from '../keys';
import { FollowChip } from './FollowChip';
import { openNewFollow } from './FollowForm';

/** The companies in the news whose names begin with what was typed, and a way to follow any other. */
export function CompanySearch({ typed }: { typed: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const q = typed.trim().slice(0, COMPANY_NAME_LENGTH.max);
  const { data, error, refetch } = useQuery({
    queryKey: [...FEED_KEY, 'companies', q],
    queryFn: ({ signal }) => call(followRoutes.companies, { query: { q }, signal }),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
  return (
    <View style={styles.section}>
      <SectionLabel>{t('feed.follows.companies')}</SectionLabel>
      <ErrorBanner error={error} onRetry={refetch} />
      <View>
        {data?.items.map((company) => (
          <View key={company.key} style={[layout.row, styles.row]}>
            <Touchable
              role="link"
              onPress={() => navigation.navigate('Company', company)}
              style={styles.name}
            >
              <Text variant="item">{company.name}</Text>
            </Touchable>
            <FollowChip isShort company={company} />
          </View>
        ))}
        <SettingsRow
          icon="add"
          label={t('feed.follows.followTyped', { name: typed.trim() })}
          hint={t('feed.follows.anyName')}
          onPress={() => openNewFollow(typed.trim())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.lg, gap: space.xs },
  row: {
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  name: { flex: 1, minWidth: 0, minHeight: sizes.target + space.sm, justifyContent: 'center' },
});
