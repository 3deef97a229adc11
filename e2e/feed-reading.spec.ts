import { cutOffApi, expect, expectAccessible, test } from './support';
import {
  button,
  chooseTag,
  filterBy,
  importNews,
  numbered,
  rowOf,
  scrollList,
  scrollUntil,
  shownRows,
  tab,
} from './support/feed';

test.use({ serverScope: 'test' });

const topOf = async (locator) => (await locator.boundingBox()).y;
const expectSavedCopy = (page, text) =>
  expect.poll(() => page.evaluate(() => localStorage.getItem('saved-copy'))).toContain(text);

test('new items wait behind the pill, late ones too, and a line marks where the member left off', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  await importNews(
    server,
    'Grid Letter',
    numbered(40, (n) => `Solar farm ${n} lifts quarterly profit`),
  );
  await openAs(await newMember(), '/feed?industry=energy');
  await expect(rowOf(page, 'Solar farm 1 lifts')).toBeVisible();
  await scrollList(page, 500);
  const reading = rowOf(page, 'Solar farm 6 lifts');
  const top = await topOf(reading);

  await importNews(server, 'Grid Letter', [
    { headline: 'Wind turbine maker raises funding', minutesAgo: 0 },
    { headline: 'Gas pipeline operator names a chief executive', minutesAgo: 3000 },
    { headline: 'Hotel chain raises funding', minutesAgo: 0 },
  ]);
  await expect(button(page, '2 new')).toBeVisible();
  expect(await topOf(reading)).toBe(top);
  await expect(rowOf(page, 'Wind turbine')).toHaveCount(0);

  await button(page, '2 new').click();
  await expect(rowOf(page, 'Wind turbine')).toBeInViewport();
  await expect(button(page, /^\d+ new$/)).toHaveCount(0);
  const line = page.getByText('You left off here');
  const tops = await Promise.all(
    [rowOf(page, 'Wind turbine'), line, rowOf(page, 'Solar farm 1 lifts')].map(topOf),
  );
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  await expectAccessible(page);

  // The late story stays where its date puts it, and the line leads to it.
  await expect(rowOf(page, 'Gas pipeline')).toHaveCount(0);
  await button(page, /^Show all 2 new/).click();
  await expect(rowOf(page, 'Gas pipeline')).toBeInViewport();
  await expect(page.getByRole('article')).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await scrollUntil(page, 'Gas pipeline');
  await expect(page.getByRole('img', { name: 'New', exact: true })).toHaveCount(1);

  await expectSavedCopy(page, 'Wind turbine');
  await page.goto('/health');
  await importNews(server, 'Grid Letter', [
    { headline: 'Nuclear reactor builder files for IPO', minutesAgo: 0 },
  ]);
  await page.goto('/app/feed');
  await expect(rowOf(page, 'Nuclear reactor')).toBeInViewport();
  expect(await topOf(line)).toBeLessThan(await topOf(rowOf(page, 'Wind turbine')));

  await importNews(server, 'Grid Letter', [{ headline: 'Oil refinery lifts its dividend', minutesAgo: 0 }]);
  await button(page, 'Refresh').click();
  await expect(rowOf(page, 'Oil refinery')).toBeInViewport();
});

test('blocking and posting change the open list in place, and let in nothing that waits behind the pill', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  await importNews(
    server,
    'Crop Courier',
    numbered(45, (n) => `Wheat farmer ${n} lifts quarterly profit`),
  );
  const author = await newMember({ displayName: 'Bo Berg' });
  const write = (body) => author.api.post('/posts', { body, industry: 'agriculture-food' });
  await write('An earlier thought on barley');
  await write('A later thought on oats');
  await openAs(await newMember({ industries: ['agriculture-food'] }), '/feed?industry=agriculture-food');
  await expect(rowOf(page, 'thought on oats')).toBeVisible();
  await importNews(server, 'Crop Courier', [{ headline: 'Dairy farm group files for IPO', minutesAgo: 0 }]);
  await expect(button(page, '1 new')).toBeVisible();

  await button(rowOf(page, 'thought on oats'), /options/i).click();
  await button(page, 'Block Bo Berg').click();
  await button(page, 'Block').click();
  await expect(rowOf(page, 'thought on')).toHaveCount(0);
  await expect(rowOf(page, 'Dairy farm')).toHaveCount(0);

  const reading = rowOf(page, 'Wheat farmer 30 lifts');
  // A recycled row has its new text a moment before its new position.
  await expect(async () => {
    await scrollUntil(page, 'Wheat farmer 30 lifts', 500);
    await reading.evaluate((row) => row.scrollIntoView({ block: 'center' }), undefined, { timeout: 1000 });
    await scrollList(page, 0);
    await expect(reading).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  await button(page, 'Create').click();
  await button(page, /^Write a post/).click();
  await page.getByRole('textbox').fill('Wheat and barley farmers expect a good harvest');
  await button(page, /^Industry: (Agri|Farming)/).waitFor();
  await button(page, 'Post').click();
  await expect(page).toHaveURL(/\/posts\/[\da-f-]{36}/);
  await button(page, 'Back').click();
  await expect(button(page, '1 new')).toBeVisible();
  await expect(reading).toBeInViewport();

  await scrollList(page, -100_000);
  await expect(rowOf(page, 'a good harvest')).toBeInViewport();
  await expect(rowOf(page, 'Dairy farm')).toHaveCount(0);
});

test('an old copy that the member has started to read is not replaced', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  await importNews(
    server,
    'Lease Line',
    numbered(20, (n) => `Office landlord ${n} lifts quarterly profit`),
  );
  await openAs(await newMember(), '/feed?industry=real-estate');
  await expectSavedCopy(page, 'Office landlord');
  await page.goto('/health');
  await importNews(server, 'Lease Line', [{ headline: 'Housebuilder files for IPO', minutesAgo: 0 }]);

  await page.route(
    ({ pathname }) => pathname === '/feed',
    () => {},
  );
  await page.goto('/app/feed');
  await expect(rowOf(page, 'Office landlord 1 lifts')).toBeVisible();
  const abandoned = page.waitForEvent('requestfailed', (request) => request.url().includes('/feed?'));
  await scrollList(page, 200);
  await abandoned;
  await expect(button(page, '1 new')).toBeVisible();
  await expect(page.getByText('You are offline')).toBeHidden();
});

