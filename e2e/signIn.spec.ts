import { expect, test } from './support/fixtures';
import { restartApp } from './support/signIn';

test('a session survives a restart', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'leo');

  await restartApp(page);

  await expect(
    page.getByRole('button', { name: 'Account: Leo Brandt' }),
  ).toBeVisible();
});

test('revoking a device returns it to the device gate', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');

  await clinic.query(
    `UPDATE devices SET status = 'revoked' WHERE clinic_id = $1`,
    [clinic.id],
  );

  await expect(
    page.getByText('This device’s access was revoked'),
  ).toBeVisible();
});
