import type { TagReason } from '@investor-network/contract/tagging';
import {
  industryOf,
  type FineTags,
  type Industry,
  type Sector,
  type Tags,
} from '@investor-network/contract/vocabulary';
import { childrenOf, fromSource, rank, topUp, withCompanions, type Bar, type Choice } from './choices';
import { findClues, type Clue } from './clues';
import { readsAsBusiness } from './curation';
import { passagesOf, readLimited, type ItemText, type Passages } from './passages';
import { choosePlaces } from './places';
import { chooseTopics } from './topics';
import type { Term } from './vocabulary';

export interface TextToTag extends ItemText {
  categories?: readonly string[];
  /** What the source says it covers. */
  hints?: Tags & Partial<FineTags>;
}

/** `isBusiness` is the text's own verdict, whatever the source's hints. */
export type Tagging = FineTags & { reasons: TagReason[]; isBusiness: boolean };

const MAX_CATEGORIES = 20;
const MAX_EVIDENCE = 5;

const INDUSTRY_BAR: Bar = { first: 2, further: 4, share: 0.5 };
const SECTOR_BAR: Bar = { first: 2, further: 3, share: 0.25 };

/** A carmaker's plant is manufacturing, and a supermarket's eggs are food. */
const INDUSTRY_COMPANIONS: Partial<Record<Industry, Industry[]>> = {
  transport: ['industrials'],
  'consumer-retail': ['agriculture-food'],
};

const industryOfTerm = (term: Term) => term.group === 'industries' && term.tag;

/** A sector that the headline names outright is never a passing mention. */
const leadsToSector = ({ term, field, points }: Clue) =>
  term.sector && term.strength === 'strong' && field === 'headline' && points >= INDUSTRY_BAR.further;

function chooseIndustries(clues: Clue[], hints: TextToTag['hints']) {
  const named = withCompanions(rank<Industry>(clues, industryOfTerm), INDUSTRY_BAR, INDUSTRY_COMPANIONS);
  // A trade paper's stories belong to its industry whatever else they touch, but not to its place or usual topic.
  const industries = topUp(
    topUp(named, rank(clues.filter(leadsToSector), industryOfTerm)),
    fromSource(hints?.industries),
  );
  const ranked = rank<Sector>(clues, (term) => term.sector);
  return { industries, sectors: childrenOf(industries, industryOf, ranked, SECTOR_BAR, hints?.sectors) };
}

function explain(facet: keyof FineTags, choices: Choice<TagReason['tag']>[]): TagReason[] {
  return choices.map(({ tag, clues }) => {
    if (clues.length === 0) return { facet, tag, basis: 'source', evidence: [] };
    const inText = clues.filter(({ field }) => field !== 'category');
    // An event's evidence is the whole headline, which says less than the words of the vocabulary.
    const terms = inText.filter(({ term }) => term.strength !== 'event');
    const shown = [terms, inText].find((some) => some.length > 0) ?? clues;
    return {
      facet,
      tag,
      basis: inText.length > 0 ? 'text' : 'category',
      evidence: shown.slice(0, MAX_EVIDENCE).map(({ written }) => written),
    };
  });
}

/** Tags a story or a post, best tags first, and says why. A sector or country always comes with its parent. */
export const tagText = (text: TextToTag): Tagging => tagPassages(text, passagesOf(text), []);

/** The same for a text that is already split into tokens, with clues found by other means. */
export function tagPassages(text: TextToTag, passages: Passages, otherClues: Clue[]): Tagging {
  const { headline, categories = [], hints } = text;
  const clues = [
    ...findClues(passages.headline, 'headline'),
    ...findClues(passages.summary, 'summary'),
    ...findClues(readLimited(categories.slice(0, MAX_CATEGORIES).join('\n')), 'category'),
    ...otherClues,
  ];

  const { industries, sectors } = chooseIndustries(clues, hints);
  const { regions, countries } = choosePlaces(clues, hints);
  const topics = chooseTopics(clues, hints?.topics);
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
