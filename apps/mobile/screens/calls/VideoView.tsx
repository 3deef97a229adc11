import { StyleSheet } from 'react-native';
import { RTCView, type MediaStream as PhoneStream } from 'react-native-webrtc';

export function VideoView({ stream, isMirrored }: { stream: MediaStream; isMirrored: boolean }) {
  return (
    <RTCView
      streamURL={(stream as unknown as PhoneStream).toURL()}
      mirror={isMirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
