import InCallManager from 'react-native-incall-manager';
import { CALL_LIMITS } from '@investor-network/contract/calls';

const VIBRATION = [0, 800, 800, 800];
// The library's types leave out null, which returns to its own choice: a headset, where there is one.
const AUTOMATIC = null as unknown as boolean;

let isSpeakerUsual = false;

/** Where a call is heard. Each method but `setSpeaker` returns the function that undoes it. */
export const sound = {
  /** Without an earpiece, a voice call starts on the speaker too. */
  hasEarpiece: true,

  openCall(isVideo: boolean) {
    isSpeakerUsual = isVideo;
    InCallManager.start({ media: isVideo ? 'video' : 'audio' });
    return () => InCallManager.stop();
  },

  setSpeaker: (isOn: boolean) =>
    InCallManager.setForceSpeakerphoneOn(isOn === isSpeakerUsual ? AUTOMATIC : isOn),

  /** A phone plays a received track by itself. */
  play: (_stream: MediaStream) => () => {},

  ringtone() {
    InCallManager.startRingtone('_DEFAULT_', VIBRATION, 'default', CALL_LIMITS.ringSeconds);
    return () => InCallManager.stopRingtone();
  },

  ringback() {
    InCallManager.startRingback('_DTMF_');
    return () => InCallManager.stopRingback();
  },
};
