import { MAX_TAGS_PER_FACET, tagReasonSchema } from '@investor-network/contract/tagging';
import {
  INDUSTRIES,
  REGIONS,
  TOPICS,
  fineTagsSchema,
  withParents,
} from '@investor-network/contract/vocabulary';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readItem } from '../../src/facts/read-item';
import { findClues } from '../../src/tagging/clues';
import { tagText } from '../../src/tagging/tag-text';
import { readPassage } from '../../src/tagging/tokens';
import { readVocabulary } from '../../src/tagging/vocabulary';

const RUNS = { seed: 3, numRuns: 300 };
const knownWord = fc.constantFrom(...readVocabulary().flatMap(({ text }) => text.split(/[ |]/)));
const text = fc
  .array(fc.oneof({ arbitrary: knownWord, weight: 4 }, fc.string({ unit: 'binary', maxLength: 6 })), {
    maxLength: 30,
    size: 'max',
  })
  .map((words) => words.join(' '));
const hints = fc.record({
  industries: fc.subarray([...INDUSTRIES]),
  regions: fc.subarray([...REGIONS]),
  topics: fc.subarray([...TOPICS]),
});
const item = fc.record(
  { headline: text, summary: text, categories: fc.array(text, { maxLength: 2 }), hints },
  { requiredKeys: ['headline'] },
);

it('gives at most three distinct tags a facet, each with one reason', () => {
  fc.assert(
    fc.property(item, (input) => {
      const result = tagText(input);
      for (const [facet, tags] of Object.entries(fineTagsSchema.parse(result))) {
        expect(tags.length).toBeLessThanOrEqual(MAX_TAGS_PER_FACET);
        expect(new Set(tags).size).toBe(tags.length);
        expect(result.reasons.filter((reason) => reason.facet === facet).map(({ tag }) => tag)).toEqual(tags);
      }
    }),
    RUNS,
  );
});

it('never gives a sector or a country without its parent', () => {
  fc.assert(
    fc.property(item, (input) => {
      const tags = fineTagsSchema.parse(readItem(input).tagging);
      expect(withParents(tags)).toEqual(tags);
    }),
    RUNS,
  );
});

it('makes no tag of any one weak word', () => {
  const weakWords = readVocabulary().filter(
    ({ strength, text }) => strength === 'weak' && /^[a-z]+$/.test(text),
  );
  const firmTags = (word) =>
    findClues(readPassage(word), 'headline').flatMap(({ term }) =>
      term.strength === 'weak' ? [] : term.tag,
    );
  const tagged = weakWords.filter(
    ({ text, group, tag }) =>
      tagText({ headline: text })[group]?.includes(tag) && !firmTags(text).includes(tag),
  );
  expect([weakWords.length > 100, tagged]).toEqual([true, []]);
});

it('only gives reasons that the item bears out', () => {
  fc.assert(
    fc.property(item, (input) => {
      for (const reason of tagText(input).reasons) {
        const { facet, tag, basis, evidence } = tagReasonSchema.parse(reason);
        const origin = basis === 'text' ? [input.headline, input.summary] : input.categories;
        if (basis === 'source') expect(input.hints[facet]).toContain(tag);
        else expect(evidence).not.toEqual([]);
        for (const words of evidence) expect(origin.join('\n')).toContain(words);
      }
    }),
    RUNS,
  );
});

it("never adds the publisher's region to a story that names a place", () => {
  const place = fc.constantFrom('Norway', 'Peru', 'Texas', 'Osaka', 'Qatar', 'Ghana');
  fc.assert(
    fc.property(text, place, hints, (words, name, given) => {
      const story = { headline: words, summary: `From ${name}.` };
      expect(tagText({ ...story, hints: given }).regions).toEqual(tagText(story).regions);
    }),
    RUNS,
  );
});

it('reads an item the same whatever was read before', () => {
  const headline = 'US watchdog lets Target buy Polish start-up Halden';
  const first = readItem({ headline });
  readItem({ headline: headline.toUpperCase(), summary: headline.toLowerCase() });
  expect(readItem({ headline })).toEqual(first);
  for (let text = 0; text < 40; text++)
    readItem({ headline: Array.from({ length: 500 }, (_, word) => `w${text}x${word}`).join(' ') });
  expect(readItem({ headline })).toEqual(first);
});

it('gives no more weight to a text for repeating itself', () => {
  fc.assert(
    fc.property(text, (summary) => {
      expect(tagText({ headline: '', summary: `${summary}\n${summary}` })).toEqual(
        tagText({ headline: '', summary }),
      );
    }),
    RUNS,
  );
});
