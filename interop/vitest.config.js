import { defineConfig } from 'vitest/config';

// Tests against other people's servers, which must be on PATH.
export default defineConfig({
  test: {
    include: ['interop/**/*.test.ts'],
    fileParallelism: false,
    // matrix-js-sdk logs every step.
    silent: 'passed-only',
    testTimeout: 180_000,
    hookTimeout: 240_000,
  },
});
