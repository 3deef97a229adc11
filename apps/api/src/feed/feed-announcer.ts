import { FEED_ARRIVED, type FeedArrived } from '@investor-network/contract/feed';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { asyncScheduler, Subject, throttleTime } from 'rxjs';
import { causeOf } from '../common/operator-error';
import { Broadcast, defineChannel } from '../common/realtime/broadcast';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { MARKER } from './conditions';

const ARRIVED = defineChannel<undefined>('feed.arrived');
const PAUSE = 1000;

/** Tells every open app, on every instance, that items have arrived. A burst of batches makes one announcement a second. */
@Injectable()
export class FeedAnnouncer implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger('Feed');
  private readonly arrivals = new Subject<void>();
  private readonly announcing = this.arrivals
    .pipe(throttleTime(PAUSE, asyncScheduler, { leading: true, trailing: true }))
    .subscribe(() => void this.tellApps().catch((error: unknown) => this.logger.warn(causeOf(error))));

  constructor(
    private readonly database: Database,
    private readonly broadcast: Broadcast,
    private readonly sockets: Sockets,
  ) {}

  onModuleInit(): void {
    this.broadcast.on(ARRIVED, () => this.arrivals.next());
    this.broadcast.onGap(() => this.arrivals.next());
  }

  onModuleDestroy(): void {
    this.announcing.unsubscribe();
  }

  /** Goes out when the current transaction commits. */
  announce(): Promise<void> {
    return this.broadcast.send(ARRIVED, undefined);
  }

  private async tellApps(): Promise<void> {
    const connections = [...this.sockets.connections()];
    if (connections.length === 0) return;
    const data = await this.database.one<FeedArrived>(`SELECT ${MARKER} AS marker`);
    for (const connection of connections) connection.send({ event: FEED_ARRIVED, data });
  }
}
