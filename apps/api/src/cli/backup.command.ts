import { Settings } from '../common/settings';
import type { AddCommands } from './command-context';

export const addCommands: AddCommands = (program, context) => {
  program
    .command('backup <folder>')
    .description('Copy the database and the uploads into a new folder, also while the server runs')
    .action((typed: string) =>
      context.withServices(async (services) => {
        const { backUp } = await import('../operations/back-up');
        const folder = context.resolvePath(typed);
        context.print(`Backed up the database and ${await backUp(services, folder)} files to ${folder}.`);
        if (services.get(Settings).core.SECRET) context.print('SECRET is not in the backup. Keep it too.');
      }),
    );

  program
    .command('restore <folder>')
    .description('Fill an empty database and data folder from a backup')
    .action(async (typed: string) => {
      const { restore } = await import('../operations/restore');
      const { madeAt, files } = await restore(new Settings(process.env), context.resolvePath(typed));
      context.print(`Restored the database and ${files} files as of ${madeAt}.`);
    });
};
