import { expect, expectAccessible } from './support';
import { control, expectMedia, heading, keepConnections, ringOf, tile, withFakeMedia } from './support/calls';
import { directRoom, SLOWLY, test } from './support/chat';
import { button } from './support/feed';

test.describe.configure({ timeout: 240_000 });

test.use(withFakeMedia);

const isPlaying = (locator) => locator.evaluate((player) => !player.paused && player.currentTime > 0);

test('acceptance 6: a local push raises the ring, and answering carries audio both ways', async ({
  page: ada,
  server,
  newMember,
  newBrowser,
  enterRoom,
}) => {
  const members = [await newMember(), await newMember({ displayName: 'Bo Okafor' })];
  const roomId = await directRoom(...members);
  const bo = await newBrowser();
  await Promise.all([ada, bo].map(keepConnections));

  // Bo is told of a ringing call by nothing but the push.
  const frames = [];
  await bo.routeWebSocket(/socket/, (client) =>
    client.connectToServer().onMessage((frame) => {
      frames.push(frame);
      if (!frame.includes('"ownState":"ringing"')) client.send(frame);
    }),
  );
  await Promise.all([enterRoom(members[0], roomId), enterRoom(members[1], roomId, bo)]);

  await button(ada, 'Voice call').click();
  await expect(ringOf(bo)).toContainText('Ada Lindqvist', SLOWLY);
  await expect(ada.getByText('Ringing…')).toBeVisible();
  await bo.keyboard.press('Space');
  await expectAccessible(bo);
  await button(bo, 'Answer').click();
  await Promise.all([ada, bo].map((page) => expectMedia(page, 'audio', 1)));
  await expect.poll(() => isPlaying(ada.locator('audio'))).toBe(true);

  const signals = frames.filter((frame) => frame.includes('"event":"call.accept"'));
  expect(signals).not.toEqual([]);
  for (const signal of signals) expect(atob(JSON.parse(signal).data.payload)).not.toContain('a=fingerprint');
  expect(JSON.stringify([frames, await server.sql('SELECT frame FROM call_signals')])).not.toContain(
    'a=fingerprint',
  );

  await control(bo, 'Mute').click();
  await expect(tile(ada, 'Bo Okafor').getByRole('img', { name: 'Muted' })).toBeVisible();
  await control(bo, 'Camera').click();
  await expectMedia(ada, 'video', 1);
  await control(bo, 'Camera').click();
  await expect(ada.locator('video')).toHaveCount(0);
  await control(ada, 'Speaker').click();
  await expect(ada.locator('audio')).toHaveJSProperty('muted', true);
  await expectAccessible(ada);

  await button(ada, 'Back').click();
  await button(ada, 'Return to call').click();
  await button(ada, 'Hang up').click();
  await expect(heading(bo, 'Call ended')).toBeVisible();
  await expect(ada.getByText(/^Voice call · \d+:\d\d · /)).toBeVisible();
  await button(bo, 'Close').click();

  await test.step('a declined call and a missed one show as such', async () => {
    await button(ada, 'Voice call').click();
    await button(bo, 'Decline').click(SLOWLY);
    await expect(heading(ada, 'Declined')).toBeVisible();
    await button(ada, 'Close').click();

    await button(ada, 'Voice call').click();
    await expect(ringOf(bo)).toBeVisible(SLOWLY);
    await button(ada, 'Hang up').click();
    await expect(ringOf(bo)).toBeHidden();
    await expect(bo.getByText(/^Missed voice call/)).toBeVisible();
    await button(bo, 'Back').click();
    await bo.getByRole('tab', { name: /^Chats/ }).click();
    await expect(bo.getByRole('link', { name: /^Ada Lindqvist .*Missed call/ })).toBeVisible();
  });

  await test.step('a blocked microphone is explained', async () => {
    await ada.context().clearPermissions();
    await ada.context().grantPermissions([]);
    await button(ada, 'Voice call').click();
    await expect(heading(ada, 'The microphone is blocked')).toBeVisible();
    await expect(ada.getByText(/site settings/)).toBeVisible();
    await expectAccessible(ada);
  });
});

test('a three-way video call connects everyone, and goes on as they leave and return', async ({
  page: ada,
  newMember,
  newBrowser,
  enterRoom,
}) => {
  const names = ['Ada Lindqvist', 'Bo Okafor', 'Chiara Benedetti-Montgomery of Northern Lights Capital'];
  const members = await Promise.all(names.map((displayName) => newMember({ displayName })));
  const memberIds = members.slice(1).map(({ id }) => id);
  const { roomId } = await members[0].api.post('/chats/groups', { name: 'Series A syndicate', memberIds });
  const others = [await newBrowser(), await newBrowser({ viewport: { width: 360, height: 640 } })];
  const pages = [ada, ...others];
  await Promise.all(pages.map(keepConnections));
  await Promise.all(pages.map((page, index) => enterRoom(members[index], roomId, page)));

  await button(ada, 'Video call').click();
  await expect(
    heading(others[0].getByRole('dialog', { name: /^Group video call from .?Ada/ }), 'Series A syndicate'),
  ).toBeVisible(SLOWLY);
  await Promise.all(others.map((page) => button(page, 'Answer').click(SLOWLY)));
  for (const page of pages) {
    await expectMedia(page, 'video', 2);
    await expectMedia(page, 'audio', 2);
  }
  await expect.poll(() => isPlaying(tile(ada, names[1]).locator('video')), SLOWLY).toBe(true);
  const limits = await ada.evaluate(() =>
    window.connections.slice(-2).map((each) => each.getSenders()[1].getParameters().encodings[0].maxBitrate),
  );
  expect(limits).toEqual([700_000, 700_000]);

  await button(ada, 'Hang up').click();
  for (const page of others) {
    await expect(tile(page, names[0])).toBeHidden(SLOWLY);
    await expectMedia(page, 'video', 1);
  }

  await button(ada, 'Join').click();
  await expectMedia(ada, 'video', 2);
  // Within the site, because Chromium gives a page that leaves for another only half a second to say so.
  await others[0].goto(new URL('/health', others[0].url()).href);
  await expect(tile(ada, names[1])).toBeHidden();
});
