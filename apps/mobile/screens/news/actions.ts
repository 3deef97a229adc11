import { t } from 'i18next';
import type { FeedNews } from '@investor-network/contract/feed';
import { openMenu, type MenuItem } from '@/components/prompts';
import { openPath } from '@/navigation/open';
import { muteMenuItem } from '@/screens/feed/mutes';
import { openExternalLink, share } from '@/services/links';

type Story = Pick<FeedNews, 'id' | 'headline' | 'url'>;

export const discuss = ({ id }: Story) => openPath(`/posts/new?newsId=${id}`);

/** Shares the article itself, which opens for people without an account. */
export const shareMenuItem = ({ url, headline }: Story): MenuItem => ({
  label: t('common.share'),
  icon: 'ios-share',
  onPress: () => share(url, headline),
});

/** The menu of a story's row. */
export const openStoryMenu = (story: FeedNews) =>
  openMenu({
    title: story.source.name,
    items: [
      { label: t('news.read'), icon: 'open-in-new', onPress: () => openExternalLink(story.url) },
      { label: t('news.discuss'), icon: 'chat-bubble-outline', onPress: () => discuss(story) },
      shareMenuItem(story),
      !story.isSourceMuted && muteMenuItem(story.source),
    ],
  });
