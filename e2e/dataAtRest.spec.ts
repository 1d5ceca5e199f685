import type { Page } from '@playwright/test';

import { openChart, selectChartTab } from './support/chart';
import type { Clinic } from './support/Clinic';
import {
  completeForm,
  getButton,
  insertTemplates,
  leaveSigningMode,
  startSigning,
} from './support/consent';
import { test as baseTest, expect } from './support/fixtures';
import { addFromLibrary } from './support/photos';
import { listStoredKeys, readStoredData } from './support/storedData';
import { logins } from '../dev/logins';

const NAME = 'Mirabel Holtzman';
const PHONE = '2015550123';
const DRAFT = 'Redness on the left cheek';
const JPEG_MARKER = 'JFIF\0';
const PDF_MARKER = '%PDF-';
const JWT_PREFIX = 'eyJhbGci';

async function waitForStoredKey(page: Page, pattern: RegExp) {
  await expect
    .poll(() => listStoredKeys(page))
    .toContainEqual(expect.stringMatching(pattern));
}

async function bookCustomer(clinic: Clinic) {
  const customerId = await clinic.insertCustomer(NAME);
  await clinic.query('UPDATE customers SET phone = $2 WHERE id = $1', [
    customerId,
    PHONE,
  ]);
  await clinic.insertAppointment(customerId, '2027-01-12T15:00:00-05:00');
}

async function signWithFailingUpload(page: Page) {
  await selectChartTab(page, 'Documents');
  await startSigning(page);
  await completeForm(page);
  await getButton(page, 'Sign').tap();
  await expect(page.getByText(/until it can be sent/)).toBeVisible();
  await leaveSigningMode(page);
}

/** `page` has stored a board, a chart, a note draft, an unsent consent PDF and an unsent photo. */
const test = baseTest.extend({
  async page({ clinic, openDevice }, provide) {
    await bookCustomer(clinic);
    await insertTemplates(clinic);
    const page = await openDevice(clinic, 'priya');
    await page.route(/\/api\/(photos|consents\/.*\/pdf)$/, route =>
      route.fulfill({ status: 500 }),
    );
    await expect(page.getByText(NAME)).toBeVisible();
    await openChart(page, NAME);
    await page.getByLabel('New note').fill(DRAFT);
    await signWithFailingUpload(page);
    await selectChartTab(page, 'Photos');
    await addFromLibrary(page, ['tan']);
    for (const pattern of [
      /cache\.slices/,
      /cache\.chart/,
      /draft\./,
      /consent\./,
      /upload\./,
      /^files/,
    ]) {
      await waitForStoredKey(page, pattern);
    }
    await provide(page);
  },
});

// The fixture builds a PDF and goes through most of the app.
test.describe.configure({ timeout: 180_000 });

test('nothing stored reveals a name, phone number, note, photo, PDF or password', async ({
  page,
}) => {
  const storedText = Object.entries(await readStoredData(page))
    .flat()
    // Encoding is not encryption, so decoded values are searched too.
    .flatMap(text => [
      text,
      Buffer.from(text.replace(/^\d+:/, ''), 'base64').toString('latin1'),
    ])
    .join('\n');

  const sensitiveTexts = [
    ...NAME.split(' '),
    'Priya',
    PHONE,
    DRAFT,
    JPEG_MARKER,
    PDF_MARKER,
    logins.password,
  ];
  expect(sensitiveTexts.filter(text => storedText.includes(text))).toEqual([]);
});

test('tokens are stored only in the keychain', async ({ page }) => {
  const keysWithTokens = Object.entries(await readStoredData(page))
    .filter(([, value]) => value.includes(JWT_PREFIX))
    .map(([key]) => key);

  expect(keysWithTokens).toEqual([
    expect.stringMatching(/^test\/keychain\/tokens\./),
  ]);
});

test('the last sign-out erases the cache, and keeps drafts and unsent files', async ({
  page,
}) => {
  await page.getByRole('button', { name: /^Account/ }).tap();
  await page.getByRole('button', { name: 'Sign out' }).tap();

  await expect
    .poll(async () => (await listStoredKeys(page)).join())
    .not.toMatch(/cache\.|tokens\.|pin\./);
  expect((await listStoredKeys(page)).join()).toMatch(
    /^files.*consent\..*draft\..*upload\./,
  );
});

test('revoking the device erases all clinic data', async ({ page, clinic }) => {
  await clinic.query(
    `UPDATE devices SET status = 'revoked' WHERE clinic_id = $1`,
    [clinic.id],
  );

  await expect(
    page.getByText('This device’s access was revoked'),
  ).toBeVisible();
  await expect
    .poll(() => listStoredKeys(page))
    .toEqual([
      'test/keychain/data-key',
      'test/keychain/device-secret',
      'test/storage/key-check',
    ]);
});
