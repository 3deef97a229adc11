import {
  adFormSchema,
  adSchema,
  adsSchema,
  type Ad,
  type AdForm,
  type Ads,
} from '@investor-network/contract/ads';
import { Body, Controller, Delete, Get, HttpCode, Post, Put } from '@nestjs/common';
import { IdParam, ModeratorOnly, Returns } from '../common/access';
import { AdsService } from './ads.service';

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
  @Returns(adSchema, 201)
  create(@Body({ schema: adFormSchema }) form: AdForm): Promise<Ad> {
    return this.ads.create(form);
  }

  @Put(':id')
  @ModeratorOnly()
  @Returns(adSchema)
  update(@IdParam() id: string, @Body({ schema: adFormSchema }) form: AdForm): Promise<Ad> {
    return this.ads.update(id, form);
  }

  @Delete(':id')
  @ModeratorOnly()
  @HttpCode(204)
  delete(@IdParam() id: string): Promise<void> {
    return this.ads.delete(id);
  }
}
