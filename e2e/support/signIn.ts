import { expect, type Page } from '@playwright/test';

import { VIEWPORTS } from './environment';
import { logins } from '../../dev/logins';

export const LONG_STAFF_NAME =
  'Dr. Maximiliana Featherstonehaugh-Cholmondeley de Santa Cruz';

export async function submitSignIn(
  page: Page,
  staffId: string,
  password = logins.password,
): Promise<void> {
  await page.getByLabel('Staff ID').fill(staffId);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).tap();
}

export async function enterPin(page: Page, pin = logins.pin): Promise<void> {
  await expect(
    page.getByRole('img', { name: '0 of 6 digits entered' }),
  ).toBeVisible();
  for (const digit of pin) {
    await page.getByRole('button', { name: digit, exact: true }).tap();
  }
}

async function waitForApp(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

/** Completes the PIN set-up of a new member, and waits for the app to open. */
export async function choosePin(page: Page, pin = logins.pin): Promise<void> {
  await enterPin(page, pin);
  await expect(page.getByText('Repeat your PIN')).toBeVisible();
  await enterPin(page, pin);
  await waitForApp(page);
}

export async function lockApp(page: Page): Promise<void> {
  // An administrator's tabs leave no room for Lock on a phone.
  if (page.viewportSize()?.width === VIEWPORTS.phone.width) {
    await page.getByRole('button', { name: /^Account/ }).tap();
    await page.getByRole('dialog').getByRole('button', { name: /^Lock/ }).tap();
  } else {
    await page.getByRole('button', { name: 'Lock', exact: true }).tap();
  }
}

export async function unlockApp(page: Page): Promise<void> {
  await enterPin(page);
  await waitForApp(page);
}

/** Signs in a member who has a PIN, and waits for the app to open. */
export async function signIn(page: Page, staffId: string): Promise<void> {
  await submitSignIn(page, staffId);
  await unlockApp(page);
}

/** Locks the app and signs in one more member. */
export async function signInAsSomeoneElse(
  page: Page,
  staffId: string,
): Promise<void> {
  await lockApp(page);
  await page.getByRole('button', { name: 'Sign in as someone else' }).tap();
  await signIn(page, staffId);
}

/** Restarts the app and unlocks it as the last active member. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await unlockApp(page);
}
