import { adRoutes, type Ad } from '@investor-network/contract/ads';
import { Controller } from '@nestjs/common';
import { Logged } from '../common/audit/logged';
import { Route, type Input } from '../common/route';
import { AdsService } from './ads.service';

const headlineOf = (ad?: Ad) => ad?.headline;

@Controller()
export class AdsController {
  constructor(private readonly ads: AdsService) {}

  @Route(adRoutes.listRunning)
  async listRunning() {
    return { items: await this.ads.list({ withPaused: false }) };
  }

  @Route(adRoutes.listAll)
  async listAll() {
    return { items: await this.ads.list({ withPaused: true }) };
  }

  @Route(adRoutes.find)
  find({ params }: Input<typeof adRoutes.find>) {
    return this.ads.find(params.id);
  }

  @Route(adRoutes.create)
  @Logged('Added an ad', headlineOf)
  create({ body }: Input<typeof adRoutes.create>) {
    return this.ads.create(body);
  }

  @Route(adRoutes.update)
  @Logged('Changed an ad', headlineOf)
  update({ params, body }: Input<typeof adRoutes.update>) {
    return this.ads.update(params.id, body);
  }

  @Route(adRoutes.delete)
  @Logged('Deleted an ad', headlineOf)
  delete({ params }: Input<typeof adRoutes.delete>) {
    return this.ads.delete(params.id);
  }
}
