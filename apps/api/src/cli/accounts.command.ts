import type { AddCommands } from './command-context';
import { memberWithAddress } from './member-with-address';

export const addCommands: AddCommands = (program, context) => {
  const accounts = program.command('accounts').description('Requests from members who cannot sign in');

  accounts
    .command('download <email>')
    .description('Print all that is held on a member, as JSON')
    .action((email: string) =>
      context.withServices(async (services) => {
        const { AccountDownload } = await import('../account/account-download');
        const { id } = await memberWithAddress(services, email);
        context.print(JSON.stringify(await services.get(AccountDownload).of(id), null, 2));
      }),
    );

  accounts
    .command('delete <email>')
    .description('Ask for deletion on behalf of a member')
    .option('--erase-posts', 'erase their posts and comments, which otherwise stay without a name')
    .action((email: string, { erasePosts }: { erasePosts?: true }) =>
      context.withServices(async (services) => {
        const { AccountDeletion } = await import('../account/account-deletion');
        const member = await memberWithAddress(services, email);
        await services.get(AccountDeletion).request(member.id, erasePosts);
        context.print(`${member.email} is hidden, and will be deleted when the time to cancel is over.`);
      }),
    );
};
