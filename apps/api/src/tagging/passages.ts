import { readPassage, type Passage } from './tokens';

export interface ItemText {
  /** Empty for a member's post, whose body goes in `summary`. */
  headline: string;
  summary?: string | null;
}

export type Passages = Record<keyof ItemText, Passage>;

const MAX_TEXT_LENGTH = 6000;

const WIRE_LABEL =
  /^(?:(?:(?:update|wrapup) ?\d*|updated|exclusive|breaking(?: news)?|just in|press release) ?[:|–—] ?|(?:UPDATE \d+|WRAPUP \d+|EXCLUSIVE|CORRECTED|REFILE|RPT|BRIEF) ?- ?){1,3}/i;
/** Some feeds end a headline with its publisher. Any other ending may be the company that it is about. */
const PUBLISHER_SUFFIX =
  / [|–—-] (?=.{2,40}$)(?:[^|–—-]* )?(?:Reuters|Bloomberg|AP|AFP|BBC|CNBC|CNN|CNET|WSJ|FT|Forbes|Fortune|Axios|TechCrunch|MarketWatch|Guardian|Yahoo Finance|Insider|News|Times|Times of \w+|Post|Journal|Daily|Wire|Ledger|Herald|Tribune|\S+\.com)$| [|–—-] [^|–—]{2,40} \.\.\.$/;

export const readLimited = (text: string) => readPassage(text.slice(0, MAX_TEXT_LENGTH));

/** An item's tokens. A wire's label before the headline and a publisher's name after it are left out. */
export function passagesOf({ headline, summary }: ItemText): Passages {
  const bare = headline.slice(0, MAX_TEXT_LENGTH).replace(WIRE_LABEL, '').replace(PUBLISHER_SUFFIX, '');
  return { headline: readPassage(bare), summary: readLimited(summary ?? '') };
}
