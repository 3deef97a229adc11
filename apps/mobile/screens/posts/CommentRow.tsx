import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Comment, Post } from '@investor-network/contract/posts';
import { sizes, space } from '@investor-network/design-tokens';
import { IconButton } from '@/components/Button';
import { layout } from '@/components/layout';
import { LinkedText, RichText } from '@/components/RichText';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { labelOf } from '@/i18n/vocabulary';
import { Byline } from '@/screens/feed/FeedRow';
import { shortAge } from '@/services/dates';
import { Author, authorName } from './Author';
import { openCommentMenu } from './menus';

interface CommentRowProps {
  comment: Comment;
  post: Post;
  onAnswer: (handle: string) => void;
}

export function CommentRow({ comment, post, onAnswer }: CommentRowProps) {
  const { t } = useTranslation();
  const me = useMe();
  const { author, remoteActor } = comment;
  const name = authorName(comment);
  const details = [
    author && (author.id === post.author?.id ? t('posts.comments.author') : labelOf('role', author.role)),
    remoteActor && t('posts.comments.remote'),
    comment.federate && t('posts.public'),
    shortAge(comment.createdAt),
  ];
  return (
    <View role="article" aria-label={t('posts.comments.by', { name })} style={styles.comment}>
      <View style={layout.row}>
        <Author of={comment}>
          {remoteActor ? (
            // Never cut short: only its end says which server vouches for the name.
            <View style={layout.shrink}>
              <Text variant="name">{name}</Text>
              <Text variant="caption" tone="faint">
                {details.filter(Boolean).join(' · ')}
              </Text>
            </View>
          ) : (
            <Byline name={name} details={details} isSample={author?.isSample} />
          )}
        </Author>
        <IconButton
          icon="more-horiz"
          size="medium"
          tone="faint"
          label={t('posts.comments.options', { name })}
          onPress={() => openCommentMenu(comment, post, me.id, onAnswer)}
          style={styles.menu}
        />
      </View>
      <View style={styles.text}>
        {remoteActor ? (
          <LinkedText text={comment.body} variant="excerpt" />
        ) : (
          <RichText markdown={comment.body} variant="excerpt" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.sm },
  menu: { marginRight: -space.md },
  text: { marginLeft: sizes.avatar.small + space.sm, marginTop: -space.xs },
});
