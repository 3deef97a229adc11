import { PRODUCT_NAME } from '@investor-network/contract/product';
import { once } from 'node:events';
import { startServer } from '../application';
import { LanguageModel } from '../assistant/language-model';
import { SampleContent } from '../common/sample-content';
import type { Settings } from '../common/settings';
import { SampleMembers } from '../members/sample-members';
import type { CommandContext } from './command-context';
import { acceptCommands } from './remote-commands';

/** Longer than the time that requests and jobs get to finish. */
const STOP_DEADLINE = 20_000;

/** Serves until the process is asked to stop. */
export async function start(settings: Settings, context: CommandContext): Promise<void> {
  const application = await startServer(settings);
  const { nest } = application;
  const stopCommands =
    settings.databaseKind === 'embedded' ? await acceptCommands(settings.dataDir, nest) : undefined;
  // npm and the terminal may each pass the same signal on, and a repeat must not cut the shutdown short.
  const stopping = Promise.race(
    ['SIGINT', 'SIGTERM'].map((signal) =>
      once(
        process.on(signal, () => undefined),
        signal,
      ),
    ),
  );

  const lines = [`${PRODUCT_NAME} is ready at ${settings.appLink('/')} (${settings.mode} mode)`];
  if (nest.get(SampleContent).isEnabled) {
    for (const { person, email, password } of nest.get(SampleMembers).signIns()) {
      lines.push(`  Sample ${person}:`.padEnd(21) + `${email}  ${password}`);
    }
  }
  lines.push(`  API reference:     ${settings.publicUrl}/docs`, `  Data:              ${settings.dataDir}`);
  lines.push(`  Assistant:         ${nest.get(LanguageModel).summary}`);
  context.print(lines.join('\n'));

  await stopping;
  setTimeout(() => {
    context.printError('The server did not stop in time, most likely because the database does not answer.');
    process.exit(1);
  }, STOP_DEADLINE).unref();
  stopCommands?.();
  await application.close();
}
