import { z } from 'zod';

// Ids are stored and appear in links. Positions are stored too, in the feed's index: only ever append.

export const INDUSTRIES = [
  'energy',
  'climate',
  'technology',
  'financial-services',
  'healthcare',
  'real-estate',
  'consumer-retail',
  'industrials',
  'transport',
  'agriculture-food',
  'materials-mining',
  'media-telecom',
  'education',
  'travel-hospitality',
] as const;

export const REGIONS = [
  'europe',
  'north-america',
  'latin-america',
  'asia-pacific',
  'middle-east',
  'africa',
  'global',
] as const;

export const TOPICS = [
  'funding',
  'mergers-acquisitions',
  'ipo',
  'earnings',
  'markets',
  'economy',
  'regulation',
  'leadership',
  'product',
  'partnerships',
  'ideas',
] as const;

export const ROLES = ['investor', 'founder', 'analyst', 'entrepreneur'] as const;

export const GOALS = [
  'raise-capital',
  'invest',
  'find-co-founder',
  'find-advisor',
  'advise',
  'find-partners',
  'research',
] as const;

export const NEEDS = ['co-founder', 'investor', 'advisor'] as const;

export const STAGES = ['idea', 'mvp', 'revenue', 'growth'] as const;

/** One of a fixed list of ids. An unknown id is refused by name. */
export function oneOf<const Ids extends readonly string[]>(noun: string, ids: Ids) {
  return z.enum(ids, {
    error: ({ input }) =>
      typeof input === 'string' && input !== ''
        ? `Unknown ${noun} "${input.slice(0, 40)}". Use one of: ${ids.join(', ')}`
        : `Choose ${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}`,
  });
}

export const industrySchema = oneOf('industry', INDUSTRIES);
export const regionSchema = oneOf('region', REGIONS);
export const topicSchema = oneOf('topic', TOPICS);
export const roleSchema = oneOf('role', ROLES);
export const goalSchema = oneOf('goal', GOALS);
export const needSchema = oneOf('need', NEEDS);
export const stageSchema = oneOf('stage', STAGES);

export type Industry = z.infer<typeof industrySchema>;
export type Region = z.infer<typeof regionSchema>;
export type Topic = z.infer<typeof topicSchema>;
export type Role = z.infer<typeof roleSchema>;
export type Goal = z.infer<typeof goalSchema>;
export type Need = z.infer<typeof needSchema>;
export type Stage = z.infer<typeof stageSchema>;

export const tagsSchema = z.object({
  industries: z.array(industrySchema),
  regions: z.array(regionSchema),
  topics: z.array(topicSchema),
});
export type Tags = z.infer<typeof tagsSchema>;
