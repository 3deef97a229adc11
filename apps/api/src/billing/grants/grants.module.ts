import { Module } from '@nestjs/common';
import { NoticesModule } from '../../notices/notices.module';
import { BillingModule } from '../billing.module';
import { Grants } from './grants';
import { GrantsController } from './grants.controller';

@Module({ imports: [BillingModule, NoticesModule], controllers: [GrantsController], providers: [Grants] })
export class GrantsModule {}
