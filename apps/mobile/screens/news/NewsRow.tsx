import { t } from 'i18next';
import type { FeedNews } from '@investor-network/contract/feed';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { openPath } from '@/navigation/open';
import { eventLabel } from '@/screens/feed/events';
import { Byline, FeedRow, RowText } from '@/screens/feed/FeedRow';
import { SaveButton } from '@/screens/feed/ReactionButtons';
import { TagLine } from '@/screens/feed/TagLine';
import { shortAge } from '@/services/dates';
import { openStoryMenu } from './actions';

export function NewsRow({ story }: { story: FeedNews }) {
  const { id, source, publishedAt, alsoInCount: count, isSample, event, followed } = story;
  const facts = [followed?.join(', '), event && eventLabel(event)].filter(Boolean).join(' · ');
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
      footActions={<SaveButton item={story} />}
    >
      <RowText title={story.headline} summary={story.summary} />
      {facts !== '' && (
        <Text variant="name" tone="gold">
          {facts}
        </Text>
      )}
    </FeedRow>
  );
}
