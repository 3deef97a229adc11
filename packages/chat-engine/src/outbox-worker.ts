import { CHAT_EVENTS } from '@investor-network/contract/chat';
import { toBase64 } from './base64';
import { subjectOf } from './content';
import { failureOf, isTransient, refusal } from './errors';
import { isDue, type Outbox, type Unsent } from './outbox';
import type { OwnKeys } from './own-keys';
import type { Recipients } from './recipients';
import type { EngineHost, Hold } from './types';

/** Sends the outbox. A room's messages go in order, and one room's failure does not hold up another. */
export class OutboxWorker {
  readonly holds = new Map<string, Hold>();
  private readonly uploading = new Set<string>();

  constructor(
    private readonly host: EngineHost,
    private readonly outbox: Outbox,
    private readonly recipients: Recipients,
    private readonly keys: OwnKeys,
    /** Given each upload, which rejects only with an error that is worth retrying. */
    private readonly afterUpload: (upload: Promise<void>) => void,
  ) {}

  /** Throws the first transient failure, after it has tried every room. */
  async deliver(entries: readonly Unsent[], onProgress: () => void) {
    const due = entries.flatMap(({ id }) => this.outbox.find(id) ?? []).filter(isDue);
    const failures: unknown[] = [];
    for (const roomId of new Set([...this.holds.keys(), ...due.map(({ roomId }) => roomId)])) {
      const queue = due.filter((entry) => entry.roomId === roomId);
      await this.deliverRoom(roomId, queue, onProgress).catch(async (error: unknown) => {
        if (isTransient(error)) failures.push(error);
        else for (const { id } of queue) await this.fail(id, error);
      });
    }
    if (failures.length > 0) throw failures[0];
  }

  private async deliverRoom(roomId: string, queue: Unsent[], onProgress: () => void) {
    if (queue.length === 0) return void this.holds.delete(roomId);
    if (!this.keys.areHere) return void this.holds.set(roomId, { reason: 'own-keys' });
    const { everyone, hold } = await this.recipients.survey(roomId);
    if (hold) return void this.holds.set(roomId, hold);
    this.holds.delete(roomId);

    for (const entry of queue) {
      const { id, content } = entry;
      if (content.file && !content.file.url) return this.startUpload(entry);
      try {
        // Encrypted anew for each try, so that it is for those who are in the room by then.
        const encrypted = await this.recipients.encrypt(roomId, everyone, content);
        const message = { roomId, transactionId: id, content: encrypted, about: subjectOf(content) };
        const { eventId } = (await this.host.request(CHAT_EVENTS.message, message)) as { eventId: string };
        await this.outbox.change(id, { eventId });
      } catch (error) {
        if (isTransient(error)) throw error;
        await this.fail(id, error);
      }
      onProgress();
    }
  }

  /** An upload can take minutes, so it runs outside the engine's lock. */
  private startUpload({ id, roomId, content }: Unsent) {
    if (this.uploading.has(id)) return;
    this.uploading.add(id);
    const upload = async () => {
      try {
        const ciphertext = await this.outbox.ciphertextOf(id);
        if (!ciphertext) throw refusal('file-unreadable');
        const url = await this.host.upload(roomId, toBase64(ciphertext));
        await this.outbox.change(id, { content: { ...content, file: { ...content.file, url } } });
      } catch (error) {
        if (isTransient(error)) throw error;
        await this.fail(id, error);
      } finally {
        this.uploading.delete(id);
      }
    };
    this.afterUpload(upload());
  }

  private fail(id: string, error: unknown) {
    const { status, message } = failureOf(error);
    return this.outbox.change(id, { failure: status === null ? '' : message });
  }
}
