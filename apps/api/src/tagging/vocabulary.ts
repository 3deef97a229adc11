import { REGIONS, type Region } from '@investor-network/contract/vocabulary';

const STRENGTHS = ['strong', 'medium', 'weak', 'companies', 'not'] as const;
export type Strength = (typeof STRENGTHS)[number];

export interface Term {
  text: string;
  /** The folder: a facet, or `curation`. */
  group: string;
  /** The file's name. */
  tag: string;
  strength: Strength;
  /** Where a company is based. */
  home?: Region;
}

export const VOCABULARY_FILES = import.meta.glob<string>('./vocabulary/*/*.txt', {
  query: '?raw',
  import: 'default',
  eager: true,
});

const CHOICE = String.raw`(?:<(?:money|percent|number|ticker|[€£¥₹₦])>|[\p{L}\p{N}]+(?:[-'&][\p{L}\p{N}]+)*\??)`;
const SLOT = String.raw`${CHOICE}(?:\|${CHOICE})*`;
const TERM = new RegExp(String.raw`^${SLOT}(?: (?:\.\. )?${SLOT})*$`, 'u');

function parseHeading(heading: string): Pick<Term, 'strength' | 'home'> | undefined {
  const [name, place] = heading.split(' ');
  const strength = STRENGTHS.find((known) => known === name);
  const home = REGIONS.find((known) => known === place);
  const isValid = strength === 'companies' ? home !== undefined : place === undefined;
  return strength && isValid ? { strength, home } : undefined;
}

/** Reads one file of the vocabulary. docs/tagging.md describes the format. */
export function parseTerms(path: string, content: string): Term[] {
  const [group = '', tag = ''] = path.replace('.txt', '').split('/').slice(-2);
  let section: ReturnType<typeof parseHeading>;
  return content.split('\n').flatMap((rawLine, index) => {
    const refuse = (problem: string) => new Error(`${path}, line ${index + 1}: ${problem}`);
    const line = rawLine.trim();
    if (line === '' || line.startsWith('#')) return [];
    if (line.startsWith('[')) {
      section = parseHeading(line.slice(1, -1));
      if (!section) throw refuse(`unknown heading ${line}`);
      return [];
    }
    return line.split(/, */).map((text) => {
      if (!section) throw refuse('terms need a heading above them, such as [strong]');
      if (!TERM.test(text)) throw refuse(`cannot read the term "${text}"`);
      return { text, group, tag, ...section };
    });
  });
}

export function readVocabulary(): Term[] {
  return Object.entries(VOCABULARY_FILES).flatMap(([path, content]) => parseTerms(path, content));
}
