import { PRODUCT_NAME } from '@investor-network/contract/product';
import { Command, CommanderError } from 'commander';
import { inspect } from 'node:util';
import { OperatorError } from '../common/operator-error';
import type { AddCommands, CommandContext } from './command-context';

const commandFiles = import.meta.glob<AddCommands>('./*.command.ts', { eager: true, import: 'addCommands' });

export function makeProgram(context: CommandContext): Command {
  const program = new Command('investor-network')
    .description(`Runs and looks after the ${PRODUCT_NAME} server. Settings are environment variables.`)
    .configureOutput({
      writeOut: (text) => context.print(text.trimEnd()),
      writeErr: (text) => context.printError(text.trimEnd()),
    })
    .exitOverride();
  for (const addCommands of Object.values(commandFiles)) addCommands(program, context);
  return program;
}

/** Gives the exit code for a command that failed, after saying why. */
export function reportFailure(error: unknown, context: CommandContext): number {
  if (error instanceof CommanderError) return error.exitCode;
  context.printError(error instanceof OperatorError ? error.message : inspect(error));
  return 1;
}
