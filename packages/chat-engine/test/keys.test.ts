import { randomBytes, verify as verifySignature } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { signUpAt } from '../../../apps/api/test/support/client';
import { useTestApi } from '../../../apps/api/test/support/test-api';
import { callKeyStatement } from '../../contract/src/calls';
import { directRoom, eventually, PASSPHRASE, useDevices } from './support/devices';
import { compareEmoji, reaches, verify } from './support/verifying';

const api = useTestApi();
const { deviceOf, newcomer, pair } = useDevices(() => api.url);
const NEW_PASSPHRASE = 'nine velvet harbours';

describe('two first devices that start at once', () => {
  it('leave the keys with one of them, which can pass them on', async () => {
    const member = await signUpAt(api.url);
    let phone;
    // The laptop has seen that the account has no keys, and the phone makes its own before the laptop's arrive.
    const laptop = await deviceOf(member, async (_event, data, send) => {
      if (data.path === '/keys/device_signing/upload') phone ??= await deviceOf(member);
      return send();
    });
    await eventually(() => expect(phone.session.keys).toBe('needs-recovery'));
    expect(laptop.session.keys).toBe('needs-passphrase');

    await laptop.engine.setPassphrase(PASSPHRASE);
    await phone.engine.recover(PASSPHRASE);
    const bo = await newcomer();
    const roomId = await directRoom(member, bo.member);
    await phone.says(roomId, 'Hello');
    await Promise.all([bo, laptop].map((device) => device.sees(roomId, ['Hello'])));
  });
});

describe('the passphrase', () => {
  it('is not needed to read or write, and once set opens what was written before', async () => {
    const { ada, bo, roomId } = await pair();
    expect(bo.session).toMatchObject({ keys: 'needs-passphrase', hasPassphrase: false });
    await ada.says(roomId, 'Hello');
    await bo.says(roomId, 'Hello back');
    await ada.sees(roomId, ['Hello', 'Hello back']);

    await expect(bo.engine.setPassphrase('too short')).rejects.toMatchObject({ code: 'passphrase-length' });
    await bo.engine.setPassphrase(PASSPHRASE);
    expect(bo.session).toMatchObject({ keys: 'ready', hasPassphrase: true });
    await bo.stop();

    const tablet = await deviceOf(bo.member);
    await tablet.engine.sendText(roomId, 'From the tablet');
    await eventually(() => expect(tablet.rooms.get(roomId).hold).toEqual({ reason: 'own-keys' }));
    await tablet.engine.recover(PASSPHRASE);
    for (const device of [tablet, ada]) await device.sees(roomId, ['Hello', 'Hello back', 'From the tablet']);
  });

  it('opens the history on a new device, which reads nothing without it', async () => {
    const { ada, bo, roomId } = await pair();
    await ada.says(roomId, 'Before');
    const laptop = await deviceOf(ada.member);
    expect(laptop.session).toMatchObject({ keys: 'needs-recovery', hasPassphrase: true });
    await ada.says(roomId, 'Meanwhile');
    await ada.engine.setPassphrase('Café on the Rhône');
    await ada.stop();
    await laptop.sees(roomId, ['[undecryptable]', '[undecryptable]']);

    await expect(laptop.engine.recover(PASSPHRASE)).rejects.toMatchObject({ code: 'wrong-passphrase' });
    await expect(laptop.engine.setPassphrase(PASSPHRASE)).rejects.toMatchObject({ code: 'needs-recovery' });
    await laptop.engine.recover('Café on the Rhône '.normalize('NFD'));
    expect(laptop.session.keys).toBe('ready');
    await laptop.sees(roomId, ['Before', 'Meanwhile']);

    await laptop.says(roomId, 'After');
    await bo.sees(roomId, ['Before', 'Meanwhile', 'After']);
    expect(bo.rooms.get(roomId).changedIdentities).toEqual([]);
    expect(bo.messages(roomId).filter(({ isUnverified }) => isUnverified)).toEqual([]);
  });
});

describe('verifying from another device', () => {
  it('opens the history once both confirm the emoji, and not after a mismatch', async () => {
    const { ada, bo, roomId } = await pair();
    await ada.says(roomId, 'For Bo');
    await bo.sees(roomId, ['For Bo']);
    const tablet = await deviceOf(bo.member);
    await expect(tablet.engine.recover(PASSPHRASE)).rejects.toMatchObject({ code: 'no-passphrase' });

    await compareEmoji(tablet, bo);
    await tablet.engine.confirmVerification();
    await bo.engine.closeVerification();
    await reaches(tablet, 'cancelled');
    await tablet.sees(roomId, ['[undecryptable]']);

    await verify(tablet, bo);
    await tablet.sees(roomId, ['For Bo']);
    await bo.stop();
    await ada.says(roomId, 'For the tablet');
    await tablet.sees(roomId, ['For Bo', 'For the tablet']);
  });
});

