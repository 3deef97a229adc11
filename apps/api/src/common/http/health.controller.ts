import { serverRoutes, type Health } from '@investor-network/contract/server';
import { Controller } from '@nestjs/common';
import { Database } from '../../database/database';
import { Route } from '../route';
import { Settings } from '../settings';

@Controller()
export class HealthController {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
  ) {}

  @Route(serverRoutes.health)
  async check(): Promise<Health> {
    await this.database.rows('SELECT 1');
    return { status: 'ok', mode: this.settings.mode };
  }
}
