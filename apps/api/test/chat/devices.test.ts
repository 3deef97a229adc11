import { describe, expect, it } from 'vitest';
import { SOCKET_CLOSE_CODES } from '@investor-network/contract/socket';
import { PASSWORD } from '../support/client';
import { useTestApi } from '../support/test-api';
import { attachDevice, newChatter, randomBase64, refusalOf } from './chatter';

const api = useTestApi();

async function signInAgain({ email }) {
  const { body: tokens } = await api.stranger.post('/auth/login', { email, password: PASSWORD }).expect(200);
  return { ...api.as(tokens.accessToken), ...tokens };
}

const anotherDevice = async (member) => attachDevice(api.url, await signInAgain(member));
const isSignedIn = async (device) => (await device.get('/me')).ok;
const exists = async (credentials) =>
  (await api.stranger.post('/chat-devices/check', credentials).expect(200)).body.exists;

describe('removing a device', () => {
  it('signs it out, and no other', async () => {
    const laptop = await newChatter(api.url);
    const [lost, tablet] = [await anotherDevice(laptop), await anotherDevice(laptop)];
    await laptop.delete(`/chat-devices/${lost.deviceId}`).expect(204);

    expect(await lost.closed).toBe(SOCKET_CLOSE_CODES.unauthorized);
    await api.stranger.post('/auth/refresh', { refreshToken: lost.refreshToken }).expect(401);
    expect(await Promise.all([laptop, lost, tablet].map(isSignedIn))).toEqual([true, false, true]);
    expect([await exists(lost.credentials), await exists(tablet.credentials)]).toEqual([false, true]);
  });

  it('leaves its socket no moment in which to make a new device', async () => {
    const lost = await newChatter(api.url);
    await api.sql('DELETE FROM sign_ins WHERE member_id = $1', [lost.id]);
    expect(await refusalOf(lost.request('chat.attach', {}))).toBe('device_removed');
  });

  it('that has not connected since version 0.1 ends every sign-in that it could hold', async () => {
    const laptop = await newChatter(api.url);
    const [lost, tablet] = [await anotherDevice(laptop), await anotherDevice(laptop)];
    await api.sql('UPDATE chat_devices SET sign_in_id = NULL WHERE id = $1', [lost.deviceId]);
    await laptop.delete(`/chat-devices/${lost.deviceId}`).expect(204);
    expect(await Promise.all([laptop, lost, tablet].map(isSignedIn))).toEqual([true, false, true]);
  });
});

describe('a signed-out device', () => {
  it('still exists, and retires itself only with its secret', async () => {
    const phone = await newChatter(api.url);
    await phone.post('/auth/logout').expect(204);
    const guess = { ...phone.credentials, secret: 'a guess' };
    await api.stranger.post('/chat-devices/retire', guess).expect(204);
    expect([await exists(phone.credentials), await exists(guess)]).toEqual([true, false]);

    await api.stranger.post('/chat-devices/retire', phone.credentials).expect(204);
    expect(await exists(phone.credentials)).toBe(false);
  });
});

describe('the dehydrated device', () => {
  function replace(owner, replaces, userId = owner.userId, device_id = randomBase64()) {
    const device = {
      device_id,
      device_data: { algorithm: 'test', device_pickle: 'sealed' },
      device_keys: { user_id: userId, device_id, keys: {} },
      one_time_keys: {},
      fallback_keys: {},
    };
    return owner.request('chat.dehydrated.replace', { replaces, device });
  }
  const find = async (owner) => (await owner.request('chat.dehydrated.find')).data;

  it('is replaced only by a device that has read it, and is its member’s alone', async () => {
    const [ada, bo] = [await newChatter(api.url), await newChatter(api.url)];
    expect(await refusalOf(replace(ada, null))).toBeUndefined();
    const { deviceId } = await find(ada);
    expect(await refusalOf(replace(ada, null))).toBe('conflict');
    expect(await refusalOf(replace(bo, deviceId, ada.userId))).toBe('forbidden');
    expect(await refusalOf(bo.request('chat.dehydrated.inbox', { deviceId }))).toBe('conflict');
    expect([await find(ada), await find(bo)]).toMatchObject([{ deviceId }, null]);

    await api.settle();
    const { device_keys } = await ada.matrix('POST', '/keys/query', {
      body: { device_keys: { [ada.userId]: [] } },
    });
    expect(Object.keys(device_keys[ada.userId])).toEqual([deviceId]);
  });

  it('refuses an id that the messaging server still holds', async () => {
    const [ada, id] = [await newChatter(api.url), randomBase64()];
    await api.sql('INSERT INTO messaging.devices VALUES ($1, $2)', [ada.userId, id]);
    expect(await refusalOf(replace(ada, null, ada.userId, id))).toBe('conflict');
  });
});
