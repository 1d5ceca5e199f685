import type { Locator, Page } from '@playwright/test';

import { selectChartTab, waitForStoredChart } from './support/chart';
import {
  test as baseTest,
  CUSTOMER_NAME,
  expect,
} from './support/chartFixtures';
import type { Clinic } from './support/Clinic';
import {
  addFromLibrary,
  attachCamera,
  choosePhotos,
  denyCamera,
  drawJpeg,
  getButton,
  insertProcedureRecords,
  openPhotosTab,
  readDeviceFiles,
} from './support/photos';
import { restartApp, signInAsSomeoneElse } from './support/signIn';
import { blockServer } from './support/storedData';

const COLORS = ['tan', 'peru', 'sienna'];

/** `page` is a nurse's tablet, on the Photos tab of a new customer. */
const test = baseTest.extend({
  async page({ openChartAs }, provide) {
    const page = await openChartAs('priya', 'Photos');
    await expect(page.getByText('No photos yet')).toBeVisible();
    await provide(page);
  },
});

function getTiles(page: Page, status: string): Locator {
  return getButton(page, new RegExp(`^${status}, Forehead, `));
}

function listPhotos(clinic: Clinic) {
  return clinic.query(
    `SELECT kind, body_area, note, upload_state, object_key, auth_subject AS photographer
     FROM photos JOIN staff ON staff.id = uploaded_by WHERE clinic_id = $1 ORDER BY taken_at`,
    [clinic.id],
  );
}

function getImageSize(container: Locator): Promise<string> {
  return container
    .locator('img')
    .evaluate(
      (image: HTMLImageElement) =>
        `${image.naturalWidth}x${image.naturalHeight}`,
    );
}

async function openViewer(page: Page): Promise<Locator> {
  await getTiles(page, 'Done').first().tap();
  return page.getByRole('dialog', { name: 'Photo', exact: true });
}

test(
  'photos added offline upload when the network returns',
  { tag: '@acceptance-9' },
  async ({ page, clinic }) => {
    await page.context().setOffline(true);
    await addFromLibrary(page, COLORS);
    await expect(getTiles(page, 'Queued')).toHaveCount(3);

    await page.context().setOffline(false);

    await expect(getTiles(page, 'Done').locator('img')).toHaveCount(3);
    expect(await listPhotos(clinic)).toMatchObject(
      Array(3).fill({ kind: 'progress', upload_state: 'done' }),
    );
  },
);

test(
  'queued photos survive a restart while offline',
  { tag: '@acceptance-9' },
  async ({ page, clinic }) => {
    await waitForStoredChart(page);
    const unblockServer = await blockServer(page);
    await addFromLibrary(page, COLORS);

    await restartApp(page);
    await expect(getButton(page, '3 photos to upload')).toBeVisible();
    await openPhotosTab(page, CUSTOMER_NAME, '');
    await expect(getTiles(page, 'Queued').locator('img')).toHaveCount(3);
    await unblockServer();

    await expect(getTiles(page, 'Done').locator('img')).toHaveCount(3);
    expect(await listPhotos(clinic)).toHaveLength(3);
  },
);

test(
  'a denied camera shows the explanation and the Settings button',
  { tag: '@acceptance-10' },
  async ({ page }) => {
    await denyCamera(page);

    await getButton(page, 'Camera').tap();

    await expect(
      page.getByText('Dayward needs the camera to take clinical photos.'),
    ).toBeVisible();
    await expect(getButton(page, 'Open Settings')).toBeVisible();
  },
);

test('the device holds only ciphertext while queued, and no files once done', async ({
  page,
}) => {
  await page.context().setOffline(true);
  await addFromLibrary(page, COLORS);
  const files = await readDeviceFiles(page);
  expect(files).toHaveLength(6);
  expect(files.filter(content => content.includes('JFIF'))).toEqual([]);

  await page.context().setOffline(false);

  await expect.poll(() => readDeviceFiles(page)).toEqual([]);
});

test('a lost response leaves one record', async ({ page, clinic }) => {
  // Playwright cannot replay a multipart body, so the response is withheld in the page.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) {
        XMLHttpRequest.prototype.send = send;
        this.onloadend = this.onerror;
      }
      send.call(this, body);
    };
  });
  const statuses: number[] = [];
  page.on(
    'response',
    response =>
      response.url().endsWith('/api/photos') &&
      statuses.push(response.status()),
  );

  await addFromLibrary(page, ['tan']);

  await expect(getTiles(page, 'Done')).toHaveCount(1);
  expect(statuses).toEqual([201, 201]);
  expect(await listPhotos(clinic)).toHaveLength(1);
});

test('a photo keeps its photographer after a user switch', async ({
  page,
  clinic,
}) => {
  await page.route('**/api/photos', route => route.abort());
  await addFromLibrary(page, ['tan']);
  await signInAsSomeoneElse(page, 'leo');

  await page.unroute('**/api/photos');

  await expect
    .poll(() => listPhotos(clinic))
    .toMatchObject([{ photographer: 'priya' }]);
});

