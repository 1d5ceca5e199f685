import { expect, type Locator, type Page } from '@playwright/test';

import { chooseOption } from './board';
import type { Clinic } from './Clinic';

export const LONG_NAME =
  'Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruz';

/** The dialog or sheet on top. */
export function getTopDialog(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export async function tapDialogButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await getTopDialog(page).getByRole('button', { name, exact: true }).tap();
}

export async function choosePickerOption(
  page: Page,
  fieldLabel: string,
  option: string,
): Promise<void> {
  await tapDialogButton(page, new RegExp(`^${fieldLabel}:`));
  await chooseOption(page, option);
}

/** `dateLabel` is such as "Monday, 15 March", and lies `monthCount` months after the field's value. */
export async function chooseDate(
  page: Page,
  fieldLabel: string,
  dateLabel: string,
  monthCount = 0,
): Promise<void> {
  await tapDialogButton(page, new RegExp(`^${fieldLabel}:`));
  for (let index = 0; index < monthCount; index++) {
    await tapDialogButton(page, 'Next month');
  }
  await getTopDialog(page).getByRole('radio', { name: dateLabel }).tap();
}

/** Opens the editor from the board, and chooses the customer, Dr. Haddad and a 60-minute procedure. */
export async function startBooking(
  page: Page,
  customerName: string,
): Promise<void> {
  await page.getByRole('button', { name: 'New appointment' }).tap();
  await getTopDialog(page)
    .getByLabel('Name, phone or chart number')
    .fill(customerName);
  await tapDialogButton(page, new RegExp(`^${customerName},`));
  await choosePickerOption(page, 'Procedure', 'Laser toning');
  await choosePickerOption(page, 'Staff', 'Dr. Omar Haddad');
}

export async function openSchedule(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Schedule' }).tap();
  await expect(
    page.getByRole('button', { name: 'Show later events' }),
  ).toBeVisible();
}

/** Adds the event "Hospital surgery" from 14:00 to 16:00 on a date in winter. */
export async function insertAbsence(
  clinic: Clinic,
  date: string,
): Promise<void> {
  await clinic.query(
    `INSERT INTO schedule_events (clinic_id, kind, title, start_at, end_at)
     VALUES ($1, 'director_absence', 'Hospital surgery', $2, $3)`,
    [clinic.id, `${date}T14:00:00-05:00`, `${date}T16:00:00-05:00`],
  );
}

export function listAppointments(clinic: Clinic) {
  return clinic.query(
    'SELECT * FROM appointments WHERE clinic_id = $1 ORDER BY start_at',
    [clinic.id],
  );
}
