import { expect, expectAccessible, test } from './support';
import { button, choose, expectRows, filterBy, importNews, numbered, rowOf, tab } from './support/feed';

test.use({ serverScope: 'test' });

const GOLD = 'Indian fintech Zarvi raises $12 million in seed funding';
const LOANS = 'Payments startup Tolvan raises $40 million Series B in India';
const BANK = 'Indian bank lifts quarterly profit';
const GERMAN = 'German fintech launches a payments app';
const SOLAR = 'Solar plant opens in India';

test('a member picks a sector and a country, by hand or from a search, and sees just those items', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  await importNews(server, 'Harbour Wire', [GOLD, LOANS, BANK, GERMAN, SOLAR]);
  await openAs(await newMember(), '/feed?page=all');
  await button(page, 'Industry').click();
  await button(page, 'Sectors of Financial services').click();
  await page.getByRole('checkbox', { name: 'Fintech 3' }).click();
  await expect(page.getByRole('checkbox', { name: /^Financial services/ })).toHaveAttribute(
    'aria-checked',
    'mixed',
  );
  await page.getByRole('searchbox').fill('ind');
  await page.getByRole('checkbox', { name: 'India 2' }).click();
  await expectAccessible(page);
  await button(page, 'Show 2 from this week').click();
  await expectRows(page, GOLD, LOANS);
  await expect(page).toHaveURL('/app/feed?sector=fintech&country=IN');

  // A region beside a country widens the facet.
  await filterBy(page, 'Europe');
  await expectRows(page, GOLD, LOANS, GERMAN);
  await choose(page, 'Funding');
  await page.getByRole('checkbox', { name: 'Seed 1' }).click();
  await button(page, 'Show 1 from this week').click();
  await expectRows(page, '$12M Seed');

  await tab(page, 'For you').click();
  await button(page, 'Search the feed').click();
  await page.getByRole('searchbox').fill('India fintech');
  await button(page, 'Filter by India · Fintech').click();
  await expectRows(page, GOLD, LOANS);
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await page.getByRole('searchbox').pressSequentially('Tolv');
  await expectRows(page, LOANS);
});

test('compact rows fit eight on a phone, and are remembered', async ({ page, server, newMember, openAs }) => {
  await importNews(
    server,
    'Crop Courier',
    numbered(
      12,
      (n) => `Wheat farmer ${n} lifts quarterly profit after a long and unusually dry growing season`,
    ),
  );
  await openAs(await newMember(), '/feed?industry=agriculture-food');
  await button(page, 'Show compact rows').click();
  await page.goto('/app/');
  await expect(rowOf(page, 'Wheat farmer 7 lifts')).toBeInViewport({ ratio: 1 });
  // The eighth row is an ad.
  await expect(rowOf(page, 'Read without ads')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button(rowOf(page, 'Wheat farmer 2 lifts'), 'Save').click();
  await tab(page, 'Saved').click();
  await expectRows(page, 'Wheat farmer 2 lifts');
});

test('a member follows an unlisted company, and three reports of its round give one notice, one row and the same in her brief', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  test.slow();
  const [member, founder] = [await newMember(), await newMember()];
  const reports = {
    'Ledger Daily': 'Norwegian wind developer Fjellkraft raises €20 million in Series A round',
    'Seed Letter': 'Fjellkraft secures €20M Series A to build floating turbines',
    'Nordic Post': 'Fjellkraft closes a €20 million Series A led by Arden',
  };
  // A source's first reading never alerts.
  const earlier = { headline: 'Fjellkraft appoints a finance chief', minutesAgo: 600 };
  await Promise.all(
    Object.keys(reports).map((source, position) =>
      importNews(server, source, [position === 0 ? earlier : `${source} names an editor`]),
    ),
  );
  const project = await founder.api.post('/projects', {
    title: 'Blade repair by drone',
    summary: 'Repairs at sea without a crane ship, with two paid pilots running.',
    industry: 'energy',
    region: 'europe',
    stage: 'mvp',
    needs: ['investor'],
    amountSought: 750_000,
    currency: 'EUR',
  });
  await founder.api.post(`/projects/${project.id}/publish`);

  await openAs(member, '/feed?page=following');
  await button(page, 'Follow a company').click();
  await page.getByRole('searchbox').fill('F');
  await button(page, /^Follow “F”/).click();
  await button(page.getByRole('dialog'), 'Follow').click();
  await expect(page.getByText('A company’s name has at least 2 characters')).toBeVisible();
  await page.getByLabel('Company', { exact: true }).fill(' fjellkraft ');
  await page.getByLabel('Other spellings').fill('Fjell Kraft\n\n');
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Follow').click();
  await expect(page.getByRole('switch', { name: 'Alert me to fjellkraft' })).toBeChecked();
  await button(page, 'Back').click();
  await expectRows(page, 'appoints a finance chief');

  for (const [source, headline] of Object.entries(reports)) await importNews(server, source, [headline]);
  await button(page, '1 new').click();
  await expectRows(page, '€20M Series A', 'appoints a finance chief');
  await expect(rowOf(page, '€20M Series A')).toContainText('also in 2 sources');
  await expect(button(page, 'Notices, 1 unread')).toBeVisible();

  await rowOf(page, '€20M Series A').getByRole('link').click();
  await expectRows(page, 'Seed Letter', 'Nordic Post', 'Raising €750K', 'appoints a finance chief');
  await expect(page.getByRole('heading', { name: 'Earlier on Fjellkraft' })).toBeVisible();
  await expect(page.getByText('€20M', { exact: true })).toBeVisible();
  await expectAccessible(page);
  expect((await member.api.get('/notices')).items).toHaveLength(1);

  await button(page, 'Following Fjellkraft').click();
  await button(page, 'Stop following').click();
  await button(page, 'Follow Fjellkraft').click();
  await expect(button(page, 'Following Fjellkraft')).toBeVisible();
  expect((await member.api.get('/feed/follows')).items).toMatchObject([{ name: 'Fjellkraft', alert: true }]);

  await page.goto('/app/feed?page=for-you');
  await button(page, /^Your brief/).click();
  await expect(page.getByRole('heading', { name: 'Companies you follow' })).toBeVisible();
  await expect(rowOf(page, /Fjellkraft.*€20M Series A.*3 sources/)).toBeVisible();
  await expect(rowOf(page, '€20M')).toHaveCount(1);
});
