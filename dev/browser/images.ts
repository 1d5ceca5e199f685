import { base64 } from '@scure/base';

import { CameraView } from './CameraView';
import type { ImageServices } from '../../src/services/device/ImageServices';

/** Temporary images are object or data URLs, which end with the page. */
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
        resolve(
          [...input.files!].map(file => ({ uri: URL.createObjectURL(file) })),
        );
      input.click();
    }),
  async encodeJpeg(uri, { maxEdgePixels, qualityPercent }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(
      1,
      maxEdgePixels / Math.max(bitmap.width, bitmap.height),
    );
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(bitmap.width * scale);
    canvas.height = Math.round(bitmap.height * scale);
    canvas
      .getContext('2d')!
      .drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    // Chromium's toBlob waits for idle time, which takes seconds on a busy machine.
    const dataUrl = canvas.toDataURL('image/jpeg', qualityPercent / 100);
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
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
