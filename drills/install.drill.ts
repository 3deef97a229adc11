import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { listFree } from '../apps/api/test/projects/founders';
import { clientAt, signUpAt } from '../apps/api/test/support/client';
import { runCommand, startProcess } from '../apps/api/test/support/processes';

const checkout = join(import.meta.dirname, '..');
// As in a user's own terminal: without what `npm run` and the test runner add.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_registry)|INIT_CWD|NODE_ENV|VITEST)/.test(name),
  ),
);
const npm = async (cwd, ...args) => (await promisify(execFile)('npm', args, { cwd, env })).stdout.trim();

const INSTALLS = {
  async 'the packed file, installed globally'(folder) {
    const file = await npm(checkout, 'pack', '--silent', `--pack-destination=${folder}`);
    await npm(folder, 'install', '--global', `--prefix=${join(folder, 'global')}`, join(folder, file));
    return join(folder, 'global/bin/investor-network');
  },
  /** This one sees what is committed. */
  async 'the git URL, installed into a folder'(folder) {
    writeFileSync(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', `git+${pathToFileURL(checkout)}`);
    return join(folder, 'node_modules/.bin/investor-network');
  },
};

test.each(Object.keys(INSTALLS))(
  '%s serves the app, signs up a member and publishes a project',
  async (way) => {
    const cwd = mkdtempSync(join(tmpdir(), 'installed-'));
    onTestFinished(() => rmSync(cwd, { recursive: true, force: true }));
    const installed = { program: await INSTALLS[way](cwd), cwd };
    expect((await runCommand(['--help'], {}, installed)).stdout).toMatch(/backup[^]*start/);

    const server = await startProcess({ PORT: '0', NEWS_POLLING: 'off' }, installed);
    onTestFinished(() => server.stop());
    const stranger = clientAt(server.url);
    const page = (await stranger.get('/app/projects').expect(200)).text;
    const linked = [...page.matchAll(/(?:src|href)="(\/app\/[^"]+)"/g)].map(([, path]) => path);
    const script = (
      await stranger
        .get(linked.find((path) => path.endsWith('.js')))
        .buffer()
        .expect(200)
    ).text;
    const fonts = script.match(/\/app\/assets\/[^"]+\.woff2/g);
    for (const path of [...linked, ...fonts]) await stranger.get(path).expect(200);

    const member = await signUpAt(server.url);
    expect(await listFree(member)).toMatchObject({ state: 'active' });
    expect(await runCommand(['moderators', 'add', member.email], {}, installed)).toMatchObject({
      exitCode: 0,
    });
    expect(existsSync(join(cwd, 'data/database'))).toBe(true);
  },
);
