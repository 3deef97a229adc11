import { z } from 'zod';
import { newsEventSchema, roundSchema, type NewsEvent } from '@investor-network/contract/events';
import { DEFAULT_CURRENCY, parseAmount } from '@investor-network/contract/money';

export const EVENT_TYPES = ['funding', 'acquisition', 'none'] as const;

const fieldsSchema = z.object({
  type: z.enum(EVENT_TYPES),
  company: z.string(),
  buyer: z.string(),
  target: z.string(),
  amount: z.string(),
  currency: z.string(),
  round: roundSchema.nullable(),
});

/** From what a moderator typed to the body of a correction. Fields of the other type of event are dropped. */
export const eventFormSchema = fieldsSchema.transform((fields, context) => {
  if (fields.type === 'none') return { event: null };
  const { amount = null, problem } = parseAmount(fields.amount, fields.currency);
  if (problem) context.addIssue({ code: 'custom', path: ['amount'], message: problem });
  const { data, error } = newsEventSchema.safeParse({
    ...fields,
    amount,
    currency: amount === null ? null : fields.currency,
  });
  for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
  return data ? { event: data } : z.NEVER;
});

export function fieldsOf(event: NewsEvent | null): z.input<typeof eventFormSchema> {
  return {
    type: 'none',
    company: '',
    buyer: '',
    target: '',
    round: null,
    ...event,
    amount: event?.amount?.toLocaleString('en') ?? '',
    currency: event?.currency ?? DEFAULT_CURRENCY,
  };
}
