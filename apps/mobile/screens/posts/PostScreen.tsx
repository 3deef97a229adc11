import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Comment, Post } from '@investor-network/contract/posts';
import { Button, IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { PagedList, type PagedListHandle } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, SkeletonRows } from '@/components/states';
import { useMe } from '@/context/me';
import type { ScreenProps } from '@/navigation/routes';
import { SaveButton } from '@/screens/feed/ReactionButtons';
import { isGone } from '@/services/api-error';
import { CommentBox, type CommentBoxHandle } from './CommentBox';
import { CommentRow } from './CommentRow';
import { openPostMenu } from './menus';
import { PostArticle } from './PostArticle';
import { usePost } from './queries';
import { useComments } from './use-comments';

function Discussion({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { list, loadEarlier } = useComments(post.id);
  const rows = useRef<PagedListHandle>(null);
  const box = useRef<CommentBoxHandle>(null);
  return (
    <>
      <PagedList<Comment>
        ref={rows}
        list={list}
        skeleton="person"
        keyOf={(comment) => comment.id}
        renderItem={(comment) => (
          <CommentRow comment={comment} post={post} onAnswer={(handle) => box.current?.answer(handle)} />
        )}
        header={
          <>
            <PostArticle post={post} />
            {loadEarlier && (
              <Button
                compact
                kind="quiet"
                icon="expand-less"
                label={t('posts.comments.earlier')}
                onPress={loadEarlier}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="chat-bubble-outline"
            title={t('posts.comments.none')}
            message={t('posts.comments.noneMessage')}
          />
        }
      />
      <CommentBox ref={box} post={post} onSent={() => rows.current?.scrollToEnd()} />
    </>
  );
}

export function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
  const { t } = useTranslation();
  const me = useMe();
  const { data, error, refetch } = usePost(route.params.id);
  const post = isGone(error) ? undefined : data;
  const actions = post && (
    <>
      <SaveButton item={post} size="large" />
      <IconButton
        icon="more-horiz"
        label={t('common.more')}
        onPress={() => openPostMenu(post, me.id, () => navigation.goBack())}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('posts.title')} actions={actions} />}>
      {post ? (
        <Discussion key={post.id} post={post} />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows count={2} />
      )}
    </Screen>
  );
}
