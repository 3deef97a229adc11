import type { z } from 'zod';
import { parseAmount } from '@investor-network/contract/money';
import {
  blankFields,
  contradictionsIn,
  draftFieldsOf,
  draftFieldsSchema,
  FIELD_NAMES,
  publishableSchema,
  type DraftFields,
  type FieldName,
  type PublishableFields,
} from '@investor-network/contract/project-fields';

export const AMOUNTS = ['amountSought', 'minimumTicket', 'amountCommitted'] as const;

/** The editor's fields. Amounts stay as they were typed, and a picture's id may be one of `device-pictures`. */
export type ProjectForm = Omit<DraftFields, (typeof AMOUNTS)[number]> &
  Record<(typeof AMOUNTS)[number], string>;

export type FieldErrors = Partial<Record<FieldName, string>>;

/** Fields that are sent together or not at all. A currency sent without its amounts would change what they mean. */
const SENT_TOGETHER: FieldName[][] = [
  ['currency', ...AMOUNTS],
  ['industry', 'sector'],
  ['region', 'country'],
];

export function formOf(project: DraftFields): ProjectForm {
  const typed = (amount: number | null) => amount?.toLocaleString('en') ?? '';
  return {
    ...draftFieldsOf(project),
    amountSought: typed(project.amountSought),
    minimumTicket: typed(project.minimumTicket),
    amountCommitted: typed(project.amountCommitted),
  };
}

export const blankForm = (currency: string) => formOf(blankFields(currency));

function readField(
  schema: z.ZodObject,
  form: ProjectForm,
  name: FieldName,
): { value?: unknown; error?: string } {
  if (name === 'amountCommitted' && form[name].trim() === '0') return { value: null };
  if (name === 'amountSought' || name === 'minimumTicket' || name === 'amountCommitted') {
    const { amount, problem } = parseAmount(form[name], form.currency);
    return { value: amount, error: problem };
  }
  const { data, error } = (schema.shape[name] as z.ZodType).safeParse(form[name]);
  return { value: data, error: error?.issues[0]?.message };
}

function check(schema: z.ZodObject, form: ProjectForm) {
  const errors: FieldErrors = {};
  const read: Partial<DraftFields> = {};
  for (const name of FIELD_NAMES) {
    const { value, error } = readField(schema, form, name);
    if (error) errors[name] = error;
    else Object.assign(read, { [name]: value });
  }
  Object.assign(errors, contradictionsIn(read));
  return { read, errors, isValid: Object.keys(errors).length === 0 };
}

/** `read` has every field that could be understood, and `sendable` names those that the server can store. */
export function checkDraft(form: ProjectForm) {
  const checked = check(draftFieldsSchema, form);
  const groupOf = (name: FieldName) => SENT_TOGETHER.find((group) => group.includes(name)) ?? [name];
  const sendable = FIELD_NAMES.filter((name) => groupOf(name).every((other) => !checked.errors[other]));
  return { ...checked, sendable };
}

/** Without its pictures, which may still wait on this device and are never the member's to put right. */
const withoutPictures = (form: ProjectForm) => ({ ...form, logoId: null, imageIds: [] });

/** What is too long or unclear, even for a draft. */
export const draftErrorsOf = (form: ProjectForm) => check(draftFieldsSchema, withoutPictures(form)).errors;

/** What stands in the way of publishing. */
export const publishErrorsOf = (form: ProjectForm) => check(publishableSchema, withoutPictures(form)).errors;

export function publishableFieldsOf(form: ProjectForm): PublishableFields | undefined {
  const { read, isValid } = check(publishableSchema, form);
  return isValid ? (read as PublishableFields) : undefined;
}
