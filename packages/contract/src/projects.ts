import { z } from 'zod';
import { blankable, blockOfText, choices, commaList, idSchema, instantSchema, lineOfText } from './fields';
import { memberSummarySchema } from './members';
import { amountSchema, currencySchema } from './money';
import { pageQuerySchema } from './paging';
import {
  industrySchema,
  NEEDS,
  needSchema,
  oneOf,
  regionSchema,
  roleSchema,
  stageSchema,
} from './vocabulary';

export const PROJECT_LIMITS = {
  title: { min: 5, max: 100 },
  summary: { min: 1, max: 3000 },
  search: { max: 100 },
  draftsPerMember: 100,
} as const;

/** A listing runs this many times 24 hours. */
export const LISTING_DAYS = 30;
/** Counts of followers below this are hidden. */
export const SMALLEST_AUDIENCE = 5;

export const PROJECT_STATES = ['draft', 'active', 'expired', 'removed'] as const;
export const CLOSE_REASONS = ['funded', 'found-people', 'paused', 'other'] as const;
const END_REASONS = ['ran-out', 'refunded', 'removed', 'deleted', ...CLOSE_REASONS] as const;

/** What a project needs before it is published or paid for, and for as long as it is not a draft. */
export const completeProjectSchema = z.object({
  title: lineOfText('Title', PROJECT_LIMITS.title),
  summary: blockOfText('Summary', PROJECT_LIMITS.summary),
  industry: industrySchema,
  region: regionSchema,
  stage: stageSchema,
  needs: choices(needSchema, 'needs', { max: NEEDS.length }),
  amountSought: amountSchema.nullable(),
  currency: currencySchema,
  federate: z.boolean('federate must be true or false'),
});

/** The same fields, unfinished. */
export const draftFieldsSchema = completeProjectSchema.extend({
  title: lineOfText('Title', { max: PROJECT_LIMITS.title.max }),
  summary: blockOfText('Summary', { max: PROJECT_LIMITS.summary.max }),
  industry: industrySchema.nullable(),
  region: regionSchema.nullable(),
  stage: stageSchema.nullable(),
});

/** `POST /projects`. Sent again with the same `id`, it returns the stored project and changes nothing. */
export const newProjectSchema = draftFieldsSchema.partial().extend({ id: idSchema.toLowerCase().optional() });

/** `PATCH /projects/:id`. `revision` is the one that was edited: if another is stored, 409 `edit_conflict`. */
export const projectChangeSchema = draftFieldsSchema.partial().extend({
  revision: z.int('Send the revision that you edited'),
  /** For saving unasked: a project that has been published meanwhile answers 409 `not_draft`. */
  onlyIfDraft: z.boolean().optional(),
});

/** `POST /projects/:id/close` */
export const closeProjectSchema = z
  .object({ reason: oneOf('reason', CLOSE_REASONS).default('other') })
  .prefault({});

/** `GET /projects`: any value within a filter, all filters together. */
export const browseQuerySchema = pageQuerySchema.extend({
  industry: commaList(industrySchema),
  region: commaList(regionSchema),
  stage: commaList(stageSchema),
  need: commaList(needSchema),
  q: blankable(lineOfText('The search', PROJECT_LIMITS.search)),
  ownerId: blankable(idSchema),
});

/** A row of Browse, whose `summary` is cut short. The dates are those of the latest listing period. */
export const listedProjectSchema = completeProjectSchema.omit({ federate: true }).extend({
  id: idSchema,
  ownerId: idSchema,
  owner: memberSummarySchema,
  state: z.enum(PROJECT_STATES),
  publishedAt: instantSchema,
  expiresAt: instantSchema,
  saved: z.boolean(),
});

const totalsSchema = z.object({ viewers: z.int(), saves: z.int(), contacts: z.int() });

/** One listing period and what it brought. The owner is never counted, and nobody is named. */
export const periodFiguresSchema = totalsSchema.extend({
  funding: z.enum(['free', 'paid']),
  startedAt: instantSchema,
  endsAt: instantSchema,
  /** Unique viewers in each 24 hours since the start, up to the present or the end. */
  viewersByDay: z.array(z.int()),
  viewersByRole: z.record(roleSchema, z.int()),
});

/** The answer to every change, and a row of `GET /projects/mine`. */
export const ownProjectSchema = draftFieldsSchema.extend({
  isOwn: z.literal(true),
  id: idSchema,
  ownerId: idSchema,
  state: z.enum(PROJECT_STATES),
  publishedAt: instantSchema.nullable(),
  /** When the listing ends, or when it did end. */
  expiresAt: instantSchema.nullable(),
  endReason: z.enum(END_REASONS).nullable(),
  /** The moderator's words. */
  removalReason: z.string().nullable(),
  /** This project took the member's free slot. */
  freeSlotUsed: z.boolean(),
  /** The store has not cleared a payment for it yet. It is published when that clears. */
  paymentPending: z.boolean(),
  /** The running period, or else the last one. */
  figures: periodFiguresSchema.nullable(),
  revision: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** Another member's project, `active` or `expired`. Fetching a live one counts as viewing it. */
export const visitedProjectSchema = listedProjectSchema.extend({
  isOwn: z.literal(false),
  /** Why the owner closed it early, if they did. */
  closeReason: z.enum(CLOSE_REASONS).nullable(),
});

/** `GET /projects/:id` */
export const projectDetailSchema = z.discriminatedUnion('isOwn', [ownProjectSchema, visitedProjectSchema]);

/** `GET /projects/:id/offer`: what `POST /projects/:id/publish` would do now. It also re-lists. */
export const publishOfferSchema = z.object({
  /** With `payment`, publishing answers 402: buy a listing instead. */
  funding: z.enum(['free', 'credit', 'payment']),
  endsAt: instantSchema,
  /** Other members who follow its industry and region. `null` stands for a small count. */
  followers: z.object({ members: z.int().nullable(), investors: z.int().nullable() }),
});

/** `POST /projects/:id/contact` counts the contact and says whom to open a chat with. */
export const projectContactSchema = z.object({ ownerId: idSchema });

export type ProjectState = (typeof PROJECT_STATES)[number];
export type CloseReason = (typeof CLOSE_REASONS)[number];
export type EndReason = (typeof END_REASONS)[number];
export type CompleteProject = z.infer<typeof completeProjectSchema>;
export type DraftFields = z.infer<typeof draftFieldsSchema>;
export type NewProject = z.infer<typeof newProjectSchema>;
export type ProjectChange = z.infer<typeof projectChangeSchema>;
export type CloseProject = z.infer<typeof closeProjectSchema>;
export type BrowseQuery = z.infer<typeof browseQuerySchema>;
export type ListedProject = z.infer<typeof listedProjectSchema>;
export type PeriodFigures = z.infer<typeof periodFiguresSchema>;
export type OwnProject = z.infer<typeof ownProjectSchema>;
export type VisitedProject = z.infer<typeof visitedProjectSchema>;
export type ProjectDetail = z.infer<typeof projectDetailSchema>;
export type PublishOffer = z.infer<typeof publishOfferSchema>;
export type ProjectContact = z.infer<typeof projectContactSchema>;

/** Socket event, without data: a payment, a refund, the clock or a moderator changed one's own projects. */
export const PROJECTS_CHANGED = 'projects.changed';
