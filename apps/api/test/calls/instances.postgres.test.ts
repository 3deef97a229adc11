import { expect, it, onTestFinished } from 'vitest';
import { attachDevice, dataOf, newChatter, openDirect } from '../chat/chatter';
import { addDevice } from '../push/gateway';
import { startProcess } from '../support/processes';
import { useTestApi } from '../support/test-api';
import { answer, currentCallOf, hears, runHeartbeat, ring, signal } from './callers';

const api = useTestApi();

it('connects members on two processes, and frees them when the one that started the call dies', async () => {
  const other = await startProcess(api.env);
  onTestFinished(() => other.stop());
  const ada = await attachDevice(other.url, await api.signUp());
  const bo = await newChatter(api.url);
  await addDevice(bo, 'web');

  const call = await ring(ada, await openDirect(ada, bo));
  expect((await bo.next('push.local')).data).toMatchObject({ kind: 'ring', callId: call.id });
  await answer(bo, call);
  await hears(ada, call, { answeredAt: expect.any(String) });

  // Larger than PostgreSQL can broadcast.
  const payload = 'x'.repeat(30_000);
  await dataOf(signal(bo, 'call.invite', call, ada, payload));
  expect((await ada.next('call.invite')).data.payload).toBe(payload);
  await dataOf(signal(ada, 'call.accept', call, bo, payload));
  expect((await bo.next('call.accept')).data.payload).toBe(payload);

  for (let round = 0; round < 3; round++) await runHeartbeat(api, call, [ada, bo]);
  expect(await currentCallOf(bo)).toMatchObject({ id: call.id });

  await other.stop('SIGKILL');
  for (let round = 0; round < 4; round++) await runHeartbeat(api, call, [bo]);
  await hears(bo, call, { outcome: 'completed' });
  expect(await currentCallOf(ada)).toBeNull();
});
