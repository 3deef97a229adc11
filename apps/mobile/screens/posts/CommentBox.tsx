import { useImperativeHandle, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { characterCount } from '@investor-network/contract/fields';
import { POST_LIMITS, postRoutes, type Post } from '@investor-network/contract/posts';
import { ErrorBanner } from '@/components/Banner';
import { SendBox } from '@/components/SendBox';
import { FederateSwitch } from '@/screens/federation/FederateSwitch';
import { call } from '@/services/api';
import { dropRowIfGone } from '@/services/cached-rows';
import { haptics } from '@/services/haptics';
import { refreshDiscussion } from './queries';
import { useSendableDraft } from '@/hooks/use-sendable-draft';

const BLANK = { body: '', federate: false };
const isEmpty = ({ body }: typeof BLANK) => body.trim() === '';
const LIMIT = POST_LIMITS.comment.max;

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
  const { isLoaded, draft, change, sending } = useSendableDraft({
    name: `comment ${post.id}`,
    blank: BLANK,
    isEmpty,
    async deliver(comment) {
      await call(postRoutes.comment, {
        params: { id: post.id },
        body: { ...comment, federate: comment.federate && post.federate },
      }).catch(dropRowIfGone(post.id));
      await refreshDiscussion(post.id);
      haptics.light();
    },
  });
  useImperativeHandle(ref, () => ({
    answer: (handle) =>
      change(({ body }) => ({ body: body.includes(handle) ? body : `${handle} ${body}`, federate: true })),
  }));
  const canSend = !isEmpty(draft) && characterCount(draft.body) <= LIMIT && !sending.isPending;
  const send = () => canSend && sending.mutate({}, { onSuccess: onSent });

  return (
    <SendBox
      label={t('posts.comments.field')}
      sendLabel={t('posts.comments.send')}
      value={draft.body}
      limit={LIMIT}
      readOnly={!isLoaded || sending.isPending}
      canSend={canSend}
      onChange={(body) => change({ body })}
      onSend={send}
    >
      <ErrorBanner error={sending.error} onRetry={send} />
      {post.federate && !isEmpty(draft) && (
        <FederateSwitch
          label={t('posts.federate.label')}
          hint={t('posts.federate.commentHint')}
          value={draft.federate}
          onChange={(federate) => change({ federate })}
        />
      )}
    </SendBox>
  );
}
