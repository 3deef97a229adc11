import pLimit from 'p-limit';
import {
  CALL_EVENTS,
  CALL_LIMITS,
  type Admission,
  type Call,
  type IceServer,
  type RelayedSignal,
} from '@investor-network/contract/calls';
import { hasStatus, unreachableError } from '../api-error';
import { holdSocketOpen, socket } from '../socket';
import { createStore } from '../store';
import type { CallKeys } from './call-keys';
import { callService } from './call-service';
import { capture, stopCapture } from './capture';
import { Mesh } from './mesh';
import type { PeerView } from './peer';
import { attachDevice, prepareCall, type CallIntent } from './prepare-call';
import { loadSignIn, titleOf, whenSocketReady } from './requests';
import { sound } from './sound';
import { systemCall } from './system-call';

export interface CallView {
  phase: 'joining' | 'joined' | 'ended' | 'failed';
  call: Call | null;
  peers: PeerView[];
  /** When media first flowed, by this device's clock. */
  connectedAt: number | null;
  isMuted: boolean;
  isSpeakerOn: boolean;
  camera: MediaStream | null;
  /** Why it failed, or why the camera is off. */
  problem: unknown;
}

/** This device's part in one call, from pressing the button to hanging up. */
export class CallSession {
  readonly view = createStore<CallView>({
    phase: 'joining',
    call: null,
    peers: [],
    connectedAt: null,
    isMuted: false,
    isSpeakerOn: false,
    camera: null,
    problem: null,
  });
  callId: string | undefined;
  private microphone: MediaStream | null = null;
  private mesh?: Mesh;
  private iceServers: IceServer[] = [];
  private stopRingback?: () => void;
  private readonly cleanUps: (() => void)[] = [];
  private readonly cameraQueue = pLimit(1);

  constructor(readonly intent: CallIntent) {
    this.callId = 'callId' in intent ? intent.callId : undefined;
    this.join().catch((problem: unknown) => this.finish('failed', { problem }));
  }

  get isOver(): boolean {
    return ['ended', 'failed'].includes(this.view.get().phase);
  }

  hangUp(): void {
    if (this.callId) socket.send(CALL_EVENTS.end, { callId: this.callId });
    this.finish('ended');
  }

  setMuted(isMuted: boolean): void {
    if (isMuted === this.view.get().isMuted) return;
    this.show({ isMuted });
    this.applyMute();
    if (this.callId) systemCall.setMuted(this.callId, isMuted);
  }

  setSpeaker(isSpeakerOn: boolean): void {
    this.show({ isSpeakerOn });
    sound.setSpeaker(isSpeakerOn);
    if (this.callId) systemCall.setSpeaker(this.callId, isSpeakerOn);
  }

  restoreSpeaker(): void {
    if (this.mesh) this.setSpeaker(this.view.get().isSpeakerOn);
  }

  setCamera(isOn: boolean): Promise<void> {
    return this.cameraQueue(async () => {
      const before = this.view.get().camera;
      if (isOn === (before !== null)) return;
      try {
        const camera = isOn ? await capture('camera') : null;
        if (this.isOver) return stopCapture(camera);
        this.show({ camera, problem: null });
        callService.setCamera(isOn);
        this.mesh?.resend();
        stopCapture(before);
      } catch (problem) {
        if (!this.isOver) this.show({ problem });
      }
    });
  }

  /** Everything that can refuse is asked before anyone's phone rings, or stops ringing. */
  private async join(): Promise<void> {
    const memberId = await loadSignIn();
    if (!memberId) throw unreachableError();
    const microphone = await capture('microphone');
    if (this.isOver) return stopCapture(microphone);
    this.microphone = microphone;
    this.cleanUps.push(holdSocketOpen(), callService.hold());
    await whenSocketReady();
    const { keys, isVideo } = await prepareCall(memberId, this.intent);
    if (this.isOver) return;
    await this.setCamera(isVideo);
    if (this.isOver) return;

    // News can overtake the reply, so it is kept until then.
    const early: Call[] = [];
    this.listen<Call>(CALL_EVENTS.changed, (call) => (this.mesh ? this.follow(call) : early.push(call)));
    const event = 'callId' in this.intent ? CALL_EVENTS.accept : CALL_EVENTS.invite;
    const admission = await socket.request<Admission>(event, { ...this.intent, callKey: keys.own });
    this.callId = admission.call.id;
    if (this.isOver) return this.hangUp();
    if (!admission.call.endedAt) this.begin(admission.call, microphone, keys);
    this.admit(admission);
    early.forEach((call) => this.follow(call));
  }

