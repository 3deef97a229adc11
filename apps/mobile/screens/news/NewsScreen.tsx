import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { isolated } from '@investor-network/contract/isolated';
import { space } from '@investor-network/design-tokens';
import { ActionPair } from '@/components/ActionPair';
import { SampleMarker } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { openMenu } from '@/components/prompts';
import { Footer, Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useMe } from '@/context/me';
import type { ScreenProps } from '@/navigation/routes';
import { muteMenuItem, unmute } from '@/screens/feed/mutes';
import { SaveButton } from '@/screens/feed/ReactionButtons';
import { correctionMenuItems } from '@/screens/news-sources/corrections/menu';
import { longAge } from '@/services/dates';
import { openExternalLink } from '@/services/links';
import { discuss, shareMenuItem } from './actions';
import { EventFigures } from './EventFigures';
import { EarlierStories, LiveProjects, OtherReports } from './Related';
import { StoryImage } from './StoryImage';
import { StoryTags } from './StoryTags';
import { useStory, type Story } from './use-story';

function StoryActions({ story }: { story: Story }) {
  const { isModerator } = useMe();
  const items = [
    shareMenuItem(story),
    !story.isSourceMuted && muteMenuItem(story.source),
    ...(isModerator ? correctionMenuItems(story) : []),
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

function StoryBody({ story }: { story: Story }) {
  const {
    source,
    companies: [company],
  } = story;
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
        <View style={styles.opening}>
          <View style={layout.row}>
            <Text variant="caption" tone="faint" style={layout.shrink}>
              {`${isolated(source.name)} · ${longAge(story.publishedAt)}`}
            </Text>
            {story.isSample && <SampleMarker />}
          </View>
          <Text variant="title" heading={2} selectable>
            {story.headline}
          </Text>
          {story.summary !== '' && (
            <Text variant="reading" selectable>
              {story.summary}
            </Text>
          )}
        </View>
        {story.event && <EventFigures event={story.event} />}
        <StoryTags story={story} />
        {story.imageUrl && <StoryImage url={story.imageUrl} />}
        <OtherReports story={story} />
        <LiveProjects story={story} />
        {company && <EarlierStories story={story} company={company} />}
        {story.isSample && (
          <Text variant="note" tone="faint">
            {t('news.sample')}
          </Text>
        )}
      </ScrollBody>
      <Footer>
        <ActionPair
          main={{ label: t('news.read'), onPress: () => openExternalLink(story.url) }}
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
      <QueryView query={query}>{(story) => <StoryBody story={story} />}</QueryView>
    </Screen>
  );
}

export function NewsScreen({ route: { params } }: ScreenProps<'News'>) {
  return <NewsDetailScreen key={params.id} id={params.id} />;
}

const styles = StyleSheet.create({
  opening: { gap: space.sm, marginTop: -space.sm },
});
