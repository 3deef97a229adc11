import { Module } from '@nestjs/common';
import { NoticesModule } from '../notices/notices.module';
import { ProjectsModule } from '../projects/projects.module';
import { Ledger } from './ledger';
import { ListingPayments } from './listing-payments';
import { Premium } from './premium';
import { PurchasesController } from './purchases.controller';
import { PurchasesService } from './purchases.service';
import { StoresModule } from './stores/stores.module';

@Module({
  imports: [NoticesModule, ProjectsModule, StoresModule],
  controllers: [PurchasesController],
  providers: [Ledger, ListingPayments, Premium, PurchasesService],
  exports: [Ledger, PurchasesService],
})
export class BillingModule {}
