import { useImperativeHandle, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { postRoutes, type Post } from '@investor-network/contract/posts';
import { useSendableDraft } from '@/hooks/use-sendable-draft';
import { FederateSwitch } from '@/screens/federation/FederateSwitch';
import { call } from '@/services/api';
import { dropRowIfGone } from '@/services/cached-rows';
import { haptics } from '@/services/haptics';
import { DraftBox, hasNoBody } from './DraftBox';
import { refreshDiscussion } from './queries';

const BLANK = { body: '', federate: false };

export interface CommentBoxHandle {
  /** Starts a public answer to someone on another server, and keeps what was typed. */
  answer: (handle: string) => void;
}

interface CommentBoxProps {
  ref: Ref<CommentBoxHandle>;
  post: Post;
  onSent: () => void;
}

export function CommentBox({ ref, post, onSent }: CommentBoxProps) {
  const { t } = useTranslation();
  const writing = useSendableDraft({
    name: `comment ${post.id}`,
    blank: BLANK,
    isEmpty: hasNoBody,
    async deliver(comment) {
      await call(postRoutes.comment, {
        params: { id: post.id },
        body: { ...comment, federate: comment.federate && post.federate },
      }).catch(dropRowIfGone(post.id));
      await refreshDiscussion(post.id);
      haptics.light();
    },
  });
  const { draft, change, sending } = writing;
  useImperativeHandle(ref, () => ({
    answer: (handle) =>
      change(({ body }) => ({ body: body.includes(handle) ? body : `${handle} ${body}`, federate: true })),
  }));

  return (
    <DraftBox
      label={t('posts.comments.field')}
      sendLabel={t('posts.comments.send')}
      writing={writing}
      onSend={() => sending.mutate({}, { onSuccess: onSent })}
    >
      {post.federate && !hasNoBody(draft) && (
        <FederateSwitch
          label={t('posts.federate.label')}
          hint={t('posts.federate.commentHint')}
          value={draft.federate}
          onChange={(federate) => change({ federate })}
        />
      )}
    </DraftBox>
  );
}
