import { base64 } from '@scure/base';

import { CameraView } from './CameraView';
import type { ImageServices } from '../../src/services/device/ImageServices';

/** Temporary images are object URLs, which end with the page. */
export const browserImages: ImageServices = {
  CameraView,
  hasCameraPermission: async () =>
    (await navigator.permissions.query({ name: 'camera' })).state === 'granted',
  async requestCameraPermission() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach(track => track.stop());
      return true;
    } catch {
      // CameraView reports every failure other than a denial.
      const { state } = await navigator.permissions.query({ name: 'camera' });
      return state !== 'denied';
    }
  },
  pickImages: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = true;
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve([...input.files!].map(file => URL.createObjectURL(file)));
      input.click();
    }),
  async encodeJpeg(uri, { maxEdgePixels, qualityPercent }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(
      1,
      maxEdgePixels / Math.max(bitmap.width, bitmap.height),
    );
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas
      .getContext('2d')!
      .drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: qualityPercent / 100,
    });
    return base64.encode(await jpeg.bytes());
  },
  deleteTemporaryImage: async uri => URL.revokeObjectURL(uri),
  deleteAllTemporaryImages: async () => {},
  appendJpegPart: (form, name, base64Jpeg) =>
    form.append(
      name,
      new File([new Uint8Array(base64.decode(base64Jpeg))], 'photo.jpg', {
        type: 'image/jpeg',
      }),
    ),
};
