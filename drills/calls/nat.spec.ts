import { spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { expect } from '../../e2e/support';
import { expectMedia, keepConnections, withFakeMedia } from '../../e2e/support/calls';
import { directRoom, SLOWLY, test } from '../../e2e/support/chat';
import { button } from '../../e2e/support/feed';
import { HOMES, PUBLIC_IP } from './network';

const TURN_SECRET = 'shared-with-coturn';

test.use({
  ...withFakeMedia,
  serverSettings: { HOST: '0.0.0.0', TURN_URLS: `turn:${PUBLIC_IP}`, TURN_SECRET },
});

const [children, browsers] = [[], []];
test.afterEach(async () => {
  await Promise.all(browsers.map((browser) => browser.close()));
  children.forEach((child) => child.kill('SIGKILL'));
});

function start([program, ...args]: string[], env = {}) {
  children.push(spawn(program, args, { env: { ...process.env, ...env }, stdio: 'ignore' }));
}

/** A browser in a home. It knows the server as localhost, because a call needs a secure address. */
async function pageAt(home: string, port: string, launchOptions) {
  start(['ip', 'netns', 'exec', home, 'socat', `TCP-LISTEN:${port},fork`, `TCP:${PUBLIC_IP}:${port}`]);
  const executablePath = test.info().outputPath(home);
  writeFileSync(
    executablePath,
    `#!/bin/sh\nexec ip netns exec ${home} ${launchOptions.executablePath} "$@"`,
    { mode: 0o755 },
  );
  const browser = await chromium.launch({ ...launchOptions, executablePath });
  browsers.push(browser);
  const page = await browser.newPage();
  await keepConnections(page);
  return page;
}

const candidateTypesInUse = (page) =>
  page.evaluate(async () => {
    const report = await window.connections.at(-1).getStats();
    const transport = [...report.values()].find(({ type }) => type === 'transport');
    const pair = report.get(transport.selectedCandidatePairId);
    return [pair.localCandidateId, pair.remoteCandidateId].map((id) => report.get(id).candidateType);
  });

test('two homes behind NAT see and hear each other through coturn, with the settings in infra/', async ({
  server,
  launchOptions,
  newMember,
  enterRoom,
}) => {
  const coturn = join(import.meta.dirname, '../../infra/coturn/start.sh');
  const TMPDIR = test.info().outputPath();
  start(['sh', coturn, '-L', PUBLIC_IP, '--db', join(TMPDIR, 'db')], { TURN_SECRET, PUBLIC_IP, TMPDIR });
  const members = [await newMember(), await newMember({ displayName: 'Bo Okafor' })];
  const roomId = await directRoom(...members);
  const pages = await Promise.all(HOMES.map((home) => pageAt(home, new URL(server.url).port, launchOptions)));
  await Promise.all(pages.map((page, index) => enterRoom(members[index], roomId, page)));

  await button(pages[0], 'Video call').click();
  await button(pages[1], 'Answer').click(SLOWLY);
  for (const page of pages) {
    await expectMedia(page, 'audio', 1);
    await expectMedia(page, 'video', 1);
    expect(await candidateTypesInUse(page)).toContain('relay');
  }
});
