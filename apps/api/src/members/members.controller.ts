import {
  memberSearchSchema,
  memberSummarySchema,
  meSchema,
  profileChangeSchema,
  profileSchema,
  type Me,
  type MemberSearch,
  type MemberSummary,
  type Profile,
  type ProfileChange,
} from '@investor-network/contract/members';
import { pageOf, type Page } from '@investor-network/contract/paging';
import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import { CurrentCaller, IdParam, Returns, type Caller } from '../common/access';
import { MembersService } from './members.service';

@Controller()
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get('me')
  @Returns(meSchema)
  me(@CurrentCaller() caller: Caller): Promise<Me> {
    return this.members.me(caller.id);
  }

  @Patch('me')
  @Returns(meSchema)
  async changeProfile(
    @CurrentCaller() caller: Caller,
    @Body({ schema: profileChangeSchema }) change: ProfileChange,
  ): Promise<Me> {
    await this.members.changeProfile(caller.id, change);
    return this.members.me(caller.id);
  }

  @Get('members')
  @Returns(pageOf(memberSummarySchema))
  search(
    @CurrentCaller() caller: Caller,
    @Query({ schema: memberSearchSchema }) search: MemberSearch,
  ): Promise<Page<MemberSummary>> {
    return this.members.search(caller.id, search);
  }

  @Get('members/:id')
  @Returns(profileSchema)
  profile(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Profile> {
    return this.members.profile(id, caller.id);
  }
}
