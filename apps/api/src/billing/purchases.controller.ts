import {
  intentSchema,
  newIntentSchema,
  purchaseSchema,
  receiptSchema,
  settlementSchema,
  type Intent,
  type NewIntent,
  type Purchase,
  type Receipt,
  type Settlement,
} from '@investor-network/contract/billing';
import { pageOf, pageQuerySchema, type Page, type PageQuery } from '@investor-network/contract/paging';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ContributorOnly, CurrentCaller, IdParam, Returns, type Caller } from '../common/access';
import { HOUR, MINUTE } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { PurchasesService } from './purchases.service';

@Controller('purchases')
export class PurchasesController {
  constructor(private readonly purchases: PurchasesService) {}

  @Get()
  @Returns(pageOf(purchaseSchema))
  list(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Purchase>> {
    return this.purchases.list(caller.id, query);
  }

  @Post('intents')
  @ContributorOnly()
  @RateLimit({ limit: 60, per: HOUR })
  @Returns(intentSchema, 201)
  intend(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newIntentSchema }) intent: NewIntent,
  ): Promise<Intent> {
    return this.purchases.intend(caller.id, intent);
  }

  // Open to any member: by now the money has moved.
  @Post()
  @RateLimit({ limit: 60, per: MINUTE })
  @Returns(purchaseSchema, 201)
  receive(
    @CurrentCaller() caller: Caller,
    @Body({ schema: receiptSchema }) receipt: Receipt,
  ): Promise<Purchase> {
    return this.purchases.receive(caller.id, receipt);
  }

  @Post(':id/settle')
  @HttpCode(200)
  @Returns(purchaseSchema)
  settleLocal(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: settlementSchema }) settlement: Settlement,
  ): Promise<Purchase> {
    return this.purchases.settleLocal(caller.id, id, settlement);
  }
}
