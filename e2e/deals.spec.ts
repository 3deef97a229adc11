import { DEALS_CHANGED } from '@investor-network/contract/deals';
import { cutOffApi, expect, expectAccessible, gate, test } from './support';
import { DEAL, listDeal, sheetButton } from './support/deals';
import { button, rowOf } from './support/feed';
import { socketEvent } from './support/network';

const field = (page, name) => page.getByRole('textbox', { name });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Lets reads reach the server, and keeps their answers back until `released`. The gate opens at the first. */
async function holdAnswers(page, path, released, options = {}) {
  const read = gate();
  const hold = async (route) => {
    const response = await route.fetch();
    read.open();
    await released;
    await route.fulfill({ response });
  };
  await page.route(({ pathname }) => pathname === path, hold, options);
  return read;
}

test('acceptance 8: a submitted deal is absent from the list until a moderator approves it', async ({
  page,
  browser,
  newMember,
  openAs,
}) => {
  const title = 'Wind farm service company';
  const poster = await newMember();
  await openAs(poster, '/deals');
  await button(page, 'Create').click();
  await sheetButton(page, /^Submit a deal/).click();
  await field(page, 'Title').fill(title);
  await field(page, 'Asking amount').fill('lots');
  await button(page, 'Send for review').click();
  await expect(page.getByText('Choose a deal type')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(field(page, 'Title')).toHaveValue(title);
  await choose(page, 'M&A');
  await field(page, 'Description').fill('Forty technicians and nine contracts.');
  await choose(page, 'Energy');
  await choose(page, 'Europe');
  await field(page, 'Asking amount').fill('1.5m');

  // The server stores it, but its answer is lost.
  const isSubmission = ({ pathname }) => pathname === '/deals';
  await page.route(isSubmission, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Send for review').click();
  await expect(page.getByText(/Cannot reach the server/)).toBeVisible();
  await page.unroute(isSubmission);
  await button(page, 'Send for review').click();
  await expect(page.getByText(/Only you and the moderators can see it/)).toBeVisible();
  expect((await poster.api.get('/deals/mine')).items).toMatchObject([{ askAmount: 1_500_000 }]);

  const desk = await browser.newPage();
  await openAs(await newMember({ isModerator: true }), '/deals?type=ma&industry=energy', desk);
  await expect(desk.getByText('No deals match these filters')).toBeVisible();
  await desk.getByRole('tab', { name: /^Moderation, \d+ new/ }).click();
  await expect(rowOf(desk, title)).toContainText('Forty technicians and nine contracts.');
  await rowOf(desk, title).getByRole('button', { name: 'Approve' }).click();
  await sheetButton(desk, 'Approve').click();
  await expect(page.getByText(/^Verified on/)).toBeVisible();

  await desk.getByRole('navigation').getByRole('tab', { name: 'Deals' }).click();
  await expect(rowOf(desk, title)).toContainText('Verified');
  await desk.close();
});

test('a poster reads the rejection, edits the deal and closes it', async ({ page, newMember, openAs }) => {
  const [poster, moderator] = [await newMember(), await newMember({ isModerator: true })];
  const { id } = await poster.api.post('/deals', { ...DEAL, title: 'A brewery for sale' });
  await moderator.api.post(`/moderation/deals/${id}/reject`, { revision: 1, reason: 'Name the town' });

  await openAs(poster, '/deals?page=mine');
  await expect(rowOf(page, 'A brewery')).toContainText('Name the town');
  await rowOf(page, 'A brewery').getByRole('link').click();
  await button(page, 'Edit').click();
  await field(page, 'Asking amount').fill('9m');
  await button(page, 'Back').click();
  await button(page, 'Edit').click();
  await expect(page.getByRole('alert')).toContainText(/did not save are back: Asking amount/);
  await page.getByRole('alert').getByRole('button').click();
  await sheetButton(page, 'Discard').click();
  await field(page, 'Title').fill('A brewery in Ghent');
  const description = 'Accounts at https://brewery.example/accounts';
  await poster.api.put(`/deals/${id}`, { ...DEAL, title: 'A brewery for sale', description });
  await button(page, 'Send for review').click();
  await expect(page.getByText(/Only you and the moderators can see it/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'A brewery in Ghent' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'https://brewery.example/accounts' })).toBeVisible();
  expect((await poster.api.get(`/deals/${id}`)).askAmount).toBeNull();

  await button(page, 'More options').click();
  await sheetButton(page, 'Close deal').click();
  await sheetButton(page, 'Close deal').click();
  await expect(page.getByText('This deal is no longer on offer.')).toBeVisible();
});

test('the list is current when the member comes back to it', async ({ page, newMember, openAs }) => {
  const [poster, moderator] = [await newMember(), await newMember({ isModerator: true })];
  const list = (title) => listDeal(poster, moderator, { title, industry: 'real-estate' });
  const [closed, deleted] = [await list('A closing mill'), await list('A vanishing barn')];
  await openAs(await newMember(), '/deals?industry=real-estate');
  await expect(page.getByRole('article')).toHaveCount(2);
  await poster.api.post(`/deals/${closed.id}/close`);
  await rowOf(page, 'A closing mill').getByRole('link').click();
  await expect(page.getByText('This deal is no longer on offer.')).toBeVisible();
  const reconnect = await cutOffApi(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('article')).toHaveText([/A vanishing barn/]);
  await reconnect();

  const tab = (name) => page.getByRole('navigation').getByRole('tab', { name });
  await tab('Feed').click();
  await poster.api.delete(`/deals/${deleted.id}`);
  await list('A new orchard');
  await tab('Deals').click();
  await expect(page.getByRole('article')).toHaveText([/A new orchard/]);
});

test('deals filter by type and industry, and stay readable offline', async ({ page, newMember, openAs }) => {
  const [poster, moderator] = [await newMember(), await newMember({ isModerator: true })];
  await listDeal(poster, moderator, {
    title: 'School meals venture',
    type: 'partnership',
    industry: 'education',
  });
  await listDeal(poster, moderator, { title: 'Language school', industry: 'education' });
  await listDeal(poster, moderator, { title: 'Ferry alliance', type: 'partnership', industry: 'transport' });

  await openAs(await newMember(), '/deals');
  await page.getByRole('checkbox', { name: 'Partnership' }).click();
  await expect(page.getByRole('article')).toHaveCount(2);
  await button(page, 'Industry').click();
  await page.getByRole('checkbox', { name: 'Education' }).click();
  await button(page, 'Show deals').click();
  await expect(page.getByRole('article')).toHaveText([/School meals venture/]);
  await expectAccessible(page);

  await page.waitForFunction(() => /"industry":"education"\}\]/.test(Object.values(localStorage).join()));
  await cutOffApi(page);
  await page.reload();
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await rowOf(page, 'School meals').getByRole('link').click();
  await expect(page.getByText(/^Verified on/)).toBeVisible();
  await expectAccessible(page);
});

