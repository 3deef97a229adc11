import { CALL_LIMITS, type IceServer } from '@investor-network/contract/calls';
import { Injectable } from '@nestjs/common';
import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { Clock, MINUTE } from '../common/clock';
import { Secrets } from '../common/secrets';
import { listSetting, Settings } from '../common/settings';

const turnSettings = z
  .object({
    TURN_URLS: listSetting.pipe(
      z.array(
        z
          .string()
          .regex(
            /^(stun|turns?):([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\?transport=(udp|tcp))?$/i,
            'must list addresses such as turn:turn.example.org:3478',
          ),
      ),
    ),
    TURN_SECRET: z.string().min(16, 'must have at least 16 characters').optional(),
  })
  .refine(({ TURN_URLS, TURN_SECRET }) => TURN_URLS.length === 0 || TURN_SECRET, {
    path: ['TURN_SECRET'],
    error: 'is needed with TURN_URLS',
  });

/** Credentials for the operator's coturn, in the form that its `use-auth-secret` checks. */
@Injectable()
export class Turn {
  private readonly settings: z.infer<typeof turnSettings>;

  constructor(
    settings: Settings,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {
    this.settings = settings.read(turnSettings);
  }

  serversFor(memberId: string): IceServer[] {
    const { TURN_URLS: urls, TURN_SECRET: secret } = this.settings;
    if (urls.length === 0 || !secret) return [];
    const expiry = Math.floor(this.clock.fromNow(CALL_LIMITS.relayMinutes * MINUTE).getTime() / 1000);
    // The name travels unencrypted, and coturn counts its quota by it: steady, but not the member's id.
    const username = `${expiry}:${this.secrets.keyedHash('turn-user', memberId).slice(0, 16)}`;
    return [{ urls, username, credential: createHmac('sha1', secret).update(username).digest('base64') }];
  }
}
