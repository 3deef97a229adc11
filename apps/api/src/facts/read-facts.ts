import type { NewsEvent } from '@investor-network/contract/events';
import {
  COMPANY_POINTS,
  findCandidates,
  FOLLOWABLE_POINTS,
  type Candidate,
  type FoundCompany,
} from './companies';
import { companyKey } from './company-key';
import { readEvent } from './events';
import { isCoined } from './names';
import { signHeadline, type StorySignature } from './story-signature';
import { readPassage } from './tokens';

export interface Facts {
  /** In the text's order, each once. */
  companies: FoundCompany[];
  /** A follow matches when the `companyKey` of its name is among these. They include names that only may be companies. */
  nameKeys: string[];
  event: NewsEvent | null;
  /** For a `StoryMatcher`. It is not stored: read it again from the headline. */
  signature: StorySignature;
}

const MAX_HEADLINE_LENGTH = 500;
const MAX_SUMMARY_LENGTH = 5000;
const MAX_COMPANIES = 8;
const MAX_NAME_KEYS = 12;

const WIRE_LABEL =
  /^(?:(?:(?:update|wrapup) ?\d*|updated|exclusive|breaking(?: news)?|just in|corrected|refile|rpt|brief|analysis|press release) ?[:|–—-] ?)+/i;
/** Some feeds end a headline with its publisher. Any other ending may be the company that it is about. */
const PUBLISHER_SUFFIX =
  / [|–—-] (?=.{2,40}$)(?:[^|–—-]* )?(?:Reuters|Bloomberg|AP|AFP|BBC|CNBC|CNN|CNET|WSJ|FT|Forbes|Fortune|Axios|TechCrunch|MarketWatch|Guardian|Yahoo Finance|Insider|News|Times|Post|Journal|Daily|Wire|Ledger|Herald|Tribune|\S+\.com)$/;

/** A headline without the label that a wire puts before it, or the publisher's name after it. */
export const bareHeadline = (headline: string) =>
  headline.replace(WIRE_LABEL, '').replace(PUBLISHER_SUFFIX, '');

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
export function readFacts({ headline, summary }: { headline: string; summary?: string | null }): Facts {
  const title = readPassage(bareHeadline(headline.slice(0, MAX_HEADLINE_LENGTH)));
  const { event = null, parties = [] } = readEvent(title) ?? {};
  const inHeadline = withParties(findCandidates(title), parties);
  const candidates = [
    ...inHeadline,
    ...findCandidates(readPassage(summary?.slice(0, MAX_SUMMARY_LENGTH) ?? '')),
  ];
  const companies = distinctCompanies(candidates);
  return {
    companies,
    nameKeys: nameKeysOf(companies, candidates),
    event,
    signature: signHeadline(title, inHeadline, event),
  };
}
