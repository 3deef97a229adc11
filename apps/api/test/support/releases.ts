import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** One commit for each released data format, oldest first. */
export const RELEASES = ['7f40a41'];

const CHECKOUT = fileURLToPath(new URL('../../../..', import.meta.url));

/** Builds a release from git's history with its own dependencies, once, and gives the path of its command. */
export function buildRelease(commit: string) {
  const folder = join(homedir(), '.cache', 'investor-network', 'releases', commit);
  if (!existsSync(join(folder, 'scripts'))) {
    mkdirSync(folder, { recursive: true });
    const archive = execFileSync('git', ['archive', commit], { cwd: CHECKOUT, maxBuffer: 2 ** 28 });
    execFileSync('tar', ['-x', '-C', folder], { input: archive });
  }
  // Those of an enclosing `npm run` would point the release's install at this checkout.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_config_(local_)?prefix$/.test(name)),
  );
  execFileSync(process.execPath, ['scripts/prepare.mjs', 'api', 'web'], {
    cwd: folder,
    env,
    stdio: ['ignore', 2, 2],
  });
  return join(folder, 'apps/api/dist/main.js');
}
