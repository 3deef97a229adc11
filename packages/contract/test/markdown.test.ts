import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { excerpt, MAX_MARKS, parseMarkdown, plainText } from '../src/markdown';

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
  ])('leaves %s as typed', (typed) => {
    expect(plainText(typed)).toBe(typed);
    expect(spansOf(typed).filter((span) => Object.keys(span).length > 1)).toEqual([]);
  });

  test.each([
    ['[the filing](https://a.example/q_(3))', 'the filing', 'https://a.example/q_(3)'],
    ['see https://a.example/a_b_c.', 'https://a.example/a_b_c', 'https://a.example/a_b_c'],
    ['www.a.example', 'www.a.example', 'http://www.a.example'],
    ['[](https://a.example)', 'https://a.example', 'https://a.example'],
    ['[bank.example](https://other.example)', 'https://other.example', 'https://other.example'],
    ['[go to https://bank.example](https://other.example)', 'https://other.example', 'https://other.example'],
  ])('links %s', (typed, text, href) => {
    expect(spansOf(typed).filter((span) => span.href)).toEqual([{ text, href }]);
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

describe('for any input', () => {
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
