import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  CachesDirectoryPath,
  readDir,
  readFile,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import type { ImageServices } from '../ImageServices';
import { CameraView } from './CameraView';
import { deleteIfPresent } from './files';

const IMAGE_FILE_NAME =
  /^rn_image_picker_|\.(jpe?g|png|gif|webp|hei[cf]|tiff?)$/i;

export const images: ImageServices = {
  CameraView,
  hasCameraPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized',
  requestCameraPermission: () => VisionCamera.requestCameraPermission(),
  async pickImages(limit) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({ mediaType: 'photo', selectionLimit: limit });
    if (errorCode === 'permission') {
      return 'denied';
    }
    if (errorCode) {
      throw new Error(`launchImageLibrary: ${errorCode}: ${errorMessage}`);
    }
    return assets.flatMap(asset => asset.uri ?? []);
  },
  async encodeJpeg(uri, { maxEdgePixels, qualityPercent }) {
    // The library misapplies a mirrored EXIF orientation only when it also rotates.
    const rotationDegrees = 0;
    const keepsMetadata = false;
    const { path } = await ImageResizer.createResizedImage(
      uri,
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      qualityPercent,
      rotationDegrees,
      null,
      keepsMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    try {
      return await readFile(path, 'base64');
    } finally {
      await deleteIfPresent(path);
    }
  },
  deleteTemporaryImage: deleteIfPresent,
  async deleteAllTemporaryImages() {
    // The camera and the picker write to the first, and the resizer to the second. Android has one.
    for (const directory of [TemporaryDirectoryPath, CachesDirectoryPath]) {
      for (const entry of await readDir(directory)) {
        if (entry.isFile() && IMAGE_FILE_NAME.test(entry.name)) {
          await deleteIfPresent(entry.path);
        }
      }
    }
  },
  appendJpegPart: (form, name, base64Jpeg) =>
    form.append(name, {
      uri: `data:image/jpeg;base64,${base64Jpeg}`,
      name: 'photo.jpg',
      type: 'image/jpeg',
    }),
};
