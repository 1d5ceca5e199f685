import { captureScreen } from './support/captureScreen';
import { openChart } from './support/chart';
import { expect, test } from './support/fixtures';
import { blockServer } from './support/storedData';

const SEARCH_LABEL = 'Name, phone or chart number';

test('customer search', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'leo');
  await page.getByRole('tab', { name: 'Customers' }).tap();
  await page.getByLabel(SEARCH_LABEL).fill('kim');
  await expect(page.getByText(/^\d+ matches$/)).toBeVisible();
  await captureScreen(page, 'customers-results');
});

test('new customer', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'leo');
  await page.getByRole('tab', { name: 'Customers' }).tap();
  await expect(page.getByText('No customers. Create one.')).toBeVisible();
  await captureScreen(page, 'customers-empty');

  const name = 'Maria Fernanda Guadalupe de los Ángeles Montenegro-Villanueva';
  await page.getByRole('button', { name: 'New customer' }).tap();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel(/^Birth date/).fill('04/23/1988');
  await page.getByRole('radio', { name: 'Has alerts' }).tap();
  await page.getByLabel('Alert 1', { exact: true }).fill('Allergy: lidocaine');
  await page.getByRole('button', { name: 'Create customer' }).tap();
  await expect(page.getByText(/The day comes first/)).toBeVisible();
  await captureScreen(page, 'customer-editor');

  await clinic.query(
    `INSERT INTO customers (clinic_id, name, birth_date, phone) VALUES ($1, $2, '1988-04-23', '555-0123')`,
    [clinic.id, name],
  );
  await page.getByLabel(/^Birth date/).fill('23/04/1988');
  await page.getByRole('button', { name: 'Create customer' }).tap();
  await expect(
    page.getByRole('button', { name: 'Create anyway' }),
  ).toBeVisible();
  await captureScreen(page, 'customer-duplicates');
});

test('recently opened charts', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'leo');
  await openChart(page, 'Minji Kim', '10001');
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByLabel(SEARCH_LABEL).fill('');
  await expect(page.getByText('Recently opened')).toBeVisible();
  await captureScreen(page, 'customers-recent');

  await blockServer(page);
  await page.getByLabel(SEARCH_LABEL).fill('minji');
  await expect(page.getByText('Among recently opened')).toBeVisible();
  await captureScreen(page, 'customers-offline');
});

test('search timeout', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'leo');
  await page.route('**/api/customers?*', () => undefined);
  await page.getByRole('tab', { name: 'Customers' }).tap();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'customers-timeout');
});
