import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import type { Clinic } from './support/Clinic';
import {
  completeForm,
  drawSignature,
  failUploads,
  fillStartSheet,
  getButton,
  getSignaturePad,
  insertTemplates,
  leaveSigningMode,
  openDocuments,
  signConsent,
  startSigning,
  TEMPLATE_TITLE,
} from './support/consent';
import { VIEWPORTS } from './support/environment';
import { test as baseTest, expect } from './support/fixtures';
import { enterPin, unlockApp } from './support/signIn';

const test = baseTest.extend<{ customerName: string; tablet: Page }>({
  customerName: 'Mira Holt',
  /** A clinician's tablet, on the customer's Documents tab. */
  async tablet({ clinic, customerName, openDevice }, provide) {
    await insertTemplates(clinic);
    await clinic.insertCustomer(customerName);
    const page = await openDevice(clinic, 'omar');
    await openDocuments(page, customerName);
    await provide(page);
  },
});

function getDocumentRow(page: Page) {
  return page.getByRole('button', {
    name: new RegExp(`${TEMPLATE_TITLE}.*Witness`),
  });
}

async function listStatuses(clinic: Clinic): Promise<string[]> {
  const rows = await clinic.query(
    'SELECT status FROM consent_documents WHERE clinic_id = $1',
    [clinic.id],
  );
  return rows.map(row => row.status);
}

async function readSharedPdfText(page: Page): Promise<string> {
  await getDocumentRow(page).tap();
  const download = page.waitForEvent('download');
  await getButton(page, 'Print or share').tap();
  const path = await (await download).path();
  return execFileSync('pdftotext', ['-raw', path, '-']).toString();
}

test(
  'a consent is signed only when complete, and leaving asks for the PIN',
  { tag: '@acceptance-8' },
  async ({ tablet }) => {
    await startSigning(tablet);
    await tablet.getByRole('checkbox').first().tap();
    await expect(getButton(tablet, 'Sign')).toBeDisabled();

    await tablet.getByRole('checkbox').last().tap();
    await drawSignature(tablet);
    await getButton(tablet, 'Sign').tap();
    await expect(tablet.getByText(/Your signed form is saved/)).toBeVisible();
    await expect(tablet.getByRole('tab')).toHaveCount(0);
    await leaveSigningMode(tablet);

    await expect(getDocumentRow(tablet)).toContainText('Signed');
    expect(await readSharedPdfText(tablet)).toContain(
      'Witness Dr. Omar Haddad',
    );
  },
);

test('a failed upload survives a restart and gives one document', async ({
  tablet,
  clinic,
  customerName,
}) => {
  await failUploads(tablet);
  await startSigning(tablet);
  await completeForm(tablet);
  await getButton(tablet, 'Sign').tap();
  await expect(tablet.getByText(/until it can be sent/)).toBeVisible();
  expect(await listStatuses(clinic)).toEqual(['draft']);

  await tablet.reload();
  await tablet.unroute('**/pdf');
  await unlockApp(tablet);

  await expect.poll(() => listStatuses(clinic)).toEqual(['signed']);
  await openDocuments(tablet, customerName);
  expect(await readSharedPdfText(tablet)).toContain(customerName);
});

test('the retry after a lost response sends the same PDF', async ({
  tablet,
  clinic,
}) => {
  await tablet.route(
    '**/pdf',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await signConsent(tablet);

  expect(await listStatuses(clinic)).toEqual(['signed']);
});

test('leaving before signing lists no document', async ({ tablet }) => {
  await startSigning(tablet);

  await leaveSigningMode(tablet);

  await expect(tablet.getByText('No documents yet')).toBeVisible();
});

test('a restart in signing mode opens the PIN screen', async ({ tablet }) => {
  await startSigning(tablet);

  await tablet.reload();

  await expect(tablet.getByText('Enter your PIN')).toBeVisible();
  await expect(tablet.getByRole('tab')).toHaveCount(0);
});

test('an idle lock admits only the witness and returns to the completed form', async ({
  tablet,
}) => {
  await startSigning(tablet);
  await completeForm(tablet);

  await tablet.clock.setSystemTime(Date.now() + 6 * 60_000);
  await expect(tablet.getByText('Enter your PIN')).toBeVisible();
  await expect(tablet.getByText('Sign in as someone else')).toHaveCount(0);
  await enterPin(tablet);

  await expect(getButton(tablet, 'Sign')).toBeEnabled();
});

test('a revoked witness’s tablet shows only sign-in', async ({
  tablet,
  clinic,
}) => {
  await startSigning(tablet);

  await clinic.query(
    `UPDATE memberships SET status = 'revoked'
     WHERE clinic_id = $1 AND staff_id = (SELECT id FROM staff WHERE auth_subject = 'omar')`,
    [clinic.id],
  );

  await expect(tablet.getByLabel('Staff ID')).toBeVisible();
  await expect(tablet.getByText(TEMPLATE_TITLE)).toHaveCount(0);
});

test('the signature survives rotation', async ({ tablet }) => {
  await startSigning(tablet);
  await completeForm(tablet);
  await expect(getButton(tablet, 'Sign')).toBeEnabled();
  const stroke = getSignaturePad(tablet).locator('path');
  const pathData = await stroke.getAttribute('d');

  await tablet.setViewportSize(VIEWPORTS.portrait);

  await expect(stroke).toHaveAttribute('d', pathData ?? '');
});

test('signing cannot start offline', async ({ tablet }) => {
  await tablet.context().setOffline(true);

  await expect(getButton(tablet, 'Collect consent').last()).toBeDisabled();
});

test('a voided document stays listed', async ({ tablet }) => {
  await signConsent(tablet);
  await getDocumentRow(tablet).tap();

  await getButton(tablet, 'Void this form').tap();
  await tablet.getByLabel('Reason').fill('Wrong procedure');
  await getButton(tablet, 'Void consent').tap();

  await expect(tablet.getByText(/Reason: Wrong procedure/)).toBeVisible();
  await expect(getDocumentRow(tablet)).toContainText('Voided');
});

test.describe('with a Korean name', () => {
  test.use({ customerName: '김하윤' });

  test('the shared PDF shows the exact name', async ({ tablet }) => {
    await signConsent(tablet);

    expect(await readSharedPdfText(tablet)).toContain('Customer 김하윤');
  });
});

test.describe('with an Arabic name', () => {
  test.use({ customerName: 'ليلى حداد' });

  test('staff add a Latin spelling before handing over', async ({ tablet }) => {
    await fillStartSheet(tablet);
    await getButton(tablet, 'Start signing').tap();

    await tablet
      .getByLabel('Customer’s name in Latin letters')
      .fill('Layla Haddad');
    await getButton(tablet, 'Start signing').tap();

    await expect(
      tablet.getByText('ليلى حداد (Layla Haddad)', { exact: true }),
    ).toBeVisible();
  });
});
