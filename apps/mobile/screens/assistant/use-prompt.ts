import { PROMPT_LENGTH, type AssistantJob, type ThreadDetail } from '@investor-network/contract/assistant';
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

/** The prompt being written. It stays on the device until it has been answered. */
export function usePrompt(
  threadId: string | undefined,
  current: AttachedProject | null,
  onAnswered?: (threadId: string) => void,
) {
  const status = useAssistantStatus();
  const { isLoaded, draft, change, sending } = useSendableDraft({
    name: `assistant ${threadId ?? current?.id ?? 'new'}`,
    blank: BLANK,
    isEmpty,
    deliver: ({ project = current, ...prompt }) =>
      sendPrompt({ ...prompt, threadId, projectId: project?.id ?? null }),
  });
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
    error: sending.error,
    change,
    send: () => {
      if (!canSend) return;
      if (status?.remaining === 0) explainSpentQuota(status);
      else sending.mutate({}, { onSuccess: ({ thread }) => onAnswered?.(thread.id) });
    },
  };
}
