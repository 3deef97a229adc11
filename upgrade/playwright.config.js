import { defineConfig } from '@playwright/test';
import browserTests from '../playwright.config.js';

export default defineConfig({
  ...browserTests,
  testDir: '.',
  globalSetup: './build-releases.ts',
  outputDir: '../test-results/upgrade',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  projects: [{ name: 'upgrade', use: browserTests.projects.find(({ name }) => name === 'app').use }],
});
