import { AMOUNT_RANGE, CURRENCIES } from '@investor-network/contract/money';

export interface Money {
  /** Whole units. */
  amount: number;
  currency: string;
}

/** How the press writes a currency before a figure, besides its code. Letters must be in this case. */
// prettier-ignore
const SIGNS: Record<string, string> = {
  US$: 'USD', CA$: 'CAD', C$: 'CAD', AU$: 'AUD', A$: 'AUD', NZ$: 'NZD', SG$: 'SGD', S$: 'SGD', HK$: 'HKD',
  NT$: 'TWD', MX$: 'MXN', R$: 'BRL', $: 'USD', '€': 'EUR', '£': 'GBP', 'CN¥': 'CNY', '¥': 'JPY', '₹': 'INR',
  '₦': 'NGN', '₩': 'KRW', '₪': 'ILS', '₺': 'TRY', '₱': 'PHP', 'Rs.': 'INR', Rs: 'INR', RMB: 'CNY', RM: 'MYR',
  Rp: 'IDR', Dh: 'AED', KSh: 'KES', Ksh: 'KES', Tk: 'BDT', NIS: 'ILS', SFr: 'CHF',
};

/** The same after a figure, in any case. */
// prettier-ignore
const NAMES: Record<string, string> = {
  'canadian dollars': 'CAD', 'australian dollars': 'AUD', 'singapore dollars': 'SGD', 'hong kong dollars': 'HKD',
  'us dollars': 'USD', dollars: 'USD', dollar: 'USD', dlrs: 'USD', euros: 'EUR', euro: 'EUR', pounds: 'GBP',
  stg: 'GBP', 'swiss francs': 'CHF', yen: 'JPY', yuan: 'CNY', rupees: 'INR', won: 'KRW', rand: 'ZAR',
  naira: 'NGN', reais: 'BRL', ringgit: 'MYR', baht: 'THB', rupiah: 'IDR', shekels: 'ILS', zlotys: 'PLN',
  'swedish kronor': 'SEK', 'swedish crowns': 'SEK', 'norwegian kroner': 'NOK', 'norwegian crowns': 'NOK',
  'danish kroner': 'DKK', 'danish crowns': 'DKK',
};

// prettier-ignore
const ZEROS: Record<string, number> = {
  'lakh crore': 12, trillion: 12, tn: 12, billion: 9, bln: 9, bil: 9, bn: 9, b: 9, crores: 7, crore: 7, cr: 7,
  million: 6, mln: 6, mil: 6, mio: 6, mn: 6, mm: 6, m: 6, lakhs: 5, lakh: 5, thousand: 3, k: 3,
};

/** Codes that are also words or names, as in "TOP 10" or "AMD 7000". */
const UNSAFE_CODES = /^(?:ALL|AMD|BOB|CUP|GEL|MAD|MOP|PEN|PHP|SOS|TOP|TRY)$/;
const CODES = CURRENCIES.filter((code) => !UNSAFE_CODES.test(code));

const oneOf = (words: string[]) => words.map((word) => word.replace(/[$.]/g, '\\$&')).join('|');
const FIGURE = String.raw`\d{1,13}(?:[.,]\d{1,3}){0,4}`;
const SIGN_BEFORE = new RegExp(`(${oneOf([...Object.keys(SIGNS), ...CODES])}) ?\\$?(?=\\d)`, 'y');
const QUANTITY = new RegExp(`(${FIGURE})(?:[ -]?(${oneOf(Object.keys(ZEROS))}))?(?![\\p{L}\\p{N}])`, 'iuy');
const NAME_AFTER = new RegExp(`[ -](${oneOf(Object.keys(NAMES))})\\b`, 'iy');
const SIGN_AFTER = new RegExp(` ?(€|${oneOf(CODES)})(?![\\p{L}\\d])`, 'uy');

function matchAt(pattern: RegExp, text: string, position: number) {
  pattern.lastIndex = position;
  return pattern.exec(text);
}

/** A comma before one or two last digits is a decimal mark, and points around three digits group thousands. */
function valueOf(figure: string, zeros: number): number {
  const isGroupedByPoints = /^\d{1,3}(?:\.\d{3})+$/.test(figure) && zeros === 0;
  const digits = isGroupedByPoints ? figure.replaceAll('.', '') : figure.replace(/,(?=\d{1,2}$)/, '.');
  return Number(`${digits.replaceAll(',', '')}e${zeros}`);
}

/** The figure that starts at a position of the text, with its currency if it has one. */
export function readQuantity(text: string, start: number) {
  const sign = matchAt(SIGN_BEFORE, text, start);
  const figureStart = start + (sign?.[0].length ?? 0);
  const [written, figure = '', scale = ''] = matchAt(QUANTITY, text, figureStart) ?? [];
  if (!written) return undefined;

  const value = valueOf(figure, ZEROS[scale.toLowerCase()] ?? 0);
  const figureEnd = figureStart + written.length;
  const after = matchAt(NAME_AFTER, text, figureEnd) ?? matchAt(SIGN_AFTER, text, figureEnd);
  const mark = after?.[1] ?? sign?.[1] ?? (/^(?:cr|lakh)/i.test(scale) ? 'INR' : undefined);
  const currency = mark && (SIGNS[mark] ?? NAMES[mark.toLowerCase()] ?? mark);
  return { value, currency, end: figureEnd + (after?.[0].length ?? 0) };
}

export function toMoney(value: number, currency: string): Money | undefined {
  const amount = Math.round(value);
  return amount >= AMOUNT_RANGE.min && amount <= AMOUNT_RANGE.max ? { amount, currency } : undefined;
}
