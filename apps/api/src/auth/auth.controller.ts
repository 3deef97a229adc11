import { authRoutes } from '@investor-network/contract/auth';
import { Controller, Req } from '@nestjs/common';
import type { Request } from 'express';
import { HOUR, MINUTE } from '../common/clock';
import { clientAddressOf } from '../common/http/client-address';
import { LimitsFailures, RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { Settings } from '../common/settings';
import { AuthService } from './auth.service';
import { GuessLimits } from './guess-limits';
import { MailedCodesService } from './mailed-codes.service';
import { SignInsService } from './sign-ins.service';

/** Roomy, because an office or a conference shares one address. Each mailbox has a tighter limit of its own. */
const MAILS_FROM_ONE_ADDRESS = { limit: 600, per: HOUR };
/** For routes that take a token, which cannot be guessed. This only bounds the load. */
const TOKENS_FROM_ONE_ADDRESS = { limit: 6000, per: MINUTE };

@Controller()
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly signIns: SignInsService,
    private readonly codes: MailedCodesService,
    private readonly guesses: GuessLimits,
    private readonly settings: Settings,
  ) {}

  @Route(authRoutes.register)
  @RateLimit(MAILS_FROM_ONE_ADDRESS)
  async register({ body }: Input<typeof authRoutes.register>, @Req() request: Request) {
    const tokens = await this.auth.register(body);
    await this.guesses.trust(this.guesserOf(request, body.email));
    return tokens;
  }

  @Route(authRoutes.login)
  @LimitsFailures()
  login({ body }: Input<typeof authRoutes.login>, @Req() request: Request) {
    return this.guesses.attempt(this.guesserOf(request, body.email), () => this.auth.login(body));
  }

  @Route(authRoutes.requestMagicLink)
  @RateLimit(MAILS_FROM_ONE_ADDRESS)
  requestMagicLink({ body }: Input<typeof authRoutes.requestMagicLink>) {
    return this.codes.request(body.email, 'sign-in');
  }

  @Route(authRoutes.redeemMagicLink)
  @RateLimit(TOKENS_FROM_ONE_ADDRESS)
  redeemMagicLink({ body }: Input<typeof authRoutes.redeemMagicLink>) {
    return this.auth.redeemMagicLink(body);
  }

  @Route(authRoutes.requestPasswordReset)
  @RateLimit(MAILS_FROM_ONE_ADDRESS)
  requestPasswordReset({ body }: Input<typeof authRoutes.requestPasswordReset>) {
    return this.codes.request(body.email, 'password-reset');
  }

  @Route(authRoutes.resetPassword)
  @RateLimit(MAILS_FROM_ONE_ADDRESS)
  resetPassword({ body }: Input<typeof authRoutes.resetPassword>) {
    return this.auth.resetPassword(body);
  }

  @Route(authRoutes.inspectLink)
  @RateLimit(TOKENS_FROM_ONE_ADDRESS)
  inspectLink({ body }: Input<typeof authRoutes.inspectLink>) {
    return this.codes.ownerOfLink(body.token);
  }

  @Route(authRoutes.refresh)
  @RateLimit(TOKENS_FROM_ONE_ADDRESS)
  refresh({ body }: Input<typeof authRoutes.refresh>) {
    return this.signIns.refresh(body.refreshToken);
  }

  @Route(authRoutes.logout)
  logout({ caller }: Input<typeof authRoutes.logout>) {
    return this.signIns.end(caller);
  }

  @Route(authRoutes.requestConfirmation)
  requestConfirmation({ caller }: Input<typeof authRoutes.requestConfirmation>) {
    return this.auth.requestConfirmation(caller.id);
  }

  @Route(authRoutes.confirm)
  confirm({ caller, body }: Input<typeof authRoutes.confirm>) {
    return this.auth.confirm(caller.id, body);
  }

  @Route(authRoutes.changePassword)
  @RateLimit({ limit: 10, per: 10 * MINUTE })
  changePassword({ caller, body }: Input<typeof authRoutes.changePassword>) {
    return this.auth.changePassword(caller.id, body);
  }

  private guesserOf(request: Request, email: string) {
    return { email, address: clientAddressOf(request, this.settings) };
  }
}
