import { LABELS } from '@investor-network/contract/labels';
import { COUNTRIES, SECTORS, industryOf, regionOf } from '@investor-network/contract/vocabulary';
import { describe, expect, it } from 'vitest';
import { readItem } from '../../src/facts/read-item';
import { readVocabulary } from '../../src/tagging/vocabulary';

const taggingOf = (headline, hints?) => readItem({ headline, hints }).tagging;

const SECTOR_EXAMPLES = {
  advertising: 'Ad spending slows',
  'aerospace-defence': 'Army orders 500 drones from start-up',
  ai: 'A new language model writes contracts',
  'asset-management': 'Pension giant moves into private credit',
  automotive: 'Cruise control recall hits carmaker',
  banking: 'Lenders set aside more for bad loans',
  aviation: 'Airline adds night flights',
  telecom: 'Operators bid for 5G spectrum',
  batteries: 'Dresden battery plant doubles output',
  biotech: 'Gene therapy wins approval for rare disease',
  carbon: 'Carbon credits slump after scandal',
  chemicals: 'Fertiliser and plastics producer idles cracker',
  'commercial-property': 'Warehouse landlord lifts rents',
  construction: 'Builders face cement shortage',
  crypto: 'Stablecoin issuer wins licence in Singapore',
  cybersecurity: 'Hackers steal data from insurer',
  devices: 'Smartphone shipments fall',
  'digital-health': 'Online therapy app cuts staff',
  'e-commerce': 'Online sellers face new marketplace fees',
  edtech: 'Tutoring app for schools signs districts',
  'electric-vehicles': 'Charging network doubles its chargers',
  farming: 'Drought cuts wheat harvest',
  'fashion-luxury': 'Luxury handbag sales slow in China',
  'film-tv': 'Box office rebounds',
  fintech: 'BaFin probes payments firm',
  'food-drink': 'India Pale Ale sales slump at Ohio brewers',
  gaming: 'Studio delays its next console game',
  groceries: 'Supermarkets start a price war',
  hotels: 'Hotels fill up',
  housing: 'House prices stall',
  hydrogen: 'Electrolyser maker halves its targets',
  insurance: 'Hackers steal data from insurer',
  medtech: 'Wearable heart monitor cleared by regulators',
  metals: 'Indiana steel mill restarts',
  nuclear: 'Small modular reactor wins approval in Ontario',
  'oil-gas': "Chad's oil exports resume",
  pharma: 'Drugmaker cuts the price of insulin',
  recycling: 'Start-up turns old tyres into fuel',
  restaurants: 'Burger chain opens 100 outlets',
  robotics: 'Warehouse robots get cheaper',
  semiconductors: 'Foundry starts 2nm chip production in Taiwan',
  'shipping-logistics': 'Lagos port congestion eases',
  software: 'Accounting software firm lifts prices',
  solar: 'Heat pump and rooftop panel installer expands',
  space: 'Rocket maker puts 20 satellites in orbit',
  utilities: 'Polish grid operator orders transformers',
  water: 'Jordan signs deal for desalination plant',
  wind: 'Offshore auction awards 3 GW of turbines in the North Sea',
};

it.each(SECTORS)('gives the sector %s, and its industry', (sector) => {
  const { sectors, industries } = taggingOf(SECTOR_EXAMPLES[sector]);
  expect(sectors).toContain(sector);
  expect(industries).toContain(industryOf(sector));
});

describe('countries', () => {
  it('all have a term, in their own region’s file', () => {
    const terms = readVocabulary().filter(({ group, country }) => group === 'regions' && country);
    expect(new Set(terms.map(({ country }) => country))).toEqual(new Set(COUNTRIES));
    expect(terms.filter(({ tag, country }) => tag !== regionOf(country))).toEqual([]);
  });

  it('are found by their names, but for two that are better known in America', () => {
    const missed = COUNTRIES.filter(
      (country) => !taggingOf(`Prices rise in ${LABELS.country[country]}`).countries.includes(country),
    );
    expect(missed).toEqual(['GE', 'JE']);
  });

  it.each([
    ['JP', 'Nikkei closes at a record'],
    ['IN', 'Savings app raises Rs 200 crore'],
    ['GE', 'Georgia raises rates as the lari weakens'],
    ['DE', 'Siemens opens a plant in Vietnam'],
    ['NO', 'Norvik ASA <NRVK.OL> sets a date'],
    ['US', 'Trump threatens new levies'],
  ])('include %s for "%s"', (country, headline) => expect(taggingOf(headline).countries).toContain(country));

  it('come from the source only when the text names none in its region', () => {
    const hints = { industries: [], regions: ['asia-pacific'], countries: ['IN'], topics: [] };
    const countries = [
      'Lenders raise their fees',
      'Thai lenders raise their fees',
      'European lenders raise their fees',
    ].map((headline) => taggingOf(headline, hints).countries);
    expect(countries).toEqual([['IN'], ['TH'], []]);
  });
});

