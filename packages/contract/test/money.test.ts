import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  AMOUNT_RANGE,
  CURRENCIES,
  currencySchema,
  formatAmount,
  formatCompactAmount,
  parseAmount,
} from '../src/money';

const seeded = { seed: 4217, numRuns: 500 };
const amounts = fc.oneof(fc.integer({ min: 1, max: 2_000_000 }), fc.integer(AMOUNT_RANGE));
const currencies = fc.constantFrom(...CURRENCIES);

describe('reading an amount', () => {
  it.each([
    ...['1500000', '1,500,000', '1 500 000', '1.500.000', '1’500’000', '1\u202f500\u202f000', '15,00,000'],
    ...[
      '1.5m',
      '1,5M',
      '1.5 million',
      '1,5 Mio.',
      '1500k',
      '15 lakh',
      '.0015bn',
      '1,500,000.00',
      '1.500.000,00',
    ],
    ...['€1.5m', '1 500 000 €', 'EUR 1.5m', ' 1.5m eur ', '１５０００００', '١٥٠٠٠٠٠'],
  ])('takes %j as 1,500,000', (typed) => {
    expect(parseAmount(typed, 'EUR')).toEqual({ amount: 1_500_000 });
  });

  it.each([
    ['US$ 500k', 'USD'],
    ['500,000 dollars', 'USD'],
    ['C$500k', 'CAD'],
    ['500k euros', 'EUR'],
    ['500.000,- €', 'EUR'],
    ['0,5 Mio. Euro', 'EUR'],
    ['500’000.–', 'CHF'],
    ['Rs. 5 lakh', 'INR'],
    ['0.5 million pounds', 'GBP'],
  ])('takes %j as 500,000 %s', (typed, currency) => {
    expect(parseAmount(typed, currency)).toEqual({ amount: 500_000 });
  });

  it.each([
    ['1.500', 1500],
    ['1,500', 1500],
    ['1.1m', 1_100_000],
    ['0.125m', 125_000],
    ['8.2bn', 8_200_000_000],
    ['  ', null],
  ])('takes %j as %j', (typed, amount) => {
    expect(parseAmount(typed, 'EUR')).toEqual({ amount });
  });

  it.each([
    ['1.500m', 'Is that 1,500,000 or 1,500,000,000?'],
    ['1,250k', 'Is that 1,250 or 1,250,000?'],
    ['1500.50', 'without cents'],
    ['1,50', 'without cents'],
    ['$750k', 'set to EUR'],
    ['US$750k', 'set to EUR'],
    ['750k usd', 'set to EUR'],
    ['0', 'more than zero'],
    ['11t', 'at most'],
    ...['1-2m', '-5', '1,50,0', '1500,000', '1.500,000', '1e6', 'lots', '€', '5 0'].map((typed) => [
      typed,
      'Enter one amount',
    ]),
  ])('answers %j with a message', (typed, message) => {
    expect(parseAmount(typed, 'EUR')).toEqual({ problem: expect.stringContaining(message) });
  });

  it('reads the way each of several countries writes any amount', () => {
    const locales = fc.constantFrom('en', 'de', 'fr', 'de-CH', 'en-IN', 'pt-BR', 'sv');
    fc.assert(
      fc.property(amounts, locales, (amount, locale) => {
        expect(parseAmount(amount.toLocaleString(locale), 'USD')).toEqual({ amount });
      }),
      seeded,
    );
  });

  it('gives a whole amount in range or a message, whatever is typed', () => {
    const typed = fc.string({ unit: fc.constantFrom(...'0019.,, kmb€-') });
    fc.assert(
      fc.property(fc.oneof(typed, fc.string({ unit: 'binary' })), (text) => {
        const { amount, problem } = parseAmount(text, 'EUR');
        if (problem || amount === null) return true;
        return Number.isInteger(amount) && amount >= AMOUNT_RANGE.min && amount <= AMOUNT_RANGE.max;
      }),
      seeded,
    );
  });
});

describe('showing an amount', () => {
  it.each([
    [750_000, 'EUR', '€750,000', '€750K'],
    [999_999, 'USD', '$999,999', '$1M'],
    [1_250_000, 'CHF', 'CHF\u00a01,250,000', 'CHF\u00a01.25M'],
    [950, 'GBP', '£950', '£950'],
    [2_500_000, 'INR', '₹2,500,000', '₹25 lakh'],
    [2_000_000_000, 'INR', '₹2,000,000,000', '₹200 crore'],
  ])('shows %i %s', (amount, currency, full, compact) => {
    expect([formatAmount(amount, currency), formatCompactAmount(amount, currency)]).toEqual([full, compact]);
  });

  it('reads back what it shows', () => {
    fc.assert(
      fc.property(amounts, currencies, (amount, currency) => {
        expect(parseAmount(formatAmount(amount, currency), currency)).toEqual({ amount });
        expect(parseAmount(formatCompactAmount(amount, currency), currency)).toEqual({
          amount: Number(amount.toPrecision(3)),
        });
      }),
      seeded,
    );
  });

  it("shortens as the platform's compact notation does", () => {
    const platform = new Intl.NumberFormat('en', { notation: 'compact', maximumSignificantDigits: 3 });
    fc.assert(
      fc.property(amounts, (amount) => {
        expect(formatCompactAmount(amount, 'USD')).toBe(`$${platform.format(amount)}`);
      }),
      seeded,
    );
  });
});

it('takes a currency code in any case, and refuses an unknown one by name', () => {
  expect(currencySchema.parse(' eur ')).toBe('EUR');
  expect(currencySchema.safeParse('ABC').error.issues[0].message).toContain('"ABC"');
});
