import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type InterruptionReason,
  useCameraDevices,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../ImageServices';

/** The device list is empty both while it loads and when the device has no camera. */
const DISCOVERY_TIMEOUT_MS = 3_000;

export function CameraView({ ref, onReady, onFailure }: CameraViewProps) {
  const devices = useCameraDevices();
  const device =
    devices.find(({ position }) => position === 'back') ?? devices[0];
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      // Without the scheme, Android's resizer ignores the EXIF orientation.
      return `file://${filePath}`;
    },
  }));

  useEffect(() => {
    if (device) {
      return;
    }
    const timer = setTimeout(
      () => onFailure('no_camera'),
      DISCOVERY_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [device, onFailure]);

  // A camera that another app holds, or iPad's Split View, is an interruption and not an error.
  function reportInterruption(reason: InterruptionReason) {
    if (reason !== 'video-device-not-available-in-background') {
      onFailure('camera_failed');
    }
  }

  return (
    device && (
      <Camera
        isActive
        device={device}
        outputs={[photoOutput]}
        mirrorMode="off"
        // The accelerometer gives no orientation when the camera points down at a lying customer.
        orientationSource="interface"
        resizeMode="contain"
        enableNativeTapToFocusGesture
        onStarted={onReady}
        onError={() => onFailure('camera_failed')}
        onInterruptionStarted={reportInterruption}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
