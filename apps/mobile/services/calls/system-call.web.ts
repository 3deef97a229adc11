import type { SystemCall } from './system-call-interface';

let currentId: string | undefined;

/** A browser has no call screen of its own. Closing the page is its only way to hang up. */
export const systemCall: SystemCall = {
  listen: (listener) => addEventListener('pagehide', () => currentId && listener.onEnd(currentId)),
  ring: () => Promise.resolve(false),
  begin({ callId }) {
    currentId = callId;
  },
  markConnected() {},
  setMuted() {},
  setSpeaker() {},
  end(callId) {
    if (callId === currentId) currentId = undefined;
  },
};
