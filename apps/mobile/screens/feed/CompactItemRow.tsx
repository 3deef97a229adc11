import { t } from 'i18next';
import { memo, type ComponentProps } from 'react';
import type {
  EndedProject,
  FeedItem,
  FeedNews,
  FeedPost,
  FeedProject,
} from '@investor-network/contract/feed';
import { useMe } from '@/context/me';
import { labelOf } from '@/i18n/vocabulary';
import { openPath } from '@/navigation/open';
import { openStoryMenu } from '@/screens/news/actions';
import { authorName } from '@/screens/posts/Author';
import { openPostMenu } from '@/screens/posts/menus';
import { usePrefetchWholePost } from '@/screens/posts/queries';
import { timeLeft } from '@/screens/projects/ProjectRow';
import { shortAge } from '@/services/dates';
import { CompactRow } from './CompactRow';
import { amountOf, eventLabel } from './events';
import { SaveButton } from './ReactionButtons';

type Wording = Pick<ComponentProps<typeof CompactRow>, 'title' | 'lead' | 'details'>;

const sampleWord = (isSample: boolean | undefined) => isSample && t('common.sample');

const storyWording = (story: FeedNews): Wording => ({
  title: story.headline,
  lead: [story.event && eventLabel(story.event)],
  details: [
    story.source.name,
    story.alsoInCount > 0 && t('news.sources', { count: story.alsoInCount + 1 }),
    shortAge(story.publishedAt),
    sampleWord(story.isSample),
  ],
});

const postWording = (post: FeedPost): Wording => ({
  title: (post.plainBody ?? post.body).replace(/\s+/g, ' '),
  details: [
    authorName(post),
    post.author && labelOf('role', post.author.role),
    post.commentCount > 0 && t('feed.row.comments', { count: post.commentCount }),
    shortAge(post.publishedAt),
    sampleWord(post.author?.isSample),
  ],
});

function projectWording(project: FeedProject | EndedProject): Wording {
  const { title } = project;
  if (project.ended) return { title, details: [t('feed.project.kind'), t('feed.project.ended')] };
  const amount = amountOf({ amount: project.amountSought, currency: project.currency });
  return {
    title,
    lead: [amount ? t('feed.project.raising', { amount }) : t('feed.project.kind')],
    details: [
      amount && t('feed.project.kind'),
      labelOf('stage', project.stage),
      timeLeft(project.expiresAt),
      sampleWord(project.owner.isSample),
    ],
  };
}

const PATHS = { news: '/news', post: '/posts', project: '/projects' };

function wordingOf(item: FeedItem) {
  if (item.kind === 'news') return storyWording(item);
  return item.kind === 'post' ? postWording(item) : projectWording(item);
}

/** Any item of the feed as a compact row. A long press opens its menu. */
export const CompactItemRow = memo(function CompactItemRow({ item }: { item: FeedItem }) {
  const me = useMe();
  usePrefetchWholePost(item);
  const { title, lead = [], details } = wordingOf(item);
  function openMenu() {
    if (item.kind === 'news') openStoryMenu(item);
    if (item.kind === 'post') openPostMenu(item, me.id);
  }
  return (
    <CompactRow
      title={title}
      lead={[item.followed?.join(', '), ...lead]}
      details={details}
      onOpen={() => openPath(`${PATHS[item.kind]}/${item.id}`)}
      onLongPress={item.kind === 'project' ? undefined : openMenu}
      action={<SaveButton item={item} />}
    />
  );
});
