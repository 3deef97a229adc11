import { expect, it } from 'vitest';
import { OutboundHttp } from '../../src/common/outbound-http';
import { Settings } from '../../src/common/settings';
import { FeedFetcher } from '../../src/news/polling/feed-fetcher';
import { item, useNewsroom } from './newsroom';
import { LOOPBACK_ONLY } from './source-server';

const room = useNewsroom({ NEWS_CONTACT: 'operator@example.org' });

const DEAL = 'Norvik to buy Baltic Cable for $1.2 billion';
const RECIPE = 'A lemon cake recipe for the weekend';

const preview = (url) => room.moderator.get(`/news-sources/preview?url=${encodeURIComponent(url)}`);
const pageLinking = (feed) => `<!DOCTYPE html><html><head>
  <!-- <link rel="alternate" type="application/rss+xml" href="/retired"> -->
  <link rel="alternate" type="application/json" href="/api">
  <link rel="alternate" type="application/rss+xml" title="Wire &raquo; Comments Feed" href="/talk">
  <link rel="alternate" type="application/rss+xml" href="javascript:void(0)">
  <LINK href='${new URL(feed.url).pathname}' TYPE=application/rss+xml REL=Alternate>
  </head><body>Welcome</body></html>`;

it('previews the feed that a site’s page advertises, and stores nothing', async () => {
  const feed = room.publishers.serve([item(DEAL, { pubDate: 'Tue, 12/29/2026 - 09:30' }), item(RECIPE)]);
  const site = room.publishers.serve(pageLinking(feed));
  expect((await preview(site.url).expect(200)).body).toEqual({
    url: feed.url,
    name: 'Wire',
    listedAs: null,
    itemCount: 2,
    businessCount: 1,
    items: [
      { headline: DEAL, publishedAt: '2026-12-29T09:30:00.000Z', isBusiness: true },
      { headline: RECIPE, publishedAt: null, isBusiness: false },
    ],
  });
  expect(await room.feed()).toEqual([]);
  expect((await room.moderator.get('/news-sources')).body.items).toEqual([]);

  await room.moderator.post('/news-sources', { name: 'Listed', url: feed.url }).expect(201);
  expect((await preview(site.url).expect(200)).body.listedAs).toBe('Listed');
});

it('says why there is nothing to preview, and follows one page only', async () => {
  const plain = room.publishers.serve('<html><body>Welcome</body></html>');
  const circular = room.publishers.serve('');
  circular.answer = pageLinking(circular);
  for (const [url, cause] of [
    [plain.url, 'advertises no feed'],
    [circular.url, 'advertises no feed'],
    [room.publishers.serve((response) => response.writeHead(404).end()).url, '404'],
    ['two words', 'Enter the web address'],
  ]) {
    expect((await preview(url).expect(400)).body.fields.url).toContain(cause);
  }
  expect(circular.requests).toHaveLength(2);
});

it('moves a new source from its site’s address to the feed, but not one whose feed turned into a page', async () => {
  const feed = room.publishers.serve([item(DEAL)]);
  const added = await room.addSource(pageLinking(feed));
  expect(await added.poll()).toMatchObject({ url: feed.url, health: 'healthy' });
  expect(await room.headlines()).toEqual([DEAL]);

  const section = await room.polled([]);
  expect(await section.poll(pageLinking(room.publishers.serve([item(RECIPE)])))).toMatchObject({
    url: section.page.url,
    lastError: 'This is a web page, not a feed',
  });
});

it('gives publishers the operator’s contact address, or else the one that mail comes from', async () => {
  const { page } = await room.polled([]);
  const settings = new Settings({ ...LOOPBACK_ONLY, MAIL_FROM: 'Our Network <hello@example.org>' });
  await new FeedFetcher(new OutboundHttp(settings), settings).fetch(page.url, {});
  expect(page.requests.map((headers) => headers['user-agent'])).toEqual([
    'InvestorNetwork/1.0 (operator@example.org)',
    'InvestorNetwork/1.0 (hello@example.org)',
  ]);
});
