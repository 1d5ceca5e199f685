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

test('empty and busy calendar', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'leo');
  await openCalendar(page);
  await getDayCell(page, '17 January').tap();
  await expect(page.getByText('No appointments')).toBeVisible();
  await captureScreen(page, 'calendar-empty');

  await insertBusyMonth(clinic);
  await showDayView(page);
  await expect(page.getByLabel(/^Customer 150, /).last()).toBeAttached();
  await captureScreen(page, 'calendar-day-busy');
});
