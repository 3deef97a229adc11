export interface SystemCallInfo {
  callId: string;
  name: string;
  isVideo: boolean;
}

export interface SystemCallListener {
  onAnswer(callId: string): void;
  /** Decline, or hang up. */
  onEnd(callId: string): void;
  onMute(isMuted: boolean): void;
  /** The system has set up the call's audio, and forgotten whether the speaker was on. */
  onAudioReset(): void;
}

/** The device's own call screen: CallKit on iOS, the phone app on Android. */
export interface SystemCall {
  /** Call it as the app's code loads. It replays what the member did before that. */
  listen(listener: SystemCallListener): void;
  /** False when the system cannot ring, so the app must. */
  ring(call: SystemCallInfo): Promise<boolean>;
  /** This device is now in the call, whichever way it got there. */
  begin(call: SystemCallInfo): void;
  markConnected(callId: string): void;
  setMuted(callId: string, isMuted: boolean): void;
  setSpeaker(callId: string, isOn: boolean): void;
  end(callId: string, reason: 'ended' | 'missed' | 'answeredElsewhere'): void;
}
