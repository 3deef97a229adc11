import { t } from 'i18next';
import { CALL_EVENTS, CALL_LIMITS, type Call } from '@investor-network/contract/calls';
import type { PushMessage } from '@investor-network/contract/push';
import { hasStatus } from '../api-error';
import { command } from '../chat/engine-link';
import { push } from '../push/push';
import { signedInMemberId } from '../session';
import { holdSocketOpen, socket, socketIsReady } from '../socket';
import { createStore } from '../store';
import { CallSession } from './call-session';
import type { CallIntent } from './prepare-call';
import { fetchCurrentCall, loadSignIn, postDecline, ringTitleOf } from './requests';
import { systemCall } from './system-call';
import type { SystemCallInfo } from './system-call-interface';

export interface Ring extends Pick<SystemCallInfo, 'callId' | 'isVideo'> {
  callerName: string;
  groupName?: string | null;
  /** The system could not ring, so the app shows it. */
  isInApp: boolean;
}

export const currentRing = createStore<Ring | null>(null);
/** It stays after the call, until the Call screen has shown how that ended. */
export const currentSession = createStore<CallSession | null>(null);

/** A ring comes by both push and socket, in either order, and must not start again once it has stopped. */
const doneRinging = new Set<string>();
let isWatching = false;
let ringTimer: ReturnType<typeof setTimeout> | undefined;

function liveSession() {
  const session = currentSession.get();
  return session?.isOver ? null : session;
}

function forgetRing(callId: string) {
  doneRinging.add(callId);
  if (currentRing.get()?.callId !== callId) return;
  clearTimeout(ringTimer);
  currentRing.set(null);
}

function stopRinging(callId: string, reason: Parameters<typeof systemCall.end>[1] = 'ended') {
  forgetRing(callId);
  if (liveSession()?.callId !== callId) systemCall.end(callId, reason);
}

async function startRinging(info: Omit<Ring, 'isInApp'>) {
  const { callId, isVideo, callerName, groupName } = info;
  const ringing = currentRing.get();
  if (ringing?.callId === callId) return;
  // iOS shows every VoIP push, even a late one, so that one must be ended too.
  if (doneRinging.has(callId)) return stopRinging(callId);
  if (ringing) stopRinging(ringing.callId, 'missed');
  currentRing.set({ ...info, isInApp: false });
  ringTimer = setTimeout(() => stopRinging(callId, 'missed'), CALL_LIMITS.ringSeconds * 1000);
  const isShown = await systemCall.ring({ callId, isVideo, name: ringTitleOf(callerName, groupName) });
  if (doneRinging.has(callId)) stopRinging(callId);
  else currentRing.set({ ...info, isInApp: !isShown });
}

/** Starts a call in a room, or answers one. While this device is in a call, it only returns to that. */
export function joinCall(intent: CallIntent) {
  currentSession.set(liveSession() ?? new CallSession(intent));
}

export function answerCall(callId: string) {
  if (liveSession()?.callId !== callId) liveSession()?.hangUp();
  joinCall({ callId });
  forgetRing(callId);
}

/** If the server is not reached, the caller hears it ring out. */
export async function declineCall(callId: string) {
  stopRinging(callId);
  await postDecline(callId).catch(() => {});
}

/** After a reload or a crash, the server may still count this device in. It ignores any other device. */
async function leaveIfAbandoned(callId: string) {
  await command('attachedDevice')();
  if (!liveSession()) socket.send(CALL_EVENTS.end, { callId });
}

function follow(call: Call) {
  const { id: callId, ownState, isVideo, groupName } = call;
  const callerName = call.counterpart?.displayName ?? t('calls.someone');
  if (ownState === 'ringing') return void startRinging({ callId, isVideo, callerName, groupName });
  if (ownState !== 'joined') return stopRinging(callId, ownState === 'missed' ? 'missed' : 'ended');
  if (liveSession() && (liveSession()?.callId ?? callId) === callId) return forgetRing(callId);
  stopRinging(callId, 'answeredElsewhere');
  leaveIfAbandoned(callId).catch(() => {});
}

/** Without an answer from the server, a ring goes on until its own time is up. */
async function catchUp() {
  const ringingId = currentRing.get()?.callId;
  try {
    const call = await fetchCurrentCall();
    if (ringingId && ringingId !== call?.id) stopRinging(ringingId, 'missed');
    if (call) follow(call);
  } catch (error) {
    if (ringingId && hasStatus(error, 401)) stopRinging(ringingId);
  }
}

/** Android stops a killed app's code when the push has been handled, and nothing would then hear Answer. */
async function whenQuiet() {
  for (;;) {
    const watched = currentRing.get() ? currentRing : liveSession()?.view;
    if (!watched) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = watched.subscribe(() => resolve(unsubscribe()));
    });
  }
}

async function receivePush(message: PushMessage) {
  if (message.kind === 'ring-over') stopRinging(message.callId);
  if (message.kind !== 'ring') return;
  const { callId, callerName, groupName, isVideo, ringsUntil } = message;
  // A phone that was offline gets its pushes late. Its clock may be wrong, so the server has the last word.
  if (Date.parse(ringsUntil) > Date.now()) await startRinging({ callId, callerName, groupName, isVideo });
  else if (currentRing.get()?.callId !== callId && liveSession()?.callId !== callId)
    systemCall.end(callId, 'missed');
  // iOS hears of the end of a ring only on the socket.
  const releaseSocket = (await loadSignIn()) ? holdSocketOpen() : undefined;
  await catchUp();
  await whenQuiet();
  releaseSocket?.();
}

/** Only the first call does anything. */
export function watchForCalls() {
  if (isWatching) return;
  isWatching = true;
  if (socketIsReady.get()) void catchUp();
  systemCall.listen({
    onAnswer: answerCall,
    onEnd(callId) {
      const session = liveSession();
      if (session?.callId === callId) session.hangUp();
      if (!session?.view.get().call) void declineCall(callId);
    },
    onMute: (isMuted) => liveSession()?.setMuted(isMuted),
    onAudioReset: () => liveSession()?.restoreSpeaker(),
  });
  push.onMessage(receivePush);
  socket.on(CALL_EVENTS.changed, follow);
  socket.on('ready', () => void catchUp());
  signedInMemberId.subscribe(() => {
    if (signedInMemberId.get() !== null) return;
    const ringing = currentRing.get();
    if (ringing) stopRinging(ringing.callId);
    liveSession()?.hangUp();
    currentSession.set(null);
  });
}
