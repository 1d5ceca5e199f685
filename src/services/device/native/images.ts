import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  CachesDirectoryPath,
  readDir,
  readFile,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { parseISO } from 'date-fns';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import type { ImageServices } from '../ImageServices';
import { CameraView } from './CameraView';
import { deleteIfPresent } from './files';

const ANDROID_PICKER_FILE_NAME = /^rn_image_picker_/;
const IMAGE_FILE_NAME =
  /^rn_image_picker_|\.(jpe?g|png|gif|webp|hei[cf]|tiff?)$/i;

async function listTemporaryPaths(namePattern: RegExp): Promise<string[]> {
  // On iOS the camera and the picker write to the first, and the resizer to the second. Android has one.
  const directories = new Set([TemporaryDirectoryPath, CachesDirectoryPath]);
  const entries = await Promise.all(
    [...directories].map(directory => readDir(directory)),
  );
  return entries
    .flat()
    .filter(entry => entry.isFile() && namePattern.test(entry.name))
    .map(entry => entry.path);
}

/** Android's picker copies each image twice and reports one copy, or none after an error. */
async function deleteUnreportedCopies(
  earlierPaths: string[],
  reportedUris: string[],
): Promise<void> {
  const paths = await listTemporaryPaths(ANDROID_PICKER_FILE_NAME);
  await Promise.all(
    paths
      .filter(path => !earlierPaths.includes(path))
      .filter(path => !reportedUris.includes(`file://${path}`))
      .map(deleteIfPresent),
  );
}

export const images: ImageServices = {
  CameraView,
  hasCameraPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized',
  requestCameraPermission: () => VisionCamera.requestCameraPermission(),
  async pickImages(limit) {
    const earlierPaths = await listTemporaryPaths(ANDROID_PICKER_FILE_NAME);
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      // Android reads the timestamp from its copy's EXIF. iOS would request access to the whole library.
      ...(Platform.OS === 'android' && { includeExtra: true }),
    });
    const pickedImages = assets.flatMap(({ uri, timestamp }) =>
      uri
        ? {
            uri,
            takenAtMs: timestamp ? parseISO(timestamp).getTime() : undefined,
          }
        : [],
    );
    await deleteUnreportedCopies(
      earlierPaths,
      pickedImages.map(image => image.uri),
    );
    if (errorCode === 'permission') {
      return 'denied';
    }
    if (errorCode) {
      throw new Error(`launchImageLibrary: ${errorCode}: ${errorMessage}`);
    }
    return pickedImages;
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
    const paths = await listTemporaryPaths(IMAGE_FILE_NAME);
    await Promise.all(paths.map(deleteIfPresent));
  },
  appendJpegPart: (form, name, base64Jpeg) =>
    form.append(name, {
      uri: `data:image/jpeg;base64,${base64Jpeg}`,
      name: 'photo.jpg',
      type: 'image/jpeg',
    }),
};
