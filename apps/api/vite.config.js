import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: {
        main: 'src/main.ts',
        'embedded-database.worker': 'src/database/embedded-database.worker.ts',
      },
      // Nest and TypeORM read class names.
      output: { keepNames: true, chunkFileNames: '[name]-[hash].js' },
    },
  },
  // The installed package has only the root's dependencies, so the workspaces and their own come inside.
  ssr: { noExternal: [/^@investor-network\//, 'marked'] },
});
