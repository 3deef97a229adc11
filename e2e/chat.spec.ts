import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { tracesOf } from '../apps/api/test/support/traces';
import { expect, expectAccessible, stayWithinOneDay } from './support';
import {
  bubble,
  bubbles,
  directRoom,
  fillPassphrase,
  hasKeys,
  messageField,
  PASSPHRASE,
  say,
  setPassphrase,
  SLOWLY,
  test,
} from './support/chat';
import { sheetButton } from './support/deals';
import { button, shownRows } from './support/feed';

test.describe.configure({ timeout: 180_000 });

const sent = (page, text) => bubble(page, text).getByRole('img', { name: 'Sent' });
const firstLines = async (page) => (await shownRows(page)).map((row) => row.split('\n')[0]);

/** Everything that a browser sends, and every socket frame that it gets. */
function recordTraffic(page, traffic) {
  page.on('request', (request) => traffic.push(`${request.url()} ${request.postDataBuffer() ?? ''}`));
  page.on('websocket', (socket) => {
    for (const event of ['framesent', 'framereceived'])
      socket.on(event, ({ payload }) => traffic.push(String(payload)));
  });
}

async function placesOnServer(server, texts) {
  const places = await tracesOf({ sql: server.sql, env: { DATA_DIR: server.dataDir } }, texts);
  for (const entry of await readdir(server.dataDir, { recursive: true, withFileTypes: true })) {
    // The embedded database removes files as it runs.
    const content = await readFile(join(entry.parentPath, entry.name)).catch(() => '');
    if (texts.some((text) => content.includes(text))) places.push(entry.name);
  }
  return [...places, ...texts.filter((text) => server.log().includes(text)).map((text) => `log: ${text}`)];
}

async function attach(page, kind, file) {
  await button(page, 'Attach').click();
  const chooser = page.waitForEvent('filechooser');
  await sheetButton(page, kind).click();
  await (await chooser).setFiles(file);
}

const recordClip = (page) =>
  page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 160, height: 120 });
    const painting = setInterval(() => canvas.getContext('2d').fillRect(0, 0, 80, 60), 30);
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const parts = [];
    recorder.ondataavailable = ({ data }) => parts.push(data) === 3 && recorder.stop();
    recorder.start(100);
    await new Promise((stopped) => (recorder.onstop = stopped));
    clearInterval(painting);
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  });

