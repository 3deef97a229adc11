import { z } from 'zod';
import { blankable, idSchema } from './fields';
import { memberSummarySchema } from './members';
import { pageQuerySchema } from './paging';
import { industrySchema, oneOf, regionSchema, roleSchema, stageSchema } from './vocabulary';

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
  project: z.object({ title: z.string(), stage: stageSchema }).nullable(),
});

export type MatchType = z.infer<typeof matchTypeSchema>;
export type MatchQuery = z.infer<typeof matchQuerySchema>;
export type MatchReason = z.infer<typeof matchReasonSchema>;
export type Match = z.infer<typeof matchSchema>;

/** Socket event, without data: the member's matches were ranked for their new profile. */
export const MATCHES_CHANGED = 'matches.changed';
