import { expect, test } from '@playwright/test';
import { buildRelease, RELEASES } from '../apps/api/test/support/releases';
import { cutOffApi } from '../e2e/support';
import { openSignedIn } from '../e2e/support/members';
import { makeInstallation } from './installation';
import { fillServer, picture } from './server-data';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const message = (page, text) => page.getByRole('log', { name: 'Messages' }).getByText(text);

const expectStored = (page, text) =>
  expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);

const savedSince = (page, since) =>
  page.evaluate((since) => {
    const { queries } = JSON.parse(localStorage.getItem('saved-copy')).clientState;
    return JSON.stringify(queries.filter(({ state }) => state.dataUpdatedAt >= since));
  }, since);

/** Lists that the saved copy keeps, each with one of its rows. */
const listsIn = ({ live, deal, stories }) => [
  ['/projects?page=browse', live.title],
  ['/deals', deal.title],
  ['/feed?page=all', stories.saved.headline],
];

/** Text that is typed and left unsent: the screen, the field and the words. */
const draftsIn = ({ post, deal, draft, roomId }) => [
  ['/posts/new', 'Your post', 'A post for later'],
  [`/posts/${post.id}`, 'Add a comment', 'A comment for later'],
  ['/deals/new', 'Title', 'A deal for later'],
  [`/deals/${deal.id}/edit`, 'Title', 'A better title for the deal'],
  ['/assistant/new', 'Ask the assistant', 'A question for later'],
  [`/chats/${encodeURIComponent(roomId)}`, 'Message', 'A message for later'],
  [`/projects/${draft.id}/edit`, 'Summary', 'A summary typed on a plane'],
];

/** Uses the released app, so it does not follow changes to today's. Ends cut off from the API. */
async function fillBrowser(server, page, investorsPage, filled) {
  const room = `/chats/${encodeURIComponent(filled.roomId)}`;
  await openSignedIn(server, page, filled.founder, room);
  await openSignedIn(server, investorsPage, filled.investor, room);
  for (const each of [page, investorsPage]) await expect(button(each, 'Set')).toBeVisible();
  await button(investorsPage, 'Set').click();
  for (const name of ['Recovery passphrase', 'Repeat it'])
    await field(investorsPage, name).fill('orchard lantern seven rivers');
  await button(investorsPage, 'Save passphrase').click();
  await field(investorsPage, 'Message').fill('Sent before the upgrade');
  await button(investorsPage, 'Send').click();
  await expect(message(page, 'Sent before the upgrade')).toBeVisible();

  for (const [path, name, text] of draftsIn(filled)) {
    await page.goto(`${server.url}/app${path}`);
    await expect(field(page, name)).toBeVisible();
    if (path.startsWith('/projects')) break;
    await field(page, name).fill(text);
    await expectStored(page, text);
  }
  // A project's draft would be sent at once, so it is typed last, and stays on the device.
  await page.route('**/projects/*', (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.fallback(),
  );
  const [, name, text] = draftsIn(filled).at(-1);
  await field(page, name).fill(text);
  await expectStored(page, text);

  await page.goto(`${server.url}/app/posts/new`);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add images').click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await picture() });
  await expect(page.getByRole('img', { name: 'Image 1 of 1' })).toBeVisible();

  for (const [path, text] of listsIn(filled)) {
    const since = Date.now();
    await page.goto(`${server.url}/app${path}`);
    await expect.poll(() => savedSince(page, since)).toContain(text);
  }
  for (const each of [page, investorsPage]) await each.goto('about:blank');
  await page.unrouteAll();
}

for (const release of RELEASES)
  test(`what ${release} stored in a browser opens whole`, async ({ page, browser }) => {
    const server = await makeInstallation('embedded');
    const investorsPage = await (await browser.newContext()).newPage();
    try {
      await server.start(buildRelease(release));
      const filled = await fillServer(server);
      await fillBrowser(server, page, investorsPage, filled);

      await server.start();
      const errors = [];
      page.on('pageerror', (error) => errors.push(error.stack));
      const open = (path, target = page) => target.goto(`${server.url}/app${path}`);

      const reconnect = await cutOffApi(page);
      for (const [path, text] of listsIn(filled)) {
        await open(path);
        await expect(page.getByText(text).first(), `${path} offline`).toBeVisible();
      }
      await reconnect();

      for (const [path, name, text] of draftsIn(filled)) {
        await open(path);
        await expect(field(page, name), `the draft at ${path}`).toHaveValue(text);
      }
      await expect
        .poll(() => filled.founder.api.get(`/projects/${filled.draft.id}`))
        .toMatchObject({ title: filled.draft.title, summary: 'A summary typed on a plane' });
      await open('/posts/new');
      await expect(page.getByRole('img', { name: 'Image 1 of 1' })).toHaveJSProperty('complete', true);

      for (const each of [page, investorsPage]) {
        await open(`/chats/${encodeURIComponent(filled.roomId)}`, each);
        await expect(message(each, 'Sent before the upgrade')).toBeVisible();
      }
      await field(investorsPage, 'Message').fill('Sent after it');
      await button(investorsPage, 'Send').click();
      await expect(message(page, 'Sent after it')).toBeVisible();
      expect(errors).toEqual([]);
    } finally {
      await investorsPage.context().close();
      await server.remove();
    }
  });
