import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { memberSummarySchema } from './members';
import { pageOf } from './paging';
import { uploadedImageSchema } from './uploads';
import { needSchema, stageSchema, tagsSchema } from './vocabulary';

/**
 * A point in the order in which items reached the feed, whatever their dates.
 * An item is new to someone who holds a marker when its `arrival` is greater.
 */
export const markerSchema = z.int().min(0);

const sourceSchema = z.object({ id: idSchema, name: z.string() });

// A card is the part of a row that is the same for every reader. Its feature hands it to the feed's index.

const newsCardSchema = z.object({
  source: sourceSchema,
  headline: z.string(),
  summary: z.string(),
  url: z.string(),
  imageUrl: z.string().nullable(),
  /** How many other sources carry the story. */
  alsoInCount: z.int(),
  isSample: z.boolean(),
});

export const quotedNewsSchema = z.object({
  id: idSchema,
  headline: z.string(),
  sourceName: z.string(),
  url: z.string(),
  imageUrl: z.string().nullable(),
});

const postCardSchema = z.object({
  /** The whole post in Markdown or, when `isExcerpt`, its beginning as plain text. */
  body: z.string(),
  isExcerpt: z.boolean(),
  images: z.array(uploadedImageSchema),
  quotedNews: quotedNewsSchema.nullable(),
  /** The project that the post is an update of. */
  project: z.object({ id: idSchema, title: z.string() }).nullable(),
});

const projectCardSchema = z.object({
  title: z.string(),
  /** The beginning of the project's summary. */
  summary: z.string(),
  stage: stageSchema,
  needs: z.array(needSchema),
  amountSought: z.int().nullable(),
  currency: z.string().nullable(),
});

const itemSchema = tagsSchema.extend({
  /** The id of the news item, post or project itself. */
  id: idSchema,
  publishedAt: instantSchema,
  arrival: markerSchema,
  saved: z.boolean(),
});

export const likesSchema = z.object({ liked: z.boolean(), likeCount: z.int() });

export const feedNewsSchema = itemSchema.extend({ kind: z.literal('news'), ...newsCardSchema.shape });

export const feedPostSchema = itemSchema.extend({
  kind: z.literal('post'),
  ...postCardSchema.shape,
  ...likesSchema.shape,
  /** Null once the author's account is deleted. */
  author: memberSummarySchema.nullable(),
  commentCount: z.int(),
});

const feedProjectSchema = itemSchema.extend({
  kind: z.literal('project'),
  ...projectCardSchema.shape,
  owner: memberSummarySchema,
  expiresAt: instantSchema,
});

/** `GET /feed/items/:id`. `PUT` and `DELETE` on `/feed/saves/:id` answer 204, on `/feed/likes/:id` with `Likes`. */
export const feedItemSchema = z.discriminatedUnion('kind', [
  feedNewsSchema,
  feedPostSchema,
  feedProjectSchema,
]);

/** `GET /feed`. Keep the first page's `marker` to ask what has arrived since. */
export const feedPageSchema = pageOf(feedItemSchema).extend({ marker: markerSchema });

/** Counts of new items stop here. */
export const NEW_COUNT_MAX = 999;

/** `GET /feed/new`. The member's own posts and projects are not counted. */
export const newCountSchema = z.object({ count: z.int(), marker: markerSchema });

/** Socket event to everyone, with `FeedArrived`: items came in. Ask `GET /feed/new` how many fit the filter. */
export const FEED_ARRIVED = 'feed.arrived';
export interface FeedArrived {
  marker: number;
}

/** `GET /feed/mutes`. `PUT` and `DELETE` on `/feed/mutes/:sourceId` answer 204. */
export const mutedSourcesSchema = z.object({ items: z.array(sourceSchema) });

export type NewsCard = z.infer<typeof newsCardSchema>;
export type PostCard = z.infer<typeof postCardSchema>;
export type ProjectCard = z.infer<typeof projectCardSchema>;
export type QuotedNews = z.infer<typeof quotedNewsSchema>;
export type Likes = z.infer<typeof likesSchema>;
export type FeedNews = z.infer<typeof feedNewsSchema>;
export type FeedPost = z.infer<typeof feedPostSchema>;
export type FeedItem = z.infer<typeof feedItemSchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
export type NewCount = z.infer<typeof newCountSchema>;
export type MutedSources = z.infer<typeof mutedSourcesSchema>;
