import { LOOPBACK_ONLY, startSourceServer } from '../apps/api/test/news/source-server';
import { expect, expectAccessible, test } from './support';

test.use({ serverSettings: LOOPBACK_ONLY });

test('a moderator adds, polls, pauses, imports and removes sources, and corrects a story', async ({
  page,
  newMember,
  openAs,
}) => {
  const publishers = await startSourceServer();
  const feed = publishers.serve('<html>Down for repairs</html>');
  const headline = 'Norvik raises €40 million for a wind farm in Germany';
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const sourceRow = page.getByRole('button', { name: /^Grid Wire/ });
  const moderator = await newMember({ isModerator: true });

  await openAs(moderator, '/moderation?page=tools');
  await press(/^News sources/);
  await press('Add a source');
  await page.getByRole('textbox', { name: 'Name' }).fill('Grid Wire');
  await press('Save');
  await expect(page.getByText(/^Enter the web address/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Feed address' }).fill(feed.url);
  await page.getByRole('checkbox', { name: 'Energy' }).click();
  await expectAccessible(page);
  await press('Save');

  await sourceRow.click();
  await press('Poll now');
  await expect(page.getByRole('alert')).toHaveText(/This is a web page, not a feed/);
  await expectAccessible(page);
  feed.answer = [{ title: headline, link: 'https://wire.example/norvik' }];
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

  const [story] = (await moderator.api.get('/feed')).items;
  await page.goto(`/app/news/${story.id}`);
  await press('More options');
  await press('Correct tags');
  await page.getByRole('checkbox', { name: 'Climate' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Tags corrected')).toBeVisible();
  expect((await moderator.api.get('/feed?industry=climate')).items).toHaveLength(1);
});
