import { expect, type Page } from '@playwright/test';

import { logins } from '../../dev/logins';

export async function submitSignIn(
  page: Page,
  staffId: string,
  password = logins.password,
): Promise<void> {
  await page.getByLabel('Staff ID').fill(staffId);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).tap();
}

/** Signs in and waits for the app to open. */
export async function signIn(page: Page, staffId: string): Promise<void> {
  await submitSignIn(page, staffId);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

/** Restarts the app and returns to the signed-in state. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}
