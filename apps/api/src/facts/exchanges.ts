import type { Country } from '@investor-network/contract/vocabulary';
import type { Passages } from '../tagging/passages';

/** Exchanges by the suffix that wires and quote sites give a ticker, or by the name that press releases put before it. */
// prettier-ignore
const EXCHANGES: Partial<Record<Country, string>> = {
  US: 'N O K OQ NASDAQ NYSE AMEX OTC', CA: 'TO V TSX TSXV CSE', GB: 'L LSE LON AIM', DE: 'DE F ETR', FR: 'PA EPA',
  NL: 'AS', BE: 'BR', IT: 'MI', ES: 'MC', PT: 'LS', CH: 'Z SW', AT: 'VI', SE: 'ST', NO: 'OL', DK: 'CO', FI: 'HE',
  IE: 'I IR', PL: 'WA', JP: 'T', KR: 'KS KQ', CN: 'SS SZ', HK: 'HK HKEX', TW: 'TW', SG: 'SI SGX', MY: 'KL', TH: 'BK',
  ID: 'JK', IN: 'NS BO NSE BSE', AU: 'AX ASX', NZ: 'NZ', BR: 'SA', MX: 'MX', ZA: 'J JSE', IL: 'TA', TR: 'IS',
};

const COUNTRY_OF = new Map(
  Object.entries(EXCHANGES).flatMap(([country, codes]) =>
    codes.split(' ').map((code) => [code, country as Country]),
  ),
);

/** The country of the exchange in the ticker that follows a company's name, as in "Norvik <NRVK.OL>". */
export function countryOfListing(mention: string, { headline, summary }: Passages): Country | undefined {
  const firstWord = mention.split(' ', 1)[0]?.toLowerCase() ?? '';
  for (const { tokens } of [headline, summary]) {
    const ticker = tokens.find(
      ({ kind }, position) =>
        kind === 'ticker' &&
        tokens.slice(Math.max(0, position - 7), position).some(({ form }) => form === firstWord),
    );
    const [, name, suffix] = /^\((\w+)[\w ]*:|\.(\w+)[>)]$/.exec(ticker?.text ?? '') ?? [];
    const country = COUNTRY_OF.get((name ?? suffix ?? '').toUpperCase());
    if (country) return country;
  }
  return undefined;
}
