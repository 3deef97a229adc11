import { expect, it, onTestFinished } from 'vitest';
import { read, write } from '../posts/writing';
import { eventually, signUpAt } from '../support/client';
import { makeEnvironment } from '../support/environments';
import { startProcess } from '../support/processes';
import { ALLOW_LOOPBACK } from './remote-server';
import { publicMember, remoteForTest } from './scene';

it('delivers in order what was queued while the other server was down, after our own restart', async () => {
  const environment = await makeEnvironment();
  const onDisk = !process.env.TEST_DATABASE_URL && { DATABASE_URL: undefined };
  const env = { ...environment.env, ...onDisk, ...ALLOW_LOOPBACK, LOG_LEVEL: 'warn' };
  let server = await startProcess(env);
  onTestFinished(() => server.stop().then(environment.remove));
  const remote = await remoteForTest();
  const member = await publicMember({ signUp: () => signUpAt(server.url) });
  await remote.person().follow(member.actor);
  await eventually(() => expect(remote.types()).toEqual(['Accept']));

  await remote.stop();
  await write(member, { body: 'Kept', federate: true });
  const post = await write(member, { body: 'Regretted', federate: true });
  await eventually(() => expect(server.output.stdout).toContain('ECONNREFUSED'));
  const outbox = () => read(member, `/users/${member.handle}/outbox`);
  await eventually(async () => expect((await outbox()).totalItems).toBe(2));
  await member.delete(`/posts/${post.id}`).expect(204);
  await server.stop();

  await remote.start();
  server = await startProcess({ ...env, PORT: new URL(server.url).port });
  await eventually(() => expect(remote.types()).toEqual(['Accept', 'Create', 'Delete']));
  expect(remote.received[1].object.content).toBe('<p>Kept</p>');
}, 120_000);
