import { useEffect, useRef } from 'react';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' } as const;

/** Muted, because the sound plays apart from it and goes on when this is out of sight. */
export function VideoView({ stream, isMirrored }: { stream: MediaStream; isMirrored: boolean }) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ ...FILL, scale: isMirrored ? '-1 1' : '1' }}
    />
  );
}