  private begin(call: Call, microphone: MediaStream, keys: CallKeys): void {
    const mesh = (this.mesh = new Mesh({
      callId: call.id,
      keys,
      iceServers: () => this.iceServers,
      outgoing: () => ({ ...this.view.get(), microphone }),
      onChange: () => this.showPeers(call.id, mesh.views),
    }));
    for (const type of [CALL_EVENTS.invite, CALL_EVENTS.accept])
      this.listen<RelayedSignal>(type, (signal) => mesh.receive(type, signal));

    const resume = () => void this.resume(call.id, keys);
    const renewal = setInterval(resume, (CALL_LIMITS.relayMinutes / 2) * 60_000);
    this.listen('ready', resume);
    this.cleanUps.push(() => clearInterval(renewal), sound.openCall(call.isVideo));
    systemCall.begin({ callId: call.id, name: titleOf(call), isVideo: call.isVideo });
    this.setSpeaker(call.isVideo || !sound.hasEarpiece);
    this.applyMute();
    if (!call.answeredAt) this.stopRingback = sound.ringback();
  }

  /** Tells a new socket's server that this device is still in the call, and gets fresh TURN credentials. */
  private async resume(callId: string, keys: CallKeys): Promise<void> {
    try {
      await attachDevice(keys);
      if (!this.isOver) this.admit(await socket.request<Admission>(CALL_EVENTS.accept, { callId }));
    } catch (error) {
      // Any other failure is tried again on the next connection.
      if ([403, 404, 409].some((status) => hasStatus(error, status))) this.finish('ended');
    }
  }

  private admit({ call, iceServers }: Admission): void {
    this.iceServers = iceServers;
    this.follow(call);
  }

  private follow(call: Call): void {
    if (this.isOver || call.id !== this.callId || call.revision <= (this.view.get().call?.revision ?? 0))
      return;
    if (call.ownState !== 'joined') return this.finish('ended', { call });
    if (call.answeredAt) this.silenceRingback();
    this.show({ phase: 'joined', call });
    this.mesh?.update(call.participants);
  }

  private showPeers(callId: string, peers: PeerView[]): void {
    this.show({ peers });
    if (this.view.get().connectedAt || !peers.some(({ status }) => status === 'connected')) return;
    this.show({ connectedAt: Date.now() });
    systemCall.markConnected(callId);
    // Android's phone app may not have had the call when it began.
    this.restoreSpeaker();
  }

  private applyMute(): void {
    for (const track of this.microphone?.getTracks() ?? []) track.enabled = !this.view.get().isMuted;
    this.mesh?.resend();
  }

  private silenceRingback(): void {
    this.stopRingback?.();
    this.stopRingback = undefined;
  }

  private finish(phase: 'ended' | 'failed', change?: Partial<CallView>): void {
    if (this.isOver) return;
    const { camera } = this.view.get();
    this.show({ phase, peers: [], camera: null, problem: null, ...change });
    this.silenceRingback();
    this.mesh?.close();
    [this.microphone, camera].forEach(stopCapture);
    this.cleanUps.forEach((cleanUp) => cleanUp());
    if (this.callId) systemCall.end(this.callId, 'ended');
  }

  private listen<Data>(event: string, listener: (data: Data) => void): void {
    this.cleanUps.push(socket.on(event, listener));
  }

  private show(change: Partial<CallView>): void {
    this.view.set({ ...this.view.get(), ...change });
  }
}
