import type { ClientFrame } from '@investor-network/contract/socket';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { z } from 'zod';
import { invalid } from '../errors';
import { describeError } from '../http/error.filter';
import { parseInput } from '../validation';
import { Broadcast, defineChannel } from './broadcast';
import type { Connection } from './connection';

type Handler<Data> = (data: Data, connection: Connection) => unknown;

const TO_MEMBERS = defineChannel<{ memberIds: string[]; event: string; data?: unknown }>('sockets.members');
const MEMBERS_PER_BROADCAST = 100;

/** The app's WebSocket as features see it: events in, events out. */
@Injectable()
export class Sockets implements OnModuleInit {
  private readonly byMember = new Map<string, Set<Connection>>();
  private readonly handlers = new Map<string, Handler<unknown>>([['ping', () => undefined]]);

  constructor(private readonly broadcast: Broadcast) {}

  onModuleInit(): void {
    this.broadcast.on(TO_MEMBERS, ({ memberIds, event, data }) => {
      for (const connection of memberIds.flatMap((id) => this.connectionsOf(id)))
        connection.send({ event, data });
    });
  }

  /** What the handler returns or throws is the reply. Frames are handled as they come, not in turn. */
  on<Schema extends z.ZodType>(event: string, schema: Schema, handler: Handler<z.output<Schema>>): void {
    this.handlers.set(event, (data, connection) => handler(parseInput(schema, data), connection));
  }

  /** Reaches the members on every instance once the current transaction commits. Keep `data` under 3 KB. */
  async sendToMembers(memberIds: string[], event: string, data?: unknown): Promise<void> {
    for (let start = 0; start < memberIds.length; start += MEMBERS_PER_BROADCAST) {
      await this.broadcast.send(TO_MEMBERS, {
        memberIds: memberIds.slice(start, start + MEMBERS_PER_BROADCAST),
        event,
        data,
      });
    }
  }

  /** On this instance only. */
  connectionsOf(memberId: string): Connection[] {
    return [...(this.byMember.get(memberId) ?? [])];
  }

  /** On this instance only. */
  *connections(): Iterable<Connection> {
    for (const connections of this.byMember.values()) yield* connections;
  }

  add(connection: Connection): void {
    const memberId = connection.caller.id;
    const connections = this.byMember.get(memberId) ?? new Set();
    this.byMember.set(memberId, connections.add(connection));
    connection.onClose(() => {
      connections.delete(connection);
      if (connections.size === 0) this.byMember.delete(memberId);
    });
  }

  async dispatch(connection: Connection, { event, id, data }: ClientFrame): Promise<void> {
    try {
      const handler = this.handlers.get(event);
      if (!handler) throw invalid(`Unknown event "${event}"`);
      const answer = await handler(data, connection);
      if (id !== undefined) connection.send({ event: 'reply', id, data: answer });
    } catch (error) {
      connection.send({ event: 'reply', id, error: describeError(error) });
    }
  }
}
