import { CHAT_LIMITS } from '@investor-network/contract/chat';
import type { Homeserver, JoinedRoom, SyncResponse } from './homeserver';
import { Room, type StoredRoom } from './room';
import type { SealedStore } from './sealed-store';

const PAGE = 30;
/** A longer gap in an open room is left to paging. */
const GAP_PAGES = 3;

const recordOf = (roomId: string) => `room ${roomId}`;

/** The joined rooms, and how far the sync has come. */
export class Rooms {
  readonly all: Map<string, Room>;
  since: string | undefined;

  constructor(
    private readonly server: Homeserver,
    private readonly store: SealedStore,
    private readonly watched: ReadonlySet<string>,
  ) {
    this.all = new Map(store.loaded<StoredRoom>(recordOf('')).map((stored) => [stored.id, new Room(stored)]));
    [this.since] = store.loaded<string>('since');
  }

  get participants() {
    return new Set([...this.all.values()].flatMap(({ participants }) => [...participants]));
  }

  /** Applying a batch twice does no harm. Gives everyone who is new to a room. */
  async apply({ rooms }: SyncResponse) {
    const newcomers: string[] = [];
    for (const roomId of Object.keys(rooms?.leave ?? {})) this.all.delete(roomId);
    for (const [id, news] of Object.entries(rooms?.join ?? {})) {
      const room = this.all.get(id) ?? new Room({ id, participants: [], rows: [], earlier: null });
      await this.extend(room, news);
      this.all.set(id, room);
      newcomers.push(...room.applyMemberships(news));
    }
    return newcomers;
  }

  /** The next sync tells the server to drop this batch's device messages, so the machine must have stored them. */
  async commit({ rooms, next_batch }: SyncResponse) {
    if (next_batch === this.since) return;
    const changed = Object.keys(rooms?.join ?? {}).map(
      (id) => [recordOf(id), this.all.get(id)?.toStored()] as const,
    );
    await this.store.remove(Object.keys(rooms?.leave ?? {}).map(recordOf));
    await this.store.save({ ...Object.fromEntries(changed), since: next_batch });
    this.since = next_batch;
  }

  /** Pages back until it has found a message, or the start of the room. */
  async loadEarlier(roomId: string) {
    const room = this.all.get(roomId);
    const known = room?.rows.length;
    while (room?.earlier && room.rows.length === known) {
      const { events, earlier } = await this.server.pageBefore(roomId, room.earlier, PAGE);
      room.prepend(events, earlier);
    }
  }

  private async extend(room: Room, { timeline }: JoinedRoom) {
    let events = timeline?.events ?? [];
    let earlier = timeline?.prev_batch ?? null;
    if (timeline?.limited) {
      // Closing the gap keeps what the member is looking at.
      let pages = this.watched.has(room.id) && room.rows.length > 0 ? GAP_PAGES : 0;
      while (earlier && pages-- > 0 && !room.overlaps(events)) {
        const page = await this.server.pageBefore(room.id, earlier, CHAT_LIMITS.historyPage);
        [events, earlier] = [[...page.events, ...events], page.earlier];
      }
      const newest = room.rows.at(-1)?.event.event_id;
      const overlap = events.findIndex(({ event_id }) => event_id === newest);
      if (overlap < 0) room.restart(earlier);
      else return room.append(events.slice(overlap + 1), undefined);
    }
    room.append(events, earlier ?? undefined);
  }
}
