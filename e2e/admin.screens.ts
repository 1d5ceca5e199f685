import {
  openAdminMenu,
  openAdminSection,
  sendAccessRequest,
  tapDialogButton,
} from './support/admin';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';
import { LONG_STAFF_NAME, submitSignIn } from './support/signIn';

test('access request', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic);
  await submitSignIn(page, 'sam');
  await expect(page.getByLabel('Note')).toBeVisible();
  await captureScreen(page, 'access-request');

  await sendAccessRequest(page);
  await captureScreen(page, 'access-request-pending');

  await clinic.query(
    `UPDATE access_requests SET status = 'rejected' WHERE clinic_id = $1`,
    [clinic.id],
  );
  await expect(page.getByText('Your request was rejected')).toBeVisible();
  await captureScreen(page, 'access-request-rejected');
});

test('admin requests and staff', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'dana');
  await openAdminSection(page, 'Requests');
  await expect(page.getByText('Inés Carvalho')).toBeVisible();
  await captureScreen(page, 'admin-requests');

  await page.getByRole('button', { name: 'Approve Inés Carvalho' }).tap();
  await captureScreen(page, 'admin-approve-request');
  await tapDialogButton(page, 'Cancel');

  await openAdminSection(page, 'Staff');
  const row = page.getByRole('button', { name: /^Priya Nair Nurse/ });
  await expect(row).toBeVisible();
  await captureScreen(page, 'admin-staff');
  await row.tap();
  await captureScreen(page, 'admin-staff-actions');
  await tapDialogButton(page, 'Reset PIN');
  await captureScreen(page, 'admin-reset-pin');
});

test('admin devices', async ({ clinic, openDevice }) => {
  await clinic.query(
    `INSERT INTO devices (clinic_id, device_code, label, status)
     VALUES ($1, upper(substr(gen_random_uuid()::text, 5, 9)), 'The shared tablet on the trolley outside treatment room three', 'approved')`,
    [clinic.id],
  );
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Devices');
  const row = page.getByRole('button', { name: /^The shared tablet/ });
  await expect(row).toBeVisible();
  await captureScreen(page, 'admin-devices');

  await row.tap();
  await tapDialogButton(page, 'Revoke device');
  await captureScreen(page, 'admin-revoke-device');
  await tapDialogButton(page, 'Cancel');

  await row.tap();
  await tapDialogButton(page, 'Rename');
  await captureScreen(page, 'admin-rename-device');
});

for (const { section, rowName, fileName } of [
  { section: 'Rooms', rowName: /^Lounge/, fileName: 'rooms' },
  {
    section: 'Procedure types',
    rowName: /^Follow-up/,
    fileName: 'procedure-types',
  },
  { section: 'Opening hours', rowName: /^Monday/, fileName: 'opening-hours' },
]) {
  test(`admin ${fileName}`, async ({ clinic, openDevice }) => {
    const page = await openDevice(clinic, 'dana');
    await openAdminSection(page, section);
    const row = page.getByRole('button', { name: rowName });
    await expect(row).toBeVisible();
    await captureScreen(page, `admin-${fileName}`);

    await row.tap();
    await captureScreen(page, `admin-${fileName}-editor`);
  });
}

test('admin audit log', async ({ clinic, openDevice }) => {
  await clinic.insertCustomer('Minji Kim');
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Audit log');
  await expect(page.getByText(/^The desktop program/).first()).toBeVisible();
  await captureScreen(page, 'admin-audit-log');

  await page.getByRole('button', { name: 'Date', exact: true }).tap();
  await page.getByRole('radio', { name: 'Friday, 1 January' }).tap();
  await expect(page.getByText('No entries match')).toBeVisible();
  await captureScreen(page, 'admin-audit-log-empty');
});

test('admin in a new clinic', async ({ clinic, openDevice }) => {
  await clinic.query('DELETE FROM rooms WHERE clinic_id = $1', [clinic.id]);
  const page = await openDevice(clinic, 'dana');
  const reminder = page.getByRole('button', { name: /^Finish setting up/ });
  await expect(reminder).toBeVisible();
  await captureScreen(page, 'admin-setup-reminder');
  await reminder.tap();
  await expect(page.getByText('Add your rooms')).toBeVisible();
  await captureScreen(page, 'admin-setup');

  await openAdminMenu(page);
  await captureScreen(page, 'admin-menu');

  await openAdminSection(page, 'Opening hours');
  await expect(page.getByRole('button', { name: /^Next:/ })).toBeVisible();
  await captureScreen(page, 'admin-setup-next-step');

  for (const { section, text, fileName } of [
    { section: 'Rooms', text: 'No rooms yet', fileName: 'rooms-empty' },
    {
      section: 'Requests',
      text: 'Nothing is waiting',
      fileName: 'requests-empty',
    },
  ]) {
    await openAdminSection(page, section);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `admin-${fileName}`);
  }
});

test('admin loading and timeout', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'dana');
  // Never answered, so the request runs into the app's timeout.
  await page.route('**/api/audit-log*', () => {});
  await openAdminSection(page, 'Audit log');
  await captureScreen(page, 'admin-loading');

  await expect(page.getByText('This is taking too long')).toBeVisible({
    timeout: 25_000,
  });
  await captureScreen(page, 'admin-timeout');
});

test('admin not permitted', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'dana');
  // The answer between a change of role and the arrival of the new profile.
  await page.route('**/api/memberships', route =>
    route.fulfill({ status: 403, json: { code: 'forbidden' } }),
  );
  await openAdminSection(page, 'Staff');
  await expect(page.getByText('You don’t have access to this')).toBeVisible();
  await captureScreen(page, 'admin-not-permitted');
});

test('admin with a long staff name', async ({ clinic, openDevice }) => {
  await clinic.query(
    `WITH new_staff AS (
       INSERT INTO staff (auth_subject, groupware_staff_id, display_name)
       VALUES (gen_random_uuid(), 'mfeather-' || substr(gen_random_uuid()::text, 1, 4), $2) RETURNING id)
     INSERT INTO memberships (clinic_id, staff_id, role, status)
     SELECT $1, id, 'clinician', 'active' FROM new_staff`,
    [clinic.id, LONG_STAFF_NAME],
  );
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Staff');
  const row = page.getByRole('button', { name: LONG_STAFF_NAME });
  await row.scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin-staff-long-name');

  await row.tap();
  await tapDialogButton(page, 'Change role');
  await captureScreen(page, 'admin-change-role');
});

test('admin offline', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'dana');
  await openAdminSection(page, 'Rooms');
  const row = page.getByRole('button', { name: /^Lounge/ });
  await expect(row).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Offline. Showing data').last()).toBeVisible();
  await row.tap();
  await captureScreen(page, 'admin-offline-editor');

  await tapDialogButton(page, 'Close Edit room');
  await openAdminSection(page, 'Audit log');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'admin-offline');
});
