import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { NewsDetail } from '@investor-network/contract/news';
import { space } from '@investor-network/design-tokens';
import { ActionPair } from '@/components/ActionPair';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { openMenu } from '@/components/prompts';
import { SettingsRow, SettingsSection } from '@/components/rows';
import { Footer, Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useMe } from '@/context/me';
import type { ScreenProps } from '@/navigation/routes';
import { Byline } from '@/screens/feed/FeedRow';
import { muteMenuItem, unmute } from '@/screens/feed/mutes';
import { SaveButton } from '@/screens/feed/ReactionButtons';
import { TagLine } from '@/screens/feed/TagLine';
import { openCorrectTags } from '@/screens/news-sources/CorrectTagsSheet';
import { formatDayAndTime } from '@/services/dates';
import { openExternalLink } from '@/services/links';
import { discuss, shareMenuItem } from './actions';
import { StoryImage } from './StoryImage';
import { TagReasons } from './TagReasons';
import { showCorrectedTags, useStory } from './use-story';

function StoryActions({ story }: { story: NewsDetail }) {
  const { isModerator } = useMe();
  const items = [
    shareMenuItem(story),
    !story.isSourceMuted && muteMenuItem(story.source),
    isModerator && {
      label: t('newsSources.tags.correct'),
      icon: 'edit' as const,
      onPress: () => openCorrectTags(story, showCorrectedTags),
    },
  ];
  return (
    <>
      <SaveButton size="large" item={{ id: story.id, saved: story.isSaved }} />
      <IconButton
        icon="more-horiz"
        label={t('common.more')}
        onPress={() => openMenu({ title: story.source.name, items })}
      />
    </>
  );
}

function Story({ story }: { story: NewsDetail }) {
  const { source, otherSources } = story;
  return (
    <>
      <ScrollBody>
        {story.isSourceMuted && (
          <Banner
            inset
            icon="volume-off"
            message={t('news.sourceMuted', { name: source.name })}
            action={{ label: t('feed.mutes.unmute'), onPress: () => unmute(source).catch(toast.error) }}
          />
        )}
        {story.imageUrl && <StoryImage url={story.imageUrl} />}
        <View style={styles.opening}>
          <TagLine tags={story} />
          <Text variant="title" heading={2} selectable>
            {story.headline}
          </Text>
        </View>
        <View style={layout.row}>
          <Byline
            name={source.name}
            details={[formatDayAndTime(story.publishedAt)]}
            isSample={story.isSample}
          />
        </View>
        {story.summary !== '' && (
          <Text variant="reading" selectable>
            {story.summary}
          </Text>
        )}
        {story.isSample && (
          <Text variant="note" tone="faint">
            {t('news.sample')}
          </Text>
        )}
        {otherSources.length > 0 && (
          <SettingsSection title={t('news.otherSources')}>
            {otherSources.map((report) => (
              <SettingsRow
                key={report.source.id}
                label={report.source.name}
                hint={report.headline}
                trailing={<Icon name="open-in-new" size="medium" tone="faint" />}
                onPress={() => openExternalLink(report.url)}
              />
            ))}
          </SettingsSection>
        )}
        <TagReasons story={story} />
      </ScrollBody>
      <Footer>
        <ActionPair
          main={{ label: t('news.read'), icon: 'open-in-new', onPress: () => openExternalLink(story.url) }}
          other={{ label: t('news.discuss'), onPress: () => discuss(story) }}
        />
      </Footer>
    </>
  );
}

function NewsDetailScreen({ id }: { id: string }) {
  const query = useStory(id);
  return (
    <Screen
      header={<Header title={t('news.title')} actions={query.data && <StoryActions story={query.data} />} />}
    >
      <QueryView query={query}>{(story) => <Story story={story} />}</QueryView>
    </Screen>
  );
}

export function NewsScreen({ route: { params } }: ScreenProps<'News'>) {
  return <NewsDetailScreen key={params.id} id={params.id} />;
}

const styles = StyleSheet.create({
  opening: { marginTop: -space.md },
});
