import type { Topic } from '@investor-network/contract/vocabulary';
import { fromSource, rank, topUp, withCompanions, type Bar, type Choice } from './choices';
import type { Clue } from './clues';
import type { Term } from './vocabulary';

const TOPIC_BAR: Bar = { first: 2, further: 3, share: 0.7 };
/** A market report is also about what moved the market. */
const COMPANIONS: Partial<Record<Topic, Topic[]>> = { markets: ['economy'] };
/** In a story about one company, its share price and the state of the economy are background. */
const BACKDROP_EMPHASIS = 0.6;

/** Stands for a headline's opening company. What a company does is mostly about its products, if one more word says so. */
export const COMPANY_AS_SUBJECT: Term = {
  text: 'subject',
  group: 'topics',
  tag: 'product',
  strength: 'weak',
};

const topicOf = (term: Term) => term.group === 'topics' && term.tag;
const isBackdrop = ({ term }: Clue) => term.tag === 'markets' || term.tag === 'economy';
/** A listing is rare, and never beside the point. */
const namesListing = ({ term }: Clue) => term.tag === 'ipo' && term.strength === 'strong';

export function chooseTopics(clues: Clue[], hinted: readonly Topic[] | undefined): Choice<Topic>[] {
  const weighed = clues.some(({ term }) => term === COMPANY_AS_SUBJECT)
    ? clues.map((clue) => (isBackdrop(clue) ? { ...clue, points: clue.points * BACKDROP_EMPHASIS } : clue))
    : clues;
  const ranked = rank<Topic>(weighed, topicOf);
  const named = topUp(
    withCompanions(ranked, TOPIC_BAR, COMPANIONS),
    ranked.filter((choice) => choice.clues.some(namesListing)),
  );
  return named.length > 0 ? named : fromSource(hinted);
}
