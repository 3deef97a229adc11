import { cutOffApi, expect, expectAccessible, test } from './support';
import { button } from './support/feed';
import { field, FIELDS, mine, publishFree } from './support/projects';

/** Fails the app's requests and leaves its socket open, as a short break does. Returns the undo. */
async function dropRequests(page) {
  const isApi = ({ pathname }) => !pathname.startsWith('/app');
  await page.route(isApi, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(isApi);
}

/** A device that hears nothing of what other devices do. */
const withoutSocket = (page) => page.routeWebSocket(/./, (socket) => socket.close());

test('a draft written offline is kept, then sent, and not published', async ({ page, newMember, openAs }) => {
  const member = await newMember();
  await openAs(member, '/projects/new');
  await expect(field(page, 'Title')).toBeVisible();
  const reconnect = await cutOffApi(page);
  await field(page, 'Title').fill('Written on a plane');
  await expect(page.getByText(/sent when you are back online/)).toBeVisible();
  expect(await mine(member)).toEqual([]);
  await reconnect();
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Written on a plane');
  await expect.poll(() => mine(member)).toMatchObject([{ title: 'Written on a plane', state: 'draft' }]);

  const resume = await dropRequests(page);
  await field(page, 'Summary').fill('Written in a tunnel');
  await expect(page.getByText(/sent when you are back online/)).toBeVisible();
  await resume();
  await expect.poll(() => mine(member)).toMatchObject([{ summary: 'Written in a tunnel' }]);
});

test("two devices' edits merge by field, and only a field that both changed is asked about", async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  const { id, revision } = await member.api.post('/projects', { ...FIELDS, title: 'The shared draft' });
  await openAs(member, `/projects/${id}/edit`);
  await expect(field(page, 'Title')).toHaveValue('The shared draft');
  let reconnect = await dropRequests(page);
  await field(page, 'Summary').fill('Summed up on the phone');
  await member.api.patch(`/projects/${id}`, { revision, title: 'Named on the laptop' });
  await reconnect();
  await expect
    .poll(() => mine(member))
    .toMatchObject([{ title: 'Named on the laptop', summary: 'Summed up on the phone' }]);
  await expect(field(page, 'Title')).toHaveValue('Named on the laptop');
  await expect(page.getByText('Draft saved')).toBeVisible();

  reconnect = await dropRequests(page);
  await field(page, 'Title').fill('Typed on the phone');
  await field(page, 'Summary').fill('Summed up again');
  const [now] = await mine(member);
  await member.api.patch(`/projects/${id}`, {
    revision: now.revision,
    title: 'Typed on the laptop',
    stage: 'idea',
  });
  await reconnect();
  const sheet = page.getByRole('dialog', { name: 'Changed on another device' });
  await expect(sheet.getByRole('radiogroup')).toHaveCount(1);
  await expectAccessible(page);
  expect((await mine(member))[0].title).toBe('Typed on the laptop');
  await sheet.getByRole('radio', { name: /Typed on the phone/ }).click();
  await button(sheet, 'Keep the chosen versions').click();
  await expect
    .poll(() => mine(member))
    .toMatchObject([{ title: 'Typed on the phone', summary: 'Summed up again', stage: 'idea' }]);
});

for (const [cost, press] of [
  ['the free listing', 'Publish for free'],
  ['a payment', /^Pay .* and publish/],
]) {
  test(`what another device typed after the preview does not go live for ${cost}`, async ({
    page,
    newMember,
    openAs,
  }) => {
    const member = await newMember();
    if (cost === 'a payment') await publishFree(member, 'The first project');
    const { id, revision } = await member.api.post('/projects', { ...FIELDS, title: 'The previewed draft' });
    await withoutSocket(page);
    await openAs(member, `/projects/${id}/edit`);
    await button(page, 'Preview').click();
    await member.api.patch(`/projects/${id}`, { revision, summary: 'Note to self: we are nearly broke' });
    await button(page, 'Publish').click();
    await page.getByRole('button', { name: press }).click();

    await expect(page.getByText(/Another device changed .?Summary/)).toBeVisible();
    await expect(page.getByText('Note to self: we are nearly broke').last()).toBeVisible();
    expect((await member.api.get(`/projects/${id}`)).state).toBe('draft');
    expect((await member.api.get('/purchases')).items).toEqual([]);
  });
}

