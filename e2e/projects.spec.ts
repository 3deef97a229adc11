import { cutOffApi, expect, expectAccessible, test } from './support';
import { button } from './support/feed';
import { askToPublishSecond, field, FIELDS, mine, publishFree } from './support/projects';

const DAY = 24 * 60 * 60 * 1000;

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

test('a visit counts for the owner, who closes early, and the link then says so', async ({
  page,
  newMember,
  openAs,
}) => {
  const [owner, investor] = [await newMember(), await newMember()];
  const { id } = await publishFree(owner, 'Cold-chain tracking for clinics', {
    industry: 'healthcare',
    summary: 'Loggers in every box.',
  });
  await openAs(investor, '/projects?industry=healthcare&q=clinics');
  await page.getByRole('link', { name: /Cold-chain tracking/ }).click();
  await expect(button(page, 'Contact')).toBeVisible();
  await expectAccessible(page);

  await openAs(owner, '/projects?page=mine');
  await expect(page.getByText(/1.? viewer .* 0.? saves/)).toBeVisible();
  await investor.api.put(`/feed/saves/${id}`);
  await page.getByRole('link', { name: /Cold-chain tracking/ }).click();
  await expect(page.getByRole('group', { name: /1.? save/ })).toBeVisible();
  await page.goBack();
  await expect(page.getByText(/1.? viewer .* 1.? save/)).toBeVisible();

  await openAs(owner, `/projects/${id}`);
  await expect(page.getByText('1 investor', { exact: true })).toBeVisible();
  await button(page, 'More options').last().click();
  await button(page, 'Close early').click();
  await page.getByRole('radio', { name: 'Funded' }).click();
  await button(page, 'Close listing').click();
  await expect(page.getByText('You closed it early: Funded.')).toBeVisible();

  await openAs(investor, `/projects/${id}`);
  await expect(page.getByText(/The owner closed this listing/)).toBeVisible();
  await expect(page.getByText('Loggers in every box.')).toBeHidden();
});

test('a cancelled, failed or pending payment publishes nothing until it clears, and then the approved text', async ({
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

  await openAs(member, `/projects/${id}/edit`);
  await expect(page.getByText(/The version that you paid for goes live/)).toBeVisible();
  await field(page, 'Summary').fill('Half a sen');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await expect.poll(async () => (await member.api.get(`/projects/${id}`)).summary).toBe('Half a sen');

  await openAs(member, '/projects?page=mine');
  await button(page, 'Check payment').click();
  await page.getByRole('button', { name: /Test store/ }).click();
  await button(page, 'Clear the payment').click();
  await expect(page.getByText('Your project is live')).toBeVisible();
  expect((await (await newMember()).api.get(`/projects/${id}`)).summary).toBe(FIELDS.summary);

  await button(page, 'View project').click();
  await expect(page.getByText(/Left out: your later changes to .?Summary/)).toBeVisible();
  await button(page, 'Review').click();
  await button(page, 'Bring them back').click();
  await expect(field(page, 'Summary')).toHaveValue('Half a sen');
  await field(page, 'Summary').fill('Half a sentence, now whole.');
  await button(page, 'Save changes').click();
  await expect
    .poll(() => member.api.get(`/projects/${id}`))
    .toMatchObject({ summary: 'Half a sentence, now whole.', laterChanges: null });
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
  await expect(page.getByText(/Changes that you did not save are back: .?Title/)).toBeVisible();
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
