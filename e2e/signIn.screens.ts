import { requestRegistration } from './support/admin';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import { signIn, submitSignIn } from './support/signIn';
import { blockServer } from './support/storedData';

test('device gate', async ({ page, clinic }) => {
  await page.goto('/?device=new');
  await expect(page.getByText('Not registered')).toBeVisible();
  await captureScreen(page, 'gate-unregistered');

  await requestRegistration(page, clinic.code);
  await expect(page.getByText('Pending')).toBeVisible();
  await captureScreen(page, 'gate-pending');

  await clinic.query(
    `UPDATE devices SET status = 'rejected' WHERE clinic_id = $1`,
    [clinic.id],
  );
  await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Request registration' }).tap();
  await expect(page.getByLabel('Clinic code')).toBeVisible();
  await captureScreen(page, 'gate-rejected');
});

test('device gate offline', async ({ page }) => {
  await blockServer(page);
  await page.goto('/?device=new');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'gate-offline');
});

test('recovery after a start-up error', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage is full');
    };
  });
  await page.goto('/?device=new');
  await expect(page.getByText('Dayward ran into a problem')).toBeVisible();
  await captureScreen(page, 'recovery');
});

test('sign-in', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic);
  await submitSignIn(page, 'dana', 'wrong password');
  await expect(
    page.getByText('The staff ID or password is wrong.'),
  ).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  await signIn(page, 'dana');
  await page.getByRole('button', { name: /^Account/ }).tap();
  await captureScreen(page, 'account');
});
