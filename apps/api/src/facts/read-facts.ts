import type { NewsEvent } from '@investor-network/contract/events';
import { passagesOf, type ItemText, type Passages } from '../tagging/passages';
import {
  COMPANY_POINTS,
  findCandidates,
  FOLLOWABLE_POINTS,
  type Candidate,
  type FoundCompany,
} from './companies';
import { companyKey } from './company-key';
import { readEvent } from './events';
import { isCoined } from './word-kinds';
import { signHeadline, type StorySignature } from './story-signature';

export interface Facts {
  /** In the text's order, each once. */
  companies: FoundCompany[];
  /** A follow matches when the `companyKey` of its name is among these. They include names that only may be companies. */
  nameKeys: string[];
  event: NewsEvent | null;
  /** For a `StoryMatcher`. It is not stored: read it again from the headline. */
  signature: StorySignature;
}

const MAX_COMPANIES = 8;
const MAX_NAME_KEYS = 12;

/** An event's companies replace the names that overlap them, which were found with less to go by. */
function withParties(candidates: Candidate[], parties: Candidate[]): Candidate[] {
  const others = candidates.filter(
    ({ tokens }) => !parties.some((party) => party.tokens.some((token) => tokens.includes(token))),
  );
  return [...parties, ...others].sort((a, b) => (a.tokens[0]?.start ?? 0) - (b.tokens[0]?.start ?? 0));
}

/** Each company once. A later "Tessel" is the earlier "Tessel Pay", and a sign at one mention counts for all. */
function distinctCompanies(candidates: Candidate[]): FoundCompany[] {
  const sureKeys = new Set(candidates.filter(({ points }) => points >= COMPANY_POINTS).map(({ key }) => key));
  const found = new Map<string, FoundCompany>();
  const shortForms = new Set<string>();
  for (const { name, mention, key, tokens } of candidates) {
    if (!sureKeys.has(key) || found.has(key) || shortForms.has(key)) continue;
    found.set(key, { name, mention, key });
    shortForms.add(companyKey(tokens[0]?.text ?? ''));
    if (found.size === MAX_COMPANIES) break;
  }
  return [...found.values()];
}

function nameKeysOf(companies: FoundCompany[], candidates: Candidate[]): string[] {
  const followable = candidates.filter(({ points }) => points >= FOLLOWABLE_POINTS);
  // Someone who follows "Tessel" means "Tessel Pay" too.
  const firstWords = followable.flatMap(({ tokens: [first, second] }) =>
    first && second && isCoined(first) ? companyKey(first.text) : [],
  );
  const keys = [...companies, ...followable].map(({ key }) => key);
  return [...new Set([...keys, ...firstWords])].filter(Boolean).slice(0, MAX_NAME_KEYS);
}

/** The companies of a text, and the event and story of its headline. The work is linear in the text. */
export const readFacts = (text: ItemText): Facts => factsOf(passagesOf(text));

export function factsOf({ headline, summary }: Passages): Facts {
  const { event = null, parties = [] } = readEvent(headline) ?? {};
  const inHeadline = withParties(findCandidates(headline), parties);
  const candidates = [...inHeadline, ...findCandidates(summary)];
  const companies = distinctCompanies(candidates);
  return {
    companies,
    nameKeys: nameKeysOf(companies, candidates),
    event,
    signature: signHeadline(headline, inHeadline, event),
  };
}
