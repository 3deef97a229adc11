import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { OwnProject } from '@investor-network/contract/projects';
import { toast } from '@/components/toast';
import { homeCurrency } from '@/services/home-currency';
import type { Edit } from './project-edits';
import { blankForm, formOf, type ProjectForm } from './project-form';
import { useProjectEdits } from './use-project-edits';

const PAUSE_BEFORE_SENDING = 800;

function editOf(stored: OwnProject | undefined): Edit {
  return {
    form: stored ? formOf(stored) : blankForm(homeCurrency()),
    revision: stored?.revision ?? null,
    isDraft: !stored || stored.state === 'draft',
    isSaved: true,
  };
}

/** The form of one project, which saves itself. `stored` is the server's version, if there is one. */
export function useEditor(id: string, stored: OwnProject | undefined) {
  const { edits, all } = useProjectEdits();
  const kept = all?.[id];
  // With nothing unsent here, a newer version from another device simply takes over.
  const isOutdated = kept?.isSaved && (stored?.revision ?? 0) > (kept.revision ?? 0);
  const edit = kept && !isOutdated ? kept : editOf(stored);
  const isDraft = edit.isDraft && (!stored || stored.state === 'draft');

  const keep = (next: Edit | undefined) => void edits.keep(id, next).catch(toast.error);
  const autosave = useMutation({ mutationFn: () => edits.sendDraft(id) });
  const sendIfDraft = useEffectEvent(() => {
    if (isDraft && !edit.isSaved) autosave.mutate();
  });
  useEffect(() => {
    const pause = setTimeout(sendIfDraft, PAUSE_BEFORE_SENDING);
    return () => clearTimeout(pause);
  }, [edit.form, edit.conflict]);
  useEffect(() => () => sendIfDraft(), []);

  const [isChecked, setIsChecked] = useState(false);
  return {
    edit,
    isDraft,
    autosaveError: edit.isSaved ? null : autosave.error,
    /** Once the member has tried to go on, missing fields are errors too. */
    isChecked,
    check: () => setIsChecked(true),
    change: (change: Partial<ProjectForm>) => {
      const base = (!isOutdated && edits.get(id)) || edit;
      keep({ ...base, isDraft, isSaved: false, form: { ...base.form, ...change } });
    },
    discard: () => keep(undefined),
    keepOurs: (theirs: OwnProject) => keep({ ...edit, revision: theirs.revision, conflict: undefined }),
    keepTheirs: (theirs: OwnProject) => keep(editOf(theirs)),
    /** Tells whether the server now has exactly what is on screen. */
    send: async () => {
      await edits.send(id);
      return edits.get(id)?.isSaved ?? true;
    },
  };
}

export type Editor = ReturnType<typeof useEditor>;
