import { expect, type Page } from '@playwright/test';

import type { Clinic } from './Clinic';

/** Opens a chart from the search results, or offline from the recently opened charts. */
export async function openChart(
  page: Page,
  name: string,
  searchText = name,
): Promise<void> {
  await page.getByRole('tab', { name: 'Customers' }).last().tap();
  await page.getByLabel('Name, phone or chart number').fill(searchText);
  await page
    .getByRole('button', { name: `${name}, #` })
    .first()
    .tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function selectChartTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).tap();
}

/** Waits until the device holds a chart's snapshot and the recent list, whose writes are throttled. */
export async function waitForStoredChart(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const getSavedAt = (keyPart: string) => {
      const key = Object.keys(sessionStorage).find(name =>
        name.includes(keyPart),
      );
      return parseInt(sessionStorage.getItem(key ?? '') ?? '', 10);
    };
    const chartSavedAt = getSavedAt('cache.chart.');
    // If the list was written before the snapshot, no later write follows within the throttle.
    return (
      getSavedAt('cache.slices') >= chartSavedAt ||
      Date.now() - chartSavedAt > 3_000
    );
  });
}

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

export async function insertNote(
  clinic: Clinic,
  customerId: string,
  body: string,
  createdAt = '2027-01-05T09:00:00-05:00',
) {
  await clinic.query(
    `INSERT INTO chart_notes (customer_id, author_id, body, created_at)
     SELECT $1, id, $2, $3 FROM staff WHERE auth_subject = 'hana'`,
    [customerId, body, createdAt],
  );
}

/** Inserts today's walk-in, in progress with a dermal filler. */
export async function insertVisit(clinic: Clinic, customerId: string) {
  await clinic.query(
    `INSERT INTO visits (customer_id, date, status, procedure_type) VALUES ($1, '2027-01-12', 'in_progress', 'Dermal filler')`,
    [customerId],
  );
}
