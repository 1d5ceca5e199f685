import {
  getTopDialog,
  insertAbsence,
  openSchedule,
  tapDialogButton,
} from './support/booking';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

test('schedule', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'dana');
  await openSchedule(page);
  await captureScreen(page, 'schedule');

  await page.getByRole('button', { name: 'New event' }).tap();
  await getTopDialog(page).getByRole('radio', { name: 'Clinic event' }).tap();
  await page.getByLabel('Title').fill('Fire drill');
  await page.getByLabel('Start time').fill('14:00');
  await page.getByLabel('End time').fill('13:00');
  await tapDialogButton(page, 'Save');
  await expect(
    page.getByText('The end must be after the start.'),
  ).toBeVisible();
  await captureScreen(page, 'schedule-editor');
});

test('an absence over bookings', async ({ clinic, openDevice }) => {
  for (const [name, time] of [
    ['Minji Kim', '14:00'],
    ['Tomás Rivera', '14:30'],
    ['Grace Liu', '15:45'],
  ] as const) {
    await clinic.insertAppointment(
      await clinic.insertCustomer(name),
      `2027-01-27T${time}:00-05:00`,
    );
  }
  const page = await openDevice(clinic, 'dana');
  await openSchedule(page);
  await captureScreen(page, 'schedule-empty');

  await insertAbsence(clinic, '2027-01-27');
  await page.getByRole('button', { name: /Hospital surgery/ }).tap();
  await expect(page.getByText(/^3 bookings fall in this time/)).toBeVisible();
  await captureScreen(page, 'schedule-affected');

  await tapDialogButton(page, 'Edit event');
  await tapDialogButton(page, 'Delete event');
  await captureScreen(page, 'schedule-delete');
});

test('a read-only event, and offline', async ({ clinic, openDevice }) => {
  await insertAbsence(clinic, '2027-01-27');
  const page = await openDevice(clinic, 'leo');
  await openSchedule(page);
  await page.getByRole('button', { name: /Hospital surgery/ }).tap();
  await expect(page.getByText(/^No upcoming bookings/)).toBeVisible();
  await captureScreen(page, 'schedule-read-only');

  await tapDialogButton(page, 'Close Event');
  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'New event' })).toBeDisabled();
  await captureScreen(page, 'schedule-offline');
});

test('schedule timeout', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'leo');
  await page.route('**/schedule-events?*', () => {});
  await page.getByRole('tab', { name: 'Schedule' }).tap();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible({
    timeout: 25_000,
  });
  await captureScreen(page, 'schedule-timeout');
});
