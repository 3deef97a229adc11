import { t } from 'i18next';
import type { FeedPost } from '@investor-network/contract/feed';
import { postRoutes, type Comment, type Post } from '@investor-network/contract/posts';
import { confirm, openMenu, type MenuItem } from '@/components/prompts';
import { safetyMenuItems } from '@/components/safety';
import { toast } from '@/components/toast';
import { blockPersonItem } from '@/screens/federation/block-person';
import { federationStatusQuery, futureHandleNote } from '@/screens/federation/queries';
import { call } from '@/services/api';
import { dropRow, dropRowIfGone } from '@/services/cached-rows';
import { share } from '@/services/links';
import { queryClient, refreshQueries } from '@/services/query-client';
import { authorName } from './Author';
import { POST_LISTS_KEY, postKey, postPath, refreshDiscussion } from './queries';

function federateItem({ id, federate }: Post | Comment, postId: string): MenuItem {
  const step = federate ? 'stop' : 'start';
  const label = t(`posts.federate.${step}`);
  async function ask() {
    const handleNote = !federate && futureHandleNote(await queryClient.fetchQuery(federationStatusQuery));
    confirm({
      title: t(`posts.federate.${step}Title`),
      message: [t(`posts.federate.${step}Message`), handleNote].filter(Boolean).join(' '),
      confirmLabel: label,
      async onConfirm() {
        await call(postRoutes.setFederate, { params: { id }, body: { federate: !federate } }).catch(
          dropRowIfGone(id),
        );
        await refreshDiscussion(postId);
      },
    });
  }
  return { label, icon: federate ? 'public-off' : 'public', onPress: () => ask().catch(toast.error) };
}

function deleteItem(id: string, wording: 'posts' | 'posts.comments', onDeleted: () => void): MenuItem {
  return {
    label: t('common.delete'),
    icon: 'delete-outline',
    danger: true,
    onPress: () =>
      confirm({
        title: t(`${wording}.deleteTitle`),
        message: t(`${wording}.deleteMessage`),
        confirmLabel: t('common.delete'),
        danger: true,
        async onConfirm() {
          await call(postRoutes.delete, { params: { id } });
          dropRow(id);
          toast.success(t(`${wording}.deleted`));
          onDeleted();
        },
      }),
  };
}

export const sharePost = (post: FeedPost) =>
  share(postPath(post.id), t('posts.by', { name: authorName(post) }));

/** `onGone` is called once the post is deleted or its author is blocked. */
export function openPostMenu(post: FeedPost | Post, myId: string, onGone?: () => void) {
  const { id, author } = post;
  const forget = () => {
    onGone?.();
    queryClient.removeQueries({ queryKey: postKey(id) });
    void refreshQueries(POST_LISTS_KEY);
  };
  openMenu({
    title: t('posts.by', { name: authorName(post) }),
    items: [
      { label: t('common.share'), icon: 'ios-share', onPress: () => sharePost(post) },
      ...(author?.id === myId
        ? ['federate' in post && federateItem(post, id), deleteItem(id, 'posts', forget)]
        : safetyMenuItems({ targetType: 'post', targetId: id }, author, onGone)),
    ],
  });
}

export function openCommentMenu(
  comment: Comment,
  post: Post,
  myId: string,
  onAnswer: (handle: string) => void,
) {
  const { id, author, remoteActor } = comment;
  const recount = () => void refreshDiscussion(post.id);
  openMenu({
    title: t('posts.comments.by', { name: authorName(comment) }),
    items:
      author?.id === myId
        ? [post.federate && federateItem(comment, post.id), deleteItem(id, 'posts.comments', recount)]
        : [
            post.federate &&
              remoteActor && {
                label: t('posts.comments.answer'),
                icon: 'reply',
                onPress: () => onAnswer(remoteActor.handle),
              },
            ...safetyMenuItems({ targetType: 'post', targetId: id }, author),
            remoteActor && blockPersonItem(remoteActor),
          ],
  });
}
