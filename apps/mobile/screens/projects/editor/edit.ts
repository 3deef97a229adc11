import isEqual from 'fast-deep-equal';
import {
  blankFields,
  draftFieldsOf,
  FIELD_NAMES,
  type DraftFields,
  type FieldName,
} from '@investor-network/contract/project-fields';
import type { OwnProject } from '@investor-network/contract/projects';
import { changedFields, mergeFields, pickFields } from '@/services/merge-fields';
import { AMOUNTS, blankForm, checkDraft, formOf, type ProjectForm } from './project-form';

/** What was typed into a project on this device. The functions here only compute; `ProjectEdits` stores and sends. */
export interface Edit {
  form: ProjectForm;
  /** The server's fields at `revision`. Those that it lacks are unknown, and count as changed by both sides. */
  base: Partial<DraftFields>;
  /** Null until the server has the project. */
  revision: number | null;
  /** Only drafts are sent unasked. Changes to a listing wait for Save. */
  isDraft: boolean;
  /** Sent without an answer. If the server turns out to have these, they are ours and not another device's. */
  unanswered?: Partial<DraftFields>;
  /** Changed on another device too, to what `base` now holds. Nothing is sent until the member chooses. */
  conflicts?: FieldName[];
  /** The form has taken in the project's `laterChanges`, which saving then forgets. */
  hasLaterChanges?: boolean;
  /** Deleted or removed meanwhile. */
  isGone?: boolean;
  /** Deleted here while the server could not be reached. */
  isDeleted?: boolean;
}

export const editOf = (project: OwnProject): Edit => ({
  form: formOf(project),
  base: draftFieldsOf(project),
  revision: project.revision,
  isDraft: project.state === 'draft',
});

export const newEdit = (currency: string): Edit => ({
  form: blankForm(currency),
  base: blankFields(currency),
  revision: null,
  isDraft: true,
});

/** An edit as a device holds it. An earlier version of the app kept fewer fields, and no base. */
export function restoredEdit(kept: Omit<Edit, 'base'> & Partial<Edit> & { conflict?: unknown }): Edit {
  const { conflict, ...edit } = kept;
  const blank = newEdit(kept.form.currency);
  const addedSince = FIELD_NAMES.filter((name) => !(name in kept.form));
  const base = kept.base ?? (kept.revision === null ? blank.base : pickFields(blank.base, addedSince));
  return { ...edit, base, form: { ...blank.form, ...kept.form } };
}

/** A field that cannot be read yet differs from every stored value. */
const UNREADABLE = Symbol('unreadable');

function fieldsIn(form: ProjectForm): Record<FieldName, unknown> {
  const { read } = checkDraft(form);
  const entries = FIELD_NAMES.map((name) => [name, name in read ? read[name] : UNREADABLE]);
  return Object.fromEntries(entries) as Record<FieldName, unknown>;
}

/** The fields that the server does not have as they are here. */
export const unsentFields = ({ form, base }: Edit): FieldName[] =>
  changedFields(fieldsIn(form), draftFieldsOf(base as DraftFields));

export const isSaved = (edit: Edit) =>
  !edit.unanswered && !edit.isDeleted && !edit.hasLaterChanges && unsentFields(edit).length === 0;

/** Moves an edit onto the server's version, keeping what either side changed. */
export function rebased(edit: Edit, project: OwnProject): Edit {
  const theirs = draftFieldsOf(project);
  const { unanswered = {} } = edit;
  const arrived = FIELD_NAMES.filter((name) => name in unanswered && isEqual(unanswered[name], theirs[name]));
  const known =
    project.revision === edit.revision ? theirs : { ...edit.base, ...pickFields(theirs, arrived) };
  const base = draftFieldsOf(known as DraftFields);

  const ours = fieldsIn(edit.form);
  const [changedHere, changedThere] = [changedFields(ours, base), changedFields(theirs, base)];
  // An amount was typed for the currency of its own device.
  const splitsMoney = (one: FieldName[], other: FieldName[]) =>
    one.includes('currency') && AMOUNTS.some((name) => other.includes(name));
  const disputed: FieldName[] = [
    ...(edit.conflicts ?? []),
    ...mergeFields(base, ours, theirs).conflicts,
    ...(splitsMoney(changedHere, changedThere) || splitsMoney(changedThere, changedHere)
      ? ['currency' as const]
      : []),
  ];
  const conflicts = changedFields(ours, theirs).filter((name) => disputed.includes(name));
  const taken = changedThere.filter((name) => !changedHere.includes(name) && !conflicts.includes(name));
  return {
    ...edit,
    form: { ...edit.form, ...pickFields<ProjectForm>(formOf(theirs), taken) },
    base: theirs,
    revision: project.revision,
    isDraft: project.state === 'draft',
    unanswered: undefined,
    conflicts: conflicts.length > 0 ? conflicts : undefined,
  };
}

/** The other device's version of an edit that has conflicts. */
export const theirFormOf = ({ base, form }: Edit) => formOf({ ...blankFields(form.currency), ...base });

export const resolved = (edit: Edit, takeTheirs: FieldName[]): Edit => ({
  ...edit,
  form: { ...edit.form, ...pickFields(theirFormOf(edit), takeTheirs) },
  conflicts: undefined,
});
