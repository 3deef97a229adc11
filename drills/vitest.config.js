import { defineConfig } from 'vitest/config';

// Checks of the built product that take minutes, or programs that CI does not have. `npm run drill -- <name>` runs one.
export default defineConfig({
  test: {
    include: ['drills/*.drill.ts'],
    fileParallelism: false,
    testTimeout: 15 * 60_000,
    hookTimeout: 5 * 60_000,
  },
});
