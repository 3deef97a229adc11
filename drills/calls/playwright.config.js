import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config.js';

// `npm run drill:calls` runs these in a network namespace of their own, which no PostgreSQL is in.
delete process.env.TEST_DATABASE_URL;

export default defineConfig({
  ...browserTests,
  testDir: '.',
  globalSetup: './network.ts',
  outputDir: '../../test-results/calls',
  workers: 1,
  timeout: 15 * 60_000,
  projects: [{ name: 'calls' }],
});
