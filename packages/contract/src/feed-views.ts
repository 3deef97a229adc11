import { z } from 'zod';
import { markerSchema } from './feed';
import { feedFilterSchema, givenFilterSchema } from './feed-filter';
import { idSchema, lineOfText } from './fields';
import { route } from './route';

export const VIEW_LIMITS = { name: { min: 1, max: 40 }, perMember: 20 } as const;

const viewShape = {
  name: lineOfText('The name', VIEW_LIMITS.name),
  filter: givenFilterSchema,
  /** Send a notice when a new project fits the view. */
  alert: z.boolean(),
  /** With `alert`, also when a story does. */
  alertOnNews: z.boolean(),
};

export const viewFormSchema = z.object({
  ...viewShape,
  alert: viewShape.alert.default(false),
  alertOnNews: viewShape.alertOnNews.default(true),
});

/** Send a page's marker as `seenMarker` once it is shown; it never moves back. */
export const viewChangeSchema = z.object({ ...viewShape, seenMarker: markerSchema }).partial();

/** Read a view with `GET /feed` and its filter. */
export const feedViewSchema = z.object({
  id: idSchema,
  ...viewShape,
  filter: feedFilterSchema,
  seenMarker: markerSchema,
  /** Items that fit and arrived after `seenMarker`. */
  newCount: z.int(),
});

export const feedViewsSchema = z.object({ items: z.array(feedViewSchema) });

export const viewRoutes = {
  /** Oldest first. */
  list: route({ method: 'GET', path: '/feed/views', answer: feedViewsSchema }),
  /** A name already in use is refused with 409. */
  create: route({
    method: 'POST',
    path: '/feed/views',
    body: viewFormSchema,
    answer: feedViewSchema,
    status: 201,
  }),
  change: route({ method: 'PATCH', path: '/feed/views/:id', body: viewChangeSchema, answer: feedViewSchema }),
  delete: route({ method: 'DELETE', path: '/feed/views/:id' }),
};

export type ViewForm = z.infer<typeof viewFormSchema>;
export type ViewChange = z.infer<typeof viewChangeSchema>;
export type FeedView = z.infer<typeof feedViewSchema>;
export type FeedViews = z.infer<typeof feedViewsSchema>;
