import { COUNTRY_TABLE } from './country-table';
import { ROUNDS, type Round } from './events';
import { SECTOR_TABLE } from './sector-table';
import type { Country, Goal, Industry, Need, Region, Role, Sector, Stage, Topic } from './vocabulary';

const namesIn = <Id extends string>(table: Record<string, Record<string, string>>) =>
  Object.fromEntries(Object.values(table).flatMap((names) => Object.entries(names))) as Record<Id, string>;

const roundName = (round: Round) =>
  round
    .replace(/^series-(.)$/, (_, letter: string) => `series ${letter.toUpperCase()}`)
    .replace(/^./, (first) => first.toUpperCase());

/** English names of the vocabulary, for the app's text, mail and public pages alike. */
export const LABELS = {
  industry: {
    energy: 'Energy',
    climate: 'Climate',
    technology: 'Technology',
    'financial-services': 'Financial services',
    healthcare: 'Healthcare',
    'real-estate': 'Real estate',
    'consumer-retail': 'Consumer & retail',
    industrials: 'Industrials',
    transport: 'Transport',
    'agriculture-food': 'Agriculture & food',
    'materials-mining': 'Materials & mining',
    'media-telecom': 'Media & telecom',
    education: 'Education',
    'travel-hospitality': 'Travel & hospitality',
  } satisfies Record<Industry, string>,
  sector: namesIn<Sector>(SECTOR_TABLE),
  country: namesIn<Country>(COUNTRY_TABLE),
  round: Object.fromEntries(ROUNDS.map((round) => [round, roundName(round)])) as Record<Round, string>,
  region: {
    europe: 'Europe',
    'north-america': 'North America',
    'latin-america': 'Latin America',
    'asia-pacific': 'Asia-Pacific',
    'middle-east': 'Middle East',
    africa: 'Africa',
    global: 'Global',
  } satisfies Record<Region, string>,
  topic: {
    funding: 'Funding',
    'mergers-acquisitions': 'M&A',
    ipo: 'IPO',
    earnings: 'Earnings',
    markets: 'Markets',
    economy: 'Economy',
    regulation: 'Regulation',
    leadership: 'Leadership',
    product: 'Product',
    partnerships: 'Partnerships',
    ideas: 'Ideas',
  } satisfies Record<Topic, string>,
  role: {
    investor: 'Investor',
    founder: 'Founder',
    analyst: 'Analyst',
    entrepreneur: 'Entrepreneur',
  } satisfies Record<Role, string>,
  goal: {
    'raise-capital': 'Raise capital',
    invest: 'Invest',
    'find-co-founder': 'Find a co-founder',
    'find-advisor': 'Find an advisor',
    advise: 'Advise',
    'find-partners': 'Find partners',
    research: 'Research',
  } satisfies Record<Goal, string>,
  need: { 'co-founder': 'Co-founder', investor: 'Investor', advisor: 'Advisor' } satisfies Record<
    Need,
    string
  >,
  stage: { idea: 'Idea', mvp: 'MVP', revenue: 'Revenue', growth: 'Growth' } satisfies Record<Stage, string>,
} as const;
