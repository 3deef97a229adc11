import { z } from 'zod';
import { COUNTRIES, INDUSTRIES, REGIONS, SECTORS, TOPICS, fineTagsSchema, oneOf } from './vocabulary';

export const MAX_TAGS_PER_FACET = 3;

/** Why an item has one of its tags. */
export const tagReasonSchema = z.object({
  facet: fineTagsSchema.keyof(),
  tag: oneOf(
    'tag',
    [...INDUSTRIES, ...SECTORS, ...REGIONS, ...COUNTRIES, ...TOPICS],
    'Use an id of the vocabulary',
  ),
  basis: z.enum(['text', 'category', 'source', 'moderator']),
  /** The words that caused the tag, as written. Empty when a source or a moderator gave it. */
  evidence: z.array(z.string()),
});
export type TagReason = z.infer<typeof tagReasonSchema>;
