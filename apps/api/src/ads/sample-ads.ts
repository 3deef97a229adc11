import type { AdForm } from '@investor-network/contract/ads';

export const SAMPLE_ADS: AdForm[] = [
  {
    advertiser: 'Tallyhouse',
    headline: 'A cap table that survives your next round',
    text: 'Model dilution, options and convertibles before the term sheet arrives.',
    url: 'https://tallyhouse.example/cap-table',
    isRunning: true,
  },
  {
    advertiser: 'Quillon Data Rooms',
    headline: 'Open a data room in an afternoon',
    text: 'See which documents each bidder has read, and answer their questions in one place.',
    url: 'https://quillon.example/',
    isRunning: true,
  },
  {
    advertiser: 'Gridfolk Forum',
    headline: 'Meet the lenders behind European storage',
    text: 'Two days of project finance, for developers and those who fund them.',
    url: 'https://gridfolk.example/forum',
    isRunning: true,
  },
];
