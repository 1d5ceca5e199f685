import { act, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { PhotosTab } from './PhotosTab';
import { FakeBackend } from '../../../dev/testing/FakeBackend';
import { createFakeDeviceServices } from '../../../dev/testing/fakeDeviceServices';
import { FakeImageServices } from '../../../dev/testing/FakeImageServices';
import {
  buildPhoto,
  getUploadDetails,
  PHOTO_CUSTOMER,
} from '../../../dev/testing/fixtures/photos';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import type { Photo, PhotoPage } from '../../services/api';
import { appLocked } from '../../store/lockSlice';

const LIST_ROUTE = `GET /customers/${PHOTO_CUSTOMER.id}/photos`;

async function renderTab(photos: Photo[] = []) {
  const backend = new FakeBackend();
  backend.setResponse<PhotoPage>(LIST_ROUTE, {
    items: photos,
    next_cursor: null,
  });
  backend.setResponder('POST /photos', () => 'offline');
  const images = new FakeImageServices();
  const device = { ...createFakeDeviceServices(backend), images };
  const { store, user } = await renderWithApp(
    <PhotosTab customer={PHOTO_CUSTOMER} />,
    { backend, device },
  );
  const pressButton = async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name }));
  return { backend, device, images, store, user, pressButton };
}

describe('the camera', () => {
  it('binds each shot to the customer and the body area chosen for it', async () => {
    const { backend, user, pressButton } = await renderTab();
    await pressButton('Camera');
    await user.press(await screen.findByRole('radio', { name: 'Left cheek' }));
    await pressButton('Take photo');
    await user.press(screen.getByRole('radio', { name: 'Right cheek' }));
    await pressButton('Take photo');

    await screen.findByText('2 of 20 taken');
    expect(
      backend.getRequests('POST /photos').map(getUploadDetails),
    ).toMatchObject([
      { customer_id: PHOTO_CUSTOMER.id, body_area: 'Left cheek' },
      { customer_id: PHOTO_CUSTOMER.id, body_area: 'Right cheek' },
    ]);
  });

  it('confirms the saved photos when it closes', async () => {
    const { pressButton } = await renderTab();
    await pressButton('Camera');
    await pressButton('Take photo');
    await screen.findByText('1 of 20 taken');

    await pressButton('Done');

    expect(
      await screen.findByText('1 photo saved for Minji Kim’s chart'),
    ).toBeOnTheScreen();
  });

  it('recovers from a denial when the app returns from Settings', async () => {
    const { images, pressButton } = await renderTab();
    images.isCameraAllowed = false;
    await pressButton('Camera');
    await pressButton('Open Settings');

    images.isCameraAllowed = true;
    await act(() =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(
          ([event, listener]) => event === 'change' && listener('active'),
        ),
    );

    expect(
      await screen.findByRole('button', { name: 'Take photo' }),
    ).toBeEnabled();
  });

  it('stops while the app is locked', async () => {
    const { images, store, pressButton } = await renderTab();
    await pressButton('Camera');
    await pressButton('Take photo');

    await act(() => store.dispatch(appLocked('idle')));

    expect(images.isCameraRunning).toBe(false);
  });

  it('says when the device has none', async () => {
    const { images, pressButton } = await renderTab();
    images.hasCamera = false;

    await pressButton('Camera');

    expect(
      await screen.findByText('This device has no camera'),
    ).toBeOnTheScreen();
  });

  it('says when the disk is full', async () => {
    const { device, pressButton } = await renderTab();
    device.files.getFreeByteCount = async () => 0;
    await pressButton('Camera');

    await pressButton('Take photo');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('the library', () => {
  it('offers Settings when access is denied', async () => {
    const { device, images, pressButton } = await renderTab();
    images.pickerResult = 'denied';
    await pressButton('Library');
    await pressButton('Choose photos');

    await pressButton('Open Settings');

    expect(device.openSettings).toHaveBeenCalled();
  });

  it('dates photos with the chosen date', async () => {
    const { backend, user, pressButton } = await renderTab();
    await pressButton('Library');
    await pressButton(/^Date taken/);
    await user.press(await screen.findByLabelText('Tuesday, 5 January'));

    await pressButton('Choose photos');

    await screen.findByRole('button', { name: /^Queued, .*5 Jan 2027/ });
    expect(
      getUploadDetails(backend.getRequests('POST /photos')[0]!).taken_at,
    ).toMatch(/^2027-01-05T/);
  });

  it('says how many photos were beyond the limit', async () => {
    const { images, pressButton } = await renderTab();
    images.pickerResult = 22;
    await pressButton('Library');

    await pressButton('Choose photos');

    expect(await screen.findByText(/^20 of 22 added/)).toBeOnTheScreen();
  });
});

describe('viewing', () => {
  it('shows why a photo was refused', async () => {
    const { backend, pressButton } = await renderTab();
    backend.setError('POST /photos', 422, 'invalid_image');
    await pressButton('Library');
    await pressButton('Choose photos');

    await pressButton(/^Failed, /);

    expect(
      await screen.findByText(
        'The server couldn’t accept this file as a photo.',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps a photo queued, and says why, while the server cannot store files', async () => {
    const { backend, pressButton } = await renderTab();
    backend.setError('POST /photos', 503, 'storage_unavailable');
    await pressButton('Library');
    await pressButton('Choose photos');

    await pressButton(/^Queued, /);

    expect(
      await screen.findByText(
        'The server can’t store files right now. Tell your administrator.',
      ),
    ).toBeOnTheScreen();
  });

  it('explains why a photo cannot be deleted', async () => {
    const { pressButton } = await renderTab([
      buildPhoto(1, { can_delete: false }),
    ]);
    await pressButton('Left cheek, Today');

    await pressButton('Delete photo');

    expect(await screen.findByText(/^Only a clinician/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('compares any two photos, the earlier one first', async () => {
    const { user, pressButton } = await renderTab([
      buildPhoto(1),
      buildPhoto(2, { body_area: 'Neck', taken_on: '2026-11-17' }),
    ]);
    await pressButton('Compare');

    await user.press(
      screen.getByRole('checkbox', { name: 'Left cheek, Today' }),
    );
    await user.press(
      screen.getByRole('checkbox', { name: 'Neck, 17 Nov 2026' }),
    );

    expect(
      within(await screen.findByLabelText('Comparison')).getByText(
        'Neck / Left cheek · 8 weeks apart',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps a typed note after a stale save', async () => {
    const photo = buildPhoto(1);
    const { backend, user, pressButton } = await renderTab([photo]);
    backend.setError(`PUT /photos/${photo.id}`, 409, 'stale');
    await pressButton('Left cheek, Today');
    await pressButton('Edit details');
    await user.paste(await screen.findByLabelText('Note'), 'Mild redness');

    await pressButton('Save');

    expect(
      await screen.findByText('Updated elsewhere – reload'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Mild redness');
  });

  it('shows, after a reload, the note that saving would replace', async () => {
    const photo = buildPhoto(1);
    const { backend, user, pressButton } = await renderTab([photo]);
    backend.setError(`PUT /photos/${photo.id}`, 409, 'stale');
    backend.setResponse(`GET /photos/${photo.id}`, {
      ...photo,
      note: 'Swollen',
    });
    await pressButton('Left cheek, Today');
    await pressButton('Edit details');
    await user.paste(await screen.findByLabelText('Note'), 'Mild redness');
    await pressButton('Save');

    await pressButton('Reload');

    expect(await screen.findByText(/Note: Swollen/)).toBeOnTheScreen();
  });
});
