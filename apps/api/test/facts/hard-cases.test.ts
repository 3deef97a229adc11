import { expect, it } from 'vitest';
import { readItem } from '../../src/facts/read-item';

/** Invented and model-labelled. Each lists tags that must be there, tags that must not, and its event if that is judged. */
const CASES = [
  {
    headline: "Berlin's Solvara lands €110M from Arden Capital",
    countries: ['DE'],
    event: { type: 'funding', company: 'Solvara', amount: 110000000, currency: 'EUR', round: null },
  },
  {
    headline: 'Arden leads €110m round in German solar unicorn Solvara',
    sectors: ['solar'],
    countries: ['DE'],
    event: { type: 'funding', company: 'Solvara', amount: 110000000, currency: 'EUR', round: null },
  },
  {
    headline: 'Savings app Kosha raises Rs 200 crore in Series B',
    sectors: ['fintech'],
    countries: ['IN'],
    event: { type: 'funding', company: 'Kosha', amount: 2000000000, currency: 'INR', round: 'series-b' },
  },
  {
    headline: 'Lagos payments start-up Tessel Pay bags $3.5m seed round',
    sectors: ['fintech'],
    countries: ['NG'],
    event: { type: 'funding', company: 'Tessel Pay', amount: 3500000, currency: 'USD', round: 'seed' },
  },
  {
    headline: 'Quillon, Valued at $4 Billion, Raises $265 Million for Its AI Chips',
    sectors: ['ai', 'semiconductors'],
    event: { type: 'funding', company: 'Quillon', amount: 265000000, currency: 'USD', round: null },
  },
  {
    headline: 'Estonian grid software maker Võrk Labs secures EUR 900,000 pre-seed funding',
    countries: ['EE'],
    event: { type: 'funding', company: 'Võrk Labs', amount: 900000, currency: 'EUR', round: 'pre-seed' },
  },
  {
    headline: 'Toronto biotech Medivane closes C$40 million Series A',
    sectors: ['biotech'],
    countries: ['CA'],
    event: { type: 'funding', company: 'Medivane', amount: 40000000, currency: 'CAD', round: 'series-a' },
  },
  { headline: 'Norvik raises full-year sales forecast to $2.1 billion', event: null, without: ['funding'] },
  { headline: 'Skyline Air to raise minimum wage to $15 an hour', event: null, without: ['funding'] },
  { headline: 'Quillon in talks to raise $500 million, sources say', event: null },
  {
    headline: 'Baltic Cable to be acquired by Norvik for $1.2 billion',
    event: {
      type: 'acquisition',
      buyer: 'Norvik',
      target: 'Baltic Cable',
      amount: 1200000000,
      currency: 'USD',
    },
  },
  {
    headline: "Japan's Torai agrees to buy Dutch chemicals group Tenkate for 930 million euros",
    sectors: ['chemicals'],
    countries: ['JP', 'NL'],
    event: { type: 'acquisition', buyer: 'Torai', target: 'Tenkate', amount: 930000000, currency: 'EUR' },
  },
  {
    headline: 'Halden sells Rupio to Tessel Pay in £85m deal',
    event: { type: 'acquisition', buyer: 'Tessel Pay', target: 'Rupio', amount: 85000000, currency: 'GBP' },
  },
  { headline: 'Norvik drops plan to buy Baltic Cable', event: null },
  { headline: 'Three dividend stocks to buy before March', event: null, without: ['mergers-acquisitions'] },
  { headline: 'Norvik to buy back $2 billion of shares', event: null, without: ['mergers-acquisitions'] },
  {
    headline: 'Bundestag passes subsidy for green hydrogen pipelines',
    sectors: ['hydrogen'],
    countries: ['DE'],
  },
  { headline: 'Dresden battery plant doubles cell output', sectors: ['batteries'], countries: ['DE'] },
  { headline: 'RBI tightens rules for UPI lending apps', sectors: ['fintech'], countries: ['IN'] },
  { headline: 'Turkey prices fall before Thanksgiving, grocers say', without: ['TR', 'middle-east'] },
  {
    headline: 'Georgia governor welcomes electric car plant near Atlanta',
    sectors: ['electric-vehicles'],
    countries: ['US'],
    without: ['GE'],
  },
  { headline: 'Quarterly inflation report shows prices easing', without: ['media-telecom'] },
  { headline: 'Regulator widens inquiry into offshore tax evasion', without: ['energy'] },
  {
    headline: "Retailer's shares climb as headwinds ease and it winds down its outlets",
    without: ['wind', 'energy'],
  },
];

it.each(CASES)('reads $headline', ({ headline, sectors = [], countries = [], without = [], event }) => {
  const { tagging, event: found } = readItem({ headline });
  const tags = [
    tagging.industries,
    tagging.sectors,
    tagging.regions,
    tagging.countries,
    tagging.topics,
  ].flat();
  expect(tags).toEqual(expect.arrayContaining([...sectors, ...countries]));
  expect(tags.filter((tag) => without.includes(tag))).toEqual([]);
  if (event !== undefined) expect(found).toEqual(event);
});
