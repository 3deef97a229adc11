import { CHAT_EVENTS, type MatrixRequest, type MatrixResponse } from '@investor-network/contract/chat';
import { ChatError, failureOf } from './errors';
import type { EngineHost } from './types';

export interface RoomEvent {
  type: string;
  event_id: string;
  sender: string;
  origin_server_ts: number;
  state_key?: string;
  content: Record<string, unknown>;
  unsigned?: { transaction_id?: string };
}

export interface JoinedRoom {
  state?: { events?: RoomEvent[] };
  timeline?: { events?: RoomEvent[]; limited?: boolean; prev_batch?: string };
}

export interface SyncResponse {
  next_batch: string;
  rooms?: { join?: Record<string, JoinedRoom>; leave?: Record<string, unknown> };
  to_device?: { events?: { type: string }[] };
  account_data?: { events?: unknown[] };
  device_lists?: { changed?: string[]; left?: string[] };
  device_one_time_keys_count?: Record<string, number>;
  device_unused_fallback_key_types?: string[];
}

/** A path whose inserted parts are percent-encoded. */
export const path = (fixed: TemplateStringsArray, ...parts: string[]) =>
  String.raw(fixed, ...parts.map(encodeURIComponent));

/** Invited members count: they will read what was sent while they made up their minds. */
export const isParticipant = ({ content }: RoomEvent) =>
  content.membership === 'join' || content.membership === 'invite';

/** Matrix's client API, reached through the host's socket. */
export class Homeserver {
  constructor(private readonly host: EngineHost) {}

  async request<Answer = unknown>(
    method: MatrixRequest['method'],
    path: string,
    { body, query }: { body?: object; query?: MatrixRequest['query'] } = {},
  ) {
    const answer = (await this.host.request(CHAT_EVENTS.request, {
      method,
      path,
      query,
      body,
    })) as MatrixResponse;
    if (answer.status < 300) return answer.body as Answer;
    const { errcode = 'M_UNKNOWN', error = errcode } = Object(answer.body) as Record<string, string>;
    throw new ChatError({ status: answer.status, code: errcode, message: error });
  }

  /** Null where there is no such thing. */
  find<Answer>(path: string, query?: MatrixRequest['query']) {
    return this.request<Answer>('GET', path, { query }).catch((error: unknown) => {
      if (failureOf(error).code === 'M_NOT_FOUND') return null;
      throw error;
    });
  }

  async participantsOf(roomId: string) {
    const { chunk } = await this.request<{ chunk: RoomEvent[] }>('GET', path`/rooms/${roomId}/members`);
    return chunk
      .filter(isParticipant)
      .map((event) => ({ userId: event.state_key ?? '', hasJoined: event.content.membership === 'join' }));
  }

  /** The events before a point, oldest first, and the point before those, if there is more. */
  async pageBefore(roomId: string, from: string, limit: number) {
    const { chunk, end } = await this.request<{ chunk: RoomEvent[]; end?: string }>(
      'GET',
      path`/rooms/${roomId}/messages`,
      { query: { from, limit: String(limit) } },
    );
    const isFirst = end === from || chunk.some(({ type }) => type === 'm.room.create');
    return { events: chunk.reverse(), earlier: isFirst ? null : (end ?? null) };
  }
}
