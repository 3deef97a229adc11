import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createMember, openSignedIn } from './members';
import { startServer } from './server';

export { expect };
export { apiClient, newEmail, PASSWORD } from './members';

export const test = base.extend({
  /** Settings for a file's own server: `test.use({ serverSettings: { SAMPLE_CONTENT: 'on' } })`. */
  serverSettings: [{}, { scope: 'worker', option: true }],

  /** Shared by a worker's tests, so each test makes its own members. */
  server: [
    async ({ serverSettings }, use) => {
      const server = await startServer(serverSettings);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** An uncaught error in the app fails the test. */
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors).toEqual([]);
  },

  /** `await newMember({ displayName: 'Bo', isModerator: true })` has `id`, `email` and `api.get/post/…`. */
  newMember: ({ server }, use) => use((profile) => createMember(server, profile)),

  /** `await openAs(member, '/feed')`. A third argument names another browser's page. */
  openAs: ({ server, page }, use) =>
    use((member, path, target = page) => openSignedIn(server, target, member, path)),
});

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
