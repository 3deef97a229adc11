import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { readDate } from '../../src/news/reading/dates';
import { canonicalLink, webAddress } from '../../src/news/reading/links';
import { plainText } from '../../src/news/reading/plain-text';
import { readFeed } from '../../src/news/reading/read-feed';
import { rss } from './feeds';

const link = 'https://wire.example/a';
const read = (document, charset?) =>
  readFeed(Buffer.from(document), { url: 'https://wire.example/news/feed', charset });
const readItem = (item) => read(rss([{ title: 'Headline', link, ...item }]))[0];

describe('formats', () => {
  const expected = {
    url: link,
    headline: 'Grid fund closes',
    summary: 'It raised more.',
    categories: ['Energy'],
    publishedAt: new Date('2026-03-02T09:30:00Z'),
    imageUrl: 'https://wire.example/a.jpg',
  };
  const documents = {
    RSS: rss([
      {
        title: 'Grid fund closes',
        link: '/a',
        description: '<![CDATA[<p>It raised <b>more</b>.</p><p>The post X appeared first on Wire.</p>]]>',
        category: 'Energy',
        pubDate: 'Mon, 02 Mar 2026 10:30:00 +0100',
        extra: '<media:content url="/small.jpg" width="140"/><media:content url="/a.jpg" width="900"/>',
      },
    ]),
    RDF: `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
      <channel><title>Wire</title></channel><item rdf:about="${link}"><title>Grid fund closes</title><dc:subject>Energy</dc:subject>
      <description>&lt;img src="/t.png" width="1"&gt;&lt;img src="/a.jpg"&gt;It raised more.</description><dc:date>2026-03-02T09:30Z</dc:date></item></rdf:RDF>`,
    Atom: `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="/"><title>Wire</title><entry><id>tag:1</id>
      <title type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml">Grid <em>fund</em> closes</div></title><category term="e" label="Energy"/>
      <link rel="replies" href="c"/><link href="a"/><link rel="enclosure" type="image/jpeg" href="a.jpg"/><summary>It raised more.</summary>
      <published>2026-03-02T04:30:00-05:00</published><updated>2026-04-01T00:00:00Z</updated></entry></feed>`,
    JSON: `{"version":"https://jsonfeed.org/version/1.1","title":"Wire","items":[{"id":1,"url":"${link}","title":"Grid fund closes",
      "content_html":"<p>It raised more.</p>","image":"/a.jpg","tags":["Energy"],"date_published":"2026-03-02T09:30:00Z"}]}`,
  };
  it.each(Object.entries(documents))('reads %s', (_, document) =>
    expect(read(document)).toMatchObject([expected]),
  );

  it('reads the encoding that the file, its mark or its server declares, and refuses a wrong one', () => {
    const document = rss([{ title: 'Börse légère', link }]);
    const declared = document.replace('?>', ' encoding="ISO-8859-1"?>');
    expect(read(Buffer.from(declared, 'latin1'))[0].headline).toBe('Börse légère');
    expect(read(Buffer.from(`\uFEFF${document}`, 'utf16le'))[0].headline).toBe('Börse légère');
    expect(read(Buffer.from(document, 'latin1'), 'windows-1252')[0].headline).toBe('Börse légère');
    expect(() => read(Buffer.from(document, 'latin1'))).toThrow(/encoding/);
  });

  it('keeps a short summary, never the article, and titles an untitled item by its text', () => {
    const item = readItem({ title: undefined, description: 'Many words follow. '.repeat(400) });
    expect(item.summary).toMatch(/^Many.{400,495}…$/);
    expect(item.headline).toMatch(/^Many.{90,115}…$/);
  });
});

