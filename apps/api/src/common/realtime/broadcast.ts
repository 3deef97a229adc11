import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import { Database } from '../../database/database';
import { causeOf } from '../operator-error';
import { Settings } from '../settings';

export interface Channel<Data> {
  channel: string;
  /** Never set: it only carries the type. */
  data?: Data;
}

export const defineChannel = <Data>(channel: string): Channel<Data> => ({ channel });

const POSTGRES_CHANNEL = 'broadcast';
const RECONNECT_DELAY = 1000;

/** Tells every instance, this one included. Messages are under 8,000 bytes and not kept: send ids. */
@Injectable()
export class Broadcast implements OnApplicationShutdown {
  private readonly logger = new Logger('Broadcast');
  private readonly listeners = new Map<string, ((data: never) => unknown)[]>();
  private readonly gapListeners: (() => void)[] = [];
  private client?: pg.Client;
  private retry?: NodeJS.Timeout;
  private isClosed = false;

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
  ) {}

  on<Data>({ channel }: Channel<Data>, listener: (data: Data) => unknown): void {
    this.listeners.set(channel, [...(this.listeners.get(channel) ?? []), listener]);
  }

  /** Called when the link to the database is back, because messages were missed meanwhile. */
  onGap(listener: () => void): void {
    this.gapListeners.push(listener);
  }

  /** Inside a transaction, it goes out when that commits. */
  async send<Data>({ channel }: Channel<Data>, data: Data): Promise<void> {
    const message = JSON.stringify({ channel, data });
    // The embedded database has one process, and no connection to spare for listening.
    if (this.database.isEmbedded) this.database.afterCommit(() => this.receive(message));
    else await this.database.rows('SELECT pg_notify($1, $2)', [POSTGRES_CHANNEL, message]);
  }

  async listen(): Promise<void> {
    if (this.database.isEmbedded) return;
    const client = new pg.Client({ connectionString: this.settings.core.DATABASE_URL, keepAlive: true });
    this.client = client;
    client.on('notification', ({ payload }) => payload && this.receive(payload));
    client.on('error', (error) => this.logger.warn(`Lost the database: ${causeOf(error)}`));
    client.once('end', () => {
      if (!this.isClosed) this.retry = setTimeout(() => void this.resume(), RECONNECT_DELAY);
    });
    await client.connect();
    await client.query(`LISTEN ${POSTGRES_CHANNEL}`);
  }

  async onApplicationShutdown(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }

  private async resume(): Promise<void> {
    try {
      await this.listen();
      for (const listener of this.gapListeners) listener();
    } catch {
      // Ending the failed client schedules the next try.
      await this.client?.end();
    }
  }

  private receive(message: string): void {
    const { channel, data } = JSON.parse(message) as { channel: string; data: never };
    for (const listener of this.listeners.get(channel) ?? []) {
      Promise.resolve(data)
        .then(listener)
        .catch((error: unknown) => this.logger.error(error));
    }
  }
}
