import { decryptFile, encryptFile } from './attachments';
import { fromBase64 } from './base64';
import { fileContent, textContent, type MatrixContent } from './content';
import { deleteAllStores } from './databases';
import type { Device } from './device';
import { refusal } from './errors';
import { Runner } from './runner';
import { SealedStore } from './sealed-store';
import { ENGINE_LIMITS, type EngineCommands, type EngineHost } from './types';

/** One account's chat on one device. The wasm must be initialised, and `start` comes before any other command. */
export function createEngine(host: EngineHost): EngineCommands {
  let started: Runner | undefined;

  function runner() {
    if (!started) throw refusal('not-ready');
    return started;
  }

  /** For a change that the server must hear of, or that may free messages. A round retries by itself. */
  async function thenSync(change: Promise<unknown>) {
    await change;
    runner().publish();
    void runner().round();
  }

  const online = (task: (device: Device) => Promise<void>) => thenSync(runner().online(task));
  const local = (task: (device: Device) => Promise<void> | void) =>
    thenSync(runner().locked(() => (started?.device ? task(started.device) : undefined)));
  const enqueue = (roomId: string, content: MatrixContent, ciphertext?: Uint8Array) =>
    thenSync(runner().outbox.add(roomId, content, ciphertext));

  return {
    async start(options) {
      for (const account of options.erasedAccounts) await deleteAllStores(account);
      const store = new SealedStore(options.account, fromBase64(options.storeKey));
      await store.load();
      started = new Runner(host, store, options);
      await started.resume();
    },
    stop: () => runner().stop(),
    connected: () => runner().reconnect(),
    sync: () => runner().round(),
    countUnsent: () => Promise.resolve(runner().outbox.entries.filter(({ eventId }) => !eventId).length),

    setPassphrase: (passphrase) => online(({ keys }) => keys.setPassphrase(passphrase)),
    recover: (passphrase) => online(({ keys }) => keys.recover(passphrase)),
    resetKeys: (newPassphrase) => online(({ keys }) => keys.reset(newPassphrase)),
    acceptIdentity: (userId) => local(({ machine }) => machine.acceptIdentity(userId)),

    requestVerification: () => online(({ verifier }) => verifier.ask()),
    acceptVerification: () => online(({ verifier }) => verifier.accept()),
    confirmVerification: () => online(({ verifier }) => verifier.confirm()),
    closeVerification: () => local(({ verifier }) => verifier.close()),

    watchRoom: (roomId) =>
      thenSync(
        // Under the lock, so that the first update comes after a sync in hand, and is not a false "no messages".
        runner().locked(() => {
          const { watched, device } = runner();
          watched.add(roomId);
          device?.backup.askAgain(roomId);
          return device?.read({ mayFetch: false });
        }),
      ),
    loadEarlier: (roomId) =>
      runner().online(async (device) => {
        await device.rooms.loadEarlier(roomId);
        await device.read({ mayFetch: true });
      }),

    async sendText(roomId, text, about) {
      if (!text.trim() || text.length > ENGINE_LIMITS.textLength) throw refusal('text-length');
      await enqueue(roomId, textContent(text, about));
    },
    async sendFile(roomId, details, base64) {
      const { file, ciphertext } = encryptFile(base64);
      await enqueue(roomId, fileContent(details, ciphertext.length, file), ciphertext);
    },
    sendWithoutWaiting: (roomId) =>
      local(async ({ outboxWorker, recipients }) => {
        const hold = outboxWorker.holds.get(roomId);
        if (hold?.reason === 'no-keys') await recipients.stopWaitingFor(roomId, hold.userIds);
      }),
    retryMessage: (messageId) => thenSync(runner().outbox.change(messageId, { failure: undefined })),
    discardMessage: (messageId) =>
      thenSync(
        runner().locked(() => runner().outbox.remove(({ id, eventId }) => id === messageId && !eventId)),
      ),

    async readFile(roomId, messageId) {
      const { outbox, device } = runner();
      const row = device?.rooms.all
        .get(roomId)
        ?.rows.find(({ reading }) => reading?.message?.id === messageId);
      const file = outbox.find(messageId)?.content.file ?? row?.reading?.file;
      const ciphertext =
        (await outbox.ciphertextOf(messageId)) ??
        (file?.url && fromBase64(await host.download(roomId, file.url)));
      if (!file || !ciphertext) throw refusal('file-unreadable');
      return decryptFile(file, ciphertext);
    },

    attachedDevice: () => runner().online(({ machine }) => machine.own),
    assertCanCall: (roomId) => runner().online((device) => device.assertCanCall(roomId)),
    expectIdentity(userId, masterKey) {
      runner().expectedIdentities.set(userId, masterKey);
      return local(({ machine }) => machine.noteIdentities([userId]));
    },
  };
}
