import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { z } from 'zod';
import { Public } from '../../common/access';
import { MINUTE } from '../../common/clock';
import { RateLimit } from '../../common/rate-limits';
import { parseInput } from '../../common/validation';
import { StoreUpdates } from './store-updates';

const notificationSchema = z.object({
  signedPayload: z.string('Send a version 2 notification').max(100_000),
});

@Controller('stores/apple/notifications')
export class AppleNotificationsController {
  constructor(private readonly updates: StoreUpdates) {}

  @Post()
  @Public()
  @HttpCode(200)
  @RateLimit({ limit: 1200, per: MINUTE })
  @ApiBody({ schema: { type: 'object', properties: { signedPayload: { type: 'string' } } } })
  receive(@Body() body: unknown): Promise<void> {
    return this.updates.receiveFromApple(parseInput(notificationSchema, body).signedPayload);
  }
}
