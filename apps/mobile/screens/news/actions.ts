import { t } from 'i18next';
import type { FeedNews } from '@investor-network/contract/feed';
import type { MenuItem } from '@/components/prompts';
import { openPath } from '@/navigation/open';
import { share } from '@/services/links';

type Story = Pick<FeedNews, 'id' | 'headline' | 'url'>;

export const discuss = ({ id }: Story) => openPath(`/posts/new?newsId=${id}`);

/** Shares the article itself, which opens for people without an account. */
export const shareMenuItem = ({ url, headline }: Story): MenuItem => ({
  label: t('common.share'),
  icon: 'ios-share',
  onPress: () => share(url, headline),
});
