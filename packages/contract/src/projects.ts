import { z } from 'zod';
import { offeredDeckSchema, ownDeckSchema } from './decks';
import { blankable, commaList, idSchema, instantSchema, lineOfText } from './fields';
import { LABELS } from './labels';
import { periodFiguresSchema, publishOfferSchema } from './listing-figures';
import { memberSummarySchema } from './members';
import { amountSchema, currencySchema } from './money';
import { pageOf, pageQuerySchema } from './paging';
import { CLOSE_REASONS, endedProjectCardSchema, projectCardSchema } from './project-card';
import {
  draftFieldsSchema,
  figureSchema,
  instrumentSchema,
  personSchema,
  PROJECT_LIMITS,
  type DraftFields,
} from './project-fields';
import { route } from './route';
import { keyedUploadPath, uploadPath } from './uploads';
import {
  countrySchema,
  industrySchema,
  needSchema,
  oneOf,
  regionSchema,
  sectorSchema,
  stageSchema,
} from './vocabulary';

/** A listing runs this many times 24 hours. */
export const LISTING_DAYS = 30;

export const PROJECT_STATES = ['draft', 'active', 'expired', 'removed'] as const;
const END_REASONS = ['ran-out', 'refunded', 'removed', 'deleted', ...CLOSE_REASONS] as const;

/** The 409 for an edit, a publish or a payment that names another revision than the stored one. */
export const EDIT_CONFLICT = 'edit_conflict';

export const revisionSchema = z.int('Send the revision that you saw, as a whole number');

/** Sent again with the same `id`, it returns the stored project and changes nothing. */
const newProjectSchema = draftFieldsSchema.partial().extend({ id: idSchema.toLowerCase().optional() });

const projectChangeSchema = draftFieldsSchema.partial().extend({
  revision: z.int('Send the revision that you edited'),
  /** For saving unasked: a project that has been published meanwhile answers 409 `not_draft`. */
  onlyIfDraft: z.boolean().optional(),
  /** Forgets the project's `laterChanges`. */
  laterChanges: z.null('laterChanges can only be set to null').optional(),
});

/** Any value within a filter, all filters together. Sectors join the industries, and countries the regions. */
const browseQuerySchema = pageQuerySchema
  .extend({
    industry: commaList(industrySchema),
    sector: commaList(sectorSchema),
    region: commaList(regionSchema),
    country: commaList(z.string().toUpperCase().pipe(countrySchema)),
    stage: commaList(stageSchema),
    need: commaList(needSchema),
    /** Leaves out the projects whose minimum ticket, in this `currency`, is higher. */
    ticket: blankable(z.coerce.number('The ticket must be a number').pipe(amountSchema)),
    currency: blankable(currencySchema),
    q: blankable(lineOfText('The search', PROJECT_LIMITS.search)),
    ownerId: blankable(idSchema),
    /** Only those that fit the caller, who must be an investor. */
    fits: z.stringbool('fits must be true or false').optional(),
  })
  .refine(({ ticket, currency }) => !ticket || currency, {
    error: 'Send the currency of the ticket too',
    path: ['currency'],
  });

const filingSchema = z.object({
  industry: industrySchema.nullable(),
  sector: sectorSchema.nullable(),
  region: regionSchema.nullable(),
  country: countrySchema.nullable(),
});

/** What members see of a live project. A field reaches them only by being named here and in `listingOf`. */
const listingSchema = projectCardSchema.required().extend({
  ...filingSchema.shape,
  /** In full, as Markdown. */
  summary: z.string(),
  stage: stageSchema.nullable(),
  currency: z.string(),
  imageUrls: z.array(z.string()),
  instrument: instrumentSchema.nullable(),
  minimumTicket: z.int().nullable(),
  traction: z.array(figureSchema),
  team: z.array(personSchema),
  website: z.string().nullable(),
  links: z.array(z.string()),
});

/** The server answers with it and the editor previews it, so the two cannot differ. */
export const listingOf = (project: DraftFields, pictureKey?: string): Listing => ({
  title: project.title,
  oneLiner: project.oneLiner,
  summary: project.summary,
  logoUrl: project.logoId && uploadPath(project.logoId),
  imageUrls: project.imageIds.map((id) => keyedUploadPath(id, pictureKey)),
  industry: project.industry,
  sector: project.sector,
  region: project.region,
  country: project.country,
  stage: project.stage,
  needs: project.needs,
  amountSought: project.amountSought,
  currency: project.currency,
  instrument: project.instrument,
  minimumTicket: project.minimumTicket,
  amountCommitted: project.amountCommitted,
  traction: project.traction,
  team: project.team,
  website: project.website,
  links: project.links,
});

/** "Batteries · Germany · Revenue" */
export const filingOf = ({ industry, sector, region, country, stage }: Listing) =>
  [
    sector ? LABELS.sector[sector] : industry && LABELS.industry[industry],
    country ? LABELS.country[country] : region && LABELS.region[region],
    stage && LABELS.stage[stage],
  ]
    .filter(Boolean)
    .join(' · ');

