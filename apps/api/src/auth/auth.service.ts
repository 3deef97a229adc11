import type {
  ChangePassword,
  Credentials,
  MagicLinkSignIn,
  MailProof,
  ResetPassword,
  Tokens,
} from '@investor-network/contract/auth';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError, forbidden, invalid, notFound } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { ACCOUNT_RECLAIMED } from '../members/member-events';
import type { Member } from '../members/member.entity';
import { MembersService } from '../members/members.service';
import { hashPassword, passwordMatches } from '../members/passwords';
import { MailedCodesService } from './mailed-codes.service';
import { SignInsService, suspended } from './sign-ins.service';

const wrongCredentials = () =>
  new ApiError(401, 'wrong_credentials', 'The email address or the password is wrong');

@Injectable()
export class AuthService {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly signIns: SignInsService,
    private readonly codes: MailedCodesService,
    private readonly jobs: Jobs,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async register({ email, password }: Credentials): Promise<Tokens> {
    const passwordHash = await hashPassword(password);
    return this.database.transaction(async () => {
      const id = await this.members.create(email, passwordHash);
      if (!id) {
        const message = 'This address already has an account. Sign in, or ask for a sign-in link';
        throw new ApiError(409, 'email_taken', message, { email: message });
      }
      if (this.settings.isProduction) await this.codes.request(email, 'confirmation');
      return this.signIns.start(id);
    });
  }

  async login({ email, password }: Credentials): Promise<Tokens> {
    const member = await this.members.findByEmail(email);
    if (!(await passwordMatches(member?.passwordHash, password)) || !member) throw wrongCredentials();
    return this.whilePasswordHolds(member, () => this.signIn(member));
  }

  /** A link to an address without an account makes one. */
  redeemMagicLink(proof: MailProof): Promise<MagicLinkSignIn> {
    return this.codes.redeem(proof, 'sign-in', async (email) => {
      const isNew = Boolean(await this.members.create(email, null));
      const member = await this.lockByEmail(email);
      const earlierAccessEnded = !isNew && this.members.needsEmailConfirmation(member);
      if (earlierAccessEnded) await this.replacePassword(member.id, null);
      await this.handToMailboxOwner(member);
      return { ...(await this.signIn(member)), earlierAccessEnded };
    });
  }

  async resetPassword({ password, ...proof }: ResetPassword): Promise<Tokens> {
    const passwordHash = await hashPassword(password);
    return this.codes.redeem(proof, 'password-reset', async (email) => {
      const member = await this.lockByEmail(email);
      await this.replacePassword(member.id, passwordHash);
      await this.handToMailboxOwner(member);
      return this.signIn(member);
    });
  }

  async changePassword(
    memberId: string,
    { currentPassword = '', newPassword }: ChangePassword,
  ): Promise<Tokens> {
    const member = await this.members.get(memberId);
    if (member.passwordHash && !(await passwordMatches(member.passwordHash, currentPassword))) {
      throw invalid('The current password is wrong', 'currentPassword');
    }
    const passwordHash = await hashPassword(newPassword);
    return this.whilePasswordHolds(member, async () => {
      await this.replacePassword(memberId, passwordHash);
      return this.signIn(member);
    });
  }

  async requestConfirmation(memberId: string): Promise<void> {
    const { email, emailConfirmedAt } = await this.members.get(memberId);
    if (!emailConfirmedAt) await this.codes.request(email, 'confirmation');
  }

  /** Needs the account's sign-in too: a click alone could confirm an account that a stranger registered. */
  confirm(memberId: string, proof: MailProof): Promise<void> {
    return this.codes.redeem(proof, 'confirmation', async (email) => {
      if ((await this.members.get(memberId)).email !== email)
        throw forbidden('This email was sent for another account');
      await this.members.update(memberId, { emailConfirmedAt: this.clock.now() });
    });
  }

  private signIn(member: Member): Promise<Tokens> {
    if (member.suspendedAt) throw suspended(403, member);
    return this.signIns.start(member.id);
  }

  /** Checking a password is slow, and it may be replaced meanwhile. */
  private whilePasswordHolds(checked: Member, work: () => Promise<Tokens>): Promise<Tokens> {
    return this.database.transaction(async () => {
      const { passwordHash } = await this.members.get(checked.id, { lock: true });
      if (passwordHash !== checked.passwordHash) throw wrongCredentials();
      return work();
    });
  }

  private async lockByEmail(email: string): Promise<Member> {
    const member = await this.members.findByEmail(email);
    if (!member) throw notFound('account');
    return this.members.get(member.id, { lock: true });
  }

  private async replacePassword(memberId: string, passwordHash: string | null): Promise<void> {
    await this.members.update(memberId, { passwordHash });
    await this.signIns.endAllOf(memberId);
  }

  /** Whoever registered an unconfirmed address may not own it. */
  private async handToMailboxOwner(member: Member): Promise<void> {
    if (member.emailConfirmedAt) return;
    await this.members.update(member.id, { emailConfirmedAt: this.clock.now() });
    if (member.passwordHash && this.members.needsEmailConfirmation(member))
      await this.jobs.publish(ACCOUNT_RECLAIMED, { memberId: member.id });
  }
}
