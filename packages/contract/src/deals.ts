import { z } from 'zod';
import { blockOfText, commaList, idSchema, instantSchema, lineOfText } from './fields';
import { memberSummarySchema } from './members';
import { amountSchema, currencySchema, DEFAULT_CURRENCY } from './money';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';
import { industrySchema, oneOf, regionSchema } from './vocabulary';

export const DEAL_TYPES = ['listing', 'partnership', 'ma'] as const;

export const DEAL_LIMITS = {
  title: { min: 5, max: 100 },
  description: { min: 1, max: 3000 },
  pendingPerMember: 20,
} as const;

const dealTypeSchema = oneOf('deal type', DEAL_TYPES);

export const dealFormSchema = z.object({
  type: dealTypeSchema,
  title: lineOfText('Title', DEAL_LIMITS.title),
  description: blockOfText('Description', DEAL_LIMITS.description),
  industry: industrySchema,
  region: regionSchema,
  askAmount: amountSchema.nullable().default(null),
  currency: currencySchema.default(DEFAULT_CURRENCY),
});

/** Sent again with the same `clientId`, it returns the stored deal. */
export const newDealSchema = dealFormSchema.extend({ clientId: idSchema.optional() });

/** Any value within a filter, both filters together. */
export const dealQuerySchema = pageQuerySchema.extend({
  type: commaList(dealTypeSchema),
  industry: commaList(industrySchema),
});

/** Other members get only `verified` deals, and `closed` ones whose text was verified. */
export const dealSchema = dealFormSchema.extend({
  id: idSchema,
  posterId: idSchema,
  poster: memberSummarySchema,
  state: z.enum(['pending', 'verified', 'rejected', 'closed']),
  /** The moderator's words, on rejecting or removing it. */
  rejectReason: z.string().nullable(),
  /** Goes up with each edit. */
  revision: z.int(),
  /** When this text was sent. */
  submittedAt: instantSchema,
  verifiedAt: instantSchema.nullable(),
});

export type DealType = (typeof DEAL_TYPES)[number];
export type DealForm = z.infer<typeof dealFormSchema>;
export type NewDeal = z.infer<typeof newDealSchema>;
export type DealQuery = z.infer<typeof dealQuerySchema>;
export type Deal = z.infer<typeof dealSchema>;

export const dealRoutes = {
  listVerified: route({ method: 'GET', path: '/deals', query: dealQuerySchema, answer: pageOf(dealSchema) }),
  listOwn: route({ method: 'GET', path: '/deals/mine', query: pageQuerySchema, answer: pageOf(dealSchema) }),
  find: route({ method: 'GET', path: '/deals/:id', answer: dealSchema }),
  submit: route({
    method: 'POST',
    path: '/deals',
    access: 'contributor',
    body: newDealSchema,
    answer: dealSchema,
    status: 201,
  }),
  edit: route({
    method: 'PUT',
    path: '/deals/:id',
    access: 'contributor',
    body: dealFormSchema,
    answer: dealSchema,
  }),
  close: route({ method: 'POST', path: '/deals/:id/close', answer: dealSchema }),
  delete: route({ method: 'DELETE', path: '/deals/:id' }),
};

/** Socket event, without data: one of the member's own deals changed. */
export const DEALS_CHANGED = 'deals.changed';
