import { forceCloseDatabase } from 'fake-indexeddb';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../../apps/api/src/common/clock';
import { useTestApi } from '../../../apps/api/test/support/test-api';
import { directRoom, eventually, PASSPHRASE, storedBy, useDevices } from './support/devices';
import { itOutlivesEveryDevice } from './support/lost-devices';

const api = useTestApi();
const devices = useDevices(() => api.url);
const { deviceOf, newcomer, writer, pair } = devices;

describe('a dehydrated device', () => {
  const dehydratedIdOf = async ({ member }) =>
    (await api.sql('SELECT device_id FROM chat_dehydrated_devices WHERE member_id = $1', [member.id]))[0]
      ?.device_id;

  itOutlivesEveryDevice(devices);

  it('is made with the passphrase, and replaced after a week or a reset, leaving no other behind', async () => {
    const ada = await newcomer();
    expect(await dehydratedIdOf(ada)).toBeUndefined();
    const idAfter = async (change) => {
      await change();
      await ada.engine.connected();
      return dehydratedIdOf(ada);
    };
    const first = await idAfter(() => ada.engine.setPassphrase(PASSPHRASE));
    expect(await idAfter(() => ada.restart().then(() => ada.connect()))).toBe(first);
    const second = await idAfter(() => api.travel(8 * DAY));
    const third = await idAfter(() => ada.engine.resetKeys(PASSPHRASE));
    expect(new Set([undefined, first, second, third]).size).toBe(4);

    await api.settle();
    const kept = await api.sql('SELECT device_id FROM messaging.devices WHERE user_id = $1', [ada.userId]);
    expect(kept.map(({ device_id }) => device_id).sort()).toEqual(
      [ada.session.device.deviceId, third].sort(),
    );
    expect((await ada.member.get('/chat-devices').expect(200)).body).toHaveLength(1);
  });
});

describe('signing out without a passphrase', () => {
  it('leaves nothing to recover, so the next device makes new keys unasked', async () => {
    const first = await newcomer();
    await first.stop();
    await api.stranger.post('/chat-devices/retire', first.told.device.credentials).expect(204);
    const [next, ada] = await Promise.all([deviceOf(first.member), writer()]);
    await eventually(() => expect(next.session.keys).toBe('needs-passphrase'));
    const roomId = await directRoom(next.member, ada.member);
    await next.says(roomId, 'Hello');
    await ada.sees(roomId, ['Hello']);
    expect(ada.messages(roomId)[0].isUnverified).toBe(false);
  });
});

describe('IndexedDB', () => {
  const connectionsOf = ({ storage }) =>
    [...indexedDB._databases]
      .filter(([name]) => name.includes(storage.account))
      .flatMap(([, { connections }]) => connections);

  it('that the system closes stops the engine, and the next one loses nothing', async () => {
    const { ada, bo, roomId } = await pair();
    await ada.says(roomId, 'Before');
    ada.disconnect();
    await ada.engine.sendText(roomId, 'Unsent');
    connectionsOf(ada).forEach((connection) => forceCloseDatabase(connection));
    await eventually(() => expect(ada.told).toHaveProperty('storage-closed'));
    await expect(ada.engine.sync()).rejects.toMatchObject({ code: 'not-ready' });

    await ada.start();
    await ada.connect();
    await bo.sees(roomId, ['Before', 'Unsent']);
  });

  it('loses an erased account’s databases at the next start, and keeps the others', async () => {
    const { ada, bo } = await pair();
    await Promise.all([ada.stop(), bo.stop()]);
    connectionsOf(ada).forEach((connection) => connection.close());
    bo.storage.erasedAccounts = [ada.storage.account];
    await bo.start();
    await eventually(async () => expect(await storedBy(ada)).toBe(''));
    expect(bo.session.keys).toBe('needs-passphrase');
  });
});
