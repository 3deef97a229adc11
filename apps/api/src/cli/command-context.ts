import type { INestApplicationContext } from '@nestjs/common';
import type { Command } from 'commander';

/** A command may run inside the server's process, so it reaches the outside only through this. */
export interface CommandContext {
  print(line: string): void;
  printError(line: string): void;
  /** Makes a path that the operator typed absolute. */
  resolvePath(path: string): string;
  /** Gives the application's services. Call it before printing or changing anything. */
  withServices(work: (services: INestApplicationContext) => Promise<void>): Promise<void>;
}

/** What each `*.command.ts` exports as `addCommands`. Import services inside the action, so that other commands start fast. */
export type AddCommands = (program: Command, context: CommandContext) => void;
