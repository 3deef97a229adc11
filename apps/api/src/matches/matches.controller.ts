import {
  matchQuerySchema,
  matchSchema,
  matchTypeSchema,
  type Match,
  type MatchQuery,
  type MatchType,
} from '@investor-network/contract/matches';
import { pageOf, pageQuerySchema, type Page, type PageQuery } from '@investor-network/contract/paging';
import { Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { ContributorOnly, CurrentCaller, IdParam, Returns, type Caller } from '../common/access';
import { MatchMarks } from './match-marks';
import { MatchReader } from './match-reader';

const TypeParam = () => Param('type', { schema: matchTypeSchema });

@Controller()
export class MatchesController {
  constructor(
    private readonly reader: MatchReader,
    private readonly marks: MatchMarks,
  ) {}

  @Get('matches')
  @Returns(pageOf(matchSchema))
  list(
    @CurrentCaller() caller: Caller,
    @Query({ schema: matchQuerySchema }) query: MatchQuery,
  ): Promise<Page<Match>> {
    return this.reader.forMember(caller.id, query);
  }

  @Get('projects/:id/matches')
  @Returns(pageOf(matchSchema))
  listForProject(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Match>> {
    return this.reader.forProject(caller.id, id, query);
  }

  @Post('matches/:type/:id/connect')
  @HttpCode(204)
  @ContributorOnly()
  connect(
    @CurrentCaller() caller: Caller,
    @TypeParam() type: MatchType,
    @IdParam() id: string,
  ): Promise<void> {
    return this.marks.connect(caller.id, type, id);
  }

  @Put('matches/:type/:id/dismissal')
  @HttpCode(204)
  dismiss(
    @CurrentCaller() caller: Caller,
    @TypeParam() type: MatchType,
    @IdParam() id: string,
  ): Promise<void> {
    return this.marks.dismiss(caller.id, type, id);
  }

  @Delete('matches/:type/:id/dismissal')
  @HttpCode(204)
  undoDismissal(
    @CurrentCaller() caller: Caller,
    @TypeParam() type: MatchType,
    @IdParam() id: string,
  ): Promise<void> {
    return this.marks.undoDismissal(caller.id, type, id);
  }
}
