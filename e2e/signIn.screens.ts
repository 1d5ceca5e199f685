import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import { signIn, submitSignIn } from './support/signIn';

test('device gate', async ({ page }) => {
  await page.goto('/?device=new');
  await expect(page.getByText('Not registered')).toBeVisible();
  await captureScreen(page, 'gate-unregistered');

  await page.getByRole('button', { name: 'Request registration' }).tap();
  await expect(page.getByText('Pending')).toBeVisible();
  await captureScreen(page, 'gate-pending');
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
