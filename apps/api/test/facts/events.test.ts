import { newsEventSchema } from '@investor-network/contract/events';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readFacts } from '../../src/facts/read-facts';

const eventOf = (headline) => readFacts({ headline }).event;
const titleCase = (headline) =>
  headline.replace(/(?<= )(?!(?:a|an|the|of|in|to|for|by|as|at|from|with|and) )\p{Ll}(?!\p{Lu})/gu, (first) =>
    first.toUpperCase(),
  );

describe('a funding round', () => {
  it.each([
    ['Kosha raises $12M', 'Kosha', 12e6, 'USD', null],
    ['Slice raises $50 million in Series B round led by Arden', 'Slice', 50e6, 'USD', 'series-b'],
    ['Blue Harbor Labs has raised a $4.2m seed round', 'Blue Harbor Labs', 4.2e6, 'USD', 'seed'],
    ['Lime raises $20m', 'Lime', 20e6, 'USD', null],
    ['Kosha takes on Tessel, raises $5m', 'Kosha', 5e6, 'USD', null],
    ['Kosha raises Series A', 'Kosha', null, null, 'series-a'],
    ['Kosha raises undisclosed funding from Arden Ventures', 'Kosha', null, null, null],
    ['Kosha raises $4m pre-Series A', 'Kosha', 4e6, 'USD', null],
    [
      'Exclusive: Munich-based Halden secures €2,5 million to cut freight emissions',
      'Halden',
      2.5e6,
      'EUR',
      null,
    ],
    ['Dutch scale-up Tenkate nabs €30M Series B for its loan platform', 'Tenkate', 30e6, 'EUR', 'series-b'],
    ['London insurtech Brolly closes £7.5m funding round', 'Brolly', 7.5e6, 'GBP', null],
    ['Sydney climate start-up Mallee banks A$15 million in Series A', 'Mallee', 15e6, 'AUD', 'series-a'],
    ['Singapore logistics firm Kargo gets S$8m in seed funding', 'Kargo', 8e6, 'SGD', 'seed'],
    ['Tokyo robotics start-up Kumo raises 3 billion yen', 'Kumo', 3e9, 'JPY', null],
    ['Rupio mops up ₹45 crore in a round led by Arden', 'Rupio', 45e7, 'INR', null],
    ['Rupio raises Rs 1,200 crore at a $2 billion valuation', 'Rupio', 12e9, 'INR', null],
    ['Swiss medtech Alpina raises CHF 12 million', 'Alpina', 12e6, 'CHF', null],
    ['Nordlys picks up SEK 80m to build heat batteries', 'Nordlys', 80e6, 'SEK', null],
    ['Brazilian fintech Contai raises R$50 million', 'Contai', 50e6, 'BRL', null],
    ['Quillon hits $4bn valuation with $265m Series D', 'Quillon', 265e6, 'USD', 'series-d'],
    ['Quillon valued at $4 billion after raising $265 million', 'Quillon', 265e6, 'USD', null],
    ['Quillon raises at a $4 billion valuation', 'Quillon', null, null, null],
    ['Quillon raises $20m, taking its total funding to $65m', 'Quillon', 20e6, 'USD', null],
    ['Medivane emerges from stealth with $60 million', 'Medivane', 60e6, 'USD', null],
    ['Medivane announces $60 million Series B financing', 'Medivane', 60e6, 'USD', 'series-b'],
    ["Arden Capital leads Kosha's $9m Series A", 'Kosha', 9e6, 'USD', 'series-a'],
    ['Arden backs payroll start-up Tessel in $6m seed round', 'Tessel', 6e6, 'USD', 'seed'],
    ['Arden invests $30 million in battery maker Halden', 'Halden', 30e6, 'USD', null],
    ['Arden Capital invests $30 million in Halden', 'Halden', 30e6, 'USD', null],
    ['Nvidia-backed Quillon raises $1.1 billion', 'Quillon', 1.1e9, 'USD', null],
    ['After a year of losses, Kosha raises $12m', 'Kosha', 12e6, 'USD', null],
    ['Kosha, which helps farmers save, raises $12m', 'Kosha', 12e6, 'USD', null],
    ['Kosha raises $30m in equity and debt', 'Kosha', 30e6, 'USD', null],
    ['Kosha raises $12m to help families pay off loans', 'Kosha', 12e6, 'USD', null],
    ['With $12m in new funding, Kosha wants to bank the unbanked', 'Kosha', 12e6, 'USD', null],
    ['$12m seed round for savings app Kosha', 'Kosha', 12e6, 'USD', 'seed'],
  ])('is read from "%s", also in Title Case', (headline, company, amount, currency, round) => {
    const event = { type: 'funding', company, amount, currency, round };
    expect([eventOf(headline), eventOf(titleCase(headline))]).toEqual([event, event]);
  });
});