test('acceptance 5: two members read each other, the server holds only ciphertext, and a new browser needs the passphrase', async ({
  page: ada,
  server,
  newMember,
  newBrowser,
  openAs,
}) => {
  const [offer, answer, terms] = [
    'We offer 4.2 million',
    'Agreed, see you in Turku',
    'Liquidation preference 1x',
  ];
  const [adaMember, boMember] = await Promise.all([
    newMember(),
    newMember({ displayName: 'Bo Häkkinen', role: 'founder' }),
  ]);
  const [bo, third, traffic] = [await newBrowser(), await newBrowser(), []];
  [ada, bo, third].forEach((page) => recordTraffic(page, traffic));

  await test.step('the first message waits only for the other side’s keys, and then a passphrase is asked for', async () => {
    await openAs(adaMember, '/chats');
    await button(ada, 'Find a member').click();
    await ada.getByRole('searchbox').fill('hakk');
    await button(ada, /Bo Häkkinen/).click();
    await hasKeys(ada, adaMember);
    await expect(button(ada, 'Set')).toBeHidden();
    await say(ada, offer);
    await expect(ada.getByText(/^Waiting for Bo Häkkinen to open the app/)).toBeVisible(SLOWLY);
    await button(ada, 'Set').click();
    await fillPassphrase(ada, 'short');
    await button(ada, 'Save passphrase').click();
    await expect(ada.getByText('A passphrase has 10 to 200 characters.')).toBeVisible();
    await fillPassphrase(ada);
    await button(ada, 'Save passphrase').click();
    await expect(ada.getByText(/^Waiting for Bo Häkkinen to open the app/)).toBeVisible(SLOWLY);
    await expect(bubble(ada, offer)).toContainText('Waiting');
  });

  await test.step('both read the text', async () => {
    await openAs(boMember, '/chats', bo);
    await expect(bo.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible(SLOWLY);
    const row = bo.getByRole('link', { name: new RegExp(`^Ada Lindqvist .*${offer} 1 unread`) });
    await expect(row).toBeVisible();
    await expectAccessible(bo);
    await row.click();
    await expect(bubble(bo, offer)).toBeVisible();
    await expect.poll(async () => (await boMember.api.get('/chats/summary')).unreadCount).toBe(0);
    await messageField(bo).fill(answer);
    await expect(ada.getByText('typing…')).toBeVisible();
    await messageField(bo).press('Enter');
    await expect(bubble(ada, answer)).toBeVisible();
    await setPassphrase(bo);
  });

  await test.step('a file, a photo and a video arrive, and one that is too large is refused', async () => {
    const huge = test.info().outputPath('huge.bin');
    await writeFile(huge, Buffer.alloc(25 * 1024 ** 2 + 1));
    await attach(ada, /^File/, huge);
    await expect(ada.getByText('A file may be up to 25 MB.')).toBeVisible();
    const photo = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } })
      .png()
      .toBuffer();
    await attach(ada, /^File/, {
      name: 'term-sheet.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from(terms),
    });
    await attach(ada, /^Photos/, { name: 'site.png', mimeType: 'image/png', buffer: photo });
    await button(ada, 'Remove photo.jpg').waitFor();
    await attach(ada, /^Video/, {
      name: 'pitch.webm',
      mimeType: 'video/webm',
      buffer: Buffer.from(await recordClip(ada)),
    });
    await button(ada, 'Remove pitch.webm').waitFor();
    await button(ada, 'Send').click();

    await expect(button(bo, 'View photo.jpg').locator('img')).toHaveJSProperty('naturalWidth', 800, SLOWLY);
    await button(bo, 'Load video').waitFor();
    await expectAccessible(bo);
    await button(bo, 'Load video').click();
    await expect(bo.locator('video')).toHaveJSProperty('videoWidth', 160);
    const download = bo.waitForEvent('download');
    await button(bo, 'Save term-sheet.txt').click();
    expect(await readFile(await (await download).path(), 'utf8')).toBe(terms);
  });

  await test.step('a third browser reads the history only after the passphrase', async () => {
    await openAs(boMember, new URL(bo.url()).pathname.replace('/app', ''), third);
    await expect(bubble(third, 'Unable to decrypt')).toHaveCount(5, SLOWLY);
    await button(third, 'Recover keys').click();
    const field = third.getByRole('textbox', { name: 'Recovery passphrase' });
    await field.fill('not the passphrase');
    await button(third, 'Unlock chats').click();
    await expect(third.getByText('That is not your recovery passphrase.')).toBeVisible(SLOWLY);
    await expectAccessible(third);
    await field.fill(PASSPHRASE);
    await button(third, 'Unlock chats').click();
    await expect(bubble(third, offer)).toBeVisible(SLOWLY);
    await expect(bubble(third, answer)).toBeVisible();
  });

  const secrets = [offer, answer, terms, 'term-sheet', PASSPHRASE];
  expect(traffic.filter((item) => secrets.some((secret) => item.includes(secret)))).toEqual([]);
  expect(await placesOnServer(server, secrets)).toEqual([]);
  // The same searches do find the ciphertext.
  const [, ciphertext] = traffic
    .find((item) => item.startsWith('{"event":"message","id"'))
    .match(/"ciphertext":"(.{40})/);
  expect(await placesOnServer(server, [ciphertext])).not.toEqual([]);
});