it.each([
  ['funding', 'Norvik raises stake in Halden to 30%'],
  ['funding', 'Norvik raises concerns over $2 billion subsidy plan'],
  ['funding', 'Central bank raises rates to 5%'],
  ['funding', 'School raises £20,000 for new roof'],
  ['funding', 'Norvik wins $1.4 billion order for wind turbines'],
  ['mergers-acquisitions', 'Norvik wins $1.4 billion order for wind turbines'],
  ['mergers-acquisitions', 'Skyline Air orders 40 jets worth $5 billion'],
  ['mergers-acquisitions', 'Skyline Air to buy 40 jets for $5 billion'],
  ['mergers-acquisitions', 'Is it time to buy Norvik shares?'],
  ['mergers-acquisitions', "Why families can't afford to buy a home"],
  ['mergers-acquisitions', 'Consumers buy fewer cars as prices rise'],
  ['mergers-acquisitions', 'Norvik buys $500 million of its own shares'],
  ['JO', 'Michael Jordan sells stake in basketball team'],
  ['middle-east', 'Michael Jordan sells stake in basketball team'],
  ['TD', 'Chad Reed named chief executive of Norvik'],
  ['africa', 'Chad Reed named chief executive of Norvik'],
  ['CL', 'Chile pepper harvest shrinks in New Mexico'],
  ['MX', 'Chile pepper harvest shrinks in New Mexico'],
  ['GN', 'Guinea pig food maker expands'],
  ['IN', 'India Pale Ale sales slump at Ohio brewers'],
  ['JE', 'Jersey maker signs football club'],
  ['FR', 'Paris Hilton launches a fund'],
  ['hotels', 'Paris Hilton launches a fund'],
  ['e-commerce', 'Amazon deforestation falls in Brazil'],
  ['IN', 'Indiana steel mill restarts'],
  ['NG', 'Niger uranium exports stall'],
  ['DO', 'Dominica courts cruise lines'],
  ['SD', 'South Sudan restarts pipeline'],
  ['PL', 'Firms polish their climate pledges'],
  ['TR', 'Cold turkey: retailers quit discounting'],
  ['banking', 'Bank of Korea cuts rates'],
  ['banking', 'Fed holds rates steady'],
  ['wind', 'Windfall tax hits profits'],
  ['wind', 'Company winds up its pension scheme'],
  ['space', 'Space is tight in city offices'],
  ['space', 'Startup rents out storage space'],
  ['space', 'Shares rocket after results'],
  ['semiconductors', 'Potato chip maker raises prices'],
  ['semiconductors', 'Chips are down for casino operator'],
  ['banking', 'Bank holiday traffic jams expected'],
  ['banking', 'Food bank use hits record'],
  ['water', 'Watered-down bill passes Senate'],
  ['water', 'Firm in hot water over ads'],
  ['nuclear', 'Nuclear option: board ousts founder'],
  ['batteries', 'Battery of tests delays drug'],
  ['software', 'Cloud hangs over retailers'],
  ['travel-hospitality', 'Cruise control recall hits carmaker'],
  ['funding', '5G spectrum sale raises $2 billion'],
  ['oil-gas', 'Pipeline of deals dries up'],
  ['energy', 'Pipeline of deals dries up'],
  ['energy', 'Inflation fuels wage demands'],
  ['metals', 'Gold medal winner signs sponsor'],
  ['materials-mining', 'Data mining firm sued'],
  ['transport', "Company's new platform drives growth"],
  ['technology', "Company's new platform drives growth"],
  ['media-telecom', 'Study shows cost of living bites'],
])('does not give %s to "%s"', (tag, headline) => {
  const { industries, sectors, regions, countries, topics } = taggingOf(headline);
  expect([...industries, ...sectors, ...regions, ...countries, ...topics]).not.toContain(tag);
});
