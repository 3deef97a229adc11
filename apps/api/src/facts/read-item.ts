import { industryOf, SECTORS } from '@investor-network/contract/vocabulary';
import { toClue, type Clue } from '../tagging/clues';
import { passagesOf, type Passages } from '../tagging/passages';
import { tagPassages, type Tagging, type TextToTag } from '../tagging/tag-text';
import { COMPANY_AS_SUBJECT } from '../tagging/topics';
import type { FoundCompany } from './companies';
import { countryOfListing } from './exchanges';
import { homeOfGroup, knownCompany } from './known-companies';
import { isDictionaryWord } from './lexicon';
import { factsOf, type Facts } from './read-facts';

/** A listed company speaks for its trade and its home. Any other still shows that the item is about business. */
function clueOfCompany({ mention, key }: FoundCompany, passages: Passages): Clue {
  const { text, style } = passages.headline;
  const [firstWord = ''] = mention.split(' ', 1);
  const field = text.includes(style === 'caps' ? firstWord.toUpperCase() : mention) ? 'headline' : 'summary';
  const known = knownCompany(key);
  // Many companies are called "Slice" or "Strike", and a small listed one is seldom the one that is meant.
  const listed = known?.isFamous || !isDictionaryWord(key) ? known : undefined;
  const trade = listed?.trade;
  const country =
    listed?.country ??
    countryOfListing(mention, passages) ??
    (known ? undefined : homeOfGroup(firstWord.toLowerCase()));
  const sector = SECTORS.find((known) => known === trade);
  const tag = sector ? industryOf(sector) : trade;
  const strength = trade || country ? 'listed' : 'medium';
  return toClue(
    { text: key, group: tag ? 'industries' : 'curation', tag: tag ?? 'business', sector, strength, country },
    field,
    mention,
  );
}

function cluesOfSubject({ companies: [subject] }: Facts, { headline }: Passages): Clue[] {
  const opening = headline.tokens.find(({ kind }) => kind === 'word');
  if (!subject || !opening || !headline.text.startsWith(subject.mention, opening.start)) return [];
  return [toClue(COMPANY_AS_SUBJECT, 'headline', subject.mention, 0.75)];
}

function cluesOfEvent({ event }: Facts, headline: string): Clue[] {
  if (!event) return [];
  const tag = event.type === 'funding' ? 'funding' : 'mergers-acquisitions';
  return [toClue({ text: event.type, group: 'topics', tag, strength: 'event' }, 'headline', headline)];
}

/** All that is read from an item's text. Its companies and its event count towards its tags. */
export function readItem(text: TextToTag): Facts & { tagging: Tagging } {
  const passages = passagesOf(text);
  const facts = factsOf(passages);
  const clues = [
    ...facts.companies.map((company) => clueOfCompany(company, passages)),
    ...cluesOfEvent(facts, passages.headline.text),
    ...cluesOfSubject(facts, passages),
  ];
  return { ...facts, tagging: tagPassages(text, passages, clues) };
}
