// Only one process may open the embedded database. While the server has it, commands run inside the server.
import type { INestApplicationContext } from '@nestjs/common';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer, type Socket } from 'node:net';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { OperatorError } from '../common/operator-error';
import { makePrivateFolder } from '../common/private-folder';
import type { CommandContext } from './command-context';
import { makeProgram, reportFailure } from './program';

type Reply = { print: string } | { printError: string } | { exitCode: number };

const pointerIn = (dataDir: string) => join(dataDir, 'command-socket');

async function answer(socket: Socket, services: INestApplicationContext): Promise<void> {
  const reply = (message: Reply) => void socket.write(`${JSON.stringify(message)}\n`);
  const [line] = (await once(createInterface(socket), 'line')) as [string];
  const { args, cwd } = JSON.parse(line) as { args: string[]; cwd: string };
  const context: CommandContext = {
    print: (text) => reply({ print: text }),
    printError: (text) => reply({ printError: text }),
    resolvePath: (path) => resolve(cwd, path),
    withServices: (work) => work(services),
  };
  const exitCode = await makeProgram(context)
    .parseAsync(args, { from: 'user' })
    .then(
      () => 0,
      (error: unknown) => reportFailure(error, context),
    );
  reply({ exitCode });
  socket.end();
}

/** Returns the way to stop. */
export async function acceptCommands(
  dataDir: string,
  services: INestApplicationContext,
): Promise<() => void> {
  const folder = makePrivateFolder();
  const path = join(folder.path, 'commands');
  const server = createServer((socket) => {
    socket.on('error', () => socket.destroy());
    answer(socket, services).catch(() => socket.destroy());
  });
  await once(server.listen(path), 'listening');
  writeFileSync(pointerIn(dataDir), path);
  return () => {
    rmSync(pointerIn(dataDir), { force: true });
    server.close();
    folder.remove();
  };
}

/** Gives the command's exit code, or nothing if no server is there to take it. */
export async function runInServer(
  dataDir: string,
  args: string[],
  context: CommandContext,
): Promise<number | undefined> {
  let socket: Socket;
  try {
    socket = connect(readFileSync(pointerIn(dataDir), 'utf8'));
    await once(socket, 'connect');
  } catch {
    return undefined;
  }
  socket.write(`${JSON.stringify({ args, cwd: process.cwd() })}\n`);
  for await (const line of createInterface(socket)) {
    const reply = JSON.parse(line) as Reply;
    if ('exitCode' in reply) return reply.exitCode;
    if ('print' in reply) context.print(reply.print);
    else context.printError(reply.printError);
  }
  throw new OperatorError('The server stopped before the command finished.');
}
