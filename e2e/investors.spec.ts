import { readFile } from 'node:fs/promises';
import { cutOffApi, expect, expectAccessible } from './support';
import { test } from './support/chat';
import { button, rowOf } from './support/feed';

const TITLE = 'Cold chain loggers for clinics';
const FIELD = { industries: ['healthcare'], regions: ['middle-east'] };
const PROJECT = {
  title: TITLE,
  oneLiner: 'A logger in every vaccine box.',
  summary: 'Forty clinics use it.',
  industry: 'healthcare',
  region: 'middle-east',
  stage: 'revenue',
  needs: ['investor'],
  amountSought: 750_000,
  minimumTicket: 25_000,
  currency: 'USD',
};

const field = (page, name) => page.getByRole('textbox', { name });
const sheet = (page) => page.getByRole('dialog');
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function expectBars(page, bars) {
  for (const [label, count] of Object.entries(bars))
    await expect(page.getByRole('img', { name: new RegExp(`^.?${label}.?: ${count}$`) })).toBeVisible();
}

test('a founder’s month, from publishing to a re-list, as both sides see it', async ({
  page: founderPage,
  server,
  newMember,
  newBrowser,
  openAs,
}) => {
  test.setTimeout(240_000);
  const [founder, claire, ...others] = await Promise.all([
    newMember({ ...FIELD, displayName: 'Maja Holm', role: 'founder' }),
    newMember({ ...FIELD, displayName: 'Claire Dumont', firm: 'Norda Seed' }),
    ...[1, 2, 3, 4, 5].map(() => newMember({ ...FIELD, displayName: 'Quiet Investor' })),
  ]);
  const { id } = await founder.api.post('/projects', PROJECT);
  const page = await newBrowser();
  const hoursLeft = async (hours) => {
    await server.sql(`UPDATE projects SET expires_at = now() + $2 * interval '1 hour' WHERE id = $1`, [
      id,
      hours,
    ]);
    await server.cli('jobs', 'run', 'projects.expire');
  };

  await test.step('the investor states her terms in one optional step', async () => {
    await openAs(claire, '/projects', page);
    await button(page, 'Add them').click();
    await page.getByRole('checkbox', { name: 'Revenue' }).click();
    await field(page, 'Smallest cheque').fill('100k');
    await field(page, 'Largest cheque').fill('$50k');
    await page.getByRole('switch', { name: /Tell me at once/ }).click();
    await button(page, 'Save').click();
    await expect(page.getByText('The largest cheque cannot be below the smallest')).toBeVisible();
    await expectAccessible(page);
    await field(page, 'Smallest cheque').fill('10,000');
    await button(page, 'Save').click();
    await expect(page.getByRole('checkbox', { name: 'Fits me' })).toBeVisible();
    await expect(button(page, 'Add them')).toBeHidden();
  });

  await test.step('the founder sees whom it fits, and publishes', async () => {
    await openAs(founder, `/projects/${id}/edit`);
    await button(founderPage, 'Preview').click();
    await button(founderPage, /^Publish/).click();
    await expect(sheet(founderPage)).toContainText('6 investors fit its');
    await button(founderPage, 'Publish for free').click();
    await button(founderPage, 'View project').click();
    await button(founderPage, /^Your month/).click();
    await expectBars(founderPage, { 'Fit this project': 6, 'Opened it': 0 });
  });

  await test.step('she finds it under Fits me, and her interest reaches the open report', async () => {
    await page.getByRole('checkbox', { name: 'Fits me' }).click();
    await page.getByRole('link', { name: new RegExp(TITLE) }).click();
    await expect(page.getByText(/Fits your .*stage.* and .?cheque/)).toBeVisible();
    await button(page, 'I’m interested').click();
    await field(page, 'Note (optional)').fill('x'.repeat(501));
    await button(page, 'Send').click();
    await expect(page.getByText('The note can have at most 500 characters')).toBeVisible();
    await expect(field(page, 'Note (optional)')).toHaveValue('x'.repeat(501));
    await field(page, 'Note (optional)').fill('Who services the units?');
    await field(page, /About how much/).fill('50k');
    await expectAccessible(page);
    await button(page, 'Send').dblclick();
    await expect(button(page, 'Interested')).toBeVisible();

    await expect(rowOf(founderPage, 'Who services the units?')).toContainText(
      /Claire Dumont.*Interested · about .?\$50K.? · Norda Seed/,
    );
    await expectBars(founderPage, { 'Opened it': 1, 'Saved it': 1, Interested: 1 });
    await button(founderPage, /^Status of .?Claire/).click();
    await button(founderPage, 'Talking').click();
    await expect(button(founderPage, /^Status of .*Talking/)).toBeVisible();
  });

  await test.step('five pass, and the founder learns why but not who', async () => {
    for (const other of others.slice(1)) {
      await other.api.get(`/projects/${id}`);
      await other.api.put(`/projects/${id}/pass`, { reason: 'too-early' });
    }
    await openAs(others[0], '/projects?fits=true', page);
    await page.getByRole('link', { name: new RegExp(TITLE) }).click();
    await button(page, 'Pass').click();
    await page.getByRole('radio', { name: 'Ticket too large' }).click();
    await button(sheet(page), 'Pass').click();
    await expect(page.getByText(/^You passed/)).toBeVisible();
    await button(page, 'Back').click();
    await expect(shown(page, TITLE)).toHaveCount(0);

    await button(founderPage, /^Post an update: it reaches the one member/).click();
    await field(founderPage, 'Your post').fill('Second pilot signed');
    await button(founderPage, 'Post').click();
    await expect(founderPage).toHaveURL(/\/posts\/[\da-f-]{36}/);
    await button(founderPage, 'Back').click();
    await expectBars(founderPage, { 'Opened it': 6, 'Too early': 4, 'Ticket too large': 1 });
    await expect(
      founderPage.getByRole('article').filter({ hasText: 'Quiet Investor', hasNotText: '% match' }),
    ).toHaveCount(0);
    await expectAccessible(founderPage);
  });

  await test.step('her shortlist has the update, and keeps a note through a cut network', async () => {
    await openAs(claire, '/projects?page=shortlist', page);
    await expect(rowOf(page, TITLE)).toContainText(/\$750K · 30 days left.*Update: .?Second pilot signed/);
    await button(page, /^Status of/).click();
    await button(page, 'Talking').click();
    await expect(page.getByRole('radio', { name: /Talking.*1/ })).toBeVisible();
    await button(page, /^Add a note on/).click();
    await field(page, 'Your note').fill('=Ask for the meter data');
    const reconnect = await cutOffApi(page);
    await button(page, 'Save').click();
    await expect(sheet(page).getByRole('alert')).toBeVisible();
    await reconnect();
    await page.reload();
    await button(page, /^Add a note on/).click();
    await expect(field(page, 'Your note')).toHaveValue('=Ask for the meter data');
    await button(page, 'Save').click();
    await expect(rowOf(page, TITLE)).toContainText('=Ask for the meter data');
    await expectAccessible(page);

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Export as CSV').click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /^\ufeff"Project"[^]*"talking","'=Ask for the meter data"/,
    );
  });

  await test.step('it ends, the forecast is honest, and a re-list loses nothing', async () => {
    await hoursLeft(60);
    await expect
      .poll(async () => (await claire.api.get('/notices')).items[0].title)
      .toContain('ends within 3 days');
    await hoursLeft(0);
    await page.reload();
    await expect(rowOf(page, TITLE)).toContainText(/Listing ended.*Ask for the meter data/);

    await server.cli('listings', 'grant', founder.email);
    await button(founderPage, 'Re-list').click();
    await expect(sheet(founderPage)).toContainText(
      /Nearly all the investors who fit have already seen it.*0 of the 6/,
    );
    await expectAccessible(founderPage);
    await button(founderPage, 'Re-list with my credit').click();
    await expect(founderPage.getByText('Your project is live')).toBeVisible();

    await openAs(founder, `/projects/${id}/report`);
    await expect(founderPage.getByText('Day 1 of 30')).toBeVisible();
    await expectBars(founderPage, { 'Opened it': 6, Interested: 1 });
    await expect(button(founderPage, /^Status of .*Claire.*Talking/)).toBeVisible();
    await founderPage.getByRole('radio', { name: 'This period' }).click();
    await expectBars(founderPage, { 'Opened it': 0 });

    await openAs(claire, '/notices', page);
    for (const news of ['is listed again', 'ends within 3 days', 'Update from', 'fits what you invest in'])
      await expect(page.getByText(news)).toHaveCount(1);
  });
});
