import { expect, test } from './support';
import { importNews, rowOf } from './support/feed';

test('a cold start asks once for the member and the linked list, and for no whole font', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  await importNews(server, 'Grid Letter', [
    { headline: 'Solar farm in Łódź raises ₹200 crore', summary: 'The Łódź firm sought ₹150 crore.' },
  ]);
  const asked = [];
  page.on('request', (request) => asked.push(request.url().slice(server.url.length)));
  // The socket opens only after this script, and then has everything asked for again.
  await page.route('**/lazy-parts-*', () => {});

  await openAs(await newMember(), '/feed?industry=energy');
  await expect(rowOf(page, 'Łódź')).toBeVisible();
  await page.evaluate(() => document.fonts.ready);

  expect(asked.filter((path) => /^\/(me|feed)(\?|$)/.test(path))).toEqual(['/me', '/feed?industry=energy']);
  expect(asked.filter((path) => path.endsWith('.ttf'))).toEqual([]);
});
