import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '@investor-network/contract/posts';
import { colors, space } from '@investor-network/design-tokens';
import { Marker, SampleMarker } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { layout } from '@/components/layout';
import { LinkedText, RichText } from '@/components/RichText';
import { SectionLabel, Text } from '@/components/Text';
import { labelOf } from '@/i18n/vocabulary';
import { LikeButton } from '@/screens/feed/ReactionButtons';
import { TagLine } from '@/screens/feed/TagLine';
import { useIsOnline } from '@/services/connection';
import { formatDayAndTime } from '@/services/dates';
import { Author, authorName } from './Author';
import { sharePost } from './menus';
import { PostImages } from './PostImages';
import { PostSubject } from './Subject';

function PostStart({ text }: { text: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <LinkedText text={text} variant="reading" />
      <Text variant="note" tone="faint">
        {t(isOnline ? 'posts.onlyStart' : 'posts.onlyStartOffline')}
      </Text>
    </>
  );
}

/** The whole post, above its comments. */
export function PostArticle({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { author, commentCount: count } = post;
  const details = [author && labelOf('role', author.role), formatDayAndTime(post.publishedAt)];
  return (
    <>
      <View role="article" style={styles.article}>
        <View style={layout.row}>
          <Author of={post} size="medium">
            <View style={styles.names}>
              <View style={layout.row}>
                <Text variant="control" numberOfLines={1} style={layout.shrink}>
                  {authorName(post)}
                </Text>
                {author?.isSample && <SampleMarker />}
              </View>
              <Text variant="caption" tone="faint">
                {details.filter(Boolean).join(' · ')}
              </Text>
            </View>
          </Author>
          {post.federate && <Marker label={t('posts.public')} />}
        </View>
        {post.isExcerpt ? <PostStart text={post.body} /> : <RichText markdown={post.body} />}
        <PostImages images={post.images} />
        <PostSubject quotedNews={post.quotedNews} project={post.project} />
        <View style={styles.foot}>
          <View style={[layout.row, layout.fill]}>
            <TagLine tags={post} />
          </View>
          <LikeButton item={post} />
          <IconButton
            icon="ios-share"
            size="medium"
            tone="faint"
            label={t('common.share')}
            onPress={() => sharePost(post)}
          />
        </View>
      </View>
      {count > 0 && (
        <View style={styles.heading}>
          <SectionLabel>{t('posts.comments.count', { count })}</SectionLabel>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  article: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    gap: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  names: { flex: 1, marginLeft: space.xs },
  foot: { flexDirection: 'row', alignItems: 'center', marginTop: -space.sm, marginRight: -space.md },
  heading: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.xs },
});
