import { cutOffApi, expect, expectAccessible, stayWithinOneDay, test } from './support';
import { button, rowOf, shownRows } from './support/feed';

test.use({ serverSettings: { SAMPLE_CONTENT: 'on' }, timezoneId: 'Asia/Kolkata' });

const heading = (page, name) => page.getByRole('heading', { name });

test('a newcomer reads her brief, has it mailed, opens it from the mail and unsubscribes', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  await stayWithinOneDay('Asia/Kolkata');
  const member = await newMember({ industries: ['energy', 'climate'] });
  await member.api.post('/feed/follows', { name: 'Vestmark Wind' });
  await openAs(member, '/feed');
  await expect(page.getByRole('article').first()).toBeVisible();
  await button(page, /^Your brief/).click();
  await expect(page.getByText(/^15 of the \d+ items of the last week$/)).toBeVisible();
  for (const section of ['Companies you follow', 'Who raised', 'Most reported for you'])
    await expect(heading(page, section)).toBeVisible();
  const followed = rowOf(page, 'Vestmark Wind raises');
  await expect(followed).toContainText('Vestmark Wind · €420M');
  await button(followed, 'Save').click();
  await expect.poll(async () => (await member.api.get('/feed?scope=saved')).items).toHaveLength(1);
  await expectAccessible(page);
  const firstRows = async () => (await shownRows(page)).slice(0, 5);
  const rows = await firstRows();

  await button(page, 'Brief settings').click();
  await page.getByRole('switch', { name: /^Send a mail/ }).click();
  await button(page, /^Time (Kolkata|Calcutta) time/).click();
  await page.getByRole('radio').first().click();
  await page.getByRole('checkbox', { name: 'Comments: Push' }).click();
  await expect(page.getByRole('group', { name: 'Payments' })).toContainText('Always in the app');
  await expect
    .poll(() => member.api.get('/me/notice-settings'))
    .toMatchObject({ brief: { mail: true, push: false }, comment: { app: true, push: false } });
  await expect.poll(() => member.api.get('/feed/brief/schedule')).toEqual({ hour: 0 });
  await expectAccessible(page);

  // As if she had asked yesterday: the first mail goes when her hour next comes.
  await server.sql(`UPDATE notice_choices SET changed_at = changed_at - interval '1 day'`);
  await server.cli('jobs', 'run', 'briefs.send');
  const mail = await server.waitForMail(member.email, /^Your brief: Vestmark Wind raises/);
  await page.goto(/Open this brief: (\S+)/.exec(mail.text)[1]);
  await expect.poll(firstRows).toEqual(rows.map((row) => expect.stringContaining(row.split('\n')[0])));

  await page.goto(mail.unsubscribeUrl);
  await expectAccessible(page);
  expect((await member.api.get('/me/notice-settings')).brief.mail).toBe(true);
  await button(page, 'Unsubscribe').click();
  await expect(heading(page, 'You are unsubscribed')).toBeVisible();
  await page.getByRole('link', { name: 'Choose what reaches you' }).click();
  await expect(page.getByRole('switch', { name: /^Send a mail/ })).not.toBeChecked();

  // Offline, a change is refused and undone, and the brief is still there.
  await page.goto('/app/feed/brief');
  await expect(followed).toBeVisible();
  await button(page, 'Brief settings').click();
  await cutOffApi(page);
  const push = page.getByRole('switch', { name: 'Send a push' });
  await push.click();
  await expect(page.getByText(/You are offline/).last()).toBeVisible();
  await expect(push).not.toBeChecked();
  await expect(async () => {
    await page.goto('/app/feed/brief');
    await expect(followed).toBeVisible({ timeout: 5000 });
  }).toPass();
  await expect(page.getByRole('alert')).toContainText('You are offline');
});
