import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll } from 'vitest';
import { startTestApi } from '../../apps/api/test/support/test-api';
import { freePort } from '../../apps/api/test/support/loopback';

const NOT_INSTALLED =
  'These tests need a program named "synapse" on PATH that takes the arguments of "python -m synapse.app.homeserver". See docs/testing.md.';
const UNLIMITED = { per_second: 1000, burst_count: 1000 };

/** Synapse ignores `ip_range_whitelist` for a server named by its address, so the ranges around 127.0.0.1 are listed. */
const ALL_BUT_LOOPBACK = Array.from({ length: 32 }, (_, bit) => {
  const network = ((0x7f000001 >>> bit) ^ 1) << bit;
  return `${[24, 16, 8, 0].map((shift) => (network >>> shift) & 255).join('.')}/${32 - bit}`;
}).concat('::/0');

export const shipped = (name: string) =>
  fileURLToPath(new URL(`../../infra/synapse/${name}`, import.meta.url));
export const secret = () => randomBytes(24).toString('hex');

/** Saves a shipped file in `folder` with its variables filled in, and gives its path. */
export function fillIn(name: string, values: Record<string, string>, folder: string) {
  const template = readFileSync(shipped(name), 'utf8');
  const path = join(folder, name);
  writeFileSync(
    path,
    template.replace(/\$\{(\w+)\}/g, (_, variable) => values[variable]),
  );
  return path;
}

/** Its name is its federation address, so that two can federate without DNS. It can reach only 127.0.0.1. */
function loopbackConfig(folder: string, clientPort: number, federationPort: number) {
  const [certificate, key, signingKey] = ['tls.crt', 'tls.key', 'signing.key'].map((name) =>
    join(folder, name),
  );
  const request = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1'.split(' ');
  execFileSync('openssl', [...request, '-keyout', key, '-out', certificate], { stdio: 'ignore' });
  writeFileSync(signingKey, `ed25519 test ${randomBytes(32).toString('base64').replace('=', '')}\n`);
  const listener = (port: number, name: string) => ({
    port,
    type: 'http',
    tls: name === 'federation',
    bind_addresses: ['127.0.0.1'],
    resources: [{ names: [name] }],
  });
  return {
    server_name: `127.0.0.1:${federationPort}`,
    listeners: [listener(clientPort, 'client'), listener(federationPort, 'federation')],
    database: { name: 'sqlite3', args: { database: ':memory:' } },
    media_store_path: join(folder, 'media'),
    pid_file: join(folder, 'pid'),
    signing_key_path: signingKey,
    macaroon_secret_key: secret(),
    tls_certificate_path: certificate,
    tls_private_key_path: key,
    federation_verify_certificates: false,
    ip_range_blacklist: ALL_BUT_LOOPBACK,
    trusted_key_servers: [],
    report_stats: false,
  };
}

export async function startSynapse(
  configure: (folder: string, serverName: string, clientPort: number) => object,
  baseFiles: string[] = [],
  { isSupervised = false } = {},
) {
  const folder = mkdtempSync(join(tmpdir(), 'investor-network-synapse-'));
  const clientPort = await freePort();
  const config = loopbackConfig(folder, clientPort, await freePort());
  const configFile = join(folder, 'homeserver.yaml');
  writeFileSync(
    configFile,
    JSON.stringify({ ...config, ...configure(folder, config.server_name, clientPort) }),
  );

  const args = [...baseFiles, configFile].flatMap((file) => ['--config-path', file]);
  let child, ended, restart;
  let log = '';
  const launch = () => {
    child = spawn('synapse', args, {
      cwd: folder,
      env: { PATH: process.env.PATH },
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    child.stderr.on('data', (text) => (log += text));
    ended = new Promise((resolve) => child.once('close', resolve));
    if (isSupervised) child.once('close', () => (restart = setTimeout(launch, 1000)));
  };
  launch();
  const stop = async () => {
    child.kill('SIGKILL');
    await ended;
    clearTimeout(restart);
    rmSync(folder, { recursive: true, force: true });
  };

  const url = `http://127.0.0.1:${clientPort}`;
  const isUp = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  try {
    await once(child, 'spawn').catch((cause) => Promise.reject(new Error(NOT_INSTALLED, { cause })));
    while (!(await isUp())) {
      if (child.exitCode !== null) throw new Error(`Synapse did not start:\n${log.slice(-3000)}`);
      await sleep(200);
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, serverName: config.server_name, log: () => log, stop };
}

/** The API on a Synapse of its own, which runs on the configuration in infra/synapse. */
export async function startApiOnSynapse(overrides = {}) {
  const PORT = String(await freePort());
  const tokens = { SYNAPSE_AS_TOKEN: secret(), SYNAPSE_HS_TOKEN: secret() };
  const synapse = await startSynapse(
    (folder, SYNAPSE_SERVER_NAME) => {
      const values = { ...tokens, SYNAPSE_SERVER_NAME, API_URL: `http://127.0.0.1:${PORT}` };
      return { app_service_config_files: [fillIn('application-service.yaml', values, folder)] };
    },
    [shipped('chat.yaml')],
  );
  try {
    const settings = { ...tokens, PORT, SYNAPSE_URL: synapse.url, SYNAPSE_SERVER_NAME: synapse.serverName };
    const api = await startTestApi({ ...settings, ...overrides });
    return { ...api, synapse, stop: () => api.stop().finally(synapse.stop) };
  } catch (error) {
    await synapse.stop();
    throw error;
  }
}

/** Somebody else's ordinary Synapse. `register` gives what matrix-js-sdk's `createClient` takes. */
export async function startOtherSynapse() {
  const synapse = await startSynapse(() => ({
    enable_registration: true,
    enable_registration_without_verification: true,
    rc_registration: UNLIMITED,
    rc_message: UNLIMITED,
    rc_room_creation: UNLIMITED,
  }));
  return {
    ...synapse,
    async register() {
      const body = JSON.stringify({
        username: `user_${secret().slice(0, 8)}`,
        password: secret(),
        auth: { type: 'm.login.dummy' },
      });
      const response = await fetch(`${synapse.url}/_matrix/client/v3/register`, { method: 'POST', body });
      if (!response.ok) throw new Error(`Could not register: ${await response.text()}`);
      const { user_id, device_id, access_token } = await response.json();
      return { baseUrl: synapse.url, userId: user_id, deviceId: device_id, accessToken: access_token };
    },
  };
}

/** One server for the file's tests: `const api = useServer(startApiOnSynapse)`. */
export function useServer<Server extends { stop(): Promise<unknown> }>(start: () => Promise<Server>) {
  const server = {} as Server;
  beforeAll(async () => void Object.assign(server, await start()));
  afterAll(() => server.stop?.());
  return server;
}
