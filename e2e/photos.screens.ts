import { captureScreen } from './support/captureScreen';
import { selectChartTab } from './support/chart';
import { expect, test } from './support/fixtures';
import {
  addFromLibrary,
  attachCamera,
  denyCamera,
  getButton,
  insertProcedureRecords,
  openPhotosTab,
} from './support/photos';
import { restartApp } from './support/signIn';

const LONG_NAME =
  'Maria-Guadalupe Alexandrina Fitzgerald-Montgomery de la Cruz';

test('gallery and viewer', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'hana');
  await openPhotosTab(page, 'Minji Kim', '10001');
  await expect(
    getButton(page, 'Right cheek, Today').locator('img'),
  ).toHaveCount(1);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'photos');

  await getButton(page, 'Face, front, Today').tap();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'photos-viewer');

  await getButton(page, 'Delete photo').tap();
  await captureScreen(page, 'photos-delete');
  await getButton(page, 'Cancel').tap();

  await getButton(page, 'Edit details').tap();
  await captureScreen(page, 'photos-editor');
});

test('comparison', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'hana');
  await openPhotosTab(page, 'Minji Kim', '10001');
  await getButton(page, 'Compare').tap();
  await page.getByRole('checkbox', { name: 'Face, front, Today' }).tap();
  await captureScreen(page, 'photos-compare-choosing');

  await page.getByRole('checkbox', { name: 'Face, front, 17 Nov 2026' }).tap();
  await expect(page.getByText('Face, front · 8 weeks apart')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'photos-compare');

  await page.getByRole('tab', { name: 'Slider' }).tap();
  await captureScreen(page, 'photos-compare-slider');
});

test('camera with the previous photo', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'priya');
  await openPhotosTab(page, 'Minji Kim', '10001');
  await attachCamera(page);
  await getButton(page, 'Camera').tap();
  await page.getByRole('radio', { name: 'Face, front' }).tap();
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'photos-camera');

  await getButton(page, 'Details and note').tap();
  await captureScreen(page, 'photos-camera-details');
});

test('filters', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'priya');
  await openPhotosTab(page, 'Minji Kim', '10001');
  await page.getByRole('radio', { name: 'Procedure' }).tap();
  await getButton(page, /^(Any area|Area)$/).tap();
  await captureScreen(page, 'photos-filter-body-area');

  await page.getByRole('dialog').getByText('Right cheek').tap();
  await expect(page.getByText('No photos match')).toBeVisible();
  await captureScreen(page, 'photos-filter-empty');
});

test('empty, denied and library', async ({ clinic, openDevice }) => {
  await clinic.insertCustomer(LONG_NAME);
  const page = await openDevice(clinic, 'priya');
  await openPhotosTab(page, LONG_NAME, 'Maria');
  await expect(page.getByText('No photos yet')).toBeVisible();
  await captureScreen(page, 'photos-empty');

  await denyCamera(page);
  await getButton(page, 'Camera').tap();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'photos-camera-denied');
  await getButton(page, /^Close Camera/).tap();

  await getButton(page, 'Library').tap();
  await captureScreen(page, 'photos-library');
});

test('gallery timeout', async ({ clinic, openDevice }) => {
  await clinic.insertCustomer('Mira Holt');
  const page = await openDevice(clinic, 'priya');
  await page.route(/\/api\/customers\/.+\/photos/, () => undefined);
  await openPhotosTab(page, 'Mira Holt');
  await captureScreen(page, 'photos-loading');

  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'photos-timeout');
});

test('upload states', async ({ clinic, openDevice }) => {
  await clinic.insertCustomer(LONG_NAME);
  const page = await openDevice(clinic, 'priya');
  await openPhotosTab(page, LONG_NAME, 'Maria');
  await addFromLibrary(page, ['tan']);
  await expect(getButton(page, /^Done, /)).toBeVisible();
  await page.route('**/api/photos', route =>
    route.fulfill({
      status: 422,
      json: { code: 'invalid_image', message: '' },
    }),
  );
  await addFromLibrary(page, ['peru']);
  await expect(getButton(page, /^Failed, /)).toBeVisible();
  await page.unroute('**/api/photos');
  await page.context().setOffline(true);
  await addFromLibrary(page, ['sienna']);
  await expect(page.getByText(/^1 photo saved/)).toBeHidden();
  await captureScreen(page, 'photos-upload-states');

  await getButton(page, /^2 photos to upload/).tap();
  await captureScreen(page, 'photos-uploads');

  await getButton(page, 'Discard').first().tap();
  await captureScreen(page, 'photos-discard');
});

test('an unreadable upload', async ({ clinic, openDevice }) => {
  await clinic.insertCustomer('Mira Holt');
  const page = await openDevice(clinic, 'priya');
  await openPhotosTab(page, 'Mira Holt');
  await page.route('**/api/photos', route => route.abort());
  await addFromLibrary(page, ['tan']);
  await page.evaluate(() => {
    for (const storage of [localStorage, sessionStorage]) {
      Object.keys(storage)
        .filter(key => key.includes('/upload.'))
        .forEach(key => storage.setItem(key, 'AAAA'));
    }
  });
  await restartApp(page);

  await getButton(page, '1 photo to upload, 1 failed').tap();
  await captureScreen(page, 'photos-uploads-unreadable');
});

test('attachments of a procedure record', async ({ clinic, openDevice }) => {
  await clinic.insertCustomer('Mira Holt');
  await insertProcedureRecords(clinic, ['demo/0.jpg', 'scans/Referral.png']);
  const page = await openDevice(clinic, 'priya');
  await openPhotosTab(page, 'Mira Holt');
  await selectChartTab(page, 'Procedures and materials');
  await getButton(page, 'Attach photos').tap();
  await addFromLibrary(page, ['tan']);
  await expect(getButton(page, /^Done, /).first()).toBeVisible();
  await captureScreen(page, 'photos-attachments');

  await getButton(page, 'Referral.png').tap();
  await expect(page.getByText('This file is missing')).toBeVisible();
  await captureScreen(page, 'photos-attachment-missing');
});
