import { MAILED_CODE, MAILED_LINK_PATHS, type MailProof } from '@investor-network/contract/auth';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { randomInt } from 'node:crypto';
import { Clock, DAY, HOUR, MINUTE } from '../common/clock';
import { ApiError } from '../common/errors';
import { defineJob } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { Mailer } from '../common/mail/mailer';
import { RateLimits, type Rate } from '../common/rate-limits';
import { randomToken, Secrets } from '../common/secrets';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { MembersService } from '../members/members.service';

type Purpose = keyof typeof MAILED_LINK_PATHS;

interface CodeRequest {
  email: string;
  purpose: Purpose;
}

const MAILS_TO_A_MAILBOX: Rate = { limit: 10, per: HOUR };
// Bounds guessing across fresh codes. The link still works past it, so nobody can be locked out this way.
const WRONG_CODES_FOR_A_MAILBOX: Rate = { limit: 30, per: DAY };

const ACTIONS: Record<Purpose, string> = {
  'sign-in': `Sign in to ${PRODUCT_NAME}`,
  'password-reset': `Reset your ${PRODUCT_NAME} password`,
  confirmation: `Confirm your email address for ${PRODUCT_NAME}`,
};

// The job makes the code, so the queue holds no secret and the answer is alike for any address.
const MAIL_CODE = defineJob<CodeRequest>('auth.mail-code', 'outbound');

function invalidProof({ token }: MailProof): ApiError {
  const problem = token ? 'This link has expired or was already used' : 'This code is wrong or has expired';
  return new ApiError(400, 'invalid_code', `${problem}. Use the newest email, or ask for a new one`);
}

/** One-use proofs that someone reads a mailbox: a link, and a code to type on another device. */
@Injectable()
export class MailedCodesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly accountData: AccountData,
    private readonly mailer: Mailer,
    private readonly limits: RateLimits,
    private readonly jobs: Jobs,
    private readonly secrets: Secrets,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(MAIL_CODE, (request) => this.mail(request));
    const emailOf = async (memberId: string) => (await this.members.get(memberId)).email;
    this.accountData.register({
      name: 'mailedLinks',
      download: async (memberId) =>
        this.database.rows('SELECT purpose, expires_at AS "expiresAt" FROM mailed_codes WHERE email = $1', [
          await emailOf(memberId),
        ]),
      erase: async (memberId) =>
        this.database.rows('DELETE FROM mailed_codes WHERE email = $1', [await emailOf(memberId)]),
    });
    this.jobs.schedule('mailed-codes.prune', '27 * * * *', () =>
      this.database.rows('DELETE FROM mailed_codes WHERE expires_at <= $1', [this.clock.now()]),
    );
  }

  async request(email: string, purpose: Purpose): Promise<void> {
    await this.limits.spend(`mail ${purpose} ${email}`, MAILS_TO_A_MAILBOX);
    await this.jobs.enqueue(MAIL_CODE, { email, purpose });
  }

  /** Spends the proof and does `work` for its address in one transaction, so a failure leaves the proof usable. */
  async redeem<Result>(
    proof: MailProof,
    purpose: Purpose,
    work: (email: string) => Promise<Result>,
  ): Promise<Result> {
    const tokenHash = proof.token ? this.hashOf(proof.token) : await this.tokenHashForCode(proof, purpose);
    return this.database.transaction(async () => {
      const spent = await this.database.first<{ email: string }>(
        'DELETE FROM mailed_codes WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3 RETURNING email',
        [tokenHash, purpose, this.clock.now()],
      );
      if (spent) return work(spent.email);
      throw invalidProof(proof);
    });
  }

  async ownerOfLink(token: string): Promise<{ email: string }> {
    const owner = await this.database.first<{ email: string }>(
      'SELECT email FROM mailed_codes WHERE token_hash = $1 AND expires_at > $2',
      [this.hashOf(token), this.clock.now()],
    );
    if (!owner) throw invalidProof({ token });
    return owner;
  }

  private async tokenHashForCode({ email, code }: MailProof, purpose: Purpose): Promise<string | null> {
    await this.limits.check(`code ${email}`, WRONG_CODES_FOR_A_MAILBOX);
    const attempt = await this.database.first<{ tokenHash: string; isRight: boolean }>(
      `UPDATE mailed_codes SET attempts = attempts + 1 WHERE email = $1 AND purpose = $2 AND attempts < $3
       RETURNING token_hash AS "tokenHash", code_hash = $4 AS "isRight"`,
      [email, purpose, MAILED_CODE.attempts, this.hashOf(`${email} ${code}`)],
    );
    if (attempt?.isRight) return attempt.tokenHash;
    await this.limits.spend(`code ${email}`, WRONG_CODES_FOR_A_MAILBOX);
    return null;
  }

  private async mail({ email, purpose }: CodeRequest): Promise<void> {
    if (purpose !== 'sign-in' && !(await this.members.findByEmail(email))) return;
    const token = randomToken();
    const code = String(randomInt(10 ** MAILED_CODE.digits)).padStart(MAILED_CODE.digits, '0');
    await this.database.rows(
      `INSERT INTO mailed_codes VALUES ($1, $2, $3, $4, 0, $5)
       ON CONFLICT (email, purpose) DO UPDATE SET token_hash = $3, code_hash = $4, attempts = 0, expires_at = $5`,
      [
        email,
        purpose,
        this.hashOf(token),
        this.hashOf(`${email} ${code}`),
        this.clock.fromNow(MAILED_CODE.minutes * MINUTE),
      ],
    );
    await this.mailer.deliver({
      to: email,
      subject: ACTIONS[purpose],
      text: [
        `Type this code in the app: ${code}`,
        `Or open this link:\n${this.settings.appLink(`${MAILED_LINK_PATHS[purpose]}?token=${token}`)}`,
        `It works once, for ${MAILED_CODE.minutes} minutes. If you did not ask for it, ignore this email.`,
      ].join('\n\n'),
    });
  }

  private hashOf(secret: string): string {
    return this.secrets.keyedHash('mailed-code', secret);
  }
}
