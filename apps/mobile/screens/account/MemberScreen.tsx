import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { memberRoutes, type Profile } from '@investor-network/contract/members';
import { colors, space } from '@investor-network/design-tokens';
import { IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { openMenu } from '@/components/prompts';
import { safetyMenuItems } from '@/components/safety';
import { Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { SectionLabel, Text } from '@/components/Text';
import { Slot } from '@/context/features';
import { useMe } from '@/context/me';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/api';
import { formatDay } from '@/services/dates';
import { share } from '@/services/links';
import { Identity } from './Identity';
import { wordsOf } from './profile-values';

const INTERESTS = ['industries', 'sectors', 'regions', 'countries', 'goals'] as const;

function Interests({ member }: { member: Profile }) {
  const { t } = useTranslation();
  const words = wordsOf(member);
  return INTERESTS.filter((name) => words[name].length > 0).map((name) => (
    <View key={name} style={styles.interests}>
      <SectionLabel>{t(`account.fields.${name}`)}</SectionLabel>
      <Text variant="reading">{words[name].join(' · ')}</Text>
    </View>
  ));
}

export function MemberScreen({
  route: {
    params: { id },
  },
  navigation,
}: ScreenProps<'Member'>) {
  const { t } = useTranslation();
  const isMe = useMe().id === id;
  const query = useQuery({
    queryKey: ['members', id],
    queryFn: ({ signal }) => call(memberRoutes.profile, { params: { id }, signal }),
  });
  const showMenu = (member: Profile) =>
    openMenu({
      title: member.displayName,
      items: [
        {
          label: t('common.share'),
          icon: 'ios-share',
          onPress: () => share(`/members/${id}`, member.displayName),
        },
        ...(isMe
          ? []
          : safetyMenuItems({ targetType: 'member', targetId: id }, member, () => navigation.goBack())),
      ],
    });
  const menu = query.isSuccess && (
    <IconButton icon="more-horiz" label={t('common.more')} onPress={() => showMenu(query.data)} />
  );

  return (
    <Screen header={<Header title={t('account.profile.member')} actions={menu} />}>
      <QueryView query={query}>
        {(member) => (
          <ScrollBody>
            <Identity member={member}>
              <Text variant="caption" tone="faint">
                {t('account.profile.memberSince', { day: formatDay(member.createdAt) })}
              </Text>
            </Identity>
            {!isMe && <Slot name="memberActions" props={{ member }} />}
            <Slot name="memberHighlights" props={{ member }} />
            <Interests member={member} />
            <Slot name="memberSections" props={{ member }} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  interests: { gap: space.xs, paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.rule },
});
