import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { excerpt, linkedSpans, MAX_MARKS, parseMarkdown, plainText } from '../src/markdown';

const SEEDED = { seed: 7, numRuns: 1500 };
const spansOf = (source) =>
  parseMarkdown(source).flatMap((block) =>
    'items' in block ? block.items.flatMap(({ spans }) => spans) : block.spans,
  );

// prettier-ignore
const PIECES = ['*', '**', '_', '`', '[', ']', '](', ')', '<', '>', '> ', '- ', '1. ', '!', '\\', ' ', '\n', '\n\n', '&amp;', '<b>', '"', '😀', 'ж', 'я', 'a', 'https://a.example', 'www.b.example', 'javascript:', '//'];
const soup = (pieces) =>
  fc.array(fc.constantFrom(...pieces), { maxLength: 40, size: 'max' }).map((all) => all.join(''));

describe('the small set', () => {
  test('reads styles, also within each other', () => {
    expect(spansOf('**big *news*** in `Q3`')).toEqual([
      { text: 'big ', bold: true },
      { text: 'news', bold: true, italic: true },
      { text: ' in ' },
      { text: 'Q3', code: true },
    ]);
  });

  test('reads paragraphs, quotes and lists, and keeps line breaks and the numbers typed', () => {
    const spans = (text) => [{ text }];
    expect(parseMarkdown('One\r\ntwo\n\n\nThree\n> a\n> b\n- c\n• d\n3) e')).toEqual([
      { kind: 'paragraph', spans: spans('One\ntwo') },
      { kind: 'paragraph', spans: spans('Three') },
      { kind: 'quote', spans: spans('a\nb') },
      { kind: 'bullets', items: ['c', 'd'].map((text) => ({ marker: '•', spans: spans(text) })) },
      { kind: 'numbers', items: [{ marker: '3.', spans: spans('e') }] },
    ]);
  });

  test.each([
    '<script>alert(1)</script> &amp; <img src=x onerror=alert(1)>',
    '[pay](javascript:alert(1))',
    '[file](file:///notes) [here](/settings) [there](//a.example)',
    '![chart](https://a.example/chart.png)',
    '# 1 in R&D',
    '>50% margin',
    '-3% today',
    '2027. What a year',
    '~€5m to ~€7m, 2 * 3 * 4, free_cash_flow',
    'write to ada@a.example',
    '5*3 and 2*4',
    '12*4*250, 5 *3 and 2* 4',
    'price*units*margin, (1+r)**n and 2**10, 5%*(a)*$3',
    String.raw`\\server\share costs \$5`,
    '[a](https://a.example "a note")',
  ])('leaves %s as typed', (typed) => {
    expect(plainText(typed)).toBe(typed);
    expect(spansOf(typed).filter((span) => Object.keys(span).length > 1)).toEqual([]);
  });

  test.each([
    ['[the filing](https://a.example/q_(3))', 'the filing', 'https://a.example/q_(3)'],
    ['see https://a.example/a_b_c.', 'https://a.example/a_b_c', 'https://a.example/a_b_c'],
    ['[see https://a.example/5*3]', 'https://a.example/5*3', 'https://a.example/5*3'],
    ['www.a.example', 'www.a.example', 'http://www.a.example'],
    ['[](https://a.example)', 'https://a.example', 'https://a.example'],
    ['[bank.example](https://other.example)', 'https://other.example', 'https://other.example'],
    ['[go to https://bank.example](https://other.example)', 'https://other.example', 'https://other.example'],
  ])('links %s', (typed, text, href) => {
    expect(spansOf(typed).filter((span) => span.href)).toEqual([{ text, href }]);
  });

  test('reads styles around arithmetic, and inside words', () => {
    expect(
      spansOf('**5*3** is *15*, un**real**ly 这是*重点*吗').filter(({ bold, italic }) => bold ?? italic),
    ).toEqual([
      { text: '5*3', bold: true },
      { text: '15', italic: true },
      { text: 'real', bold: true },
      { text: '重点', italic: true },
    ]);
  });

  test('keeps the words of a link that names another address', () => {
    expect(plainText('[bank.example](https://other.example)')).toBe('bank.example (https://other.example)');
  });

  test('reads headings only where asked', () => {
    const source = '# Problem\n## 1. Cost\n# 1 in Europe\n#energy';
    expect(plainText(source)).toBe(source);
    expect(parseMarkdown(source, { headings: true })).toEqual([
      { kind: 'heading', spans: [{ text: 'Problem' }] },
      { kind: 'heading', spans: [{ text: '1. Cost' }] },
      { kind: 'paragraph', spans: [{ text: '# 1 in Europe\n#energy' }] },
    ]);
  });

  test('does not lex a block with too many marks, and still reads the next', () => {
    const heavy = '*a* '.repeat(MAX_MARKS).trim();
    expect(spansOf(`${heavy}\n\n*b*`)).toEqual([{ text: heavy }, { text: 'b', italic: true }]);
  });

  test.each(['> ', '- ', '*', '[', '[a](', '`', '<a ', '*a _b ', '\\', 'a@'])(
    'survives 5,000 characters of %j',
    (piece) => {
      expect(plainText(`${piece.repeat(5000 / piece.length)}end`)).toContain('end');
    },
  );
});

