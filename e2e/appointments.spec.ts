import type { Page } from '@playwright/test';

import { chooseCardAction, getRegion } from './support/board';
import {
  chooseDate,
  choosePickerOption,
  getTopDialog,
  insertAbsence,
  listAppointments,
  startBooking,
  tapDialogButton,
} from './support/booking';
import type { Clinic } from './support/Clinic';
import { expect, test } from './support/fixtures';

async function insertBooking(clinic: Clinic, time: string): Promise<string> {
  return clinic.insertAppointment(
    await clinic.insertCustomer('Minji Kim'),
    `2027-01-12T${time}:00-05:00`,
  );
}

async function submitBooking(page: Page, time: string): Promise<void> {
  await page.getByLabel('Start time').fill(time);
  await tapDialogButton(page, /^Book/);
}

test(
  'a new customer’s booking raises the day’s count and appears under Expected',
  { tag: '@acceptance-4' },
  async ({ clinic, openDevice }) => {
    const page = await openDevice(clinic, 'leo');
    await page.getByRole('tab', { name: 'Calendar' }).tap();
    await expect(
      page.getByLabel(/^Tuesday, 12 January, 0 appointments/),
    ).toBeVisible();

    await page.getByRole('tab', { name: 'Today' }).tap();
    await page.getByRole('button', { name: 'New appointment' }).tap();
    await tapDialogButton(page, 'New customer');
    await page.getByLabel('Name', { exact: true }).fill('Minji Kim');
    await tapDialogButton(page, 'Create customer');
    await choosePickerOption(page, 'Procedure', 'Consultation');
    await choosePickerOption(page, 'Staff', 'Dr. Omar Haddad');
    await page.getByLabel('Start time').fill('10');
    await tapDialogButton(page, 'Book 10:00 – 10:30');

    await expect(getRegion(page, 'Expected')).toContainText('Minji Kim');
    await page.getByRole('tab', { name: 'Calendar' }).tap();
    await expect(
      page.getByLabel(/^Tuesday, 12 January, 1 appointment/),
    ).toBeVisible();
  },
);

test(
  'booking during an absence needs a second confirmation',
  { tag: '@acceptance-5' },
  async ({ clinic, openDevice }) => {
    await clinic.insertCustomer('Minji Kim');
    await insertAbsence(clinic, '2027-01-12');
    const page = await openDevice(clinic, 'leo');
    await startBooking(page, 'Minji Kim');

    await submitBooking(page, '15:30');
    await expect(
      page.getByRole('dialog', { name: 'The director is absent at this time' }),
    ).toContainText('Hospital surgery');
    await tapDialogButton(page, 'Go back');
    expect(await listAppointments(clinic)).toEqual([]);

    await tapDialogButton(page, 'Book 15:30 – 16:30');
    await page.getByRole('button', { name: 'Book anyway' }).tap();
    await expect(page.getByText(/^Booked Minji Kim/)).toBeVisible();
    expect(await listAppointments(clinic)).toMatchObject([
      { override_conflict: true, duration_min: 60 },
    ]);
  },
);

test(
  'cancelling needs a reason and removes the card',
  { tag: '@acceptance-6' },
  async ({ clinic, openDevice }) => {
    await insertBooking(clinic, '15:00');
    const page = await openDevice(clinic, 'leo');
    await chooseCardAction(page, 'Minji Kim', 'Cancel appointment');

    await tapDialogButton(page, 'Cancel appointment');
    await expect(
      page.getByText('Give a reason of at least 2 characters.'),
    ).toBeVisible();
    expect(await listAppointments(clinic)).toMatchObject([
      { status: 'booked' },
    ]);

    await page.getByLabel('Reason').fill('Has a cold');
    await tapDialogButton(page, 'Cancel appointment');
    await expect(page.getByText('No one on the board')).toBeVisible();
    expect(await listAppointments(clinic)).toMatchObject([
      { status: 'cancelled', cancel_reason: 'Has a cold' },
    ]);
  },
);

