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
    license: { fileName: 'LICENSES.md' },
    rolldownOptions: {
      input: ['src/main.ts', ...workers],
      output: {
        // Nest and TypeORM read class names.
        keepNames: true,
        chunkFileNames: '[name]-[hash].js',
        // V8 keeps all source text in memory, at twice the size if a file is not ASCII. Stack traces stay readable.
        minify: { compress: false, mangle: false, codegen: { asciiOnly: true, removeWhitespace: false } },
        comments: false,
      },
    },
  },
  // The installed package has only the root's dependencies. This workspace's come inside, less their unused code.
  ssr: { noExternal: true, external: Object.keys(installed.dependencies) },
});