test.each([
  ['https://a.example/Bond_(finance)', 'https://a.example/Bond_(finance)'],
  ['(see https://a.example/Bond_(finance)).', 'https://a.example/Bond_(finance)'],
  ['(https://a.example/b)', 'https://a.example/b'],
  ['https://a.example/?ids[]', 'https://a.example/?ids[]'],
  ['[https://a.example/b], *really*', 'https://a.example/b'],
  ['“https://a.example/café”', 'https://a.example/café'],
])('plain text links %s', (typed, href) => {
  expect(linkedSpans(typed).filter((span) => span.href)).toEqual([{ text: href, href }]);
});

describe('for any input', () => {
  test('plain text keeps every character, and links only to the web', () => {
    fc.assert(
      fc.property(soup(PIECES), (typed) => {
        const spans = linkedSpans(typed);
        expect(spans.map(({ text }) => text).join('')).toBe(typed);
        for (const { href } of spans.filter((span) => span.href)) expect(href).toMatch(/^https?:\/\/\S+$/);
      }),
      SEEDED,
    );
  });

  test('arithmetic keeps every character, in a sentence and in bold', () => {
    const operand = fc.constantFrom('5', '2.5', '$3', '40%', '(1+r)', '[12]', '3m', '1,000');
    const step = fc.tuple(fc.constantFrom('*', '**', ' * ', '/', '+', '^', ' and ', ', '), operand);
    const sum = fc.tuple(operand, fc.array(step, { maxLength: 8 })).map((parts) => parts.flat(2).join(''));
    fc.assert(
      fc.property(sum, (typed) => {
        expect(plainText(`So ${typed} it is`)).toBe(`So ${typed} it is`);
        expect(plainText(`So **${typed}** it is`)).toBe(`So ${typed} it is`);
      }),
      SEEDED,
    );
  });

  test('links only to the web', () => {
    fc.assert(
      fc.property(soup(PIECES), (source) =>
        spansOf(source).every(({ href }) => !href || /^https?:\/\/\S+$/.test(href)),
      ),
      SEEDED,
    );
  });

  test('no letter is lost, repeated or moved, outside of links', () => {
    const letters = (text) => text.replace(/[^жяa]/g, '');
    const withoutLinks = soup(PIECES.filter((piece) => !piece.includes('.example')));
    fc.assert(
      fc.property(withoutLinks, (source) => letters(plainText(source)) === letters(source)),
      SEEDED,
    );
  });

  test('an excerpt is a beginning that fits, with no half emoji', () => {
    fc.assert(
      fc.property(soup(PIECES), fc.integer({ min: 1, max: 60 }), (text, length) => {
        const cut = excerpt(text, length);
        expect([...cut].length).toBeLessThanOrEqual(length);
        expect(cut.isWellFormed() && text.startsWith(cut.replace(/…$/, ''))).toBe(true);
        expect(cut === text).toBe([...text].length <= length);
      }),
      SEEDED,
    );
  });
});
