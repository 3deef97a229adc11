import { Controller, HttpCode, Post, Req } from '@nestjs/common';
import type { Request as Incoming } from 'express';
import { Public } from '../../common/access';
import { MINUTE } from '../../common/clock';
import { ApiError, unauthorized } from '../../common/errors';
import { RateLimit } from '../../common/rate-limits';
import { Settings } from '../../common/settings';
import { ACTIVITY_TYPES } from '../documents';
import { parseActivity } from './activity';
import { Inbox } from './inbox';

@Controller()
export class InboxController {
  constructor(
    private readonly inbox: Inbox,
    private readonly settings: Settings,
  ) {}

  /** An activity says whom it concerns, so every inbox is the same one. */
  @Post(['inbox', 'users/:handle/inbox'])
  @Public()
  @HttpCode(202)
  @RateLimit({ limit: 1200, per: MINUTE })
  async receive(@Req() incoming: Incoming): Promise<void> {
    const body: unknown = incoming.body;
    if (!incoming.get('Signature')) throw unauthorized('An activity needs an HTTP signature');
    if (!Buffer.isBuffer(body))
      throw new ApiError(415, 'unsupported_media_type', `Send an activity as ${ACTIVITY_TYPES.join(' or ')}`);
    await this.inbox.receive(this.asSigned(incoming, body), parseActivity(body));
  }

  private asSigned({ headersDistinct, path }: Incoming, body: Buffer): Request {
    const url = new URL(this.settings.publicUrl + path);
    const headers = new Headers();
    for (const [name, values] of Object.entries(headersDistinct)) headers.set(name, values?.join(', ') ?? '');
    // A proxy may rewrite the host, and a request signed for another server must not pass here.
    if (this.settings.isProduction) headers.set('Host', url.host);
    return new Request(url, { method: 'POST', headers, body: new Uint8Array(body) });
  }
}
