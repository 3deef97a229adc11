import { createHash } from 'node:crypto';
import { MAX_TAGS_PER_FACET, type TagReason } from '@investor-network/contract/tagging';
import { INDUSTRIES, REGIONS, TOPICS, type Region, type Tags } from '@investor-network/contract/vocabulary';
import { distinct, findClues, totalPoints, type Clue } from './clues';
import { readsAsBusiness } from './curation';
import { VOCABULARY_FILES } from './vocabulary';

export interface TextToTag {
  /** Empty for a member's post, whose body goes in `summary`. */
  headline: string;
  summary?: string | null;
  categories?: readonly string[];
  /** What the source says it covers. */
  hints?: Tags;
}

export type Tagging = Tags & { reasons: TagReason[]; isBusiness: boolean };

/** A tag with the clues behind it. It has none when it comes from the source. */
interface Choice<Tag> {
  tag: Tag;
  clues: Clue[];
}

/** Raise this with any change to the code that can change an item's tags. */
const RULES_REVISION = 1;

/** Changes whenever the same text could get other tags. */
export const TAGGER_VERSION = createHash('sha256')
  .update(JSON.stringify([RULES_REVISION, VOCABULARY_FILES]))
  .digest('hex')
  .slice(0, 12);

const MAX_TEXT_LENGTH = 6000;
const MAX_CATEGORIES = 20;
const MAX_EVIDENCE = 5;

/** One weak word in the headline is enough for a facet's first tag, unless the source's hint is a better guess. */
const FIRST_TAG_POINTS = 1.5;
const FIRST_TAG_POINTS_AGAINST_HINT = 2;
/** A further tag needs these points, and this share of the first one's. */
const FURTHER_TAG_POINTS = 3;
const FURTHER_TAG_SHARE: Record<keyof Tags, number> = { industries: 0.5, regions: 0.5, topics: 0.6 };

function chooseByText<Tag>(
  facet: keyof Tags,
  tags: readonly Tag[],
  clues: Clue[],
  hints?: Tags,
): Choice<Tag>[] {
  const ranked = tags
    .map((tag) => ({ tag, clues: clues.filter(({ term }) => term.tag === tag) }))
    .filter((choice) => choice.clues.length > 0)
    .map((choice) => ({ ...choice, points: totalPoints(choice.clues) }))
    .sort((a, b) => b.points - a.points);
  const firstBar = hints?.[facet].length ? FIRST_TAG_POINTS_AGAINST_HINT : FIRST_TAG_POINTS;
  const furtherBar = Math.max(FURTHER_TAG_POINTS, FURTHER_TAG_SHARE[facet] * (ranked[0]?.points ?? 0));
  return ranked.filter(({ points }, rank) => points >= (rank === 0 ? firstBar : furtherBar));
}

function fromSource<Tag>(hinted: readonly Tag[] = []): Choice<Tag>[] {
  return [...new Set(hinted)].map((tag) => ({ tag, clues: [] }));
}

function companyHomes(clues: Clue[]): Choice<Region>[] {
  const homes = new Set(clues.flatMap(({ term }) => term.home ?? []));
  return [...homes].map((tag) => ({ tag, clues: clues.filter(({ term }) => term.home === tag) }));
}

function firstWithAny<Tag>(...options: Choice<Tag>[][]): Choice<Tag>[] {
  return (options.find((choices) => choices.length > 0) ?? []).slice(0, MAX_TAGS_PER_FACET);
}

function explain(facet: keyof Tags, choices: Choice<TagReason['tag']>[]): TagReason[] {
  return choices.map(({ tag, clues }) => {
    if (clues.length === 0) return { facet, tag, basis: 'source', evidence: [] };
    const inText = clues.filter(({ field }) => field !== 'category');
    const shown = distinct(inText.length > 0 ? inText : clues).slice(0, MAX_EVIDENCE);
    return {
      facet,
      tag,
      basis: inText.length > 0 ? 'text' : 'category',
      evidence: shown.map(({ written }) => written),
    };
  });
}

/** Tags a story or a post, best tags first, and says why. */
export function tagText({ headline, summary, categories = [], hints }: TextToTag): Tagging {
  const read = (text: string, field: Clue['field']) => findClues(text.slice(0, MAX_TEXT_LENGTH), field);
  const headlineClues = read(headline, 'headline');
  const clues = [
    ...headlineClues,
    ...read(summary ?? '', 'summary'),
    ...read(categories.slice(0, MAX_CATEGORIES).join('\n'), 'category'),
  ];

  // A trade paper's stories belong to its industry whatever else they touch, but not to its place or usual topic.
  const named = chooseByText('industries', INDUSTRIES, clues, hints);
  const unnamed = hints?.industries.filter((hint) => !named.some(({ tag }) => tag === hint));
  const industries = [...named, ...fromSource(unnamed)].slice(0, MAX_TAGS_PER_FACET);
  const regions = firstWithAny(
    chooseByText('regions', REGIONS, clues, hints),
    companyHomes(headlineClues),
    fromSource(hints?.regions),
    companyHomes(clues).slice(0, 1),
  );
  const topics = firstWithAny(chooseByText('topics', TOPICS, clues, hints), fromSource(hints?.topics));

  const isMixedSource = !hints?.industries.length && !hints?.topics.length;
  return {
    industries: industries.map(({ tag }) => tag),
    regions: regions.map(({ tag }) => tag),
    topics: topics.map(({ tag }) => tag),
    reasons: [
      ...explain('industries', industries),
      ...explain('regions', regions),
      ...explain('topics', topics),
    ],
    isBusiness: !isMixedSource || readsAsBusiness(headline, clues),
  };
}
