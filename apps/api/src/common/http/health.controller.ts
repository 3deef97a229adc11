import { serverRoutes, type Health } from '@investor-network/contract/server';
import { Controller, Logger } from '@nestjs/common';
import { statfs } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Database } from '../../database/database';
import { ApiError } from '../errors';
import { Route } from '../route';
import { Settings } from '../settings';

const DEADLINE = 1500;
/** The embedded database's log grows by 16 MB at a time. */
const LEAST_FREE_MEGABYTES = 32;

@Controller()
export class HealthController {
  private readonly logger = new Logger('Health');
  private ping?: Promise<unknown>;

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
  ) {}

  @Route(serverRoutes.health)
  async check(): Promise<Health> {
    const fault = (await Promise.all([this.databaseFault(), this.diskFault()])).find(Boolean);
    if (!fault) return { status: 'ok', mode: this.settings.mode };
    this.logger.error(fault);
    throw new ApiError(503, 'unavailable', fault);
  }

  private databaseFault(): Promise<string | undefined> {
    // Checks share one query, so that they do not use up the connections while the database is frozen.
    this.ping ??= this.database.rows('SELECT 1').finally(() => (this.ping = undefined));
    const timeout = sleep(DEADLINE, 'The database does not answer', { ref: false });
    return Promise.race([this.ping.then(() => undefined), timeout]);
  }

  private async diskFault(): Promise<string | undefined> {
    const { bavail, bsize } = await statfs(this.settings.dataDir);
    return bavail * bsize < LEAST_FREE_MEGABYTES * 2 ** 20
      ? `The data folder's disk has less than ${LEAST_FREE_MEGABYTES} MB free`
      : undefined;
  }
}