describe('resetting keys', () => {
  it('holds a peer’s messages and calls until they accept, also over a restart', async () => {
    const { ada, bo, roomId } = await pair();
    await ada.says(roomId, 'Old');
    await bo.stop();
    const phone = await deviceOf(bo.member);
    await phone.engine.resetKeys(NEW_PASSPHRASE);
    expect(phone.session.keys).toBe('ready');

    await ada.engine.sendText(roomId, 'New');
    const hold = { reason: 'identity-changed', userIds: [phone.userId] };
    await eventually(() => expect(ada.rooms.get(roomId).hold).toEqual(hold));
    await ada.restart();
    expect(ada.rooms.get(roomId).changedIdentities).toEqual([phone.userId]);
    await ada.connect();
    expect(ada.rooms.get(roomId).lastMessage.delivery).toBe('waiting');

    await expect(ada.engine.assertCanCall(roomId)).rejects.toMatchObject({ code: 'identity-changed' });
    expect(ada.told.identities).toMatchObject({ accepted: {}, changed: [phone.userId] });

    await ada.engine.acceptIdentity(phone.userId);
    await phone.sees(roomId, ['[undecryptable]', 'New']);
    await ada.engine.assertCanCall(roomId);
    expect(ada.told.identities.accepted).toEqual({ [phone.userId]: phone.told.device.callKey.masterKey });
  });

  it('leaves the member’s other devices to recover, and they bring their history along', async () => {
    const { ada, roomId } = await pair();
    await ada.says(roomId, 'Kept on the old device');
    const laptop = await deviceOf(ada.member);
    // The old device looks at the account in the middle of the reset.
    laptop.intercept = (_event, data, send) =>
      send().finally(() => data.method === 'DELETE' && ada.engine.connected());
    await laptop.engine.resetKeys(NEW_PASSPHRASE);
    await eventually(() =>
      expect(ada.session).toMatchObject({ keys: 'needs-recovery', hasPassphrase: true }),
    );
    await expect(ada.engine.recover(PASSPHRASE)).rejects.toMatchObject({ code: 'wrong-passphrase' });

    await verify(ada, laptop);
    await ada.engine.sync();
    await laptop.sees(roomId, ['Kept on the old device']);
  });
});

describe('a device id', () => {
  const deleteDatabases = async (isDoomed) => {
    for (const { name } of await indexedDB.databases()) {
      if (isDoomed(name)) indexedDB._databases.delete(name);
    }
  };

  it.each([
    ['its key store', ({ account }) => deleteDatabases((name) => name.startsWith(`chat-keys ${account}`))],
    ['all its storage', ({ account }) => deleteDatabases((name) => name.includes(account))],
    ['its store key', (storage) => (storage.storeKey = randomBytes(32).toString('base64'))],
  ])('outlives a restart, and is replaced after losing %s', async (_what, lose) => {
    const ada = await newcomer();
    const { device } = ada.session;
    await ada.restart();
    await ada.connect();
    expect(ada.session).toMatchObject({ device, keys: 'needs-passphrase' });

    await ada.stop();
    await lose(ada.storage);
    await ada.start();
    await ada.connect();
    expect(ada.session.device.deviceId).not.toBe(device.deviceId);
    expect(ada.session.keys).toBe('needs-recovery');
  });

  it('that is removed from another device loses its keys and unsent text', async () => {
    const { ada, roomId } = await pair();
    await ada.says(roomId, 'Sensitive');
    const { deviceId } = ada.session.device;
    ada.disconnect();
    await ada.engine.sendText(roomId, 'Unsent');
    await ada.member.delete(`/chat-devices/${deviceId}`).expect(204);

    await ada.connect();
    expect(ada.session.device.deviceId).not.toBe(deviceId);
    await ada.sees(roomId, ['[undecryptable]']);
    await ada.engine.recover(PASSPHRASE);
    await ada.sees(roomId, ['Sensitive']);
  });
});

describe('the key for calls', () => {
  it('is signed by the master key that peers know, and only on a device that has it', async () => {
    const { ada, bo, roomId } = await pair();
    await ada.engine.assertCanCall(roomId);
    const { credentials, callKey } = bo.told.device;
    expect(callKey.publicKey).toBe(bo.storage.callKey);
    expect(ada.told.identities.accepted).toEqual({ [bo.userId]: callKey.masterKey });
    const x = Buffer.from(callKey.masterKey, 'base64').toString('base64url');
    const masterKey = { format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } } as const;
    const statement = Buffer.from(callKeyStatement(credentials, callKey.publicKey));
    expect(verifySignature(null, statement, masterKey, Buffer.from(callKey.signature, 'base64'))).toBe(true);

    const unsigned = await deviceOf(bo.member);
    expect(unsigned.told.device.callKey).toBeNull();
    await expect(unsigned.engine.assertCanCall(roomId)).rejects.toMatchObject({ code: 'needs-recovery' });
  });

  it('that was first met in a call holds the chat, if the server then shows another', async () => {
    const { ada, bo, roomId } = await pair();
    ada.storage.trustedForCalls = { [bo.userId]: randomBytes(32).toString('base64') };
    await ada.restart();
    await ada.connect();
    await ada.engine.sendText(roomId, 'Was that you?');
    await eventually(() => expect(ada.rooms.get(roomId).hold?.reason).toBe('identity-changed'));
    await ada.engine.acceptIdentity(bo.userId);
    await bo.sees(roomId, ['Was that you?']);
  });
});
