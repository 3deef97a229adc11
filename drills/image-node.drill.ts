import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { expect, test } from 'vitest';
import { infra, newFolder, requirePrograms } from './support/programs';

test('`npm test` passes on the Node version of the container image', { timeout: 45 * 60_000 }, async () => {
  requirePrograms('micromamba');
  const [, major] = /^FROM node:(\d+)/m.exec(readFileSync(infra('Dockerfile'), 'utf8'));
  const prefix = join(newFolder(), 'node');
  execFileSync('micromamba', [
    'create',
    '--quiet',
    '--yes',
    '-p',
    prefix,
    '-c',
    'conda-forge',
    `nodejs=${major}`,
  ]);

  const env = { PATH: join(prefix, 'bin') + delimiter + process.env.PATH, HOME: process.env.HOME };
  expect(execFileSync('node', ['--version'], { env, encoding: 'utf8' })).toMatch(`v${major}.`);
  const tests = spawn('npm', ['test'], { cwd: join(import.meta.dirname, '..'), env, stdio: 'inherit' });
  expect(await once(tests, 'close')).toEqual([0, null]);
});