test('autosave is one request, and never edits a project that was published elsewhere', async ({
  page,
  newMember,
  openSettled,
}) => {
  const member = await newMember();
  const { id } = await member.api.post('/projects', { ...FIELDS, title: 'The first title' });
  await openSettled(member, `/projects/${id}/edit`);
  await expect(field(page, 'Title')).toHaveValue('The first title');
  const nextSave = () => page.waitForResponse((response) => response.request().method() === 'PATCH');
  const methods = [];
  page.on(
    'request',
    (request) => request.url().endsWith(`/projects/${id}`) && methods.push(request.method()),
  );
  await Promise.all([nextSave(), field(page, 'Title').fill('The second title')]);
  expect(await mine(member)).toMatchObject([{ title: 'The second title' }]);
  expect(methods).toEqual(['PATCH']);

  await page.route(`**/projects/${id}`, async (route) => {
    if (route.request().method() === 'PATCH') await member.api.post(`/projects/${id}/publish`);
    await route.continue();
  });
  const answer = nextSave();
  await field(page, 'Title').fill('A half-typed ti');
  expect(await (await answer).json()).toMatchObject({ code: 'not_draft' });
  await expect(field(page, 'Title')).toHaveValue('A half-typed ti');
  expect(await mine(member)).toMatchObject([{ title: 'The second title', state: 'active' }]);
});

test('a Save that failed offline is never sent later, and a re-list says what it leaves out', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  const { id } = await publishFree(member, 'The live title');
  await openAs(member, `/projects/${id}/edit`);
  await expect(field(page, 'Title')).toHaveValue('The live title');
  const resume = await dropRequests(page);
  await field(page, 'Title').fill('A title that was taken back');
  await button(page, 'Save changes').click();
  await expect(page.getByText(/Cannot reach the server/)).toBeVisible();
  await resume();
  await field(page, 'Title').fill('The better title');
  await button(page, 'Save changes').click();
  await expect.poll(() => mine(member)).toMatchObject([{ title: 'The better title', revision: 2 }]);

  await member.api.post(`/projects/${id}/close`);
  await openAs(member, `/projects/${id}`);
  await button(page, 'Edit').click();
  await field(page, 'Amount sought').fill('2m');
  await button(page, 'Back').last().click();
  await button(page, 'Re-list').click();
  await expect(page.getByRole('dialog').getByText(/Left out.*Amount sought/)).toBeVisible();
});

test('an amount is never stored under another currency than it was typed in', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  await openAs(member, '/projects/new');
  await field(page, 'Amount sought').fill('$750k');
  await expect.poll(() => mine(member)).toMatchObject([{ amountSought: 750_000, currency: 'USD' }]);
  await button(page, 'Currency: USD').click();
  await page.getByRole('radio', { name: 'JPY' }).click();
  await expect(page.getByText(/The currency is set to JPY/)).toBeVisible();
  await field(page, 'Title').fill('Saved with the rest');
  await expect
    .poll(() => mine(member))
    .toMatchObject([{ title: 'Saved with the rest', amountSought: 750_000, currency: 'USD' }]);

  await button(page, 'Preview').click();
  await expect(page.getByText('Summary is required')).toBeInViewport();
});

test('offline, a listed draft opens and is deleted, unless another device has changed it', async ({
  page,
  newMember,
  openAs,
}) => {
  const member = await newMember();
  const changed = await member.api.post('/projects', { title: 'Changed meanwhile' });
  await member.api.post('/projects', { title: 'No longer wanted' });
  await openAs(member, '/projects?page=mine');
  await expect(page.getByText('No longer wanted')).toBeVisible();
  const resume = await dropRequests(page);
  for (const title of ['No longer wanted', 'Changed meanwhile']) {
    await page.getByRole('link', { name: title }).click();
    await expect(field(page, 'Title')).toHaveValue(title);
    await button(page, 'Delete').click();
    await button(page.getByRole('dialog'), 'Delete').click();
    await expect(field(page, 'Title')).toBeHidden();
    await expect(page.getByRole('link', { name: title })).toBeHidden();
  }
  await member.api.patch(`/projects/${changed.id}`, { revision: 1, summary: 'An hour of work' });
  await resume();
  await expect.poll(() => mine(member)).toMatchObject([{ id: changed.id, summary: 'An hour of work' }]);
  await expect(page.getByRole('link', { name: 'Changed meanwhile' })).toBeVisible();
});
