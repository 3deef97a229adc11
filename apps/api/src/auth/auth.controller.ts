import { authRoutes } from '@investor-network/contract/auth';
import { Controller } from '@nestjs/common';
import { MINUTE } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { AuthService } from './auth.service';
import { MailedCodesService } from './mailed-codes.service';
import { SignInsService } from './sign-ins.service';

// Roomy, because an office or a conference shares one address. Each mailbox has tighter limits of its own.
const SIGN_IN_RATE = { limit: 60, per: 10 * MINUTE };

@Controller()
export class AuthController {
  constructor(private readonly auth: AuthService, private readonly signIns: SignInsService, private readonly codes: MailedCodesService) {}

  @Route(authRoutes.register)
  @RateLimit(SIGN_IN_RATE)
  register({ body }: Input<typeof authRoutes.register>) {
 return this.auth.register(body);
  }

  @Route(authRoutes.login)
  @RateLimit(SIGN_IN_RATE)
  login({ body }: Input<typeof authRoutes.login>) {
 return this.auth.login(body);
  }

  @Route(authRoutes.requestMagicLink)
  @RateLimit(SIGN_IN_RATE)
  requestMagicLink({ body }: Input<typeof authRoutes.requestMagicLink>) {
 return this.codes.request(body.email, 'sign-in');
  }

  @Route(authRoutes.redeemMagicLink)
  @RateLimit(SIGN_IN_RATE)
  redeemMagicLink({ body }: Input<typeof authRoutes.redeemMagicLink>) {
 return this.auth.redeemMagicLink(body);
  }

  @Route(authRoutes.requestPasswordReset)
  @RateLimit(SIGN_IN_RATE)
  requestPasswordReset({ body }: Input<typeof authRoutes.requestPasswordReset>) {
 return this.codes.request(body.email, 'password-reset');
  }

  @Route(authRoutes.resetPassword)
  @RateLimit(SIGN_IN_RATE)
  resetPassword({ body }: Input<typeof authRoutes.resetPassword>) {
 return this.auth.resetPassword(body);
  }

  @Route(authRoutes.refresh)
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
}
