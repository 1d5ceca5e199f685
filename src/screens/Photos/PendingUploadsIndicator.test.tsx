import { act, screen, within } from '@testing-library/react-native';

import { PendingUploadsIndicator } from './PendingUploadsIndicator';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { createFakeDeviceServices } from '../../../dev/testing/fakeDeviceServices';
import { buildFakeJpeg } from '../../../dev/testing/FakeImageServices';
import { acceptUpload, buildPhoto } from '../../../dev/testing/fixtures/photos';
import { buildProfile } from '../../../dev/testing/fixtures/session';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import type { Profile } from '../../services/api';
import { startUploadQueue } from '../../services/uploads/uploadQueue';
import { saveUpload } from '../../services/uploads/uploadStorage';

const photo = buildPhoto(1);
const MANIFEST_KEY = `upload.${photo.id}`;
const DISCARD_DIALOG = 'Discard the unreadable photo?';

let stopQueue: () => void;

afterEach(() => stopQueue());

/** Starts the queue on one stored photo with a corrupt manifest, and opens the uploads sheet. */
async function renderUnreadableUpload(permissions: Profile['permissions']) {
  const backend = new FakeBackend();
  backend.setResponder('POST /photos', acceptUpload);
  const device = createFakeDeviceServices(backend);
  const { services, store, user } = await renderWithApp(
    <PendingUploadsIndicator />,
    { backend, device, profile: buildProfile({ permissions }) },
  );
  await saveUpload(
    services,
    { ...photo, photographer_id: photo.uploaded_by },
    'Minji Kim',
    { image: buildFakeJpeg('image'), thumbnail: buildFakeJpeg('thumbnail') },
  );
  const intactManifest = await device.keyValueStorage.getItem(MANIFEST_KEY);
  await device.keyValueStorage.setItem(MANIFEST_KEY, 'AAAA');
  await act(async () => {
    stopQueue = store.dispatch(startUploadQueue());
  });
  await user.press(
    await screen.findByRole('button', { name: '1 photo to upload, 1 failed' }),
  );
  return { device, user, intactManifest: String(intactManifest) };
}

describe('a queued photo with an unreadable manifest', () => {
  it('is reported', async () => {
    await renderUnreadableUpload([]);

    expect(screen.getByText(/^1 photo can’t be read/)).toBeOnTheScreen();
  });

  it('uploads on retry once it is readable', async () => {
    const { device, user, intactManifest } = await renderUnreadableUpload([]);
    await device.keyValueStorage.setItem(MANIFEST_KEY, intactManifest);

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(
      await screen.findByText('All photos are uploaded'),
    ).toBeOnTheScreen();
  });

  it('can be discarded with delete_any_photo', async () => {
    const { device, user } = await renderUnreadableUpload(['delete_any_photo']);

    await user.press(screen.getByRole('button', { name: 'Discard' }));
    await user.press(
      within(screen.getByLabelText(DISCARD_DIALOG)).getByRole('button', {
        name: 'Discard',
      }),
    );

    expect(await device.files.listFiles()).toEqual([]);
  });

  it('cannot be discarded without delete_any_photo', async () => {
    const { user } = await renderUnreadableUpload([]);

    await user.press(screen.getByRole('button', { name: 'Discard' }));

    expect(
      within(screen.getByLabelText(DISCARD_DIALOG)).getByRole('button', {
        name: 'Discard',
      }),
    ).toBeDisabled();
  });
});
