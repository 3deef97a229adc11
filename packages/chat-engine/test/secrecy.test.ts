import { afterAll, beforeAll, expect, it } from 'vitest';
import { makeEnvironment } from '../../../apps/api/test/support/environments';
import { startProcess } from '../../../apps/api/test/support/processes';
import { startTestApi } from '../../../apps/api/test/support/test-api';
import { tracesOf } from '../../../apps/api/test/support/traces';
import { directRoom, eventually, PASSPHRASE, storedBy, useDevices } from './support/devices';

let environment, server, env;
const { writer } = useDevices(() => server.url);

// A process of its own, so that its whole log can be read.
beforeAll(async () => {
  environment = await makeEnvironment();
  const { DATABASE_URL, ...others } = environment.env;
  env = { ...others, DATABASE_URL: DATABASE_URL === 'memory' ? undefined : DATABASE_URL };
  server = await startProcess({ ...env, LOG_LEVEL: 'debug' });
});
afterAll(async () => {
  await server.stop();
  await environment.remove();
});

it('shows both members the text, and leaves it in no frame, table, file, log or device store', async () => {
  const [ada, bo] = await Promise.all([writer(), writer()]);
  const roomId = await directRoom(ada.member, bo.member);
  const [question, answer, name, contents] = [
    'Marmalade valuation?',
    'Quince million',
    'gooseberry.txt',
    'Damson terms',
  ];
  await ada.says(roomId, question);
  await bo.says(roomId, answer);
  await ada.engine.sendFile(roomId, { name, mimeType: 'text/plain' }, btoa(contents));
  for (const device of [ada, bo]) await device.sees(roomId, [question, answer, '[file]']);
  expect(atob(await bo.engine.readFile(roomId, bo.messages(roomId)[2].id))).toBe(contents);
  await eventually(() => expect(ada.deliveries(roomId)).toEqual(['sent', 'sent', 'sent']));

  const secrets = [question, answer, name, contents, PASSPHRASE];
  const { stdout, stderr } = await server.stop();
  expect(stdout).toContain('/attachments');
  const frames = [...ada.frames, ...bo.frames].join();
  expect(frames).toContain('m.megolm.v1.aes-sha2');
  for (const text of [frames, stdout, stderr, await storedBy(ada), await storedBy(bo)]) {
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  }

  const api = await startTestApi(env);
  try {
    expect(await tracesOf({ ...api, env }, [roomId])).not.toEqual([]);
    expect(await tracesOf({ ...api, env }, secrets)).toEqual([]);
  } finally {
    await api.stop();
  }
});
