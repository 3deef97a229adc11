import { isSameDay } from 'date-fns/isSameDay';
import type { ChatMessage } from '@investor-network/chat-engine/types';
import type { Call } from '@investor-network/contract/calls';

/** One sender's messages that follow each other within this time stand close, under one name. */
const RUN_MS = 5 * 60_000;

type Entry = { key: string; at: number } & (
  { message: ChatMessage; call?: never } | { call: Call; message?: never }
);

export type TimelineRow = Entry & { startsDay: boolean; startsRun: boolean };

/** Messages keep their order, whatever their clocks say. `calls` are newest first. */
function interleave(messages: readonly ChatMessage[], calls: readonly Call[], hasEarlier: boolean): Entry[] {
  const from = hasEarlier ? (messages[0]?.sentAt ?? Infinity) : -Infinity;
  const due = calls
    .map((call) => ({ key: call.id, at: Date.parse(call.startedAt), call }))
    .filter(({ at }) => at >= from);
  const entries: Entry[] = [];
  for (const message of messages) {
    while ((due.at(-1)?.at ?? Infinity) < message.sentAt) entries.push(...due.splice(-1));
    entries.push({ key: message.id, at: message.sentAt, message });
  }
  return [...entries, ...due.reverse()];
}

/** A room's rows, oldest first. Calls from before the loaded messages wait until those are loaded. */
export function timelineRows(messages: readonly ChatMessage[], calls: readonly Call[], hasEarlier: boolean) {
  return interleave(messages, calls, hasEarlier).map((entry, index, entries): TimelineRow => {
    const before = entries[index - 1];
    const startsDay = before ? !isSameDay(before.at, entry.at) : !hasEarlier;
    const continues =
      before && before.message?.sender === entry.message?.sender && entry.at - before.at < RUN_MS;
    return { ...entry, startsDay, startsRun: startsDay || !continues };
  });
}
