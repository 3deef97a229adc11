import { z } from 'zod';
import { amountSchema, currencySchema } from './money';
import { oneOf } from './vocabulary';

export const COMPANY_NAME_LENGTH = { min: 2, max: 80 } as const;

export const ROUNDS = [
  'pre-seed',
  'seed',
  'series-a',
  'series-b',
  'series-c',
  'series-d',
  'series-e',
  'series-f',
  'series-g',
  'series-h',
  'series-i',
  'series-j',
  'series-k',
  'series-l',
  'series-m',
] as const;

export const roundSchema = oneOf('round', ROUNDS);
export type Round = z.infer<typeof roundSchema>;

export const companyNameSchema = z
  .string('Enter the company’s name')
  .trim()
  .min(1, { error: 'Enter the company’s name', abort: true })
  .min(COMPANY_NAME_LENGTH.min, `A company’s name has at least ${COMPANY_NAME_LENGTH.min} characters`)
  .max(COMPANY_NAME_LENGTH.max, `A company’s name has at most ${COMPANY_NAME_LENGTH.max} characters`);

/** A company found in a text: its usual `name`, and its `mention` as written there. */
export const companyMentionSchema = z.object({ name: z.string(), mention: z.string() });
export type CompanyMention = z.infer<typeof companyMentionSchema>;

/** Whole units of the currency that the text uses. What it does not state is null. */
const figures = { amount: amountSchema.nullable(), currency: currencySchema.nullable() };

export const fundingEventSchema = z.object({
  type: z.literal('funding'),
  company: companyNameSchema,
  ...figures,
  round: roundSchema.nullable(),
});
export type FundingEvent = z.infer<typeof fundingEventSchema>;

export const acquisitionEventSchema = z.object({
  type: z.literal('acquisition'),
  buyer: companyNameSchema,
  target: companyNameSchema,
  ...figures,
});
export type AcquisitionEvent = z.infer<typeof acquisitionEventSchema>;

/** A finished or agreed fact that a headline states. */
export const newsEventSchema = z.discriminatedUnion('type', [fundingEventSchema, acquisitionEventSchema], {
  error: 'An event is a funding round or an acquisition',
});
export type NewsEvent = z.infer<typeof newsEventSchema>;
