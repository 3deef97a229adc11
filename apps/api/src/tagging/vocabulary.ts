import {
  COUNTRIES,
  SECTORS,
  industryOf,
  type Country,
  type Sector,
} from '@investor-network/contract/vocabulary';

const STRENGTHS = ['strong', 'medium', 'weak', 'fallback', 'companies', 'not'] as const;
/** No file has the last two. They mark a listed company or an event that was found in the text. */
export type Strength = (typeof STRENGTHS)[number] | 'listed' | 'event';

export interface Term {
  text: string;
  /** A facet, or `curation`. */
  group: string;
  /** The file's name, or for a sector's file its industry. */
  tag: string;
  sector?: Sector;
  strength: Strength;
  /** The country that a region's term names, or where a company is based. */
  country?: Country;
}

export const VOCABULARY_FILES = import.meta.glob<string>('./vocabulary/*/*.txt', {
  query: '?raw',
  import: 'default',
  eager: true,
});

const CHOICE = String.raw`(?:<(?:money|percent|number|ticker|[A-Z]{3})>|[\p{L}\p{N}]+(?:[-'&][\p{L}\p{N}]+)*\??)`;
const SLOT = String.raw`${CHOICE}(?:\|${CHOICE})*`;
const TERM = new RegExp(String.raw`^${SLOT}(?: (?:\.\. )?${SLOT})*$`, 'u');

function ownerOf(path: string): Pick<Term, 'group' | 'tag' | 'sector'> {
  const [group = '', tag = ''] = path.replace('.txt', '').split('/').slice(-2);
  if (group !== 'sectors') return { group, tag };
  const sector = SECTORS.find((known) => known === tag);
  if (!sector) throw new Error(`${path}: the contract has no sector "${tag}"`);
  return { group: 'industries', tag: industryOf(sector), sector };
}

/** Reads one file of the vocabulary. docs/tagging.md describes the format. */
export function parseTerms(path: string, content: string): Term[] {
  const { group, tag, sector } = ownerOf(path);
  let strength: Strength | undefined;
  return content.split('\n').flatMap((rawLine, index) => {
    const refuse = (problem: string) => new Error(`${path}, line ${index + 1}: ${problem}`);
    const line = rawLine.trim();
    if (line === '' || line.startsWith('#')) return [];
    if (line.startsWith('[')) {
      strength = STRENGTHS.find((known) => line === `[${known}]`);
      if (!strength) throw refuse(`unknown heading ${line}`);
      return [];
    }
    const [, code, terms = line] = /^([A-Z]{2}): (.*)/.exec(line) ?? [];
    const country = COUNTRIES.find((known) => known === code);
    if (code && !country) throw refuse(`unknown country ${code}`);
    return terms.split(/, */).map((text) => {
      if (!strength) throw refuse('terms need a heading above them, such as [strong]');
      if (!TERM.test(text)) throw refuse(`cannot read the term "${text}"`);
      return { text, group, tag, sector, strength, country };
    });
  });
}

let terms: Term[] | undefined;

export function readVocabulary(): readonly Term[] {
  return (terms ??= Object.entries(VOCABULARY_FILES).flatMap(([path, content]) => parseTerms(path, content)));
}
