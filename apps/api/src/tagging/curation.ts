import { totalPoints, type Clue } from './clues';

const MIN_BUSINESS_POINTS = 3;
/** Films, illnesses and schools point to an industry without making a story business news. */
const MAX_SUBJECT_POINTS = 3;

/** Whether a story from a mixed source belongs in a business feed. */
export function readsAsBusiness(clues: Clue[]): boolean {
  const points = (counts: (term: Clue['term']) => boolean) =>
    totalPoints(clues.filter(({ term }) => counts(term)));
  const trade = points(
    ({ group, tag, strength }) =>
      tag === 'business' || strength === 'companies' || (group === 'topics' && strength === 'strong'),
  );
  const subject = points(
    ({ group, strength }) =>
      (group === 'industries' && strength === 'strong') || (group === 'topics' && strength === 'medium'),
  );
  const business = trade + Math.min(subject, MAX_SUBJECT_POINTS);
  return business >= MIN_BUSINESS_POINTS && business > points(({ tag }) => tag === 'off-topic');
}
