import { expect, expectAccessible, gate, test } from './support';
import { button, choose, expectRows, filterBy, importNews, rowOf, tab } from './support/feed';

const WIND = 'Offshore wind farm in Denmark raises funding';
const SOLAR = 'Solar power plant in Germany lifts quarterly profit';
const OIL = 'Oil refinery in Nigeria lifts quarterly profit';
const CHIPS = 'Software startup in France raises funding';

test.beforeAll(({ server }) => importNews(server, 'Harbour Wire', [WIND, SOLAR, OIL, CHIPS]));

test('acceptance 4: Energy and Europe show only matching items, and no match shows the empty message', async ({
  page,
  newMember,
  openAs,
}) => {
  await openAs(await newMember(), '/feed?page=all');
  await expectRows(page, WIND, SOLAR, OIL, CHIPS);
  await expectAccessible(page);

  await choose(page, 'Energy');
  await expect(page.getByRole('checkbox', { name: 'Europe 2' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Technology 1' })).toBeVisible();
  await page.getByRole('checkbox', { name: /^Europe/ }).click();
  await expect(page.getByRole('checkbox', { name: 'Energy 2' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Show 2 from this week').click();
  await expectRows(page, WIND, SOLAR);
  await expect(page).toHaveURL(/\/app\/feed\?industry=energy&region=europe$/);
  await expect(rowOf(page, WIND).getByText('Wind', { exact: true })).toHaveCSS('color', 'rgb(196, 162, 101)');
  await expect(rowOf(page, WIND).getByText('Funding', { exact: true })).toHaveCSS(
    'color',
    'rgb(137, 137, 142)',
  );

  await filterBy(page, 'IPO');
  await expect(page.getByRole('heading', { name: 'Nothing matches these filters' })).toBeVisible();
  await expect(page.getByText('Without IPO there are 2 items from the last 7 days.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove IPO').click();
  await expectRows(page, WIND, SOLAR);

  await filterBy(page, 'IPO');
  await button(page, 'Reset filters').click();
  await expectRows(page, WIND, SOLAR, OIL, CHIPS);
  await expect(page).toHaveURL(/\/app\/feed\?page=all$/);
});

test('a link or a tag sets the filter, and the next visit remembers it', async ({
  page,
  newMember,
  openAs,
}) => {
  await openAs(await newMember(), '/feed?industry=Energy,%20technology,unheard-of&region=europe');
  await expectRows(page, WIND, SOLAR, CHIPS);
  await expect(button(page, 'Industry: Energy, Technology')).toHaveText(/Energy \+1/);

  await button(rowOf(page, WIND), 'Filter by Funding').click();
  await expectRows(page, WIND, CHIPS);
  await page.goto('/app/');
  await expectRows(page, WIND, CHIPS);
  await expect(page).toHaveURL(/topic=funding/);

  // A tag on a story keeps the other facets too.
  await rowOf(page, WIND).getByRole('link').click();
  await button(page, 'Filter by Denmark').click();
  await expect(page).toHaveURL('/app/feed?industry=energy%2Ctechnology&country=DK&topic=funding');
  await expectRows(page, WIND);
});

test('a slow reply for an old filter never lands in the new one, and an error is not empty', async ({
  page,
  newMember,
  openAs,
}) => {
  const africa = gate();
  const answered = [];
  await page.route(/\/feed\?region=africa/, (route) =>
    answered.push(africa.opened.then(() => route.continue())),
  );
  await page.route(/\/feed\?industry=technology/, (route) => route.fulfill({ status: 500 }));

  await openAs(await newMember(), '/feed?page=all');
  await filterBy(page, 'Africa');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await filterBy(page, 'Africa', 'Europe');
  await expectRows(page, WIND, SOLAR, CHIPS);
  africa.open();
  expect(await Promise.allSettled(answered)).not.toEqual([]);
  await choose(page);
  await button(page, 'Close').click();
  await expectRows(page, WIND, SOLAR, CHIPS);

  await filterBy(page, 'Technology');
  await expect(page.getByRole('heading', { name: 'This did not load' })).toBeVisible();
  await expect(page.getByText('Nothing matches')).toHaveCount(0);
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expectRows(page, CHIPS);
});

test('search stays within the filter', async ({ page, newMember, openAs }) => {
  await openAs(await newMember(), '/feed?region=europe');
  await button(page, 'Search the feed').click();
  await page.getByRole('searchbox').fill('  profits ');
  await expectRows(page, SOLAR);
  await expect(page).toHaveURL(/q=profits/);
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('zeppelin');
  await button(page, 'Remove search').click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expectRows(page, WIND, SOLAR, CHIPS);
});

test('a new member lands on For you, which follows the profile, Community holds posts, and Saved what was saved', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember({ regions: ['africa'] });
  const post = await member.api.post('/posts', { body: 'Who funds clinics?', industry: 'healthcare' });
  await openAs(member, '/');
  await expectRows(page, OIL);
  await expect(tab(page, 'For you')).toHaveAttribute('aria-selected', 'true');
  await member.api.patch('/me', { industries: ['technology'], regions: ['europe'] });
  await expectRows(page, CHIPS);
  await member.api.patch('/me', { industries: ['energy'], sectors: ['solar'] });
  await expectRows(page, SOLAR);

  await tab(page, 'Community').click();
  await expectRows(page, 'Who funds clinics?');
  await page.route('**/feed/likes/*', (route) => route.abort(), { times: 1 });
  await button(page, 'Like, 0 likes').click();
  await expect(page.getByText('Cannot reach the server')).toBeVisible();
  await button(page, 'Like, 0 likes').click();
  await button(page, 'Save').click();

  await tab(page, 'Saved').click();
  await expectRows(page, 'Who funds clinics?');
  await expect(button(page, 'Remove like, 1 like')).toBeVisible();
  await button(page, 'Remove from saved').click();
  await expect(page.getByRole('heading', { name: 'Nothing saved yet' })).toBeVisible();
  await member.api.delete(`/posts/${post.id}`);
});

test('a view counts what is new, alerts to a project, and can be changed and deleted', async ({
  page,
  newMember,
  openAs,
}) => {
  const [reader, founder] = [await newMember(), await newMember()];
  await openAs(reader, '/feed?page=all');
  await choose(page, 'Climate', 'Europe');
  await button(page, 'Save view').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Climate, Europe');
  await page.getByLabel('Name', { exact: true }).clear();
  await button(page, 'Save').click();
  await expect(page.getByText('The name is required')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Clean heat');
  await page.getByRole('switch', { name: /Alert me/ }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Views: Clean heat')).toBeVisible();
  await expect(tab(page, 'Saved')).toBeInViewport({ ratio: 1 });
  await tab(page, 'All').click();
  await expectRows(page, WIND, SOLAR, OIL, CHIPS);

  const project = await founder.api.post('/projects', {
    title: 'Sand batteries for breweries',
    summary: 'Stored heat in place of gas boilers, with two paid pilots running.',
    industry: 'climate',
    region: 'europe',
    stage: 'mvp',
    needs: ['investor'],
    amountSought: 750_000,
    currency: 'EUR',
  });
  await founder.api.post(`/projects/${project.id}/publish`);
  await expect(button(page, 'Notices, 1 unread')).toBeVisible();
  await button(page, 'Views, 1 new').click();
  await expectAccessible(page);
  await button(page, /^Clean heat.*1 new/).click();
  await expectRows(page, '€750K · MVP');

  await button(page, 'Views: Clean heat').click();
  await button(page, 'Edit Clean heat').click();
  await expect(page.getByRole('switch', { name: /News too/ })).toBeChecked();
  await page.getByLabel('Name', { exact: true }).fill('Heat');
  await page.getByRole('switch', { name: /Alert me/ }).click();
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(button(page, 'Views: Heat')).toBeVisible();
  await choose(page, 'Climate', 'Solar');
  await button(page, 'Update view').click();
  await expectRows(page, SOLAR);
  expect((await reader.api.get('/feed/views')).items).toMatchObject([
    {
      name: 'Heat',
      alert: false,
      newCount: 0,
      filter: { industries: [], sectors: ['solar'], regions: ['europe'] },
    },
  ]);

  await founder.api.delete(`/projects/${project.id}`);
  await button(page, 'Views: Heat').click();
  await button(page, 'Edit Heat').click();
  await button(page, 'Delete view').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Views')).toBeVisible();
  await expectRows(page, WIND, SOLAR, OIL, CHIPS);
});
