import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { images } from './images';

const mockPaths = new Set<string>();

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/cache',
  exists: async (path: string) => mockPaths.has(path),
  unlink: async (path: string) => mockPaths.delete(path),
  readDir: async () =>
    [...mockPaths].map(path => ({
      path,
      name: path.replace('/cache/', ''),
      isFile: () => true,
    })),
}));

const REPORTED_PATH = '/cache/rn_image_picker_lib_temp_1.jpg';

beforeEach(() => {
  mockPaths.clear();
  // Follows getResponseMap and getOriginalFilePath in the picker's Utils.java.
  jest.mocked(launchImageLibrary).mockImplementation(async () => {
    mockPaths.add(REPORTED_PATH).add('/cache/rn_image_picker_lib_temp_2.jpg');
    return { assets: [{ uri: `file://${REPORTED_PATH}` }] };
  });
});

it("deletes the copy that Android's picker does not report", async () => {
  await images.pickImages(20);

  expect([...mockPaths]).toEqual([REPORTED_PATH]);
});

it('keeps the images of an import that is still in progress', async () => {
  const earlierPath = '/cache/rn_image_picker_lib_temp_0.jpg';
  mockPaths.add(earlierPath);

  await images.pickImages(20);

  expect(mockPaths).toContain(earlierPath);
});

it('reports the capture time on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .mocked(launchImageLibrary)
    .mockImplementation(async ({ includeExtra }) => ({
      assets: [
        {
          uri: 'file:///a.jpg',
          timestamp: includeExtra ? '2026-11-17T11:02:00.000-0500' : undefined,
        },
      ],
    }));

  const pickedImages = await images.pickImages(20);
  platform.restore();

  expect(pickedImages).toEqual([
    { uri: 'file:///a.jpg', takenAtMs: Date.parse('2026-11-17T16:02:00Z') },
  ]);
});

it('omits includeExtra on iOS, where it needs access to the whole library', async () => {
  await images.pickImages(20);

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 20,
  });
});

it('deletes only images when it clears the temporary files', async () => {
  mockPaths
    .add(REPORTED_PATH)
    .add('/cache/VisionCamera_1.jpg')
    .add('/cache/resized.JPEG')
    .add('/cache/journal');

  await images.deleteAllTemporaryImages();

  expect([...mockPaths]).toEqual(['/cache/journal']);
});
