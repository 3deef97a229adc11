import pLimit from 'p-limit';
import type { MatrixContent } from './content';
import { refusal } from './errors';
import type { SealedStore } from './sealed-store';
import { ENGINE_LIMITS } from './types';

export interface Unsent {
  /** Also the transaction id, by which the server stores a resend once. */
  id: string;
  roomId: string;
  /** Rises with each message. */
  order: number;
  writtenAt: number;
  content: MatrixContent;
  /** Set once it was refused. Empty when there is no sentence to show. */
  failure?: string;
  /** Set from the server's answer until the sync brings the message back. */
  eventId?: string;
}

export const isDue = ({ failure, eventId }: Unsent) => failure === undefined && !eventId;

export const UNSENT_RECORDS = 'unsent ';
const recordOf = (id: string) => UNSENT_RECORDS + id;

/** Messages that the server does not have yet, in the order written. They outlive a restart, encrypted. */
export class Outbox {
  /** An entry is replaced, never changed. */
  entries: readonly Unsent[];
  private lastOrder: number;
  private readonly additions = pLimit(1);

  constructor(private readonly store: SealedStore) {
    this.entries = store.loaded<Unsent>(UNSENT_RECORDS).sort((a, b) => a.order - b.order);
    this.lastOrder = this.entries.at(-1)?.order ?? 0;
  }

  find(id: string) {
    return this.entries.find((entry) => entry.id === id);
  }

  /** Additions are queued, so that a short text does not overtake a large file that is still being stored. */
  add(roomId: string, content: MatrixContent, ciphertext?: Uint8Array) {
    return this.additions(async () => {
      if (this.entries.length >= ENGINE_LIMITS.outbox) throw refusal('outbox-full');
      const entry = {
        id: crypto.randomUUID(),
        roomId,
        order: ++this.lastOrder,
        writtenAt: Date.now(),
        content,
      };
      if (ciphertext) await this.store.saveFile(recordOf(entry.id), ciphertext);
      await this.store.save({ [recordOf(entry.id)]: entry });
      this.entries = [...this.entries, entry];
    });
  }

  async change(id: string, change: Partial<Unsent>) {
    const entry = this.find(id);
    if (!entry) return;
    const changed = { ...entry, ...change };
    this.entries = this.entries.map((other) => (other === entry ? changed : other));
    await this.store.save({ [recordOf(id)]: changed });
  }

  async remove(isDone: (entry: Unsent) => boolean) {
    const done = new Set(this.entries.filter(isDone));
    this.entries = this.entries.filter((entry) => !done.has(entry));
    await this.store.remove([...done].map(({ id }) => recordOf(id)));
  }

  ciphertextOf(id: string) {
    return this.store.readFile(recordOf(id));
  }
}