describe('an acquisition', () => {
  it.each([
    ['Norvik buys Halden', 'Norvik', 'Halden', null, null],
    ['Norvik acquires Slice', 'Norvik', 'Slice', null, null],
    ['Norvik to acquire grid software start-up Blue Harbor for $340m', 'Norvik', 'Blue Harbor', 340e6, 'USD'],
    ['Norvik snaps up rival Halden in £2.1bn deal', 'Norvik', 'Halden', 2.1e9, 'GBP'],
    ["Norway's Norvik completes €500m takeover of Spain's Solvara", 'Norvik', 'Solvara', 500e6, 'EUR'],
    [
      'Norvik Inc. signs definitive agreement to acquire Halden Systems, Inc.',
      'Norvik',
      'Halden Systems',
      null,
      null,
    ],
    ['Norvik to buy Halden for $41 a share', 'Norvik', 'Halden', null, null],
    ['Norvik to buy Halden for $41 a share in a deal valued at $3 billion', 'Norvik', 'Halden', 3e9, 'USD'],
    ['Norvik to buy Halden for $800m-$1bn', 'Norvik', 'Halden', null, null],
    ['Norvik takes majority stake in Halden', 'Norvik', 'Halden', null, null],
    ['Norvik buys 80% of Halden', 'Norvik', 'Halden', null, null],
    ['Norvik buys 10% stake in Halden for $50m', 'Norvik', 'Halden stake', 50e6, 'USD'],
    ['Norvik to buy a cable unit of Halden for $90m', 'Norvik', 'Halden unit', 90e6, 'USD'],
    ['Bank of Norvik buys Halden', 'Bank of Norvik', 'Halden', null, null],
    ['Norvik takes a stake in Halden', 'Norvik', 'Halden stake', null, null],
    ['Norvik signs deal with Arden to buy Halden', 'Norvik', 'Halden', null, null],
    ['Norvik buys Halden a heat pump start-up', 'Norvik', 'Halden', null, null],
    ['Norvik wins auction for Halden', 'Norvik', 'Halden', null, null],
    ['Halden sells its cable business to Norvik', 'Norvik', 'Halden business', null, null],
    ['Halden acquired by Norvik', 'Norvik', 'Halden', null, null],
    ['Meal kit firm Halden sold to Norvik for £12m', 'Norvik', 'Halden', 12e6, 'GBP'],
    ['Halden agrees £3.1bn takeover by Norvik', 'Norvik', 'Halden', 3.1e9, 'GBP'],
    ['Arden Capital to take Halden private in $6 billion deal', 'Arden Capital', 'Halden', 6e9, 'USD'],
    ['Norvik strikes $2bn deal for Halden', 'Norvik', 'Halden', 2e9, 'USD'],
    ['Norvik pays $2bn for Halden', 'Norvik', 'Halden', 2e9, 'USD'],
    ["EU clears Norvik's acquisition of Halden", 'Norvik', 'Halden', null, null],
    ['Norvik expands into Spain with acquisition of Solvara', 'Norvik', 'Solvara', null, null],
    ['Norvik closes Halden acquisition', 'Norvik', 'Halden', null, null],
    ['Norvik acquires Halden, a maker of heat pumps', 'Norvik', 'Halden', null, null],
    ['Norvik Inc - to acquire Halden', 'Norvik', 'Halden', null, null],
    ['Norvik: acquires 100% of Halden', 'Norvik', 'Halden', null, null],
    ['Norvik to buy 51% in Halden', 'Norvik', 'Halden', null, null],
    ['Norvik acquires all shares in Halden', 'Norvik', 'Halden', null, null],
    ['Norvik exercises option to acquire Halden', 'Norvik', 'Halden', null, null],
    ['Norvik wins $11 billion battle for Halden', 'Norvik', 'Halden', 11e9, 'USD'],
    ['Norvik wins EU approval for $6 billion Halden buy', 'Norvik', 'Halden', 6e9, 'USD'],
    [
      'Halden Network to be acquired by funds managed by Arden Capital',
      'Arden Capital',
      'Halden Network',
      null,
      null,
    ],
    ['Halden to be acquired by a subsidiary of Norvik', 'Norvik', 'Halden', null, null],
    ['Halden joins Norvik in $30m acquisition', 'Norvik', 'Halden', 30e6, 'USD'],
    ['Norvik takes on Solvara, buys Halden', 'Norvik', 'Halden', null, null],
    ['Norvik bets on heat and buys Halden', 'Norvik', 'Halden', null, null],
    ['Norvik continues its spree with acquisition of Halden', 'Norvik', 'Halden', null, null],
    ['Norvik acquires Village Nurseries', 'Norvik', 'Village Nurseries', null, null],
    ['Norvik acquires Halden Utility Design', 'Norvik', 'Halden Utility Design', null, null],
    ['Norvik acquires payments gateway Halden', 'Norvik', 'Halden', null, null],
    ['Norvik buys turbine maker Halden Power', 'Norvik', 'Halden Power', null, null],
    ['Norvik acquires Halden Labs its biggest deal yet', 'Norvik', 'Halden Labs', null, null],
    ['$NRVK - Norvik Corporation to acquire Halden', 'Norvik', 'Halden', null, null],
    ['Norvik and Co buys Halden', 'Norvik', 'Halden', null, null],
    ['Norvik acquires 11 Halden Stores', 'Norvik', '11 Halden Stores', null, null],
    ['Harvest One closes acquisition of Halden', 'Harvest One', 'Halden', null, null],
    ['Norvik buys Halden from Arden Capital for $75m', 'Norvik', 'Halden', 75e6, 'USD'],
  ])('is read from "%s", also in Title Case', (headline, buyer, target, amount, currency) => {
    const event = { type: 'acquisition', buyer, target, amount, currency };
    expect([eventOf(headline), eventOf(titleCase(headline))]).toEqual([event, event]);
  });
});

