import { INDUSTRIES, REGIONS, SECTORS, TOPICS } from '@investor-network/contract/vocabulary';
import { describe, expect, it } from 'vitest';
import { findClues } from '../../src/tagging/clues';
import { readPassage } from '../../src/tagging/tokens';
import { parseTerms, readVocabulary } from '../../src/tagging/vocabulary';

const terms = readVocabulary();
const nameOf = ({ group, tag, sector, text }) => `${group}/${sector ?? tag}: ${text}`;
const EXAMPLES = { '<money>': '$5m', '<percent>': '5%', '<number>': '5', '<ticker>': '$ABC', '..': 'some' };

/** Each choice of each word, as a text would have it, beside the first choice of the other words. */
function examplesOf(term) {
  const slots = term.text
    .split(' ')
    .map((slot) =>
      slot.split('|').map((word) => EXAMPLES[word] ?? word.replace(/<(...)>/, '$1 5').replace('?', '')),
    );
  const firsts = slots.map(([first]) => first);
  return slots.flatMap((choices, position) =>
    choices.map((choice) => firsts.with(position, choice).join(' ')),
  );
}

describe('the vocabulary', () => {
  it('has one file with strong terms for each tag, and no other', () => {
    const files = new Set(
      terms
        .filter((term) => term.strength === 'strong')
        .map(({ group, tag, sector }) => `${group}/${sector ?? tag}`),
    );
    const expected = Object.entries({
      industries: [...INDUSTRIES, ...SECTORS],
      regions: REGIONS,
      topics: TOPICS,
      curation: ['business', 'off-topic'],
    }).flatMap(([group, tags]) => tags.map((tag) => `${group}/${tag}`));
    expect([...files].sort()).toEqual(expected.sort());
  });

  it('lists no term twice in a file', () => {
    const names = terms.map(nameOf).sort();
    expect(names.filter((name, position) => name === names[position + 1])).toEqual([]);
  });

  it('has no term that can never count', () => {
    const lost = terms
      .filter((term) => term.strength !== 'not')
      .filter((term) =>
        examplesOf(term).every(
          (text) =>
            !findClues(readPassage(text), 'summary').some((clue) => nameOf(clue.term) === nameOf(term)),
        ),
      );
    expect(lost.map(nameOf)).toEqual([]);
  });

  it.each([
    ['oil', 'line 1: terms need a heading above them'],
    ['[strongest]', 'line 1: unknown heading [strongest]'],
    ['[companies]\nXX: sunco', 'line 2: unknown country XX'],
    ['[weak]\noil,, gas', 'line 2: cannot read the term ""'],
    ['[weak]\n\noil ..', 'line 3: cannot read the term "oil .."'],
  ])('refuses %j, naming the file and line', (content, problem) => {
    expect(() => parseTerms('industries/energy.txt', content)).toThrow(`industries/energy.txt, ${problem}`);
  });

  it('reads a file saved with Windows line ends', () => {
    expect(parseTerms('industries/energy.txt', '# Note\r\n[companies]\r\nKE: sunco, windco\r\n')).toEqual([
      { text: 'sunco', group: 'industries', tag: 'energy', strength: 'companies', country: 'KE' },
      { text: 'windco', group: 'industries', tag: 'energy', strength: 'companies', country: 'KE' },
    ]);
  });
});
