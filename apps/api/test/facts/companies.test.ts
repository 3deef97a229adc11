import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { companyKey } from '../../src/facts/company-key';
import { readFacts } from '../../src/facts/read-facts';

const namesIn = (headline, summary = '') =>
  readFacts({ headline, summary }).companies.map(({ name }) => name);
const isFollowed = (typed, headline, summary = '') =>
  readFacts({ headline, summary }).nameKeys.includes(companyKey(typed));

describe('companies', () => {
  it.each([
    ['Slice raises $50m', ['Slice']],
    ['Slice files for insolvency', ['Slice']],
    ['Slice Files for Insolvency', ['Slice']],
    ['Slice appoints Ada Brandt as CEO', ['Slice']],
    ['Card start-up Slice loses its licence', ['Slice']],
    ['Kosha Q2 net profit up 12%', ['Kosha']],
    ['Kosha launches gold savings', ['Kosha']],
    ['Shares of Võrk Labs double', ['Võrk Labs']],
    ['Chipmaker Quillon warns on China', ['Quillon']],
    ['A court rules against Halden GmbH', ['Halden']],
    ['Blue Harbor (NASDAQ: BHRB) sets a date', ['Blue Harbor']],
    ['Why $TSLA keeps falling', ['Tesla']],
    ['Pfizer, Merck and Medivane face a price cap', ['Pfizer', 'Merck', 'Medivane']],
    ['Johnson & Johnson settles with Bank of America', ['Johnson & Johnson', 'Bank of America']],
    ["Domino's Pizza Bets on Drones", ["Domino's Pizza"]],
    ['Target shares slump', ['Target']],
    ['"We are hiring," said Ada Brandt, an analyst at Arden Securities.', ['Arden Securities']],
    ['Die Börse feiert Siemens und seine neuen Prozessoren', ['Siemens']],
    ['SIEMENS WINS ORDER IN EGYPT', ['SIEMENS']],
  ])('are found in "%s"', (headline, names) => expect(namesIn(headline)).toEqual(names));

  it.each([
    'Banks fight for a slice of the market',
    'Banks Fight for a Slice of the Market',
    'Ministers Miss Their Target Again',
    'Shell companies hide their owners',
    'Apple growers fear frost',
    'Steel shares rise',
    'Oil Stocks Rise 3%',
    'Government appoints a new rail chief',
    'Germany launches a hydrogen auction',
    'Bank of England holds rates',
    'RBI launches a digital rupee',
    'Trump raises tariffs',
    'Ada Brandt steps down',
    'Brandt says rates will stay high',
    'Mueller says he will testify',
    'Department of Energy backs a loan',
    'University of Leeds launches a fund',
    'Black Friday sales disappoint',
  ])('are not found in "%s"', (headline) => expect(namesIn(headline)).toEqual([]));

  it('are listed once, as first written', () => {
    const { companies } = readFacts({
      headline: 'Tessel Pay Ltd opens in Ghana',
      summary: 'Tessel Pay hired ten people. Tessel’s CEO said that more will follow.',
    });
    expect(companies).toEqual([
      { name: 'Tessel Pay', mention: 'Tessel Pay Ltd', key: companyKey('Tessel Pay') },
    ]);
  });

  it('are always quoted from the text, and can always be followed', () => {
    const word = fc.oneof(
      {
        weight: 6,
        arbitrary: fc.constantFrom(
          ..."Kosha Apple Bank of and & Inc. Labs 's , - shares raises $5m <KO.N> $TSLA startup The".split(
            ' ',
          ),
        ),
      },
      fc.string({ unit: 'binary', maxLength: 8 }),
    );
    const text = fc.array(word, { maxLength: 14, size: 'max' }).map((words) => words.join(' '));
    const property = fc.property(text, text, (headline, summary) => {
      const { companies, nameKeys } = readFacts({ headline, summary });
      for (const { name, mention } of companies) {
        expect(`${headline}\n${summary}`).toContain(mention);
        expect(nameKeys).toContain(companyKey(name));
      }
    });
    fc.assert(property, { seed: 4, numRuns: 1500 });
  });
});

describe('a typed name', () => {
  it.each([
    ['Ørsted', 'orsted A/S'],
    ['Võrk Labs', '  VORK  labs '],
    ["McDonald's", 'McDonalds Corp.'],
    ['AT&T', 'at & t inc'],
    ['Coca-Cola', 'The Coca Cola Company'],
    ['Cisco', 'Cisco Systems, Inc.'],
    ['J.P. Morgan', 'JPMorgan'],
    ['Tessel Pay', 'TesselPay'],
    ['X Corp', 'x corporation'],
    ['Q Holdings Ltd', 'Q, Inc.'],
  ])('"%s" is the same as "%s"', (a, b) => expect(companyKey(a)).toBe(companyKey(b)));

  it.each([
    ['General Motors', 'General'],
    ['Tata Motors', 'Tata Steel'],
    ['Tata Motors', 'Tata Technologies'],
    ['Norvik', 'Norvik Marine'],
    ['X Corp', 'X'],
    ['X Corp', 'Q Corp'],
  ])('"%s" is not "%s"', (a, b) => expect(companyKey(a)).not.toBe(companyKey(b)));

  it('has no key without a letter or a digit', () => expect(companyKey(' ?! ')).toBe(''));

  it.each([
    ['kosha', 'Why investors love Kosha'],
    ['kosha', 'Why Investors Love Kosha'],
    ['slice', 'Why investors love Slice'],
    ['slice', 'Slice gets a banking licence'],
    ['slice', "Slice's losses double"],
    ['Tessel', 'Tessel Pay opens in Ghana'],
    ['Blue Harbor', 'What went wrong at Blue Harbor'],
    ['Blue Harbor', 'Blue Harbor Opens a Second Yard'],
    ['Warren', 'Brokerage Warren raises $20m'],
    ['X Corp', 'X Corp. sues advertisers'],
    ['Q Inc', 'Court Rules Against Q Corp in Pay Case'],
    ['Q Holdings', 'Q Holdings raises $5m'],
    ['トヨタ', 'トヨタ raises $5m'],
  ])('"%s" follows "%s"', (typed, headline) => expect(isFollowed(typed, headline)).toBe(true));

  it.each([
    ['Slice', 'Banks want a slice of the market'],
    ['Slice', 'Banks Want a Slice of the Market'],
    ['Slice', 'Slice of the market goes to new lenders'],
    ['X Corp', 'What Generation X wants from banks'],
    ['B Corp', 'Bakery becomes a B Corp'],
    ['Target', 'Inflation stays above target'],
    ['Tata Motors', 'Tata Steel shares slide'],
  ])('"%s" does not follow "%s"', (typed, headline) => expect(isFollowed(typed, headline)).toBe(false));
});
