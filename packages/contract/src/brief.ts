import { z } from 'zod';
import { feedItemSchema } from './feed';
import { blankable, instantSchema } from './fields';
import { route } from './route';

export const BRIEF_SIZE = 15;
export const DEFAULT_BRIEF_HOUR = 7;

/** In the order in which they are shown. An item is in the first one that it belongs to. */
export const BRIEF_SECTIONS = ['companies', 'raised', 'stories', 'projects'] as const;
export type BriefSectionName = (typeof BRIEF_SECTIONS)[number];

/** English names, for the screen and the mail. */
export const BRIEF_SECTION_TITLES = {
  companies: 'Companies you follow',
  raised: 'Who raised',
  stories: 'Most reported for you',
  projects: 'New projects that fit you',
} as const satisfies Record<BriefSectionName, string>;

/** A row of the feed. `followed` names the member's companies in it, and `view` the view that it came from. */
const briefItemSchema = feedItemSchema.and(z.object({ view: z.string().optional() }));

const briefSectionSchema = z.object({ name: z.enum(BRIEF_SECTIONS), items: z.array(briefItemSchema) });

export const briefSchema = z.object({
  /** Only those that have items. */
  sections: z.array(briefSectionSchema),
  madeAt: instantSchema,
  /** When the brief before it was made. Null for a first one, which covers a week. */
  since: instantSchema.nullable(),
  /** How many items it was chosen from. */
  total: z.int(),
  /** The `number` of the brief before it, while that is kept. */
  previous: z.int().nullable(),
});

const NUMBER_RULE = 'number must be that of an earlier brief';
const HOUR_RULE = 'Choose an hour from 0 to 23';

/** In the member's time zone. Mail and push are turned on in the notice settings. */
export const briefScheduleSchema = z.object({ hour: z.int(HOUR_RULE).min(0, HOUR_RULE).max(23, HOUR_RULE) });

const schedule = { path: '/feed/brief/schedule', answer: briefScheduleSchema } as const;

export const briefRoutes = {
  /** Today's brief. Mails and pushes link to theirs by its `number`; one that is no longer kept gives today's. */
  read: route({
    method: 'GET',
    path: '/feed/brief',
    query: z.object({ number: blankable(z.coerce.number(NUMBER_RULE).pipe(z.int32(NUMBER_RULE))) }),
    answer: briefSchema,
  }),
  schedule: route({ ...schedule, method: 'GET' }),
  setSchedule: route({ ...schedule, method: 'PUT', body: briefScheduleSchema }),
};

export type Brief = z.infer<typeof briefSchema>;
export type BriefItem = z.infer<typeof briefItemSchema>;
export type BriefSection = z.infer<typeof briefSectionSchema>;
export type BriefSchedule = z.infer<typeof briefScheduleSchema>;
