import { openAdminSection } from './support/admin';
import { captureScreen } from './support/captureScreen';
import { openChart, selectChartTab } from './support/chart';
import {
  completeForm,
  drawSignature,
  failUploads,
  fillStartSheet,
  getButton,
  insertTemplates,
  leaveSigningMode,
  openDocuments,
  signConsent,
  startSigning,
  TEMPLATE_TITLE,
} from './support/consent';
import { expect, test } from './support/fixtures';

const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff y Fernández';

const FORMATTED_BODY_HTML = `
  <p>[Customer name] agrees to <del>six sessions</del> <ins>one session</ins> of [Procedure].</p>
  <ul><li>Stay out of the sun for <b>two weeks</b>.</li><li><s>Photographs may be used in advertising.</s></li></ul>`;

test('starting and signing a consent', async ({ clinic, openDevice }) => {
  await insertTemplates(clinic);
  await clinic.insertCustomer('Minji Kim');
  const page = await openDevice(clinic, 'omar');
  await openDocuments(page, 'Minji Kim');
  await fillStartSheet(page);
  await page.getByRole('radio', { name: 'A guardian' }).tap();
  await page.getByLabel('Guardian’s full name').fill('ليلى حداد');
  await page.getByLabel('Relationship to the customer').fill('Mother');
  await getButton(page, 'Start signing').tap();
  await expect(page.getByText(/Add its Latin spelling/)).toBeVisible();
  await expect(page.getByLabel('Relationship to the customer')).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, 'consent-start-spelling');

  await page.getByRole('radio', { name: 'The customer' }).tap();
  await getButton(page, 'Start signing').tap();
  await page.getByRole('checkbox').first().tap();
  await drawSignature(page);
  await expect(page.getByText('Tick 1 more box to sign')).toBeVisible();
  await captureScreen(page, 'consent-signing');

  await getButton(page, 'Staff only').tap();
  await captureScreen(page, 'consent-exit');
  await getButton(page, 'Cancel').tap();

  await page.context().setOffline(true);
  await page.getByText(/The connection is lost/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'consent-signing-offline');
});

test('a long name and a failed upload', async ({ clinic, openDevice }) => {
  await insertTemplates(clinic);
  await clinic.insertCustomer(LONG_NAME);
  const page = await openDevice(clinic, 'omar');
  await openDocuments(page, LONG_NAME);
  await startSigning(page);
  await getButton(page, 'Larger text').tap();
  await captureScreen(page, 'consent-signing-large-text');

  await failUploads(page);
  await completeForm(page);
  await getButton(page, 'Sign').tap();
  await expect(page.getByText(/until it can be sent/)).toBeVisible();
  await captureScreen(page, 'consent-signed');

  await leaveSigningMode(page);
  await expect(page.getByText('Not uploaded yet')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Documents' })).toBeInViewport({
    ratio: 0.99,
  });
  await captureScreen(page, 'consent-documents-pending');
});

test('a signed record', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'hana');
  await openChart(page, 'Minji Kim', '10001');
  await selectChartTab(page, 'Documents');
  const row = page.getByRole('button', { name: /Witness/ });
  await expect(row).toBeVisible();
  await captureScreen(page, 'consent-documents');

  await row.tap();
  await expect(getButton(page, 'Print or share')).toBeVisible();
  await captureScreen(page, 'consent-record');

  await getButton(page, 'Void this form').scrollIntoViewIfNeeded();
  await captureScreen(page, 'consent-record-signature');

  await getButton(page, 'Void this form').tap();
  await page.getByLabel('Reason').fill('Wrong procedure');
  await captureScreen(page, 'consent-void');
});

test('a desktop template with struck text, signed and voided', async ({
  clinic,
  openDevice,
}) => {
  await insertTemplates(clinic);
  await clinic.query(
    'UPDATE consent_templates SET body_html = $2 WHERE clinic_id = $1',
    [clinic.id, FORMATTED_BODY_HTML],
  );
  await clinic.insertCustomer('Minji Kim');
  const page = await openDevice(clinic, 'dana');
  await openDocuments(page, 'Minji Kim');
  await signConsent(page);
  await page.getByRole('button', { name: /Witness/ }).tap();
  await getButton(page, 'Void this form').tap();
  await page.getByLabel('Reason').fill('Signed for the wrong procedure.');
  await getButton(page, 'Void consent').tap();
  await page.getByText(/^Voided on/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'consent-record-voided');

  await getButton(page, 'Close Voided consent form').tap();
  await captureScreen(page, 'consent-documents-voided');

  await openAdminSection(page, 'Consent templates');
  await page.getByRole('button', { name: TEMPLATE_TITLE }).tap();
  await getButton(page, 'Edit').tap();
  await captureScreen(page, 'consent-template-formatted');
});

test('an unreadable desktop template', async ({ clinic, openDevice }) => {
  await insertTemplates(clinic);
  await clinic.query(
    `UPDATE consent_templates SET body_html = repeat('<div>', 600) || $2 WHERE clinic_id = $1`,
    [clinic.id, FORMATTED_BODY_HTML],
  );
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Consent templates');
  await page.getByRole('button', { name: TEMPLATE_TITLE }).tap();
  await expect(page.getByText(/its text is hidden/)).toBeVisible();
  await captureScreen(page, 'consent-template-unreadable');
});

test('a timeout when signing starts', async ({ clinic, openDevice }) => {
  await insertTemplates(clinic);
  await clinic.insertCustomer('Minji Kim');
  const page = await openDevice(clinic, 'priya');
  await openDocuments(page, 'Minji Kim');
  await fillStartSheet(page);
  await captureScreen(page, 'consent-start');

  // Never answered, so the request runs into the app's timeout.
  await page.route('**/api/consents', () => {});
  await getButton(page, 'Start signing').tap();
  await expect(getButton(page, 'Try again')).toBeVisible({ timeout: 25_000 });
  await captureScreen(page, 'consent-start-timeout');
});

test('consent templates', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'dana');
  await openAdminSection(page, 'Consent templates');
  await expect(page.getByText(TEMPLATE_TITLE)).toBeVisible();
  await captureScreen(page, 'consent-templates');

  await page.getByText('Minor surgery consent').tap();
  await captureScreen(page, 'consent-template-preview');

  await getButton(page, 'Edit').tap();
  await captureScreen(page, 'consent-template-editor');

  await getButton(page, '+ Required check').scrollIntoViewIfNeeded();
  await captureScreen(page, 'consent-template-checks');
});

test('a clinic without templates', async ({ clinic, openDevice }) => {
  await clinic.insertCustomer('Minji Kim');
  const page = await openDevice(clinic, 'dana');
  await openDocuments(page, 'Minji Kim');
  await expect(page.getByText('No documents yet')).toBeVisible();
  await captureScreen(page, 'consent-documents-empty');

  await getButton(page, 'Collect consent').last().tap();
  await expect(page.getByText('No consent templates yet')).toBeVisible();
  await captureScreen(page, 'consent-start-empty');

  await getButton(page, 'New template').tap();
  await expect(page.getByLabel('Title')).toBeVisible();
  await captureScreen(page, 'consent-template-new');
});
