import sharp from 'sharp';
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

test.describe('on a device in Portugal', () => {
  test.use({ timezoneId: 'Europe/Lisbon' });

  test('a profile gains details, merges with another device’s edit, and keeps a photo on Discard', async ({
    page,
    newMember,
    openAs,
  }) => {
    const field = (name) => page.getByRole('textbox', { name, exact: true });
    const member = await newMember();
    await openAs(member, '/settings/profile');
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add photo').click();
    const buffer = await sharp({ create: { width: 90, height: 90, channels: 3, background: 'teal' } })
      .png()
      .toBuffer();
    await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
    await expect(button(page, 'Change photo')).toBeVisible();
    await field('Firm').fill('Vinter Capital');
    await field('About you').fill('Seed cheques in storage');
    await field('Link 1').fill('example.com');
    await field('Link 2').fill('my blog');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('Enter a web address');
    await expectAccessible(page);
    await field('Link 2').fill('');
    await button(page, /^Industries/).click();
    await page.getByRole('dialog').getByRole('textbox').or(page.getByRole('searchbox')).fill('fintech');
    await page.getByRole('checkbox', { name: 'Fintech' }).click();
    await button(page, 'Done').click();

    await member.api.patch('/me', { displayName: 'Ada Berg', about: 'Written elsewhere' });
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
      /Seed cheques/,
      /Written elsewhere/,
    ]);
    await page.getByRole('dialog').getByRole('radio').first().click();
    await button(page, 'Keep the chosen versions').click();
    await button(page, 'Save').click();
    await expect(page.getByText('Profile saved')).toBeVisible();
    const saved = await member.api.get('/me');
    expect(saved).toMatchObject({
      displayName: 'Ada Berg',
      firm: 'Vinter Capital',
      about: 'Seed cheques in storage',
      links: ['https://example.com/'],
      industries: ['energy', 'financial-services'],
      sectors: ['fintech'],
      avatarUrl: expect.any(String),
      timeZone: 'Europe/Lisbon',
    });

    await page.goto('/app/settings');
    await expect(page.getByText('Investor · Vinter Capital')).toBeVisible();
    await expect(page.getByRole('link', { name: 'example.com' })).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Edit profile').click();
    await button(page, 'Remove photo').click();
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await expect(button(page, 'Edit profile')).toBeVisible();
    expect((await member.api.get('/me')).avatarUrl).toBe(saved.avatarUrl);
  });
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
