import { base64, utf8 } from '@scure/base';
import { useEffect, useImperativeHandle } from 'react';

import type {
  CameraViewProps,
  ImageServices,
  JpegOptions,
} from '../../src/services/device/ImageServices';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

/** Returns base64 of the JPEG signature followed by `content`. */
export function buildFakeJpeg(content: string): string {
  return base64.encode(
    new Uint8Array([...JPEG_SIGNATURE, ...utf8.decode(content)]),
  );
}

export class FakeImageServices implements ImageServices {
  isCameraAllowed = true;
  hasCamera = true;
  isCameraRunning = false;
  /** The number of images that the user picks, or a denial of access. */
  pickerResult: number | 'denied' = 1;
  readonly temporaryUris = new Set<string>();
  private imageCount = 0;

  createTemporaryImage(): string {
    this.imageCount += 1;
    const uri = `file:///tmp/${this.imageCount}/photo.jpg`;
    this.temporaryUris.add(uri);
    return uri;
  }

  readonly CameraView = createCameraView(this);

  hasCameraPermission = async () => this.isCameraAllowed;

  requestCameraPermission = async () => this.isCameraAllowed;

  pickImages = async () =>
    this.pickerResult === 'denied'
      ? this.pickerResult
      : Array.from({ length: this.pickerResult }, () => ({
          uri: this.createTemporaryImage(),
        }));

  encodeJpeg = async (uri: string, options: JpegOptions) =>
    buildFakeJpeg(`${uri} ${options.maxEdgePixels} ${options.qualityPercent}`);

  deleteTemporaryImage = async (uri: string) => {
    this.temporaryUris.delete(uri);
  };

  deleteAllTemporaryImages = async () => this.temporaryUris.clear();

  appendJpegPart = (form: FormData, name: string, base64Jpeg: string) =>
    form.append(name, base64Jpeg);
}

function createCameraView(images: FakeImageServices) {
  return function CameraView({ ref, onReady, onFailure }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => images.createTemporaryImage(),
    }));
    useEffect(() => {
      images.isCameraRunning = true;
      return () => {
        images.isCameraRunning = false;
      };
    }, []);
    useEffect(() => {
      if (images.hasCamera) {
        onReady();
      } else {
        onFailure('no_camera');
      }
    }, [onReady, onFailure]);
    return null;
  };
}
