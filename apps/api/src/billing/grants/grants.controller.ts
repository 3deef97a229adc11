import { grantRoutes } from '@investor-network/contract/grants';
import { Controller } from '@nestjs/common';
import { LogsItself } from '../../common/audit/logged';
import { Route, type Input } from '../../common/route';
import { Grants } from './grants';

@Controller()
export class GrantsController {
  constructor(private readonly grants: Grants) {}

  @Route(grantRoutes.list)
  list({ query }: Input<typeof grantRoutes.list>) {
    return this.grants.list(query);
  }

  @Route(grantRoutes.grant)
  @LogsItself()
  grant({ caller, body }: Input<typeof grantRoutes.grant>) {
    return this.grants.grant(caller.id, body);
  }

  @Route(grantRoutes.revoke)
  @LogsItself()
  revoke({ caller, params }: Input<typeof grantRoutes.revoke>) {
    return this.grants.revoke(caller.id, params.id);
  }
}
