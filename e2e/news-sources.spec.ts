import { LOOPBACK_ONLY, startSourceServer } from '../apps/api/test/news/source-server';
import { expect, expectAccessible, test } from './support';
import { chooseTag, importNews } from './support/feed';

test.use({ serverSettings: LOOPBACK_ONLY });

test('a moderator previews, adds, polls, pauses, imports and removes sources', async ({
  page,
  newMember,
  openAs,
}) => {
  const publishers = await startSourceServer();
  const headline = 'Norvik raises €40 million for a wind farm in Germany';
  const items = [headline, 'A lemon cake recipe for the weekend'].map((title, n) => ({
    title,
    link: `/${n}`,
  }));
  const feed = publishers.serve(items);
  const site = publishers.serve(
    `<html><link rel="alternate" type="application/rss+xml" href="${feed.url}"></html>`,
  );
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const sourceRow = page.getByRole('button', { name: /^Grid Wire/ });
  const moderator = await newMember({ isModerator: true });

  await openAs(moderator, '/moderation?page=tools');
  await press(/^News sources/);
  await press('Add a source');
  await press('Preview');
  await expect(page.getByText(/^Enter the web address/)).toBeVisible();
  const address = page.getByRole('textbox', { name: 'Site or feed address' });
  await address.fill(site.url);
  await press('Preview');
  await expect(address).toHaveValue(feed.url);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Wire');
  await expect(page.getByText('1 of 2 would be kept as business news')).toBeVisible();
  await expect(page.getByText(headline)).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Grid Wire');
  await chooseTag(page, 'Industries', 'Wind');
  await expectAccessible(page);
  await press('Save');

  feed.answer = '<html>Down for repairs</html>';
  await sourceRow.click();
  await press('Poll now');
  await expect(page.getByRole('alert')).toHaveText(/This is a web page, not a feed/);
  await expectAccessible(page);
  feed.answer = items;
  await press('Poll now');
  await page.getByRole('switch', { name: /^Pause/ }).click();
  await expect(page.getByRole('switch', { name: /^Pause/ })).toBeChecked();
  publishers.stop();
  await press('Back');
  await expect(sourceRow).toHaveText(/Paused · 1 item this week/);

  const choosing = page.waitForEvent('filechooser');
  await press('Import OPML');
  const opml = '<opml><body><outline text="Port News" xmlUrl="https://port.example/feed"/></body></opml>';
  await (await choosing).setFiles({ name: 'feeds.opml', mimeType: 'text/xml', buffer: Buffer.from(opml) });
  await expect(page.getByText('1 source added')).toBeVisible();
  await press('Done');
  await expectAccessible(page);
  await press(/^Port News/);
  await press('Remove source');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove source' }).click();
  await expect(sourceRow).toBeVisible();
  await expect(page.getByRole('button', { name: /^Port News/ })).toHaveCount(0);
});

test('a moderator corrects a story’s tags and event, and splits it', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  const reworded = 'Savings app Quillory secures $20M';
  await importNews(server, 'Ledger Daily', ['Quillory raises $20 million for gold savings in India']);
  await importNews(server, 'Seed Wire', [reworded]);
  const moderator = await newMember({ isModerator: true });
  const rows = async () => (await moderator.api.get('/feed?q=Quillory')).items;
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  async function choose(action) {
    await press('More options');
    await press(action);
  }
  await openAs(moderator, `/news/${(await rows())[0].id}`);
  await expect(page.getByRole('link', { name: reworded })).toContainText('Seed Wire');

  await choose('Correct tags');
  await chooseTag(page, 'Regions', 'Singapore');
  await expectAccessible(page);
  await press('Save');
  await expect(page.getByRole('button', { name: /Singapore/ })).toBeVisible();

  await choose('Correct event');
  const amount = page.getByRole('textbox', { name: 'Amount, if stated' });
  await amount.fill('lots');
  await press('Save');
  await expect(page.getByText(/^Enter one amount/)).toBeVisible();
  await amount.fill('2.5m');
  await page.getByRole('radio', { name: 'Series A' }).click();
  await expectAccessible(page);
  await press('Save');
  await expect(page.getByText('$2.5M', { exact: true })).toBeVisible();
  expect(await rows()).toMatchObject([
    { countries: ['IN', 'SG'], event: { amount: 2.5e6, round: 'series-a' } },
  ]);

  await choose('Correct event');
  await page.getByRole('radio', { name: 'No event' }).click();
  await press('Save');
  await expect(page.getByText('Event removed')).toBeVisible();
  await expect(page.getByText('$2.5M', { exact: true })).toHaveCount(0);

  await choose('Split story');
  await page.getByRole('checkbox', { name: reworded }).click();
  await expectAccessible(page);
  await press('Split story');
  await expect(page.getByText('Story split')).toBeVisible();
  await expect(page.getByText('Also reported')).toHaveCount(0);
  expect(await rows()).toMatchObject([{ alsoInCount: 0 }, { alsoInCount: 0 }]);
});
