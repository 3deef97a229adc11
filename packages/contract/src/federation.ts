import { z } from 'zod';
import { blockOfText, idSchema, instantSchema } from './fields';
import { pageOf, pageQuerySchema } from './paging';
import { POST_LIMITS, remoteActorSchema } from './posts';
import { route } from './route';

export const HANDLE_LENGTH = { min: 3, max: 30 } as const;

const HANDLE_RULE = `A handle has ${HANDLE_LENGTH.min} to ${HANDLE_LENGTH.max} letters from a to z, digits or underscores`;
const SERVER_RULE = 'Enter a server, such as social.example';

/** The part of `@ada@network.example` that is the member's own. */
export const handleSchema = z
  .string(HANDLE_RULE)
  .trim()
  .toLowerCase()
  .regex(new RegExp(`^[a-z\\d_]{${HANDLE_LENGTH.min},${HANDLE_LENGTH.max}}$`), HANDLE_RULE);

/** `@ada@network.example` */
export const fediHandleOf = (handle: string, serverUrl: string) => `@${handle}@${new URL(serverUrl).host}`;

export const newPublicProfileSchema = z.object({ handle: handleSchema });

/** Until the member has a handle, nothing about them is public. */
export const federationStatusSchema = z.object({
  /** What follows the second `@` of every handle here. */
  server: z.string(),
  profile: z.object({ fediHandle: z.string(), url: z.string(), followerCount: z.int() }).nullable(),
  /** A free handle made from the member's name, while they have none. */
  suggestedHandle: z.string().nullable(),
});

/** Takes a server's name, a link to it or a handle on it, and gives the name. */
export const newServerBlockSchema = z.object({
  domain: z
    .string(SERVER_RULE)
    .max(500, SERVER_RULE)
    .transform((typed) =>
      typed
        .trim()
        .toLowerCase()
        .replace(/^https?:\/\/|^@?[^@/]+@|^\*\./, '')
        .replace(/\.?(:\d+)?(\/.*)?$/, ''),
    )
    .pipe(
      z
        .string()
        .max(253, SERVER_RULE)
        .regex(/^([^\s.@:?#\\%]+(\.[^\s.@:?#\\%]+)+|localhost|\[[\da-f:]+\])$/, SERVER_RULE),
    ),
});

export const blockedServerSchema = z.object({ id: idSchema, domain: z.string(), createdAt: instantSchema });

export const blockedPersonSchema = remoteActorSchema.extend({ id: idSchema, createdAt: instantSchema });

/** What someone on another server wrote to a project, with its owner's answers, oldest first. All are plain text. */
export const projectReplySchema = z.object({
  id: idSchema,
  project: z.object({ id: idSchema, title: z.string() }),
  author: remoteActorSchema,
  body: z.string(),
  createdAt: instantSchema,
  /** Answers are public, so the project must be. */
  canAnswer: z.boolean(),
  answers: z.array(z.object({ id: idSchema, body: z.string(), createdAt: instantSchema })),
});

const newAnswerSchema = z.object({
  /** Made by the client. Sending the same answer again with it sends it once. */
  clientId: idSchema.optional(),
  body: blockOfText('The answer', POST_LIMITS.comment),
});

export const federationRoutes = {
  status: route({ method: 'GET', path: '/me/federation', answer: federationStatusSchema }),
  /** Makes the member's public profile, whose handle never changes. */
  openProfile: route({
    method: 'POST',
    path: '/me/federation',
    access: 'contributor',
    body: newPublicProfileSchema,
    answer: federationStatusSchema,
    status: 201,
  }),
  closeProfile: route({ method: 'DELETE', path: '/me/federation', answer: federationStatusSchema }),
};

export const remotePeopleRoutes = {
  /** In the order of their addresses. */
  followers: route({
    method: 'GET',
    path: '/me/federation/followers',
    query: z.object({ cursor: z.string().max(1000).optional() }),
    answer: pageOf(remoteActorSchema),
  }),
  listBlocked: route({
    method: 'GET',
    path: '/me/federation/blocks',
    query: pageQuerySchema,
    answer: pageOf(blockedPersonSchema),
  }),
  /** By the `url` that a comment, a reply or the list of followers gives. */
  block: route({
    method: 'POST',
    path: '/me/federation/blocks',
    body: z.object({ url: z.url('Give the address of their profile').max(1000) }),
    answer: blockedPersonSchema,
    status: 201,
  }),
  unblock: route({ method: 'DELETE', path: '/me/federation/blocks/:id' }),
};

/** For the project's owner. A reply's id is that of its notice. */
export const projectReplyRoutes = {
  read: route({ method: 'GET', path: '/replies/:id', answer: projectReplySchema }),
  answer: route({
    method: 'POST',
    path: '/replies/:id/answers',
    access: 'contributor',
    body: newAnswerSchema,
    answer: projectReplySchema,
    status: 201,
  }),
  deleteAnswer: route({
    method: 'DELETE',
    path: '/replies/:id/answers/:answerId',
    answer: projectReplySchema,
  }),
};

export const blockedServerRoutes = {
  list: route({
    method: 'GET',
    path: '/blocked-servers',
    access: 'moderator',
    query: pageQuerySchema,
    answer: pageOf(blockedServerSchema),
  }),
  block: route({
    method: 'POST',
    path: '/blocked-servers',
    access: 'moderator',
    body: newServerBlockSchema,
    answer: blockedServerSchema,
    status: 201,
  }),
  unblock: route({
    method: 'DELETE',
    path: '/blocked-servers/:id',
    access: 'moderator',
    answer: blockedServerSchema,
  }),
};

export type NewPublicProfile = z.infer<typeof newPublicProfileSchema>;
export type FederationStatus = z.infer<typeof federationStatusSchema>;
export type BlockedPerson = z.infer<typeof blockedPersonSchema>;
export type ProjectReply = z.infer<typeof projectReplySchema>;
export type NewAnswer = z.infer<typeof newAnswerSchema>;
export type NewServerBlock = z.infer<typeof newServerBlockSchema>;
export type BlockedServer = z.infer<typeof blockedServerSchema>;
