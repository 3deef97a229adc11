import type { MatrixResponse } from '@investor-network/contract/chat';
import type { Readable } from 'node:stream';
import type { MatrixCall } from './matrix-routes';

export interface MatrixDevice {
  userId: string;
  deviceId: string;
}

export interface NewRoom {
  creatorId: string;
  /** Those on this server are joined at once, and the others invited. */
  otherIds: string[];
  /** A group's. A room without one is a direct chat. */
  name?: string;
}

/** What only a server that talks to other servers can do. */
export interface Federation {
  rename(userId: string, displayName: string): Promise<void>;
  /** Accepts an invitation, and gives everyone who is joined or invited. */
  join(userId: string, roomId: string): Promise<string[]>;
  setTyping(userId: string, roomId: string, isTyping: boolean): Promise<void>;
}

export const SYNC_TIMELINE_LENGTH = 20;
export const ROOM_ENCRYPTION = { algorithm: 'm.megolm.v1.aes-sha2' };

/** Holds rooms, ciphertext and public keys. Deleting and leaving can be repeated. Never call it in a transaction. */
export abstract class MessagingServer {
  abstract readonly serverName: string;
  abstract readonly federation: Federation | undefined;

  abstract createUser(userId: string, displayName: string): Promise<void>;
  /** Leaves every room, and drops devices, key backups and secret storage. The id is never used again. */
  abstract deleteUser(userId: string): Promise<void>;
  abstract createDevice(device: MatrixDevice): Promise<void>;
  abstract deleteDevice(device: MatrixDevice): Promise<void>;

  /** Gives the id of an encrypted room. */
  abstract createRoom(room: NewRoom): Promise<string>;
  abstract leave(userId: string, roomId: string): Promise<void>;
  /** Gives the event's id, which is the same when a device repeats a transaction. */
  abstract send(
    device: MatrixDevice,
    roomId: string,
    transactionId: string,
    content: object,
  ): Promise<string>;
  abstract request(device: MatrixDevice, call: MatrixCall): Promise<MatrixResponse>;

  /** Gives an `mxc://` address. */
  abstract upload(userId: string, ciphertext: Buffer): Promise<string>;
  abstract download(userId: string, uri: string): Promise<Readable | undefined>;

  isLocal(userId: string): boolean {
    return userId.slice(userId.indexOf(':') + 1) === this.serverName;
  }
}
