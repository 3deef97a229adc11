import { z } from 'zod';

/** Amounts are whole units of one currency, and are never converted or compared across currencies. */
export const AMOUNT_RANGE = { min: 1, max: 10 ** 13 } as const;

/** ISO 4217 currencies in circulation, the most asked for first. Hermes cannot list them itself. */
export const CURRENCIES = `USD EUR GBP CHF JPY CNY INR CAD AUD SGD AED BRL
  AFN ALL AMD AOA ARS AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BSD BTN BWP BYN BZD CDF CLP COP CRC CUP CVE
  CZK DJF DKK DOP DZD EGP ERN ETB FJD FKP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS IQD IRR ISK
  JMD JOD KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR
  MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD
  SCR SDG SEK SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX UYU UZS VED
  VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`.split(/\s+/);

export const DEFAULT_CURRENCY = 'USD';

/** Other currencies are shown by their code. */
const SYMBOLS: Record<string, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  CNY: 'CN¥',
  INR: '₹',
  CAD: 'CA$',
  AUD: 'A$',
  SGD: 'S$',
  BRL: 'R$',
  HKD: 'HK$',
  ILS: '₪',
  KRW: '₩',
  MXN: 'MX$',
  NGN: '₦',
  NZD: 'NZ$',
};

export const currencySchema = z
  .string('Choose a currency')
  .trim()
  .toUpperCase()
  .refine((code) => CURRENCIES.includes(code), {
    error: ({ input }) => `Unknown currency "${String(input).slice(0, 12)}". Use a code such as USD or EUR`,
  });

/** Not `toLocaleString`: the first use of a locale would slow the app's start. */
const grouped = (amount: number) =>
  String(amount).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

const HOW_TO_TYPE = 'Enter one amount, such as 750,000 or 1.5m';
const WHOLE_UNITS = 'Enter a whole amount, without cents';
const TOO_SMALL = 'The amount must be more than zero';
const TOO_LARGE = `The amount can be at most ${grouped(AMOUNT_RANGE.max)}`;

export const amountSchema = z
  .number('The amount must be a number')
  .min(AMOUNT_RANGE.min, TOO_SMALL)
  .max(AMOUNT_RANGE.max, TOO_LARGE)
  .int(WHOLE_UNITS);

const withCurrency = (figure: string, currency: string) =>
  `${SYMBOLS[currency] ?? `${currency}\u00a0`}${figure}`;

/** `€750,000` */
export function formatAmount(amount: number, currency: string): string {
  return withCurrency(grouped(amount), currency);
}

const [LAKH, CRORE] = [10 ** 5, 10 ** 7];

/** `€750K` or `₹200 crore`, to three significant digits. Hermes on iOS has no compact notation. */
export function formatCompactAmount(amount: number, currency: string): string {
  const rounded = Number(amount.toPrecision(3));
  if (currency === 'INR' && rounded >= LAKH) {
    return withCurrency(rounded < CRORE ? `${rounded / LAKH} lakh` : `${rounded / CRORE} crore`, currency);
  }
  const thousands = Math.floor((String(rounded).length - 1) / 3);
  return withCurrency(`${rounded / 1000 ** thousands}${' KMBT'.charAt(thousands).trim()}`, currency);
}

const SCALE_WORDS: [zeros: number, words: RegExp][] = [
  [0, /^$/],
  [3, /^(k|thousands?)$/],
  [5, /^lakhs?$/],
  [6, /^(m|mm|mn|mio|mln|millions?)$/],
  [7, /^(cr|crores?)$/],
  [9, /^(b|bn|billions?)$/],
  [12, /^(t|tn|trillions?)$/],
];

/** Thousands, or India's lakhs and crores, with one kind of separator. */
const WHOLE_NUMBER = /^(\d*|[1-9]\d{0,2}([,. '])(\d{3}\2)*\d{3}|[1-9]\d?,(\d{2},)+\d{3})$/;

/** What `figure` may mean, taking its last comma or point first as a separator, then as a decimal mark. */
function readingsOf(figure: string, zeros: number): number[] {
  const scaled = (whole: string, fraction = '') =>
    Number(`0${whole.replace(/\D/g, '')}.${fraction}e${zeros}`);
  const readings = WHOLE_NUMBER.test(figure) ? [scaled(figure)] : [];
  const [, whole = '', mark, fraction = ''] = /^(.*)([.,])(\d+)$/.exec(figure) ?? [];
  // Without a scale word, three digits after the mark are never cents.
  const isThousands = zeros === 0 && fraction.length === 3;
  if (mark && !isThousands && !whole.includes(mark) && WHOLE_NUMBER.test(whole)) {
    readings.push(scaled(whole, fraction));
  }
  return readings;
}

/** One spelling for the digits, spaces and apostrophes of other keyboards and of pasted text. `,-` means no cents. */
function tidied(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[’‘]/g, "'")
    .replace(/[.,][-–—]+(?!\d)/, '')
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

/** How people also write these currencies, besides the code and the symbol. */
const OTHER_NAMES: Record<string, RegExp> = {
  USD: /us ?\$|dollars?/,
  EUR: /euros?/,
  GBP: /pounds?/,
  CAD: /\bc\$/,
  INR: /\brs\.?|rupees?/,
};

function withoutCurrency(text: string, currency: string): string {
  const symbol = SYMBOLS[currency] ?? currency;
  const bareSign = symbol.replace(/[A-Z]/g, '');
  return [currency, symbol, bareSign]
    .reduce(
      (rest, mark) => rest.replace(mark.toLowerCase(), ''),
      text.replace(OTHER_NAMES[currency] ?? '', ''),
    )
    .trim();
}

function namesCurrency(text: string): boolean {
  const words = text.toUpperCase().split(/[^A-Z]+/);
  return /[$£¥\u20a0-\u20bf]/.test(text) || words.some((word) => CURRENCIES.includes(word));
}

export type TypedAmount =
  { amount: number | null; problem?: undefined } | { amount?: undefined; problem: string };

/** Reads an amount as people type it. An empty field is `null`; an entry with two meanings is a problem. */
export function parseAmount(typed: string, currency: string): TypedAmount {
  if (typed.trim() === '') return { amount: null };
  const text = withoutCurrency(tidied(typed), currency);
  if (namesCurrency(text))
    return { problem: `The currency is set to ${currency}. Change it, or enter only the number` };

  const [, figure = '', word = ''] = /^([\d.,' ]*\d) ?([a-z]*)\.?$/.exec(text) ?? [];
  const scale = SCALE_WORDS.find(([, words]) => words.test(word));
  const [amount, otherReading] = figure && scale ? readingsOf(figure, scale[0]) : [];
  if (amount === undefined) return { problem: HOW_TO_TYPE };
  if (otherReading !== undefined) {
    return { problem: `Is that ${grouped(otherReading)} or ${grouped(amount)}? Enter the amount in full` };
  }
  const issue = amountSchema.safeParse(amount).error?.issues[0];
  return issue ? { problem: issue.message } : { amount };
}
