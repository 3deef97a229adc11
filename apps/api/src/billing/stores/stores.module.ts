import { Module } from '@nestjs/common';
import { VoidedOrders } from './google/voided-orders';
import { Stores } from './stores';
import { Watches } from './watches';

const providers = [Stores, Watches, VoidedOrders];

@Module({ providers, exports: providers })
export class StoresModule {}
