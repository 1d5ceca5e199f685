import { chooseCardAction } from './support/board';
import {
  chooseDate,
  insertAbsence,
  LONG_NAME,
  startBooking,
  tapDialogButton,
} from './support/booking';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

test('booking', async ({ clinic, openDevice }) => {
  await clinic.query(
    `INSERT INTO customers (clinic_id, chart_no, name, birth_date, phone)
     VALUES ($1, '10482', 'Minji Kim', '1992-03-14', '(201) 555-4417')`,
    [clinic.id],
  );
  await insertAbsence(clinic, '2027-01-27');
  const page = await openDevice(clinic, 'leo');
  await startBooking(page, 'Minji Kim');
  await chooseDate(page, 'Date', 'Wednesday, 27 January');
  await page.getByLabel('Start time').fill('15:30');
  await expect(
    page.getByText('The director is absent 14:00 – 16:00'),
  ).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Thu 09:00' })).toBeVisible();
  await captureScreen(page, 'appointment-editor');

  await tapDialogButton(page, /^Book/);
  await expect(page.getByRole('button', { name: 'Book anyway' })).toBeVisible();
  await captureScreen(page, 'appointment-conflict');

  await tapDialogButton(page, 'Go back');
  await tapDialogButton(page, /^Procedure:/);
  await captureScreen(page, 'appointment-procedures');

  await page.getByRole('radio', { name: /^Other procedure/ }).tap();
  await page.getByRole('textbox', { name: 'Procedure' }).clear();
  await page.getByRole('radio', { name: 'Other', exact: true }).tap();
  await page.getByLabel('Duration in minutes').fill('5');
  await page.getByLabel('Start time').fill('25:00');
  await expect(
    page.getByText('Enter a time such as 9:30 or 2pm.'),
  ).toBeVisible();
  await captureScreen(page, 'appointment-errors');

  await tapDialogButton(page, 'Change customer');
  await captureScreen(page, 'appointment-customer');
});

test('changing', async ({ clinic, openDevice }) => {
  const appointmentId = await clinic.insertAppointment(
    await clinic.insertCustomer(LONG_NAME),
    '2027-01-12T17:00:00-05:00',
  );
  await clinic.insertAppointment(
    await clinic.insertCustomer('Grace Liu'),
    '2027-01-12T17:30:00-05:00',
  );
  const page = await openDevice(clinic, 'leo');
  await chooseCardAction(page, LONG_NAME, 'Edit appointment');
  await page.getByLabel('Start time').fill('17:45');
  await page.getByLabel('Memo').fill('Running late');
  await clinic.query(`UPDATE appointments SET memo = 'Called' WHERE id = $1`, [
    appointmentId,
  ]);
  await tapDialogButton(page, /^Save/);
  await expect(page.getByText('Updated elsewhere – reload')).toBeVisible();
  await captureScreen(page, 'appointment-stale');

  await tapDialogButton(page, 'Reload');
  await expect(page.getByText(/Memo: Called/)).toBeInViewport();
  await captureScreen(page, 'appointment-reloaded');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: /^Save/ })).toBeDisabled();
  await captureScreen(page, 'appointment-offline');
});

test('cancelling', async ({ clinic, openDevice }) => {
  await clinic.insertAppointment(
    await clinic.insertCustomer('Minji Kim'),
    '2027-01-12T09:00:00-05:00',
  );
  const page = await openDevice(clinic, 'leo');
  await chooseCardAction(page, 'Minji Kim', 'Edit appointment');
  await expect(page.getByText(/^The start time has passed/)).toBeVisible();
  await captureScreen(page, 'appointment-details');

  await tapDialogButton(page, 'Cancel or rebook');
  await expect(page.getByLabel('Reason')).toBeVisible();
  await tapDialogButton(page, 'Cancel and rebook');
  await expect(page.getByText(/^Give a reason/)).toBeVisible();
  await captureScreen(page, 'appointment-cancel');
});
