import type { AddCommands } from './command-context';

export const addCommands: AddCommands = (program, context) => {
  const jobs = program.command('jobs').description('Scheduled jobs');

  jobs
    .command('list')
    .description('Name the scheduled jobs')
    .action(() =>
      context.withServices(async (services) => {
        const { Jobs } = await import('../common/jobs/jobs');
        context.print(services.get(Jobs).scheduledNames.join('\n'));
      }),
    );

  jobs
    .command('run <name>')
    .description('Run a scheduled job now')
    .action((name: string) =>
      context.withServices(async (services) => {
        const { Jobs } = await import('../common/jobs/jobs');
        await services.get(Jobs).runNow(name);
        context.print(`Ran ${name}.`);
      }),
    );
};
