import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { afterAll, beforeAll, expect } from 'vitest';
import { startServer } from '../../src/application';
import { makeProgram, reportFailure } from '../../src/cli/program';
import { Clock } from '../../src/common/clock';
import { LANES } from '../../src/common/jobs/definitions';
import { Jobs } from '../../src/common/jobs/jobs';
import { Settings } from '../../src/common/settings';
import { Database } from '../../src/database/database';
import { clientAt, eventually, openSocketAt, signUpAt } from './client';
import { makeEnvironment, outboxMailTo } from './environments';

/** While this is held, V8 gives each file's database the code that it compiled for the first. */
export const compiledDatabase = await WebAssembly.compile(
  readFileSync(createRequire(import.meta.url).resolve('@electric-sql/pglite/pglite.wasm')),
);

/** The real API in this process, on loopback. Jobs run by themselves; schedules only through `runJob`. */
export async function startTestApi(overrides = {}) {
  const environment = await makeEnvironment();
  const env = { ...environment.env, ...overrides };
  const { nest, close } = await startServer(new Settings(env), { schedules: false });
  const url = `http://127.0.0.1:${nest.getHttpServer().address().port}`;
  const sql = (text: string, values?: unknown[]) => nest.get(Database).rows(text, values);

  /** Waits until no job is due or running. One that failed waits for `retryJobs`. */
  const settle = () =>
    eventually(async () => {
      expect(
        await sql(
          `SELECT data FROM pgboss.job WHERE state = 'active' OR (state = 'created' AND start_after <= now())`,
        ),
      ).toEqual([]);
    });

  return {
    url,
    env,
    sql,
    settle,
    stranger: clientAt(url),
    as: (accessToken: string) => clientAt(url, accessToken),
    service: (type) => nest.get(type, { strict: false }),
    signUp: (profile?) => signUpAt(url, profile),
    openSocket: (member) => openSocketAt(url, member.accessToken),
    now: () => nest.get(Clock).now(),

    async signUpModerator(profile?) {
      const member = await signUpAt(url, profile);
      await sql('UPDATE members SET is_moderator = true WHERE id = $1', [member.id]);
      return member;
    },

    /** Moves the clock that the rules read. Access tokens keep working. */
    travel(milliseconds: number) {
      nest.get(Clock).advance(milliseconds);
    },

    async runJob(name: string) {
      await nest.get(Jobs).runNow(name);
      await settle();
    },

    /** Runs failed and delayed jobs now. */
    async retryJobs() {
      await sql(
        `UPDATE pgboss.job SET state = 'created', start_after = now() WHERE state IN ('created', 'retry')`,
      );
      for (const lane of Object.keys(LANES)) nest.get(Jobs).wake(lane);
      await settle();
    },

    /** The mail to an address, oldest first. */
    async mailTo(email: string) {
      await settle();
      return outboxMailTo(env.DATA_DIR, email);
    },

    /** Runs an operator's command against this API. */
    async command(...args: string[]) {
      const [lines, errors] = [[], []];
      const context = {
        print: (line) => lines.push(line),
        printError: (line) => errors.push(line),
        resolvePath: (path) => path,
        withServices: (work) => work(nest),
      };
      const exitCode = await makeProgram(context)
        .parseAsync(args, { from: 'user' })
        .then(
          () => 0,
          (error) => reportFailure(error, context),
        );
      return { exitCode, stdout: lines.join('\n'), stderr: errors.join('\n') };
    },

    async stop() {
      await close();
      await environment.remove();
    },
  };
}

/** One API for the file's tests. `overrides` may be a function, for settings known only at the start. */
export function useTestApi(overrides = {}) {
  const api = {} as Awaited<ReturnType<typeof startTestApi>>;
  beforeAll(async () => {
    Object.assign(api, await startTestApi(typeof overrides === 'function' ? await overrides() : overrides));
  });
  afterAll(() => api.stop());
  return api;
}
