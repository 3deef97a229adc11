import { readContent } from './content';
import type { Device } from './device';
import type { Unsent } from './outbox';
import type { ChatMessage, EngineUpdate, Hold, RoomView } from './types';

/** Above the position of any message that the server has. */
const UNSENT_POSITIONS = 1e12;

interface Snapshot {
  device: Device | null;
  unsent: readonly Unsent[];
  watched: ReadonlySet<string>;
}

const isSame = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

function differences<Item>(before: Map<string, Item> | undefined, after: Map<string, Item>) {
  const changed = [...after].filter(([id, item]) => !isSame(before?.get(id), item)).map(([, item]) => item);
  const removed = [...(before?.keys() ?? [])].filter((id) => !after.has(id));
  return before && changed.length + removed.length === 0 ? null : { changed, removed };
}

function unsentMessage(entry: Unsent, sender: string, hold: Hold | null): ChatMessage {
  const { id, eventId = null, failure } = entry;
  return {
    id,
    eventId,
    sender,
    isOwn: true,
    sentAt: entry.writtenAt,
    position: UNSENT_POSITIONS + entry.order,
    content: readContent(entry.content).content,
    delivery: eventId ? 'sent' : failure !== undefined ? 'failed' : hold ? 'waiting' : 'sending',
    failure: failure || undefined,
    isUnverified: false,
  };
}

/** Tells the host what has changed since it was last told. It reads no machine, so it needs no lock. */
export class Publisher {
  private readonly told = new Map<EngineUpdate['type'], EngineUpdate>();
  private views = new Map<string, RoomView>();
  private readonly timelines = new Map<string, Map<string, ChatMessage>>();

  constructor(private readonly tell: (update: EngineUpdate) => void) {}

  publish({ device, unsent, watched }: Snapshot) {
    const keys = device?.keys.state ?? { keys: 'unknown', hasPassphrase: false };
    this.tellIfNew({ type: 'session', session: { device: device?.machine.own ?? null, ...keys } });
    this.tellIfNew({ type: 'verification', verification: device?.verifier.view ?? null });

    if (device) {
      const {
        credentials,
        keys: { signedCallKey },
        machine,
      } = device;
      if (signedCallKey !== undefined)
        this.tellIfNew({ type: 'device', credentials, callKey: signedCallKey });
      const accepted = Object.fromEntries(machine.acceptedIdentities);
      this.tellIfNew({ type: 'identities', accepted, changed: [...machine.changedIdentities] });
    }

    const views = new Map<string, RoomView>();
    const known = [...(device?.rooms.all.keys() ?? []), ...unsent.map(({ roomId }) => roomId), ...watched];
    for (const roomId of new Set(known)) {
      const room = device?.rooms.all.get(roomId);
      const hold = device?.outboxWorker.holds.get(roomId) ?? null;
      const pending = unsent
        .filter((entry) => entry.roomId === roomId)
        .map((entry) => unsentMessage(entry, device?.machine.own.userId ?? '', hold));
      const rows = room?.rows ?? [];
      views.set(roomId, {
        roomId,
        lastMessage:
          pending.at(-1) ?? rows.findLast(({ reading }) => reading?.message)?.reading?.message ?? null,
        hold,
        changedIdentities: [...(device?.machine.changedIdentities ?? [])].filter((id) =>
          room?.participants.has(id),
        ),
        hasEarlier: Boolean(room?.earlier),
      });
      if (watched.has(roomId)) {
        this.tellMessages(roomId, [...pending, ...rows.flatMap(({ reading }) => reading?.message ?? [])]);
      }
    }
    const change = differences(this.views, views);
    this.views = views;
    if (change) this.tell({ type: 'rooms', ...change });
  }

  private tellMessages(roomId: string, messages: ChatMessage[]) {
    const timeline = new Map(messages.map((message) => [message.id, message]));
    const change = differences(this.timelines.get(roomId), timeline);
    this.timelines.set(roomId, timeline);
    if (change) this.tell({ type: 'messages', roomId, ...change });
  }

  private tellIfNew(update: EngineUpdate) {
    if (!isSame(this.told.get(update.type), update)) this.tell(update);
    this.told.set(update.type, update);
  }
}
