import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import pg from 'pg';

const MAIN = join(import.meta.dirname, '../../apps/api/dist/main.js');

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise((closed) => probe.close(closed));
  return port;
}

async function query(connection, text, values?) {
  const client = new pg.Client(connection);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** The built server with data of its own: on PostgreSQL where TEST_DATABASE_URL names one, or else embedded. */
export async function startServer(settings = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'e2e-'));
  const dataDir = join(folder, 'data');
  const port = await freePort();
  const url = `http://localhost:${port}`;

  const admin = process.env.TEST_DATABASE_URL;
  const database = `e2e_${randomUUID().replaceAll('-', '')}`;
  if (admin) await query(admin, `CREATE DATABASE ${database}`);
  const databaseUrl = admin && Object.assign(new URL(admin), { pathname: database }).href;

  const env = {
    PATH: process.env.PATH,
    PORT: String(port),
    DATA_DIR: dataDir,
    TMPDIR: folder,
    DATABASE_URL: databaseUrl,
    NEWS_POLLING: 'off',
    RATE_LIMITS: 'off',
    SAMPLE_CONTENT: 'off',
    ...settings,
  };
  const child = spawn(process.execPath, [MAIN, 'start'], { env, cwd: folder });
  const exited = once(child, 'exit');
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log += chunk));

  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`The server did not start:\n${log}`);
    await sleep(100);
  }

  // The embedded database listens on a socket in the server's temporary folder.
  const socket = (await readdir(folder, { recursive: true })).find((path) => path.endsWith('.s.PGSQL.5432'));
  const embedded = socket && { host: join(folder, dirname(socket)), user: 'postgres' };

  /** The mail sent to an address, oldest first. */
  async function mailTo(address) {
    const outbox = join(dataDir, 'outbox');
    const names = (await readdir(outbox).catch(() => [])).filter((name) => name.endsWith('.json')).sort();
    const mails = await Promise.all(
      names.map(async (name) => JSON.parse(await readFile(join(outbox, name), 'utf8'))),
    );
    return mails.filter(({ to }) => to === address);
  }

  return {
    url,
    dataDir,
    log: () => log,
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
    cli: async (...args) =>
      (await promisify(execFile)(process.execPath, [MAIN, ...args], { env, cwd: folder })).stdout,

    sql: (text, values?) => query(databaseUrl ?? embedded, text, values),

    async stop() {
      child.kill();
      await exited;
      if (admin) await query(admin, `DROP DATABASE ${database} WITH (FORCE)`);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
