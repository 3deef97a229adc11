import { z } from 'zod';
import { markerSchema } from './feed';
import { feedFilterSchema } from './feed-filter';
import { idSchema, lineOfText } from './fields';

export const VIEW_LIMITS = { name: { min: 1, max: 40 }, perMember: 20 } as const;

const viewShape = {
  name: lineOfText('The name', VIEW_LIMITS.name),
  filter: feedFilterSchema,
  /** Send a notice when a new project fits the view. */
  alert: z.boolean(),
};

/** `POST /feed/views`. A name already in use is refused with 409. */
export const viewFormSchema = z.object({ ...viewShape, alert: viewShape.alert.default(false) });

/** `PATCH /feed/views/:id`. Send a page's marker as `seenMarker` once it is shown; it never moves back. */
export const viewChangeSchema = z.object({ ...viewShape, seenMarker: markerSchema }).partial();

/** Read a view with `GET /feed` and its filter. */
export const feedViewSchema = z.object({
  id: idSchema,
  ...viewShape,
  seenMarker: markerSchema,
  /** Items that fit and arrived after `seenMarker`. */
  newCount: z.int(),
});

/** `GET /feed/views`, oldest first. */
export const feedViewsSchema = z.object({ items: z.array(feedViewSchema) });

export type ViewForm = z.infer<typeof viewFormSchema>;
export type ViewChange = z.infer<typeof viewChangeSchema>;
export type FeedView = z.infer<typeof feedViewSchema>;
export type FeedViews = z.infer<typeof feedViewsSchema>;
