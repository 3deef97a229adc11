import {
  DeviceId,
  DeviceLists,
  OlmMachine,
  OtherUserIdentity,
  RequestType,
  StoreHandle,
  ToDeviceRequest,
  UserId,
  type OutgoingRequest,
} from '@matrix-org/matrix-sdk-crypto-wasm';
import { isTransient } from './errors';
import { path, type Homeserver } from './homeserver';
import { databaseNames } from './databases';
import type { SealedStore } from './sealed-store';
import type { DeviceAddress } from './types';

const POST_PATHS: Partial<Record<RequestType, string>> = {
  [RequestType.KeysUpload]: '/keys/upload',
  [RequestType.KeysQuery]: '/keys/query',
  [RequestType.KeysClaim]: '/keys/claim',
  [RequestType.SignatureUpload]: '/keys/signatures/upload',
};

/** A room key for one device is about 3 KB, and a socket frame holds 512. */
const DEVICES_PER_FRAME = 100;

type ByDevice = Record<string, Record<string, unknown>>;

interface KeysAnswer {
  device_keys?: ByDevice;
  master_keys?: Record<string, unknown>;
  /** By name, the other servers that did not answer. */
  failures?: Record<string, unknown>;
}

/** Always new objects: the wasm frees the ids that it is given in a list. */
export const userIds = (ids: Iterable<string>) => [...ids].map((id) => new UserId(id));

/** This device's OlmMachine, with the sending of what it asks for. Use it only under the engine's lock. */
export class Machine {
  /** Those whose identity was replaced, and not yet accepted. */
  readonly changedIdentities = new Set<string>();
  /** Everyone else's master key, by user id. */
  readonly acceptedIdentities = new Map<string, string>();
  /** Goes up whenever something is learnt that may make a message readable or trusted. */
  knowledge = 0;

  private constructor(
    readonly olm: OlmMachine,
    readonly own: DeviceAddress,
    private readonly server: Homeserver,
    /** The master keys that the app trusts for calls. It may have met someone before this machine did. */
    private readonly expectedIdentities: Map<string, string>,
  ) {}

  static async open(
    store: SealedStore,
    { userId, deviceId }: DeviceAddress,
    server: Homeserver,
    expectedIdentities: Map<string, string>,
  ) {
    const handle = await StoreHandle.openWithKey(
      databaseNames(store.account).keysPrefix + deviceId,
      store.key,
    );
    const olm = await OlmMachine.initFromStore(new UserId(userId), new DeviceId(deviceId), handle);
    handle.free();
    // Missing keys come from the backup, which also serves while no other device is open.
    olm.roomKeyRequestsEnabled = false;
    return new Machine(olm, { userId, deviceId }, server, expectedIdentities);
  }

  device({ userId, deviceId }: DeviceAddress) {
    return this.olm.getDevice(new UserId(userId), new DeviceId(deviceId));
  }

  /** `check` may throw, to keep an answer from the machine. */
  async send(request: OutgoingRequest, check?: (answer: KeysAnswer) => void) {
    const answer = await this.deliver(request);
    check?.(answer);
    if (request.id) await this.olm.markRequestAsSent(request.id, request.type, JSON.stringify(answer));
    if (request.type === RequestType.KeysQuery) {
      this.knowledge++;
      await this.noteIdentities(
        Object.keys((JSON.parse(request.body) as { device_keys: object }).device_keys),
      );
    }
    return answer;
  }

  /** One refused request must not hold up all that follows it, so only a transient failure is thrown. */
  async offer(request: OutgoingRequest) {
    try {
      await this.send(request);
    } catch (error) {
      if (isTransient(error)) throw error;
      if (request instanceof ToDeviceRequest)
        await this.olm.markRequestAsSent(request.id, request.type, '{}');
    }
  }

  /** Sends all that the machine has queued. */
  async flush() {
    for (const request of await this.olm.outgoingRequests()) await this.offer(request);
  }

  /** Asks the server for these users' present keys. */
  async refresh(ids: string[]) {
    await this.olm.updateTrackedUsers(userIds(ids));
    return this.send(this.olm.queryKeysForUsers(userIds(ids)));
  }

  /** Opens an Olm session with each of these users' devices that has none. */
  async openSessions(ids: string[], check?: (answer: KeysAnswer) => void) {
    const claim = await this.olm.getMissingSessions(userIds(ids));
    if (claim) await this.send(claim, check);
  }

  /** Device messages that came without news of key counts or device lists. */
  receive(events: object[]) {
    return this.olm.receiveSyncChangesMsc4186(JSON.stringify(events), new DeviceLists(), new Map());
  }

  async noteIdentities(ids: Iterable<string>) {
    for (const id of ids) {
      const identity = await this.olm.getIdentity(new UserId(id));
      if (!(identity instanceof OtherUserIdentity)) continue;
      const [masterKey = ''] = Object.values(
        (JSON.parse(identity.masterKey) as { keys: Record<string, string> }).keys,
      );
      const isExpected = masterKey === (this.expectedIdentities.get(id) ?? masterKey);
      if (isExpected && !identity.identityNeedsUserApproval()) {
        this.changedIdentities.delete(id);
        this.acceptedIdentities.set(id, masterKey);
      } else {
        this.changedIdentities.add(id);
        this.acceptedIdentities.delete(id);
      }
    }
  }

  async acceptIdentity(id: string) {
    const identity = await this.olm.getIdentity(new UserId(id));
    if (identity instanceof OtherUserIdentity) await identity.pinCurrentMasterKey();
    this.expectedIdentities.delete(id);
    await this.noteIdentities([id]);
  }

  private async deliver(request: OutgoingRequest): Promise<KeysAnswer> {
    const body = JSON.parse(request.body) as { messages: ByDevice };
    if (request instanceof ToDeviceRequest) {
      for (const [index, messages] of inFrames(body.messages).entries()) {
        const address = path`/sendToDevice/${request.event_type}/${`${request.txn_id}-${index}`}`;
        await this.server.request('PUT', address, { body: { messages } });
      }
      return {};
    }
    const address = POST_PATHS[request.type];
    if (!address) throw new Error(`The engine sends no ${RequestType[request.type]} request`);
    return this.server.request<KeysAnswer>('POST', address, { body });
  }
}

function inFrames(messages: ByDevice) {
  const frames: ByDevice[] = [];
  let count = 0;
  for (const [userId, devices] of Object.entries(messages)) {
    for (const [deviceId, content] of Object.entries(devices)) {
      const frame = (frames[Math.floor(count++ / DEVICES_PER_FRAME)] ??= {});
      (frame[userId] ??= {})[deviceId] = content;
    }
  }
  return frames;
}
