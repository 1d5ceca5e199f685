import { base64 } from '@scure/base';

import { enqueuePhotos } from './enqueuePhotos';
import { discardUpload } from './sendUpload';
import { retryUpload, startUploadQueue } from './uploadQueue';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { createFakeDeviceServices } from '../../../dev/testing/fakeDeviceServices';
import {
  buildFakeJpeg,
  FakeImageServices,
} from '../../../dev/testing/FakeImageServices';
import {
  acceptUpload,
  getUploadDetails,
  getUploadPart,
  PHOTO_CUSTOMER,
} from '../../../dev/testing/fixtures/photos';
import {
  buildProfile,
  buildSignInResult,
} from '../../../dev/testing/fixtures/session';
import { createTestRuntime } from '../../../dev/testing/renderWithApp';
import {
  endSession,
  eraseRevokedDevice,
  startSession,
} from '../../store/sessionSlice';
import { selectUploads } from '../../store/uploadsSlice';

const UPLOAD_ROUTE = 'POST /photos';
const photographer = buildProfile();

let backend: FakeBackend;
let images: FakeImageServices;
let device: ReturnType<typeof createFakeDeviceServices>;
let store: Awaited<ReturnType<typeof createTestRuntime>>['store'];
let stopQueue: () => void;
let reconnectListener: () => void;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listStatuses = () =>
  selectUploads(store.getState()).map(upload => upload.status);
const listUploadKeys = async () =>
  (await device.keyValueStorage.getAllKeys()).filter(key =>
    key.startsWith('upload.'),
  );

async function startApp() {
  ({ store } = await createTestRuntime({ backend, device }));
  stopQueue = store.dispatch(startUploadQueue());
  await flushPromises();
}

async function restartApp() {
  stopQueue();
  await startApp();
}

async function addPhotos(count: number, takenAtMs?: number) {
  const result = await store.dispatch(
    enqueuePhotos(
      Array.from({ length: count }, () => ({
        uri: images.createTemporaryImage(),
        takenAtMs,
      })),
      {
        customerName: PHOTO_CUSTOMER.name,
        details: {
          customer_id: PHOTO_CUSTOMER.id,
          photographer_id: photographer.staff_id,
          kind: 'progress',
          body_area: 'Neck',
          note: '',
        },
      },
    ),
  );
  await flushPromises();
  return result;
}

async function reconnectDevice() {
  backend.setResponder(UPLOAD_ROUTE, acceptUpload);
  backend.requests.length = 0;
  reconnectListener();
  await flushPromises();
}

beforeEach(async () => {
  backend = new FakeBackend();
  backend.setResponder(UPLOAD_ROUTE, () => 'offline');
  images = new FakeImageServices();
  device = {
    ...createFakeDeviceServices(backend),
    images,
    subscribeToReconnect(listener) {
      reconnectListener = listener;
      return () => {};
    },
  };
  await startApp();
});

afterEach(() => stopQueue());

describe('queueing', () => {
  it('stores no JPEG bytes and no name on the device', async () => {
    await addPhotos(2);

    const files = await Promise.all(
      (await device.files.listFiles()).map(name => device.files.readFile(name)),
    );
    const manifests = await Promise.all(
      (await listUploadKeys()).map(key => device.keyValueStorage.getItem(key)),
    );
    const contents = [...files, ...manifests].map(content =>
      String.fromCharCode(...base64.decode(String(content))),
    );
    expect(contents).toHaveLength(6);
    expect(contents.join()).not.toMatch(/\xff\xd8\xff\xe0|photo\.jpg|Minji/);
  });

  it.each([1, 21])(
    'deletes every temporary image of a batch of %i',
    async count => {
      await addPhotos(count);

      expect(images.temporaryUris.size).toBe(0);
    },
  );

  it('keeps no photo that is saved after the device was revoked', async () => {
    await store.dispatch(eraseRevokedDevice());

    await addPhotos(1);

    expect(await device.files.listFiles()).toEqual([]);
  });

  it('sends a 2560 px image and a 400 px thumbnail at quality 80', async () => {
    await addPhotos(1);

    const [request] = backend.getRequests(UPLOAD_ROUTE);
    expect(getUploadPart(request!, 'image')).toBe(
      buildFakeJpeg('file:///tmp/1/photo.jpg 2560 80'),
    );
    expect(getUploadPart(request!, 'thumbnail')).toBe(
      buildFakeJpeg('file:///tmp/1/photo.jpg 400 80'),
    );
  });

  it('dates a photo by its capture time', async () => {
    await addPhotos(1, Date.parse('2026-11-17T16:02:00Z'));

    const [request] = backend.getRequests(UPLOAD_ROUTE);
    expect(getUploadDetails(request!).taken_at).toBe(
      '2026-11-17T16:02:00.000Z',
    );
  });

  it.each(['0002-11-30T00:00:00Z', '2099-01-01T00:00:00Z'])(
    'replaces the invalid capture time %s with the current time',
    async captureTime => {
      await addPhotos(1, Date.parse(captureTime));

      const [request] = backend.getRequests(UPLOAD_ROUTE);
      expect(getUploadDetails(request!).taken_at).toBe(
        new Date().toISOString(),
      );
    },
  );

  it('reassembles an image of several chunks', async () => {
    const jpeg = base64.encode(
      Uint8Array.from({ length: 500_001 }, (_, index) => index % 251),
    );
    images.encodeJpeg = async () => jpeg;

    await addPhotos(1);

    expect(
      getUploadPart(backend.getRequests(UPLOAD_ROUTE)[0]!, 'image') === jpeg,
    ).toBe(true);
  });

  it('takes 20 images of a larger batch', async () => {
    const { queuedIds, failures } = await addPhotos(21);

    expect(queuedIds).toHaveLength(20);
    expect(failures).toEqual(['over_limit']);
  });

  it('reports a full disk and leaves no partial upload', async () => {
    const { writeFile } = device.files;
    device.files.writeFile = jest
      .fn()
      .mockImplementationOnce(writeFile)
      .mockRejectedValue(new Error('ENOSPC'));
    device.files.getFreeByteCount = async () => 0;

    expect(await addPhotos(1)).toEqual({
      queuedIds: [],
      failures: ['disk_full'],
    });
    expect(await device.files.listFiles()).toEqual([]);
  });

  it('queues the whole batch when a temporary image cannot be deleted', async () => {
    images.deleteTemporaryImage = () => Promise.reject(new Error('EBUSY'));

    expect((await addPhotos(2)).queuedIds).toHaveLength(2);
  });

  it('deletes leftover temporary images and chunks at launch', async () => {
    images.createTemporaryImage();
    await device.files.writeFile('upload.interrupted.image.1-of-2', 'AAAA');

    await restartApp();

    expect(await device.files.listFiles()).toEqual([]);
    expect(images.temporaryUris.size).toBe(0);
  });
});

