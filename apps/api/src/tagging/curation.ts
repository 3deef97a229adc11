import { distinct, totalPoints, type Clue } from './clues';
import type { Term } from './vocabulary';

const MIN_BUSINESS_POINTS = 3;
/** Courts, launches and resignations fill general news too; these topics are about money wherever they appear. */
const MONEY_TOPICS = new Set(['funding', 'mergers-acquisitions', 'ipo', 'earnings', 'markets', 'economy']);

/** Reviews and gossip name studios, shows and games all the time. */
const isEntertainment = ({ tag, sector }: Term) =>
  tag === 'media-telecom' && sector !== 'telecom' && sector !== 'advertising';
const MAX_ENTERTAINMENT_POINTS = 1.5;

function isAboutMoney(term: Term): boolean {
  const { tag, strength } = term;
  const isCompany = (strength === 'companies' || strength === 'listed') && !isEntertainment(term);
  return (
    tag === 'business' ||
    isCompany ||
    strength === 'event' ||
    (strength === 'strong' && MONEY_TOPICS.has(tag))
  );
}

/** A harvest, a vaccine or a lawsuit may be business news, but does not show that it is. */
function isBusinessSubject(term: Term): boolean {
  if (isAboutMoney(term) || isEntertainment(term) || term.group === 'regions' || term.group === 'curation')
    return false;
  return term.strength === 'strong' || (term.strength === 'medium' && MONEY_TOPICS.has(term.tag));
}

/** Neither Latin letters nor their punctuation and currency signs. */
const BEYOND_LATIN = /[\u0370-\u1FFF\u2C00-\uFFFF]/;

/** The vocabulary cannot judge a headline in Greek or Japanese, say, and silence would lose the whole source. */
function isInUnknownScript(headline: string): boolean {
  if (!BEYOND_LATIN.test(headline)) return false;
  const letters = headline.replace(/\P{L}/gu, '');
  return letters.replace(/[\p{Script=Latin}\p{Script=Arabic}]/gu, '').length > letters.length / 2;
}

/** Whether a story from a mixed source belongs in a business feed. */
export function readsAsBusiness(headline: string, clues: Clue[]): boolean {
  if (isInUnknownScript(headline)) return true;
  const points = (counts: (term: Term) => boolean) =>
    totalPoints(distinct(clues.filter(({ term }) => counts(term))));
  const business =
    points(isAboutMoney) +
    Math.min(points(isBusinessSubject) / 2, MIN_BUSINESS_POINTS) +
    Math.min(points(isEntertainment) / 2, MAX_ENTERTAINMENT_POINTS);
  return business >= MIN_BUSINESS_POINTS && business > points(({ tag }) => tag === 'off-topic');
}
