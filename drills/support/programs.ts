import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, vi } from 'vitest';

const cleanUps = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

/** Runs after the drill, the last one first, also if its start failed halfway. */
export const atTheEnd = (cleanUp: () => unknown) => void cleanUps.push(cleanUp);

export const patiently = (check) => vi.waitFor(check, { timeout: 4 * 60_000, interval: 500 });

export function requirePrograms(...names: string[]) {
  const folders = process.env.PATH.split(delimiter);
  const missing = names.filter((name) => !folders.some((folder) => existsSync(join(folder, name))));
  if (missing.length > 0)
    throw new Error(`This drill needs ${missing.join(', ')} on PATH. See docs/testing.md.`);
}

export const infra = (name: string) => join(import.meta.dirname, '../../infra', name);

export function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'drill-'));
  atTheEnd(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Starts a server, and waits until `answers(log)` neither throws nor gives false. */
export async function startProgram([name, ...args]: string[], { env = {}, ...options }, answers) {
  const child = spawn(name, args, { ...options, env: { PATH: process.env.PATH, ...env } });
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (log += text));
  const ended = once(child, 'close');
  const stop = (signal = 'SIGQUIT') => (child.kill(signal), ended);
  atTheEnd(stop);

  const deadline = Date.now() + 2 * 60_000;
  while (
    (await Promise.resolve(log)
      .then(answers)
      .catch(() => false)) === false
  ) {
    if (child.exitCode !== null || Date.now() > deadline)
      throw new Error(`${name} did not start:\n${log.slice(-3000)}`);
    await sleep(200);
  }
  return { pid: child.pid, log: () => log, stop };
}
