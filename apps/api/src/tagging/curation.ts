import { totalPoints, type Clue } from './clues';
import type { Term } from './vocabulary';

const MIN_BUSINESS_POINTS = 3;
/** Courts, launches and resignations fill general news too; these topics are about money wherever they appear. */
const MONEY_TOPICS = new Set(['funding', 'mergers-acquisitions', 'ipo', 'earnings', 'markets', 'economy']);

function isAboutMoney({ tag, strength }: Term): boolean {
  return tag === 'business' || strength === 'companies' || (strength === 'strong' && MONEY_TOPICS.has(tag));
}

/** A film, a vaccine or a lawsuit may be business news, but does not show that it is. */
function isBusinessSubject(term: Term): boolean {
  if (isAboutMoney(term) || term.group === 'regions' || term.group === 'curation') return false;
  return term.strength === 'strong' || (term.strength === 'medium' && MONEY_TOPICS.has(term.tag));
}

/** The vocabulary cannot judge a headline in Greek or Japanese, say, and silence would lose the whole source. */
function isInUnknownScript(headline: string): boolean {
  const letters = headline.replace(/\P{L}/gu, '');
  return letters.replace(/[\p{Script=Latin}\p{Script=Arabic}]/gu, '').length > letters.length / 2;
}

/** Whether a story from a mixed source belongs in a business feed. */
export function readsAsBusiness(headline: string, clues: Clue[]): boolean {
  if (isInUnknownScript(headline)) return true;
  const points = (counts: (term: Term) => boolean) => totalPoints(clues.filter(({ term }) => counts(term)));
  const business = points(isAboutMoney) + Math.min(points(isBusinessSubject) / 2, MIN_BUSINESS_POINTS);
  return business >= MIN_BUSINESS_POINTS && business > points(({ tag }) => tag === 'off-topic');
}
