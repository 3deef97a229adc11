import fc from 'fast-check';
import { expect, it } from 'vitest';
import { linkLabel, webLinks, webLinkSchema } from '../src/links';

it.each([
  ['example.com', 'https://example.com/'],
  [' WWW.Example.com/Team ', 'https://www.example.com/Team'],
  ['HTTP://example.com', 'http://example.com/'],
  ['example.com:8080/a', 'https://example.com:8080/a'],
  ['medium.com/@ada', 'https://medium.com/@ada'],
  ['bücher.example', 'https://xn--bcher-kva.example/'],
  ['пример.рф', 'https://xn--e1afmkfd.xn--p1ai/'],
])('takes "%s" as %s', (typed, link) => expect(webLinkSchema.parse(typed)).toBe(link));

it.each([
  'javascript:alert(1)',
  'javascript://example.com/%0Aalert(1)',
  'mailto:ada@example.com',
  'ftp://example.com',
  'ada@example.com',
  'https://bank.example@evil.example',
  'my website',
  'example.com and more',
  'example',
  '',
  `example.com/${'a'.repeat(2000)}`,
])('refuses bad link %# with one cause', (typed) => {
  expect(webLinkSchema.safeParse(typed).error.issues).toHaveLength(1);
});

it('only ever gives an http or https link, which it takes again unchanged', () => {
  const typed = fc.oneof(fc.string(), fc.webUrl({ withQueryParameters: true }), fc.domain());
  fc.assert(
    fc.property(typed, (text) => {
      const { success, data } = webLinkSchema.safeParse(text);
      fc.pre(success);
      expect(data).toMatch(/^https?:\/\/\S+$/);
      expect(webLinkSchema.parse(data)).toBe(data);
    }),
    { seed: 16, numRuns: 300 },
  );
});

it('drops blanks and repeats from a list, and names the position of a bad link', () => {
  expect(webLinks(2).parse(['b.example', ' ', 'a.example', 'https://b.example'])).toEqual([
    'https://b.example/',
    'https://a.example/',
  ]);
  expect(webLinks(2).safeParse(['', 'no link']).error.issues).toMatchObject([{ path: [1] }]);
  expect(webLinks(1).safeParse(['a.example', 'b.example']).error.issues[0].message).toMatch(/at most 1/);
});

it('shows a link without its scheme', () => {
  expect(linkLabel('https://www.example.com/team/')).toBe('example.com/team');
});
