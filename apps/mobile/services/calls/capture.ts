import { installWebRtc } from './webrtc';

type Source = 'microphone' | 'camera';

const CONSTRAINTS: Record<Source, MediaStreamConstraints> = {
  microphone: { audio: true },
  camera: { video: { facingMode: 'user', width: 640, height: 480, frameRate: 24 } },
};

/** Browsers use the first name for a refusal, and react-native-webrtc the second. */
const REFUSALS = ['NotAllowedError', 'SecurityError'];

export class CaptureError extends Error {
  constructor(
    readonly source: Source,
    readonly reason: 'denied' | 'unavailable',
  ) {
    super(`The ${source} is ${reason}`);
  }
}

/** One source at a time, so that a refusal says which, and a call can go on without the camera. */
export async function capture(source: Source): Promise<MediaStream> {
  installWebRtc();
  try {
    return await navigator.mediaDevices.getUserMedia(CONSTRAINTS[source]);
  } catch (error) {
    throw new CaptureError(source, REFUSALS.includes((error as Error).name) ? 'denied' : 'unavailable');
  }
}

export function stopCapture(stream: (MediaStream & { release?: () => void }) | null) {
  stream?.getTracks().forEach((track) => track.stop());
  // On a phone, stopping only disables a track.
  stream?.release?.();
}
