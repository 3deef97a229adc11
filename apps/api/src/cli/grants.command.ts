import type { ProductId } from '@investor-network/contract/billing';
import type { INestApplicationContext } from '@nestjs/common';
import { ApiError } from '../common/errors';
import { OperatorError } from '../common/operator-error';
import type { AddCommands } from './command-context';
import { memberWithAddress } from './member-with-address';

const REFERENCE = ['--reference <text>', 'for the moderation log, such as an invoice number'] as const;

interface GrantOptions {
  reference?: string;
  yearly?: true;
}

// Loaded on use, so that other commands start quickly.
const load = async (services: INestApplicationContext) => {
  const [{ Grants, GOODS }, { newGrantSchema }, { parseInput }] = await Promise.all([
    import('../billing/grants/grants'),
    import('@investor-network/contract/grants'),
    import('../common/validation'),
  ]);
  return { grants: services.get(Grants), GOODS, newGrantSchema, parseInput };
};

export const addCommands: AddCommands = (program, context) => {
  const run = (work: (services: INestApplicationContext) => Promise<void>) =>
    context.withServices((services) =>
      work(services).catch((error: unknown) => {
        throw error instanceof ApiError ? new OperatorError(`${error.message}.`) : error;
      }),
    );

  const grant = (typed: string, productId: ProductId, { reference }: GrantOptions) =>
    run(async (services) => {
      const { grants, GOODS, newGrantSchema, parseInput } = await load(services);
      const { email } = await memberWithAddress(services, typed);
      const { id, premiumUntil } = await grants.grant(
        null,
        parseInput(newGrantSchema, { email, productId, reference }),
      );
      const until = premiumUntil ? `, until ${premiumUntil}` : '';
      context.print(`Gave ${email} ${GOODS[productId]}${until}. The grant's id is ${id}.`);
    });

  program
    .command('listings')
    .description('Listings paid for outside the stores')
    .command('grant <email>')
    .description('Give a member one listing credit')
    .option(...REFERENCE)
    .action((email: string, options: GrantOptions) => grant(email, 'listing', options));

  program
    .command('premium')
    .description('Premium paid for outside the stores')
    .command('grant <email>')
    .description('Give a member 30 days of Premium, after any that they have')
    .option('--yearly', 'give 365 days')
    .option(...REFERENCE)
    .action((email: string, options: GrantOptions) =>
      grant(email, options.yearly ? 'premium_yearly' : 'premium_monthly', options),
    );

  const granted = program.command('grants').description('What was granted outside the stores');

  granted
    .command('list')
    .description('Print every grant, newest first')
    .action(() =>
      run(async (services) => {
        const { grants } = await load(services);
        let cursor: string | undefined;
        do {
          const page = await grants.list({ cursor, limit: 500 });
          for (const { id, createdAt, productId, state, memberName } of page.items)
            context.print([id, createdAt, productId, state, memberName ?? '(no name)'].join('\t'));
          cursor = page.nextCursor ?? undefined;
        } while (cursor);
      }),
    );

  granted
    .command('revoke <id>')
    .description('Take a grant back. A listing that it pays for ends')
    .action((id: string) =>
      run(async (services) => {
        const { grants, parseInput } = await load(services);
        const { idSchema } = await import('@investor-network/contract/fields');
        await grants.revoke(null, parseInput(idSchema, id.trim()));
        context.print('The grant is revoked.');
      }),
    );
};
