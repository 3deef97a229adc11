import { healthSchema, type Health } from '@investor-network/contract/server';
import { Controller, Get } from '@nestjs/common';
import { Database } from '../../database/database';
import { Public, Returns } from '../access';
import { Settings } from '../settings';

@Controller('health')
export class HealthController {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
  ) {}

  @Get()
  @Public()
  @Returns(healthSchema)
  async check(): Promise<Health> {
    await this.database.rows('SELECT 1');
    return { status: 'ok', mode: this.settings.mode };
  }
}
