import { purchaseRoutes } from '@investor-network/contract/billing';
import { Controller } from '@nestjs/common';
import { HOUR, MINUTE } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { PurchasesService } from './purchases.service';

@Controller()
export class PurchasesController {
  constructor(private readonly purchases: PurchasesService) {}

  @Route(purchaseRoutes.list)
  list({ caller, query }: Input<typeof purchaseRoutes.list>) {
    return this.purchases.list(caller.id, query);
  }

  @Route(purchaseRoutes.intend)
  @RateLimit({ limit: 60, per: HOUR })
  intend({ caller, body }: Input<typeof purchaseRoutes.intend>) {
    return this.purchases.intend(caller.id, body);
  }

  @Route(purchaseRoutes.receive)
  @RateLimit({ limit: 60, per: MINUTE })
  receive({ caller, body }: Input<typeof purchaseRoutes.receive>) {
    return this.purchases.receive(caller.id, body);
  }

  @Route(purchaseRoutes.settleLocal)
  settleLocal({ caller, params, body }: Input<typeof purchaseRoutes.settleLocal>) {
    return this.purchases.settleLocal(caller.id, params.id, body);
  }
}
