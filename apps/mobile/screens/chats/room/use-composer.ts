import { useEffect, useState } from 'react';
import { ENGINE_LIMITS } from '@investor-network/chat-engine/types';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useDraft } from '@/hooks/use-draft';
import { useChatSession } from '@/services/chat/hooks';
import { sendFile, sendText } from '@/services/chat/messages';
import { useTypingSignal } from '@/services/chat/typing';
import type { PickedFile } from './files';
import { useSubject } from './subject';

/** Typed text, saved on the device at every change. */
function useKeptText(roomId: string) {
  const { isLoaded, draft, save, discard } = useDraft<string>(`chat ${roomId}`);
  const [edited, setText] = useState<string>();
  useEffect(() => {
    if (edited) save(edited);
    else if (edited === '') discard();
  }, [edited, save, discard]);
  return { isLoaded, text: edited ?? draft ?? '', setText };
}

export function useComposer(roomId: string) {
  const { status, keys } = useChatSession();
  const { isLoaded, text, setText } = useKeptText(roomId);
  const subject = useSubject();
  const signalTyping = useTypingSignal(roomId);
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [isEncrypting, setIsEncrypting] = useState(false);
  const [error, setError] = useState<unknown>(null);
  useDiscardGuard(files.length > 0);

  const words = text.trim();
  const removeFile = (file: PickedFile) => setFiles((picked) => picked.filter((other) => other !== file));

  function type(typed: string) {
    setText(typed);
    if (keys !== 'needs-recovery') signalTyping(typed !== '');
  }

  /** The field is free for the next message at once. Whatever the outbox refuses comes back to it. */
  async function send() {
    type('');
    setError(null);
    setIsEncrypting(files.length > 0);
    try {
      for (const file of files) {
        await sendFile(roomId, file);
        removeFile(file);
      }
      if (words) {
        await sendText(roomId, words, subject.about);
        subject.drop();
      }
    } catch (failure) {
      setText((since) => [words, since].filter(Boolean).join('\n'));
      setError(failure);
    } finally {
      setIsEncrypting(false);
    }
  }

  const isReady = status === 'running' && !subject.isLoading && !isEncrypting;
  return {
    isLoaded,
    text,
    files,
    subject,
    error,
    isEncrypting,
    canSend: isReady && (words !== '' || files.length > 0) && words.length <= ENGINE_LIMITS.textLength,
    type,
    addFiles: (added: PickedFile[]) => setFiles((picked) => [...picked, ...added]),
    removeFile,
    send,
  };
}
