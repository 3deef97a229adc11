import { cutOffApi, expect, expectAccessible, test } from './support';
import { button } from './support/feed';

const DAY = 24 * 60 * 60 * 1000;
const FIELDS = {
  summary: 'Sand batteries that replace gas boilers.',
  industry: 'energy',
  region: 'europe',
  stage: 'mvp',
  needs: ['investor'],
};

const field = (page, name) => page.getByRole('textbox', { name });
const mine = async (member) => (await member.api.get('/projects/mine')).items;

async function publishFree(member, title, fields = {}) {
  const { id } = await member.api.post('/projects', { ...FIELDS, title, ...fields });
  return member.api.post(`/projects/${id}/publish`);
}

/** Spends the free listing, then presses Publish on a second draft. Resolves to that draft's id. */
async function askToPublishSecond(page, openAs, member) {
  await publishFree(member, 'The first project');
  const { id } = await member.api.post('/projects', { ...FIELDS, title: 'The second project' });
  await openAs(member, `/projects/${id}/edit`);
  await button(page, 'Preview').click();
  await button(page, 'Publish').click();
  return id;
}

test('acceptance 1: a first project is published free for 30 days', async ({ page, newMember, openAs }) => {
  const member = await newMember({ role: 'founder' });
  await openAs(member, '/projects');
  await button(page, 'Publish project').first().click();
  await button(page, 'Preview').click();
  await expect(page.getByText('Title needs at least 5 characters')).toBeVisible();

  await field(page, 'Title').fill('Heat storage for small breweries');
  await field(page, 'Summary').fill(FIELDS.summary);
  for (const name of ['Energy', 'Europe', 'MVP'])
    await page.getByRole('radio', { name, exact: true }).click();
  await field(page, 'Amount sought').fill('1.5m');
  await expect(page.getByText('Understood as $1,500,000')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Preview').click();
  await button(page, 'Publish').click();
  await expect(page.getByText('It never renews or charges by itself')).toBeVisible();
  await button(page, 'Publish for free').click();
  await expect(page.getByText('Your project is live')).toBeVisible();

  const [project] = await mine(member);
  expect(project).toMatchObject({ state: 'active', amountSought: 1_500_000 });
  expect(Date.parse(project.expiresAt) - Date.parse(project.publishedAt)).toBe(30 * DAY);
  expect((await member.api.get('/purchases')).items).toEqual([]);

  await button(page, 'View project').click();
  await expect(page.getByText('Free listing', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').last().click();
  await expect(page.getByText('Live · 30 days left')).toBeVisible();
  await page.getByRole('tab', { name: 'Browse' }).click();
  await expect(page.getByRole('link', { name: /Heat storage for small breweries/ })).toBeVisible();
});

test('acceptance 2: a second project needs payment, and cancelling leaves a draft', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  const id = await askToPublishSecond(page, openAs, member);
  const sheet = page.getByRole('dialog', { name: 'Publish another project' });
  await expect(sheet.getByRole('button', { name: /^Pay .* and publish/ })).toBeVisible();
  await button(sheet, 'Keep as draft').click();
  await expect(sheet).toBeHidden();
  expect((await member.api.get(`/projects/${id}`)).state).toBe('draft');
});

test('acceptance 3: an expired project is re-listed only by paying', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  const { id } = await publishFree(member, 'A project that runs out');
  await server.sql(`UPDATE projects SET expires_at = now() - interval '1 second' WHERE id = $1`, [id]);
  await server.cli('jobs', 'run', 'projects.expire');
  await expect(member.api.post(`/projects/${id}/publish`)).rejects.toThrow('402');

  await openAs(member, '/projects?page=mine');
  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Re-list').click();
  await expect(page.getByText('What the last listing brought')).toBeVisible();
  await page.getByRole('button', { name: /^Pay .* and re-list/ }).click();
  await expect(page.getByText('Your project is live')).toBeVisible();
  expect((await member.api.get(`/projects/${id}`)).figures.funding).toBe('paid');
});

test('a draft written offline is kept, then sent, and not published', async ({ page, newMember, openAs }) => {
  const member = await newMember();
  await openAs(member, '/projects/new');
  await expect(field(page, 'Title')).toBeVisible();
  const reconnect = await cutOffApi(page);
  await field(page, 'Title').fill('Written on a plane');
  await expect(page.getByText(/sent when you are back online/)).toBeVisible();
  expect(await mine(member)).toEqual([]);
  await reconnect();
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Written on a plane');
  await expect.poll(() => mine(member)).toMatchObject([{ title: 'Written on a plane', state: 'draft' }]);
});

test("a second device's edit is not silently overwritten", async ({ page, newMember, openAs }) => {
  const member = await newMember();
  const { id, revision } = await member.api.post('/projects', { ...FIELDS, title: 'The shared draft' });
  await openAs(member, `/projects/${id}/edit`);
  await expect(field(page, 'Title')).toHaveValue('The shared draft');
  const reconnect = await cutOffApi(page);
  await field(page, 'Title').fill('Typed on the phone');
  await member.api.patch(`/projects/${id}`, { revision, title: 'Typed on the laptop' });
  await reconnect();

  const sheet = page.getByRole('dialog', { name: 'Edited on another device' });
  await expect(sheet.getByText('Typed on the laptop')).toBeVisible();
  expect((await mine(member))[0].title).toBe('Typed on the laptop');
  await button(sheet, 'Keep this version').click();
  await expect.poll(() => mine(member)).toMatchObject([{ title: 'Typed on the phone' }]);
});

test('autosave is one request, and never edits a project that was published elsewhere', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  const { id } = await member.api.post('/projects', { ...FIELDS, title: 'The first title' });
  await openAs(member, `/projects/${id}/edit`);
  await expect(field(page, 'Title')).toHaveValue('The first title');
  const methods = [];
  page.on(
    'request',
    (request) => request.url().endsWith(`/projects/${id}`) && methods.push(request.method()),
  );
  await field(page, 'Title').fill('The second title');
  await expect.poll(() => mine(member)).toMatchObject([{ title: 'The second title' }]);
  expect(methods).toEqual(['PATCH']);

  await page.route(`**/projects/${id}`, async (route) => {
    if (route.request().method() === 'PATCH') await member.api.post(`/projects/${id}/publish`);
    await route.continue();
  });
  const answer = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await field(page, 'Title').fill('A half-typed ti');
  expect(await (await answer).json()).toMatchObject({ code: 'not_draft' });
  await expect(field(page, 'Title')).toHaveValue('A half-typed ti');
  expect(await mine(member)).toMatchObject([{ title: 'The second title', state: 'active' }]);
});

