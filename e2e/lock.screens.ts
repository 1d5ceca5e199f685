import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import {
  enterPin,
  lockApp,
  signInAsSomeoneElse,
  submitSignIn,
} from './support/signIn';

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

test('offline banner', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'dana');
  await page.context().setOffline(true);
  await expect(page.getByText('Offline. Showing data from')).toBeVisible();
  await captureScreen(page, 'offline-banner');
});
