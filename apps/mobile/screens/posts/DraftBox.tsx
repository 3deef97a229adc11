import type { ReactNode } from 'react';
import { characterCount } from '@investor-network/contract/fields';
import { POST_LIMITS } from '@investor-network/contract/posts';
import { ErrorBanner } from '@/components/Banner';
import { SendBox } from '@/components/SendBox';

const LIMIT = POST_LIMITS.comment.max;

export const hasNoBody = ({ body }: { body: string }) => body.trim() === '';

interface DraftBoxProps {
  label: string;
  sendLabel: string;
  /** From `useSendableDraft`. */
  writing: {
    isLoaded: boolean;
    draft: { body: string };
    change: (change: { body: string }) => void;
    sending: { isPending: boolean; error: Error | null };
  };
  onSend: () => void;
  children: ReactNode;
}

/** The box in which a comment or an answer is written. */
export function DraftBox({
  writing: { isLoaded, draft, change, sending },
  onSend,
  children,
  ...labels
}: DraftBoxProps) {
  const canSend = !hasNoBody(draft) && characterCount(draft.body) <= LIMIT && !sending.isPending;
  const send = () => canSend && onSend();
  return (
    <SendBox
      {...labels}
      value={draft.body}
      limit={LIMIT}
      readOnly={!isLoaded || sending.isPending}
      canSend={canSend}
      onChange={(body) => change({ body })}
      onSend={send}
    >
      <ErrorBanner error={sending.error} onRetry={send} />
      {children}
    </SendBox>
  );
}
