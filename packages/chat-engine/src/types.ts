import type { CallKey } from '@investor-network/contract/calls';
import type { ChatDevice } from '@investor-network/contract/chat';

// What the engine and its host say to each other. Everything here survives JSON, and `userId` is a Matrix id.

export const ENGINE_LIMITS = {
  textLength: 8000,
  passphrase: { min: 10, max: 200 },
  /** Unsent messages on one device, over all rooms. */
  outbox: 500,
} as const;

export interface DeviceAddress {
  userId: string;
  deviceId: string;
}

/**
 * - `unknown`: this device has not reached the server yet.
 * - `needs-passphrase`: it has the keys, which are lost with it until the recovery passphrase is set.
 * - `needs-recovery`: the keys are on another device. Recover, verify or reset.
 */
export type KeyStatus = 'unknown' | 'needs-passphrase' | 'needs-recovery' | 'ready';

export interface Session {
  device: DeviceAddress | null;
  keys: KeyStatus;
  /** Whether the account has a recovery passphrase. Without one, a new device verifies or resets. */
  hasPassphrase: boolean;
}

/** The project or deal that a message names. The title is the sender's word. */
export interface Subject {
  kind: 'project' | 'deal';
  id: string;
  title: string;
}

export interface FileDetails {
  name: string;
  mimeType: string;
  width?: number;
  height?: number;
}

export interface MessageFile extends FileDetails {
  kind: 'image' | 'video' | 'file';
  size?: number;
}

export type MessageContent =
  | { type: 'text'; text: string; about?: Subject }
  | { type: 'file'; file: MessageFile }
  /** Replaced by the message itself if its key arrives. */
  | { type: 'undecryptable' }
  /** Deleted, or of a kind that only other Matrix clients show. */
  | { type: 'unsupported' };

/** `waiting`: the room has a `hold`. `sending` lasts through offline spells. `failed`: retry or discard it. */
export type Delivery = 'waiting' | 'sending' | 'failed' | 'sent';

export interface ChatMessage {
  /** Stays the same from `sending` to `sent`. */
  id: string;
  /** Null until the server has it. */
  eventId: string | null;
  sender: string;
  isOwn: boolean;
  /** Milliseconds since 1970. */
  sentAt: number;
  /** Sorts a room's messages, oldest lowest. Unsent ones come last. */
  position: number;
  content: MessageContent;
  delivery: Delivery;
  /** Why it failed: the server's sentence, if it gave one. */
  failure?: string;
  /** It came from a device that its sender's keys do not vouch for. */
  isUnverified: boolean;
}

/** Why a room's messages wait on this device. */
export type Hold =
  /** This device does not have the member's keys. */
  | { reason: 'own-keys' }
  /** These participants have not opened the app since they got or lost their keys. */
  | { reason: 'no-keys'; userIds: string[] }
  /** See `changedIdentities`. */
  | { reason: 'identity-changed'; userIds: string[] };

/** What only the device knows of a room. Its name, participants and unread count come from `GET /chats`. */
export interface RoomView {
  roomId: string;
  lastMessage: ChatMessage | null;
  /** Set only while a message waits. */
  hold: Hold | null;
  /** Participants whose keys were replaced. Messages and calls are held until each is accepted. */
  changedIdentities: string[];
  hasEarlier: boolean;
}

/** Comparing emoji with another of the member's devices. */
export type Verification =
  /** `asked`: another device wants it; accept or cancel. `waiting`: the other device is to act. */
  | { step: 'asked' | 'waiting' | 'done' | 'cancelled' }
  | { step: 'compare'; emoji: { symbol: string; name: string }[] };

export interface StartOptions {
  /** Names the store. */
  account: string;
  /** 32 random bytes, as base64. */
  storeKey: string;
  deviceName: string;
  /** The public half of the key that the app seals call signals with, for the engine to sign. */
  callKey: string;
  /** By user id, the master keys that the app trusts for calls. A different one counts as changed. */
  trustedForCalls: Record<string, string>;
  /** Accounts whose store keys the app has destroyed. Their databases are deleted. */
  erasedAccounts: string[];
}

export interface EngineCommands {
  /** Opens the store and reports what it holds. It needs no server. */
  start(options: StartOptions): Promise<void>;
  /** Finishes the work in hand and closes the store. */
  stop(): Promise<void>;
  /** Call it whenever a socket opens. */
  connected(): Promise<void>;
  /** Call it whenever the server says that there is news. */
  sync(): Promise<void>;
  countUnsent(): Promise<number>;

  /** Sets the first passphrase, or replaces it from a device that has the keys. */
  setPassphrase(passphrase: string): Promise<void>;
  recover(passphrase: string): Promise<void>;
  /** For a lost passphrase: new keys. History that no device can read stays unreadable, and peers are warned. */
  resetKeys(newPassphrase: string): Promise<void>;
  acceptIdentity(userId: string): Promise<void>;

  /** On the new device. The member's other open devices get the step `asked`. */
  requestVerification(): Promise<void>;
  acceptVerification(): Promise<void>;
  /** The emoji match. */
  confirmVerification(): Promise<void>;
  /** Declines, reports a mismatch, or puts away a finished one. */
  closeVerification(): Promise<void>;

  /** Starts the room's `messages` updates. */
  watchRoom(roomId: string): Promise<void>;
  loadEarlier(roomId: string): Promise<void>;
  /** Both resolve once the message is in the outbox. */
  sendText(roomId: string, text: string, about?: Subject): Promise<void>;
  sendFile(roomId: string, file: FileDetails, base64: string): Promise<void>;
  /** Ends a group's `no-keys` hold. Those without keys will never read what is sent before they have some. */
  sendWithoutWaiting(roomId: string): Promise<void>;
  retryMessage(messageId: string): Promise<void>;
  discardMessage(messageId: string): Promise<void>;
  /** The decrypted bytes of a message's file, as base64. */
  readFile(roomId: string, messageId: string): Promise<string>;

  /** Resolves once the present socket speaks for this device. */
  attachedDevice(): Promise<DeviceAddress>;
  /** Refuses unless this device is cross-signed and no participant's identity awaits acceptance. */
  assertCanCall(roomId: string): Promise<void>;
  /** The app has met this user in a call, and adds them to `trustedForCalls`. */
  expectIdentity(userId: string, masterKey: string): Promise<void>;
}

export type EngineUpdate =
  | { type: 'session'; session: Session }
  /** This and `identities` are what the app needs to answer a call while the engine is not running. */
  | { type: 'device'; credentials: ChatDevice; callKey: CallKey | null }
  /** `accepted` has master keys by user id. */
  | { type: 'identities'; accepted: Record<string, string>; changed: string[] }
  /** The system has closed IndexedDB, and the engine has stopped. Load its page again. */
  | { type: 'storage-closed' }
  | { type: 'verification'; verification: Verification | null }
  | { type: 'rooms'; changed: RoomView[]; removed: string[] }
  | { type: 'messages'; roomId: string; changed: ChatMessage[]; removed: string[] };

/** The engine's only way out. A failure has the API's `status` (0 when unreachable), `code` and `message`. */
export interface EngineHost {
  /** One request over the app's socket. */
  request(event: string, data: unknown): Promise<unknown>;
  /** Stores ciphertext, and gives its mxc:// address. */
  upload(roomId: string, base64: string): Promise<string>;
  download(roomId: string, uri: string): Promise<string>;
  update(update: EngineUpdate): Promise<void>;
}