test('a story opens with its reasons and sources, and the list keeps its position', async ({
  page,
  context,
  server,
  newMember,
  openAs,
}) => {
  const headline = 'Airline in Portugal agrees to buy a regional rival';
  const url = `${server.url}/health?article`;
  await importNews(server, 'Cargo Post', [
    ...numbered(30, (n) => `Airline ${n} lifts quarterly profit`),
    { headline, summary: 'The takeover needs approval.', url },
  ]);
  await importNews(server, 'Dock Daily', [{ headline, minutesAgo: 30 }]);
  await openAs(await newMember({ isModerator: true }), '/feed?industry=transport');
  await scrollUntil(page, headline, 600);
  const row = rowOf(page, headline);
  await row.scrollIntoViewIfNeeded();
  await expect(row).toContainText('also in 1 source');
  const top = await topOf(row);

  await row.getByRole('link').click();
  await expect(page.getByRole('heading', { name: headline })).toBeVisible();
  await expect(page.getByRole('link', { name: /Dock Daily/ })).toBeVisible();
  await button(page, 'Why these tags').click();
  await expect(button(page, /^Portugal Mentions “Portugal”/)).toBeVisible();
  await expectAccessible(page);
  const opened = context.waitForEvent('page');
  await button(page, 'Read article').click();
  await expect(await opened).toHaveURL(url);
  await (await opened).close();

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'More options').click();
  await button(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);

  await button(page, 'Save').click();
  await button(page, 'More options').click();
  await button(page, 'Correct tags').click();
  await chooseTag(page, 'Regions', 'Africa');
  await button(page, 'Save').click();
  await expect(button(page, 'Africa Set by a moderator')).toBeVisible();

  await button(page, 'Discuss').click();
  await expect(page).toHaveURL(/\/posts\/new\?newsId=/);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Story', exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(row, 'Remove from saved')).toBeVisible();
  expect(await topOf(row)).toBe(top);
});

