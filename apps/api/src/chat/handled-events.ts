import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';

const REMEMBERED_FOR = 30 * DAY;

/** Devices resend and Synapse redelivers. This makes each event count once, for longer than Synapse remembers. */
@Injectable()
export class HandledEvents implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.schedule('chat.forget-events', '41 3 * * *', () =>
      this.database.rows('DELETE FROM chat_handled_events WHERE created_at < $1', [
        this.clock.fromNow(-REMEMBERED_FOR),
      ]),
    );
  }

  async eventIdOf(transactionKey: string): Promise<string | undefined> {
    const sql = 'SELECT event_id AS id FROM chat_handled_events WHERE transaction_key = $1';
    return (await this.database.first<{ id: string }>(sql, [transactionKey]))?.id;
  }

  once(event: { eventId: string; transactionKey?: string }, work: () => Promise<unknown>): Promise<void> {
    return this.database.transaction(async () => {
      const isNew = await this.database.first(
        'INSERT INTO chat_handled_events VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING event_id',
        [event.eventId, event.transactionKey, this.clock.now()],
      );
      if (isNew) await work();
    });
  }
}