test('a large photo is stored at 2560 px, with a 400 px thumbnail', async ({
  page,
}) => {
  await getButton(page, 'Library').tap();
  await page.getByLabel('Body area').fill('Forehead');
  await choosePhotos(page, [await drawJpeg(page, 'tan', 4000, 3000)]);

  await expect.poll(() => getImageSize(getTiles(page, 'Done'))).toBe('400x300');
  const viewer = await openViewer(page);
  await expect.poll(() => getImageSize(viewer)).toBe('2560x1920');
});

test('the camera takes several shots in a row', async ({ page, clinic }) => {
  await attachCamera(page);
  await getButton(page, 'Camera').tap();

  for (const [index, bodyArea] of ['Left cheek', 'Right cheek'].entries()) {
    await page.getByRole('radio', { name: bodyArea }).tap();
    await getButton(page, 'Take photo').tap();
    await expect(page.getByText(`${index + 1} of 20 taken`)).toBeVisible();
  }

  await expect
    .poll(() => listPhotos(clinic))
    .toMatchObject([{ body_area: 'Left cheek' }, { body_area: 'Right cheek' }]);
});

test('the details of a photo can be edited', async ({ page, clinic }) => {
  await addFromLibrary(page, ['tan']);
  const viewer = await openViewer(page);

  await getButton(page, 'Edit details').tap();
  await page.getByLabel('Note', { exact: true }).fill('Mild redness');
  await getButton(page, 'Save').tap();

  await expect(viewer.getByText('Mild redness')).toBeVisible();
  expect(await listPhotos(clinic)).toMatchObject([{ note: 'Mild redness' }]);
});

test('deleting asks first, then removes the photo', async ({
  page,
  clinic,
}) => {
  await addFromLibrary(page, ['tan']);
  await openViewer(page);

  await getButton(page, 'Delete photo').tap();
  await getButton(page, 'Delete').tap();

  await expect(page.getByText('No photos yet')).toBeVisible();
  expect(await listPhotos(clinic)).toEqual([]);
});

test('a swipe shows the next photo', async ({ page }) => {
  await addFromLibrary(page, COLORS);
  await expect(getTiles(page, 'Done')).toHaveCount(3);
  const viewer = await openViewer(page);
  await viewer.getByTestId('zoomable-image').hover();

  await page.mouse.down();
  await page.mouse.move(200, 400, { steps: 8 });
  await page.mouse.up();

  await expect(viewer.getByText('Photo 2 of 3')).toBeVisible();
});

test('a pinch zooms the photo', async ({ page }) => {
  await addFromLibrary(page, ['tan']);
  await (await openViewer(page)).getByTestId('zoomable-image').hover();
  const session = await page.context().newCDPSession(page);

  for (const distance of [30, 60, 90, 120, 150]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: 590 + side * distance,
        y: 400,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect(getButton(page, 'Zoom out')).toBeVisible();
});

test('a procedure record takes an attachment', async ({ page, clinic }) => {
  await insertProcedureRecords(clinic);
  await selectChartTab(page, 'Procedures and materials');
  await getButton(page, 'Attach photos').tap();

  await addFromLibrary(page, ['tan']);

  await expect(getTiles(page, 'Done').first()).toBeVisible();
  const [photo] = await listPhotos(clinic);
  expect(
    await clinic.query(
      'SELECT attachment_keys FROM procedure_records WHERE clinic_id = $1',
      [clinic.id],
    ),
  ).toEqual([{ attachment_keys: [photo.object_key] }]);
});

test('an image that the desktop program attached opens', async ({
  page,
  clinic,
}) => {
  await insertProcedureRecords(clinic, ['demo/0.jpg']);
  await selectChartTab(page, 'Procedures and materials');

  await getButton(page, '0.jpg').tap();

  const viewer = page.getByRole('dialog', { name: '0.jpg' });
  await expect.poll(() => getImageSize(viewer)).toMatch(/x1200$/);
});

baseTest(
  'a chart with 1,000 photos mounts only the thumbnails near the viewport',
  async ({ clinic, customerId, openDevice }) => {
    await clinic.query(
      `INSERT INTO photos (customer_id, kind, body_area, taken_at, object_key, thumb_key, uploaded_by)
     SELECT $1, 'progress', 'Area ' || index, '2026-06-01T12:00Z'::timestamptz - index * interval '1 second',
       'demo/0.jpg', 'demo/0.thumb.jpg', director_staff_id
     FROM clinics, generate_series(1, 1000) AS index WHERE id = $2`,
      [customerId, clinic.id],
    );
    const page = await openDevice(clinic, 'priya');
    const thumbnailUrls = new Set<string>();
    page.on(
      'request',
      request =>
        request.url().endsWith('/thumbnail') &&
        thumbnailUrls.add(request.url()),
    );
    await openPhotosTab(page, CUSTOMER_NAME);
    await expect(getButton(page, /^Area 1,/).locator('img')).toHaveCount(1);
    expect(thumbnailUrls.size).toBeLessThan(70);

    await page.mouse.move(600, 600);
    await expect
      .poll(
        async () => {
          await page.mouse.wheel(0, 500);
          return getButton(page, /^Area 2\d\d,/).count();
        },
        { intervals: [50], timeout: 40_000 },
      )
      .toBeGreaterThan(0);

    await expect.poll(() => page.locator('img').count()).toBeLessThan(130);
  },
);
