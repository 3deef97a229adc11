import { LABELS } from './labels';
import { stemOf, wordsOf } from './search-words';
import type { FeedFilter, TagList } from './feed-filter';

export type Chip = { [List in TagList]: { list: List; id: FeedFilter[List][number] } }[TagList];

const LONGEST_NAME = 5;

/** Sectors come first, so that they win a name which an industry shares. */
const NAMED: Record<TagList, Record<string, string>> = {
  sectors: LABELS.sector,
  countries: LABELS.country,
  rounds: LABELS.round,
  industries: LABELS.industry,
  regions: LABELS.region,
  topics: LABELS.topic,
};

/** What people type in place of a label. */
const OTHER_NAMES: Record<string, string> = {
  AE: 'UAE, Emirates',
  CH: 'Swiss',
  CN: 'Chinese',
  DE: 'German',
  DK: 'Danish',
  ES: 'Spanish',
  FR: 'French',
  GB: 'UK, Britain, British',
  KR: 'Korea',
  NL: 'Holland, Dutch',
  SE: 'Swedish',
  TR: 'Turkey, Turkish',
  US: 'US, USA',
  ai: 'AI, artificial intelligence',
  climate: 'climate tech, cleantech',
  'electric-vehicles': 'EV, EVs',
  technology: 'tech',
  europe: 'EU, European',
  'asia-pacific': 'Asia, APAC',
  'latin-america': 'LatAm',
};

/** The endings that turn a place into its adjective: Indian, Brazilian, Japanese, Israeli. */
const ADJECTIVE_ENDINGS = ['n', 'ian', 'ese', 'i'];

const keyOf = (name: string) =>
  wordsOf(name)
    .flatMap(({ parts }) => parts)
    .filter((part) => part !== 'and')
    .join('');

let chipsByName: Map<string, Chip> | undefined;

function namesOfChips(): Map<string, Chip> {
  const chips = new Map<string, Chip>();
  for (const [list, labels] of Object.entries(NAMED)) {
    const isPlace = list === 'countries' || list === 'regions';
    for (const [id, label] of Object.entries(labels)) {
      const halves = isPlace ? [] : label.split(' & ');
      const keys = [label, ...halves, ...(OTHER_NAMES[id]?.split(',') ?? [])].map(keyOf);
      const forms = isPlace ? ADJECTIVE_ENDINGS.map((ending) => keyOf(label) + ending) : keys.map(stemOf);
      const chip = { list, id } as Chip;
      for (const key of [...keys, ...forms]) if (!chips.has(key)) chips.set(key, chip);
    }
  }
  return chips;
}

/** The chips that a search such as "India fintech" names, and the search that is left once they are chosen. */
export function chipsInSearch(typed: string): { chips: Chip[]; rest: string } {
  const known = (chipsByName ??= namesOfChips());
  // Phrases and excluded words stay text.
  const runs = typed.match(/-?"[^"]*"|\S+/g) ?? [];
  const chipOf = (named: string[]) => {
    if (named.some((run) => /^[-"]/.test(run) || run === 'OR')) return undefined;
    const key = keyOf(named.join(' '));
    return known.get(key) ?? known.get(stemOf(key));
  };
  const chips = new Set<Chip>();
  const rest: string[] = [];
  while (runs.length > 0) {
    let length = Math.min(LONGEST_NAME, runs.length);
    while (length > 1 && !chipOf(runs.slice(0, length))) length--;
    const named = runs.splice(0, length);
    const chip = chipOf(named);
    if (chip) chips.add(chip);
    else rest.push(...named);
  }
  const isOnlyLinks = chips.size > 0 && rest.every((run) => /^(or|and|in|from|&)$/i.test(run));
  return { chips: [...chips], rest: isOnlyLinks ? '' : rest.join(' ') };
}
