import { expect, expectAccessible, gate, test } from './support';

const engineFrame = (page) => page.locator('iframe[title="Chat encryption"]');

/** Notes the device that the server names each time one of the page's sockets attaches. */
function attachedDevices(page) {
  const deviceIds = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      const { data } = JSON.parse(payload);
      if (data?.secret) deviceIds.push(data.deviceId);
    }),
  );
  return deviceIds;
}

const framesSent = (page, text: string) =>
  page.waitForEvent('websocket', { timeout: 40_000 }).then((socket) =>
    socket.waitForEvent('framesent', {
      predicate: ({ payload }) => payload.includes(text),
      timeout: 40_000,
    }),
  );

test('the engine starts after the feed, makes keys unasked, and can reach no network', async ({
  page,
  server,
  newMember,
  openAs,
}) => {
  const isFeed = ({ pathname }) => pathname === '/feed';
  const feed = gate();
  await page.route(isFeed, (route) => feed.opened.then(() => route.continue()));
  await page.clock.install();
  const published = framesSent(page, '/keys/signatures/upload');
  const asked = page.waitForRequest((request) => isFeed(new URL(request.url())), { timeout: 40_000 });
  await openAs(await newMember());
  await asked;
  await page.clock.runFor(10_000);
  await expect(engineFrame(page)).toHaveCount(0);

  const served = page.waitForResponse(/engine\.\w+\.html$/, { timeout: 40_000 });
  feed.open();
  await published;
  expect((await served).headers()).toMatchObject({
    'cache-control': expect.stringContaining('immutable'),
    'content-security-policy': "frame-ancestors 'self'",
  });
  await expectAccessible(page);

  const reach = (url) =>
    fetch(url).then(
      ({ ok }) => ok,
      () => false,
    );
  const frame = await (await engineFrame(page).elementHandle()).contentFrame();
  expect(await page.evaluate(reach, `${server.url}/health`)).toBe(true);
  expect(await frame.evaluate(reach, `${server.url}/health`)).toBe(false);
});

test('one tab runs the engine, and each account can keep a device of its own through sign-out', async ({
  page,
  context,
  newMember,
  openAs,
}) => {
  const [ada, bo] = [await newMember(), await newMember()];
  const second = await context.newPage();
  const [inFirst, inSecond] = [attachedDevices(page), attachedDevices(second)];
  const attaches = (count: number) => expect.poll(() => inSecond.length, { timeout: 30_000 }).toBe(count);
  const published = framesSent(page, '/keys/signatures/upload');
  await openAs(ada);
  await published;

  await second.goto('/app/settings');
  await expect
    .poll(() => second.evaluate(async () => (await navigator.locks.query()).pending.length))
    .toBe(1);
  await expect(engineFrame(second)).toHaveCount(0);
  await page.close();
  await attaches(1);

  await second.getByRole('button', { name: 'Sign out' }).click();
  await second.getByRole('switch', { name: /^Keep them/ }).click();
  await second.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(engineFrame(second)).toHaveCount(0);
  await openAs(bo, '/', second);
  await attaches(2);
  await openAs(ada, '/', second);
  await attaches(3);
  expect(inSecond).toEqual([inFirst[0], expect.not.stringMatching(inFirst[0]), inFirst[0]]);
});
