import {
  deletionQuerySchema,
  legalNameSchema,
  legalTextSchema,
  type DeletionQuery,
  type LegalName,
  type LegalText,
} from '@investor-network/contract/account';
import { meSchema, type Me } from '@investor-network/contract/members';
import { Controller, Delete, Get, Param, Query } from '@nestjs/common';
import { z } from 'zod';
import { CurrentCaller, Public, Returns, type Caller } from '../common/access';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { MembersService } from '../members/members.service';
import { AccountDeletion } from './account-deletion';
import { AccountDownload } from './account-download';
import { LegalTexts } from './legal-texts';

@Controller()
export class AccountController {
  constructor(
    private readonly members: MembersService,
    private readonly deletion: AccountDeletion,
    private readonly download: AccountDownload,
    private readonly legalTexts: LegalTexts,
  ) {}

  @Delete('me')
  @RateLimit({ limit: 10, per: HOUR })
  @Returns(meSchema)
  async requestDeletion(
    @CurrentCaller() caller: Caller,
    @Query({ schema: deletionQuerySchema }) { erasePosts }: DeletionQuery,
  ): Promise<Me> {
    await this.deletion.request(caller.id, erasePosts);
    return this.members.me(caller.id);
  }

  @Delete('me/deletion')
  @Returns(meSchema)
  async cancelDeletion(@CurrentCaller() caller: Caller): Promise<Me> {
    if (caller.isLeaving) await this.deletion.cancel(caller.id);
    return this.members.me(caller.id);
  }

  @Get('me/data')
  @RateLimit({ limit: 10, per: HOUR })
  @Returns(z.record(z.string(), z.unknown()))
  myData(@CurrentCaller() caller: Caller): Promise<Record<string, unknown>> {
    return this.download.of(caller.id);
  }

  @Public()
  @Get('legal/:name')
  @Returns(legalTextSchema)
  legalText(@Param('name', { schema: legalNameSchema }) name: LegalName): LegalText {
    return this.legalTexts.byName[name];
  }
}
