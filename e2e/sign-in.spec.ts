import sharp from 'sharp';
import { apiClient, cutOffApi, expect, expectAccessible, newEmail, PASSWORD, test } from './support';
import { button } from './support/feed';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function signInWithPassword(page, email, password) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

const expectHome = (page) => expect(page).toHaveURL(/\/app\/(feed|projects|settings)/);

test('a newcomer registers and onboards, resuming after a reload', async ({ page, server }) => {
  const email = newEmail();
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Investor Network' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create account').click();
  await field(page, 'Email').fill(` ${email.toUpperCase()} `);
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByText('Use at least 8 characters')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Password').press('Enter');

  await field(page, 'Display name').fill('Noor Haddad');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  const buffer = await sharp({ create: { width: 2400, height: 1200, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Change photo')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Continue').click();

  await expect(page.getByRole('radio')).toHaveCount(4);
  await button(page, 'Continue').click();
  await expect(page.getByText('Choose a role')).toBeVisible();
  await page.getByRole('radio', { name: 'Founder' }).click();
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Raise capital' }).click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('checkbox', { name: 'Energy' })).toBeVisible();

  await page.reload();
  for (const name of ['Energy', 'Climate', 'Technology', 'Healthcare', 'Transport']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expect(page.getByRole('checkbox', { name: 'Education' })).toBeDisabled();
  await button(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Europe' }).click();
  await button(page, 'Finish').click();
  await expectHome(page);

  const { accessToken } = await apiClient(server).post('/auth/login', { email, password: PASSWORD });
  expect(await apiClient(server, accessToken).get('/me')).toMatchObject({
    displayName: 'Noor Haddad',
    role: 'founder',
    goals: ['raise-capital'],
    industries: ['energy', 'climate', 'technology', 'healthcare', 'transport'],
    regions: ['europe'],
    avatarUrl: expect.any(String),
  });
});

test('sign-in shows a refusal and a retry banner, then opens the link that was asked for', async ({
  page,
  server,
  newMember,
}) => {
  const { email } = await newMember();
  const refusal = await apiClient(server).post('/auth/login', { email, password: 'wrong' }).catch(String);
  await page.goto('/app/settings/blocked');
  await button(page, 'Sign in').click();
  await signInWithPassword(page, email, 'wrong');
  expect(refusal).toContain(await page.getByRole('alert').locator('[dir]').last().innerText());

  const reconnect = await cutOffApi(page);
  await signInWithPassword(page, email, PASSWORD);
  await expect(page.getByText('Cannot reach the server')).toBeVisible();
  await expectAccessible(page);
  await reconnect();
  await button(page, 'Try again').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(/blocked/);
  await expectHome(page);
});

test('a magic link signs in by its typed code', async ({ page, server, newMember }) => {
  const { email } = await newMember();
  await page.goto('/app/sign-in');
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a sign-in link').click();
  await button(page, 'Send link').click();
  const { code } = await server.waitForMail(email, /sign.in/i);
  await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expectAccessible(page);
  await button(page, 'Sign in').click();
  await expectHome(page);
});

test('a mailed link survives a scanner, signs in on a press, and returns to the link that was asked for', async ({
  page,
  context,
  browser,
  server,
  newMember,
}) => {
  const { email } = await newMember();
  await apiClient(server).post('/auth/magic-link', { email });
  const { link } = await server.waitForMail(email, /sign.in/i);
  const scanner = await browser.newPage();
  await scanner.goto(link);
  await expect(scanner.getByText(`It signs you in as ${email}`)).toBeVisible();
  expect(await scanner.evaluate(() => localStorage.getItem('sign-in'))).toBeNull();
  await scanner.close();

  await page.goto('/app/settings/blocked');
  await expect(button(page, 'Create account')).toBeVisible();
  const mailTab = await context.newPage();
  await mailTab.goto(link);
  await expect(button(mailTab, 'Sign in')).toBeVisible();
  await expectAccessible(mailTab);
  await button(mailTab, 'Sign in').click();
  await expect(mailTab.getByText('Nobody is blocked')).toBeVisible();

  await page.goto(link);
  await expect(page.getByText('This link did not work')).toBeVisible();
});

test('another account’s reset link asks before it switches', async ({ page, server, newMember, openAs }) => {
  const [member, other] = [await newMember(), await newMember({ displayName: 'Bo Okafor' })];
  await openAs(member, '/settings');
  await apiClient(server).post('/auth/password-reset', { email: other.email });
  const { link } = await server.waitForMail(other.email, /password/i);
  await page.goto(link);
  await expect(page.getByText(`signed in as ${member.email}. This link is for ${other.email}`)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Stay signed in').click();
  await expectHome(page);

  await page.goto(link);
  await button(page, 'Switch account').click();
  await field(page, 'New password').fill('another long password');
  await button(page, 'Set password').click();
  await expectHome(page);
  await page.goto('/app/settings');
  await expect(page.getByRole('heading', { name: 'Bo Okafor' })).toBeVisible();
});

test('a stranger from a project’s public page signs up and is back at the project in three more taps', async ({
  page,
  newMember,
}) => {
  const founder = await newMember({ role: 'founder' });
  const fields = { title: 'Heat storage', summary: 'For breweries', industry: 'energy', region: 'europe' };
  const { id } = await founder.api.post('/projects', { ...fields, stage: 'mvp' });
  await founder.api.post(`/projects/${id}/publish`);
  const opened = [];
  page.on('framenavigated', (frame) => opened.push(new URL(frame.url()).pathname));

  await page.goto(`/app/projects/${id}?contact=1&industry=energy&region=europe`);
  await field(page, 'Email').fill(newEmail());
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(field(page, 'Display name')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Energy/, /Europe/]);
  await expectAccessible(page);
  await field(page, 'Display name').fill('Ines Duarte');
  await page.getByRole('radio', { name: 'Investor' }).click();
  opened.length = 0;
  await button(page, 'Finish').click();
  await expect.poll(() => opened).toContain(`/app/projects/${id}`);
});

for (const proof of ['code', 'link']) {
  test(`a forgotten password is reset by ${proof}`, async ({ page, server, newMember }) => {
    const { email } = await newMember();
    await page.goto('/app/sign-in');
    await button(page, 'Forgot password?').click();
    await field(page, 'Email').fill(email);
    await button(page, 'Send reset link').click();
    const { code, link } = await server.waitForMail(email, /password/i);
    if (proof === 'code') await field(page, 'Code').fill(code);
    else await page.goto(link);
    await field(page, 'New password').fill('another long password');
    await button(page, 'Set password').click();
    await expectHome(page);
    await apiClient(server).post('/auth/login', { email, password: 'another long password' });
  });
}

test('browser tabs share one refresh of the sign-in, and one sign-out', async ({
  page,
  context,
  newMember,
  openAs,
}) => {
  await openAs(await newMember(), '/settings');
  await expect(button(page, 'Edit profile')).toBeVisible();
  await page.evaluate(() => {
    localStorage.setItem(
      'sign-in',
      JSON.stringify({ ...JSON.parse(localStorage.getItem('sign-in')), accessToken: 'expired' }),
    );
  });
  const other = await context.newPage();
  await Promise.all([page, other].map((tab) => tab.goto('/app/settings/blocked')));
  for (const tab of [page, other]) await expect(tab.getByText('Nobody is blocked')).toBeVisible();

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  for (const tab of [page, other]) await expect(button(tab, 'Create account')).toBeVisible();
  // These two lists say whose chat databases are here, and whose are still to be deleted.
  const keptOfTheSignIn = () =>
    Object.keys(localStorage).filter((key) => !/^chat (members|erased) /.test(key));
  await expect.poll(() => page.evaluate(keptOfTheSignIn)).toEqual([]);
});

test('the app starts offline from the saved copy, and online from an unreadable one', async ({
  page,
  newMember,
  openAs,
}) => {
  await openAs(await newMember(), '/settings');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('saved-copy'))).toContain('Ada Lindqvist');
  const reconnect = await cutOffApi(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ada Lindqvist' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('You are offline');
  await reconnect();
  await expect(page.getByRole('alert')).toBeHidden();

  await page.addInitScript(() => localStorage.setItem('saved-copy', '{"timestamp":'));
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ada Lindqvist' })).toBeVisible();
});
