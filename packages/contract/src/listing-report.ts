import { z } from 'zod';
import { instantSchema } from './fields';
import { interestSchema, passReasonSchema, privateNoteSchema } from './investors';
import { memberSummarySchema } from './members';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';
import { oneOf } from './vocabulary';

export const REPORT_STEPS = ['opened', 'saved', 'readDeck', 'interested', 'contacted'] as const;
export const PERSON_STATUSES = ['new', 'talking', 'committed', 'declined'] as const;
const personStatusSchema = oneOf('status', PERSON_STATUSES);

const stepsSchema = z.record(z.enum(REPORT_STEPS), z.int());

/** Each member counts once in a step. */
const tallySchema = z.object({ investors: stepsSchema, others: stepsSchema, publicVisits: z.int() });

/** A member who named themselves, by showing interest or by asking for or opening the deck. */
export const personSchema = z.object({
  member: memberSummarySchema,
  firm: z.string().nullable(),
  cheque: z.object({ min: z.int().nullable(), max: z.int().nullable(), currency: z.string() }).nullable(),
  interest: interestSchema.nullable(),
  deck: z.object({ state: z.enum(['asked', 'allowed', 'withdrawn', 'opened']), reads: z.int() }).nullable(),
  namedAt: instantSchema,
  /** The founder's own, as is the note. */
  status: personStatusSchema,
  note: z.string(),
});

export const NEXT_STEPS = [
  'answer-requests',
  'write-to-people',
  'lower-ticket',
  'post-update',
  'add-one-liner',
  'add-deck',
  'share',
  'consider-relisting',
] as const;

export const listingReportSchema = z.object({
  title: z.string(),
  /** The running period, or else the last one. `day` counts from 1. */
  period: z.object({
    number: z.int(),
    funding: z.enum(['free', 'paid']),
    isLive: z.boolean(),
    day: z.int(),
    startedAt: instantSchema,
    endsAt: instantSchema,
  }),
  /** Investors whom it fits now. Null for a small group. */
  fit: z.int().nullable(),
  thisPeriod: tallySchema,
  allPeriods: tallySchema,
  /** The median of investors who had opened a listing of this industry and region by the same day. */
  similarOpened: z.int().nullable(),
  /** The latest to name themselves. `GET /projects/:id/people` goes on from `peopleCursor`. */
  people: z.array(personSchema),
  peopleCursor: z.string().nullable(),
  /** Null for a small group. A pass without a reason counts as `other`. */
  passes: z.record(passReasonSchema, z.int()).nullable(),
  /** `count` is of the people whom the step concerns. */
  nextStep: z.object({ step: z.enum(NEXT_STEPS), count: z.int() }).nullable(),
});

/** What another period could reach. Null while only a small group fits. */
export const forecastSchema = z.object({
  audience: z
    .object({
      fit: z.int(),
      notOpened: z.int(),
      /** Since the latest period began. */
      joinedSince: z.int(),
      nearlyAllHaveSeen: z.boolean(),
    })
    .nullable(),
});

/** What is left out stays as it is. */
export const personChangeSchema = z
  .object({ status: personStatusSchema, note: privateNoteSchema })
  .partial()
  .prefault({});

export const listingReportRoutes = {
  report: route({ method: 'GET', path: '/projects/:id/report', answer: listingReportSchema }),
  forecast: route({ method: 'GET', path: '/projects/:id/forecast', answer: forecastSchema }),
  people: route({
    method: 'GET',
    path: '/projects/:id/people',
    query: pageQuerySchema,
    answer: pageOf(personSchema),
  }),
  person: route({ method: 'GET', path: '/projects/:id/people/:memberId', answer: personSchema }),
  changePerson: route({ method: 'PUT', path: '/projects/:id/people/:memberId', body: personChangeSchema }),
};

export type ReportStep = (typeof REPORT_STEPS)[number];
export type Tally = z.infer<typeof tallySchema>;
export type Person = z.infer<typeof personSchema>;
export type PersonChange = z.infer<typeof personChangeSchema>;
export type ListingReport = z.infer<typeof listingReportSchema>;
export type NextStep = NonNullable<ListingReport['nextStep']>;
export type Forecast = z.infer<typeof forecastSchema>;
