import type { MatrixResponse } from '@investor-network/contract/chat';
import type { MatrixCall } from './matrix-routes';

export interface RoomEvent {
  event_id: string;
  type: string;
  sender: string;
  content: object;
  state_key?: string;
  unsigned?: { transaction_id?: string };
}

type SyncedRooms = Record<string, { timeline?: { events: RoomEvent[] } }>;

/** The lists of room events in an answer, to be changed in place. */
export function timelinesIn(
  call: MatrixCall,
  { status, body }: MatrixResponse,
): { roomId: string; events: RoomEvent[] }[] {
  if (status !== 200) return [];
  if (call.name === 'history')
    return [{ roomId: call.args.roomId, events: (body as { chunk: RoomEvent[] }).chunk }];
  if (call.name !== 'sync') return [];
  const { rooms } = body as { rooms?: { join?: SyncedRooms; leave?: SyncedRooms } };
  return Object.entries({ ...rooms?.join, ...rooms?.leave }).map(([roomId, { timeline }]) => ({
    roomId,
    events: timeline?.events ?? [],
  }));
}
