import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export async function queryAt(database: string | pg.ClientConfig, sql: string, values?: unknown[]) {
  const client = new pg.Client(database);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Settings for a server with a data folder and a database of its own: on TEST_DATABASE_URL, or in memory. */
export async function makeEnvironment() {
  const server = process.env.TEST_DATABASE_URL;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (server) await queryAt(server, `CREATE DATABASE ${name}`);
  const env = {
    PORT: '0',
    DATA_DIR: mkdtempSync(join(tmpdir(), 'investor-network-test-')),
    DATABASE_URL: server ? Object.assign(new URL(server), { pathname: name }).href : 'memory',
    NEWS_POLLING: 'off',
    SAMPLE_CONTENT: 'off',
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
  };
  return {
    env,
    async remove() {
      if (server) await queryAt(server, `DROP DATABASE ${name} WITH (FORCE)`);
      rmSync(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}

/** The mail that a server in local mode has written to an address, oldest first. */
export function outboxMailTo(dataDir: string, email: string) {
  const outbox = join(dataDir, 'outbox');
  return (existsSync(outbox) ? readdirSync(outbox) : [])
    .filter((name) => name.endsWith('.json'))
    .sort()
    .map((name) => JSON.parse(readFileSync(join(outbox, name), 'utf8')))
    .filter((mail) => mail.to === email);
}

/** Add these for production mode. It needs PostgreSQL, and a server that starts needs `startSmtp` for SMTP_URL. */
export const PRODUCTION = {
  PUBLIC_URL: 'https://network.example',
  SECRET: 'a-secret-that-only-these-tests-use',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'mail@network.example',
  RATE_LIMITS: 'on',
  // Called only once a member chats.
  SYNAPSE_URL: 'http://synapse.invalid',
  SYNAPSE_SERVER_NAME: 'network.example',
  SYNAPSE_AS_TOKEN: 'the-token-that-the-api-gives-synapse',
  SYNAPSE_HS_TOKEN: 'the-token-that-synapse-gives-the-api',
};
