import { regionOf, type Country, type FineTags, type Region } from '@investor-network/contract/vocabulary';
import { childrenOf, fromSource, passing, rank, topUp, type Bar, type Choice } from './choices';
import type { Clue } from './clues';
import type { Term } from './vocabulary';

const REGION_BAR: Bar = { first: 2, further: 3, share: 0.6 };
const COUNTRY_BAR: Bar = { first: 2, further: 4, share: 0.4 };
/** A strong term in a headline's main clause. */
const LEADING_POINTS = 6;
/** The English-language press names these two, and their companies, in stories from everywhere. */
const OFTEN_IN_PASSING: (Country | undefined)[] = ['US', 'GB'];

const homeOf = (term: Term) => term.group !== 'regions' && term.country;
const regionOfTerm = ({ country }: Term) => country && regionOf(country);

/** Deals and talks from everywhere are struck in London, and Britain's papers add what they mean at home. */
const isHomeAngle = ({ term, field }: Clue) => field === 'summary' && term.country === 'GB';

/** Countries that an item is about whatever else it names: those in its headline, and its company's home. */
function leadingClues(clues: Clue[]): Clue[] {
  const home = clues.find(({ term, field }) => field === 'headline' && homeOf(term));
  const named = clues.filter(
    ({ term, points }) => term.group === 'regions' && term.country && points >= LEADING_POINTS,
  );
  return [...named, ...(home ? [home] : [])].filter(({ term }) => !OFTEN_IN_PASSING.includes(term.country));
}

/** With no place in the text, the home of a company in the headline decides, then the source's hint, then a fallback term or any company's home. */
export function choosePlaces(clues: Clue[], hints: Partial<FineTags> | undefined) {
  const withCountries = (regions: Choice<Region>[], named: Choice<Country>[]) => ({
    regions,
    countries: childrenOf(regions, regionOf, named, COUNTRY_BAR, hints?.countries),
  });

  const hasHeadlinePlace = clues.some(({ term, field }) => term.group === 'regions' && field === 'headline');
  const named = passing(
    rank<Region>(clues, (term) => term.group === 'regions' && term.tag),
    REGION_BAR,
  ).filter((choice, position) => position === 0 || !hasHeadlinePlace || !choice.clues.every(isHomeAngle));
  if (named.length > 0) {
    const leading = leadingClues(clues);
    const { regions, countries } = withCountries(
      topUp(named, rank(leading, regionOfTerm)),
      rank(clues, (term) => term.country),
    );
    const more = rank<Country>(
      leading,
      (term) => regions.some(({ tag }) => tag === regionOfTerm(term)) && term.country,
    );
    return { regions, countries: topUp(countries, more) };
  }

  const companies = clues.filter(({ term }) => homeOf(term));
  const inHeadline = companies.filter(({ field }) => field === 'headline');
  if (inHeadline.length === 0 && hints?.regions?.length) return withCountries(fromSource(hints.regions), []);
  const fallbacks = clues.filter(({ term }) => term.strength === 'fallback');
  const telling = inHeadline.length > 0 ? inHeadline : [...fallbacks, ...companies].slice(0, 1);
  const regions = topUp([], rank<Region>(telling, regionOfTerm));
  const countries = rank<Country>(
    telling,
    (term) => regions.some(({ tag }) => tag === regionOfTerm(term)) && term.country,
  );
  return { regions, countries: topUp([], countries) };
}
