import type { EncryptedFile } from './content';
import { isParticipant, type JoinedRoom, type RoomEvent } from './homeserver';
import type { ChatMessage } from './types';

/** At least this many of a room's newest messages are stored, still encrypted, for reading offline. */
const STORED_MESSAGES = 30;

export interface Row {
  event: RoomEvent;
  position: number;
  /** The paging token for what precedes this row. Only the first row of a batch has one. */
  before?: string | null;
  /** The latest attempt to decrypt it. `message` is null for what is no message, such as a reaction. */
  reading?: { message: ChatMessage | null; file?: EncryptedFile; retryAfter?: number };
}

export interface StoredRoom {
  id: string;
  participants: string[];
  rows: Row[];
  earlier: string | null;
}

const isMessage = ({ type }: RoomEvent) => type === 'm.room.encrypted' || type === 'm.room.message';

/** A room's participants, and an unbroken run of its newest messages. */
export class Room {
  readonly id: string;
  readonly participants: Set<string>;
  rows: Row[];
  /** The paging token for what precedes the rows, or null at the start of the room. */
  earlier: string | null;

  constructor({ id, participants, rows, earlier }: StoredRoom) {
    this.id = id;
    this.participants = new Set(participants);
    this.rows = rows;
    this.earlier = earlier;
  }

  /** Gives those who are new to the room. */
  applyMemberships({ state, timeline }: JoinedRoom) {
    const before = new Set(this.participants);
    for (const event of [...(state?.events ?? []), ...(timeline?.events ?? [])]) {
      if (event.type !== 'm.room.member' || !event.state_key) continue;
      this.participants[isParticipant(event) ? 'add' : 'delete'](event.state_key);
    }
    return [...this.participants].filter((userId) => !before.has(userId));
  }

  overlaps(events: RoomEvent[]) {
    const newest = this.rows.at(-1)?.event.event_id;
    return events.some(({ event_id }) => event_id === newest);
  }

  /** After a gap, the rows start anew. */
  restart(earlier: string | null) {
    this.rows = [];
    this.earlier = earlier;
  }

  append(events: RoomEvent[], before: string | undefined) {
    const fresh = this.unknown(events);
    const isWhole = fresh[0] === events.find(isMessage);
    const first = (this.rows.at(-1)?.position ?? 0) + 1;
    this.rows.push(...toRows(fresh, first, isWhole ? before : undefined));
  }

  prepend(events: RoomEvent[], earlier: string | null) {
    const fresh = this.unknown(events);
    this.rows.unshift(...toRows(fresh, (this.rows[0]?.position ?? 1) - fresh.length, earlier));
    this.earlier = earlier;
  }

  toStored(): StoredRoom {
    const latestCut = this.rows.length - STORED_MESSAGES;
    const cut = Math.max(
      this.rows.findLastIndex(({ before }, index) => before && index <= latestCut),
      0,
    );
    return {
      id: this.id,
      participants: [...this.participants],
      rows: this.rows.slice(cut).map(({ reading, ...row }) => row),
      earlier: (cut > 0 && this.rows[cut]?.before) || this.earlier,
    };
  }

  private unknown(events: RoomEvent[]) {
    const known = new Set(this.rows.map(({ event }) => event.event_id));
    return events.filter((event) => isMessage(event) && !known.has(event.event_id));
  }
}

const toRows = (events: RoomEvent[], firstPosition: number, before: Row['before']) =>
  events.map((event, index): Row => ({
    event,
    position: firstPosition + index,
    ...(index === 0 && { before }),
  }));
