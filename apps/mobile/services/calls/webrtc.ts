import { registerGlobals } from 'react-native-webrtc';

/** Gives a phone the browser's WebRTC names, so that one implementation of a call serves both. */
export const installWebRtc = registerGlobals;
