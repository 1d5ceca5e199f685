import type { Locator, Page } from '@playwright/test';

import type { Clinic } from './Clinic';

export async function openCalendar(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Calendar' }).tap();
}

/** `date` is such as "13 January". */
export function getDayCell(page: Page, date: string): Locator {
  return page.getByRole('radio', { name: `day, ${date},` });
}

export async function showDayView(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Day', exact: true }).tap();
}

/** Books 150 appointments, 09:00 to 17:10, on each of 11 to 30 January 2027, with three staff members. */
export async function insertBusyMonth(clinic: Clinic): Promise<void> {
  await clinic.query(
    `WITH customer AS (
       INSERT INTO customers (clinic_id, name)
       SELECT $1, 'Customer ' || number FROM generate_series(1, 150) AS number RETURNING id, substr(name, 10)::int - 1 AS index)
     INSERT INTO appointments (clinic_id, customer_id, staff_id, procedure_type, start_at, duration_min)
     SELECT $1, customer.id, staff.id, 'Consultation',
       timestamptz '2027-01-11 09:00-05' + day_offset * interval '24 hours' + index / 3 * interval '10 minutes', 30
     FROM customer, generate_series(0, 19) AS day_offset, staff
     WHERE staff.auth_subject = (ARRAY['hana', 'omar', 'priya'])[index % 3 + 1]`,
    [clinic.id],
  );
}
