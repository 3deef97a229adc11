import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect } from '@playwright/test';
import { freePort } from '../../apps/api/test/support/loopback';
import { makeEnvironment, outboxMailTo, queryAt } from '../../apps/api/test/support/environments';
import { runCommand, startProcess } from '../../apps/api/test/support/processes';

/** The built server with data of its own: on PostgreSQL where TEST_DATABASE_URL names one, or else embedded. `main` names another build. */
export async function startServer(settings = {}, { main = undefined } = {}) {
  const environment = await makeEnvironment();
  const folder = await mkdtemp(join(tmpdir(), 'e2e-'));
  const env = {
    ...environment.env,
    // On disk rather than in memory, so that commands reach it.
    DATABASE_URL: process.env.TEST_DATABASE_URL && environment.env.DATABASE_URL,
    PORT: String(await freePort()),
    TMPDIR: folder,
    LOG_LEVEL: undefined,
    ...settings,
  };
  const server = await startProcess(env, { cwd: folder, main });

  // The embedded database listens on a socket in the server's temporary folder.
  const socket = (await readdir(folder, { recursive: true })).find((path) => path.endsWith('.s.PGSQL.5432'));
  const database = socket ? { host: join(folder, dirname(socket)), user: 'postgres' } : env.DATABASE_URL;

  const mailTo = async (address) => outboxMailTo(env.DATA_DIR, address);

  return {
    url: `http://localhost:${env.PORT}`,
    dataDir: env.DATA_DIR,
    log: () => server.output.stdout + server.output.stderr,
    mailTo,

    /** Waits for a mail whose subject matches, and returns the newest with its link and code. */
    async waitForMail(address, subject = /./) {
      const newest = async () => (await mailTo(address)).findLast((mail) => subject.test(mail.subject));
      await expect(async () => expect(await newest()).toBeDefined()).toPass({
        timeout: 20_000,
        intervals: [200],
      });
      const mail = await newest();
      return {
        ...mail,
        link: mail.text.match(/https?:\/\/\S+/)?.[0],
        code: mail.text.match(/(?<!\S)\d{6}\b/)?.[0],
      };
    },

    /** Runs an operator's command, such as `cli('jobs', 'run', name)`, and returns what it printed. */
    async cli(...args) {
      const { exitCode, stdout, stderr } = await runCommand(args, env, { cwd: folder });
      if (exitCode !== 0) throw new Error(`${args.join(' ')} failed:\n${stderr}`);
      return stdout;
    },

    sql: (text, values?) => queryAt(database, text, values),

    async stop() {
      await server.stop();
      await environment.remove();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
