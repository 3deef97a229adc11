import { z } from 'zod';
import { instantSchema } from './fields';
import { roleSchema } from './vocabulary';

const totalsSchema = z.object({ viewers: z.int(), saves: z.int(), contacts: z.int() });

/** One listing period and what it brought. The owner is never counted, and nobody is named. */
export const periodFiguresSchema = totalsSchema.extend({
  /** From the second period on. Each member counts once. */
  allPeriods: totalsSchema.optional(),
  funding: z.enum(['free', 'paid']),
  startedAt: instantSchema,
  endsAt: instantSchema,
  /** Unique viewers in each 24 hours since the start, up to the present or the end. */
  viewersByDay: z.array(z.int()),
  viewersByRole: z.record(roleSchema, z.int()),
});

/** What publishing or re-listing would do now. */
export const publishOfferSchema = z.object({
  /** With `payment`, publishing answers 402: buy a listing instead. */
  funding: z.enum(['free', 'credit', 'payment']),
  endsAt: instantSchema,
  /** The investors whom it fits. Null for a small group. */
  fit: z.int().nullable(),
});

export type PeriodFigures = z.infer<typeof periodFiguresSchema>;
export type PublishOffer = z.infer<typeof publishOfferSchema>;
