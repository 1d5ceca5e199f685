import type { Page } from '@playwright/test';

import { captureScreen } from './support/captureScreen';
import {
  openChart,
  selectChartTab,
  tapButton,
  waitForStoredChart,
} from './support/chart';
import { expect, test } from './support/fixtures';
import { insertProcedureRecords } from './support/photos';
import { restartApp } from './support/signIn';
import { blockServer } from './support/storedData';

const LONG_NAME =
  'Maria Alexandra Wolfeschlegelstein de la Cruz y Villavicencio';

async function captureSheet(
  page: Page,
  buttonName: RegExp,
  expectedText: string,
  name: string,
) {
  await page.getByRole('button', { name: buttonName }).first().tap();
  await expect(page.getByRole('dialog')).toContainText(expectedText);
  await captureScreen(page, name);
  await page.getByRole('button', { name: /^Close ./ }).tap();
}

test('chart notes', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'hana');
  await openChart(page, 'Minji Kim', '10001');
  await expect(page.getByText('Third treatment')).toBeVisible();
  await captureScreen(page, 'chart-notes');
  await captureSheet(
    page,
    /^Edit note/,
    'You can edit until',
    'chart-note-edit',
  );
  await captureSheet(
    page,
    /^Add addendum/,
    'Third treatment',
    'chart-note-addendum',
  );
  await captureSheet(page, /^History/, 'Earlier version', 'chart-note-history');
});

test('chart tabs', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'hana');
  await openChart(page, 'Minji Kim', '10001');
  await selectChartTab(page, 'Info');
  await expect(page.getByText('Next appointment')).toBeVisible();
  await captureScreen(page, 'chart-info');
  await selectChartTab(page, 'Procedures and materials');
  await expect(page.getByText('Cooling gel').first()).toBeVisible();
  await captureScreen(page, 'chart-procedures');
  await captureSheet(
    page,
    /^Edit Laser toning/,
    'Checked in',
    'chart-procedure-editor',
  );
  await selectChartTab(page, 'Appointments');
  await expect(page.getByText('Upcoming')).toBeVisible();
  await captureScreen(page, 'chart-appointments');
});

test('empty chart with a long name and many alerts', async ({
  clinic,
  openDevice,
}) => {
  await clinic.query(
    `UPDATE customers SET alerts = '{"Allergy: latex", "Takes warfarin", "Pacemaker", "Keloid scarring", "Pregnant"}' WHERE id = $1`,
    [await clinic.insertCustomer(LONG_NAME)],
  );
  const page = await openDevice(clinic, 'priya');
  await openChart(page, LONG_NAME, 'Maria');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await captureScreen(page, 'chart-notes-empty');
  await selectChartTab(page, 'Appointments');
  await expect(page.getByText('No appointments yet')).toBeVisible();
  await captureScreen(page, 'chart-appointments-empty');
  await selectChartTab(page, 'Procedures and materials');
  await expect(page.getByText('No procedures yet')).toBeVisible();
  await captureScreen(page, 'chart-procedures-empty');

  await page.getByRole('button', { name: 'Record procedure' }).tap();
  await page.getByRole('button', { name: 'Add material' }).tap();
  await page.getByLabel('Expiry').fill('03/04/28');
  await page.getByRole('button', { name: 'Save procedure' }).tap();
  await page.getByText('Type the year first').scrollIntoViewIfNeeded();
  await captureScreen(page, 'chart-procedure-errors');
});

test('chart of a read-only role', async ({ clinic, openDevice }) => {
  await clinic.query(
    `WITH original AS (
       INSERT INTO chart_notes (customer_id, author_id, body, created_at)
       SELECT $1, id, 'Excised and sent for histology.', '2027-01-04T15:00Z' FROM staff WHERE auth_subject = 'omar' RETURNING *)
     INSERT INTO chart_notes (customer_id, author_id, body, addendum_to_id, created_at)
     SELECT customer_id, author_id, 'Histology is benign.', id, '2027-01-11T15:00Z' FROM original`,
    [await clinic.insertCustomer('Mira Holt')],
  );
  const page = await openDevice(clinic, 'leo');
  await openChart(page, 'Mira Holt');
  await selectChartTab(page, 'Chart notes');
  await expect(page.getByText('Has an addendum')).toBeVisible();
  await captureScreen(page, 'chart-notes-read-only');
  await captureSheet(page, /Addendum to/, 'Excised', 'chart-note-original');
});

test('procedure changed elsewhere', async ({ clinic, openDevice }) => {
  await clinic.insertCustomer('Mira Holt');
  await insertProcedureRecords(clinic);
  const page = await openDevice(clinic, 'omar');
  await openChart(page, 'Mira Holt');
  await selectChartTab(page, 'Procedures and materials');
  await tapButton(page, /^Edit Laser toning/);
  await page.getByLabel('Detail').fill('Both cheeks, two passes.');
  await clinic.query(
    `UPDATE procedure_records SET detail = 'Left cheek only.' WHERE clinic_id = $1`,
    [clinic.id],
  );
  await tapButton(page, 'Save procedure');
  await tapButton(page, 'Reload');
  await expect(page.getByText(/^Saving will replace/)).toBeVisible();
  await captureScreen(page, 'chart-procedure-conflict');
});

test('chart timeout', async ({ clinic, openDevice }) => {
  await clinic.insertCustomer('Mira Holt');
  const page = await openDevice(clinic, 'hana');
  await page.route('**/api/customers/**', () => undefined);
  await page.getByRole('tab', { name: 'Customers' }).tap();
  await tapButton(page, /^Mira Holt, #/);
  await captureScreen(page, 'chart-loading');

  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'chart-timeout');
});

test('offline chart', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'hana');
  await openChart(page, 'Minji Kim', '10001');
  await waitForStoredChart(page);
  await blockServer(page);
  await restartApp(page);
  await openChart(page, 'Minji Kim', '');
  await expect(page.getByText('Third treatment')).toBeVisible();
  await captureScreen(page, 'chart-offline');
  await selectChartTab(page, 'Photos');
  await expect(page.getByText('Right cheek').first()).toBeVisible();
  await captureScreen(page, 'photos-offline');
});

test('customer changed and deleted elsewhere', async ({
  clinic,
  openDevice,
}) => {
  const customerId = await clinic.insertCustomer('Mira Holt');
  const page = await openDevice(clinic, 'leo');
  await openChart(page, 'Mira Holt');
  await tapButton(page, 'Edit details');
  await page.getByRole('radio', { name: 'None known' }).tap();
  await clinic.query(
    `UPDATE customers SET alerts = '{"Allergy: latex"}' WHERE id = $1`,
    [customerId],
  );
  await tapButton(page, 'Save');
  await tapButton(page, 'Reload');
  await expect(page.getByText(/^Saving will replace/)).toBeVisible();
  await captureScreen(page, 'customer-editor-conflict');

  await clinic.query('DELETE FROM customers WHERE id = $1', [customerId]);
  await expect(page.getByText('This record no longer exists.')).toBeVisible();
  await captureScreen(page, 'chart-deleted');
});