describe('sending', () => {
  it('uploads at once on reconnect', async () => {
    await addPhotos(3);

    await reconnectDevice();

    expect(listStatuses()).toEqual(['done', 'done', 'done']);
  });

  it('leaves nothing on the device after an upload', async () => {
    await addPhotos(1);

    await reconnectDevice();

    expect(await device.files.listFiles()).toEqual([]);
    expect(await listUploadKeys()).toEqual([]);
  });

  it('keeps three images with the same file name apart', async () => {
    await addPhotos(3);

    await reconnectDevice();

    const requests = backend.getRequests(UPLOAD_ROUTE);
    expect(
      new Set(requests.map(request => getUploadDetails(request).id)).size,
    ).toBe(3);
    expect(
      new Set(requests.map(request => getUploadPart(request, 'image'))).size,
    ).toBe(3);
  });

  it('survives a restart', async () => {
    await addPhotos(2);

    await restartApp();
    await reconnectDevice();

    expect(listStatuses()).toEqual(['done', 'done']);
  });

  it('doubles the delay between attempts', async () => {
    backend.setError(UPLOAD_ROUTE, 503, 'storage_unavailable');
    await addPhotos(1);

    await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 7_000);

    expect(backend.getRequests(UPLOAD_ROUTE)).toHaveLength(3);
    expect(listStatuses()).toEqual(['queued']);
  });

  it('uploads a photo once the media directory is writable again', async () => {
    backend.setError(UPLOAD_ROUTE, 503, 'storage_unavailable');
    await addPhotos(1);
    backend.setResponder(UPLOAD_ROUTE, acceptUpload);

    await jest.advanceTimersByTimeAsync(2_000);

    expect(listStatuses()).toEqual(['done']);
  });

  it('repeats the same ID after a lost response', async () => {
    backend.setResponder(UPLOAD_ROUTE, () => 'timeout');
    const { queuedIds } = await addPhotos(1);

    await reconnectDevice();

    expect(
      backend
        .getRequests(UPLOAD_ROUTE)
        .map(request => getUploadDetails(request).id),
    ).toEqual(queuedIds);
    expect(listStatuses()).toEqual(['done']);
  });

  it('keeps the photo when a 200 response is not its record', async () => {
    backend.setResponse(UPLOAD_ROUTE, '<html>Join the guest network</html>');

    await addPhotos(1);

    expect(listStatuses()).toEqual(['queued']);
    expect(await device.files.listFiles()).toHaveLength(2);
  });

  it('names the photographer in the session of the next user', async () => {
    await addPhotos(1);
    await store.dispatch(endSession(photographer.staff_id, null));
    const nextUser = buildProfile({
      staff_id: '00000000-0000-4000-8000-000000000002',
    });
    await store.dispatch(
      startSession({
        ...buildSignInResult(nextUser),
        access_token: 'access-2',
      }),
    );

    await reconnectDevice();

    const [request] = backend.getRequests(UPLOAD_ROUTE);
    expect(request!.headers.Authorization).toBe('Bearer access-2');
    expect(getUploadDetails(request!).photographer_id).toBe(
      photographer.staff_id,
    );
  });

  it('drops a photo that was deleted on the server', async () => {
    backend.setError(UPLOAD_ROUTE, 410, 'photo_deleted');

    await addPhotos(1);

    expect(listStatuses()).toEqual([]);
    expect(await device.files.listFiles()).toEqual([]);
  });

  it('is emptied when the device is revoked', async () => {
    await addPhotos(1);

    await store.dispatch(eraseRevokedDevice());

    expect(listStatuses()).toEqual([]);
    expect(await device.files.listFiles()).toEqual([]);
  });
});

describe('a refused photo', () => {
  let refusedId: string;

  beforeEach(async () => {
    backend.setError(UPLOAD_ROUTE, 422, 'invalid_image');
    refusedId = (await addPhotos(1)).queuedIds[0]!;
    backend.setResponder(UPLOAD_ROUTE, acceptUpload);
  });

  it('does not block later photos', async () => {
    await addPhotos(1);

    expect(listStatuses()).toEqual(['failed', 'done']);
  });

  it('can be retried', async () => {
    store.dispatch(retryUpload(refusedId));
    await flushPromises();

    expect(listStatuses()).toEqual(['done']);
  });

  it('can be discarded', async () => {
    await store.dispatch(discardUpload(refusedId));

    expect(listStatuses()).toEqual([]);
    expect(await device.files.listFiles()).toEqual([]);
  });
});