it('names a part of a company as the headline does, and follows its owner', () => {
  expect(readFacts({ headline: "Norvik to buy Halden's cable unit" })).toMatchObject({
    event: { buyer: 'Norvik', target: "Halden's cable unit" },
    companies: [{ name: 'Norvik' }, { name: 'Halden' }],
  });
});

describe('no event', () => {
  it.each([
    'Kosha to raise $50 million',
    'Kosha seeks $50 million in new funding',
    'Kosha is raising $50 million',
    'Kosha may have raised $50 million',
    'Kosha reportedly raises $50 million',
    'Kosha raises $50 million: report',
    'Kosha nears $50 million round led by Arden',
    'Arden in talks to lead $50m round in Kosha',
    'Kosha fails to close $50m Series B',
    'Kosha raises prices by $5',
    'Kosha raises $5 monthly fee',
    'Norvik raises dividend to $1.20',
    'Norvik raises $2bn buyback target',
    'Norvik raises $900m in IPO',
    'Norvik raises €500m through green bond',
    'Norvik raises $1.2bn bid for Halden',
    'Norvik secures $200m loan',
    'Norvik lands $400m contract from the navy',
    'Norvik wins $30m in damages',
    'Norvik gets $10m grant to build a pilot plant',
    'Norvik closes $30m plant in Ohio',
    'Norvik announces $2 billion investment in Texas',
    'Norvik invests $2 billion in Poland',
    'Norvik invests $2 billion in AI',
    'Norvik invests $2 billion in Dahej',
    'Norvik gets a second round of job cuts',
    'Arden Capital closes $500m fund',
    'Arden raises $500m for its third fund',
    'Charity run raises £40,000',
    'Germany raises €5bn',
    'Trump raises $50 million in a day',
    'African startups raised $3bn last year',
    'How Kosha raised $12m without a pitch deck',
    'Norvik offers to buy Halden for $2bn',
    'Norvik plans to acquire Halden',
    'Norvik weighs takeover of Halden',
    'Norvik said to buy Halden',
    'Norvik close to deal to buy Halden',
    'Norvik will not buy Halden',
    'Norvik fails to acquire Halden',
    'Norvik signs letter of intent to acquire Halden',
    'Will Norvik buy Halden?',
    'Halden rejects takeover by Norvik',
    "Regulator blocks Norvik's acquisition of Halden",
    'Norvik ends agreement to buy Halden',
    'Halden could be acquired by Norvik',
    'Norvik buys back $2bn of stock',
    'Skyline Air to buy 50 Airbus jets',
    'Skyline Air buys Boeing planes for $3bn',
    'Norvik to buy Nvidia chips',
    'Tesla buys Bitcoin',
    'Arden trims Norvik, buys Halden',
    'Norvik falls as rival buys Halden',
    'Norvik wins battle for talent',
    'Norvik acquires new customers',
    'Library acquires Brandt letters',
    'Ada Brandt joins Norvik in talent acquisition',
    'India to buy Russian oil',
    'Time to buy Tesla',
    'Analyst says to buy Nvidia',
    'Ada Brandt takes over Norvik as chief executive',
    'Norvik sells turbines to Poland',
    'Nvidia to sell chips to Halden',
    'Norvik upgraded to buy at Halden Securities',
  ])('is read from "%s", also in Title Case', (headline) => {
    expect([eventOf(headline), eventOf(titleCase(headline))]).toEqual([null, null]);
  });

  it('is read from a summary', () => {
    expect(readFacts({ headline: 'A good week', summary: 'Kosha raises $12M.' }).event).toBeNull();
  });
});

