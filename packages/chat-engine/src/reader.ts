import {
  DecryptionSettings,
  RoomId,
  ShieldStateCode,
  TrustRequirement,
} from '@matrix-org/matrix-sdk-crypto-wasm';
import type { Backup } from './backup';
import { readContent } from './content';
import type { Machine } from './machine';
import type { Room, Row } from './room';
import type { ChatMessage, MessageContent } from './types';

const DOUBTFUL = [
  ShieldStateCode.UnknownDevice,
  ShieldStateCode.UnsignedDevice,
  ShieldStateCode.VerificationViolation,
  ShieldStateCode.MismatchedSender,
];

/** Decrypts rooms' rows. What it could not read or trust, it tries again once the machine knows more. */
export class Reader {
  constructor(
    private readonly machine: Machine,
    private readonly backup: Backup,
  ) {}

  /** Reads every row, or only back to the last message. `mayFetch` lets it ask the backup for missing keys. */
  async read(room: Room, { isWhole, mayFetch }: { isWhole: boolean; mayFetch: boolean }) {
    for (const row of [...room.rows].reverse()) {
      const { reading } = row;
      if (!reading || (reading.retryAfter ?? Infinity) < this.machine.knowledge)
        await this.decrypt(room.id, row);

      const sessionId = row.event.content.session_id;
      const isLocked = row.reading?.message?.content.type === 'undecryptable';
      if (
        mayFetch &&
        isLocked &&
        typeof sessionId === 'string' &&
        (await this.backup.restore(room.id, sessionId))
      ) {
        await this.decrypt(room.id, row);
      }
      if (!isWhole && row.reading?.message) return;
    }
  }

  private async decrypt(roomId: string, row: Row) {
    const { event } = row;
    const retryAfter = this.machine.knowledge;
    // Unencrypted text could be the server's own words, so it is never shown. A deleted event has no content.
    if (event.type !== 'm.room.encrypted' || !event.content.ciphertext) {
      row.reading = { message: this.messageOf(row, { type: 'unsupported' }) };
      return;
    }
    const decrypted = await this.machine.olm
      .decryptRoomEvent(
        JSON.stringify(event),
        new RoomId(roomId),
        new DecryptionSettings(TrustRequirement.Untrusted),
      )
      .catch(() => null);
    if (!decrypted) {
      row.reading = {
        message: row.reading?.message ?? this.messageOf(row, { type: 'undecryptable' }),
        retryAfter,
      };
      return;
    }
    const clear = JSON.parse(decrypted.event) as { type: string; content: unknown };
    const { code } = decrypted.shieldState(false);
    const isUnverified = code !== undefined && DOUBTFUL.includes(code);
    const { content, file } = readContent(clear.content);
    const message =
      clear.type === 'm.room.message' ? { ...this.messageOf(row, content), isUnverified } : null;
    row.reading = { message, file, retryAfter: isUnverified ? retryAfter : undefined };
  }

  private messageOf({ event, position }: Row, content: MessageContent): ChatMessage {
    const isOwn = event.sender === this.machine.own.userId;
    return {
      id: (isOwn && event.unsigned?.transaction_id) || event.event_id,
      eventId: event.event_id,
      sender: event.sender,
      isOwn,
      sentAt: event.origin_server_ts,
      position,
      content,
      delivery: 'sent',
      isUnverified: false,
    };
  }
}
