import { z } from 'zod';
import { meSchema } from './members';
import { route } from './route';
import { oneOf } from './vocabulary';

/** How long a member can take back a request for deletion. */
export const DELETION_WAIT_DAYS = 14;

export const deletionQuerySchema = z.object({
  /** Posts and comments otherwise stay, without a name. */
  erasePosts: z.stringbool({ error: 'erasePosts must be true or false' }).optional(),
});

export const LEGAL_TEXTS = ['terms', 'privacy'] as const;
export const legalNameSchema = oneOf('text', LEGAL_TEXTS);
export type LegalName = (typeof LEGAL_TEXTS)[number];

export const legalTextSchema = z.object({
  sections: z.array(z.object({ heading: z.string().nullable(), markdown: z.string() })),
});
export type LegalText = z.infer<typeof legalTextSchema>;

export const accountRoutes = {
  requestDeletion: route({ method: 'DELETE', path: '/me', query: deletionQuerySchema, answer: meSchema }),
  cancelDeletion: route({ method: 'DELETE', path: '/me/deletion', answer: meSchema }),
  download: route({ method: 'GET', path: '/me/data', answer: z.record(z.string(), z.unknown()) }),
  legalText: route({
    method: 'GET',
    path: '/legal/:name',
    access: 'public',
    params: { name: legalNameSchema },
    answer: legalTextSchema,
  }),
};
