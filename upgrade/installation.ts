import { startOllama } from '../apps/api/test/assistant/ollama-server';
import { freePort } from '../apps/api/test/support/loopback';
import { makeEnvironment } from '../apps/api/test/support/environments';
import { runCommand, startProcess } from '../apps/api/test/support/processes';

/** One address and one set of data, which a release serves first and today's build after it. */
export async function makeInstallation(database: 'embedded' | 'PostgreSQL') {
  if (database === 'PostgreSQL' && !process.env.TEST_DATABASE_URL)
    throw new Error('Set TEST_DATABASE_URL to a PostgreSQL in which the test may create databases.');
  const [storage, ollama] = [await makeEnvironment(), await startOllama()];
  const env = {
    ...storage.env,
    ...ollama.settings,
    DATABASE_URL: database === 'embedded' ? undefined : storage.env.DATABASE_URL,
    PORT: String(await freePort()),
    SAMPLE_CONTENT: 'on',
  };
  let server, build;

  return {
    url: `http://localhost:${env.PORT}`,
    dataDir: env.DATA_DIR,
    /** Errors only. */
    log: () => server.output.stdout.split('\n').filter((line) => line.startsWith('{')),

    /** Without `main`, starts today's build. */
    async start(main?: string) {
      await server?.stop();
      build = { main };
      server = await startProcess(env, build);
    },

    async cli(...args) {
      const { exitCode, stdout, stderr } = await runCommand(args, env, build);
      if (exitCode !== 0) throw new Error(`${args.join(' ')} failed:\n${stderr}`);
      return stdout;
    },

    async remove() {
      await server?.stop();
      await ollama.close();
      await storage.remove();
    },
  };
}
