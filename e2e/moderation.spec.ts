import { expect, expectAccessible, test } from './support';
import { DEAL, listDeal, sheetButton } from './support/deals';
import { button, rowOf } from './support/feed';

test.use({ viewport: { width: 360, height: 740 } });

const reasonField = (page) => page.getByRole('textbox', { name: 'Reason' });
const openPage = (page, name) => page.getByRole('tab', { name }).click();

test('a reported deal is removed, its poster suspended and let back in, and all of it logged', async ({
  page,
  browser,
  newMember,
  openAs,
}) => {
  const poster = await newMember({ displayName: 'Sly Vendor' });
  const moderator = await newMember({ displayName: 'Mo Derator', isModerator: true });
  const deal = await listDeal(poster, moderator, { title: 'Gold mine, deposit first' });
  await openAs(moderator, '/moderation?page=reports');
  await expect(page.getByText('No open reports')).toBeVisible();

  const other = await browser.newPage();
  const reporter = await newMember();
  await openAs(reporter, `/deals/${deal.id}`, other);
  await button(other, 'More options').click();
  await sheetButton(other, 'Report').click();
  await other.getByRole('radio', { name: 'Scam or fraud' }).click();
  await button(other, 'Send report').click();

  const reported = rowOf(page, 'Gold mine');
  await expect(reported).toContainText(/Sly Vendor.*Audited accounts are ready.*Scam or fraud/);
  await expectAccessible(page);
  await openAs(poster, `/deals/${deal.id}`, other);
  await reported.getByRole('button', { name: 'Remove' }).click();
  await sheetButton(page, 'Remove').click();
  await expect(page.getByText('The reason needs at least 3 characters')).toBeVisible();
  await reasonField(page).fill('It asks for a deposit');
  await sheetButton(page, 'Remove').click();
  await expect(page.getByText('No open reports')).toBeVisible();
  await expect(other.getByText('The moderator’s reason: It asks for a deposit')).toBeVisible();

  await reporter.api.post('/reports', { targetType: 'member', targetId: poster.id, reason: 'Still at it' });
  await expect(rowOf(page, 'Still at it')).toBeVisible();
  await poster.api.patch('/me', { about: 'Honest now' });
  for (const reason of ['And again', 'Once more'])
    await reporter.api.post('/reports', { targetType: 'member', targetId: poster.id, reason });
  await page.reload();
  await expect(rowOf(page, 'Still at it')).toContainText(/As first reported.*As last reported.*Honest now/);
  await button(page, 'Read all 3 reports').click();
  await expect(page.getByRole('article')).toHaveText([/Still at it/, /And again.*Honest now/, /Once more/]);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await rowOf(page, 'Still at it').getByRole('button', { name: 'Suspend' }).click();
  await reasonField(page).fill('Repeated fraud');
  await sheetButton(page, 'Suspend').click();
  await expect(other.getByRole('alert')).toContainText('suspended this account. The reason: Repeated fraud');
  await other.close();

  await openPage(page, 'Tools');
  await button(page, /^Suspended members/).click();
  await expect(rowOf(page, 'Sly Vendor')).toContainText('Repeated fraud');
  await button(page, 'Lift the suspension of Sly Vendor').click();
  await sheetButton(page, 'Lift').click();
  await expect(page.getByText('Nobody is suspended')).toBeVisible();
  await button(page, 'Back').click();
  await openPage(page, 'Log');
  await expect(rowOf(page, 'Sly Vendor')).toHaveText([
    /Mo Derator.*Lifted a suspension/,
    /Suspended a member.*Repeated fraud/,
    /Removed a deal.*Gold mine.*It asks for a deposit/,
    /Approved a deal/,
  ]);
  await expectAccessible(page);
});

test('an edit under a moderator’s eyes is not approved, and five tabs keep the disc in the middle', async ({
  page,
  newMember,
  openAs,
}) => {
  const poster = await newMember();
  const fields = { ...DEAL, title: 'A quiet hotel' };
  const { id } = await poster.api.post('/deals', fields);
  await openAs(await newMember({ isModerator: true }), '/moderation');
  const row = rowOf(page, 'A quiet hotel');
  await expect(row).toContainText(DEAL.description);
  await expectAccessible(page);

  await poster.api.put(`/deals/${id}`, { ...fields, description: 'Wire the money today.' });
  await row.getByRole('button', { name: 'Approve' }).click();
  await sheetButton(page, 'Approve').click();
  await expect(page.getByText(/The poster edited this deal/)).toBeVisible();
  await sheetButton(page, 'Cancel').click();
  await expect(row).toContainText('Wire the money today.');
  await row.getByRole('button', { name: 'Reject' }).click();
  await reasonField(page).fill('No payments in advance');
  await sheetButton(page, 'Reject').click();
  await expect(row).toHaveCount(0);
  expect(await poster.api.get(`/deals/${id}`)).toMatchObject({ rejectReason: 'No payments in advance' });

  const disc = await button(page, 'Create').boundingBox();
  expect(disc.x + disc.width / 2).toBeCloseTo(180, 0);
  for (const tab of await page.getByRole('navigation').getByRole('tab').all())
    expect((await tab.boundingBox()).width).toBeGreaterThanOrEqual(44);
});
