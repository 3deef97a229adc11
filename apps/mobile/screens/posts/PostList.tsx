import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '@investor-network/contract/members';
import { postRoutes } from '@investor-network/contract/posts';
import { colors, space } from '@investor-network/design-tokens';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { SettingsRow } from '@/components/rows';
import { SkeletonRows } from '@/components/states';
import { SectionLabel, Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { openPath } from '@/navigation/open';
import { PostRow } from './PostRow';
import { POST_LISTS_KEY } from './queries';

interface PostListProps {
  title: string;
  none: string;
  of: { authorId: string } | { projectId: string };
  action?: ReactNode;
}

/** A section of a screen that scrolls, so it grows only when asked to. */
function PostList({ title, none, of, action }: PostListProps) {
  const { t } = useTranslation();
  const { items, error, hasMore, hasFailedMore, loadMore, refresh } = usePagedRoute(postRoutes.list, {
    queryKey: POST_LISTS_KEY,
    query: { ...of, limit: 5 },
  });
  return (
    <View style={styles.section}>
      <View style={[layout.wrap, styles.heading]}>
        <SectionLabel>{title}</SectionLabel>
        {action}
      </View>
      {items?.length === 0 && <Text tone="faint">{none}</Text>}
      <View style={styles.rows}>
        {items?.map((post) => (
          // On the project's own page, a row need not name the project.
          <PostRow key={post.id} post={'projectId' in of ? { ...post, project: null } : post} />
        ))}
        {!items && !error && <SkeletonRows count={1} />}
      </View>
      <ErrorBanner error={error} onRetry={hasFailedMore ? loadMore : refresh} />
      {hasMore && !error && <Button compact kind="quiet" label={t('posts.lists.more')} onPress={loadMore} />}
    </View>
  );
}

export function ProjectUpdates({ projectId, canPost }: { projectId: string; canPost?: boolean }) {
  const { t } = useTranslation();
  const compose = () => openPath(`/posts/new?projectId=${projectId}`);
  return (
    <PostList
      title={t('posts.lists.updates')}
      none={t('posts.lists.noUpdates')}
      of={{ projectId }}
      action={
        canPost && (
          <Button compact kind="outline" icon="edit" label={t('posts.lists.postUpdate')} onPress={compose} />
        )
      }
    />
  );
}

export function MemberPosts({ member }: { member: Profile }) {
  const { t } = useTranslation();
  return (
    <PostList title={t('posts.lists.posts')} none={t('posts.lists.noPosts')} of={{ authorId: member.id }} />
  );
}

export function MyPostsRow() {
  const { t } = useTranslation();
  const { id } = useMe();
  return (
    <SettingsRow icon="notes" label={t('posts.lists.mine')} onPress={() => openPath(`/members/${id}`)} />
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs, paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.rule },
  heading: { justifyContent: 'space-between' },
  rows: { marginHorizontal: -space.gutter },
});
