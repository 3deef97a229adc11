import { z } from 'zod';
import { choices, idSchema, instantSchema, lineOfText } from './fields';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';
import { GOALS, goalSchema, industrySchema, regionSchema, roleSchema } from './vocabulary';

export const PROFILE_LIMITS = {
  displayName: { min: 2, max: 60 },
  industries: { min: 1, max: 5 },
  regions: { min: 1, max: 3 },
} as const;

export const profileFormSchema = z.object({
  displayName: lineOfText('Display name', PROFILE_LIMITS.displayName),
  role: roleSchema,
  industries: choices(industrySchema, 'industries', PROFILE_LIMITS.industries),
  regions: choices(regionSchema, 'regions', PROFILE_LIMITS.regions),
  goals: choices(goalSchema, 'goals', { max: GOALS.length }),
});

/** Any part of the profile, so that onboarding can save step by step. `avatarId` is an upload's id. */
export const profileChangeSchema = profileFormSchema.extend({ avatarId: idSchema.nullable() }).partial();

/** A member as named beside something they wrote. `avatarUrl` is a path on the API. */
export const memberSummarySchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: roleSchema,
  avatarUrl: z.string().nullable(),
  isSample: z.boolean(),
});

/** `GET /members` finds those with a part of their name that starts with each word of `q`, newest first. */
export const memberSearchSchema = pageQuerySchema.extend({
  q: lineOfText('The search', { min: 1, max: 100 }),
});

const interestsShape = {
  industries: z.array(industrySchema),
  regions: z.array(regionSchema),
  goals: z.array(goalSchema),
  createdAt: instantSchema,
};

/** What other members see. It never holds the email address. */
export const profileSchema = memberSummarySchema.extend(interestsShape);

export const meSchema = profileSchema.extend({
  displayName: z.string().nullable(),
  role: roleSchema.nullable(),
  email: z.string(),
  /** Such as `@ada@network.example`. Null until the member chooses one, or first federates something. */
  fediHandle: z.string().nullable(),
  /** Has a name, a role, an industry and a region. */
  isOnboarded: z.boolean(),
  /** Must confirm the address before posting or publishing. Never true in local mode. */
  needsEmailConfirmation: z.boolean(),
  hasPassword: z.boolean(),
  /** What people on other Matrix servers invite. Null until a device or a chat first needs it. */
  matrixUserId: z.string().nullable(),
  isModerator: z.boolean(),
  isPremium: z.boolean(),
  premiumUntil: instantSchema.nullable(),
  freeSlotUsed: z.boolean(),
  deletionRequestedAt: instantSchema.nullable(),
});

export type ProfileForm = z.infer<typeof profileFormSchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type MemberSummary = z.infer<typeof memberSummarySchema>;
export type MemberSearch = z.infer<typeof memberSearchSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Me = z.infer<typeof meSchema>;

export const memberRoutes = {
  me: route({ method: 'GET', path: '/me', answer: meSchema }),
  changeProfile: route({ method: 'PATCH', path: '/me', body: profileChangeSchema, answer: meSchema }),
  search: route({
    method: 'GET',
    path: '/members',
    query: memberSearchSchema,
    answer: pageOf(memberSummarySchema),
  }),
  profile: route({ method: 'GET', path: '/members/:id', answer: profileSchema }),
};

export const blockRoutes = {
  list: route({
    method: 'GET',
    path: '/blocks',
    query: pageQuerySchema,
    answer: pageOf(memberSummarySchema),
  }),
  block: route({ method: 'PUT', path: '/blocks/:id' }),
  unblock: route({ method: 'DELETE', path: '/blocks/:id' }),
};

/** Socket event, without data: something in `GET /me` changed. */
export const ME_CHANGED = 'me.changed';
