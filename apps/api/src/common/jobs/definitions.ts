import type { Queue } from 'pg-boss';

const RETRIED = { retryBackoff: true, heartbeatSeconds: 30, deleteAfterSeconds: 3600 };

/** Jobs share a few queues, so that idle polling stays cheap and slow servers never delay local work. */
export const LANES = {
  /** What a member is waiting for, such as a notice. Each job must end within moments. */
  quick: { workers: 2, queue: { ...RETRIED, retryLimit: 8, retryDelay: 2 } },
  /** Work that grows with the data, such as tagging a source again or telling thousands of members. */
  bulk: { workers: 2, queue: { ...RETRIED, retryLimit: 8, retryDelay: 2, expireInSeconds: 4 * 3600 } },
  /** Matching new items against members' alerts. A round of polls queues hundreds, which take one lock in any case. */
  alerts: { workers: 'batched', queue: { ...RETRIED, retryLimit: 8, retryDelay: 2 } },
  /** Calls to other servers, retried for about two days. */
  outbound: { workers: 6, queue: { ...RETRIED, retryLimit: 18, retryDelay: 5, retryDelayMax: 6 * 3600 } },
  /** Deliveries to followers' servers, which come by the hundred and must not hold up mail or push. */
  federation: { workers: 6, queue: { ...RETRIED, retryLimit: 18, retryDelay: 5, retryDelayMax: 3600 } },
  /** The mails and pushes of a notice for many members, which must not hold up those for one. */
  mass: { workers: 4, queue: { ...RETRIED, retryLimit: 10, retryDelay: 30 } },
  /** Batches of morning briefs, which can keep a lane busy for an hour. */
  briefs: { workers: 4, queue: { ...RETRIED, retryLimit: 10, retryDelay: 30, expireInSeconds: 4 * 3600 } },
  /** At most one run of each name is waiting or under way, across all instances. */
  scheduled: {
    workers: 3,
    queue: { ...RETRIED, policy: 'exclusive', retryLimit: 2, retryDelay: 30, expireInSeconds: 4 * 3600 },
  },
} satisfies Record<string, { workers: number | 'batched'; queue: Omit<Queue, 'name'> }>;

export type Lane = keyof typeof LANES;

export interface Job<Data> {
  name: string;
  lane: Lane;
  /** Never set: it only carries the type. */
  data?: Data;
}

export interface JobEvent<Data> {
  event: string;
  data?: Data;
  matters?(data: Data): boolean;
}

/** Work to do after a commit. It can run more than once, and its data is stored as JSON: pass ids. */
export const defineJob = <Data>(name: string, lane: Lane = 'quick'): Job<Data> => ({ name, lane });

/** Something that happened. Each subscriber gets a job of its own, and the publisher knows none of them. */
export const defineEvent = <Data>(event: string): JobEvent<Data> => ({ event });

/** The part of an event that a subscriber wants. For the rest no job is stored, which costs more than most writes. */
export const only = <Data>({ event }: JobEvent<Data>, matters: (data: Data) => boolean): JobEvent<Data> => ({
  event,
  matters,
});
