import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

/** The options in a script's `#!` line, with which the installed command runs. */
export const nodeOptionsOf = (script) =>
  /^#!.* node (.+)/.exec(readFileSync(script, 'utf8'))?.[1].split(' ') ?? [];

/** In place of the checkout's build, `program` is an installed command and `main` another build. */
function launch(args: string[], env, { program = undefined, main = MAIN, cwd = undefined } = {}) {
  const child = spawn(program ?? process.execPath, program ? args : [...nodeOptionsOf(main), main, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, ended };
}

/** Runs the built command line to its end. */
export const runCommand = (args: string[], env = {}, installed?) => launch(args, env, installed).ended;

/** Starts the built server as a process of its own; production needs a fixed PORT. Processes given one `env` share its data. */
export async function startProcess(env, installed?) {
  const { child, output, ended } = launch(['start'], env, installed);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const [ready, port = env.PORT] = /is ready at (?:http:\/\/localhost:(\d+))?/.exec(output.stdout) ?? [];
      if (ready) resolve(`http://127.0.0.1:${port}`);
    });
    void ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return {
    url,
    output,
    ended,
    pid: child.pid,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
