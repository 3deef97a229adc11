import { DeviceLists } from '@matrix-org/matrix-sdk-crypto-wasm';
import type { ChatDevice } from '@investor-network/contract/chat';
import { Backup } from './backup';
import { Dehydration } from './dehydration';
import { OutboxWorker } from './outbox-worker';
import { DeviceVerifier } from './device-verifier';
import { refusal } from './errors';
import { Homeserver, type SyncResponse } from './homeserver';
import { Machine, userIds } from './machine';
import type { Outbox } from './outbox';
import { OwnKeys } from './own-keys';
import { Reader } from './reader';
import { Recipients } from './recipients';
import { Rooms } from './rooms';
import type { SealedStore } from './sealed-store';
import type { EngineHost, StartOptions } from './types';

export interface DeviceContext {
  host: EngineHost;
  store: SealedStore;
  outbox: Outbox;
  watched: ReadonlySet<string>;
  callKey: StartOptions['callKey'];
  expectedIdentities: Map<string, string>;
  afterUpload: (upload: Promise<void>) => void;
}

/** Everything that belongs to one Matrix device, and goes when that device is removed. */
export class Device {
  readonly backup: Backup;
  readonly keys: OwnKeys;
  readonly verifier: DeviceVerifier;
  readonly rooms: Rooms;
  readonly recipients: Recipients;
  readonly outboxWorker: OutboxWorker;
  readonly dehydration: Dehydration;
  /** The account's keys may have changed since they were last compared with the server. */
  keysNeedReview = true;
  private readonly reader: Reader;

  private constructor(
    readonly credentials: ChatDevice,
    readonly machine: Machine,
    private readonly server: Homeserver,
    private readonly context: DeviceContext,
  ) {
    const { host, store, outbox, watched, afterUpload } = context;
    this.backup = new Backup(machine, server);
    this.keys = new OwnKeys(machine, server, this.backup, store, context.callKey);
    this.verifier = new DeviceVerifier(machine, this.keys);
    this.rooms = new Rooms(server, store, watched);
    this.reader = new Reader(machine, this.backup);
    this.recipients = new Recipients(machine, server, store);
    this.outboxWorker = new OutboxWorker(host, outbox, this.recipients, this.keys, afterUpload);
    this.dehydration = new Dehydration(host, machine, this.backup, store);
  }

  static async open(credentials: ChatDevice, context: DeviceContext) {
    const server = new Homeserver(context.host);
    const device = new Device(
      credentials,
      await Machine.open(context.store, credentials, server, context.expectedIdentities),
      server,
      context,
    );
    await device.machine.noteIdentities(device.rooms.participants);
    return device;
  }

  get fingerprint() {
    return this.machine.olm.identityKeys.ed25519.toBase64();
  }

  /** Takes in all that the server holds for this device, and answers what needs an answer. */
  async catchUp() {
    let hasMore = true;
    while (hasMore) {
      const { since } = this.rooms;
      const batch = await this.server.request<SyncResponse>('GET', '/sync', {
        query: since ? { since } : {},
      });
      await this.absorb(batch);
      await this.context.outbox.remove(({ roomId }) => roomId in (batch.rooms?.leave ?? {}));
      await this.rooms.commit(batch);
      // A batch holds only so many device messages.
      hasMore = Boolean(batch.to_device?.events?.length) && batch.next_batch !== since;
    }
    await this.dropDelivered();
    if (this.keysNeedReview) await this.keys.review();
    this.keysNeedReview = false;
    await this.verifier.advance();
  }

  /** Decrypts what is on show: all of each watched room, and the last message of the others. */
  async read({ mayFetch }: { mayFetch: boolean }) {
    for (const room of this.rooms.all.values()) {
      const isWhole = this.context.watched.has(room.id);
      // A batch may hold nothing but people joining.
      if (mayFetch && isWhole && room.rows.length === 0) await this.rooms.loadEarlier(room.id);
      await this.reader.read(room, { isWhole, mayFetch });
    }
  }

  async backUp() {
    if (!(await this.backup.upload())) await this.keys.review();
    // Without a passphrase, no later device could open it.
    if (this.keys.state.keys === 'ready') await this.dehydration.maintain();
  }

  async assertCanCall(roomId: string) {
    const everyone = (await this.server.participantsOf(roomId)).map(({ userId }) => userId);
    this.keys.assertHere();
    await this.machine.refresh(everyone);
    if (everyone.some((userId) => this.machine.changedIdentities.has(userId)))
      throw refusal('identity-changed');
  }

  private async absorb(batch: SyncResponse) {
    const { machine } = this;
    const newcomers = await this.rooms.apply(batch);
    const changed = new Set([...(batch.device_lists?.changed ?? []), ...newcomers]);
    const messages = batch.to_device?.events ?? [];
    const unusedFallbacks = batch.device_unused_fallback_key_types;
    this.keysNeedReview ||=
      Boolean(batch.device_lists?.changed?.includes(machine.own.userId)) ||
      Boolean(batch.account_data?.events?.length) ||
      (messages.length > 0 && !this.keys.areHere);

    // Device lists go first: the machine ignores a verification request from a device that it does not know.
    await machine.olm.updateTrackedUsers(userIds(changed));
    await machine.olm.receiveSyncChanges(
      '[]',
      new DeviceLists(userIds(changed), userIds(batch.device_lists?.left ?? [])),
      new Map(Object.entries(batch.device_one_time_keys_count ?? {})),
      unusedFallbacks && new Set(unusedFallbacks),
    );
    await machine.flush();
    if (messages.length === 0) return;
    await machine.receive(messages);
    machine.knowledge++;
    // Another of the member's devices may be asking for the secrets, which go over an Olm session.
    await machine.openSessions([machine.own.userId]);
    await machine.flush();
  }

  /** The sync has brought back whatever the server accepted before it, and perhaps one whose answer was lost. */
  private async dropDelivered() {
    const { outbox } = this.context;
    if (outbox.entries.length === 0) return;
    await this.read({ mayFetch: false });
    await outbox.remove(
      ({ id, roomId, eventId }) =>
        eventId !== undefined ||
        Boolean(this.rooms.all.get(roomId)?.rows.some(({ event }) => event.unsigned?.transaction_id === id)),
    );
  }
}
