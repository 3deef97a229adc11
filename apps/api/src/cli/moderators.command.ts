import { OperatorError } from '../common/operator-error';
import type { AddCommands } from './command-context';
import { memberWithAddress } from './member-with-address';

export const addCommands: AddCommands = (program, context) => {
  const setModerator = (typedEmail: string, isModerator: boolean) =>
    context.withServices(async (services) => {
      const [{ MembersService }, { Settings }] = await Promise.all([
        import('../members/members.service'),
        import('../common/settings'),
      ]);
      const member = await memberWithAddress(services, typedEmail);
      if (isModerator && services.get(Settings).isProduction && !member.emailConfirmedAt) {
        throw new OperatorError(`${member.email} is not confirmed yet, so anyone could have registered it.`);
      }
      await services.get(MembersService).update(member.id, { isModerator });
      context.print(`${member.email} is ${isModerator ? 'now' : 'no longer'} a moderator.`);
    });

  const moderators = program.command('moderators').description('Who may moderate');
  moderators
    .command('add <email>')
    .description('Make a member a moderator')
    .action((email: string) => setModerator(email, true));
  moderators
    .command('remove <email>')
    .description('Make a moderator an ordinary member')
    .action((email: string) => setModerator(email, false));
};
