import { Injectable, type OnModuleInit } from '@nestjs/common';
import { createHash } from 'node:crypto';
import { Clock, DAY } from '../../common/clock';
import { Jobs } from '../../common/jobs/jobs';
import { Database } from '../../database/database';
import type { KnownKey } from '../fedify/signatures';

interface Remembered {
  /** By a key's id. It has to outlast its actor, whose Delete comes when the key can no longer be fetched. */
  key: KnownKey;
  /** By an actor and an activity's id. */
  handled: true;
  /** By an actor and the id of what it deleted or undid, which may arrive after that. */
  withdrawn: true;
}

const LIFE: Record<keyof Remembered, number> = { key: 30 * DAY, handled: 7 * DAY, withdrawn: 7 * DAY };

const keyOf = (...parts: string[]) => createHash('sha256').update(JSON.stringify(parts)).digest('base64url');

/** What the inbox keeps in mind for a while, across restarts and instances. */
@Injectable()
export class InboxMemory implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.schedule('federation.prune-memory', '40 3 * * *', () =>
      this.database.rows('DELETE FROM inbox_memory WHERE expires_at <= $1', [this.clock.now()]),
    );
  }

  async recall<Kind extends keyof Remembered>(kind: Kind, ids: string[]) {
    const found = await this.database.first<{ value: Remembered[Kind] }>(
      'SELECT value FROM inbox_memory WHERE key = $1 AND expires_at > $2',
      [keyOf(kind, ...ids), this.clock.now()],
    );
    return found?.value;
  }

  async remember<Kind extends keyof Remembered>(kind: Kind, ids: string[], value: Remembered[Kind]) {
    await this.database.rows(
      'INSERT INTO inbox_memory VALUES ($1, $2, $3) ON CONFLICT (key) DO UPDATE SET value = $2, expires_at = $3',
      [keyOf(kind, ...ids), JSON.stringify(value), this.clock.fromNow(LIFE[kind])],
    );
  }
}
