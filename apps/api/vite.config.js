import { readdirSync } from 'node:fs';
import { defineConfig } from 'vite';
import installed from '../../package.json' with { type: 'json' };

// Each runs on a thread or in a process of its own.
const workers = readdirSync(new URL('src', import.meta.url), { recursive: true })
  .filter((path) => path.endsWith('.worker.ts'))
  .map((path) => `src/${path}`);

export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: ['src/main.ts', ...workers],
      // Nest and TypeORM read class names.
      output: { keepNames: true, chunkFileNames: '[name]-[hash].js' },
    },
  },
  // The installed package has only the root's dependencies, so everything else comes inside.
  ssr: { noExternal: true, external: Object.keys(installed.dependencies) },
});
