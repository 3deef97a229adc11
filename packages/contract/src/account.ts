import { z } from 'zod';
import { oneOf } from './vocabulary';

/** How long a member can take back a request for deletion. */
export const DELETION_WAIT_DAYS = 14;

export const deletionQuerySchema = z.object({
  /** Posts and comments otherwise stay, without a name. */
  erasePosts: z.stringbool({ error: 'erasePosts must be true or false' }).optional(),
});
export type DeletionQuery = z.infer<typeof deletionQuerySchema>;

export const LEGAL_TEXTS = ['terms', 'privacy'] as const;
export const legalNameSchema = oneOf('text', LEGAL_TEXTS);
export type LegalName = (typeof LEGAL_TEXTS)[number];

export const legalTextSchema = z.object({
  sections: z.array(z.object({ heading: z.string().nullable(), markdown: z.string() })),
});
export type LegalText = z.infer<typeof legalTextSchema>;