describe('text', () => {
  it.each([
    ['Profit &amp;amp; loss at Caf&amp;#233; &amp;quot;Nord&amp;quot;', 'Profit & loss at Café "Nord"'],
    ['&lt;b&gt;Bold&lt;/b&gt; <i>move</i>', 'Bold move'],
    ['&amp;lt;p&amp;gt;Twice&amp;lt;/p&amp;gt;', 'Twice'],
    ['&lt;![CDATA[Wrapped]]&gt;', 'Wrapped'],
    ['AT&T and M&A & R&D', 'AT&T and M&A & R&D'],
    ['Acme &lt;ACME.O&gt; yields &lt;2% &amp; more', 'Acme <ACME.O> yields <2% & more'],
    ['One\u0000 two&#0;\n\tthree&nbsp;\u202Efour', 'One two three four'],
    ['&lt;script&gt;run()&lt;/script&gt;Safe', 'Safe'],
  ])('cleans %j', (title, headline) => expect(readItem({ title }).headline).toBe(headline));

  it('always gives one storable line within the length', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('<b>', '&#xD800;', '&#0;', '😀', '\uD83D'),
    );
    const property = fc.property(fc.array(piece), (pieces) => {
      const text = plainText(pieces.join(''), 30);
      expect(text.length).toBeLessThanOrEqual(30);
      expect(text).not.toMatch(/[\p{Cc}\p{Cs}]/u);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('dates', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    ['Tue, 07 Jul 2026 08:00:00 EDT', '2026-07-07T12:00:00Z'],
    ['Tue, 7 Jul 26 14:00 CEST', '2026-07-07T12:00:00Z'],
    ['07 Jul 99 17:30:00 IST', '1999-07-07T12:00:00Z'],
    ['Tue, 07 Jul 2026 21:00:00+0900', '2026-07-07T12:00:00Z'],
    ['Tue Jul 07 2026 14:00:00 GMT+0200 (CEST)', '2026-07-07T12:00:00Z'],
    ['Tue Jul 7 05:00:00 PDT 2026', '2026-07-07T12:00:00Z'],
    ['Tuesday, July 7th, 2026 - 8:00 a.m. EDT', '2026-07-07T12:00:00Z'],
    ['Jul 7, 2026 12:00pm', '2026-07-07T12:00:00Z'],
    ['Seg, 07 Set 2026 09:00:00 -0300', '2026-09-07T12:00:00Z'],
    ['mar., 07 juil. 2026 14:00:00 +02', '2026-07-07T12:00:00Z'],
    ['07.08.2026 12:00', '2026-08-07T12:00:00Z'],
    ['2026-07-07 12:00:00', '2026-07-07T12:00:00Z'],
    ['2026-07-07T12:00:00.250000000Z', '2026-07-07T12:00:00.250Z'],
    ['2026-07-07', '2026-07-07T00:00:00Z'],
    ['Tue, 12/29/2026 - 09:30', '2026-12-29T09:30:00Z'],
    ['29/12/2026 09:30 CET', '2026-12-29T08:30:00Z'],
    ['Tue, 12/01/2026 - 09:30', '2026-12-01T09:30:00Z'],
    ['Mon, 12/01/2026 - 09:30', '2026-01-12T09:30:00Z'],
    ['7/7/2026', '2026-07-07T00:00:00Z'],
  ])('reads %s whatever the server’s zone', (written, instant) => {
    vi.stubEnv('TZ', 'Pacific/Auckland');
    expect(readDate(written)).toEqual(new Date(instant));
  });

  it.each([
    'soon',
    '01/02/2026',
    'Wed, 04/07/2026 - 09:30',
    '13/13/2026',
    '31 Feb 2026',
    '2026-13-01',
    '2026-07-07T31:00Z',
    'Thu, 01 Jan 1970 00:00:00 GMT',
  ])('does not guess at %s', (written) => expect(readDate(written)).toBeNull());

  it('reads back any instant in both standard forms', () => {
    const instants = fc.integer({ min: 1e8, max: 4e9 }).map((seconds) => new Date(seconds * 1000));
    const property = fc.property(instants, (date) => {
      expect([readDate(date.toISOString()), readDate(date.toUTCString())]).toEqual([date, date]);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('links', () => {
  it('drops tracking and keeps what chooses the page', () => {
    expect(webAddress('../p?id=7&amp;utm_source=x&ref=rss&copy=a%20b', 'https://wire.example/n/feed')).toBe(
      'https://wire.example/p?id=7&copy=a%20b',
    );
    expect(canonicalLink('http://www.wire.example/p/?b=2&a=1#top')).toBe(
      canonicalLink('https://wire.example/p?a=1&b=2'),
    );
    expect(canonicalLink('https://wire.example/p?id=1')).not.toBe(
      canonicalLink('https://wire.example/p?id=2'),
    );
  });

  it('leaves out items and images without a web address', () => {
    const items = read(
      rss([
        { title: 'Script', link: 'javascript:run()' },
        { title: 'Kept', guid: link, extra: '<media:thumbnail url="data:image/png;base64,AA"/>' },
      ]),
    );
    expect(items).toMatchObject([{ headline: 'Kept', url: link, imageUrl: null }]);
  });
});

describe('hostile files', () => {
  it('does not expand entities that the file defines', () => {
    const levels = [...Array(9).keys()].map((n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`);
    const bomb = rss([{ title: 'Big &e9;', link }]).replace(
      '<rss',
      `<!DOCTYPE rss [<!ENTITY e0 "ha">${levels.join('')}]><rss`,
    );
    expect(read(bomb)[0].headline).toBe('Big &e9;');
  });

  it('trims huge and deeply nested fields', () => {
    const item = readItem({ title: 'word '.repeat(200_000), description: `Start${'<div>'.repeat(50_000)}` });
    expect(item.headline.length).toBeLessThanOrEqual(400);
    expect(item.summary).toBe('Start');
  });

  it('does not take a claimed length for a list', () => {
    expect(read(rss([{ title: 'One', link, length: 4e9 }]))).toHaveLength(1);
    expect(
      read('{"version":"https://jsonfeed.org/version/1","title":"x","items":{"\\u006cength":4e9}}'),
    ).toEqual([]);
  });

  it.each([
    ['deep nesting', rss([{ extra: '<x>'.repeat(5000) + '</x>'.repeat(5000) }]), /malformed/],
    ['endless tags', rss([{ extra: '<x/>'.repeat(400_000) }]), /too much markup/],
    ['a huge file', ' '.repeat(11 * 2 ** 20), /larger than 10 MB/],
    ['a web page', '<!DOCTYPE html><html><body>Sign in</body></html>', /web page/],
    ['broken JSON', '{"items": [', /malformed/],
    ['an empty file', '\n', /empty/],
    ['other text', 'name,price', /not an RSS/],
  ])('refuses %s by its cause', (_, document, cause) => expect(() => read(document)).toThrow(cause));
});
