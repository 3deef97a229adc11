import { BackupDecryptionKey, RoomId, SignatureState } from '@matrix-org/matrix-sdk-crypto-wasm';
import { failureOf, isTransient } from './errors';
import { path, type Homeserver } from './homeserver';
import type { Machine } from './machine';

export const BACKUP_SECRET = 'm.megolm_backup.v1';

interface BackupVersion {
  version: string;
  auth_data: { public_key?: string };
}

interface BackedUpKey {
  session_data: { ephemeral: string; mac: string; ciphertext: string };
}

/** The room keys' copy on the server, encrypted to a key that only the member's devices hold. */
export class Backup {
  private active: { version: string; key: BackupDecryptionKey } | null = null;
  /** By room, the sessions that were already asked for. */
  private readonly asked = new Map<string, Set<string>>();

  constructor(
    private readonly machine: Machine,
    private readonly server: Homeserver,
  ) {}

  get secret() {
    return this.active?.key.toBase64();
  }

  /**
   * Uses the server's backup if its key is stored, offered or sent by another device, and makes one if there is none.
   * A backup whose private key we lack may be anyone's, so nothing is written to it.
   */
  async join(offered?: string) {
    const { olm } = this.machine;
    const current = await this.findCurrent();
    if (!current) return this.create();

    const { decryptionKeyBase64: stored } = await olm.getBackupKeys();
    const key = [offered, stored, ...(await olm.getSecretsFromInbox(BACKUP_SECRET))]
      .flatMap((secret) => (secret ? BackupDecryptionKey.fromBase64(secret) : []))
      .find(({ megolmV1PublicKey }) => megolmV1PublicKey.publicKeyBase64 === current.auth_data.public_key);
    if (!key) return this.leave();
    await this.use(key, current.version);
    await olm.deleteSecretsFromInbox(BACKUP_SECRET);
  }

  leave() {
    this.active = null;
  }

  /** Whether the server's backup was made under an identity that has since been replaced. */
  async isOrphaned() {
    const current = await this.findCurrent();
    if (!current) return false;
    // Second, so that the backup of a reset made just now is not judged by the old identity.
    await this.machine.refresh([this.machine.own.userId]);
    return (await this.machine.olm.verifyBackup(current)).userState === SignatureState.Missing;
  }

  /** The new one comes first: another device that found no backup would make its own. */
  async replace() {
    const current = await this.findCurrent();
    await this.create();
    if (current) await this.server.request('DELETE', path`/room_keys/version/${current.version}`);
  }

  /** False when another device has replaced the backup. */
  async upload() {
    const { olm } = this.machine;
    while (this.active) {
      const request = await olm.backupRoomKeys();
      if (!request) break;
      try {
        const options = { query: { version: request.version }, body: JSON.parse(request.body) as object };
        const answer = await this.server.request('PUT', '/room_keys/keys', options);
        await olm.markRequestAsSent(request.id, request.type, JSON.stringify(answer));
      } catch (error) {
        if (['M_NOT_FOUND', 'M_WRONG_ROOM_KEYS_VERSION'].includes(failureOf(error).code)) return false;
        throw error;
      }
    }
    return true;
  }

  /** Fetches one room key, once. True if it came. */
  async restore(roomId: string, sessionId: string) {
    const asked = this.asked.get(roomId) ?? new Set();
    if (!this.active || asked.has(sessionId)) return false;
    const { version, key } = this.active;
    this.asked.set(roomId, asked.add(sessionId));
    try {
      const found = await this.server.find<BackedUpKey>(path`/room_keys/keys/${roomId}/${sessionId}`, {
        version,
      });
      if (!found) return false;
      const { ephemeral, mac, ciphertext } = found.session_data;
      const session = JSON.parse(key.decryptV1(ephemeral, mac, ciphertext)) as unknown;
      const keys = new Map([[new RoomId(roomId), new Map([[sessionId, session]])]]);
      await this.machine.olm.importBackedUpRoomKeys(keys, () => {}, version);
      this.machine.knowledge++;
      return true;
    } catch (error) {
      if (!isTransient(error)) return false;
      asked.delete(sessionId);
      throw error;
    }
  }

  /** Another device may have saved the room's keys since they were asked for. */
  askAgain(roomId: string) {
    this.asked.delete(roomId);
  }

  private findCurrent() {
    return this.server.find<BackupVersion>('/room_keys/version');
  }

  private async create() {
    const { olm } = this.machine;
    const key = BackupDecryptionKey.createRandomKey();
    // Stored first, so that a lost answer does not leave a backup that nobody can open.
    await olm.saveBackupDecryptionKey(key, '');
    const { algorithm, publicKeyBase64 } = key.megolmV1PublicKey;
    const signed = { public_key: publicKeyBase64 };
    const signatures = JSON.parse((await olm.sign(JSON.stringify(signed))).asJSON()) as unknown;
    const { version } = await this.server.request<BackupVersion>('POST', '/room_keys/version', {
      body: { algorithm, auth_data: { ...signed, signatures } },
    });
    await this.use(key, version);
  }

  private async use(key: BackupDecryptionKey, version: string) {
    const { olm } = this.machine;
    if (this.active?.version === version && this.secret === key.toBase64()) return;
    const stored = await olm.getBackupKeys();
    if (stored.backupVersion !== version || stored.decryptionKeyBase64 !== key.toBase64()) {
      // This marks every room key as unsaved, so that the new backup gets them all.
      await olm.disableBackup();
      await olm.saveBackupDecryptionKey(key, version);
    }
    await olm.enableBackupV1(key.megolmV1PublicKey.publicKeyBase64, version);
    this.active = { version, key };
    this.asked.clear();
    this.machine.knowledge++;
  }
}
