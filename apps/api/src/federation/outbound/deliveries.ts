import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../../common/clock';
import { defineJob } from '../../common/jobs/definitions';
import { Jobs } from '../../common/jobs/jobs';
import { causeOf } from '../../common/operator-error';
import { Database } from '../../database/database';
import { Addresses } from '../addresses';
import { withContext } from '../documents';
import { LocalActors } from '../local-actors';
import { AddressRefused, RemoteHttp } from '../remote-http';
import { SharedNotes } from '../shared-notes';
import { SigningKeys } from '../signing-keys';

const DELIVER = defineJob<{ id: number; failures: number }>('federation.deliver', 'federation');

const PATIENCE = 3 * DAY;
const RETRY_SECONDS = { first: 5, longest: 3600 };
// A 401 can mean that the server failed to fetch our key.
const WORTH_RETRYING = [401, 408, 429];

interface Delivery {
  id: number;
  actorId: string;
  handle: string;
  inbox: string;
  activity: string;
  failures: number;
  createdAt: Date;
}

/**
 * What an actor sends to an inbox waits in one queue, and only its head has a job. So nothing
 * overtakes, and a server that is down costs one attempt at a time and delays no other.
 */
@Injectable()
export class Deliveries implements OnModuleInit {
  private readonly logger = new Logger('Federation');

  constructor(
    private readonly database: Database,
    private readonly actors: LocalActors,
    private readonly keys: SigningKeys,
    private readonly notes: SharedNotes,
    private readonly addresses: Addresses,
    private readonly http: RemoteHttp,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(DELIVER, ({ id, failures }) => this.deliver(id, failures));
  }

  /** Under the actor's lock. */
  async send(actorId: string, inboxes: string[], activity: object): Promise<void> {
    await this.noteReached(actorId, inboxes);
    const heads = await this.database.rows<{ id: number }>(
      `WITH added AS (
         INSERT INTO deliveries (actor_id, inbox, activity, created_at)
         SELECT $1, unnest($2::text[]), $3, $4 RETURNING id, inbox
       ) SELECT id FROM added WHERE NOT EXISTS (SELECT FROM deliveries WHERE actor_id = $1 AND inbox = added.inbox)`,
      [actorId, [...new Set(inboxes)], JSON.stringify(withContext(activity)), this.clock.now()],
    );
    for (const { id } of heads) await this.jobs.enqueue(DELIVER, { id, failures: 0 });
  }

  /** To every server that may hold a copy of something of the actor's, whether or not it still follows. */
  async sendToReached(actorId: string, activity: object): Promise<void> {
    const reached = await this.database.rows<{ inbox: string }>(
      'SELECT inbox FROM reached_inboxes WHERE actor_id = $1',
      [actorId],
    );
    await this.send(
      actorId,
      reached.map(({ inbox }) => inbox),
      activity,
    );
  }

  async noteReached(actorId: string, inboxes: string[]): Promise<void> {
    await this.database.rows(
      'INSERT INTO reached_inboxes SELECT $1, unnest($2::text[]) ON CONFLICT DO NOTHING',
      [actorId, inboxes],
    );
  }

  /** Under the actor's lock. A deleted member's handle and keys go with their last delivery. */
  async dropIfFinished(actorId: string): Promise<void> {
    await this.database.rows(
      'DELETE FROM local_actors WHERE id = $1 AND is_closed AND NOT EXISTS (SELECT FROM deliveries WHERE actor_id = $1)',
      [actorId],
    );
  }

  /** A job that runs twice finds its delivery gone, or with another count of failures. */
  private async deliver(id: number, failures: number): Promise<void> {
    const delivery = await this.database.first<Delivery>(
      `SELECT d.id, actor_id AS "actorId", inbox, activity, failures, created_at AS "createdAt", handle
       FROM deliveries d JOIN local_actors a ON a.id = actor_id WHERE d.id = $1 AND failures = $2`,
      [id, failures],
    );
    if (!delivery) return;
    const isSettled = (await this.isWithdrawn(delivery)) || (await this.attempt(delivery));
    const isOverdue = delivery.createdAt < this.clock.fromNow(-PATIENCE);
    await this.actors.lock(delivery.actorId, () =>
      isSettled || isOverdue ? this.advance(delivery) : this.postpone(delivery),
    );
  }

  /** Whether it carries the text of a note that was deleted or switched off while it waited. */
  private async isWithdrawn({ activity }: Delivery): Promise<boolean> {
    const { object } = JSON.parse(activity) as { object: { id: string; type?: string } };
    const noteId = object.type === 'Note' && this.addresses.parse(object.id).noteId;
    return noteId ? !(await this.notes.isStillShared(noteId)) : false;
  }

  /** Whether it arrived or never will. */
  private async attempt(delivery: Delivery): Promise<boolean> {
    const warn = (cause: string) =>
      this.logger.warn(`A delivery to ${new URL(delivery.inbox).host} failed: ${cause}`);
    const signer = await this.keys.signer(delivery.handle);
    if (!signer) return true;
    try {
      const status = await this.http.post(delivery.inbox, signer, delivery.activity);
      if (status >= 300) warn(`it answered ${status}`);
      return status < 500 && !WORTH_RETRYING.includes(status);
    } catch (error) {
      warn(causeOf(error));
      return error instanceof AddressRefused;
    }
  }

  private async postpone({ id, failures }: Delivery): Promise<void> {
    const postponed = await this.database.first<{ id: number; failures: number }>(
      'UPDATE deliveries SET failures = $2 + 1 WHERE id = $1 AND failures = $2 RETURNING id, failures',
      [id, failures],
    );
    const delaySeconds = Math.min(RETRY_SECONDS.first * 2 ** failures, RETRY_SECONDS.longest);
    if (postponed) await this.jobs.enqueue(DELIVER, postponed, { delaySeconds });
  }

  private async advance({ id, actorId, inbox }: Delivery): Promise<void> {
    if (!(await this.database.first('DELETE FROM deliveries WHERE id = $1 RETURNING id', [id]))) return;
    const next = await this.database.first<{ id: number; failures: number }>(
      'SELECT id, failures FROM deliveries WHERE actor_id = $1 AND inbox = $2 ORDER BY id LIMIT 1',
      [actorId, inbox],
    );
    await (next ? this.jobs.enqueue(DELIVER, next) : this.dropIfFinished(actorId));
  }
}
