import { expect, type Locator, type Page } from '@playwright/test';

import { chooseOption } from './board';
import type { Clinic } from './Clinic';

export const LONG_NAME =
  'Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruz';

export const LONG_STAFF_NAME =
  'Dr. Alexandria Wolfeschlegelsteinhausen-Papadopoulos Nwankwo';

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

/** Adds a clinician named LONG_STAFF_NAME with a personal event today, and gives them the clinic's appointments. */
export async function assignLongNamedStaff(clinic: Clinic): Promise<void> {
  await clinic.query(
    `WITH new_staff AS (
       INSERT INTO staff (groupware_staff_id, display_name) VALUES (gen_random_uuid(), $2) RETURNING id),
     new_membership AS (
       INSERT INTO memberships (clinic_id, staff_id, role, status)
       SELECT $1, id, 'clinician', 'active' FROM new_staff)
     INSERT INTO schedule_events (clinic_id, owner_staff_id, kind, title, start_at, end_at)
     SELECT $1, id, 'personal', 'Regional dermatology conference and certification workshop',
       '2027-01-12T13:00-05', '2027-01-12T15:00-05' FROM new_staff`,
    [clinic.id, LONG_STAFF_NAME],
  );
  await clinic.query(
    `UPDATE appointments a SET staff_id = s.id FROM memberships m JOIN staff s ON s.id = m.staff_id
     WHERE a.clinic_id = $1 AND m.clinic_id = $1 AND s.display_name = $2`,
    [clinic.id, LONG_STAFF_NAME],
  );
}

export function listAppointments(clinic: Clinic) {
  return clinic.query(
    'SELECT * FROM appointments WHERE clinic_id = $1 ORDER BY start_at',
    [clinic.id],
  );
}
