import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';

const HANDLE_LENGTH = { min: 3, max: 30 } as const;

const HANDLE_RULE = `A handle has ${HANDLE_LENGTH.min} to ${HANDLE_LENGTH.max} letters from a to z, digits or underscores`;
const SERVER_RULE = 'Enter a server, such as social.example';

/** The part of `@ada@network.example` that is the member's own. */
export const handleSchema = z
  .string(HANDLE_RULE)
  .trim()
  .toLowerCase()
  .regex(new RegExp(`^[a-z\\d_]{${HANDLE_LENGTH.min},${HANDLE_LENGTH.max}}$`), HANDLE_RULE);

/** Leaves room for digits, in case it is taken. */
export function handleFromName(displayName: string): string {
  const words = displayName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f']/g, '')
    .match(/[a-z\d]+/g);
  const handle = (words ?? []).join('_').slice(0, HANDLE_LENGTH.max - 6);
  return handle.length < HANDLE_LENGTH.min ? 'member' : handle;
}

/** `@ada@network.example` */
export const fediHandleOf = (handle: string, serverUrl: string) => `@${handle}@${new URL(serverUrl).host}`;

export const newPublicProfileSchema = z.object({ handle: handleSchema });

/** Until the member has a handle, nothing about them is public. */
export const federationStatusSchema = z.object({
  /** What follows the second `@` of every handle here. */
  server: z.string(),
  profile: z.object({ fediHandle: z.string(), url: z.string(), followerCount: z.int() }).nullable(),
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
export type NewServerBlock = z.infer<typeof newServerBlockSchema>;
export type BlockedServer = z.infer<typeof blockedServerSchema>;
