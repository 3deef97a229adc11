import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { DAY, HOUR, MINUTE } from '../common/clock';
import { ApiError } from '../common/errors';
import { RateLimits, type Rate } from '../common/rate-limits';

/** Whose password is tried, and from which client address, if that is known. */
export interface Guesser {
  email: string;
  address: string | undefined;
}

const FOR_AN_ACCOUNT_FROM_ONE_ADDRESS: Rate = { limit: 10, per: 10 * MINUTE };
/** More than one address can use up, so that a stranger cannot close the account to other addresses. */
const FOR_AN_ACCOUNT: Rate = { limit: 100, per: HOUR };
const FROM_ONE_ADDRESS: Rate = { limit: 100, per: 10 * MINUTE };
const ADDRESS_MEMORY: Rate = { limit: Infinity, per: 90 * DAY };

/**
 * Limits wrong passwords, and never right ones. At an address where a member has signed in, only the
 * failures for that account at that address count, so guessing elsewhere or at neighbours locks nobody out.
 */
@Injectable()
export class GuessLimits {
  /** Guesses sent at once would otherwise all pass the check before the first is counted. */
  private readonly fewAtATime = pLimit(2);

  constructor(private readonly limits: RateLimits) {}

  attempt<Result>(guesser: Guesser, signIn: () => Promise<Result>): Promise<Result> {
    return this.fewAtATime(async () => {
      const counters = await this.countersOf(guesser);
      for (const [key, rate] of counters) await this.limits.check(key, rate);
      try {
        const result = await signIn();
        await this.trust(guesser);
        return result;
      } catch (error) {
        if (error instanceof ApiError && error.code === 'wrong_credentials')
          await Promise.all(counters.map(([key, rate]) => this.limits.spend(key, rate)));
        throw error;
      }
    });
  }

  /** Remembers that the member signed in at this address. */
  async trust({ email, address }: Guesser): Promise<void> {
    if (address) await this.limits.spend(`signed in ${email} ${address}`, ADDRESS_MEMORY);
  }

  private async countersOf({ email, address }: Guesser): Promise<[string, Rate][]> {
    const forAccount: [string, Rate] = [`wrong for ${email}`, FOR_AN_ACCOUNT];
    if (!address) return [forAccount];
    const here: [string, Rate] = [`wrong for ${email} ${address}`, FOR_AN_ACCOUNT_FROM_ONE_ADDRESS];
    if (await this.limits.hasSpent(`signed in ${email} ${address}`)) return [here];
    return [here, forAccount, [`wrong from ${address}`, FROM_ONE_ADDRESS]];
  }
}
