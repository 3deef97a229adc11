import { Controller, Get, Headers, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Public } from '../common/access';
import { Metrics } from './metrics';

@Controller('metrics')
export class MetricsController {
  constructor(private readonly metrics: Metrics) {}

  /** Needs no member, but the operator's own token. */
  @Get()
  @Public()
  async read(
    @Headers() headers: Record<string, string | undefined>,
    @Res() response: Response,
  ): Promise<void> {
    const { contentType, text } = await this.metrics.read(headers.authorization);
    response.setHeader('Content-Type', contentType).end(text);
  }
}
