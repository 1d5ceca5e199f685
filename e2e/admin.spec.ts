import { chooseRole, openAdminSection, tapDialogButton } from './support/admin';
import { insertTemplates } from './support/consent';
import { expect, test } from './support/fixtures';

test('the setup steps lead to the first room and the opening hours', async ({
  clinic,
  openDevice,
}) => {
  await clinic.query('DELETE FROM rooms WHERE clinic_id = $1', [clinic.id]);
  await clinic.query('DELETE FROM opening_hours WHERE clinic_id = $1', [
    clinic.id,
  ]);
  const page = await openDevice(clinic, 'dana');

  await page.getByRole('button', { name: /^Finish setting up/ }).tap();
  await page.getByRole('button', { name: /Add your rooms/ }).tap();
  await page.getByRole('button', { name: 'Add room' }).tap();
  await page.getByLabel('Name', { exact: true }).fill('Laser room');
  await tapDialogButton(page, 'Save');
  await page.getByRole('button', { name: /^Next: Set your opening/ }).tap();
  await page.getByRole('button', { name: 'Set opening hours' }).tap();
  await tapDialogButton(page, 'Save');
  await openAdminSection(page, 'Get started');

  await expect(page.getByText('Done', { exact: true })).toHaveCount(2);
});

test('saving a room is confirmed', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Rooms');

  await page.getByRole('button', { name: 'Add room' }).tap();
  await page.getByLabel('Name', { exact: true }).fill('Laser room');
  await tapDialogButton(page, 'Save');

  await expect(page.getByText('“Laser room” was saved.')).toBeVisible();
});

test('the last setup step leads to the overview', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Consent templates');
  await expect(page.getByRole('tab', { name: 'Get started' })).toBeVisible();
  await insertTemplates(clinic);

  await page.getByRole('button', { name: 'Finish setup' }).tap();

  await expect(page.getByText('Your clinic is ready.')).toBeVisible();
});

test('the last administrator keeps their role', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Staff');

  await page.getByRole('button', { name: /^Dana Okafor/ }).tap();
  await tapDialogButton(page, 'Change role');
  await chooseRole(page, 'Nurse');
  await tapDialogButton(page, 'Save');

  await expect(
    page.getByText('The clinic needs at least one administrator'),
  ).toBeVisible();
});

test('a room moves up', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Rooms');

  await page.getByRole('button', { name: 'Move Lounge up' }).tap();

  await expect(
    page.getByRole('button', { name: /^Move .* up$/ }).first(),
  ).toHaveAccessibleName('Move Lounge up');
});

test('a room that changed elsewhere keeps the typed name through a reload', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Rooms');
  await page.getByRole('button', { name: /^Lounge/ }).tap();
  await page.getByLabel('Name', { exact: true }).fill('Garden lounge');
  await clinic.query(
    `UPDATE rooms SET kind = 'recovery' WHERE clinic_id = $1 AND name = 'Lounge'`,
    [clinic.id],
  );

  await tapDialogButton(page, 'Save');
  await tapDialogButton(page, 'Reload');
  await expect(page.getByRole('radio', { name: 'Recovery' })).toBeChecked();
  await tapDialogButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: 'Garden lounge Recovery' }),
  ).toBeVisible();
});

test('a day can have a break', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Opening hours');

  await page.getByRole('button', { name: /^Monday/ }).tap();
  await page.getByLabel('Closes').fill('1pm');
  await tapDialogButton(page, 'Add hours after a break');
  await page.getByLabel('Opens').last().fill('14');
  await page.getByLabel('Closes').last().fill('1830');
  await tapDialogButton(page, 'Save');

  await expect(page.getByText('09:00 – 13:00, 14:00 – 18:30')).toBeVisible();
});

test('the audit log names the person and device behind a change', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Audit log');
  await openAdminSection(page, 'Procedure types');
  await page.getByRole('button', { name: /^Follow-up/ }).tap();
  await page.getByLabel('Default duration in minutes').fill('20');
  await tapDialogButton(page, 'Save');

  await openAdminSection(page, 'Audit log');

  await expect(
    page.getByText('Dana Okafor changed the procedure type “Follow-up”'),
  ).toBeVisible();
  await expect(
    page.getByText('Treatment room tablet · Changed: default duration'),
  ).toBeVisible();
});

test('the audit log filters by customer', async ({ clinic, openDevice }) => {
  await clinic.insertCustomer('Mira Holt');
  await clinic.insertCustomer('Noah Fischer');
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Audit log');

  await page.getByRole('button', { name: 'Customer', exact: true }).tap();
  await page.getByRole('dialog').getByRole('textbox').fill('mira');
  await page.getByRole('dialog').getByText('Mira Holt').tap();

  await expect(page.getByText(/^The desktop program/)).toHaveText([
    'The desktop program created the chart of Mira Holt',
  ]);
});
