import type { Page } from '@playwright/test';

import type { Clinic } from './support/Clinic';
import { expect, test } from './support/fixtures';
import { restartApp } from './support/signIn';

const SEARCH_LABEL = 'Name, phone or chart number';

async function insertMiraHolt(clinic: Clinic): Promise<void> {
  await clinic.query(
    `INSERT INTO customers (clinic_id, chart_no, name, birth_date, phone)
     VALUES ($1, '10482', 'Mira Holt', '1988-04-02', '(201) 555-0123')`,
    [clinic.id],
  );
}

function listCustomers(clinic: Clinic) {
  return clinic.query(
    'SELECT name, birth_date::text, alerts FROM customers WHERE clinic_id = $1 ORDER BY chart_no',
    [clinic.id],
  );
}

async function fillNewCustomer(page: Page, name: string, birthDate: string) {
  await page.getByRole('tab', { name: 'Customers' }).tap();
  await page.getByRole('button', { name: 'New customer' }).tap();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel(/^Birth date/).fill(birthDate);
}

test(
  'search in a new clinic offers to create a customer',
  { tag: '@acceptance-3' },
  async ({ clinic, openDevice }) => {
    const page = await openDevice(clinic, 'leo');

    await page.getByRole('tab', { name: 'Customers' }).tap();

    await expect(page.getByText('No customers. Create one.')).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'New customer' }),
    ).toBeEnabled();
  },
);

test('typing narrows the list to rows that identify the customer', async ({
  clinic,
  openDevice,
}) => {
  await insertMiraHolt(clinic);
  await clinic.insertCustomer('Zoé Hébert');
  const page = await openDevice(clinic, 'leo');
  await page.getByRole('tab', { name: 'Customers' }).tap();
  await expect(page.getByText('Zoé Hébert')).toBeVisible();

  await page.getByLabel(SEARCH_LABEL).pressSequentially('555-0123');

  await expect(page.getByText('Zoé Hébert')).toBeHidden();
  await expect(
    page.getByText('#10482 · 2 Apr 1988 · ends in 0123'),
  ).toBeVisible();
});

test('a new customer keeps the typed birth date and alerts', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await page.getByRole('tab', { name: 'Customers' }).tap();
  await expect(page.getByText('No customers. Create one.')).toBeVisible();
  await fillNewCustomer(page, 'Tess Holt', '01011990');
  await page.getByRole('radio', { name: 'Has alerts' }).tap();
  await page.getByLabel('Alert 1', { exact: true }).fill('Allergy: latex');

  await page.getByRole('button', { name: 'Create customer' }).tap();

  await expect(
    page.getByText('Created chart #DW1001 for Tess Holt'),
  ).toBeVisible();
  expect(await listCustomers(clinic)).toEqual([
    { name: 'Tess Holt', birth_date: '1990-01-01', alerts: ['Allergy: latex'] },
  ]);
});

test('a likely duplicate offers the existing chart', async ({
  clinic,
  openDevice,
}) => {
  await insertMiraHolt(clinic);
  const page = await openDevice(clinic, 'leo');
  await fillNewCustomer(page, ' mira  HOLT ', '2.4.1988');
  await page.getByRole('button', { name: 'Create customer' }).tap();

  await page
    .getByRole('dialog', { name: 'This customer may already have a chart' })
    .getByRole('button', { name: /^Mira Holt, #10482/ })
    .tap();

  await expect(page.getByRole('tab', { name: 'Chart notes' })).toBeVisible();
  expect(await listCustomers(clinic)).toHaveLength(1);
});

test('recently opened charts are listed offline after a restart', async ({
  clinic,
  openDevice,
}) => {
  await insertMiraHolt(clinic);
  const page = await openDevice(clinic, 'leo');
  await page.getByRole('tab', { name: 'Customers' }).tap();
  await page.getByRole('button', { name: /^Mira Holt/ }).tap();
  await expect(page.getByRole('tab', { name: 'Chart notes' })).toBeVisible();
  await page.getByRole('tab', { name: 'Customers' }).last().tap();
  await expect(page.getByText('Recently opened')).toBeVisible();

  await page.route('**/api/**', route => route.abort());
  await restartApp(page);
  await page.getByRole('tab', { name: 'Customers' }).tap();

  await expect(
    page.getByRole('button', { name: 'New customer' }),
  ).toBeDisabled();
  await expect(
    page.getByRole('button', { name: /^Mira Holt, #10482/ }),
  ).toBeVisible();
});
