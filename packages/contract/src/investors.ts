import { z } from 'zod';
import { blockOfText, choices, idSchema, instantSchema } from './fields';
import { amountSchema, currencySchema, DEFAULT_CURRENCY } from './money';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';
import { oneOf, STAGES, stageSchema } from './vocabulary';

export const NOTE_LENGTH = { interest: 500, private: 2000 } as const;

/** A count of people who did not name themselves is hidden below this. */
export const SMALLEST_GROUP = 5;

/** A note that only its writer sees. */
export const privateNoteSchema = blockOfText('The note', { max: NOTE_LENGTH.private });

/** What an investor adds to the profile. Whatever is left out narrows nothing. */
export const criteriaSchema = z
  .object({
    stages: choices(stageSchema, 'stages', { max: STAGES.length }).default([]),
    chequeMin: amountSchema.nullable().default(null),
    chequeMax: amountSchema.nullable().default(null),
    currency: currencySchema.default(DEFAULT_CURRENCY),
  })
  .refine(({ chequeMin, chequeMax }) => !chequeMin || !chequeMax || chequeMin <= chequeMax, {
    path: ['chequeMax'],
    error: 'The largest cheque cannot be below the smallest',
  });

/** `sector` and `country` stand in for `industry` and `region` where both sides give one. */
export const FIT_PARTS = ['industry', 'sector', 'region', 'country', 'stage', 'cheque'] as const;

/** A part that either side left out is in neither list. The project fits when nothing is missed. */
const fitSchema = z.object({ met: z.array(z.enum(FIT_PARTS)), missed: z.array(z.enum(FIT_PARTS)) });

/** Neither binds anybody. The amount is in the project's currency. */
export const newInterestSchema = z
  .object({
    note: blockOfText('The note', { max: NOTE_LENGTH.interest }).nullish(),
    amount: amountSchema.nullish(),
  })
  .prefault({});

export const interestSchema = z.object({
  note: z.string(),
  amount: z.int().nullable(),
  /** The project's currency at the time. */
  currency: z.string(),
  at: instantSchema,
});

export const PASS_REASONS = ['too-early', 'ticket', 'thesis', 'team', 'market', 'other'] as const;
export const passReasonSchema = oneOf('reason', PASS_REASONS);
export const newPassSchema = z.object({ reason: passReasonSchema.nullish() }).prefault({});

/** How the caller stands towards another member's project. */
export const standingSchema = z.object({
  /** Null unless the caller invests in the live project's industry and region. */
  fit: fitSchema.nullable(),
  interest: interestSchema.nullable(),
  pass: z.object({ reason: passReasonSchema.nullable() }).nullable(),
});

export const passedProjectSchema = z.object({
  id: idSchema,
  title: z.string(),
  reason: passReasonSchema.nullable(),
  passedAt: instantSchema,
});

const criteria = { path: '/me/criteria' } as const;
const interest = { path: '/projects/:id/interest' } as const;
const pass = { path: '/projects/:id/pass' } as const;

export const investorRoutes = {
  /** `criteria` is null until the member has answered or skipped the step. */
  criteria: route({ ...criteria, method: 'GET', answer: z.object({ criteria: criteriaSchema.nullable() }) }),
  saveCriteria: route({ ...criteria, method: 'PUT', body: criteriaSchema, answer: criteriaSchema }),
  standing: route({ method: 'GET', path: '/projects/:id/standing', answer: standingSchema }),
  showInterest: route({
    ...interest,
    method: 'PUT',
    access: 'contributor',
    body: newInterestSchema,
    answer: standingSchema,
  }),
  withdrawInterest: route({ ...interest, method: 'DELETE' }),
  pass: route({ ...pass, method: 'PUT', access: 'contributor', body: newPassSchema, answer: standingSchema }),
  undoPass: route({ ...pass, method: 'DELETE' }),
  passes: route({
    method: 'GET',
    path: '/me/passes',
    query: pageQuerySchema,
    answer: pageOf(passedProjectSchema),
  }),
};

export type Criteria = z.infer<typeof criteriaSchema>;
export type FitPart = (typeof FIT_PARTS)[number];
export type Fit = z.infer<typeof fitSchema>;
export type NewInterest = z.infer<typeof newInterestSchema>;
export type Interest = z.infer<typeof interestSchema>;
export type PassReason = (typeof PASS_REASONS)[number];
export type Standing = z.infer<typeof standingSchema>;
export type PassedProject = z.infer<typeof passedProjectSchema>;
