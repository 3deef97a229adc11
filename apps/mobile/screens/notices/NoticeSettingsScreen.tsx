import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { channelsOf, NOTICE_RULES, type NoticeTopic } from '@investor-network/contract/notice-settings';
import { space } from '@investor-network/design-tokens';
import { Chip } from '@/components/Chip';
import { ConfirmEmailBanner } from '@/components/ConfirmEmailBanner';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { SettingsRow, SettingsSection } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { NotificationsRow } from '@/screens/calls/notification-settings';
import { BriefDelivery } from './BriefDelivery';
import { useNoticeSettings } from './use-notice-settings';

const GROUPS = ['news', 'founding', 'talk', 'account'] as const;
type Topic = Exclude<NoticeTopic, 'brief'>;

const GROUP_OF: Record<Topic, (typeof GROUPS)[number]> = {
  alert: 'news',
  fit: 'news',
  shortlist: 'news',
  interest: 'founding',
  deck: 'founding',
  listing: 'founding',
  reply: 'founding',
  comment: 'talk',
  message: 'talk',
  call: 'talk',
  purchase: 'account',
  moderation: 'account',
};
const TOPICS = Object.keys(GROUP_OF) as Topic[];

type Settings = ReturnType<typeof useNoticeSettings>;

function TopicRow({ topic, settings: { isOn, change } }: { topic: Topic; settings: Settings }) {
  const { t } = useTranslation();
  const name = t(`notices.settings.topics.${topic}`);
  return (
    <View role="group" aria-label={name} style={styles.topic}>
      <Text>{name}</Text>
      <Text variant="note" tone="faint">
        {t(`notices.settings.hints.${topic}`)}
      </Text>
      <View style={[layout.wrap, styles.channels]}>
        {channelsOf(topic).map((channel) => {
          const label = t(`notices.settings.channels.${channel}`);
          return NOTICE_RULES[topic][channel] === 'always' ? (
            <Text key={channel} variant="label" tone="supporting" style={styles.always}>
              {t('notices.settings.always')}
            </Text>
          ) : (
            <Chip
              key={channel}
              label={label}
              aria-label={t('notices.settings.choice', { topic: name, channel: label })}
              selected={isOn(topic, channel)}
              onPress={() => change({ [topic]: { [channel]: !isOn(topic, channel) } })}
            />
          );
        })}
      </View>
    </View>
  );
}

export function NoticeSettingsScreen() {
  const { t } = useTranslation();
  const settings = useNoticeSettings();
  return (
    <Screen header={<Header title={t('notices.settings.title')} />}>
      <QueryView query={settings.query}>
        {() => (
          <ScrollBody>
            <ConfirmEmailBanner inset />
            <BriefDelivery />
            {GROUPS.map((group) => (
              <SettingsSection key={group} title={t(`notices.settings.groups.${group}`)}>
                {TOPICS.filter((topic) => GROUP_OF[topic] === group).map((topic) => (
                  <TopicRow key={topic} topic={topic} settings={settings} />
                ))}
              </SettingsSection>
            ))}
            <Text variant="note" tone="faint">
              {t('notices.settings.alwaysMailed')}
            </Text>
            <SettingsSection title={t('notices.settings.groups.device')}>
              {Platform.OS === 'web' ? (
                <Text variant="note" tone="faint">
                  {t('notices.settings.noPushHere')}
                </Text>
              ) : (
                <NotificationsRow />
              )}
            </SettingsSection>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

export function NoticeSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="tune"
      label={t('notices.settings.title')}
      onPress={() => navigation.navigate('NoticeSettings')}
    />
  );
}

const styles = StyleSheet.create({
  topic: { paddingVertical: space.sm },
  channels: { alignItems: 'center', marginTop: space.xs },
  always: { marginRight: space.xs },
});
