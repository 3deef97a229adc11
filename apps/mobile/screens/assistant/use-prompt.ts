import { useEffect, useEffectEvent } from 'react';
import {
  PROMPT_LENGTH,
  type AssistantJob,
  type AssistantReply,
  type ThreadDetail,
} from '@investor-network/contract/assistant';
import { characterCount } from '@investor-network/contract/fields';
import { useSendableDraft } from '@/hooks/use-sendable-draft';
import { sendPrompt, useAssistantStatus } from './queries';
import { explainSpentQuota } from './QuotaNotice';

export type AttachedProject = NonNullable<ThreadDetail['project']>;
export type Prompt = ReturnType<typeof usePrompt>;

interface Draft {
  content: string;
  job?: AssistantJob;
  /** Undefined while the member leaves the conversation's project as it is. */
  project?: AttachedProject | null;
}

const BLANK: Draft = { content: '' };
const isEmpty = ({ content }: Draft) => content.trim() === '';

/** By draft name. A screen that opens while a question is being answered waits for the same reply. */
const latestReplies = new Map<string, Promise<AssistantReply>>();

/** The prompt being written. It stays on the device until it has been answered. */
export function usePrompt(
  threadId: string | undefined,
  current: AttachedProject | null,
  onAnswered?: (threadId: string) => void,
) {
  const status = useAssistantStatus();
  const name = `assistant ${threadId ?? current?.id ?? 'new'}`;
  const { isLoaded, draft, sentEarlier, change, sending } = useSendableDraft({
    name,
    blank: BLANK,
    isEmpty,
    deliver({ project = current, ...prompt }) {
      const reply = sendPrompt({ ...prompt, threadId, projectId: project?.id ?? null });
      latestReplies.set(name, reply);
      return reply;
    },
  });

  // The conversation opens with its answer, unless the member has begun to write another question.
  const openAnswered = useEffectEvent(
    ({ thread }: AssistantReply) => isEmpty(draft) && onAnswered?.(thread.id),
  );
  useEffect(() => {
    let isOpen = true;
    if (sentEarlier)
      latestReplies.get(name)?.then(
        (reply) => isOpen && openAnswered(reply),
        () => undefined,
      );
    return () => void (isOpen = false);
  }, [name, sentEarlier]);

  const { content, job, project = current } = draft;
  const canEdit = isLoaded && !sending.isPending && status?.isAvailable !== false;
  const canSend = canEdit && !isEmpty(draft) && characterCount(content) <= PROMPT_LENGTH.max;

  return {
    status,
    content,
    job,
    project,
    canEdit,
    canSend,
    isSending: sending.isPending,
    /** The question that is being answered, also if it was sent from a screen that has since closed. */
    pending: sending.isPending ? content : sentEarlier?.content,
    error: sending.error,
    change,
    send: () => {
      if (!canSend) return;
      if (status?.remaining === 0) explainSpentQuota(status);
      else sending.mutate({}, { onSuccess: ({ thread }) => onAnswered?.(thread.id) });
    },
  };
}
