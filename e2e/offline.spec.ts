import type { Page } from '@playwright/test';

import type { Clinic } from './support/Clinic';
import { expect, test } from './support/fixtures';
import { enterPin, restartApp } from './support/signIn';
import { blockServer } from './support/storedData';

const THIRTEEN_HOURS_MS = 13 * 3_600_000;

async function bookCustomer(clinic: Clinic, name: string) {
  await clinic.insertAppointment(
    await clinic.insertCustomer(name),
    '2027-01-12T15:00:00-05:00',
  );
}

async function showBoardAndBlockServer(clinic: Clinic, page: Page) {
  await bookCustomer(clinic, 'Mira Holt');
  await expect(page.getByText('Mira Holt')).toBeVisible();
  return blockServer(page);
}

test('the board is readable, with its age, after an offline restart', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await showBoardAndBlockServer(clinic, page);

  await restartApp(page);

  await expect(page.getByText('Mira Holt')).toBeVisible();
  await expect(page.getByText('Tuesday, 12 January')).toBeVisible();
  await expect(
    page.getByText(/Offline. Showing data from \d\d:\d\d/),
  ).toBeVisible();
});

test('the app recovers by itself when the server returns', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  const unblockServer = await showBoardAndBlockServer(clinic, page);
  await restartApp(page);
  await bookCustomer(clinic, 'Noah Fischer');

  await unblockServer();

  await expect(page.getByText('Noah Fischer')).toBeVisible();
  await expect(page.getByText('Offline. Showing data')).toBeHidden();
});

test('the PIN does not unlock offline after 12 hours', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await blockServer(page);
  // The restart closes the socket, whose events would count as contact at the later time.
  await page.reload();
  await page.clock.setSystemTime(Date.now() + THIRTEEN_HOURS_MS);
  await page.reload();

  await enterPin(page);

  await expect(
    page.getByText('Your PIN works offline only for 12 hours'),
  ).toBeVisible();
});
