import { z } from 'zod';
import { newsEventSchema } from './events';
import { feedCompanySchema } from './feed';
import { blankable, choices, idSchema, instantSchema, lineOfText } from './fields';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';
import { MAX_TAGS_PER_FACET, tagReasonSchema } from './tagging';
import {
  countrySchema,
  fineTagsSchema,
  industrySchema,
  oneOf,
  regionSchema,
  sectorSchema,
  topicSchema,
} from './vocabulary';

export const NEWS_LIMITS = {
  sourceName: { min: 2, max: 80 },
  addressLength: 2000,
  opmlBytes: 1024 * 1024,
  opmlSources: 500,
  splitReports: 500,
  previewItems: 5,
} as const;

const reportSchema = z.object({
  /** For an aggregator's item, its publisher. */
  source: z.object({ id: idSchema, name: z.string() }),
  headline: z.string(),
  url: z.string(),
  /** The earlier of the publisher's date and when it was first seen. */
  publishedAt: instantSchema,
});

/** A story, shown by its first report whose source the member has not muted. It has the date of its first report. */
export const newsDetailSchema = reportSchema.extend({
  id: idSchema,
  summary: z.string(),
  imageUrl: z.string().nullable(),
  ...fineTagsSchema.shape,
  reasons: z.array(tagReasonSchema),
  companies: z.array(feedCompanySchema),
  event: newsEventSchema.nullable(),
  /** Its other reports in the order of their arrival, without those of muted sources. */
  otherSources: z.array(reportSchema.extend({ id: idSchema })),
  isSaved: z.boolean(),
  /** Only when every source of the story is muted, as for a story opened from a link. */
  isSourceMuted: z.boolean(),
  isSample: z.boolean(),
});

const upToThree = { max: MAX_TAGS_PER_FACET };

/** A source's hints, or a moderator's correction of a story. A sector or a country implies its parent. */
export const newsTagsFormSchema = z.object({
  industries: choices(industrySchema, 'industries', upToThree),
  sectors: choices(sectorSchema, 'sectors', upToThree).optional(),
  regions: choices(regionSchema, 'regions', upToThree),
  countries: choices(countrySchema, 'countries', upToThree).optional(),
  topics: choices(topicSchema, 'topics', upToThree),
});

const correctedEventSchema = newsEventSchema.refine(
  ({ amount, currency }) => (amount === null) === (currency === null),
  { path: ['amount'], error: 'Give an amount with its currency, or neither' },
);

const FOR_MODERATORS = { access: 'moderator' } as const;
const CORRECTION = { ...FOR_MODERATORS, answer: newsDetailSchema } as const;

export const newsRoutes = {
  read: route({ method: 'GET', path: '/news/:id', answer: newsDetailSchema }),
  /** Without `sectors` or `countries`, the story keeps those that it has within the given parents. */
  correctTags: route({ ...CORRECTION, method: 'PUT', path: '/news/:id/tags', body: newsTagsFormSchema }),
  /** Null removes the event. */
  correctEvent: route({
    ...CORRECTION,
    method: 'PUT',
    path: '/news/:id/event',
    body: z.object({ event: correctedEventSchema.nullable() }),
  }),
  /** Parts these reports from the rest. The id, saves and corrections stay with the story's first report. */
  split: route({
    ...CORRECTION,
    method: 'POST',
    path: '/news/:id/split',
    body: z.object({ reportIds: choices(idSchema, 'reports', { min: 1, max: NEWS_LIMITS.splitReports }) }),
  }),
};

const ADDRESS_RULE = 'Enter the web address of the feed or its site, such as https://example.com/feed';

/** Takes an address as people paste it: without its scheme, or with a feed reader's `feed:`. */
export const feedAddressSchema = z
  .string(ADDRESS_RULE)
  .trim()
  .overwrite((typed) => typed.replace(/^feed:(\/\/)?/i, '').replace(/^(?![a-z][\w+.-]*:\/\/)/i, 'https://'))
  .max(NEWS_LIMITS.addressLength, 'This address is too long')
  .pipe(z.url({ protocol: /^https?$/, normalize: true, error: ADDRESS_RULE, abort: true }))
  .refine((address) => !/^https?:\/\/[^/]*@/.test(address), 'Leave the user name and password out');