test('a muted source leaves the feed but not Saved, and comes back from the settings', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  const [own, shared] = [
    'Hospital group lifts quarterly profit',
    'Vaccine maker agrees to buy a biotech rival',
  ];
  await importNews(server, 'Ward Weekly', [own, shared]);
  await importNews(server, 'Clinic Courier', [shared]);
  await openAs(await newMember(), '/feed?industry=healthcare');
  await button(rowOf(page, own), 'Save').click();
  await button(rowOf(page, own), 'More options').click();
  await button(page, /^Mute Ward Weekly/).click();
  await expect.poll(() => shownRows(page)).toEqual([expect.stringContaining('Clinic Courier')]);
  await tab(page, 'Saved').click();
  await expect(rowOf(page, own)).toBeVisible();
  await tab(page, 'All').click();
  await expect(rowOf(page, own)).toHaveCount(0);

  await button(page, 'Profile').click();
  await button(page, 'Muted sources').click();
  await expectAccessible(page);
  await button(page, 'Unmute Ward Weekly').click();
  await expect(page.getByRole('heading', { name: 'No muted sources' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(rowOf(page, own)).toBeVisible();
});

test('the reader’s row stays in view through a mute, another page and another row size', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  const stories = (name, offset) =>
    numbered(30, (n) => ({
      headline: `${name} ${2 * n + offset} lifts quarterly profit`,
      minutesAgo: 2 * n + offset,
    }));
  await importNews(server, 'Loud Lodging', stories('Hotel chain', 0));
  await importNews(server, 'Inn Insider', stories('Hotel operator', 1));
  await openAs(await newMember({ industries: ['travel-hospitality'] }), '/feed?industry=travel-hospitality');
  // Loads every page. Near the end of what is loaded, compact rows could not scroll as far.
  await scrollUntil(page, 'Hotel operator 61 lifts', 500);
  await scrollUntil(page, 'Hotel chain 2 lifts', -500);
  const reading = rowOf(page, 'Hotel operator 25 lifts');
  await expect(async () => {
    await scrollUntil(page, 'Hotel operator 25 lifts', 500);
    await reading.evaluate((row) => row.scrollIntoView(), undefined, { timeout: 1000 });
    await scrollList(page, 20);
    expect(await topOf(reading)).toBeLessThan(200);
    await expect(reading).toBeInViewport({ timeout: 1000 });
  }).toPass();
  const top = await topOf(reading);
  const expectSameRow = () => expect.poll(async () => Math.abs((await topOf(reading)) - top)).toBeLessThan(2);

  await button(rowOf(page, 'Hotel chain 26 lifts'), 'More options').click();
  await button(page, /^Mute Loud Lodging/).click();
  await expect(rowOf(page, 'Hotel chain')).toHaveCount(0);
  await expectSameRow();

  await tab(page, 'Saved').click();
  await expect(page.getByRole('heading', { name: 'Nothing saved yet' })).toBeVisible();
  await tab(page, 'All').click();
  await expectSameRow();

  await button(page, 'Show compact rows').click();
  await expect(button(page, 'Show full rows')).toBeVisible();
  await expectSameRow();
});

test('acceptance 11: offline, the feed opens with its saved items and a banner', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  const [german, kenyan] = [
    'Copper mine in Germany lifts quarterly profit',
    'Gold mine in Kenya raises funding',
  ];
  await importNews(server, 'Pit Review', [german, kenyan]);
  await openAs(await newMember(), '/feed?industry=materials-mining');
  await button(rowOf(page, kenyan), 'Save').click();
  await expectSavedCopy(page, '{"scope":"saved"}');

  // A returning member waits for no request.
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    () => {},
  );
  await page.goto('/app/');
  await expect(rowOf(page, german)).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  const reconnect = await cutOffApi(page);
  await page.goto('/app/');
  await expect(page.getByText(/You are offline. Showing what was saved (just now|.* ago)/)).toBeVisible();
  await expect(rowOf(page, german)).toBeVisible();
  await expectAccessible(page);
  await rowOf(page, german).getByRole('link').click();
  await expect(page.getByRole('heading', { name: german })).toBeVisible();
  await button(page, 'Back').click();

  await tab(page, 'Saved').click();
  await expect.poll(() => shownRows(page)).toEqual([expect.stringContaining(kenyan)]);
  await tab(page, 'All').click();
  await button(page, 'Search the feed').click();
  await page.getByRole('searchbox').fill('mines -gold quart');
  await expect.poll(() => shownRows(page)).toEqual([expect.stringContaining(german)]);
  await button(page, 'Close search').click();

  await filterBy(page, 'Kenya');
  await expect(page.getByText(/applied to the items saved on this device/)).toBeVisible();
  expect(await shownRows(page)).toEqual([expect.stringContaining(kenyan)]);
  await filterBy(page, 'IPO');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await expect(page.getByText('Nothing matches')).toHaveCount(0);

  await filterBy(page, 'IPO', 'Kenya');
  await expect(rowOf(page, german)).toBeVisible();
  await importNews(server, 'Pit Review', ['Lithium mine in Chile files for IPO']);
  await reconnect();
  await expect(button(page, '1 new')).toBeVisible();
  await expect(page.getByText('You are offline')).toBeHidden();
  await expect(rowOf(page, 'Lithium')).toHaveCount(0);
});

test('another account never sees the saved feed or filter, and an unreadable copy does no harm', async ({
  page,
  newMember,
  openAs,
}) => {
  const [first, second] = [await newMember(), await newMember()];
  await first.api.post('/posts', { body: 'Tutoring margins are thin', industry: 'education' });
  await openAs(first, '/feed?industry=education');
  await expectSavedCopy(page, 'Tutoring margins');
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();

  await page.route(
    ({ pathname }) => pathname === '/feed',
    (route) => route.abort(),
  );
  await button(page, 'Sign in').click();
  await page.getByLabel('Email', { exact: true }).fill(second.email);
  await page.getByLabel('Password', { exact: true }).fill(second.password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await expect(button(page, 'Industry')).toBeVisible();
  await expect(page.getByText('Tutoring margins')).toHaveCount(0);

  await page.unrouteAll();
  await page.goto('/health');
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key !== 'sign-in') localStorage.setItem(key, '{"cut of');
  });
  await page.goto('/app/feed?page=all');
  await expect(rowOf(page, 'Tutoring margins')).toBeVisible();
});

test('2,000 scrolled rows keep a bounded number mounted', async ({ page, server, newMember, openAs }) => {
  test.slow();
  await openAs(await newMember(), '/feed?industry=consumer-retail');
  await expect(page.getByText('Nothing matches these filters')).toBeVisible();
  await importNews(
    server,
    'Till Times',
    numbered(2000, (n) => `Supermarket ${n} lifts quarterly profit`),
  );
  await button(page, '999+ new').click();
  expect(await scrollUntil(page, 'Supermarket 2000 lifts', 10_000)).toBeLessThan(60);
});
