#!/usr/bin/env -S node --max-semi-space-size=4 --heap-growing-percent=30 --no-allocation-site-pretenuring --v8-pool-size=1 --expose-gc
// Those options keep the memory down: see docs/performance.md. `npm start` repeats them.
import { resolve } from 'node:path';
import type { CommandContext } from './cli/command-context';
import { makeProgram, reportFailure } from './cli/program';
import { runInServer } from './cli/remote-commands';
import { hasErrorCode } from './common/operator-error';
import { Settings } from './common/settings';

const args = process.argv.slice(2);

const context: CommandContext = {
  print: (line) => console.log(line),
  printError: (line) => console.error(line),
  resolvePath: (path) => resolve(path),
  async withServices(work) {
    const settings = new Settings(process.env);
    const exitCode =
      settings.databaseKind === 'embedded' ? await runInServer(settings.dataDir, args, context) : undefined;
    if (exitCode !== undefined) return void (process.exitCode = exitCode);

    const { openApplication } = await import('./application');
    const application = await openApplication(settings);
    await work(application.nest).finally(() => application.close());
  },
};

// A reader such as `head` may stop early.
process.stdout.on('error', (error) => process.exit(hasErrorCode(error, 'EPIPE') ? 0 : 1));

const program = makeProgram(context);
program
  .command('start')
  .description('Serve the API and the web app')
  .action(async () => {
    const settings = new Settings(process.env);
    const { start } = await import('./cli/start');
    await start(settings, context);
  });

// Not awaited at the top level: the chunks that load later import this one.
program
  .parseAsync(args, { from: 'user' })
  .catch((error: unknown) => (process.exitCode = reportFailure(error, context)));