test('messages written offline arrive once and in order, history pages back, and a blocked member cannot write', async ({
  page: ada,
  context,
  newMember,
  newBrowser,
  enterRoom,
}) => {
  await stayWithinOneDay();
  const [adaMember, boMember] = await Promise.all([newMember(), newMember({ displayName: 'Bo Berg' })]);
  const roomId = await directRoom(adaMember, boMember);
  const bo = await newBrowser();
  // The first message reaches the server, and the line drops before its answer comes back.
  const line = { state: 'up' };
  await ada.routeWebSocket(/./, (socket) => {
    if (line.state === 'down') return socket.close();
    const upstream = socket.connectToServer();
    socket.onMessage((frame) => {
      upstream.send(frame);
      if (line.state === 'failing' && JSON.parse(frame).event === 'message') line.state = 'down';
    });
    upstream.onMessage((frame) => (line.state === 'down' ? socket.close() : socket.send(frame)));
  });
  await Promise.all([enterRoom(adaMember, roomId), enterRoom(boMember, roomId, bo)]);

  await test.step('the outbox and the draft outlast a restart', async () => {
    line.state = 'failing';
    await say(ada, 'One');
    await expect.poll(() => line.state).toBe('down');
    for (const text of ['Two', 'Three']) await say(ada, text);
    await expect(bubble(ada, 'Sending')).toHaveCount(3);
    await messageField(ada).fill('Four');
    line.state = 'up';
    await ada.reload();
    await expect(messageField(ada)).toHaveValue('Four');
    await button(ada, 'Send').click(SLOWLY);
    await expect(sent(ada, 'Four')).toBeVisible(SLOWLY);
    for (const page of [ada, bo])
      await expect.poll(() => firstLines(page)).toEqual(['One', 'Two', 'Three', 'Four']);
  });

  await test.step('a long history opens at its end', async () => {
    await bo.goto('about:blank');
    for (let number = 5; number <= 26; number++) await say(ada, `Note ${number}.`);
    await expect(sent(ada, 'Note 26.')).toBeInViewport(SLOWLY);
    await bo.goBack();
    await expect(bubble(bo, 'Note 26.')).toBeInViewport(SLOWLY);
    await bubbles(bo).filter({ hasText: 'Note 26.' }).hover();
    await expect(async () => {
      await bo.mouse.wheel(0, -600);
      await expect(bo.getByText('Today', { exact: true })).toBeInViewport({ timeout: 300 });
    }).toPass(SLOWLY);
    await expect
      .poll(async () => (await firstLines(bo)).slice(0, 5))
      .toEqual(['One', 'Two', 'Three', 'Four', 'Note 5.']);
  });

  await test.step('a second tab says where chat is', async () => {
    const tab = await context.newPage();
    await tab.goto(ada.url());
    await expect(tab.getByText(/^Chats and calls are open in another tab/)).toBeVisible(SLOWLY);
    await tab.close();
  });

  await test.step('blocking', async () => {
    await messageField(ada).fill('Are you there?');
    await button(bo, 'More options').click();
    await sheetButton(bo, 'Block Ada Lindqvist').click();
    await sheetButton(bo, 'Block').click();
    await expect(bo.getByText('You can no longer write in this chat.')).toBeVisible();
    await button(ada, 'Send').click();
    await expect(bubble(ada, 'Are you there?')).toContainText('Not sent');
    await expect(messageField(ada)).toBeHidden();
    expect((await boMember.api.get('/chats/summary')).unreadCount).toBe(0);

    await boMember.api.delete(`/blocks/${adaMember.id}`);
    await button(ada, 'Try again').click();
    await expect(messageField(ada)).toBeVisible();
    await button(bo, 'Go to the newest message').click();
    await expect(bubble(bo, 'Are you there?')).toHaveCount(1);
  });
});

test('a group is made, talked in without a member who never came, and left', async ({
  page: ada,
  newMember,
  newBrowser,
  openAs,
}) => {
  const [adaMember, kim] = await Promise.all(
    ['Ada Lindqvist', 'Kim Ostrander', 'Lea Ostrander'].map((displayName) => newMember({ displayName })),
  );
  const other = await newBrowser();
  await Promise.all([openAs(adaMember, '/chats'), openAs(kim, '/chats', other)]);
  await button(ada, 'New chat').click();
  await button(ada, 'New group').click();
  await ada.getByRole('searchbox').fill('ostrander');
  for (const name of [/Kim Ostrander/, /Lea Ostrander/]) await ada.getByRole('checkbox', { name }).click();
  await expectAccessible(ada);
  await button(ada, 'Continue').click();
  await ada.getByRole('textbox', { name: 'Group name' }).fill('Baltic wind syndicate');
  await button(ada, 'Create group').click();
  await other.getByRole('link', { name: /^Baltic wind syndicate/ }).click();
  await hasKeys(other, kim);

  await say(ada, 'First close is on Friday');
  await expect(ada.getByText(/^Waiting for Lea Ostrander to open/)).toBeVisible();
  await button(ada, 'Send now').click();
  await sheetButton(ada, 'Send now').click();
  await expect(bubble(other, 'First close is on Friday')).toContainText('Ada Lindqvist');

  await say(other, 'I am out');
  await button(other, 'Send now').click();
  await sheetButton(other, 'Send now').click();
  await expect(bubble(ada, 'I am out')).toBeVisible();
  await other.getByRole('link', { name: /3 members/ }).click();
  await expect(other.getByRole('link', { name: /Lea Ostrander/ })).toBeVisible();
  await button(other, 'Leave group').click();
  await sheetButton(other, 'Leave').click();
  await expect(other.getByText('No chats yet')).toBeVisible();
  await expect(ada.getByText('2 members')).toBeVisible();
  await expect(bubble(ada, 'I am out')).toContainText('Kim Ostrander');
  await button(ada, 'Back').click();
  await expect(
    ada.getByRole('link', { name: /^Baltic wind syndicate .*Kim Ostrander.*I am out/ }),
  ).toBeVisible();
});
