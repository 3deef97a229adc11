import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const onPath = (...names) =>
  names
    .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);
const executablePath = process.env.CHROMIUM_PATH ?? onPath('chromium', 'chromium-browser', 'google-chrome');
if (!executablePath) throw new Error('Browser tests need Chromium: put it on PATH, or set CHROMIUM_PATH.');

const args = ['--disable-background-networking', '--disable-component-update'];
// The same engine without the browser's windows is about a third quicker, but has no microphone to grant.
const shell = {
  executablePath: onPath('chromium-headless-shell') ?? executablePath,
  // A test's pages close before optimised code would repay its compiling.
  args: [...args, '--js-flags=--no-turbofan --no-maglev --no-wasm-tier-up --no-wasm-dynamic-tiering'],
};

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args },
  },
  projects: [
    { name: 'calls', testMatch: 'calls.spec.ts' },
    { name: 'app', testIgnore: 'calls.spec.ts', use: { launchOptions: shell } },
  ],
});
