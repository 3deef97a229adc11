import { investorRoutes } from '@investor-network/contract/investors';
import { Controller } from '@nestjs/common';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { Fits } from './fits';
import { Standings } from './standings';

@Controller()
export class InvestorsController {
  constructor(
    private readonly fits: Fits,
    private readonly standings: Standings,
  ) {}

  @Route(investorRoutes.criteria)
  async criteria({ caller }: Input<typeof investorRoutes.criteria>) {
    return { criteria: await this.fits.criteriaOf(caller.id) };
  }

  @Route(investorRoutes.saveCriteria)
  saveCriteria({ caller, body }: Input<typeof investorRoutes.saveCriteria>) {
    return this.fits.saveCriteria(caller.id, body);
  }

  @Route(investorRoutes.standing)
  standing({ caller, params }: Input<typeof investorRoutes.standing>) {
    return this.standings.of(caller.id, params.id);
  }

  @Route(investorRoutes.showInterest)
  @RateLimit({ limit: 60, per: HOUR })
  showInterest({ caller, params, body }: Input<typeof investorRoutes.showInterest>) {
    return this.standings.showInterest(caller.id, params.id, body);
  }

  @Route(investorRoutes.withdrawInterest)
  withdrawInterest({ caller, params }: Input<typeof investorRoutes.withdrawInterest>) {
    return this.standings.withdrawInterest(caller.id, params.id);
  }

  @Route(investorRoutes.pass)
  pass({ caller, params, body }: Input<typeof investorRoutes.pass>) {
    return this.standings.pass(caller.id, params.id, body.reason ?? null);
  }

  @Route(investorRoutes.undoPass)
  undoPass({ caller, params }: Input<typeof investorRoutes.undoPass>) {
    return this.standings.undoPass(caller.id, params.id);
  }

  @Route(investorRoutes.passes)
  passes({ caller, query }: Input<typeof investorRoutes.passes>) {
    return this.standings.passesOf(caller.id, query);
  }
}
