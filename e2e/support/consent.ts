import { expect, type Locator, type Page } from '@playwright/test';

import { openChart, selectChartTab } from './chart';
import type { Clinic } from './Clinic';
import { enterPin } from './signIn';

const RELEASE_TIMESTAMP_OFFSET_SECONDS = 0.2;

export const TEMPLATE_TITLE = 'Laser treatment consent';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Copies the demo clinic's templates. TEMPLATE_TITLE has two required checks. */
export async function insertTemplates(clinic: Clinic): Promise<void> {
  await clinic.query(
    `INSERT INTO consent_templates (clinic_id, title, body_html, required_checks, active)
     SELECT $1, title, body_html, required_checks, active FROM consent_templates
     WHERE clinic_id = (SELECT id FROM clinics WHERE code = 'RIVERSIDE')`,
    [clinic.id],
  );
}

export async function openDocuments(page: Page, name: string): Promise<void> {
  await openChart(page, name);
  await selectChartTab(page, 'Documents');
}

export async function fillStartSheet(page: Page): Promise<void> {
  await getButton(page, 'Collect consent').last().tap();
  await page.getByRole('radio', { name: TEMPLATE_TITLE }).tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Procedure/ })
    .tap();
  await page.getByRole('dialog').last().getByText('Laser toning').tap();
}

export async function startSigning(page: Page): Promise<void> {
  await fillStartSheet(page);
  await getButton(page, 'Start signing').tap();
  await expect(getButton(page, 'Staff only')).toBeVisible();
}

export function getSignaturePad(page: Page): Locator {
  return page.getByRole('img', { name: /^Signature box/ });
}

/** Draws one looping stroke with real touch events. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = getSignaturePad(page);
  await pad.evaluate(element => element.scrollIntoView({ block: 'center' }));
  const box = await pad.boundingBox();
  if (!box) {
    throw new Error('The signature pad is not visible');
  }
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step < 24; step++) {
    const x = box.x + box.width * (0.15 + step * 0.028 - 0.05 * Math.sin(step));
    const y = box.y + box.height * (0.56 + 0.13 * Math.cos(step));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  // Chromium starts a fling on a fast release, even under touch-action: none, and suppresses the
  // click of the tap that cancels it. A later timestamp makes the release velocity zero.
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: Date.now() / 1000 + RELEASE_TIMESTAMP_OFFSET_SECONDS,
  });
}

export async function completeForm(page: Page): Promise<void> {
  await page.getByRole('checkbox').first().tap();
  await page.getByRole('checkbox').last().tap();
  await drawSignature(page);
}

export async function failUploads(page: Page): Promise<void> {
  await page.route('**/pdf', route =>
    route.fulfill({ status: 503, json: { code: 'storage_unavailable' } }),
  );
}

export async function leaveSigningMode(page: Page): Promise<void> {
  await getButton(page, 'Staff only').tap();
  await enterPin(page);
  await expect(page.getByRole('tab', { name: 'Documents' })).toBeVisible();
}

/** Signs TEMPLATE_TITLE from the Documents tab, and returns to that tab. */
export async function signConsent(page: Page): Promise<void> {
  await startSigning(page);
  await completeForm(page);
  await getButton(page, 'Sign').tap();
  await expect(page.getByText(/Your signed form is saved/)).toBeVisible();
  await leaveSigningMode(page);
}
