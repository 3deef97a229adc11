import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['apps/api/test/**/*.test.ts', 'packages/*/test/**/*.test.ts'],
    // Tests of several API processes need a database server, so they run only where one is named.
    exclude: process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'],
    // Each test file starts an API of its own, so files can share loaded modules.
    isolate: false,
    // The default leaves a core free, which on two cores is half the machine.
    maxWorkers: availableParallelism(),
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
