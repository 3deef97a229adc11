import type { DraftFields } from '@investor-network/contract/project-fields';
import type { SamplePerson } from '../../members/sample-members';

type SampleProject = Partial<DraftFields> & {
  owner: SamplePerson;
  daysAgo: number;
  title: string;
  summary: string;
};

/** Invented ventures, oldest first. */
export const SAMPLE_PROJECTS: SampleProject[] = [
  {
    owner: 'amara',
    daysAgo: 27,
    title: 'Solar fridges for rural pharmacies',
    summary:
      'Pay-as-you-go fridges that hold insulin and vaccines at temperature through three cloudy days. We lease 140 of them in western Kenya, and 96% of monthly payments arrive on time.\n\n## What we need\nWe are looking for a co-founder to run field service, and an advisor who has sold to health ministries.',
    industry: 'healthcare',
    region: 'africa',
    stage: 'revenue',
    needs: ['co-founder', 'advisor'],
    amountSought: null,
    currency: 'USD',
  },
  {
    owner: 'diego',
    daysAgo: 23,
    title: 'Same-day invoice finance for hauliers',
    summary:
      'Small trucking firms in Brazil wait 60 days to be paid. We advance the money against the signed delivery note, and have financed 9,200 loads with **losses under 1%**.\n\n## What we need\nThe round funds the first-loss share of a larger credit line.',
    industry: 'financial-services',
    region: 'latin-america',
    stage: 'growth',
    needs: ['investor'],
    amountSought: 18_000_000,
    currency: 'BRL',
  },
  {
    owner: 'lukas',
    daysAgo: 19,
    title: 'Second-life bus batteries for dairy farms',
    summary:
      'We rebuild retired bus batteries into 200 kWh cabinets that let a dairy run its evening milking on its own midday solar. Eleven farms in Friesland pay us monthly, and a cabinet **earns back its cost in four years**.\n\n## What we need\nWe have an option on 300 more packs and need the capital to take it up.',
    industry: 'energy',
    region: 'europe',
    stage: 'revenue',
    needs: ['investor'],
    amountSought: 2_400_000,
    currency: 'EUR',
  },
  {
    owner: 'hannah',
    daysAgo: 16,
    title: 'Office-to-housing studies in a day',
    summary:
      'Upload the floor plans of an empty office and get unit layouts, code issues and a cost range by the next morning. Three developers in Chicago have paid for 22 studies.\n\n## What we need\nI am an architect and need a technical co-founder to automate what I still draw myself.',
    industry: 'real-estate',
    region: 'north-america',
    stage: 'mvp',
    needs: ['co-founder'],
    amountSought: null,
    currency: 'USD',
  },
  {
    owner: 'kenji',
    daysAgo: 13,
    title: 'Feed timing for shrimp ponds',
    summary:
      'An underwater microphone hears when shrimp stop eating and turns the feeder off. Across 380 ponds in the Mekong Delta it has cut feed, the largest cost of a farm, by a sixth.\n\n## What we need\nWe are raising to open in Indonesia with a feed mill as our distributor.',
    industry: 'agriculture-food',
    region: 'asia-pacific',
    stage: 'revenue',
    needs: ['investor', 'advisor'],
    amountSought: 3_000_000,
    currency: 'SGD',
  },
  {
    owner: 'marek',
    daysAgo: 11,
    title: 'A market for unused grid connections',
    summary:
      'Factories hold connection capacity that they never draw, while battery projects next door queue for years. We want to broker sharing agreements between the two, starting in Poland.\n\n## What we need\nI planned networks at a grid operator for nine years. I am looking for a commercial co-founder and an energy lawyer to advise.',
    industry: 'energy',
    region: 'europe',
    stage: 'idea',
    needs: ['co-founder', 'advisor'],
    amountSought: null,
    currency: 'EUR',
  },
  {
    owner: 'noor',
    daysAgo: 9,
    title: 'Paving stones from desalination brine',
    summary:
      'We recover magnesium from the brine that desalination plants return to the sea and cure it into pavers that need no cement. A pilot line makes 40 square metres a day, and the stones have passed load tests for footpaths.\n\n## What we need\nThe money builds a line ten times that size.',
    industry: 'climate',
    region: 'middle-east',
    stage: 'mvp',
    needs: ['investor'],
    amountSought: 5_500_000,
    currency: 'AED',
  },
  {
    owner: 'owen',
    daysAgo: 7,
    title: 'Quotes from drawings for machine shops',
    summary:
      'A job shop spends a third of its office hours pricing parts that it never wins. Our software reads the drawing and prices it from the shop’s own past jobs. 64 shops subscribe, and revenue has doubled in a year.\n\n## What we need\nWe are raising to hire a sales team in the Midwest.',
    industry: 'technology',
    region: 'north-america',
    stage: 'growth',
    needs: ['investor'],
    amountSought: 4_000_000,
    currency: 'USD',
  },
  {
    owner: 'ingrid',
    daysAgo: 5,
    title: 'Wind blade checks without stopping the turbine',
    summary:
      'A camera on the ground photographs the blades as they turn and finds cracks from four millimetres up. Owners lose no output and nobody climbs. Two Scottish wind farms are in paid trials.\n\n## What we need\nWe need seed money for certification, and an advisor from turbine insurance.',
    industry: 'energy',
    region: 'europe',
    stage: 'mvp',
    needs: ['investor', 'advisor'],
    amountSought: 900_000,
    currency: 'GBP',
  },
  {
    owner: 'tomas',
    daysAgo: 3,
    title: 'Shared night charging at bus depots',
    summary:
      'City bus depots stand empty by day and parcel depots by night. We book one fleet into the chargers of the other and split the fee. Two operators in Lyon have signed letters of intent.\n\n## What we need\nI am looking for a co-founder who has run fleet operations.',
    industry: 'transport',
    region: 'europe',
    stage: 'idea',
    needs: ['co-founder'],
    amountSought: null,
    currency: 'EUR',
  },
  {
    owner: 'zanele',
    daysAgo: 2,
    title: 'Evening classes for heat pump fitters',
    summary:
      'A twelve-week course that retrains gas fitters while they keep their jobs, with theory on the phone and Saturdays in a partner workshop. Employers pay. 410 fitters in four countries have qualified.\n\n## What we need\nWe would like an advisor who has franchised a training business.',
    industry: 'education',
    region: 'global',
    stage: 'revenue',
    needs: ['advisor'],
    amountSought: null,
    currency: 'EUR',
  },
  {
    owner: 'claire',
    daysAgo: 0.3,
    title: 'Bakery waste heat for the flats upstairs',
    summary:
      'A heat exchanger on the oven flue supplies hot water to the building above. The baker earns rent and **the tenants pay a fifth less**. Three sites in Vienna have run through a full winter.\n\n## What we need\nThe round pays for the next 40, for which we have a waiting list.',
    industry: 'energy',
    region: 'europe',
    stage: 'mvp',
    needs: ['investor'],
    amountSought: 750_000,
    currency: 'EUR',
  },
];
