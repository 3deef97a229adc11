import { z } from 'zod';
import { COUNTRY_TABLE } from './country-table';
import { SECTOR_TABLE } from './sector-table';

// Ids are stored and appear in links. Their order is only the order in which they are shown.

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

type ChildOf<Table> = { [Parent in keyof Table]: keyof Table[Parent] & string }[keyof Table];
export type Sector = ChildOf<typeof SECTOR_TABLE>;
export type Country = ChildOf<typeof COUNTRY_TABLE>;

function parentsOf<Child extends string, Parent extends string>(table: Record<string, object>) {
  const pairs = Object.entries(table).flatMap(([parent, children]) =>
    Object.keys(children).map((child) => [child, parent]),
  );
  return Object.fromEntries(pairs) as Record<Child, Parent>;
}

const INDUSTRY_OF = parentsOf<Sector, Industry>(SECTOR_TABLE);
const REGION_OF = parentsOf<Country, Region>(COUNTRY_TABLE);

export const SECTORS = Object.keys(INDUSTRY_OF) as readonly Sector[];
export const COUNTRIES = Object.keys(REGION_OF) as readonly Country[];

export const industryOf = (sector: Sector): Industry => INDUSTRY_OF[sector];
export const regionOf = (country: Country): Region => REGION_OF[country];
export const sectorsOf = (industry: Industry) => SECTORS.filter((sector) => industryOf(sector) === industry);
/** In the order of their English names. `global` has none. */
export const countriesOf = (region: Region) => COUNTRIES.filter((country) => regionOf(country) === region);

/** One of a fixed list of ids. An unknown id is refused by name. */
export function oneOf<const Ids extends readonly string[]>(
  noun: string,
  ids: Ids,
  advice = `Use one of: ${ids.join(', ')}`,
) {
  return z.enum(ids, {
    error: ({ input }) =>
      typeof input === 'string' && input !== ''
        ? `Unknown ${noun} "${input.slice(0, 40)}". ${advice}`
        : `Choose ${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}`,
  });
}

export const industrySchema = oneOf('industry', INDUSTRIES);
export const regionSchema = oneOf('region', REGIONS);
export const sectorSchema = oneOf('sector', SECTORS);
export const countrySchema = oneOf(
  'country',
  COUNTRIES,
  'Use an ISO 3166-1 code in capitals, such as DE or IN',
);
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

/** Tags down to sector and country. A sector's industry and a country's region are always among them. */
export const fineTagsSchema = tagsSchema.extend({
  sectors: z.array(sectorSchema),
  countries: z.array(countrySchema),
});
export type FineTags = z.infer<typeof fineTagsSchema>;

/** The same tags, with each sector's industry and each country's region added after those given. */
export function withParents(tags: Partial<FineTags>): FineTags {
  const { industries = [], sectors = [], regions = [], countries = [], topics = [] } = tags;
  return {
    industries: [...new Set([...industries, ...sectors.map(industryOf)])],
    sectors,
    regions: [...new Set([...regions, ...countries.map(regionOf)])],
    countries,
    topics,
  };
}
