import { z } from 'zod';
import { blankable, idSchema, instantSchema } from './fields';
import { privateNoteSchema } from './investors';
import { pageOf, pageQuerySchema } from './paging';
import { shownCardSchema } from './project-card';
import { route } from './route';
import { oneOf } from './vocabulary';

export const SHORTLIST_STATUSES = ['watching', 'talking', 'invested', 'passed'] as const;
const statusSchema = oneOf('status', SHORTLIST_STATUSES);

/** A saved project. Its status and note are the member's alone. */
export const shortlistItemSchema = z.object({
  projectId: idSchema,
  project: shownCardSchema,
  /** When the listing ends, or when it did end. */
  expiresAt: instantSchema,
  status: statusSchema,
  note: z.string(),
  /** The live project's latest update, if it came after the save. */
  update: z.object({ postId: idSchema, text: z.string() }).nullable(),
  savedAt: instantSchema,
});

export const shortlistQuerySchema = pageQuerySchema.extend({ status: blankable(statusSchema) });

/** What is left out stays as it is. */
export const shortlistChangeSchema = z
  .object({ status: statusSchema, note: privateNoteSchema.nullable() })
  .partial()
  .prefault({});

const entry = { path: '/shortlist/:projectId' } as const;

export const shortlistRoutes = {
  list: route({
    method: 'GET',
    path: '/shortlist',
    query: shortlistQuerySchema,
    answer: pageOf(shortlistItemSchema).extend({ counts: z.record(statusSchema, z.int()) }),
  }),
  export: route({ method: 'GET', path: '/shortlist/export', produces: 'text/csv' }),
  item: route({ ...entry, method: 'GET', answer: shortlistItemSchema }),
  /** Also saves the project. */
  change: route({ ...entry, method: 'PUT', body: shortlistChangeSchema, answer: shortlistItemSchema }),
  /** Unsaves the project and erases the note. Unsaving alone keeps the note for a later save. */
  remove: route({ ...entry, method: 'DELETE' }),
};

export type ShortlistStatus = (typeof SHORTLIST_STATUSES)[number];
export type ShortlistItem = z.infer<typeof shortlistItemSchema>;
export type ShortlistQuery = z.infer<typeof shortlistQuerySchema>;
export type ShortlistChange = z.infer<typeof shortlistChangeSchema>;
