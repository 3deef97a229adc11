import { z } from 'zod';
import type { IceServer } from '@investor-network/contract/calls';
import { sound } from './sound';

const MS_TO_GATHER = 3000;
const VIDEO_BITS_PER_SECOND = 1_400_000;

/** What this device sends to everyone. */
export interface Outgoing {
  microphone: MediaStream;
  camera: MediaStream | null;
  isMuted: boolean;
}

const statusSchema = z.object({ isMuted: z.boolean(), hasCamera: z.boolean() });

export interface Incoming {
  isMuted: boolean;
  /** Null while their camera is off. */
  video: MediaStream | null;
}

interface Listener {
  onState(state: RTCPeerConnectionState): void;
  onIncoming(incoming: Incoming): void;
}

/** In a mesh each peer gets a copy of the video, so the copies share one upload. */
const videoLimitsFor = (peerCount: number) => ({
  maxBitrate: Math.round(VIDEO_BITS_PER_SECOND / peerCount),
  scaleResolutionDownBy: peerCount < 3 ? 1 : 2,
});

function readStatus(text: unknown) {
  try {
    return statusSchema.parse(JSON.parse(String(text)));
  } catch {
    return undefined;
  }
}

/**
 * One attempt at media with one device. Audio and video are both agreed at the start, so the camera turns on
 * and off without further signals.
 */
export class PeerConnection {
  private readonly rtc: RTCPeerConnection;
  private readonly statusChannel: RTCDataChannel;
  private status = '';
  private video: MediaStream | null = null;
  private stopPlaying?: () => void;

  constructor(iceServers: IceServer[], listener: Listener) {
    this.rtc = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    this.rtc.onconnectionstatechange = () => listener.onState(this.rtc.connectionState);
    this.rtc.ontrack = ({ track }) => {
      const stream = new MediaStream([track]);
      if (track.kind === 'video') this.video = stream;
      else this.stopPlaying ??= sound.play(stream);
    };
    this.statusChannel = this.rtc.createDataChannel('status', { negotiated: true, id: 0 });
    this.statusChannel.onopen = () => this.tellStatus();
    this.statusChannel.onmessage = ({ data }) => {
      const status = readStatus(data);
      if (status)
        listener.onIncoming({ isMuted: status.isMuted, video: status.hasCamera ? this.video : null });
    };
  }

  async offer(): Promise<string> {
    for (const kind of ['audio', 'video']) this.rtc.addTransceiver(kind, { direction: 'sendrecv' });
    return this.describe(await this.rtc.createOffer());
  }

  async answer(sdp: string): Promise<string> {
    await this.rtc.setRemoteDescription({ type: 'offer', sdp });
    for (const transceiver of this.rtc.getTransceivers()) transceiver.direction = 'sendrecv';
    return this.describe(await this.rtc.createAnswer());
  }

  takeAnswer(sdp: string): Promise<void> {
    return this.rtc.setRemoteDescription({ type: 'answer', sdp });
  }

  async send({ microphone, camera, isMuted }: Outgoing, peerCount: number): Promise<void> {
    this.status = JSON.stringify({ isMuted, hasCamera: camera !== null });
    this.tellStatus();
    for (const { sender, receiver } of this.rtc.getTransceivers()) {
      const isVideo = receiver.track.kind === 'video';
      await sender.replaceTrack((isVideo ? camera : microphone)?.getTracks()[0] ?? null);
      if (!isVideo) continue;
      const parameters = sender.getParameters();
      for (const encoding of parameters.encodings) Object.assign(encoding, videoLimitsFor(peerCount));
      await sender.setParameters(parameters);
    }
  }

  close(): void {
    this.rtc.onconnectionstatechange = this.rtc.ontrack = this.statusChannel.onmessage = null;
    this.stopPlaying?.();
    this.rtc.close();
  }

  private tellStatus(): void {
    if (this.statusChannel.readyState === 'open') this.statusChannel.send(this.status);
  }

  /** Waits for this device's addresses, so that one signal each way is enough. */
  private async describe(description: RTCSessionDescriptionInit): Promise<string> {
    await this.rtc.setLocalDescription(description);
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, MS_TO_GATHER);
      const check = () => {
        if (this.rtc.iceGatheringState !== 'complete') return;
        clearTimeout(timer);
        resolve();
      };
      this.rtc.onicegatheringstatechange = check;
      check();
    });
    return this.rtc.localDescription?.sdp ?? '';
  }
}
