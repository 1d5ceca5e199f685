import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { captureScreen } from './support/captureScreen';
import {
  getButton,
  insertTemplates,
  openDocuments,
  startSigning,
} from './support/consent';
import { expect, test } from './support/fixtures';
import {
  enterPin,
  lockApp,
  LONG_STAFF_NAME,
  signInAsSomeoneElse,
  submitSignIn,
} from './support/signIn';
import { blockServer } from './support/storedData';

test('lock screen', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'priya');
  await signInAsSomeoneElse(page, 'hana');
  await signInAsSomeoneElse(page, 'dana');
  await lockApp(page);
  await enterPin(page, '1234');
  await captureScreen(page, 'lock');

  await page.getByRole('radio', { name: 'Dr. Hana Seo' }).tap();
  await enterPin(page, '135790');
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await captureScreen(page, 'lock-wrong-pin');

  await page.getByRole('button', { name: 'Forgot PIN?' }).tap();
  await captureScreen(page, 'lock-forgot-pin');
});

test('PIN set-up', async ({ clinic, openDevice }) => {
  await clinic.query(
    'UPDATE memberships SET pin_hash = NULL WHERE clinic_id = $1',
    [clinic.id],
  );
  const page = await openDevice(clinic);
  await submitSignIn(page, 'priya');
  await expect(page.getByText('Choose a PIN')).toBeVisible();
  await captureScreen(page, 'pin-setup');
});

test('lock screen with a long staff name', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic);
  // Every clinic shares the staff rows, so the name changes only in this page's responses.
  await page.route('**/api/**', async route => {
    const response = await route.fetch();
    const body = await response.text();
    await route.fulfill({
      response,
      body: body.replaceAll('Dr. Omar Haddad', LONG_STAFF_NAME),
    });
  });
  await submitSignIn(page, 'omar');
  await expect(
    page.getByRole('radio', { name: LONG_STAFF_NAME }),
  ).toBeVisible();
  await captureScreen(page, 'lock-long-name');
});

test('offline banner', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'dana');
  await expect(page.getByText('Marcus Webb')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Offline. Showing data from')).toBeVisible();
  await captureScreen(page, 'offline-banner');
});

test('lock screen with a long clinic name, offline past 12 hours', async ({
  clinic,
  openDevice,
}) => {
  await clinic.query('UPDATE clinics SET name = $2 WHERE id = $1', [
    clinic.id,
    'The Upper Riverside Dermatology and Aesthetic Surgery Center',
  ]);
  const page = await openDevice(clinic, 'leo');
  await blockServer(page);
  // The restart closes the socket, whose events would count as contact at the later time.
  await page.reload();
  await page.clock.setSystemTime(Date.now() + 13 * millisecondsInHour);
  await page.reload();
  await enterPin(page);
  await expect(page.getByText('Your PIN works offline only')).toBeVisible();
  await captureScreen(page, 'lock-offline-expired');
});

test('PIN challenge', async ({ clinic, openDevice }) => {
  await clinic.insertCustomer('Mira Holt');
  await insertTemplates(clinic);
  const page = await openDevice(clinic, 'priya');
  await openDocuments(page, 'Mira Holt');
  await startSigning(page);
  await getButton(page, 'Staff only').tap();
  await enterPin(page, '135790');
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await captureScreen(page, 'pin-challenge');

  await getButton(page, 'Forgot PIN?').tap();
  await captureScreen(page, 'pin-challenge-password');

  await page.clock.setSystemTime(Date.now() + 6 * millisecondsInMinute);
  await expect(page.getByText('Enter your PIN')).toBeVisible();
  await captureScreen(page, 'lock-signing-mode');
});
