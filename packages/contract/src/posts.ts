import { z } from 'zod';
import { feedPostSchema } from './feed';
import { blankable, blockOfText, choices, idSchema, instantSchema } from './fields';
import { memberSummarySchema } from './members';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';
import {
  countrySchema,
  industryOf,
  industrySchema,
  regionOf,
  regionSchema,
  sectorSchema,
  topicSchema,
} from './vocabulary';

export const POST_LIMITS = {
  body: { min: 1, max: 5000 },
  comment: { min: 1, max: 2000 },
  images: 4,
} as const;

const federateFlag = z.boolean('federate must be true or false');

const sendingShape = {
  /** Made by the client. Sending the same thing again with it gives back the first result. */
  clientId: idSchema.optional(),
  federate: federateFlag.default(false),
};

export const newPostSchema = z
  .object({
    ...sendingShape,
    body: blockOfText('The text', POST_LIMITS.body),
    /** Required, unless the post has a sector, or inherits an industry from its story or project. */
    industry: industrySchema.nullish(),
    sector: sectorSchema.nullish(),
    region: regionSchema.nullish(),
    country: z.string().toUpperCase().pipe(countrySchema).nullish(),
    topic: topicSchema.nullish(),
    imageIds: choices(idSchema, 'images', { max: POST_LIMITS.images }).default([]),
    /** The story that it quotes. */
    newsId: idSchema.optional(),
    /** The member's own live project that it is an update of. */
    projectId: idSchema.optional(),
  })
  .refine(({ newsId, projectId }) => !newsId || !projectId, {
    path: ['projectId'],
    error: 'A post quotes a story or updates a project, not both',
  })
  .refine(({ industry, sector }) => !industry || !sector || industryOf(sector) === industry, {
    path: ['sector'],
    error: 'This sector belongs to another industry',
  })
  .refine(({ region, country }) => !region || !country || regionOf(country) === region, {
    path: ['country'],
    error: 'This country is in another region',
  });

/** The code of the 409 for a `clientId` that was used for other content, or whose post is gone. */
export const ALREADY_SENT = 'already_sent';

/** A post's row in the feed, with its whole text. */
export const postSchema = feedPostSchema.extend({ federate: z.boolean() });

export const postListQuerySchema = pageQuerySchema
  .extend({ authorId: blankable(idSchema), projectId: blankable(idSchema) })
  .refine(({ authorId, projectId }) => !authorId !== !projectId, 'Give either authorId or projectId');

export const newCommentSchema = z.object({
  ...sendingShape,
  body: blockOfText('The comment', POST_LIMITS.comment),
});

/** Someone on another server, such as `@ada@social.example`. */
export const remoteActorSchema = z.object({ handle: z.string(), url: z.string() });

/** With neither `author` nor `remoteActor`, its author's account was deleted. */
export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  author: memberSummarySchema.nullable(),
  remoteActor: remoteActorSchema.nullable(),
  /** Markdown from a member, plain text from another server. */
  body: z.string(),
  federate: z.boolean(),
  createdAt: instantSchema,
});

export const suggestedTagsSchema = z.object({
  industry: industrySchema.nullable(),
  sector: sectorSchema.nullable(),
  region: regionSchema.nullable(),
  country: countrySchema.nullable(),
  topic: topicSchema.nullable(),
});

export const postRoutes = {
  create: route({
    method: 'POST',
    path: '/posts',
    access: 'contributor',
    body: newPostSchema,
    answer: postSchema,
    status: 201,
  }),
  list: route({ method: 'GET', path: '/posts', query: postListQuerySchema, answer: pageOf(feedPostSchema) }),
  /** The text is not stored. */
  suggestTags: route({
    method: 'POST',
    path: '/posts/suggestions',
    body: z.object({ body: blockOfText('The text', { max: POST_LIMITS.body.max }) }),
    answer: suggestedTagsSchema,
  }),
  read: route({ method: 'GET', path: '/posts/:id', answer: postSchema }),
  /** For a post or a comment. */
  setFederate: route({ method: 'PATCH', path: '/posts/:id', body: z.object({ federate: federateFlag }) }),
  /** For a post or a comment. */
  delete: route({ method: 'DELETE', path: '/posts/:id' }),
  /** Newest first. */
  listComments: route({
    method: 'GET',
    path: '/posts/:id/comments',
    query: pageQuerySchema,
    answer: pageOf(commentSchema),
  }),
  comment: route({
    method: 'POST',
    path: '/posts/:id/comments',
    access: 'contributor',
    body: newCommentSchema,
    answer: commentSchema,
    status: 201,
  }),
};

export type NewPost = z.infer<typeof newPostSchema>;
export type Post = z.infer<typeof postSchema>;
export type PostListQuery = z.infer<typeof postListQuerySchema>;
export type NewComment = z.infer<typeof newCommentSchema>;
export type RemoteActor = z.infer<typeof remoteActorSchema>;
export type Comment = z.infer<typeof commentSchema>;
export type SuggestedTags = z.infer<typeof suggestedTagsSchema>;
