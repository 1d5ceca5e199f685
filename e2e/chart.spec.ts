import type { Page } from '@playwright/test';

import { openChart, selectChartTab, waitForStoredChart } from './support/chart';
import type { Clinic } from './support/Clinic';
import { expect, test } from './support/fixtures';
import {
  lockApp,
  restartApp,
  signInAsSomeoneElse,
  unlockApp,
} from './support/signIn';
import { blockServer } from './support/storedData';

const NAME = 'Mira Holt';
const DRAFT = 'Redness on the left cheek has settled.  '.repeat(10);

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

async function insertNote(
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

function setPhone(clinic: Clinic, customerId: string, phone: string) {
  return clinic.query('UPDATE customers SET phone = $2 WHERE id = $1', [
    customerId,
    phone,
  ]);
}

async function countOpenings(clinic: Clinic): Promise<number> {
  const rows = await clinic.query(
    `SELECT FROM audit_log WHERE clinic_id = $1 AND action = 'read' AND entity = 'customer'`,
    [clinic.id],
  );
  return rows.length;
}

test(
  'a save after a desktop edit asks for a reload, which keeps both changes',
  { tag: '@acceptance-11' },
  async ({ clinic, openDevice }) => {
    const customerId = await clinic.insertCustomer(NAME);
    const page = await openDevice(clinic, 'leo');
    await openChart(page, NAME);
    await tapButton(page, 'Edit details');
    await page.getByLabel('Memo').fill('Prefers mornings');

    await setPhone(clinic, customerId, '555-0199');
    await expect(page.getByText('555-0199', { exact: true })).toBeAttached();
    await tapButton(page, 'Save');

    await expect(page.getByText('Updated elsewhere – reload')).toBeVisible();
    await tapButton(page, 'Reload');
    await expect(page.getByLabel('Phone', { exact: true })).toHaveValue(
      '555-0199',
    );
    await tapButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(
      await clinic.query('SELECT phone, memo FROM customers WHERE id = $1', [
        customerId,
      ]),
    ).toEqual([{ phone: '555-0199', memo: 'Prefers mornings' }]);
  },
);

test(
  'a desktop edit in the same second as the read is detected',
  { tag: '@acceptance-11' },
  async ({ clinic, openDevice }) => {
    const customerId = await clinic.insertCustomer(NAME);
    const page = await openDevice(clinic, 'leo');
    // With updated_at ahead of the clock, the next write stores it plus one microsecond. That puts
    // both versions in one second however slowly the test runs.
    await clinic.query(
      `ALTER TABLE customers DISABLE TRIGGER set_updated_at;
     UPDATE customers SET updated_at = '2100-01-01T00:00:00.5Z' WHERE id = '${customerId}';
     ALTER TABLE customers ENABLE TRIGGER set_updated_at`,
    );
    await openChart(page, NAME);
    await tapButton(page, 'Edit details');
    await page.getByLabel('Memo').fill('Prefers mornings');

    await setPhone(clinic, customerId, '555-0199');
    await tapButton(page, 'Save');

    await expect(page.getByText('Updated elsewhere – reload')).toBeVisible();
  },
);

test('a note that the desktop program inserts appears in the open chart', async ({
  clinic,
  openDevice,
}) => {
  const customerId = await clinic.insertCustomer(NAME);
  const page = await openDevice(clinic, 'hana');
  await openChart(page, NAME);
  await expect(page.getByText('No notes yet')).toBeVisible();

  await insertNote(clinic, customerId, 'Written at the desk.');

  await expect(page.getByText('Written at the desk.')).toBeVisible();
});

test('an edited note keeps its earlier version', async ({
  clinic,
  openDevice,
}) => {
  await clinic.insertCustomer(NAME);
  const page = await openDevice(clinic, 'hana');
  await openChart(page, NAME);
  await page.getByLabel('New note').fill('Left cheek.');
  await tapButton(page, 'Save note');

  await tapButton(page, /^Edit note/);
  await page.getByLabel('Note', { exact: true }).fill('Right cheek.');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Save note' })
    .tap();
  await tapButton(page, /^History/);

  await expect(page.getByRole('dialog')).toContainText(
    /Current version.*Right cheek\..*Earlier version.*Left cheek\./,
  );
});

test('an old note takes an addendum that links to it', async ({
  clinic,
  openDevice,
}) => {
  await insertNote(
    clinic,
    await clinic.insertCustomer(NAME),
    'Sent for histology.',
  );
  const page = await openDevice(clinic, 'hana');
  await openChart(page, NAME);

  await tapButton(page, /^Add addendum/);
  await page.getByLabel('Addendum', { exact: true }).fill('Benign.');
  await tapButton(page, 'Save addendum');

  await expect(page.getByRole('article').first()).toContainText(
    /Addendum to Dr\. Hana Seo · 5 Jan 2027, 09:00.*Benign\./,
  );
});

const INTERRUPTIONS: Record<string, (page: Page) => Promise<void>> = {
  async 'going back'(page) {
    await tapButton(page, 'Back');
    await openChart(page, NAME);
  },
  async 'the lock'(page) {
    await lockApp(page);
    await unlockApp(page);
  },
  async 'a restart'(page) {
    await restartApp(page);
    await openChart(page, NAME);
  },
};

for (const [description, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`the author gets a draft back after ${description}`, async ({
    clinic,
    openDevice,
  }) => {
    await clinic.insertCustomer(NAME);
    const page = await openDevice(clinic, 'hana');
    await openChart(page, NAME);
    await page.getByLabel('New note').fill(DRAFT);

    await interrupt(page);

    await expect(page.getByLabel('New note')).toHaveValue(DRAFT);
  });
}

test('nobody but the author sees a draft', async ({ clinic, openDevice }) => {
  await clinic.insertCustomer(NAME);
  const page = await openDevice(clinic, 'hana');
  await openChart(page, NAME);
  await page.getByLabel('New note').fill(DRAFT);

  await signInAsSomeoneElse(page, 'omar');
  await openChart(page, NAME);

  await expect(page.getByLabel('New note')).toHaveValue('');
});

test('a procedure is recorded with its material and today’s visit', async ({
  clinic,
  openDevice,
}) => {
  await clinic.query(
    `INSERT INTO visits (customer_id, date, status, procedure_type) VALUES ($1, '2027-01-12', 'in_progress', 'Dermal filler')`,
    [await clinic.insertCustomer(NAME)],
  );
  const page = await openDevice(clinic, 'priya');
  await openChart(page, NAME);
  await selectChartTab(page, 'Procedures and materials');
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

test('a chart stays readable offline after a restart, unvisited tabs included', async ({
  clinic,
  openDevice,
}) => {
  const customerId = await clinic.insertCustomer(NAME);
  await insertNote(clinic, customerId, 'Healing well.');
  await clinic.insertAppointment(customerId, '2027-01-27T15:30:00-05:00');
  const page = await openDevice(clinic, 'hana');
  await openChart(page, NAME);
  await waitForStoredChart(page);

  await blockServer(page);
  await restartApp(page);
  await openChart(page, NAME, '');

  await expect(page.getByText('Healing well.')).toBeVisible();
  await selectChartTab(page, 'Appointments');
  await expect(page.getByText('Consultation · Dr. Hana Seo')).toBeVisible();
});

test('an offline opening is audited when the connection returns', async ({
  clinic,
  openDevice,
}) => {
  await clinic.insertCustomer(NAME);
  const page = await openDevice(clinic, 'hana');
  await openChart(page, NAME);
  await expect.poll(() => countOpenings(clinic)).toBe(1);
  await tapButton(page, 'Back');
  const unblockServer = await blockServer(page);
  await openChart(page, NAME, '');
  await expect(page.getByText('Offline. Showing data from')).toBeVisible();
  await tapButton(page, 'Back');

  await unblockServer();

  await expect.poll(() => countOpenings(clinic)).toBe(2);
});