test('a missed appointment is cancelled and rebooked at a free time', async ({
  clinic,
  openDevice,
}) => {
  await insertBooking(clinic, '09:00');
  const page = await openDevice(clinic, 'leo');
  await chooseCardAction(page, 'Minji Kim', 'Cancel appointment');
  await page.getByRole('radio', { name: 'Customer’s request' }).tap();

  await tapDialogButton(page, 'Cancel and rebook');
  await expect(
    page.getByRole('dialog', { name: 'New appointment' }),
  ).toBeVisible();
  await chooseDate(page, 'Date', 'Wednesday, 13 January');
  await page.getByRole('radio', { name: '09:30' }).tap();
  await tapDialogButton(page, 'Book 09:30 – 10:00');

  await expect(page.getByText(/^Booked Minji Kim/)).toBeVisible();
  expect(await listAppointments(clinic)).toMatchObject([
    { status: 'cancelled' },
    { status: 'booked', start_at: new Date('2027-01-13T14:30:00Z') },
  ]);
});

test('a tablet in Seoul books in the clinic’s time after its clocks change', async ({
  clinic,
  openDevice,
}) => {
  await clinic.insertCustomer('Minji Kim');
  const page = await openDevice(clinic, 'leo');
  await startBooking(page, 'Minji Kim');
  await chooseDate(page, 'Date', 'Monday, 15 March', 2);

  await submitBooking(page, '10.00');

  await expect(
    page.getByText('Booked Minji Kim for Mon, 15 Mar at 10:00.'),
  ).toBeVisible();
  expect(await listAppointments(clinic)).toMatchObject([
    { start_at: new Date('2027-03-15T14:00:00Z') },
  ]);
});

test('the editor warns that the customer is booked with another doctor', async ({
  clinic,
  openDevice,
}) => {
  await insertBooking(clinic, '15:00');
  const page = await openDevice(clinic, 'leo');
  await startBooking(page, 'Minji Kim');

  await page.getByLabel('Start time').fill('3:15pm');

  await expect(getTopDialog(page)).toContainText(
    'Minji Kim is already booked 15:00 – 15:30 with Dr. Hana Seo',
  );
});

test('a stale save keeps the typed memo and the desktop program’s change', async ({
  clinic,
  openDevice,
}) => {
  const appointmentId = await insertBooking(clinic, '15:00');
  const page = await openDevice(clinic, 'leo');
  await chooseCardAction(page, 'Minji Kim', 'Edit appointment');
  await page.getByLabel('Memo').fill('Bring the referral');
  await clinic.query(
    'UPDATE appointments SET duration_min = 45 WHERE id = $1',
    [appointmentId],
  );

  await tapDialogButton(page, 'Save 15:00 – 15:30');
  await expect(page.getByText('Updated elsewhere – reload')).toBeVisible();
  await tapDialogButton(page, 'Reload');
  await tapDialogButton(page, 'Save 15:00 – 15:45');

  await expect(page.getByText(/^Saved Minji Kim/)).toBeVisible();
  expect(await listAppointments(clinic)).toMatchObject([
    { memo: 'Bring the referral', duration_min: 45 },
  ]);
});

test('a clinic without procedure types or opening hours can book', async ({
  clinic,
  openDevice,
}) => {
  await clinic.query('DELETE FROM procedure_types WHERE clinic_id = $1', [
    clinic.id,
  ]);
  await clinic.query('DELETE FROM opening_hours WHERE clinic_id = $1', [
    clinic.id,
  ]);
  await clinic.insertCustomer('Minji Kim');
  const page = await openDevice(clinic, 'leo');
  await page.getByRole('button', { name: 'New appointment' }).tap();
  await tapDialogButton(page, /^Minji Kim,/);

  await page.getByRole('textbox', { name: 'Procedure' }).fill('Check-up');
  await choosePickerOption(page, 'Staff', 'Priya Nair');
  await submitBooking(page, '2pm');

  await expect(getRegion(page, 'Expected')).toContainText('Check-up');
});
