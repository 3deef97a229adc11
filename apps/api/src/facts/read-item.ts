import { industryOf, SECTORS } from '@investor-network/contract/vocabulary';
import { toClue, type Clue } from '../tagging/clues';
import { tagText, type Tagging, type TextToTag } from '../tagging/tag-text';
import type { FoundCompany } from './companies';
import { knownCompany } from './known-companies';
import { bareHeadline, readFacts, type Facts } from './read-facts';

/** A listed company speaks for its trade and its home. Any other still shows that the item is about business. */
function clueOfCompany({ mention, key }: FoundCompany, headline: string): Clue {
  const field = headline.includes(mention) ? 'headline' : 'summary';
  const { trade, country } = knownCompany(key) ?? {};
  const sector = SECTORS.find((known) => known === trade);
  const tag = sector ? industryOf(sector) : trade;
  const strength = trade || country ? 'listed' : 'medium';
  return toClue(
    { text: key, group: tag ? 'industries' : 'curation', tag: tag ?? 'business', sector, strength, country },
    field,
    mention,
  );
}

function cluesOfEvent({ event }: Facts): Clue[] {
  if (!event) return [];
  const [tag, written] =
    event.type === 'funding' ? ['funding', event.company] : ['mergers-acquisitions', event.target];
  return [toClue({ text: event.type, group: 'topics', tag, strength: 'strong' }, 'headline', written)];
}

/** All that is read from an item's text. Its companies and its event count towards its tags. */
export function readItem(text: TextToTag): Facts & { tagging: Tagging } {
  const facts = readFacts(text);
  const headline = bareHeadline(text.headline);
  const clues = [
    ...facts.companies.map((company) => clueOfCompany(company, headline)),
    ...cluesOfEvent(facts),
  ];
  return { ...facts, tagging: tagText({ ...text, headline }, clues) };
}
