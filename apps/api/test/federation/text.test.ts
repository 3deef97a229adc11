import { handleSchema } from '@investor-network/contract/federation';
import { parseMarkdown } from '@investor-network/contract/markdown';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { markdownHtml } from '../../src/common/html';
import { handleFromName } from '../../src/federation/handles';
import { replyText } from '../../src/federation/inbound/reply-text';

const SEEDED = { seed: 7, numRuns: 300 };
const PIECES = [
  ...'<>"\'&*`[]() \n\0\u202e',
  '<script>',
  '<a href="',
  'https://a.example/',
  'javascript:',
  '&#0;',
  '&#xd800;',
  '> ',
  '- ',
  '1. ',
  'word',
];
const tricky = fc.array(fc.constantFrom(...PIECES), { maxLength: 30 }).map((pieces) => pieces.join(''));
const textOf = (html, fields = {}) => replyText({ html, summary: '', attachments: [], ...fields });

describe('our text as HTML', () => {
  it('keeps lists, quotes, breaks and links', () => {
    expect(markdownHtml('3. *a*\n4. b\n\n> c\n> d\n\n[e](https://a.example/?f&g)')).toBe(
      '<ol start="3"><li><em>a</em></li><li>b</li></ol><blockquote><p>c<br>d</p></blockquote>' +
        '<p><a href="https://a.example/?f&#38;g" rel="nofollow noopener noreferrer">e</a></p>',
    );
  });

  it('keeps numbers that are out of sequence, and has headings where asked', () => {
    expect(markdownHtml('## <Plan>\n1. a\n5. b', { headings: true })).toBe(
      '<h2>&#60;Plan&#62;</h2><ol start="1"><li>a</li><li value="5">b</li></ol>',
    );
  });

  it('never holds markup but our own', () => {
    const own =
      /<\/?(p|br|em|strong|code|blockquote|ul|ol|li|a)>|<(ol start|li value)="\d+">|<a href="https?:[^"<>]*" rel="[a-z ]+">/g;
    fc.assert(
      fc.property(tricky, (typed) => void expect(markdownHtml(typed).replace(own, '')).not.toMatch(/[<>"]/)),
      SEEDED,
    );
  });
});

describe('remote HTML as text', () => {
  it.each([
    ['<p>a<br>b</p><p>1 &lt; 2</p>', 'a\nb\n\n1 < 2'],
    ['<script>alert(1)</script><img src="https://a.example/x" onerror="x">Hi<style>p{}</style>', 'Hi'],
    ['<a href="https://a.example/r">the report</a>', 'the report (https://a.example/r)'],
    [
      '<a href="https://a.example/r"><span class="invisible">https://</span>a.example/r</a>',
      'https://a.example/r',
    ],
    ['<a href="https://a.example/tags/ipo" rel="tag">#<span>ipo</span></a>', '#ipo'],
  ])('%s', (html, text) => expect(textOf(html)).toBe(text));

  it('names a content warning, and links to attachments', () => {
    const fields = { summary: 'Layoffs', attachments: ['https://a.example/1.png', 'data:text/html,x'] };
    expect(textOf('Sad', fields)).toBe('Content warning: Layoffs\n\nSad\n\nhttps://a.example/1.png');
  });

  it('is cut to the length of a post, however long or deep', () => {
    expect(textOf('word '.repeat(100_000)).length).toBeLessThanOrEqual(5000);
    expect(textOf(`Start${'<div>'.repeat(100_000)}`)).toBe('Start');
  });

  it('can always be stored, and links only to the web', () => {
    fc.assert(
      fc.property(tricky, (html) => {
        const text = textOf(html);
        expect(text).not.toMatch(/[\0\u202e\p{Cs}]/u);
        expect(JSON.stringify(parseMarkdown(text))).not.toMatch(/"href":"(?!https?:)/);
      }),
      SEEDED,
    );
  });
});

it.each([
  ['Анна Петрова', 'anna_petrova'],
  ['Søren Łukasz Weiß', 'soren_lukasz_weiss'],
  ['Νίκος', 'nikos'],
  ['王伟', 'wangwei'],
  ['Zoë 🚀', 'zoe'],
  ['Bo', 'bo_member'],
])('makes a handle of %s', async (name, handle) => expect(await handleFromName(name)).toBe(handle));

it('makes a valid handle of any name, with room for digits', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 60 }), async (name) => {
      for (const digits of ['', '999999']) handleSchema.parse((await handleFromName(name)) + digits);
    }),
    SEEDED,
  );
});
