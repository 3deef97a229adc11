import { dealRoutes } from '@investor-network/contract/deals';
import { Controller } from '@nestjs/common';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { DealPosting } from './deal-posting';
import { DealReader } from './deal-reader';

@Controller()
export class DealsController {
  constructor(
    private readonly reader: DealReader,
    private readonly posting: DealPosting,
  ) {}

  @Route(dealRoutes.listVerified)
  listVerified({ caller, query }: Input<typeof dealRoutes.listVerified>) {
    return this.reader.verified(caller.id, query);
  }

  @Route(dealRoutes.listOwn)
  listOwn({ caller, query }: Input<typeof dealRoutes.listOwn>) {
    return this.reader.postedBy(caller.id, query);
  }

  @Route(dealRoutes.find)
  find({ caller, params }: Input<typeof dealRoutes.find>) {
    return this.reader.find(caller.id, params.id);
  }

  @Route(dealRoutes.submit)
  @RateLimit({ limit: 60, per: HOUR })
  async submit({ caller, body }: Input<typeof dealRoutes.submit>) {
    return this.reader.find(caller.id, await this.posting.submit(caller.id, body));
  }

  @Route(dealRoutes.edit)
  async edit({ caller, params, body }: Input<typeof dealRoutes.edit>) {
    await this.posting.edit(caller.id, params.id, body);
    return this.reader.find(caller.id, params.id);
  }

  @Route(dealRoutes.close)
  async close({ caller, params }: Input<typeof dealRoutes.close>) {
    await this.posting.close(caller.id, params.id);
    return this.reader.find(caller.id, params.id);
  }

  @Route(dealRoutes.delete)
  delete({ caller, params }: Input<typeof dealRoutes.delete>) {
    return this.posting.delete(caller.id, params.id);
  }
}
