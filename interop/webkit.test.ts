import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { useTestApi } from '../apps/api/test/support/test-api';
import buildPage from '../packages/chat-engine/build-page.cjs';
import { createBridge, PAGE_LOADED, PAGE_RECEIVER } from '../packages/chat-engine/src/bridge';
import { directRoom, eventually, PASSPHRASE, useDevices } from '../packages/chat-engine/test/support/devices';

// WebKitGTK shares its JavaScript, WebAssembly and IndexedDB with iOS's web view. It is not an iPhone.

const PAGE = join(import.meta.dirname, '../packages/chat-engine/dist/engine.html');
const HOST = join(import.meta.dirname, 'support/web-view.py');

const api = useTestApi();
const { deviceOf, writer } = useDevices(() => api.url);
const dataFolder = mkdtempSync(join(tmpdir(), 'webkit-'));
let display, displayName, webView;

beforeAll(async () => {
  buildPage();
  display = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp']);
  displayName = `:${String(await once(display.stdout, 'data')).trim()}`;
});

afterAll(() => {
  webView?.kill();
  display.kill();
  rmSync(dataFolder, { recursive: true, force: true });
});

/** The engine's commands, across the real bridge to a new web view. */
async function engineInWebKit(host) {
  const env = { ...process.env, DISPLAY: displayName, NO_AT_BRIDGE: '1' };
  const child = (webView = spawn('/usr/bin/python3', [HOST, PAGE, dataFolder], {
    env,
    stdio: ['pipe', 'pipe', 'inherit'],
  }));
  const ended = once(child, 'close');
  const bridge = createBridge(
    host,
    (text) => child.stdin.writable && child.stdin.write(`${PAGE_RECEIVER}(${JSON.stringify(text)})\n`),
  );
  const lines = createInterface(child.stdout);
  expect(await Promise.race([once(lines, 'line'), ended])).toEqual([PAGE_LOADED]);
  lines.on('line', bridge.receive);

  // As on a phone, the page is thrown away without being told.
  const stop = () => (child.stdin.end(), ended);
  const commands = 'start connected sync setPassphrase recover watchRoom sendText sendFile readFile'.split(
    ' ',
  );
  return {
    stop,
    ...Object.fromEntries(commands.map((name) => [name, (...args) => bridge.call(name, ...args)])),
  };
}

it('recovers keys, exchanges text and files, and outlives a restart and the loss of its storage process', async () => {
  const [ada, lost] = await Promise.all([writer(), writer()]);
  const roomId = await directRoom(ada.member, lost.member);
  await lost.engine.sync();
  await lost.stop();
  await ada.says(roomId, 'While you had no device');

  const phone = await deviceOf(lost.member, undefined, engineInWebKit);
  await phone.engine.recover(PASSPHRASE);
  await phone.says(roomId, 'From WebKit 💶');
  const deck = randomBytes(300_000).toString('base64');
  await phone.engine.sendFile(roomId, { name: 'deck.pdf', mimeType: 'application/pdf' }, deck);
  const written = ['While you had no device', 'From WebKit 💶', '[file]'];
  for (const device of [ada, phone]) await device.sees(roomId, written);
  for (const device of [ada, phone])
    expect(await device.engine.readFile(roomId, device.messages(roomId)[2].id)).toBe(deck);
  await phone.engine.sync();

  const { device } = phone.session;
  await phone.restart();
  await phone.sees(roomId, written);
  expect(phone.session).toMatchObject({ device, keys: 'ready' });

  // IndexedDB lives in the network process, which iOS ends when memory is short.
  const storagePid = Number(execFileSync('pgrep', ['--parent', String(webView.pid), 'WebKitNetwork']));
  process.kill(storagePid, 'SIGKILL');
  await eventually(() => expect(phone.told).toHaveProperty('storage-closed'));
  await phone.restart();
  await phone.connect();
  await phone.says(roomId, 'Still here');
  await ada.sees(roomId, [...written, 'Still here']);
});
