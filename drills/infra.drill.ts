import { execFile, spawnSync } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { cpSync, existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { Turn } from '../apps/api/src/calls/turn';
import { useTestApi } from '../apps/api/test/support/test-api';
import { freePort } from '../apps/api/test/support/loopback';
import { secret } from '../interop/support/synapse';
import { atTheEnd, infra, newFolder, requirePrograms, startProgram } from './support/programs';

requirePrograms('docker-compose', 'turnserver', 'turnutils_uclient');

describe('the compose file', () => {
  function newCopy() {
    const cwd = newFolder();
    cpSync(infra('.'), cwd, { recursive: true, filter: (path) => !/(\.env|keys)$/.test(path) });
    const run = (program: string, ...args: string[]) =>
      spawnSync(program, args, { cwd, env: { PATH: process.env.PATH }, encoding: 'utf8' });
    return {
      envFile: join(cwd, '.env'),
      makeEnv: () => run('./make-env.sh', 'network.example', '203.0.113.7'),
      config: () => run('docker-compose', 'config', '--format=json'),
    };
  }

  test('gets private secrets that are never replaced, and is refused without any one of them', () => {
    const { envFile, makeEnv, config } = newCopy();
    expect(makeEnv().status).toBe(0);
    const made = readFileSync(envFile, 'utf8');
    expect(statSync(envFile).mode & 0o777).toBe(0o600);
    expect(makeEnv().status).not.toBe(0);
    expect(readFileSync(envFile, 'utf8')).toBe(made);

    const secrets = [...made.matchAll(/^(\w+)=[\da-f]{64}$/gm)].filter(
      ([, name]) => name !== 'METRICS_TOKEN',
    );
    expect(secrets).toHaveLength(9);
    for (const [line, name] of secrets) {
      writeFileSync(envFile, made.replace(line, 'SMTP_URL=smtp://mail.example').replace('SMTP_URL=\n', ''));
      expect(config().stderr).toContain(`required variable ${name} is missing`);
    }
  });

  test('joins up its services with every profile on, and publishes only the proxy', () => {
    const { envFile, makeEnv, config } = newCopy();
    makeEnv();
    const edited = readFileSync(envFile, 'utf8')
      .replace('SMTP_URL=', '$&smtp://mail.example')
      .replace('COMPOSE_PROFILES=', '$&assistant,s3,push')
      .replace(/^#(?=\w)/gm, '');
    writeFileSync(envFile, edited);
    const { stdout, stderr } = config();
    expect(stderr).toBe('');
    const { services } = JSON.parse(stdout);
    const { api, synapse, coturn, s3 } = services;

    expect(Object.keys(services).filter((name) => services[name].ports)).toEqual(['proxy']);
    expect(api.environment).toMatchObject({
      SYNAPSE_AS_TOKEN: synapse.environment.SYNAPSE_AS_TOKEN,
      TURN_SECRET: coturn.environment.TURN_SECRET,
      S3_ACCESS_KEY: s3.environment.AWS_ACCESS_KEY_ID,
      S3_SECRET_KEY: s3.environment.AWS_SECRET_ACCESS_KEY,
      POSTGRES_PASSWORD: '',
    });
    for (const setting of ['SYNAPSE_URL', 'DATABASE_URL', 'OLLAMA_URL', 'S3_URL', 'PUSH_GATEWAY_URL'])
      expect(services).toHaveProperty(new URL(api.environment[setting]).hostname);
    for (const name of ['homeserver.yaml', 'application-service.yaml'])
      for (const [, variable] of readFileSync(infra(`synapse/${name}`), 'utf8').matchAll(/\$\{(\w+)\}/g))
        expect(synapse.environment).toHaveProperty(variable);
    for (const { type, source } of Object.values(services).flatMap(({ volumes }) => volumes))
      if (type === 'bind') expect(existsSync(source), source).toBe(true);
  });
});

describe('coturn', () => {
  const TURN_SECRET = secret();
  const api = useTestApi({ TURN_URLS: 'turn:127.0.0.1', TURN_SECRET });

  /** Sends through a new coturn to an echoing peer on loopback. Gives the client's output, and what the peer got. */
  async function relay(flags: string[], forge = (credential: string) => credential) {
    const [cwd, port] = [newFolder(), await freePort()];
    const onLoopback = ['-L', '127.0.0.1', '-E', '127.0.0.1', '-p', String(port), '--db', join(cwd, 'db')];
    await startProgram(
      ['sh', infra('coturn/start.sh'), ...onLoopback, ...flags],
      { cwd, env: { TURN_SECRET, PUBLIC_IP: '127.0.0.1', TMPDIR: cwd } },
      async () => {
        const probe = connect(port, '127.0.0.1');
        await once(probe, 'connect');
        probe.destroy();
      },
    );

    let received = 0;
    const peer = createSocket('udp4', (data, from) => (received++, peer.send(data, from.port, from.address)));
    await once(peer.bind(0, '127.0.0.1'), 'listening');
    atTheEnd(() => peer.close());

    const [{ username, credential }] = api.service(Turn).serversFor('a member');
    const args = `-c -n 5 -L 127.0.0.1 -e 127.0.0.1 -r ${peer.address().port} -p ${port} -u ${username} -w ${forge(credential)} 127.0.0.1`;
    const output = await new Promise((resolve) =>
      execFile('turnutils_uclient', args.split(' '), { timeout: 60_000 }, (_, stdout) => resolve(stdout)),
    );
    return { output, received };
  }

  // Without the first, coturn would refuse loopback by itself, and the shipped list would go untried.
  const [LOOPBACK_IS_ORDINARY, EXEMPT] = ['--allow-loopback-peers', '--allowed-peer-ip=127.0.0.1'];

  test('relays both ways with the API’s credentials', async () => {
    expect(await relay([LOOPBACK_IS_ORDINARY, EXEMPT])).toEqual({
      output: expect.stringContaining('tot_recv_msgs=5'),
      received: 5,
    });
  });

  test('refuses other credentials', async () => {
    expect(await relay([LOOPBACK_IS_ORDINARY, EXEMPT], (credential) => `x${credential}`)).toEqual({
      output: expect.stringContaining('Cannot complete Allocation'),
      received: 0,
    });
  });

  test('refuses a peer in a private range', async () => {
    expect(await relay([LOOPBACK_IS_ORDINARY])).toEqual({
      output: expect.stringContaining('403'),
      received: 0,
    });
  });
});
