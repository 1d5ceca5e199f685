import type { Page } from '@playwright/test';

import { insertNote, openChart, tapButton } from './support/chart';
import { CUSTOMER_NAME, expect, test } from './support/chartFixtures';
import {
  lockApp,
  restartApp,
  signInAsSomeoneElse,
  unlockApp,
} from './support/signIn';

const DRAFT = 'Redness on the left cheek has settled.  '.repeat(10);

test('an edited note keeps its earlier version', async ({ openChartAs }) => {
  const page = await openChartAs('hana');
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
  customerId,
  openChartAs,
}) => {
  await insertNote(clinic, customerId, 'Sent for histology.');
  const page = await openChartAs('hana');

  await tapButton(page, /^Add addendum/);
  await page.getByLabel('Addendum', { exact: true }).fill('Benign.');
  await tapButton(page, 'Save addendum');

  await expect(page.getByRole('article').first()).toContainText(
    /Addendum to Dr\. Hana Seo’s note\s5 Jan 2027, 09:00.*Benign\./,
  );
});

const INTERRUPTIONS: Record<string, (page: Page) => Promise<void>> = {
  async 'going back'(page) {
    await tapButton(page, 'Back');
    await openChart(page, CUSTOMER_NAME);
  },
  async 'the lock'(page) {
    await lockApp(page);
    await unlockApp(page);
  },
  async 'a restart'(page) {
    await restartApp(page);
    await openChart(page, CUSTOMER_NAME);
  },
};

for (const [description, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`the author gets a draft back after ${description}`, async ({
    openChartAs,
  }) => {
    const page = await openChartAs('hana');
    await page.getByLabel('New note').fill(DRAFT);

    await interrupt(page);

    await expect(page.getByLabel('New note')).toHaveValue(DRAFT);
  });
}

test('nobody but the author sees a draft', async ({ openChartAs }) => {
  const page = await openChartAs('hana');
  await page.getByLabel('New note').fill(DRAFT);

  await signInAsSomeoneElse(page, 'omar');
  await openChart(page, CUSTOMER_NAME);

  await expect(page.getByLabel('New note')).toHaveValue('');
});

test('reloading a stale note shows the other text and keeps the typed one', async ({
  clinic,
  customerId,
  openChartAs,
}) => {
  await insertNote(
    clinic,
    customerId,
    'Left cheek.',
    '2027-01-12T09:00:00-05:00',
  );
  const page = await openChartAs('hana');
  await tapButton(page, /^Edit note/);
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Note', { exact: true }).fill('Right cheek.');
  await clinic.query(
    `UPDATE chart_notes SET body = 'Forehead.' WHERE customer_id = $1`,
    [customerId],
  );
  await sheet.getByRole('button', { name: 'Save note' }).tap();

  await tapButton(page, 'Reload');

  await expect(sheet.getByRole('button', { name: 'Reload' })).toBeHidden();
  await expect(sheet).toContainText(/This note now reads.*Forehead\./);
  await sheet.getByRole('button', { name: 'Save note' }).tap();
  await expect(page.getByRole('article')).toContainText('Right cheek.');
});

test('a note whose response is lost is stored once and leaves no draft', async ({
  clinic,
  openChartAs,
}) => {
  const page = await openChartAs('hana');
  await expect(page.getByText('No notes yet')).toBeVisible();
  // Forwards the request, and never answers it.
  await page.route('**/api/customers/*/notes', route =>
    route.request().method() === 'POST' ? route.fetch() : route.continue(),
  );
  await page.getByLabel('New note').fill('Left cheek.');
  await tapButton(page, 'Save note');
  await expect
    .poll(() =>
      clinic.query('SELECT body FROM chart_notes WHERE clinic_id = $1', [
        clinic.id,
      ]),
    )
    .toHaveLength(1);

  await restartApp(page);
  await openChart(page, CUSTOMER_NAME);

  await expect(page.getByRole('article')).toHaveCount(1);
  await expect(page.getByLabel('New note')).toHaveValue('');
});
