import type { OutgoingRequest, UploadSigningKeysRequest } from '@matrix-org/matrix-sdk-crypto-wasm';
import { callKeyStatement, type CallKey } from '@investor-network/contract/calls';
import { BACKUP_SECRET, type Backup } from './backup';
import { refusal } from './errors';
import type { Homeserver } from './homeserver';
import type { Machine } from './machine';
import { PassphraseStorage, tidyPassphrase } from './passphrase-storage';
import type { SealedStore } from './sealed-store';
import { ENGINE_LIMITS, type Session } from './types';

const RECORD = 'keys';
const SECRETS = [
  'm.cross_signing.master',
  'm.cross_signing.self_signing',
  'm.cross_signing.user_signing',
  BACKUP_SECRET,
] as const;

function acceptable(passphrase: string) {
  const tidy = tidyPassphrase(passphrase);
  const { min, max } = ENGINE_LIMITS.passphrase;
  if (tidy.length < min || tidy.length > max) throw refusal('passphrase-length');
  return tidy;
}

/** The member's cross-signing identity and backup key: making, keeping, recovering and replacing them. */
export class OwnKeys {
  state: Omit<Session, 'device'>;
  /** The app's call key as the master key signed it. Undefined until the keys have been reviewed. */
  signedCallKey: CallKey | null | undefined;
  private readonly storage: PassphraseStorage;

  constructor(
    private readonly machine: Machine,
    private readonly server: Homeserver,
    private readonly backup: Backup,
    private readonly store: SealedStore,
    private readonly callKey: string,
  ) {
    this.storage = new PassphraseStorage(server, machine.own.userId);
    this.state = store.loaded<OwnKeys['state']>(RECORD)[0] ?? { keys: 'unknown', hasPassphrase: false };
  }

  get areHere() {
    return this.state.keys === 'ready' || this.state.keys === 'needs-passphrase';
  }

  assertHere() {
    if (!this.areHere) throw refusal('needs-recovery');
  }

  /** Compares this device with the server, and makes whatever the account still lacks. */
  async review(backupSecret?: string) {
    const { olm, own } = this.machine;
    const published = await this.machine.refresh([own.userId]);
    if (!published.master_keys?.[own.userId]) await this.makeIdentity();

    const hasPassphrase = await this.storage.exists();
    const isOnlyDevice = Object.keys(published.device_keys?.[own.userId] ?? {}).every(
      (id) => id === own.deviceId,
    );
    // After a sign-out that erased the only copy, there is nothing to recover from.
    if (!hasPassphrase && isOnlyDevice && !(await olm.crossSigningStatus()).hasMaster)
      await this.replaceIdentity();

    // The machine drops private keys that no longer match the published identity.
    const { hasMaster, hasSelfSigning, hasUserSigning } = await olm.crossSigningStatus();
    if (hasMaster && hasSelfSigning && hasUserSigning) {
      await this.signThisDevice();
      await this.backup.join(backupSecret);
      // Of two first devices that start at once, one can make the backup and the other the identity that stands.
      if (!this.backup.secret && !hasPassphrase && (await this.backup.isOrphaned()))
        await this.backup.replace();
    } else this.backup.leave();

    const keys = !this.backup.secret ? 'needs-recovery' : hasPassphrase ? 'ready' : 'needs-passphrase';
    this.state = { keys, hasPassphrase };
    this.signedCallKey = this.areHere ? await this.signCallKey() : null;
    await this.store.save({ [RECORD]: this.state });
  }

  async setPassphrase(passphrase: string) {
    const tidy = acceptable(passphrase);
    await this.review();
    this.assertHere();
    const signing = await this.machine.olm.exportCrossSigningKeys();
    const values = [
      signing?.masterKey,
      signing?.self_signing_key,
      signing?.userSigningKey,
      this.backup.secret,
    ];
    await this.storage.write(tidy, Object.fromEntries(SECRETS.map((name, index) => [name, values[index]])));
    await this.review();
  }

  async recover(passphrase: string) {
    const [master, selfSigning, userSigning, backupSecret] = await this.storage.read(
      tidyPassphrase(passphrase),
      SECRETS,
    );
    await this.machine.refresh([this.machine.own.userId]);
    await this.machine.olm.importCrossSigningKeys(master, selfSigning, userSigning);
    await this.review(backupSecret);
    this.assertHere();
  }

  async reset(newPassphrase: string) {
    acceptable(newPassphrase);
    await this.storage.forget();
    await this.replaceIdentity();
    await this.setPassphrase(newPassphrase);
  }

  private async replaceIdentity() {
    const replacement = await this.machine.olm.resetCrossSigning();
    await this.publishIdentity(replacement.uploadSigningKeysRequest);
    await this.machine.send(await replacement.commit());
    await this.machine.refresh([this.machine.own.userId]);
    await this.backup.replace();
  }

  private async signCallKey(): Promise<CallKey | null> {
    const { olm, own } = this.machine;
    const signed = await olm.sign(callKeyStatement(own, this.callKey));
    const signatures = JSON.parse(signed.asJSON()) as Record<string, Record<string, string>>;
    // The machine signs with the device's key too.
    const [keyId, signature] =
      Object.entries(signatures[own.userId] ?? {}).find(([id]) => id !== `ed25519:${own.deviceId}`) ?? [];
    if (!keyId || !signature) return null;
    return { publicKey: this.callKey, masterKey: keyId.slice('ed25519:'.length), signature };
  }

  private async makeIdentity() {
    const requests = await this.machine.olm.bootstrapCrossSigning(false);
    if (requests.uploadKeysRequest) await this.machine.send(requests.uploadKeysRequest as OutgoingRequest);
    await this.publishIdentity(requests.uploadSigningKeysRequest);
    await this.machine.send(requests.uploadSignaturesRequest);
    await this.machine.refresh([this.machine.own.userId]);
  }

  private publishIdentity({ body }: UploadSigningKeysRequest) {
    return this.server.request('POST', '/keys/device_signing/upload', { body: JSON.parse(body) as object });
  }

  private async signThisDevice() {
    const device = await this.machine.device(this.machine.own);
    if (!device || device.isCrossSignedByOwner()) return;
    await this.machine.send(await device.verify());
    await this.machine.refresh([this.machine.own.userId]);
  }
}
