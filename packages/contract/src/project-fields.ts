import { z } from 'zod';
import { blockOfText, choices, idSchema, lineOfText } from './fields';
import { LABELS } from './labels';
import { webLinks, webLinkSchema } from './links';
import { amountSchema, currencySchema, formatAmount } from './money';
import {
  countrySchema,
  industryOf,
  industrySchema,
  NEEDS,
  needSchema,
  oneOf,
  regionOf,
  regionSchema,
  sectorSchema,
  stageSchema,
} from './vocabulary';

// What a project's owner edits. What members see is in `projects.ts`, and its card in `project-card.ts`.

export const PROJECT_LIMITS = {
  title: { min: 5, max: 100 },
  summary: { min: 1, max: 3000 },
  oneLiner: { max: 140 },
  images: 4,
  links: 4,
  traction: { figures: 3, value: { max: 16 }, label: { max: 40 } },
  team: { people: 6, name: { max: 60 }, role: { max: 100 } },
  search: { max: 100 },
  draftsPerMember: 100,
} as const;

export const INSTRUMENTS = ['equity', 'convertible-note', 'safe', 'loan', 'revenue-share', 'other'] as const;
export const instrumentSchema = oneOf('instrument', INSTRUMENTS);

/** Who may read the deck: each reader whom the owner allows, or every member. */
export const DECK_ACCESS = ['on-request', 'members'] as const;

const { traction, team } = PROJECT_LIMITS;

/** Optional text, for which blank and null both mean none. */
const textOrNone = <Text extends z.ZodType<string, string>>(text: Text) =>
  z
    .string('Send text, or null for none')
    .nullable()
    .transform((typed) => typed?.trim() || null)
    .pipe(text.nullable());

/** Rows in the order given, without those left blank. */
const rowsOf = <Row extends z.ZodType<Record<string, string>>>(row: Row, plural: string, max: number) =>
  z
    .array(row, `Send the ${plural} as a list`)
    .overwrite((rows) => rows.filter((fields) => Object.values(fields).some(Boolean)))
    .max(max, `Add at most ${max} ${plural}`);

const uploadIdSchema = idSchema.toLowerCase();

export const figureSchema = z.object({
  value: lineOfText('A figure', traction.value),
  label: lineOfText('What a figure counts', traction.label),
});

export const personSchema = z.object({
  name: lineOfText('A name', team.name),
  role: lineOfText('A role', team.role).default(''),
});

/** Every field, each checked by itself. A draft may leave any of them empty. */
export const draftFieldsSchema = z.object({
  title: lineOfText('Title', { max: PROJECT_LIMITS.title.max }),
  summary: blockOfText('Summary', { max: PROJECT_LIMITS.summary.max }),
  industry: industrySchema.nullable(),
  region: regionSchema.nullable(),
  stage: stageSchema.nullable(),
  needs: choices(needSchema, 'needs', { max: NEEDS.length }),
  amountSought: amountSchema.nullable(),
  currency: currencySchema,
  oneLiner: textOrNone(lineOfText('The one-liner', PROJECT_LIMITS.oneLiner)),
  logoId: uploadIdSchema.nullable(),
  imageIds: choices(uploadIdSchema, 'images', { max: PROJECT_LIMITS.images }),
  sector: sectorSchema.nullable(),
  country: countrySchema.nullable(),
  instrument: instrumentSchema.nullable(),
  minimumTicket: amountSchema.nullable(),
  /** It may be over the amount sought: the round is then oversubscribed. */
  amountCommitted: z.preprocess((amount) => (amount === 0 ? null : amount), amountSchema.nullable()),
  traction: rowsOf(figureSchema, 'figures', traction.figures),
  team: rowsOf(personSchema, 'people', team.people),
  website: textOrNone(webLinkSchema),
  links: webLinks(PROJECT_LIMITS.links),
  deckAccess: oneOf('deck access', DECK_ACCESS),
  isPublic: z.boolean('isPublic must be true or false'),
  federate: z.boolean('federate must be true or false'),
});

export type DraftFields = z.output<typeof draftFieldsSchema>;
export type FieldName = keyof DraftFields;
export type Instrument = z.infer<typeof instrumentSchema>;

export const FIELD_NAMES = draftFieldsSchema.keyof().options;

/** The owner's fields alone, out of anything that has them. */
export const draftFieldsOf = (project: DraftFields) =>
  Object.fromEntries(FIELD_NAMES.map((name) => [name, project[name]])) as DraftFields;

export const blankFields = (currency: string): DraftFields => ({
  title: '',
  summary: '',
  industry: null,
  region: null,
  stage: null,
  needs: [],
  amountSought: null,
  currency,
  oneLiner: null,
  logoId: null,
  imageIds: [],
  sector: null,
  country: null,
  instrument: null,
  minimumTicket: null,
  amountCommitted: null,
  traction: [],
  team: [],
  website: null,
  links: [],
  deckAccess: 'on-request',
  isPublic: false,
  federate: false,
});

/** Fields that contradict each other, which not even a draft may hold. */
export function contradictionsIn(fields: Partial<DraftFields>): Partial<Record<FieldName, string>> {
  const { industry, sector, region, country, amountSought, minimumTicket, currency } = fields;
  const found: Partial<Record<FieldName, string>> = {};
  if (sector && industry && industryOf(sector) !== industry)
    found.sector = `${LABELS.sector[sector]} is not a sector of ${LABELS.industry[industry]}`;
  if (country && region && region !== 'global' && regionOf(country) !== region)
    found.country = `${LABELS.country[country]} is not in ${LABELS.region[region]}`;
  if (minimumTicket && amountSought && currency && minimumTicket > amountSought)
    found.minimumTicket = `The minimum ticket cannot be more than the amount sought, ${formatAmount(amountSought, currency)}`;
  return found;
}

/** The gate for publishing and paying, and for every edit after that. It asks only for the few required fields. */
export const publishableSchema = draftFieldsSchema.extend({
  title: lineOfText('Title', PROJECT_LIMITS.title),
  summary: blockOfText('Summary', PROJECT_LIMITS.summary),
  industry: industrySchema,
  region: regionSchema,
  stage: stageSchema,
  traction: draftFieldsSchema.shape.traction.refine(
    (figures) => figures.every(({ value, label }) => value && label),
    'Give each figure both its number and what it counts',
  ),
  team: draftFieldsSchema.shape.team.refine(
    (people) => people.every(({ name }) => name),
    'Give each person a name',
  ),
});

export type PublishableFields = z.output<typeof publishableSchema>;
