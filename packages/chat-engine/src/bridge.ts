import { ChatError, failureOf, type Failure } from './errors';

/** The page's first words. */
export const PAGE_LOADED = 'loaded';
/** In a web view, the global function through which the app speaks to the page. */
export const PAGE_RECEIVER = 'receiveFromApp';

type Note = { id: number } & (
  { method: string; args: { value?: unknown }[] } | { result?: unknown; failure?: Failure }
);
type Methods = Record<string, (...args: unknown[]) => Promise<unknown>>;

/** One end of a two-way link over which only strings pass: each end calls the other's methods. */
export function createBridge<Remote extends object>(local: object, post: (text: string) => void) {
  const awaited = new Map<number, { resolve: (result: unknown) => void; reject: (error: Error) => void }>();
  const send = (note: Note) => post(JSON.stringify(note));
  let lastId = 0;
  let owedAnswers = 0;

  async function answer(id: number, method: string, args: unknown[]) {
    owedAnswers++;
    try {
      const run = (local as Methods)[method];
      if (!run) throw new Error(`There is no method ${method}`);
      send({ id, result: await run(...args) });
    } catch (error) {
      send({ id, failure: failureOf(error) });
    } finally {
      owedAnswers--;
    }
  }

  return {
    call: <Name extends keyof Remote & string>(method: Name, ...args: ArgumentsOf<Remote[Name]>) =>
      new Promise<unknown>((resolve, reject) => {
        awaited.set(++lastId, { resolve, reject });
        // In a bare array, JSON would turn an omitted argument into null.
        send({ id: lastId, method, args: args.map((value) => ({ value })) });
      }) as Promise<ResultOf<Remote[Name]>>,

    receive: (text: string) => {
      const note = JSON.parse(text) as Note;
      if ('method' in note) {
        const args = note.args.map(({ value }) => value);
        return void answer(note.id, note.method, args);
      }
      const caller = awaited.get(note.id);
      awaited.delete(note.id);
      if (note.failure) caller?.reject(new ChatError(note.failure));
      else caller?.resolve(note.result);
    },

    /** Whether the next word is due from the other end. */
    isWaiting: () => awaited.size > 0 && owedAnswers === 0,

    /** Fails the calls that still wait, once the other end is gone. */
    close(error: Error) {
      awaited.forEach(({ reject }) => reject(error));
      awaited.clear();
    },
  };
}

export type ArgumentsOf<Method> = Method extends (...args: infer Args extends unknown[]) => unknown
  ? Args
  : never;
export type ResultOf<Method> = Method extends (...args: never[]) => Promise<infer Result> ? Result : never;
export type Bridge<Remote extends object> = ReturnType<typeof createBridge<Remote>>;
