import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldName } from '@investor-network/contract/project-fields';
import type { OwnProject } from '@investor-network/contract/projects';
import { revealFirstError } from '@/components/form/reveal-error';
import { toast } from '@/components/toast';
import { homeCurrency } from '@/services/home-currency';
import { pickFields } from '@/services/merge-fields';
import { useStore } from '@/services/store';
import { editOf, isSaved, newEdit, resolved, unsentFields, type Edit } from './edit';
import { draftErrorsOf, formOf, publishErrorsOf, type ProjectForm } from './project-form';
import { useProjectEdits } from './use-project-edits';

const PAUSE_BEFORE_SENDING = 800;

/** The form of one project, which saves itself. `stored` is the server's version, if there is one. */
export function useEditor(id: string, stored: OwnProject | undefined) {
  const { edits, all } = useProjectEdits();
  const untouched = () => (stored ? editOf(stored) : newEdit(homeCurrency()));
  const kept = all?.[id];
  const edit = kept ?? untouched();
  const isDraft = edit.isDraft && (!stored || stored.state === 'draft');
  const unsent = unsentFields(edit);

  /** Works on the latest edit, which a save or a picker may have changed since this render. */
  function update(change: (edit: Edit) => Edit | undefined) {
    edits.keep(id, change(edits.get(id) ?? untouched())).catch(toast.error);
  }
  const changeForm = (change: Partial<ProjectForm> | ((form: ProjectForm) => Partial<ProjectForm>)) =>
    update((now) => ({
      ...now,
      isDraft: now.isDraft && isDraft,
      form: { ...now.form, ...(typeof change === 'function' ? change(now.form) : change) },
    }));

  useEffect(() => {
    if (stored) edits.follow(stored).catch(toast.error);
  }, [edits, stored]);

  const autosave = useEffectEvent(() => void edits.sendDraft(id));
  useEffect(() => {
    const pause = setTimeout(autosave, PAUSE_BEFORE_SENDING);
    return () => clearTimeout(pause);
  }, [kept?.form, kept?.conflicts]);
  useEffect(() => () => autosave(), []);

  const [restored] = useState(unsent);
  const [checks, setChecks] = useState(0);
  const failure = useStore(edits.failures)[id];
  const errors = publishErrorsOf(edit.form);
  return {
    id,
    stored,
    edit,
    form: edit.form,
    isDraft,
    isSaved: isSaved(edit),
    /** The unsent changes that were already there when the editor opened. */
    restored: unsent.filter((name) => restored.includes(name)),
    autosaveError: isSaved(edit) ? undefined : failure,
    /** What stands in the way of publishing, and the part of that which not even a draft may hold. */
    errors,
    draftErrors: draftErrorsOf(edit.form),
    /** How often the member has tried to go on. From the first time, missing fields are errors too. */
    checks,
    /** Tells whether the form can be published, and otherwise shows why not. */
    check(): boolean {
      setChecks(checks + 1);
      revealFirstError();
      return Object.keys(errors).length === 0;
    },
    change: changeForm,
    discard: () => update(() => undefined),
    resolve: (takeTheirs: FieldName[]) => update((now) => resolved(now, takeTheirs)),
    takeLaterChanges: () => {
      if (!stored?.laterChanges) return;
      const names = Object.keys(stored.laterChanges) as FieldName[];
      changeForm(pickFields(formOf({ ...stored, ...stored.laterChanges }), names));
      update((now) => ({ ...now, hasLaterChanges: true }));
    },
    refresh: () => edits.refresh(id),
    /** Gives the edit afterwards. The server has the project then, unless that is in conflict or gone. */
    send: async (): Promise<Edit> => {
      update((now) => now);
      await edits.send(id);
      return edits.get(id) ?? edit;
    },
  };
}

export type Editor = ReturnType<typeof useEditor>;
