import type { DealForm } from '@investor-network/contract/deals';
import type { SamplePerson } from '../members/sample-members';

interface SampleDeal extends DealForm {
  poster: SamplePerson;
  daysAgo: number;
  isPending?: true;
  report?: { by: SamplePerson; reason: string };
}

/** Invented, like their posters. */
export const SAMPLE_DEALS: SampleDeal[] = [
  {
    poster: 'marek',
    daysAgo: 1,
    type: 'listing',
    industry: 'energy',
    region: 'europe',
    askAmount: 4_200_000,
    currency: 'EUR',
    title: 'Rooftop solar portfolio, 38 warehouses',
    description:
      'An operating 6.1 MW portfolio in western Poland, with tenant power contracts that run another eleven years on average.\n\nThe sale includes the maintenance team of four. Three years of meter data and audited accounts are shared after a confidentiality agreement.',
  },
  {
    poster: 'kenji',
    daysAgo: 2,
    type: 'ma',
    industry: 'industrials',
    region: 'asia-pacific',
    askAmount: 900_000_000,
    currency: 'JPY',
    title: 'Majority stake in a precision gear maker',
    description:
      'The founding family of a 70-person supplier to robot makers is retiring and offers 80% of the shares.\n\nManagement stays. The buyer should keep the Nagano plant open and bring customers outside Japan.',
  },
  {
    poster: 'noor',
    daysAgo: 4,
    type: 'partnership',
    industry: 'agriculture-food',
    region: 'middle-east',
    askAmount: null,
    currency: 'USD',
    title: 'Gulf distributor for greenhouse tomatoes',
    description:
      'We grow 1,400 tonnes a year in Jordan and will double that next spring. We seek one distributor with cold storage and supermarket accounts, for an exclusive three-year agreement.',
  },
  {
    poster: 'diego',
    daysAgo: 6,
    type: 'listing',
    industry: 'materials-mining',
    region: 'latin-america',
    askAmount: 1_800_000,
    currency: 'USD',
    title: 'Assay laboratory serving copper mines',
    description:
      'An accredited laboratory in Antofagasta with 22 staff and supply contracts with five mines. Profitable in each of the last six years. The building is leased until 2034.',
    report: {
      by: 'tomas',
      reason:
        'Misleading. Two of the five contracts ended last year, according to the mines’ own tender notices.',
    },
  },
  {
    poster: 'amara',
    daysAgo: 9,
    type: 'partnership',
    industry: 'healthcare',
    region: 'africa',
    askAmount: 250_000,
    currency: 'USD',
    title: 'Joint venture for pharmacy deliveries in Accra',
    description:
      'We bring the routing software and 60 contracted pharmacies. The partner brings a licensed courier fleet and half of the first year’s budget.',
  },
  {
    poster: 'hannah',
    daysAgo: 13,
    type: 'ma',
    industry: 'education',
    region: 'north-america',
    askAmount: 3_500_000,
    currency: 'USD',
    title: 'Exam preparation publisher seeks an acquirer',
    description:
      'Question banks for nursing and pharmacy licences, with 19,000 paying students and no debt. The two founders will stay for up to two years.',
  },
  {
    poster: 'lukas',
    daysAgo: 0.2,
    isPending: true,
    type: 'listing',
    industry: 'transport',
    region: 'europe',
    askAmount: 2_600_000,
    currency: 'EUR',
    title: 'Truck charging depot near Linz',
    description:
      'Twelve 400 kW chargers on a freehold site by the A1, with a 5 MW grid connection. Two hauliers have booked 60% of the night capacity for five years.',
  },
];
