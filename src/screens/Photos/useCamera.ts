import { useEffect, useRef, useState } from 'react';

import { useAppActivation } from './useAppActivation';
import { useAppServices } from '../../services/AppServices';
import type { CameraHandle } from '../../services/device/ImageServices';
import {
  type EnqueueFailure,
  enqueuePhotos,
  isDiskFull,
  type PhotoBatch,
} from '../../services/uploads/enqueuePhotos';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsLocked } from '../../store/lockSlice';

export type CameraProblem = 'denied' | 'no_camera' | 'camera_failed';

/** Runs the camera's permission and captures. Each capture is queued before the next can start. */
export function useCamera(batch: PhotoBatch) {
  const dispatch = useAppDispatch();
  const { images, files } = useAppServices().device;
  const isLocked = useAppSelector(selectIsLocked);
  const cameraRef = useRef<CameraHandle>(null);
  const [hasPermission, setHasPermission] = useState<boolean>();
  const [cameraFailure, setCameraFailure] = useState<CameraProblem>();
  const [isReady, setIsReady] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [captureFailure, setCaptureFailure] = useState<
    EnqueueFailure | 'capture_failed'
  >();
  const [capturedIds, setCapturedIds] = useState<string[]>([]);

  useEffect(() => {
    images
      .requestCameraPermission()
      .then(setHasPermission, () => setHasPermission(false));
  }, [images]);

  // The lock hides the screen without unmounting it, which would leave the camera running.
  const isActive = hasPermission === true && !isLocked;
  useEffect(() => {
    if (!isActive) {
      setIsReady(false);
    }
  }, [isActive]);

  // Requesting again here would loop on Android, whose permission dialog backgrounds the app.
  useAppActivation(async () => {
    if (await images.hasCameraPermission()) {
      setHasPermission(true);
    }
  });

  async function capturePhoto() {
    setIsSaving(true);
    try {
      if (await isDiskFull(files)) {
        setCaptureFailure('disk_full');
      } else if (cameraRef.current) {
        const uri = await cameraRef.current.capturePhoto();
        const { queuedIds, failures } = await dispatch(
          enqueuePhotos([{ uri }], batch),
        );
        setCapturedIds(ids => [...ids, ...queuedIds]);
        setCaptureFailure(failures[0]);
      }
    } catch {
      setCaptureFailure('capture_failed');
    } finally {
      setIsSaving(false);
    }
  }

  const problem: CameraProblem | undefined =
    hasPermission === false ? 'denied' : cameraFailure;
  return {
    isActive,
    problem,
    isReady,
    isSaving,
    captureFailure,
    capturedIds,
    capturePhoto,
    viewProps: {
      ref: cameraRef,
      onReady: () => setIsReady(true),
      onFailure: setCameraFailure,
    },
    restartCamera() {
      setIsReady(false);
      setCameraFailure(undefined);
    },
  };
}
