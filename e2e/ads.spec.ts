import { expect, expectAccessible, test } from './support';
import { button, importNews, numbered, rowOf, shownRows } from './support/feed';

// Tall enough to mount more than a page of rows at once.
test.use({ viewport: { width: 390, height: 4000 } });

const adPositions = async (page) =>
  (await shownRows(page)).flatMap((text, index) => (text.startsWith('Ad\n') ? index + 1 : []));

async function expectQuota(page, limit) {
  await button(page, 'Assistant').click();
  await expect(page.getByText(`${limit} of ${limit} requests left today`, { exact: true })).toBeVisible();
  await button(page, 'Back').click();
}

test.beforeAll(({ server }) =>
  importNews(
    server,
    'Grid Letter',
    numbered(25, (n) => `Solar farm ${n} lifts quarterly profit`),
  ),
);

test('acceptance 10: premium removes the ads and raises the assistant’s quota to 200, until it lapses', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  await openAs(member, '/feed?page=all');
  await expect.poll(() => adPositions(page)).toEqual([8, 16, 24]);
  await expectQuota(page, 20);

  await rowOf(page, 'Read without ads').first().getByRole('link').click();
  await button(page, /^Subscribe for .* a month/).click();
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('article')).toHaveCount(25);
  expect(await adPositions(page)).toEqual([]);
  await expectQuota(page, 200);

  const [purchase] = (await member.api.get('/purchases')).items;
  await member.api.post(`/purchases/${purchase.id}/settle`, { outcome: 'lapsed' });
  await expect.poll(() => adPositions(page)).toEqual([8, 16, 24]);
  await expectQuota(page, 20);

  await page.goto('/app/feed?topic=ipo');
  await expect(page.getByText('Nothing matches these filters')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('a moderator adds, pauses and deletes an ad, and an open feed follows', async ({
  page,
  browser,
  newMember,
  openAs,
}) => {
  const reader = await browser.newPage();
  await openAs(await newMember(), '/feed?page=all', reader);
  await openAs(await newMember({ isModerator: true }), '/moderation?page=tools');
  await button(page, /^Ads/).click();
  await button(page, 'Add an ad').click();
  await page.getByLabel('Advertiser').fill('Ledgerly');
  await page.getByLabel('Headline').fill('Close your books in a day');
  await button(page, 'Save').click();
  await expect(page.getByText(/Enter a web address/)).toBeVisible();
  await page.getByLabel('Link').fill(' www.ledgerly.example/offer ');
  await expectAccessible(page);
  await button(page, 'Save').click();

  const card = rowOf(reader, 'Close your books').first();
  await expect(card).toContainText(/^Ad.*Ledgerly.*Remove ads.*ledgerly\.example$/);
  await expectAccessible(page);

  await button(page, /^Close your books.*Running/).click();
  await page.getByRole('switch', { name: /Show in the feed/ }).click();
  await button(page, 'Save').click();
  await expect(rowOf(reader, 'Read without ads').first()).toBeVisible();
  await reader.close();

  await button(page, /^Close your books.*Paused/).click();
  await button(page, 'Delete ad').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No ads yet' })).toBeVisible();
});
