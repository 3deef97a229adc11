import {
  CALL_ERRORS,
  CALL_LIMITS,
  type Call,
  type CallKey,
  type SeatState,
} from '@investor-network/contract/calls';
import { conflict } from '../common/errors';

/** A member's state in a call. The fields after `state` are set when they join. */
export interface Seat {
  memberId: string;
  state: SeatState;
  userId?: string | null;
  deviceId?: string | null;
  callKey?: CallKey | null;
  joinedRevision?: number | null;
  /** The last heartbeat that their socket answered. */
  heardRound?: number | null;
}

export interface CallRecord {
  id: string;
  roomId: string;
  groupName: string | null;
  callerId: string | null;
  isVideo: boolean;
  revision: number;
  /** How many heartbeats there have been. */
  round: number;
  startedAt: Date;
  answeredAt: Date | null;
  endedAt: Date | null;
  outcome: Call['outcome'];
  seats: Seat[];
}

export interface CallDevice {
  memberId: string;
  userId: string;
  deviceId: string;
  callKey?: CallKey;
}

const callEnded = () => conflict('This call has ended', CALL_ERRORS.ended);
export const callElsewhere = () => conflict('You are in a call on another device', CALL_ERRORS.elsewhere);

export const seatsIn = (call: CallRecord, ...states: SeatState[]) =>
  call.seats.filter(({ state }) => states.includes(state));

export const seatOf = (call: CallRecord, memberId: string) =>
  call.seats.find((seat) => seat.memberId === memberId);

export const ringsUntil = ({ startedAt }: CallRecord) =>
  new Date(startedAt.getTime() + CALL_LIMITS.ringSeconds * 1000);

/** Whether a member reaches everyone who is in the call already. */
export const canJoin = (present: Seat[], reachable: { memberId: string }[]) =>
  present.every((seat) => reachable.some(({ memberId }) => memberId === seat.memberId));

/** Joining again from the same device changes nothing, so a request can be resent. */
export function join(call: CallRecord, device: CallDevice, now: Date): void {
  if (call.endedAt) throw callEnded();
  const seat = seatOf(call, device.memberId);
  if (seat?.state === 'joined') {
    if (seat.deviceId !== device.deviceId) throw callElsewhere();
    seat.heardRound = call.round;
    return;
  }
  const present = seatsIn(call, 'joined').length;
  if (present >= CALL_LIMITS.participants)
    throw conflict(`This call is full: it takes ${CALL_LIMITS.participants} people`, CALL_ERRORS.full);
  if (present > 0) call.answeredAt ??= now;
  call.seats = [
    ...call.seats.filter((other) => other !== seat),
    { ...device, state: 'joined', joinedRevision: call.revision, heardRound: call.round },
  ];
}

/** Any device may decline. Only the one that joined may leave, so a late Decline elsewhere ends nothing. */
export function leave(call: CallRecord, memberId: string, deviceId?: string | null): void {
  const seat = seatOf(call, memberId);
  if (seat?.state === 'ringing') seat.state = 'declined';
  else if (seat?.state === 'joined' && seat.deviceId === deviceId) seat.state = 'left';
}

function outcomeOf(call: CallRecord): Call['outcome'] {
  if (call.answeredAt) return 'completed';
  if (seatsIn(call, 'missed').length > 0) return 'missed';
  if (seatsIn(call, 'declined').length > 0) return 'declined';
  return seatsIn(call, 'busy').length > 0 ? 'busy' : 'missed';
}

/** Stops the ringing when its time is up, and ends a call in which nobody has anyone to talk to or wait for. */
export function settle(call: CallRecord, now: Date): void {
  if (call.endedAt) return;
  const present = seatsIn(call, 'joined');
  if (present.length === 0 || now >= ringsUntil(call))
    for (const seat of seatsIn(call, 'ringing')) seat.state = 'missed';
  if (present.length > 1 || seatsIn(call, 'ringing').length > 0) return;
  for (const seat of present) seat.state = 'left';
  call.endedAt = now;
  call.outcome = outcomeOf(call);
}
