import { expect, type Locator, type Page } from '@playwright/test';

import { openChart, selectChartTab } from './chart';
import type { Clinic } from './Clinic';
import { readStoredData } from './storedData';

export async function openPhotosTab(
  page: Page,
  name: string,
  searchText = name,
): Promise<void> {
  await openChart(page, name, searchText);
  await selectChartTab(page, 'Photos');
}

/** Gives each customer of `clinic` a procedure record, as the desktop program would. */
export async function insertProcedureRecords(
  clinic: Clinic,
  attachmentKeys: string[] = [],
): Promise<void> {
  await clinic.query(
    `INSERT INTO procedure_records (customer_id, name, performed_by, performed_at, attachment_keys)
     SELECT customers.id, 'Laser toning', director_staff_id, '2027-01-05T14:00:00-05:00', $2
     FROM customers JOIN clinics ON clinics.id = clinic_id WHERE clinic_id = $1`,
    [clinic.id, attachmentKeys],
  );
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Draws a JPEG of one colour in the page. */
export async function drawJpeg(
  page: Page,
  color: string,
  width = 600,
  height = 800,
): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    options => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: options.width,
        height: options.height,
      });
      const context = canvas.getContext('2d')!;
      context.fillStyle = options.color;
      context.fillRect(0, 0, canvas.width, canvas.height);
      return canvas.toDataURL('image/jpeg');
    },
    { color, width, height },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Picks `jpegs`, all named photo.jpg, in the open library sheet. */
export async function choosePhotos(page: Page, jpegs: Buffer[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photos').tap();
  await (
    await fileChooser
  ).setFiles(
    jpegs.map(buffer => ({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await expect(
    page.getByRole('dialog', { name: 'Add from library' }),
  ).toBeHidden();
}

export async function addFromLibrary(
  page: Page,
  colors: string[],
): Promise<void> {
  await getButton(page, 'Library').tap();
  await page.getByRole('radio', { name: 'Forehead' }).tap();
  await choosePhotos(
    page,
    await Promise.all(colors.map(color => drawJpeg(page, color))),
  );
}

/** Gives the page a permitted camera, which shows an oval. */
export async function attachCamera(page: Page): Promise<void> {
  await page.context().grantPermissions(['camera']);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: 900,
        height: 1200,
      });
      const context = canvas.getContext('2d')!;
      const stream = canvas.captureStream();
      context.fillStyle = 'lightslategray';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.fillStyle = 'burlywood';
      context.ellipse(480, 590, 235, 305, 0, 0, 2 * Math.PI);
      context.fill();
      return stream;
    };
  });
}

/** Chromium denies every permission that is not in the granted list. */
export function denyCamera(page: Page): Promise<void> {
  return page.context().grantPermissions([]);
}

export async function readDeviceFiles(page: Page): Promise<string[]> {
  return Object.entries(await readStoredData(page))
    .filter(([key]) => key.startsWith('files/'))
    .map(([, content]) => content);
}
