import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Resolves to the URI of a temporary image. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onReady(): void;
  onFailure(reason: 'no_camera' | 'camera_failed'): void;
}

export interface TemporaryImage {
  uri: string;
  /** The capture time in epoch milliseconds, where the platform reports it without a permission. */
  takenAtMs?: number;
}

export interface JpegOptions {
  maxEdgePixels: number;
  qualityPercent: number;
}

/** A temporary image is unencrypted, so its receiver must call `deleteTemporaryImage`. */
export interface ImageServices {
  /** Fills its parent with the whole, unmirrored frame. Mount it only with permission. */
  CameraView: ComponentType<CameraViewProps>;
  hasCameraPermission(): Promise<boolean>;
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to temporary images: none if cancelled, and on older Android more than `limit`. */
  pickImages(limit: number): Promise<TemporaryImage[] | 'denied'>;
  /** Returns base64 of an upright JPEG without metadata. It never enlarges the image. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<string>;
  deleteTemporaryImage(uri: string): Promise<void>;
  /** Deletes the temporary images that a terminated process left behind. */
  deleteAllTemporaryImages(): Promise<void>;
  appendJpegPart(form: FormData, name: string, base64Jpeg: string): void;
}
