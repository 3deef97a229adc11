import { accountRoutes } from '@investor-network/contract/account';
import { Controller } from '@nestjs/common';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { MembersService } from '../members/members.service';
import { AccountDeletion } from './account-deletion';
import { AccountDownload } from './account-download';
import { LegalTexts } from './legal-texts';

@Controller()
export class AccountController {
  constructor(
    private readonly members: MembersService,
    private readonly deletion: AccountDeletion,
    private readonly downloads: AccountDownload,
    private readonly legalTexts: LegalTexts,
  ) {}

  @Route(accountRoutes.requestDeletion)
  @RateLimit({ limit: 10, per: HOUR })
  async requestDeletion({ caller, query }: Input<typeof accountRoutes.requestDeletion>) {
    await this.deletion.request(caller.id, query.erasePosts);
    return this.members.me(caller.id);
  }

  @Route(accountRoutes.cancelDeletion)
  async cancelDeletion({ caller }: Input<typeof accountRoutes.cancelDeletion>) {
    if (caller.isLeaving) await this.deletion.cancel(caller.id);
    return this.members.me(caller.id);
  }

  @Route(accountRoutes.download)
  @RateLimit({ limit: 10, per: HOUR })
  download({ caller }: Input<typeof accountRoutes.download>) {
    return this.downloads.of(caller.id);
  }

  @Route(accountRoutes.legalText)
  legalText({ params }: Input<typeof accountRoutes.legalText>) {
    return this.legalTexts.byName[params.name];
  }
}
