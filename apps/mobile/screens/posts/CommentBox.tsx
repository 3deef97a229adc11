import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { characterCount } from '@investor-network/contract/fields';
import { POST_LIMITS, type Post } from '@investor-network/contract/posts';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { ErrorBanner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { SwitchRow } from '@/components/rows';
import { api } from '@/services/api';
import { haptics } from '@/services/haptics';
import { postPath, refreshDiscussion } from './queries';
import { useSendableDraft } from './use-sendable-draft';
import { Counter, WritingArea } from './WritingArea';

const BLANK = { body: '', federate: false };
const isEmpty = ({ body }: typeof BLANK) => body.trim() === '';
const LIMIT = POST_LIMITS.comment.max;

export function CommentBox({ post, onSent }: { post: Post; onSent: () => void }) {
  const { t } = useTranslation();
  const { isLoaded, draft, change, sending } = useSendableDraft({
    name: `comment ${post.id}`,
    blank: BLANK,
    isEmpty,
    async deliver(comment) {
      await api.post(`${postPath(post.id)}/comments`, {
        ...comment,
        federate: comment.federate && post.federate,
      });
      await refreshDiscussion(post.id);
      haptics.light();
    },
  });
  const length = characterCount(draft.body);
  const canSend = !isEmpty(draft) && length <= LIMIT && !sending.isPending;
  const send = () => canSend && sending.mutate({}, { onSuccess: onSent });

  return (
    <View style={styles.box}>
      <ErrorBanner error={sending.error} onRetry={send} />
      {post.federate && !isEmpty(draft) && (
        <SwitchRow
          label={t('posts.federate.label')}
          hint={t('posts.federate.commentHint')}
          value={draft.federate}
          onChange={(federate) => change({ federate })}
        />
      )}
      <View style={styles.line}>
        <WritingArea
          aria-label={t('posts.comments.field')}
          placeholder={t('posts.comments.field')}
          value={draft.body}
          readOnly={!isLoaded || sending.isPending}
          onChangeText={(body) => change({ body })}
          style={styles.input}
        />
        <IconButton
          icon="arrow-upward"
          size="medium"
          tone="page"
          label={t('posts.comments.send')}
          disabled={!canSend}
          onPress={send}
          style={styles.send}
        />
      </View>
      {length > 0.9 * LIMIT && <Counter length={length} limit={LIMIT} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    minHeight: sizes.target,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radii.chip,
    backgroundColor: colors.raised,
  },
  send: { borderRadius: radii.round, backgroundColor: colors.accent },
});
