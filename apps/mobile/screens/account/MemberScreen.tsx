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
import { labelOf } from '@/i18n/vocabulary';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/api';
import { formatDay } from '@/services/dates';
import { share } from '@/services/links';
import { Identity } from './Identity';

function Interests({ title, names }: { title: string; names: string[] }) {
  if (names.length === 0) return null;
  return (
    <View style={styles.interests}>
      <SectionLabel>{title}</SectionLabel>
      <Text variant="reading">{names.join(' · ')}</Text>
    </View>
  );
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
            <Interests
              title={t('account.fields.industries')}
              names={member.industries.map((id) => labelOf('industry', id))}
            />
            <Interests
              title={t('account.fields.regions')}
              names={member.regions.map((id) => labelOf('region', id))}
            />
            <Interests
              title={t('account.fields.goals')}
              names={member.goals.map((id) => labelOf('goal', id))}
            />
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
