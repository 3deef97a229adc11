import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, newEmail, PASSWORD, test } from './support';
import { button } from './support/feed';

test('acceptance 12: a deletion request shows as pending with its date, and can be cancelled', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  await openAs(member, '/settings');
  await button(page, 'Delete my account').click();
  await page.getByRole('switch', { name: /Erase my posts/ }).click();
  await expectAccessible(page);
  await button(page, 'Request deletion').click();
  await button(page, 'Delete account').click();
  await expect(page.getByRole('heading', { name: 'Deletion pending' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  const { deletionRequestedAt } = await member.api.get('/me');
  const day = await page.evaluate(
    (at) => new Date(at).toLocaleDateString('en-GB', { day: 'numeric', month: 'long' }),
    deletionRequestedAt,
  );
  await expect(button(page, `Deletion pending Requested on ${day}`)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Review').click();
  await button(page, 'Keep my account').click();
  await expect(button(page, 'Request deletion')).toBeVisible();
  expect((await member.api.get('/me')).deletionRequestedAt).toBeNull();
});

test('a newcomer deletes their account without finishing onboarding', async ({ page }) => {
  await page.goto('/app/register');
  await page.getByRole('textbox', { name: 'Email' }).fill(newEmail());
  await page.getByRole('textbox', { name: /password/i }).fill(PASSWORD);
  await page.keyboard.press('Enter');
  await button(page, 'More options').click();
  await button(page, 'Delete my account').click();
  await button(page, 'Request deletion').click();
  await button(page, 'Delete account').click();
  await expect(button(page, 'Keep my account')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Review')).toBeVisible();
});

test('a member downloads their data', async ({ page, newMember, openAs }) => {
  const member = await newMember();
  await member.api.post('/posts', { body: 'Grids are the bottleneck.', industry: 'energy' });
  await openAs(member, '/settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').click(),
  ]);
  expect(download.suggestedFilename()).toBe('my-data.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    account: { email: member.email },
    posts: [{ body: 'Grids are the bottleneck.' }],
  });
});

test('a visitor reads the privacy policy before registering, and keeps what they typed', async ({ page }) => {
  await page.goto('/app/register');
  await page.getByRole('textbox', { name: 'Email' }).fill('ada@example.com');
  await button(page, 'Privacy policy').click();
  await expect(page.getByRole('heading', { name: 'Deleting your account' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('ada@example.com');
});
