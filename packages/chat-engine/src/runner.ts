import { CHAT_ERRORS, CHAT_EVENTS, type ChatDevice } from '@investor-network/contract/chat';
import pLimit from 'p-limit';
import { deleteKeyStores } from './databases';
import { Device } from './device';
import { failureOf, isDetached, refusal } from './errors';
import { isDue, Outbox, UNSENT_RECORDS } from './outbox';
import { Publisher } from './publisher';
import type { SealedStore } from './sealed-store';
import type { EngineHost, StartOptions } from './types';

const RECORD = 'device';
const RETRY_MS = { first: 1000, longest: 30_000 };

/** Keeps one account's device in step with the server. It holds the one lock around all machine work. */
export class Runner {
  readonly outbox: Outbox;
  readonly watched = new Set<string>();
  readonly expectedIdentities: Map<string, string>;
  device: Device | null = null;
  private readonly publisher: Publisher;
  private readonly lock = pLimit(1);
  private nextRound: Promise<void> | null = null;
  private isAttached = false;
  private isStopped = false;
  private retryMs = RETRY_MS.first;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly host: EngineHost,
    private readonly store: SealedStore,
    private readonly options: StartOptions,
  ) {
    this.expectedIdentities = new Map(Object.entries(options.trustedForCalls));
    this.outbox = new Outbox(store);
    this.publisher = new Publisher((update) => void host.update(update));
  }

  /** Opens the stored device. Others know a device id by its keys, so one whose keys are gone is never reused. */
  resume() {
    return this.locked(async () => {
      await this.store.onClosed(() => this.abandon());
      const [stored] = this.store.loaded<ChatDevice & { fingerprint: string }>(RECORD);
      if (!stored) return deleteKeyStores(this.store.account);
      this.device = await this.openDevice(stored);
      if (this.device.fingerprint === stored.fingerprint) await this.device.read({ mayFetch: false });
      else await this.forgetDevice();
    });
  }

  publish() {
    this.publisher.publish({ device: this.device, unsent: this.outbox.entries, watched: this.watched });
  }

  locked<Result>(task: () => Promise<Result> | Result) {
    return this.lock(async () => {
      if (this.isStopped) throw refusal('not-ready');
      try {
        return await task();
      } finally {
        this.publish();
      }
    });
  }

  /** Runs a task that needs the server, under the lock, on an attached device that has caught up. */
  online<Result>(task: (device: Device) => Promise<Result> | Result) {
    const attempt = async () => task(await this.attach());
    return this.locked(() =>
      attempt().catch((error: unknown) => {
        if (!isDetached(error)) throw error;
        this.isAttached = false;
        return attempt();
      }),
    );
  }

  /** A new socket speaks for no device yet. */
  reconnect() {
    this.isAttached = false;
    return this.round();
  }

  /** Syncs, then sends. Callers share a round that has not begun, and a failed one is tried again later. */
  round() {
    if (this.nextRound) return this.nextRound;
    void this.locked(() => (this.nextRound = null)).catch(() => {});
    const round = this.online((device) => this.exchange(device));
    round.catch(() => this.retryLater());
    return (this.nextRound = round);
  }

  stop() {
    return this.locked(() => {
      this.isStopped = true;
      clearTimeout(this.retryTimer);
      this.device?.machine.olm.close();
    });
  }

  /** The machine cannot reopen its database, and work in hand may never end, so this does not wait for the lock. */
  private abandon() {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    void this.host.update({ type: 'storage-closed' });
  }

  private async exchange(device: Device) {
    clearTimeout(this.retryTimer);
    // Only what was written before this sync is sent after it, so no news of a changed identity is overtaken.
    const written = this.outbox.entries;
    await device.catchUp();
    await device.read({ mayFetch: false });
    this.publish();
    try {
      await device.outboxWorker.deliver(written, () => this.publish());
    } finally {
      await device.backUp();
      await device.read({ mayFetch: true });
    }
    if (!this.outbox.entries.some(isDue)) this.retryMs = RETRY_MS.first;
    if (this.outbox.entries.some(({ eventId }) => eventId)) void this.round();
    // Another server sends no news of keys for someone who is only invited.
    else if ([...device.outboxWorker.holds.values()].some(({ reason }) => reason === 'no-keys'))
      this.retryLater();
  }

  private retryLater() {
    if (this.isStopped) return;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => void this.round(), this.retryMs);
    this.retryMs = Math.min(this.retryMs * 2, RETRY_MS.longest);
  }

  private async attach(): Promise<Device> {
    if (this.device && this.isAttached) return this.device;
    const request = { credentials: this.device?.credentials, name: this.options.deviceName };
    let credentials: ChatDevice;
    try {
      credentials = (await this.host.request(CHAT_EVENTS.attach, request)) as ChatDevice;
    } catch (error) {
      if (!this.device || failureOf(error).code !== CHAT_ERRORS.deviceRemoved) throw error;
      // The member may have removed it because it is in other hands, so the unsent text goes too.
      await this.outbox.remove(() => true);
      await this.forgetDevice();
      return this.attach();
    }
    if (!this.device) {
      const device = await this.openDevice(credentials);
      await this.store.save({ [RECORD]: { ...credentials, fingerprint: device.fingerprint } });
      this.device = device;
    }
    this.device.keysNeedReview = true;
    this.device.dehydration.checkAgain();
    await this.device.catchUp();
    this.isAttached = true;
    return this.device;
  }

  private openDevice({ userId, deviceId, secret }: ChatDevice) {
    const { host, store, outbox, watched, expectedIdentities } = this;
    const { callKey } = this.options;
    const afterUpload = (upload: Promise<void>) =>
      void upload.then(
        () => void this.round(),
        () => this.retryLater(),
      );
    return Device.open(
      { userId, deviceId, secret },
      { host, store, outbox, watched, callKey, expectedIdentities, afterUpload },
    );
  }

  private async forgetDevice() {
    this.device?.machine.olm.close();
    this.device = null;
    await this.store.removeAllBut(UNSENT_RECORDS);
    await deleteKeyStores(this.store.account);
  }
}
