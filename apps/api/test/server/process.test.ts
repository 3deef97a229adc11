import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import manifest from '../../../../package.json';
import { clientAt, PASSWORD, signUpAt } from '../support/client';
import { makeEnvironment, PRODUCTION } from '../support/environments';
import { nodeOptionsOf, runCommand, startProcess } from '../support/processes';

const oneLine = (text) => ({
  exitCode: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${text}.*\\n$`)),
});

describe('the server on its embedded database', () => {
  let environment, env, server;

  beforeAll(async () => {
    environment = await makeEnvironment();
    env = { ...environment.env, DATABASE_URL: '', SAMPLE_CONTENT: 'on' };
    server = await startProcess(env);
  });
  afterAll(async () => {
    await server.stop();
    await environment.remove();
  });

  it('prints sample sign-ins that work', async () => {
    const standing = [];
    for (const [, email, password] of server.output.stdout.matchAll(/Sample \w+: +(\S+) +(\S+)/g)) {
      const { body } = await clientAt(server.url).post('/auth/login', { email, password }).expect(200);
      standing.push((await clientAt(server.url, body.accessToken).get('/me')).body);
    }
    expect(standing).toMatchObject([
      { isSample: true, isModerator: false, freeSlotUsed: false },
      { isSample: true, isModerator: true },
    ]);
  });

  it('says in one line that the data folder or the port is taken', async () => {
    expect(await runCommand(['start'], env)).toEqual(oneLine('is in use by another process'));
    const { port } = new URL(server.url);
    expect(await runCommand(['start'], { ...environment.env, PORT: port })).toEqual(
      oneLine(`Port ${port} is taken`),
    );
  });

  it('keeps what it acknowledged through kill -9 and a restart, and takes commands up or down', async () => {
    const member = await signUpAt(server.url, { displayName: 'Before the crash' });
    expect((await runCommand(['moderators', 'add', member.email], env)).stdout).toContain(
      'is now a moderator',
    );
    expect(await runCommand(['moderators', 'add', 'nobody@members.example'], env)).toEqual(
      oneLine('No member has'),
    );
    await server.stop('SIGKILL');

    server = await startProcess(env);
    const { body } = await clientAt(server.url, member.accessToken).get('/me').expect(200);
    expect(body).toMatchObject({ displayName: 'Before the crash', isModerator: true });
    expect(await server.stop('SIGTERM')).toMatchObject({ exitCode: 0, stderr: '' });

    expect((await runCommand(['moderators', 'remove', member.email], env)).exitCode).toBe(0);
    server = await startProcess(env);
    const { body: tokens } = await clientAt(server.url)
      .post('/auth/login', { email: member.email, password: PASSWORD })
      .expect(200);
    expect((await clientAt(server.url, tokens.accessToken).get('/me')).body.isModerator).toBe(false);
  }, 180_000);
});

describe('a bad setting', () => {
  it.each([
    [{ PORT: 'eighty' }, 'PORT must be a whole number'],
    [{ DATABASE_URL: 'mysql://somewhere' }, 'DATABASE_URL must start with postgres'],
    [{ SAMPLE_CONTENT: 'perhaps' }, 'SAMPLE_CONTENT must be on or off'],
    [{ PUBLIC_URL: 'https://network.example' }, 'also needs DATABASE_URL, SECRET, SMTP_URL, MAIL_FROM'],
    [{ ...PRODUCTION, DATABASE_URL: 'postgres://database.invalid', RATE_LIMITS: 'off' }, 'local mode only'],
  ])('gets one line: %j', async (env, line) => {
    expect(await runCommand(['start'], env)).toEqual(oneLine(line));
  });
});

it('runs with the same Node options under `npm start` as when installed', () => {
  const options = nodeOptionsOf(new URL('../../dist/main.js', import.meta.url));
  expect(options).not.toEqual([]);
  expect(manifest.scripts.start).toContain(`node ${options.join(' ')} scripts/`);
});
