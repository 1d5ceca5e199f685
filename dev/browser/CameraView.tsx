import { useEffect, useImperativeHandle, useRef } from 'react';

import type { CameraViewProps } from '../../src/services/device/ImageServices';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

export function CameraView({ ref, onReady, onFailure }: CameraViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const video = videoRef.current!;
      const canvas = document.createElement('canvas');
      canvas.width = video.videoWidth;
      canvas.height = video.videoHeight;
      canvas.getContext('2d')!.drawImage(video, 0, 0);
      return canvas.toDataURL('image/jpeg');
    },
  }));

  useEffect(() => {
    const video = videoRef.current!;
    const pendingStream = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .then(
        stream => (video.srcObject = stream),
        error =>
          onFailure(
            error.name === 'NotFoundError' ? 'no_camera' : 'camera_failed',
          ),
      );
    return () => {
      pendingStream.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [onFailure]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={VIDEO_STYLE}
    />
  );
}
