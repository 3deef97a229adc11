import { z } from 'zod';
import { choices, idSchema, instantSchema, lineOfText } from './fields';
import { webLinks } from './links';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';
import {
  COUNTRIES,
  countrySchema,
  GOALS,
  goalSchema,
  industrySchema,
  regionSchema,
  roleSchema,
  SECTORS,
  sectorSchema,
} from './vocabulary';

export const PROFILE_LIMITS = {
  displayName: { min: 2, max: 60 },
  industries: { min: 1, max: 5 },
  regions: { min: 1, max: 3 },
  firm: { max: 80 },
  about: { max: 160 },
  links: { max: 4 },
} as const;

/** An empty line is stored as null. */
const optionalLine = (label: string, length: { max: number }) =>
  lineOfText(label, length)
    .transform((text) => text || null)
    .nullable();

function isKnownTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const TIME_ZONE_RULE = 'Give the time zone by its name, such as Europe/Berlin';
/** Names only: PostgreSQL and JavaScript read an offset such as "+02:00" with opposite signs. */
const timeZoneSchema = z
  .string(TIME_ZONE_RULE)
  .regex(/^[A-Za-z][\w+/-]{1,63}$/, { error: TIME_ZONE_RULE, abort: true })
  .refine(isKnownTimeZone, TIME_ZONE_RULE);

export const profileFormSchema = z.object({
  displayName: lineOfText('Display name', PROFILE_LIMITS.displayName),
  role: roleSchema,
  industries: choices(industrySchema, 'industries', PROFILE_LIMITS.industries),
  regions: choices(regionSchema, 'regions', PROFILE_LIMITS.regions),
  goals: choices(goalSchema, 'goals', { max: GOALS.length }),
  sectors: choices(sectorSchema, 'sectors', { max: SECTORS.length }),
  countries: choices(countrySchema, 'countries', { max: COUNTRIES.length }),
  firm: optionalLine('The firm', PROFILE_LIMITS.firm),
  about: optionalLine('The line about you', PROFILE_LIMITS.about),
  links: webLinks(PROFILE_LIMITS.links.max),
});

/**
 * Any part of the profile; the rest stays. `avatarId` is an upload's id. A sector or country that is sent brings
 * its industry or region with it, and one that is stored leaves with its industry or region.
 */
export const profileChangeSchema = profileFormSchema
  .extend({ avatarId: idSchema.nullable(), timeZone: timeZoneSchema })
  .partial();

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

const detailsShape = {
  industries: z.array(industrySchema),
  regions: z.array(regionSchema),
  goals: z.array(goalSchema),
  sectors: z.array(sectorSchema),
  countries: z.array(countrySchema),
  firm: z.string().nullable(),
  about: z.string().nullable(),
  links: z.array(z.string()),
  createdAt: instantSchema,
};

/** What other members see. It never holds the email address. */
export const profileSchema = memberSummarySchema.extend(detailsShape);

export const meSchema = profileSchema.extend({
  displayName: z.string().nullable(),
  role: roleSchema.nullable(),
  email: z.string(),
  /** Null until a device reports one. */
  timeZone: z.string().nullable(),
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
