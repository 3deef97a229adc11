import { QUEUE_CHANGED } from '@investor-network/contract/moderation';
import { Injectable } from '@nestjs/common';
import { positionOf, type Position } from '../common/paging';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { memberRowsSql } from '../members/member-sql';

const FRONT: Position = { at: new Date(0), id: '00000000-0000-0000-0000-000000000000' };

/** Queues are oldest first: read the rows with `(time, id) > (at, id)`. */
export const queuePositionOf = (cursor: string | undefined) =>
  cursor === undefined ? FRONT : positionOf(cursor);

@Injectable()
export class QueueWatchers {
  constructor(
    private readonly database: Database,
    private readonly sockets: Sockets,
  ) {}

  /** Tells the moderators' open apps that what waits for them has changed. */
  async tell(): Promise<void> {
    const moderators = await this.database.rows<{ id: string }>(
      `SELECT id FROM ${memberRowsSql} m WHERE is_moderator`,
    );
    await this.sockets.sendToMembers(
      moderators.map(({ id }) => id),
      QUEUE_CHANGED,
    );
  }
}
