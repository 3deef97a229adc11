import {
  changePasswordSchema,
  loginSchema,
  magicLinkSignInSchema,
  mailProofSchema,
  mailRequestSchema,
  refreshSchema,
  registerSchema,
  resetPasswordSchema,
  tokensSchema,
  type ChangePassword,
  type Credentials,
  type MagicLinkSignIn,
  type MailProof,
  type MailRequest,
  type Refresh,
  type ResetPassword,
  type Tokens,
} from '@investor-network/contract/auth';
import { applyDecorators, Body, Controller, HttpCode, Post, Put } from '@nestjs/common';
import { CurrentCaller, Public, Returns, type Caller } from '../common/access';
import { MINUTE } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { AuthService } from './auth.service';
import { MailedCodesService } from './mailed-codes.service';
import { SignInsService } from './sign-ins.service';

// Roomy, because an office or a conference shares one address. Each mailbox has tighter limits of its own.
const SignInStep = (path: string, status: number) =>
  applyDecorators(
    Post(`auth/${path}`),
    Public(),
    HttpCode(status),
    RateLimit({ limit: 60, per: 10 * MINUTE }),
  );

@Controller()
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly signIns: SignInsService,
    private readonly codes: MailedCodesService,
  ) {}

  @SignInStep('register', 201)
  @Returns(tokensSchema, 201)
  register(@Body({ schema: registerSchema }) credentials: Credentials): Promise<Tokens> {
    return this.auth.register(credentials);
  }

  @SignInStep('login', 200)
  @Returns(tokensSchema)
  login(@Body({ schema: loginSchema }) credentials: Credentials): Promise<Tokens> {
    return this.auth.login(credentials);
  }

  @SignInStep('magic-link', 202)
  requestMagicLink(@Body({ schema: mailRequestSchema }) { email }: MailRequest): Promise<void> {
    return this.codes.request(email, 'sign-in');
  }

  @SignInStep('magic-link/redeem', 200)
  @Returns(magicLinkSignInSchema)
  redeemMagicLink(@Body({ schema: mailProofSchema }) proof: MailProof): Promise<MagicLinkSignIn> {
    return this.auth.redeemMagicLink(proof);
  }

  @SignInStep('password-reset', 202)
  requestPasswordReset(@Body({ schema: mailRequestSchema }) { email }: MailRequest): Promise<void> {
    return this.codes.request(email, 'password-reset');
  }

  @SignInStep('password-reset/redeem', 200)
  @Returns(tokensSchema)
  resetPassword(@Body({ schema: resetPasswordSchema }) reset: ResetPassword): Promise<Tokens> {
    return this.auth.resetPassword(reset);
  }

  @Post('auth/refresh')
  @Public()
  @HttpCode(200)
  @Returns(tokensSchema)
  refresh(@Body({ schema: refreshSchema }) { refreshToken }: Refresh): Promise<Tokens> {
    return this.signIns.refresh(refreshToken);
  }

  @Post('auth/logout')
  @HttpCode(204)
  logout(@CurrentCaller() caller: Caller): Promise<void> {
    return this.signIns.end(caller);
  }

  @Post('auth/confirmation')
  @HttpCode(202)
  requestConfirmation(@CurrentCaller() caller: Caller): Promise<void> {
    return this.auth.requestConfirmation(caller.id);
  }

  @Post('auth/confirmation/redeem')
  @HttpCode(204)
  confirm(
    @CurrentCaller() caller: Caller,
    @Body({ schema: mailProofSchema }) proof: MailProof,
  ): Promise<void> {
    return this.auth.confirm(caller.id, proof);
  }

  @Put('me/password')
  @RateLimit({ limit: 10, per: 10 * MINUTE })
  @Returns(tokensSchema)
  changePassword(
    @CurrentCaller() caller: Caller,
    @Body({ schema: changePasswordSchema }) change: ChangePassword,
  ): Promise<Tokens> {
    return this.auth.changePassword(caller.id, change);
  }
}