it('gives any amount back as it was written', () => {
  const scales = fc.constantFrom(
    ['k', 1e3],
    ['m', 1e6],
    [' million', 1e6],
    [' mln', 1e6],
    ['bn', 1e9],
    [' crore', 1e7],
  );
  const signs = fc.constantFrom(
    ['$', 'USD'],
    ['€', 'EUR'],
    ['£', 'GBP'],
    ['C$', 'CAD'],
    ['Rs ', 'INR'],
    ['NOK ', 'NOK'],
  );
  const property = fc.property(
    fc.integer({ min: 100, max: 99_999 }),
    scales,
    signs,
    (hundredths, [scale, factor], [sign, currency]) => {
      const event = eventOf(`Kosha raises ${sign}${hundredths / 100}${scale} in a seed round`);
      expect(event).toMatchObject({ amount: hundredths * (factor / 100), currency });
    },
  );
  fc.assert(property, { seed: 2 });
});

it('gives only events that the contract accepts, from any words', () => {
  const word = fc.oneof(
    {
      weight: 8,
      arbitrary: fc.constantFrom(
        ..."Kosha Norvik X raises buys acquires to by of in stake unit 's , $5m $0 $99999999bn Series A seed Inc &".split(
          ' ',
        ),
      ),
    },
    fc.string({ unit: 'binary', maxLength: 90 }),
  );
  const property = fc.property(fc.array(word, { maxLength: 8, size: 'max' }), (words) => {
    newsEventSchema.nullable().parse(eventOf(words.join(' ')));
  });
  fc.assert(property, { seed: 2, numRuns: 3000 });
});
