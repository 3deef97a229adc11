import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readFacts } from '../../src/facts/read-facts';
import { MOST_REPORTS_A_STORY, StoryMatcher } from '../../src/facts/story-matcher';

const HOUR = 3_600_000;

/** Each report's story, numbered from 0. A report is a headline, or `[headline, hour, source]`. */
function group(reports, matcher = new StoryMatcher()) {
  let stories = 0;
  return reports.map((given, position) => {
    const [headline, hour = 0, sourceId = `source ${position}`] = [given].flat();
    const report = { headline, signature: readFacts({ headline }).signature, sourceId };
    const placedAt = new Date(hour * HOUR);
    const story = matcher.find(report, placedAt) ?? { id: String(stories++), placedAt };
    matcher.add(report, story);
    return Number(story.id);
  });
}

const areOneStory = (a, b) => [group([a, b])[1] === 0, group([b, a])[1] === 0];

describe('reports of one occurrence', () => {
  it.each([
    ['Norvik to buy Baltic Cable for $1.2 billion', 'Norvik To Acquire Baltic Cable For $1.2B'],
    ['Norvik to buy Baltic Cable for $1,180 million', 'Baltic Cable agrees to $1.2bn takeover by Norvik'],
    ['Norvik raises €1,500,000 in seed round', 'Norvik secures €1.5m seed round'],
    [
      "Berlin's Solvara lands €110M from Arden Capital",
      'Arden leads €110m round in German solar unicorn Solvara',
    ],
    [
      'Solvara raises €110M to put panels on rented flats',
      'Solar start-up Solvara bags $120 million Series C',
    ],
    ['Solvara raises €110M to put panels on rented flats', "Investors pile into Solvara's €110m round"],
    ['Tessel Pay raises $3.5m', 'Lagos fintech Tessel Pay closes seed round to expand in Ghana'],
    ['UPDATE 2-Norvik’s profit rises 12 percent', "Norvik's profit rises 12% - Harbour Ledger"],
    [
      'Exclusive: U.S. opens inquiry into Société Norvik, sources say',
      'US opens inquiry into Societe Norvik',
    ],
    ['Norvik opens three battery plants in Poland', 'Norvik opens 3 new battery plants in Poland'],
    ['Slice files for insolvency', 'Card start-up Slice declares bankruptcy after funding dries up'],
    ['Halden to cut 4,000 jobs in cost drive', 'Halden lays off 4,000 staff'],
    ['Pfizer beats first-quarter profit estimates', 'Pfizer Q1 earnings top expectations on vaccine sales'],
    ['ECB holds interest rates at 2%', 'ECB keeps rates unchanged as inflation nears its target'],
    ['Gold rises as traders bet on rate cuts', 'Gold climbs on rate cut bets'],
    ['German inflation falls to 2.1% in May', 'Inflation in Germany drops to 2.1%'],
    ['Norvik names Ada Brandt as chief executive', 'Ada Brandt appointed CEO of Norvik'],
    ['ノルビク社が洋上風力発電所の建設を発表', 'ノルビク社が洋上風力発電所の建設を発表。'],
  ])('are one story: "%s" and "%s"', (a, b) => expect(areOneStory(a, b)).toEqual([true, true]));
});

