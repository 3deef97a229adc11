import {
  adFormSchema,
  adSchema,
  adsSchema,
  type Ad,
  type AdForm,
  type Ads,
} from '@investor-network/contract/ads';
import { Body, Controller, Delete, Get, HttpCode, Post, Put } from '@nestjs/common';
import { IdParam, Returns } from '../common/access';
import { Logged } from '../common/audit/logged';
import { ModeratorOnly } from '../common/audit/moderator-only';
import { AdsService } from './ads.service';

const headlineOf = (ad?: Ad) => ad?.headline;

@Controller('ads')
export class AdsController {
  constructor(private readonly ads: AdsService) {}

  @Get()
  @Returns(adsSchema)
  async listRunning(): Promise<Ads> {
    return { items: await this.ads.list({ withPaused: false }) };
  }

  @Get('all')
  @ModeratorOnly()
  @Returns(adsSchema)
  async listAll(): Promise<Ads> {
    return { items: await this.ads.list({ withPaused: true }) };
  }

  @Get(':id')
  @ModeratorOnly()
  @Returns(adSchema)
  find(@IdParam() id: string): Promise<Ad> {
    return this.ads.find(id);
  }

  @Post()
  @ModeratorOnly()
  @Logged('Added an ad', headlineOf)
  @Returns(adSchema, 201)
  create(@Body({ schema: adFormSchema }) form: AdForm): Promise<Ad> {
    return this.ads.create(form);
  }

  @Put(':id')
  @ModeratorOnly()
  @Logged('Changed an ad', headlineOf)
  @Returns(adSchema)
  update(@IdParam() id: string, @Body({ schema: adFormSchema }) form: AdForm): Promise<Ad> {
    return this.ads.update(id, form);
  }

  @Delete(':id')
  @ModeratorOnly()
  @Logged('Deleted an ad', headlineOf)
  @HttpCode(204)
  delete(@IdParam() id: string): Promise<Ad | undefined> {
    return this.ads.delete(id);
  }
}
