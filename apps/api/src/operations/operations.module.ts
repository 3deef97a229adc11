import { Module } from '@nestjs/common';
import { DatabaseUpkeep } from './database-upkeep';
import { Metrics } from './metrics';
import { MetricsController } from './metrics.controller';

@Module({ controllers: [MetricsController], providers: [DatabaseUpkeep, Metrics] })
export class OperationsModule {}
