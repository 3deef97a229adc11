import type { AddCommands } from './command-context';

export const addCommands: AddCommands = (program, context) => {
  program
    .command('feed')
    .description('The feed')
    .command('reindex')
    .description(
      'Build the index again from the stored news, posts and projects. The server can go on serving',
    )
    .action(() =>
      context.withServices(async (services) => {
        const { FeedRebuild } = await import('../feed/feed-rebuild');
        let printedPercent = 0;
        const count = await services.get(FeedRebuild).all((done, total) => {
          const percent = Math.floor((100 * done) / total);
          if (percent > printedPercent) context.print(`${percent}%: ${done} of ${total} items`);
          printedPercent = percent;
        });
        context.print(`Indexed ${count} items again.`);
      }),
    );
};
