import { memberRoutes } from '@investor-network/contract/members';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { MembersService } from './members.service';

@Controller()
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Route(memberRoutes.me)
  me({ caller }: Input<typeof memberRoutes.me>) {
    return this.members.me(caller.id);
  }

  @Route(memberRoutes.changeProfile)
  async changeProfile({ caller, body }: Input<typeof memberRoutes.changeProfile>) {
    await this.members.changeProfile(caller.id, body);
    return this.members.me(caller.id);
  }

  @Route(memberRoutes.search)
  search({ caller, query }: Input<typeof memberRoutes.search>) {
    return this.members.search(caller.id, query);
  }

  @Route(memberRoutes.profile)
  profile({ caller, params }: Input<typeof memberRoutes.profile>) {
    return this.members.profile(params.id, caller.id);
  }
}
