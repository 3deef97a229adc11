import { Attachment, EncryptedAttachment } from '@matrix-org/matrix-sdk-crypto-wasm';
import { createClient } from 'matrix-js-sdk';
import { randomBytes } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { chatPath } from '../packages/contract/src/chat';
import { eventually, PASSPHRASE, useDevices } from '../packages/chat-engine/test/support/devices';
import { itOutlivesEveryDevice } from '../packages/chat-engine/test/support/lost-devices';
import { verify } from '../packages/chat-engine/test/support/verifying';
import { startApiOnSynapse, startOtherSynapse, useServer } from './support/synapse';

// matrix-js-sdk's client needs this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const parts = {};
  return Object.assign(parts, {
    promise: new Promise((resolve, reject) => Object.assign(parts, { resolve, reject })),
  });
};

const api = useServer(startApiOnSynapse);
const other = useServer(startOtherSynapse);
const devices = useDevices(() => api.url);
const { deviceOf, writer, pair } = devices;

itOutlivesEveryDevice(devices);

/** Someone on the other server, with matrix-js-sdk as it is published. */
async function outsider() {
  const client = createClient(await other.register());
  await client.initRustCrypto({ useIndexedDB: false });
  await client.startClient();
  onTestFinished(() => client.stopClient());
  await eventually(() => expect(client.isInitialSyncComplete()).toBe(true));
  await client.getCrypto().bootstrapCrossSigning({ authUploadDeviceSigningKeys: (send) => send(null) });

  const messages = (roomId: string) =>
    (client.getRoom(roomId)?.getLiveTimeline().getEvents() ?? []).filter((event) => event.isEncrypted());
  return {
    client,
    messages,
    sees: (roomId: string, bodies: string[]) =>
      eventually(() => expect(messages(roomId).map((event) => event.getContent().body)).toEqual(bodies)),
    hasJoined: (roomId: string, userId: string) =>
      eventually(() => expect(client.getRoom(roomId)?.getMember(userId)?.membership).toBe('join')),
  };
}

it('exchanges text and a file with matrix-js-sdk on another server, from before it has joined', async () => {
  const [ada, { client, ...zed }] = await Promise.all([writer(), outsider()]);
  const { roomId } = (await ada.member.post('/chats/remote', { matrixId: client.getUserId() }).expect(200))
    .body;
  await ada.says(roomId, 'Sent while you were only invited');

  await eventually(() => expect(client.getRoom(roomId)?.getMyMembership()).toBe('invite'));
  await client.joinRoom(roomId);
  await zed.hasJoined(roomId, client.getUserId());
  await eventually(async () => {
    await client.scrollback(client.getRoom(roomId));
    await Promise.all(zed.messages(roomId).map((event) => client.decryptEventIfNeeded(event)));
    expect(zed.messages(roomId)[0]?.getContent().body).toBe('Sent while you were only invited');
  });

  await client.sendTextMessage(roomId, 'Hello from elsewhere');
  await ada.sees(roomId, ['Sent while you were only invited', 'Hello from elsewhere']);
  await eventually(() => expect(ada.messages(roomId)[1].isUnverified).toBe(false));

  const terms = randomBytes(5000);
  await ada.engine.sendFile(
    roomId,
    { name: 'terms.pdf', mimeType: 'application/pdf' },
    terms.toString('base64'),
  );
  await zed.sees(roomId, ['Sent while you were only invited', 'Hello from elsewhere', 'terms.pdf']);
  const { file } = zed.messages(roomId)[2].getContent();
  const download = await fetch(
    client.mxcUrlToHttp(file.url, undefined, undefined, undefined, false, true, true),
    {
      headers: { Authorization: `Bearer ${client.getAccessToken()}` },
    },
  );
  const encrypted = new EncryptedAttachment(
    new Uint8Array(await download.arrayBuffer()),
    JSON.stringify(file),
  );
  expect(terms.equals(Attachment.decrypt(encrypted))).toBe(true);
});

it('accepts an invitation from another server, and both sides read', async () => {
  const [ada, { client, ...zed }] = await Promise.all([writer(), outsider()]);
  const { room_id: roomId } = await client.createRoom({
    invite: [ada.userId],
    is_direct: true,
    initial_state: [
      { type: 'm.room.encryption', state_key: '', content: { algorithm: 'm.megolm.v1.aes-sha2' } },
    ],
  });
  await eventually(() =>
    ada.member.post(`${chatPath(roomId)}/join`).expect(({ ok }) => expect(ok).toBe(true)),
  );
  await zed.hasJoined(roomId, ada.userId);

  await client.sendTextMessage(roomId, 'Welcome');
  await ada.sees(roomId, ['Welcome']);
  await ada.says(roomId, 'Glad to be here');
  await zed.sees(roomId, ['Welcome', 'Glad to be here']);
});

it('recovers, verifies and resets keys on Synapse', async () => {
  const { ada, bo, roomId } = await pair();
  await ada.says(roomId, 'History');
  const laptop = await deviceOf(ada.member);
  await laptop.sees(roomId, ['[undecryptable]']);
  await laptop.engine.recover(PASSPHRASE);
  await laptop.sees(roomId, ['History']);

  const tablet = await deviceOf(bo.member);
  await verify(tablet, bo);
  await tablet.sees(roomId, ['History']);

  await tablet.engine.resetKeys(PASSPHRASE);
  await laptop.engine.sendText(roomId, 'After the reset');
  await eventually(() => expect(laptop.rooms.get(roomId).hold?.reason).toBe('identity-changed'));
  await laptop.engine.acceptIdentity(tablet.userId);
  await tablet.sees(roomId, ['History', 'After the reset']);

  await eventually(() => expect(bo.session.keys).toBe('needs-recovery'));
  await bo.engine.recover(PASSPHRASE);
  await bo.says(roomId, 'Recovered');
  await laptop.sees(roomId, ['History', 'After the reset', 'Recovered']);
});
