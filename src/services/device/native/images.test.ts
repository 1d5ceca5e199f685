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

it('deletes only images when it clears the temporary files', async () => {
  mockPaths
    .add(REPORTED_PATH)
    .add('/cache/VisionCamera_1.jpg')
    .add('/cache/resized.JPEG')
    .add('/cache/journal');

  await images.deleteAllTemporaryImages();

  expect([...mockPaths]).toEqual(['/cache/journal']);
});
