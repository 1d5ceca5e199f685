import { chooseOption } from './support/board';
import {
  chooseDate,
  getTopDialog,
  insertAbsence,
  openSchedule,
  tapDialogButton,
} from './support/booking';
import { expect, test } from './support/fixtures';

test('a staff member creates, edits and deletes a multi-day event', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'priya');
  await openSchedule(page);

  await page.getByRole('button', { name: 'New event' }).tap();
  await page.getByLabel('Title').fill('Holiday');
  await page.getByRole('tab', { name: 'All day' }).tap();
  await chooseDate(page, 'First day', 'Monday, 8 February', 1);
  await chooseDate(page, 'Last day', 'Wednesday, 10 February');
  await tapDialogButton(page, 'Save');

  await page
    .getByRole('button', { name: 'Mon, 8 Feb – Wed, 10 Feb Holiday' })
    .tap();
  await tapDialogButton(page, 'Edit event');
  await page.getByLabel('Title').fill('Ski trip');
  await tapDialogButton(page, 'Save');

  await page
    .getByRole('button', { name: 'Mon, 8 Feb – Wed, 10 Feb Ski trip' })
    .tap();
  await tapDialogButton(page, 'Edit event');
  await tapDialogButton(page, 'Delete event');
  await tapDialogButton(page, 'Delete');
  await expect(page.getByText('Nothing planned')).toBeVisible();
});

test('saving an absence lists its bookings, and moving one clears it', async ({
  clinic,
  openDevice,
}) => {
  await clinic.insertAppointment(
    await clinic.insertCustomer('Minji Kim'),
    '2027-01-12T15:00:00-05:00',
  );
  const page = await openDevice(clinic, 'hana');
  await openSchedule(page);
  await page.getByRole('button', { name: 'New event' }).tap();
  await getTopDialog(page)
    .getByRole('radio', { name: 'Director absence' })
    .tap();
  await page.getByLabel('Title').fill('Hospital surgery');
  await page.getByLabel('Start time').fill('2pm');
  await page.getByLabel('End time').fill('4pm');
  await tapDialogButton(page, 'Save');

  await tapDialogButton(page, /Minji Kim/);
  await page.getByRole('radio', { name: '16:00' }).tap();
  await tapDialogButton(page, 'Save 16:00 – 16:30');

  await expect(
    page.getByText('No upcoming bookings fall in this time.'),
  ).toBeVisible();
});

test('a colleague’s event appears through the staff filter, read-only', async ({
  demoClinic,
  openDevice,
}) => {
  const page = await openDevice(demoClinic, 'dana');
  await openSchedule(page);
  const colleagueEvent = page.getByRole('button', { name: /Dentist/ });
  await expect(colleagueEvent).toBeHidden();

  await page
    .getByRole('button', { name: 'Filter by staff: Dana Okafor' })
    .tap();
  await chooseOption(page, 'Dr. Omar Haddad');
  await colleagueEvent.tap();

  await expect(
    page.getByText('Only Dr. Omar Haddad can change this event.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit event' })).toBeHidden();
});

test('an event from the desktop program appears live', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await openSchedule(page);

  await insertAbsence(clinic, '2027-01-27');

  await expect(
    page.getByRole('button', { name: '14:00 – 16:00 Hospital surgery' }),
  ).toBeVisible();
});
