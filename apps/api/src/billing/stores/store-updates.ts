import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../../common/clock';
import { ApiError, forbidden, notFound } from '../../common/errors';
import { defineJob } from '../../common/jobs/definitions';
import { Jobs } from '../../common/jobs/jobs';
import { causeOf } from '../../common/operator-error';
import { Database } from '../../database/database';
import { Ledger } from '../ledger';
import type { PlayApi } from './google/play-api';
import { VoidedOrders } from './google/voided-orders';
import { Stores } from './stores';
import { Watches, type Watch } from './watches';

const ASK_STORE = defineJob<Watch>('stores.ask', 'outbound');
const SECOND_LOOK_SECONDS = 3600;
/** Apple stops repeating a notification after a few days. */
const NOTIFICATION_MEMORY = 30 * DAY;

/**
 * Brings the ledger what happens at the stores while the app is closed: late payments, renewals, lapses, refunds.
 * Whatever prompts it, it applies only what the store answers now, so the order of the prompts does not matter.
 */
@Injectable()
export class StoreUpdates implements OnModuleInit {
  private readonly logger = new Logger('Stores');

  constructor(
    private readonly stores: Stores,
    private readonly watches: Watches,
    private readonly voided: VoidedOrders,
    private readonly ledger: Ledger,
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    const { apple, google } = this.stores;
    this.jobs.handle(ASK_STORE, (watch) => this.ask(watch));
    if (apple || google) {
      this.jobs.schedule('stores.ask-due', '* * * * *', () => this.askAbout(() => this.watches.takeDue()));
    }
    if (google) this.jobs.schedule('stores.google-refunds', '41 * * * *', () => this.readRefunds(google.api));
    if (apple) {
      this.jobs.schedule('stores.forget-notifications', '47 3 * * *', () =>
        this.database.rows('DELETE FROM apple_notifications WHERE received_at < $1', [
          this.clock.fromNow(-NOTIFICATION_MEMORY),
        ]),
      );
    }
  }

  async receiveFromApple(signedPayload: string): Promise<void> {
    if (!this.stores.apple) throw notFound('store');
    const notification = await this.stores.apple.readNotification(signedPayload).catch((error: unknown) => {
      this.logger.warn(`Refused an App Store notification: ${causeOf(error)}`);
      throw forbidden('The App Store did not sign this notification');
    });
    if (!notification) return;
    await this.database.transaction(async () => {
      const isNew = await this.database.first(
        'INSERT INTO apple_notifications VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING id',
        [notification.id, this.clock.now()],
      );
      if (!isNew) return;
      const watch = { ...notification.claim, memberId: null };
      await this.jobs.enqueue(ASK_STORE, watch);
      // In case Apple's answers lag behind its notification.
      await this.jobs.enqueue(ASK_STORE, watch, { delaySeconds: SECOND_LOOK_SECONDS });
    });
  }

  private async readRefunds(api: PlayApi): Promise<void> {
    for await (const orders of api.voidedOrders()) {
      await this.askAbout(async () => this.watches.ofGoogleTokens(await this.voided.add(orders)));
    }
  }

  private askAbout(take: () => Promise<Watch[]>): Promise<void> {
    return this.database.transaction(async () => {
      for (const watch of await take()) await this.jobs.enqueue(ASK_STORE, watch);
    });
  }

  private async ask(watch: Watch): Promise<void> {
    try {
      const purchase = await this.stores.lookUp(watch);
      const memberId = (await this.ledger.ownerOf(purchase)) ?? watch.memberId;
      // With no member to give it to, it waits for the app to send it.
      if (memberId) {
        await this.stores.admit(purchase, memberId);
        await this.ledger.apply(purchase, memberId);
      }
      await this.watches.dropUnconfirmed(watch);
    } catch (error) {
      this.logger.warn(`Could not update a purchase from ${watch.store}: ${causeOf(error)}`);
      const isRefusal = error instanceof ApiError && error.statusCode < 500;
      if (isRefusal && error.code === 'purchase_unknown') await this.ledger.cancelIfPending(watch);
      // The watch outlives that, so a payment that the store only mislaid is still granted when it clears.
      await (isRefusal ? this.watches.relax(watch) : this.watches.retry(watch));
    }
  }
}