/** The owner always leads the team. An entry under the owner's own name gives their role, and is not shown again. */
export function teamWith(ownerName: string | null, team: Listing['team']) {
  const own = team.find(({ name }) => name.toLowerCase() === ownerName?.toLowerCase());
  return { ownerRole: own?.role, others: team.filter((person) => person !== own) };
}

/** `expiresAt` is the end of the latest listing period. */
const othersProjectSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  owner: memberSummarySchema,
  expiresAt: instantSchema,
  saved: z.boolean(),
});

/** A row of Browse. */
const listedProjectSchema = othersProjectSchema.extend({
  ...projectCardSchema.shape,
  ...filingSchema.shape,
  state: z.literal('active'),
  publishedAt: instantSchema,
});

/** Fetching it counts as viewing it. */
const liveProjectSchema = othersProjectSchema.extend({
  ...listingSchema.shape,
  isOwn: z.literal(false),
  state: z.literal('active'),
  publishedAt: instantSchema,
  deck: offeredDeckSchema.nullable(),
  publicUrl: z.string().nullable(),
});

const endedProjectSchema = othersProjectSchema.extend({
  isOwn: z.literal(false),
  state: z.literal('expired'),
  ...endedProjectCardSchema.shape,
});

/** The answer to every change, and a row of Mine. */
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
  /** What was changed between approving a payment and its clearing. It was not published. */
  laterChanges: draftFieldsSchema.partial().nullable(),
  /** Its public page, once it is published with `isPublic` or `federate` on. */
  publicUrl: z.string().nullable(),
  /** Given for a published project with pictures. After its end, their addresses need this as `?key=`. */
  pictureKey: z.string().optional(),
  deck: ownDeckSchema.nullable(),
  /** The running period, or else the last one. */
  figures: periodFiguresSchema.nullable(),
  revision: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const projectDetailSchema = z.discriminatedUnion('isOwn', [
  ownProjectSchema,
  z.discriminatedUnion('state', [liveProjectSchema, endedProjectSchema]),
]);

export const projectRoutes = {
  browse: route({
    method: 'GET',
    path: '/projects',
    query: browseQuerySchema,
    answer: pageOf(listedProjectSchema),
  }),
  mine: route({
    method: 'GET',
    path: '/projects/mine',
    query: pageQuerySchema,
    answer: pageOf(ownProjectSchema),
  }),
  create: route({
    method: 'POST',
    path: '/projects',
    body: newProjectSchema,
    answer: ownProjectSchema,
    status: 201,
  }),
  read: route({ method: 'GET', path: '/projects/:id', answer: projectDetailSchema }),
  edit: route({
    method: 'PATCH',
    path: '/projects/:id',
    body: projectChangeSchema,
    answer: ownProjectSchema,
  }),
  delete: route({ method: 'DELETE', path: '/projects/:id' }),
  offer: route({ method: 'GET', path: '/projects/:id/offer', answer: publishOfferSchema }),
  /** Also re-lists. `revision` is the one that was previewed. */
  publish: route({
    method: 'POST',
    path: '/projects/:id/publish',
    access: 'contributor',
    body: z.object({ revision: revisionSchema.optional() }).prefault({}),
    answer: ownProjectSchema,
  }),
  close: route({
    method: 'POST',
    path: '/projects/:id/close',
    body: z.object({ reason: oneOf('reason', CLOSE_REASONS).default('other') }).prefault({}),
    answer: ownProjectSchema,
  }),
  /** Counts the contact, and says whom to open a chat with. */
  contact: route({
    method: 'POST',
    path: '/projects/:id/contact',
    access: 'contributor',
    answer: z.object({ ownerId: idSchema }),
  }),
};

export type ProjectState = (typeof PROJECT_STATES)[number];
export type EndReason = (typeof END_REASONS)[number];
export type NewProject = z.infer<typeof newProjectSchema>;
export type ProjectChange = z.infer<typeof projectChangeSchema>;
export type BrowseQuery = z.infer<typeof browseQuerySchema>;
export type Listing = z.infer<typeof listingSchema>;
export type ListedProject = z.infer<typeof listedProjectSchema>;
export type OwnProject = z.infer<typeof ownProjectSchema>;
export type LiveProject = z.infer<typeof liveProjectSchema>;
export type EndedProject = z.infer<typeof endedProjectSchema>;
export type VisitedProject = LiveProject | EndedProject;
export type ProjectDetail = z.infer<typeof projectDetailSchema>;

/** Socket event, without data: a payment, the clock, a moderator or a deck's reader changed one's projects. */
export const PROJECTS_CHANGED = 'projects.changed';

/** Socket event to the owner, with `ProjectEdited`, so that their other devices follow an edit. */
export const PROJECT_EDITED = 'projects.edited';
export type ProjectEdited = Pick<OwnProject, 'id' | 'revision'>;