test('an approval shows although it came before the socket was open', async ({ page, newMember, openAs }) => {
  const poster = await newMember();
  const moderator = await newMember({ isModerator: true });
  const { id, revision } = await poster.api.post('/deals', { ...DEAL, title: 'A cannery by the sea' });
  const approval = gate();
  await page.routeWebSocket(/./, async (socket) => {
    await approval.opened;
    socket.connectToServer();
  });
  await openAs(poster, `/deals/${id}`);
  await expect(page.getByText(/Only you and the moderators can see it/)).toBeVisible();

  await moderator.api.post(`/moderation/deals/${id}/approve`, { revision });
  approval.open();
  await expect(page.getByText(/^Verified on/)).toBeVisible();
});

test('an approval shows although it overtook the deal’s first load', async ({ page, newMember, openAs }) => {
  const poster = await newMember();
  const moderator = await newMember({ isModerator: true });
  const { id, revision } = await poster.api.post('/deals', { ...DEAL, title: 'A ferry line' });
  const [connected, told] = ['ready', DEALS_CHANGED].map((name) => socketEvent(page, name));
  const read = await holdAnswers(page, `/deals/${id}`, told);
  await openAs(poster, `/deals/${id}`);
  await Promise.all([read.opened, connected]);

  await moderator.api.post(`/moderation/deals/${id}/approve`, { revision });
  await expect(page.getByText(/^Verified on/)).toBeVisible();
});

test('sending an edit keeps another device’s, although an older read is still on its way', async ({
  page,
  newMember,
  openAs,
}) => {
  const poster = await newMember();
  const fields = { ...DEAL, title: 'A sawmill for sale' };
  const { id } = await poster.api.post('/deals', fields);
  // A socket would tell of the other edit.
  await page.routeWebSocket(/./, () => undefined);
  await openAs(poster, `/deals/${id}`);
  await expect(page.getByRole('heading', { name: fields.title })).toBeVisible();
  const sent = gate();
  const read = await holdAnswers(page, `/deals/${id}`, sent.opened, { times: 1 });
  await button(page, 'Edit').click();
  await read.opened;

  await poster.api.put(`/deals/${id}`, { ...fields, description: 'Written on the other device.' });
  await field(page, 'Title').fill('A sawmill in Umeå');
  await button(page, 'Send for review').click();
  sent.open();
  await expect(page.getByRole('heading', { name: 'A sawmill in Umeå' })).toBeVisible();
  expect(await poster.api.get(`/deals/${id}`)).toMatchObject({ description: 'Written on the other device.' });
});
