import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FeedPost } from '@investor-network/contract/feed';
import { space } from '@investor-network/design-tokens';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { labelOf } from '@/i18n/vocabulary';
import { openPath } from '@/navigation/open';
import { Byline, FeedRow } from '@/screens/feed/FeedRow';
import { LikeButton, SaveButton } from '@/screens/feed/ReactionButtons';
import { TagLine } from '@/screens/feed/TagLine';
import { shortAge } from '@/services/dates';
import { Author, authorName } from './Author';
import { openPostMenu } from './menus';
import { PostImages } from './PostImages';
import { postPath, usePrefetchWholePost } from './queries';
import { PostSubject } from './Subject';

export function PostRow({ post }: { post: FeedPost }) {
  const { t } = useTranslation();
  const me = useMe();
  const { author, body, plainBody = body, images, quotedNews, project, commentCount } = post;
  usePrefetchWholePost(post);
  const open = () => openPath(postPath(post.id));
  return (
    <FeedRow
      head={
        <Author of={post}>
          <Byline
            name={authorName(post)}
            isSample={author?.isSample}
            details={[author && labelOf('role', author.role), shortAge(post.publishedAt)]}
          />
        </Author>
      }
      headAction={
        <IconButton
          icon="more-horiz"
          size="medium"
          tone="faint"
          label={t('common.more')}
          onPress={() => openPostMenu(post, me.id)}
        />
      }
      onOpen={open}
      attachments={
        (images.length > 0 || quotedNews || project) && (
          <View style={styles.attachments}>
            <PostImages images={images} isInList />
            <PostSubject quotedNews={quotedNews} project={project} />
          </View>
        )
      }
      foot={<TagLine tags={post} />}
      footActions={
        <>
          <LikeButton item={post} />
          <IconButton
            icon="chat-bubble-outline"
            size="medium"
            tone="faint"
            count={commentCount}
            label={t('posts.comments.count', { count: commentCount })}
            onPress={open}
          />
          <SaveButton item={post} />
        </>
      }
    >
      <Text variant="excerpt" numberOfLines={4} style={styles.text}>
        {plainBody}
      </Text>
    </FeedRow>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: 6 },
  attachments: { gap: space.sm, marginTop: 10, marginBottom: space.xs },
});
