import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { DateTime } from 'luxon';
import { createMember, openSignedIn } from './members';
import { socketEvent, watchRequests } from './network';
import { startServer } from './server';

export { expect };
export { apiClient, newEmail, PASSWORD } from './members';

export const test = base.extend({
  /** For a file's server: `test.use({ serverSettings: { SAMPLE_CONTENT: 'on' } })`. */
  serverSettings: [{}, { option: true }],

  /** Use `test` where one test's news could join another's stories. It costs seconds a test. */
  serverScope: ['file', { option: true }],

  /** Keeps a server for as long as the same owner asks for the same settings. */
  serverOf: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      let current;
      await use(async (owner, settings) => {
        const key = JSON.stringify([owner, settings]);
        if (current?.key === key) return current.server;
        await current?.server.stop();
        current = undefined;
        current = { key, server: await startServer(settings) };
        return current.server;
      });
      await current?.server.stop();
    },
    { scope: 'worker' },
  ],

  /** Files never share one: which of them a worker runs, and in what order, differs from run to run. */
  server: [
    async ({ serverOf, serverScope, serverSettings }, use, { file, testId }) =>
      use(await serverOf(serverScope === 'file' ? file : testId, serverSettings)),
    { timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** An uncaught error in the app fails the test. */
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await use(page);
    // The app may still be reading, and a handler that outlived the test would fail it.
    if (!page.isClosed()) await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(errors).toEqual([]);
  },

  /** `await newMember({ displayName: 'Bo', isModerator: true })` has `id`, `email` and `api.get/post/…`. */
  newMember: ({ server }, use) => use((profile) => createMember(server, profile)),

  /** `await openAs(member, '/feed')`. A third argument names another browser's page. */
  openAs: ({ server, page }, use) =>
    use((member, path, target = page) => openSignedIn(server, target, member, path)),

  /** The same, and waits for what the app reads again once its socket is open. */
  openSettled: ({ openAs, page }, use) =>
    use(async (member, path) => {
      const settled = watchRequests(page);
      await Promise.all([socketEvent(page, 'ready'), openAs(member, path)]);
      await settled();
    }),
});

/** For a test that counts on one date from start to end. If the day could end first, this waits for the next. */
export async function stayWithinOneDay(zone = 'UTC') {
  const left = DateTime.now().setZone(zone).endOf('day').diffNow().toMillis() + 1000;
  const { timeout } = test.info();
  if (left > timeout) return;
  test.setTimeout(timeout + left);
  await new Promise((resolve) => setTimeout(resolve, left));
}

/** Holds back whoever awaits `opened` until `open` is called. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { opened, open };
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
    ),
  ).toEqual([]);
}

/** Cuts the app off from the API while its own files still load, as an installed app's do. Returns the undo. */
export async function cutOffApi(page) {
  let isCut = true;
  const isApi = ({ pathname }) => !pathname.startsWith('/app');
  await page.route(isApi, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/./, (socket) => (isCut ? socket.close() : socket.connectToServer()));
  return async () => {
    isCut = false;
    await page.unroute(isApi);
  };
}