test('a visit counts for the owner, who closes early, and the link then says so', async ({
  page,
  newMember,
  openAs,
}) => {
  const [owner, investor] = [await newMember(), await newMember()];
  const { id } = await publishFree(owner, 'Cold-chain tracking for clinics', { industry: 'healthcare' });
  await openAs(investor, '/projects?industry=healthcare&q=clinics');
  await page.getByRole('link', { name: /Cold-chain tracking/ }).click();
  await expect(button(page, 'Contact')).toBeVisible();
  await expectAccessible(page);

  await openAs(owner, `/projects/${id}`);
  await expect(page.getByText('1 investor', { exact: true })).toBeVisible();
  await button(page, 'More options').last().click();
  await button(page, 'Close early').click();
  await page.getByRole('radio', { name: 'Funded' }).click();
  await button(page, 'Close listing').click();
  await expect(page.getByText('You closed it early: Funded.')).toBeVisible();

  await openAs(investor, `/projects/${id}`);
  await expect(page.getByText(/The owner closed this listing/)).toBeVisible();
});

test('a cancelled, failed or pending payment publishes nothing until it clears', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  const id = await askToPublishSecond(page, openAs, member);
  await page.getByRole('button', { name: /Test store/ }).click();
  for (const [behaviour, outcome] of [
    ['Cancel', 'Purchase cancelled'],
    ['Fail', 'did not go through'],
    ['Stay pending', 'Payment pending. It takes effect'],
  ]) {
    await page.getByRole('radio', { name: behaviour }).click();
    await page.getByRole('button', { name: /^Pay .* and publish/ }).click();
    await expect(page.getByText(outcome)).toBeVisible();
    expect((await member.api.get(`/projects/${id}`)).state).toBe('draft');
  }

  await openAs(member, '/projects?page=mine');
  await button(page, 'Check payment').click();
  await page.getByRole('button', { name: /Test store/ }).click();
  await button(page, 'Clear the payment').click();
  await expect(page.getByText('Your project is live')).toBeVisible();
});

test('a live project is edited only on Save, gets an update, and is deleted', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  const { id, expiresAt } = await publishFree(member, 'Before the edit');
  await openAs(member, `/projects/${id}`);
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('After the edit');
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('After the edit');
  expect((await mine(member))[0].title).toBe('Before the edit');
  await button(page, 'Save changes').click();
  await expect.poll(() => mine(member)).toMatchObject([{ title: 'After the edit', expiresAt }]);

  await openAs(member, `/projects/${id}`);
  await button(page, 'Post an update').click();
  await field(page, 'Your post').fill('The second pilot has started.');
  await button(page, 'Post').click();
  await expect(page).toHaveURL(/\/posts\/[\da-f-]{36}/);
  await openAs(member, `/projects/${id}`);
  await expect(page.getByText('The second pilot has started.').last()).toBeVisible();

  await button(page, 'More options').first().click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete this project?' }), 'Delete').click();
  await expect(page.getByText('No projects yet')).toBeVisible();
  expect(await mine(member)).toEqual([]);
});

test('Browse filters by its chips and stays readable offline', async ({ page, newMember, openAs }) => {
  await publishFree(await newMember(), 'A growing port operator', { stage: 'growth' });
  await publishFree(await newMember(), 'An idea for a ferry', { stage: 'idea' });
  await openAs(await newMember(), '/projects');
  await expect(page.getByText('An idea for a ferry').last()).toBeVisible();
  await button(page, 'Stage').click();
  await page.getByRole('checkbox', { name: 'Growth' }).click();
  await button(page, 'Show results').click();
  const row = (name) => page.getByRole('link', { name });
  await expect(row(/A growing port operator/)).toBeVisible();
  await expect(row(/An idea for a ferry/)).toBeHidden();

  await page.waitForFunction(() => /"stage":"growth"\}\]/.test(Object.values(localStorage).join()));
  await cutOffApi(page);
  await page.reload();
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await expect(row(/A growing port operator/)).toBeVisible();
});
