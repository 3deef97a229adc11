import { DehydratedDeviceKey, DeviceId } from '@matrix-org/matrix-sdk-crypto-wasm';
import {
  DEHYDRATION_EVENTS,
  type DehydratedDevice,
  type DehydratedInbox,
} from '@investor-network/contract/chat-dehydration';
import type { Backup } from './backup';
import { fromBase64 } from './base64';
import { isTransient } from './errors';
import type { Machine } from './machine';
import type { SealedStore } from './sealed-store';
import type { EngineHost } from './types';

const RECORD = 'dehydration';

/** From the backup's key, so that every device that can read the history has it, however it got its keys. */
async function deriveKey(backupSecret: string) {
  const secret = await crypto.subtle.importKey('raw', fromBase64(backupSecret), 'HKDF', false, [
    'deriveBits',
  ]);
  const info = new TextEncoder().encode('org.investornetwork.dehydrated-device');
  const recipe = { name: 'HKDF', hash: 'SHA-256', salt: new Uint8Array(), info };
  return DehydratedDeviceKey.createKeyFromArray(
    new Uint8Array(await crypto.subtle.deriveBits(recipe, secret, 256)),
  );
}

/** Keeps a dehydrated device on the server, which collects room keys while the member has no device that does. */
export class Dehydration {
  /** The backup key under which this device has already taken in a dehydrated device's room keys. */
  private readWith: string | undefined;
  /** The same, for having looked at the server's since this socket opened. */
  private checkedWith: string | undefined;

  constructor(
    private readonly host: EngineHost,
    private readonly machine: Machine,
    private readonly backup: Backup,
    private readonly store: SealedStore,
  ) {
    [this.readWith] = store.loaded<string>(RECORD);
  }

  checkAgain() {
    this.checkedWith = undefined;
  }

  /** Replaces the device if there is none, if it is old, or if it may hold keys that this one lacks. */
  async maintain() {
    const { secret } = this.backup;
    if (!secret || secret === this.checkedWith) return;
    try {
      const current = (await this.host.request(
        DEHYDRATION_EVENTS.find,
        undefined,
      )) as DehydratedDevice | null;
      if (!current || current.isOld || secret !== this.readWith) await this.replace(current, secret);
    } catch (error) {
      // A refusal means that another device got there first. The next connection looks again.
      if (isTransient(error)) throw error;
    }
    this.checkedWith = secret;
  }

  private async replace(current: DehydratedDevice | null, secret: string) {
    const key = await deriveKey(secret);
    if (current) await this.takeRoomKeys(current, key);
    const next = await this.machine.olm.dehydratedDevices().create();
    const { body } = await next.keysForUpload('Recovery', key);
    const device = JSON.parse(body) as object;
    await this.host.request(DEHYDRATION_EVENTS.replace, { replaces: current?.deviceId ?? null, device });
    await this.store.save({ [RECORD]: (this.readWith = secret) });
  }

  private async takeRoomKeys({ deviceId, data }: DehydratedDevice, key: DehydratedDeviceKey) {
    const rehydrated = await this.machine.olm
      .dehydratedDevices()
      .rehydrate(key, new DeviceId(deviceId), JSON.stringify(data))
      // One from before the keys were reset can never be opened.
      .catch(() => null);
    let since: string | undefined;
    while (rehydrated) {
      const inbox = (await this.host.request(DEHYDRATION_EVENTS.readInbox, {
        deviceId,
        since,
      })) as DehydratedInbox;
      if (inbox.events.length === 0) return;
      await rehydrated.receiveEvents(JSON.stringify(inbox.events));
      this.machine.knowledge++;
      // Asking for the next page drops this one from the server.
      await this.backup.upload();
      since = inbox.next;
    }
  }
}
