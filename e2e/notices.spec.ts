import { expect, expectAccessible, test } from './support';

/** Stores notices that open the member's profile, numbered from the newest. */
const addNotices = (server, member, count) =>
  server.sql(
    `INSERT INTO notices (member_id, key, kind, title, body, path, created_at)
     SELECT $1, n::text, 'alert', 'Notice ' || n, 'Something happened.', $2, date_trunc('second', now()) - n * interval '1 minute'
     FROM generate_series(1, $3::int) n`,
    [member.id, `/members/${member.id}`, count],
  );

const rows = (page) => page.getByRole('button', { name: /^Notice \d/ });

test('a notice arrives live, opens its screen and is then read', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  await openAs(member, '/settings');
  await expect(page.getByRole('button', { name: 'Notices', exact: true })).toBeVisible();
  await addNotices(server, member, 2);
  // Reads nothing, but makes the server announce a change.
  await member.api.post('/notices/read', { upTo: new Date(0).toISOString() });
  await page.getByRole('button', { name: 'Notices 2' }).click();

  await expect.poll(() => member.api.get('/notices/unread')).toEqual({ unread: 0 });
  await expect(rows(page)).toHaveText([/Notice 1.*New/, /Notice 2.*New/]);
  await expectAccessible(page);
  await rows(page).first().click();
  await expect(page).toHaveURL(`/app/members/${member.id}`);
  await page.goBack();
  await expect(rows(page)).toHaveCount(2);
});

test('a long list mounts few rows, keeps its place under another screen, and outlasts the network', async ({
  page,
  context,
  server,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  await addNotices(server, member, 150);
  await openAs(member, '/notices');
  await rows(page).first().hover();
  const last = page.getByRole('button', { name: 'Notice 150' });
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [50] });

  await last.click();
  await expect(page.getByRole('heading', { name: 'Member' })).toBeVisible();
  expect(await page.getByText('Something happened.').count()).toBeLessThan(60);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(last).toBeInViewport();

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('You are offline');
  await context.setOffline(false);
  await expect(page.getByRole('alert')).toBeHidden();
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByRole('button', { name: /^Notice 1 / })).toBeInViewport();
});
