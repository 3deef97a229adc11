import { t } from 'i18next';
import type { FeedNews } from '@investor-network/contract/feed';
import { IconButton } from '@/components/Button';
import { openMenu } from '@/components/prompts';
import { openPath } from '@/navigation/open';
import { Byline, FeedRow, RowText } from '@/screens/feed/FeedRow';
import { muteMenuItem } from '@/screens/feed/mutes';
import { SaveButton } from '@/screens/feed/ReactionButtons';
import { toggleSaved } from '@/screens/feed/reactions';
import { TagLine } from '@/screens/feed/TagLine';
import { shortAge } from '@/services/dates';
import { openExternalLink } from '@/services/links';
import { discuss, shareMenuItem } from './actions';

const openStoryMenu = (story: FeedNews) =>
  openMenu({
    title: story.source.name,
    items: [
      {
        label: t(story.saved ? 'feed.row.unsave' : 'common.save'),
        icon: story.saved ? 'bookmark' : 'bookmark-border',
        onPress: () => toggleSaved(story),
      },
      { label: t('news.read'), icon: 'open-in-new', onPress: () => openExternalLink(story.url) },
      { label: t('news.discuss'), icon: 'chat-bubble-outline', onPress: () => discuss(story) },
      shareMenuItem(story),
      muteMenuItem(story.source),
    ],
  });

export function NewsRow({ story }: { story: FeedNews }) {
  const { id, source, publishedAt, alsoInCount: count, isSample } = story;
  return (
    <FeedRow
      head={
        <Byline
          name={source.name}
          details={[shortAge(publishedAt), count > 0 && t('news.alsoIn', { count })]}
          isSample={isSample}
        />
      }
      headAction={
        <IconButton
          icon="more-horiz"
          size="medium"
          tone="faint"
          label={t('common.more')}
          onPress={() => openStoryMenu(story)}
        />
      }
      onOpen={() => openPath(`/news/${id}`)}
      foot={<TagLine tags={story} />}
      footActions={story.saved && <SaveButton item={story} />}
    >
      <RowText title={story.headline} summary={story.summary} />
    </FeedRow>
  );
}
