import type { z } from 'zod';
import { parseAmount } from '@investor-network/contract/money';

/** Inside a schema's transform: the amount as typed, or null with its problem reported beside the field. */
export function readAmount(typed: string, currency: string, field: string, context: z.RefinementCtx) {
  const { amount = null, problem } = parseAmount(typed, currency);
  if (problem) context.addIssue({ code: 'custom', path: [field], message: problem });
  return amount;
}

export const typedAmount = (amount: number | null | undefined) => amount?.toLocaleString('en') ?? '';