export const newsSourceFormSchema = z.object({
  name: lineOfText('The name', NEWS_LIMITS.sourceName),
  url: feedAddressSchema,
  /** What the source usually covers, for stories whose own words don't say. */
  hints: newsTagsFormSchema,
  /** It also carries other news, so only items with a business signal are kept. */
  isMixed: z.boolean(),
});

export const newNewsSourceSchema = newsSourceFormSchema.extend({
  hints: newsTagsFormSchema.default({ industries: [], regions: [], topics: [] }),
  isMixed: z.boolean().default(true),
});

export const newsSourceChangeSchema = newsSourceFormSchema.extend({ isPaused: z.boolean() }).partial();

export const newsSourceQuerySchema = pageQuerySchema.extend({
  cursor: blankable(z.uuid('This cursor is not valid. Start again from the first page')),
  show: oneOf('list', ['all', 'failing']).default('all'),
});

export const newsSourceSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Null for a source that is filled from files and never polled. */
  url: z.string().nullable(),
  hints: fineTagsSchema,
  isMixed: z.boolean(),
  isSample: z.boolean(),
  /** `quiet` answers, but has had nothing new for two weeks. `waiting` has not been polled yet. */
  health: z.enum(['healthy', 'quiet', 'failing', 'waiting', 'paused', 'not-polled']),
  /** The cause of the last poll's failure, ready to show. */
  lastError: z.string().nullable(),
  failuresInARow: z.int(),
  lastPolledAt: instantSchema.nullable(),
  lastSuccessAt: instantSchema.nullable(),
  nextPollAt: instantSchema.nullable(),
  itemsLastWeek: z.int(),
});

export const feedPreviewSchema = z.object({
  /** The feed's own address, which differs from the given one for a site or after a move. */
  url: z.string(),
  /** What the feed calls itself. It may be empty. */
  name: z.string(),
  /** The name of the source that has this address already. */
  listedAs: z.string().nullable(),
  itemCount: z.int(),
  /** How many of them "Business news only" would keep. */
  businessCount: z.int(),
  /** The first few. */
  items: z.array(
    z.object({ headline: z.string(), publishedAt: instantSchema.nullable(), isBusiness: z.boolean() }),
  ),
});

export const opmlImportSchema = z.object({
  added: z.int(),
  alreadyListed: z.int(),
  refused: z.array(z.object({ name: z.string(), reason: z.string() })),
});

const SOURCE = { ...FOR_MODERATORS, path: '/news-sources/:id' } as const;
const SOURCES = { ...FOR_MODERATORS, path: '/news-sources' } as const;

export const newsSourceRoutes = {
  list: route({ ...SOURCES, method: 'GET', query: newsSourceQuerySchema, answer: pageOf(newsSourceSchema) }),
  add: route({
    ...SOURCES,
    method: 'POST',
    body: newNewsSourceSchema,
    answer: newsSourceSchema,
    status: 201,
  }),
  /** Reads a feed, or the one that a site's page advertises, and stores nothing. */
  preview: route({
    ...FOR_MODERATORS,
    method: 'GET',
    path: '/news-sources/preview',
    query: z.object({ url: feedAddressSchema }),
    answer: feedPreviewSchema,
  }),
  read: route({ ...SOURCE, method: 'GET', answer: newsSourceSchema }),
  change: route({ ...SOURCE, method: 'PATCH', body: newsSourceChangeSchema, answer: newsSourceSchema }),
  remove: route({ ...SOURCE, method: 'DELETE' }),
  /** A poll that fails is still a 200: the source's health says why. */
  poll: route({
    ...FOR_MODERATORS,
    method: 'POST',
    path: '/news-sources/:id/poll',
    answer: newsSourceSchema,
  }),
  importOpml: route({
    ...FOR_MODERATORS,
    method: 'POST',
    path: '/news-sources/opml',
    upload: { noun: 'OPML file', maxBytes: NEWS_LIMITS.opmlBytes },
    answer: opmlImportSchema,
  }),
};

export type NewsDetail = z.infer<typeof newsDetailSchema>;
export type NewsTagsForm = z.infer<typeof newsTagsFormSchema>;
export type NewsSource = z.infer<typeof newsSourceSchema>;
export type NewsSourceQuery = z.infer<typeof newsSourceQuerySchema>;
export type NewsSourceForm = z.infer<typeof newsSourceFormSchema>;
export type NewsSourceChange = z.infer<typeof newsSourceChangeSchema>;
export type OpmlImport = z.infer<typeof opmlImportSchema>;
export type FeedPreview = z.infer<typeof feedPreviewSchema>;
