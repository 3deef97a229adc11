import { Module } from '@nestjs/common';
import { BillingModule } from '../billing.module';
import { AppleNotificationsController } from './apple-notifications.controller';
import { StoreUpdates } from './store-updates';
import { StoresModule } from './stores.module';

/** Apart from `StoresModule`, because the ledger needs that one and this one needs the ledger. */
@Module({
  imports: [StoresModule, BillingModule],
  controllers: [AppleNotificationsController],
  providers: [StoreUpdates],
})
export class StoreUpdatesModule {}
