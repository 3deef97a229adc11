import {
  dealFormSchema,
  dealQuerySchema,
  dealSchema,
  newDealSchema,
  type Deal,
  type DealForm,
  type DealQuery,
  type NewDeal,
} from '@investor-network/contract/deals';
import { pageOf, pageQuerySchema, type Page, type PageQuery } from '@investor-network/contract/paging';
import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import { ContributorOnly, CurrentCaller, IdParam, Returns, type Caller } from '../common/access';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { DealPosting } from './deal-posting';
import { DealReader } from './deal-reader';

@Controller('deals')
export class DealsController {
  constructor(
    private readonly reader: DealReader,
    private readonly posting: DealPosting,
  ) {}

  @Get()
  @Returns(pageOf(dealSchema))
  listVerified(
    @CurrentCaller() caller: Caller,
    @Query({ schema: dealQuerySchema }) query: DealQuery,
  ): Promise<Page<Deal>> {
    return this.reader.verified(caller.id, query);
  }

  @Get('mine')
  @Returns(pageOf(dealSchema))
  listOwn(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Deal>> {
    return this.reader.postedBy(caller.id, query);
  }

  @Get(':id')
  @Returns(dealSchema)
  find(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Deal> {
    return this.reader.find(caller.id, id);
  }

  @Post()
  @ContributorOnly()
  @RateLimit({ limit: 60, per: HOUR })
  @Returns(dealSchema, 201)
  async submit(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newDealSchema }) deal: NewDeal,
  ): Promise<Deal> {
    return this.reader.find(caller.id, await this.posting.submit(caller.id, deal));
  }

  @Put(':id')
  @ContributorOnly()
  @Returns(dealSchema)
  async edit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: dealFormSchema }) form: DealForm,
  ): Promise<Deal> {
    await this.posting.edit(caller.id, id, form);
    return this.reader.find(caller.id, id);
  }

  @Post(':id/close')
  @HttpCode(200)
  @Returns(dealSchema)
  async close(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Deal> {
    await this.posting.close(caller.id, id);
    return this.reader.find(caller.id, id);
  }

  @Delete(':id')
  @HttpCode(204)
  delete(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.posting.delete(caller.id, id);
  }
}
