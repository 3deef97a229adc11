import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';

/** The embedded database has no background processes, so nothing else would vacuum it. */
@Injectable()
export class DatabaseUpkeep implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    if (!this.database.isEmbedded) return;
    this.jobs.schedule('database.vacuum', '41 * * * *', async () => {
      await this.database.script('VACUUM ANALYZE');
      await this.database.script('CHECKPOINT');
    });
  }
}
