import {
  insertNote,
  insertVisit,
  openChart,
  selectChartTab,
  tapButton,
  waitForStoredChart,
} from './support/chart';
import { CUSTOMER_NAME, expect, test } from './support/chartFixtures';
import type { Clinic } from './support/Clinic';
import { insertTemplates } from './support/consent';
import { restartApp } from './support/signIn';
import { blockServer } from './support/storedData';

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
  async ({ clinic, customerId, openChartAs }) => {
    const page = await openChartAs('leo');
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
  async ({ clinic, customerId, openChartAs }) => {
    // With updated_at ahead of the clock, the next write stores it plus one microsecond. That puts
    // both versions in one second however slowly the test runs.
    await clinic.query(
      `ALTER TABLE customers DISABLE TRIGGER set_updated_at;
     UPDATE customers SET updated_at = '2100-01-01T00:00:00.5Z' WHERE id = '${customerId}';
     ALTER TABLE customers ENABLE TRIGGER set_updated_at`,
    );
    const page = await openChartAs('leo');
    await tapButton(page, 'Edit details');
    await page.getByLabel('Memo').fill('Prefers mornings');

    await setPhone(clinic, customerId, '555-0199');
    await tapButton(page, 'Save');

    await expect(page.getByText('Updated elsewhere – reload')).toBeVisible();
  },
);

test('a note that the desktop program inserts appears in the open chart', async ({
  clinic,
  customerId,
  openChartAs,
}) => {
  const page = await openChartAs('hana');
  await expect(page.getByText('No notes yet')).toBeVisible();

  await insertNote(clinic, customerId, 'Written at the desk.');

  await expect(page.getByText('Written at the desk.')).toBeVisible();
});

test('Book starts an appointment for the chart’s customer', async ({
  openChartAs,
}) => {
  const page = await openChartAs('leo');

  await tapButton(page, 'Book');

  await expect(
    page.getByRole('dialog', { name: 'New appointment' }),
  ).toContainText(CUSTOMER_NAME);
});

test('a booking stays open when a phone is rotated', async ({
  openChartAs,
}) => {
  const page = await openChartAs('leo');
  // Shows when the new width has been laid out: a compact window shortens this label.
  const fullTabLabel = page.getByText('Procedures and materials');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(fullTabLabel).toBeHidden();
  await tapButton(page, 'Book');
  await page.getByLabel('Memo').fill('Prefers mornings');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(fullTabLabel).toBeAttached();
  await expect(page.getByLabel('Memo')).toHaveValue('Prefers mornings');
});

test('Consent starts with the procedure of today’s visit', async ({
  clinic,
  customerId,
  openChartAs,
}) => {
  await insertTemplates(clinic);
  await insertVisit(clinic, customerId);
  const page = await openChartAs('priya');
  await expect(
    page.getByText('In progress', { exact: true }).last(),
  ).toBeVisible();

  await tapButton(page, 'Consent');

  await expect(
    page.getByRole('dialog').getByRole('button', { name: /^Procedure/ }),
  ).toContainText('Dermal filler');
});

test('a chart stays readable offline after a restart, unvisited tabs included', async ({
  clinic,
  customerId,
  openChartAs,
}) => {
  await insertNote(clinic, customerId, 'Healing well.');
  await clinic.insertAppointment(customerId, '2027-01-27T15:30:00-05:00');
  const page = await openChartAs('hana');
  await waitForStoredChart(page);

  await blockServer(page);
  await restartApp(page);
  await openChart(page, CUSTOMER_NAME, '');

  await expect(page.getByText('Healing well.')).toBeVisible();
  await selectChartTab(page, 'Appointments');
  await expect(page.getByText('Consultation · Dr. Hana Seo')).toBeVisible();
});

test('a chart is marked as a saved copy until the connection returns', async ({
  openChartAs,
}) => {
  const page = await openChartAs('hana');
  await waitForStoredChart(page);
  const unblockServer = await blockServer(page);
  await restartApp(page);
  await openChart(page, CUSTOMER_NAME, '');
  const notice = page.getByText(/^Saved copy/);
  await expect(notice).toBeVisible();

  await unblockServer();

  await expect(notice).toBeHidden();
});

test('an offline opening is audited when the connection returns', async ({
  clinic,
  openChartAs,
}) => {
  const page = await openChartAs('hana');
  await expect.poll(() => countOpenings(clinic)).toBe(1);
  await tapButton(page, 'Back');
  const unblockServer = await blockServer(page);
  await openChart(page, CUSTOMER_NAME, '');
  await expect(page.getByText('Offline. Showing data from')).toBeVisible();
  await tapButton(page, 'Back');

  await unblockServer();

  await expect.poll(() => countOpenings(clinic)).toBe(2);
});
