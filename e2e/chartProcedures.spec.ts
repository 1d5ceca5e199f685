import { insertVisit, tapButton } from './support/chart';
import { expect, test } from './support/chartFixtures';

test('a procedure is recorded with its material and today’s visit', async ({
  clinic,
  customerId,
  openChartAs,
}) => {
  await insertVisit(clinic, customerId);
  const page = await openChartAs('priya', 'Procedures and materials');
  await expect(page.getByText('No procedures yet')).toBeVisible();

  await tapButton(page, 'Record procedure');
  await tapButton(page, 'Add material');
  await page.getByLabel('Product').fill('Filler');
  await page.getByLabel('Quantity').fill('0,5');
  await page.getByLabel('Unit').fill('mL');
  await page.getByLabel('Lot').fill('A17');
  await page.getByLabel('Expiry').fill('02/2028');
  await tapButton(page, 'Save procedure');

  await expect(page.getByRole('article')).toContainText(
    /Dermal filler.*Priya Nair · Visit on Tue, 12 Jan.*Lot A17 · Expires 29 Feb 2028.*0\.5 mL/,
  );
});

test('editing a material keeps the rest of the record', async ({
  clinic,
  customerId,
  openChartAs,
}) => {
  await clinic.query(
    `INSERT INTO procedure_records (customer_id, name, performed_by, performed_at, materials)
     SELECT $1, 'Dermal filler', id, '2027-01-05T14:00:42Z', '[{"product": "Filler", "quantity": 1}]'
     FROM staff WHERE auth_subject = 'omar'`,
    [customerId],
  );
  const page = await openChartAs('priya', 'Procedures and materials');
  await tapButton(page, /^Edit Dermal filler/);

  await page.getByLabel('Lot').fill('A17');
  await tapButton(page, 'Save procedure');

  await expect(page.getByRole('article')).toContainText(
    /Dr\. Omar Haddad.*Filler.*Lot A17/,
  );
  expect(
    await clinic.query(
      'SELECT performed_at FROM procedure_records WHERE customer_id = $1',
      [customerId],
    ),
  ).toEqual([{ performed_at: new Date('2027-01-05T14:00:42Z') }]);
});
