import type { z } from 'zod';
import { parseAmount } from '@investor-network/contract/money';
import * as fields from '@investor-network/contract/project-fields';

const EDITED = {
  title: true,
  summary: true,
  industry: true,
  region: true,
  stage: true,
  needs: true,
  amountSought: true,
  currency: true,
  federate: true,
} as const;
const draftFieldsSchema = fields.draftFieldsSchema.pick(EDITED);
const completeProjectSchema = fields.publishableSchema.pick(EDITED);
export type DraftFields = z.infer<typeof draftFieldsSchema>;
export type CompleteProject = z.infer<typeof completeProjectSchema>;

/** The editor's fields. The amount stays as it was typed. */
export type ProjectForm = Omit<DraftFields, 'amountSought'> & { amountSought: string };
export type FieldName = keyof ProjectForm;

export const FIELD_NAMES = draftFieldsSchema.keyof().options;

export const blankForm = (currency: string): ProjectForm => ({
  title: '',
  summary: '',
  industry: null,
  region: null,
  stage: null,
  needs: [],
  amountSought: '',
  currency,
  federate: false,
});

export function formOf(project: DraftFields): ProjectForm {
  const { title, summary, industry, region, stage, needs, currency, federate } = project;
  const amountSought = project.amountSought?.toLocaleString('en') ?? '';
  return { title, summary, industry, region, stage, needs, amountSought, currency, federate };
}

function check<Schema extends z.ZodObject>(schema: Schema, form: ProjectForm) {
  const { amount, problem } = parseAmount(form.amountSought, form.currency);
  const given = { ...form, amountSought: amount };
  const errors: Partial<Record<FieldName, string>> = {};
  const valid: Record<string, unknown> = {};
  for (const name of FIELD_NAMES) {
    const { data, error } = (schema.shape[name] as z.ZodType).safeParse(given[name]);
    if (error) errors[name] = (name === 'amountSought' && problem) || error.issues[0]?.message;
    else valid[name] = data;
  }
  return { errors, valid: valid as Partial<z.output<Schema>>, isValid: Object.keys(errors).length === 0 };
}

/** What the server can store of a draft. A field that is too long or unclear stays on the device. */
export const checkDraft = (form: ProjectForm) => check(draftFieldsSchema, form);

/** What stands in the way of publishing. */
export const checkComplete = (form: ProjectForm) => check(completeProjectSchema, form);

export function completeFieldsOf(form: ProjectForm): CompleteProject | undefined {
  const { valid, isValid } = checkComplete(form);
  return isValid ? (valid as CompleteProject) : undefined;
}

const comparable = (value: unknown) =>
  JSON.stringify(Array.isArray(value) ? [...(value as string[])].sort() : value);

export function differingFields(ours: Partial<DraftFields>, theirs: DraftFields): FieldName[] {
  return FIELD_NAMES.filter((name) => name in ours && comparable(ours[name]) !== comparable(theirs[name]));
}
