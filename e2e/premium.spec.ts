import { expect, expectAccessible, test } from './support';

const button = (page, name) => page.getByRole('button', { name });
const radio = (page, name) => page.getByRole('radio', { name });
const SUBSCRIBE = 'Subscribe for $9.99 a month';

/** Loses every receipt on its way to the server. */
const dropReceipts = (page) =>
  page.route('**/purchases', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );

test('the paywall states its terms, sells a year, and Settings follows premium until it lapses', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  await openAs(member, '/settings');
  await button(page, 'Go premium').click();
  await expect(page.getByText('Project listings are not included')).toBeVisible();
  await expect(page.getByText('Renews automatically at $9.99 every month')).toBeVisible();
  await radio(page, 'Yearly').click();
  await expect(page.getByText('Renews automatically at $79.99 every year')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Subscribe for $79.99 a year').click();
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
  await expectAccessible(page);
  const { premiumUntil } = await member.api.get('/me');
  expect(Math.round((Date.parse(premiumUntil) - Date.now()) / 86_400_000)).toBe(365);

  await button(page, 'Back').click();
  await button(page, /Premium Active until/).click();
  await button(page, 'Test store').click();
  await button(page, 'Let it lapse').click();
  await expect(button(page, SUBSCRIBE)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('You are on the free plan')).toBeVisible();
});

test('a failed, cancelled or pending payment gives no premium, until it clears', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  await openAs(member, '/premium');
  await button(page, 'Test store').click();
  for (const [behaviour, message] of [
    ['Fail', 'did not go through'],
    ['Cancel', 'Purchase cancelled'],
    ['Stay pending', 'Payment pending'],
  ]) {
    await radio(page, behaviour).click();
    await button(page, SUBSCRIBE).click();
    await expect(page.getByText(message)).toBeVisible();
  }
  await expectAccessible(page);
  expect((await member.api.get('/me')).isPremium).toBe(false);

  await page.reload();
  await expect(page.getByText('Payment pending')).toBeVisible();
  await expect(button(page, SUBSCRIBE)).toBeHidden();
  await button(page, 'Test store').click();
  await button(page, 'Clear the payment').click();
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
});

test('a purchase that never reached the server is sent on its owner’s next start', async ({
  page,
  newMember,
  openAs,
}) => {
  const [buyer, other] = [await newMember(), await newMember()];
  await dropReceipts(page);
  await openAs(buyer, '/premium');
  await button(page, SUBSCRIBE).click();
  await expect(page.getByText('It is saved on this device')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/health');
  await page.unrouteAll();

  await openAs(other, '/settings');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('There is nothing to restore')).toBeVisible();
  expect((await buyer.api.get('/me')).isPremium).toBe(false);

  await openAs(buyer, '/settings');
  await expect(button(page, /Premium Active until/)).toBeVisible();
  expect((await buyer.api.get('/purchases')).items).toHaveLength(1);
  expect((await other.api.get('/purchases')).items).toEqual([]);
});

test('restoring brings back a purchase, and restoring again adds no time', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  await dropReceipts(page);
  await openAs(member, '/premium');
  await button(page, SUBSCRIBE).click();
  await expect(page.getByText('It is saved on this device')).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('could not confirm your purchases yet')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
  await expect(page.getByText('Purchases restored')).toBeVisible();
  const { premiumUntil } = await member.api.get('/me');

  await page.goto('/app/settings');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Purchases restored')).toBeVisible();
  await expectAccessible(page);
  expect((await member.api.get('/me')).premiumUntil).toBe(premiumUntil);
});

test('a moderator grants a month of Premium, and revokes it', async ({ page, newMember, openAs }) => {
  const [member, moderator] = [
    await newMember({ displayName: 'Invoiced Ines' }),
    await newMember({ isModerator: true }),
  ];
  await openAs(moderator, '/moderation/grants');
  await button(page, 'New grant').click();
  await page.getByRole('textbox', { name: 'The member’s email' }).fill(member.email);
  await page.getByRole('radio', { name: 'A month of Premium' }).click();
  await expectAccessible(page);
  await button(page, /^Grant$/).dblclick();
  await expect(page.getByRole('article').filter({ hasText: 'Invoiced Ines' })).toContainText('Until');
  expect((await member.api.get('/purchases')).items).toMatchObject([{ status: 'granted' }]);

  await page.getByRole('button', { name: /^Revoke the grant to .?Invoiced/ }).click();
  await button(page, /^Revoke$/).click();
  await expect(page.getByText(/Revoked/)).toBeVisible();
  expect((await member.api.get('/me')).isPremium).toBe(false);
});
