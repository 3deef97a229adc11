import { z } from 'zod';
import { emailSchema } from './auth';
import { productIdSchema } from './billing';
import { idSchema, instantSchema, lineOfText } from './fields';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';

export const GRANT_REFERENCE_LENGTH = 200;

/** A listing credit or a period of premium, for a payment made outside the stores. */
export const newGrantSchema = z.object({
  /** Chosen by the sender. Sent again, it grants nothing more. */
  key: idSchema.toLowerCase().optional(),
  email: emailSchema,
  productId: productIdSchema,
  /** For the moderation log, such as an invoice number. */
  reference: lineOfText('The reference', { max: GRANT_REFERENCE_LENGTH }).optional(),
});

export const grantSchema = z.object({
  id: idSchema,
  /** Null once the account is deleted, or while it has no profile. */
  memberName: z.string().nullable(),
  productId: productIdSchema,
  /** A listing credit is `unspent` until it publishes a project. Premium is `spent` from the start. */
  state: z.enum(['unspent', 'spent', 'revoked']),
  premiumUntil: instantSchema.nullable(),
  createdAt: instantSchema,
});

const grants = { path: '/moderation/grants', access: 'moderator' } as const;

export const grantRoutes = {
  list: route({ ...grants, method: 'GET', query: pageQuerySchema, answer: pageOf(grantSchema) }),
  grant: route({ ...grants, method: 'POST', body: newGrantSchema, answer: grantSchema, status: 201 }),
  revoke: route({ ...grants, method: 'DELETE', path: '/moderation/grants/:id' }),
};

export type NewGrant = z.infer<typeof newGrantSchema>;
export type Grant = z.infer<typeof grantSchema>;
