import type { Industry, Region, Topic } from '@investor-network/contract/vocabulary';
import type { SamplePerson } from '../../members/sample-members';

export interface SamplePost {
  by: SamplePerson;
  hoursAgo: number;
  body: string;
  tags?: [Industry, Region, Topic];
  /** How the headline of the sample story that it quotes begins. */
  story?: string;
  /** It is an update of its author's sample project. */
  isUpdate?: true;
  /** The bars of a chart to attach. */
  chart?: number[];
  likes: number;
  comments?: [SamplePerson, string][];
}

/** Invented posts, oldest first. */
// prettier-ignore
export const SAMPLE_POSTS: SamplePost[] = [
  {
    by: 'zanele', hoursAgo: 140, tags: ['consumer-retail', 'africa', 'markets'], likes: 6,
    body: 'We counted shelves in 60 Johannesburg corner shops. Single-use packs now take **a third** of the space, up from a fifth two years ago. Shoppers are not trading down on brand. They are trading down on size.',
  },
  {
    by: 'hannah', hoursAgo: 121, tags: ['education', 'north-america', 'partnerships'], likes: 4,
    body: 'Looking for someone who has sold software to community colleges. I can get the pilot. What I cannot get is from the pilot to a budget line before the dean changes jobs.',
    comments: [['owen', 'Ask which grant paid for the pilot, and when it is renewed. That date is your real deadline.']],
  },
  {
    by: 'claire', hoursAgo: 102, tags: ['energy', 'europe', 'funding'], likes: 13,
    body: 'What I ask every storage founder in the first call:\n\n1. Do you hold the grid connection, or an application for one?\n2. What is revenue if balancing prices halve?\n3. Who replaces the cells in year nine, and with whose money?\n\nGood answers to the second are *rare*.',
    comments: [['lukas', 'Ours falls by 18%, because the farm pays a fixed rent. It took us two bad pitches to learn to lead with that.'], ['marek', 'I would add a fourth: can the connection be sold if the project fails?'], ['claire', 'Fair. It is often the only asset left.']],
  },
  {
    by: 'diego', hoursAgo: 93, tags: ['materials-mining', 'latin-america', 'regulation'], likes: 5,
    body: 'Water permits now set the pace for new copper in Chile, more than ore grades do. Three mid-sized miners I know are pricing a shared desalination line, which none of them would have discussed five years ago.',
  },
  {
    by: 'elif', hoursAgo: 80, tags: ['healthcare', 'middle-east', 'mergers-acquisitions'], likes: 7,
    body: 'Diagnostic labs in the Gulf are changing hands at 11 to 13 times earnings. The buyers say they want the labs. Read the contracts, and what they want is the home collection network.',
  },
  {
    by: 'lukas', hoursAgo: 70, isUpdate: true, likes: 11,
    body: 'Farm number twelve went live this morning. The cabinet was milking on stored solar **four hours** after the lorry arrived, down from two days for our first install.',
    comments: [['member', 'What changed between the first install and this one?'], ['lukas', 'We wire and test everything in the workshop now. On site there is one cable.']],
  },
  {
    by: 'priya', hoursAgo: 61, tags: ['technology', 'asia-pacific', 'funding'], likes: 9,
    body: 'Of the 40 seed decks I read this month, 31 opened with the size of the market and two opened with what a customer paid. I took meetings with those two.',
    comments: [['kenji', 'Moving our invoice to slide one tonight.']],
  },
  {
    by: 'noor', hoursAgo: 52, tags: ['agriculture-food', 'middle-east', 'ideas'], likes: 6,
    body: 'A greenhouse in Jordan spends more on cooling than on water. Everyone pitches them irrigation sensors. Is anyone here working on cheap shade that moves with the sun?',
  },
  {
    by: 'member', hoursAgo: 45, tags: ['energy', 'europe', 'ideas'], likes: 8,
    body: 'I am mapping who finances district heating upgrades in the Nordics below €20 million. It seems too small for infrastructure funds and too slow for venture. Who am I missing?',
    comments: [['ingrid', 'Municipal pension funds. They never announce it, but they did three in Norway last year.'], ['claire', 'Two family offices I know do exactly this. Happy to introduce you.']],
  },
  {
    by: 'kenji', hoursAgo: 38, tags: ['industrials', 'asia-pacific', 'leadership'], likes: 5,
    body: 'The average owner of the machine shops we visit in Osaka is 68, and half have no successor. They do not want the highest bid. They want to know what happens to the foreman.',
  },
  {
    by: 'owen', hoursAgo: 31, tags: ['energy', 'north-america', 'markets'], likes: 7,
    body: 'Battery revenue in Texas fell by more than half in a year, because so many batteries got built. Anyone underwriting another market on today’s spreads should study that curve first.',
    comments: [['tomas', 'Britain had the same fall. Iberia is perhaps three years behind.']],
  },
  {
    by: 'amara', hoursAgo: 26, isUpdate: true, likes: 10,
    body: 'A storm cut power in Kisumu county for 52 hours last week. All 38 of our fridges there stayed between 2 and 8 °C, and no stock was lost.',
  },
  {
    by: 'moderator', hoursAgo: 21, tags: ['financial-services', 'global', 'economy'], likes: 4,
    body: 'A line from a lender’s annual letter that I keep coming back to:\n\n> We have never lost money on a loan we were slow to make.\n\nPrivate credit closed deals in half the time this year. I am not sure that is good news.',
  },
  {
    by: 'ingrid', hoursAgo: 16, isUpdate: true, likes: 12,
    body: 'First offshore run done: 14 turbines inspected in one shift, none of them stopped. We found two cracks that last spring’s rope team had missed.',
    comments: [['elif', 'Did the operator’s insurer accept the report?'], ['ingrid', 'Yes, in writing. That matters more to us than the cracks.']],
  },
  {
    by: 'zanele', hoursAgo: 12, tags: ['travel-hospitality', 'africa', 'earnings'], likes: 3,
    body: 'Cape Town hotels report record room rates on flat occupancy. All of the growth is price, and most of the price is the exchange rate. I would not build on it.',
  },
  {
    by: 'marek', hoursAgo: 7.5, story: 'EU regulators propose two-year limit', likes: 9,
    body: 'A deadline only helps if silence counts as approval. Otherwise the fastest way for an office to meet it is to say no.',
    comments: [['tomas', 'Spain tried a deadline for solar permits. We got a wave of approvals in the last week, then two years of appeals.']],
  },
  {
    by: 'priya', hoursAgo: 5.2, tags: ['financial-services', 'asia-pacific', 'ipo'], likes: 6,
    body: 'When a payments company files to list, skip the volume chart and find the interest earned on customer balances. For two of this year’s filers it is the whole profit.',
  },
  {
    by: 'lukas', hoursAgo: 3.8, tags: ['transport', 'europe', 'partnerships'], likes: 2,
    body: 'Does anyone run a bus fleet in Austria or Bavaria that retires its first electric buses next year? We pay for the packs and handle the transport paperwork.',
  },
  {
    by: 'claire', hoursAgo: 2.6, tags: ['energy', 'europe', 'markets'], likes: 10,
    chart: [74, 70, 66, 65, 68, 79, 96, 108, 84, 41, 6, -14, -27, -31, -18, 9, 52, 104, 148, 162, 139, 112, 94, 82],
    body: 'One day of German power prices, hour by hour. Four hours below zero, then €162 at dinner time. The gap between those bars is the whole case for storage.',
    comments: [['owen', 'And every battery that gets built makes the gap smaller.']],
  },
  {
    by: 'tomas', hoursAgo: 0.7, tags: ['energy', 'europe', 'funding'], likes: 14,
    body: 'Two Portuguese battery projects just closed debt with **no fixed offtake**. A year ago, lenders wanted 70% of revenue under contract. Is anyone seeing the same further north?',
    comments: [['claire', 'In the Netherlands, yes, but with a cash sweep that takes most of the upside.'], ['marek', 'Not in Poland. Without a capacity contract the banks will not take the meeting.'], ['tomas', 'Useful, thank you. Both of these have a sweep too:\n\n- half of spare cash until year four\n- all of it if cover drops below 1.3']],
  },
];
