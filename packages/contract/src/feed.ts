import { z } from 'zod';
import { companyMentionSchema, newsEventSchema } from './events';
import { feedCountsSchema, feedQuerySchema, filterQuerySchema, newCountQuerySchema } from './feed-filter';
import { idSchema, instantSchema } from './fields';
import { memberSummarySchema } from './members';
import { pageOf } from './paging';
import { endedProjectCardSchema, projectCardSchema } from './project-card';
import { route } from './route';
import { uploadedImageSchema } from './uploads';
import { fineTagsSchema } from './vocabulary';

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
  /** What a row shows, where that is not `body` itself: the same words without their marks. */
  plainBody: z.string().optional(),
  images: z.array(uploadedImageSchema),
  quotedNews: quotedNewsSchema.nullable(),
  /** The project that the post is an update of. */
  project: z.object({ id: idSchema, title: z.string() }).nullable(),
});

const itemSchema = fineTagsSchema.extend({
  /** The id of the news item, post or project itself. */
  id: idSchema,
  publishedAt: instantSchema,
  arrival: markerSchema,
  saved: z.boolean(),
  /** On the Following page: the names of the member's follows that it matches. */
  followed: z.array(z.string()).optional(),
});

export const likesSchema = z.object({ liked: z.boolean(), likeCount: z.int() });

/** `key` is the same for every spelling of a name, and is what a follow holds. */
export const feedCompanySchema = companyMentionSchema.extend({ key: z.string() });

export const feedNewsSchema = itemSchema.extend({
  kind: z.literal('news'),
  ...newsCardSchema.shape,
  /** How many other sources carry the story. */
  alsoInCount: z.int(),
  companies: z.array(feedCompanySchema),
  event: newsEventSchema.nullable(),
  /** Only there when all its sources are muted, as for a saved story. */
  isSourceMuted: z.boolean().optional(),
});

export const feedPostSchema = itemSchema.extend({
  kind: z.literal('post'),
  ...postCardSchema.shape,
  ...likesSchema.shape,
  /** Null once the author's account is deleted. */
  author: memberSummarySchema.nullable(),
  commentCount: z.int(),
});

const projectItemSchema = itemSchema.extend({
  kind: z.literal('project'),
  owner: memberSummarySchema,
  expiresAt: instantSchema,
});

const feedProjectSchema = projectItemSchema.extend({ ended: z.literal(false), ...projectCardSchema.shape });

/** Only in Saved. Its lists of tags are empty. */
const endedProjectSchema = projectItemSchema.extend({
  ended: z.literal(true),
  ...endedProjectCardSchema.shape,
});

export const feedItemSchema = z.discriminatedUnion('kind', [
  feedNewsSchema,
  feedPostSchema,
  z.discriminatedUnion('ended', [feedProjectSchema, endedProjectSchema]),
]);

/** Keep the first page's `marker` to ask what has arrived since. */
export const feedPageSchema = pageOf(feedItemSchema).extend({ marker: markerSchema });

/** Counts of new items stop here. */
export const NEW_COUNT_MAX = 999;

/** The member's own posts and projects are not counted. */
export const newCountSchema = z.object({ count: z.int(), marker: markerSchema });

export const mutedSourcesSchema = z.object({ items: z.array(sourceSchema) });

export const feedRoutes = {
  page: route({ method: 'GET', path: '/feed', query: feedQuerySchema, answer: feedPageSchema }),
  counts: route({ method: 'GET', path: '/feed/counts', query: filterQuerySchema, answer: feedCountsSchema }),
  newCount: route({ method: 'GET', path: '/feed/new', query: newCountQuerySchema, answer: newCountSchema }),
  item: route({ method: 'GET', path: '/feed/items/:id', answer: feedItemSchema }),
  save: route({ method: 'PUT', path: '/feed/saves/:id' }),
  unsave: route({ method: 'DELETE', path: '/feed/saves/:id' }),
  like: route({ method: 'PUT', path: '/feed/likes/:id', answer: likesSchema }),
  unlike: route({ method: 'DELETE', path: '/feed/likes/:id', answer: likesSchema }),
  mutes: route({ method: 'GET', path: '/feed/mutes', answer: mutedSourcesSchema }),
  mute: route({ method: 'PUT', path: '/feed/mutes/:sourceId' }),
  unmute: route({ method: 'DELETE', path: '/feed/mutes/:sourceId' }),
};

export type NewsCard = z.infer<typeof newsCardSchema>;
export type PostCard = z.infer<typeof postCardSchema>;
export type FeedCompany = z.infer<typeof feedCompanySchema>;
export type QuotedNews = z.infer<typeof quotedNewsSchema>;
export type Likes = z.infer<typeof likesSchema>;
export type FeedNews = z.infer<typeof feedNewsSchema>;
export type FeedPost = z.infer<typeof feedPostSchema>;
export type FeedProject = z.infer<typeof feedProjectSchema>;
export type EndedProject = z.infer<typeof endedProjectSchema>;
export type FeedItem = z.infer<typeof feedItemSchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
export type NewCount = z.infer<typeof newCountSchema>;
export type MutedSources = z.infer<typeof mutedSourcesSchema>;
