import { createHash } from 'node:crypto';
import type { TagReason } from '@investor-network/contract/tagging';
import {
  industryOf,
  regionOf,
  type Country,
  type FineTags,
  type Industry,
  type Region,
  type Sector,
  type Tags,
  type Topic,
} from '@investor-network/contract/vocabulary';
import { fromSource, passing, rank, topUp, type Bar, type Choice } from './choices';
import { findClues, type Clue } from './clues';
import { readsAsBusiness } from './curation';
import { VOCABULARY_FILES, type Term } from './vocabulary';

export interface TextToTag {
  /** Empty for a member's post, whose body goes in `summary`. */
  headline: string;
  summary?: string | null;
  categories?: readonly string[];
  /** What the source says it covers. */
  hints?: Tags & Partial<FineTags>;
}

/** `isBusiness` is the text's own verdict, whatever the source's hints. */
export type Tagging = FineTags & { reasons: TagReason[]; isBusiness: boolean };

/** Raise this with any change to the code that can change an item's tags. */
const RULES_REVISION = 2;

/** Changes whenever the same text could get other tags. */
export const TAGGER_VERSION = createHash('sha256')
  .update(JSON.stringify([RULES_REVISION, VOCABULARY_FILES]))
  .digest('hex')
  .slice(0, 12);

const MAX_TEXT_LENGTH = 6000;
const MAX_CATEGORIES = 20;
const MAX_EVIDENCE = 5;

export const BARS = {
  industries: { first: 2, further: 3, share: 0.5 },
  sectors: { first: 3, further: 3, share: 0.25 },
  regions: { first: 2, further: 3, share: 0.5 },
  countries: { first: 2, further: 3, share: 0.3 },
  topics: { first: 2, further: 3, share: 0.6 },
} satisfies Record<keyof FineTags, Bar>;

const tagIn = (facet: keyof Tags) => (term: Term) => term.group === facet && term.tag;

/** Narrows chosen tags to their children: those that the text names, or else those that the source covers. */
function childrenOf<Child extends string, Parent extends string>(
  parents: Choice<Parent>[],
  parentOf: (child: Child) => Parent,
  named: Choice<Child>[],
  bar: Bar,
  hinted: readonly Child[] = [],
): Choice<Child>[] {
  const hasParent = (child: Child) => parents.some(({ tag }) => tag === parentOf(child));
  const chosen = passing(
    named.filter(({ tag }) => hasParent(tag)),
    bar,
  );
  return chosen.length > 0 ? chosen : fromSource(hinted.filter(hasParent));
}

function chooseIndustries(clues: Clue[], hints: TextToTag['hints']) {
  const named = passing(rank<Industry>(clues, tagIn('industries')), BARS.industries);
  // A trade paper's stories belong to its industry whatever else they touch, but not to its place or usual topic.
  const industries = topUp(named, fromSource(hints?.industries));
  const ranked = rank<Sector>(clues, (term) => term.sector);
  return { industries, sectors: childrenOf(industries, industryOf, ranked, BARS.sectors, hints?.sectors) };
}

const homeOf = (term: Term) => term.group !== 'regions' && term.country;

/** A named place comes first, then the home of a company in the headline, the source's hint, and any company's home. */
function choosePlaces(clues: Clue[], hints: TextToTag['hints']) {
  const withCountries = (regions: Choice<Region>[], named: Choice<Country>[]) => ({
    regions,
    countries: childrenOf(regions, regionOf, named, BARS.countries, hints?.countries),
  });

  const regions = passing(rank<Region>(clues, tagIn('regions')), BARS.regions);
  if (regions.length > 0) {
    return withCountries(
      regions,
      rank(clues, (term) => term.group === 'regions' && term.country),
    );
  }

  const companies = clues.filter(({ term }) => homeOf(term));
  const inHeadline = companies.filter(({ field }) => field === 'headline');
  if (inHeadline.length === 0 && hints?.regions.length) return withCountries(fromSource(hints.regions), []);
  const telling = inHeadline.length > 0 ? inHeadline : companies.slice(0, 1);
  const homes = rank<Region>(telling, ({ country }) => country && regionOf(country));
  return withCountries(topUp([], homes), rank(telling, homeOf));
}

function explain(facet: keyof FineTags, choices: Choice<TagReason['tag']>[]): TagReason[] {
  return choices.map(({ tag, clues }) => {
    if (clues.length === 0) return { facet, tag, basis: 'source', evidence: [] };
    const inText = clues.filter(({ field }) => field !== 'category');
    return {
      facet,
      tag,
      basis: inText.length > 0 ? 'text' : 'category',
      evidence: (inText.length > 0 ? inText : clues).slice(0, MAX_EVIDENCE).map(({ written }) => written),
    };
  });
}

/** Tags a story or a post, best tags first, and says why. A sector or country always comes with its parent. */
export function tagText(
  { headline, summary, categories = [], hints }: TextToTag,
  otherClues: Clue[] = [],
): Tagging {
  const read = (text: string, field: Clue['field']) => findClues(text.slice(0, MAX_TEXT_LENGTH), field);
  const clues = [
    ...read(headline, 'headline'),
    ...read(summary ?? '', 'summary'),
    ...read(categories.slice(0, MAX_CATEGORIES).join('\n'), 'category'),
    ...otherClues,
  ];

  const { industries, sectors } = chooseIndustries(clues, hints);
  const { regions, countries } = choosePlaces(clues, hints);
  const named = passing(rank<Topic>(clues, tagIn('topics')), BARS.topics);
  const topics = named.length > 0 ? named : fromSource(hints?.topics);
  return {
    industries: industries.map(({ tag }) => tag),
    sectors: sectors.map(({ tag }) => tag),
    regions: regions.map(({ tag }) => tag),
    countries: countries.map(({ tag }) => tag),
    topics: topics.map(({ tag }) => tag),
    reasons: [
      ...explain('industries', industries),
      ...explain('sectors', sectors),
      ...explain('regions', regions),
      ...explain('countries', countries),
      ...explain('topics', topics),
    ],
    isBusiness: readsAsBusiness(headline, clues),
  };
}
