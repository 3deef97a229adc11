import { apiClient, expect, expectAccessible, PASSWORD, test } from './support';
import { button } from './support/feed';

test('a member edits their profile, and is asked before losing changes', async ({
  page,
  newMember,
  openAs,
}) => {
  await openAs(await newMember(), '/settings');
  await expect(button(page, 'Edit profile')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit profile').click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ada Berg');
  await page.getByRole('radio', { name: 'Analyst' }).press('Space');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Ada Berg' })).toBeVisible();

  await button(page, 'Edit profile').click();
  await expect(page.getByRole('radio', { name: 'Analyst' })).toBeChecked();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Somebody else');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Ada Berg' })).toBeVisible();
});

test('changing the password keeps this device signed in and signs the others out', async ({
  page,
  browser,
  server,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  const elsewhere = await browser.newPage();
  await openAs(member, '/settings', elsewhere);
  await openAs(member, '/settings');
  await button(page, 'Change password').click();
  const current = page.getByRole('textbox', { name: 'Current password' });
  await current.fill('not my password');
  await page.getByRole('textbox', { name: 'New password' }).fill('another long password');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await current.fill(PASSWORD);
  await button(page, 'Save password').click();

  await expect(button(elsewhere, 'Create account')).toBeVisible();
  await elsewhere.close();
  await button(page, 'Blocked members').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await apiClient(server).post('/auth/login', { email: member.email, password: 'another long password' });
});

test('a member reports, blocks and unblocks another', async ({ page, server, newMember, openAs }) => {
  const other = await newMember({ displayName: 'Bo Okafor', role: 'founder' });
  await openAs(await newMember(), `/members/${other.id}`);
  await expect(page.getByRole('heading', { name: 'Bo Okafor' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'More options').click();
  await button(page, 'Report').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Asks for a fee up front');
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(page.getByText('A moderator will look at it')).toBeVisible();
  expect(await server.sql('SELECT reason FROM reports WHERE target_id = $1', [other.id])).toEqual([
    { reason: 'Scam or fraud. Asks for a fee up front' },
  ]);

  await button(page, 'More options').click();
  await button(page, 'Block Bo Okafor').click();
  await button(page.getByRole('dialog'), 'Block').click();
  await expect(page.getByText('Bo Okafor is blocked')).toBeVisible();
  await page.goto('/app/settings/blocked');
  await button(page, 'Unblock Bo Okafor').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
});