describe('similar words', () => {
  it.each([
    ['Dairy farm group files for IPO', 'Nuclear reactor builder files for IPO'],
    ['Vaccine maker agrees to buy a biotech rival', 'Airline in Portugal agrees to buy a regional rival'],
    ['Housebuilder files for IPO', 'Lithium mine in Chile files for IPO'],
    ['Pfizer beats first-quarter profit estimates', 'Merck beats first-quarter profit estimates'],
    ['Pfizer Beats First-Quarter Profit Estimates', 'Halden Beats First-Quarter Profit Estimates'],
    ['Pfizer beats first-quarter profit estimates', 'Pfizer misses first-quarter revenue estimates'],
    ['Gold rises as traders weigh the Fed', 'Gold falls as traders weigh the Fed'],
    ['Gold rises as the dollar falls', 'Gold falls as the dollar rises'],
    ['Gold rises as traders weigh the Fed', 'Copper rises as traders weigh the Fed'],
    ['German inflation falls in May', 'French inflation falls in May'],
    ['German inflation falls in May', 'German exports fall in May'],
    ['Norvik raises $20 million for grid batteries', 'Halden raises $20 million for grid batteries'],
    ['Norvik raises $20 million for grid batteries', 'Norvik raises $25 million for grid batteries'],
    ['Norvik raises $20 million for grid batteries', 'Norvik raises €20 million for grid batteries'],
    ['Norvik raises $20 million for grid batteries', 'Norvik raises $20 billion for grid batteries'],
    ['Norvik raises $20 million for grid batteries', 'Norvik Marine raises $20 million for grid batteries'],
    ['Norvik closes Series A for grid batteries', 'Norvik closes Series B for grid batteries'],
    ['Norvik raises $20 million for grid batteries', 'Norvik recalls its grid batteries'],
    ['Quillon in talks to raise $500 million', 'Quillon raises $500 million'],
    [
      'Norvik will build battery plant in northern Poland',
      'Norvik will not build battery plant in northern Poland',
    ],
    [
      'Norvik plans battery plant in northern Poland',
      'Norvik scraps plans for battery plant in northern Poland',
    ],
    ['Norvik opens battery plant in Poland', 'Norvik shuts battery plant in Poland'],
    ['Norvik agrees to buy Halden in cash', 'Halden agrees to buy Norvik in cash'],
    ['Regulator clears merger of Norvik and Halden', 'Regulator blocks merger of Norvik and Halden'],
    ['Tata Motors recalls cars', 'Tata Motors appoints finance chief'],
    ['Tata Motors profit jumps on exports', 'Tata Steel profit jumps on exports'],
    ['Tesla recalls the Model Y in China', 'Tesla launches a cheaper Model Y in China'],
    ['Apple sues Samsung over phone patents', 'Apple sues Google over phone patents'],
    ['Apple plans smart glasses', 'Apple plans a bond sale'],
    ['Norvik names Ada Brandt as CEO', 'Norvik names Tom Reed as CFO'],
    ['Slice launches a credit card', 'Chime launches a credit card'],
    ['Euro zone growth comes in at 0.2%', 'Euro zone growth comes in at -0.2%'],
    ['Quarterly results and dividend notice - Norvik', 'Quarterly results and dividend notice - Halden'],
    ['Market update', 'Market update'],
  ])('do not join "%s" and "%s"', (a, b) => expect(areOneStory(a, b)).toEqual([false, false]));

  it('never outweigh a change of company or figure', () => {
    const words = fc.array(fc.constantFrom('grid', 'plant', 'new', 'the', 'storage', 'coastal', 'wind'), {
      minLength: 5,
      maxLength: 9,
    });
    const pairs = fc.constantFrom(['Norvik', 'Halden'], ['$5m', '$6m'], ['4.5%', '45%'], ['Q1', 'Q2']);
    const property = fc.property(words, fc.nat(5), pairs, (rest, at, pair) => {
      const [a, b] = pair.map((word) => rest.toSpliced(at, 0, word).join(' '));
      expect(areOneStory(a, b)).toEqual([false, false]);
    });
    fc.assert(property, { seed: 1 });
  });

  it('do not chain opposite reports through a neutral one', () => {
    const cause = 'as traders weigh Fed minutes';
    expect(group([`Gold rises ${cause}`, `Gold in focus ${cause}`, `Gold falls ${cause}`])).toEqual([
      0, 0, 1,
    ]);
  });
});

describe('time', () => {
  const HEADLINE = 'Norvik opens a battery plant in Poland';

  it('closes a story 48 hours after its first report, however often it is repeated', () => {
    expect(group([0, 30, 48, 49].map((hour) => [HEADLINE, hour]))).toEqual([0, 0, 0, 1]);
  });

  it('takes a headline that one source repeats the next day for a column', () => {
    expect(group([0, 6, 24].map((hour) => [HEADLINE, hour, 'wire']))).toEqual([0, 0, 1]);
  });

  it('asks more of two headlines from one source, which share its house style', () => {
    const headlines = [
      'Monetary base and transactions of the central bank',
      'Transactions of the central bank with the government',
    ];
    expect(group(headlines.map((headline) => [headline, 0, 'bank']))).toEqual([0, 1]);
    expect(group(headlines)).toEqual([0, 0]);
  });

  it('finds nothing in a story that was forgotten', () => {
    const matcher = new StoryMatcher();
    group([HEADLINE], matcher);
    const report = { signature: readFacts({ headline: HEADLINE }).signature, sourceId: 'other' };
    expect(matcher.find(report, new Date(0))).toMatchObject({ id: '0' });
    matcher.forget(({ id }) => id === '0');
    expect(matcher.find(report, new Date(0))).toBeUndefined();
  });
});

it('begins a second story once the first is full', () => {
  const stories = group(Array(MOST_REPORTS_A_STORY + 2).fill('Norvik to buy Baltic Cable for $1.2 billion'));
  expect(stories).toEqual([...Array(MOST_REPORTS_A_STORY).fill(0), 1, 1]);
});
