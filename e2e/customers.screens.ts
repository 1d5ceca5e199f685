import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

test('customer search', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'leo');
  await page.getByRole('tab', { name: 'Customers' }).tap();
  await page.getByLabel('Name, phone or chart number').fill('kim');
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
