import {
  assignLongNamedStaff,
  LONG_NAME,
  LONG_STAFF_NAME,
} from './support/booking';
import {
  getDayCell,
  insertBusyMonth,
  openCalendar,
  showDayView,
} from './support/calendar';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

test('calendar', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'dana');
  await openCalendar(page);
  await expect(page.getByText(/^\d+ appointments$/)).toBeVisible();
  await captureScreen(page, 'calendar-month');

  await showDayView(page);
  await expect(page.getByLabel(/^Now, /)).toBeVisible();
  await captureScreen(page, 'calendar-day');

  await page.getByRole('button', { name: /^Filter by staff/ }).tap();
  await page.getByRole('dialog').getByText('Dr. Hana Seo').tap();
  await page.getByRole('tab', { name: 'Month' }).tap();
  await getDayCell(page, '27 January').tap();
  await expect(page.getByText(/appointments? · Dr. Hana Seo/)).toBeVisible();
  await captureScreen(page, 'calendar-month-filtered');
});

test('empty calendar', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'leo');
  await openCalendar(page);
  await getDayCell(page, '17 January').tap();
  await expect(page.getByText('No appointments')).toBeVisible();
  await captureScreen(page, 'calendar-empty');
});

test('busy calendar', async ({ clinic, openDevice }) => {
  await insertBusyMonth(clinic);
  const page = await openDevice(clinic, 'leo');
  await openCalendar(page);
  await showDayView(page);
  await expect(
    page.getByLabel(/^Customer 150, .* · Consultation, /),
  ).toBeAttached();
  await captureScreen(page, 'calendar-day-busy');
});

test('a long staff name', async ({ clinic, openDevice }) => {
  const customerId = await clinic.insertCustomer(LONG_NAME);
  await clinic.insertAppointment(customerId, '2027-01-12T11:00:00-05:00');
  await assignLongNamedStaff(clinic);
  const page = await openDevice(clinic, 'leo');
  await openCalendar(page);
  await page.getByRole('button', { name: /^Filter by staff/ }).tap();
  await page.getByRole('dialog').getByText(LONG_STAFF_NAME).tap();
  const appointment = page.getByRole('button', { name: /11:00.*Consultation/ });
  await page.getByText(/^1 appointment · /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-long-staff');

  await showDayView(page);
  await expect(page.getByLabel(/^Now, /)).toBeVisible();
  await captureScreen(page, 'calendar-day-long-staff');

  await appointment.last().tap();
  await expect(page.getByText(/^Next free times/)).toBeVisible();
  await captureScreen(page, 'appointment-long-staff');
});

test('offline calendar', async ({ clinic, openDevice }) => {
  await clinic.insertAppointment(
    await clinic.insertCustomer(LONG_NAME),
    '2027-01-13T09:00:00-05:00',
  );
  const page = await openDevice(clinic, 'leo');
  await openCalendar(page);
  await getDayCell(page, '13 January').tap();
  await expect(page.getByText(LONG_NAME)).toBeVisible();

  await page.context().setOffline(true);
  await expect(
    page.getByRole('button', { name: 'New appointment' }),
  ).toBeDisabled();
  await captureScreen(page, 'calendar-offline');

  await page.getByRole('button', { name: 'Next month' }).tap();
  await expect(page.getByText('You’re offline', { exact: true })).toBeVisible();
  await captureScreen(page, 'calendar-offline-uncached');
});

test('calendar timeout', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'leo');
  await page.route('**/appointments?*', () => {});
  await openCalendar(page);
  await showDayView(page);

  // Requests time out after 15 s.
  await expect(page.getByText('This is taking too long')).toBeVisible({
    timeout: 25_000,
  });
  await captureScreen(page, 'calendar-timeout');
});
