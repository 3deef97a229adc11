import { z } from 'zod';
import { blankable, idSchema } from './fields';
import { memberSummarySchema } from './members';
import { pageOf, pageQuerySchema } from './paging';
import { projectCardSchema } from './project-card';
import { route } from './route';
import { industrySchema, oneOf, regionSchema, roleSchema } from './vocabulary';

export const MATCH_RULES = { lowestScore: 0.35, dismissalDays: 90 } as const;

export const MATCH_TYPES = ['user', 'project'] as const;
export const matchTypeSchema = oneOf('type', MATCH_TYPES);

/** `GET /matches`. Without `type`, members and projects are ranked together. */
export const matchQuerySchema = pageQuerySchema.extend({ type: blankable(matchTypeSchema) });

const matchReasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('industries'), shared: z.array(industrySchema) }),
  z.object({ kind: z.literal('regions'), shared: z.array(regionSchema) }),
  /** The target is looking for the caller's role, which is `role`. */
  z.object({ kind: z.literal('seeks-you'), role: roleSchema }),
  /** The caller is looking for the target's role, which is `role`. */
  z.object({ kind: z.literal('you-seek'), role: roleSchema }),
]);

export const matchSchema = z.object({
  targetType: matchTypeSchema,
  targetId: idSchema,
  score: z.number().min(MATCH_RULES.lowestScore).max(1),
  reasons: z.array(matchReasonSchema),
  /** Dismissed matches are not listed. */
  state: z.enum(['new', 'connected']),
  /** The member, or the project's owner: whom Connect opens a chat with. */
  member: memberSummarySchema,
  project: projectCardSchema.nullable(),
});

const matchPage = { method: 'GET', answer: pageOf(matchSchema) } as const;
const params = { type: matchTypeSchema };

export const matchRoutes = {
  list: route({ ...matchPage, path: '/matches', query: matchQuerySchema }),
  listForProject: route({ ...matchPage, path: '/projects/:id/matches', query: pageQuerySchema }),
  connect: route({ method: 'POST', path: '/matches/:type/:id/connect', params, access: 'contributor' }),
  dismiss: route({ method: 'PUT', path: '/matches/:type/:id/dismissal', params }),
  undoDismissal: route({ method: 'DELETE', path: '/matches/:type/:id/dismissal', params }),
};

export type MatchType = z.infer<typeof matchTypeSchema>;
export type MatchQuery = z.infer<typeof matchQuerySchema>;
export type MatchReason = z.infer<typeof matchReasonSchema>;
export type Match = z.infer<typeof matchSchema>;

/** Socket event, without data: the member's matches were ranked for their new profile. */
export const MATCHES_CHANGED = 'matches.changed';
