import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { NOTE_LENGTH, privateNoteSchema } from '@investor-network/contract/investors';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConflictSheet } from '@/components/form/ConflictSheet';
import { Field } from '@/components/form/Field';
import { RestoredNotice } from '@/components/form/RestoredNotice';
import { Sheet } from '@/components/Sheet';
import { useEditDraft } from '@/hooks/use-edit-draft';

export interface PrivateNote {
  /** Tells this note from every other on the device. */
  key: string;
  /** The project or person that it is about. */
  subject: string;
  text: string;
  read: () => Promise<{ note: string }>;
  save: (note: string) => Promise<unknown>;
}

/** Edits a private note. What is typed survives closing the sheet, a failure and an edit on another device. */
export function NoteSheet({
  note: { key, subject, text, read, save },
  onClose,
}: {
  note: PrivateNote;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const stored = useQuery({
    queryKey: ['private-note', key],
    queryFn: async () => ({ note: (await read()).note }),
    initialData: { note: text },
    gcTime: 0,
  });
  const { draft, change, clear, isRestored, conflicts, resolve, sending } = useEditDraft({
    name: `note ${key}`,
    stored: stored.data,
    reread: async () => (await stored.refetch({ throwOnError: true })).data ?? stored.data,
    deliver: ({ note }) => save(note),
  });
  const label = t('investors.note.label');
  if (conflicts.length > 0) {
    const conflict = { name: 'note' as const, label, ours: draft.note, theirs: stored.data.note };
    const settle = (takeTheirs: 'note'[]) => {
      sending.reset();
      resolve(takeTheirs);
    };
    return <ConflictSheet conflicts={[conflict]} onResolve={settle} />;
  }

  const problem = privateNoteSchema.safeParse(draft.note).error?.issues[0]?.message;
  const send = () => problem ?? sending.mutate({}, { onSuccess: onClose });
  const footer = (
    <>
      <ErrorBanner error={sending.error} onRetry={send} />
      <Button label={t('common.save')} busy={sending.isPending} onPress={send} />
    </>
  );
  return (
    <Sheet visible title={t('investors.note.title', { name: subject })} onClose={onClose} footer={footer}>
      {isRestored && <RestoredNotice onDiscard={clear} />}
      <Field
        multiline
        autoFocus
        label={label}
        hint={t('investors.note.hint')}
        limit={NOTE_LENGTH.private}
        value={draft.note}
        onChangeText={(note) => change({ note })}
        error={problem}
      />
    </Sheet>
  );
}
