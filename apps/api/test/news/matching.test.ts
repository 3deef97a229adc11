import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { areNearIdentical, headlineForms } from '../../src/news/stories/headlines';
import { arrivalsOf, lookupKeys } from '../../src/news/stories/matching';

const match = (a, b) => areNearIdentical(headlineForms(a), headlineForms(b));

describe('near-identical headlines', () => {
  it.each([
    ['Norvik to buy Baltic Cable for $1.2 billion', 'Norvik To Acquire Baltic Cable For $1.2B'],
    ['Norvik raises €1,500,000 in seed round', 'Norvik secures €1.5m seed round'],
    ['UPDATE 2-Norvik’s profit rises 12 percent', "Norvik's profit rises 12% - Harbour Ledger"],
    [
      'Exclusive: U.S. opens inquiry into Société Norvik, sources say',
      'US opens inquiry into Societe Norvik',
    ],
    ['Norvik opens three battery plants in Poland', 'Norvik opens 3 new battery plants in Poland'],
    ['ノルビク社が洋上風力発電所の建設を発表', 'ノルビク社が洋上風力発電所の建設を発表。'],
  ])('merges "%s" with "%s"', (a, b) => expect([match(a, b), match(b, a)]).toEqual([true, true]));

  it.each([
    ['Norvik raises $20 million for grid batteries', 'Halden raises $20 million for grid batteries'],
    ['Norvik raises $20 million for grid batteries', 'Norvik raises $25 million for grid batteries'],
    ['Norvik raises $20 million for grid batteries', 'Norvik raises €20 million for grid batteries'],
    ['Norvik raises $20 million for grid batteries', 'Norvik raises $20 billion for grid batteries'],
    ['Norvik raises $20 million for grid batteries', 'Norvik Marine raises $20 million for grid batteries'],
    ['Norvik closes Series A for grid batteries', 'Norvik closes Series B for grid batteries'],
    [
      'Norvik first-quarter profit rises on strong demand',
      'Norvik first-quarter profit falls on strong demand',
    ],
    [
      'Norvik will build battery plant in northern Poland',
      'Norvik will not build battery plant in northern Poland',
    ],
    [
      'Norvik plans battery plant in northern Poland',
      'Norvik scraps plans for battery plant in northern Poland',
    ],
    ['Norvik agrees to buy Halden in cash', 'Halden agrees to buy Norvik in cash'],
    ['Euro zone growth comes in at 0.2%', 'Euro zone growth comes in at -0.2%'],
    ['Quarterly results and dividend notice - Norvik', 'Quarterly results and dividend notice - Halden'],
    ['Market update', 'Market update'],
  ])('keeps "%s" apart from "%s"', (a, b) => expect([match(a, b), match(b, a)]).toEqual([false, false]));

  const words = fc.array(fc.constantFrom('grid', 'plant', 'new', 'the', 'Norvik', 'Halden', '20', 'wind'), {
    minLength: 5,
    maxLength: 9,
  });

  it('never merges after a change of company or figure', () => {
    const pairs = fc.constantFrom(['Alder', 'Birch'], ['$5m', '$6m'], ['4.5%', '45%'], ['Q1', 'Q2']);
    const property = fc.property(words, fc.nat(5), pairs, (rest, at, pair) => {
      const [a, b] = pair.map((word) => rest.toSpliced(at, 0, word).join(' '));
      expect(match(a, b)).toBe(false);
    });
    fc.assert(property, { seed: 1 });
  });

  it('gives matching headlines a key in common, so that the index finds them', () => {
    const keys = (headline, source) =>
      lookupKeys(source, arrivalsOf([{ headline, url: `https://${source}.example/`, guid: null }])[0]);
    const property = fc.property(words, fc.nat(4), (all, at) => {
      const [a, b] = [all.join(' '), all.toSpliced(at, 1).join(' ')];
      fc.pre(match(a, b));
      expect(keys(a, 'one').some((key) => keys(b, 'two').includes(key))).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});
